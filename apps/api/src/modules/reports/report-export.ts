import { type Report, reportScope, reportTables, type Translate } from '@keystand/shared';
import { type Cell, cells, type Table } from '../../shared/exports';

/** The report's tables one under another, with plain numbers that a spreadsheet can add up. */
export function reportExport(report: Report, asOf: string, t: Translate): Table {
  const tables = reportTables<Cell>(report, t, {
    money: (amountMinor) => cells.money(amountMinor, report.currency),
    count: Number,
    day: cells.day,
    duration: cells.duration,
  });
  const top = [
    t('reports.document'),
    reportScope(report, t),
    cells.day(report.from),
    cells.day(report.to),
    report.currency,
    t('reports.asOf', { moment: asOf }),
  ];
  const below = Object.values(tables).flatMap(({ title, headings, rows }): Cell[][] => [
    [],
    [cells.heading(title)],
    headings.map(cells.heading),
    ...rows,
  ]);
  return { title: t('reports.document'), batches: [[top, ...below]] };
}
