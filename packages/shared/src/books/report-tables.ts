import type { Translate } from '../i18n';
import { sumBy } from '../ledger/figures';
import { formatMoney } from '../money';
import { formatMinutes, formatMoment } from '../time';
import { cashierFigures, type SiteCashiers, stayTraits } from './cashiers';
import { cashierFigure } from './compare-cashiers';
import { type Report, type ReportFigures, takingsMinor } from './reports';
import { nameOrDeleted } from './staff-name';

export interface ReportTable<Figure = string> {
  title: string;
  headings: string[];
  /** The first cell names the row. */
  rows: (string | Figure)[][];
}

/** How figures are written: for people, or for a spreadsheet. */
interface ReportNotation<Figure = string> {
  money(amountMinor: number): Figure;
  count(count: number): Figure;
  day(day: string): Figure;
  duration(seconds: number): Figure;
}

export function readableNotation(currency: string, locale: string): ReportNotation {
  const counts = new Intl.NumberFormat(locale);
  return {
    money: (amountMinor) => formatMoney(amountMinor, currency, locale),
    count: (count) => counts.format(count),
    day: (day) => formatMoment(day, 'UTC', locale, 'date'),
    duration(seconds) {
      if (seconds < 60) return `${seconds} s`;
      const minutes = formatMinutes(Math.floor(seconds / 60));
      return seconds % 60 && seconds < 3600 ? `${minutes} ${seconds % 60} s` : minutes;
    },
  };
}

export const reportScope = ({ sites: [site, another] }: Report, t: Translate) =>
  site && !another ? site.name : t('reports.allSites');

export const hourLabel = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

/** What the takings are made of. The parts always add up to them. */
export function takingsParts(figures: ReportFigures) {
  const always = [
    { part: 'fees', amountMinor: figures.feeMinor },
    { part: 'tax', amountMinor: figures.taxMinor },
    { part: 'refundsDue', amountMinor: figures.refundDueMinor },
  ] as const;
  const whereAny = [
    { part: 'refunded', amountMinor: figures.refundedMinor },
    { part: 'unpaid', amountMinor: -figures.unpaidMinor },
    { part: 'onAccount', amountMinor: -figures.tenantMinor },
  ] as const;
  const parts = [...always, ...whereAny.filter(({ amountMinor }) => amountMinor !== 0)];
  const restMinor = takingsMinor(figures) - sumBy(parts, ({ amountMinor }) => amountMinor);
  return [...parts, { part: 'otherDays', amountMinor: restMinor } as const];
}

/** Figures beside the takings, which most sites never have. Those at zero are left out. */
export function otherFigures(figures: ReportFigures) {
  const all = [
    { figure: 'afterRefunds', amountMinor: takingsMinor(figures) - figures.refundedMinor },
    { figure: 'tenantBilled', amountMinor: figures.tenantMinor },
    { figure: 'tenantPaid', amountMinor: figures.tenantPaidMinor },
    { figure: 'passes', amountMinor: figures.passMinor },
    { figure: 'tips', amountMinor: figures.tipMinor },
    { figure: 'paidOut', amountMinor: figures.paidOutMinor },
    { figure: 'goodwill', amountMinor: figures.goodwillMinor },
    { figure: 'undercharged', amountMinor: figures.underchargedMinor },
    { figure: 'rounding', amountMinor: figures.roundingMinor },
    { figure: 'corrected', amountMinor: figures.correctedMinor },
  ] as const;
  return all.filter(
    ({ figure, amountMinor }) => (figure === 'afterRefunds' ? figures.refundedMinor : amountMinor) !== 0,
  );
}

/** A row for each cashier, for the printed page and the export. */
export function cashiersTable<Figure>(
  { name, cashiers }: SiteCashiers,
  t: Translate,
  { money, count }: ReportNotation<Figure>,
): ReportTable<Figure> {
  const words = t('cashiers.figure', { returnObjects: true });
  const notation = { money, count, share: (share: number) => count(Math.round(1000 * share) / 10) };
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
      ...cashierFigures.map((figure) => cashierFigure(cashier, figure, notation)),
      cashier.standsOut.map((figure) => words[figure]).join('; '),
    ]),
  };
}

/** The report as tables, which the screen, the printed page and the export share. */
export function reportTables<Figure>(
  report: Report,
  t: Translate,
  { money, count, day, duration }: ReportNotation<Figure>,
) {
  const extraColumns = (
    [
      ['cardMinor', t('terms.settlement.card')],
      ['refundedMinor', t('reports.parts.refunded')],
      ['tenantMinor', t('reports.other.tenantBilled')],
      ['tenantPaidMinor', t('reports.other.tenantPaid')],
    ] as const
  ).filter(([figure]) => report.days.some((row) => row[figure] !== 0));
  const figuresTable = <Row extends ReportFigures>(
    title: string,
    by: string,
    rows: Row[],
    name: (row: Row) => string | Figure,
  ) => ({
    title,
    headings: [
      by,
      t('reports.takings'),
      t('terms.settlement.cash'),
      t('terms.settlement.qr'),
      t('reports.parts.tax'),
      t('reports.waived'),
      t('reports.stays'),
      ...extraColumns.map(([, heading]) => heading),
    ],
    rows: rows.map((row) => [
      name(row),
      ...[takingsMinor(row), row.cashMinor, row.qrMinor, row.taxMinor, row.waivedMinor].map(money),
      count(row.stays),
      ...extraColumns.map(([figure]) => money(row[figure])),
    ]),
  });
  const { fetches, medianSeconds, p90Seconds } = report.fetchTime;
  const waited = (seconds: number | null) => (seconds === null ? '' : duration(seconds));

  return {
    totals: {
      title: t('reports.totals'),
      headings: [t('reports.figure'), t('reports.value')],
      rows: [
        [t('reports.takings'), money(takingsMinor(report))],
        [t('terms.settlement.cash'), money(report.cashMinor)],
        [t('terms.settlement.qr'), money(report.qrMinor)],
        ...(report.cardMinor ? [[t('terms.settlement.card'), money(report.cardMinor)]] : []),
        ...takingsParts(report).map(({ part, amountMinor }) => [
          t(`reports.parts.${part}`),
          money(amountMinor),
        ]),
        [t('reports.waived'), money(report.waivedMinor)],
        [t('reports.stays'), count(report.stays)],
        ...otherFigures(report).map(({ figure, amountMinor }) => [
          t(`reports.other.${figure}`),
          money(amountMinor),
        ]),
      ],
    },
    fetchTime: {
      title: t('reports.fetchTime'),
      headings: [t('reports.figure'), t('reports.value')],
      rows: [
        [t('reports.median'), waited(medianSeconds)],
        [t('reports.p90'), waited(p90Seconds)],
        [t('reports.timedFetches'), count(fetches)],
      ],
    },
    sites: figuresTable(t('reports.bySite'), t('reports.site'), report.sites, ({ name }) => name),
    days: figuresTable(t('reports.takingsBy.day'), t('reports.day'), report.days, (row) => day(row.day)),
    reasons: {
      title: t('reports.byReason'),
      headings: [t('reports.reason'), t('reports.skips'), t('reports.waived')],
      rows: report.waivedByReason.map((row) => [
        t(`terms.skipReason.${row.reason}`),
        count(row.skips),
        money(row.waivedMinor),
      ]),
    },
    approvers: {
      title: t('reports.byApprover'),
      headings: [t('reports.approver'), t('reports.skips'), t('reports.waived')],
      rows: report.waivedByApprover.map((row) => [
        nameOrDeleted(row.name, t),
        count(row.skips),
        money(row.waivedMinor),
      ]),
    },
    drivers: {
      title: t('reports.byDriver'),
      headings: [t('terms.role.driver'), t('reports.parked'), t('reports.fetched'), t('reports.jobs')],
      rows: report.drivers.map(({ name, parked, fetched }) => [
        nameOrDeleted(name, t),
        ...[parked, fetched, parked + fetched].map(count),
      ]),
    },
    companies: {
      title: t('reports.byCompany'),
      headings: [t('reports.company'), t('reports.stays'), t('reports.charged'), t('reports.waived')],
      rows: report.companies.map((row) => [
        row.company || t('reports.noCompany'),
        count(row.stays),
        money(row.chargedMinor),
        money(row.waivedMinor),
      ]),
    },
    ...(report.tenants.length > 0 && {
      tenants: {
        title: t('reports.byTenant'),
        headings: [t('tenants.tenant'), t('statements.billed')],
        rows: report.tenants.map(({ name, billedMinor }) => [name, money(billedMinor)]),
      },
    }),
    arrivals: {
      title: t('reports.byHour'),
      headings: [t('reports.hour'), t('reports.arrivals')],
      rows: report.arrivalsByHour.flatMap((arrivals, hour) =>
        arrivals ? [[hourLabel(hour), count(arrivals)]] : [],
      ),
    },
  } satisfies Record<string, ReportTable<Figure>>;
}
