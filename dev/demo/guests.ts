import { addMs, MINUTE_MS } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { BookingEntity } from '../../apps/api/src/database/entities/bookings.entity';
import { BankConnectionEntity } from '../../apps/api/src/database/entities/bank.entity';
import { PrivateLinkEntity } from '../../apps/api/src/database/entities/private-links.entity';
import { SiteEntity } from '../../apps/api/src/database/entities/sites.entity';
import { VehicleEntity } from '../../apps/api/src/database/entities/vehicles.entity';
import { newConnection } from '../../apps/api/src/modules/bank/bank.service';
import { DEMO_ORGANISATION_ID } from './organisation';

export const demoLinks = { lobby: 'the-demo-lobby-of-tower-a', employee: 'the-demo-employees-own-car' };

const QUARTER_MS = 15 * MINUTE_MS;

/** Gives Tower A a pickup point, a lobby screen, a standing link and two bookings, and lets guests pay on their page. */
export async function addDemoGuests(db: EntityManager, now: string) {
  const orgId = DEMO_ORGANISATION_ID;
  const { id: siteId, payee } = await db.findOneByOrFail(SiteEntity, { orgId, name: 'Tower A' });
  const parked = await db.find(VehicleEntity, {
    where: { siteId, state: 'parked' },
    order: { employeeId: 'ASC' },
  });
  const toNextQuarterMs = QUARTER_MS - (Date.parse(now) % QUARTER_MS);

  await db.update(SiteEntity, siteId, { pickupPoint: 'North entrance' });
  await db.upsert(
    BankConnectionEntity,
    { ...newConnection(orgId), lastNoticeAt: now, heardPayees: payee ? [payee] : [] },
    ['orgId'],
  );
  await db.insert(PrivateLinkEntity, [
    { secret: demoLinks.lobby, siteId },
    { secret: demoLinks.employee, employeeId: parked[0]?.employeeId },
  ]);
  await db.insert(
    BookingEntity,
    parked.slice(-2).map(({ id }, turn) => ({
      vehicleId: id,
      bringAt: addMs(now, toNextQuarterMs + (turn + 2) * QUARTER_MS),
    })),
  );
}
