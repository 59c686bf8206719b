import { coalesced } from '@keystand/shared';
import { createStore } from 'zustand';
import { onSignOut } from '@/lib/session';
import { createCache } from '@/lib/storage';

/** Server data that check-in needs with no signal: one copy for each id, kept until the user signs out. */
export function heldCopies<T>(name: string, empty: T, update: (id: string, held: () => T) => Promise<T>) {
  const copies = new Map<string, ReturnType<typeof open>>();
  onSignOut(() => copies.clear());

  function open(id: string) {
    const cache = createCache<T>(`${name}-${id}`);
    const store = createStore<T>(() => empty);
    const opened = cache.read().then((stored) => store.setState(stored ?? empty, true));

    // These only save typing, so a failure to load or store one leaves the last copy in use.
    async function change(next: (held: () => T) => T | Promise<T>): Promise<void> {
      await opened;
      try {
        const value = await next(store.getState);
        if (value === store.getState() || copies.get(id)?.store !== store) return;
        store.setState(value, true);
        await cache.write(value);
      } catch {
        return;
      }
    }

    return { store, opened, change, refresh: coalesced(() => change((held) => update(id, held))) };
  }

  return (id: string) => {
    const copy = copies.get(id) ?? open(id);
    copies.set(id, copy);
    return copy;
  };
}
