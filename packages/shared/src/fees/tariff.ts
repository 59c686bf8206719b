import { z } from 'zod';
import { minor } from '../fields';
import { DAY_MINUTES } from '../time';
import { problem } from '../validation';

export const MAX_PRICE_MINOR = 1_000_000_000;
const price = minor.max(MAX_PRICE_MINOR);

export const customerTypes = ['visitor', 'employee'] as const;
export type CustomerType = (typeof customerTypes)[number];

/** The figures that price a stay. A vehicle keeps a copy of those it was claimed under. */
export const tariffTermsSchema = z.object({
  graceMinutes: z.int().min(0).max(DAY_MINUTES),
  firstHourMinor: price,
  perHourMinor: price,
  dailyCapMinor: price.describe('0 means no cap'),
  employeeRateMinor: price,
  taxRatePct: z
    .number()
    .min(0)
    .max(30)
    .refine((rate) => Number(rate.toFixed(3)) === rate, problem('invalid.taxRate')),
  taxInclusive: z.boolean(),
});
export type TariffTerms = z.output<typeof tariffTermsSchema>;
