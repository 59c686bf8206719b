import type { VehicleDetail } from '@keystand/shared';
import { router } from 'expo-router';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { EarlierCodes } from './earlier-codes';
import { PaymentPage } from './payment-page';
import { useBill } from './use-bill';

export function NotReleasedStep({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <PaymentPage
      vehicle={vehicle}
      pricing={useBill(vehicle)}
      footer={
        <Button label={t('payment.openVehicle')} onPress={() => router.dismissTo(`/vehicle/${vehicle.id}`)} />
      }
    >
      <Notice
        kind="warning"
        message={t(vehicle.releaseCancelledAt ? 'payment.releaseCancelled' : 'payment.notReleased')}
      />
      {vehicle.paidMinor > 0 && (
        <Notice message={t('payment.credit', { amount: money(vehicle.paidMinor) })} />
      )}
      <EarlierCodes vehicle={vehicle} />
    </PaymentPage>
  );
}
