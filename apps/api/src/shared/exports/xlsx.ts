import { Zip, ZipDeflate } from 'fflate';
import type { Cell, Table } from './cells';
import { rowXml, SHEET_END, sheetPath, sheetStart, workbookParts } from './xlsx-parts';

const SHEET_ROWS = 1_048_576;

const isHeadings = (row: Cell[]) =>
  row.length > 1 && row.every((cell) => typeof cell === 'object' && cell?.type === 'heading');

/** Each file of a workbook, in pieces. Rows that a sheet has no room for go on the next, under the same headings. */
async function* workbookText({ title, batches }: Table, sheetRows: number): AsyncGenerator<[string, string]> {
  let start: string | undefined;
  let headings: Cell[] | undefined;
  let sheet = 1;
  let filled = 0;
  for await (const rows of batches) {
    let text = '';
    if (!start) {
      headings = rows.slice(0, 1).find(isHeadings);
      text = start = sheetStart(rows, headings !== undefined);
    }
    for (const row of rows) {
      if (filled === sheetRows) {
        yield [sheetPath(sheet++), text + SHEET_END];
        filled = 0;
        text = start + (headings ? rowXml(headings, ++filled) : '');
      }
      text += rowXml(row, ++filled);
    }
    yield [sheetPath(sheet), text];
  }
  yield [sheetPath(sheet), (start ? '' : sheetStart([], false)) + SHEET_END];
  yield* Object.entries(workbookParts(title, sheet));
}

/** A table as a workbook, zipped as it comes. SheetJS writes only what it holds whole, and History outgrows memory. */
export async function* xlsxChunks(table: Table, sheetRows = SHEET_ROWS) {
  const zipped: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    zipped.push(chunk);
  });
  let file: ZipDeflate | undefined;
  const endFile = () => file?.push(new Uint8Array(), true);

  for await (const [path, text] of workbookText(table, sheetRows)) {
    if (file?.filename !== path) {
      endFile();
      zip.add((file = new ZipDeflate(path, { level: 1 })));
    }
    file.push(new TextEncoder().encode(text));
    yield Buffer.concat(zipped.splice(0));
  }
  endFile();
  zip.end();
  yield Buffer.concat(zipped);
}
