import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { confirm } from '@/lib/confirm';
import { useTranslation } from '@/lib/i18n';
import { useQueueEntries } from '@/lib/queue';
import { isMoney, photosOf } from '@/lib/queue/entry';
import { dismiss, type Offer, sendAgain } from '@/lib/restore';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import { CarHeading } from './car-heading';
import { toastOnFailure } from './toast-on-failure';
import { useStepText } from './use-step-text';

export function LostCard({ car, isOnlyOne }: { car: Offer; isOnlyOne: boolean }) {
  const { t } = useTranslation();
  const { time } = useFormat();
  const stepText = useStepText();
  const styles = useStyles();
  const sending = useMutation({ mutationFn: () => toastOnFailure(sendAgain(car)) });
  const { vehicle, entries, caveat, waitsFor } = car;
  const { token, plate } = vehicle;
  const isQueued = useQueueEntries().some((entry) => entry.vehicle.id === vehicle.id && isMoney(entry));
  const maybeTwice = caveat === 'settled_since';
  const canDismiss = !entries.some(isMoney) || (maybeTwice && !isQueued);

  async function askToDismiss() {
    const question = { title: t('restore.dismissTitle', { token }), message: t('restore.dismissHint') };
    if (await confirm({ ...question, confirmLabel: t('restore.dismissConfirm'), danger: true }))
      await dismiss(car);
  }

  return (
    <Card role="group" aria-label={`${t('sync.attention.token', { token })}, ${plate}`}>
      <CarHeading
        token={token}
        plate={plate}
        photoUrl={vehicle.photoUrls[0] ?? entries.flatMap(photosOf)[0]?.id}
        state={vehicle.state}
      />
      <Notice kind="warning" message={caveat && t(`restore.caveat.${caveat}`)} />
      <Notice message={waitsFor && t(`restore.waitsFor.${waitsFor}`)} />
      <View style={styles.steps}>
        {entries.map((entry) => (
          <View key={entry.key} style={styles.row}>
            <Text variant={isMoney(entry) ? 'label' : 'secondary'} style={styles.words}>
              {stepText(entry.step)}
            </Text>
            <Text variant="caption" colour="muted">
              {time(entry.occurredAt)}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.row}>
        {entries.length > 0 && waitsFor !== 'desk' && (
          <Button
            compact
            variant={isOnlyOne && !maybeTwice && !waitsFor ? 'primary' : 'secondary'}
            label={t(maybeTwice ? 'restore.sendAnyway' : 'restore.send')}
            busy={sending.isPending}
            onPress={sending.mutate}
            style={styles.share}
          />
        )}
        {canDismiss && (
          <Button
            compact
            variant="secondary"
            label={t(entries.length > 0 ? 'restore.dismiss' : 'common.done')}
            onPress={askToDismiss}
            style={styles.share}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  steps: { gap: space.xxs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
  share: { flexGrow: 1 },
}));
