import {
  employeeCodeKey,
  type EmployeeInput,
  type RosterChanges,
  type RosterLayout,
  type RosterPreview,
  type Translate,
} from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { selectList } from '../../database/sql';
import type { Context } from '../../shared/context';
import { draftEmployee } from './draft-employee';
import { EmployeeEntity, type EmployeeRow } from './employees.entity';
import { changeEmployees } from './employees.service';
import { inTurns } from './in-turns';
import { readPeople, rowProblem } from './roster-people';
import { readTable } from './roster-table';

const EXAMPLES = 3;
const OF_ORGANISATION = `SELECT ${selectList(EmployeeEntity, 'employee')} FROM employees employee WHERE "orgId" = $1`;
const WITH_CODES = 'upper("employeeCode") IN (SELECT upper(unnest($2::text[])))';

const byCode = (rows: EmployeeRow[]) => new Map(rows.map((row) => [employeeCodeKey(row.employeeCode), row]));

/** An employee with a roster's details. A blank cell erases nothing, and being listed verifies them. */
const merged = (known: EmployeeRow, person: EmployeeInput): EmployeeRow => ({
  ...known,
  employeeCode: person.employeeCode,
  name: person.name,
  company: person.company || known.company,
  qrPayload: person.qrPayload ?? known.qrPayload,
  verified: true,
  archivedAt: null,
});

const isUpToDate = (known: EmployeeRow, person: EmployeeInput) =>
  JSON.stringify(merged(known, person)) === JSON.stringify(known);

export async function previewRoster(
  { db }: Context,
  orgId: string,
  { bytes, chosen }: { bytes: Buffer; chosen: Partial<RosterLayout> },
  t: Translate,
): Promise<RosterPreview> {
  const table = await readTable(bytes, chosen, t);
  const { active, inactiveKeys, problems } = await readPeople(table, t);
  const current = await db.query<EmployeeRow[]>(`${OF_ORGANISATION} AND "archivedAt" IS NULL`, [orgId]);
  const known = byCode(current);

  // HR systems give an id out again, so an inactive row says nothing about a code that an active row has.
  const leavers = new Set(inactiveKeys.flatMap((key) => (active.has(key) ? [] : (known.get(key) ?? []))));
  const holders = new Map(current.filter((row) => !leavers.has(row)).map((row) => [row.qrPayload, row]));
  const counts = {
    added: 0,
    updated: 0,
    unchanged: 0,
    removed: leavers.size,
    inactive: inactiveKeys.length - leavers.size,
  };
  const people: EmployeeInput[] = [];
  for await (const turn of inTurns([...active])) {
    for (const [key, { row, person }] of turn) {
      const employee = known.get(key);
      const holder = holders.get(person.qrPayload ?? '');
      if (holder && holder !== employee) {
        const { name, employeeCode } = holder;
        problems.push(rowProblem(row, person, t('roster.row.badgeTaken', { name, employeeCode })));
      } else if (employee && isUpToDate(employee, person)) {
        counts.unchanged++;
      } else {
        counts[employee ? 'updated' : 'added']++;
        people.push(person);
      }
    }
  }

  const { lines, width, ...shape } = table;
  return {
    ...shape,
    counts,
    examples: [...active.values()].slice(0, EXAMPLES).map(({ person }) => person),
    problems: problems.sort((a, b) => a.row - b.row),
    changes: { people, leavers: [...leavers].map(({ employeeCode }) => employeeCode) },
  };
}

/**
 * The employees that these people are. Someone who was deleted and is listed again under the same code and
 * name is the same employee, and keeps their printed badge unless it has passed to another.
 */
async function findListed(manager: EntityManager, orgId: string, people: EmployeeInput[]) {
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

export const applyRoster = (context: Context, orgId: string, { people, leavers }: RosterChanges) =>
  changeEmployees(context, orgId, async (manager) => {
    await manager.query(
      `UPDATE employees SET "archivedAt" = $3 WHERE "orgId" = $1 AND "archivedAt" IS NULL AND ${WITH_CODES}`,
      [orgId, leavers, context.clock.now()],
    );
    const known = await findListed(manager, orgId, people);
    const rows = people.flatMap((person) => {
      const employee = known.get(employeeCodeKey(person.employeeCode));
      if (!employee) return draftEmployee(orgId, person);
      return isUpToDate(employee, person) ? [] : merged(employee, person);
    });
    await manager.query(
      `INSERT INTO employees (id, "orgId", "employeeCode", name, company, "qrPayload", verified)
       SELECT id, "orgId", "employeeCode", name, company, "qrPayload", verified
       FROM json_populate_recordset(NULL::employees, $1)
       ON CONFLICT (id) DO UPDATE SET ("employeeCode", name, company, "qrPayload", verified, "archivedAt") =
         (excluded."employeeCode", excluded.name, excluded.company, excluded."qrPayload", excluded.verified, NULL)`,
      [JSON.stringify([...byCode(rows).values()])],
    );
    return null;
  });
