import { addMs, billAt, FREEZE_MS, latest, type Vehicle } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { useBill } from '@/features/payment/use-bill';
import { detailQuery } from '@/lib/board/use-vehicle-detail';

/**
 * The bill of a car on the board, which does not say whether a live QR or a part payment has frozen the fee. That
 * matters only where the fee has lately risen while the guest waited, so only then is the server asked.
 */
export function useQueuedBill(vehicle: Vehicle) {
  const { bill, now } = useBill(vehicle);
  const earliestHold = latest(vehicle.releaseRequestedAt ?? now, addMs(now, -FREEZE_MS));
  const hasRisen = billAt(vehicle, earliestHold).owedMinor !== bill.owedMinor;
  const { data } = useQuery({ ...detailQuery(vehicle.id), enabled: hasRisen });
  return useBill({ ...vehicle, feeHeldAt: data?.feeHeldAt });
}
