import { dayInZone, formatMoment } from '@keystand/shared';
import { useFormat } from '@/lib/use-format';

/** Words a booked moment: its time, with its day unless that is today. */
export function useBookedTime(now: string) {
  const { timeZone, locale } = useFormat();
  return (moment: string) =>
    formatMoment(
      moment,
      timeZone,
      locale,
      dayInZone(moment, timeZone) === dayInZone(now, timeZone) ? 'time' : 'dayAndTime',
    );
}
