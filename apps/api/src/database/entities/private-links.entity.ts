import { EntitySchema } from 'typeorm';
import { nullable, text, uuid } from '../columns';
import { checks, relationsFrom } from '../constraints';
import type { EmployeeRow } from './employees.entity';
import type { SiteRow } from './sites.entity';

const belongsTo = relationsFrom('private_links');

/** An employee's standing link, or the link to a site's lobby screen. */
interface PrivateLinkRow {
  secret: string;
  employeeId: string | null;
  siteId: string | null;
  employee?: EmployeeRow;
  site?: SiteRow;
}

export const PrivateLinkEntity = new EntitySchema<PrivateLinkRow>({
  name: 'PrivateLink',
  tableName: 'private_links',
  columns: { secret: { ...text, primary: true }, employeeId: nullable(uuid), siteId: nullable(uuid) },
  relations: {
    employee: belongsTo('Employee', 'employeeId', 'CASCADE'),
    site: belongsTo('Site', 'siteId', 'CASCADE'),
  },
  uniques: ['employeeId', 'siteId'].map((owner) => ({
    name: `private_links_${owner}_key`,
    columns: [owner],
  })),
  checks: checks({ private_links_owner: 'num_nonnulls("employeeId", "siteId") = 1' }),
});
