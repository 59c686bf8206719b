import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, instant, requiredText } from './fields';
import { vehicleSchema } from './vehicles/records';

export const STAYS_KEPT_MONTHS = 24;
export const DOCUMENTS_KEPT_MONTHS = 120;
export const MAX_STAYS_ERASED = 1000;

const guestStaySchema = vehicleSchema
  .pick({
    id: true,
    token: true,
    plate: true,
    visitorName: true,
    visitorPhone: true,
    employeeName: true,
    claimedAt: true,
  })
  .extend({
    siteName: z.string(),
    timezone: z.string(),
    photoCount: z.int(),
    inDirectory: z.boolean().describe('Its employee has not been deleted'),
    heldBack: z
      .enum(['on_site', 'under_review', 'has_pass'])
      .nullable()
      .describe('Why it cannot be erased yet'),
  });
export type GuestStay = z.output<typeof guestStaySchema>;

export const guestSearch = z.object({
  search: requiredText(100).describe('A whole plate, name or phone number'),
});

const erasureSchema = z.object({ vehicleId: id, at: instant, photoIds: z.array(id) });
export type Erasure = z.output<typeof erasureSchema>;

export const erasureEndpoints = {
  stays: endpoint({
    method: 'get',
    path: '/erasures/stays',
    access: 'manager',
    summary: `A guest’s stays at every site, the newest ${MAX_STAYS_ERASED}`,
    query: guestSearch,
    reply: z.array(guestStaySchema),
  }),
  create: endpoint({
    method: 'post',
    path: '/erasures',
    access: 'manager',
    summary:
      'Erase the name, phone, plate, notes and photos of finished stays. Amounts stay, and a repeat changes nothing',
    body: z.object({ vehicleIds: z.array(id).min(1).max(MAX_STAYS_ERASED) }),
    reply: z.null(),
  }),
  passes: endpoint({
    method: 'get',
    path: '/erasures/passes',
    access: 'manager',
    summary: 'How many passes have a plate, at every site',
    query: guestSearch,
    reply: z.object({ ended: z.int(), unended: z.int() }),
  }),
  erasePasses: endpoint({
    method: 'post',
    path: '/erasures/passes',
    access: 'manager',
    summary: 'Take a plate off its passes that have ended, as erasing one of its stays does',
    body: guestSearch,
    reply: z.null(),
  }),
  list: endpoint({
    method: 'get',
    path: '/erasures',
    access: 'staff',
    summary: 'The erased stays that a phone must let go of, oldest first',
    query: z.object({ after: instant.optional().describe('The `at` of the last one that it has heard of') }),
    reply: z.array(erasureSchema),
  }),
};
