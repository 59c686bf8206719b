import { type Charge, priceStay, stayMinutes } from '../fees';
import { sha256Hex } from '../text';
import { earliest, latest, MINUTE_MS, msBetween } from '../time';
import type { Vehicle } from '../vehicles/records';

/** How long a fee stays frozen once payment starts, and so how long a payment QR lasts. */
export const FREEZE_MS = 15 * MINUTE_MS;

export interface Bill extends Charge {
  minutes: number;
  paidMinor: number;
  owedMinor: number;
}

/** What a vehicle costs and owes at a moment. After the handover these are the stored figures. */
export function billAt(vehicle: Vehicle, at: string): Bill {
  const { billedMinutes, feeMinor, taxMinor, totalMinor, paidMinor } = vehicle;
  if (billedMinutes !== null && feeMinor !== null && taxMinor !== null && totalMinor !== null) {
    return { minutes: billedMinutes, feeMinor, taxMinor, totalMinor, paidMinor, owedMinor: 0 };
  }
  const minutes = stayMinutes(vehicle.claimedAt, at);
  const charge = priceStay(vehicle.tariff, vehicle.customerType, minutes);
  return { minutes, ...charge, paidMinor, owedMinor: Math.max(0, charge.totalMinor - paidMinor) };
}

/** Money received beyond what a handed-over stay was settled for. */
export const refundDueMinor = ({
  totalMinor,
  paidMinor,
  skip,
}: Pick<Vehicle, 'totalMinor' | 'paidMinor' | 'skip'>) =>
  totalMinor === null ? 0 : paidMinor + (skip?.waivedMinor ?? 0) - totalMinor;

export const wasCancelledSince = ({ releaseCancelledAt }: Vehicle, startedAt: string) =>
  releaseCancelledAt !== null && releaseCancelledAt >= startedAt;

export const isFrozen = (vehicle: Vehicle, startedAt: string, now: string) =>
  msBetween(startedAt, now) <= FREEZE_MS && !wasCancelledSince(vehicle, startedAt);

/** The moment to price a payment at: when it started, unless the fee has thawed since. */
export function pricingMoment(vehicle: Vehicle, startedAt: string | undefined, now: string) {
  if (!startedAt || !isFrozen(vehicle, startedAt, now)) return now;
  return earliest(latest(startedAt, vehicle.releaseRequestedAt ?? vehicle.claimedAt), now);
}

/** Derived from the vehicle's random id, so a phone with no signal prints the same number as the server. */
export const receiptNumber = (vehicleId: string) =>
  sha256Hex(vehicleId)
    .slice(0, 16)
    .toUpperCase()
    .replace(/(.{4})(?!$)/g, '$1-');
