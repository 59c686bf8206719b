import type { Tenant } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { PickerSheet } from '@/components/picker-sheet';
import { PrivateLinkRow } from '@/features/private-links/private-link-row';
import { useTranslation } from '@/lib/i18n';
import { tenantsQuery } from '../queries';
import { useMerge } from './use-merge';

/** What a saved tenant has besides its form. */
export function TenantLinks({ tenant }: { tenant: Tenant }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const others = useQuery(tenantsQuery).data?.filter(({ id }) => id !== tenant.id) ?? [];
  const { mergeInto, isMerging } = useMerge(tenant, others);

  return (
    <>
      <PrivateLinkRow kind="tenantLink" id={tenant.id} name={tenant.name} />
      {others.length > 0 && (
        <Card divided>
          <ListRow
            icon="git-merge-outline"
            tone="indigo"
            title={t('tenantAdmin.merge.title')}
            subtitle={t('tenantAdmin.merge.summary')}
            disabled={isMerging}
            onPress={() => setIsPicking(true)}
          />
        </Card>
      )}
      <PickerSheet
        open={isPicking}
        onClose={() => setIsPicking(false)}
        title={t('tenantAdmin.merge.title')}
        options={others.map(({ id, name }) => ({ value: id, label: name }))}
        value={null}
        onChange={mergeInto}
      />
    </>
  );
}
