import type { Vehicle } from '@keystand/shared';
import { useState } from 'react';
import { Button } from '@/components/button';
import { useTranslation } from '@/lib/i18n';
import { TicketSheet } from './ticket-sheet';

/** The last claim's ticket, above the next one's form. Its QR shows only on request, so the next guest cannot scan it. */
export function LastTicket({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="ticket-outline"
        label={t('claim.lastTicket', { token: vehicle.token, plate: vehicle.plate })}
        onPress={() => setOpen(true)}
      />
      <TicketSheet vehicle={vehicle} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
