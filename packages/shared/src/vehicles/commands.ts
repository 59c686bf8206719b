import { type DeskPayment, takeAtDesk } from '../payments/desk-payments';
import { type ApprovedSkip, handOver, skipPayment } from '../payments/settle';
import { correct, type ResolvedDetails } from './details';
import { stateAfter } from './lifecycle';
import { begin, type Outcome, record, type Stamp } from './outcome';
import { type EarlyReturnReason, openStates, type StateEvent, type Vehicle } from './records';

export type VehicleCommand =
  | { action: 'assign' | 'assign_fetcher'; driverId: string }
  | { action: 'park' | 'move'; location: string; bay: string }
  | { action: 'request_release'; driverId?: string | null }
  | { action: 'cancel_release' | 'start_fetch' | 'arrive' }
  | { action: 'early_return'; reason: EarlyReturnReason }
  | { action: 'correct'; details: ResolvedDetails }
  | { action: 'hand_over'; startedAt?: string }
  | DeskPayment
  | ({ action: 'skip' } & ApprovedSkip);

export const isDeskPayment = (command: { action: string }): command is DeskPayment =>
  command.action === 'take_cash' || command.action === 'take_card';

/** Walks forward through each state up to the release, so that no stage is missing from the timeline. */
function returnEarly(outcome: Outcome, reason: EarlyReturnReason): Outcome {
  const { vehicle, stamp } = outcome;
  const whereabouts: Partial<Vehicle> = vehicle.driverId
    ? { fetchStatus: 'on_its_way' }
    : { fetchStatus: 'at_desk', atDeskAt: stamp.at };
  return openStates
    .slice(openStates.findIndex((state) => state === vehicle.state) + 1)
    .reduce(
      (sofar, state) =>
        record(sofar, 'early_return', { state, releaseRequestedAt: stamp.at, ...whereabouts }, { reason }),
      outcome,
    );
}

/** What a command does to a vehicle, with no checks: the phone previews its pending commands with this. */
export function applyCommand(vehicle: Vehicle, command: VehicleCommand, stamp: Stamp): Outcome {
  const outcome = begin(vehicle, stamp);
  const { at, byUserId } = stamp;
  const state = stateAfter(command.action, vehicle) ?? vehicle.state;
  const step = (kind: StateEvent['kind'], changes: Partial<Vehicle>, detail?: StateEvent['detail']) =>
    record(outcome, kind, { state, ...changes }, detail);

  switch (command.action) {
    case 'assign':
    case 'assign_fetcher':
      return step(command.action, { driverId: command.driverId, fetchStatus: null });
    case 'park':
    case 'move': {
      const place = { location: command.location, bay: command.bay };
      return step(command.action, { ...place, parkedAt: vehicle.parkedAt ?? at }, place);
    }
    case 'request_release':
      return step(command.action, {
        driverId: command.driverId ?? null,
        releaseRequestedAt: at,
        requestedByGuest: byUserId === null,
      });
    case 'cancel_release':
      return step(command.action, {
        driverId: null,
        fetchStatus: null,
        atDeskAt: null,
        requestedByGuest: false,
        releaseRequestedAt: null,
        releaseCancelledAt: at,
      });
    case 'start_fetch':
      return step(command.action, { fetchStatus: 'on_its_way' });
    case 'arrive':
      return step(command.action, { fetchStatus: 'at_desk', atDeskAt: at });
    case 'early_return':
      return returnEarly(outcome, command.reason);
    case 'correct':
      return correct(outcome, command.details);
    case 'hand_over':
      return handOver(outcome, command.startedAt);
    case 'take_cash':
    case 'take_card':
      return takeAtDesk(outcome, command);
    case 'skip':
      return skipPayment(outcome, command);
  }
}
