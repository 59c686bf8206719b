import {
  cashiersTable,
  type Report,
  reportScope,
  reportTables,
  type SiteCashiers,
  type Translate,
  wallClock,
} from '@keystand/shared';
import { type Cell, cells, type Table } from '../../shared/exports';

/** A moment by the clocks of each of the sites' time zones. */
export const siteTimes = (moment: string, sites: { timezone: string }[]) =>
  [...new Set(sites.map(({ timezone }) => timezone))]
    .map((zone) => {
      const { day, time } = wallClock(moment, zone);
      return `${day} ${time} (${zone})`;
    })
    .join(', ');

/** The report's tables one under another, with plain numbers that a spreadsheet can add up. */
export function reportExport(report: Report, compared: SiteCashiers[], asOf: string, t: Translate): Table {
  const notation = {
    money: (amountMinor: number) => cells.money(amountMinor, report.currency),
    count: Number,
    day: cells.day,
    duration: cells.duration,
  };
  const tables = reportTables<Cell>(report, t, notation);
  const top = [
    t('reports.document'),
    reportScope(report, t),
    cells.day(report.from),
    cells.day(report.to),
    report.currency,
    t('reports.asOf', { moment: asOf }),
  ];
  const cashiers = compared.map((site) => cashiersTable<Cell>(site, t, notation));
  const below = [...Object.values(tables), ...cashiers].flatMap(({ title, headings, rows }): Cell[][] => [
    [],
    [cells.heading(title)],
    headings.map(cells.heading),
    ...rows,
  ]);
  return { title: t('reports.document'), batches: [[top, ...below]] };
}
