import type { Vehicle } from '@keystand/shared';
import { router } from 'expo-router';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/confirm';
import { toast } from '@/components/toast';
import { TicketSheet } from '@/features/guest-ticket/ticket-sheet';
import { SkipSheet } from '@/features/payment/skip-sheet';
import { errorText } from '@/lib/api';
import { useVehicle } from '@/lib/board';
import { useUser } from '@/lib/session';
import { joined } from './describe';
import { AssignSheet } from './sheets/assign-sheet';
import { CorrectSheet } from './sheets/correct-sheet';
import { EarlyReturnSheet } from './sheets/early-return-sheet';
import { ParkSheet } from './sheets/park-sheet';
import { ReleaseSheet } from './sheets/release-sheet';
import type { VehicleSheetProps } from './sheets/use-sheet-command';
import { assignAction, type Step } from './steps';
import { useCommand } from './use-command';

const sheets = {
  assign: AssignSheet,
  reassign: AssignSheet,
  park: ParkSheet,
  move: ParkSheet,
  request_release: ReleaseSheet,
  early_return: EarlyReturnSheet,
  correct: CorrectSheet,
  skip: SkipSheet,
  ticket: TicketSheet,
} satisfies Partial<Record<Step, ComponentType<VehicleSheetProps & { open: boolean }>>>;

/** `pricedAt` is the moment whose fee the user was looking at. */
export type StartStep = (step: Step, vehicle: Vehicle, pricedAt?: string) => unknown;

/**
 * Carries out the steps of any vehicle on a screen. Render `sheet` once, outside any list, so that it
 * outlives the row that opened it.
 */
export function useSteps() {
  const { t } = useTranslation();
  const user = useUser();
  const { send } = useCommand((error) => toast(errorText(error), 'error'));
  const [opened, setOpened] = useState<{ step: keyof typeof sheets; vehicle: Vehicle }>();
  const live = useVehicle(opened?.vehicle.id ?? '');

  const start: StartStep = async (step, vehicle, pricedAt) => {
    const { id, token } = vehicle;
    switch (step) {
      case 'collect':
        return router.push(`/vehicle/${id}/payment`);
      case 'receipt':
        return router.push(`/vehicle/${id}/receipt`);
      case 'take':
        return send(
          vehicle,
          { action: assignAction(vehicle), driverId: user.id },
          t('vehicle.done.take', { token }),
        );
      case 'start_fetch':
        return send(vehicle, { action: step });
      case 'arrive':
        return send(vehicle, { action: step }, t('vehicle.done.arrive', { token }));
      case 'hand_over':
        return send(vehicle, { action: step, startedAt: pricedAt }, t('vehicle.done.hand_over', { token }));
      case 'cancel_release': {
        const confirmed = await confirm({
          title: t('vehicle.cancel.title'),
          message: joined(
            [t('vehicle.cancel.body', { token }), vehicle.fetchStatus && t('vehicle.cancel.moving')],
            ' ',
          ),
          confirmLabel: t('vehicle.action.cancel_release'),
          cancelLabel: t('vehicle.cancel.keep'),
        });
        return confirmed && send(vehicle, { action: step }, t('vehicle.done.cancel_release', { token }));
      }
      default:
        return setOpened({ step, vehicle });
    }
  };

  const OpenedSheet = opened && sheets[opened.step];
  const sheet = OpenedSheet && (
    <OpenedSheet open vehicle={live ?? opened.vehicle} onClose={() => setOpened(undefined)} />
  );
  return { start, sheet };
}
