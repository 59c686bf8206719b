import {
  nameOrDeleted,
  otherFigures,
  reportTables,
  takingsMinor,
  takingsParts,
  type Report,
} from '@keystand/shared';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { ValueRow } from '@/components/value-row';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';
import { ArrivalsPanel, TakingsPanel } from './chart-panels';
import { Headlines } from './headlines';
import { methodsIn } from './methods';
import { Panel, PanelRow } from './panel';
import { Ranking } from './ranking';
import { useNotation } from './use-notation';

export function ReportView({ report }: { report: Report }) {
  return (
    <>
      <Headlines report={report} />
      <Panels report={report} />
    </>
  );
}

function Panels({ report }: { report: Report }) {
  const { t } = useTranslation();
  const notation = useNotation();
  const { money, count, plural } = notation;
  const tables = reportTables(report, t, notation);

  const byAmount = (size: number) => ({ size, value: money(size) });
  const staysOf = ({ stays, waivedMinor }: { stays: number; waivedMinor: number }) =>
    [
      t('reports.stayCount', plural(stays)),
      waivedMinor > 0 && t('reports.amountWaived', { amount: money(waivedMinor) }),
    ]
      .filter(Boolean)
      .join(' · ');
  const waiver = (name: string, { skips, waivedMinor }: { skips: number; waivedMinor: number }) => ({
    name,
    ...byAmount(waivedMinor),
    detail: t('reports.skipCount', plural(skips)),
  });

  return (
    <>
      <PanelRow>
        <TakingsPanel report={report} table={tables.days} />
        <Breakdown report={report} />
      </PanelRow>
      {report.sites.length > 1 && (
        <PanelRow>
          <Ranking
            title={tables.sites.title}
            colour="blue"
            rows={report.sites.map((site) => ({
              name: site.name,
              ...byAmount(takingsMinor(site)),
              detail: staysOf(site),
            }))}
          />
        </PanelRow>
      )}
      <PanelRow>
        <OtherFigures report={report} />
        <Ranking
          title={tables.reasons.title}
          colour="orange"
          rows={report.waivedByReason.map((row) => waiver(t(`terms.skipReason.${row.reason}`), row))}
        />
        <Ranking
          title={tables.approvers.title}
          colour="orange"
          rows={report.waivedByApprover.map((row) => waiver(nameOrDeleted(row.name, t), row))}
        />
      </PanelRow>
      <PanelRow>
        <ArrivalsPanel report={report} table={tables.arrivals} />
        <FetchTime {...report.fetchTime} />
      </PanelRow>
      <PanelRow>
        <Ranking
          title={tables.drivers.title}
          colour="violet"
          rows={report.drivers.map(({ name, parked, fetched }) => ({
            name: nameOrDeleted(name, t),
            size: parked + fetched,
            value: count(parked + fetched),
            detail: t('reports.jobSplit', { parked: count(parked), fetched: count(fetched) }),
          }))}
        />
        {report.companies.length > 0 && (
          <Ranking
            title={tables.companies.title}
            colour="blue"
            rows={report.companies.map((row) => ({
              name: row.company || t('reports.noCompany'),
              ...byAmount(row.chargedMinor),
              detail: staysOf(row),
            }))}
          />
        )}
        {tables.tenants && (
          <Ranking
            title={tables.tenants.title}
            colour="green"
            rows={report.tenants.map(({ name, lineCount, billedMinor }) => ({
              name,
              ...byAmount(billedMinor),
              detail: t('statements.lineCount', { count: lineCount }),
            }))}
          />
        )}
      </PanelRow>
    </>
  );
}

/** The takings split two ways, by how they came and by what they are. */
function Breakdown({ report }: { report: Report }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { money } = useNotation();
  const parts = takingsParts(report).filter(
    ({ part, amountMinor }) => part !== 'otherDays' || amountMinor !== 0,
  );
  const isCarried = parts.some(({ part }) => part === 'otherDays');
  return (
    <Panel title={t('reports.madeOf')} hint={isCarried ? t('reports.otherDaysHint') : undefined}>
      {methodsIn(report).map((method) => (
        <ValueRow
          key={method}
          label={t(`terms.settlement.${method}`)}
          value={money(report[`${method}Minor`])}
        />
      ))}
      <View style={styles.total}>
        <ValueRow strong label={t('terms.charge.total')} value={money(takingsMinor(report))} />
      </View>
      {parts.map(({ part, amountMinor }) => (
        <ValueRow key={part} label={t(`reports.parts.${part}`)} value={money(amountMinor)} />
      ))}
    </Panel>
  );
}

function OtherFigures({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { money } = useNotation();
  const figures = otherFigures(report);
  if (figures.length === 0) return null;
  return (
    <Panel title={t('reports.beside')}>
      {figures.map(({ figure, amountMinor }) => (
        <ValueRow key={figure} label={t(`reports.other.${figure}`)} value={money(amountMinor)} />
      ))}
    </Panel>
  );
}

function FetchTime({ fetches, medianSeconds, p90Seconds }: Report['fetchTime']) {
  const { t } = useTranslation();
  const { duration, plural } = useNotation();
  if (medianSeconds === null || p90Seconds === null)
    return <Panel title={t('reports.fetchTime')} hint={t('reports.none')} />;

  const seconds = { median: medianSeconds, p90: p90Seconds };
  return (
    <Panel title={t('reports.fetchTime')} hint={t('reports.fetchHint', plural(fetches))}>
      {(['median', 'p90'] as const).map((figure) => (
        <View key={figure} role="group" aria-label={t(`reports.${figure}`)}>
          <Text variant="overline" colour="muted">
            {t(`reports.${figure}`)}
          </Text>
          <Text variant="hero">{duration(seconds[figure])}</Text>
          <Text variant="secondary">{t(`reports.meaning.${figure}`)}</Text>
        </View>
      ))}
    </Panel>
  );
}

const useStyles = makeStyles(({ colours, space }) => ({
  total: { paddingVertical: space.sm, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colours.divider },
}));
