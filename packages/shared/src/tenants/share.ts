import { type Charge, chargedMinutes, priceStay, sumCharges, withTax } from '../fees';
import type { Vehicle } from '../vehicles/records';

/** The most that a stay's tenant pays. A cover of all has no such bound. */
function coverCeiling({ validation, tariff, customerType }: Vehicle) {
  const cover = validation?.cover;
  if (!cover) return sumCharges([]);
  if (cover.kind === 'minutes') return priceStay(tariff, customerType, cover.minutes);
  return cover.kind === 'amount' ? withTax(cover.amountMinor, tariff) : null;
}

/** The tenant's part of a charge is taxed by itself and the guest has the rest, so the two add up to the whole. */
export function shareCharge(vehicle: Vehicle, whole: Charge) {
  const ceiling = coverCeiling(vehicle);
  const { feeMinor, taxMinor } = ceiling && ceiling.totalMinor < whole.totalMinor ? ceiling : whole;
  return {
    tenant: { feeMinor, taxMinor },
    guest: { feeMinor: whole.feeMinor - feeMinor, taxMinor: whole.taxMinor - taxMinor },
  };
}

/** What an open stay holds of its tenant's limit: the most that it can cost, or else its price so far, without grace. */
export function reservedMinor(vehicle: Vehicle, at: string) {
  const { tariff, customerType } = vehicle;
  const minutes = Math.max(chargedMinutes(vehicle, at), tariff.graceMinutes + 1);
  return (coverCeiling(vehicle) ?? priceStay(tariff, customerType, minutes)).totalMinor;
}
