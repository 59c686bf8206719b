import {
  type Actor,
  customerTypes,
  decideCommand,
  isDeskPayment,
  NO_PAYMENT_OPTIONS,
  type Outcome,
  Refusal,
  type Vehicle,
} from '@keystand/shared';
import { ApiError } from '../api/api-error';
import type { QueuedCommand } from './entry';

/** What the server will make of a command, as far as the vehicle alone can tell. */
export function previewOutcome(
  vehicle: Vehicle,
  command: QueuedCommand,
  author: Actor,
  at: string,
): Outcome | ApiError {
  const facts = {
    ...NO_PAYMENT_OPTIONS,
    cashRoundingMinor: (isDeskPayment(command) && command.cashRoundingMinor) || 0,
    author,
    now: at,
    zones: 'location' in command ? [command.location] : [],
    customerTypes: [...customerTypes],
    driverAssignable: true,
    fetcherOffDuty: vehicle.stillToArrive,
  };
  try {
    return decideCommand(vehicle, { command, occurredAt: at }, facts);
  } catch (error) {
    if (error instanceof Refusal) return new ApiError(error.code, error.errors);
    throw error;
  }
}
