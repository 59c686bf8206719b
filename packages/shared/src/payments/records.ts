import { z } from 'zod';
import { id, instant, minor } from '../fields';

export const paymentMethods = ['cash', 'qr'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

/** How a stay ended up paid for. */
export const settlements = [...paymentMethods, 'skipped', 'free'] as const;

export const skipReasons = ['Management guest', 'Tenant agreement', 'Service failure', 'Other'] as const;
export type SkipReason = (typeof skipReasons)[number];

export const paymentSchema = z.object({
  id,
  vehicleId: id,
  siteId: id,
  method: z.enum(paymentMethods),
  status: z.enum(['pending', 'paid', 'failed', 'expired']),
  amountMinor: minor,
  receivedMinor: minor.nullable().describe('Cash handed in; the change is this less the amount'),
  offline: z.boolean(),
  takenBy: id.describe('Who took the cash or started the QR payment'),
  reference: z.string().nullable(),
  payload: z.string().nullable().describe('The text of the payment QR'),
  providerRef: z.string().nullable(),
  startedAt: instant.describe('The moment at which the fee was frozen'),
  createdAt: instant,
  expiresAt: instant.nullable(),
  paidAt: instant.nullable(),
});
export type Payment = z.output<typeof paymentSchema>;
