import type { Translate } from '../i18n';
import { formatMinutes } from '../time';
import { blockMinutes, lastStep, type Rate, unitOf } from './rate';
import type { CustomerType, TariffTerms } from './tariff';

/** The names of a rate's two prices, such as "First hour" or "Each later 15 min". */
export function unitLabels(unitMinutes: number, t: Translate) {
  const unit = formatMinutes(unitMinutes);
  const label = (name: 'firstHourMinor' | 'perHourMinor') =>
    unitMinutes === 60 ? t(`admin.tariffs.figure.${name}`) : t(`prices.list.${name}`, { unit });
  return { firstHourMinor: label('firstHourMinor'), perHourMinor: label('perHourMinor') };
}

type PriceRow = [label: string, priceMinor: number];

function timedRows(rate: Rate, t: Translate): PriceRow[] {
  const { steps, firstHourMinor, perHourMinor } = rate;
  const labels = unitLabels(unitOf(rate), t);
  if (!steps?.length && firstHourMinor === perHourMinor)
    return [[t('prices.list.each', { unit: formatMinutes(unitOf(rate)) }), perHourMinor]];
  const opening: PriceRow[] = steps?.length
    ? steps.map((step) => [t('prices.list.upTo', { time: formatMinutes(step.upToMinutes) }), step.priceMinor])
    : [[labels.firstHourMinor, firstHourMinor]];
  const fillsBlock = lastStep(rate).upToMinutes === blockMinutes(rate);
  return fillsBlock ? opening : [...opening, [labels.perHourMinor, perHourMinor]];
}

/** A rate as the lines of a board on the wall. */
export function rateRows(rate: Rate, t: Translate): PriceRow[] {
  if (typeof rate.flatMinor === 'number') return [[t('prices.list.flat'), rate.flatMinor]];
  const rows = timedRows(rate, t);
  return rate.dailyCapMinor > 0 ? [...rows, [t('prices.list.cap'), rate.dailyCapMinor]] : rows;
}

/** The prices that apply to one customer, with the small print. */
export function priceList(terms: TariffTerms, customerType: CustomerType, t: Translate, locale: string) {
  const { graceMinutes, freeWait, taxRatePct, taxInclusive } = terms;
  const rate = customerType === 'employee' ? { ...terms, flatMinor: terms.employeeRateMinor } : terms;
  const isTimed = typeof rate.flatMinor !== 'number';
  const block = isTimed && blockMinutes(rate);
  const notes = [
    graceMinutes > 0 && t('prices.list.grace', { time: formatMinutes(graceMinutes) }),
    block && t('prices.list.again', { time: formatMinutes(block) }),
    isTimed && freeWait && t('prices.list.freeWait'),
    taxRatePct > 0 &&
      t(taxInclusive ? 'prices.list.taxInside' : 'prices.list.taxOnTop', {
        rate: taxRatePct.toLocaleString(locale),
      }),
  ];
  return { rows: rateRows(rate, t), smallPrint: notes.filter(Boolean).join(' ') };
}
