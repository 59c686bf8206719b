import { Refusal } from '../errors';
import { reduction, sumCharges } from '../fees/price';
import { refundDueMinor } from '../ledger/balance';
import { addLine, addMovement, type LineDraft } from '../ledger/entries';
import { type Ledger, standingMovements } from '../ledger/records';
import { type Outcome, record } from '../vehicles/outcome';
import type { Vehicle } from '../vehicles/records';
import type { Approval, RefundInput } from './inputs';

/** The lines that take an amount off what a guest was charged. Rounding has no tax, so it goes last. */
export function linesTakingOff(
  kind: 'goodwill' | 'pass',
  { lines }: Ledger,
  amountMinor: number,
  approvedBy: string,
) {
  const charged = lines.filter(({ payer }) => payer === 'guest');
  const taxed = sumCharges(charged.filter((line) => line.kind !== 'rounding'));
  const isWhole = amountMinor === sumCharges(charged).totalMinor;
  const taxedMinor = isWhole ? taxed.totalMinor : Math.min(amountMinor, taxed.totalMinor);
  const drafts: LineDraft[] = [
    { kind, ...reduction(taxed, taxedMinor), approvedBy },
    { kind: 'rounding', feeMinor: taxedMinor - amountMinor, taxMinor: 0, approvedBy },
  ];
  return drafts.filter(({ feeMinor, taxMinor }) => feeMinor + taxMinor !== 0);
}

/** Pays money back from the refunder's drawer. It first clears a refund due or a credit; any more lowers the charge. */
export function refund(
  outcome: Outcome,
  ledger: Ledger,
  input: Omit<RefundInput, keyof Approval>,
  approvedBy: string,
): Outcome {
  const { vehicle } = outcome;
  const { id, amountMinor, method, note } = input;
  if (amountMinor > vehicle.paidMinor) throw new Refusal('refund_too_high', { paidMinor: vehicle.paidMinor });

  const goodwillMinor = vehicle.state === 'handed_over' ? amountMinor - refundDueMinor(vehicle) : 0;
  const lines = goodwillMinor > 0 ? linesTakingOff('goodwill', ledger, goodwillMinor, approvedBy) : [];
  const repaid = addMovement(lines.reduce(addLine, outcome), {
    id,
    kind: 'refund',
    method,
    amountMinor: -amountMinor,
    note,
    approvedBy,
  });
  return record(repaid, 'refund', {}, { method, amountMinor, approvedBy });
}

/** The method of the payment that made a refund due, or else the stay's only one. A split has none. */
export function refundMethod(vehicle: Vehicle, { movements }: Ledger) {
  const dueMinor = refundDueMinor(vehicle);
  const paid = standingMovements(movements).filter(
    ({ kind, amountMinor }) => kind === 'payment' && amountMinor > 0,
  );
  const last = paid.at(-1);
  // Offline money is listed when it was taken, which may be before the payment that it doubled.
  const doubled = paid
    .filter(({ id, amountMinor }) => id !== vehicle.paymentId && amountMinor === dueMinor)
    .at(-1);
  if (doubled) return doubled.method;
  const isTooLarge = last && dueMinor > 0 && last.amountMinor >= dueMinor;
  return isTooLarge || paid.every(({ method }) => method === last?.method) ? last?.method : undefined;
}
