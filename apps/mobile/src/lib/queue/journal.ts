import { serial } from '@keystand/shared';
import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/api-error';
import type { QueueChange, QueueEntry } from './entry';
import { upgradeEntry } from './upgrade-entry';

const PREFIX = 'keystand.queue.';

/** The part of AsyncStorage that the queue uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

const storageKey = ({ key }: QueueEntry) => PREFIX + key;

/** An entry that this release cannot read is left in storage, untouched. */
function parse(json: string | null): QueueEntry[] {
  try {
    const entry = upgradeEntry(JSON.parse(json ?? 'null'));
    return entry ? [entry] : [];
  } catch {
    return [];
  }
}

/** The queue's entries, in order, each under a storage key of its own. */
export function createJournal(storage: KeyValueStore) {
  const store = createStore<{ entries: readonly QueueEntry[] }>(() => ({ entries: [] }));
  const entries = () => store.getState().entries;
  const inTurn = serial();
  const unsaved = new Set<QueueEntry>();
  let lastOrder = 0;
  let isFullyLoaded = false;

  function publish({ put, remove }: QueueChange) {
    lastOrder = Math.max(lastOrder, ...put.map(({ order }) => order));
    const replaced = new Set([...put, ...remove].map(({ key }) => key));
    const kept = entries().filter(({ key }) => !replaced.has(key));
    store.setState({ entries: [...kept, ...put].sort((a, b) => a.order - b.order) });
  }

  /** Writes come before removals, so a killed app may repeat a step but never loses what follows it. */
  async function save({ put, remove }: QueueChange) {
    const unsavedBefore = [...unsaved];
    const written = [...unsavedBefore.filter((entry) => entries().includes(entry)), ...put];
    const pairs = new Map(written.map((entry) => [storageKey(entry), JSON.stringify(entry)]));
    if (pairs.size > 0) await storage.multiSet([...pairs]);
    unsavedBefore.forEach((entry) => unsaved.delete(entry));
    if (remove.length > 0) await storage.multiRemove(remove.map(storageKey));
  }

  const read = async (keys: string[]) =>
    keys.length > 0 ? (await storage.multiGet(keys)).flatMap(([, json]) => parse(json)) : [];

  return {
    store,
    entries,
    /** False while storage may hold entries that are not listed. */
    isFullyLoaded: () => isFullyLoaded,
    nextOrder: () => lastOrder + 1,
    /** Resolves once the writes begun so far have ended. */
    settled: () => inTurn(async () => undefined),

    load: () =>
      inTurn(async () => {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
        const put = await read(keys);
        isFullyLoaded = put.length === keys.length;
        publish({ put, remove: [] });
      }),

    /** Takes over what another tab did to one storage key, calling back first with an entry that it put there. */
    reread: (key: string, onPut: (entry: QueueEntry) => void) =>
      inTurn(async () => {
        if (!key.startsWith(PREFIX)) return;
        const put = await read([key]);
        put.forEach(onPut);
        publish({ put, remove: entries().filter((entry) => storageKey(entry) === key) });
      }),

    /** For what the user does: stored first, and only then shown or sent. */
    commit: (change: QueueChange) =>
      inTurn(async () => {
        await save(change).catch(() => Promise.reject(new ApiError('storage_full')));
        publish(change);
      }),

    /**
     * For what the server answered: shown at once, and stored once `ready` has settled. Until then a restart
     * sends the step again and gets the same answer. It resolves to whether the change was stored.
     */
    async applyAnswer(change: QueueChange, ready?: Promise<unknown>) {
      change.put.forEach((entry) => unsaved.add(entry));
      publish(change);
      if (ready) await ready;
      return inTurn(() => save({ put: [], remove: change.remove })).then(
        () => true,
        () => false,
      );
    },
  };
}

export type Journal = ReturnType<typeof createJournal>;
