import {
  addMs,
  checkInEndpoints,
  coalesced,
  earliest,
  foldPlate,
  hasPlate,
  mergeKnownCars,
  MINUTE_MS,
  msBetween,
  type KnownCar,
  withCarsOnSite,
} from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api, serverNow } from '@/lib/api';
import { currentBoard, useBoard } from '@/lib/board';
import { KNOWN_CARS } from '@/lib/erasures';
import { useSession, useStand } from '@/lib/session';
import { storedQuery } from '@/lib/storage';

/** A full load picks up what loading only the recent cars misses: corrections, purges and handovers that synced late. */
const RELOAD_MS = 6 * 60 * MINUTE_MS;

interface KnownCars {
  cars: KnownCar[];
  isFolded?: true;
  loaded?: { wholeAt: string; lastAt: string };
}

const knownCarsAt = (siteId: string) =>
  storedQuery<KnownCars>(KNOWN_CARS + siteId, { cars: [], isFolded: true });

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

/** Release 0.1.0 kept look-alike characters apart in its keys. */
function withFoldedKeys(known: KnownCars): KnownCars {
  if (known.isFolded) return known;
  const cars = known.cars
    .filter(({ plate }) => hasPlate(plate))
    .map((car) => ({ ...car, plateKey: foldPlate(car.plate) }));
  return { cars, isFolded: true };
}

async function loadCars(siteId: string) {
  const known = knownCarsAt(siteId);
  await known.update(withFoldedKeys);
  const { loaded } = known.current();
  const now = serverNow();
  // A paid car can be corrected until it leaves the board, so the next load goes back to its handover.
  const lastAt = currentBoard().reduce(
    (first, { handedOverAt }) => earliest(first, handedOverAt ?? now),
    now,
  );
  const load = (since?: string) =>
    api(checkInEndpoints.knownCars, { params: { id: siteId }, query: { since } });

  if (!loaded || mayHoldErased || msBetween(loaded.wholeAt, now) > RELOAD_MS) {
    mayHoldErased = false;
    const cars = await load();
    return known.update((held) => ({ ...held, cars, loaded: { wholeAt: now, lastAt } }));
  }

  const since = addMs(loaded.lastAt, -MINUTE_MS);
  const recent = await load(since);
  if (recent.length === 0) return;
  await known.update((held) => {
    const earlier = held.cars.filter(({ seenAt }) => seenAt < since);
    return { ...held, cars: mergeKnownCars(earlier, recent), loaded: { ...loaded, lastAt } };
  });
}

/** The cars that the site has handed over, and those that it has now. */
export function useKnownCars() {
  const held = useQuery(knownCarsAt(useStand().site.id).options).data?.cars;
  const { vehicles } = useBoard();
  return useMemo(() => withCarsOnSite(held ?? [], vehicles), [held, vehicles]);
}
