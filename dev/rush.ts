import { Faker, en } from '@faker-js/faker';
import {
  addMs,
  type FinishedJob,
  forecastWaits,
  type GivenCar,
  type JobKind,
  JOBS_TO_KNOW,
  MINUTE_MS,
  suggestDriver,
} from '@keystand/shared';

const JOB_MINUTES = { min: 3, max: 8 };
const MEAN_JOB_MINUTES = (JOB_MINUTES.min + JOB_MINUTES.max) / 2;
/** The hours before a rush, which give the estimate something to go by. A load of 1 keeps every driver busy. */
const AFTERNOON = { minutes: 180, load: 0.4 };

/** How a desk hands work out. The estimate is not told which. */
export const habits = ['guests first', 'arrivals first', 'each car at once'] as const;

interface Job {
  id: string;
  kind: JobKind;
  /** Minutes from the start, as are the other moments. */
  asked: number;
  minutes: number;
  driverId?: string;
  given?: number;
  ends?: number;
  told?: number | null;
}

const at = (minutes: number) => addMs('2027-03-01T14:00Z', minutes * MINUTE_MS);

/** Cars come at random: five to fetch for each to park. A rush is 30 to 60 minutes at 1 to 2.5 times what the drivers can do. */
function inventJobs({ number, datatype }: Faker, drivers: number) {
  const rush = { minutes: number.int({ min: 30, max: 60 }), load: number.float({ min: 1, max: 2.5 }) };
  const jobs: Job[] = [];
  for (const { start, minutes, load } of [
    { start: 0, ...AFTERNOON },
    { start: AFTERNOON.minutes, ...rush },
  ]) {
    const gap = () => (-Math.log(1 - number.float()) * MEAN_JOB_MINUTES) / drivers / load;
    for (let asked = start + gap(); asked < start + minutes; asked += gap()) {
      const kind = datatype.boolean(1 / 6) ? 'park' : 'fetch';
      jobs.push({ id: String(jobs.length), kind, asked, minutes: number.float(JOB_MINUTES) });
    }
  }
  return jobs;
}

/** A job as the server has it: nothing of how long it will take, or of whether its driver has begun. */
const recorded = ({ id, kind, asked, driverId, given = asked }: Job): GivenCar => ({
  id,
  state: kind === 'fetch' ? 'release_requested' : driverId ? 'in_route' : 'claimed',
  driverId: driverId ?? null,
  fetchStatus: null,
  stillToArrive: false,
  releaseRequestedAt: kind === 'fetch' ? at(asked) : null,
  lastEventAt: at(given),
  givenAt: at(given),
});

/** Plays one seeded rush, and gives what each of its guests was told as they called, beside how long they waited. */
export function simulateRush(seed: number) {
  const faker = new Faker({ locale: en, seed });
  const habit = faker.helpers.arrayElement(habits);
  const drivers = Array.from({ length: 1 + (seed % 8) }, (_, index) => ({
    id: `driver ${index}`,
    name: `Driver ${index}`,
    onDuty: true,
    available: true,
  }));
  const jobs = inventJobs(faker, drivers.length);
  const toCome = [...jobs];
  const finished: Record<JobKind, FinishedJob[]> = { fetch: [], park: [] };
  let open: Job[] = [];

  function arrive(job: Job) {
    open.push(job);
    const vehicles = open.map(recorded);
    if (job.kind === 'fetch' && job.asked >= AFTERNOON.minutes) {
      const known = Object.values(finished).flatMap((ofKind) => ofKind.slice(-JOBS_TO_KNOW));
      job.told = forecastWaits({ vehicles, drivers, finished: known }, at(job.asked)).waits[job.id]?.minutes;
    }
    if (habit === 'each car at once')
      Object.assign(job, { driverId: suggestDriver(vehicles, drivers)?.id, given: job.asked });
  }

  function finish(job: Job, now: number) {
    const { kind, driverId = '', given = now } = job;
    open = open.filter((other) => other !== job);
    finished[kind].push({ kind, driverId, givenAt: at(given), doneAt: at(now) });
  }

  function startNext(driverId: string, now: number) {
    const untaken = open.filter((job) => !job.driverId);
    const job =
      open.find((held) => held.driverId === driverId) ??
      untaken.find(({ kind }) => kind === (habit === 'guests first' ? 'fetch' : 'park')) ??
      untaken[0];
    if (job && !job.ends) Object.assign(job, { driverId, given: job.given ?? now, ends: now + job.minutes });
  }

  while (toCome.length + open.length > 0) {
    const now = Math.min(toCome[0]?.asked ?? Infinity, ...open.map(({ ends }) => ends ?? Infinity));
    const ending = open.find(({ ends }) => ends === now);
    if (ending) finish(ending, now);
    else toCome.splice(0, 1).forEach(arrive);
    for (const { id } of drivers) startNext(id, now);
  }

  return jobs
    .filter(({ told }) => told !== undefined)
    .map(({ told, asked, ends = asked }) => {
      const waited = ends - asked;
      // A guest who was told nothing counts as a miss.
      const error = (told ?? Infinity) - waited;
      return {
        habit,
        drivers: drivers.length,
        waited,
        error,
        isClose: Math.abs(error) <= Math.max(2, waited / 4),
      };
    });
}

export const shareClose = (guests: { isClose: boolean }[]) =>
  guests.filter(({ isClose }) => isClose).length / guests.length;
