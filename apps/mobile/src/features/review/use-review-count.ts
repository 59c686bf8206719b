import { reviewEndpoints } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { api } from '@/lib/api';
import { useUser } from '@/lib/session';
import { useDebounced } from '@/lib/use-debounced';

const REFRESH_MS = 30_000;

/** Open flags in all and by kind, loaded again whenever the screen comes back into view. Only managers have any. */
export function useOpenFlags() {
  const isManager = useUser().role === 'manager';
  const focused = useDebounced(useIsFocused());
  const { data } = useQuery({
    queryKey: ['flags', 'count'],
    queryFn: ({ signal }) => api(reviewEndpoints.count, {}, { signal }),
    enabled: isManager && focused,
    refetchInterval: REFRESH_MS,
  });
  return isManager ? data : undefined;
}

export const useReviewCount = () => useOpenFlags()?.open ?? 0;
