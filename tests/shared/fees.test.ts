import { priceStay, splitTotal, stayMinutes } from '@keystand/shared';
import fc from 'fast-check';
import { standardTariff } from '../../dev/demo/tariff';

test.each([
  [10, 'visitor', {}, 0, 0, 0],
  [11, 'visitor', {}, 500, 50, 550],
  [60, 'visitor', {}, 500, 50, 550],
  [61, 'visitor', {}, 800, 80, 880],
  [130, 'visitor', {}, 1100, 110, 1210],
  [1440, 'visitor', {}, 3000, 300, 3300],
  [1441, 'visitor', {}, 3500, 350, 3850],
  [1501, 'visitor', {}, 3800, 380, 4180],
  [2880, 'visitor', {}, 6000, 600, 6600],
  [10, 'employee', {}, 0, 0, 0],
  [1500, 'employee', {}, 200, 20, 220],
  [1440, 'visitor', { dailyCapMinor: 0 }, 7400, 740, 8140],
  [30, 'visitor', { firstHourMinor: 750, taxRatePct: 8.2 }, 750, 62, 812],
  [
    30,
    'visitor',
    { firstHourMinor: 4000, dailyCapMinor: 0, taxRatePct: 5, taxInclusive: true },
    3810,
    190,
    4000,
  ],
])(
  '%i minutes for a %s with %j is %i + %i = %i',
  (minutes, customerType, changes, feeMinor, taxMinor, totalMinor) => {
    expect(priceStay({ ...standardTariff, ...changes }, customerType, minutes)).toEqual({
      feeMinor,
      taxMinor,
      totalMinor,
    });
  },
);

test('a started minute counts, and time is elapsed time whatever the clocks did', () => {
  expect(stayMinutes('2027-01-01T10:00:00.000Z', '2027-01-01T10:10:00.001Z')).toBe(11);
  expect(stayMinutes('2027-03-28T00:40:00+00:00', '2027-03-28T02:20:00+01:00')).toBe(40);
});

describe('over any tariff and stay', () => {
  const price = fc.oneof(fc.nat(5000), fc.nat(1_000_000_000));
  const tariff = fc.record({
    graceMinutes: fc.nat(1440),
    firstHourMinor: price,
    perHourMinor: price,
    dailyCapMinor: fc.oneof(fc.constant(0), price),
    employeeRateMinor: price,
    taxRatePct: fc.nat(30_000).map((thousandths) => thousandths / 1000),
    taxInclusive: fc.boolean(),
  });
  const holds = (check) =>
    fc.assert(
      fc.property(tariff, fc.constantFrom('visitor', 'employee'), fc.nat(60 * 1440), fc.nat(1500), check),
      { seed: 2027, numRuns: 3000 },
    );

  test('a fee never falls with time', () =>
    holds((terms, type, minutes, more) => {
      const [before, after] = [minutes, minutes + more].map((stay) => priceStay(terms, type, stay));
      expect(after.feeMinor).toBeGreaterThanOrEqual(before.feeMinor);
      expect(after.totalMinor).toBeGreaterThanOrEqual(before.totalMinor);
    }));

  test('fee + tax = total, in whole minor units', () =>
    holds((terms, type, minutes) => {
      const charge = priceStay(terms, type, minutes);
      expect(charge.feeMinor + charge.taxMinor).toBe(charge.totalMinor);
      expect(Object.values(charge).every(Number.isSafeInteger)).toBe(true);
    }));

  test('a total splits back into the same fee and tax', () =>
    holds((terms, type, minutes) => {
      const charge = priceStay(terms, type, minutes);
      expect(splitTotal(charge.totalMinor, terms)).toEqual(charge);
    }));
});
