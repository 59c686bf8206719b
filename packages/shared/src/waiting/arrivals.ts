import { latest, MINUTE_MS, msBetween } from '../time';
import type { FinishedJob, GivenCar } from './pace';

// Cars are expected to go on arriving at the last half hour's rate, but not for long, nor to take most of the drivers.
const WINDOW_MS = 30 * MINUTE_MS;
const HORIZON_MS = 20 * MINUTE_MS;
const MOST_SHARE_OF_DRIVERS = 0.4;

/**
 * The arriving cars that go ahead of a guest who has no driver yet. None do at a site that puts its guests first,
 * which shows in a car that was left at the kerb while a driver was sent to fetch.
 */
export function arrivalsAhead(vehicles: GivenCar[], finished: FinishedJob[], now: string) {
  const atKerb = vehicles.filter(({ state }) => state === 'claimed');
  const lastFetchGivenAt = [
    ...finished.filter(({ kind }) => kind === 'fetch'),
    ...vehicles.filter(({ driverId, releaseRequestedAt }) => driverId && releaseRequestedAt),
  ].reduce((last, { givenAt }) => latest(last, givenAt), '');
  const goAhead = atKerb.every(({ givenAt }) => givenAt >= lastFetchGivenAt);
  const recent = [
    ...finished.filter(({ kind }) => kind === 'park'),
    ...vehicles.filter(({ state }) => state === 'claimed' || state === 'in_route'),
  ].filter(({ givenAt }) => goAhead && msBetween(givenAt, now) < WINDOW_MS);

  return {
    atKerb: goAhead ? atKerb.length : 0,
    /** What those yet to come add to a time in the queue, if each holds it up by `eachMs`. */
    delayMs: (queuedMs: number, eachMs: number) =>
      Math.min(queuedMs, HORIZON_MS) * Math.min(MOST_SHARE_OF_DRIVERS, (recent.length * eachMs) / WINDOW_MS),
  };
}
