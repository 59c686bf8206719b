import type { Vehicle } from '@keystand/shared';
import { useEffect, useRef } from 'react';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';

/** Announces a car that joins a list through nobody's doing at the desk, whichever tab is open. */
export function useAnnouncement(vehicles: Vehicle[], news: 'guestCalled' | 'driverLeft') {
  const { t } = useTranslation();
  const known = useRef(vehicles);
  useEffect(() => {
    const heard = new Set(known.current.map(({ id }) => id));
    known.current = vehicles;
    const newcomer = vehicles.find(({ id }) => !heard.has(id));
    if (!newcomer) return;
    toast(t(`board.${news}`, { token: newcomer.token }), 'info');
    haptics.alert();
  }, [vehicles, news, t]);
}
