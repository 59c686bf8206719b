import { i18n, twinOnSite } from '@keystand/shared';
import { currentBoard } from '@/lib/board';
import { confirm } from '@/lib/confirm';

/** Asks before a car is saved under a plate that another on site has. */
export async function isPlateMeant(car: { id?: string; plate: string }) {
  const twin = twinOnSite(currentBoard(), car);
  if (!twin) return true;
  return confirm({
    title: i18n.t('claim.twinTitle', { plate: twin.plate, token: twin.token }),
    message: i18n.t('claim.twinMessage'),
    confirmLabel: i18n.t('claim.saveAnyway'),
  });
}
