import { leftOnCode } from '@keystand/shared';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Button } from '@/components/button';
import { Loading } from '@/components/loading';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { errorText, hasCode, useIsOnline } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useHasUnsentMoney, useIsPending } from '@/lib/queue';
import { useUser } from '@/lib/session';
import { BankReferenceSheet } from './bank-reference-sheet';
import { Interruption } from './interruption';
import { PaymentCode } from './payment-code';
import { PaymentPage } from './payment-page';
import { ToReceipt } from './to-receipt';
import { useBillToCollect } from './use-bill';
import { usePaymentOptions } from './use-payment-options';
import { cancelCode, type CodeRequest, useQrPayment } from './use-qr-payment';
import type { Till } from './use-till';

interface QrStepProps {
  till: Till;
  request: CodeRequest;
  onRenew: () => void;
  onBack: () => void;
}

export function QrStep({ till, request, onRenew, onBack }: QrStepProps) {
  const { vehicle: stay, settledElsewhere: settled } = till;
  const { t } = useTranslation();
  const user = useUser();
  const { hasPayee } = usePaymentOptions(stay);
  const online = useIsOnline();
  const unsent = useIsPending(stay.id);
  // Until the server has a card's part, its code would ask for that part again.
  const hasUnsentMoney = useHasUnsentMoney(stay.id);
  const [confirming, setConfirming] = useState(false);

  const {
    data: payment,
    error,
    refetch,
  } = useQrPayment(stay.id, request, online && hasPayee && !hasUnsentMoney);
  const others = stay.payments.filter(({ id }) => id !== request.id);
  const vehicle = payment ? { ...stay, payments: [...others, payment] } : stay;
  const pricing = useBillToCollect(vehicle);

  const isPartPaid = !!payment && leftOnCode(payment, stay.ledger) === 0;
  useEffect(() => {
    if (isPartPaid) onBack();
  }, [isPartPaid, onBack]);

  if (settled) {
    const paid = settled.ledger.movements.find(({ id }) => id === settled.paymentId);
    const isByQr = settled.settlement === 'qr';
    const isByThisCode = settled.paymentId === request.id || (paid && paid.reference === payment?.reference);
    if (isByQr && isByThisCode) return <ToReceipt vehicle={settled} />;
    // The ledger, which tells which code was paid, loads a moment after the vehicle.
    if (isByQr && !paid && online)
      return (
        <Screen title={t('payment.title')}>
          <Loading />
        </Screen>
      );
    return <Interruption till={till} pricing={pricing} />;
  }

  const afterCancelling = (next: () => void) => () => {
    if (payment) void cancelCode(payment.id);
    next();
  };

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
    if (hasUnsentMoney || (unsent && hasCode(error, 'illegal_move')))
      return <Notice icon="cloud-upload-outline" message={t('payment.syncing')} />;
    if (!error) return <Loading />;
    const retry = <Button label={t('common.retry')} variant="secondary" compact onPress={refetch} />;
    return <Notice kind="error" message={errorText(error)} action={retry} />;
  }

  return (
    <PaymentPage
      vehicle={vehicle}
      pricing={pricing}
      onBack={afterCancelling(onBack)}
      footer={
        <Button
          label={t('payment.anotherWay')}
          variant="secondary"
          compact
          onPress={afterCancelling(onBack)}
        />
      }
    >
      {payment ? (
        <>
          <PaymentCode
            payment={payment}
            owedMinor={pricing.bill.owedMinor}
            leftMinor={leftOnCode(payment, vehicle.ledger)}
            onRenew={afterCancelling(onRenew)}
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
          {confirming && (
            <BankReferenceSheet vehicle={vehicle} follow={till.follow} onClose={() => setConfirming(false)} />
          )}
        </>
      ) : (
        beforeCode()
      )}
    </PaymentPage>
  );
}
