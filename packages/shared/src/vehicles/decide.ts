import { Refusal } from '../errors';
import type { CustomerType } from '../fees';
import { billAt, pricingMoment } from '../payments/bill';
import { checkDeskPayment } from '../payments/desk-payments';
import type { PaymentOptions } from '../sites/records';
import { earliest, latest, MINUTE_MS, msBetween } from '../time';
import { applyCommand, isDeskPayment, type VehicleCommand } from './commands';
import { changedDetails, checkCustomerType, isCorrectable } from './details';
import { type Actor, isPermitted, isRecent, stateAfter } from './lifecycle';
import { flagIf, type Outcome } from './outcome';
import type { Sighting, Vehicle } from './records';
import { commandForTransition, type Transition } from './transition';

/** Corrected clocks still differ a little, so only a larger step back counts as a jump. */
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

export interface CommandFacts extends PaymentOptions {
  /** Null for the guest. */
  author: Actor | null;
  now: string;
  zones: string[];
  /** Those that the vehicle's service takes, or the service that a correction moves it to. */
  customerTypes: CustomerType[];
  /** The driver that the command names works at this site, and is on duty and available. */
  driverAssignable: boolean;
  /** The car is paid for and its fetcher has gone off duty, so another driver may take it. */
  fetcherOffDuty: boolean;
}

export interface CommandRequest {
  command: VehicleCommand | { transition: Transition };
  /** Left out for money and for a fetch's progress, which are true whatever else has happened. */
  expectedVersion?: number;
  occurredAt?: string;
}

export function driverNamedBy({ command }: CommandRequest) {
  const fields = 'transition' in command ? command.transition : command;
  if ('sighting' in fields) return fields.sighting.driverId;
  return 'driverId' in fields ? fields.driverId : null;
}

/** The phone's time for an event, kept between the vehicle's last event and now. */
export const eventTime = (vehicle: Vehicle, occurredAt: string | undefined, now: string) =>
  latest(earliest(occurredAt ?? now, now), vehicle.lastEventAt);

/** When a step really happened, which may be before events that reached the server ahead of it. */
export const happenedAt = (vehicle: Vehicle, occurredAt: string | undefined, now: string) =>
  earliest(latest(occurredAt ?? now, vehicle.claimedAt), now);

/** Whether nothing but a validation or a change to its pass has happened since a version. */
export const isCurrent = ({ version, validation, pass }: Vehicle, seenVersion: number) =>
  version - seenVersion ===
  [validation?.version, pass?.version].filter((quiet) => quiet && quiet > seenVersion && quiet <= version)
    .length;

export function requireVersion(vehicle: Vehicle, expectedVersion = vehicle.version) {
  if (!isCurrent(vehicle, expectedVersion)) throw new Refusal('stale_version');
}

function checkCommand(vehicle: Vehicle, command: VehicleCommand, facts: CommandFacts, at: string) {
  const { author } = facts;
  const isFreeToTake = facts.fetcherOffDuty && command.action === 'assign_fetcher';
  if (author && !isFreeToTake && !isPermitted(author, command.action, vehicle))
    throw new Refusal('forbidden');
  if (isDeskPayment(command)) return checkDeskPayment(vehicle, command, at);
  if (!stateAfter(command.action, vehicle)) throw new Refusal('illegal_move');

  if ('driverId' in command && command.driverId) {
    if (author?.role === 'driver' && command.driverId !== author.id) throw new Refusal('forbidden');
    if (!facts.driverAssignable) throw new Refusal('driver_unavailable');
  }
  if ('location' in command && !facts.zones.includes(command.location)) throw new Refusal('unknown_zone');
  if (command.action === 'correct') {
    const { pass, ...changes } = changedDetails(vehicle, command.details);
    if (!Object.keys(changes).every((field) => isCorrectable(vehicle, field)))
      throw new Refusal('illegal_move');
    checkCustomerType(changes.serviceId ? { ...vehicle, ...changes } : changes, facts.customerTypes);
  }
  if ((command.action === 'complain' || command.action === 'name_collector') && !isRecent(vehicle, at))
    throw new Refusal('illegal_move');
  if (command.action === 'hand_over') {
    const { totalMinor, owedMinor } = billAt(vehicle, pricingMoment(vehicle, command.startedAt, at));
    if (owedMinor > 0) throw new Refusal('payment_due', { totalMinor, owedMinor });
  }
}

/** A sighting as it is kept: dated within the stay, and from a driver only in their own name. */
export const witnessed = (
  vehicle: Vehicle,
  seen: Sighting,
  { author, now }: Pick<CommandFacts, 'author' | 'now'>,
): Sighting => ({
  ...seen,
  driverId: author?.role === 'driver' ? author.id : seen.driverId,
  at: happenedAt(vehicle, seen.at, now),
});

/** Adds what only the server can say. */
function completed(
  command: VehicleCommand,
  vehicle: Vehicle,
  occurredAt: string | undefined,
  facts: CommandFacts,
): VehicleCommand {
  if (isDeskPayment(command)) return { ...command, occurredAt, cashRoundingMinor: facts.cashRoundingMinor };
  if (command.action !== 'report_sighting') return command;
  return { ...command, sighting: witnessed(vehicle, command.sighting, facts) };
}

/** How far behind the server's a phone's corrected clock may be on a weak signal. */
const CLOCK_LAG_MS = 2000;

/**
 * A fetch's progress names no version, but says nothing of a later release, nor against a later sighting. Nor does
 * a sighting that was accepted with no signal stand against what has happened since.
 */
function isOvertaken(
  { releaseCancelledAt, sighting, lastEventAt }: Vehicle,
  { action }: VehicleCommand,
  occurredAt: string,
) {
  if (action === 'accept_sighting') return msBetween(occurredAt, lastEventAt) > CLOCK_LAG_MS;
  return (
    (action === 'start_fetch' || action === 'arrive') &&
    [releaseCancelledAt, sighting?.at].some((later) => later && later > occurredAt)
  );
}

/** The whole decision on a command: it throws a `Refusal`, or returns what to store. */
export function decideCommand(vehicle: Vehicle, request: CommandRequest, facts: CommandFacts): Outcome {
  const { expectedVersion, occurredAt } = request;
  requireVersion(vehicle, expectedVersion);

  const named =
    'transition' in request.command
      ? commandForTransition(vehicle, request.command.transition)
      : request.command;
  const command = completed(named, vehicle, occurredAt, facts);
  const at = eventTime(vehicle, occurredAt, facts.now);
  checkCommand(vehicle, command, facts, at);
  if (occurredAt && occurredAt < facts.now && isOvertaken(vehicle, command, occurredAt))
    throw new Refusal('stale_version');

  // A phone that names the current version has seen the last event; any other has at least seen the claim.
  const lastSeenAt = expectedVersion === undefined ? vehicle.claimedAt : vehicle.lastEventAt;
  const clockJumped = occurredAt !== undefined && msBetween(occurredAt, lastSeenAt) > CLOCK_TOLERANCE_MS;
  const outcome = applyCommand(vehicle, command, { byUserId: facts.author?.id ?? null, at });
  return flagIf(clockJumped, outcome, { kind: 'clock_jump' });
}
