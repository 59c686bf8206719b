import { z } from 'zod';
import { stayTraits } from './books/cashiers';
import { exportQuery, exportReply } from './books/exports';
import { staffName } from './books/staff-name';
import { endpoint } from './endpoint';
import { day, id, line } from './fields';
import { settlements } from './payments/records';
import { tidyDocumentNumber } from './tax/numbers';
import { problem } from './validation';
import { vehicleSchema } from './vehicles/records';

const term = line.max(100).optional();

const historyFilter = z
  .object({
    siteId: id,
    from: day.optional().describe('The first day, in the site’s time zone'),
    to: day.optional().describe('The last day, included'),
    token: term,
    plate: term,
    name: term,
    receipt: line
      .max(100)
      .overwrite(tidyDocumentNumber)
      .optional()
      .describe('The whole number of any of a stay’s tax documents'),
    method: z.enum(settlements).optional(),
    cashierId: id.optional().describe('Who ended the stay, or showed the QR that did'),
    trait: z.enum(stayTraits).optional().describe('The stays behind a figure of `/reports/cashiers`'),
  })
  .refine(({ from, to }) => !from || !to || from <= to, { path: ['to'], ...problem('invalid.dayOrder') });
export type HistoryFilter = z.output<typeof historyFilter>;

export const historyEndpoints = {
  list: endpoint({
    method: 'get',
    path: '/vehicles/history',
    access: 'desk',
    summary:
      'Handed-over vehicles that arrived or left on the given days, newest handover first. A token matches as a prefix',
    query: historyFilter.safeExtend({ cursor: z.string().max(100).optional() }),
    reply: z.object({
      items: z.array(vehicleSchema),
      nextCursor: z.string().nullable(),
      cashiers: z.record(id, staffName).optional().describe('Each stay’s cashier, by the stay’s id'),
    }),
  }),
  export: endpoint({
    method: 'get',
    path: '/vehicles/history/export',
    access: 'desk',
    summary: 'The filtered History as CSV or xlsx',
    query: historyFilter.safeExtend(exportQuery),
    ...exportReply,
  }),
};
