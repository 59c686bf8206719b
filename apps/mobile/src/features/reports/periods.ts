import { addFigures, DAY_MS, msBetween, shiftDay, type Report } from '@keystand/shared';

export type Days = Pick<Report, 'from' | 'to'>;

export const periodNames = [
  'today',
  'yesterday',
  'week',
  'month',
  'thisMonth',
  'lastMonth',
  'custom',
] as const;
export type PeriodName = (typeof periodNames)[number];

const firstOfMonth = (day: string) => `${day.slice(0, 7)}-01`;
const daysBetween = (from: string, to: string) => msBetween(from, to) / DAY_MS;

export function presetDays(today: string): Record<Exclude<PeriodName, 'custom'>, Days> {
  const yesterday = shiftDay(today, -1);
  const endOfLastMonth = shiftDay(firstOfMonth(today), -1);
  return {
    today: { from: today, to: today },
    yesterday: { from: yesterday, to: yesterday },
    week: { from: shiftDay(today, -6), to: today },
    month: { from: shiftDay(today, -29), to: today },
    thisMonth: { from: firstOfMonth(today), to: today },
    lastMonth: { from: firstOfMonth(endOfLastMonth), to: endOfLastMonth },
  };
}

/** A report's figures in as many steps as a chart can show, the empty ones included. */
export function figuresOverTime({ from, to, days }: Report) {
  const length = daysBetween(from, to) + 1;
  const step = length <= 62 ? 'day' : length <= 182 ? 'week' : length <= 1500 ? 'month' : 'year';
  const startOf = {
    day: (day: string) => day,
    week: (day: string) => shiftDay(day, -(daysBetween(from, day) % 7)),
    month: firstOfMonth,
    year: (day: string) => `${day.slice(0, 4)}-01-01`,
  }[step];

  const steps = new Map<string, Report['days']>();
  for (let index = 0; index < length; index++) steps.set(startOf(shiftDay(from, index)), []);
  for (const figures of days) steps.get(startOf(figures.day))?.push(figures);
  return { step, steps: [...steps].map(([start, parts]) => ({ start, ...addFigures(parts) })) } as const;
}
