import { z } from 'zod';
import { isSameValue } from '../edits';
import { minor } from '../fields';
import { DAY_MINUTES } from '../time';
import { problem } from '../validation';
import { MAX_OTHER_PRICES, otherPriceAt, otherPriceSchema } from './other-prices';
import { priceMinor, type Rate, rateSchema } from './rate';

export const customerTypes = ['visitor', 'employee'] as const;
export type CustomerType = (typeof customerTypes)[number];

const figuresSchema = rateSchema.extend({
  graceMinutes: z.int().min(0).max(DAY_MINUTES),
  employeeRateMinor: priceMinor,
  taxRatePct: z
    .number()
    .min(0)
    .max(30)
    .refine((rate) => Number(rate.toFixed(3)) === rate, problem('invalid.taxRate')),
  taxInclusive: z.boolean(),
  freeWait: z.boolean().optional().describe('The wait from the request to the desk is not charged'),
});

/** All of a tariff's prices, as a manager sets them. */
export const tariffBoardSchema = figuresSchema.extend({
  otherPrices: z
    .array(otherPriceSchema)
    .max(MAX_OTHER_PRICES)
    .nullish()
    .describe('For visitors who arrive at certain times, by the site’s clocks'),
});
type TariffBoard = z.output<typeof tariffBoardSchema>;

/** The figures that price one stay. A vehicle keeps a copy of those it was claimed under. */
export const tariffTermsSchema = figuresSchema.extend({
  cashRoundingMinor: minor.optional().describe('The unit to which cash paid in advance was rounded'),
});
export type TariffTerms = z.output<typeof tariffTermsSchema>;

/** A board's terms for one arrival, without what it leaves unused. Nothing later in the stay needs a time zone. */
export function termsAt(board: TariffBoard & { timezone?: string }, arrivedAt: string): TariffTerms {
  const { graceMinutes, employeeRateMinor, taxRatePct, taxInclusive, freeWait } = board;
  const { otherPrices, timezone = 'UTC' } = board;
  const other = otherPrices?.length ? otherPriceAt(otherPrices, arrivedAt, timezone) : null;
  const { firstHourMinor, perHourMinor, dailyCapMinor, steps, unitMinutes, flatMinor } = other ?? board;
  return {
    graceMinutes,
    firstHourMinor,
    perHourMinor,
    dailyCapMinor,
    employeeRateMinor,
    taxRatePct,
    taxInclusive,
    ...(!!steps?.length && { steps }),
    ...(!!unitMinutes && { unitMinutes }),
    ...(typeof flatMinor === 'number' && { flatMinor }),
    ...(freeWait && { freeWait }),
  };
}

/** Whether two sets of terms agree on all that concerns one type of customer. */
export function pricesAlike(a: TariffTerms, b: TariffTerms, customerType: CustomerType) {
  function concerning({ employeeRateMinor, cashRoundingMinor, ...forVisitors }: TariffTerms) {
    const { graceMinutes, taxRatePct, taxInclusive } = forVisitors;
    return customerType === 'visitor'
      ? forVisitors
      : { employeeRateMinor, graceMinutes, taxRatePct, taxInclusive };
  }
  return isSameValue(concerning(a), concerning(b));
}

/** A board with every one of its prices changed. */
export function mapPrices<Board extends TariffBoard>(board: Board, change: (minor: number) => number): Board {
  const mapRate = <Priced extends Rate>(rate: Priced): Priced => ({
    ...rate,
    firstHourMinor: change(rate.firstHourMinor),
    perHourMinor: change(rate.perHourMinor),
    dailyCapMinor: change(rate.dailyCapMinor),
    flatMinor: rate.flatMinor && change(rate.flatMinor),
    steps: rate.steps && rate.steps.map((step) => ({ ...step, priceMinor: change(step.priceMinor) })),
  });
  return {
    ...mapRate(board),
    employeeRateMinor: change(board.employeeRateMinor),
    otherPrices: board.otherPrices && board.otherPrices.map(mapRate),
  };
}
