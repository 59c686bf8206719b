import {
  amountBy,
  type Approval,
  billAt,
  methodChangeInput,
  type Movement,
  paymentEndpoints,
  paymentMethods,
  problem,
  typedAmount,
} from '@keystand/shared';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormChoices } from '@/components/form-choices';
import { FormField } from '@/components/form-field';
import { ApprovalSheet } from '@/features/approval/approval-sheet';
import { positiveAmount } from '@/features/payment/amounts';
import { useAmountCheck } from '@/features/payment/use-amount-check';
import { usePaymentOptions } from '@/features/payment/use-payment-options';
import { api, ApiError, hasCode } from '@/lib/api';
import { receiveVehicle, reloadOpenDetails } from '@/lib/board';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import { changeableMovements, type CorrectionProps } from './correction';

const unlessEmpty = (amount: ReturnType<typeof typedAmount>) =>
  z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(amount.optional());

function methodForm(movements: Movement[], currency: string) {
  const { method, providerRef, note } = methodChangeInput.shape;
  const amounts = {
    amountMinor: unlessEmpty(positiveAmount(currency)),
    tipMinor: unlessEmpty(typedAmount(currency)),
  };
  return z.object({ movementId: z.string(), method, providerRef, note, ...amounts }).refine(
    (typed) => {
      const row = movements.find(({ id }) => id === typed.movementId);
      const fields = ['method', 'amountMinor', 'tipMinor'] as const;
      return fields.some((field) => typed[field] !== undefined && typed[field] !== row?.[field]);
    },
    { path: ['method'], ...problem('payment.correction.same') },
  );
}
type Typed = z.output<ReturnType<typeof methodForm>>;

export function MethodSheet({ id, vehicle, onEarlierTry, ...sheet }: CorrectionProps) {
  const { t } = useTranslation();
  const { money, currency } = useFormat();
  const { cardsEnabled, tipsEnabled, cashRoundingMinor } = usePaymentOptions(vehicle);
  const movements = changeableMovements(vehicle);
  const form = useZodForm(methodForm(movements, currency), {
    movementId: movements.at(-1)?.id,
    amountMinor: '',
    tipMinor: '',
    providerRef: '',
    note: '',
  });
  const { control, resetField } = form;
  const [chosenId, method] = useWatch({ control, name: ['movementId', 'method'] });
  const wrong = movements.find((row) => row.id === chosenId);
  const isPayment = wrong?.kind === 'payment';
  const hasTip = isPayment && (tipsEnabled || wrong.tipMinor > 0);
  const hasCardAmount = isPayment && method === 'card';
  const hasAmounts = hasTip || (isPayment && wrong.method === 'card');
  // What was typed in a field that has gone is neither checked nor sent.
  useEffect(() => resetField('amountMinor'), [resetField, hasCardAmount]);
  useEffect(() => resetField('tipMinor'), [resetField, hasTip]);

  const billedMinor = wrong ? amountBy(method, wrong, vehicle, cashRoundingMinor) : 0;
  const owedMinor = Math.max(0, billedMinor + vehicle.chargedMinor - vehicle.paidMinor);
  const isMeant = useAmountCheck({ ...billAt(vehicle, vehicle.lastEventAt), owedMinor });
  const unlessTyped = (amountMinor: number) =>
    t('payment.correction.unlessTyped', { amount: money(amountMinor) });
  const methods = paymentMethods.filter((other) =>
    other === wrong?.method ? hasAmounts : other !== 'card' || cardsEnabled,
  );
  const describe = (row: Movement) =>
    joined([
      t(`receipt.${row.kind === 'refund' ? 'refunded' : 'paidBy'}.${row.method}`),
      money(Math.abs(row.amountMinor)),
    ]);

  async function change({ movementId, ...typed }: Typed, approval: Approval) {
    const providerRef = typed.providerRef || (typed.method === wrong?.method ? wrong.providerRef : null);
    const request = { params: { id: movementId }, body: { ...typed, ...approval, providerRef, id } };
    try {
      const reply = await api(paymentEndpoints.changeMethod, request, { commandId: id });
      receiveVehicle(reply.vehicle);
      const { amountMinor = Math.abs(billedMinor), tipMinor = wrong?.tipMinor } = typed;
      if (reply.method === typed.method && reply.amountMinor === amountMinor && reply.tipMinor === tipMinor)
        return toast(t('payment.correction.done'));
      onEarlierTry(
        joined([t(`terms.settlement.${reply.method}`), money(reply.amountMinor + reply.tipMinor)]),
      );
    } catch (error) {
      if (hasCode(error, 'already_exists'))
        throw new ApiError('reference_used', undefined, t('payment.invalid.referenceUsed'));
      if (!hasCode(error, 'key_reused')) throw error;
      // The earlier try was for another of the stay's entries.
      await reloadOpenDetails();
      onEarlierTry(t('payment.correction.done'));
    }
  }

  return (
    <ApprovalSheet
      {...sheet}
      title={t('receipt.changeMethod.title')}
      confirmLabel={t('receipt.changeMethod.confirm')}
      offlineMessage={t('receipt.changeMethod.offline')}
      form={form}
      fieldByCode={{ reference_used: 'providerRef' }}
      isMeant={isMeant}
      onApprove={change}
    >
      <FormChoices
        control={control}
        name="movementId"
        label={t('receipt.changeMethod.wrong')}
        options={movements.map((row) => ({ value: row.id, label: describe(row) }))}
      />
      <FormChoices
        control={control}
        name="method"
        label={t('receipt.changeMethod.right')}
        hint={hasAmounts ? t('payment.correction.hint') : undefined}
        options={methods.map((value) => ({ value, label: t(`terms.settlement.${value}`) }))}
        segmented
      />
      {hasCardAmount && (
        <FormField
          control={control}
          name="amountMinor"
          label={t('payment.card.amount')}
          hint={unlessTyped(billedMinor)}
          inputMode="decimal"
        />
      )}
      {hasTip && (
        <FormField
          control={control}
          name="tipMinor"
          label={t('receipt.tip')}
          hint={unlessTyped(wrong.tipMinor)}
          inputMode="decimal"
        />
      )}
      {(method === 'qr' || method === 'card') && (
        <FormField
          control={control}
          name="providerRef"
          label={t(method === 'qr' ? 'payment.qr.bankReference' : 'payment.card.slip')}
          autoCapitalize="characters"
        />
      )}
    </ApprovalSheet>
  );
}
