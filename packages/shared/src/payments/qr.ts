import { type Payee, usablePayee } from '../collection/payee';
import { paymentCode } from '../collection/payment-code';
import { Refusal } from '../errors';
import { searchKey } from '../text';
import { addMs } from '../time';
import { flagIf, type Outcome } from '../vehicles/outcome';
import type { Vehicle } from '../vehicles/records';
import { billAt, FREEZE_MS } from './bill';
import type { Payment } from './records';
import { receiveMoney } from './settle';

interface QrStart extends Pick<Payment, 'id' | 'takenBy' | 'startedAt'> {
  reference: string;
  payee: Payee | null;
  currency: string;
}

/** A pending payment for what is owed as it starts. The vehicle does not change until money arrives. */
export function issueQr(vehicle: Vehicle, { payee: sitePayee, currency, ...start }: QrStart): Payment {
  if (vehicle.state !== 'release_requested') throw new Refusal('illegal_move');
  const amountMinor = billAt(vehicle, start.startedAt).owedMinor;
  if (amountMinor === 0) throw new Refusal('nothing_owed');
  const payee = usablePayee(sitePayee, currency);
  if (!payee) throw new Refusal('no_payee');
  return {
    ...start,
    vehicleId: vehicle.id,
    siteId: vehicle.siteId,
    method: 'qr',
    status: 'pending',
    amountMinor,
    receivedMinor: null,
    offline: false,
    payload: paymentCode(payee, { amountMinor, currency, reference: start.reference }),
    providerRef: null,
    createdAt: start.startedAt,
    expiresAt: addMs(start.startedAt, FREEZE_MS),
    paidAt: null,
  };
}

/** Expiry is read from the stored time, so it needs no timer and outlasts a restart. */
export const paymentStatusAt = ({ status, expiresAt }: Payment, now: string) =>
  status === 'pending' && expiresAt !== null && expiresAt <= now ? 'expired' : status;

/** A supervisor vouches for a code's whole amount, however late. */
export function confirmQrByHand(outcome: Outcome, code: Payment, providerRef: string): Outcome {
  const paid = receiveMoney(outcome, { ...code, status: 'paid', providerRef, paidAt: outcome.stamp.at });
  return flagIf(true, paid, { kind: 'manual_qr', amountMinor: code.amountMinor });
}

export interface Transfer {
  providerRef: string;
  amountMinor: number;
}

/** References are compared as people copy them: whatever their case and spacing. */
export const isSameTransfer = ({ providerRef }: Payment, transfer: Pick<Transfer, 'providerRef'>) =>
  providerRef !== null && searchKey(providerRef) === searchKey(transfer.providerRef);

/**
 * Money that the bank reports for a code. The first transfer of the right amount pays the code, however late.
 * Any other is a payment of its own, under `spareId`, which is flagged and hands nothing over.
 */
export function receiveTransfer(
  outcome: Outcome,
  code: Payment,
  transfer: Transfer,
  spareId: string,
): Outcome {
  const { providerRef, amountMinor } = transfer;
  const { at } = outcome.stamp;
  const paid: Payment = { ...code, status: 'paid', amountMinor, providerRef, paidAt: at };
  const expectedMinor = code.status === 'paid' ? 0 : code.amountMinor;
  if (amountMinor === expectedMinor) return receiveMoney(outcome, paid);

  const stray = { ...paid, id: spareId, payload: null, createdAt: at, expiresAt: null };
  // Paying a settled stay twice is a refund due, which needs no second flag.
  const isPlainRefund = outcome.vehicle.state === 'handed_over' && amountMinor === code.amountMinor;
  return flagIf(!isPlainRefund, receiveMoney(outcome, stray, false), {
    kind: 'wrong_amount',
    amountMinor,
    expectedMinor,
  });
}
