const forget = () => undefined;

/** Runs tasks one after another, whether or not the one before failed. */
export function serial() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T>) => {
    const result = last.then(task);
    last = result.then(forget, forget);
    return result;
  };
}

/** Runs a task once at a time. All the calls made during a run share the next one. */
export function coalesced(task: () => Promise<void>) {
  const inTurn = serial();
  let next: Promise<void> | undefined;
  return () =>
    (next ??= inTurn(() => {
      next = undefined;
      return task();
    }));
}
