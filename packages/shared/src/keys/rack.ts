import { asciiDigits, searchKey } from '../text';
import { addMs, earliest, MINUTE_MS } from '../time';
import type { Vehicle } from '../vehicles/records';
import { isActiveJob } from '../vehicles/views';

/** A hook or a token as it sorts and matches: `h-7` is `H07`, and comes before `H10`. */
export const rackKey = (label: string | null) =>
  searchKey(asciiDigits(label ?? '').replace(/\d+/g, (digits) => digits.padStart(8, '0')));

/** Cars with no hook follow the others, by token. */
export const inHookOrder = (vehicles: Vehicle[]) =>
  vehicles
    .map((vehicle) => ({
      vehicle,
      place: `${vehicle.keyHook ? 0 : 1}${rackKey(vehicle.keyHook)} ${rackKey(vehicle.token)} ${vehicle.id}`,
    }))
    .sort((a, b) => (a.place < b.place ? -1 : 1))
    .map(({ vehicle }) => vehicle);

const WALK_BACK_MS = 3 * MINUTE_MS;

/** Why a car's key is not missing if it goes unticked. One that came during the check may hang where the checker had been. */
export function keyExcuse(vehicle: Vehicle, startedAt: string, now: string) {
  if (isActiveJob(vehicle) && vehicle.fetchStatus !== 'at_desk') return 'withDriver';
  if (vehicle.claimedAt > startedAt) return 'justCame';
  const settledBy = earliest(startedAt, addMs(now, -WALK_BACK_MS));
  return vehicle.state === 'parked' && vehicle.lastEventAt > settledBy ? 'justParked' : undefined;
}
