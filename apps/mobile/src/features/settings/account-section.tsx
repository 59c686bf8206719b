import { useState } from 'react';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { DevicesSheet } from '@/features/security/devices-sheet';
import { confirm } from '@/lib/confirm';
import { hasDraft } from '@/lib/drafts';
import { useTranslation } from '@/lib/i18n';
import { signOut, switchOrganisation, useSession, useUser } from '@/lib/session';
import { useUnsentCounts } from '@/lib/use-unsent-counts';
import { DeleteAccountSheet } from './delete-account-sheet';
import { EmailSheet } from './email-sheet';

export function AccountSection() {
  const { t } = useTranslation();
  const { mine } = useUnsentCounts();
  const user = useUser();
  const canSwitch = useSession((session) => session.hasOtherOrganisations);
  const [sheet, setSheet] = useState<'devices' | 'email' | 'delete'>();
  const close = () => setSheet(undefined);

  async function leave(how: () => Promise<void>) {
    const goesOn = (title: string, message: string) =>
      confirm({ title, message, confirmLabel: t('settings.signOutAnyway'), danger: true });
    if (mine > 0 && !(await goesOn(t('settings.unsent', { count: mine }), t('settings.unsentHint')))) return;
    if ((await hasDraft(user.id)) && !(await goesOn(t('settings.draft'), t('settings.draftHint')))) return;
    await how();
  }

  return (
    <Section title={t('settings.account')}>
      <Card divided>
        <ListRow
          icon="phone-portrait-outline"
          title={t('security.devices.title')}
          onPress={() => setSheet('devices')}
        />
        {user.role === 'manager' && (
          <ListRow icon="mail-outline" title={t('security.email.change')} onPress={() => setSheet('email')} />
        )}
        {canSwitch && (
          <ListRow
            icon="swap-horizontal-outline"
            title={t('settings.switchOrganisation')}
            subtitle={t('settings.switchHint')}
            onPress={() => leave(switchOrganisation)}
          />
        )}
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title={t('settings.signOut')}
          onPress={() => leave(signOut)}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('settings.deleteAccount')}
          onPress={() => setSheet('delete')}
        />
      </Card>
      {sheet === 'devices' && <DevicesSheet userId={user.id} onClose={close} />}
      {sheet === 'email' && <EmailSheet onClose={close} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={close} />}
    </Section>
  );
}
