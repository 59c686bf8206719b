import { splitTotal } from '../fees';
import { flagIf, type Outcome, record } from '../vehicles/outcome';
import type { Vehicle } from '../vehicles/records';
import { billAt, pricingMoment, refundDueMinor, wasCancelledSince } from './bill';
import type { Payment, SkipReason } from './records';

const handedOver = (
  { vehicle, stamp }: Outcome,
  bill: { minutes: number; totalMinor: number },
): Partial<Vehicle> => ({
  state: 'handed_over',
  handedOverAt: stamp.at,
  billedMinutes: bill.minutes,
  ...splitTotal(bill.totalMinor, vehicle.tariff),
});

const flagRefund = (outcome: Outcome, amountMinor = refundDueMinor(outcome.vehicle)) =>
  flagIf(amountMinor > 0, outcome, { kind: 'refund_due', amountMinor });

/**
 * Records money that has arrived. It hands a release-requested vehicle over when it covers the fee as it was
 * frozen; for a settled vehicle it is a refund due, and otherwise a credit.
 *
 * `inFull` overrides that test: true for a quote that the customer has paid and driven away on, false for
 * money that must hand nothing over.
 */
export function receiveMoney(outcome: Outcome, payment: Payment, inFull?: boolean): Outcome {
  const { vehicle, stamp } = outcome;
  const { method, amountMinor, offline } = payment;
  const paidMinor = vehicle.paidMinor + amountMinor;
  const receive = (changes: Partial<Vehicle>) =>
    record({ ...outcome, payment }, 'payment', { paidMinor, ...changes }, { method, amountMinor, offline });

  if (vehicle.state === 'handed_over') return flagRefund(receive({}), amountMinor);

  const coveredByCredit = amountMinor === 0 && paidMinor > 0;
  const paidBy: Partial<Vehicle> = coveredByCredit
    ? {}
    : { paymentId: payment.id, settlement: paidMinor === 0 ? 'free' : method };
  const bill = billAt(vehicle, wasCancelledSince(vehicle, payment.startedAt) ? stamp.at : payment.startedAt);
  if (vehicle.state !== 'release_requested' || !(inFull ?? paidMinor >= bill.totalMinor))
    return receive(paidBy);

  const totalMinor = inFull ? paidMinor : bill.totalMinor;
  return flagRefund(receive({ ...paidBy, ...handedOver(outcome, { minutes: bill.minutes, totalMinor }) }));
}

export const paidCash = (
  vehicle: Vehicle,
  cash: Pick<
    Payment,
    'id' | 'amountMinor' | 'receivedMinor' | 'offline' | 'takenBy' | 'startedAt' | 'createdAt'
  >,
): Payment => ({
  ...cash,
  vehicleId: vehicle.id,
  siteId: vehicle.siteId,
  method: 'cash',
  status: 'paid',
  reference: null,
  payload: null,
  providerRef: null,
  expiresAt: null,
  paidAt: cash.createdAt,
});

/** Hands over a vehicle that owes nothing. A free stay gets a paid payment of 0, under the vehicle's own id. */
export function handOver(outcome: Outcome, takenBy: string, frozenAt: string | undefined): Outcome {
  const { vehicle, stamp } = outcome;
  const startedAt = pricingMoment(vehicle, frozenAt, stamp.at);
  const changes = handedOver(outcome, billAt(vehicle, startedAt));
  if (vehicle.paymentId) return flagRefund(record(outcome, 'hand_over', changes));

  const payment = paidCash(vehicle, {
    id: vehicle.id,
    amountMinor: 0,
    receivedMinor: 0,
    offline: false,
    takenBy,
    startedAt,
    createdAt: stamp.at,
  });
  return record({ ...outcome, payment }, 'hand_over', {
    ...changes,
    paymentId: payment.id,
    settlement: 'free',
  });
}

export interface ApprovedSkip {
  reason: SkipReason;
  note: string | null;
  approvedBy: string;
}

export function skipPayment(outcome: Outcome, { reason, note, approvedBy }: ApprovedSkip): Outcome {
  const { at } = outcome.stamp;
  const bill = billAt(outcome.vehicle, at);
  const skip = { reason, note: note ?? '', approvedBy, at, waivedMinor: bill.owedMinor };
  const skipped = record(
    outcome,
    'skip',
    { ...handedOver(outcome, bill), skip, settlement: 'skipped' },
    { amountMinor: skip.waivedMinor },
  );
  return flagRefund(flagIf(true, skipped, { kind: 'skip', amountMinor: skip.waivedMinor }));
}
