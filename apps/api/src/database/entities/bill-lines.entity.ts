import type { BillLine } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { amount, integer, moment, nullable, text, unread, uuid } from '../columns';
import { checks, migrationIndexes, relationsFrom } from '../constraints';
import type { CashUpRow } from './cash-ups.entity';
import type { PassRow } from './passes.entity';
import type { SiteRow } from './sites.entity';
import type { StatementRow } from './statements.entity';
import type { TenantRow } from './tenants.entity';
import type { UserRow } from './users.entity';
import type { VehicleRow } from './vehicles.entity';

const belongsTo = relationsFrom('bill_lines');

interface BillLineRow extends BillLine {
  /** A cash-up counts the waivers that its holder asked for. */
  cashUpId: string | null;
  /** A statement takes a tenant's lines, once. */
  statementId: string | null;
  passId: string | null;
  /** For a tenant's pass: the first of the month, and how many of its days the line charges or takes off. */
  passMonth: string | null;
  passDays: number | null;
  pass?: PassRow;
  vehicle?: VehicleRow;
  site?: SiteRow;
  tenant?: TenantRow;
  author?: UserRow;
  approver?: UserRow;
  cashUp?: CashUpRow;
  statement?: StatementRow;
}

/** The ledger's charges. A trigger refuses any change to a row's amounts. */
export const BillLineEntity = new EntitySchema<BillLineRow>({
  name: 'BillLine',
  tableName: 'bill_lines',
  columns: {
    id: { ...uuid, primary: true },
    vehicleId: nullable(uuid),
    siteId: uuid,
    kind: text,
    payer: text,
    tenantId: nullable(uuid),
    feeMinor: amount,
    taxMinor: amount,
    reason: nullable(text),
    enteredBy: nullable(uuid),
    approvedBy: nullable(uuid),
    at: moment,
    cashUpId: unread(nullable(uuid)),
    statementId: unread(nullable(uuid)),
    passId: unread(nullable(uuid)),
    passMonth: unread(nullable({ type: 'date' })),
    passDays: unread(nullable(integer)),
  },
  relations: {
    vehicle: belongsTo('Vehicle', 'vehicleId', 'CASCADE'),
    pass: belongsTo('Pass', 'passId', 'CASCADE'),
    site: belongsTo('Site', 'siteId'),
    tenant: belongsTo('Tenant', 'tenantId'),
    author: belongsTo('User', 'enteredBy'),
    approver: belongsTo('User', 'approvedBy'),
    cashUp: belongsTo('CashUp', 'cashUpId'),
    statement: belongsTo('Statement', 'statementId'),
  },
  indices: [
    { name: 'bill_lines_vehicle', columns: ['vehicleId'] },
    { name: 'bill_lines_waivers', columns: ['cashUpId', 'siteId'], where: "kind = 'waiver'" },
    { name: 'bill_lines_tenant', columns: ['tenantId', 'at'], where: '"tenantId" IS NOT NULL' },
    { name: 'bill_lines_pass', columns: ['passId', 'passMonth'], where: '"passId" IS NOT NULL' },
    {
      name: 'bill_lines_statement',
      columns: ['statementId', 'siteId', 'tenantId'],
      where: '"tenantId" IS NOT NULL',
    },
    ...migrationIndexes('bill_lines_charges'),
  ],
  checks: checks({
    bill_lines_kind_check: "kind IN ('parking', 'waiver', 'rounding', 'undercharge', 'goodwill', 'pass')",
    bill_lines_subject: 'num_nonnulls("vehicleId", "passId") = 1',
    bill_lines_tenant_pays: `("tenantId" IS NOT NULL) = (payer = 'tenant')`,
    bill_lines_payer_check: "payer IN ('guest', 'tenant')",
  }),
});
