import type { Vehicle } from '@keystand/shared';

type LaterFields =
  | 'chargedMinor'
  | 'paidBy'
  | 'sighting'
  | 'stillToArrive'
  | 'continuedAs'
  | 'validation'
  | 'pass'
  | 'requestedFor'
  | 'setOffAt';

/** Release 0.1.0 cached its vehicles without these. */
export type CachedVehicle = Omit<Vehicle, LaterFields> & Partial<Pick<Vehicle, LaterFields>>;

export function upgradeVehicle(cached: CachedVehicle): Vehicle {
  const { totalMinor, skip, settlement, paidMinor, state, driverId, atDeskAt } = cached;
  return {
    chargedMinor: (totalMinor ?? 0) - (skip?.waivedMinor ?? 0),
    paidBy: settlement === 'cash' || settlement === 'qr' ? { [settlement]: paidMinor } : {},
    sighting: null,
    stillToArrive: state === 'handed_over' && driverId !== null && atDeskAt === null,
    continuedAs: null,
    validation: null,
    pass: null,
    requestedFor: null,
    setOffAt: null,
    ...cached,
  };
}
