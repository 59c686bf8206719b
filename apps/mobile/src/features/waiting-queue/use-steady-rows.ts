import type { Vehicle } from '@keystand/shared';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

/** The list closes up once it has been left alone for this long. */
const SETTLE_MS = 1500;

/**
 * Keeps every row in its place while the list is being worked. A car that has left holds its slot, and a newcomer
 * waits at the end, until `touch` has not been called for a moment.
 */
export function useSteadyRows(vehicles: Vehicle[]) {
  const [slots, setSlots] = useState(vehicles);
  const wasTouched = useRef(false);

  const live = new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]));
  const placed = new Set(slots.map(({ id }) => id));
  const newcomers = vehicles.filter(({ id }) => !placed.has(id));
  if (newcomers.length > 0) setSlots([...slots, ...newcomers]);

  const isSettled = slots.every(({ id }, index) => id === vehicles[index]?.id);
  const settleIfLeftAlone = useEffectEvent(() => {
    if (!wasTouched.current) setSlots(vehicles);
    wasTouched.current = false;
  });
  useEffect(() => {
    if (isSettled) return;
    const timer = setInterval(settleIfLeftAlone, SETTLE_MS);
    return () => clearInterval(timer);
  }, [isSettled]);

  return {
    rows: slots.map((held) => ({ vehicle: live.get(held.id) ?? held, hasLeft: !live.has(held.id) })),
    touch: () => void (wasTouched.current = true),
  };
}
