import {
  type Action,
  type Actor,
  canDo,
  isOnBoard,
  isRecent,
  owesInAdvance,
  type Vehicle,
} from '@keystand/shared';
import { serverNow } from '@/lib/api';

/** What a button on a vehicle does. One step may stand for several of the rule book's actions. */
export type VehicleStep =
  | Exclude<
      Action,
      | 'assign_fetcher'
      | 'take_cash'
      | 'take_card'
      | 'complain'
      | 'validate'
      | 'remove_validation'
      | `${string}_sighting`
    >
  | 'take'
  | 'send'
  | 'reassign'
  | 'collect'
  | 'collect_early'
  | 'ticket'
  | 'replace_ticket'
  | 'receipt';

export const assignAction = ({ releaseRequestedAt }: Vehicle) =>
  releaseRequestedAt ? 'assign_fetcher' : 'assign';

/** The steps open to this user, the one that moves the vehicle on first. */
export function stepsFor(user: Actor, vehicle: Vehicle, owesMoney: boolean): VehicleStep[] {
  const can = (action: Action) => canDo(user, action, vehicle);
  const atDesk = user.role !== 'driver';
  const isOver = vehicle.state === 'handed_over';
  const assignable = can(assignAction(vehicle));
  const offered: Record<VehicleStep, boolean> = {
    take: assignable && !atDesk,
    collect: can('take_cash') && owesMoney,
    hand_over: can('hand_over') && !owesMoney,
    send: can('request_release'),
    request_release: can('request_release'),
    park: can('park'),
    assign: assignable && atDesk && vehicle.driverId === null,
    start_fetch: can('start_fetch') && !atDesk,
    arrive: can('arrive'),
    receipt: atDesk && isOver,
    reassign: assignable && atDesk && vehicle.driverId !== null,
    skip: can('skip') && owesMoney,
    move: can('move'),
    ticket: atDesk && isOnBoard(vehicle),
    collect_early: atDesk && !vehicle.releaseRequestedAt && owesInAdvance(vehicle, serverNow()),
    correct: can('correct'),
    early_return: can('early_return'),
    cancel_release: can('cancel_release'),
    name_collector: can('name_collector') && isOnBoard(vehicle),
    replace_ticket: can('correct'),
    continue_stay: can('continue_stay') && isRecent(vehicle, serverNow()),
  };
  return (Object.keys(offered) as VehicleStep[]).filter((step) => offered[step]);
}

/** Only these may stand beside the main step, the most needed first. */
const everydaySteps: VehicleStep[] = [
  'collect',
  'request_release',
  'assign',
  'reassign',
  'skip',
  'arrive',
  'receipt',
  'ticket',
];

/** One main step, at most two beside it, and the rest for a sheet. */
export function rankSteps([main, ...others]: VehicleStep[]) {
  const beside = everydaySteps.filter((step) => others.includes(step)).slice(0, 2);
  return { main, beside, rare: others.filter((step) => !beside.includes(step)) };
}
