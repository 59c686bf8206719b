import {
  type Approval,
  methodChangeInput,
  type Movement,
  paymentEndpoints,
  paymentMethods,
  problem,
} from '@keystand/shared';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormChoices } from '@/components/form-choices';
import { FormField } from '@/components/form-field';
import { ApprovalSheet } from '@/features/approval/approval-sheet';
import { usePaymentOptions } from '@/features/payment/use-payment-options';
import { api, ApiError, hasCode } from '@/lib/api';
import { receiveVehicle } from '@/lib/board';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import { changeableMovements, type CorrectionProps } from './correction';

function methodForm(movements: Movement[]) {
  const { method, providerRef, note } = methodChangeInput.shape;
  return z
    .object({ movementId: z.string(), method, providerRef, note })
    .refine((typed) => !movements.some((row) => row.id === typed.movementId && row.method === typed.method), {
      path: ['method'],
      ...problem('receipt.changeMethod.same'),
    });
}

export function MethodSheet({ id, vehicle, ...sheet }: CorrectionProps) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { cardsEnabled } = usePaymentOptions(vehicle);
  const movements = changeableMovements(vehicle);
  const schema = methodForm(movements);
  const form = useZodForm(schema, { movementId: movements.at(-1)?.id, providerRef: '', note: '' });
  const { control } = form;
  const [chosenId, method] = useWatch({ control, name: ['movementId', 'method'] });
  const wrong = movements.find((row) => row.id === chosenId);
  const methods = paymentMethods.filter(
    (other) => other !== wrong?.method && (other !== 'card' || cardsEnabled),
  );
  const describe = (row: Movement) =>
    joined([
      t(`receipt.${row.kind === 'refund' ? 'refunded' : 'paidBy'}.${row.method}`),
      money(Math.abs(row.amountMinor)),
    ]);

  async function change({ movementId, ...input }: z.output<typeof schema>, approval: Approval) {
    const request = { params: { id: movementId }, body: { ...input, ...approval, id } };
    const reply = await api(paymentEndpoints.changeMethod, request, { commandId: id }).catch((error) => {
      if (!hasCode(error, 'already_exists')) throw error;
      throw new ApiError('reference_used', undefined, t('payment.invalid.referenceUsed'));
    });
    receiveVehicle(reply.vehicle);
    toast(t('receipt.changeMethod.done'));
  }

  return (
    <ApprovalSheet
      {...sheet}
      title={t('receipt.changeMethod.title')}
      confirmLabel={t('receipt.changeMethod.confirm')}
      offlineMessage={t('receipt.changeMethod.offline')}
      form={form}
      fieldByCode={{ reference_used: 'providerRef' }}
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
        options={methods.map((value) => ({ value, label: t(`terms.settlement.${value}`) }))}
        segmented
      />
      {(method === 'qr' || method === 'card') && (
        <FormField
          control={control}
          name="providerRef"
          label={t(method === 'qr' ? 'payment.qr.bankReference' : 'payment.card.slip')}
          autoCapitalize="characters"
        />
      )}
      <FormField control={control} name="note" label={t('payment.approval.note')} autoCorrect />
    </ApprovalSheet>
  );
}
