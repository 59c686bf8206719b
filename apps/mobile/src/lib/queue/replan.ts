import {
  type Actor,
  applyClaim,
  isCorrectable,
  latest,
  type PricedService,
  type Vehicle,
} from '@keystand/shared';
import { ApiError } from '../api/api-error';
import {
  type QueueEntry,
  isMoney,
  isTakingJob,
  isUnversioned,
  previewOf,
  type QueuedCommand,
  type QueuedStep,
} from './entry';
import { isNeedless } from './needless';
import { previewOutcome } from './preview-outcome';

/** What the user changes in a refused step before it is sent again. */
export interface StepFix {
  token?: string;
  /** Null asks for a release with no driver. */
  driverId?: string | null;
  location?: string;
  service?: Pick<PricedService, 'id' | 'tariff'>;
}

export function withFix(
  { step, refusal }: QueueEntry,
  { token, driverId, location, service }: StepFix,
): QueuedStep {
  if (step.action === 'claim') {
    // An employee who has since been deleted goes in as if typed at the desk.
    const unlisted = refusal?.code === 'employee_not_found' && step.claim.employee && { employeeId: null };
    const changes = { ...(token && { token }), ...(service && { serviceId: service.id }), ...unlisted };
    return { ...step, claim: { ...step.claim, ...changes }, tariff: service?.tariff ?? step.tariff };
  }
  if (step.action === 'correct' && token) return { ...step, details: { ...step.details, token } };
  if (step.action === 'correct' && service)
    return { ...step, details: { ...step.details, serviceId: service.id }, tariff: service.tariff };
  if (step.action === 'request_release' && driverId === null) return { ...step, driverId };
  if ('driverId' in step && driverId) return { ...step, driverId };
  if ('location' in step && location) return { ...step, location };
  return step;
}

/** A correction, less the fields that a handover has fixed since. */
function stillOpen(step: QueuedCommand, vehicle: Vehicle): QueuedCommand {
  if (step.action !== 'correct') return step;
  const fields = Object.entries(step.details).filter(([field]) => isCorrectable(vehicle, field));
  return { ...step, details: Object.fromEntries(fields) };
}

/** The commands that reach a step's goal from the vehicle's present state. */
function equivalentCommands(step: QueuedCommand, entry: QueueEntry, vehicle: Vehicle): QueuedCommand[] {
  if (isNeedless(step, vehicle) || (isTakingJob(entry) && vehicle.driverId)) return [];
  if (step.action === 'early_return' && vehicle.state === 'parked') return [{ action: 'request_release' }];
  if (step.action === 'request_release' && vehicle.state !== 'parked' && vehicle.sighting?.bay)
    return [{ action: 'accept_sighting' }, step];
  if (step.action === 'park' && vehicle.state === 'parked') return [{ ...step, action: 'move' }];
  if (step.action === 'correct' && step.details.token === entry.vehicle.token) {
    return [{ ...step, details: { ...step.details, token: vehicle.token } }];
  }
  if (step.action !== 'hand_over') return [step];
  if (vehicle.state === 'parked') return [{ action: 'request_release' }, step];
  const isUnparked = vehicle.state === 'claimed' || vehicle.state === 'in_route';
  return isUnparked ? [{ action: 'early_return', reason: 'guest_returned' }, step] : [step];
}

export interface ReplanContext {
  /** The server's copy of the vehicle. */
  confirmed: Vehicle | undefined;
  sender: Actor;
  fix: StepFix;
  newId(): string;
}

/** A refused step and its later ones, rebuilt on the vehicle as it now stands, less those that no longer apply. */
export function replan(chain: QueueEntry[], { confirmed, sender, fix, newId }: ReplanContext): QueueEntry[] {
  const plan: QueueEntry[] = [];
  let vehicle = confirmed;
  let after: string | null = null;

  for (const [index, original] of chain.entries()) {
    const step = index === 0 ? withFix(original, fix) : original.step;
    const entry = { ...original, step, refusal: undefined };

    if (step.action === 'add_photos') {
      plan.push(entry);
    } else if (step.action === 'claim') {
      const claimed = applyClaim(step.claim, step.tariff, {
        byUserId: entry.author.id,
        at: entry.occurredAt,
      });
      vehicle = claimed.vehicle;
      after = entry.key;
      plan.push({ ...entry, vehicle: { ...entry.vehicle, token: vehicle.token } });
    } else if (!vehicle) {
      if (isUnversioned(entry)) plan.push({ ...entry, after });
    } else {
      const commands = equivalentCommands(stillOpen(step, vehicle), entry, vehicle);
      for (const command of commands) {
        const before: Vehicle = vehicle;
        // Money keeps the time at which it changed hands.
        const occurredAt = isMoney(entry) ? entry.occurredAt : latest(entry.occurredAt, before.lastEventAt);
        const outcome = previewOutcome(
          before,
          command,
          { id: entry.author.id, role: sender.role },
          occurredAt,
        );
        if (outcome instanceof ApiError) {
          if (isMoney(entry)) plan.push({ ...entry, after });
          continue;
        }
        const key: string = command === commands.at(-1) ? entry.key : newId();
        plan.push({
          ...entry,
          ...(key !== entry.key && { key, commandId: key, order: entry.order - 0.5 }),
          after,
          step: command,
          occurredAt,
          vehicle: { id: before.id, token: before.token, plate: before.plate },
          expectedVersion: before.version,
          preview: previewOf(outcome),
        });
        vehicle = outcome.vehicle;
        after = key;
      }
    }
  }
  return plan;
}
