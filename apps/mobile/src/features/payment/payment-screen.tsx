import { hasAccess, type VehicleDetail } from '@keystand/shared';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { ErrorState } from '@/components/error-state';
import { Loading } from '@/components/loading';
import { Screen } from '@/components/screen';
import { useVehicleDetail } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { useUser } from '@/lib/session';
import { Collection } from './collection';
import { ToReceipt } from './to-receipt';
import { useTill } from './use-till';

function Payment({ vehicle }: { vehicle: VehicleDetail }) {
  const till = useTill(vehicle);
  return till.isDone ? <ToReceipt vehicle={vehicle} /> : <Collection till={till} />;
}

export function PaymentScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { vehicle, error, retry } = useVehicleDetail(id);

  if (!hasAccess(role, 'desk')) return <Redirect href="/" />;
  if (vehicle) return <Payment key={id} vehicle={vehicle} />;
  return (
    <Screen title={t('payment.title')}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <Loading />}
    </Screen>
  );
}
