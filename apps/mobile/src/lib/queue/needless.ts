import { agreesWith, changedDetails, type HungKey, type Vehicle, type Whereabouts } from '@keystand/shared';
import type { QueuedStep } from './entry';

/** Where a park, a move or a fetch's progress leaves the car and its key. */
export const whereaboutsAfter = (step: QueuedStep): Whereabouts & HungKey =>
  'location' in step
    ? { location: step.location, bay: step.bay, keyHook: step.keyHook, fetchStatus: null }
    : { location: null, bay: null, fetchStatus: step.action === 'arrive' ? 'at_desk' : 'on_its_way' };

const standsAsAfter = (step: QueuedStep, vehicle: Vehicle) =>
  !vehicle.sighting && !vehicle.continuedAs && agreesWith(vehicle, whereaboutsAfter(step));

/** Whether the vehicle is already as a step would have left it. */
export function isNeedless(step: QueuedStep, vehicle: Vehicle) {
  switch (step.action) {
    case 'assign':
    case 'assign_fetcher':
      return vehicle.driverId === step.driverId;
    case 'park':
    case 'move':
      return standsAsAfter(step, vehicle);
    case 'start_fetch':
    case 'arrive':
      // Once its release is cancelled, a fetch is news: older word of a bay may still be on its way.
      return vehicle.releaseRequestedAt !== null && standsAsAfter(step, vehicle);
    case 'request_release':
    case 'early_return':
      return vehicle.releaseRequestedAt !== null;
    case 'cancel_release':
      return vehicle.releaseRequestedAt === null;
    case 'correct':
      return Object.keys(changedDetails(vehicle, step.details)).length === 0;
    case 'accept_sighting':
    case 'dismiss_sighting':
      return !vehicle.sighting;
    case 'hand_over':
      return vehicle.state === 'handed_over';
    default:
      return false;
  }
}
