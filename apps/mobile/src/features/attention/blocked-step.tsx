import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import type { QueueEntry } from '@/lib/queue/entry';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import { useStepText } from './use-step-text';

const looks = {
  refused: { icon: 'alert-circle-outline', colour: 'warning' },
  held: { icon: 'time-outline', colour: 'muted' },
  moot: { icon: 'remove-circle-outline', colour: 'muted' },
} as const;

export function BlockedStep({ entry, isMoot }: { entry: QueueEntry; isMoot: boolean }) {
  const { t } = useTranslation();
  const { time } = useFormat();
  const stepText = useStepText();
  const styles = useStyles();
  const status = isMoot ? 'moot' : entry.refusal ? 'refused' : 'held';
  return (
    <View style={styles.row}>
      <Icon name={looks[status].icon} colour={looks[status].colour} />
      <View style={styles.words}>
        <Text variant="label">{stepText(entry.step)}</Text>
        <Text variant="caption" colour="muted">
          {joined([time(entry.occurredAt), t(`sync.status.${status}`)])}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.sm },
  words: { flex: 1 },
}));
