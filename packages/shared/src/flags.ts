import { z } from 'zod';
import { id, instant } from './fields';

export const flagKinds = [
  'skip',
  'refund_due',
  'manual_qr',
  'wrong_amount',
  'offline_cash_differs',
  'price_changed',
  'unverified_employee',
  'photo_missing',
  'drawer_difference',
  'clock_jump',
  'old_claim',
  'sent_for_author',
] as const;
export type FlagKind = (typeof flagKinds)[number];

/** A mark for the manager to review. It never blocks the desk. */
export const flagSchema = z.object({
  id,
  siteId: id,
  kind: z.enum(flagKinds),
  vehicleId: id.nullable(),
  cashUpId: id.nullable(),
  byUserId: id.nullable(),
  amountMinor: z.int().nullable().describe('The amount taken, waived, counted or to be refunded'),
  expectedMinor: z.int().nullable().describe('What it should have been, where the two differ'),
  at: instant,
  closedAt: instant.nullable(),
  closedBy: id.nullable(),
  closingNote: z.string().nullable(),
});
export type Flag = z.output<typeof flagSchema>;

export type FlagDraft = Pick<Flag, 'kind'> &
  Partial<Pick<Flag, 'amountMinor' | 'expectedMinor' | 'byUserId'>>;
