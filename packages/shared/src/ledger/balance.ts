import type { Vehicle } from '../vehicles/records';

type Account = Pick<Vehicle, 'state' | 'chargedMinor' | 'paidMinor'>;

/** The guest's lines less their payments. Lines are written at the handover, and until then money is a credit. */
const balanceOf = ({ state, chargedMinor, paidMinor }: Account) =>
  state === 'handed_over' ? chargedMinor - paidMinor : 0;

export const refundDueMinor = (vehicle: Account) => Math.max(0, -balanceOf(vehicle));

/** What a stay that has ended still owes, as when the bank reports less than the desk confirmed. */
export const unpaidMinor = (vehicle: Account) => Math.max(0, balanceOf(vehicle));

export const isSettled = (vehicle: Account) => vehicle.state === 'handed_over' && unpaidMinor(vehicle) === 0;

const imbalances = [
  { kind: 'refund_due', amountOf: refundDueMinor },
  { kind: 'unpaid', amountOf: unpaidMinor },
] as const;

/** The flags that a change raises by taking a balance away from zero, and the kinds that it settles. */
export const balanceFlags = (before: Account, after: Account) => ({
  raised: imbalances
    .map(({ kind, amountOf }) => ({ kind, amountMinor: amountOf(after) - amountOf(before) }))
    .filter(({ amountMinor }) => amountMinor > 0),
  settled: imbalances
    .filter(({ amountOf }) => amountOf(before) > 0 && amountOf(after) === 0)
    .map(({ kind }) => kind),
});
