import { useState } from 'react';
import { Button } from '@/components/button';
import { newId, queryClient } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useSite } from '@/lib/session';
import { PayoutSheet } from './payout-sheet';

/** Records cash taken out of the user's own drawer at the active site. */
export function PayoutButton() {
  const { t } = useTranslation();
  const siteId = useSite().id;
  const [open, setOpen] = useState(false);
  // The id outlives the sheet, so a payout entered again after a lost reply is recorded once.
  const [id, setId] = useState(newId);

  function recorded() {
    setId(newId());
    void queryClient.invalidateQueries({ queryKey: ['cash-ups'] });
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
