import { searchKey } from '@keystand/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';
import { sections } from '../sections';
import type { RecordRow } from './row-card';
import { RowList } from './row-list';

export const SEARCH_FROM = 8;

interface ListScreenProps<Item> {
  section: 'sites' | 'services' | 'tariffs' | 'tenants' | 'users';
  query: UseQueryResult<Item[]>;
  toRow: (item: Item) => RecordRow;
}

/** An Admin section's records. Each opens its editor, and the footer adds another. */
export function ListScreen<Item>({ section, query, toRow }: ListScreenProps<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const open = (id: string) => router.push(`/admin/${section}/${id}`);
  const matches = ({ title, subtitle = '' }: RecordRow) =>
    searchKey(title + subtitle).includes(searchKey(search));

  return (
    <Screen
      title={t(`admin.${section}.title`)}
      scroll={false}
      footer={<Button icon="add" label={t(`admin.${section}.add`)} onPress={() => open('new')} />}
    >
      <QueryView query={query}>
        {(items) => {
          const rows = items.map(toRow).map((row) => ({ ...row, onPress: () => open(row.id) }));
          if (rows.length === 0) {
            const words = { title: t(`admin.${section}.empty`), hint: t(`admin.${section}.about`) };
            return <EmptyState {...sections[section]} {...words} />;
          }
          return (
            <>
              {(rows.length >= SEARCH_FROM || search !== '') && (
                <SearchField
                  label={t('common.search')}
                  value={search}
                  onChangeText={setSearch}
                  style={styles.search}
                />
              )}
              <RowList
                key={search}
                data={rows.filter(matches)}
                toRow={(row) => row}
                ListEmptyComponent={
                  <EmptyState icon="search-outline" tone="neutral" title={t('common.noMatches')} />
                }
              />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  search: { marginHorizontal: space.md, marginTop: space.md },
}));
