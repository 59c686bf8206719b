import {
  customerName,
  describeCar,
  formatMinutes,
  isUnassignedJob,
  stayMinutes,
  type Vehicle,
  settlementText,
} from '@keystand/shared';
import { View } from 'react-native';
import { StagePill } from '@/components/stage-pill';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { VehiclePhoto } from '@/components/vehicle-photo';
import { useNow } from '@/lib/api';
import { useDriverName } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';
import { makeStyles, stageTones, useTheme } from '@/theme';
import { Marks, useMarks } from './marks';
import { placeText } from './place-text';
import { isOverdue, TICK_MS, waitingSince } from './waiting';

interface VehicleCardProps {
  vehicle: Vehicle;
  onPress: (vehicle: Vehicle) => unknown;
  /** Its detail is open beside the list. */
  selected?: boolean;
}

/** The card's last line: where the car is, who has it and for how long, or how its stay ended. */
function useStanding(vehicle: Vehicle, now: string) {
  const { t } = useTranslation();
  const { money, time } = useFormat();
  const driver = useDriverName(vehicle);
  if (vehicle.state === 'handed_over') {
    return {
      lead: joined([vehicle.paidMinor > 0 && money(vehicle.paidMinor), settlementText(vehicle, t)], ' '),
      person: joined([vehicle.stillToArrive && placeText(vehicle), customerName(vehicle)]),
      when: time(vehicle.handedOverAt ?? vehicle.lastEventAt),
    };
  }
  const since = waitingSince(vehicle);
  const elapsed = formatMinutes(stayMinutes(since ?? vehicle.claimedAt, now));
  return {
    lead: placeText(vehicle),
    person: isUnassignedJob(vehicle) ? t('board.noDriver') : driver,
    when: since ? t('board.waiting', { time: elapsed }) : elapsed,
  };
}

export function VehicleCard({ vehicle, onPress, selected }: VehicleCardProps) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const styles = useStyles();
  const now = useNow(TICK_MS);
  const marks = useMarks(vehicle, now);
  const looks = describeCar(vehicle, t);
  const { lead, person, when } = useStanding(vehicle, now);
  const { token, plate, state } = vehicle;
  const overdue = isOverdue(vehicle, now);
  const spoken = [t('vehicle.token', { token }), plate, t(`terms.state.${state}`), lead, person, when];

  return (
    <Touchable
      aria-label={joined([...spoken, ...marks.map(({ label }) => label)], ', ')}
      onPress={() => onPress(vehicle)}
      style={[styles.card, overdue && styles.overdue, selected && styles.selected]}
    >
      <View
        style={[styles.stripe, { backgroundColor: tints[overdue ? 'danger' : stageTones[state]].solid }]}
      />
      <View style={styles.main}>
        <VehiclePhoto url={vehicle.photoUrls[0]} size="thumb" style={styles.photo} />
        <View style={styles.words}>
          <View style={styles.line}>
            <Text variant={token.length > 5 ? 'heading' : 'title'}>{token}</Text>
            <StagePill state={state} />
          </View>
          <Text variant="caption" colour="muted" numberOfLines={1}>
            <Text variant="label">{plate}</Text>
            {looks && ` · ${looks}`}
          </Text>
          <View style={styles.line}>
            <Text variant="caption" colour="muted" numberOfLines={1} style={styles.standing}>
              <Text variant="caption" style={styles.strong}>
                {lead}
              </Text>
              {lead && person ? ` · ${person}` : person}
            </Text>
            <Text variant="caption" colour={overdue ? 'danger' : 'muted'} style={overdue && styles.strong}>
              {when}
            </Text>
          </View>
        </View>
      </View>
      <Marks marks={marks} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, radius, shadow, space, textScale, tints }) => ({
  card: {
    gap: 6,
    paddingVertical: space.xs,
    paddingLeft: 14,
    paddingRight: space.sm,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.card,
    boxShadow: shadow,
  },
  overdue: { borderColor: tints.danger.solid },
  selected: { borderColor: colours.accent, boxShadow: `0 0 0 1px ${colours.accent}` },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  main: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  photo: { width: 68, height: 68, borderRadius: radius.small },
  words: { flex: 1, gap: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  standing: { flexGrow: 1, flexShrink: 1, flexBasis: 100 * textScale },
  strong: { fontWeight: '700' },
}));
