import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { eventAuthor, eventText, timelineOf } from '@/features/vehicle/event-text';
import { useVehicleDetail } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import type { QueueEntry } from '@/lib/queue/entry';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';

/** What others did to the vehicle that the author of a refused step had not seen. */
export function RivalChanges({ refused }: { refused: QueueEntry }) {
  const { t } = useTranslation();
  const { money, time } = useFormat();
  const styles = useStyles();
  const { vehicle } = useVehicleDetail(refused.vehicle.id);
  const { author, occurredAt, seenUntil = occurredAt } = refused;
  if (!vehicle) return null;
  return timelineOf(vehicle)
    .filter(
      ({ byUserId, at, recordedAt }) => byUserId !== author.id && (at > seenUntil || recordedAt > occurredAt),
    )
    .map((event) => (
      <View key={event.id} style={styles.row}>
        <Icon name="person-outline" colour="muted" />
        <View style={styles.words}>
          <Text variant="label">{eventText(event, vehicle, t, money)}</Text>
          <Text variant="caption" colour="muted">
            {joined([time(event.at), eventAuthor(event, vehicle, t)])}
          </Text>
        </View>
      </View>
    ));
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.sm },
  words: { flex: 1 },
}));
