import type { TableLayout, TableOutline, Translate } from '@keystand/shared';
import { findHeadings } from './headings';
import { readSheets } from './read-sheets';
import { isBlank, refuseFile, type TableKind } from './sheet';

const SAMPLE_ROWS = 100;
const SHOWN_CHARACTERS = 60;

export interface TableLine {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
  isHidden: boolean;
  /** The number that a workbook holds in a column, however it shows it. */
  bareNumber: (column: number) => string | undefined;
}

export interface UploadedTable<Field extends string> {
  outline: TableOutline;
  layout: TableLayout<Field>;
  /** The rows under the headings that are not blank. */
  lines: TableLine[];
  /** How many cells a row can have. More mean that a separator inside a value has shifted the rest. */
  width: number;
}

export const excerpt = (cell = '') => cell.trim().slice(0, SHOWN_CHARACTERS);

/** A column's first values. */
export const sampleOf = (lines: TableLine[], column: number) =>
  lines
    .slice(0, SAMPLE_ROWS)
    .map(({ cells }) => excerpt(cells[column - 1]))
    .filter(Boolean);

/** Copying leaves marks of direction and the like. A joiner after a letter is part of some scripts' spelling. */
const INVISIBLE = /(?!(?<=[\p{L}\p{M}])\p{Join_Control})\p{Cf}/gu;

/** Exports write ="007" to keep a spreadsheet from dropping the zeros. */
const tidy = (cell: string) =>
  cell
    .replace(INVISIBLE, '')
    .trim()
    .replace(/^="(.*)"$/, '$1');

/** Finds the table in a file, taking the manager's choices and suggesting the rest. */
export function readTable<Field extends string>(
  kind: TableKind<Field>,
  bytes: Buffer,
  chosen: Partial<TableLayout<NoInfer<Field>>>,
  t: Translate,
): UploadedTable<Field> {
  const sheets = readSheets(bytes, kind, t).map((sheet) => ({
    ...sheet,
    top: findHeadings(sheet.rows, kind),
  }));
  const visible = sheets.filter(({ isHidden }) => !isHidden);
  const sheet =
    sheets[(chosen.sheet ?? 0) - 1] ?? visible.find(({ top }) => top.known > 1) ?? visible[0] ?? sheets[0];
  if (!sheet) throw refuseFile(t('tableFile.empty'));

  const headerRow = chosen.headerRow ?? (sheet.top.isHeadings ? sheet.top.row : 0);
  const firstRow = headerRow || sheet.top.row;
  const headings = sheet.rows[headerRow - 1] ?? [];
  const repeatsHeadings = (cells: string[]) => cells.every((cell, index) => cell === headings[index]);
  const lines = sheet.rows.flatMap((cells, index) =>
    index + 1 < firstRow || isBlank(cells) || repeatsHeadings(cells)
      ? []
      : [
          {
            row: index + 1,
            cells: cells.map(tidy),
            isHidden: sheet.isRowHidden?.(index) ?? false,
            bareNumber: (column: number) => sheet.bareNumber?.(index, column - 1),
          },
        ],
  );
  if (lines.length > kind.limits.rows) throw refuseFile(t('tableFile.tooLarge', { ...kind.limits }));
  if (lines.length === 0 && sheets.length === 1) throw refuseFile(t('tableFile.empty'));

  const isUsed = (index: number) => lines.some(({ cells }) => cells[index]);
  const suggested = kind.suggestColumns(headings.map((heading, index) => (isUsed(index) ? heading : '')));
  // Only text has separators: a workbook's cell beyond the headings has shifted nothing.
  const width =
    (!sheet.name && headings.length) ||
    lines.reduce((widest, { cells }) => Math.max(widest, cells.length), headings.length);
  const columns = Array.from({ length: width }, (_, index) => ({
    heading: excerpt(headings[index]),
    example: sampleOf(lines, index + 1)[0] ?? '',
  }));
  return {
    outline: { sheets: sheets.map(({ name }) => name), columns, firstRow },
    layout: { ...suggested, ...chosen, sheet: sheets.indexOf(sheet) + 1, headerRow },
    lines,
    width,
  };
}
