import { freeSpaces, jobEndpoints, type Place } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { useBoard } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { useActiveSite, useUser } from '@/lib/session';

/**
 * The active site's taken bays and hooks, and the free spaces of its zones. A driver's board lacks their colleagues'
 * cars, so those are loaded from when there is a car to park, before the signal goes.
 */
export function usePlaces({ isParking = false } = {}) {
  const { t } = useTranslation();
  const { id = '', capacities = [] } = useActiveSite() ?? {};
  const { vehicles } = useBoard();
  const isDriver = useUser().role === 'driver';
  const { data } = useQuery({
    queryKey: ['places', id],
    queryFn: () => api(jobEndpoints.places, { params: { id } }),
    enabled: isDriver && (isParking || capacities.length > 0),
  });

  const known = new Set(vehicles.map(({ token }) => token));
  const places: Place[] = [...vehicles, ...(data ?? []).filter(({ token }) => isDriver && !known.has(token))];
  const spaces = freeSpaces(isDriver && !data ? [] : capacities, places).map(({ zone, free }) => ({
    zone,
    isFull: free === 0,
    label: t('floor.free', { zone, count: free }),
  }));
  const zoneOption = (zone: string) => ({
    value: zone,
    label: spaces.find((counted) => counted.zone === zone)?.label ?? zone,
  });
  return { places, spaces, zoneOption };
}
