import { bankStatementEndpoints } from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/button';
import { api, errorText, queryClient } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { useItemAction } from './item-card';

export function NeverArrivedButton({ paymentId: id }: { paymentId: string }) {
  const { t } = useTranslation();
  const withdrawal = useMutation({
    mutationFn: () => api(bankStatementEndpoints.withdraw, { params: { id } }),
    onSuccess: () => toast(t('bankStatement.withdraw.done')),
    onError: (error) => toast(errorText(error), 'error'),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['flags'] }),
  });

  async function withdraw() {
    const confirmed = await confirm({
      title: t('bankStatement.withdraw.question'),
      message: t('bankStatement.withdraw.hint'),
      confirmLabel: t('bankStatement.withdraw.confirm'),
      danger: true,
    });
    if (confirmed) withdrawal.mutate();
  }

  return (
    <Button
      {...useItemAction()}
      label={t('bankStatement.withdraw.action')}
      busy={withdrawal.isPending}
      onPress={withdraw}
    />
  );
}
