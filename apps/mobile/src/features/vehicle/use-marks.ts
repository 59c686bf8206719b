import { isOnBoard, type Vehicle } from '@keystand/shared';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/icon';
import { useIsPending } from '@/lib/queue';
import type { Tone } from '@/theme';
import { isOverdue } from './waiting';

interface Mark {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** What staff should notice about a vehicle besides its stage, as the props of pills. */
export function useMarks(vehicle: Vehicle, now: string) {
  const { t } = useTranslation();
  const pending = useIsPending(vehicle.id);
  const open = isOnBoard(vehicle);
  const marks: (Mark | false)[] = [
    isOverdue(vehicle, now) && { label: t('board.overdue'), icon: 'alarm-outline', tone: 'danger' },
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
    pending && { label: t('board.unsynced'), icon: 'cloud-upload-outline', tone: 'neutral' },
  ];
  return marks.filter((mark) => mark !== false);
}
