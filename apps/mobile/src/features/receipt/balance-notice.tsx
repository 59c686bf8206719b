import {
  excessMinor,
  type Movement,
  paymentEndpoints,
  refundDueMinor,
  standingMovements,
  unpaidMinor,
  type VehicleDetail,
} from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { usePaymentOptions } from '@/features/payment/use-payment-options';
import { api, errorText } from '@/lib/api';
import { receiveVehicle } from '@/lib/board';
import { confirm } from '@/lib/confirm';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';

function KeepExcess({ transfer: { id }, amount }: { transfer: Movement; amount: string }) {
  const { t } = useTranslation();
  const label = t('receipt.excess.keep', { amount });
  const keep = useMutation({
    mutationFn: () => api(paymentEndpoints.keepExcess, { params: { id } }, { commandId: `tip-${id}` }),
    onSuccess: ({ vehicle }) => receiveVehicle(vehicle),
    onError: (error) => toast(errorText(error), 'error'),
  });
  async function ask() {
    if (
      await confirm({
        title: t('receipt.excess.title'),
        message: t('receipt.excess.message'),
        confirmLabel: label,
      })
    )
      keep.mutate();
  }
  return <Button label={label} variant="secondary" compact busy={keep.isPending} onPress={ask} />;
}

/** What a finished stay still owes or is owed, with the ways to clear it. */
export function BalanceNotice({ vehicle, onRefund }: { vehicle: VehicleDetail; onRefund?: () => void }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { tipsEnabled } = usePaymentOptions(vehicle);

  if (unpaidMinor(vehicle) > 0) {
    const collect = () => router.replace(`/vehicle/${vehicle.id}/payment`);
    return (
      <Notice
        kind="warning"
        title={t('receipt.unpaid')}
        message={t('receipt.unpaidHint', { amount: money(unpaidMinor(vehicle)) })}
        action={<Button label={t('receipt.collect')} compact onPress={collect} />}
      />
    );
  }
  if (refundDueMinor(vehicle) === 0) return null;

  const excessOf = (row: Movement) => excessMinor(vehicle, row, vehicle.payments);
  const transfer =
    tipsEnabled && standingMovements(vehicle.ledger.movements).find((row) => excessOf(row) > 0);
  return (
    <Notice
      kind="warning"
      title={t('receipt.refundDue')}
      message={t('receipt.refundHint', { amount: money(refundDueMinor(vehicle)) })}
      action={
        <>
          {onRefund && <Button label={t('receipt.refund.title')} compact onPress={onRefund} />}
          {transfer && <KeepExcess transfer={transfer} amount={money(excessOf(transfer))} />}
        </>
      }
    />
  );
}
