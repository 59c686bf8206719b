import { cashUpEndpoints } from '@keystand/shared';
import { api } from '@/lib/api';
import { useSite } from '@/lib/session';
import { usePages } from '@/lib/use-pages';

export function usePastCashUps() {
  const siteId = useSite().id;
  return usePages(['cash-ups', 'past', siteId], (cursor, signal) =>
    api(cashUpEndpoints.list, { query: { siteId, cursor } }, { signal }),
  );
}
