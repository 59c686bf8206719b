import type { Vehicle } from '@keystand/shared';
import { useEffect, useRef } from 'react';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';

const isGuestCall = ({ state, requestedByGuest }: Vehicle) =>
  state === 'release_requested' && requestedByGuest;

/** Nobody at the desk made a guest's request, so it is announced whichever tab is open. */
export function useGuestCalls(vehicles: Vehicle[]) {
  const { t } = useTranslation();
  const known = useRef(vehicles);
  useEffect(() => {
    const heard = new Set(known.current.filter(isGuestCall).map(({ id }) => id));
    known.current = vehicles;
    const call = vehicles.find((vehicle) => isGuestCall(vehicle) && !heard.has(vehicle.id));
    if (!call) return;
    toast(t('board.guestCalled', { token: call.token }), 'info');
    haptics.alert();
  }, [vehicles, t]);
}
