import {
  type Approval,
  decimalAmount,
  ledgerFigures,
  paymentEndpoints,
  paymentMethods,
  problem,
  refundDueMinor,
  refundInput,
  type RefundInput,
  refundMethod,
} from '@keystand/shared';
import { useState } from 'react';
import { FormChoices } from '@/components/form-choices';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { ApprovalSheet } from '@/features/approval/approval-sheet';
import { positiveAmount } from '@/features/payment/amounts';
import { usePaymentOptions } from '@/features/payment/use-payment-options';
import { api, hasCode } from '@/lib/api';
import { receiveVehicle, reloadOpenDetails } from '@/lib/board';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import type { CorrectionProps } from './correction';

export function RefundSheet({
  id,
  vehicle,
  paymentId,
  onEarlierTry,
  ...sheet
}: CorrectionProps & { paymentId: string }) {
  const { t } = useTranslation();
  const { money, currency } = useFormat();
  const { cardsEnabled } = usePaymentOptions(vehicle);
  const { paidMinor, paidBy } = vehicle;
  const dueMinor = refundDueMinor(vehicle);
  const { refundedMinor } = ledgerFigures(vehicle.ledger);
  // A colleague may refund the stay while this sheet is open. That stops this refund once, to be looked at again.
  const [openedVersion, setOpenedVersion] = useState<number | undefined>(vehicle.version);

  const amount = positiveAmount(currency).refine(
    (typed) => typed <= paidMinor,
    problem('errors.refund_too_high'),
  );
  const form = useZodForm(refundInput.pick({ method: true, note: true }).extend({ amountMinor: amount }), {
    amountMinor: decimalAmount(dueMinor || paidMinor, currency),
    method: refundMethod(vehicle, vehicle.ledger),
    note: '',
  });
  const methods = paymentMethods.filter((method) => method !== 'card' || cardsEnabled || paidBy.card);
  const parts = paymentMethods.flatMap((method) =>
    paidBy[method] ? `${t(`receipt.paidBy.${method}`)} ${money(paidBy[method])}` : [],
  );

  async function refund(input: Pick<RefundInput, 'amountMinor' | 'method' | 'note'>, approval: Approval) {
    const body = { ...input, ...approval, id, expectedVersion: openedVersion ?? vehicle.version };
    const reply = await api(
      paymentEndpoints.refund,
      { params: { id: paymentId }, body },
      { commandId: id },
    ).catch(async (error) => {
      if (hasCode(error, 'stale_version')) {
        await reloadOpenDetails();
        setOpenedVersion(undefined);
      }
      throw error;
    });
    receiveVehicle(reply.vehicle);
    const amount = money(reply.amountMinor);
    if (reply.amountMinor === input.amountMinor && reply.method === input.method)
      toast(t('receipt.refund.done', { amount }));
    else onEarlierTry(joined([t(`receipt.refunded.${reply.method}`), amount]));
  }

  return (
    <ApprovalSheet
      {...sheet}
      title={t('receipt.refund.title')}
      confirmLabel={t('receipt.refund.confirm')}
      offlineMessage={t('receipt.refund.offline')}
      form={form}
      fieldByCode={{ refund_too_high: 'amountMinor' }}
      onApprove={refund}
    >
      {refundedMinor > 0 && (
        <Notice kind="warning" message={t('receipt.refund.earlier', { amount: money(refundedMinor) })} />
      )}
      <FormField
        control={form.control}
        name="amountMinor"
        label={t('payment.amount')}
        hint={t(dueMinor > 0 ? 'receipt.refund.dueHint' : 'receipt.refund.paidHint', {
          due: money(dueMinor),
          paid: money(paidMinor),
        })}
        inputMode="decimal"
        selectTextOnFocus
        display
      />
      {parts.length > 1 && <Notice message={joined(parts)} />}
      <FormChoices
        control={form.control}
        name="method"
        label={t('receipt.refund.method')}
        hint={t('receipt.refund.methodHint')}
        options={methods.map((value) => ({ value, label: t(`receipt.refund.by.${value}`) }))}
        segmented
      />
    </ApprovalSheet>
  );
}
