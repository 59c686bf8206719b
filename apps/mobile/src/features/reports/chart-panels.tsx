import { decimalAmount, hourLabel, type Report, type ReportTable } from '@keystand/shared';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/theme';
import { BarChart } from './bar-chart';
import { FiguresTable } from './figures-table';
import { methodsIn } from './methods';
import { Panel } from './panel';
import { figuresOverTime } from './periods';
import { useNotation } from './use-notation';

interface ChartPanelProps {
  report: Report;
  table: ReportTable;
}

const dayAndMonth = { day: 'numeric', month: 'short' } as const;
const dateStyles = {
  day: { tick: dayAndMonth, label: { weekday: 'short', ...dayAndMonth } },
  week: { tick: dayAndMonth, label: dayAndMonth },
  month: { tick: { month: 'short' }, label: { month: 'long', year: 'numeric' } },
  year: { tick: { year: 'numeric' }, label: { year: 'numeric' } },
} as const;

export function TakingsPanel({ report, table }: ChartPanelProps) {
  const { t } = useTranslation();
  const { chart } = useTheme();
  const { money, count, locale } = useNotation();
  const { step, steps } = figuresOverTime(report);
  const title = t(`reports.takingsBy.${step}`);
  const ticks = new Intl.DateTimeFormat(locale, { ...dateStyles[step].tick, timeZone: 'UTC' });
  const labels = new Intl.DateTimeFormat(locale, { ...dateStyles[step].label, timeZone: 'UTC' });
  const methods = methodsIn(report);
  const colours = { cash: chart.blue, qr: chart.green, card: chart.orange };
  const bars = steps.map(({ start, ...figures }) => {
    const day = labels.format(new Date(start));
    return {
      label: step === 'week' ? t('reports.weekOf', { day }) : day,
      tick: ticks.format(new Date(start)),
      values: methods.map((method) => figures[`${method}Minor`]),
    };
  });

  if (!bars.some(({ values }) => values.some(Boolean)))
    return <Panel title={title} span={2} hint={t('reports.none')} />;
  return (
    <Panel title={title} span={2}>
      <BarChart
        title={title}
        series={methods.map((method) => ({ name: t(`terms.settlement.${method}`), colour: colours[method] }))}
        bars={bars}
        format={money}
        formatAxis={(amountMinor) => count(Number(decimalAmount(amountMinor, report.currency)))}
      />
      <FiguresTable table={table} />
    </Panel>
  );
}

export function ArrivalsPanel({ report, table }: ChartPanelProps) {
  const { t } = useTranslation();
  const { chart } = useTheme();
  const { count, plural } = useNotation();

  if (table.rows.length === 0) return <Panel title={table.title} span={2} hint={t('reports.none')} />;
  return (
    <Panel title={table.title} span={2}>
      <BarChart
        title={table.title}
        series={[{ name: t('reports.arrivals'), colour: chart.violet }]}
        bars={report.arrivalsByHour.map((arrivals, hour) => ({
          label: `${hourLabel(hour)}–${hourLabel(hour + 1)}`,
          tick: hourLabel(hour),
          values: [arrivals],
        }))}
        format={(arrivals) => t('reports.arrived', plural(arrivals))}
        formatAxis={count}
      />
      <FiguresTable table={table} />
    </Panel>
  );
}
