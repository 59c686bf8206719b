import { financialYearAt, partsOfRate, taxesOf } from '@keystand/shared';
import fc from 'fast-check';
import { sumOf } from '../support/books';

const partsOf = (rates) => rates.map((ratePct, index) => ({ name: `P${index}`, ratePct }));
const line = (taxMinor) => ({ kind: 'parking', ratePct: 18, feeMinor: 0, taxMinor });

test.each([
  [18, [9, 9], [9, 9]],
  [5, [9, 9], [2.5, 2.5]],
  [14.975, [5, 9.975], [5, 9.975]],
  [10, [21], [10]],
  [13, [5, 9.975], []],
  [0, [9, 9], []],
  [18, [], []],
])('a rate of %d with parts %j is named as %j', (ratePct, set, named) => {
  expect(partsOfRate(ratePct, partsOf(set))).toEqual(partsOf(named));
});

test('parts add up to their tax, and a sale credited bit by bit leaves nothing of any', () => {
  const rates = fc.array(
    fc.integer({ min: 1, max: 9999 }).map((rate) => rate / 1000),
    { minLength: 1, maxLength: 4 },
  );
  fc.assert(
    fc.property(
      rates,
      fc.array(fc.integer({ min: 1, max: 1e9 }), { minLength: 1, maxLength: 5 }),
      (set, credits) => {
        const lines = [line(credits.reduce((a, b) => a + b)), ...credits.map((credit) => line(-credit))];
        const taxes = lines.map(
          (next, index) => taxesOf([next], () => partsOf(set), lines.slice(0, index))[0],
        );

        for (const { parts, taxMinor } of taxes) expect(sumOf(parts, 'taxMinor')).toBe(taxMinor);
        for (const [index, { ratePct, taxMinor }] of taxes[0].parts.entries()) {
          const exact = (lines[0].taxMinor * ratePct) / sumOf(partsOf(set), 'ratePct');
          expect(Math.abs(taxMinor - exact)).toBeLessThanOrEqual(1);
          expect(
            sumOf(
              taxes.map(({ parts }) => parts[index]),
              'taxMinor',
            ),
          ).toBe(0);
        }
      },
    ),
  );
});

test.each([
  ['Asia/Kolkata', null, '2027-03-31T18:29:59Z', '2627'],
  ['Asia/Calcutta', null, '2027-03-31T18:30:00Z', '2728'],
  ['Asia/Kolkata', 1, '2027-03-31T18:30:00Z', '27'],
  ['Europe/Madrid', null, '2026-12-31T23:00:00Z', '27'],
  ['Australia/Sydney', 7, '2027-06-30T14:00:00Z', '2728'],
])('in %s, starting in month %s, %s is in the year %s', (timezone, financialYearStart, at, year) => {
  expect(financialYearAt({ timezone, financialYearStart, country: null }, at)).toBe(year);
});
