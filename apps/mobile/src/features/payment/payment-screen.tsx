import { hasAccess, type PaymentMethod, type Vehicle } from '@keystand/shared';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ErrorState } from '@/components/error-state';
import { Loading } from '@/components/loading';
import { Screen } from '@/components/screen';
import { useVehicleDetail } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { submitCommand } from '@/lib/queue';
import { useUser } from '@/lib/session';
import { CashStep } from './cash-step';
import { MethodStep } from './method-step';
import { NotReleasedStep } from './not-released-step';
import { QrStep } from './qr-step';
import type { PaymentStepProps } from './step';

function Collection(step: PaymentStepProps) {
  const [method, setMethod] = useState<PaymentMethod>();
  const backOut = () => setMethod(undefined);
  if (method === 'cash') return <CashStep {...step} onBack={backOut} />;
  if (method === 'qr') return <QrStep {...step} onBack={backOut} />;
  return <MethodStep {...step} onChoose={setMethod} />;
}

export function PaymentScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { vehicle: latest, error, retry } = useVehicleDetail(id);
  // The board shows a command as done while it is being sent, but the server may yet refuse this one.
  const [awaitingAnswer, setAwaitingAnswer] = useState<Vehicle>();
  const vehicle = awaitingAnswer ?? latest;

  if (!hasAccess(role, 'desk')) return <Redirect href="/" />;
  if (!vehicle) {
    return (
      <Screen title={t('payment.title')}>
        {error ? <ErrorState error={error} onRetry={retry} /> : <Loading />}
      </Screen>
    );
  }
  if (vehicle.state === 'handed_over') return <Redirect href={`/vehicle/${id}/receipt?after=payment`} />;
  if (vehicle.state !== 'release_requested') return <NotReleasedStep vehicle={vehicle} />;

  const settle: PaymentStepProps['settle'] = async (command) => {
    setAwaitingAnswer(vehicle);
    await submitCommand(vehicle, command).finally(() => setAwaitingAnswer(undefined));
  };
  return <Collection vehicle={vehicle} settle={settle} />;
}
