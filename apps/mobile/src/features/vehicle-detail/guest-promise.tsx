import { type Vehicle, waitingSince, waitText } from '@keystand/shared';
import { Notice } from '@/components/notice';
import { useIsOnline } from '@/lib/api';
import { useForecast } from '@/lib/board/forecast';
import { useTranslation } from '@/lib/i18n';

/** The wait on the guest's page, so that the desk gives the same answer. */
export function GuestPromise({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const wait = useForecast(vehicle.siteId, ({ waits }) => waits[vehicle.id]);
  if (!wait?.minutes || !isOnline || !waitingSince(vehicle)) return null;
  return <Notice icon="time-outline" message={waitText(wait, t)} />;
}
