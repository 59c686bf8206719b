import { canDo, type Vehicle } from '@keystand/shared';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { sightingText } from '@/features/vehicle/place-text';
import { errorText } from '@/lib/api';
import { useDriverName } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { useUser } from '@/lib/session';
import { toast } from '@/lib/toast';
import { useFormat } from '@/lib/use-format';
import { useCommand } from './use-command';

/** Where someone says that they left the car, for the desk or its driver to accept. */
export function SightingNotice({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { time } = useFormat();
  const { sighting } = vehicle;
  const driver = useDriverName({ ...vehicle, driverId: sighting?.driverId ?? null });
  const mayAnswer = canDo(useUser(), 'accept_sighting', vehicle);
  const { send } = useCommand((error) => toast(errorText(error), 'error'));
  if (!sighting) return null;
  return (
    <Notice
      kind="warning"
      icon="location-outline"
      title={sightingText(sighting, t)}
      message={t(driver ? 'vehicle.sighting.by' : 'vehicle.sighting.byColleague', {
        driver,
        time: time(sighting.at),
      })}
      action={
        mayAnswer && (
          <>
            <Button
              compact
              label={t('vehicle.sighting.accept')}
              onPress={() => send(vehicle, { action: 'accept_sighting' })}
            />
            <Button
              compact
              variant="secondary"
              label={t('vehicle.sighting.dismiss')}
              onPress={() => send(vehicle, { action: 'dismiss_sighting' })}
            />
          </>
        )
      }
    />
  );
}
