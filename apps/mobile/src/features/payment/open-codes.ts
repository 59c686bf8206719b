import { confirmableMinor, type VehicleDetail } from '@keystand/shared';

/** A stay's QR codes that the desk could still confirm, the newest first, each with the amount that would count. */
export const openCodes = (vehicle: VehicleDetail, now: string) =>
  vehicle.payments
    .filter(({ payload }) => payload)
    .map((code) => ({ ...code, amountMinor: confirmableMinor(vehicle, code, vehicle.ledger, now) }))
    .filter(({ amountMinor }) => amountMinor > 0)
    .reverse();
