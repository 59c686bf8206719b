import { Refusal, type TableLimits } from '@keystand/shared';

export interface Sheet {
  name: string;
  rows: string[][];
  isHidden?: boolean;
  isRowHidden?: (index: number) => boolean;
  /** The number in a cell without its format, by indexes from 0. */
  bareNumber?: (row: number, column: number) => string | undefined;
}

/** What sets one kind of uploaded table apart. */
export interface TableKind<Field extends string = string> {
  limits: TableLimits;
  /** Each field's column under these headings, counted from 1, or 0 for none. */
  suggestColumns(headings: string[]): Record<Field, number>;
  /** No word of it is stored, so it may be text whose accents are not UTF-8. */
  needsNoAccents?: boolean;
}

export const MAX_COLUMNS = 1024;

export const isBlank = (cells: string[]) => cells.every((cell) => cell.trim() === '');

export const refuseFile = (cause: string) => new Refusal('invalid', { file: cause });
