import { createHash } from 'node:crypto';
import {
  type BankStatementField,
  type BankStatementLayout,
  bankStatementLimits,
  type BankStatementPreview,
  type BankStatementRow,
  indexBy,
  type Translate,
} from '@keystand/shared';
import { excerpt, readTable, sampleOf, type UploadedTable } from '../../../shared/tables/read-table';
import { isBlank } from '../../../shared/tables/sheet';
import { amountReader } from './read-amount';
import { readDay, withDayCountsSpelled } from './read-day';
import { piecesOf, possibleCodes } from './references';
import { isHeadingOf, marksNoMovement, signOf, suggestColumns } from './words';

/** Money that moved. Where it went out its amount is below zero or, if that stands in another column, zero. */
interface Entry extends BankStatementRow {
  /** Every cell that could hold a reference. */
  searched: string;
  /** The bank's own reference, where it is one that tells this transfer from all others. */
  bankRef: string | undefined;
}

export interface StatementEntry extends Entry {
  /** Stands in for the bank's reference: the same in every statement that has the row. */
  fingerprint: string;
  codes: string[];
}

export interface StatementFile {
  bytes: Buffer;
  chosen: Partial<BankStatementLayout>;
  currency: string;
  /** Today, wherever on earth it is latest. */
  lastDay: string;
}

type Table = UploadedTable<BankStatementField>;

const BANK_REFERENCE = /^'?0*((?=.*\d)[1-9a-z][\w/-]{9,99})$/i;
const DATE_OR_AMOUNT = /^[-+]?\d{1,4}([-./]\d{1,4}){2}$|^[-+]?[\d.,]+[.,]\d\d?$/;

/** The nearest column of Cr and Dr to the amount. One further off speaks of the balance. */
function findDirection({ lines, layout: { amount }, outline: { columns } }: Table) {
  if (!amount || isHeadingOf('deposit', columns[amount - 1]?.heading)) return 0;
  const amounts = sampleOf(lines, amount).length;
  const found = columns
    .map((_, index) => index + 1)
    .filter(
      (column) =>
        isHeadingOf('direction', columns[column - 1]?.heading) ||
        sampleOf(lines, column).filter(signOf).length >= Math.max(1, amounts / 2),
    );
  return found.sort((a, b) => Math.abs(a - amount) - Math.abs(b - amount))[0] ?? 0;
}

/** The day comes first unless more of the dates can be read the other way. */
function findDateOrder(cells: string[], lastDay: string) {
  const dates = [...new Set(cells)];
  const [dmy = [], mdy = []] = (['dmy', 'mdy'] as const).map((order) =>
    dates.flatMap((cell) => readDay(cell, order, lastDay) ?? []),
  );
  const isDateOrderUnclear = dmy.length === mdy.length && dmy.join() !== mdy.join();
  return { likelyOrder: mdy.length > dmy.length ? 'mdy' : 'dmy', isDateOrderUnclear } as const;
}

function readEntries(
  { lines, width, dates }: Table & { dates: string[] },
  layout: BankStatementLayout,
  file: StatementFile,
  t: Translate,
) {
  const cellOf = (cells: string[], field: BankStatementField) => cells[layout[field] - 1] ?? '';
  const days = dates.map((date) => readDay(date, layout.dateOrder, file.lastDay));
  const lastDated = days.findLastIndex(Boolean);
  const amounts = lines.flatMap(({ cells }, index) => (days[index] ? cellOf(cells, 'amount') : []));
  const readAmount = amountReader(amounts, file.currency, t);
  const isSearched = (cell: string, index: number) =>
    index + 1 !== layout.amount && !DATE_OR_AMOUNT.test(cell);

  /** Gives the cause where the row cannot be read, and nothing where it is no movement. */
  function read(row: number, cells: string[], day: string | undefined, isInTable: boolean) {
    const [date, direction] = [cellOf(cells, 'date'), cellOf(cells, 'direction')];
    const amount = readAmount(cellOf(cells, 'amount'));
    if (cells.some(marksNoMovement)) return undefined;
    if (day && !isBlank(cells.slice(width))) return t('tableFile.extraCells');
    if (!amount && (!day || cells.filter(Boolean).length < 3)) return undefined;
    if (!day)
      return isInTable && typeof amount === 'number'
        ? t('bankStatement.row.date', { text: excerpt(date) })
        : undefined;
    if (typeof amount === 'string') return amount;
    const sign = direction ? signOf(direction) : 1;
    if (!sign) return t('bankStatement.row.direction', { text: excerpt(direction) });
    const searched = cells.filter(isSearched).join(' ');
    return {
      row,
      day,
      amountMinor: Math.min(amount, sign * Math.abs(amount)),
      text: cellOf(cells, 'text') || searched,
      searched,
      bankRef: BANK_REFERENCE.exec(cellOf(cells, 'reference'))?.[1],
    };
  }

  const entries: Entry[] = [];
  const problems: BankStatementPreview['problems'] = [];
  let above: Entry | undefined;
  lines.forEach(({ row, cells }, index) => {
    const [date, text] = [cellOf(cells, 'date'), cellOf(cells, 'text')];
    if (lines[index - 1]?.row !== row - 1) above = undefined;
    // Some banks carry a long text on to a row of its own, and some date only each day's first row.
    if (above && text && cells.every((cell) => cell === text || !/\d/.test(cell))) {
      above.searched = above.searched.replace(above.text, (start) => `${start} ${text}`);
      above.text += ` ${text}`;
      return;
    }
    const isInTable = lastDated < 0 || index < lastDated || /^\d+[-./]\w+[-./]\d/.test(date);
    const result = read(row, cells, date || !text ? days[index] : above?.day, isInTable);
    above = typeof result === 'object' ? result : undefined;
    if (above) entries.push(above);
    if (typeof result === 'string') problems.push({ row, cause: result });
  });
  return { entries, problems };
}

function identify(entries: Entry[]): StatementEntry[] {
  const withRef = indexBy(entries, ({ bankRef }) => [bankRef]);
  const twins = new Map<string, number>();
  return entries.map((entry) => {
    const { day, amountMinor, text, searched, bankRef } = entry;
    const content = `${day} ${amountMinor} ${piecesOf(text).join('')}`;
    twins.set(content, (twins.get(content) ?? 0) + 1);
    const hash = createHash('sha256')
      .update(`${content} ${twins.get(content)}`)
      .digest('hex');
    return Object.assign(entry, {
      bankRef: withRef(bankRef).length === 1 ? bankRef : undefined,
      fingerprint: `${day}/${hash.slice(0, 12).toUpperCase()}`,
      codes: possibleCodes(searched),
    });
  });
}

/** The money that a bank's file shows to have moved, and what is wrong with any row that should have said so. */
export function readStatement(file: StatementFile, t: Translate) {
  const { bytes, chosen, lastDay } = file;
  const table = readTable(
    { limits: bankStatementLimits, suggestColumns, needsNoAccents: true },
    bytes,
    chosen,
    t,
  );
  // On a quiet day the column of deposits is empty, and is the right one all the same.
  table.layout.amount ||=
    chosen.amount ?? suggestColumns(table.outline.columns.map(({ heading }) => heading)).amount;
  const dates = withDayCountsSpelled(table.lines.map(({ cells }) => cells[table.layout.date - 1] ?? ''));
  const { likelyOrder, isDateOrderUnclear } = findDateOrder(dates, lastDay);
  const { direction = findDirection(table), dateOrder = likelyOrder } = chosen;
  const layout = { ...table.layout, direction, dateOrder };
  const { entries, problems } =
    layout.date && layout.amount
      ? readEntries({ ...table, dates }, layout, file, t)
      : { entries: [], problems: [] };
  return { ...table.outline, layout, isDateOrderUnclear, problems, entries: identify(entries) };
}
