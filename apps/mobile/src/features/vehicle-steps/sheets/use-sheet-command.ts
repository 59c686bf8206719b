import { type Action, canDo, isCurrent, type Vehicle } from '@keystand/shared';
import { useState } from 'react';
import { errorText } from '@/lib/api';
import { useVehicle } from '@/lib/board';
import { useUser } from '@/lib/session';
import { useCommand } from '../use-command';

export interface VehicleSheetProps {
  /** The live vehicle: someone else may change it while the sheet is open. */
  vehicle: Vehicle;
  onClose: () => void;
}

/** The state of a sheet that ends in one action on its vehicle. Hand it to `CommandSheet`. */
export function useSheetCommand(
  { vehicle, onClose }: VehicleSheetProps,
  action: Action,
  onError?: (error: unknown) => void,
) {
  const user = useUser();
  const isGone = useVehicle(vehicle.id) === undefined;
  const [knownVersion, setKnownVersion] = useState(vehicle.version);
  const [error, setError] = useState<string>();
  const { send: queue, busy } = useCommand(onError ?? ((cause) => setError(errorText(cause))));

  /** For a step after which the sheet stays open. */
  async function send(...command: Parameters<typeof queue>) {
    const changed = await queue(...command);
    if (changed) setKnownVersion(changed.version);
    return changed;
  }

  async function finish(...command: Parameters<typeof queue>) {
    if (await send(...command)) onClose();
  }

  return {
    vehicle,
    onClose,
    send,
    finish,
    busy,
    error,
    updated: !busy && (isGone || !isCurrent(vehicle, knownVersion)),
    blocked: busy || isGone || !canDo(user, action, vehicle),
  };
}
