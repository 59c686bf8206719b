import { router } from 'expo-router';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { Tile, TileGrid } from '@/components/tile';
import { useIsOnline } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useProfile, useSession } from '@/lib/session';
import { MonthEndTile } from './month-end/month-end-tile';
import { sections } from './sections';

const names = Object.keys(sections) as (keyof typeof sections)[];

export function AdminScreen() {
  const { t } = useTranslation();
  const { user, organisation } = useProfile();
  const sites = useSession((session) => session.sites)?.filter(({ past }) => past !== 'deleted');
  const isOnline = useIsOnline();

  return (
    <Screen title={t('admin.title')}>
      {!isOnline && (
        <Notice kind="warning" icon="cloud-offline-outline" message={t('admin.needsConnection')} />
      )}
      {sites?.every(({ services }) => services.length === 0) && (
        <Notice
          icon="flag-outline"
          message={t('sites.firstSiteHint')}
          action={
            <Button
              compact
              label={t(sites.length === 0 ? 'sites.firstSite' : 'admin.setup.resume')}
              onPress={() => router.push('/admin/setup')}
            />
          }
        />
      )}
      <Text variant="overline" colour="muted">
        {organisation.name}
      </Text>
      <TileGrid>
        {names.map((name) => (
          <Tile
            key={name}
            {...sections[name]}
            title={t(`admin.${name}.title`)}
            subtitle={t(name === 'pin' && !user.hasPin ? 'admin.pin.unset' : `admin.${name}.summary`)}
            onPress={() => router.push(`/admin/${name}`)}
          />
        ))}
        <Tile
          icon="document-text-outline"
          tone="success"
          title={t('bankStatement.title')}
          subtitle={t('bankStatement.summary')}
          onPress={() => router.push('/admin/bank-statement')}
        />
        <Tile
          icon="link-outline"
          tone="success"
          title={t('payment.bank.title')}
          subtitle={t('payment.bank.summary')}
          onPress={() => router.push('/admin/bank')}
        />
        <Tile
          icon="footsteps-outline"
          tone="indigo"
          title={t('activity.title')}
          subtitle={t('activity.summary')}
          onPress={() => router.push('/admin/activity')}
        />
        <Tile
          icon="eye-off-outline"
          tone="warning"
          title={t('erasure.title')}
          subtitle={t('erasure.summary')}
          onPress={() => router.push('/admin/erase')}
        />
        <MonthEndTile />
      </TileGrid>
    </Screen>
  );
}
