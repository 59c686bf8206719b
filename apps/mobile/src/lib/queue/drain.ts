import { isUnreachable } from '../api/api-error';
import { type Entry, isPhotos, isSentBy } from './entry';
import { sendable } from './order';
import type { QueueParts } from './parts';

const STEPS_AT_ONCE = 4;
const PHOTOS_AT_ONCE = 2;
const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 15_000;
const UNREACHABLE_RETRY_MS = 3000;
const WHOLE_QUEUE = '*';

/** Decides when each entry is sent, and sends it again until the server has answered. */
export function createDrain(
  { journal, watches, user }: QueueParts,
  deliver: (entry: Entry) => Promise<void>,
) {
  const inFlight = { steps: new Map<string, Promise<void>>(), photos: new Map<string, Promise<void>>() };
  const rests = new Map<string, ReturnType<typeof setTimeout>>();
  const failures = new Map<string, number>();

  function rest(key: string, ms: number) {
    clearTimeout(rests.get(key));
    const timer = setTimeout(() => {
      rests.delete(key);
      pump();
    }, ms);
    rests.set(key, timer);
  }

  async function attempt(entry: Entry) {
    const { key } = entry;
    try {
      await deliver(entry);
      failures.delete(key);
    } catch (error) {
      if (isUnreachable(error) && !isPhotos(entry)) {
        watches.giveUpAll();
        return rest(WHOLE_QUEUE, UNREACHABLE_RETRY_MS);
      }
      const failed = failures.get(key) ?? 0;
      failures.set(key, failed + 1);
      watches.answer(key, 'pending');
      rest(key, Math.min(FIRST_RETRY_MS * 2 ** failed, LAST_RETRY_MS));
    }
  }

  function pump() {
    const ready = sendable(journal.entries().filter(isSentBy(user()?.id)));
    const watched = ready.filter(({ key }) => watches.has(key));

    for (const entry of rests.has(WHOLE_QUEUE) ? watched : [...watched, ...ready]) {
      const [lane, limit] = isPhotos(entry)
        ? [inFlight.photos, PHOTOS_AT_ONCE]
        : [inFlight.steps, STEPS_AT_ONCE];
      if (lane.size >= limit || lane.has(entry.key) || rests.has(entry.key)) continue;
      // Started a tick later, so that the lane is marked before any listener can pump again.
      const flight = Promise.resolve(entry)
        .then(attempt)
        .then(() => {
          lane.delete(entry.key);
          pump();
        });
      lane.set(entry.key, flight);
    }
  }

  const flights = () => [...inFlight.steps.values(), ...inFlight.photos.values()];

  function endRests() {
    rests.forEach((timer) => clearTimeout(timer));
    rests.clear();
    pump();
  }

  journal.store.subscribe(pump);

  return {
    /** Leaves an entry for a while to the tab that made it. */
    leave: ({ key }: Entry) => rest(key, LAST_RETRY_MS),

    /** Sends at once all that was waiting for a retry, and resolves when nothing is in flight. */
    async now() {
      // These may have gone out while there was no signal, so their failure is no reason to rest.
      const earlier = flights();
      endRests();
      if (earlier.length > 0) await Promise.all(earlier).then(endRests);
      while (flights().length > 0) await Promise.all(flights());
    },
  };
}
