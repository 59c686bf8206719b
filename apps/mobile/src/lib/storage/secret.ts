import * as SecureStore from 'expo-secure-store';
import type { Secret } from './types';

// The queue goes on draining for a moment after the screen locks, and may refresh its tokens then.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecret<T>(key: string): Secret<T> {
  let cached: Promise<T | null> | undefined;

  return {
    read: () =>
      (cached ??= SecureStore.getItemAsync(key, options).then((json) => JSON.parse(json ?? 'null'))),

    async write(next) {
      cached = Promise.resolve(next);
      if (next) await SecureStore.setItemAsync(key, JSON.stringify(next), options);
      else await SecureStore.deleteItemAsync(key, options);
    },
  };
}
