import type { VehicleDetail } from '@keystand/shared';
import { useState } from 'react';
import { Button } from '@/components/button';
import { useTranslation } from '@/lib/i18n';
import { BankReferenceSheet } from './bank-reference-sheet';
import { openCodes } from './open-codes';
import { useBill } from './use-bill';
import { receiveReply } from './use-till';

interface EarlierCodesProps {
  vehicle: VehicleDetail;
  /** For a caller that shows the sheet itself. */
  onPress?: () => void;
}

/** Offered for as long as a QR that the stay was shown could still turn out to have been paid. */
export function EarlierCodes({ vehicle, onPress }: EarlierCodesProps) {
  const { t } = useTranslation();
  const { now } = useBill(vehicle);
  const [open, setOpen] = useState(false);
  if (openCodes(vehicle, now).length === 0) return null;
  return (
    <>
      <Button
        label={t('payment.qr.earlier')}
        icon="qr-code-outline"
        variant="secondary"
        compact
        onPress={onPress ?? (() => setOpen(true))}
      />
      {open && <BankReferenceSheet vehicle={vehicle} follow={receiveReply} onClose={() => setOpen(false)} />}
    </>
  );
}
