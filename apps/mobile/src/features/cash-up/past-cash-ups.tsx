import { floatChange, nameOrDeleted, type CashUp } from '@keystand/shared';
import { router } from 'expo-router';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { QueryView } from '@/components/query-view';
import { Section } from '@/components/section';
import { ShowMore } from '@/components/show-more';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useUser } from '@/lib/session';
import { useFormat } from '@/lib/use-format';
import { usePastCashUps } from './use-past-cash-ups';
import { useShortMoment } from './use-short-moment';
import { useVerdict } from './use-verdict';

export function PastCashUps() {
  const { t } = useTranslation();
  const pages = usePastCashUps();

  return (
    <QueryView query={pages}>
      {(cashUps) =>
        cashUps.length === 0 ? (
          <EmptyState
            icon="receipt-outline"
            tone="neutral"
            title={t('cashUp.none')}
            hint={t('cashUp.noneHint')}
          />
        ) : (
          <Section title={t('cashUp.past')}>
            <Card divided>
              {cashUps.map((cashUp) => (
                <CashUpRow key={cashUp.id} cashUp={cashUp} />
              ))}
            </Card>
            <ShowMore pages={pages} />
          </Section>
        )
      }
    </QueryView>
  );
}

function CashUpRow({ cashUp }: { cashUp: CashUp }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const shortMoment = useShortMoment();
  const { label, tone } = useVerdict()(cashUp.differenceMinor, floatChange(cashUp));
  const seesEveryone = useUser().role === 'manager';
  return (
    <ListRow
      title={shortMoment(cashUp.closedAt)}
      subtitle={joined([
        seesEveryone
          ? nameOrDeleted(cashUp.userName, t)
          : `${t('cashUp.counted')} ${money(cashUp.countedMinor)}`,
        cashUp.differenceMinor !== 0 && floatChange(cashUp) !== 0 && t('review.kind.float_changed'),
      ])}
      trailing={<Pill label={label} tone={tone} />}
      onPress={() => router.push(`/cash-up/${cashUp.id}`)}
    />
  );
}
