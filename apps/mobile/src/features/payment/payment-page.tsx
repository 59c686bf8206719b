import { unfetchedPlace, type Vehicle } from '@keystand/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { FeeBreakdown } from '@/features/vehicle/fee-breakdown';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import type { Pricing } from './use-bill';

interface PaymentPageProps {
  vehicle: Vehicle;
  pricing: Pricing;
  footer: ReactNode;
  onBack?: () => void;
  children?: ReactNode;
}

/** What every step of Payment shows: the car and what it owes, then the step's own part, then the breakdown. */
export function PaymentPage({
  vehicle,
  pricing: { bill, frozenUntil },
  children,
  ...screen
}: PaymentPageProps) {
  const { t } = useTranslation();
  const { money, time } = useFormat();
  const styles = useStyles();
  const place = vehicle.state === 'release_requested' ? unfetchedPlace(vehicle) : null;

  return (
    <Screen title={t('payment.title')} {...screen}>
      <View style={styles.summary}>
        <View>
          <Text variant="title">{t('payment.token', { token: vehicle.token })}</Text>
          <Text variant="secondary" colour="muted">
            {vehicle.plate}
          </Text>
        </View>
        <View role="group" aria-label={t('payment.toPay')} style={styles.owed}>
          <Text variant="title">{money(bill.owedMinor)}</Text>
          <Text variant="secondary" colour="muted">
            {frozenUntil ? t('payment.frozenUntil', { time: time(frozenUntil) }) : t('payment.toPay')}
          </Text>
        </View>
      </View>
      {children}
      <Notice icon="location-outline" message={place && t('payment.unfetched', { place })} />
      <FeeBreakdown bill={bill} tariff={vehicle.tariff} />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  owed: { flexGrow: 1, alignItems: 'flex-end' },
}));
