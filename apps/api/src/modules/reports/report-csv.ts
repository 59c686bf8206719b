import { decimalAmount, type Report, reportScope, reportTables, type Translate } from '@keystand/shared';
import { BYTE_ORDER_MARK, csvLines } from '../../shared/csv';

/** The report's tables one under another, with plain numbers that a spreadsheet can add up. */
export function reportCsv(report: Report, asOf: string, t: Translate) {
  const tables = reportTables(report, t, {
    money: (amountMinor) => decimalAmount(amountMinor, report.currency),
    count: String,
    day: String,
    duration: (seconds) =>
      `${Math.floor(seconds / 3600)}${new Date(seconds * 1000).toISOString().slice(13, 19)}`,
  });
  return (
    BYTE_ORDER_MARK +
    csvLines([
      [
        t('reports.document'),
        reportScope(report, t),
        report.from,
        report.to,
        report.currency,
        t('reports.asOf', { moment: asOf }),
      ],
      ...Object.values(tables).flatMap(({ title, headings, rows }) => [[], [title], headings, ...rows]),
    ])
  );
}
