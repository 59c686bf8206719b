import {
  addMs,
  applyClaim,
  billAt,
  isPriceFixed,
  MINUTE_MS,
  priceList,
  priceStay,
  tariffInput,
  termsAt,
  translator,
  wallClock,
  weekdays,
} from '@keystand/shared';
import fc from 'fast-check';
import { typedLength, typedTime } from '../../apps/mobile/src/features/admin/tariffs/typed-times';
import { standardTariff } from '../../dev/demo/tariff';

const unpriced = { firstHourMinor: 0, perHourMinor: 0, dailyCapMinor: 0 };
const boardOf = (fields) =>
  tariffInput.parse({ ...standardTariff, ...unpriced, graceMinutes: 0, taxRatePct: 0, ...fields });
const stepsOf = (byHours) =>
  Object.entries(byHours).map(([hours, priceMinor]) => ({ upToMinutes: hours * 60, priceMinor }));
const flat = (flatMinor, when) => ({ ...unpriced, flatMinor, ...when });

test.each([
  ['steps', { steps: stepsOf({ 6: 20, 12: 30, 24: 40 }) }, { 1: 20, 360: 20, 361: 30, 1440: 40, 1500: 60 }],
  ['steps in any order', { steps: stepsOf({ 6: 20, 12: 30 }).reverse() }, { 360: 20, 361: 30 }],
  [
    'steps, then the hourly rate',
    { steps: stepsOf({ 4: 0, 5: 20, 6: 60 }), perHourMinor: 100, dailyCapMinor: 500 },
    { 240: 0, 241: 20, 360: 60, 361: 160, 421: 260, 1440: 500 },
  ],
  [
    'steps over several days',
    { steps: stepsOf({ 24: 40, 48: 70, 168: 150 }) },
    { 1441: 70, 2881: 150, 10_080: 150, 10_081: 190 },
  ],
  ['the minute', { unitMinutes: 1, firstHourMinor: 3, perHourMinor: 3 }, { 1: 3, 61: 183, 1501: 4503 }],
  [
    'an hour, then quarters',
    { steps: stepsOf({ 1: 50 }), unitMinutes: 15, perHourMinor: 10 },
    { 60: 50, 75: 60, 76: 70 },
  ],
  ['the day', { unitMinutes: 1440, firstHourMinor: 30, perHourMinor: 20 }, { 1440: 30, 1441: 50, 4320: 70 }],
  ['a flat price', { flatMinor: 25, graceMinutes: 10, dailyCapMinor: 5 }, { 10: 0, 11: 25, 3000: 25 }],
])('a board of %s', (_, fields, expected) => {
  const totals = Object.keys(expected).map(
    (minutes) => priceStay(boardOf(fields), 'visitor', Number(minutes)).totalMinor,
  );
  expect(totals).toEqual(Object.values(expected));
});

describe('other prices', () => {
  const board = boardOf({
    firstHourMinor: 30,
    perHourMinor: 10,
    otherPrices: [
      flat(200, { firstDay: '2027-03-13', fromTime: '18:00', untilTime: '04:00' }),
      flat(45, { weekdays: ['fri', 'sat'], fromTime: '20:00', untilTime: '02:00' }),
      { ...unpriced, firstHourMinor: 30, perHourMinor: 20, weekdays: ['sat', 'sun'] },
      flat(0, { firstDay: '2027-12-24', lastDay: '2027-12-26' }),
      flat(15, { weekdays: ['mon'], untilTime: '09:00' }),
    ],
  });

  test.each([
    ['Friday, when it is Saturday in London', '2027-03-05T19:59-05:00', 70],
    ['Friday night', '2027-03-05T20:00-05:00', 45],
    ['the small hours of Friday night', '2027-03-06T01:59-05:00', 45],
    ['the small hours of Thursday night', '2027-03-05T00:30-05:00', 70],
    ['Saturday, once the night is over', '2027-03-06T02:00-05:00', 110],
    ['Saturday noon', '2027-03-06T12:00-05:00', 110],
    ['Sunday’s last minute', '2027-03-07T23:59-05:00', 110],
    ['early on Monday', '2027-03-08T00:00-05:00', 15],
    ['the event night', '2027-03-13T21:00-05:00', 200],
    ['the event night, after the clocks went forward', '2027-03-14T03:59-04:00', 200],
    ['the event night’s end', '2027-03-14T04:00-04:00', 110],
    ['the last of three free days', '2027-12-26T23:00-05:00', 0],
  ])('five hours in New York from %s', (_, arrival, totalMinor) => {
    const terms = termsAt({ ...board, timezone: 'America/New_York' }, new Date(arrival).toISOString());
    expect(priceStay(terms, 'visitor', 300).totalMinor).toBe(totalMinor);
    expect(priceStay(terms, 'employee', 300).totalMinor).toBe(200);
  });

  test('a phone that knows a zone by another name, or not at all, still reads its clocks', () => {
    const { DateTimeFormat } = Intl;
    const fussy = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (!['UTC', 'Europe/Kiev'].includes(options.timeZone)) throw new RangeError('Unknown zone');
      return new DateTimeFormat(locale, { ...options, hourCycle: 'h23' });
    });
    const clocks = ['Europe/Kyiv', 'Asia/Kolkata'].map((zone) => wallClock('2027-07-02T21:10:00.000Z', zone));
    fussy.mockRestore();
    expect(clocks).toEqual([
      { day: '2027-07-03', time: '00:10' },
      { day: '2027-07-03', time: '02:40' },
    ]);
  });
});

test('a price list has a line for each price that can apply', () => {
  const listOf = (fields, type = 'visitor') => priceList(boardOf(fields), type, translator('en'), 'en');
  expect(listOf({ steps: stepsOf({ 6: 20, 24: 40 }) })).toEqual({
    rows: [
      ['Up to 6 h', 20],
      ['Up to 1 d', 40],
    ],
    smallPrint: 'Prices start again after 1 d.',
  });
  expect(listOf({ unitMinutes: 1, firstHourMinor: 3, perHourMinor: 3, dailyCapMinor: 900 }).rows).toEqual([
    ['Every 1 min', 3],
    ['Daily maximum', 900],
  ]);
  expect(listOf(standardTariff, 'employee')).toEqual({
    rows: [['The whole stay', 200]],
    smallPrint: 'A stay of up to 10 min is free. Tax of 10% is added.',
  });
});

test('lengths and times of day are read as people type them', () => {
  const lengths = ['90 min', '90m', '1 h 30 min', '1,5 H', '1.5 hours', '1:30', '1h30', '٩٠ minutos'];
  expect(lengths.map((typed) => typedLength.parse(typed))).toEqual(lengths.map(() => 90));
  expect(['2 días', '1 d 24 h'].map((typed) => typedLength.parse(typed))).toEqual([2880, 2880]);
  const unclear = ['6', '', '0 h', '1 month', '1,440 min', '32 d'];
  expect(unclear.filter((typed) => typedLength.safeParse(typed).success)).toEqual([]);

  const times = ['18:30', '18.30', '1830', '18h30', '6:30 PM', '6:30 p. m.'];
  expect(times.map((typed) => typedTime.parse(typed))).toEqual(times.map(() => '18:30'));
  expect(['9', '930', '12 am', '24:00'].map((typed) => typedTime.parse(typed))).toEqual([
    '09:00',
    '09:30',
    '00:00',
    '00:00',
  ]);
});

describe('under any board that is accepted', () => {
  const price = fc.oneof(fc.constant(0), fc.nat(5000), fc.nat(1_000_000_000));
  const length = fc.oneof(fc.integer({ min: 1, max: 1440 }), fc.integer({ min: 1, max: 31 * 1440 }));
  const anySteps = fc.array(fc.record({ upToMinutes: length, priceMinor: price }), { maxLength: 6 });
  const ascending = (steps, key) => steps.map((step) => step[key]).sort((a, b) => a - b);
  const risingSteps = anySteps.map((steps) =>
    ascending(steps, 'upToMinutes').map((upToMinutes, index) => ({
      upToMinutes,
      priceMinor: ascending(steps, 'priceMinor')[index],
    })),
  );
  const rate = {
    firstHourMinor: price,
    perHourMinor: price,
    dailyCapMinor: price,
    steps: fc.oneof(fc.constant(null), risingSteps, risingSteps, anySteps),
    unitMinutes: fc.option(length, { freq: 2 }),
    flatMinor: fc.oneof({ weight: 5, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: price }),
  };
  const hour = fc.option(fc.nat(23).map((count) => `${String(count).padStart(2, '0')}:00`));
  const board = fc
    .record({
      ...rate,
      graceMinutes: fc.oneof(fc.nat(30), fc.nat(1440)),
      employeeRateMinor: price,
      taxRatePct: fc.nat(30_000).map((thousandths) => thousandths / 1000),
      taxInclusive: fc.boolean(),
      freeWait: fc.boolean(),
      otherPrices: fc.array(
        fc.record({ ...rate, weekdays: fc.subarray([...weekdays]), fromTime: hour, untilTime: hour }),
        { maxLength: 2 },
      ),
    })
    .map((typed) => tariffInput.safeParse(typed).data)
    .filter(Boolean);
  const stay = fc.record({
    customerType: fc.constantFrom('visitor', 'visitor', 'employee'),
    arrival: fc.nat(365 * 1440),
    requested: fc.oneof(fc.nat(1500), fc.nat(70 * 1440)),
    wait: fc.nat(90),
    gaps: fc.array(fc.oneof(fc.nat(20), fc.nat(1500), fc.nat(20 * 1440)), { minLength: 12, maxLength: 12 }),
  });
  const runs = { seed: 2027, numRuns: Number(process.env.TARIFF_RUNS ?? 2000) };

  test('a price never falls with time', () =>
    fc.assert(
      fc.property(board, stay, (tariff, { customerType, arrival, requested, wait, gaps }) => {
        const minute = (count) => addMs('2027-01-01T00:00:00.000Z', (arrival + count) * MINUTE_MS);
        const { vehicle } = applyClaim(
          { customerType },
          { ...tariff, timezone: 'Europe/Madrid' },
          { at: minute(0) },
        );
        const asItStood = (now) => ({
          ...vehicle,
          releaseRequestedAt: now >= requested ? minute(requested) : null,
          atDeskAt: now >= requested + wait ? minute(requested + wait) : null,
        });
        const moments = gaps.flatMap((gap) => [gap, requested + gap, requested + wait + gap]);
        const totals = moments
          .sort((a, b) => a - b)
          .map((now) => billAt(asItStood(now), minute(now)).totalMinor);
        expect(totals).toEqual([...totals].sort((a, b) => a - b));
        expect(totals.every(Number.isSafeInteger)).toBe(true);
      }),
      runs,
    ));

  test('a price that is fixed on arrival holds for 24 hours', () =>
    fc.assert(
      fc.property(board, fc.nat(1440), (tariff, minutes) => {
        if (!isPriceFixed(tariff, 'visitor', 0) || minutes <= tariff.graceMinutes) return;
        expect(priceStay(tariff, 'visitor', minutes)).toEqual(priceStay(tariff, 'visitor', 1440));
      }),
      runs,
    ));
});
