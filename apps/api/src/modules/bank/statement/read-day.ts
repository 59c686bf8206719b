import { asciiDigits, type BankStatementLayout, searchKey, shiftDay } from '@keystand/shared';

const MONTHS = new Map(
  'JAN ENE,FEB FEV,MAR MRZ MR,APR ABR,MAY MAI,JUN,JUL,AUG AGO,SEP SET,OCT OKT OUT,NOV,DEC DIC DEZ'
    .split(',')
    .flatMap((names, index) => names.split(' ').map((name) => [name, String(index + 1)])),
);

const TIME = /(?:(?<=\d)T|[\s,-]+)\d\d?:\d\d.*/s;

type Order = BankStatementLayout['dateOrder'];

const DAY_COUNT = /^[45]\d{4}(\.\d+)?$/;

/** A workbook's dates that have lost their format are counts of days. Under other dates, such a number is a balance. */
export const withDayCountsSpelled = (column: string[]) =>
  DAY_COUNT.test(column.find((cell) => /\d/.test(cell)) ?? '')
    ? column.map((cell) => (DAY_COUNT.test(cell) ? shiftDay('1899-12-30', parseInt(cell)) : cell))
    : column;

/** The day, the month and any year. */
function partsOf(text: string, order: Order) {
  const [, year, month, day] = /^(\d{4})[-./]?(\d\d?)[-./]?(\d\d?)$/.exec(text) ?? [];
  if (year) return text.length >= 8 ? [day, month, year] : [];

  const [first, second, third] = text.match(/\d+/g) ?? [];
  if (/^(\d\d?[-./ ]\d\d?[-./ ](\d\d){1,2}|\d\d\/\d\d)$/.test(text))
    return order === 'dmy' ? [first, second, third] : [second, first, third];

  // A weekday may come first, and Tuesday in Spanish starts as March does.
  const named = text
    .match(/[\p{L}\ufffd]+/gu)
    ?.flatMap((word) => MONTHS.get(searchKey(word).slice(0, 3)) ?? []);
  if (third) return [];
  return first?.length === 4 ? [second, named?.at(-1), first] : [first, named?.at(-1), second];
}

/** A date as a bank writes it, as `2027-03-28`. It is undefined if there is no such day up to `lastDay`. */
export function readDay(cell: string, order: Order, lastDay: string) {
  const [day, month, year] = partsOf(asciiDigits(cell).replace(TIME, ''), order);
  if (!day || !month) return undefined;
  const inYear = `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const latestYear = Number(lastDay.slice(0, 4)) - Number(inYear > lastDay.slice(5));
  const read = `${year?.padStart(4, '20') ?? latestYear}-${inYear}`;
  const exists = new Date(read).toJSON()?.startsWith(read);
  return exists && read >= '2000' && read <= lastDay ? read : undefined;
}
