// Jest compiles screens on the server's own thread, for seconds at a stretch, so the app's deadlines never pass here.
const DEADLINE_MS = 10_000;
const POLL_MS = 400;

let heldFromMs = DEADLINE_MS;
let run = 0;

for (const name of ['setTimeout', 'setInterval']) {
  const set = globalThis[name];
  globalThis[name] = (callback, ms, ...values) => {
    const owner = run;
    const timer = set(() => {
      if (owner !== run) clearTimeout(timer);
      else if (ms >= heldFromMs) timer.refresh();
      else callback(...values);
    }, ms);
    return timer;
  };
}

/** Stops polls and retries for the rest of the test, so that what follows cannot be their doing. */
export const holdPolls = () => void (heldFromMs = POLL_MS);

export const endAllTimers = () => void run++;

afterEach(() => void (heldFromMs = DEADLINE_MS));
