import {
  type Approval,
  type Movement,
  paymentEndpoints,
  payoutInput,
  type PayoutInput,
} from '@keystand/shared';
import { useState } from 'react';
import { FormField } from '@/components/form-field';
import { Text } from '@/components/text';
import { ApprovalSheet } from '@/features/approval/approval-sheet';
import { positiveAmount } from '@/features/payment/amounts';
import { api, ApiError, hasCode, newId } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import { CancelSheet } from './cancel-sheet';
import { PayoutList, reloadDrawer } from './payout-list';

/** An amount of six digits or more may be a barcode's, or have lost its decimal point. */
const LARGE_MINOR = 100_000;

export function PayoutSheet({ siteId, onClose }: { siteId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { money, currency } = useFormat();
  const schema = payoutInput.pick({ note: true }).extend({ amountMinor: positiveAmount(currency) });
  const form = useZodForm(schema, { amountMinor: '', note: '' });
  const [id, setId] = useState(newId);
  const [cancelling, setCancelling] = useState<Movement>();
  if (cancelling) return <CancelSheet payout={cancelling} onClose={() => setCancelling(undefined)} />;

  function cancel(payout: Movement) {
    // It is this form's own entry, whose reply was lost, so whatever is typed next is another payout.
    if (payout.id === id) {
      setId(newId());
      form.reset();
    }
    setCancelling(payout);
  }

  const isMeant = async ({ amountMinor }: Pick<PayoutInput, 'amountMinor' | 'note'>) =>
    amountMinor < LARGE_MINOR ||
    confirm({
      title: t('payment.check.title', { amount: money(amountMinor) }),
      message: t('payment.payout.large'),
      confirmLabel: t('payment.payout.largeConfirm'),
      cancelLabel: t('payment.check.cancel'),
    });

  async function payOut(input: Pick<PayoutInput, 'amountMinor' | 'note'>, approval: Approval) {
    await api(paymentEndpoints.payOut, { body: { id, siteId, ...input, ...approval } })
      .finally(reloadDrawer)
      .catch((error) => {
        if (!hasCode(error, 'key_reused')) throw error;
        setId(newId());
        throw new ApiError('key_reused', undefined, t('payment.payout.earlierTry'));
      });
    toast(t('payment.payout.done', { amount: money(input.amountMinor) }));
  }

  return (
    <ApprovalSheet
      title={t('payment.payout.title')}
      confirmLabel={t('payment.payout.confirm')}
      offlineMessage={t('payment.payout.offline')}
      form={form}
      noteHint={t('payment.payout.noteHint')}
      isMeant={isMeant}
      after={<PayoutList siteId={siteId} counted onCancel={cancel} />}
      onApprove={payOut}
      onClose={onClose}
    >
      <Text variant="secondary" colour="muted">
        {t('payment.payout.intro')}
      </Text>
      <PayoutList siteId={siteId} counted={false} onCancel={cancel} />
      <FormField
        control={form.control}
        name="amountMinor"
        label={t('payment.amount')}
        inputMode="decimal"
        display
      />
    </ApprovalSheet>
  );
}
