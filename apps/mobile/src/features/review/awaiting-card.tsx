import type { AwaitedPayments } from '@keystand/shared';
import { router } from 'expo-router';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { ItemCard, useItemAction } from './item-card';

/** Stands for all of a site's QR payments that were confirmed by hand. */
export function AwaitingCard({ awaited, onList }: { awaited: AwaitedPayments; onList: () => void }) {
  const { t } = useTranslation();
  const { money, dateTime } = useFormat(awaited.timezone);
  const action = useItemAction();
  return (
    <ItemCard
      look={{ name: 'qr-code-outline', tone: 'accent' }}
      title={t('bankStatement.awaiting.title')}
      sum={money(awaited.amountMinor)}
      caption={t('bankStatement.awaiting.since', { site: awaited.siteName, moment: dateTime(awaited.since) })}
      actions={
        <>
          <Button
            {...action}
            icon="cloud-upload-outline"
            label={t('bankStatement.awaiting.upload')}
            onPress={() => router.push('/admin/bank-statement')}
          />
          <Button {...action} label={t('bankStatement.awaiting.list')} onPress={onList} />
        </>
      }
    >
      <Text variant="secondary">{t('bankStatement.awaiting.what', { count: awaited.payments })}</Text>
    </ItemCard>
  );
}
