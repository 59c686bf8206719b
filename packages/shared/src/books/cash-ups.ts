import { z } from 'zod';
import { endpoint, idParams } from '../endpoint';
import { id, instant, minor, optionalText } from '../fields';
import { typedAmount } from '../money';
import { paymentMethods } from '../payments/records';
import { cursor, pageOf } from './paging';
import { staffName } from './staff-name';

const cashUpSchema = z.object({
  id,
  siteId: id,
  siteName: z.string(),
  timezone: z.string(),
  userId: id.describe('Whose drawer it is'),
  userName: staffName,
  closedBy: id.describe('Who counted it'),
  closedByName: staffName,
  previousClosedAt: instant.nullable(),
  closedAt: instant,
  floatMinor: minor,
  cashMinor: minor.describe('Late cash included'),
  cashCount: z.int(),
  lateMinor: minor.describe('Cash taken before the previous cash-up that reached the server after it'),
  lateCount: z.int(),
  expectedMinor: minor.describe('The float plus the cash'),
  countedMinor: minor,
  differenceMinor: z.int().describe('Counted less expected'),
  qrMinor: minor,
  qrCount: z.int(),
  waivedMinor: minor,
  skipCount: z.int(),
  note: z.string().nullable(),
});
export type CashUp = z.output<typeof cashUpSchema>;

const cashUpEntrySchema = z.object({
  id,
  kind: z.enum([...paymentMethods, 'skipped', 'free']),
  vehicleId: id,
  token: z.string(),
  plate: z.string(),
  amountMinor: minor,
  at: instant,
  late: z.boolean(),
});
export type CashUpEntry = z.output<typeof cashUpEntrySchema>;

const openDrawerSchema = z.object({
  userId: id,
  userName: staffName,
  since: instant.describe('The oldest payment or skip in it'),
  cashMinor: minor.nullable().describe('Null for the asker’s own drawer, which they count blind'),
});
export type OpenDrawer = z.output<typeof openDrawerSchema>;

const cashUpInput = z.object({
  id: id.describe('Made by the caller. A repeat gets the cash-up that the first request closed'),
  siteId: id,
  userId: id.optional().describe('A manager may count someone else’s drawer'),
  floatMinor: minor,
  countedMinor: minor.describe('All the cash in the drawer, the float included'),
  note: optionalText(300),
});
export type CashUpInput = z.output<typeof cashUpInput>;

/** The count as a person types it. */
export const drawerCountForm = (currency: string) =>
  cashUpInput
    .pick({ note: true })
    .extend({ floatMinor: typedAmount(currency), countedMinor: typedAmount(currency) });

export const cashUpEndpoints = {
  close: endpoint({
    method: 'post',
    path: '/cash-ups',
    access: 'desk',
    summary: 'Close a drawer with its count. The reply is the first sight of the expected figure',
    status: 201,
    body: cashUpInput,
    reply: cashUpSchema,
  }),
  list: endpoint({
    method: 'get',
    path: '/cash-ups',
    access: 'desk',
    summary: 'A site’s closed cash-ups, newest first: one’s own or, for a manager, everyone’s',
    query: z.object({ siteId: id, cursor }),
    reply: pageOf(cashUpSchema),
  }),
  openDrawers: endpoint({
    method: 'get',
    path: '/cash-ups/open-drawers',
    access: 'manager',
    summary: 'Who has payments or skips at a site that are in no cash-up yet',
    query: z.object({ siteId: id }),
    reply: z.array(openDrawerSchema),
  }),
  read: endpoint({
    method: 'get',
    path: '/cash-ups/:id',
    access: 'desk',
    summary: 'A closed cash-up',
    params: idParams,
    reply: cashUpSchema,
  }),
  entries: endpoint({
    method: 'get',
    path: '/cash-ups/:id/entries',
    access: 'desk',
    summary: 'The payments and skips in a cash-up whose stays are still in History, newest first',
    params: idParams,
    query: z.object({ cursor }),
    reply: pageOf(cashUpEntrySchema),
  }),
};
