import { fetchQueue, isUnassignedJob, type Vehicle } from '@keystand/shared';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/text';
import type { StartStep } from '@/features/vehicle-steps/use-steps';
import { placeText } from '@/features/vehicle/place-text';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { makeStyles, useTheme } from '@/theme';
import { NextStep } from './next-step';

/** At normal text size, the height below which two bars would leave no room for a card. */
const LEAST_HEIGHT = 600;

interface QueueBarsProps {
  queue: Vehicle[];
  start: StartStep;
}

/** While the queue is out of sight, its first car with no driver and its first at the desk keep their next step. */
export function QueueBars({ queue, start }: QueueBarsProps) {
  const { t } = useTranslation();
  const { tints, textScale } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const styles = useStyles();
  const atDesk = queue.filter(({ fetchStatus }) => fetchStatus === 'at_desk');
  const bars = [
    { name: 'unsent', tone: 'warning', cars: fetchQueue(queue).filter(isUnassignedJob), detail: placeText },
    { name: 'atDesk', tone: 'success', cars: atDesk, detail: ({ plate }: Vehicle) => plate },
  ] as const;
  const shown = bars
    .filter(({ cars }) => cars.length > 0)
    .slice(0, height / textScale / fontScale < LEAST_HEIGHT ? 1 : 2);

  return (
    <View>
      {shown.map(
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
              <NextStep
                key={cars[0].id}
                vehicle={cars[0]}
                start={start}
                place={String(shown.at(-1)?.name === name)}
              />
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
