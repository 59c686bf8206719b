import {
  formatMonth,
  isUnsent,
  type MonthEnd,
  monthTitle,
  shiftMonth,
  type StatementSummary,
  sumBy,
  sumCharges,
} from '@keystand/shared';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { ValueRow } from '@/components/value-row';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import { useSendAgain } from './queries';

/** One tenant's credit does not lessen another's debt. */
export const owedOn = (statements: StatementSummary[]) =>
  sumBy(statements, ({ issued }) => Math.max(0, issued?.owedMinor ?? 0));

export function MonthSummary({
  monthEnd,
  onMonth,
}: {
  monthEnd: MonthEnd;
  onMonth: (month: string) => void;
}) {
  const { t } = useTranslation();
  const { money, locale } = useFormat();
  const styles = useStyles();
  const { month, currentMonth, statements, unissuedMonths } = monthEnd;
  const issued = statements.filter((statement) => statement.issued);
  const previews = statements.filter((statement) => !statement.issued);
  const overdue = unissuedMonths.find((other) => other !== month);

  return (
    <>
      <Card>
        <View style={styles.stepper}>
          <IconButton
            icon="chevron-back"
            label={t('statements.earlier')}
            onPress={() => onMonth(shiftMonth(month, -1))}
          />
          <Text role="heading" aria-level={2} variant="heading" align="center" style={styles.month}>
            {monthTitle(month, locale)}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('statements.later')}
            disabled={month > currentMonth}
            onPress={() => onMonth(shiftMonth(month, 1))}
          />
        </View>
        {previews.length > 0 && (
          <ValueRow strong label={t('statements.toIssue')} value={money(sumCharges(previews).totalMinor)} />
        )}
        {issued.length > 0 && (
          <>
            <ValueRow label={t('statements.billed')} value={money(sumCharges(issued).totalMinor)} />
            <ValueRow
              strong={previews.length === 0}
              label={t('statements.owed')}
              value={money(owedOn(issued))}
            />
          </>
        )}
      </Card>
      <Outbox statements={issued} />
      {!!overdue && (
        <Notice
          kind="warning"
          message={t('statements.unissued', { month: formatMonth(overdue, locale) })}
          action={
            <Button
              compact
              variant="secondary"
              label={t('statements.openMonth', { month: formatMonth(overdue, locale) })}
              onPress={() => onMonth(overdue)}
            />
          }
        />
      )}
    </>
  );
}

function Outbox({ statements }: { statements: StatementSummary[] }) {
  const { t } = useTranslation();
  const sending = useSendAgain();
  const total = statements.filter(({ issued }) => issued?.mailTo).length;
  const done = total - statements.filter(({ issued }) => issued?.mail === 'queued').length;
  if (done < total)
    return <ProgressBar label={t('statements.sending', { done, total })} done={done} total={total} />;

  const unsent = statements.filter(isUnsent);
  const ids = unsent.flatMap(({ issued, email }) => (issued && email ? issued.id : []));
  return (
    <Notice
      kind="warning"
      icon="mail-unread-outline"
      message={unsent.length > 0 ? t('statements.unsent', { count: unsent.length }) : null}
      action={
        ids.length > 0 && (
          <Button
            compact
            variant="secondary"
            label={t('statements.sendAgain')}
            busy={sending.isPending}
            onPress={() => sending.mutate(ids)}
          />
        )
      }
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  month: { flex: 1 },
}));
