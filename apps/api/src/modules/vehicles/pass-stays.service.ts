import { type Arrival, passFor, reviewPass, type Vehicle } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import type { Context } from '../../shared/context';
import { changeVehicle } from './commands.service';
import { findTurnedAway, loadPassFacts } from './pass-stays.repository';

export async function findPassFor(manager: EntityManager, car: Arrival & { siteId: string }) {
  const { passes, stays } = await loadPassFacts(manager, car);
  return passFor(car, passes, stays);
}

/** Judges open stays' passes again, in the order given, and gives the stays that it changed. */
export async function reviewPasses(
  context: Context,
  manager: EntityManager,
  stays: { id: string }[],
  byUserId: string,
) {
  const changed: Vehicle[] = [];
  for (const { id } of stays) {
    await changeVehicle(context, { vehicleId: id, origin: null, manager }, async (stay, { now }) => {
      const outcome = reviewPass(stay, await findPassFor(manager, stay), { byUserId, at: now });
      if (outcome) changed.push(outcome.vehicle);
      return outcome;
    });
  }
  return changed;
}

/**
 * For a stay that has given its pass up. A car that found the pass in use gets it if the stay was a mistake, or had
 * ended by then on a phone with no signal.
 */
export async function offerPassAgain(context: Context, { siteId, pass }: Vehicle, byUserId: string) {
  if (!pass?.until) return;
  const { manager } = context.db;
  await reviewPasses(context, manager, await findTurnedAway(manager, siteId, pass.id), byUserId);
}

/** The other car may have left while this claim was being stored, too early to offer it the pass. */
export async function retryPass(context: Context, claimed: Vehicle, byUserId: string): Promise<Vehicle> {
  if (!claimed.pass?.inUseBy) return claimed;
  const [reviewed = claimed] = await reviewPasses(context, context.db.manager, [claimed], byUserId);
  return { ...claimed, pass: reviewed.pass };
}
