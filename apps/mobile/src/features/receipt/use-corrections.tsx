import type { VehicleDetail } from '@keystand/shared';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { newId } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useHasUnsentMoney } from '@/lib/queue';
import { changeableMovements } from './correction';
import { MethodSheet } from './method-sheet';
import { RefundSheet } from './refund-sheet';

/** The ways to put a finished stay's money right. Each is undefined where there is nothing for it to change. */
export function useCorrections(vehicle: VehicleDetail) {
  const { t } = useTranslation();
  const hasUnsentMoney = useHasUnsentMoney(vehicle.id);
  const [opened, setOpened] = useState<{ kind: 'refund' | 'method'; id: string }>();
  const [earlierTry, setEarlierTry] = useState<string>();
  const { paymentId, paidMinor, ledger } = vehicle;

  function openSheet() {
    if (earlierTry) {
      const close = () => setEarlierTry(undefined);
      return (
        <Sheet
          open
          onClose={close}
          title={t('payment.correction.earlierTitle')}
          footer={<Button label={t('payment.paid.receipt')} onPress={close} />}
        >
          <Notice kind="warning" title={earlierTry} message={t('payment.correction.earlier')} />
        </Sheet>
      );
    }
    // Where a reply is lost, its row still arrives with the ledger.
    if (!opened || !paymentId || ledger.movements.some(({ id }) => id === opened.id)) return null;
    const props = {
      id: opened.id,
      vehicle,
      obstacle: hasUnsentMoney && t('payment.syncing'),
      onEarlierTry: setEarlierTry,
      onClose: () => setOpened(undefined),
    };
    return opened.kind === 'refund' ? (
      <RefundSheet {...props} paymentId={paymentId} />
    ) : (
      <MethodSheet {...props} />
    );
  }

  return {
    sheet: openSheet(),
    refund: paidMinor > 0 ? () => setOpened({ kind: 'refund', id: newId() }) : undefined,
    changeMethod:
      changeableMovements(vehicle).length > 0 ? () => setOpened({ kind: 'method', id: newId() }) : undefined,
  };
}
