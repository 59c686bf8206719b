import { employeeCodeKey, indexBy, type RowProblem, type Translate } from '@keystand/shared';
import type { EmployeeRow } from '../../database/entities/employees.entity';
import { employeeFinder, knownBy } from './roster-match';
import { type ActiveRow, type NamedRow, rowProblem } from './roster-people';
import { isSameName } from './same-name';

/** Which employee each active row is, if any, and whom the inactive rows remove. */
export function pairRows(
  current: EmployeeRow[],
  { active, inactive }: { active: ActiveRow[]; inactive: NamedRow[] },
  takesMoves: boolean,
  t: Translate,
) {
  const find = employeeFinder(current);
  // A row speaks for its company or, with none, for the employer of whoever has its id and name.
  const spokenFor = new Set(
    [...active, ...inactive].flatMap(
      (row) =>
        row.tenantId ??
        find.candidates(row).flatMap((known) => (isSameName(row, known) ? known.tenantId : [])),
    ),
  );
  const rules = knownBy((tenantId) => spokenFor.has(tenantId));

  const paired = new Map<NamedRow, EmployeeRow>();
  const staying = new Set<EmployeeRow>();
  let movable = 0;
  // Past the rules, only someone of another tenant still has this id and name.
  const matches = active.map((row) => ({ row, ...find.match(row, [...rules, isSameName]) }));
  for (const { row, employee, rank } of matches.sort((a, b) => a.rank - b.rank)) {
    if (!employee || staying.has(employee)) continue;
    const isMove = rank === rules.length;
    if (isMove) movable++;
    if (isMove && !takesMoves) continue;
    paired.set(row, employee);
    staying.add(employee);
  }

  const problems: RowProblem[] = [];
  const listedWith = indexBy(active, (row) => (row.tenantId ? [employeeCodeKey(row.employeeCode)] : []));
  /** With no company, a row that is nobody for sure might still be anyone who has its id. */
  function isStranger(row: NamedRow) {
    if (row.tenantId) return true;
    const holder = find.holders(row)[0] ?? listedWith(employeeCodeKey(row.employeeCode))[0]?.person;
    if (!holder?.company) return true;
    problems.push(rowProblem(row, t('roster.row.whose', { name: holder.name, company: holder.company })));
    return false;
  }

  // HR systems give an id out again, so an inactive row says nothing about someone whom an active row has.
  const gone = inactive
    .map((row) => ({ row, employee: find.match(row, rules).employee }))
    .filter(({ row, employee }) => employee || isStranger(row));
  const leavers = new Set(
    gone.flatMap(({ employee }) => (employee && !staying.has(employee) ? employee : [])),
  );
  const listed = active
    .map((row) => ({ row, employee: paired.get(row) }))
    .filter(({ row, employee }) => employee || isStranger(row));
  return { listed, leavers, leftOut: gone.length - leavers.size, movable, problems };
}
