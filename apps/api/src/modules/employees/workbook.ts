import { Readable } from 'node:stream';
import readExcelFile from 'read-excel-file/node';
import { Parse } from 'unzipper-esm';

export interface Sheet {
  name: string;
  rows: string[][];
}

const MAX_UNZIPPED_BYTES = 80 * 1024 * 1024;

/** Counts what really comes out, as well as what the archive declares, and keeps none of it. */
async function isTooLarge(file: Buffer) {
  let declared = 0;
  let unzipped = 0;
  for await (const entry of Readable.from([file]).pipe(Parse({ forceStream: true }))) {
    // The largest 32-bit size only says that the real one is stored elsewhere.
    if (entry.vars.uncompressedSize !== 0xffffffff) declared += entry.vars.uncompressedSize;
    if (declared > MAX_UNZIPPED_BYTES) return true;
    for await (const chunk of entry) {
      unzipped += chunk.length;
      if (unzipped > MAX_UNZIPPED_BYTES) return true;
    }
  }
  return false;
}

const parseNumber = (stored: string) => (/^\d+$/.test(stored) ? stored : String(Number(stored)));

const cellText = (cell: unknown) =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

/** A workbook's sheets, every cell as text. */
export async function readWorkbook(file: Buffer): Promise<Sheet[] | 'tooLarge'> {
  if (await isTooLarge(file)) return 'tooLarge';
  const sheets = await readExcelFile(file, { parseNumber });
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(cellText)) }));
}
