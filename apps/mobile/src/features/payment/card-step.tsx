import { decimalAmount, slipNumber } from '@keystand/shared';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { optionalAmount, positiveAmount } from './amounts';
import { Interruption } from './interruption';
import { LargeAmount } from './large-amount';
import { NewTotal } from './new-total';
import { PaymentPage } from './payment-page';
import type { DeskStepProps } from './step';
import { usePaymentOptions } from './use-payment-options';

const cardForm = (currency: string) =>
  z.object({
    amountMinor: positiveAmount(currency),
    tipMinor: optionalAmount(currency),
    providerRef: slipNumber,
  });

/** Records what the site's own terminal took. The amount stays as it is if the fee changes, as the terminal's does. */
export function CardStep({ till, pricing, take, onBack }: DeskStepProps & { onBack: () => void }) {
  const { vehicle, isInterrupted } = till;
  const { t } = useTranslation();
  const { money, currency } = useFormat();
  const { tipsEnabled } = usePaymentOptions(vehicle);
  const { owedMinor } = pricing.bill;
  const quote = { action: 'take_card', quotedMinor: owedMinor, startedAt: pricing.pricedAt } as const;

  const schema = cardForm(currency);
  const form = useZodForm(schema, {
    amountMinor: decimalAmount(owedMinor, currency),
    tipMinor: '',
    providerRef: '',
  });
  const { control, formState } = form;
  const values = useWatch({ control });
  const typed = schema.safeParse(values).data;
  const amountMinor = schema.shape.amountMinor.safeParse(values.amountMinor).data ?? owedMinor;
  const restMinor = owedMinor - amountMinor;
  const hint =
    restMinor > 0 ? t('payment.part.rest', { amount: money(restMinor) }) : t('payment.card.amountHint');
  const fields = (
    <>
      <FormField
        control={control}
        name="amountMinor"
        label={t('payment.card.amount')}
        hint={isInterrupted ? undefined : hint}
        inputMode="decimal"
        selectTextOnFocus
        display
      />
      {tipsEnabled && (
        <FormField control={control} name="tipMinor" label={t('payment.tip')} inputMode="decimal" />
      )}
      <FormField
        control={control}
        name="providerRef"
        label={t('payment.card.slip')}
        autoCapitalize="characters"
      />
    </>
  );
  if (isInterrupted)
    return (
      <Interruption
        till={till}
        pricing={pricing}
        taking={{ ...quote, ...typed, amountMinor }}
        validate={() => form.trigger(undefined, { shouldFocus: true })}
        onBack={onBack}
      >
        {fields}
      </Interruption>
    );

  const submit = form.handleSubmit((card) =>
    take({ ...quote, ...card }).catch((error) => showRefusal(form, error)),
  );

  return (
    <PaymentPage
      vehicle={vehicle}
      pricing={pricing}
      onBack={onBack}
      footer={
        <>
          <Notice kind="error" message={formState.errors.root?.message} />
          {typed && (
            <LargeAmount
              label={t('payment.card.terminal')}
              amount={money(typed.amountMinor + typed.tipMinor)}
            />
          )}
          <Button
            label={t('payment.card.confirm')}
            icon="card-outline"
            busy={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <NewTotal dueMinor={owedMinor} />
      {fields}
    </PaymentPage>
  );
}
