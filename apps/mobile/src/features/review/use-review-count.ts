import { reviewEndpoints } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { useUser } from '@/lib/session';

/** Open items in all and by kind. A site's payments that await the statement are one. Only managers have any. */
export function useOpenFlags() {
  const isManager = useUser().role === 'manager';
  const { data } = useQuery({
    queryKey: ['flags', 'count'],
    queryFn: ({ signal }) => api(reviewEndpoints.count, {}, { signal }),
    enabled: isManager,
  });
  if (!isManager || !data) return undefined;
  return { ...data, open: data.awaiting.reduce((open, { payments }) => open - payments + 1, data.open) };
}

export const useReviewCount = () => useOpenFlags()?.open ?? 0;
