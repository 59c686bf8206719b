import { Refusal } from '../errors';
import { isSettled } from '../ledger/balance';
import { type Ledger, type Movement, standingMovements } from '../ledger/records';
import { searchKey } from '../text';
import { MINUTE_MS, msBetween } from '../time';
import { flagIf, type Outcome, record } from '../vehicles/outcome';
import type { Vehicle } from '../vehicles/records';
import { billAt, isPayableInAdvance, wasCancelledSince } from './bill';
import { replaceMovement, reverseMovement, type Sanction } from './corrections';
import type { ConfirmationInput } from './inputs';
import { confirmableMinor, leftOnCode } from './qr';
import type { PaymentCode } from './records';
import { receiveMoney } from './settle';

const LATE_MS = 60 * MINUTE_MS;

/** Money as the bank reports it. */
export interface Transfer {
  providerRef: string;
  amountMinor: number;
}

/** What identifies a transfer across an organisation: its reference, whatever its case and spacing. */
export const transferKey = (providerRef: string) => searchKey(providerRef) || providerRef;

/** The key of the transfer that a row records: the bank's, or until the bank reports it, the typed one. */
export function transferKeyOf({ kind, method, reportedRef, providerRef }: Movement) {
  const reference = reportedRef ?? providerRef;
  return kind === 'payment' && method === 'qr' && reference ? transferKey(reference) : null;
}

/** The transfers that the desk has vouched for and the bank has not reported. */
export const unreportedTransfers = ({ movements }: Ledger) =>
  standingMovements(movements).filter((row) => transferKeyOf(row) && !row.reportedRef);

type Money = Pick<Movement, 'amountMinor' | 'tipMinor'>;

/** Pays the bill first, and then the tip that was meant. Any more is paid too much. */
function splitTip({ amountMinor }: Transfer, meant: Money): Money {
  const tipMinor = Math.max(0, Math.min(meant.tipMinor, amountMinor - meant.amountMinor));
  return { amountMinor: amountMinor - tipMinor, tipMinor };
}

/** Money on a code settles the fee as the code froze it, however late, if the code is from this release. */
function payCode(outcome: Outcome, code: PaymentCode, ledger: Ledger, money: Money & Partial<Movement>) {
  const { vehicle, stamp } = outcome;
  const { reference, takenBy, startedAt } = code;
  const frozen = billAt(vehicle, startedAt);
  const endsStay =
    vehicle.state === 'release_requested' &&
    !wasCancelledSince(vehicle, startedAt) &&
    !isPayableInAdvance(vehicle, startedAt) &&
    money.amountMinor >= frozen.owedMinor;
  // The first payment of a code's whole amount takes its id, and so its status becomes paid.
  const isTheCodes =
    money.amountMinor === code.amountMinor && !ledger.movements.some(({ id }) => id === code.id);
  const paid = receiveMoney(
    outcome,
    { ...money, id: isTheCodes ? code.id : undefined, method: 'qr', reference, takenBy, startedAt },
    endsStay,
  );

  const expectedMinor = billAt(vehicle, stamp.at).totalMinor;
  const isLate = msBetween(code.expiresAt, stamp.at) > LATE_MS && expectedMinor > frozen.totalMinor;
  return flagIf(endsStay && isLate, paid, { kind: 'late_qr', amountMinor: frozen.totalMinor, expectedMinor });
}

/** A supervisor vouches for a transfer. Where nothing is owed it is only flagged, and counts once the bank reports it. */
export function confirmByHand(
  outcome: Outcome,
  code: PaymentCode,
  ledger: Ledger,
  input: ConfirmationInput,
): Outcome {
  const owedMinor = confirmableMinor(outcome.vehicle, code, ledger, outcome.stamp.at);
  if (owedMinor === 0) {
    return flagIf(true, outcome, {
      kind: 'manual_qr',
      amountMinor: input.amountMinor ?? leftOnCode(code, ledger),
      paymentId: code.id,
    });
  }
  const { providerRef, amountMinor = owedMinor } = input;
  const tipMinor = input.tipMinor ?? (amountMinor < owedMinor ? 0 : code.tipMinor);
  if (amountMinor > owedMinor) throw new Refusal('quote_changed', { owedMinor });
  // A guest's own code has no taker, and typed money needs one: it may turn out to have been cash.
  const takenBy = code.takenBy ?? outcome.stamp.byUserId;
  const paid = payCode(outcome, { ...code, takenBy }, ledger, { amountMinor, tipMinor, providerRef });
  return flagIf(true, paid, { kind: 'manual_qr', amountMinor, paymentId: paid.movements.at(-1)?.id });
}

/**
 * The hand-confirmed payment that a reported transfer is, likeliest first. Its reference may be mistyped, or typed on
 * another of the stay's codes. A wrong guess lasts only until the bank reports the other transfer too.
 */
export function matchTransfer(vehicle: Vehicle, code: PaymentCode, ledger: Ledger, transfer: Transfer) {
  const typed = unreportedTransfers(ledger);
  const onCode = typed.filter(({ reference }) => reference === code.reference);
  // What was typed on another code is another part if it came before this code, or left all of this one to be paid.
  const isStillOwed = billAt(vehicle, code.startedAt).owedMinor >= code.amountMinor;
  const misplaced = isStillOwed ? [] : typed.filter(({ paidAt }) => paidAt >= code.createdAt);
  return (
    typed.find((row) => transferKeyOf(row) === transferKey(transfer.providerRef)) ??
    [...onCode, ...misplaced].find((row) => isForAmount(row, transfer)) ??
    onCode[0] ??
    misplaced.find(() => isSettled(vehicle))
  );
}

export const isForAmount = ({ amountMinor, tipMinor }: Money, transfer: Transfer) =>
  amountMinor + tipMinor === transfer.amountMinor;

/** A transfer that the ledger does not have yet. */
export function receiveTransfer(
  outcome: Outcome,
  code: PaymentCode,
  ledger: Ledger,
  transfer: Transfer,
): Outcome {
  const { providerRef, amountMinor } = transfer;
  const leftMinor = leftOnCode(code, ledger);
  const meant = { amountMinor: leftMinor, tipMinor: leftMinor && code.tipMinor };
  const paid = payCode(outcome, code, ledger, {
    ...splitTip(transfer, meant),
    providerRef,
    reportedRef: providerRef,
  });
  // Paying a settled stay twice is a refund due, which needs no second flag.
  const isExpected =
    isForAmount(meant, transfer) || (isSettled(outcome.vehicle) && isForAmount(code, transfer));
  return flagIf(!isExpected, paid, {
    kind: 'wrong_amount',
    amountMinor,
    expectedMinor: meant.amountMinor + meant.tipMinor,
  });
}

/** The bank's amount replaces the one that the desk confirmed. */
export function overruleAmount(outcome: Outcome, typed: Movement, transfer: Transfer): Outcome {
  const { amountMinor } = transfer;
  const previousMinor = typed.amountMinor + typed.tipMinor;
  const replaced = replaceMovement(outcome, typed, {
    ...splitTip(transfer, typed),
    reportedRef: transfer.providerRef,
  });
  return flagIf(true, record(replaced, 'bank_correction', {}, { amountMinor, previousMinor }), {
    kind: 'wrong_amount',
    amountMinor,
    expectedMinor: previousMinor,
    byUserId: typed.takenBy,
  });
}

/** The bank says that a hand-confirmed transfer failed or was for another car, or a manager that it never came. */
export const withdrawTransfer = (outcome: Outcome, typed: Movement, sanction?: Sanction) =>
  record(
    reverseMovement(outcome, typed, sanction),
    'bank_correction',
    {},
    { amountMinor: 0, previousMinor: typed.amountMinor + typed.tipMinor },
  );
