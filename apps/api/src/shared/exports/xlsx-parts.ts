import { DAY_MS } from '@keystand/shared';
import { type Cell, cellText, type TypedCell } from './cells';

// The XML of a workbook, as ECMA-376 lays it down.

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;

/** A workbook writes what XML cannot hold as `_x0001_`, and so must escape text that looks like that. */
const escaped = (text: string) =>
  text.replace(/([&<>"])|[\p{Cc}\ufffe\uffff]|_(?=x[\da-fA-F]{4}_)/gu, (character, isMarkup) => {
    const code = character.charCodeAt(0);
    return isMarkup ? `&#${code};` : `_x${code.toString(16).padStart(4, '0')}_`;
  });

/** Style 0 is plain and 1 is bold. These follow, those for money by its number of decimals. */
const NUMBER_FORMATS = [
  'yyyy\\-mm\\-dd',
  'yyyy\\-mm\\-dd\\ hh:mm',
  '[h]:mm:ss',
  ...['', '.0', '.00', '.000', '.0000'].map((decimals) => `#,##0${decimals}`),
];
const styles = { heading: 1, day: 2, moment: 3, duration: 4, money: 5 };

const DAYS_BEFORE_1970 = 25_569;

const textContent = (text: string, style = 0) =>
  `s="${style}" t="inlineStr"><is><t>${escaped(text)}</t></is>`;
const numberContent = (value: number | string, style = 0) => `s="${style}"><v>${value}</v>`;

function typedContent({ type, text }: TypedCell) {
  switch (type) {
    case 'heading':
      return textContent(text, styles.heading);
    case 'money':
      return numberContent(text, styles.money + (text.split('.')[1]?.length ?? 0));
    case 'day':
      return numberContent(Date.parse(text) / DAY_MS + DAYS_BEFORE_1970, styles.day);
    case 'moment':
      return numberContent(Date.parse(`${text}Z`) / DAY_MS + DAYS_BEFORE_1970, styles.moment);
    case 'duration': {
      const seconds = text.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
      return numberContent((seconds * 1000) / DAY_MS, styles.duration);
    }
  }
}

function content(cell: NonNullable<Cell>) {
  if (typeof cell === 'string') return textContent(cell);
  return typeof cell === 'number' ? numberContent(cell) : typedContent(cell);
}

const columnName = (index: number): string =>
  (index < 26 ? '' : columnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

export function rowXml(row: Cell[], number: number) {
  const filled = row.map((cell, index) =>
    cell || cell === 0 ? `<c r="${columnName(index)}${number}" ${content(cell)}</c>` : '',
  );
  return `<row r="${number}">${filled.join('')}</row>`;
}

/** In characters. A column too narrow for a moment would show `####`. */
const WIDTH = { least: 18, most: 40 };

/** Opens a sheet whose columns fit these rows. */
export function sheetStart(rows: Cell[][], pinsFirstRow: boolean) {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => {
      widths[index] = Math.max(widths[index] ?? WIDTH.least, Math.min(WIDTH.most, cellText(cell).length + 4));
    });
  }
  const columns = widths.map(
    (width, index) => `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const pane = pinsFirstRow
    ? '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>'
    : '';
  return `${XML}<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">${pane}</sheetView></sheetViews>
    ${columns.length > 0 ? `<cols>${columns.join('')}</cols>` : ''}<sheetData>`;
}

export const SHEET_END = '</sheetData></worksheet>';

export const sheetPath = (number: number) => `xl/worksheets/sheet${number}.xml`;

/** A sheet's name has at most 31 characters, and none of a few. */
function sheetName(title: string, number: number) {
  const name =
    title
      .replace(/[\\/?*[\]:']/g, ' ')
      .slice(0, 26)
      .trim() || 'Keystand';
  return escaped(number > 1 ? `${name} (${number})` : name);
}

const FIRST_OWN_FORMAT = 164;

const STYLES = `${XML}<styleSheet ${MAIN}>
  <numFmts count="${NUMBER_FORMATS.length}">${NUMBER_FORMATS.map((code, index) => `<numFmt numFmtId="${FIRST_OWN_FORMAT + index}" formatCode="${code}"/>`).join('')}</numFmts>
  <fonts count="2">${['', '<b/>'].map((weight) => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`).join('')}</fonts>
  <fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
  <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
  <cellStyleXfs count="1"><xf numFmtId="0" fontId="0"/></cellStyleXfs>
  <cellXfs count="${2 + NUMBER_FORMATS.length}"><xf numFmtId="0" fontId="0" xfId="0"/><xf numFmtId="0" fontId="1" xfId="0" applyFont="1"/>${NUMBER_FORMATS.map((_, index) => `<xf numFmtId="${FIRST_OWN_FORMAT + index}" fontId="0" xfId="0" applyNumberFormat="1"/>`).join('')}</cellXfs>
  <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

interface Part {
  kind: string;
  path: string;
}

const relationships = (parts: Part[], folder = '') =>
  `${XML}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${parts
    .map(
      ({ kind, path }, index) =>
        `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${kind}" Target="${path.slice(folder.length)}"/>`,
    )
    .join('')}</Relationships>`;

/** Every file of a workbook but its sheets, by path. */
export function workbookParts(title: string, sheetCount: number) {
  const numbers = Array.from({ length: sheetCount }, (_, index) => index + 1);
  const path = 'xl/workbook.xml';
  const parts = [
    ...numbers.map((number) => ({ kind: 'worksheet', path: sheetPath(number) })),
    { kind: 'styles', path: 'xl/styles.xml' },
  ];
  const types = [{ kind: 'sheet.main', path }, ...parts].map(
    (part) =>
      `<Override PartName="/${part.path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${part.kind}+xml"/>`,
  );
  const sheets = numbers.map(
    (number) => `<sheet name="${sheetName(title, number)}" sheetId="${number}" r:id="rId${number}"/>`,
  );
  return {
    '[Content_Types].xml': `${XML}<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${types.join('')}</Types>`,
    '_rels/.rels': relationships([{ kind: 'officeDocument', path }]),
    [path]: `${XML}<workbook ${MAIN} xmlns:r="${RELATIONSHIPS}"><bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships(parts, 'xl/'),
    'xl/styles.xml': STYLES,
  };
}
