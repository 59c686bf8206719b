import { byMoment, DAY_MS, latest, MINUTE_MS, msBetween, type Vehicle, waitingSince } from '@keystand/shared';

/** How often elapsed times are updated. */
export const TICK_MS = 30_000;

const OVERDUE_MS = 10 * MINUTE_MS;

export const isLongWait = (since: string | null, now: string) =>
  since !== null && msBetween(since, now) > OVERDUE_MS;

/** A booked car enters the queue early, but its guest is not waiting until the time that they asked for. */
export function guestWaitingSince(vehicle: Vehicle, now: string) {
  const since = waitingSince(vehicle);
  if (!since || !vehicle.requestedFor) return since;
  return vehicle.requestedFor < now ? latest(since, vehicle.requestedFor) : null;
}

export const isOverdue = (vehicle: Vehicle, now: string) => isLongWait(guestWaitingSince(vehicle, now), now);

export const isLeftOverADay = ({ claimedAt, releaseRequestedAt }: Vehicle, now: string) =>
  !releaseRequestedAt && msBetween(claimedAt, now) > DAY_MS;

/** Customers who wait for their car come before cars that wait for a bay, and the oldest first. */
export const byUrgency = byMoment(({ id, releaseRequestedAt, claimedAt }: Vehicle) =>
  releaseRequestedAt ? `0${releaseRequestedAt} ${id}` : `1${claimedAt}`,
);
