import { createStore } from 'zustand/vanilla';
import type { ApiError } from '../api/api-error';

type Answer = 'accepted' | 'pending' | ApiError;

/** The steps that were only just made online, whose user is still looking and can be told the server's answer. */
export function createWatches(patienceMs: number) {
  const store = createStore<{ watched: ReadonlySet<string> }>(() => ({ watched: new Set() }));
  const listeners = new Map<string, (answer: Answer) => void>();
  const publish = () => store.setState({ watched: new Set(listeners.keys()) });

  const answer = (key: string, result: Answer) => listeners.get(key)?.(result);

  return {
    store,
    answer,
    has: (key: string) => listeners.has(key),
    giveUpAll: () => [...listeners.keys()].forEach((key) => answer(key, 'pending')),

    start: (key: string) =>
      new Promise<Answer>((resolve) => {
        const timer = setTimeout(() => answer(key, 'pending'), patienceMs);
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

export type Watches = ReturnType<typeof createWatches>;
