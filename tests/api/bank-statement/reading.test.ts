import { translator } from '@keystand/shared';
import { readStatement } from '../../../apps/api/src/modules/bank/statement/read-statement';
import { keyFinder, matchKey } from '../../../apps/api/src/modules/bank/statement/references';
import { banks, CODE, UTR } from './banks';

const read = (file, currency = 'INR', chosen = {}) =>
  readStatement({ bytes: Buffer.from(file), chosen, currency, lastDay: '2027-12-30' }, translator('en'));
const depositsIn = ({ entries }) =>
  entries.filter(({ amountMinor }) => amountMinor > 0).sort((a, b) => a.day.localeCompare(b.day));

test.each(banks)('%s gives its two deposits, and nothing else', (_name, currency, file, references) => {
  const statement = read(file, currency);
  const deposits = depositsIn(statement);
  expect(statement.problems).toEqual([]);
  expect(deposits).toMatchObject([
    { day: '2027-01-04', amountMinor: 121_050 },
    { day: '2027-01-13', amountMinor: 12_345_600 },
  ]);
  const [{ codes, searched }] = deposits;
  expect([...codes.filter((code) => code === CODE), ...keyFinder([UTR])(searched)]).toEqual(references);
});

describe('dates', () => {
  const daysOf = (dates, chosen = {}) => {
    const { entries, isDateOrderUnclear } = read(`Date;Amount\n${dates.join(';5\n')};5`, 'INR', chosen);
    return [entries.map(({ day }) => day), isDateOrderUnclear];
  };

  test('put the day first, and the manager is asked where they could be read either way', () => {
    expect(daysOf(['01/02/2027'])).toEqual([['2027-02-01'], true]);
    expect(daysOf(['01/02/2027'], { dateOrder: 'mdy' })).toEqual([['2027-01-02'], true]);
  });

  test('put the month first where one of them shows it', () => {
    expect(daysOf(['1/2/27', '1/13/27 9:05 PM'])).toEqual([['2027-01-02', '2027-01-13'], false]);
  });

  test.each([
    '2027-03-04',
    '2027/3/4',
    '20270304',
    '46450.5',
    '2027-03-04T23:30:00+05:30',
    'March 4, 2027',
    '4. März 2027',
    '04MAR27',
  ])('may be written %s', (date) => expect(daysOf([date])).toEqual([['2027-03-04'], false]));
});

test.each([
  ['INR', ['1,234', '12.10', '(5.00)', '5.00-', '₹ 500/-'], [123_400, 1210, -500, -500, 50_000]],
  ['EUR', ['1.234', '12,1', '1 234,56', '7,00 S', '7,00 H'], [123_400, 1210, 123_456, -700, 700]],
  ['CLP', ['$1.234', '1.234.567'], [1234, 1_234_567]],
  ['KWD', ['1.234', '1,234.500'], [1234, 1_234_500]],
])('amounts in %s: %j', (currency, amounts, expected) => {
  const { entries } = read(
    `Date;Amount\n${amounts.map((amount) => `2027-03-04;${amount}`).join('\n')}`,
    currency,
  );
  expect(entries.map(({ amountMinor }) => amountMinor)).toEqual(expected);
});

test('a row that cannot be read is named with its cause, and the others are taken', () => {
  const { entries, problems } = read(`Date,Description,Amount,Cr/Dr
31/02/2027,No such day,5.00,CR
04/03/2027,Another currency,USD 5.00,CR
04/03/2027,Thousands or not,1.234,CR
04/03/2027,Lee, Ann,5.00,CR
04/03/2027,Which way,5.00,X
14/03/2027,Right,5.00,CR`);
  expect(entries).toMatchObject([{ row: 7, amountMinor: 500 }]);
  expect(problems).toEqual([
    { row: 2, cause: '“31/02/2027” is not a date up to today' },
    { row: 3, cause: '“USD 5.00” is not an amount in INR' },
    { row: 4, cause: expect.stringContaining('1234') },
    { row: 5, cause: expect.stringContaining('more cells') },
    { row: 6, cause: '“X” is neither a credit nor a debit' },
  ]);
});

test('a column headed Cr/Dr is never passed over for its strange words, nor an amount that is a word', () => {
  const { entries, problems } = read('Date,Cr/Dr,Amount\n14/03/2027,Out,5.00\n14/03/2027,In,NaN');
  expect([entries, problems.map(({ row }) => row)]).toEqual([[], [2, 3]]);
});

test('a balance under the dates is not taken for a count of days', () => {
  expect(read('Date,Narration,Deposit\n14/03/2027,UPI,5.00\n46450,300.00,5.00').entries).toHaveLength(1);
});

test('a file with strange headings waits for its columns', () => {
  const file = 'Tarih;Açıklama;Tutar\n14.03.2027;KS7Q2MXH4TBN;12,10';
  expect(read(file).entries).toEqual([]);
  expect(read(file, 'TRY', { date: 1, amount: 3 }).entries).toMatchObject([
    { amountMinor: 1210, codes: [CODE] },
  ]);
});

test.each([
  ['7004 1234 5678', `UPI/${UTR}/ANN`, true],
  [`UTR no. ${UTR}`, `0000${UTR}`, true],
  [`00${UTR}`, `UPI${UTR}`, true],
  ['idfbn5-2027-01', 'NEFT*IDFBN5202701*ANN', true],
  ['12345678', `UPI/${UTR}/ANN`, false],
  ['70041234', `UPI/${UTR}/ANN`, false],
  ['2027', 'RENT 2027', false],
  ['PAYMENT', 'UPI PAYMENT', false],
])('“%s” is whole in “%s”: %s', (typed, text, isFound) => {
  expect(keyFinder([matchKey(typed)])(text).size > 0).toBe(isFound);
});
