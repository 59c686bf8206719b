import {
  type AffectedEmployee,
  type EmployeeDetails,
  type RosterChanges,
  type RosterPreview,
  translator,
} from '@keystand/shared';
import type { EmployeeRow } from '../../database/entities/employees.entity';
import { readRoster } from './roster-layout';
import { tenantFinder } from './roster-match';
import { isUpToDate, merged } from './roster-merge';
import { pairRows } from './roster-pairing';
import { type ActiveRow, readPeople, rowProblem } from './roster-people';
import type { RosterUpload } from './roster-process';

const EXAMPLES = 3;

const detailsOf = ({ employeeCode, name, company }: EmployeeDetails) => ({ employeeCode, name, company });

/** Holds a file against an organisation's current employees. */
export function compareRoster(
  current: EmployeeRow[],
  { bytes, chosen, tenants, language }: RosterUpload,
): RosterPreview {
  const t = translator(language);
  const { companyName, statuses, moves = true, ...columns } = chosen;
  const tenantOf = tenantFinder(tenants);
  const table = readRoster(bytes, columns, t);
  const read = readPeople(table, { companyName, statuses }, tenantOf, t);
  const { listed, leavers, leftOut, movable, problems } = pairRows(current, read, moves, t);

  /** Another name for their tenant is no change, and nor is a badge that the workbook only shows with zeros. */
  const asKnown = ({ person, tenantId, bareBadge }: ActiveRow, known: EmployeeRow) => ({
    ...person,
    company:
      tenantId === known.tenantId && tenantId === tenantOf(known.company) ? known.company : person.company,
    qrPayload: bareBadge === known.qrPayload ? null : person.qrPayload,
  });

  const badgeHolders = new Map(current.filter((row) => !leavers.has(row)).map((row) => [row.qrPayload, row]));
  const counts = { added: 0, updated: 0, unchanged: 0, removed: leavers.size, inactive: leftOut };
  const people: RosterChanges['people'] = [];
  const affected = [...leavers].map((leaver): AffectedEmployee => ({
    outcome: 'removed',
    was: detailsOf(leaver),
    now: null,
    replacesBadge: false,
  }));
  for (const { row, employee } of listed) {
    const person = employee ? asKnown(row, employee) : row.person;
    const holder = badgeHolders.get(person.qrPayload ?? '');
    if (holder && holder !== employee) {
      const known = [holder.employeeCode, holder.company].filter(Boolean).join(' · ');
      problems.push(rowProblem(row, t('roster.row.badgeTaken', { name: holder.name, known })));
    } else if (!employee) {
      counts.added++;
      people.push({ ...person, id: null });
    } else if (isUpToDate(employee, person)) {
      counts.unchanged++;
    } else {
      counts.updated++;
      people.push({ ...person, id: employee.id });
      const after = merged(employee, person);
      affected.push({
        outcome:
          row.tenantId && employee.tenantId && row.tenantId !== employee.tenantId ? 'moved' : 'updated',
        was: detailsOf(employee),
        now: detailsOf(after),
        replacesBadge: after.qrPayload !== employee.qrPayload,
      });
    }
  }

  return {
    ...table.outline,
    layout: table.layout,
    hiddenRows: table.lines.filter(({ isHidden }) => isHidden).length,
    statuses: read.statuses,
    movable,
    counts,
    examples: read.active.slice(0, EXAMPLES).map(({ person }) => person),
    affected,
    problems: [...read.problems, ...problems].sort((a, b) => a.row - b.row),
    changes: { people, leavers: [...leavers].map(({ id }) => id) },
  };
}
