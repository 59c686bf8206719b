import type { Query, QueryCache } from '@tanstack/react-query';

/** How long a query rests when a change has been heard of since it loaded, and when none has. */
const REST_MS = { afterChange: 2000, otherwise: 10_000, atMost: 300_000 };
/** A heavy report, or anything on a weak signal, is loading for no more than a twentieth of the time. */
const REST_PER_LOAD = 20;

export type ScreenMeta = { isOnScreen?: () => boolean };

/** What belongs to no screen, such as a sheet's content on a phone, is in view for as long as it is mounted. */
const isInView = ({ observers }: Query) =>
  observers.some(({ options }) => (options.meta as ScreenMeta | undefined)?.isOnScreen?.() ?? true);

/**
 * Decides when what is in view loads again. The clock alone is enough, so no write, site or job can be forgotten and
 * no stream is needed; word of a change only hurries it. A query opts out with a `staleTime`.
 */
export function createReloader(cache: QueryCache, now = () => performance.now()) {
  const loads = new WeakMap<object, { startedAt: number; endedAt: number }>();
  let changedAt = -Infinity;

  function lastLoad(query: object) {
    const load = loads.get(query) ?? { startedAt: now(), endedAt: now() };
    loads.set(query, load);
    return load;
  }

  function isDue(query: Query) {
    const { startedAt, endedAt } = lastLoad(query);
    const least = changedAt > startedAt ? REST_MS.afterChange : REST_MS.otherwise;
    const rest = Math.max(least, (endedAt - startedAt) * REST_PER_LOAD);
    return now() - endedAt >= Math.min(rest, REST_MS.atMost);
  }

  const stop = cache.subscribe((event) => {
    if (event.type !== 'updated') return;
    const { query, action } = event;
    if (action.type === 'fetch') loads.set(query, { startedAt: now(), endedAt: now() });
    if (action.type === 'error' || (action.type === 'success' && !action.manual))
      lastLoad(query).endedAt = now();
  });

  return {
    stop,
    noteChange: () => void (changedAt = now()),
    reloadDue() {
      for (const query of cache.findAll({ type: 'active', stale: true, fetchStatus: 'idle' })) {
        // A failure stays in the query's state, beside the data that it had.
        if (query.state.data !== undefined && isInView(query) && isDue(query))
          query.fetch().catch(() => undefined);
      }
    },
  };
}
