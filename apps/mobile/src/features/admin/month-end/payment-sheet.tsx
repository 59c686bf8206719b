import {
  day,
  dayInZone,
  MINUTE_MS,
  remittanceInput,
  remittanceMethods,
  statementEndpoints,
  type StatementIssue,
  decimalAmount,
} from '@keystand/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/button';
import { DateField } from '@/components/date-field';
import { FormChoices } from '@/components/form-choices';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { ValueRow } from '@/components/value-row';
import { positiveAmount } from '@/features/payment/amounts';
import { api, ApiError, newId, useNow } from '@/lib/api';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import { useFieldProps } from '../records/use-field-props';
import { reloadStatements } from './queries';

interface PaymentSheetProps {
  issued: StatementIssue;
  /** The money goes to the tenant, out of the statement's credit. */
  payBack: boolean;
  timezone: string;
  onClose: () => void;
}

const attemptAfter = (paidBeforeMinor: number) => ({ requestId: newId(), paidBeforeMinor });

export function PaymentSheet({ issued, payBack, timezone, onClose }: PaymentSheetProps) {
  const { t } = useTranslation();
  const { money, currency } = useFormat();
  const today = dayInZone(useNow(MINUTE_MS), timezone);
  const owedMinor = Math.max(0, payBack ? -issued.owedMinor : issued.owedMinor);
  const amount = positiveAmount(currency);
  const form = useZodForm(
    remittanceInput.pick({ method: true, note: true }).extend({ amountMinor: amount, paidOn: day }),
    {
      amountMinor: owedMinor > 0 ? decimalAmount(owedMinor, currency) : '',
      method: 'transfer',
      paidOn: today,
      note: '',
    },
  );
  const { control } = form;
  const { errors, isDirty, isSubmitting } = form.formState;
  const paidOn = useFieldProps(control, 'paidOn');
  const excessMinor = (amount.safeParse(useWatch({ control, name: 'amountMinor' })).data ?? 0) - owedMinor;
  const [attempt, setAttempt] = useState(() => attemptAfter(issued.paidMinor));

  const record = form.handleSubmit((input) =>
    api(statementEndpoints.pay, { params: { id: issued.id }, body: { ...input, ...attempt, payBack } })
      .finally(reloadStatements)
      .then(
        ({ amountMinor }) => {
          toast(t('statements.pay.done', { amount: money(Math.abs(amountMinor)) }));
          onClose();
        },
        (error: unknown) => {
          // The manager has now been told of the other payment, so recording again means a further one.
          if (error instanceof ApiError && error.code === 'paid_meanwhile')
            setAttempt(attemptAfter(Number(error.errors?.paidMinor)));
          showRefusal(form, error);
        },
      ),
  );

  function warning() {
    // The new payment may be this form's own, whose reply was lost.
    if (issued.paidMinor !== attempt.paidBeforeMinor) return isSubmitting ? null : t('errors.paid_meanwhile');
    return excessMinor > 0 && !payBack ? t('statements.pay.excess', { amount: money(excessMinor) }) : null;
  }

  return (
    <Sheet
      open
      title={t(payBack ? 'statements.payBack.title' : 'statements.pay.title')}
      onClose={onClose}
      dirty={isDirty}
      error={errors.root?.message}
      footer={<Button label={t('statements.pay.confirm')} busy={isSubmitting} onPress={record} />}
      shielded
    >
      <ValueRow
        label={t(payBack ? 'statements.status.credit' : 'statements.toPay')}
        value={money(owedMinor)}
      />
      <FormField
        control={control}
        name="amountMinor"
        label={t('payment.amount')}
        inputMode="decimal"
        display
      />
      <Notice kind="warning" message={warning()} />
      <FormChoices
        control={control}
        name="method"
        label={t('statements.pay.method')}
        hint={t('statements.pay.hint')}
        options={remittanceMethods.map((value) => ({ value, label: t(`statements.method.${value}`) }))}
      />
      <DateField {...paidOn} label={t('statements.pay.day')} max={today} />
      <FormField
        control={control}
        name="note"
        label={t('statements.pay.note')}
        placeholder={t('common.optional')}
      />
    </Sheet>
  );
}
