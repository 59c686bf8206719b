import { type Employee, employeeEndpoints } from '@keystand/shared';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { ShowMore } from '@/components/show-more';
import { Text } from '@/components/text';
import { RowList } from '@/features/admin/records/row-list';
import { sections } from '@/features/admin/sections';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useDebounced } from '@/lib/use-debounced';
import { usePaging } from '@/lib/use-pages';
import { makeStyles, useTheme } from '@/theme';
import { type EmployeeFilter, PrintBadgesSheet } from './print-badges-sheet';

const open = (page: string) => router.push(`/admin/employees/${page}`);

export function EmployeesScreen() {
  const { t } = useTranslation();
  const { cramped } = useTheme();
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const [onlyUnverified, setOnlyUnverified] = useState(false);
  const [isPrinting, setPrinting] = useState(false);
  const filter: EmployeeFilter = {
    search,
    unverified: onlyUnverified ? 'true' : undefined,
  };

  const list = useInfiniteQuery({
    queryKey: ['admin', 'employees', filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      api(employeeEndpoints.list, { query: { ...filter, cursor } }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const paging = usePaging(list);
  const total = list.data?.pages[0]?.total ?? 0;
  const isFiltered = search !== '' || onlyUnverified || list.isPlaceholderData;

  const toRow = (employee: Employee) => ({
    id: employee.id,
    title: employee.name,
    subtitle: joined([employee.employeeCode, employee.company]),
    warning: !employee.verified && t('admin.employees.unverified'),
    onPress: () => open(employee.id),
  });
  const nobody = isFiltered ? (
    <EmptyState icon="search-outline" tone="neutral" title={t('common.noMatches')} />
  ) : (
    <EmptyState
      {...sections.employees}
      title={t('admin.employees.empty')}
      hint={t('admin.employees.about')}
    />
  );

  return (
    <Screen
      title={t('admin.employees.title')}
      scroll={false}
      action={
        total > 0 && (
          <IconButton
            icon="print-outline"
            label={t('admin.badges.printAll')}
            onPress={() => setPrinting(true)}
          />
        )
      }
      footer={
        <View style={styles.row}>
          <Button
            variant="secondary"
            label={t('roster.import')}
            aria-label={t('roster.title')}
            icon="cloud-upload-outline"
            style={styles.grow}
            onPress={() => open('import')}
          />
          <Button
            label={t('common.add')}
            aria-label={t('admin.employees.add')}
            icon="add"
            style={styles.grow}
            onPress={() => open('new')}
          />
        </View>
      }
    >
      {(total > 0 || isFiltered) && (
        <View style={styles.filters}>
          <EmployeeSearch onSettled={setSearch} />
          <View style={styles.row}>
            <Text role="status" variant="secondary" colour="muted" style={styles.grow}>
              {t('admin.employees.count', { count: total })}
            </Text>
            <Chip
              role="checkbox"
              icon={cramped ? undefined : 'funnel-outline'}
              label={t('admin.employees.unverified')}
              selected={onlyUnverified}
              onPress={() => setOnlyUnverified(!onlyUnverified)}
            />
          </View>
        </View>
      )}
      <QueryView query={list}>
        {({ pages }) =>
          total === 0 ? (
            nobody
          ) : (
            <RowList
              key={JSON.stringify(filter)}
              data={pages.flatMap(({ items }) => items)}
              toRow={toRow}
              {...paging}
              ListFooterComponent={<ShowMore pages={list} />}
            />
          )
        }
      </QueryView>
      {isPrinting && <PrintBadgesSheet filter={filter} total={total} onClose={() => setPrinting(false)} />}
    </Screen>
  );
}

/** Reports the search once the typing pauses. */
function EmployeeSearch({ onSettled }: { onSettled: (search: string) => void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const settled = useDebounced(typed.trim());
  useEffect(() => onSettled(settled), [onSettled, settled]);
  return (
    <SearchField label={t('admin.employees.search')} value={typed} onChangeText={setTyped} maxLength={100} />
  );
}

const useStyles = makeStyles(({ space }) => ({
  filters: { gap: space.xs, paddingHorizontal: space.md, paddingTop: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  grow: { flexGrow: 1, flexShrink: 1 },
}));
