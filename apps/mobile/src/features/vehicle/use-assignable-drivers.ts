import { isActiveJob, isAssignable, type Driver } from '@keystand/shared';
import { useBoard, useDrivers } from '@/lib/board';

const collator = new Intl.Collator();
export const byName = (a: Driver, b: Driver) => collator.compare(a.name, b.name);

/** The drivers who are on duty and available, each with their count of active jobs, least busy first. */
export function useAssignableDrivers() {
  const { drivers } = useDrivers();
  const { vehicles } = useBoard();
  const active = vehicles.filter(isActiveJob);
  return drivers
    .filter(isAssignable)
    .map((driver) => ({ ...driver, jobs: active.filter((job) => job.driverId === driver.id).length }))
    .sort((a, b) => a.jobs - b.jobs || byName(a, b));
}
