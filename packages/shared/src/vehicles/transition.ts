import { Refusal } from '../errors';
import type { VehicleCommand } from './commands';
import { transitionActions, type TransitionInput } from './inputs';
import { type Standing, stateAfter } from './lifecycle';

export type Transition = Omit<TransitionInput, 'expectedVersion' | 'occurredAt'>;

/** A request names its action, the state to go to from where the vehicle stands, or both. */
function actionOf(vehicle: Standing, { action, to }: Transition) {
  if (!to) return action;
  if (!action && vehicle.state === 'handed_over') return undefined;
  return (action ? [action] : transitionActions).find((candidate) => stateAfter(candidate, vehicle) === to);
}

export function commandForTransition(vehicle: Standing, transition: Transition): VehicleCommand {
  const { driverId, location, bay, keyHook, startedAt } = transition;
  const action = actionOf(vehicle, transition);
  switch (action) {
    case undefined:
      throw new Refusal('illegal_move');
    case 'assign':
    case 'assign_fetcher':
      if (!driverId) throw new Refusal('driver_required');
      return { action, driverId };
    case 'park':
    case 'move':
      if (!location || !bay) throw new Refusal('place_required');
      return { action, location, bay, keyHook, ...(action === 'move' && { driverId }) };
    case 'request_release':
      return { action, driverId };
    case 'cancel_release':
      return { action };
    case 'hand_over':
      return { action, startedAt };
  }
}
