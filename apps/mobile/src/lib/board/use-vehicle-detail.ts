import { coalesced, isNewer } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isRefusal } from '../api/api-error';
import { queryClient } from '../api/query-client';
import { engine } from '../app-engine';
import { isClaim } from '../queue/entry';
import { useProfile } from '../session';
import { composeDetail } from './detail';
import { useDrivers } from './drivers';
import { useVehicle } from './hooks';

/** A QR that is shown, put away or fails changes no vehicle, so the board cannot tell of it. */
export const reloadOpenDetails = coalesced(() =>
  queryClient.invalidateQueries({
    queryKey: ['vehicle'],
    predicate: ({ state }) => state.data !== undefined,
  }),
);

export const detailQuery = (id: string) => ({
  queryKey: ['vehicle', id],
  queryFn: () => engine.board.read(id),
});

/** A vehicle with its timeline, payments and photos. `complete` is false until the server's have been loaded. */
export function useVehicleDetail(id: string) {
  const { user, publicUrl } = useProfile();
  const { drivers } = useDrivers();
  const shown = useVehicle(id);
  const confirmed = useStore(engine.board.store, ({ vehicles }) => vehicles.get(id));
  const pending = useStore(engine.view.store, ({ pendingByVehicle }) => pendingByVehicle.get(id));
  const accepted = useStore(
    engine.accepted,
    useShallow((sent) => sent.accepted.filter(({ vehicle }) => vehicle.id === id)),
  );

  const isOnServer = confirmed !== undefined || !pending?.some(isClaim);
  const { data, error, refetch } = useQuery({ ...detailQuery(id), enabled: isOnServer });

  // The board hears of a change first, and drops a vehicle that left while the stream was down.
  useEffect(() => {
    if (data && (!confirmed || isNewer(confirmed, data))) void refetch();
  }, [confirmed, data, refetch]);

  const loaded = isRefusal(error) ? undefined : data;
  const base = shown ?? loaded;
  const entries = [...accepted, ...(pending ?? [])];
  const vehicle =
    base && composeDetail({ vehicle: base, loaded, entries, people: [user, ...drivers], publicUrl });

  return { vehicle, complete: loaded !== undefined || !isOnServer, error, retry: () => refetch() };
}
