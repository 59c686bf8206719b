import { decimalAmount, problem, roundAmounts, typedAmount } from '@keystand/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { ToggleRow } from '@/components/toggle-row';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import { Interruption } from './interruption';
import { LargeAmount } from './large-amount';
import { NewTotal } from './new-total';
import { PaymentPage } from './payment-page';
import { type DeskStepProps, exactCash } from './step';
import { usePaymentOptions } from './use-payment-options';

export function CashStep({ till, pricing, take, onBack }: DeskStepProps & { onBack: () => void }) {
  const { vehicle, isInterrupted } = till;
  const { t } = useTranslation();
  const { money, currency } = useFormat();
  const styles = useStyles();
  const { tipsEnabled, cashRoundingMinor } = usePaymentOptions(vehicle);
  const [keepsChange, setKeepsChange] = useState(false);
  const isTip = tipsEnabled && keepsChange;
  const exact = exactCash(pricing, cashRoundingMinor);
  const dueMinor = exact.quotedMinor;
  const cashOf = (receivedMinor: number) => ({
    ...exact,
    receivedMinor,
    tipMinor: isTip ? receivedMinor - dueMinor : 0,
  });

  const typed = typedAmount(currency);
  const enough = typed.refine((amountMinor) => amountMinor >= dueMinor, problem('errors.cash_short'));
  const form = useZodForm(z.object({ received: enough }), { received: '' });
  const { control, formState } = form;
  const receivedMinor = typed.safeParse(useWatch({ control, name: 'received' })).data;
  if (isInterrupted) {
    const taking = cashOf(Math.max(receivedMinor ?? 0, dueMinor));
    return <Interruption till={till} onBack={onBack} pricing={pricing} taking={taking} />;
  }

  const submit = form.handleSubmit(({ received }) =>
    take(cashOf(received)).catch((error) => showRefusal(form, error)),
  );

  function pick(amountMinor: number) {
    Keyboard.dismiss();
    form.setValue('received', decimalAmount(amountMinor, currency), { shouldValidate: true });
  }

  return (
    <PaymentPage
      vehicle={vehicle}
      pricing={pricing}
      dueMinor={dueMinor}
      onBack={onBack}
      footer={
        <>
          <Notice kind="error" message={formState.errors.root?.message} />
          {receivedMinor !== undefined &&
            (receivedMinor >= dueMinor ? (
              <LargeAmount
                label={t(isTip ? 'receipt.tip' : 'payment.cash.change')}
                amount={money(receivedMinor - dueMinor)}
                colour="success"
              />
            ) : (
              <LargeAmount
                label={t('payment.cash.missing')}
                amount={money(dueMinor - receivedMinor)}
                colour="warning"
              />
            ))}
          <Button
            label={t('payment.cash.confirm')}
            icon="cash-outline"
            busy={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <NewTotal dueMinor={dueMinor} />
      <View style={styles.amounts}>
        {[dueMinor, ...roundAmounts(dueMinor, currency)].map((amountMinor) => (
          <Chip
            key={amountMinor}
            label={amountMinor === dueMinor ? t('payment.cash.exact') : money(amountMinor)}
            selected={amountMinor === receivedMinor}
            onPress={() => pick(amountMinor)}
            style={styles.amount}
          />
        ))}
      </View>
      <FormField
        control={control}
        name="received"
        label={t('payment.cash.received')}
        inputMode="decimal"
        selectTextOnFocus
        display
      />
      {tipsEnabled && (
        <ToggleRow
          label={t('payment.cash.keep')}
          hint={t('payment.cash.keepHint')}
          value={keepsChange}
          onChange={setKeepsChange}
        />
      )}
    </PaymentPage>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  amounts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  amount: { flexGrow: 1, flexBasis: '45%', minHeight: size.control },
}));
