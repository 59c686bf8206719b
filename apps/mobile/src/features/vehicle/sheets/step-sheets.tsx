import type { Vehicle } from '@keystand/shared';
import { useImperativeHandle, useState, type ComponentType, type Ref } from 'react';
import { TicketSheet } from '@/features/guest-ticket/ticket-sheet';
import { SkipSheet } from '@/features/payment/skip-sheet';
import { useVehicle } from '@/lib/board';
import type { Step } from '../steps';
import { AssignSheet } from './assign-sheet';
import { CorrectSheet } from './correct-sheet';
import { EarlyReturnSheet } from './early-return-sheet';
import { ParkSheet } from './park-sheet';
import { ReleaseSheet } from './release-sheet';
import type { VehicleSheetProps } from './use-sheet-command';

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

interface Opened {
  step: keyof typeof sheets;
  vehicle: Vehicle;
}

export interface StepSheetsHandle {
  open: (opened: Opened) => void;
}

/** Holds which sheet is open itself, so that opening one does not draw the screen behind it again. */
export function StepSheets({ ref }: { ref: Ref<StepSheetsHandle> }) {
  const [opened, setOpened] = useState<Opened>();
  const live = useVehicle(opened?.vehicle.id ?? '');
  useImperativeHandle(ref, () => ({ open: setOpened }), []);
  if (!opened) return null;
  const OpenSheet = sheets[opened.step];
  return <OpenSheet open vehicle={live ?? opened.vehicle} onClose={() => setOpened(undefined)} />;
}
