import {
  accountRows,
  monthTitle,
  lineWords,
  statementEndpoints,
  type StatementLine,
  type TenantStatement,
} from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ExportButton } from '@/components/export-button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { ValueRow } from '@/components/value-row';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useActiveSite } from '@/lib/session';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import { LoadedScreen } from '../records/loaded-screen';
import { RowList } from '../records/row-list';
import { DeliveryCard } from './delivery-card';
import { IssueButton } from './issue-button';
import { PaymentList } from './payment-list';
import { PaymentSheet } from './payment-sheet';
import { WHILE_SENDING_MS } from './queries';
import { StatusPill } from './status-pill';

export function StatementScreen() {
  const { t } = useTranslation();
  const { id, siteId, month } = useLocalSearchParams<{ id: string; siteId: string; month: string }>();
  const query = useQuery({
    queryKey: ['admin', 'statements', siteId, month, id],
    queryFn: () => api(statementEndpoints.read, { params: { id }, query: { siteId, month } }),
    refetchInterval: ({ state }) => (state.data?.issued?.mail === 'queued' ? WHILE_SENDING_MS : false),
    gcTime: 0,
  });
  return (
    <LoadedScreen title={t('statements.statement')} query={query}>
      {(statement) => <Statement siteId={siteId} statement={statement} />}
    </LoadedScreen>
  );
}

function Statement({ siteId, statement }: { siteId: string; statement: TenantStatement }) {
  const { t } = useTranslation();
  const { tenantId, tenantName, month, currentMonth, timezone, lines, lineCount, issued } = statement;
  const { money, dateTime, locale } = useFormat(timezone);
  const styles = useStyles();
  const hasSite = useActiveSite() !== undefined;
  const [paying, setPaying] = useState<'in' | 'back'>();
  const words = lineWords(t, locale);

  const toRow = (line: StatementLine) => ({
    id: line.id,
    title: line.name || words.title(line),
    subtitle: joined([line.name && words.title(line), line.plate, dateTime(line.at), words.validator(line)]),
    trailing: <Text variant="label">{money(line.totalMinor)}</Text>,
    // Vehicle detail opens only once a site is chosen.
    onPress: hasSite && line.vehicleId ? () => router.push(`/vehicle/${line.vehicleId}`) : undefined,
  });

  return (
    <Screen
      title={tenantName}
      siteChip={false}
      scroll={false}
      action={
        <ExportButton
          name={() => joined([t('statements.statement'), tenantName, month], ' ')}
          load={(format, options) =>
            api(
              statementEndpoints.export,
              { params: { id: tenantId }, query: { siteId, month, format } },
              options,
            )
          }
        />
      }
      footer={
        issued ? (
          <Button
            variant={issued.owedMinor > 0 ? 'primary' : 'secondary'}
            label={t('statements.pay.title')}
            onPress={() => setPaying('in')}
          />
        ) : (
          lineCount > 0 &&
          month <= currentMonth && (
            <IssueButton siteId={siteId} month={month} currentMonth={currentMonth} previews={[statement]} />
          )
        )
      }
    >
      <RowList
        data={lines}
        toRow={toRow}
        ListHeaderComponent={
          <View style={styles.header}>
            <Totals statement={statement} />
            {issued && issued.owedMinor < 0 && (
              <Button
                variant="secondary"
                icon="arrow-undo-outline"
                label={t('statements.payBack.title')}
                onPress={() => setPaying('back')}
              />
            )}
            {issued && <DeliveryCard statement={statement} issued={issued} />}
            {issued && (
              <PaymentList statementId={issued.id} payments={statement.payments} timezone={timezone} />
            )}
            <Section title={t('statements.lineCount', { count: lineCount })}>
              <Notice message={lines.length < lineCount ? t('statements.purged') : null} />
            </Section>
          </View>
        }
      />
      {issued && paying && (
        <PaymentSheet
          issued={issued}
          payBack={paying === 'back'}
          timezone={timezone}
          onClose={() => setPaying(undefined)}
        />
      )}
    </Screen>
  );
}

function Totals({ statement }: { statement: TenantStatement }) {
  const { t } = useTranslation();
  const { month, mergedInto, totalMinor, issued } = statement;
  const { money, date, locale } = useFormat(statement.timezone);
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.title}>
        <Text variant="heading">{monthTitle(month, locale)}</Text>
        <StatusPill statement={statement} />
      </View>
      <Notice message={mergedInto && t('statements.mergedInto', { name: mergedInto })} />
      {!!issued?.number && <ValueRow label={t('tax.number')} value={issued.number} />}
      {issued && <ValueRow label={t('tax.issued')} value={date(issued.at)} />}
      {(['fee', 'tax', 'total'] as const).map((part) => (
        <ValueRow
          key={part}
          label={t(`terms.charge.${part}`)}
          value={money(statement[`${part}Minor`])}
          strong={part === 'total' && !issued}
        />
      ))}
      {issued &&
        accountRows(totalMinor, issued, t).map(({ amountMinor, ...row }) => (
          <ValueRow key={row.label} {...row} value={money(amountMinor)} />
        ))}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  header: { gap: space.md, paddingHorizontal: space.md, paddingBottom: space.sm },
  title: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
}));
