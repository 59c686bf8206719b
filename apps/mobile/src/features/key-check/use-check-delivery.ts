import { keyCheckEndpoints } from '@keystand/shared';
import { useEffect } from 'react';
import { api, queryClient, useIsOnline } from '@/lib/api';
import { type FinishedCheck, forgetSent, useUnsentChecks } from '@/lib/kept-checks';
import { useQueueCounts } from '@/lib/queue';

const RETRY_MS = 15_000;

async function send({ siteId, authorId, check }: FinishedCheck) {
  await api(keyCheckEndpoints.create, { params: { id: siteId }, body: check }, { authorId });
  await queryClient.invalidateQueries({ queryKey: ['key-checks', siteId] });
  await forgetSent(check.id);
}

/** Sends finished checks. They wait for the queue, which may hold cars that they name. */
export function useCheckDelivery() {
  const unsent = useUnsentChecks();
  const { pending } = useQueueCounts();
  const canSend = useIsOnline() && pending === 0;

  useEffect(() => {
    if (!canSend || unsent.length === 0) return undefined;
    const sendAll = () => void Promise.allSettled(unsent.map(send));
    sendAll();
    const timer = setInterval(sendAll, RETRY_MS);
    return () => clearInterval(timer);
  }, [unsent, canSend]);
}
