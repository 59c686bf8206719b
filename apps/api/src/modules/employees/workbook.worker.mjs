// Runs as a process of its own, which Node starts from a plain file: see workbook.ts.
import { once } from 'node:events';
import { Readable } from 'node:stream';
import readWorkbook from 'read-excel-file/node';
import { Parse } from 'unzipper-esm';

const MAX_UNZIPPED_BYTES = 80 * 1024 * 1024;

const [file] = await once(process, 'message');

/** Counts what really comes out, as well as what the archive declares, and keeps none of it. */
async function isTooLarge() {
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

const parseNumber = (stored) => (/^\d+$/.test(stored) ? stored : String(Number(stored)));

const cellText = (cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''));

async function readSheets() {
  const sheets = await readWorkbook(file, { parseNumber });
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(cellText)) }));
}

process.send((await isTooLarge()) ? 'tooLarge' : await readSheets());
