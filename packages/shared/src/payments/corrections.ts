import { Refusal } from '../errors';
import { refundDueMinor } from '../ledger/balance';
import { addMovement } from '../ledger/entries';
import { type Ledger, type Movement, standingMovements } from '../ledger/records';
import { flagIf, type Outcome, record } from '../vehicles/outcome';
import type { Vehicle } from '../vehicles/records';
import type { MethodChangeInput } from './inputs';
import type { Payment } from './records';

/** The reversal counts on its own day, in the drawer that had the mistake. */
export function reverseMovement(outcome: Outcome, wrong: Movement): Outcome {
  const { id: reverses, kind, method, amountMinor, tipMinor, takenBy, reference } = wrong;
  return addMovement(outcome, {
    reverses,
    kind,
    method,
    takenBy,
    reference,
    amountMinor: 0 - amountMinor,
    tipMinor: 0 - tipMinor,
  });
}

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

export function changeMethod(
  outcome: Outcome,
  wrong: Movement,
  input: MethodChangeInput,
  approvedBy: string,
): Outcome {
  const { id, method, note } = input;
  if (wrong.reportedRef) throw new Refusal('bank_confirmed');
  if (!canChangeMethod(wrong) || method === wrong.method) throw new Refusal('illegal_move');
  const providerRef = (method !== 'cash' && input.providerRef) || null;
  const changes = { id, method, providerRef, note, approvedBy, receivedMinor: null, reference: null };
  const amountMinor = Math.abs(wrong.amountMinor);
  const changed = record(
    replaceMovement(outcome, wrong, changes),
    'change_method',
    {},
    { method, previousMethod: wrong.method, amountMinor, approvedBy },
  );
  return flagIf(method === 'qr' && wrong.kind === 'payment', changed, {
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
