import { Refusal } from '../errors';
import { refundDueMinor } from '../ledger/balance';
import { addLine, addMovement } from '../ledger/entries';
import { sumBy } from '../ledger/figures';
import { type Ledger, type Movement, standingMovements } from '../ledger/records';
import { flagIf, type Outcome, record } from '../vehicles/outcome';
import type { Vehicle } from '../vehicles/records';
import { roundCash } from './bill';
import type { PaymentCorrectionInput } from './correction-inputs';
import type { Payment, PaymentMethod } from './records';

/** The reversal counts on its own day, in the drawer that had the mistake. */
export function reversalOf(wrong: Movement) {
  const { id: reverses, kind, method, amountMinor, tipMinor, takenBy, reference } = wrong;
  return { reverses, kind, method, takenBy, reference, amountMinor: 0 - amountMinor, tipMinor: 0 - tipMinor };
}

/** Who approved a row, and why. */
export type Sanction = Pick<Movement, 'approvedBy' | 'note'>;

export const reverseMovement = (outcome: Outcome, wrong: Movement, sanction?: Sanction) =>
  addMovement(outcome, { ...reversalOf(wrong), ...sanction });

export const replaceMovement = (outcome: Outcome, wrong: Movement, changes: Partial<Movement>) =>
  addMovement(reverseMovement(outcome, wrong), {
    ...wrong,
    id: undefined,
    replaces: wrong.id,
    offline: false,
    approvedBy: null,
    note: null,
    paidAt: outcome.stamp.at,
    ...changes,
  });

export const canChangeMethod = ({ amountMinor, reportedRef }: Movement) => amountMinor !== 0 && !reportedRef;

export function findStanding({ movements }: Ledger, id: string) {
  const found = standingMovements(movements).find((row) => row.id === id);
  if (found) return found;
  throw new Refusal(movements.some((row) => row.id === id) ? 'already_corrected' : 'illegal_move');
}

/** What an entry comes to by another method. Only cash that finishes a bill is rounded. */
export function amountBy(
  method: PaymentMethod,
  { id, method: entered, amountMinor, startedAt }: Movement,
  stay: Vehicle & { ledger: Ledger },
  cashRoundingMinor: number,
) {
  if (stay.state !== 'handed_over' || id !== stay.paymentId || method === entered) return amountMinor;
  if (entered === 'cash') {
    const roundings = stay.ledger.lines.filter(({ kind, at }) => kind === 'rounding' && at >= startedAt);
    return amountMinor - sumBy(roundings, ({ feeMinor }) => feeMinor);
  }
  if (method !== 'cash' || stay.paidMinor !== stay.chargedMinor) return amountMinor;
  const roundedMinor = roundCash(amountMinor, cashRoundingMinor);
  // A refund may have left less of the charge than rounding would take off.
  return roundedMinor > 0 && amountMinor - roundedMinor <= stay.chargedMinor ? roundedMinor : amountMinor;
}

/** Puts right an entry's method, a payment's tip or a card's amount. */
export function correctMovement(
  outcome: Outcome,
  ledger: Ledger,
  wrong: Movement,
  input: PaymentCorrectionInput & { approvedBy: string; cashRoundingMinor: number },
): Outcome {
  const { id, method, note, approvedBy } = input;
  const billedMinor = amountBy(method, wrong, { ...outcome.vehicle, ledger }, input.cashRoundingMinor);
  const { amountMinor = billedMinor, tipMinor = wrong.tipMinor } = input;
  const isPayment = wrong.kind === 'payment';
  const sameMethod = method === wrong.method;
  const sameMoney = amountMinor === wrong.amountMinor && tipMinor === wrong.tipMinor;
  const mayHaveMoney = isPayment ? method === 'card' || amountMinor === billedMinor : sameMoney;
  if (wrong.reportedRef) throw new Refusal('bank_confirmed');
  if (!canChangeMethod(wrong) || !mayHaveMoney || (sameMethod && sameMoney))
    throw new Refusal('illegal_move');

  const kept = sameMethod ? wrong : { providerRef: null, reference: null };
  const providerRef = (method !== 'cash' && input.providerRef) || kept.providerRef;
  const right = { id, method, amountMinor, tipMinor, providerRef, note, approvedBy };
  const replaced = replaceMovement(outcome, wrong, {
    ...right,
    receivedMinor: null,
    reference: kept.reference,
  });
  const feeMinor = billedMinor - wrong.amountMinor;
  const changed = record(
    feeMinor === 0 ? replaced : addLine(replaced, { kind: 'rounding', feeMinor, taxMinor: 0, approvedBy }),
    'change_method',
    {},
    {
      method,
      previousMethod: wrong.method,
      amountMinor: Math.abs(amountMinor),
      approvedBy,
      ...(sameMoney ? {} : { tipMinor, previousMinor: wrong.amountMinor + wrong.tipMinor }),
    },
  );
  return flagIf(method === 'qr' && isPayment, changed, {
    kind: 'manual_qr',
    amountMinor,
    paymentId: changed.movements.at(-1)?.id,
  });
}

/** What a transfer paid beyond its code and is still to be refunded. Paying a code twice is never a tip. */
export function excessMinor(vehicle: Vehicle, transfer: Movement, payments: Payment[]) {
  const code = payments.find(({ payload, reference }) => payload && reference === transfer.reference);
  return code ? Math.max(0, Math.min(transfer.amountMinor - code.amountMinor, refundDueMinor(vehicle))) : 0;
}

export function keepExcessAsTip(outcome: Outcome, transfer: Movement, payments: Payment[]): Outcome {
  const tipMinor = excessMinor(outcome.vehicle, transfer, payments);
  if (tipMinor === 0) throw new Refusal('illegal_move');
  const split = { amountMinor: transfer.amountMinor - tipMinor, tipMinor: transfer.tipMinor + tipMinor };
  return record(replaceMovement(outcome, transfer, split), 'tip', {}, { tipMinor });
}
