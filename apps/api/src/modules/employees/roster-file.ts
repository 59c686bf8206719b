import { isUtf8 } from 'node:buffer';
import { Refusal, rosterLimits, type Translate } from '@keystand/shared';
import Papa from 'papaparse';
import { findHeadings, HEADING_SEARCH_ROWS, isBlank } from './roster-layout';
import { readWorkbook, type Sheet } from './workbook';

const ZIP = '504b0304';
/** Excel 97–2003 files start this way, and so do workbooks with a password. */
const COMPOUND_FILE = 'd0cf11e0';
const SAMPLE_CHARACTERS = 128 * 1024;
/** A spreadsheet's full height: it may save that many lines of nothing but separators. */
const MAX_LINES = 1_048_577;
const MAX_COLUMNS = 1024;

export const refuseFile = (cause: string) => new Refusal('invalid', { file: cause });

/** Papa's own guess is misled by a title row, and by names written “Last, First”. */
function findDelimiter(text: string) {
  const start = text.slice(0, SAMPLE_CHARACTERS);
  const fit = (delimiter: string) => {
    const { data } = Papa.parse<string[]>(start, { delimiter, preview: HEADING_SEARCH_ROWS });
    return { delimiter, known: findHeadings(data).known, cells: data.flat().length };
  };
  const fits = [',', ';', '\t', '|'].map(fit);
  return fits.sort((a, b) => b.known - a.known || b.cells - a.cells)[0]?.delimiter;
}

function readCsv(bytes: Buffer, t: Translate) {
  if (!isUtf8(bytes) || bytes.includes(0)) throw refuseFile(t('roster.file.notUtf8'));
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  const rows: string[][] = [];
  let filled = 0;

  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    newline: '\n',
    step: ({ data, errors }) => {
      rows.push(isBlank(data) ? [] : data);
      if (!isBlank(data)) filled++;
      // A quote that is left open swallows the lines after it.
      if (errors.length > 0 && data.some((cell) => cell.trim().includes('\n'))) {
        throw refuseFile(t('roster.file.openQuote', { row: rows.length }));
      }
      if (filled > rosterLimits.rows + HEADING_SEARCH_ROWS || rows.length > MAX_LINES) {
        throw refuseFile(t('roster.file.tooLarge', rosterLimits));
      }
    },
  });
  return [{ name: '', rows }];
}

/** The sheets of an xlsx workbook, or a CSV file as one sheet. The content decides which, not the name. */
export async function readSheets(bytes: Buffer, t: Translate): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE) throw refuseFile(t('roster.file.legacy'));
  const sheets = signature === ZIP ? await readWorkbook(bytes) : readCsv(bytes, t);
  if (sheets === 'tooLarge') throw refuseFile(t('roster.file.tooLarge', rosterLimits));
  if (sheets.some(({ rows }) => rows.some((cells) => cells.length > MAX_COLUMNS))) {
    throw refuseFile(t('roster.file.tooWide', { columns: MAX_COLUMNS }));
  }
  return sheets.filter(({ rows }) => !rows.every(isBlank));
}
