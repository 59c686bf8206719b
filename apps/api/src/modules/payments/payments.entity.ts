import type { Payment } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { amount, boolean, moment, nullable, text, uuid } from '../../database/columns';

export interface PaymentRow extends Payment {
  /** When the server heard that it was paid. */
  recordedAt: string | null;
  /** The transfer's reference as the bank itself sent it. `providerRef` may have been typed at the desk. */
  reportedRef?: string | null;
}

export const PaymentEntity = new EntitySchema<PaymentRow>({
  name: 'Payment',
  tableName: 'payments',
  columns: {
    id: { ...uuid, primary: true },
    vehicleId: uuid,
    siteId: uuid,
    method: text,
    status: text,
    amountMinor: amount,
    receivedMinor: nullable(amount),
    offline: boolean,
    takenBy: uuid,
    reference: nullable(text),
    payload: nullable(text),
    providerRef: nullable(text),
    reportedRef: nullable(text),
    startedAt: moment,
    createdAt: moment,
    expiresAt: nullable(moment),
    paidAt: nullable(moment),
    recordedAt: nullable(moment),
  },
});
