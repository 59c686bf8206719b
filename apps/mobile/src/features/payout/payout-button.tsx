import { useState } from 'react';
import { Button } from '@/components/button';
import { useTranslation } from '@/lib/i18n';
import { useSite } from '@/lib/session';
import { PayoutSheet } from './payout-sheet';

/** Records cash taken out of the user's own drawer at the active site. */
export function PayoutButton() {
  const { t } = useTranslation();
  const siteId = useSite().id;
  const [open, setOpen] = useState(false);

  return (
    <>
      <Button
        label={t('payment.payout.title')}
        icon="exit-outline"
        variant="secondary"
        compact
        onPress={() => setOpen(true)}
      />
      {open && <PayoutSheet siteId={siteId} onClose={() => setOpen(false)} />}
    </>
  );
}
