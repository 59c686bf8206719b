import { z } from 'zod';
import { id, instant } from './fields';
import { flagDetailSchema } from './flag-detail';

export const flagKinds = [
  'skip',
  'refund_due',
  'unpaid',
  'manual_qr',
  'not_on_statement',
  'unmatched_deposit',
  'wrong_amount',
  'late_qr',
  'offline_cash_differs',
  'card_not_enabled',
  'tip_not_enabled',
  'price_changed',
  'late_handovers',
  'second_car',
  'another_car',
  'unverified_employee',
  'photo_missing',
  'drawer_difference',
  'float_changed',
  'terminal_difference',
  'clock_jump',
  'old_claim',
  'sent_for_author',
  'left_site',
  'complaint',
  'key_missing',
  'key_extra',
  'key_overdue',
  'no_proof',
  'tenant_over_limit',
  'validation_refused',
  'validation_queried',
] as const;
export type FlagKind = (typeof flagKinds)[number];

export const keyFlagKinds: FlagKind[] = ['key_missing', 'key_extra', 'key_overdue'];

/** A mark for the manager to review. It never blocks the desk. */
export const flagSchema = z.object({
  id,
  siteId: id,
  kind: z.enum(flagKinds),
  vehicleId: id.nullable(),
  cashUpId: id.nullable(),
  paymentId: id.nullable().describe('The payment or QR code that was confirmed by hand'),
  byUserId: id.nullable(),
  amountMinor: z.int().nullable().describe('The amount taken, waived, counted or to be refunded'),
  expectedMinor: z.int().nullable().describe('What it should have been, where the two differ'),
  detail: flagDetailSchema.nullable(),
  at: instant,
  closedAt: instant.nullable(),
  closedBy: id
    .nullable()
    .describe('Null on a closed flag where the bank’s money, or a step that synced late, settled it'),
  closingNote: z.string().nullable(),
});
export type Flag = z.output<typeof flagSchema>;

export type FlagDraft = Pick<Flag, 'kind'> &
  Partial<Pick<Flag, 'amountMinor' | 'expectedMinor' | 'byUserId' | 'paymentId' | 'detail'>>;
