import { type Driver, isAssignable } from '../accounts/records';
import type { Translate } from '../i18n';
import { formatMinutes, latest, MINUTE_MS, msBetween } from '../time';
import type { Wait } from './endpoints';
import { byMoment, fetchQueue, isInHand, type Queued } from './order';
import { type FinishedJob, paceOf } from './pace';

/** All that the estimate knows of a site. */
export interface Workload {
  /** Its cars, or at least those to park or fetch. `givenAt` is when a car's driver got it. */
  vehicles: (Queued & { givenAt: string })[];
  drivers: Omit<Driver, 'name'>[];
  finished: FinishedJob[];
}

export interface Forecast {
  /** By the id of each car in the queue. */
  waits: Record<string, Wait>;
  /** The waits, in minutes, of the next cars to be asked for, if that were now. Empty where nothing can be promised. */
  next: number[];
}

/** How far ahead cars are expected to go on arriving as they lately have. */
const ARRIVALS_HORIZON_MS = 30 * MINUTE_MS;

const wholeMinutes = (ms: number) => Math.max(1, Math.round(ms / MINUTE_MS));

/**
 * Plays the queue forward at the site's recent pace. Each driver on duty finishes the cars that they hold, and every
 * other car goes to the available driver who is free first.
 */
export function forecastWaits(
  { vehicles, drivers, finished }: Workload,
  now: string,
  nextCars = 1,
): Forecast {
  const queue = fetchQueue(vehicles);
  const waits: Forecast['waits'] = Object.fromEntries(
    queue.map(({ id }, ahead) => [id, { ahead, minutes: null, isLate: false }]),
  );
  const pace = paceOf(finished, now);
  if (!pace) return { waits, next: [] };
  const promise = (id: string, wait: Partial<Wait>) => Object.assign(waits[id] ?? {}, wait);

  const onDuty = drivers.filter((driver) => driver.onDuty);
  const inHand = vehicles.filter(isInHand).sort(byMoment((car) => (car.fetchStatus ? '' : car.givenAt)));
  const freeInMs: number[] = [];
  for (const driver of onDuty) {
    let busyMs = 0;
    for (const [turn, car] of inHand.filter(({ driverId }) => driverId === driver.id).entries()) {
      const begunAt = turn > 0 ? now : latest(car.givenAt, pace.lastDoneAt.get(driver.id) ?? car.givenAt);
      const msLeft = pace.msLeft(car.releaseRequestedAt ? 'fetch' : 'park', msBetween(begunAt, now));
      busyMs += msLeft ?? MINUTE_MS;
      promise(car.id, msLeft === null ? { isLate: true } : { minutes: wholeMinutes(busyMs) });
    }
    if (isAssignable(driver)) freeInMs.push(busyMs);
  }
  if (freeInMs.length === 0) return { waits, next: [] };

  const fetchMs = pace.msLeft('fetch') ?? 0;
  const parkingShare = Math.min(1, pace.driversParking / freeInMs.length);
  const firstFreeMs = Math.min(...freeInMs);
  const fetchNext = () => {
    const soonestMs = Math.min(...freeInMs);
    freeInMs[freeInMs.indexOf(soonestMs)] = soonestMs + fetchMs;
    // For as long as a car waits behind others that have no driver, arriving cars take their share of the drivers.
    const parkingMs = parkingShare * Math.min(soonestMs - firstFreeMs, ARRIVALS_HORIZON_MS);
    return wholeMinutes(soonestMs + parkingMs + fetchMs);
  };
  for (const { id, driverId } of queue) {
    if (!onDuty.some((driver) => driver.id === driverId)) promise(id, { minutes: fetchNext() });
  }
  return { waits, next: Array.from({ length: nextCars }, fetchNext) };
}

/** What a waiting guest is told. */
export function waitText({ minutes, isLate }: Wait, t: Translate) {
  if (minutes !== null) return t('guest.readyIn', { wait: formatMinutes(minutes) });
  return t(isLate ? 'guest.late' : 'guest.noTime');
}
