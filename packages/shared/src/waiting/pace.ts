import { sumBy } from '../ledger/figures';
import { latest, MINUTE_MS, msBetween } from '../time';
import { byMoment, type Queued } from './order';

export type JobKind = 'fetch' | 'park';

/** `givenAt` is when the car's driver got it or, where it has none, when it came to need one. */
export type GivenCar = Queued & { givenAt: string };

export interface FinishedJob {
  kind: JobKind;
  driverId: string;
  givenAt: string;
  doneAt: string;
}

const JOBS_TO_GO_BY = 40;
/** Of each kind. The older ones only tell when the others began. */
export const JOBS_TO_KNOW = 60;
/** A job that seems to have taken longer had a tap forgotten. */
const LONGEST_JOB_MS = 30 * MINUTE_MS;

const mean = (values: number[]) => sumBy(values, (value) => value) / values.length;

/** How fast a site's drivers have lately worked. Null where they have fetched nothing to go by. */
export function paceOf(finished: FinishedJob[]) {
  const lastDoneAt = new Map<string, string>();
  // A driver may be given several cars at once, so a job is timed from the end of the one before it.
  const timed = [...finished]
    .sort(byMoment(({ doneAt, givenAt }) => doneAt + givenAt))
    .map(({ kind, driverId, givenAt, doneAt }) => {
      const ms = msBetween(latest(givenAt, lastDoneAt.get(driverId) ?? givenAt), doneAt);
      lastDoneAt.set(driverId, doneAt);
      return { kind, ms };
    })
    .filter(({ ms }) => ms <= LONGEST_JOB_MS);

  const fetches = timed.filter(({ kind }) => kind === 'fetch');
  const parks = timed.filter(({ kind }) => kind === 'park');
  if (fetches.length === 0) return null;
  const samples = { fetch: fetches, park: parks.length > 0 ? parks : fetches };

  return {
    lastDoneAt,
    /** What was left of the recent jobs that lasted this long. Null if none did. */
    msLeft(kind: JobKind, elapsedMs = 0) {
      const longer = samples[kind].slice(-JOBS_TO_GO_BY).filter(({ ms }) => ms >= elapsedMs);
      return longer.length > 0 ? mean(longer.map(({ ms }) => ms)) - elapsedMs : null;
    },
  };
}
