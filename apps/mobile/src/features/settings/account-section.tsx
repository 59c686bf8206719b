import { useState } from 'react';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { confirm } from '@/lib/confirm';
import { useTranslation } from '@/lib/i18n';
import { useQueueCounts } from '@/lib/queue';
import { signOut } from '@/lib/session';
import { DeleteAccountSheet } from './delete-account-sheet';

export function AccountSection() {
  const { t } = useTranslation();
  const { mine } = useQueueCounts();
  const [deleting, setDeleting] = useState(false);

  async function leave() {
    const warning = {
      title: t('settings.unsent', { count: mine }),
      message: t('settings.unsentHint'),
      confirmLabel: t('settings.signOutAnyway'),
      danger: true,
    };
    if (mine === 0 || (await confirm(warning))) await signOut();
  }

  return (
    <Section title={t('settings.account')}>
      <Card divided>
        <ListRow icon="log-out-outline" tone="neutral" title={t('settings.signOut')} onPress={leave} />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('settings.deleteAccount')}
          onPress={() => setDeleting(true)}
        />
      </Card>
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </Section>
  );
}
