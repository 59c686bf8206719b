import { cashUpEndpoints, type CashUp } from '@keystand/shared';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { Section } from '@/components/section';
import { ShowMore } from '@/components/show-more';
import { Text } from '@/components/text';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { usePages } from '@/lib/use-pages';
import { useShortMoment } from './use-short-moment';

/** What a cash-up counted, for tracing a difference to its vehicle. */
export function CashUpEntries({ cashUp: { id, timezone } }: { cashUp: CashUp }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const shortMoment = useShortMoment(timezone);
  const pages = usePages(['cash-up', id, 'entries'], (cursor, signal) =>
    api(cashUpEndpoints.entries, { params: { id }, query: { cursor } }, { signal }),
  );
  if (pages.data?.length === 0) return null;

  return (
    <Section title={t('cashUp.entries')}>
      <QueryView query={pages}>
        {(entries) => (
          <Card divided>
            {entries.map((entry) => (
              <ListRow
                key={entry.id}
                title={entry.plate}
                subtitle={shortMoment(entry.at)}
                trailing={
                  <View>
                    <Text variant="label" align="right">
                      {money(entry.amountMinor)}
                    </Text>
                    <Text variant="tag" colour={entry.late ? 'warning' : 'muted'} align="right">
                      {entry.late ? t('cashUp.late') : t(`terms.settlement.${entry.kind}`)}
                    </Text>
                  </View>
                }
                onPress={() => router.push(`/vehicle/${entry.vehicleId}`)}
              />
            ))}
          </Card>
        )}
      </QueryView>
      <ShowMore pages={pages} />
    </Section>
  );
}
