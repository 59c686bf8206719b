import Papa from 'papaparse';

/** Starts a file, so that spreadsheets read it as UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';

/** What a spreadsheet would run. A negative number is no formula. */
const FORMULA = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** Rows of CSV, in which a leading apostrophe keeps a would-be formula as text. */
export const csvLines = (rows: unknown[][]) =>
  rows.length > 0 ? `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n` : '';
