import { z } from 'zod';
import { id, instant, minor } from '../fields';

export const paymentMethods = ['cash', 'qr', 'card'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

/** How a stay ended up paid for. */
export const settlements = [...paymentMethods, 'skipped', 'free', 'tenant', 'pass'] as const;

export const skipReasons = ['Management guest', 'Tenant agreement', 'Service failure', 'Other'] as const;
export type SkipReason = (typeof skipReasons)[number];

/** A payment or a QR code as the API gives it, worked out from the ledger. One that was reversed has failed. */
export const paymentSchema = z.object({
  id,
  vehicleId: id,
  siteId: id,
  method: z.enum(paymentMethods),
  status: z.enum(['pending', 'paid', 'failed', 'expired']),
  amountMinor: minor,
  tipMinor: minor,
  receivedMinor: minor.nullable().describe('Cash handed in; the change is this less the amount and the tip'),
  offline: z.boolean(),
  takenBy: id.nullable().describe('Who took the money or started the QR payment'),
  reference: z.string().nullable(),
  payload: z.string().nullable().describe('The text of the payment QR'),
  providerRef: z.string().nullable(),
  startedAt: instant.describe('The moment at which the fee was frozen'),
  createdAt: instant,
  expiresAt: instant.nullable(),
  paidAt: instant.nullable(),
});
export type Payment = z.output<typeof paymentSchema>;

/** A QR that was shown. It is no money: what is paid on it goes in the ledger. */
export interface PaymentCode extends Pick<
  Payment,
  'id' | 'vehicleId' | 'siteId' | 'amountMinor' | 'tipMinor' | 'startedAt' | 'createdAt'
> {
  status: Exclude<Payment['status'], 'paid'>;
  /** Null where the guest asked for it on their ticket page. */
  takenBy: string | null;
  reference: string;
  payload: string;
  /** A reference typed when nothing was owed, which counts for nothing until the bank reports it. */
  providerRef: string | null;
  expiresAt: string;
}

/** Expiry is read from the stored time, so it needs no timer and outlasts a restart. */
export const paymentStatusAt = ({ status, expiresAt }: Pick<Payment, 'status' | 'expiresAt'>, now: string) =>
  status === 'pending' && expiresAt !== null && expiresAt <= now ? 'expired' : status;
