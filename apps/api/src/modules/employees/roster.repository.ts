import type { EmployeeInput } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { EmployeeEntity, type EmployeeRow } from '../../database/entities/employees.entity';
import { selectList } from '../../database/sql';
import { byCode } from './roster-merge';

const OF_ORGANISATION = `SELECT ${selectList(EmployeeEntity, 'employee')} FROM employees employee WHERE "orgId" = $1`;
const WITH_CODES = 'upper("employeeCode") IN (SELECT upper(unnest($2::text[])))';

/**
 * The employees that these people are. Someone who was deleted and is listed again under the same code and
 * name is the same employee, and keeps their printed badge unless it has passed to another.
 */
export async function findListed(manager: EntityManager, orgId: string, people: EmployeeInput[]) {
  const rows = await manager.query<EmployeeRow[]>(
    `(${OF_ORGANISATION} AND "archivedAt" IS NOT NULL
        AND ("employeeCode", name) IN (SELECT * FROM unnest($2::text[], $3::text[]))
        AND "qrPayload" <> ALL ($4)
        AND NOT EXISTS (SELECT FROM employees holder WHERE holder."orgId" = $1 AND holder."archivedAt" IS NULL
          AND md5(holder."qrPayload") = md5(employee."qrPayload")))
     UNION ALL (${OF_ORGANISATION} AND "archivedAt" IS NULL AND ${WITH_CODES})
     ORDER BY "archivedAt" NULLS LAST`,
    [
      orgId,
      people.map(({ employeeCode }) => employeeCode),
      people.map(({ name }) => name),
      people.flatMap(({ qrPayload }) => qrPayload ?? []),
    ],
  );
  return byCode(rows);
}

export async function archiveLeavers(manager: EntityManager, orgId: string, codes: string[], now: string) {
  await manager.query(
    `UPDATE employees SET "archivedAt" = $3 WHERE "orgId" = $1 AND "archivedAt" IS NULL AND ${WITH_CODES}`,
    [orgId, codes, now],
  );
}

export async function upsertEmployees(manager: EntityManager, rows: EmployeeRow[]) {
  await manager.query(
    `INSERT INTO employees (id, "orgId", "employeeCode", name, company, "qrPayload", verified)
     SELECT id, "orgId", "employeeCode", name, company, "qrPayload", verified
     FROM json_populate_recordset(NULL::employees, $1)
     ON CONFLICT (id) DO UPDATE SET ("employeeCode", name, company, "qrPayload", verified, "archivedAt") =
       (excluded."employeeCode", excluded.name, excluded.company, excluded."qrPayload", excluded.verified, NULL)`,
    [JSON.stringify(rows)],
  );
}
