import { Refusal } from '../errors';
import { reduction, sumCharges } from '../fees';
import { addLine } from '../ledger/entries';
import type { Ledger } from '../ledger/records';
import { billToCollect } from '../payments/bill';
import { type Outcome, record } from '../vehicles/outcome';
import type { Vehicle } from '../vehicles/records';
import type { Sponsor, Validation } from './records';

export const validationBy = (sponsor: Sponsor | null | undefined, at: string): Validation | null =>
  sponsor ? { ...sponsor, at, version: null, billedMinor: 0 } : null;

/** Why a stay can take no validation, whichever tenant offers one. */
export function validationObstacle(vehicle: Vehicle, at: string) {
  if (vehicle.validation) return 'already_validated';
  const isPaid = vehicle.paidMinor > 0 && billToCollect(vehicle, at).owedMinor === 0;
  if (isPaid || vehicle.state === 'handed_over') return 'already_paid';
  return vehicle.customerType === 'visitor' ? null : 'not_covered';
}

export const addValidation = (outcome: Outcome, sponsor: Sponsor) =>
  record(
    outcome,
    'validate',
    { validation: validationBy(sponsor, outcome.stamp.at) },
    { tenantName: sponsor.tenantName },
  );

/**
 * A validation says nothing of where the car is, so it must spoil no step that someone took without hearing of it.
 * `isCurrent` passes over its version, and such a step keeps its own time.
 */
export function keepStepsCurrent(validated: Outcome, { lastEventAt }: Vehicle): Outcome {
  const { validation, version } = validated.vehicle;
  const changes = { lastEventAt, validation: validation && { ...validation, version } };
  return { ...validated, vehicle: { ...validated.vehicle, ...changes } };
}

export const dropValidation = (outcome: Outcome, kind: 'remove_validation' | 'void_validation') =>
  record(outcome, kind, { validation: null }, { tenantName: outcome.vehicle.validation?.tenantName });

/** A visitor's validation is good for one charge, so a continued stay has it only if it is still unused. */
export const continuedSponsor = ({ validation }: Vehicle) =>
  validation?.by === 'employer' || validation?.billedMinor === 0 ? validation : null;

/** Takes a finished stay off its tenant's bill, at the operator's cost. Null where nothing is on it. */
export function creditTenant(outcome: Outcome, { lines }: Ledger, note: string) {
  const { validation, state } = outcome.vehicle;
  if (!validation || state !== 'handed_over') throw new Refusal('illegal_move');
  const { tenantId, tenantName, billedMinor: amountMinor } = validation;
  if (amountMinor === 0) return null;
  const credited = addLine(outcome, {
    kind: 'goodwill',
    tenantId,
    ...reduction(sumCharges(lines.filter(({ payer }) => payer === 'tenant')), amountMinor),
    approvedBy: outcome.stamp.byUserId,
  });
  return record(credited, 'credit_tenant', {}, { tenantName, amountMinor, note });
}
