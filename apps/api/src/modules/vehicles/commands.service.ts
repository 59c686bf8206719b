import {
  type CommandFacts,
  type CommandRequest,
  decideCommand,
  driverNamedBy,
  flagSwitchedOff,
  happenedAt,
  hasNewTerms,
  isAssignable,
  lateHandover,
  Refusal,
  reviewPass,
  type Vehicle,
} from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import type { Context } from '../../shared/context';
import { reviseKeyChecks } from '../key-verdicts/key-verdicts.service';
import { expireLiveCodes } from '../ledger/codes.service';
import { loadForChange, type NamedDriver } from './commands.repository';
import { admitSender, commandFactsThen } from './late-steps';
import { flagLateHandover } from './leak-checks.repository';
import type { Origin } from './origin';
import { type Decision, saveOutcome } from './outcomes.repository';
import { findPassFor, findWaitingForPass } from './pass-stays.service';
import { type CommandResult, repeatAnswer } from './repeats';
import { flagOverrun } from './tenant-limits.service';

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
  /** When a phone says that it happened, for a step that can wait in its queue. */
  occurredAt?: string;
  /** A transaction to make the change in. `decide` must then query through it alone. */
  manager?: EntityManager;
}

interface Change extends CommandResult {
  /** The vehicle as it was. Null where nothing was stored: the command was a repeat, or had nothing to change. */
  replaced: Vehicle | null;
}

/** A late handover is stored together with its place on a flag that several share. */
function saveChange(
  manager: EntityManager,
  decision: Decision,
  change: { before: Vehicle; origin: Origin | null; now: string },
) {
  const { before, origin, now } = change;
  const late = origin && lateHandover(before, decision, now);
  if (!late) return saveOutcome(manager, decision, change);
  return manager.transaction(async (transaction) => {
    const saved = await saveOutcome(transaction, decision, change);
    if (saved) await flagLateHandover(transaction, origin, before, late, now);
    return saved;
  });
}

/**
 * The one write path for a vehicle that exists: load it, decide, and store the decision if nobody has changed
 * the vehicle meanwhile. If somebody has, `decide` runs again on what they left. It returns null to change nothing.
 */
export async function changeVehicle(
  context: Context,
  { vehicleId, origin, driverId, occurredAt, manager = context.db.manager }: Subject,
  decide: (vehicle: Vehicle, facts: CommandFacts) => Decision | null | Promise<Decision | null>,
): Promise<Change> {
  // A repeat does this too, in case the first try stopped short of it.
  async function followUp(change: Change) {
    const { vehicle, replaced } = change;
    await reviseKeyChecks(manager, vehicle, context.clock.now(), occurredAt);
    for (const { id } of await findWaitingForPass(manager, replaced ?? vehicle, vehicle))
      await reviewPassOf(context, manager, id, origin?.authorId ?? null);
    return change;
  }
  for (;;) {
    const today = await loadForChange(manager, { vehicleId, origin, driverId, occurredAt });
    const { vehicle, earlier } = today;
    const { siteId, serviceId } = vehicle;
    const now = context.clock.now();
    const step = origin && {
      manager,
      origin,
      siteId,
      serviceId,
      driverId,
      at: happenedAt(vehicle, occurredAt, now),
    };
    const lateFlags = step ? await admitSender(step, vehicleId, now) : [];
    if (origin && earlier) return followUp({ ...repeatAnswer(origin, earlier, vehicle), replaced: null });

    const setup = step ? await commandFactsThen(step, today) : today;
    const decision = await decide(vehicle, {
      ...setup,
      author: origin && { id: origin.authorId, role: origin.sender.role },
      now,
      driverAssignable: canTakeJob(driverId, setup.driver),
    });
    if (!decision) return { vehicle, paymentId: null, replaced: null };
    const flagged = flagSwitchedOff({ ...decision, flags: [...decision.flags, ...lateFlags] }, setup);
    const saved = await saveChange(manager, flagged, { before: vehicle, origin, now: context.clock.now() });
    if (!saved) continue;
    if (hasNewTerms(vehicle, saved.vehicle)) await expireLiveCodes(manager, vehicle);
    await flagOverrun(manager, decision);
    return followUp({ ...saved, replaced: vehicle });
  }
}

/** Judges an open stay's pass again. */
export const reviewPassOf = (
  context: Context,
  manager: EntityManager,
  vehicleId: string,
  byUserId: string | null,
) =>
  changeVehicle(context, { vehicleId, origin: null, manager }, async (stay, { now }) =>
    reviewPass(stay, await findPassFor(manager, stay), { byUserId, at: now }),
  );

/** Runs one of the rule book's commands. */
export function runCommand(
  context: Context,
  origin: Origin | null,
  vehicleId: string,
  request: CommandRequest,
) {
  const driverId = driverNamedBy(request);
  return changeVehicle(
    context,
    { vehicleId, origin, driverId, occurredAt: request.occurredAt },
    (vehicle, facts) => decideCommand(vehicle, request, facts),
  );
}
