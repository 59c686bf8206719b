import { hasAccess } from '@keystand/shared';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Loading } from '@/components/loading';
import { Screen } from '@/components/screen';
import { useVehicleDetail } from '@/lib/board';
import { goBack } from '@/lib/go-back';
import { useTranslation } from '@/lib/i18n';
import { useSession, useUser } from '@/lib/session';
import { Receipt } from './receipt';

export function ReceiptScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  const { id, after } = useLocalSearchParams<{ id: string; after?: 'payment' }>();
  const { vehicle, error, retry } = useVehicleDetail(id);
  const site = useSession(({ sites }) => sites?.find((candidate) => candidate.id === vehicle?.siteId));

  if (!hasAccess(role, 'desk')) return <Redirect href="/" />;
  if (vehicle?.state === 'handed_over' && site)
    return <Receipt vehicle={vehicle} site={site} justPaid={after === 'payment'} />;
  return (
    <Screen title={t('receipt.title')}>
      {vehicle ? (
        <EmptyState
          icon="receipt-outline"
          title={t('receipt.none')}
          hint={t(site ? 'receipt.notHandedOver' : 'receipt.siteDeleted')}
          action={<Button label={t('common.close')} variant="secondary" onPress={goBack} />}
        />
      ) : error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
