import { Refusal } from '../errors';
import type { VehicleCommand } from './commands';
import type { TransitionInput } from './inputs';
import { type Action, type Standing, stateAfter } from './lifecycle';
import type { VehicleState } from './records';

/** The actions that travel as `POST /vehicles/:id/transition`, each with the state that the request names. */
export const transitionTargets = {
  assign: 'in_route',
  park: 'parked',
  move: 'parked',
  cancel_release: 'parked',
  request_release: 'release_requested',
  assign_fetcher: 'release_requested',
  hand_over: 'handed_over',
} as const satisfies Partial<Record<Action, VehicleState>>;

type TransitionAction = keyof typeof transitionTargets;
export type Transition = Omit<TransitionInput, 'expectedVersion' | 'occurredAt'>;

/** The command that "go to this state" means for a vehicle where it stands. */
export function commandForTransition(vehicle: Standing, transition: Transition): VehicleCommand {
  const { to, driverId, location, bay, startedAt } = transition;
  const action = (Object.keys(transitionTargets) as TransitionAction[]).find(
    (candidate) => stateAfter(candidate, vehicle) === to,
  );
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
      return { action, location, bay };
    case 'request_release':
      return { action, driverId };
    case 'cancel_release':
      return { action };
    case 'hand_over':
      return { action, startedAt };
  }
}
