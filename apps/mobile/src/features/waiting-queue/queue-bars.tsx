import { fetchQueue, isUnassignedJob, type Vehicle } from '@keystand/shared';
import { View } from 'react-native';
import { Text } from '@/components/text';
import type { StartStep } from '@/features/vehicle-steps/use-steps';
import { placeText } from '@/features/vehicle/place-text';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { makeStyles, useTheme } from '@/theme';
import { NextStep } from './next-step';

interface QueueBarsProps {
  queue: Vehicle[];
  start: StartStep;
}

/** While the queue is out of sight, its first car with no driver and its first at the desk keep their next step. */
export function QueueBars({ queue, start }: QueueBarsProps) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const styles = useStyles();
  const atDesk = queue.filter(({ fetchStatus }) => fetchStatus === 'at_desk');
  const bars = [
    { name: 'unsent', tone: 'warning', cars: fetchQueue(queue).filter(isUnassignedJob), detail: placeText },
    { name: 'atDesk', tone: 'success', cars: atDesk, detail: ({ plate }: Vehicle) => plate },
  ] as const;

  return (
    <View>
      {bars.map(
        ({ name, tone, cars, detail }) =>
          cars[0] && (
            <View key={name} style={[styles.bar, { borderLeftColor: tints[tone].solid }]}>
              <View style={styles.words}>
                <Text variant="label" numberOfLines={1}>
                  {joined([t('vehicle.token', { token: cars[0].token }), detail(cars[0])])}
                </Text>
                <Text variant="caption" colour={tone} numberOfLines={1}>
                  {t(`checkOut.queue.${name}`, { count: cars.length })}
                </Text>
              </View>
              <NextStep key={cars[0].id} vehicle={cars[0]} start={start} place={String(atDesk.length > 0)} />
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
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
    backgroundColor: colours.card,
  },
  words: { flex: 1 },
}));
