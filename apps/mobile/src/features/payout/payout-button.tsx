import { useState } from 'react';
import { Button } from '@/components/button';
import { newId } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { PayoutSheet } from './payout-sheet';

/** Records cash taken out of the user's own drawer at a site. */
export function PayoutButton({ siteId, onRecorded }: { siteId: string; onRecorded: () => unknown }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  // The id outlives the sheet, so a payout entered again after a lost reply is recorded once.
  const [id, setId] = useState(newId);

  function recorded() {
    setId(newId());
    onRecorded();
  }

  return (
    <>
      <Button
        label={t('payment.payout.title')}
        icon="exit-outline"
        variant="secondary"
        compact
        onPress={() => setOpen(true)}
      />
      {open && <PayoutSheet id={id} siteId={siteId} onRecorded={recorded} onClose={() => setOpen(false)} />}
    </>
  );
}
