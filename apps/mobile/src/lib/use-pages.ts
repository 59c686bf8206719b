import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A list that the server gives a page at a time. Its `data` is every item loaded so far. */
export function usePages<Item>(
  queryKey: QueryKey,
  loadPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>,
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => loadPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    // Each visit starts from the newest page, instead of showing old pages and reloading them all.
    gcTime: 0,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}
