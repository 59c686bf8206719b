import { isActiveJob, type Vehicle } from '@keystand/shared';
import { useDrivers } from '@/lib/board';
import { useSession, useUser } from '@/lib/session';

/** Tells the desk which jobs nobody will do: their driver is off duty, or no longer works at this site. */
export function useIsStranded() {
  const { drivers, status } = useDrivers();
  const siteId = useSession((session) => session.siteId);
  const isKnown = useUser().role !== 'driver' && status === 'ready';
  return (vehicle: Vehicle) =>
    isKnown &&
    vehicle.siteId === siteId &&
    isActiveJob(vehicle) &&
    vehicle.fetchStatus !== 'at_desk' &&
    !drivers.some(({ id, onDuty }) => id === vehicle.driverId && onDuty);
}
