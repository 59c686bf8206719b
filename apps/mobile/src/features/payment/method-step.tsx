import type { PaymentMethod } from '@keystand/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import { HandOverStep } from './hand-over-step';
import { PaymentPage } from './payment-page';
import { SkipSheet } from './skip-sheet';
import type { PaymentStepProps } from './step';
import { useBill } from './use-bill';

const icons = { cash: 'cash-outline', qr: 'qr-code-outline' } as const;

export function MethodStep({
  onChoose,
  ...step
}: PaymentStepProps & { onChoose: (method: PaymentMethod) => void }) {
  const { vehicle } = step;
  const { t } = useTranslation();
  const { money } = useFormat();
  const styles = useStyles();
  const pricing = useBill(vehicle);
  const [skipping, setSkipping] = useState(false);
  if (pricing.bill.owedMinor === 0) return <HandOverStep {...step} pricing={pricing} />;

  return (
    <PaymentPage
      vehicle={vehicle}
      pricing={pricing}
      footer={
        <>
          <View role="group" aria-label={t('payment.method')} style={styles.methods}>
            {(['cash', 'qr'] as const).map((method) => (
              <Button
                key={method}
                label={t(`terms.settlement.${method}`)}
                icon={icons[method]}
                onPress={() => onChoose(method)}
                style={styles.method}
              />
            ))}
          </View>
          <Button label={t('payment.skip.title')} variant="quiet" compact onPress={() => setSkipping(true)} />
        </>
      }
    >
      {vehicle.paidMinor > 0 && (
        <Notice kind="warning" message={t('payment.partPaid', { amount: money(vehicle.paidMinor) })} />
      )}
      <SkipSheet vehicle={vehicle} open={skipping} onClose={() => setSkipping(false)} />
    </PaymentPage>
  );
}

const useStyles = makeStyles(({ space }) => ({
  methods: { flexDirection: 'row', gap: space.sm },
  method: { flex: 1, minHeight: 64, paddingHorizontal: space.xs },
}));
