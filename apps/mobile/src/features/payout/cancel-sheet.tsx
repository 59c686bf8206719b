import { type Approval, type Movement, paymentEndpoints, reversalInput } from '@keystand/shared';
import { Text } from '@/components/text';
import { ApprovalSheet } from '@/features/approval/approval-sheet';
import { api } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import { reloadDrawer } from './payout-list';

export function CancelSheet({ payout, onClose }: { payout: Movement; onClose: () => void }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const form = useZodForm(reversalInput.pick({ note: true }), { note: '' });

  async function cancel(input: { note: string }, approval: Approval) {
    const request = { params: { id: payout.id }, body: { ...input, ...approval } };
    await api(paymentEndpoints.cancelPayout, request).finally(reloadDrawer);
    toast(t('payment.payout.cancelled'));
  }

  return (
    <ApprovalSheet
      title={t('payment.payout.cancel')}
      confirmLabel={t('payment.payout.cancelConfirm')}
      offlineMessage={t('payment.payout.cancelOffline')}
      form={form}
      onApprove={cancel}
      onClose={onClose}
    >
      <Text variant="secondary" colour="muted">
        {t('payment.payout.cancelIntro', { amount: money(-payout.amountMinor), note: payout.note })}
      </Text>
    </ApprovalSheet>
  );
}
