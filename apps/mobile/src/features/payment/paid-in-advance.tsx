import { advanceSlip, changeMinor, type VehicleDetail } from '@keystand/shared';
import { router } from 'expo-router';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconCircle } from '@/components/icon-circle';
import { Notice } from '@/components/notice';
import { PrintButtons } from '@/components/print-buttons';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { ValueRow } from '@/components/value-row';
import { useSiteOf } from '@/features/vehicle/use-site-of';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useProfile } from '@/lib/session';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import { LargeAmount } from './large-amount';

/** There is no receipt until the handover, but there is a slip, and may be change to give. */
export function PaidInAdvance({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const { money, language, locale } = useFormat();
  const { organisation } = useProfile();
  const site = useSiteOf(vehicle);
  const styles = useStyles();
  const change = changeMinor(vehicle.ledger);
  return (
    <Screen
      shielded
      title={t('payment.title')}
      footer={
        <>
          {site && (
            <PrintButtons
              paper={advanceSlip({ vehicle, ledger: vehicle.ledger, organisation, site, language, locale })}
              timezone={site.timezone}
              compact
            />
          )}
          <Button label={t('common.done')} onPress={() => router.dismissTo('/')} />
        </>
      }
    >
      <Card role="status" style={styles.result}>
        <IconCircle name="checkmark" tone="success" size={64} />
        <Text variant="hero" align="center">
          {t('prices.advance.paid')}
        </Text>
        <Text colour="muted" align="center">
          {joined([t('payment.token', { token: vehicle.token }), vehicle.plate])}
        </Text>
      </Card>
      <Card>
        <ValueRow label={t('terms.charge.paid')} value={money(vehicle.paidMinor)} />
        {!!change && <LargeAmount label={t('payment.cash.change')} amount={money(change)} colour="success" />}
      </Card>
      <Notice message={t('prices.advance.paidHint')} />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  result: { alignItems: 'center', paddingVertical: space.xl },
}));
