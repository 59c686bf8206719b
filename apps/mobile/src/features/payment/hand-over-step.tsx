import { advanceRounding } from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { ValidationCard } from '@/features/validation/validation-card';
import { errorText } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import { PaymentPage } from './payment-page';
import type { PaymentStepProps } from './step';
import { ToReceipt } from './to-receipt';

/** Nothing is owed: the stay is free, or a tenant or a credit covers it. */
export function HandOverStep({ till, pricing }: PaymentStepProps) {
  const { vehicle } = till;
  const { t } = useTranslation();
  const { money } = useFormat();
  const surplusMinor =
    pricing.bill.paidMinor - pricing.bill.guestMinor - advanceRounding(vehicle, pricing.bill.guestMinor);
  const handOver = useMutation({
    mutationFn: () => till.submit({ action: 'hand_over', startedAt: pricing.pricedAt }),
    onError: (error) => toast(errorText(error), 'error'),
  });
  if (till.settledElsewhere) return <ToReceipt vehicle={till.settledElsewhere} />;

  return (
    <PaymentPage
      vehicle={vehicle}
      pricing={pricing}
      footer={
        <Button
          label={t('payment.handOver')}
          icon="key-outline"
          busy={handOver.isPending}
          onPress={handOver.mutate}
        />
      }
    >
      {surplusMinor > 0 ? (
        <Notice kind="warning" message={t('payment.overpaid', { amount: money(surplusMinor) })} />
      ) : (
        <Notice kind="success" message={t('payment.nothingOwed')} />
      )}
      <ValidationCard vehicle={vehicle} now={pricing.now} />
    </PaymentPage>
  );
}
