import { billAt, isInBay, type Vehicle } from '@keystand/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import type { SuggestedDriver } from '@/features/vehicle/use-driver-names';
import { errorText } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { useTranslation } from '@/lib/i18n';
import { useUser } from '@/lib/session';
import { toast } from '@/lib/toast';
import { StepSheet, type OpenedStep } from './sheets/step-sheet';
import { assignAction, type VehicleStep } from './steps';
import { useCommand } from './use-command';

/** `pricedAt` is the moment whose fee the user was looking at, and `driver` the one whom their button named. */
export type StartStep = (
  step: VehicleStep,
  vehicle: Vehicle,
  pricedAt?: string,
  driver?: SuggestedDriver,
) => unknown;

/**
 * Carries out the steps of any vehicle on a screen. Render `sheet` once, outside any list, so that it
 * outlives the row that opened it.
 */
export function useSteps() {
  const { t } = useTranslation();
  const user = useUser();
  const { send } = useCommand((error) => toast(errorText(error), 'error'));
  const [opened, setOpened] = useState<OpenedStep>();

  const start: StartStep = async (step, vehicle, pricedAt, driver) => {
    const { id, token } = vehicle;
    switch (step) {
      case 'collect':
      case 'collect_early':
        return router.push(`/vehicle/${id}/payment`);
      case 'receipt':
        return router.push(`/vehicle/${id}/receipt`);
      case 'take':
        return send(
          vehicle,
          { action: assignAction(vehicle), driverId: user.id },
          t('vehicle.done.take', { token }),
          t('vehicle.done.askedFor', { token }),
        );
      case 'send': {
        if (!driver) return undefined;
        const action = vehicle.state === 'parked' ? 'request_release' : 'assign_fetcher';
        const done = t('vehicle.done.assign', { token, driver: driver.name });
        const sent = await send(vehicle, { action, driverId: driver.id }, done);
        // Whoever asks for a parked car is standing at the desk, and can pay while it is fetched.
        const paysNow = sent && action === 'request_release' && billAt(sent, sent.lastEventAt).owedMinor > 0;
        return paysNow && router.push(`/vehicle/${id}/payment`);
      }
      case 'start_fetch':
        return send(vehicle, { action: step });
      case 'arrive':
        return send(vehicle, { action: step }, t('vehicle.done.arrive', { token }));
      case 'hand_over':
        return send(vehicle, { action: step, startedAt: pricedAt }, t('vehicle.done.hand_over', { token }));
      case 'cancel_release': {
        const confirmed = await confirm({
          title: t('vehicle.cancel.title'),
          message: t(isInBay(vehicle) ? 'vehicle.cancel.body' : 'vehicle.cancel.moving', { token }),
          confirmLabel: t('vehicle.action.cancel_release'),
          cancelLabel: t('vehicle.cancel.keep'),
        });
        const done = t(isInBay(vehicle) ? 'vehicle.done.cancel_release' : 'vehicle.done.toPark', { token });
        return confirmed && send(vehicle, { action: step }, done);
      }
      default:
        return setOpened({ step, vehicle });
    }
  };

  return { start, sheet: opened && <StepSheet {...opened} onClose={() => setOpened(undefined)} /> };
}
