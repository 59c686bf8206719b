import type { BillLine } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { amount, moment, nullable, text, unread, uuid } from '../columns';
import { checks, migrationIndexes, relationsFrom } from '../constraints';
import type { CashUpRow } from './cash-ups.entity';
import type { SiteRow } from './sites.entity';
import type { TenantRow } from './tenants.entity';
import type { UserRow } from './users.entity';
import type { VehicleRow } from './vehicles.entity';

const belongsTo = relationsFrom('bill_lines');

interface BillLineRow extends BillLine {
  /** A cash-up counts the waivers that its holder asked for. */
  cashUpId: string | null;
  vehicle?: VehicleRow;
  site?: SiteRow;
  tenant?: TenantRow;
  author?: UserRow;
  approver?: UserRow;
  cashUp?: CashUpRow;
}

/** The ledger's charges. A trigger refuses any change to a row's amounts. */
export const BillLineEntity = new EntitySchema<BillLineRow>({
  name: 'BillLine',
  tableName: 'bill_lines',
  columns: {
    id: { ...uuid, primary: true },
    vehicleId: uuid,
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
  },
  relations: {
    vehicle: belongsTo('Vehicle', 'vehicleId', 'CASCADE'),
    site: belongsTo('Site', 'siteId'),
    tenant: belongsTo('Tenant', 'tenantId'),
    author: belongsTo('User', 'enteredBy'),
    approver: belongsTo('User', 'approvedBy'),
    cashUp: belongsTo('CashUp', 'cashUpId'),
  },
  indices: [
    { name: 'bill_lines_vehicle', columns: ['vehicleId'] },
    { name: 'bill_lines_waivers', columns: ['cashUpId', 'siteId'], where: "kind = 'waiver'" },
    { name: 'bill_lines_tenant', columns: ['tenantId', 'at'], where: '"tenantId" IS NOT NULL' },
    ...migrationIndexes('bill_lines_charges'),
  ],
  checks: checks({
    bill_lines_kind_check: "kind IN ('parking', 'waiver', 'rounding', 'undercharge', 'goodwill')",
    bill_lines_tenant_pays: `("tenantId" IS NOT NULL) = (payer = 'tenant')`,
    bill_lines_payer_check: "payer IN ('guest', 'tenant')",
  }),
});
