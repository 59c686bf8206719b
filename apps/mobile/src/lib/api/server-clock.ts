import { createStore } from 'zustand/vanilla';

/** The phone's clock, corrected by how far it was from the server's when they last spoke. */
export function createServerClock(phoneNow: () => number = () => Date.now()) {
  const store = createStore(() => ({ offsetMs: 0 }));

  return {
    store,
    phoneNow,
    now: () => new Date(phoneNow() + store.getState().offsetMs).toISOString(),

    /** The server read its clock between `sentAt` and now, so the offset is clamped to the range that this allows. */
    observe(serverMs: number, sentAt: number) {
      const previous = store.getState().offsetMs;
      const offsetMs = Math.max(Math.min(previous, serverMs - sentAt), serverMs - phoneNow());
      if (offsetMs !== previous) store.setState({ offsetMs });
    },
  };
}

export type ServerClock = ReturnType<typeof createServerClock>;
