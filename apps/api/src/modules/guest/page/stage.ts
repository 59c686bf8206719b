import { isOnBoard, type Vehicle } from '@keystand/shared';

export const fetchSteps = ['requested', 'on_its_way', 'at_desk'] as const;
export type Stage = 'parking' | 'parked' | (typeof fetchSteps)[number] | 'done';

/** A car that was paid for is not done until it has reached the desk. */
export function stageOf(vehicle: Vehicle): Stage {
  if (!isOnBoard(vehicle)) return 'done';
  if (vehicle.releaseRequestedAt) return vehicle.fetchStatus ?? 'requested';
  return vehicle.state === 'parked' ? 'parked' : 'parking';
}
