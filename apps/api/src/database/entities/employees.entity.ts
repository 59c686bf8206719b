import type { Employee, Organisation } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { boolean, moment, nullable, primaryId, text, uuid } from '../columns';
import { migrationIndexes, relationsFrom } from '../constraints';
import type { TenantRow } from './tenants.entity';

const belongsTo = relationsFrom('employees');

/** A deleted employee is only archived: a phone may still hold a claim that names them. */
export interface EmployeeRow extends Employee {
  archivedAt: string | null;
  organisation?: Organisation;
  tenant?: TenantRow | null;
}

// The database keeps two more columns by itself: `searchText` and `revision`. It also sets `tenantId` whenever
// `company` is written, adding the tenant if it is new.
export const EmployeeEntity = new EntitySchema<EmployeeRow>({
  name: 'Employee',
  tableName: 'employees',
  columns: {
    id: primaryId,
    orgId: uuid,
    employeeCode: text,
    name: text,
    company: text,
    tenantId: nullable(uuid),
    qrPayload: text,
    verified: boolean,
    archivedAt: nullable(moment),
  },
  relations: { organisation: belongsTo('Organisation', 'orgId'), tenant: belongsTo('Tenant', 'tenantId') },
  indices: [
    { name: 'employees_tenant', columns: ['tenantId'] },
    ...migrationIndexes(
      'employees_code',
      'employees_former',
      'employees_badge',
      'employees_by_name',
      'employees_revision',
    ),
  ],
});
