import * as SecureStore from 'expo-secure-store';
import type { Credentials, CredentialStore } from './client';

const KEY = 'keystand.credentials';

// The queue goes on draining for a moment after the screen locks, and may refresh its tokens then.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

let cached: Promise<Credentials | null> | undefined;

export const credentials: CredentialStore = {
  read: () => (cached ??= SecureStore.getItemAsync(KEY, options).then((json) => JSON.parse(json ?? 'null'))),

  async write(next) {
    cached = Promise.resolve(next);
    if (next) await SecureStore.setItemAsync(KEY, JSON.stringify(next), options);
    else await SecureStore.deleteItemAsync(KEY, options);
  },
};
