import { useInfiniteQuery, type QueryKey, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTransition } from 'react';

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

/** A paged list's props for loading more and pulling to refresh. A reload that nobody asked for shows no spinner. */
export function usePaging(pages: UseInfiniteQueryResult, refresh: () => Promise<unknown> = pages.refetch) {
  const [refreshing, startRefreshing] = useTransition();
  const canLoadMore = pages.hasNextPage && !pages.isFetchingNextPage && !pages.isFetchNextPageError;
  return {
    refreshing,
    onRefresh: () => startRefreshing(async () => void (await refresh())),
    onEndReached: () => void (canLoadMore && pages.fetchNextPage()),
    onEndReachedThreshold: 1,
  };
}
