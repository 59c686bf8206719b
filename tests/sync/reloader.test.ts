import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { createReloader } from '../../apps/mobile/src/lib/current/reloader';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** How often a query is loaded again in a minute, with ten changes a second where the site is busy. */
async function reloadsInAMinute({ loadMs = 20, isBusy = false, fails = false, options = {} }) {
  const client = new QueryClient();
  const reloader = createReloader(client.getQueryCache(), () => Date.now());
  let reloads = -1;
  async function queryFn() {
    reloads++;
    await new Promise((resolve) => setTimeout(resolve, loadMs));
    if (fails && reloads > 0) throw new Error('Unavailable');
    return reloads;
  }
  new QueryObserver(client, { queryKey: ['any'], queryFn, retry: false, ...options }).subscribe(
    () => undefined,
  );
  for (let tenth = 0; tenth < 600; tenth++) {
    await jest.advanceTimersByTimeAsync(100);
    if (isBusy) reloader.noteChange();
    reloader.reloadDue();
  }
  return reloads;
}

test.each([
  ['any query in view reloads with no word of a change', {}, 5],
  ['600 changes share a reload every two seconds', { isBusy: true }, 28],
  ['a slow load rests for twenty times as long', { isBusy: true, loadMs: 2000 }, 1],
  ['a failed reload is tried again', { fails: true }, 5],
  ['a covered screen loads nothing', { isBusy: true, options: { meta: { isOnScreen: () => false } } }, 0],
  ['a query that cannot go stale is left alone', { isBusy: true, options: { staleTime: Infinity } }, 0],
])('%s', async (_, situation, reloads) => {
  expect(await reloadsInAMinute(situation)).toBe(reloads);
});
