import { reviewEndpoints } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { useUser } from '@/lib/session';

/** Open flags in all and by kind. Only managers have any. */
export function useOpenFlags() {
  const isManager = useUser().role === 'manager';
  const { data } = useQuery({
    queryKey: ['flags', 'count'],
    queryFn: ({ signal }) => api(reviewEndpoints.count, {}, { signal }),
    enabled: isManager,
  });
  return isManager ? data : undefined;
}

export const useReviewCount = () => useOpenFlags()?.open ?? 0;
