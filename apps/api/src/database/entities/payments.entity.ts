import type { Movement } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { amount, boolean, moment, nullable, text, unread, uuid } from '../columns';
import { checks, migrationIndexes, relationsFrom } from '../constraints';
import type { CashUpRow } from './cash-ups.entity';
import type { PassRow } from './passes.entity';
import type { SiteRow } from './sites.entity';
import type { StatementRow } from './statements.entity';
import type { UserRow } from './users.entity';
import type { VehicleRow } from './vehicles.entity';

const belongsTo = relationsFrom('payments');

interface MovementRow extends Movement {
  /** When the server heard of it. */
  recordedAt: string;
  /** The bank's reference, as it is compared. */
  transferKey: string | null;
  /** Its day on the bank's statement, where no webhook has reported it too. */
  statementDay: string | null;
  cashUpId: string | null;
  /** Set on a row of kind `remittance`: what a tenant paid, or was paid back, on that statement. */
  statementId: string | null;
  passId: string | null;
  pass?: PassRow;
  vehicle?: VehicleRow;
  site?: SiteRow;
  taker?: UserRow;
  approver?: UserRow;
  cashUp?: CashUpRow;
  statement?: StatementRow;
  reversed?: Movement;
  replaced?: Movement;
}

/** The ledger's money. A trigger refuses any change to a row's amounts. */
export const PaymentEntity = new EntitySchema<MovementRow>({
  name: 'Payment',
  tableName: 'payments',
  columns: {
    id: { ...uuid, primary: true },
    vehicleId: nullable(uuid),
    siteId: uuid,
    kind: text,
    method: text,
    amountMinor: amount,
    tipMinor: amount,
    receivedMinor: nullable(amount),
    offline: boolean,
    takenBy: nullable(uuid),
    approvedBy: nullable(uuid),
    note: nullable(text),
    reverses: nullable(uuid),
    replaces: nullable(uuid),
    reference: nullable(text),
    providerRef: nullable(text),
    reportedRef: nullable(text),
    startedAt: moment,
    paidAt: moment,
    recordedAt: unread(moment),
    transferKey: unread(nullable(text)),
    statementDay: unread(nullable({ type: 'date' })),
    cashUpId: unread(nullable(uuid)),
    statementId: unread(nullable(uuid)),
    passId: unread(nullable(uuid)),
  },
  relations: {
    vehicle: belongsTo('Vehicle', 'vehicleId', 'CASCADE'),
    pass: belongsTo('Pass', 'passId', 'CASCADE'),
    site: belongsTo('Site', 'siteId'),
    taker: belongsTo('User', 'takenBy'),
    approver: belongsTo('User', 'approvedBy'),
    cashUp: belongsTo('CashUp', 'cashUpId'),
    statement: belongsTo('Statement', 'statementId'),
    reversed: belongsTo('Payment', 'reverses'),
    replaced: belongsTo('Payment', 'replaces'),
  },
  indices: [
    { name: 'payments_vehicle', columns: ['vehicleId'] },
    { name: 'payments_pass', columns: ['passId'], where: '"passId" IS NOT NULL' },
    { name: 'payments_transfer', columns: ['transferKey'], where: '"transferKey" IS NOT NULL' },
    { name: 'payments_reversal', columns: ['reverses'], unique: true, where: 'reverses IS NOT NULL' },
    { name: 'payments_replacement', columns: ['replaces'], unique: true, where: 'replaces IS NOT NULL' },
    { name: 'payments_uncounted', columns: ['siteId', 'takenBy'], where: '"cashUpId" IS NULL' },
    { name: 'payments_cash_up', columns: ['cashUpId', 'paidAt', 'id'], where: '"cashUpId" IS NOT NULL' },
    { name: 'payments_out', columns: ['siteId', 'paidAt'], where: "kind <> 'payment'" },
    { name: 'payments_statement', columns: ['statementId'], where: '"statementId" IS NOT NULL' },
    { name: 'payments_offline', columns: ['vehicleId'], where: 'offline' },
    ...migrationIndexes('payments_takings'),
  ],
  checks: checks({
    payments_kind_check: "kind IN ('payment', 'refund', 'payout', 'remittance')",
    payments_method_check: "method IN ('cash', 'qr', 'card', 'transfer', 'cheque')",
    payments_direction: `"amountMinor" = 0 OR kind = 'remittance' OR ("amountMinor" > 0) = ((kind = 'payment') = (reverses IS NULL))`,
    payments_received: '"receivedMinor" >= "amountMinor" + "tipMinor"',
    payments_subject: `num_nonnulls("vehicleId", "passId") = (kind IN ('payment', 'refund'))::int`,
    payments_remittance: `("statementId" IS NOT NULL) = (kind = 'remittance')`,
  }),
});
