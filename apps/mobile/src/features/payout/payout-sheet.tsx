import { type Approval, paymentEndpoints, payoutInput, type PayoutInput } from '@keystand/shared';
import { FormField } from '@/components/form-field';
import { Text } from '@/components/text';
import { ApprovalSheet } from '@/features/approval/approval-sheet';
import { positiveAmount } from '@/features/payment/amounts';
import { api, ApiError, hasCode } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';

interface PayoutSheetProps extends Pick<PayoutInput, 'id' | 'siteId'> {
  onRecorded: () => void;
  onClose: () => void;
}

export function PayoutSheet({ id, siteId, onRecorded, onClose }: PayoutSheetProps) {
  const { t } = useTranslation();
  const { money, currency } = useFormat();
  const schema = payoutInput.pick({ note: true }).extend({ amountMinor: positiveAmount(currency) });
  const form = useZodForm(schema, { amountMinor: '', note: '' });

  async function payOut(input: Pick<PayoutInput, 'amountMinor' | 'note'>, approval: Approval) {
    await api(paymentEndpoints.payOut, { body: { id, siteId, ...input, ...approval } }).catch((error) => {
      if (!hasCode(error, 'key_reused')) throw error;
      onRecorded();
      throw new ApiError('key_reused', undefined, t('payment.payout.earlierTry'));
    });
    onRecorded();
    toast(t('payment.payout.done', { amount: money(input.amountMinor) }));
  }

  return (
    <ApprovalSheet
      title={t('payment.payout.title')}
      confirmLabel={t('payment.payout.confirm')}
      offlineMessage={t('payment.payout.offline')}
      form={form}
      onApprove={payOut}
      onClose={onClose}
    >
      <Text variant="secondary" colour="muted">
        {t('payment.payout.intro')}
      </Text>
      <FormField
        control={form.control}
        name="amountMinor"
        label={t('payment.amount')}
        inputMode="decimal"
        display
      />
      <FormField
        control={form.control}
        name="note"
        label={t('payment.approval.note')}
        hint={t('payment.payout.noteHint')}
        autoCorrect
      />
    </ApprovalSheet>
  );
}
