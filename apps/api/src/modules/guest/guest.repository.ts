import type { EntityManager } from 'typeorm';
import { VehicleEntity } from '../../database/entities/vehicles.entity';

export async function findTicketHolder(manager: EntityManager, ticketSecret: string) {
  const [found] = await manager.find(VehicleEntity, {
    where: { ticketSecret },
    relations: { site: { organisation: true } },
  });
  if (!found) return undefined;
  const { site, ...vehicle } = found;
  return site?.organisation && { vehicle, site, organisation: site.organisation };
}

// The median over the site's last handovers. A car that was never parked was never fetched.
const USUAL_WAIT = `
  SELECT 1000 * percentile_cont(0.5) WITHIN GROUP (ORDER BY extract(epoch FROM "atDeskAt" - "releaseRequestedAt")) AS ms
  FROM (
    SELECT "parkedAt", "releaseRequestedAt", "atDeskAt" FROM vehicles
    WHERE "siteId" = $1 AND "handedOverAt" IS NOT NULL ORDER BY "handedOverAt" DESC LIMIT 30
  ) recent WHERE "parkedAt" IS NOT NULL`;

export async function usualWaitMs(manager: EntityManager, siteId: string) {
  const [{ ms }] = await manager.query<[{ ms: number | null }]>(USUAL_WAIT, [siteId]);
  return ms;
}
