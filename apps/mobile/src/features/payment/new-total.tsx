import { useState } from 'react';
import { Notice } from '@/components/notice';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';

/** Says so once the amount is no longer the one that the guest was first told. */
export function NewTotal({ dueMinor }: { dueMinor: number }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const [firstMinor] = useState(dueMinor);
  return (
    dueMinor !== firstMinor && (
      <Notice kind="warning" message={t('payment.newTotal', { amount: money(dueMinor) })} />
    )
  );
}
