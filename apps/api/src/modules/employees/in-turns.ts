import { setImmediate } from 'node:timers/promises';

interface Sliceable<T> {
  length: number;
  slice(start: number, end: number): T;
}

/** A long text or list in slices, letting other requests run between one slice and the next. */
export async function* inTurns<T extends Sliceable<T>>(whole: T, size = 500) {
  for (let start = 0; start < whole.length; start += size) {
    yield whole.slice(start, start + size);
    await setImmediate();
  }
}
