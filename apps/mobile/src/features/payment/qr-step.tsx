import { usablePayee } from '@keystand/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Loading } from '@/components/loading';
import { Notice } from '@/components/notice';
import { errorText, hasCode, newId, useIsOnline } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useIsPending } from '@/lib/queue';
import { useProfile, useSession } from '@/lib/session';
import { BankReferenceSheet } from './bank-reference-sheet';
import { HandOverStep } from './hand-over-step';
import { PaymentCode } from './payment-code';
import { PaymentPage } from './payment-page';
import type { FrozenStepProps } from './step';
import { useBill } from './use-bill';
import { useQrPayment } from './use-qr-payment';

export function QrStep({ onBack, ...step }: FrozenStepProps) {
  const { vehicle } = step;
  const { t } = useTranslation();
  const { user, organisation } = useProfile();
  const site = useSession(({ sites }) => sites?.find(({ id }) => id === vehicle.siteId));
  const hasPayee = usablePayee(site?.payee ?? null, organisation.currency) !== null;
  const online = useIsOnline();
  const unsent = useIsPending(vehicle.id);
  const [paymentId, setPaymentId] = useState(newId);
  const [confirming, setConfirming] = useState(false);

  const { data: payment, error, refetch } = useQrPayment(vehicle.id, paymentId, online && hasPayee);
  const pricing = useBill(vehicle, payment?.status === 'pending' ? payment.startedAt : undefined);
  if (pricing.bill.owedMinor === 0) return <HandOverStep {...step} pricing={pricing} />;

  function beforeCode() {
    if (!online)
      return <Notice kind="warning" icon="cloud-offline-outline" message={t('payment.qr.offline')} />;
    if (!hasPayee) {
      const setPayee = () => router.push(`/admin/payee/${vehicle.siteId}`);
      const action = user.role === 'manager' && (
        <Button label={t('payment.qr.setPayee')} variant="secondary" compact onPress={setPayee} />
      );
      return <Notice kind="warning" message={t('errors.no_payee')} action={action} />;
    }
    if (unsent && hasCode(error, 'illegal_move'))
      return <Notice icon="cloud-upload-outline" message={t('payment.syncing')} />;
    if (!error) return <Loading />;
    const retry = <Button label={t('common.retry')} variant="secondary" compact onPress={refetch} />;
    return <Notice kind="error" message={errorText(error)} action={retry} />;
  }

  return (
    <PaymentPage
      vehicle={vehicle}
      pricing={pricing}
      onBack={onBack}
      footer={<Button label={t('payment.anotherWay')} variant="secondary" compact onPress={onBack} />}
    >
      {payment ? (
        <>
          <PaymentCode
            payment={payment}
            owedMinor={pricing.bill.owedMinor}
            onRenew={() => setPaymentId(newId())}
          />
          {online ? (
            <Button
              label={t('payment.qr.byHand')}
              icon="create-outline"
              variant="quiet"
              compact
              onPress={() => setConfirming(true)}
            />
          ) : (
            <Notice kind="warning" icon="cloud-offline-outline" message={t('payment.qr.offlineWaiting')} />
          )}
          {confirming && <BankReferenceSheet payment={payment} onClose={() => setConfirming(false)} />}
        </>
      ) : (
        beforeCode()
      )}
    </PaymentPage>
  );
}
