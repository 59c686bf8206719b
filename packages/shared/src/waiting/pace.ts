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
/** A job that seems to have taken less was tapped after the fact, and one that took more had a tap forgotten. */
const SHORTEST_JOB_MS = MINUTE_MS / 2;
const LONGEST_JOB_MS = 30 * MINUTE_MS;

const mean = (values: number[]) => sumBy(values, (value) => value) / values.length;

/**
 * A driver may be given several cars at once, so a job is timed from the end of the one before it. Those that a driver
 * held and then marked done in one go share their time.
 */
function timeJobs(finished: FinishedJob[]) {
  const spells: { driverId: string; kinds: JobKind[]; begunAt: string; doneAt: string }[] = [];
  for (const { kind, driverId, givenAt, doneAt } of finished) {
    const last = spells.findLast((spell) => spell.driverId === driverId);
    const wasHeld = msBetween(givenAt, doneAt) >= SHORTEST_JOB_MS;
    if (last && wasHeld && msBetween(last.doneAt, doneAt) < SHORTEST_JOB_MS)
      Object.assign(last, { kinds: [...last.kinds, kind], doneAt });
    else spells.push({ driverId, kinds: [kind], begunAt: latest(givenAt, last?.doneAt ?? givenAt), doneAt });
  }
  return spells
    .flatMap(({ kinds, begunAt, doneAt }) =>
      kinds.map((kind) => ({ kind, ms: msBetween(begunAt, doneAt) / kinds.length })),
    )
    .filter(({ ms }) => ms >= SHORTEST_JOB_MS && ms <= LONGEST_JOB_MS);
}

/** How fast a site's drivers have lately worked. Null where they have fetched nothing to go by. */
export function paceOf(finished: FinishedJob[]) {
  const inOrder = [...finished].sort(byMoment(({ doneAt, givenAt }) => doneAt + givenAt));
  const timed = timeJobs(inOrder);
  const fetches = timed.filter(({ kind }) => kind === 'fetch');
  const parks = timed.filter(({ kind }) => kind === 'park');
  if (fetches.length === 0) return null;
  const samples = { fetch: fetches, park: parks.length > 0 ? parks : fetches };

  return {
    lastDoneAt: new Map(inOrder.map(({ driverId, doneAt }) => [driverId, doneAt])),
    /** What was left of the recent jobs that lasted this long. Null if none did. */
    msLeft(kind: JobKind, elapsedMs = 0) {
      const longer = samples[kind].slice(-JOBS_TO_GO_BY).filter(({ ms }) => ms >= elapsedMs);
      return longer.length > 0 ? mean(longer.map(({ ms }) => ms)) - elapsedMs : null;
    },
  };
}
