import {
  addMs,
  checkInEndpoints,
  type KnownCar,
  knownCarSchema,
  mergeKnownCars,
  MINUTE_MS,
  msBetween,
  searchKey,
  type Vehicle,
} from '@keystand/shared';
import { useStore } from 'zustand';
import { api, serverNow } from '@/lib/api';
import { useStand } from '@/lib/session';
import { heldCopies } from './held-copy';

/** A whole load picks up what a top-up misses: corrections, purges and handovers that synced late. */
const RELOAD_MS = 6 * 60 * MINUTE_MS;

interface KnownCars {
  cars: KnownCar[];
  loaded?: { wholeAt: string; lastAt: string };
}

export const knownCarsAt = heldCopies<KnownCars>('known-cars', { cars: [] }, async (siteId, held) => {
  const now = serverNow();
  const load = (since?: string) =>
    api(checkInEndpoints.knownCars, { params: { id: siteId }, query: { since } });
  const { loaded } = held();
  if (!loaded || msBetween(loaded.wholeAt, now) > RELOAD_MS)
    return { cars: await load(), loaded: { wholeAt: now, lastAt: now } };

  const learned = await load(addMs(loaded.lastAt, -MINUTE_MS));
  if (learned.length === 0) return held();
  return { cars: mergeKnownCars(held().cars, learned), loaded: { ...loaded, lastAt: now } };
});

export const rememberCar = (vehicle: Vehicle) =>
  knownCarsAt(vehicle.siteId).change((held) => {
    const car = knownCarSchema.parse({
      ...vehicle,
      plateKey: searchKey(vehicle.plate),
      seenAt: vehicle.claimedAt,
    });
    return { ...held(), cars: mergeKnownCars(held().cars, [car]) };
  });

export const useKnownCars = () => useStore(knownCarsAt(useStand().site.id).store, ({ cars }) => cars);
