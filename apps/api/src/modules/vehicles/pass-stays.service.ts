import { type Arrival, isSameValue, passFor, type Vehicle } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { findTurnedAway, loadPassFacts } from './pass-stays.repository';

export async function findPassFor(manager: EntityManager, car: Arrival & { siteId: string }) {
  const { passes, stays } = await loadPassFacts(manager, car);
  return passFor(car, passes, stays);
}

/**
 * The cars that found a stay's pass in use, once that stay has given it up. One of them gets it if the stay was a
 * mistake, or had ended by then on a phone with no signal. A continued stay hands its pass on to the next.
 */
export async function findWaitingForPass(manager: EntityManager, { siteId, pass }: Vehicle, after: Vehicle) {
  const isGivenUp = after.handedOverAt ? !after.continuedAs : !isSameValue(pass, after.pass);
  return pass?.until && isGivenUp ? findTurnedAway(manager, siteId, pass.id) : [];
}
