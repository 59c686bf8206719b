import { z } from 'zod';
import { endpoint, idParams } from '../endpoint';
import { line } from '../fields';
import { flagKinds, flagSchema } from '../flags';
import { problem } from '../validation';
import { vehicleSchema } from '../vehicles/records';
import { cursor, pageOf } from './paging';
import { staffName } from './staff-name';

export const reviewStatuses = ['open', 'closed'] as const;

/** A flag with all that a manager needs to judge it. */
const reviewItemSchema = flagSchema.extend({
  siteName: z.string(),
  timezone: z.string(),
  byName: staffName.nullable(),
  closedByName: staffName.nullable(),
  approverName: staffName.nullable(),
  providerRef: z.string().nullable().describe('The bank’s reference, for a QR payment confirmed by hand'),
  vehicle: vehicleSchema
    .pick({
      token: true,
      plate: true,
      skip: true,
      employeeId: true,
      employeeCode: true,
      employeeName: true,
      state: true,
      chargedMinor: true,
      paidMinor: true,
    })
    .nullable(),
});
export type ReviewItem = z.output<typeof reviewItemSchema>;

const reviewFilter = z.object({
  status: z.enum(reviewStatuses).default('open'),
  kind: z.enum(flagKinds).optional(),
  cursor,
});
export type ReviewFilter = z.output<typeof reviewFilter>;

export const closeFlagInput = z.object({
  note: line.max(500).refine((note) => note !== '', problem('invalid.noteRequired')),
});

export const reviewEndpoints = {
  list: endpoint({
    method: 'get',
    path: '/flags',
    access: 'manager',
    summary: 'The review inbox of every site: open flags by when they were raised, closed ones by closing',
    query: reviewFilter,
    reply: pageOf(reviewItemSchema),
  }),
  count: endpoint({
    method: 'get',
    path: '/flags/count',
    access: 'manager',
    summary: 'How many flags are open',
    reply: z.object({
      open: z.int(),
      kinds: z.array(z.object({ kind: z.enum(flagKinds), open: z.int() })),
    }),
  }),
  close: endpoint({
    method: 'post',
    path: '/flags/:id/close',
    access: 'manager',
    summary: 'Close a flag with a note. If it is already closed, the first note stands',
    params: idParams,
    body: closeFlagInput,
    reply: reviewItemSchema,
  }),
};
