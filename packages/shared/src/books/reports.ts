import { z } from 'zod';
import { endpoint } from '../endpoint';
import { day, id } from '../fields';
import { ledgerFiguresSchema } from '../ledger/figures';
import { type PaymentMethod, skipReasons } from '../payments/records';
import { problem } from '../validation';
import { siteCashiersSchema } from './cashiers';
import { exportQuery, exportReply } from './exports';
import { staffName } from './staff-name';

const sum = z.int();

/** Money and charges count on the day of their row in the ledger, and the figures here on the day of the handover. */
const figuresSchema = ledgerFiguresSchema.extend({
  stays: sum.describe('Stays handed over on these days'),
  refundDueMinor: sum.describe('What is still to be paid back on those stays'),
  unpaidMinor: sum.describe('What those stays still owe'),
});
export type ReportFigures = z.output<typeof figuresSchema>;
const figureNames = figuresSchema.keyof().options;

const reportSchema = figuresSchema.extend({
  from: day,
  to: day,
  currency: z.string(),
  days: z.array(figuresSchema.extend({ day })).describe('Days with no payment and no handover are left out'),
  sites: z.array(figuresSchema.extend({ siteId: id, name: z.string() })),
  waivedByReason: z.array(z.object({ reason: z.enum(skipReasons), skips: sum, waivedMinor: sum })),
  waivedByApprover: z.array(z.object({ userId: id, name: staffName, skips: sum, waivedMinor: sum })),
  arrivalsByHour: z.array(sum).length(24),
  fetchTime: z
    .object({ fetches: sum, medianSeconds: sum.nullable(), p90Seconds: sum.nullable() })
    .describe('From the release request to “At desk”'),
  drivers: z.array(z.object({ userId: id, name: staffName, parked: sum, fetched: sum })),
  companies: z.array(z.object({ company: z.string(), stays: sum, chargedMinor: sum, waivedMinor: sum })),
  tenants: z.array(z.object({ tenantId: id, name: z.string(), lineCount: sum, billedMinor: sum })),
  hasTaxDetails: z.boolean().describe('Whether one of these sites has tax details, or has had them'),
});
export type Report = z.output<typeof reportSchema>;

export const takingsMinor = ({
  cashMinor,
  qrMinor,
  cardMinor,
}: Pick<ReportFigures, `${PaymentMethod}Minor`>) => cashMinor + qrMinor + cardMinor;

export function addFigures(parts: Partial<ReportFigures>[]) {
  const total = (name: keyof ReportFigures) => parts.reduce((sofar, part) => sofar + (part[name] ?? 0), 0);
  return Object.fromEntries(figureNames.map((name) => [name, total(name)])) as ReportFigures;
}

const reportFilter = z
  .object({
    siteId: id.optional().describe('Left out for every site'),
    from: day.describe('The first day, in each site’s own time zone'),
    to: day.describe('The last day, included'),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], ...problem('invalid.dayOrder') });
export type ReportFilter = z.output<typeof reportFilter>;

export const reportEndpoints = {
  summary: endpoint({
    method: 'get',
    path: '/reports/summary',
    access: 'manager',
    summary: 'Takings, tax, waivers, arrivals, fetch times, drivers and tenants for a range of days',
    query: reportFilter,
    reply: reportSchema,
  }),
  cashiers: endpoint({
    method: 'get',
    path: '/reports/cashiers',
    access: 'manager',
    summary: 'Cashiers side by side, for each site that had several on these days',
    query: reportFilter,
    reply: z.array(siteCashiersSchema),
  }),
  export: endpoint({
    method: 'get',
    path: '/reports/export',
    access: 'manager',
    summary: 'The summary and the cashiers as CSV or xlsx',
    query: reportFilter.safeExtend(exportQuery),
    ...exportReply,
  }),
};
