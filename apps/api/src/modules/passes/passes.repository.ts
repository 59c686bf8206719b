import { foldPlate, type HeldPass, type Pass, type PassSearch } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import type { PassRow } from '../../database/entities/passes.entity';
import { readCursor } from '../../shared/paging';
import { DATED_PASSES } from '../ledger/pass-lines.repository';
import { heldPasses } from '../vehicles/pass-stays.repository';

const PASSES = `
  SELECT pass.id, "siteId", "employeeId", "employeeName", "employeeCompany", plate, "tenantId", tenant.name AS "tenantName",
    "firstDay", "lastDay", "stoppedOn", "startsAt", "endsAt", "monthlyMinor", "taxRatePct", "taxInclusive", pass."createdAt"
  FROM (${DATED_PASSES}) pass LEFT JOIN tenants tenant ON tenant.id = "tenantId"`;

export const findPass = async (manager: EntityManager, id: string) =>
  (await manager.query<Pass[]>(`${PASSES} WHERE pass.id = $1`, [id]))[0];

const PAGE = `${PASSES}
  WHERE "siteId" = $1 AND (pass."createdAt", pass.id) < ($2, $3)
    AND (strpos(folded(plain_letters(concat_ws(' ', "employeeName", "employeeCompany", tenant.name))),
        folded(plain_letters($4))) > 0
      OR strpos("plateKey", nullif($5, '')) > 0)
  ORDER BY pass."createdAt" DESC, pass.id DESC LIMIT $6`;

export function searchPasses(
  manager: EntityManager,
  { siteId, search = '', cursor }: PassSearch,
  limit: number,
) {
  const { cursorAt, cursorId } = readCursor(cursor);
  return manager.query<Pass[]>(PAGE, [siteId, cursorAt, cursorId, search, foldPlate(search), limit]);
}

export const findHeldPasses = (manager: EntityManager, siteId: string, endingAfter: string) =>
  manager.query<HeldPass[]>(`${heldPasses('"endsAt" > $2')} ORDER BY id`, [siteId, endingAfter]);

const OVERLAPPING = `
  SELECT id, "lastDay" FROM passes
  WHERE "siteId" = $1 AND ("plateKey" = $2 OR "employeeId" = $3) AND greatest("firstDay", $4) <= least("lastDay", $5)
  ORDER BY "lastDay" DESC LIMIT 1`;

/** The last of the same holder's passes that shares a day with this one. */
export async function findOverlapping(manager: EntityManager, pass: Omit<PassRow, 'heldUntil' | 'endedBy'>) {
  const values = [pass.siteId, pass.plateKey, pass.employeeId, pass.firstDay, pass.lastDay];
  return (await manager.query<Pick<Pass, 'id' | 'lastDay'>[]>(OVERLAPPING, values))[0];
}

const LAST_MONTHS = `
  SELECT id AS "siteId", to_char($1::timestamptz AT TIME ZONE timezone - interval '1 month', 'YYYY-MM') AS month
  FROM sites WHERE id IN (SELECT "siteId" FROM passes WHERE "tenantId" IS NOT NULL)`;

/** Each site that bills passes to tenants, with the last month that has ended by its clocks. */
export const findBillingSites = (manager: EntityManager, now: string) =>
  manager.query<{ siteId: string; month: string }[]>(LAST_MONTHS, [now]);
