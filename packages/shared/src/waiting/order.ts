import { type Driver, isAssignable } from '../accounts/records';
import { MINUTE_MS, msBetween } from '../time';
import { isOnBoard, type Standing } from '../vehicles/lifecycle';
import type { Vehicle } from '../vehicles/records';
import { isActiveJob } from '../vehicles/views';

/** The part of a vehicle that its place in the queue depends on. */
export type Queued = Standing & Pick<Vehicle, 'id' | 'releaseRequestedAt' | 'lastEventAt'>;

/** Sorts by a moment, the earliest first. */
export const byMoment =
  <Item>(momentOf: (item: Item) => string) =>
  (a: Item, b: Item) =>
    Number(momentOf(a) > momentOf(b)) - Number(momentOf(a) < momentOf(b));

/** When the guest asked for a car, paid for or not, that has yet to reach the desk. */
export const waitingSince = (vehicle: Queued) =>
  isOnBoard(vehicle) && vehicle.fetchStatus !== 'at_desk' ? vehicle.releaseRequestedAt : null;

/** A car that was paid for on its way leaves the board as it arrives, and nothing records when its guest drives off. */
const TIME_TO_COLLECT_MS = 5 * MINUTE_MS;
/** A car that is marked as here so soon after the desk settled its stay went straight to its guest. */
const STILL_AT_DESK_MS = MINUTE_MS / 2;

export function isAwaitingGuest(
  vehicle: Standing & Pick<Vehicle, 'atDeskAt' | 'handedOverAt' | 'settlement'>,
  now: string,
) {
  const { fetchStatus, atDeskAt, handedOverAt, settlement } = vehicle;
  if (fetchStatus !== 'at_desk' || !atDeskAt) return false;
  if (!handedOverAt) return true;
  // A QR can be paid from anywhere.
  const cameLater = msBetween(handedOverAt, atDeskAt) > (settlement === 'qr' ? 0 : STILL_AT_DESK_MS);
  return cameLater && msBetween(atDeskAt, now) < TIME_TO_COLLECT_MS;
}

/** The cars that guests are waiting for, across a site's services: first asked, first fetched. */
export const fetchQueue = <Car extends Queued>(vehicles: Car[]) =>
  vehicles.filter(waitingSince).sort(byMoment(({ releaseRequestedAt, id }) => `${releaseRequestedAt} ${id}`));

/** A driver who has brought a car to the desk is free, though its guest has yet to pay. */
export const isInHand = (vehicle: Queued) => isActiveJob(vehicle) && vehicle.fetchStatus !== 'at_desk';

/**
 * The drivers who can be given a car, each with their count of cars in hand, in the order that they should come free:
 * the least busy, then whoever has been at a job longest, then by name.
 */
export function rankDrivers(vehicles: Queued[], drivers: Driver[]) {
  const active = vehicles.filter(isInHand).sort(byMoment(({ lastEventAt }) => lastEventAt));
  const oldestJob = ({ id }: Driver) => active.findIndex(({ driverId }) => driverId === id);
  return drivers
    .filter(isAssignable)
    .map((driver) => ({ ...driver, jobs: active.filter(({ driverId }) => driverId === driver.id).length }))
    .sort((a, b) => a.jobs - b.jobs || oldestJob(a) - oldestJob(b) || a.name.localeCompare(b.name));
}

export const suggestDriver = (vehicles: Queued[], drivers: Driver[]) => rankDrivers(vehicles, drivers).at(0);
