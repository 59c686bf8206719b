import Papa from 'papaparse';
import { cellText, type Table } from './cells';

/** Starts a file, so that spreadsheets read it as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** What a spreadsheet would run. A negative number is no formula. */
const FORMULA = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** A table as CSV, in which a leading apostrophe keeps a would-be formula as text. */
export async function* csvChunks({ batches }: Table) {
  yield Buffer.from(BYTE_ORDER_MARK);
  for await (const rows of batches) {
    const texts = rows.map((row) => row.map(cellText));
    if (texts.length > 0) yield Buffer.from(`${Papa.unparse(texts, { escapeFormulae: FORMULA })}\r\n`);
  }
}
