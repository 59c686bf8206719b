import { useEffect } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { goBack } from '@/lib/go-back';
import { useTranslation } from '@/lib/i18n';
import { useUnsentChecks } from '@/lib/kept-checks';
import { useQueueEntries } from '@/lib/queue';
import { isSentBy } from '@/lib/queue/entry';
import { blockedChain, blockedSteps } from '@/lib/queue/order';
import { checkForLostCars, useLostCars } from '@/lib/restore';
import { useUser } from '@/lib/session';
import { EntryList } from './entry-list';
import { LeftByAuthor } from './left-by-author';
import { LostCars } from './lost-cars';
import { RefusedCard } from './refused-card';

export function AttentionScreen() {
  const { t } = useTranslation();
  const isMine = isSentBy(useUser().id);
  const lost = useLostCars();
  const entries = useQueueEntries();
  const checks = useUnsentChecks();
  useEffect(() => void checkForLostCars(), []);

  const mine = entries
    .filter(isMine)
    .filter(({ vehicle }) => !lost.some((car) => car.vehicle.id === vehicle.id));
  const held = blockedSteps(mine);
  const pending = mine.filter(({ key }) => !held.has(key));
  const others = entries.filter((entry) => !isMine(entry));
  const authors = new Map(others.map(({ author }) => [author.id, author.name]));

  return (
    <Screen title={t('sync.attention.title')}>
      {lost.length > 0 && <LostCars cars={lost} />}
      {entries.length + lost.length + checks.length === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          tone="success"
          title={t('sync.attention.empty')}
          hint={t('sync.attention.emptyHint')}
          action={<Button label={t('common.done')} onPress={goBack} />}
        />
      )}
      {[...new Set(held.values())].map((refused) => (
        <RefusedCard key={refused.key} refused={refused} chain={blockedChain(mine, refused.key)} />
      ))}
      {[...authors].map(([id, name]) => (
        <LeftByAuthor key={id} name={name} entries={others.filter(({ author }) => author.id === id)} />
      ))}
      {pending.length + checks.length > 0 && (
        <Section title={t('sync.attention.pending')} hint={t('sync.attention.pendingHint')}>
          <EntryList entries={pending} checks={checks} />
        </Section>
      )}
    </Screen>
  );
}
