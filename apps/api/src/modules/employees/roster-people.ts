import {
  employeeInput,
  type EmployeeInput,
  issueMessages,
  type RosterAnswers,
  type RosterField,
  type RowProblem,
  type Translate,
} from '@keystand/shared';
import { excerpt, type TableLine, type UploadedTable } from '../../shared/tables/read-table';
import { isBlank } from '../../shared/tables/sheet';
import { identityOf, type Named } from './roster-match';
import { readStatuses } from './roster-statuses';

/** What a spreadsheet makes of an id that it took for a quantity: 1.23457E+11 or 12,345. */
const FORMATTED_NUMBER = /^(\d([.,]\d+)?E\+\d+|\d{1,3}(,\d{3})+(\.0+)?)$/i;

/** Exports write 7.0 for a whole number. */
const cellValue = (cell = '') => cell.replace(/^(\d+)[.,]00?$/, '$1');

export interface NamedRow extends Named {
  row: number;
}

export interface ActiveRow extends NamedRow {
  person: EmployeeInput;
  bareBadge?: string;
}

export const rowProblem = ({ row, employeeCode, name }: NamedRow, cause: string): RowProblem => ({
  row,
  who: [employeeCode, name].map(excerpt).filter(Boolean).join(' · '),
  cause,
});

/**
 * A table's active and inactive people, and what is wrong with every other row. Of two different active people
 * with one badge, or with one id in one tenant, the second is the bad row.
 */
export function readPeople(
  { lines, layout, width }: UploadedTable<RosterField>,
  answers: RosterAnswers,
  tenantOf: (company: string) => string | null,
  t: Translate,
) {
  const shown = layout.employeeCode && layout.name ? lines.filter(({ isHidden }) => !isHidden) : [];
  const cellOf = ({ cells }: TableLine, field: RosterField) => cellValue(cells[layout[field] - 1]);
  const { statuses, isActive } = readStatuses(
    layout.status ? shown.map((line) => cellOf(line, 'status')) : [],
    answers.statuses,
  );
  const active = new Map<string, ActiveRow>();
  const inactive: NamedRow[] = [];
  const problems: RowProblem[] = [];
  const badgeRows = new Map<string, number>();
  const error = issueMessages(t);

  /** Gives the cause where the row cannot be taken. */
  function take(line: TableLine, named: NamedRow, typed: Record<keyof EmployeeInput, string>) {
    if (!isBlank(line.cells.slice(width))) return t('tableFile.extraCells');
    const status = cellOf(line, 'status');
    const stillWorks = !layout.status || isActive(status);
    if (stillWorks === null) return t('roster.row.status', { status: excerpt(status) });
    const number = [typed.employeeCode, typed.qrPayload].find((value) => FORMATTED_NUMBER.test(value));
    if (number) return t('roster.row.formattedNumber', { value: excerpt(number) });
    if (!stillWorks) return void inactive.push(named);

    const { data: person, error: invalid } = employeeInput.safeParse(typed, { error });
    if (!person) {
      return invalid.issues
        .map(({ path, message }) => `${t(`roster.field.${path[0] as keyof EmployeeInput}`)}: ${message}`)
        .join('. ');
    }
    const earlier = active.get(identityOf(named));
    if (earlier) {
      const isRepeat = JSON.stringify(earlier.person) === JSON.stringify(person);
      return isRepeat ? undefined : t('roster.row.codeTwice', { row: earlier.row, name: earlier.name });
    }
    const badgeRow = badgeRows.get(person.qrPayload ?? '');
    if (badgeRow) return t('roster.row.badgeTwice', { row: badgeRow });
    if (person.qrPayload) badgeRows.set(person.qrPayload, line.row);
    const bareBadge = line.bareNumber(layout.qrPayload);
    active.set(identityOf(named), { ...named, name: person.name, person, bareBadge });
  }

  for (const line of shown) {
    const cell = (field: RosterField) => cellOf(line, field);
    const employeeCode = cell('employeeCode');
    const name = `${cell('name')} ${cell('lastName')} ${cell('secondLastName')}`;
    const company = layout.company ? cell('company').replace(/\s+/g, ' ') : (answers.companyName ?? '');
    const bareCode = line.bareNumber(layout.employeeCode);
    const named = { row: line.row, employeeCode, bareCode, name, tenantId: tenantOf(company) };
    const cause = take(line, named, { employeeCode, name, company, qrPayload: cell('qrPayload') });
    if (cause) problems.push(rowProblem(named, cause));
  }
  return { active: [...active.values()], inactive, problems, statuses };
}
