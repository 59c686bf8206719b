import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { newId } from '@/lib/api';
import { isRefusal } from '@/lib/api/api-error';
import { engine } from '@/lib/app-engine';
import { type QueueEntry, isClaim, isPhotos } from '@/lib/queue/entry';
import { replan } from '@/lib/queue/replan';
import { useUser } from '@/lib/session';

/** Which steps of a refused chain could be sent again. That is not known until the server's vehicle is. */
export function usePlan(refused: QueueEntry, chain: QueueEntry[]) {
  const { id } = refused.vehicle;
  const sender = useUser();
  const confirmed = useStore(engine.board.store, ({ vehicles }) => vehicles.get(id));

  // It is at another site, or has left the board.
  const mustLoad = !confirmed && !isClaim(refused) && !isPhotos(refused);
  const { error } = useQuery({
    queryKey: ['vehicle', id],
    queryFn: () => engine.board.read(id),
    enabled: mustLoad,
  });

  const possible = new Set(replan(chain, { confirmed, sender, fix: {}, newId }).map(({ key }) => key));
  return { confirmed, possible: mustLoad && !isRefusal(error) ? undefined : possible };
}
