import { type Approval, bankStatementEndpoints, reversalInput } from '@keystand/shared';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { ApprovalSheet } from '@/features/approval/approval-sheet';
import { api, queryClient } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import { useItemAction } from './item-card';

interface MissingPayment {
  paymentId: string;
  amountMinor: number;
}

function NeverArrivedSheet({
  paymentId: id,
  amountMinor,
  onClose,
}: MissingPayment & { onClose: () => void }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const form = useZodForm(reversalInput.pick({ note: true }), { note: '' });

  const withdraw = (input: { note: string }, approval: Approval) =>
    api(bankStatementEndpoints.withdraw, { params: { id }, body: { ...input, ...approval } })
      .then(() => toast(t('bankStatement.withdraw.done')))
      .finally(() => void queryClient.invalidateQueries({ queryKey: ['flags'] }));

  return (
    <ApprovalSheet
      title={t('bankStatement.withdraw.action')}
      confirmLabel={t('bankStatement.withdraw.confirm')}
      offlineMessage={t('bankStatement.withdraw.offline')}
      form={form}
      onApprove={withdraw}
      onClose={onClose}
    >
      <Text variant="secondary" colour="muted">
        {t('bankStatement.withdraw.hint', { amount: money(amountMinor) })}
      </Text>
    </ApprovalSheet>
  );
}

export function NeverArrivedButton(payment: MissingPayment) {
  const { t } = useTranslation();
  const action = useItemAction();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button {...action} label={t('bankStatement.withdraw.action')} onPress={() => setOpen(true)} />
      {isOpen && <NeverArrivedSheet {...payment} onClose={() => setOpen(false)} />}
    </>
  );
}
