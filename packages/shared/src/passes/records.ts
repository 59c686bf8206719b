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

export const passSchema = passTermsSchema.extend({
  employeeName: z.string().nullable(),
  employeeCompany: z.string().nullable(),
  tenantName: z.string().nullable(),
  stoppedOn: day
    .nullable()
    .describe(
      'When its site or employee was deleted, or its employee left its tenant. It holds on no later day',
    ),
  startsAt: instant,
  endsAt: instant,
});
export type Pass = z.output<typeof passSchema>;

/** What a desk phone holds, so that a claim finds its pass with no signal. */
export const heldPassSchema = passSchema
  .pick({ id: true, employeeId: true, lastDay: true, startsAt: true, endsAt: true })
  .extend({ plateKey: z.string().nullable().describe('The plate as it is compared') });
export type HeldPass = z.output<typeof heldPassSchema>;

/** How a stay stands with its holder's pass. */
export const stayPassSchema = z.object({
  id,
  lastDay: day.describe('With any renewals'),
  until: instant
    .nullable()
    .describe('The stay is free up to then. Null where the pass had lapsed or was in use'),
  inUseBy: z.string().nullable().describe('The token of the car that had the pass, or has it from `until`'),
  version: z.int().nullable().describe('The vehicle’s version that set this and changed nothing else'),
});
export type StayPass = z.output<typeof stayPassSchema>;
