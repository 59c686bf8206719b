import { queryOptions } from '@tanstack/react-query';
import { queryClient } from '../api/query-client';
import { createCache } from './cache';

/** A cache file as a query: it is read once, and stays in memory until the user signs out. */
export function storedQuery<T>(name: string, empty: T) {
  const cache = createCache<T>(name);
  const queryKey = ['stored', name];
  const options = queryOptions({
    queryKey,
    queryFn: async (): Promise<T> => (await cache.read()) ?? empty,
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });
  const current = () => queryClient.getQueryData<T>(queryKey) ?? empty;
  const read = () => queryClient.ensureQueryData(options);

  return {
    options,
    read,
    /** Without waiting, so it is empty until the file has been read. */
    current,
    async update(change: (value: T) => T) {
      await read();
      const next = change(current());
      if (next === current()) return;
      queryClient.setQueryData<T>(queryKey, next);
      await cache.write(next);
    },
  };
}
