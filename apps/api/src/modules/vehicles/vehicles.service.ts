import { canSee, photoUrl, Refusal, ticketUrl, type VehicleDetail, vehicleFor } from '@keystand/shared';
import { In, IsNull } from 'typeorm';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { listPayments } from '../payments/payments.service';
import { PhotoEntity } from '../photos/photos.entity';
import { UserEntity } from '../users/users.entity';
import { StateEventEntity, VehicleEntity } from './vehicles.entity';

/** A vehicle as this user may see it. */
export async function findVisibleVehicle({ db }: Context, user: Requester, id: string) {
  const vehicle = await db.manager.findOneBy(VehicleEntity, { id });
  if (!vehicle) throw new Refusal('not_found');
  requireSite(user, vehicle.siteId);
  if (!canSee(user, vehicle)) throw new Refusal('forbidden');
  return vehicleFor(user, vehicle);
}

export async function readVehicle(
  context: Context,
  user: Requester,
  vehicleId: string,
): Promise<VehicleDetail> {
  const { manager } = context.db;
  const vehicle = await findVisibleVehicle(context, user, vehicleId);
  const [events, photos, payments] = await Promise.all([
    manager.find(StateEventEntity, { where: { vehicleId }, order: { id: 'ASC' } }),
    manager.find(PhotoEntity, { where: { vehicleId }, order: { takenAt: 'ASC' } }),
    user.role === 'driver' ? [] : listPayments(context, vehicleId),
  ]);
  const userIds = new Set([
    ...events.flatMap(({ byUserId, driverId }) => [byUserId, driverId]),
    ...[...photos, ...payments].map(({ takenBy }) => takenBy),
    vehicle.skip?.approvedBy,
  ]);
  const people = await manager.find(UserEntity, {
    select: { id: true, name: true },
    where: { id: In([...userIds].filter(Boolean)), deletedAt: IsNull() },
  });
  return {
    ...vehicle,
    events: events.map((event) => ({ ...event, id: String(event.id) })),
    payments,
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
