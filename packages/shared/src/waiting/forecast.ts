import { type Driver, isAssignable } from '../accounts/records';
import type { Translate } from '../i18n';
import { formatMinutes, latest, MINUTE_MS, msBetween } from '../time';
import { arrivalsAhead } from './arrivals';
import type { Wait } from './endpoints';
import { byMoment, fetchQueue, isInHand } from './order';
import { type FinishedJob, type GivenCar, paceOf } from './pace';

/** All that the estimate knows of a site. */
export interface Workload {
  /** Its cars, or at least those to park or fetch. */
  vehicles: GivenCar[];
  drivers: Omit<Driver, 'name'>[];
  finished: FinishedJob[];
}

interface Forecast {
  /** By the id of each car in the queue. */
  waits: Record<string, Wait>;
  /** The waits, in minutes, of the next cars to be asked for, if that were now. Empty where nothing can be promised. */
  next: number[];
}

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
  const pace = paceOf(finished);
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

  const [fetchMs, parkMs] = [pace.msLeft('fetch') ?? 0, pace.msLeft('park') ?? 0];
  const arrivals = arrivalsAhead(vehicles, finished, now);
  const firstFreeMs = Math.min(...freeInMs);
  const startNext = (jobMs: number) => {
    const soonestMs = Math.min(...freeInMs);
    freeInMs[freeInMs.indexOf(soonestMs)] = soonestMs + jobMs;
    return soonestMs;
  };
  const fetchNext = () => {
    const startMs = startNext(fetchMs);
    return wholeMinutes(
      startMs + arrivals.delayMs(startMs - firstFreeMs, parkMs / freeInMs.length) + fetchMs,
    );
  };
  for (let car = 0; car < arrivals.atKerb; car++) startNext(parkMs);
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
