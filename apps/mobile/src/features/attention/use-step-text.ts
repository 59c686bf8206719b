import { placeAndHookText, sightingText } from '@/features/vehicle/place-text';
import { useDrivers } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import type { QueuedStep } from '@/lib/queue/entry';
import { useFormat } from '@/lib/use-format';

/** A queued step in words, with what was entered for it. */
export function useStepText() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { drivers } = useDrivers();

  function particulars(step: QueuedStep) {
    if (step.action === 'claim') return step.claim.visitorName ?? step.claim.employee?.name;
    if (step.action === 'correct') {
      const { token, plate, make, colour, keyHook, visitorName, visitorPhone, employee } = step.details;
      const ticket = step.details.ticketSecret && t('noToken.replace.event');
      return joined(
        [ticket, token, plate, make, colour, keyHook, visitorName, visitorPhone, employee?.name],
        ', ',
      );
    }
    if (step.action === 'name_collector') return step.name;
    if (step.action === 'validate') return step.sponsor.tenantName;
    if (step.action === 'report_sighting') return sightingText(step.sighting, t);
    if (step.action === 'take_cash') return money(step.quotedMinor ?? step.receivedMinor);
    if (step.action === 'take_card')
      return joined([money(step.amountMinor ?? step.quotedMinor ?? 0), step.providerRef], ', ');
    if (step.action === 'add_photos') return String(step.photos.length);
    if ('location' in step) return placeAndHookText(step, t);
    return 'driverId' in step && drivers.find(({ id }) => id === step.driverId)?.name;
  }

  return (step: QueuedStep) => joined([t(`sync.step.${step.action}`), particulars(step)], ': ');
}
