import type { Driver } from '@keystand/shared';
import { useState } from 'react';
import { DriverList } from '@/features/vehicle/driver-list';
import { useTranslation } from '@/lib/i18n';
import { assignAction } from '../steps';
import { CommandSheet } from './command-sheet';
import { useSheetCommand, type VehicleSheetProps } from './use-sheet-command';

export function AssignSheet(props: VehicleSheetProps) {
  const { vehicle, onClose } = props;
  const { t } = useTranslation();
  const [action] = useState<'assign' | 'assign_fetcher'>(assignAction(vehicle));
  const command = useSheetCommand(props, action);

  function assign({ id, name }: Driver) {
    if (id === vehicle.driverId) return onClose();
    const done = t('vehicle.done.assign', { token: vehicle.token, driver: name });
    return command.finish(vehicle, { action, driverId: id }, done);
  }

  return (
    <CommandSheet command={command} title={t('vehicle.action.assign')}>
      <DriverList
        selectedId={vehicle.driverId}
        disabled={command.blocked}
        onPick={assign}
        onLeave={onClose}
      />
    </CommandSheet>
  );
}
