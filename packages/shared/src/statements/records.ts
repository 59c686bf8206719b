import { z } from 'zod';
import { staffName } from '../books/staff-name';
import { id, instant } from '../fields';
import { billLineSchema } from '../ledger/records';
import { validationSchema } from '../tenants/records';
import { problem } from '../validation';

const text = z.string().nullable();

export const calendarMonth = z
  .string()
  .refine((typed) => /^20\d\d-(0[1-9]|1[0-2])$/.test(typed), problem('statements.badMonth'))
  .describe('`YYYY-MM`, by the site’s clocks');

const sums = { feeMinor: z.int(), taxMinor: z.int(), totalMinor: z.int() };

/** A tenant's line of the ledger. Who it was for is read from its stay or pass, so an erasure reaches it. */
const statementLineSchema = billLineSchema.pick({ id: true, kind: true, vehicleId: true, at: true }).extend({
  ...sums,
  ratePct: z.number(),
  localTime: z.string().describe('`YYYY-MM-DD HH:MM`, by the site’s clocks'),
  name: text.describe('The visitor, the employee or the pass’s holder'),
  token: text,
  plate: text,
  minutes: z.int().nullable(),
  validatedBy: validationSchema.shape.by.nullable(),
  passMonth: text,
  passDays: z.int().nullable(),
});
export type StatementLine = z.output<typeof statementLineSchema>;

export const remittanceMethods = ['transfer', 'cheque', 'cash', 'card'] as const;

/** A tenant's payment, a credit paid back to it, or the row that reverses either. It is in no drawer. */
export const remittanceSchema = z.object({
  id,
  method: z.enum(remittanceMethods),
  amountMinor: z.int().describe('Negative where it goes to the tenant'),
  paidAt: instant,
  note: text,
  reverses: id.nullable(),
  enteredByName: staffName,
});
export type Remittance = z.output<typeof remittanceSchema>;

const issueSchema = z.object({
  id,
  at: instant,
  number: text.describe('Of its invoice or credit note. A statement that comes to nothing has none'),
  paidMinor: z.int(),
  owedMinor: z.int().describe('After payments and the tenant’s credits. Negative for credit not yet used'),
  mail: z.enum(['queued', 'sent', 'failed', 'refused', 'no_address']),
  mailTo: text,
});
export type StatementIssue = z.output<typeof issueSchema>;

const summarySchema = z.object({
  tenantId: id,
  tenantName: z.string(),
  mergedInto: text.describe('The name of the tenant that has taken it over, with its debts'),
  email: text.describe('Where a statement would be sent now'),
  isDeleted: z.boolean(),
  month: calendarMonth,
  lineCount: z.int(),
  ...sums,
  issued: issueSchema.nullable().describe('Null for a preview'),
});
export type StatementSummary = z.output<typeof summarySchema>;

export const tenantStatementSchema = summarySchema.extend({
  timezone: z.string(),
  currentMonth: calendarMonth,
  lines: z.array(statementLineSchema).describe('Fewer than `lineCount` once their stays are purged'),
  payments: z.array(remittanceSchema),
  url: text.describe('Its private, printable page'),
});
export type TenantStatement = z.output<typeof tenantStatementSchema>;

export const monthEndSchema = z.object({
  month: calendarMonth,
  currentMonth: calendarMonth,
  unissuedMonths: z.array(calendarMonth).describe('Months that have ended with statements still to issue'),
  statements: z.array(summarySchema),
  unsettled: z.array(summarySchema).describe('Those of any month that are owing or in credit, oldest first'),
});
export type MonthEnd = z.output<typeof monthEndSchema>;
