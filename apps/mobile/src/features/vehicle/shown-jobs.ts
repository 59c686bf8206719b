import { isInHand, jobEndpoints, type Vehicle } from '@keystand/shared';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useIsAnyLayerOpen } from '@/components/layer-stack';
import { api, isUnreachable, queryClient, useIsOnline } from '@/lib/api';
import { useForecast } from '@/lib/board/forecast';
import { useUser } from '@/lib/session';
import { useIsInFront } from '@/lib/use-is-in-front';

/** Sent once for each copy of a job, as soon as there is a signal. It is no step, so it stays out of the queue. */
const reportShown = (id: string, lastEventAt: string) =>
  queryClient.prefetchQuery({
    queryKey: ['shown', id, lastEventAt],
    queryFn: () => api(jobEndpoints.shown, { params: { id }, body: { lastEventAt } }),
    staleTime: 'static',
    networkMode: 'online',
    retry: (_tries, error) => isUnreachable(error),
  });

/** Stands beside a vehicle that is in view, and tells the server once its own driver can see it. */
export function ReportShown({ vehicle }: { vehicle: Vehicle }) {
  const { id, lastEventAt, driverId } = vehicle;
  const isOwnJob = useUser().id === driverId && isInHand(vehicle);
  const isInFront = useIsInFront();
  const isFocused = useIsFocused();
  const isCovered = useIsAnyLayerOpen();
  const isShown = isOwnJob && isInFront && isFocused && !isCovered;
  useEffect(() => {
    if (isShown) void reportShown(id, lastEventAt);
  }, [isShown, id, lastEventAt]);
  return null;
}

/** Tells the desk that a job's driver has not had it on their screen in time. With no signal that is unknown. */
export function useIsUnshown(vehicle: Vehicle) {
  const unshownTo = useForecast(vehicle.siteId, ({ unshown }) => unshown[vehicle.id]);
  return useIsOnline() && unshownTo === vehicle.driverId && isInHand(vehicle);
}
