import { formatMinutes, type Bill, type TariffTerms } from '@keystand/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Pill } from '@/components/pill';
import { ValueRow } from '@/components/value-row';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';

interface FeeBreakdownProps {
  bill: Bill;
  tariff: TariffTerms;
  /** The tenant that pays a part, if any does. */
  tenantName?: string;
  /** More rows, under the total. */
  children?: ReactNode;
}

export function FeeBreakdown({ bill, tariff, tenantName, children }: FeeBreakdownProps) {
  const { t } = useTranslation();
  const { money, locale } = useFormat();
  const styles = useStyles();
  const rate = tariff.taxRatePct.toLocaleString(locale);
  const inGrace = tariff.graceMinutes > 0 && bill.minutes <= tariff.graceMinutes && bill.totalMinor === 0;
  return (
    <Card>
      <ValueRow label={t('terms.charge.duration')} value={formatMinutes(bill.minutes)} />
      <ValueRow label={t('terms.charge.fee')} value={money(bill.feeMinor)} />
      <ValueRow
        label={t(tariff.taxInclusive ? 'vehicle.fee.taxIncluded' : 'vehicle.fee.tax', { rate })}
        value={money(bill.taxMinor)}
      />
      <View style={styles.rule} />
      <ValueRow strong={!tenantName} label={t('terms.charge.total')} value={money(bill.totalMinor)} />
      {!!tenantName && (
        <>
          <ValueRow
            label={t('tenants.pays', { tenantName })}
            value={money(bill.tenantMinor)}
            colour="success"
          />
          <ValueRow strong label={t('tenants.guestPays')} value={money(bill.guestMinor)} />
        </>
      )}
      {inGrace && (
        <Pill tone="success" label={t('vehicle.fee.grace', { time: formatMinutes(tariff.graceMinutes) })} />
      )}
      {bill.freeMinutes > 0 && (
        <Pill tone="success" label={t('prices.freeWait', { time: formatMinutes(bill.freeMinutes) })} />
      )}
      {bill.paidMinor > 0 && <ValueRow label={t('terms.charge.paid')} value={money(bill.paidMinor)} />}
      {bill.paidMinor > 0 && bill.owedMinor > 0 && (
        <ValueRow strong label={t('terms.charge.owed')} value={money(bill.owedMinor)} />
      )}
      {children}
    </Card>
  );
}

const useStyles = makeStyles(({ colours }) => ({ rule: { height: 1, backgroundColor: colours.divider } }));
