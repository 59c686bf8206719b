import { z } from 'zod';
import { pageOf } from '../books/paging';
import { staffName } from '../books/staff-name';
import { endpoint } from '../endpoint';
import { day, id, instant, line } from '../fields';
import { timeZoneName } from '../time';

/** Stands in for a value that the log must not hold. */
export const WITHHELD = '•••';

const fields = z.record(z.string(), z.unknown()).nullable();

const activityEntrySchema = z.object({
  id: z.string(),
  at: instant,
  byUserId: id,
  byName: staffName,
  subject: z.string().describe('What it is about, such as tariff, payee, session, export or guest'),
  verb: z.enum(['create', 'update', 'delete', 'import', 'export', 'erase']),
  recordId: id.nullable().describe('The record or, where that has no name, the one that it belongs to'),
  before: fields.describe('The fields that changed, as they were. Null for something new'),
  after: fields.describe(`As they became. Null for something deleted. A secret reads ${WITHHELD}`),
  names: z.record(z.string(), z.string()).describe('The present name behind each id here'),
});
export type ActivityEntry = z.output<typeof activityEntrySchema>;

const activityFilter = z.object({
  subject: line.max(40).optional(),
  byUserId: id.optional(),
  from: day.optional(),
  to: day.optional().describe('The last day, included'),
  timezone: timeZoneName.default('UTC').describe('Where those days are'),
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional()
    .describe('The `nextCursor` of the page before'),
});
export type ActivityFilter = z.output<typeof activityFilter>;

export const activityEndpoints = {
  list: endpoint({
    method: 'get',
    path: '/activity',
    access: 'manager',
    summary: 'Every Admin change, sign-out of a device, export and erasure, newest first',
    query: activityFilter,
    reply: pageOf(activityEntrySchema),
  }),
  subjects: endpoint({
    method: 'get',
    path: '/activity/subjects',
    access: 'manager',
    summary: 'The subjects that the organisation’s activity has entries about',
    reply: z.array(z.string()),
  }),
};
