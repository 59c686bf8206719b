import { addMs, billAt, FREEZE_MS, isFrozen, latest, pricingMoment, type Vehicle } from '@keystand/shared';
import { useNow } from '@/lib/api';

const LIVE_FEE_MS = 30_000;

/** A vehicle's bill: frozen as it stood when payment started, and live before that or once the freeze runs out. */
export function useBill(vehicle: Vehicle, startedAt?: string) {
  const lastTick = latest(useNow(LIVE_FEE_MS), vehicle.lastEventAt);
  const now = latest(lastTick, startedAt ?? lastTick);
  const pricedAt = pricingMoment(vehicle, startedAt, now);
  const frozenUntil = startedAt && isFrozen(vehicle, startedAt, now) ? addMs(startedAt, FREEZE_MS) : null;
  const bill = billAt(vehicle, pricedAt);
  return { bill, pricedAt, frozenUntil };
}

export type Pricing = ReturnType<typeof useBill>;
