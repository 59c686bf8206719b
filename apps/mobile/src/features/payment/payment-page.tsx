import { unfetchedPlace, type Vehicle } from '@keystand/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { ValueRow } from '@/components/value-row';
import { FeeBreakdown } from '@/features/vehicle/fee-breakdown';
import { StayPassNotice } from '@/features/vehicle/pass-notice';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';
import type { Pricing } from './use-bill';

interface PaymentPageProps {
  vehicle: Vehicle;
  pricing: Pricing;
  /** What the guest is asked for, where cash rounds it. */
  dueMinor?: number;
  footer: ReactNode;
  action?: ReactNode;
  onBack?: () => void;
  children?: ReactNode;
}

/** As many as fit across a small phone. */
const GIANT_CHARACTERS = 12;

/** What every step of Payment shows: the car and what it owes, then the step's own part, then the breakdown. */
export function PaymentPage({ vehicle, pricing, dueMinor, children, ...screen }: PaymentPageProps) {
  const { t } = useTranslation();
  const { money, time } = useFormat();
  const { bill, frozenUntil } = pricing;
  const askedMinor = dueMinor ?? bill.owedMinor;
  const amount = money(askedMinor);
  const adjustedMinor = vehicle.state === 'handed_over' ? vehicle.chargedMinor - bill.guestMinor : 0;
  const place = vehicle.state === 'release_requested' ? unfetchedPlace(vehicle) : null;

  return (
    <Screen title={t('payment.title')} shielded {...screen}>
      <View>
        <Text variant="heading" align="center">
          {joined([t('payment.token', { token: vehicle.token }), vehicle.plate])}
        </Text>
        <View role="group" aria-label={t('payment.toPay')}>
          <Text variant={amount.length > GIANT_CHARACTERS ? 'hero' : 'giant'} align="center">
            {amount}
          </Text>
          <Text variant="secondary" colour="muted" align="center">
            {frozenUntil ? t('payment.frozenUntil', { time: time(frozenUntil) }) : t('payment.toPay')}
          </Text>
        </View>
      </View>
      {children}
      <StayPassNotice vehicle={vehicle} now={pricing.pricedAt} />
      <Notice icon="location-outline" message={place && t('payment.unfetched', { place })} />
      <FeeBreakdown bill={bill} tariff={vehicle.tariff} tenantName={vehicle.validation?.tenantName}>
        {adjustedMinor !== 0 && <ValueRow label={t('payment.sum.adjusted')} value={money(adjustedMinor)} />}
        {bill.paidMinor < 0 && (
          <>
            <ValueRow label={t('payment.sum.overRefunded')} value={money(-bill.paidMinor)} />
            <ValueRow strong label={t('terms.charge.owed')} value={money(bill.owedMinor)} />
          </>
        )}
        {askedMinor !== bill.owedMinor && (
          <ValueRow label={t('receipt.rounding')} value={money(askedMinor - bill.owedMinor)} />
        )}
      </FeeBreakdown>
    </Screen>
  );
}
