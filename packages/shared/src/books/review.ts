import { z } from 'zod';
import { endpoint, idParams } from '../endpoint';
import { id, paragraphs } from '../fields';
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
  cashierName: staffName.nullable().describe('Who handed over an extra key’s car'),
  approverName: staffName.nullable(),
  own: z.boolean().describe('It is about your own doing or, once closed, that of whoever closed it'),
  forAnotherManager: z.boolean().describe('It is your own, and there is a manager who had no part in it'),
  providerRef: z.string().nullable().describe('The bank’s reference, for a QR payment confirmed by hand'),
  vehicle: vehicleSchema
    .pick({
      token: true,
      plate: true,
      photoUrls: true,
      skip: true,
      employeeId: true,
      employeeCode: true,
      employeeName: true,
      state: true,
      chargedMinor: true,
      paidMinor: true,
    })
    .nullable(),
  vehicles: z
    .array(vehicleSchema.pick({ id: true, token: true, plate: true }))
    .describe('Those that its detail names'),
});
export type ReviewItem = z.output<typeof reviewItemSchema>;

const reviewFilter = z.object({
  status: z.enum(reviewStatuses).default('open'),
  kind: z.enum(flagKinds).optional(),
  except: z.enum(flagKinds).optional().describe('A kind to leave out'),
  cursor,
});
export type ReviewFilter = z.output<typeof reviewFilter>;

const awaitedSchema = reviewItemSchema.pick({ siteId: true, siteName: true, timezone: true }).extend({
  payments: z.int(),
  amountMinor: z.int(),
  since: flagSchema.shape.at,
});
export type AwaitedPayments = z.output<typeof awaitedSchema>;

export const closeFlagInput = z.object({
  note: paragraphs.max(500).refine((note) => note !== '', problem('invalid.noteRequired')),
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
      awaiting: z
        .array(awaitedSchema)
        .describe('Each site’s `manual_qr` flags, which await the bank’s statement'),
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
  closeSeveral: endpoint({
    method: 'post',
    path: '/flags/close',
    access: 'manager',
    summary: 'Close several flags with one note, passing over any that have since been withdrawn',
    body: closeFlagInput.extend({ ids: z.array(id).min(1).max(1000) }),
    reply: z.array(reviewItemSchema),
  }),
};
