import { historyEndpoints, type Vehicle } from '@keystand/shared';
import { router } from 'expo-router';
import { Platform, View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { QueryView } from '@/components/query-view';
import { ShowMore } from '@/components/show-more';
import { SteadyList } from '@/components/steady-list';
import { Text } from '@/components/text';
import { VehicleCard } from '@/features/vehicle/vehicle-card';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useSite } from '@/lib/session';
import { useFormat } from '@/lib/use-format';
import { usePages, usePaging } from '@/lib/use-pages';
import { makeStyles } from '@/theme';
import { applied, type Filters } from './filters';

const openVehicle = ({ id }: Vehicle) => router.push(`/vehicle/${id}`);

/** The vehicles in their order, with each day's date before its first. */
function underDays<Stay extends Vehicle>(vehicles: Stay[], dateOf: (moment: string) => string) {
  const dates = vehicles.map(({ handedOverAt, lastEventAt }) => dateOf(handedOverAt ?? lastEventAt));
  return vehicles.flatMap((vehicle, index) => {
    const date = dates[index];
    return date && date !== dates[index - 1] ? [date, vehicle] : [vehicle];
  });
}

interface HandoverListProps {
  filters: Filters;
  onClear: () => void;
}

export function HandoverList({ filters, timezone, onClear }: HandoverListProps & { timezone: string }) {
  const styles = useStyles();
  const format = useFormat(timezone);
  const query = { siteId: useSite().id, ...applied(filters) };
  const history = usePages(['history', query], async (cursor, signal) => {
    const page = await api(historyEndpoints.list, { query: { ...query, cursor } }, { signal });
    return { ...page, items: page.items.map((stay) => ({ ...stay, cashier: page.cashiers?.[stay.id] })) };
  });
  const paging = usePaging(history);

  return (
    <QueryView query={history}>
      {(vehicles) =>
        vehicles.length === 0 ? (
          <NoHandovers filters={filters} onClear={onClear} />
        ) : (
          <SteadyList
            {...paging}
            data={underDays(vehicles, format.date)}
            keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
            getItemType={(row) => typeof row}
            renderItem={({ item }) =>
              typeof item === 'string' ? (
                <Text role="heading" aria-level={2} variant="overline" colour="muted" style={styles.day}>
                  {item}
                </Text>
              ) : (
                <View style={styles.row}>
                  <VehicleCard vehicle={item} cashier={item.cashier} onPress={openVehicle} />
                </View>
              )
            }
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode={Platform.select({ native: 'on-drag' })}
            ListFooterComponent={<ShowMore pages={history} />}
            contentContainerStyle={styles.list}
          />
        )
      }
    </QueryView>
  );
}

function NoHandovers({ filters, onClear }: HandoverListProps) {
  const { t } = useTranslation();
  return Object.keys(applied(filters)).length === 0 ? (
    <EmptyState icon="time-outline" title={t('history.empty')} hint={t('history.emptyHint')} />
  ) : (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('history.noMatches')}
      hint={t('history.noMatchesHint')}
      action={<Button variant="secondary" label={t('history.clearFilters')} onPress={onClear} />}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: { paddingBottom: space.md },
  day: { paddingHorizontal: space.md, paddingVertical: space.xs },
  row: { paddingHorizontal: space.md, paddingBottom: space.xs },
}));
