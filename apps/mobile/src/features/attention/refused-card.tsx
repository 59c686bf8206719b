import { router } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { type ApiErrorCode, codeText } from '@/lib/api/api-error';
import { confirm } from '@/lib/confirm';
import { useTranslation } from '@/lib/i18n';
import { discard } from '@/lib/queue';
import { type QueueEntry, isMoney, isClaim, photosOf } from '@/lib/queue/entry';
import { makeStyles } from '@/theme';
import { BlockedStep } from './blocked-step';
import { CarHeading } from './car-heading';
import { RivalChanges } from './rival-changes';
import { toastOnFailure } from './toast-on-failure';
import { usePlan } from './use-plan';
import { WayForward, type Way } from './way-forward';

const wayByCode: Partial<Record<ApiErrorCode, Way>> = {
  token_in_use: 'token',
  driver_unavailable: 'driver',
  unknown_zone: 'zone',
  service_closed: 'service',
  customer_type_not_taken: 'service',
  stale_version: 'again',
  illegal_move: 'again',
};

function wayFor({ key, refusal }: QueueEntry, possible: Set<string>): Way | undefined {
  if (!refusal || refusal.code === 'photo_lost') return undefined;
  if (possible.size === 0) return 'settle';
  return possible.has(key) ? (wayByCode[refusal.code] ?? 'retry') : 'rest';
}

/** A refused step, with its cause, the later steps that it blocks and the ways forward. */
export function RefusedCard({ refused, chain }: { refused: QueueEntry; chain: QueueEntry[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { confirmed, possible } = usePlan(refused, chain);
  const { vehicle, refusal } = refused;
  const title = t('sync.attention.token', vehicle);
  const way = possible && wayFor(refused, possible);
  const holdsMoney = chain.some(isMoney);

  async function askToDiscard() {
    const confirmedByUser = await confirm({
      title: t('sync.discard.title', { count: chain.length, token: vehicle.token }),
      message: t(isClaim(refused) ? 'sync.discard.claim' : 'sync.discard.message'),
      confirmLabel: t('sync.discard.confirm'),
      danger: true,
    });
    if (confirmedByUser) await toastOnFailure(discard(refused.key));
  }

  return (
    <Card role="group" aria-label={`${title}, ${vehicle.plate}`}>
      <CarHeading
        token={vehicle.token}
        plate={vehicle.plate}
        photoUrl={chain.flatMap(photosOf)[0]?.id ?? confirmed?.photoUrls[0]}
        state={confirmed?.state}
      />

      <Notice
        kind="warning"
        title={refusal && codeText(refusal.code, refusal.errors)}
        message={t(`sync.hint.${way ?? (possible ? 'none' : 'unknown')}`)}
      />
      {refusal?.code === 'stale_version' && <RivalChanges refused={refused} />}
      {chain.map((entry) => (
        <BlockedStep key={entry.key} entry={entry} isMoot={possible?.has(entry.key) === false} />
      ))}

      {way && <WayForward way={way} refused={refused} />}
      <View style={styles.wrap}>
        {(confirmed || isClaim(refused)) && (
          <Button
            compact
            variant="secondary"
            label={t('sync.attention.open')}
            onPress={() => router.push(`/vehicle/${vehicle.id}`)}
            style={styles.share}
          />
        )}
        {!holdsMoney && (
          <Button
            compact
            variant="secondary"
            label={t('sync.discard.confirm')}
            onPress={askToDiscard}
            style={styles.share}
          />
        )}
      </View>
      {holdsMoney && (
        <Text variant="caption" colour="muted">
          {t('sync.discard.cash')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  share: { flexGrow: 1 },
}));
