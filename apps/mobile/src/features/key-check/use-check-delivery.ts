import { hasAccess, keyCheckEndpoints } from '@keystand/shared';
import { useEffect } from 'react';
import { api, queryClient, useIsOnline } from '@/lib/api';
import { useQueueCounts } from '@/lib/queue';
import { useSession, useUser } from '@/lib/session';
import { type FinishedCheck, forgetSent, useKeptChecks } from './kept-checks';

const RETRY_MS = 15_000;

async function send({ siteId, authorId, check }: FinishedCheck) {
  await api(keyCheckEndpoints.create, { params: { id: siteId }, body: check }, { authorId });
  await queryClient.invalidateQueries({ queryKey: ['key-checks', siteId] });
  await forgetSent(check.id);
}

/** Sends finished checks, a colleague's too. They wait for the queue, which may hold cars that they name. */
export function useCheckDelivery() {
  const unsent = useKeptChecks((kept) => kept.unsent);
  const sites = useSession((session) => session.sites);
  const isOnline = useIsOnline();
  const { pending } = useQueueCounts();
  const canSend = hasAccess(useUser().role, 'desk') && isOnline && pending === 0;

  useEffect(() => {
    const ready = unsent.filter(({ siteId }) => canSend && sites?.some(({ id }) => id === siteId));
    if (ready.length === 0) return undefined;
    const sendAll = () => void Promise.allSettled(ready.map(send));
    sendAll();
    const timer = setInterval(sendAll, RETRY_MS);
    return () => clearInterval(timer);
  }, [unsent, sites, canSend]);
}
