import { type Charge, shareHalfUp, withTax } from '../fees';
import type { Translate } from '../i18n';
import { DAY_MS, earliest, formatMoment, msBetween, shiftDay } from '../time';
import type { PassDays, PassPrice } from './records';

const firstOfMonth = (day: string) => `${day.slice(0, 7)}-01`;
export const lastOfMonth = (day: string) => shiftDay(firstOfMonth(shiftDay(firstOfMonth(day), 31)), -1);

export const passLength = ({ firstDay, lastDay }: PassDays) => msBetween(firstDay, lastDay) / DAY_MS + 1;

/** Each calendar month costs its share of the monthly price, by days and half up. Tax is worked on their sum. */
export function pricePass(price: PassPrice, { firstDay, lastDay }: PassDays): Charge {
  let listMinor = 0;
  for (let from = firstDay; from <= lastDay; from = shiftDay(lastOfMonth(from), 1)) {
    const monthEnd = lastOfMonth(from);
    const days = passLength({ firstDay: from, lastDay: earliest(lastDay, monthEnd) });
    listMinor += shareHalfUp(price.monthlyMinor, BigInt(days), BigInt(monthEnd.slice(8)));
  }
  return withTax(listMinor, price);
}

/** Such as `Pass, 13 days of February 2027`. It names no holder, so a tax document may carry it. */
export const passLineText = (
  { passMonth, passDays }: { passMonth: string; passDays: number },
  t: Translate,
  locale: string,
) =>
  t(passDays < 0 ? 'passes.creditLine' : 'passes.line', {
    count: Math.abs(passDays),
    month: formatMoment(passMonth, 'UTC', locale, 'month'),
  });
