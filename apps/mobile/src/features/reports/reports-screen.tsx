import { reportEndpoints, reportPageHtml, reportScope, type Report } from '@keystand/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { ExportButton } from '@/components/export-button';
import { IconButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { api, serverNow } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { printHtml } from '@/lib/print';
import { useProfile } from '@/lib/session';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import { CashierPanels } from './cashier-panels';
import { ReportFilters, useReportFilter } from './report-filters';
import { ReportView } from './report-view';
import { TaxRegister } from './tax-register';

/** Years of a busy site take longer than an ordinary request may. */
const timeoutMs = 120_000;

const isEmpty = ({ days, arrivalsByHour }: Report) => days.length === 0 && !arrivalsByHour.some(Boolean);

export function ReportsScreen() {
  const { t } = useTranslation();
  const { organisation } = useProfile();
  const { language, locale, timeZone, day } = useFormat();
  const styles = useStyles();
  const filter = useReportFilter();
  const { query } = filter;
  const daysInOrder = query.from <= query.to;

  const summary = useQuery({
    queryKey: ['report', query],
    queryFn: async ({ signal }) => ({
      asOf: serverNow(),
      ...(await api(reportEndpoints.summary, { query }, { signal, timeoutMs })),
    }),
    enabled: daysInOrder,
    // Figures from an earlier visit would pass for current ones.
    gcTime: 0,
  });
  const report = summary.data;
  const compared = useQuery({
    queryKey: ['cashiers', query],
    queryFn: ({ signal }) => api(reportEndpoints.cashiers, { query }, { signal, timeoutMs }),
    enabled: report !== undefined,
    gcTime: 0,
  });

  const printing = useMutation({
    // The paper gets the figures that an export would get now. With no connection, it gets the last ones and their date.
    async mutationFn() {
      const [{ data }, { data: cashiers = [] }] = await Promise.all([summary.refetch(), compared.refetch()]);
      if (data)
        await printHtml(reportPageHtml({ ...data, timeZone, cashiers }, organisation, language, locale));
    },
    onError: () => toast(t('reports.printFailed'), 'error'),
  });

  return (
    <Screen
      title={t('reports.title')}
      width="wide"
      action={
        <IconButton
          icon={printing.isPending ? 'hourglass-outline' : 'print-outline'}
          label={t('common.print')}
          disabled={!report || printing.isPending}
          onPress={() => printing.mutate()}
        />
      }
    >
      <ReportFilters {...filter} />
      {report && (
        <View style={styles.export}>
          <Text variant="secondary" colour="muted" style={styles.days}>
            {joined([day(query.from), query.to !== query.from && day(query.to)], ' – ')}
          </Text>
          <ExportButton
            name={() => joined([t('reports.document'), reportScope(report, t), query.from, query.to], ' ')}
            load={(format, options) => api(reportEndpoints.export, { query: { ...query, format } }, options)}
            onExported={summary.refetch}
          />
        </View>
      )}
      {daysInOrder && (
        <QueryView query={summary}>
          {(loaded) =>
            isEmpty(loaded) ? (
              <EmptyState icon="bar-chart-outline" title={t('reports.empty')} hint={t('reports.emptyHint')} />
            ) : (
              <ReportView report={loaded} />
            )
          }
        </QueryView>
      )}
      {report && <CashierPanels query={query} compared={compared} />}
      {report?.hasTaxDetails && <TaxRegister query={query} />}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  export: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  days: { flex: 1 },
}));
