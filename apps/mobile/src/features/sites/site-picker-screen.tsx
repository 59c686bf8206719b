import { searchKey, type SiteWithServices } from '@keystand/shared';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { AccountButton } from '@/components/account-button';
import { Button } from '@/components/button';
import { ErrorState } from '@/components/error-state';
import { Loading } from '@/components/loading';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { refreshSites, useActiveService, useProfile, useSession } from '@/lib/session';
import { NoSites } from './no-sites';
import { SiteCard } from './site-card';

const SEARCH_FROM = 6;

const isDeleted = ({ past }: SiteWithServices) => past === 'deleted';

export function SitePickerScreen() {
  const { t } = useTranslation();
  const service = useActiveService();
  useEffect(() => void refreshSites(), []);
  return (
    <Screen
      title={t('sites.title')}
      siteChip={false}
      onBack={service ? undefined : null}
      action={<AccountButton />}
    >
      <Sites />
    </Screen>
  );
}

function Sites() {
  const { t } = useTranslation();
  const { user, organisation } = useProfile();
  const sites = useSession((session) => session.sites);
  const error = useSession((session) => session.sitesError);
  const [search, setSearch] = useState('');

  if (!sites) return error ? <ErrorState error={error} onRetry={refreshSites} /> : <Loading />;

  const matches = sites.filter(({ name }) => searchKey(name).includes(searchKey(search)));
  const deleted = <DeletedSites sites={matches.filter(isDeleted)} />;
  if (sites.every(isDeleted)) {
    return (
      <>
        <NoSites />
        {deleted}
      </>
    );
  }

  return (
    <>
      <Text variant="overline" colour="muted">
        {organisation.name}
      </Text>
      {sites.length >= SEARCH_FROM && (
        <SearchField label={t('sites.search')} value={search} onChangeText={setSearch} />
      )}
      {matches
        .filter((site) => !isDeleted(site))
        .map((site) => (
          <SiteCard key={site.id} site={site} />
        ))}
      {matches.length === 0 && (
        <Text colour="muted" align="center">
          {t('common.noMatches')}
        </Text>
      )}
      {user.role === 'manager' && (
        <Button
          variant="quiet"
          icon="options-outline"
          label={t('sites.admin')}
          onPress={() => router.push('/admin')}
        />
      )}
      {deleted}
    </>
  );
}

function DeletedSites({ sites }: { sites: SiteWithServices[] }) {
  const { t } = useTranslation();
  if (sites.length === 0) return null;
  return (
    <Section title={t('sites.deleted')}>
      {sites.map((site) => (
        <SiteCard key={site.id} site={site} />
      ))}
    </Section>
  );
}
