import type { Vehicle } from '@keystand/shared';
import { useEffect, useRef } from 'react';
import { haptics } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { toast } from '@/lib/toast';

/** Announces a job whose driver has just gone off duty, whichever tab is open. */
export function useAnnouncement(vehicles: Vehicle[]) {
  const { t } = useTranslation();
  const known = useRef(vehicles);
  useEffect(() => {
    const heard = new Set(known.current.map(({ id }) => id));
    known.current = vehicles;
    const newcomer = vehicles.find(({ id }) => !heard.has(id));
    if (!newcomer) return;
    toast(t('board.driverLeft', { token: newcomer.token }), 'info');
    haptics.alert();
  }, [vehicles, t]);
}
