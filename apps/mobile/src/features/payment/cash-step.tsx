import { billAt, decimalAmount, isFrozen, problem, roundAmounts, typedAmount } from '@keystand/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { hasCode, serverNow } from '@/lib/api';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import { HandOverStep } from './hand-over-step';
import { LargeAmount } from './large-amount';
import { PaymentPage } from './payment-page';
import type { FrozenStepProps } from './step';
import { useBill } from './use-bill';

const cashForm = (typed: ReturnType<typeof typedAmount>, owedMinor: number) =>
  z.object({
    received: typed.refine((amount) => amount >= owedMinor, problem('errors.cash_short')),
  });

export function CashStep({ onBack, ...step }: FrozenStepProps) {
  const { vehicle, settle } = step;
  const { t } = useTranslation();
  const { money, currency } = useFormat();
  const styles = useStyles();
  const [startedAt, setStartedAt] = useState(serverNow);
  const pricing = useBill(vehicle, startedAt);
  const { owedMinor } = pricing.bill;
  const [firstQuoteMinor] = useState(owedMinor);

  const typed = typedAmount(currency);
  const schema = cashForm(typed, owedMinor);
  const form = useZodForm(schema, { received: '' });
  const { control, formState } = form;
  const receivedMinor = typed.safeParse(useWatch({ control, name: 'received' })).data;
  if (owedMinor === 0) return <HandOverStep {...step} pricing={pricing} />;

  const submit = form.handleSubmit(async ({ received }) => {
    // The freeze may have run out, and the fee risen, since the screen last showed it.
    const now = serverNow();
    if (!isFrozen(vehicle, pricing.pricedAt, now) && billAt(vehicle, now).owedMinor !== owedMinor)
      return setStartedAt(now);
    try {
      await settle({
        action: 'take_cash',
        receivedMinor: received,
        quotedMinor: owedMinor,
        startedAt: pricing.pricedAt,
      });
    } catch (error) {
      if (hasCode(error, 'quote_changed')) setStartedAt(serverNow());
      showRefusal(form, error);
    }
  });

  function pick(amountMinor: number) {
    Keyboard.dismiss();
    form.setValue('received', decimalAmount(amountMinor, currency), { shouldValidate: true });
  }

  return (
    <PaymentPage
      vehicle={vehicle}
      pricing={pricing}
      onBack={onBack}
      footer={
        <>
          <Notice kind="error" message={formState.errors.root?.message} />
          {receivedMinor !== undefined &&
            (receivedMinor >= owedMinor ? (
              <LargeAmount
                label={t('payment.cash.change')}
                amount={money(receivedMinor - owedMinor)}
                colour="success"
              />
            ) : (
              <LargeAmount
                label={t('payment.cash.missing')}
                amount={money(owedMinor - receivedMinor)}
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
      {owedMinor !== firstQuoteMinor && (
        <Notice kind="warning" message={t('payment.newTotal', { amount: money(owedMinor) })} />
      )}
      <View style={styles.amounts}>
        {[owedMinor, ...roundAmounts(owedMinor, currency)].map((amountMinor) => (
          <Chip
            key={amountMinor}
            label={amountMinor === owedMinor ? t('payment.cash.exact') : money(amountMinor)}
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
    </PaymentPage>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  amounts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  amount: { flexGrow: 1, flexBasis: '45%', minHeight: size.control },
}));
