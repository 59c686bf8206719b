// Runs in a worker thread, which Node starts from a plain file: see workbook.ts.
import { Readable } from 'node:stream';
import { parentPort, workerData } from 'node:worker_threads';
import readWorkbook from 'read-excel-file/node';
import { Parse } from 'unzipper-esm';

const { bytes, maxUnzippedBytes } = workerData;
const file = Buffer.from(bytes);

/** Counts what really comes out, as well as what the archive declares, and keeps none of it. */
async function isTooLarge() {
  let declared = 0;
  let unzipped = 0;
  for await (const entry of Readable.from([file]).pipe(Parse({ forceStream: true }))) {
    // The largest 32-bit size only says that the real one is stored elsewhere.
    if (entry.vars.uncompressedSize !== 0xffffffff) declared += entry.vars.uncompressedSize;
    if (declared > maxUnzippedBytes) return true;
    for await (const chunk of entry) {
      unzipped += chunk.length;
      if (unzipped > maxUnzippedBytes) return true;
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

parentPort.postMessage((await isTooLarge()) ? null : await readSheets());
