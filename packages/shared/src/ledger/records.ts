import { z } from 'zod';
import { id, instant, minor } from '../fields';
import { paymentMethods, skipReasons } from '../payments/records';

/** Something charged for a stay or a pass, or taken off it. */
export const billLineSchema = z.object({
  id,
  vehicleId: id.nullable().describe('Null for a pass'),
  siteId: id,
  kind: z.enum(['parking', 'waiver', 'rounding', 'undercharge', 'goodwill', 'pass']),
  payer: z.enum(['guest', 'tenant']),
  tenantId: id.nullable(),
  feeMinor: z.int().describe('Negative where it is taken off, as is the tax'),
  taxMinor: z.int(),
  reason: z.enum(skipReasons).nullable(),
  enteredBy: id.nullable(),
  approvedBy: id.nullable(),
  at: instant,
});
export type BillLine = z.output<typeof billLineSchema>;

/** Money that moved. A mistake is put right by a row that reverses it, and often another that replaces it. */
export const movementSchema = z.object({
  id,
  vehicleId: id.nullable().describe('Null for a payout or a pass'),
  siteId: id,
  kind: z.enum(['payment', 'refund', 'payout']),
  method: z.enum(paymentMethods),
  amountMinor: z.int().describe('Negative for money that went out. It leaves out the tip'),
  tipMinor: z.int(),
  receivedMinor: minor.nullable(),
  offline: z.boolean(),
  takenBy: id.nullable().describe('Whose drawer it counts in'),
  approvedBy: id.nullable(),
  note: z.string().nullable(),
  reverses: id.nullable(),
  replaces: id.nullable(),
  reference: z.string().nullable().describe('That of the payment code'),
  providerRef: z
    .string()
    .nullable()
    .describe('The card slip’s number or the bank’s reference, perhaps typed'),
  reportedRef: z.string().nullable().describe('The reference as the bank itself sent it'),
  startedAt: instant,
  paidAt: instant,
});
export type Movement = z.output<typeof movementSchema>;

export const ledgerSchema = z.object({ lines: z.array(billLineSchema), movements: z.array(movementSchema) });
export type Ledger = z.output<typeof ledgerSchema>;

export const EMPTY_LEDGER: Ledger = { lines: [], movements: [] };

export const isReversed = (movement: Movement, movements: Movement[]) =>
  movements.some(({ reverses }) => reverses === movement.id);

/** The rows that still count: neither reversed, nor a reversal. */
export function standingMovements(movements: Movement[]) {
  const reversed = new Set(movements.map(({ reverses }) => reverses));
  return movements.filter((movement) => !movement.reverses && !reversed.has(movement.id));
}
