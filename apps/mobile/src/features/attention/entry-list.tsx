import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import type { FinishedCheck } from '@/lib/kept-checks';
import type { QueueEntry } from '@/lib/queue/entry';
import { useFormat } from '@/lib/use-format';
import { useStepText } from './use-step-text';

const MOST_SHOWN = 30;

export function EntryList({ entries, checks }: { entries: QueueEntry[]; checks?: FinishedCheck[] }) {
  const { t } = useTranslation();
  const { time } = useFormat();
  const stepText = useStepText();
  const hidden = entries.length - MOST_SHOWN;
  return (
    <Card divided>
      {entries.slice(0, MOST_SHOWN).map(({ key, step, vehicle, occurredAt }) => (
        <ListRow
          key={key}
          title={stepText(step)}
          subtitle={joined([t('sync.attention.token', vehicle), vehicle.plate, time(occurredAt)])}
        />
      ))}
      {hidden > 0 && <ListRow title={t('sync.attention.more', { count: hidden })} />}
      {checks?.map(({ check }) => (
        <ListRow key={check.id} title={t('keys.title')} subtitle={time(check.finishedAt)} />
      ))}
    </Card>
  );
}
