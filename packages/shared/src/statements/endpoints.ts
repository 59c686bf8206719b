import { z } from 'zod';
import { exportQuery, exportReply } from '../books/exports';
import { creationOf } from '../edits';
import { endpoint, idParams } from '../endpoint';
import { day, id, minor, optionalParagraphs, paragraphs } from '../fields';
import { calendarMonth, monthEndSchema, remittanceSchema, tenantStatementSchema } from './records';

const siteMonth = z.object({ siteId: id, month: calendarMonth });
export type SiteMonth = z.output<typeof siteMonth>;

const ids = z.array(id).min(1).max(1000);

const issueInput = siteMonth.extend({
  tenantIds: ids.optional().describe('Left out for every tenant'),
  early: z.boolean().optional().describe('Issue the month under way. The rest of it goes on the next'),
});
export type IssueInput = z.output<typeof issueInput>;

export const remittanceInput = z.object({
  amountMinor: minor.min(1),
  payBack: z.boolean().optional().describe('The money went to the tenant, out of this statement’s credit'),
  method: remittanceSchema.shape.method,
  paidOn: day.optional().describe('Today, by the site’s clocks, unless it is given'),
  note: optionalParagraphs(200),
  paidBeforeMinor: z
    .int()
    .optional()
    .describe('What the sender saw as paid, so that two people record it once'),
});
export type RemittanceInput = z.output<typeof remittanceInput>;

const read = { method: 'get', access: 'manager' } as const;
const write = { method: 'post', access: 'manager' } as const;
const link = { method: 'get', access: 'public', params: z.object({ secret: z.string() }) } as const;

export const statementEndpoints = {
  sites: endpoint({
    ...read,
    path: '/statements/sites',
    summary: 'The sites at which a tenant has terms or has been charged, deleted ones included',
    reply: z.array(z.object({ id, name: z.string(), isDeleted: z.boolean() })),
  }),
  list: endpoint({
    ...read,
    path: '/statements',
    summary: 'A site’s statements for a month, by default the first still to issue, and who still owes',
    query: siteMonth.partial({ month: true }),
    reply: monthEndSchema,
  }),
  read: endpoint({
    ...read,
    path: '/tenants/:id/statement',
    summary: 'A tenant’s statement for a site and month, whether or not it is issued yet',
    params: idParams,
    query: siteMonth,
    reply: tenantStatementSchema,
  }),
  export: endpoint({
    ...read,
    path: '/tenants/:id/statement/export',
    summary: 'Its lines as CSV or xlsx',
    params: idParams,
    query: siteMonth.extend(exportQuery),
    ...exportReply,
  }),
  issue: endpoint({
    ...write,
    path: '/statements',
    summary: 'Issue and e-mail a month’s statements. Any that are already issued stay as they are',
    body: issueInput,
    reply: z.object({ issuedCount: z.int() }),
  }),
  send: endpoint({
    ...write,
    path: '/statements/send',
    summary: 'E-mail statements again, each to its tenant’s present address',
    body: z.object({ ids }),
    reply: z.null(),
  }),
  pay: endpoint({
    ...write,
    path: '/statements/:id/payments',
    summary: 'Record a tenant’s payment. Any excess is set against its other statements at the site',
    status: 201,
    params: idParams,
    body: creationOf(remittanceInput),
    reply: remittanceSchema,
  }),
  reverse: endpoint({
    ...write,
    path: '/statements/:id/payments/:paymentId/reversal',
    summary: 'Reverse a payment that was recorded by mistake, or that bounced',
    params: idParams.extend({ paymentId: id }),
    body: z.object({ note: paragraphs.min(1).max(200) }),
    reply: remittanceSchema,
  }),
  page: endpoint({
    ...link,
    path: '/s/:secret',
    summary: 'An issued statement’s printable page',
    media: 'text/html',
    reply: z.string(),
  }),
  pageExport: endpoint({
    ...link,
    path: '/s/:secret/export',
    summary: 'Its lines as CSV or xlsx',
    query: z.object(exportQuery),
    ...exportReply,
  }),
};
