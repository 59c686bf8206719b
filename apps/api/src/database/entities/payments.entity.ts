import type { Payment } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { amount, boolean, moment, nullable, text, uuid } from '../columns';
import { checks, migrationIndexes, relationsFrom } from '../constraints';
import type { CashUpRow } from './cash-ups.entity';
import type { SiteRow } from './sites.entity';
import type { UserRow } from './users.entity';
import type { VehicleRow } from './vehicles.entity';

const belongsTo = relationsFrom('payments');

export interface PaymentRow extends Payment {
  /** When the server heard that it was paid. */
  recordedAt: string | null;
  /** The transfer's reference as the bank itself sent it. `providerRef` may have been typed at the desk. */
  reportedRef?: string | null;
  vehicle?: VehicleRow;
  site?: SiteRow;
  taker?: UserRow;
  cashUp?: CashUpRow;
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
  relations: {
    vehicle: belongsTo('Vehicle', 'vehicleId', 'CASCADE'),
    site: belongsTo('Site', 'siteId'),
    taker: belongsTo('User', 'takenBy'),
    cashUp: belongsTo('CashUp', 'cashUpId'),
  },
  indices: [
    { name: 'payments_vehicle', columns: ['vehicleId'] },
    { name: 'payments_code', columns: ['reference'], unique: true, where: 'payload IS NOT NULL' },
    {
      name: 'payments_transfer',
      columns: ['reference', 'reportedRef'],
      unique: true,
      where: '"reportedRef" IS NOT NULL',
    },
    {
      name: 'payments_uncounted',
      columns: ['siteId', 'takenBy'],
      where: `status = 'paid' AND "cashUpId" IS NULL`,
    },
    { name: 'payments_cash_up', columns: ['cashUp', 'paidAt', 'id'], where: '"cashUpId" IS NOT NULL' },
    ...migrationIndexes('payments_takings'),
  ],
  checks: checks({
    payments_method_check: "method IN ('cash', 'qr')",
    payments_status_check: "status IN ('pending', 'paid', 'failed', 'expired')",
    payments_amountMinor_check: '"amountMinor" >= 0',
    payments_check: '"receivedMinor" >= "amountMinor"',
    payments_check1: `(status = 'paid') = ("paidAt" IS NOT NULL)`,
  }),
});
