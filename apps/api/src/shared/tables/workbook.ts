import { type CellObject, read, SSF } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { MAX_COLUMNS, type Sheet } from './sheet';

const MAX_UNZIPPED_BYTES = 80 * 1024 * 1024;

/**
 * The same archive with nothing compressed, or undefined where it is too large. SheetJS would unzip any amount, and
 * outside the heap that the process is held to; fflate stops at the size that each file declares.
 */
export function unzipped(archive: Buffer) {
  let bytes = 0;
  const files = unzipSync(archive, {
    filter: ({ size, originalSize }) => (bytes += Math.max(size, originalSize)) <= MAX_UNZIPPED_BYTES,
  });
  return bytes > MAX_UNZIPPED_BYTES ? undefined : Buffer.from(zipSync(files, { level: 0 }).buffer);
}

/** Such as `0000000` or `"E"-000`, which show a number as an id. */
const ID_FORMAT = /^[^#.,%+]*00[^#.,%+]*$/;

/** A date comes as `2027-03-28` and an id as it is shown. Any other number comes whole, since a format may round it. */
function cellText({ v: value = '', w: shown, z: format = '', t: type }: CellObject, date1904?: boolean) {
  if (type === 'e') return shown ?? '';
  if (typeof value !== 'number') return String(value);
  if (SSF.is_date(format)) return String(SSF.format('yyyy-mm-dd', value, { date1904 }));
  if (!Number.isInteger(value)) return String(Number(value.toPrecision(15)));
  return (ID_FORMAT.test(String(format)) && shown) || String(value);
}

/** The sheets of an xlsx or xls workbook, or of HTML or XML saved as one, every cell as text. */
export function readWorkbook(content: Buffer | string): Sheet[] {
  const { SheetNames, Sheets, Workbook } = read(content, {
    type: typeof content === 'string' ? 'string' : 'buffer',
    dense: true,
    raw: true,
    cellFormula: false,
    cellHTML: false,
    // This brings the number formats, and which rows are hidden.
    cellStyles: true,
  });
  function rowText(cells: (CellObject | undefined)[] = []) {
    const width = cells.findLastIndex((cell) => cell?.v !== undefined) + 1;
    return Array.from(cells.slice(0, Math.min(width, MAX_COLUMNS + 1)), (cell) =>
      cell ? cellText(cell, Workbook?.WBProps?.date1904) : '',
    );
  }
  return SheetNames.map((name, position) => ({
    name,
    rows: Array.from(Sheets[name]?.['!data'] ?? [], rowText),
    isHidden: Boolean(Workbook?.Sheets?.[position]?.Hidden),
    isRowHidden: (index) => Boolean(Sheets[name]?.['!rows']?.[index]?.hidden),
    bareNumber(row, column) {
      const value = Sheets[name]?.['!data']?.[row]?.[column]?.v;
      return typeof value === 'number' ? String(value) : undefined;
    },
  }));
}
