import { type Charge, priceStay, stayMinutes } from '../fees';
import { sumCharges } from '../fees/price';
import { unpaidMinor } from '../ledger/balance';
import type { LineDraft } from '../ledger/entries';
import { sha256Hex } from '../text';
import { earliest, latest, MINUTE_MS, msBetween } from '../time';
import type { Vehicle } from '../vehicles/records';
import { type Payment, paymentStatusAt } from './records';

/** How long a fee stays frozen once payment starts, and so how long a payment QR lasts. */
export const FREEZE_MS = 15 * MINUTE_MS;

export interface Bill extends Charge {
  minutes: number;
  paidMinor: number;
  owedMinor: number;
}

/** The lines that a stay would be charged if it ended at a moment. */
export function quoteLines({ tariff, customerType, claimedAt }: Vehicle, at: string): LineDraft[] {
  const { feeMinor, taxMinor } = priceStay(tariff, customerType, stayMinutes(claimedAt, at));
  return [{ kind: 'parking', feeMinor, taxMinor }];
}

/** What a vehicle costs and owes at a moment. After the handover these are the stored figures. */
export function billAt(vehicle: Vehicle, at: string): Bill {
  const { billedMinutes, feeMinor, taxMinor, totalMinor, paidMinor } = vehicle;
  if (billedMinutes !== null && feeMinor !== null && taxMinor !== null && totalMinor !== null) {
    return {
      minutes: billedMinutes,
      feeMinor,
      taxMinor,
      totalMinor,
      paidMinor,
      owedMinor: unpaidMinor(vehicle),
    };
  }
  const charge = sumCharges(quoteLines(vehicle, at));
  return {
    minutes: stayMinutes(vehicle.claimedAt, at),
    ...charge,
    paidMinor,
    owedMinor: Math.max(0, charge.totalMinor - paidMinor),
  };
}

/** To the nearest multiple of the site's unit, and a half goes up. */
export const roundCash = (amountMinor: number, unitMinor = 0) =>
  unitMinor > 0 ? Math.floor((2 * amountMinor + unitMinor) / (2 * unitMinor)) * unitMinor : amountMinor;

export const wasCancelledSince = ({ releaseCancelledAt }: Vehicle, startedAt: string) =>
  releaseCancelledAt !== null && releaseCancelledAt >= startedAt;

export const isFrozen = (vehicle: Vehicle, startedAt: string, now: string) =>
  msBetween(startedAt, now) <= FREEZE_MS && !wasCancelledSince(vehicle, startedAt);

/** The moment to price a payment at: when it started, unless the fee has thawed since. */
export function pricingMoment(vehicle: Vehicle, startedAt: string | undefined, now: string) {
  if (!startedAt || !isFrozen(vehicle, startedAt, now)) return now;
  return earliest(latest(startedAt, vehicle.releaseRequestedAt ?? vehicle.claimedAt), now);
}

/** The newest QR that is waiting to be paid. While there is one, every screen shows the fee as it froze it. */
export const liveCode = (vehicle: Vehicle, payments: Payment[], now: string) =>
  payments
    .filter(
      (code) =>
        vehicle.state === 'release_requested' &&
        paymentStatusAt(code, now) === 'pending' &&
        !wasCancelledSince(vehicle, code.startedAt),
    )
    .at(-1);

/** When the fee was frozen by a live QR or else by a part that has just been paid, if either still holds it. */
export function feeHeldAt(vehicle: Vehicle, payments: Payment[], now: string) {
  if (vehicle.state !== 'release_requested') return null;
  const holder =
    liveCode(vehicle, payments, now) ?? payments.filter(({ status }) => status === 'paid').at(-1);
  return holder && isFrozen(vehicle, holder.startedAt, now)
    ? pricingMoment(vehicle, holder.startedAt, now)
    : null;
}

/** Derived from the vehicle's random id, so a phone with no signal prints the same number as the server. */
export const receiptNumber = (vehicleId: string) =>
  sha256Hex(vehicleId)
    .slice(0, 16)
    .toUpperCase()
    .replace(/(.{4})(?!$)/g, '$1-');
