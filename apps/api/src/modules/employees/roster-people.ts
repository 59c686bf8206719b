import {
  employeeCodeKey,
  employeeInput,
  type EmployeeInput,
  issueMessages,
  type RosterField,
  type RowProblem,
  type Translate,
} from '@keystand/shared';
import { excerpt, type UploadedTable } from '../../shared/tables/read-table';
import { isBlank } from '../../shared/tables/sheet';
import { isActive } from './roster-layout';

/** What a spreadsheet makes of an id that it took for a quantity: 1.23457E+11 or 12,345. */
const FORMATTED_NUMBER = /^(\d([.,]\d+)?E\+\d+|\d{1,3}(,\d{3})+(\.0+)?)$/i;

/** Exports write 7.0 for a whole number. */
const cellValue = (cell = '') => cell.replace(/^(\d+)[.,]00?$/, '$1');

interface Listed {
  row: number;
  person: EmployeeInput;
}

export const rowProblem = (
  row: number,
  { employeeCode, name }: Pick<EmployeeInput, 'employeeCode' | 'name'>,
  cause: string,
): RowProblem => ({ row, who: [employeeCode, name].map(excerpt).filter(Boolean).join(' · '), cause });

/**
 * The people in a table by the key of their code, the keys on its inactive rows, and what is wrong with
 * every other row. Of two different active people with one code or badge, the second is the bad row.
 */
export function readPeople({ lines, layout, width }: UploadedTable<RosterField>, t: Translate) {
  const active = new Map<string, Listed>();
  const inactiveKeys: string[] = [];
  const problems: RowProblem[] = [];
  const badgeRows = new Map<string, number>();
  const error = issueMessages(t);

  /** Gives the cause where the row cannot be taken. */
  function take(row: number, typed: Record<keyof EmployeeInput, string>, status: string) {
    const stillWorks = isActive(status);
    if (stillWorks === undefined) return t('roster.row.status', { status: excerpt(status) });
    const number = [typed.employeeCode, typed.qrPayload].find((value) => FORMATTED_NUMBER.test(value));
    if (number) return t('roster.row.formattedNumber', { value: excerpt(number) });
    if (!stillWorks) return void inactiveKeys.push(employeeCodeKey(typed.employeeCode));

    const { data: person, error: invalid } = employeeInput.safeParse(typed, { error });
    if (!person) {
      return invalid.issues
        .map(({ path, message }) => `${t(`roster.field.${path[0] as keyof EmployeeInput}`)}: ${message}`)
        .join('. ');
    }
    const key = employeeCodeKey(person.employeeCode);
    const earlier = active.get(key);
    if (earlier) {
      const isRepeat = JSON.stringify(earlier.person) === JSON.stringify(person);
      return isRepeat
        ? undefined
        : t('roster.row.codeTwice', { row: earlier.row, name: earlier.person.name });
    }
    const badgeRow = badgeRows.get(person.qrPayload ?? '');
    if (badgeRow) return t('roster.row.badgeTwice', { row: badgeRow });
    if (person.qrPayload) badgeRows.set(person.qrPayload, row);
    active.set(key, { row, person });
  }

  for (const { row, cells, isHidden } of layout.employeeCode && layout.name ? lines : []) {
    if (isHidden) continue;
    const cell = (field: RosterField) => cellValue(cells[layout[field] - 1]);
    const typed = {
      employeeCode: cell('employeeCode'),
      name: `${cell('name')} ${cell('lastName')}`,
      company: cell('company'),
      qrPayload: cell('qrPayload'),
    };
    const cause = isBlank(cells.slice(width)) ? take(row, typed, cell('status')) : t('tableFile.extraCells');
    if (cause) problems.push(rowProblem(row, typed, cause));
  }
  return { active, inactiveKeys, problems };
}
