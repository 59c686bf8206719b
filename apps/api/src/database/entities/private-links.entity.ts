import { EntitySchema } from 'typeorm';
import { nullable, text, uuid } from '../columns';
import { checks, relationsFrom } from '../constraints';
import type { EmployeeRow } from './employees.entity';
import type { SiteRow } from './sites.entity';
import type { TenantRow } from './tenants.entity';

const belongsTo = relationsFrom('private_links');

/** An employee's standing link, or the link to a site's lobby screen or a tenant's reception page. */
interface PrivateLinkRow {
  secret: string;
  employeeId: string | null;
  siteId: string | null;
  tenantId: string | null;
  employee?: EmployeeRow;
  site?: SiteRow;
  tenant?: TenantRow;
}

export const PrivateLinkEntity = new EntitySchema<PrivateLinkRow>({
  name: 'PrivateLink',
  tableName: 'private_links',
  columns: {
    secret: { ...text, primary: true },
    employeeId: nullable(uuid),
    siteId: nullable(uuid),
    tenantId: nullable(uuid),
  },
  relations: {
    employee: belongsTo('Employee', 'employeeId', 'CASCADE'),
    site: belongsTo('Site', 'siteId', 'CASCADE'),
    tenant: belongsTo('Tenant', 'tenantId', 'CASCADE'),
  },
  uniques: ['employeeId', 'siteId', 'tenantId'].map((owner) => ({
    name: `private_links_${owner}_key`,
    columns: [owner],
  })),
  checks: checks({ private_links_owner: 'num_nonnulls("employeeId", "siteId", "tenantId") = 1' }),
});
