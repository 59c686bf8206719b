import { MINUTE_MS, msBetween } from '../time';
import { forecastWaits, type Workload } from './forecast';

/** Bookings are looked at once a minute, and a car had better be early than late. */
const MARGIN_MINUTES = 2;
/** The kerb has little room for cars whose guests are not there yet. */
const MOST_MINUTES_EARLY = 15;
/** Where no wait can be promised, the desk still hears of the car in good time. */
const UNKNOWN_WAIT_MINUTES = 10;

/**
 * Of a site's bookings for parked cars, soonest first, those that must enter the queue now. Where many are for the
 * same time, the first go early so that the last are less late.
 */
export function dueBookings<Booked extends { bringAt: string }>(
  bookings: Booked[],
  workload: Workload,
  now: string,
) {
  const { next } = forecastWaits(workload, now, bookings.length);
  const spareMinutes = bookings.map(
    ({ bringAt }, turn) => msBetween(now, bringAt) / MINUTE_MS - (next[turn] ?? UNKNOWN_WAIT_MINUTES),
  );
  const firstToWait = spareMinutes.findIndex(
    (spare, turn) => spare > MOST_MINUTES_EARLY || Math.min(...spareMinutes.slice(turn)) > MARGIN_MINUTES,
  );
  return firstToWait < 0 ? bookings : bookings.slice(0, firstToWait);
}
