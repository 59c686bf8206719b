import { type Payee, usablePayee } from '../collection/payee';
import { paymentCode } from '../collection/payment-code';
import { Refusal } from '../errors';
import { unpaidMinor } from '../ledger/balance';
import { sumBy } from '../ledger/figures';
import type { Ledger } from '../ledger/records';
import { addMs } from '../time';
import { eventTime } from '../vehicles/decide';
import type { Vehicle } from '../vehicles/records';
import { billAt, FREEZE_MS, pricingMoment, wasCancelledSince } from './bill';
import type { QrInput } from './inputs';
import type { Payment, PaymentCode } from './records';

interface QrStart {
  id: string;
  takenBy: string;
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
  if (vehicle.state !== 'release_requested' && unpaidMinor(vehicle) === 0) throw new Refusal('illegal_move');
  const createdAt = eventTime(vehicle, input.occurredAt, now);
  const startedAt = pricingMoment(vehicle, input.startedAt, createdAt);
  const { totalMinor, owedMinor } = billAt(vehicle, startedAt);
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

type Code = Pick<Payment, 'amountMinor' | 'reference' | 'startedAt'>;

/** What has yet to arrive of a code's amount. */
export function leftOnCode({ amountMinor, reference }: Code, { movements }: Ledger) {
  const paidMinor = sumBy(movements, (row) => (row.reference === reference ? row.amountMinor : 0));
  return Math.max(0, amountMinor - paidMinor);
}

/** The most that the desk can confirm on a code. Only the bank's word takes a stay beyond what it owes. */
export function confirmableMinor(vehicle: Vehicle, code: Code, ledger: Ledger, now: string) {
  const pricedAt = wasCancelledSince(vehicle, code.startedAt) ? now : code.startedAt;
  return Math.min(leftOnCode(code, ledger), billAt(vehicle, pricedAt).owedMinor);
}
