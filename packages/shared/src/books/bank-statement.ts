import { z } from 'zod';
import { endpoint, idParams } from '../endpoint';
import { day, id, instant, minor, requiredText } from '../fields';
import { reversalInput } from '../payments/correction-inputs';
import { providerRef } from '../payments/inputs';
import { tableOutline, tablePosition, tableUpload } from '../table-file';
import { problem } from '../validation';

export const bankStatementLimits = { rows: 50_000, megabytes: 10, batch: 1000 };

export const bankStatementFields = ['date', 'amount', 'direction', 'text', 'reference'] as const;
export type BankStatementField = (typeof bankStatementFields)[number];

const layoutSchema = z
  .object({
    sheet: tablePosition,
    headerRow: tablePosition,
    date: tablePosition,
    amount: tablePosition.describe('Deposits, or one amount for both directions'),
    direction: tablePosition.describe('Cr or Dr, where the amount does not say'),
    text: tablePosition,
    reference: tablePosition.describe('The bank’s own reference'),
    dateOrder: z.enum(['dmy', 'mdy']),
  })
  .describe('The sheet, the row of headings and each field’s column, counted from 1; 0 is none');
export type BankStatementLayout = z.output<typeof layoutSchema>;

const codeReference = requiredText(40).nullable().describe('That of the payment code');
const deposit = { providerRef, amountMinor: minor.min(1), day };

const transferSchema = z.object({
  ...deposit,
  paymentId: id.nullable().describe('The payment that the desk confirmed by hand, if any'),
  reference: codeReference,
  reportedAtMost: z
    .int()
    .min(1)
    .describe('Where the bank has by now reported this many of the stay’s transfers, this is one of them'),
});
export type BankStatementTransfer = z.output<typeof transferSchema>;

const straySchema = z.object({ ...deposit, reference: codeReference, vehicleId: id.nullable() });
export type StrayDeposit = z.output<typeof straySchema>;

const rowSchema = z.object({ row: z.int(), day, amountMinor: minor, text: z.string() });
export type BankStatementRow = z.output<typeof rowSchema>;

const paymentSchema = z.object({
  id,
  siteId: id,
  token: z.string(),
  plate: z.string(),
  at: instant,
  amountMinor: minor.describe('With any tip'),
  providerRef: z.string().nullable(),
});
export type BankStatementPayment = z.output<typeof paymentSchema>;

const pairSchema = z.object({ row: rowSchema, payment: paymentSchema, transfer: transferSchema });

const doubt = z.enum(['amount', 'shared', 'loose', 'counted', 'other_car']);
export type MatchDoubt = z.output<typeof doubt>;

const periodSchema = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, { path: ['to'], ...problem('invalid.dayOrder') });

const previewSchema = tableOutline.extend({
  layout: layoutSchema,
  period: periodSchema.nullable().describe('From the first row’s day to the last’s. Null if no row was read'),
  isDateOrderUnclear: z.boolean(),
  sites: z.array(
    z.object({
      id,
      name: z.string(),
      timezone: z.string(),
      isPaidHere: z.boolean().describe('The file has its payments, or those of a site with the same payee'),
    }),
  ),
  matches: z.array(transferSchema).describe('The bank agrees with the desk'),
  corrections: z.array(pairSchema).describe('The bank has another amount, or money that nobody confirmed'),
  suggestions: z.array(pairSchema.extend({ doubt })),
  missing: z.array(paymentSchema).describe('Confirmed by hand on these days, at any site, with no sure row'),
  strays: z
    .array(z.object({ row: rowSchema, deposit: straySchema }))
    .describe('Deposits that hold a reference of ours, with no sure payment'),
  others: z.array(rowSchema).describe('The first of the deposits that concern no payment'),
  counts: z.object({
    known: z.int().describe('Deposits that the bank had already reported'),
    tooRecent: z.int().describe('Payments that a later statement may yet show'),
    others: z.int(),
  }),
  problems: z.array(z.object({ row: z.int(), cause: z.string() })),
});
export type BankStatementPreview = z.output<typeof previewSchema>;

const batchOf = <Item extends z.ZodType>(item: Item) =>
  z.array(item).max(bankStatementLimits.batch).default([]);

const findingsSchema = z.object({
  siteIds: batchOf(id).describe('The sites that are paid into the account'),
  transfers: batchOf(transferSchema),
  missing: batchOf(id).describe('Payments for Review'),
  strays: batchOf(straySchema).describe('Deposits for Review'),
  period: periodSchema.optional().describe('Sent last, to record that these sites’ days have been checked'),
});
export type BankStatementFindings = z.output<typeof findingsSchema>;

export const bankStatementEndpoints = {
  preview: endpoint({
    method: 'post',
    path: '/bank/statements/preview',
    access: 'manager',
    summary: 'Match a CSV, xlsx or xls statement to QR payments. What the body leaves out is suggested',
    upload: tableUpload(bankStatementLimits),
    body: layoutSchema.partial(),
    reply: previewSchema,
  }),
  apply: endpoint({
    method: 'post',
    path: '/bank/statements',
    access: 'manager',
    summary: 'Apply a batch of what a preview found. Sending a batch again changes nothing',
    body: findingsSchema,
    reply: z.null(),
  }),
  withdraw: endpoint({
    method: 'post',
    path: '/payments/:id/withdraw',
    access: 'manager',
    summary:
      'Reverse a QR payment that was confirmed by hand and never reached the bank, with a manager’s PIN',
    params: idParams,
    body: reversalInput,
    reply: z.null(),
  }),
};
