import { billAt, latest, type Vehicle } from '@keystand/shared';
import { useNow } from '@/lib/api';
import { TICK_MS } from './waiting';

export function useLiveBill(vehicle: Vehicle) {
  const pricedAt = latest(useNow(TICK_MS), vehicle.lastEventAt);
  return { bill: billAt(vehicle, pricedAt), pricedAt };
}
