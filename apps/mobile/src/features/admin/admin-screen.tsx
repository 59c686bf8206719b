import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Tile, TileGrid } from '@/components/tile';
import { useIsOnline } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useProfile, useSession } from '@/lib/session';
import { makeStyles, useTheme, useWidth } from '@/theme';
import { billingSitesQuery } from './month-end/queries';
import { sections } from './sections';
import { SiteTile } from './site-tile';

export function AdminScreen() {
  const { t } = useTranslation();
  const { organisation } = useProfile();
  const sites = useSession((session) => session.sites)?.filter(({ past }) => past !== 'deleted');
  const billsTenants = Boolean(useQuery(billingSitesQuery).data?.length);
  const isOnline = useIsOnline();
  const styles = useStyles();
  const { width, wide } = useWidth();
  const hasFourColumns = width >= useTheme().size.wide;
  const column = [styles.column, wide && (hasFourColumns ? styles.quarter : styles.half)];

  return (
    <Screen title={t('admin.title')} width={wide ? 'wide' : 'form'}>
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
      <View style={[styles.column, wide && styles.columns]}>
        <View style={column}>
          <TileGrid stacked={wide} title={t('admin.groups.sites')}>
            <SectionTile name="sites" />
            <SectionTile name="tariffs" />
            <SectionTile name="services" />
            <SiteTile
              icon="options-outline"
              tone="warning"
              title={t('admin.extras.title')}
              subtitle={t('admin.extras.summary')}
              sites={sites}
              onOpen={(id) => router.push(`/admin/extras/${id}`)}
            />
          </TileGrid>
        </View>
        <View style={column}>
          <TileGrid stacked={wide} title={t('admin.groups.people')}>
            <SectionTile name="users" />
            <SectionTile name="employees" />
          </TileGrid>
          {billsTenants && (
            <TileGrid stacked={wide} title={t('admin.groups.billing')}>
              <SectionTile name="tenants" />
              <Tile
                icon="calendar-outline"
                title={t('statements.title')}
                subtitle={t('statements.summary')}
                onPress={() => router.push('/admin/month-end')}
              />
            </TileGrid>
          )}
        </View>
        <View style={column}>
          <TileGrid stacked={wide} title={t('admin.groups.payments')}>
            <SectionTile name="pin" />
            <SiteTile
              icon="qr-code-outline"
              tone="success"
              title={t('payment.payee.title')}
              subtitle={t('admin.setup.payee')}
              sites={sites}
              onOpen={(id) => router.push(`/admin/payee/${id}`)}
            />
            <Tile
              icon="link-outline"
              tone="success"
              title={t('payment.bank.title')}
              subtitle={t('payment.bank.summary')}
              onPress={() => router.push('/admin/bank')}
            />
            <Tile
              icon="document-text-outline"
              tone="success"
              title={t('bankStatement.title')}
              subtitle={t('bankStatement.summary')}
              onPress={() => router.push('/admin/bank-statement')}
            />
          </TileGrid>
        </View>
        <View style={column}>
          <TileGrid stacked={wide} title={organisation.name}>
            <SectionTile name="organisation" />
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
          </TileGrid>
        </View>
      </View>
    </Screen>
  );
}

function SectionTile({ name }: { name: keyof typeof sections }) {
  const { t } = useTranslation();
  const { hasPin } = useProfile().user;
  return (
    <Tile
      {...sections[name]}
      title={t(`admin.${name}.title`)}
      subtitle={t(name === 'pin' && !hasPin ? 'admin.pin.unset' : `admin.${name}.summary`)}
      onPress={() => router.push(`/admin/${name}`)}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { gap: space.md },
  quarter: { flexGrow: 1, flexBasis: '20%' },
  half: { flexGrow: 1, flexBasis: '40%' },
}));
