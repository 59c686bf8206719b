import { useUnsentChecks } from './kept-checks';
import { useQueueCounts } from './queue';

/** All the work on this phone that the server lacks: the queue, and finished key checks. */
export function useUnsentCounts() {
  const { pending, mine, total, ...rest } = useQueueCounts();
  const checks = useUnsentChecks().length;
  return { ...rest, pending: pending + checks, mine: mine + checks, total: total + checks };
}
