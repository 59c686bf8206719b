import { z } from 'zod';

// What every upload of a table shares: the roster and the bank statement.

export interface TableLimits {
  rows: number;
  megabytes: number;
}

export const tableUpload = ({ megabytes }: TableLimits) => ({
  field: 'file',
  maxBytes: megabytes * 1024 * 1024,
});

/** A sheet, row or column, counted from 1. Zero is none. */
export const tablePosition = z.coerce.number<number>().int().min(0).max(20_000);

export type TableLayout<Field extends string> = Record<'sheet' | 'headerRow' | Field, number>;

/** What the column picker offers. */
export const tableOutline = z.object({
  sheets: z.array(z.string()),
  columns: z.array(z.object({ heading: z.string(), example: z.string() })),
  firstRow: z.int().describe('The table’s first row, whether or not it holds headings'),
});
export type TableOutline = z.output<typeof tableOutline>;
