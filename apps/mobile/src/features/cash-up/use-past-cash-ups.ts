import { cashUpEndpoints } from '@keystand/shared';
import { api } from '@/lib/api';
import { useStand } from '@/lib/session';
import { usePages } from '@/lib/use-pages';

export function usePastCashUps() {
  const siteId = useStand().site.id;
  return usePages(['cash-ups', 'past', siteId], (cursor, signal) =>
    api(cashUpEndpoints.list, { query: { siteId, cursor } }, { signal }),
  );
}
