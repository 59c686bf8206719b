import { z } from 'zod';
import { endpoint, idParams } from '../endpoint';
import { id, instant, line, MAX_AMOUNT_MINOR, minor, optionalParagraphs } from '../fields';
import { typedAmount } from '../money';
import { paymentMethods, settlements } from '../payments/records';
import { cursor, pageOf } from './paging';
import { staffName } from './staff-name';

const carriedFloatMinor = minor
  .nullable()
  .describe('The float of the drawer’s last cash-up or, for its first, of the site’s');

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
  carriedFloatMinor,
  cashMinor: z.int().describe('Taken, with late cash and corrections, without tips and before refunds'),
  cashCount: z.int(),
  lateMinor: minor.describe('Cash taken before the previous cash-up that reached the server after it'),
  lateCount: z.int(),
  cashTipMinor: z.int(),
  cashRefundMinor: z.int(),
  paidOutMinor: z.int().describe('Less the payouts that were cancelled'),
  earlierCashMinor: z
    .int()
    .describe(
      'The part of the cash figures that corrects earlier cash-ups. No cash moved, so none is expected',
    ),
  expectedMinor: z
    .int()
    .describe('Float + cash + cash tips − cash refunds − paid out, less `earlierCashMinor`'),
  countedMinor: minor,
  differenceMinor: z.int().describe('Counted less expected'),
  qrMinor: z.int(),
  qrCount: z.int(),
  cardMinor: z.int(),
  cardCount: z.int(),
  expectedCardMinor: z
    .int()
    .describe('What the terminal should show: cards and their tips, less card refunds'),
  terminalMinor: z.int().nullable().describe('What the terminal showed'),
  tipMinor: z.int().describe('Tips by every method'),
  refundedMinor: z.int().describe('Refunds by every method'),
  correctedMinor: minor.describe('Entries that a manager put right'),
  waivedMinor: minor,
  skipCount: z.int(),
  note: z.string().nullable(),
});
export type CashUp = z.output<typeof cashUpSchema>;

const cashUpEntrySchema = z.object({
  id,
  kind: z.enum([...settlements, 'refund', 'payout']),
  method: z.enum(paymentMethods).nullable(),
  vehicleId: id.nullable().describe('Null for a payout or a pass, as are the token and the plate'),
  passId: id.nullable(),
  token: z.string().nullable(),
  plate: z.string().nullable(),
  amountMinor: z.int().describe('Negative for money that went out, or a payment that was reversed'),
  tipMinor: z.int(),
  correction: z.boolean().describe('It reverses or replaces another entry'),
  note: z.string().nullable(),
  at: instant,
  late: z.boolean(),
});
export type CashUpEntry = z.output<typeof cashUpEntrySchema>;

const openDrawerSchema = z.object({
  userId: id,
  userName: staffName,
  since: instant.describe('The oldest payment or skip in it'),
  previousId: id.nullable().describe('The drawer’s last cash-up'),
  cashMinor: z.int().nullable().describe('Null for the asker’s own drawer, which they count blind'),
});
export type OpenDrawer = z.output<typeof openDrawerSchema>;

const cashUpInput = z.object({
  id: id.describe(
    'Made by the caller. A repeat gets the same cash-up, or `already_closed` if its count differs',
  ),
  siteId: id,
  userId: id.optional().describe('A manager may count someone else’s drawer'),
  floatMinor: minor,
  countedMinor: minor.describe('All the cash in the drawer, the float included'),
  terminalMinor: z
    .int()
    .min(-MAX_AMOUNT_MINOR)
    .max(MAX_AMOUNT_MINOR)
    .nullish()
    .describe('The card terminal’s total, net of its refunds'),
  previousId: id
    .nullish()
    .describe(
      'The drawer’s last cash-up as the caller knows it, or null for none. A later one gets `already_closed`',
    ),
  note: optionalParagraphs(300),
});
export type CashUpInput = z.output<typeof cashUpInput>;

/** The count as a person types it. */
export const drawerCountForm = (currency: string) =>
  cashUpInput.pick({ note: true }).extend({
    floatMinor: typedAmount(currency),
    countedMinor: typedAmount(currency),
    terminalMinor: line.transform((typed) => typed || null).pipe(typedAmount(currency).nullable()),
  });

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
  float: endpoint({
    method: 'get',
    path: '/cash-ups/float',
    access: 'desk',
    summary: 'The float that carries over to one’s own drawer or, for a manager, to anyone’s',
    query: cashUpInput.pick({ siteId: true, userId: true }),
    reply: z.object({ carriedFloatMinor }),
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
