import { z } from 'zod';
import { priceMinor, tariffTermsSchema } from '../fees';
import { day, id, instant } from '../fields';

/** What a manager sets for a site. A pass keeps the price that it was issued at. */
export const passPriceSchema = tariffTermsSchema
  .pick({ taxRatePct: true, taxInclusive: true })
  .extend({ monthlyMinor: priceMinor.min(1) });
export type PassPrice = z.output<typeof passPriceSchema>;

export const passTermsSchema = passPriceSchema.extend({
  id,
  siteId: id,
  employeeId: id.nullable(),
  plate: z.string().nullable().describe('Null for an employee’s pass'),
  tenantId: id.nullable().describe('Who is billed each month. Null where it was paid at the desk'),
  firstDay: day.describe('By the site’s clocks'),
  lastDay: day.describe('Included'),
  createdAt: instant,
});
export type PassTerms = z.output<typeof passTermsSchema>;
export type PassDays = Pick<PassTerms, 'firstDay' | 'lastDay'>;
