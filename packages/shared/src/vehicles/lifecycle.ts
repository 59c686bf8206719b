import type { User } from '../accounts/records';
import { DAY_MS, msBetween } from '../time';
import { isErased, openStates, type Vehicle, type VehicleState, vehicleStates } from './records';

export type Actor = Pick<User, 'id' | 'role'>;

/** The part of a vehicle that says where it stands and who has it. */
export type Standing = Pick<Vehicle, 'state' | 'driverId' | 'fetchStatus' | 'stillToArrive'> &
  Partial<Pick<Vehicle, 'sighting' | 'continuedAs' | 'validation'>>;

export const isOnBoard = (vehicle: Standing) => vehicle.state !== 'handed_over' || vehicle.stillToArrive;

/** The driver who answers for a car: whoever has the job or, where nobody has, whoever was last seen with it. */
export const keeperOf = ({ driverId, sighting }: Standing) => driverId ?? sighting?.driverId;

const AFTERCARE_MS = 7 * DAY_MS;

/** Until a week after the car has left, or its guest is erased, its stay takes photos and a complaint, and can be continued. */
export const isRecent = (vehicle: Vehicle, now: string) =>
  isOnBoard(vehicle) || (!isErased(vehicle) && msBetween(vehicle.handedOverAt ?? now, now) < AFTERCARE_MS);

interface Rule {
  /** The states that the action starts from, each with the state that it leads to. */
  moves: Partial<Record<VehicleState, VehicleState>>;
  when?: (vehicle: Standing) => boolean;
  /** The desk may do everything. A driver may do this to their own vehicle, one that they keep, one that nobody has, or any. */
  driver?: 'own' | 'kept' | 'unassigned' | 'any';
}

const keeping = (...states: VehicleState[]) => Object.fromEntries(states.map((state) => [state, state]));
const whileReleased = keeping('release_requested', 'handed_over');
const isAwaitedAtDesk = (vehicle: Standing) => isOnBoard(vehicle) && vehicle.fetchStatus !== 'at_desk';
const answerSighting: Rule = {
  moves: keeping(...vehicleStates),
  when: ({ sighting }) => Boolean(sighting),
  driver: 'kept',
};

const lifecycle = {
  assign: { moves: { claimed: 'in_route', in_route: 'in_route' }, driver: 'unassigned' },
  park: { moves: { in_route: 'parked' }, driver: 'own' },
  move: { moves: { parked: 'parked' }, driver: 'own' },
  request_release: { moves: { parked: 'release_requested' } },
  early_return: { moves: { claimed: 'release_requested', in_route: 'release_requested' } },
  // A car that has left its bay goes further back, to be parked again.
  cancel_release: { moves: { release_requested: 'parked' } },
  assign_fetcher: { moves: whileReleased, when: isAwaitedAtDesk, driver: 'unassigned' },
  start_fetch: {
    moves: whileReleased,
    when: (vehicle) => isOnBoard(vehicle) && vehicle.driverId !== null && vehicle.fetchStatus === null,
    driver: 'own',
  },
  arrive: { moves: whileReleased, when: isAwaitedAtDesk, driver: 'own' },
  correct: { moves: keeping(...vehicleStates), when: isOnBoard },
  report_sighting: { moves: keeping(...vehicleStates), driver: 'any' },
  accept_sighting: answerSighting,
  dismiss_sighting: answerSighting,
  complain: { moves: keeping('handed_over') },
  name_collector: { moves: keeping(...vehicleStates) },
  continue_stay: { moves: keeping('handed_over'), when: ({ continuedAs }) => !continuedAs },
  validate: { moves: keeping(...openStates), when: ({ validation }) => !validation },
  // An employer is taken off by correcting who the customer is.
  remove_validation: {
    moves: keeping(...openStates),
    when: ({ validation }) => !!validation && validation.by !== 'employer',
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
  if (driver === 'any') return true;
  if (driver === 'kept') return keeperOf(vehicle) === actor.id;
  return driver !== undefined && vehicle.driverId === (driver === 'own' ? actor.id : null);
}

/** Whether to offer this user this action. */
export const canDo = (actor: Actor, action: Action, vehicle: Standing) =>
  stateAfter(action, vehicle) !== undefined && isPermitted(actor, action, vehicle);
