import { useState } from 'react';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { useTranslation } from '@/lib/i18n';
import { type LinkOwner, PrivateLinkSheet } from './private-link-sheet';

const icons = { employeeLink: 'link-outline', lobbyLink: 'tv-outline', tenantLink: 'link-outline' } as const;

export function PrivateLinkRow(owner: LinkOwner) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Card divided>
        <ListRow
          icon={icons[owner.kind]}
          title={t(`privateLinks.${owner.kind}.title`)}
          subtitle={t(`privateLinks.${owner.kind}.subtitle`)}
          onPress={() => setOpen(true)}
        />
      </Card>
      <PrivateLinkSheet {...owner} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
