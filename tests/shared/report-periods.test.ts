import { figuresOverTime, presetDays } from '../../apps/mobile/src/features/reports/periods';

test.each([
  ['2027-01-07', '2026-12-01', '2026-12-31'],
  ['2028-03-31', '2028-02-01', '2028-02-29'],
])('on %s, last month ran from %s to %s', (today, from, to) => {
  expect(presetDays(today).lastMonth).toEqual({ from, to });
});

test('this month runs from its first day to today', () => {
  expect(presetDays('2027-01-07').thisMonth).toEqual({ from: '2027-01-01', to: '2027-01-07' });
});

test.each([
  ['2027-03-29', 'day', 3],
  ['2027-06-30', 'week', 14],
  ['2028-03-26', 'month', 13],
  ['2099-12-31', 'year', 73],
])('a chart from 2027-03-27 to %s goes by %s, in %d bars that lose nothing', (to, step, bars) => {
  const days = [
    { day: '2027-03-27', cashMinor: 550 },
    { day: to, cashMinor: 1210 },
  ];
  const chart = figuresOverTime({ from: '2027-03-27', to, days });
  expect(chart.step).toBe(step);
  expect(chart.steps.map(({ cashMinor }) => cashMinor)).toEqual([550, ...Array(bars - 2).fill(0), 1210]);
});
