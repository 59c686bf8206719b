import { isDeepStrictEqual } from 'node:util';
import { NEW_STAY, Refusal, type Vehicle } from '@keystand/shared';
import type { CommandRow } from '../../database/entities/commands.entity';
import type { Origin } from './origin';

export interface CommandResult {
  vehicle: Vehicle;
  paymentId: string | null;
}

export type EarlierCommand = Pick<CommandRow, 'target' | 'vehicleId' | 'progress' | 'paymentId'>;

/** The fields that say how far a stay has come, each with the value that need not be stored. */
const NO_PROGRESS = { ...NEW_STAY, version: 0, lastEventAt: '' };

/** A skip's note is free text, so it stays on the vehicle alone. */
const progressFields = Object.keys(NO_PROGRESS).filter(
  (name) => name !== 'skip',
) as (keyof typeof NO_PROGRESS)[];

const targetOf = (origin: Origin, vehicleId: string) => origin.target.replace(vehicleId, ':id');

/** What is kept of a command that succeeded. */
export function rememberCommand(origin: Origin, { vehicle, paymentId }: CommandResult): EarlierCommand {
  const reached = progressFields.filter((name) => !isDeepStrictEqual(vehicle[name], NO_PROGRESS[name]));
  return {
    target: targetOf(origin, vehicle.id),
    vehicleId: vehicle.id,
    progress: Object.fromEntries(reached.map((name) => [name, vehicle[name]])),
    paymentId,
  };
}

/**
 * The answer that a command got the first time, with the car's details and photos as they are now. A key sent for
 * another route or vehicle is a mistake.
 */
export function repeatAnswer(origin: Origin, earlier: EarlierCommand, current: Vehicle): CommandResult {
  const { target, vehicleId, progress, paymentId } = earlier;
  if (vehicleId !== current.id || target !== targetOf(origin, vehicleId)) throw new Refusal('key_reused');
  const skip = progress.state === 'handed_over' ? current.skip : null;
  return { vehicle: { ...current, ...NO_PROGRESS, ...progress, skip }, paymentId };
}
