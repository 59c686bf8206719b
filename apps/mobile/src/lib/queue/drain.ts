import { isUnreachable } from '../api/api-error';
import { type QueueEntry, isPhotos, isSentBy } from './entry';
import { sendable } from './order';
import type { QueueParts } from './parts';

const STEPS_AT_ONCE = 4;
/** A second would arrive no sooner on a weak signal, and would take the room that a move needs. */
const PHOTOS_AT_ONCE = 1;
const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 15_000;
const UNREACHABLE_RETRY_MS = 3000;
const WHOLE_QUEUE = '*';

/** Decides when each entry is sent, and sends it again until the server has answered. */
export function createDrain(
  { journal, waiters, user }: QueueParts,
  deliver: (entry: QueueEntry) => Promise<void>,
) {
  const inFlight = { steps: new Map<string, Promise<void>>(), photos: new Map<string, Promise<void>>() };
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const failures = new Map<string, number>();

  function retryAfter(key: string, ms: number) {
    clearTimeout(retryTimers.get(key));
    const timer = setTimeout(() => {
      retryTimers.delete(key);
      sendReady();
    }, ms);
    retryTimers.set(key, timer);
  }

  async function attempt(entry: QueueEntry) {
    const { key } = entry;
    try {
      await deliver(entry);
      failures.delete(key);
    } catch (error) {
      if (isUnreachable(error) && !isPhotos(entry)) {
        waiters.stopWaiting();
        return retryAfter(WHOLE_QUEUE, UNREACHABLE_RETRY_MS);
      }
      const failed = failures.get(key) ?? 0;
      failures.set(key, failed + 1);
      waiters.answer(key, 'pending');
      retryAfter(key, Math.min(FIRST_RETRY_MS * 2 ** failed, LAST_RETRY_MS));
    }
  }

  function sendReady() {
    const ready = sendable(journal.entries().filter(isSentBy(user()?.id)));
    const awaited = ready.filter(({ key }) => waiters.has(key));

    for (const entry of retryTimers.has(WHOLE_QUEUE) ? awaited : [...awaited, ...ready]) {
      const [requests, limit] = isPhotos(entry)
        ? [inFlight.photos, PHOTOS_AT_ONCE]
        : [inFlight.steps, STEPS_AT_ONCE];
      if (requests.size >= limit || requests.has(entry.key) || retryTimers.has(entry.key)) continue;
      // Started a tick later, so that it counts as in flight before a listener can call `sendReady` again.
      const request = Promise.resolve(entry)
        .then(attempt)
        .then(() => {
          requests.delete(entry.key);
          sendReady();
        });
      requests.set(entry.key, request);
    }
  }

  const openRequests = () => [...inFlight.steps.values(), ...inFlight.photos.values()];

  function retryNow() {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
    sendReady();
  }

  journal.store.subscribe(sendReady);

  return {
    /** Leaves an entry for a while to the tab that made it. */
    leaveToOtherTab: ({ key }: QueueEntry) => retryAfter(key, LAST_RETRY_MS),

    /** Sends at once all that was waiting for a retry, and resolves when nothing is in flight. */
    async now() {
      // These may have gone out while there was no signal, so their failure is no reason to wait.
      const earlier = openRequests();
      retryNow();
      if (earlier.length > 0) await Promise.all(earlier).then(retryNow);
      while (openRequests().length > 0) await Promise.all(openRequests());
    },
  };
}
