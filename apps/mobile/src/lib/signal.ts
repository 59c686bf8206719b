/** One event that any number of listeners can follow. */
export function createSignal<Args extends unknown[] = []>() {
  const listeners = new Set<(...args: Args) => unknown>();
  return {
    emit: (...args: Args) => listeners.forEach((listener) => listener(...args)),
    /** Resolves once every listener has finished. */
    emitAndWait: (...args: Args) => Promise.allSettled([...listeners].map((listener) => listener(...args))),
    on(listener: (...args: Args) => unknown) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
