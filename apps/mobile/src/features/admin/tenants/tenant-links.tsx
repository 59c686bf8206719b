import type { Tenant } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { PickerSheet } from '@/components/picker-sheet';
import { useTranslation } from '@/lib/i18n';
import { tenantsQuery } from '../queries';
import { LinkSheet } from './link-sheet';
import { useMerge } from './use-merge';

/** What a saved tenant has besides its form. */
export function TenantLinks({ tenant }: { tenant: Tenant }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'link' | 'merge'>();
  const others = useQuery(tenantsQuery).data?.filter(({ id }) => id !== tenant.id) ?? [];
  const close = () => setSheet(undefined);
  const { mergeInto, isMerging } = useMerge(tenant, others);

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
            disabled={isMerging}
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
        onChange={mergeInto}
      />
    </>
  );
}
