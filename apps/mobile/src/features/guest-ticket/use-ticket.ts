import { ticketUrl, type Vehicle } from '@keystand/shared';
import { useStore } from 'zustand';
import { engine } from '@/lib/app-engine';
import { useIsPending } from '@/lib/queue';
import { useProfile } from '@/lib/session';

/** A ticket is issued on the phone, and is active once the server has it. Drivers hold none. */
export function useTicket({ id, ticketSecret }: Vehicle) {
  const { publicUrl } = useProfile();
  const isPending = useIsPending(id);
  const isOnServer = useStore(
    engine.board.store,
    ({ vehicles }) => vehicles.get(id)?.ticketSecret === ticketSecret,
  );
  return ticketSecret ? { url: ticketUrl(publicUrl, ticketSecret), active: isOnServer || !isPending } : null;
}
