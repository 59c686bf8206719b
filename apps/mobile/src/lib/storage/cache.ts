import { ApiError } from '../api/api-error';
import { openFolder } from './folder';
import type { Cache } from './types';

const wipedAtSignOut = openFolder('caches', 'durable');

/** JSON of any size. One that cannot be read counts as empty; one that cannot be written throws `storage_full`. */
export function createCache<T>(name: string, folder = wipedAtSignOut): Cache<T> {
  const fileName = `${name.replace(/[^\w-]/g, '_')}.json`;
  return {
    read: () =>
      folder
        .readText(fileName)
        .then((json) => (json ? (JSON.parse(json) as T) : undefined))
        .catch(() => undefined),
    write: (value) =>
      folder.write(fileName, JSON.stringify(value)).catch(() => Promise.reject(new ApiError('storage_full'))),
    remove: () => folder.remove(fileName),
  };
}

export const cacheNames = async (prefix: string) =>
  (await wipedAtSignOut.names())
    .filter((file) => file.startsWith(prefix) && file.endsWith('.json'))
    .map((file) => file.slice(0, -'.json'.length));

export async function removeCaches(prefix: string, isSpared = (_name: string) => false) {
  const names = (await wipedAtSignOut.names()).filter((name) => name.startsWith(prefix) && !isSpared(name));
  await Promise.all(names.map(wipedAtSignOut.remove));
}

export const wipeCachesExcept = (isSpared: (name: string) => boolean) => removeCaches('', isSpared);
