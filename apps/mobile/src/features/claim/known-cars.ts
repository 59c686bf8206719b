import {
  addMs,
  checkInEndpoints,
  coalesced,
  knownCarSchema,
  mergeKnownCars,
  MINUTE_MS,
  msBetween,
  searchKey,
  type KnownCar,
  type Vehicle,
} from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { api, serverNow } from '@/lib/api';
import { KNOWN_CARS } from '@/lib/erasures';
import { useSession, useStand } from '@/lib/session';
import { storedQuery } from '@/lib/storage';

/** A full load picks up what loading only the recent cars misses: corrections, purges and handovers that synced late. */
const RELOAD_MS = 6 * 60 * MINUTE_MS;

interface KnownCars {
  cars: KnownCar[];
  loaded?: { wholeAt: string; lastAt: string };
}

const knownCarsAt = (siteId: string) => storedQuery<KnownCars>(KNOWN_CARS + siteId, { cars: [] });

/** Loads the cars that the active site has seen. They only save typing, so a failure leaves the last copy in use. */
export const refreshKnownCars = coalesced(async () => {
  const { siteId } = useSession.getState();
  if (siteId) await loadCars(siteId).catch(() => undefined);
});

/** A load that was under way as a guest was erased may have brought them back. */
let mayHoldErased = false;

export function reloadKnownCars() {
  mayHoldErased = true;
  return refreshKnownCars();
}

async function loadCars(siteId: string) {
  const known = knownCarsAt(siteId);
  const { loaded } = await known.read();
  const now = serverNow();
  const load = (since?: string) =>
    api(checkInEndpoints.knownCars, { params: { id: siteId }, query: { since } });

  if (!loaded || mayHoldErased || msBetween(loaded.wholeAt, now) > RELOAD_MS) {
    mayHoldErased = false;
    const cars = await load();
    return known.update(() => ({ cars, loaded: { wholeAt: now, lastAt: now } }));
  }

  const recent = await load(addMs(loaded.lastAt, -MINUTE_MS));
  if (recent.length === 0) return;
  await known.update(({ cars }) => ({
    cars: mergeKnownCars(cars, recent),
    loaded: { ...loaded, lastAt: now },
  }));
}

function withCar(known: KnownCars, vehicle: Vehicle): KnownCars {
  const car = knownCarSchema.parse({
    ...vehicle,
    plateKey: searchKey(vehicle.plate),
    seenAt: vehicle.claimedAt,
  });
  return { ...known, cars: mergeKnownCars(known.cars, [car]) };
}

export const rememberCar = (vehicle: Vehicle) =>
  knownCarsAt(vehicle.siteId)
    .update((known) => withCar(known, vehicle))
    .catch(() => undefined);

export const useKnownCars = () => useQuery(knownCarsAt(useStand().site.id).options).data?.cars ?? [];
