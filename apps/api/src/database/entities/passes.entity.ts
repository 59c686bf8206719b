import type { PassTerms } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { amount, boolean, moment, nullable, text, unread, uuid } from '../columns';
import { checks, relationsFrom } from '../constraints';
import type { EmployeeRow } from './employees.entity';
import type { SiteRow } from './sites.entity';
import type { TenantRow } from './tenants.entity';
import type { UserRow } from './users.entity';

const belongsTo = relationsFrom('passes');

export interface PassRow extends PassTerms {
  /** The plate as claims match it. */
  plateKey: string | null;
  /** A pass that is ended early has held until that moment, whatever its new last day. */
  heldUntil: string | null;
  /** A trigger notes when its employee's company last stopped being its tenant. */
  leftTenantAt?: string | null;
  /** The manager whose PIN ended it. */
  endedBy: string | null;
  site?: SiteRow;
  employee?: EmployeeRow;
  tenant?: TenantRow;
  approver?: UserRow;
}

/** The plate is unread so that the activity log, which cannot forget, never holds it. */
export const PassEntity = new EntitySchema<PassRow>({
  name: 'Pass',
  tableName: 'passes',
  columns: {
    id: { ...uuid, primary: true },
    siteId: uuid,
    employeeId: nullable(uuid),
    plate: unread(nullable(text)),
    plateKey: unread(nullable(text)),
    tenantId: nullable(uuid),
    firstDay: { type: 'date' },
    lastDay: { type: 'date' },
    monthlyMinor: amount,
    taxRatePct: { type: 'numeric' },
    taxInclusive: boolean,
    createdAt: moment,
    heldUntil: unread(nullable(moment)),
    leftTenantAt: unread(nullable(moment)),
    endedBy: nullable(uuid),
  },
  relations: {
    site: belongsTo('Site', 'siteId'),
    employee: belongsTo('Employee', 'employeeId'),
    tenant: belongsTo('Tenant', 'tenantId'),
    approver: belongsTo('User', 'endedBy'),
  },
  indices: [
    { name: 'passes_site', columns: ['siteId', 'plateKey'] },
    { name: 'passes_employee', columns: ['employeeId'] },
  ],
  checks: checks({
    passes_holder: 'num_nonnulls("employeeId", plate) = 1',
    passes_days: '"lastDay" >= "firstDay" - 1',
  }),
});
