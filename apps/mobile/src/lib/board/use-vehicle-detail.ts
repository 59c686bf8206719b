import { isNewer, type VehicleDetail } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isRefusal } from '../api/api-error';
import { engine, stores } from '../app-engine';
import { isClaim } from '../queue/entry';
import { useProfile } from '../session';
import { useIsFirstDraw } from '../use-is-first-draw';
import { composeDetail } from './detail';
import { useDrivers } from './drivers';
import { useVehicle } from './hooks';

/** A vehicle with its timeline, payments and photos. `complete` is false until the server's have been loaded. */
export function useVehicleDetail(id: string) {
  const { user, publicUrl } = useProfile();
  const { drivers } = useDrivers();
  const shown = useVehicle(id);
  const confirmed = useStore(stores.board, ({ vehicles }) => vehicles.get(id));
  const pending = useStore(stores.view, ({ lanes }) => lanes.get(id));
  const accepted = useStore(
    stores.accepted,
    useShallow((sent) => sent.accepted.filter(({ vehicle }) => vehicle.id === id)),
  );

  const isOnServer = confirmed !== undefined || !pending?.some(isClaim);
  const canWait = useIsFirstDraw() && shown !== undefined;
  const { data, error, refetch } = useQuery({
    queryKey: ['vehicle', id],
    queryFn: () => engine.board.read(id),
    enabled: isOnServer && !canWait,
  });

  // The board hears of a change first, and drops a vehicle that left while the stream was down.
  useEffect(() => {
    if (data && (!confirmed || isNewer(confirmed, data))) void refetch();
  }, [confirmed, data, refetch]);

  const loaded = isRefusal(error) ? undefined : data;
  const vehicle = useMemo((): VehicleDetail | undefined => {
    const base = shown ?? loaded;
    const entries = [...accepted, ...(pending ?? [])];
    return base && composeDetail({ vehicle: base, loaded, entries, people: [user, ...drivers], publicUrl });
  }, [shown, loaded, accepted, pending, user, drivers, publicUrl]);

  const retry = useCallback(() => refetch(), [refetch]);

  return { vehicle, complete: loaded !== undefined || !isOnServer, error, retry };
}
