import { problem } from '@keystand/shared';
import { z } from 'zod';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { positiveAmount } from './amounts';

interface PartSheetProps {
  owedMinor: number;
  onShow: (amountMinor: number) => void;
  onClose: () => void;
}

export function PartSheet({ owedMinor, onShow, onClose }: PartSheetProps) {
  const { t } = useTranslation();
  const { money, currency } = useFormat();
  const part = positiveAmount(currency).refine(
    (amountMinor) => amountMinor <= owedMinor,
    problem('payment.invalid.overOwed'),
  );
  const form = useZodForm(z.object({ amountMinor: part }), { amountMinor: '' });
  const submit = form.handleSubmit(({ amountMinor }) => onShow(amountMinor));

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('payment.part.title')}
      footer={<Button label={t('payment.part.show')} icon="qr-code-outline" onPress={submit} />}
    >
      <Text variant="secondary" colour="muted">
        {t('payment.part.intro', { amount: money(owedMinor) })}
      </Text>
      <FormField
        control={form.control}
        name="amountMinor"
        label={t('payment.amount')}
        inputMode="decimal"
        display
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
