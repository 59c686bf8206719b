import { type Tenant, tenantEndpoints } from '@keystand/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { PickerSheet } from '@/components/picker-sheet';
import { api, errorText } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { goBack } from '@/lib/go-back';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';
import { refreshAdmin, tenantsQuery } from '../queries';
import { LinkSheet } from './link-sheet';

/** What a saved tenant has besides its form. */
export function TenantLinks({ tenant }: { tenant: Tenant }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'link' | 'merge'>();
  const others = useQuery(tenantsQuery).data?.filter(({ id }) => id !== tenant.id) ?? [];
  const close = () => setSheet(undefined);
  const merge = useMutation({
    mutationFn: (intoId: string) =>
      api(tenantEndpoints.merge, { params: { id: tenant.id }, body: { intoId } }),
    onError: (error) => toast(errorText(error), 'error'),
    async onSuccess({ name }) {
      await refreshAdmin();
      toast(t('tenantAdmin.merge.done', { into: name }));
      goBack();
    },
  });

  async function askToMerge(intoId: string) {
    const names = { name: tenant.name, into: others.find(({ id }) => id === intoId)?.name };
    const isMeant = await confirm({
      title: t('tenantAdmin.merge.question', names),
      message: t('tenantAdmin.merge.hint', names),
      confirmLabel: t('tenantAdmin.merge.confirm'),
      danger: true,
    });
    if (isMeant) merge.mutate(intoId);
  }

  return (
    <>
      <Card divided>
        <ListRow
          icon="link-outline"
          title={t('tenantAdmin.link.title')}
          subtitle={t('tenantAdmin.link.summary')}
          onPress={() => setSheet('link')}
        />
        {others.length > 0 && (
          <ListRow
            icon="git-merge-outline"
            tone="indigo"
            title={t('tenantAdmin.merge.title')}
            subtitle={t('tenantAdmin.merge.summary')}
            disabled={merge.isPending}
            onPress={() => setSheet('merge')}
          />
        )}
      </Card>
      {sheet === 'link' && <LinkSheet tenantId={tenant.id} onClose={close} />}
      <PickerSheet
        open={sheet === 'merge'}
        onClose={close}
        title={t('tenantAdmin.merge.title')}
        options={others.map(({ id, name }) => ({ value: id, label: name }))}
        value={null}
        onChange={askToMerge}
      />
    </>
  );
}
