import type { EmployeeInput, RosterLayout, RosterPreview, Translate } from '@keystand/shared';
import type { EmployeeRow } from '../../database/entities/employees.entity';
import { readRoster } from './roster-layout';
import { byCode, isUpToDate } from './roster-merge';
import { readPeople, rowProblem } from './roster-people';

const EXAMPLES = 3;

/** Holds a file against an organisation's current employees. */
export function compareRoster(
  current: EmployeeRow[],
  bytes: Buffer,
  chosen: Partial<RosterLayout>,
  t: Translate,
): RosterPreview {
  const table = readRoster(bytes, chosen, t);
  const { active, inactiveKeys, problems } = readPeople(table, t);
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
  for (const [key, { row, person }] of active) {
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

  return {
    ...table.outline,
    layout: table.layout,
    hiddenRows: table.lines.filter(({ isHidden }) => isHidden).length,
    counts,
    examples: [...active.values()].slice(0, EXAMPLES).map(({ person }) => person),
    problems: problems.sort((a, b) => a.row - b.row),
    changes: { people, leavers: [...leavers].map(({ employeeCode }) => employeeCode) },
  };
}
