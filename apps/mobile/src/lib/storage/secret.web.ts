import type { Secret } from './types';

/** Read afresh each time, since another tab may have changed it. */
export const createSecret = <T>(key: string): Secret<T> => ({
  read: async () => JSON.parse(localStorage.getItem(key) ?? 'null'),

  async write(next) {
    if (next) localStorage.setItem(key, JSON.stringify(next));
    else localStorage.removeItem(key);
  },
});
