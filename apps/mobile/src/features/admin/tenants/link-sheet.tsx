import { tenantEndpoints } from '@keystand/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { QrCode } from '@/components/qr-code';
import { QueryView } from '@/components/query-view';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { api, errorText } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { useTranslation } from '@/lib/i18n';
import { shareLink } from '@/lib/print';
import { toast } from '@/lib/toast';

type LinkChange = 'replace' | 'remove';

/** The private link of a tenant's reception. */
export function LinkSheet({ tenantId, onClose }: { tenantId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const params = { id: tenantId };
  const link = useQuery({
    queryKey: ['admin', 'tenant-link', tenantId],
    queryFn: () => api(tenantEndpoints.readLink, { params }),
  });
  const change = useMutation({
    mutationFn: (how: LinkChange) => api(tenantEndpoints[`${how}Link`], { params }),
    onSettled: () => link.refetch(),
  });

  async function askTo(how: LinkChange) {
    const title = t(`tenantAdmin.link.${how}`);
    if (await confirm({ title, message: t('tenantAdmin.link.stops'), confirmLabel: title, danger: true }))
      change.mutate(how);
  }

  const url = link.data?.url;
  const footer = url ? (
    <Button
      icon="share-outline"
      label={t('common.share')}
      onPress={() => shareLink(url).catch(() => toast(t('guest.sheet.failed'), 'error'))}
    />
  ) : (
    link.data && (
      <Button
        label={t('tenantAdmin.link.make')}
        busy={change.isPending}
        onPress={() => change.mutate('replace')}
      />
    )
  );

  return (
    <Sheet open title={t('tenantAdmin.link.title')} onClose={onClose} footer={footer}>
      <Notice icon="lock-closed-outline" message={t('tenantAdmin.link.about')} />
      <Notice kind="error" message={change.error && errorText(change.error)} />
      <QueryView query={link}>
        {() =>
          !!url && (
            <>
              <QrCode value={url} label={t('tenantAdmin.link.title')} size={168} />
              <Text selectable variant="caption" colour="muted" align="center">
                {url}
              </Text>
              {(['replace', 'remove'] as const).map((how) => (
                <Button
                  key={how}
                  compact
                  variant="secondary"
                  label={t(`tenantAdmin.link.${how}`)}
                  disabled={change.isPending}
                  onPress={() => askTo(how)}
                />
              ))}
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
