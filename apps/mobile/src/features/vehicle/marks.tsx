import {
  isOnBoard,
  isPaidInAdvance,
  passMoment,
  passStatus,
  refundDueMinor,
  unpaidMinor,
  type Vehicle,
} from '@keystand/shared';
import { View } from 'react-native';
import type { IconName } from '@/components/icon';
import { Pill } from '@/components/pill';
import { useBringAt } from '@/lib/board/forecast';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useClaimRefusal, useIsPending } from '@/lib/queue';
import { useFormat } from '@/lib/use-format';
import { makeStyles, type Tone } from '@/theme';
import { sightingText } from './place-text';
import { useIsUnshown } from './shown-jobs';
import { useBookedTime } from './use-booked-time';
import { useIsStranded } from './use-is-stranded';
import { isLeftOverADay, isOverdue } from './waiting';

export interface Mark {
  label: string;
  icon: IconName;
  tone: Tone;
}

const wasRefunded = ({ paidBy: { cash = 0, qr = 0, card = 0 }, paidMinor }: Vehicle) =>
  paidMinor < cash + qr + card;

/** What staff should notice about a vehicle besides its stage, as the props of pills. */
export function useMarks(vehicle: Vehicle, now: string) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const pending = useIsPending(vehicle.id);
  const isStranded = useIsStranded();
  const isUnshown = useIsUnshown(vehicle);
  const refusal = useClaimRefusal(vehicle.id);
  const bringAt = useBringAt(vehicle);
  const bookedTime = useBookedTime(now);
  const open = isOnBoard(vehicle);
  const { validation } = vehicle;
  const pass = vehicle.pass && passStatus(vehicle.pass, passMoment(vehicle, now));
  const marks: (Mark | false)[] = [
    isOverdue(vehicle, now) && { label: t('board.overdue'), icon: 'alarm-outline', tone: 'danger' },
    isLeftOverADay(vehicle, now) && { label: t('checkOut.overADay'), icon: 'moon-outline', tone: 'warning' },
    !!refusal && {
      label: t(refusal === 'token_in_use' ? 'board.needsToken' : 'sync.attention.title'),
      icon: 'alert-circle-outline',
      tone: 'danger',
    },
    !!vehicle.sighting && {
      label: sightingText(vehicle.sighting, t),
      icon: 'location-outline',
      tone: 'warning',
    },
    vehicle.releaseCancelledAt !== null &&
      !vehicle.releaseRequestedAt &&
      vehicle.bay === null && {
        label: t('board.parkAgain'),
        icon: 'return-down-back-outline',
        tone: 'warning',
      },
    isStranded(vehicle) && { label: t('board.driverGone'), icon: 'person-remove-outline', tone: 'danger' },
    isUnshown &&
      !isStranded(vehicle) && { label: t('floor.unshownMark'), icon: 'eye-off-outline', tone: 'danger' },
    open &&
      vehicle.state === 'handed_over' && {
        label: t('board.stillToArrive'),
        icon: 'hourglass-outline',
        tone: 'warning',
      },
    open &&
      vehicle.fetchStatus === 'on_its_way' && {
        label: t('terms.fetch.on_its_way'),
        icon: 'navigate-outline',
        tone: 'accent',
      },
    open &&
      vehicle.fetchStatus === 'at_desk' && {
        label: t('terms.fetch.at_desk'),
        icon: 'flag-outline',
        tone: 'success',
      },
    open &&
      !!bringAt && {
        label: t('booking.mark', { time: bookedTime(bringAt) }),
        icon: 'calendar-outline',
        tone: 'indigo',
      },
    open &&
      !bringAt &&
      vehicle.requestedByGuest && {
        label: t('board.guestRequest'),
        icon: 'phone-portrait-outline',
        tone: 'indigo',
      },
    !vehicle.releaseRequestedAt &&
      isPaidInAdvance(vehicle, now) && {
        label: t('prices.advance.paid'),
        icon: 'checkmark-outline',
        tone: 'success',
      },
    !!pass &&
      vehicle.settlement !== 'pass' && {
        label: t(`passes.status.${pass}`),
        icon: 'id-card-outline',
        tone: pass === 'covered' ? 'success' : 'warning',
      },
    !!validation &&
      (vehicle.handedOverAt ? validation.billedMinor > 0 : pass !== 'covered') && {
        label: joined(
          [
            t('tenants.pays', { tenantName: validation.tenantName }),
            validation.billedMinor > 0 && money(validation.billedMinor),
          ],
          ' ',
        ),
        icon: 'storefront-outline',
        tone: 'neutral',
      },
    wasRefunded(vehicle) && {
      label: t('historyExport.refunded'),
      icon: 'return-down-back-outline',
      tone: 'indigo',
    },
    refundDueMinor(vehicle) > 0 && { label: t('receipt.refundDue'), icon: 'alert-outline', tone: 'warning' },
    unpaidMinor(vehicle) > 0 && { label: t('receipt.unpaid'), icon: 'wallet-outline', tone: 'danger' },
    pending && !refusal && { label: t('board.unsynced'), icon: 'cloud-upload-outline', tone: 'neutral' },
  ];
  return marks.filter((mark) => mark !== false);
}

export function Marks({ marks }: { marks: Mark[] }) {
  const styles = useStyles();
  if (marks.length === 0) return null;
  return (
    <View style={styles.marks}>
      {marks.map((mark) => (
        <Pill key={mark.label} {...mark} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xxs },
}));
