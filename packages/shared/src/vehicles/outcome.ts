import type { FlagDraft } from '../flags';
import { EMPTY_LEDGER, type Ledger } from '../ledger/records';
import type { StateEvent, Vehicle } from './records';

/** Who did something, and when. The guest and the bank are nobody's user. */
export type Stamp = Pick<StateEvent, 'byUserId' | 'at'>;

export type EventDraft = Omit<StateEvent, 'id' | 'recordedAt'>;

/** All that one command changes. The server stores it whole or not at all. */
export interface Outcome extends Ledger {
  stamp: Stamp;
  vehicle: Vehicle;
  events: EventDraft[];
  flags: FlagDraft[];
}

/** Starts the outcome of a command. However many events it makes, a command is one version. */
export const begin = (vehicle: Vehicle, stamp: Stamp): Outcome => ({
  stamp,
  vehicle: { ...vehicle, version: vehicle.version + 1, lastEventAt: stamp.at },
  events: [],
  flags: [],
  ...EMPTY_LEDGER,
});

/** Changes the vehicle and puts the change on its timeline. */
export function record(
  outcome: Outcome,
  kind: StateEvent['kind'],
  changes: Partial<Vehicle>,
  detail: StateEvent['detail'] = {},
  driverId = changes.driverId ?? null,
): Outcome {
  const vehicle = { ...outcome.vehicle, ...changes };
  const event: EventDraft = {
    ...outcome.stamp,
    vehicleId: vehicle.id,
    kind,
    from: kind === 'claim' ? null : outcome.vehicle.state,
    to: vehicle.state,
    driverId,
    detail,
  };
  return { ...outcome, vehicle, events: [...outcome.events, event] };
}

export const flagIf = (condition: boolean, outcome: Outcome, flag: FlagDraft): Outcome =>
  condition ? { ...outcome, flags: [...outcome.flags, flag] } : outcome;
