import { isStillToArrive, MINUTE_MS, msBetween, type Vehicle } from '@keystand/shared';

/** How often elapsed times are updated. */
export const TICK_MS = 30_000;

const OVERDUE_MS = 10 * MINUTE_MS;

/** When the customer asked for a car that has not reached the desk yet. */
export const waitingSince = (vehicle: Vehicle) =>
  (vehicle.state === 'release_requested' && vehicle.fetchStatus !== 'at_desk') || isStillToArrive(vehicle)
    ? vehicle.releaseRequestedAt
    : null;

export function isOverdue(vehicle: Vehicle, now: string) {
  const since = waitingSince(vehicle);
  return since !== null && msBetween(since, now) > OVERDUE_MS;
}

const queuePlace = (vehicle: Vehicle) =>
  vehicle.releaseRequestedAt ? `0${vehicle.releaseRequestedAt}` : `1${vehicle.claimedAt}`;

/** Customers who wait for their car come before cars that wait for a bay, and the oldest first. */
export const byUrgency = (a: Vehicle, b: Vehicle) =>
  Number(queuePlace(a) > queuePlace(b)) - Number(queuePlace(a) < queuePlace(b));
