import type { Vehicle } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { VehicleEntity } from '../../database/entities/vehicles.entity';
import { rowJson } from '../../database/sql';

/** Validations under one limit take turns until their transactions end. */
export const lockLimit = (manager: EntityManager, tenantId: string) =>
  manager.query(`SELECT pg_advisory_xact_lock(hashtext('tenant limit'), hashtext($1))`, [tenantId]);

/** The open stays that tenant $1 covers, with those validated by a tenant that it has taken over. */
export const OPEN_STAYS = `
  SELECT * FROM vehicles
  WHERE "siteId" = ANY(ARRAY(SELECT sites.id FROM sites JOIN tenants USING ("orgId") WHERE tenants.id = $1))
    AND "handedOverAt" IS NULL
    AND validation ->> 'tenantId' = ANY(ARRAY(SELECT id::text FROM tenants WHERE id = $1 OR "mergedInto" = $1))`;

/** Its visitors' stays that ended in the month of moment $2, by each site's clocks. */
export const BILLED_VISITS = `
  SELECT vehicles.* FROM bill_lines line
  JOIN sites ON sites.id = line."siteId" JOIN vehicles ON vehicles.id = line."vehicleId"
  WHERE line."tenantId" = $1 AND line.kind = 'parking' AND validation ->> 'by' <> 'employer'
    AND line.at > $2::timestamptz - interval '32 days'
    AND date_trunc('month', line.at AT TIME ZONE timezone) = date_trunc('month', $2::timestamptz AT TIME ZONE timezone)`;

// One statement, so that a stay which ends meanwhile counts exactly once.
const COMMITMENTS = `
  SELECT count(*) AS "billedCount", coalesce(sum((validation ->> 'billedMinor')::bigint), 0) AS "billedMinor",
    ARRAY(SELECT ${rowJson(VehicleEntity, 'stay')} FROM (${OPEN_STAYS}) stay) AS open
  FROM (${BILLED_VISITS}) visit`;

/** What a tenant has been billed for its visitors in a moment's month, and the open stays that it covers. */
export async function readCommitments(manager: EntityManager, tenantId: string, at: string) {
  const [found] = await manager.query<[{ billedCount: number; billedMinor: number; open: Vehicle[] }]>(
    COMMITMENTS,
    [tenantId, at],
  );
  return found;
}
