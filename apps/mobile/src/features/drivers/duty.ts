import { isActiveJob, type Driver, type Vehicle } from '@keystand/shared';
import { byUrgency } from '@/features/vehicle/waiting';

export const dutyTones = { available: 'success', unavailable: 'warning', offDuty: 'neutral' } as const;

export const dutyStatus = ({ onDuty, available }: Driver) =>
  onDuty ? (available ? 'available' : 'unavailable') : 'offDuty';

/** A driver's active jobs, the most urgent first. */
export const jobsOf = (driverId: string, vehicles: Vehicle[]) =>
  vehicles.filter((vehicle) => vehicle.driverId === driverId && isActiveJob(vehicle)).sort(byUrgency);

export const taskOf = ({ releaseRequestedAt }: Vehicle) => (releaseRequestedAt ? 'fetch' : 'park');
