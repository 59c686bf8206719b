import { z } from 'zod';
import { id, instant } from '../fields';
import { staffName } from './staff-name';

/** What can be said of a finished stay that its cashier answers for. */
export const stayTraits = [
  'free',
  'unparked',
  'skipped',
  'validated',
  'refunded',
  'offline',
  'corrected',
  'byHand',
] as const;
export type StayTrait = (typeof stayTraits)[number];

export const cashierFigures = ['stays', 'takings', ...stayTraits, 'short', 'over', 'floats'] as const;
export type CashierFigure = (typeof cashierFigures)[number];

const cashierSchema = z.object({
  userId: id,
  name: staffName,
  stays: z.int().describe('Those that they ended, or whose QR they showed'),
  paidMinor: z.int().describe('What those stays’ guests paid, less refunds'),
  traits: z
    .record(z.enum(stayTraits), z.int())
    .describe('How many of the stays have each. `free` left free after parking, and `unparked` without it'),
  cashUps: z.array(z.object({ id, closedAt: instant, differenceMinor: z.int(), floatChangeMinor: z.int() })),
  standsOut: z.array(z.enum(cashierFigures)).describe('Where they differ from the others beyond chance'),
});
export type Cashier = z.output<typeof cashierSchema>;

export const siteCashiersSchema = z.object({
  siteId: id,
  name: z.string(),
  timezone: z.string(),
  cashiers: z.array(cashierSchema),
});
export type SiteCashiers = z.output<typeof siteCashiersSchema>;
