import { formatMoment } from '@keystand/shared';
import { useFormat } from '@/lib/use-format';

/** A day and time with no year, short enough to share a row with an amount. */
export function useShortMoment(zone?: string) {
  const { timeZone, locale } = useFormat(zone);
  return (moment: string) => formatMoment(moment, timeZone, locale, 'dayAndTime');
}
