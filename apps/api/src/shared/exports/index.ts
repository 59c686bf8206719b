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

/** Sends a table as a download. `name` has no extension. */
export const sendTable = (res: Response, name: string, format: ExportFormat, table: Table) =>
  pipeline(tableFile(table, format), res.attachment(`${name}.${format}`));
