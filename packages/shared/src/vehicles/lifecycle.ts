import type { User } from '../accounts/records';
import type { Vehicle, VehicleState } from './records';

export type Actor = Pick<User, 'id' | 'role'>;

/** The part of a vehicle that says where it stands and who has it. */
export type Standing = Pick<Vehicle, 'state' | 'driverId' | 'fetchStatus'>;

/** Paid for and handed over while its driver is still bringing it. */
export const isStillToArrive = ({ state, driverId, fetchStatus }: Standing) =>
  state === 'handed_over' && driverId !== null && fetchStatus !== 'at_desk';

export const isOnBoard = (vehicle: Standing) => vehicle.state !== 'handed_over' || isStillToArrive(vehicle);

interface Rule {
  /** The states that the action starts from, each with the state that it leads to. */
  moves: Partial<Record<VehicleState, VehicleState>>;
  when?: (vehicle: Standing) => boolean;
  /** The desk may do everything. A driver may do this to their own vehicle, or to one that nobody has. */
  driver?: 'own' | 'unassigned';
}

const lifecycle = {
  assign: { moves: { claimed: 'in_route', in_route: 'in_route' }, driver: 'unassigned' },
  park: { moves: { in_route: 'parked' }, driver: 'own' },
  move: { moves: { parked: 'parked' }, driver: 'own' },
  request_release: { moves: { parked: 'release_requested' } },
  early_return: { moves: { claimed: 'release_requested', in_route: 'release_requested' } },
  cancel_release: { moves: { release_requested: 'parked' } },
  assign_fetcher: {
    moves: { release_requested: 'release_requested' },
    when: ({ fetchStatus }) => fetchStatus !== 'at_desk',
    driver: 'unassigned',
  },
  start_fetch: {
    moves: { release_requested: 'release_requested', handed_over: 'handed_over' },
    when: ({ driverId, fetchStatus }) => driverId !== null && fetchStatus === null,
    driver: 'own',
  },
  arrive: {
    moves: { release_requested: 'release_requested', handed_over: 'handed_over' },
    when: (vehicle) => isOnBoard(vehicle) && vehicle.fetchStatus !== 'at_desk',
    driver: 'own',
  },
  correct: {
    moves: {
      claimed: 'claimed',
      in_route: 'in_route',
      parked: 'parked',
      release_requested: 'release_requested',
    },
  },
  take_cash: { moves: { release_requested: 'handed_over' } },
  take_card: { moves: { release_requested: 'handed_over' } },
  skip: { moves: { release_requested: 'handed_over' } },
  hand_over: { moves: { release_requested: 'handed_over' } },
} satisfies Record<string, Rule>;

export type Action = keyof typeof lifecycle;

/** The state that an action leads to, or undefined where the vehicle's stage does not allow it. */
export function stateAfter(action: Action, vehicle: Standing) {
  const { moves, when }: Rule = lifecycle[action];
  return !when || when(vehicle) ? moves[vehicle.state] : undefined;
}

export function isPermitted(actor: Actor, action: Action, vehicle: Standing) {
  if (actor.role !== 'driver') return true;
  const { driver }: Rule = lifecycle[action];
  return driver !== undefined && vehicle.driverId === (driver === 'own' ? actor.id : null);
}

/** Whether to offer this user this action. */
export const canDo = (actor: Actor, action: Action, vehicle: Standing) =>
  stateAfter(action, vehicle) !== undefined && isPermitted(actor, action, vehicle);
