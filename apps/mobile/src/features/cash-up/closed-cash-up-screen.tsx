import { cashUpEndpoints, cashUpRows, cashUpSlipHtml, floatChange, type CashUp } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconCircle } from '@/components/icon-circle';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { ValueRow } from '@/components/value-row';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { printHtml } from '@/lib/print';
import { useProfile } from '@/lib/session';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import { CashUpEntries } from './cash-up-entries';
import { useVerdict } from './use-verdict';

interface ClosedCashUpProps {
  id: string;
  /** A count that came after this cash-up had closed the drawer. */
  unsavedMinor?: number;
}

export function ClosedCashUpScreen({ id, unsavedMinor }: ClosedCashUpProps) {
  const { t } = useTranslation();
  const { organisation } = useProfile();
  const { language, locale, money } = useFormat();
  const query = useQuery({
    queryKey: ['cash-up', id],
    queryFn: ({ signal }) => api(cashUpEndpoints.read, { params: { id } }, { signal }),
  });
  const { data } = query;
  const print = (cashUp: CashUp) =>
    printHtml(cashUpSlipHtml(cashUp, organisation, language, locale), 'slip').catch(() =>
      toast(t('cashUp.printFailed'), 'error'),
    );

  return (
    <Screen
      title={t('cashUp.title')}
      footer={data && <Button label={t('cashUp.print')} icon="print-outline" onPress={() => print(data)} />}
    >
      {unsavedMinor !== undefined && (
        <Notice
          kind="warning"
          title={t('errors.already_closed')}
          message={t('cashUp.unsaved', { amount: money(unsavedMinor) })}
        />
      )}
      <QueryView query={query}>{(cashUp) => <Figures cashUp={cashUp} />}</QueryView>
    </Screen>
  );
}

function Figures({ cashUp }: { cashUp: CashUp }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currency, locale, money } = useFormat();
  const verdictOn = useVerdict();
  const { label, tone, icon } = verdictOn(cashUp.differenceMinor, floatChange(cashUp));
  const { terminalMinor, expectedCardMinor } = cashUp;
  const terminal = verdictOn((terminalMinor ?? expectedCardMinor) - expectedCardMinor);
  const matchHint = floatChange(cashUp) === 0 ? 'cashUp.balancedHint' : 'leaks.matchesNewFloat';
  const rows = cashUpRows(cashUp, t, currency, locale);
  const groups = (Object.keys(rows) as (keyof typeof rows)[]).filter((group) => rows[group].length > 0);

  return (
    <>
      <View style={styles.verdict}>
        <IconCircle name={icon} tone={tone} size={56} />
        <Text role="heading" aria-level={2} variant="hero" align="center">
          {label}
        </Text>
        <Text variant="secondary" colour="muted" align="center">
          {t(cashUp.differenceMinor === 0 ? matchHint : 'cashUp.differenceHint')}
        </Text>
      </View>
      {floatChange(cashUp) !== 0 && (
        <Notice
          kind="warning"
          message={t('leaks.floatChanged', {
            from: money(cashUp.carriedFloatMinor ?? 0),
            to: money(cashUp.floatMinor),
          })}
        />
      )}
      {terminal.tone !== 'success' && (
        <Notice
          kind="warning"
          icon="card-outline"
          message={t('cashUp.terminalNotice', { result: terminal.label })}
        />
      )}
      {cashUp.lateCount > 0 && (
        <Notice
          kind="warning"
          icon="time-outline"
          message={t('cashUp.lateNotice', { amount: money(cashUp.lateMinor) })}
        />
      )}
      <Notice icon="chatbubble-outline" message={cashUp.note} />
      {groups.map((group) => (
        <Section key={group} title={t(`cashUp.${group}`)}>
          <Card>
            {rows[group].map((row) => (
              <ValueRow
                key={row.label}
                {...row}
                colour={row.strong ? (group === 'cards' ? terminal.tone : tone) : undefined}
              />
            ))}
          </Card>
        </Section>
      ))}
      <CashUpEntries cashUp={cashUp} />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  verdict: { alignItems: 'center', gap: space.xxs, paddingTop: space.xxs },
}));
