import { billAt } from '../payments/bill';
import { addMs, earliest, MINUTE_MS, msBetween } from '../time';
import type { Outcome } from './outcome';
import type { StateEvent, Vehicle } from './records';

/** Longer than a weak signal holds a step up. */
const LATE_MS = 5 * MINUTE_MS;

export const arrivedLate = ({ at, recordedAt }: Pick<StateEvent, 'at' | 'recordedAt'>) =>
  msBetween(at, recordedAt) > LATE_MS;

/** A stay's price and what it had risen to, where its handover reaches the server late and it would now cost more. */
export function lateHandover(before: Vehicle, { vehicle, movements, stamp }: Outcome, now: string) {
  const { billedMinutes, totalMinor: amountMinor, claimedAt } = vehicle;
  if (before.state === 'handed_over' || billedMinutes === null || amountMinor === null) return null;
  // Money keeps the time at which it changed hands, though its event may be dated later.
  const at = movements.at(-1)?.paidAt ?? stamp.at;
  if (!arrivedLate({ at, recordedAt: now })) return null;

  // Counting on from the billed minutes leaves a frozen fee and a free wait as they were.
  const minutes = billedMinutes + Math.floor(msBetween(at, now) / MINUTE_MS);
  const endedAt = earliest(addMs(claimedAt, minutes * MINUTE_MS), now);
  const expectedMinor = billAt({ ...before, releaseRequestedAt: null }, endedAt).totalMinor;
  return expectedMinor > amountMinor ? { at, amountMinor, expectedMinor } : null;
}
export type LateHandover = NonNullable<ReturnType<typeof lateHandover>>;
