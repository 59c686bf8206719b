import {
  customerName,
  formatMinutes,
  isOnBoard,
  isUnassignedJob,
  nameOrDeleted,
  stayMinutes,
  type Vehicle,
  settlementText,
} from '@keystand/shared';
import type { ReactNode } from 'react';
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
import { Trait } from './trait';
import { useSiteOf } from './use-site-of';
import { guestWaitingSince, isLeftOverADay, isOverdue, TICK_MS } from './waiting';

interface VehicleCardProps {
  vehicle: Vehicle;
  onPress: (vehicle: Vehicle) => unknown;
  /** For a list in which stages are mixed. */
  withStage?: boolean;
  /** Its detail is open beside the list. */
  selected?: boolean;
  /** Who ended the stay. */
  cashier?: string;
  /** A button, at the card's foot. */
  children?: ReactNode;
}

/** Where the car is, who has it and for how long, or how and when its stay ended. */
function useStanding(vehicle: Vehicle, now: string) {
  const { t } = useTranslation();
  const { money, time } = useFormat(useSiteOf(vehicle)?.timezone);
  const driverName = useDriverName(vehicle);
  const since = guestWaitingSince(vehicle, now);
  const elapsed = formatMinutes(stayMinutes(since ?? vehicle.claimedAt, now));
  const { handedOverAt, paidMinor } = vehicle;
  const isHere = isOnBoard(vehicle);
  return {
    settled: handedOverAt && joined([paidMinor > 0 && money(paidMinor), settlementText(vehicle, t)], ' '),
    place: isHere && placeText(vehicle),
    hook: isHere && vehicle.keyHook,
    driver: isHere && (isUnassignedJob(vehicle) ? t('board.noDriver') : driverName),
    when: handedOverAt ? time(handedOverAt) : since ? t('board.waiting', { time: elapsed }) : elapsed,
  };
}

export function VehicleCard({ vehicle, onPress, withStage, selected, cashier, children }: VehicleCardProps) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const styles = useStyles();
  const now = useNow(TICK_MS);
  const marks = useMarks(vehicle, now);
  const { settled, place, hook, driver, when } = useStanding(vehicle, now);
  const { token, plate, state } = vehicle;
  const customer = joined([customerName(vehicle), vehicle.employeeCompany]);
  const endedBy = cashier !== undefined && t('cashiers.named', { name: nameOrDeleted(cashier, t) });
  const alarm = (isOverdue(vehicle, now) && 'danger') || (isLeftOverADay(vehicle, now) && 'warning');
  const spoken = [
    t('vehicle.token', { token }),
    plate,
    t(`terms.state.${state}`),
    settled,
    place,
    hook && `${t('vehicle.field.keyHook')} ${hook}`,
    customer,
    driver,
    when,
    endedBy,
    ...marks.map(({ label }) => label),
  ];

  return (
    <View style={[styles.card, alarm && { borderColor: tints[alarm].solid }, selected && styles.selected]}>
      <View style={[styles.stripe, { backgroundColor: tints[stageTones[state]].solid }]} />
      <Touchable aria-label={joined(spoken, ', ')} onPress={() => onPress(vehicle)} style={styles.body}>
        <View style={styles.main}>
          <VehiclePhoto url={vehicle.photoUrls[0]} size="thumb" style={styles.photo} />
          <View style={styles.words}>
            <View style={styles.line}>
              <Text variant={token.length > 5 ? 'heading' : 'title'}>{token}</Text>
              <Text variant="label" style={styles.plate}>
                {plate}
              </Text>
              {withStage && <StagePill state={state} />}
            </View>
            <View style={styles.line}>
              <Trait icon="person-outline" text={customer} />
              <Trait icon="car-outline" text={driver} />
            </View>
            <View style={styles.line}>
              <Trait icon="cash-outline" text={settled} stress="text" />
              <Trait icon="location-outline" text={place} stress="text" />
              <Trait icon="key-outline" text={hook} />
              <Trait icon="time-outline" text={when} stress={alarm} />
              <Trait icon="wallet-outline" text={endedBy} />
            </View>
          </View>
        </View>
        <Marks marks={marks} />
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colours, cramped, radius, shadow, space }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.card,
    boxShadow: shadow,
  },
  selected: { borderColor: colours.accent, boxShadow: `0 0 0 1px ${colours.accent}` },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  body: {
    gap: 6,
    paddingVertical: space.xs,
    paddingLeft: 14,
    paddingRight: space.sm,
    borderRadius: radius.card,
    outlineOffset: -2,
  },
  main: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  photo: { width: cramped ? 48 : 68, aspectRatio: 1, borderRadius: radius.small },
  words: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  plate: { flexGrow: 1 },
}));
