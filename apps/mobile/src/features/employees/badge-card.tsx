import { type Employee, employeeEndpoints } from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { QrCode } from '@/components/qr-code';
import { refreshAdmin } from '@/features/admin/queries';
import { api, errorText } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { useBadgePrinter } from './use-badge-printer';

const onError = (error: unknown) => toast(errorText(error), 'error');

export function BadgeCard({ employee }: { employee: Employee }) {
  const { t } = useTranslation();
  const printing = useMutation({ mutationFn: useBadgePrinter(), onError });
  const reissuing = useMutation({
    mutationFn: async () => {
      await api(employeeEndpoints.reissueBadge, { params: { id: employee.id } });
      await refreshAdmin();
      toast(t('admin.badges.reissued'));
    },
    onError,
  });

  async function reissue() {
    const question = { title: t('admin.badges.reissueQuestion'), message: t('admin.badges.reissueHint') };
    if (await confirm({ ...question, confirmLabel: t('admin.badges.reissue'), danger: true }))
      reissuing.mutate();
  }

  return (
    <Card>
      <QrCode value={employee.qrPayload} label={t('admin.badges.of', { name: employee.name })} size={176} />
      <Button
        compact
        variant="secondary"
        icon="print-outline"
        label={t('admin.badges.print')}
        busy={printing.isPending}
        onPress={() => printing.mutate([employee])}
      />
      <Button
        compact
        variant="quiet"
        icon="refresh"
        label={t('admin.badges.reissue')}
        busy={reissuing.isPending}
        onPress={reissue}
      />
    </Card>
  );
}
