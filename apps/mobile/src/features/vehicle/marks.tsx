import { isActiveJob, isOnBoard, refundDueMinor, unpaidMinor, type Vehicle } from '@keystand/shared';
import { View } from 'react-native';
import type { IconName } from '@/components/icon';
import { Pill } from '@/components/pill';
import { useDriverName } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { useIsPending } from '@/lib/queue';
import { useSession } from '@/lib/session';
import { makeStyles, type Tone } from '@/theme';
import { isOverdue } from './waiting';

export interface Mark {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** Its driver no longer works at this site, so nobody will do the job until the desk gives it to another. */
function useIsStranded(vehicle: Vehicle) {
  const isDriverUnknown = useDriverName(vehicle) === null;
  const isHere = useSession(({ siteId }) => siteId === vehicle.siteId);
  const needsDriver =
    isActiveJob(vehicle) && vehicle.state !== 'handed_over' && vehicle.fetchStatus !== 'at_desk';
  return needsDriver && isHere && isDriverUnknown;
}

const wasRefunded = ({ paidBy: { cash = 0, qr = 0, card = 0 }, paidMinor }: Vehicle) =>
  paidMinor < cash + qr + card;

/** What staff should notice about a vehicle besides its stage, as the props of pills. */
export function useMarks(vehicle: Vehicle, now: string) {
  const { t } = useTranslation();
  const pending = useIsPending(vehicle.id);
  const stranded = useIsStranded(vehicle);
  const open = isOnBoard(vehicle);
  const marks: (Mark | false)[] = [
    isOverdue(vehicle, now) && { label: t('board.overdue'), icon: 'alarm-outline', tone: 'danger' },
    stranded && { label: t('board.driverGone'), icon: 'person-remove-outline', tone: 'danger' },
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
      vehicle.requestedByGuest && {
        label: t('board.guestRequest'),
        icon: 'phone-portrait-outline',
        tone: 'indigo',
      },
    wasRefunded(vehicle) && {
      label: t('historyExport.refunded'),
      icon: 'return-down-back-outline',
      tone: 'indigo',
    },
    refundDueMinor(vehicle) > 0 && { label: t('receipt.refundDue'), icon: 'alert-outline', tone: 'warning' },
    unpaidMinor(vehicle) > 0 && { label: t('receipt.unpaid'), icon: 'wallet-outline', tone: 'danger' },
    pending && { label: t('board.unsynced'), icon: 'cloud-upload-outline', tone: 'neutral' },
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
