import type { CredentialStore } from './client';

const KEY = 'keystand.credentials';

/** Read afresh each time, since another tab may have rotated the tokens. */
export const credentials: CredentialStore = {
  read: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null'),

  async write(next) {
    if (next) localStorage.setItem(KEY, JSON.stringify(next));
    else localStorage.removeItem(KEY);
  },
};
