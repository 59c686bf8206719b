import { z } from 'zod';
import { hasPlate } from '../check-in/plates';
import { creationOf } from '../edits';
import { day, id, minor, optionalParagraphs } from '../fields';
import { refundInput, slipNumber } from '../payments/inputs';
import { problem } from '../validation';
import { plate } from '../vehicles/inputs';
import { passLength } from './price';
import { type PassDays, passPriceSchema } from './records';

const MOST_YEARS = 3;

/** The checks on a pass's two dates, for the API's input and the app's form. */
export const passDayChecks = [
  z.refine<PassDays>((days) => days.firstDay <= days.lastDay, {
    path: ['lastDay'],
    ...problem('invalid.dayOrder'),
  }),
  z.refine<PassDays>((days) => passLength(days) <= MOST_YEARS * 366, {
    path: ['lastDay'],
    ...problem('passes.invalid.tooLong', { years: MOST_YEARS }),
  }),
];

export const passPlate = plate.refine(hasPlate, problem('passes.invalid.noPlate'));

export const passSaleMethods = ['cash', 'card'] as const;

const passPayment = z.object({
  method: z.enum(passSaleMethods),
  quotedMinor: minor.describe('What the buyer was asked for. A wrong figure is refused with the right one'),
  providerRef: slipNumber,
});
export type PassPayment = z.output<typeof passPayment>;

export const passInput = creationOf(
  z.object({
    siteId: id,
    employeeId: id.nullish(),
    plate: passPlate.nullish().describe('In place of `employeeId`'),
    firstDay: day,
    lastDay: day,
    payment: passPayment.nullish(),
    tenantId: id.nullish().describe('In place of `payment`. For managers alone'),
    monthlyMinor: passPriceSchema.shape.monthlyMinor
      .optional()
      .describe('In place of the site’s price. For managers alone'),
  }),
)
  .refine((pass) => !pass.employeeId !== !pass.plate, {
    path: ['plate'],
    ...problem('passes.invalid.holder'),
  })
  .refine((pass) => !pass.payment !== !pass.tenantId, {
    path: ['payment'],
    ...problem('passes.invalid.payer'),
  })
  .check(...passDayChecks);
export type PassInput = z.output<typeof passInput>;

export const passEndingInput = creationOf(
  refundInput.pick({ pin: true, approverId: true }).extend({
    lastDay: day.describe('The day before its first cancels all of it'),
    refundMinor: minor.default(0),
    method: refundInput.shape.method.default('cash'),
    note: optionalParagraphs(300),
  }),
).refine(({ refundMinor, note }) => refundMinor === 0 || note, {
  path: ['note'],
  ...problem('invalid.noteRequired'),
});
export type PassEndingInput = z.output<typeof passEndingInput>;
