import { dayInZone, MINUTE_MS } from '@keystand/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { Choices } from '@/components/choices';
import { DateField } from '@/components/date-field';
import { useNow } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useSession, useSite } from '@/lib/session';
import { makeStyles, useWidth } from '@/theme';
import { periodNames, presetDays, type Days, type PeriodName } from './periods';

const scopes = ['thisSite', 'allSites'] as const;

/** "This site" is the one in the header's chip, as on every other screen. */
export function useReportFilter() {
  const site = useSite();
  const today = dayInZone(useNow(MINUTE_MS), site.timezone);
  const [scope, setScope] = useState<(typeof scopes)[number]>('thisSite');
  const [chosen, choose] = useState<Exclude<PeriodName, 'custom'> | Days>('week');
  const days = typeof chosen === 'string' ? presetDays(today)[chosen] : chosen;
  const period: PeriodName = typeof chosen === 'string' ? chosen : 'custom';
  const query = { ...days, siteId: scope === 'thisSite' ? site.id : undefined };
  return { query, days, period, choose, scope, setScope };
}

export function ReportFilters({ days, period, choose, scope, setScope }: ReturnType<typeof useReportFilter>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { wide } = useWidth();
  const hasOtherSites = useSession(({ sites }) => (sites?.length ?? 0) > 1);

  return (
    <View style={styles.filters}>
      <View style={[styles.filters, wide && styles.sideBySide]}>
        <Choices
          hideLabel
          segmented={!wide}
          label={t('reports.period')}
          options={periodNames.map((value) => ({ value, label: t(`reports.periods.${value}`) }))}
          value={period}
          onChange={(name) => choose(name === 'custom' ? days : name)}
        />
        {hasOtherSites && (
          <Choices
            hideLabel
            segmented={!wide}
            label={t('reports.site')}
            options={scopes.map((value) => ({ value, label: t(`reports.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
        )}
      </View>
      {period === 'custom' && (
        <View style={styles.dates}>
          <DateField
            label={t('reports.from')}
            value={days.from}
            onChange={(from) => choose({ ...days, from })}
            style={styles.date}
          />
          <DateField
            label={t('reports.to')}
            value={days.to}
            error={days.from > days.to ? t('invalid.dayOrder') : undefined}
            onChange={(to) => choose({ ...days, to })}
            style={styles.date}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  filters: { gap: space.xs },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  dates: { maxWidth: size.form, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  date: { flexGrow: 1, flexBasis: 170 },
}));
