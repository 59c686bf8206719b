import { searchKey } from '@keystand/shared';
import { isBlank, type TableKind } from './sheet';

export const HEADING_SEARCH_ROWS = 50;
const LONGEST_HEADING = 60;

/** The words of a comma-separated list, as they are compared. */
export const keys = (list: string) => list.split(',').map(searchKey);

export const pairs = (firsts: string, seconds: string) =>
  keys(firsts).flatMap((first) => keys(seconds).map((second) => first + second));

/** Gives a function that finds the column, from 1, of the first of some names. A remark in brackets may follow it. */
export function columnFinder(cells: string[]) {
  const headings = cells.map((cell) => cell.trim().slice(0, LONGEST_HEADING).replace('#', 'no'));
  const whole = headings.map(searchKey);
  const bare = headings.map((heading) => searchKey(heading.replace(/[[(（].*/s, '')));
  const among = (found: string[], names: string[]) =>
    found.indexOf(names.find((name) => found.includes(name)) ?? '?') + 1;
  return (names: string[]) => among(whole, names) || among(bare, names);
}

/**
 * Where the table starts under any title rows: at the row with the most headings that we know or, with
 * none, the first that is as wide as the table. Such a row with digits in it is taken for data.
 */
export function findHeadings(rows: string[][], { suggestColumns }: TableKind) {
  const start = Math.max(
    0,
    rows.findIndex((cells) => !isBlank(cells)),
  );
  const candidates = rows.slice(start, start + HEADING_SEARCH_ROWS).map((cells, index) => ({
    cells,
    row: start + index + 1,
    known: new Set(Object.values(suggestColumns(cells)).filter(Boolean)).size,
    width: cells.filter((cell) => cell.trim()).length,
  }));
  const widest = Math.max(...candidates.map(({ width }) => width));
  const first =
    candidates.filter(({ known }) => known > 1).sort((a, b) => b.known - a.known)[0] ??
    candidates.find(({ width }) => width > widest / 2);
  const { row = 1, known = 0, cells = [] } = first ?? {};
  return { row, known, isHeadings: known > 1 || !cells.some((cell) => /\d/.test(cell)) };
}
