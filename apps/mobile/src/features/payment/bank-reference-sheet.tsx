import { confirmationInput, type Payment, paymentEndpoints } from '@keystand/shared';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { api, hasCode } from '@/lib/api';
import { receiveVehicle } from '@/lib/board';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';

export function BankReferenceSheet({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const form = useZodForm(confirmationInput, { providerRef: '' });
  const { isDirty, isSubmitting, errors } = form.formState;

  const submit = form.handleSubmit(async (body) => {
    try {
      const { vehicle } = await api(paymentEndpoints.confirm, { params: { id: payment.id }, body });
      onClose();
      receiveVehicle(vehicle);
    } catch (error) {
      if (hasCode(error, 'already_exists'))
        form.setError('providerRef', { message: t('payment.invalid.referenceUsed') });
      else showRefusal(form, error);
    }
  });

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={isDirty}
      title={t('payment.qr.confirm')}
      footer={<Button label={t('payment.qr.confirm')} busy={isSubmitting} onPress={submit} />}
    >
      <Text variant="secondary" colour="muted">
        {t('payment.qr.byHandHint', { amount: money(payment.amountMinor) })}
      </Text>
      <FormField
        control={form.control}
        name="providerRef"
        label={t('payment.qr.bankReference')}
        autoCapitalize="characters"
        onSubmitEditing={() => submit()}
      />
      <Notice kind="error" message={errors.root?.message} />
    </Sheet>
  );
}
