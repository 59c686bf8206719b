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
