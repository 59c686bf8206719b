import {
  addMs,
  billAt,
  billToCollect,
  feeHeldAt,
  FREEZE_MS,
  isFrozen,
  latest,
  pricingMoment,
  type Vehicle,
  type VehicleDetail,
} from '@keystand/shared';
import { useNow } from '@/lib/api';

const LIVE_FEE_MS = 30_000;

type Stay = Vehicle & Partial<Pick<VehicleDetail, 'payments' | 'feeHeldAt'>>;

/** What holds the fee: a live QR, else a part that has just been paid, else this desk's choice of how to pay. */
function holdOn(stay: Stay, startedAt: string | undefined, now: string) {
  if (stay.state !== 'release_requested') return undefined;
  // A driver is shown no payments, and goes by the server's word.
  const heldAt = stay.payments?.length ? feeHeldAt(stay, stay.payments, now) : stay.feeHeldAt;
  const start = [heldAt, startedAt].find((at) => at && isFrozen(stay, at, now));
  return start
    ? { pricedAt: pricingMoment(stay, start, now), frozenUntil: addMs(start, FREEZE_MS) }
    : undefined;
}

/** A vehicle's bill: frozen as it stood when payment started, and live before that or once the freeze runs out. */
export function useBill(stay: Stay, startedAt?: string) {
  const lastTick = useNow(LIVE_FEE_MS);
  const now = [stay.lastEventAt, stay.payments?.at(-1)?.createdAt, startedAt].reduce<string>(
    (soFar, at) => latest(soFar, at ?? soFar),
    lastTick,
  );
  const { pricedAt, frozenUntil } = holdOn(stay, startedAt, now) ?? { pricedAt: now, frozenUntil: null };
  return { bill: billAt(stay, pricedAt), now, pricedAt, frozenUntil };
}

/** The bill that Payment asks for, which looks past the grace period where a guest pays in advance. */
export function useBillToCollect(stay: Stay, startedAt?: string) {
  const pricing = useBill(stay, startedAt);
  return { ...pricing, bill: billToCollect(stay, pricing.pricedAt) };
}

export type Pricing = ReturnType<typeof useBill>;
