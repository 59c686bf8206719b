import { isUtf8 } from 'node:buffer';
import type { Translate } from '@keystand/shared';
import Papa from 'papaparse';
import { findHeadings, HEADING_SEARCH_ROWS } from './headings';
import { isBlank, MAX_COLUMNS, refuseFile, type Sheet, type TableKind } from './sheet';
import { readWorkbook, unzipped } from './workbook';

const ZIP = '504b0304';
/** Excel 97–2003 files start this way, and so do workbooks with a password. */
const COMPOUND_FILE = 'd0cf11e0';
const PDF = '25504446';
const SAMPLE_CHARACTERS = 128 * 1024;
/** A spreadsheet's full height: it may save that many lines of nothing but separators. */
const MAX_LINES = 1_048_577;

const tooLarge = ({ limits }: TableKind, t: Translate) => refuseFile(t('tableFile.tooLarge', { ...limits }));

/** Papa's own guess is misled by a title row, and by names written “Last, First”. */
function findDelimiter(text: string, kind: TableKind) {
  const start = text.slice(0, SAMPLE_CHARACTERS);
  const fit = (delimiter: string) => {
    const { data } = Papa.parse<string[]>(start, { delimiter, preview: HEADING_SEARCH_ROWS });
    return { delimiter, known: findHeadings(data, kind).known, cells: data.flat().length };
  };
  const fits = [',', ';', '\t', '|'].map(fit);
  return fits.sort((a, b) => b.known - a.known || b.cells - a.cells)[0]?.delimiter;
}

function readCsv(text: string, kind: TableKind, t: Translate): Sheet[] {
  const rows: string[][] = [];
  let filled = 0;

  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text, kind),
    newline: '\n',
    step: ({ data, errors }) => {
      rows.push(isBlank(data) ? [] : data);
      if (!isBlank(data)) filled++;
      // A quote that is left open swallows the lines after it.
      if (errors.length > 0 && data.some((cell) => cell.trim().includes('\n'))) {
        throw refuseFile(t('tableFile.openQuote', { row: rows.length }));
      }
      if (filled > kind.limits.rows + HEADING_SEARCH_ROWS || rows.length > MAX_LINES) throw tooLarge(kind, t);
    },
  });
  return [{ name: '', rows }];
}

function readByContent(bytes: Buffer, kind: TableKind, t: Translate) {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === PDF) throw refuseFile(t('tableFile.pdf'));
  if (signature === COMPOUND_FILE) return readWorkbook(bytes);
  if (signature === ZIP) {
    const workbook = unzipped(bytes);
    if (!workbook) throw tooLarge(kind, t);
    return readWorkbook(workbook);
  }
  if (bytes.includes(0) || !(kind.needsNoAccents || isUtf8(bytes))) throw refuseFile(t('tableFile.notUtf8'));
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  return /^\s*</.test(text) ? readWorkbook(text.trimStart()) : readCsv(text, kind, t);
}

/** The sheets of a workbook, or a CSV file as one sheet. The content decides which, not the name. */
export function readSheets(bytes: Buffer, kind: TableKind, t: Translate) {
  try {
    const sheets = readByContent(bytes, kind, t);
    if (sheets.some(({ rows }) => rows.some((cells) => cells.length > MAX_COLUMNS))) {
      throw refuseFile(t('tableFile.tooWide', { columns: MAX_COLUMNS }));
    }
    return sheets.filter(({ rows }) => !rows.every(isBlank));
  } catch (error) {
    throw /password/i.test(String(error)) ? refuseFile(t('tableFile.locked')) : error;
  }
}
