import { forecastWaits, msBetween, type Vehicle, waitingSince } from '@keystand/shared';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../shared/context';
import { readWorkload } from './waits.repository';

/** However many pages ask, a server works a site's queue out about once in this time. */
const FRESH_MS = 2000;

async function workOut({ db }: Context, siteId: string, now: string) {
  const workload = await readWorkload(db.manager, siteId);
  const { waits, next } = forecastWaits(workload, now);
  return { vehicles: workload.vehicles, waits, nextMinutes: next[0] ?? null };
}

const lastQueues = new LRUCache<string, { at: string; queue: ReturnType<typeof workOut> }>({ max: 500 });

/** A site's queue as it is now, with each car's wait. */
function freshQueue(context: Context, siteId: string) {
  const at = context.clock.now();
  const queue = workOut(context, siteId, at);
  lastQueues.set(siteId, { at, queue });
  return queue;
}

/** The same, as it was up to two seconds ago. */
export function recentQueue(context: Context, siteId: string) {
  const last = lastQueues.get(siteId);
  return last && Math.abs(msBetween(last.at, context.clock.now())) < FRESH_MS
    ? last.queue
    : freshQueue(context, siteId);
}

/** A car's wait, and that of a car asked for now. It is never older than the car's own last step. */
export async function waitOf(context: Context, vehicle: Vehicle) {
  const recent = await recentQueue(context, vehicle.siteId);
  const isBehind =
    waitingSince(vehicle) &&
    !recent.vehicles.some(({ id, version }) => id === vehicle.id && version >= vehicle.version);
  const { waits, nextMinutes } = isBehind ? await freshQueue(context, vehicle.siteId) : recent;
  return { wait: waits[vehicle.id], nextMinutes };
}
