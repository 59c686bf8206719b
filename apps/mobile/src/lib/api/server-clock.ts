import { createStore } from 'zustand/vanilla';

const KEEP_EVERY_MS = 1000;

/** What the clock keeps across restarts. */
export interface KeptClock {
  offsetMs: number;
  reachedMs: number;
}

/**
 * The phone's clock, corrected by how far it was from the server's when they last spoke. Only the server turns it
 * back: while the phone's is behind, it counts on by `uptime`, which nobody can set. That one stops while the phone
 * sleeps, so a step forward has to be believed.
 */
export function createServerClock(phoneNow = () => Date.now(), uptime = () => performance.now()) {
  const store = createStore<KeptClock>(() => ({ offsetMs: 0, reachedMs: 0 }));
  /** The time at which `uptime` was zero. */
  let originMs = -Infinity;

  function read(phoneMs: number) {
    const uptimeMs = uptime();
    originMs = Math.max(originMs, phoneMs + store.getState().offsetMs - uptimeMs);
    return Math.floor(originMs + uptimeMs);
  }

  function keep(reachedMs: number, offsetMs = store.getState().offsetMs) {
    const kept = store.getState();
    if (offsetMs !== kept.offsetMs || Math.abs(reachedMs - kept.reachedMs) >= KEEP_EVERY_MS)
      store.setState({ offsetMs, reachedMs });
  }

  return {
    store,
    phoneNow,

    now() {
      const nowMs = read(phoneNow());
      keep(nowMs);
      return new Date(nowMs).toISOString();
    },

    restore(kept: KeptClock) {
      originMs = kept.reachedMs - uptime();
      store.setState(kept);
    },

    /** The server read its clock between `sentAt` and now, so the time is clamped to the range that this allows. */
    observe(serverMs: number, sentAt: number) {
      const phoneMs = phoneNow();
      const nowMs = Math.max(Math.min(read(phoneMs), serverMs + phoneMs - sentAt), serverMs);
      originMs = nowMs - uptime();
      keep(nowMs, nowMs - phoneMs);
    },
  };
}

export type ServerClock = ReturnType<typeof createServerClock>;
