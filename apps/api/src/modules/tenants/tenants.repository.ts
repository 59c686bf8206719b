import { type EntityManager, IsNull, Raw } from 'typeorm';
import { TenantEntity } from '../../database/entities/tenants.entity';
import { DATED_PASSES } from '../ledger/pass-lines.repository';

/** A deleted tenant keeps its name, and comes back with it. */
export const findByName = (manager: EntityManager, orgId: string, name: string) =>
  manager.findOneBy(TenantEntity, {
    orgId,
    mergedInto: IsNull(),
    name: Raw((column) => `folded(${column}) = folded(:name)`, { name }),
  });

/** A name that a tenant takes stops meaning any that had it before. */
export const forgetFormerName = (manager: EntityManager, orgId: string, name: string) =>
  manager.query(
    `UPDATE tenants
     SET "formerNames" = ARRAY(SELECT former FROM unnest("formerNames") former WHERE folded(former) <> folded($2))
     WHERE "orgId" = $1 AND "formerNames" <> '{}' AND folded($2) IN (SELECT folded(unnest("formerNames")))`,
    [orgId, name],
  );

export async function countEmployees(manager: EntityManager, orgId: string) {
  const rows = await manager.query<{ tenantId: string | null; count: number }[]>(
    'SELECT "tenantId", count(*) FROM employees WHERE "orgId" = $1 AND "archivedAt" IS NULL GROUP BY 1',
    [orgId],
  );
  return new Map(rows.map(({ tenantId, count }) => [tenantId, count]));
}

const RUNNING_PASS = `SELECT FROM (${DATED_PASSES}) pass WHERE "tenantId" = $1 AND "endsAt" > greatest("startsAt", $2) LIMIT 1`;

export const hasRunningPass = async (manager: EntityManager, tenantId: string, now: string) =>
  (await manager.query<object[]>(RUNNING_PASS, [tenantId, now])).length > 0;
