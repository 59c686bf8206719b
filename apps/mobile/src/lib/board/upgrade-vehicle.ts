import type { Vehicle } from '@keystand/shared';

type LedgerSums = 'chargedMinor' | 'paidBy';

/** Release 0.1.0 cached its vehicles without the ledger's sums. */
export type CachedVehicle = Omit<Vehicle, LedgerSums> & Partial<Pick<Vehicle, LedgerSums>>;

export function upgradeVehicle(cached: CachedVehicle): Vehicle {
  const { totalMinor, skip, settlement, paidMinor } = cached;
  return {
    chargedMinor: (totalMinor ?? 0) - (skip?.waivedMinor ?? 0),
    paidBy: settlement === 'cash' || settlement === 'qr' ? { [settlement]: paidMinor } : {},
    ...cached,
  };
}
