import {
  isUnsent,
  type MonthEnd,
  monthTitle,
  searchKey,
  statementEndpoints,
  type StatementSummary,
} from '@keystand/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Choices } from '@/components/choices';
import { EmptyState } from '@/components/empty-state';
import { PickerField } from '@/components/picker-field';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import { ValueRow } from '@/components/value-row';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useActiveSite } from '@/lib/session';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import { SEARCH_FROM } from '../records/list-screen';
import { LoadedScreen } from '../records/loaded-screen';
import { RowList } from '../records/row-list';
import { IssueButton } from './issue-button';
import { MonthSummary, owedOn } from './month-summary';
import { billingSitesQuery, WHILE_SENDING_MS } from './queries';
import { StatusPill } from './status-pill';

const views = ['statements', 'unsettled'] as const;

/** It has a site picker of its own, since Admin opens with no site chosen, and deleted sites are still billed. */
export function MonthEndScreen() {
  const { t } = useTranslation();
  const [chosen, choose] = useState(useActiveSite()?.id);
  const title = t('statements.title');

  return (
    <LoadedScreen title={title} query={useQuery(billingSitesQuery)}>
      {(sites) => {
        const options = sites.map(({ id, name, isDeleted }) => ({
          value: id,
          label: isDeleted ? t('statements.deletedSite', { name }) : name,
        }));
        const site = options.find(({ value }) => value === chosen) ?? options[0];
        return site ? (
          <SiteMonthEnd key={site.value} siteId={site.value}>
            {options.length > 1 ? (
              <PickerField
                hideLabel
                label={t('statements.site')}
                options={options}
                value={site.value}
                onChange={choose}
              />
            ) : (
              <Text variant="overline" colour="muted">
                {site.label}
              </Text>
            )}
          </SiteMonthEnd>
        ) : (
          <Screen title={title}>
            <EmptyState icon="calendar-outline" {...t('statements.empty.sites', { returnObjects: true })} />
          </Screen>
        );
      }}
    </LoadedScreen>
  );
}

const isSending = (monthEnd?: MonthEnd) =>
  monthEnd?.statements.some(({ issued }) => issued?.mail === 'queued');

function SiteMonthEnd({ siteId, children }: { siteId: string; children: ReactNode }) {
  const { t } = useTranslation();
  const { money, locale } = useFormat();
  const styles = useStyles();
  const [month, setMonth] = useState<string>();
  const [view, setView] = useState<(typeof views)[number]>('statements');
  const [search, setSearch] = useState('');
  const query = useQuery({
    queryKey: ['admin', 'statements', siteId, month],
    queryFn: () => api(statementEndpoints.list, { query: { siteId, month } }),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => (isSending(state.data) ? WHILE_SENDING_MS : false),
    gcTime: 0,
  });
  const { data } = query;
  // The server picks the month to open on. From then on it stays, even once it has been issued.
  if (data && !month) setMonth(data.month);
  const previews = data?.statements.filter(({ issued }) => !issued) ?? [];

  function toRow(statement: StatementSummary) {
    const { tenantId: id, tenantName, mergedInto, lineCount, totalMinor, email, issued } = statement;
    return {
      id: id + statement.month,
      title: tenantName,
      subtitle: joined([
        view === 'unsettled'
          ? monthTitle(statement.month, locale)
          : t('statements.lineCount', { count: lineCount }),
        issued?.number,
        mergedInto && t('statements.mergedInto', { name: mergedInto }),
        !email && !issued?.mailTo
          ? t('statements.noAddress')
          : isUnsent(statement) && t('statements.notSent'),
      ]),
      trailing: (
        <View style={styles.amount}>
          <Text variant="label">{money(issued && view === 'unsettled' ? issued.owedMinor : totalMinor)}</Text>
          <StatusPill statement={statement} />
        </View>
      ),
      onPress: () =>
        router.push({ pathname: '/admin/month-end/[id]', params: { id, siteId, month: statement.month } }),
    };
  }
  const matches = ({ tenantName, mergedInto, issued }: StatementSummary) =>
    searchKey(joined([tenantName, mergedInto, issued?.number])).includes(searchKey(search));

  return (
    <Screen
      title={t('statements.title')}
      siteChip={false}
      scroll={false}
      footer={
        view === 'statements' &&
        data &&
        previews.length > 0 &&
        data.month <= data.currentMonth && (
          <IssueButton
            siteId={siteId}
            month={data.month}
            currentMonth={data.currentMonth}
            previews={previews}
          />
        )
      }
    >
      <QueryView query={query}>
        {(monthEnd) => (
          <RowList
            key={monthEnd.month}
            data={monthEnd[view].filter(matches)}
            toRow={toRow}
            ListHeaderComponent={
              <View style={styles.header}>
                {children}
                <Choices
                  hideLabel
                  segmented
                  label={t('statements.show')}
                  options={views.map((value) => ({ value, label: t(`statements.view.${value}`) }))}
                  value={view}
                  onChange={setView}
                />
                {view === 'statements' ? (
                  <MonthSummary monthEnd={monthEnd} onMonth={setMonth} />
                ) : (
                  <Card>
                    <ValueRow strong label={t('statements.owed')} value={money(owedOn(monthEnd.unsettled))} />
                  </Card>
                )}
                {(monthEnd[view].length >= SEARCH_FROM || search !== '') && (
                  <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
                )}
              </View>
            }
            ListEmptyComponent={
              search ? (
                <EmptyState icon="search-outline" tone="neutral" title={t('common.noMatches')} />
              ) : (
                <EmptyState
                  icon="receipt-outline"
                  {...t(`statements.empty.${view}`, { returnObjects: true })}
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = makeStyles(({ cramped, space }) => ({
  header: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  amount: cramped
    ? {
        width: '100%',
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        gap: space.xxs,
      }
    : { alignItems: 'flex-end', gap: space.xxs },
}));
