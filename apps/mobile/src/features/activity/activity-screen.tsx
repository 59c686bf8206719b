import { activityEndpoints } from '@keystand/shared';
import { useState } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { ShowMore } from '@/components/show-more';
import { SteadyList } from '@/components/steady-list';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { usePages, usePaging } from '@/lib/use-pages';
import { useTheme } from '@/theme';
import { EntryCard } from './entry-card';
import { type Filters, FilterSheet } from './filter-sheet';

export function ActivityScreen() {
  const { t } = useTranslation();
  const { space } = useTheme();
  const { timeZone: timezone } = useFormat();
  const [filters, setFilters] = useState<Filters>({});
  const [isFiltering, setIsFiltering] = useState(false);
  const filterCount = Object.values(filters).filter(Boolean).length;
  const pages = usePages(['activity', filters, timezone], (cursor, signal) =>
    api(activityEndpoints.list, { query: { ...filters, timezone, cursor } }, { signal }),
  );
  const paging = usePaging(pages);

  const nothing =
    filterCount > 0 ? (
      <EmptyState
        icon="search-outline"
        title={t('activity.noMatch')}
        action={<Button variant="secondary" label={t('activity.clear')} onPress={() => setFilters({})} />}
      />
    ) : (
      <EmptyState icon="footsteps-outline" title={t('activity.empty')} hint={t('activity.emptyHint')} />
    );

  return (
    <Screen
      title={t('activity.title')}
      scroll={false}
      action={
        <IconButton
          icon="options-outline"
          label={t('history.filters')}
          count={filterCount}
          onPress={() => setIsFiltering(true)}
        />
      }
    >
      <QueryView query={pages}>
        {(entries) =>
          entries.length === 0 ? (
            nothing
          ) : (
            <SteadyList
              {...paging}
              data={entries}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <EntryCard entry={item} />}
              ListFooterComponent={<ShowMore pages={pages} />}
              contentContainerStyle={{ padding: space.md }}
            />
          )
        }
      </QueryView>
      {isFiltering && (
        <FilterSheet filters={filters} onChange={setFilters} onClose={() => setIsFiltering(false)} />
      )}
    </Screen>
  );
}
