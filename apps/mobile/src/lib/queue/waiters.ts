import { createStore } from 'zustand/vanilla';
import type { ApiError } from '../api/api-error';

type Answer = 'accepted' | 'pending' | ApiError;

/** One waiter for each step that was just made online. It resolves with the server's answer, or as pending once the time is up. */
export function createWaiters(answerTimeoutMs: number) {
  const store = createStore<{ awaited: ReadonlySet<string> }>(() => ({ awaited: new Set() }));
  const listeners = new Map<string, (answer: Answer) => void>();
  const publish = () => store.setState({ awaited: new Set(listeners.keys()) });

  const answer = (key: string, result: Answer) => listeners.get(key)?.(result);

  return {
    store,
    answer,
    has: (key: string) => listeners.has(key),
    stopWaiting: () => [...listeners.keys()].forEach((key) => answer(key, 'pending')),

    start: (key: string) =>
      new Promise<Answer>((resolve) => {
        const timer = setTimeout(() => answer(key, 'pending'), answerTimeoutMs);
        listeners.set(key, (result) => {
          clearTimeout(timer);
          listeners.delete(key);
          publish();
          resolve(result);
        });
        publish();
      }),
  };
}

export type Waiters = ReturnType<typeof createWaiters>;
