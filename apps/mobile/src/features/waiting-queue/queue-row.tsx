import { customerName, formatMinutes, stayMinutes, type Vehicle, waitingSince } from '@keystand/shared';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { VehiclePhoto } from '@/components/vehicle-photo';
import { useMarks } from '@/features/vehicle/marks';
import { placeText, sightingText } from '@/features/vehicle/place-text';
import { useIsUnshown } from '@/features/vehicle/shown-jobs';
import { Trait } from '@/features/vehicle/trait';
import { useCallName } from '@/features/vehicle/use-driver-names';
import { useIsStranded } from '@/features/vehicle/use-is-stranded';
import { guestWaitingSince, isOverdue } from '@/features/vehicle/waiting';
import { useIsOnline } from '@/lib/api';
import { useDriverName, useVehicle } from '@/lib/board';
import { useForecast } from '@/lib/board/forecast';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useIsPending } from '@/lib/queue';
import { useFormat } from '@/lib/use-format';
import { makeStyles, useTheme } from '@/theme';
import { useQueuedBill } from './use-queued-bill';

/** At normal text size, the widths below which a row needs a fourth line, and has no room for its photo. */
const LEAST_WIDTH = { threeLines: 360, photo: 280 };

/** Every row is as tall as every other, whatever it says, so that news of one car moves no other. */
function useRowSize() {
  const { type, textScale } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const room = width / textScale / fontScale;
  const isTight = room < LEAST_WIDTH.threeLines;
  const traitsHeight = type.caption.lineHeight * fontScale * (isTight ? 2 : 1);
  const height = (type.heading.lineHeight + type.caption.lineHeight) * fontScale + traitsHeight + 4;
  return { isTight, hasPhoto: room >= LEAST_WIDTH.photo, traitsHeight, height };
}

/** Who has the car and how far they have got, with the tone of the row's stripe. */
function useProgress(vehicle: Vehicle) {
  const { t } = useTranslation();
  const isStranded = useIsStranded();
  const isUnshown = useIsUnshown(vehicle);
  const callName = useCallName();
  const name = useDriverName(vehicle);
  const driver = name && callName(name);

  if (vehicle.fetchStatus === 'at_desk')
    return { icon: 'flag', text: t('terms.fetch.at_desk'), stress: 'success', tone: 'success' } as const;
  if (!vehicle.driverId)
    return { icon: 'car-outline', text: t('board.noDriver'), stress: false, tone: 'warning' } as const;
  if (isStranded(vehicle))
    return {
      icon: 'car-outline',
      text: t('checkOut.queue.driverGone'),
      stress: 'danger',
      tone: 'danger',
    } as const;
  if (isUnshown)
    return {
      icon: 'eye-off-outline',
      text: joined([t('floor.unshown'), driver]),
      stress: 'danger',
      tone: 'danger',
    } as const;
  if (!vehicle.fetchStatus)
    return { icon: 'car-outline', text: driver, stress: 'link', tone: 'accent' } as const;
  const text = joined([t('terms.fetch.on_its_way'), driver]);
  return { icon: 'navigate', text, stress: 'link', tone: 'accent' } as const;
}

interface QueueRowProps {
  vehicle: Vehicle;
  selected: boolean;
  onOpen: (vehicle: Vehicle) => unknown;
  /** Its next step. */
  children: ReactNode;
}

export function QueueRow({ vehicle, selected, onOpen, children }: QueueRowProps) {
  const { t } = useTranslation();
  const { money, time } = useFormat();
  const { tints } = useTheme();
  const styles = useStyles();
  const { isTight, hasPhoto, traitsHeight, height } = useRowSize();
  const { bill, now } = useQueuedBill(vehicle);
  const marks = useMarks(vehicle, now);
  const isPending = useIsPending(vehicle.id);
  const driver = useDriverName(vehicle);
  const { tone, ...progress } = useProgress(vehicle);
  const { token, plate, state, keyHook, sighting, requestedFor } = vehicle;

  const isToCome = waitingSince(vehicle) !== null;
  const minutesToGo = useForecast(vehicle.siteId, ({ waits }) => waits[vehicle.id]?.minutes);
  const isOnline = useIsOnline();
  const readyIn =
    isOnline &&
    isToCome &&
    !!minutesToGo &&
    t('checkOut.queue.readyIn', { time: formatMinutes(minutesToGo) });
  const since = guestWaitingSince(vehicle, now);
  const waited = since && formatMinutes(stayMinutes(since, now));
  const overdue = isOverdue(vehicle, now);
  const wait =
    requestedFor && !since ? (
      <Trait icon="calendar-outline" text={time(requestedFor)} stress="link" />
    ) : (
      <Trait icon={overdue ? 'alarm' : 'time-outline'} text={waited} stress={overdue && 'danger'} />
    );
  const nothingOwed = t(vehicle.paidMinor > 0 ? 'checkOut.queue.paid' : 'checkOut.queue.free');
  const amount = bill.owedMinor > 0 ? money(bill.owedMinor) : nothingOwed;
  const spoken = [
    t('vehicle.token', { token }),
    plate,
    t(`terms.state.${state}`),
    customerName(vehicle),
    placeText(vehicle),
    keyHook && `${t('vehicle.field.keyHook')} ${keyHook}`,
    amount,
    driver ?? t('board.noDriver'),
    waited && t('board.waiting', { time: waited }),
    readyIn,
    ...marks.map(({ label }) => label),
  ];

  return (
    <View style={[styles.row, { height, borderLeftColor: tints[tone].solid }, selected && styles.selected]}>
      <Touchable aria-label={joined(spoken, ', ')} onPress={() => onOpen(vehicle)} style={styles.car}>
        {hasPhoto && (
          <VehiclePhoto url={vehicle.photoUrls[0]} style={isTight ? styles.smallPhoto : styles.photo} />
        )}
        <View style={styles.fill}>
          <View style={styles.line}>
            <Text variant={token.length > 5 ? 'label' : 'heading'}>{token}</Text>
            <Text
              variant={plate.length + token.length > 15 ? 'tag' : 'label'}
              numberOfLines={1}
              style={styles.fill}
            >
              {plate}
            </Text>
            {!isTight && wait}
          </View>
          <View style={styles.line}>
            <Trait
              icon={vehicle.requestedByGuest ? 'phone-portrait-outline' : 'person-outline'}
              text={customerName(vehicle)}
              style={styles.fill}
            />
            {!isTight && !!readyIn && (
              <Text variant="caption" colour="muted">
                {readyIn}
              </Text>
            )}
            {isPending && <Icon name="cloud-upload-outline" size={16} colour="muted" />}
            <Text variant="caption" colour={bill.owedMinor > 0 ? 'text' : 'success'} style={styles.amount}>
              {amount}
            </Text>
          </View>
          <View style={[styles.line, styles.traits, { height: traitsHeight }]}>
            {isTight ? wait : <Trait {...progress} />}
            <Trait
              icon="location-outline"
              text={sighting ? sightingText(sighting, t) : isToCome && placeText(vehicle)}
              stress={sighting ? 'warning' : 'text'}
            />
            <Trait icon="key-outline" text={keyHook} />
            {isTight && <Trait {...progress} />}
          </View>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

/** Holds the place of a car that has just left the queue, and says why it left. */
export function VacatedRow({ vehicle: { id, token } }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useRowSize();
  const state = useVehicle(id)?.state;
  const why = state === 'handed_over' ? 'terms.state.handed_over' : 'checkOut.queue.cancelled';
  return (
    <View style={[styles.row, styles.vacated, { height }]}>
      <Text variant="label" colour="muted">
        {joined([t('vehicle.token', { token }), t(state ? why : 'checkOut.queue.gone')])}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderLeftWidth: 4,
    borderTopWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.card,
  },
  selected: { boxShadow: `inset 0 0 0 2px ${colours.accent}` },
  vacated: { justifyContent: 'center', backgroundColor: colours.page },
  car: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingBottom: 2,
  },
  photo: { width: 44, height: 44 },
  smallPhoto: { width: 32, height: 32 },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: space.xs },
  traits: { flexWrap: 'wrap', alignContent: 'flex-start', overflow: 'hidden' },
  amount: { fontWeight: '700' },
}));
