import type { Vehicle } from '@keystand/shared';
import type { ComponentType } from 'react';
import { TicketSheet } from '@/features/guest-ticket/ticket-sheet';
import { SkipSheet } from '@/features/payment/skip-sheet';
import { useVehicle } from '@/lib/board';
import type { VehicleStep } from '../steps';
import { AssignSheet } from './assign-sheet';
import { ContinueSheet } from './continue-sheet';
import { CorrectSheet } from './correct-sheet';
import { EarlyReturnSheet } from './early-return-sheet';
import { NoTokenSheet } from './no-token-sheet';
import { ParkSheet } from './park-sheet';
import { ReleaseSheet } from './release-sheet';
import { ReplaceTicketSheet } from './replace-ticket-sheet';
import type { VehicleSheetProps } from './use-sheet-command';

const sheets = {
  assign: AssignSheet,
  reassign: AssignSheet,
  park: ParkSheet,
  move: ParkSheet,
  request_release: ReleaseSheet,
  early_return: EarlyReturnSheet,
  correct: CorrectSheet,
  continue_stay: ContinueSheet,
  skip: SkipSheet,
  ticket: TicketSheet,
  name_collector: NoTokenSheet,
  replace_ticket: ReplaceTicketSheet,
} satisfies Partial<Record<VehicleStep, ComponentType<VehicleSheetProps & { open: boolean }>>>;

export interface OpenedStep {
  step: keyof typeof sheets;
  vehicle: Vehicle;
}

/** The sheet that asks for a step's details. It follows the vehicle as others change it. */
export function StepSheet({ step, vehicle, onClose }: OpenedStep & { onClose: () => void }) {
  const live = useVehicle(vehicle.id);
  const OpenSheet = sheets[step];
  return <OpenSheet open vehicle={live ?? vehicle} onClose={onClose} />;
}
