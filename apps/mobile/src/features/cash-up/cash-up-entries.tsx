import { cashUpEndpoints, type CashUp, type CashUpEntry, type Translate } from '@keystand/shared';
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
              <EntryRow key={entry.id} entry={entry} timezone={timezone} />
            ))}
          </Card>
        )}
      </QueryView>
      <ShowMore pages={pages} />
    </Section>
  );
}

function kindInWords({ kind, method, correction, late }: CashUpEntry, t: Translate) {
  const words = { method: t(`terms.settlement.${method ?? 'skipped'}`) };
  if (late) return t('cashUp.late');
  if (correction) return t('cashUp.entry.correction', words);
  if (kind === 'refund') return t('cashUp.entry.refund', words);
  return kind === 'payout' ? words.method : t(`terms.settlement.${kind}`);
}

function EntryRow({ entry, timezone }: { entry: CashUpEntry; timezone: string }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const shortMoment = useShortMoment(timezone);
  const { vehicleId, passId, tipMinor, note } = entry;
  const open = () => router.push(passId ? `/passes/${passId}` : `/vehicle/${vehicleId}`);
  const tip = tipMinor !== 0 && t('cashUp.entry.tip', { amount: money(tipMinor) });
  return (
    <ListRow
      title={entry.plate ?? t(passId ? 'passes.pass' : 'cashUp.paidOut')}
      subtitle={[shortMoment(entry.at), tip, note].filter(Boolean).join(' · ')}
      trailing={
        <View>
          <Text variant="label" align="right">
            {money(entry.amountMinor)}
          </Text>
          <Text variant="tag" colour={entry.late ? 'warning' : 'muted'} align="right">
            {kindInWords(entry, t)}
          </Text>
        </View>
      }
      onPress={vehicleId || passId ? open : undefined}
    />
  );
}
