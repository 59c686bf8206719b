import { type Reply, type Vehicle, waitEndpoints } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api';
import { useUser } from '../session';

/** A part of what the site's guests are told. Only the desk has it, and only once the server has answered. */
export function useForecast<Part>(
  siteId: string,
  select: (forecast: Reply<typeof waitEndpoints.forecast>) => Part,
) {
  return useQuery({
    queryKey: ['forecast', siteId],
    queryFn: () => api(waitEndpoints.forecast, { params: { id: siteId } }),
    enabled: useUser().role !== 'driver',
    // Every card of a list asks, and scrolling must not load it again.
    refetchOnMount: false,
    retryOnMount: false,
    select,
  }).data;
}

/** The time that a guest has booked their car for, whether or not it has entered the queue. */
export function useBringAt({ id, siteId, releaseRequestedAt, requestedFor }: Vehicle) {
  const booked = useForecast(
    siteId,
    ({ bookings }) => bookings.find(({ vehicleId }) => vehicleId === id)?.bringAt,
  );
  return releaseRequestedAt ? requestedFor : (booked ?? null);
}
