import { decimalAmount } from '@keystand/shared';

/** A value as CSV writes it, and what a workbook should take it for. */
export interface TypedCell {
  type: 'heading' | 'money' | 'day' | 'moment' | 'duration';
  text: string;
}

/** A string is always text, whatever it looks like. */
export type Cell = string | number | TypedCell | null | undefined;

export interface Table {
  /** Names the workbook's sheet. */
  title: string;
  /** The rows, some at a time. Each batch is sent before the next is asked for. */
  batches: Iterable<Cell[][]> | AsyncIterable<Cell[][]>;
}

export const cells = {
  heading: (text: string): TypedCell => ({ type: 'heading', text }),
  money: (amountMinor: number, currency: string): TypedCell => ({
    type: 'money',
    text: decimalAmount(amountMinor, currency),
  }),
  /** From `2027-03-28`. */
  day: (text: string): TypedCell => ({ type: 'day', text }),
  /** From `2027-03-28 02:20`, by the site's clocks: a spreadsheet knows no time zones. */
  moment: (text: string): TypedCell => ({ type: 'moment', text }),
  duration: (seconds: number): TypedCell => ({
    type: 'duration',
    text: `${Math.floor(seconds / 3600)}${new Date(seconds * 1000).toISOString().slice(13, 19)}`,
  }),
};

export const cellText = (cell: Cell) => String((typeof cell === 'object' ? cell?.text : cell) ?? '');
