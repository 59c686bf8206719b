import { isAwaitingGuest, isOnBoard } from '@keystand/shared';
import type { Ticket } from '../guest.service';

export const fetchSteps = ['requested', 'on_its_way', 'at_desk'] as const;
export type Stage = 'parking' | 'parked' | (typeof fetchSteps)[number] | 'done';

/** A car that was paid for is not done until it has reached the desk, and its guest has had time to. */
export function stageOf({ vehicle, now }: Ticket): Stage {
  if (!isOnBoard(vehicle) && !isAwaitingGuest(vehicle, now)) return 'done';
  if (vehicle.releaseRequestedAt) return vehicle.fetchStatus ?? 'requested';
  return vehicle.state === 'parked' ? 'parked' : 'parking';
}
