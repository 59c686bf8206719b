import { sumCharges } from '../fees/price';
import { idFrom } from '../text';
import type { Outcome, Stamp } from '../vehicles/outcome';
import type { Vehicle } from '../vehicles/records';
import { isSettled } from './balance';
import type { BillLine, Movement } from './records';

// A vehicle's money fields are running sums of its ledger, and only the two functions here change them.

/** The ticket's secret keeps anyone outside the stay from working out its next id. */
const nextId = ({ vehicle, lines, movements }: Outcome) =>
  idFrom(`${vehicle.id} ${vehicle.ticketSecret} ${vehicle.version} ${lines.length + movements.length}`);

export type LineDraft = Pick<BillLine, 'kind' | 'feeMinor' | 'taxMinor'> &
  Partial<Pick<BillLine, 'tenantId' | 'reason' | 'approvedBy'>>;

/** A stay whose guest has paid nothing was not free where a tenant pays for it. */
function chargedToPayer({ chargedMinor, validation, settlement }: Vehicle, line: BillLine): Partial<Vehicle> {
  const amountMinor = line.feeMinor + line.taxMinor;
  if (line.payer === 'guest' || !validation) return { chargedMinor: chargedMinor + amountMinor };
  return {
    validation: { ...validation, billedMinor: validation.billedMinor + amountMinor },
    settlement: !settlement || settlement === 'free' ? 'tenant' : settlement,
  };
}

export const newLine = (
  stamp: Stamp,
  { tenantId = null, ...draft }: LineDraft & Pick<BillLine, 'id' | 'siteId'> & { vehicleId?: string },
): BillLine => ({
  vehicleId: null,
  payer: tenantId ? 'tenant' : 'guest',
  tenantId,
  reason: null,
  enteredBy: stamp.byUserId,
  approvedBy: null,
  at: stamp.at,
  ...draft,
});

export function addLine(outcome: Outcome, draft: LineDraft): Outcome {
  const { vehicle, stamp } = outcome;
  const line = newLine(stamp, {
    id: nextId(outcome),
    vehicleId: vehicle.id,
    siteId: vehicle.siteId,
    ...draft,
  });
  // A waiver, an undercharge and rounding change what is collected, and leave the stay's price as it was.
  const setsPrice = line.kind === 'parking' || line.kind === 'goodwill';
  const price =
    setsPrice && sumCharges([{ feeMinor: vehicle.feeMinor ?? 0, taxMinor: vehicle.taxMinor ?? 0 }, line]);
  return {
    ...outcome,
    lines: [...outcome.lines, line],
    vehicle: { ...vehicle, ...price, ...chargedToPayer(vehicle, line) },
  };
}

export type MovementDraft = Pick<Movement, 'method' | 'amountMinor'> & Partial<Movement>;

export const newMovement = (
  stamp: Stamp,
  draft: MovementDraft & Pick<Movement, 'id' | 'siteId'>,
): Movement => ({
  vehicleId: null,
  kind: 'payment',
  tipMinor: 0,
  receivedMinor: null,
  offline: false,
  takenBy: stamp.byUserId,
  approvedBy: null,
  note: null,
  reverses: null,
  replaces: null,
  reference: null,
  providerRef: null,
  reportedRef: null,
  startedAt: stamp.at,
  paidAt: stamp.at,
  ...draft,
});

/** `paymentId` and `settlement` name the last payment that was owed, or the row that has replaced it. */
function settledBy(
  vehicle: Vehicle,
  { id, kind, method, amountMinor, reverses, replaces }: Movement,
): Partial<Vehicle> {
  const isLatest = kind === 'payment' && !reverses && !isSettled(vehicle);
  if (replaces ? replaces !== vehicle.paymentId : !isLatest) return {};
  if (amountMinor > 0) return { paymentId: id, settlement: method };
  return vehicle.paidMinor > 0 ? {} : { paymentId: id, settlement: 'free' };
}

function paidByAfter({ paidBy }: Vehicle, { kind, method, amountMinor }: Movement) {
  if (kind !== 'payment') return paidBy;
  const { [method]: before = 0, ...others } = paidBy;
  return before + amountMinor > 0 ? { ...others, [method]: before + amountMinor } : others;
}

export function addMovement(outcome: Outcome, draft: MovementDraft): Outcome {
  const { vehicle, stamp } = outcome;
  const movement = newMovement(stamp, {
    ...draft,
    id: draft.id ?? nextId(outcome),
    vehicleId: vehicle.id,
    siteId: vehicle.siteId,
  });
  return {
    ...outcome,
    movements: [...outcome.movements, movement],
    vehicle: {
      ...vehicle,
      ...settledBy(vehicle, movement),
      paidMinor: vehicle.paidMinor + movement.amountMinor,
      paidBy: paidByAfter(vehicle, movement),
    },
  };
}
