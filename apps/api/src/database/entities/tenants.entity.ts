import type { Organisation, Tenant } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { amount, boolean, json, listOf, moment, nullable, primaryId, text, uuid } from '../columns';
import { checks, migrationIndexes, relationsFrom } from '../constraints';

const belongsTo = relationsFrom('tenants');

export interface TenantRow extends Tenant {
  orgId: string;
  /** Always a tenant that has not been merged itself. */
  mergedInto: string | null;
  archivedAt: string | null;
  organisation?: Organisation;
  successor?: TenantRow;
}

export const TenantEntity = new EntitySchema<TenantRow>({
  name: 'Tenant',
  tableName: 'tenants',
  columns: {
    id: primaryId,
    orgId: uuid,
    name: text,
    formerNames: listOf(text),
    email: nullable(text),
    billingName: nullable(text),
    billingAddress: nullable(text),
    taxId: nullable(text),
    siteIds: listOf(uuid),
    visitorCover: nullable(json),
    paysForEmployees: boolean,
    deskMayValidate: boolean,
    monthlyLimitMinor: nullable(amount),
    mergedInto: nullable(uuid),
    archivedAt: nullable(moment),
  },
  relations: {
    organisation: belongsTo('Organisation', 'orgId'),
    successor: belongsTo('Tenant', 'mergedInto'),
  },
  indices: [
    { name: 'tenants_renamed', columns: ['orgId'], where: `"formerNames" <> '{}'` },
    { name: 'tenants_merged', columns: ['mergedInto'], where: '"mergedInto" IS NOT NULL' },
    ...migrationIndexes('tenants_name'),
  ],
  checks: checks({ tenants_monthlyLimitMinor_check: '"monthlyLimitMinor" > 0' }),
});
