import Papa from 'papaparse';

export const gstDetails = {
  country: 'IN',
  legalName: 'Harbour Estates Private Limited',
  address: '14 Lake Road, Bengaluru, Karnataka 560001',
  taxId: '29AAACH1234F1Z5',
  serviceCode: '996743',
  taxParts: [
    { name: 'CGST', ratePct: 9 },
    { name: 'SGST', ratePct: 9 },
  ],
};

export const company = {
  name: 'Aster Analytics LLP',
  taxId: '29AABFA5678K1Z2',
  address: '2 MG Road, Bengaluru',
};

export const minorOf = (cell = '0') => Number(cell.replace('.', ''));

/** The exported register: its rows as `entries`, and each table of totals under its title. */
export async function registerOf(manager, query = {}) {
  const { text } = await manager
    .get('/reports/tax-register', { from: '2020-01-01', to: '2099-01-01', ...query })
    .expect(200);
  const rowsOf = (csv) => Papa.parse(csv, { header: true, delimiter: ',' }).data;
  const [entries, ...totals] = text.trim().split('\r\n\r\n');
  const titled = totals.map((table) => table.split(/\r\n(.*)/s)).map(([title, csv]) => [title, rowsOf(csv)]);
  return { entries: rowsOf(entries), ...Object.fromEntries(titled) };
}

/** A register's totals, named as the report's figures that they must equal. */
export function reportFiguresOf({ Totals: [totals] = [{}] }) {
  return {
    feeMinor: minorOf(totals['Taxable value']) + minorOf(totals.Rounding),
    taxMinor: minorOf(totals.Tax),
    refundedMinor: minorOf(totals.Refunded),
  };
}

/** Each series counts from 1, with no gap or repeat, in numbers that the law allows. */
export function expectConsecutive(numbers) {
  const counts = new Map();
  for (const number of numbers.toSorted()) {
    const [, series, count] = /^(?=[A-Z\d/-]{1,16}$)(.*)\/(\d+)$/.exec(number);
    counts.set(series, (counts.get(series) ?? 0) + 1);
    expect([series, Number(count)]).toEqual([series, counts.get(series)]);
  }
}
