import {
  type CommandFacts,
  type CommandRequest,
  decideCommand,
  driverNamedBy,
  flagSwitchedOff,
  isAssignable,
  Refusal,
  type Vehicle,
} from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { loadForChange, type NamedDriver } from './commands.repository';
import type { Origin } from './origin';
import { type Decision, saveOutcome } from './outcomes.repository';
import { type CommandResult, repeatAnswer } from './repeats';

export function canTakeJob(driverId: string | null | undefined, driver: NamedDriver | null) {
  if (driverId && !driver) throw new Refusal('not_found');
  return driver !== null && driver.worksHere && isAssignable(driver);
}

export interface Subject {
  vehicleId: string;
  /** Null for the guest and the bank, whose right to act the caller has checked. */
  origin: Origin | null;
  /** The driver that the change names, if any. */
  driverId?: string | null;
  /** A transaction to make the change in. `decide` must then query through it alone. */
  manager?: EntityManager;
}

/**
 * The one write path for a vehicle that exists: load it, decide, and store the decision if nobody has changed
 * the vehicle meanwhile. If somebody has, `decide` runs again on what they left. It returns null to change nothing.
 */
export async function changeVehicle(
  context: Context,
  { vehicleId, origin, driverId, manager = context.db.manager }: Subject,
  decide: (vehicle: Vehicle, facts: CommandFacts) => Decision | null | Promise<Decision | null>,
): Promise<CommandResult> {
  for (;;) {
    const { driver, earlier, vehicle, ...setup } = await loadForChange(manager, {
      vehicleId,
      origin,
      driverId,
    });
    if (origin) requireSite(origin.sender, vehicle.siteId);
    if (origin && earlier) return repeatAnswer(origin, earlier, vehicle);

    const decision = await decide(vehicle, {
      author: origin && { id: origin.authorId, role: origin.sender.role },
      now: context.clock.now(),
      ...setup,
      driverAssignable: canTakeJob(driverId, driver),
    });
    if (!decision) return { vehicle, paymentId: null };
    const saved = await saveOutcome(manager, flagSwitchedOff(decision, setup), {
      before: vehicle,
      origin,
      now: context.clock.now(),
    });
    if (saved) return saved;
  }
}

/** Runs one of the rule book's commands. */
export function runCommand(
  context: Context,
  origin: Origin | null,
  vehicleId: string,
  request: CommandRequest,
) {
  const driverId = driverNamedBy(request);
  return changeVehicle(context, { vehicleId, origin, driverId }, (vehicle, facts) =>
    decideCommand(vehicle, request, facts),
  );
}
