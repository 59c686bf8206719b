import { type Payee, usablePayee } from '../collection/payee';
import { paymentCode } from '../collection/payment-code';
import { Refusal } from '../errors';
import { unpaidMinor } from '../ledger/balance';
import { sumBy } from '../ledger/figures';
import { EMPTY_LEDGER, type Ledger } from '../ledger/records';
import { addMs, latest } from '../time';
import { eventTime } from '../vehicles/decide';
import type { Outcome } from '../vehicles/outcome';
import type { Vehicle } from '../vehicles/records';
import { billToCollect, FREEZE_MS, isPayableInAdvance, pricingMoment, wasCancelledSince } from './bill';
import type { QrInput } from './inputs';
import type { Payment, PaymentCode } from './records';

interface QrStart {
  id: string;
  takenBy: string | null;
  reference: string;
  payee: Payee | null;
  currency: string;
  now: string;
}

/** A code for what is owed, or for a part of it. The vehicle does not change until money arrives. */
export function issueCode(
  vehicle: Vehicle,
  input: QrInput,
  { payee: sitePayee, currency, now, ...start }: QrStart,
): PaymentCode {
  const isDue = vehicle.state === 'release_requested' || unpaidMinor(vehicle) > 0;
  if (!isDue && !isPayableInAdvance(vehicle, now)) throw new Refusal('illegal_move');
  const createdAt = eventTime(vehicle, input.occurredAt, now);
  const startedAt = pricingMoment(vehicle, input.startedAt, createdAt);
  const { totalMinor, owedMinor } = billToCollect(vehicle, startedAt);
  const { amountMinor = owedMinor, tipMinor = 0 } = input;
  if (owedMinor === 0) throw new Refusal('nothing_owed');
  if (amountMinor > owedMinor) throw new Refusal('quote_changed', { totalMinor, owedMinor });
  const payee = usablePayee(sitePayee, currency);
  if (!payee) throw new Refusal('no_payee');

  return {
    ...start,
    vehicleId: vehicle.id,
    siteId: vehicle.siteId,
    status: 'pending',
    amountMinor,
    tipMinor,
    payload: paymentCode(payee, {
      amountMinor: amountMinor + tipMinor,
      currency,
      reference: start.reference,
    }),
    providerRef: null,
    startedAt,
    createdAt,
    expiresAt: addMs(startedAt, FREEZE_MS),
  };
}

/**
 * No step is dated before a vehicle's last event. Counting a code as one keeps an "At desk" that syncs later from
 * shortening the free wait that the code was priced with.
 */
export function holdFreeWait(vehicle: Vehicle, { startedAt }: PaymentCode): Outcome {
  const at = latest(vehicle.lastEventAt, startedAt);
  const held = { ...vehicle, lastEventAt: at };
  return { stamp: { byUserId: null, at }, vehicle: held, events: [], flags: [], ...EMPTY_LEDGER };
}

type Code = Pick<Payment, 'amountMinor' | 'reference' | 'startedAt'>;

/** What has yet to arrive of a code's amount. */
export function leftOnCode({ amountMinor, reference }: Code, { movements }: Ledger) {
  const paidMinor = sumBy(movements, (row) => (row.reference === reference ? row.amountMinor : 0));
  return Math.max(0, amountMinor - paidMinor);
}

/** The most that the desk can confirm on a code. Only the bank's word takes a stay beyond what it owes. */
export function confirmableMinor(vehicle: Vehicle, code: Code, ledger: Ledger, now: string) {
  const pricedAt = wasCancelledSince(vehicle, code.startedAt) ? now : code.startedAt;
  return Math.min(leftOnCode(code, ledger), billToCollect(vehicle, pricedAt).owedMinor);
}
