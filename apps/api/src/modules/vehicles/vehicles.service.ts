import {
  canSee,
  feeHeldAt,
  hasAccess,
  peopleNamedBy,
  photoUrl,
  Refusal,
  standingSale,
  ticketUrl,
  type Vehicle,
  type VehicleDetail,
  vehicleFor,
} from '@keystand/shared';
import { In, IsNull } from 'typeorm';
import { PhotoEntity } from '../../database/entities/photos.entity';
import { StateEventEntity } from '../../database/entities/state-events.entity';
import { UserEntity } from '../../database/entities/users.entity';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { JsonText } from '../../shared/json-text';
import { findDocuments } from '../ledger/documents.repository';
import { NO_MONEY, readMoney } from '../ledger/ledger.repository';
import { boardJson } from './board.repository';
import { findLeftByFetchers } from './jobs.repository';

/** A vehicle as this user may see it. */
export async function findVisibleVehicle({ db }: Context, user: Requester, id: string) {
  const vehicle = await db.manager.findOneBy(VehicleEntity, { id });
  if (!vehicle) throw new Refusal('not_found');
  requireSite(user, vehicle.siteId);
  const isFreeToTake = async () =>
    vehicle.stillToArrive &&
    (await findLeftByFetchers(db.manager, [vehicle.siteId])).some((left) => left.id === id);
  if (!canSee(user, vehicle) && !(await isFreeToTake())) throw new Refusal('forbidden');
  return vehicleFor(user, vehicle);
}

export async function readVehicle(
  context: Context,
  user: Requester,
  vehicleId: string,
): Promise<VehicleDetail> {
  const { manager } = context.db;
  const vehicle = await findVisibleVehicle(context, user, vehicleId);
  const now = context.clock.now();
  const [events, photos, money, documents] = await Promise.all([
    manager.find(StateEventEntity, { where: { vehicleId }, order: { id: 'ASC' } }),
    manager.find(PhotoEntity, { where: { vehicleId }, order: { takenAt: 'ASC' } }),
    readMoney(manager, vehicleId, now),
    vehicle.paymentId || vehicle.handedOverAt ? findDocuments(manager, vehicleId) : [],
  ]);
  const { ledger, payments } = user.role === 'driver' ? NO_MONEY : money;
  const people = await manager.find(UserEntity, {
    select: { id: true, name: true },
    where: { id: In(peopleNamedBy(vehicle, events, [...photos, ...payments])), deletedAt: IsNull() },
  });
  return {
    ...vehicle,
    events: events.map((event) => ({ ...event, id: String(event.id) })),
    payments,
    ledger,
    feeHeldAt: feeHeldAt(vehicle, money.payments, now),
    receiptNumber: standingSale(documents)?.number ?? null,
    documents: user.role === 'driver' ? [] : documents,
    photos: photos.map(({ id, stage, takenBy, takenAt }) => ({
      id,
      url: photoUrl(vehicleId, id),
      stage,
      takenBy,
      takenAt,
    })),
    people: Object.fromEntries(people.map(({ id, name }) => [id, name])),
    ticketUrl: vehicle.ticketSecret && ticketUrl(context.settings.PUBLIC_URL, vehicle.ticketSecret),
  };
}

export async function listBoard({ db }: Context, user: Requester, siteId: string) {
  requireSite(user, siteId);
  const json = await boardJson(db.manager, siteId);
  // The desk sees every vehicle whole, so hundreds of objects need not be built only to be written out.
  if (hasAccess(user.role, 'desk')) return new JsonText(json);
  const vehicles: Vehicle[] = JSON.parse(json);
  return vehicles.filter((vehicle) => canSee(user, vehicle)).map((vehicle) => vehicleFor(user, vehicle));
}
