import { useState } from 'react';
import { Button } from '@/components/button';
import { PickerSheet } from '@/components/picker-sheet';
import { Sheet } from '@/components/sheet';
import { DriverList } from '@/features/vehicle/driver-list';
import { usePlaces } from '@/features/vehicle/use-places';
import { useTranslation } from '@/lib/i18n';
import { applyAgain } from '@/lib/queue';
import type { QueueEntry } from '@/lib/queue/entry';
import type { StepFix } from '@/lib/queue/replan';
import { selectService, useSession, useUser } from '@/lib/session';
import { toastOnFailure } from './toast-on-failure';
import { TokenSheet } from './token-sheet';

export type Way = 'token' | 'driver' | 'zone' | 'service' | 'again' | 'rest' | 'retry' | 'settle';

/** The button that sends a refused step again, and the sheet that first asks what to change. */
export function WayForward({ way: offered, refused }: { way: Way; refused: QueueEntry }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const site = useSession(({ sites }) => sites?.find(({ id }) => id === refused.siteId));
  const isAtSite = useSession(({ siteId }) => siteId === refused.siteId);
  const { zoneOption } = usePlaces();
  const [open, setOpen] = useState(false);

  // A driver can only take a job themself, once they are available again.
  const way = offered === 'driver' && role === 'driver' ? 'retry' : offered;
  const title = t(`sync.way.${way}`);
  const sheet = { open, title, onClose: () => setOpen(false) };
  const services = site?.services ?? [];

  function apply(fix?: StepFix) {
    setOpen(false);
    return toastOnFailure(applyAgain(refused.key, fix));
  }

  if (['again', 'rest', 'retry', 'settle'].includes(way)) return <Button label={title} onPress={apply} />;

  // The drivers that this phone knows are the active site's.
  if (way === 'driver' && !isAtSite && services[0]) {
    const { siteId, id } = services[0];
    return (
      <Button label={t('sync.way.site', { site: site?.name })} onPress={() => selectService(siteId, id)} />
    );
  }

  return (
    <>
      <Button label={title} onPress={() => setOpen(true)} />
      {way === 'token' && open && <TokenSheet {...sheet} refused={refused} />}
      {way === 'driver' && (
        <Sheet
          {...sheet}
          footer={
            refused.step.action === 'request_release' && (
              <Button
                variant="secondary"
                label={t('vehicle.release.later')}
                onPress={() => apply({ driverId: null })}
              />
            )
          }
        >
          <DriverList onPick={({ id }) => apply({ driverId: id })} onLeave={sheet.onClose} />
        </Sheet>
      )}
      {way === 'zone' && (
        <PickerSheet
          {...sheet}
          options={(site?.zones ?? []).map((zone) =>
            isAtSite ? zoneOption(zone) : { value: zone, label: zone },
          )}
          value={null}
          onChange={(location) => apply({ location })}
        />
      )}
      {way === 'service' && (
        <PickerSheet
          {...sheet}
          options={services.map(({ id, name }) => ({ value: id, label: name }))}
          value={null}
          onChange={(serviceId) => apply({ service: services.find(({ id }) => id === serviceId) })}
        />
      )}
    </>
  );
}
