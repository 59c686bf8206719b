import { inHookOrder, keyExcuse, type KeyLabel, rackKey, type Vehicle } from '@keystand/shared';
import { useState } from 'react';
import { serverNow, useNow } from '@/lib/api';
import { haptics } from '@/lib/haptics';
import { useDraftCheck } from '@/lib/kept-checks';

const without = <Key extends KeyLabel>(keys: Key[], { token, keyHook }: KeyLabel) =>
  keys.filter((key) => rackKey(key.token) !== rackKey(token) || rackKey(key.keyHook) !== rackKey(keyHook));

/** No key moves under the thumb: a car that leaves keeps its place, and one that arrives goes last. */
function inSteadyOrder(held: Vehicle[], vehicles: Vehicle[]) {
  return [...new Map([...held, ...vehicles].map((vehicle) => [vehicle.id, vehicle])).values()];
}

/** The site's keys, and how far this user has got with them. */
export function useRack(vehicles: Vehicle[]) {
  const now = useNow(15_000);
  const { draft, change, discard, finish } = useDraftCheck(now);
  const [held, setHeld] = useState<Vehicle[]>();
  const keys = held ? inSteadyOrder(held, vehicles) : inHookOrder(vehicles);
  const startedAt = draft?.startedAt ?? now;
  const ticked = new Set(draft?.found);
  const here = new Set(vehicles.map(({ id }) => id));
  const missing = keys.filter(
    (key) => here.has(key.id) && !ticked.has(key.id) && !keyExcuse(key, startedAt, now),
  );

  return {
    keys,
    here,
    ticked,
    missing,
    startedAt,
    now,
    isStarted: draft !== undefined,
    extra: draft?.extra ?? [],
    toggle: (id: string) => {
      haptics.light();
      if (held?.length !== keys.length) setHeld(keys);
      return change(({ found }) => ({
        found: found.includes(id) ? found.filter((other) => other !== id) : [...found, id],
      }));
    },
    addExtra: (key: KeyLabel) =>
      change(({ extra }) => ({
        extra: [...without(extra, key), { ...key, at: serverNow() }],
      })),
    removeExtra: (key: KeyLabel) => change(({ extra }) => ({ extra: without(extra, key) })),
    restart: () => {
      setHeld(undefined);
      return discard();
    },
    finish: () => finish(missing.map(({ id, lastEventAt }) => ({ id, lastEventAt }))),
  };
}
