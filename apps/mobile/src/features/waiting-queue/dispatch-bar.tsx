import { fetchQueue, isUnassignedJob, type Vehicle } from '@keystand/shared';
import { View } from 'react-native';
import { Text } from '@/components/text';
import type { StartStep } from '@/features/vehicle-steps/use-steps';
import { placeText } from '@/features/vehicle/place-text';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { makeStyles } from '@/theme';
import { NextStep } from './next-step';

/** While the queue is out of sight, the first car that nobody is fetching is still one tap from a driver. */
export function DispatchBar({ queue, start }: { queue: Vehicle[]; start: StartStep }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unassigned = fetchQueue(queue).filter(isUnassignedJob);
  const [next] = unassigned;
  if (!next) return null;
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <Text variant="label" numberOfLines={1}>
          {joined([t('vehicle.token', { token: next.token }), placeText(next)])}
        </Text>
        <Text variant="caption" colour="warning" numberOfLines={1}>
          {t('checkOut.queue.unsent', { count: unassigned.length })}
        </Text>
      </View>
      <NextStep key={next.id} vehicle={next} start={start} />
    </View>
  );
}

const useStyles = makeStyles(({ colours, space, tints }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xxs,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderTopWidth: 1,
    borderLeftWidth: 4,
    borderTopColor: colours.divider,
    borderLeftColor: tints.warning.solid,
    backgroundColor: colours.card,
  },
  words: { flex: 1 },
}));
