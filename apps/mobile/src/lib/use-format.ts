import { formatMinutes, formatMoment, formatMoney } from '@keystand/shared';
import { useTranslation } from './i18n';
import { useActiveSite, useProfile } from './session';

/** Money in the organisation's currency, and moments by the active site's clocks unless `zone` names others. */
export function useFormat(zone?: string) {
  const { language, locale } = useTranslation();
  const { currency } = useProfile().organisation;
  const siteZone = useActiveSite()?.timezone;
  const timeZone = zone ?? siteZone ?? 'UTC';

  return {
    language,
    locale,
    currency,
    timeZone,
    money: (amountMinor: number) => formatMoney(amountMinor, currency, locale),
    time: (moment: string) => formatMoment(moment, timeZone, locale, 'time'),
    date: (moment: string) => formatMoment(moment, timeZone, locale, 'date'),
    dateTime: (moment: string) => formatMoment(moment, timeZone, locale, 'dateAndTime'),
    /** A calendar day, `YYYY-MM-DD`, which is the same in every zone. */
    day: (day: string) => formatMoment(day, 'UTC', locale, 'date'),
    duration: formatMinutes,
  };
}
