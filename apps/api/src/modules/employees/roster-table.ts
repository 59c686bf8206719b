import { type RosterLayout, rosterLimits, type RosterPreview, type Translate } from '@keystand/shared';
import { readSheets, refuseFile } from './roster-file';
import { findHeadings, isActive, isBlank, suggestColumns } from './roster-layout';

const SAMPLE_ROWS = 100;
const SHOWN_CHARACTERS = 60;

export interface RosterTable extends Pick<RosterPreview, 'sheets' | 'columns' | 'layout' | 'firstRow'> {
  /** The rows that should hold people, numbered as a spreadsheet numbers them. */
  lines: { row: number; cells: string[] }[];
  /** How many cells a row can have. More mean that a separator inside a value has shifted the rest. */
  width: number;
}

export const excerpt = (cell = '') => cell.trim().slice(0, SHOWN_CHARACTERS);

/** Finds the table in a file, taking the manager's choices and suggesting the rest. */
export async function readTable(
  bytes: Buffer,
  chosen: Partial<RosterLayout>,
  t: Translate,
): Promise<RosterTable> {
  const sheets = (await readSheets(bytes, t)).map((sheet) => ({ ...sheet, top: findHeadings(sheet.rows) }));
  const sheet = sheets[(chosen.sheet ?? 0) - 1] ?? sheets.find(({ top }) => top.known > 1) ?? sheets[0];
  if (!sheet) throw refuseFile(t('roster.file.empty'));

  const headerRow = chosen.headerRow ?? (sheet.top.isHeadings ? sheet.top.row : 0);
  const firstRow = headerRow || sheet.top.row;
  const headings = sheet.rows[headerRow - 1] ?? [];
  const repeatsHeadings = (cells: string[]) => cells.every((cell, index) => cell === headings[index]);
  const lines = sheet.rows.flatMap((cells, index) =>
    index + 1 < firstRow || isBlank(cells) || repeatsHeadings(cells) ? [] : [{ row: index + 1, cells }],
  );
  if (lines.length > rosterLimits.rows) throw refuseFile(t('roster.file.tooLarge', rosterLimits));
  if (lines.length === 0 && sheets.length === 1) throw refuseFile(t('roster.file.empty'));

  const sample = lines.slice(0, SAMPLE_ROWS).map(({ cells }) => cells);
  const valuesIn = (column: number) => sample.map((cells) => excerpt(cells[column - 1])).filter(Boolean);
  const isUsed = (index: number) => lines.some(({ cells }) => cells[index]?.trim());
  const suggested = suggestColumns(headings.map((heading, index) => (isUsed(index) ? heading : '')));
  // “Status” and “Estado” also head columns of contract types and provinces.
  const statuses = valuesIn(suggested.status);
  if (statuses.length > 0 && statuses.every((value) => isActive(value) === undefined)) suggested.status = 0;

  const width = headings.length || Math.max(0, ...sample.map((cells) => cells.length));
  return {
    sheets: sheets.map(({ name }) => name),
    columns: Array.from({ length: width }, (_, index) => ({
      heading: excerpt(headings[index]),
      example: valuesIn(index + 1)[0] ?? '',
    })),
    layout: { ...suggested, ...chosen, sheet: sheets.indexOf(sheet) + 1, headerRow },
    firstRow,
    lines,
    width,
  };
}
