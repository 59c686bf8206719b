import { pipeline } from 'node:stream/promises';
import type { ExportFormat } from '@keystand/shared';
import type { Response } from 'express';
import type { Table } from './cells';
import { csvChunks } from './csv';
import { xlsxChunks } from './xlsx';

export { type Cell, cells, type Table } from './cells';

const writers = { csv: csvChunks, xlsx: xlsxChunks };

/** A table's file, a piece at a time. */
export const tableFile = (table: Table, format: ExportFormat): AsyncIterable<Buffer> =>
  writers[format](table);

/** Sends a table as a download, once the activity log has it. `name` has no extension. */
export async function sendTable(res: Response, name: string, format: ExportFormat, table: Table) {
  await res.locals.logExport?.();
  await pipeline(tableFile(table, format), res.attachment(`${name}.${format}`));
}
