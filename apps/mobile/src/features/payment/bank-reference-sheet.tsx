import { confirmationInput, paymentEndpoints, type VehicleDetail, wasCancelledSince } from '@keystand/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { api, hasCode, newId, useIsOnline } from '@/lib/api';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';
import { optionalAmount } from './amounts';
import { openCodes } from './open-codes';
import { useAmountCheck } from './use-amount-check';
import { useBill } from './use-bill';
import { usePaymentOptions } from './use-payment-options';
import type { Follow } from './use-till';

interface BankReferenceSheetProps {
  vehicle: VehicleDetail;
  follow: Follow;
  onClose: () => void;
}

/** Confirms one of a stay's QR codes by the reference in the guest's banking app. */
export function BankReferenceSheet({ vehicle, follow, onClose }: BankReferenceSheetProps) {
  const { t } = useTranslation();
  const { money, time, currency } = useFormat();
  const online = useIsOnline();
  const { tipsEnabled } = usePaymentOptions(vehicle);
  const { bill, now } = useBill(vehicle);
  const isMeant = useAmountCheck(bill);
  const [commandId] = useState(newId);
  const [codeId, setCodeId] = useState<string>();
  const schema = confirmationInput.pick({ providerRef: true }).extend({ tipMinor: optionalAmount(currency) });
  const form = useZodForm(schema, { providerRef: '', tipMinor: '' });
  const { isDirty, isSubmitting, errors } = form.formState;
  const codes = openCodes(vehicle, now);
  const code = codes.find(({ id }) => id === codeId) ?? codes[0];
  if (!code) return null;

  const submit = form.handleSubmit(async (typed) => {
    if (!(await isMeant(typed))) return;
    const input = { params: { id: code.id }, body: { ...typed, amountMinor: code.amountMinor } };
    try {
      await follow(api(paymentEndpoints.confirm, input, { commandId }).then((reply) => reply.vehicle));
      onClose();
    } catch (error) {
      if (hasCode(error, 'already_exists'))
        form.setError('providerRef', { message: t('payment.invalid.referenceUsed') });
      else showRefusal(form, error, { reference_used: 'providerRef' });
    }
  });
  const isCredit = vehicle.state !== 'handed_over' && wasCancelledSince(vehicle, code.startedAt);

  return (
    <Sheet
      open
      onClose={onClose}
      dirty={isDirty}
      title={t('payment.qr.confirm')}
      footer={
        <>
          {online ? (
            <Notice kind="error" message={errors.root?.message} />
          ) : (
            <Notice kind="warning" message={t('payment.qr.offline')} />
          )}
          <Button label={t('payment.qr.confirm')} busy={isSubmitting} disabled={!online} onPress={submit} />
        </>
      }
    >
      {codes.length > 1 && (
        <View role="radiogroup" aria-label={t('payment.qr.which')}>
          <Text variant="label">{t('payment.qr.which')}</Text>
          {codes.map(({ id, amountMinor, createdAt, reference }) => (
            <ListRow
              key={id}
              title={money(amountMinor)}
              subtitle={joined([time(createdAt), reference])}
              selected={id === code.id}
              onPress={() => setCodeId(id)}
            />
          ))}
        </View>
      )}
      <Text variant="secondary" colour="muted">
        {t('payment.qr.byHandHint', { amount: money(code.amountMinor) })}
      </Text>
      {isCredit && <Notice message={t('payment.qr.asCredit')} />}
      <FormField
        control={form.control}
        name="providerRef"
        label={t('payment.qr.bankReference')}
        autoCapitalize="characters"
        onSubmitEditing={() => online && submit()}
      />
      {tipsEnabled && (
        <FormField control={form.control} name="tipMinor" label={t('payment.tip')} inputMode="decimal" />
      )}
    </Sheet>
  );
}
