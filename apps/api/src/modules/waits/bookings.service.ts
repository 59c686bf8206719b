import {
  addMs,
  type BookingInput,
  dayInZone,
  decideCommand,
  dueBookings,
  MINUTE_MS,
  msBetween,
  shiftDay,
  type Vehicle,
} from '@keystand/shared';
import { type EntityManager, type FindOptionsWhere, IsNull, LessThanOrEqual, Not } from 'typeorm';
import { BookingEntity, type BookingRow } from '../../database/entities/bookings.entity';
import { publish } from '../../shared/change-feed';
import type { Context } from '../../shared/context';
import { changeVehicle } from '../vehicles/commands.service';
import { momentInZone, readWorkload } from './waits.repository';

/** No booking enters the queue earlier than this, however long the wait. */
const HORIZON_MS = 120 * MINUTE_MS;

/** An ordinary release request, by nobody's user. At any stage but Parked it changes nothing. */
const requestRelease = (context: Context, manager: EntityManager, vehicleId: string, requestedFor?: string) =>
  changeVehicle(context, { vehicleId, origin: null, manager }, (vehicle, facts) =>
    vehicle.state === 'parked'
      ? decideCommand(vehicle, { command: { action: 'request_release', requestedFor } }, facts)
      : null,
  );

const announce = (manager: EntityManager, siteId: string) =>
  publish(manager, { kind: 'changed', siteId, topic: 'bookings' });

const findBookings = (manager: EntityManager, where: FindOptionsWhere<BookingRow>) =>
  manager.find(BookingEntity, { where, order: { bringAt: 'ASC', vehicleId: 'ASC' } });

export const listBookings = ({ db }: Context, siteId: string) =>
  findBookings(db.manager, { vehicle: { siteId, releaseRequestedAt: IsNull() } });

export const bookedTime = async ({ db }: Context, vehicleId: string) =>
  (await db.manager.findOneBy(BookingEntity, { vehicleId }))?.bringAt;

/** Calling for a car takes the place of its booking. */
export async function callForCar(context: Context, vehicleId: string) {
  const { manager } = context.db;
  const { vehicle } = await requestRelease(context, manager, vehicleId);
  if (vehicle.releaseRequestedAt) await manager.delete(BookingEntity, { vehicleId });
}

/** Books a car for today or tomorrow by its site's clocks, and gives whether the time is one that can be booked. */
export async function book(context: Context, vehicle: Vehicle, { day, time }: BookingInput, zone: string) {
  const { manager } = context.db;
  const now = context.clock.now();
  const bringAt = await momentInZone(manager, day, time, zone);
  if (msBetween(bringAt, now) >= MINUTE_MS || day > shiftDay(dayInZone(now, zone), 1)) return false;
  await manager.upsert(BookingEntity, { vehicleId: vehicle.id, bringAt }, ['vehicleId']);
  await announce(manager, vehicle.siteId);
  await enterDueAt(context, vehicle.siteId);
  return true;
}

/** Gives whether there was a booking to withdraw. */
export async function withdraw({ db }: Context, vehicle: Vehicle) {
  const { affected } = await db.manager.delete(BookingEntity, { vehicleId: vehicle.id });
  if (affected) await announce(db.manager, vehicle.siteId);
  return Boolean(affected);
}

const isNear = (now: string) => LessThanOrEqual(addMs(now, HORIZON_MS));

/** A booking is deleted as its request is made, so it enters once, and not at all if it has just been changed. */
async function enterDueAt(context: Context, siteId: string) {
  const { db, clock } = context;
  const near = await findBookings(db.manager, {
    bringAt: isNear(clock.now()),
    vehicle: { siteId, state: 'parked' },
  });
  if (near.length === 0) return;
  for (const { vehicleId, bringAt } of dueBookings(
    near,
    await readWorkload(db.manager, siteId),
    clock.now(),
  )) {
    await db.transaction(async (manager) => {
      const { affected } = await manager.delete(BookingEntity, { vehicleId, bringAt });
      if (affected) await requestRelease(context, manager, vehicleId, bringAt);
    });
  }
}

/**
 * A car that is not parked yet enters as soon as it is. One that the desk has released keeps its booking until its
 * time, in case that release is cancelled.
 */
export async function enterDueBookings(context: Context) {
  const { manager } = context.db;
  const now = context.clock.now();
  const lapsed = await findBookings(manager, {
    bringAt: LessThanOrEqual(now),
    vehicle: { releaseRequestedAt: Not(IsNull()) },
  });
  await manager.remove(BookingEntity, lapsed);
  const near = await manager.find(BookingEntity, {
    where: { bringAt: isNear(now) },
    relations: { vehicle: true },
  });
  for (const siteId of new Set(near.flatMap(({ vehicle }) => vehicle?.siteId ?? [])))
    await enterDueAt(context, siteId);
}
