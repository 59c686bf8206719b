import { Refusal, type Vehicle } from '@keystand/shared';
import type { CommandRow } from '../../database/entities/commands.entity';
import type { Origin } from './origin';

export interface CommandResult {
  vehicle: Vehicle;
  paymentId: string | null;
}

export type EarlierCommand = Omit<CommandRow, 'vehicle'>;

const targetOf = (origin: Origin, vehicleId: string) => origin.target.replace(vehicleId, ':id');

/** The row that remembers a command. Of the vehicle, its table has columns for the progress alone. */
export const commandRow = (origin: Origin, { vehicle, paymentId }: CommandResult): Partial<CommandRow> => ({
  ...vehicle,
  authorId: origin.authorId,
  key: origin.key,
  target: targetOf(origin, vehicle.id),
  vehicleId: vehicle.id,
  madePaymentId: paymentId,
});

/**
 * The answer that a command got the first time, with the car's details and photos as they are now. A key sent for
 * another route or vehicle is a mistake.
 */
export function repeatAnswer(origin: Origin, earlier: EarlierCommand, current: Vehicle): CommandResult {
  const { authorId, key, target, vehicleId, madePaymentId, ...progress } = earlier;
  if (vehicleId !== current.id || target !== targetOf(origin, vehicleId)) throw new Refusal('key_reused');
  const skip = progress.state === 'handed_over' ? current.skip : null;
  return { vehicle: { ...current, ...progress, skip }, paymentId: madePaymentId };
}
