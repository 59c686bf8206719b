import {
  cashierFigure,
  cashierFigures,
  nameOrDeleted,
  type Report,
  reportScope,
  reportTables,
  type SiteCashiers,
  stayTraits,
  type Translate,
} from '@keystand/shared';
import { type Cell, cells, type Table } from '../../shared/exports';

function cashiersTable({ name, cashiers }: SiteCashiers, currency: string, t: Translate) {
  const words = t('cashiers.figure', { returnObjects: true });
  const notation = {
    money: (amountMinor: number) => cells.money(amountMinor, currency),
    count: Number,
    share: (share: number) => Math.round(1000 * share) / 10,
  };
  return {
    title: `${t('cashiers.title')}: ${name}`,
    headings: [
      t('cashiers.cashier'),
      ...cashierFigures.map(
        (figure) => words[figure] + (stayTraits.some((trait) => trait === figure) ? ' (%)' : ''),
      ),
      t('cashiers.standsOut'),
    ],
    rows: cashiers.map((cashier) => [
      nameOrDeleted(cashier.name, t),
      ...cashierFigures.map((figure) => cashierFigure<Cell>(cashier, figure, notation)),
      cashier.standsOut.map((figure) => words[figure]).join('; '),
    ]),
  };
}

/** The report's tables one under another, with plain numbers that a spreadsheet can add up. */
export function reportExport(report: Report, compared: SiteCashiers[], asOf: string, t: Translate): Table {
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
  const cashiers = compared.map((site) => cashiersTable(site, report.currency, t));
  const below = [...Object.values(tables), ...cashiers].flatMap(({ title, headings, rows }): Cell[][] => [
    [],
    [cells.heading(title)],
    headings.map(cells.heading),
    ...rows,
  ]);
  return { title: t('reports.document'), batches: [[top, ...below]] };
}
