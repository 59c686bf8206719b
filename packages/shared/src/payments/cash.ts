import { Refusal } from '../errors';
import { earliest, latest } from '../time';
import { flagIf, type Outcome } from '../vehicles/outcome';
import type { Vehicle } from '../vehicles/records';
import { billAt, pricingMoment } from './bill';
import type { CashInput } from './inputs';
import { paidCash, receiveMoney } from './settle';

export type Cash = Omit<CashInput, 'id' | 'vehicleId' | 'method'> & { id: string };

function quote(vehicle: Vehicle, cash: Cash, at: string) {
  // Offline cash may arrive after other people's later events; the money still changed hands when it did.
  const takenAt =
    cash.offline && cash.occurredAt ? earliest(latest(cash.occurredAt, vehicle.claimedAt), at) : at;
  const startedAt = pricingMoment(vehicle, cash.startedAt, takenAt);
  const bill = billAt(vehicle, startedAt);
  const dueMinor = vehicle.state === 'handed_over' ? bill.totalMinor : bill.owedMinor;
  return {
    takenAt,
    startedAt,
    totalMinor: bill.totalMinor,
    dueMinor,
    amountMinor: cash.quotedMinor ?? dueMinor,
  };
}

/** Cash is sent once the money is taken, so only a desk that can still put it right is refused. */
export function checkCash(vehicle: Vehicle, cash: Cash, at: string) {
  const { totalMinor, dueMinor, amountMinor } = quote(vehicle, cash, at);
  const figures = { totalMinor, owedMinor: dueMinor };
  if (!cash.offline && vehicle.state !== 'handed_over') {
    if (vehicle.state !== 'release_requested' && !vehicle.releaseCancelledAt)
      throw new Refusal('illegal_move');
    if (amountMinor !== dueMinor) throw new Refusal('quote_changed', figures);
  }
  if (cash.receivedMinor < amountMinor) throw new Refusal('cash_short', figures);
}

export function takeCash(outcome: Outcome, takenBy: string, cash: Cash): Outcome {
  const { takenAt, startedAt, totalMinor, dueMinor, amountMinor } = quote(
    outcome.vehicle,
    cash,
    outcome.stamp.at,
  );
  const { id, receivedMinor, offline = false } = cash;
  const payment = paidCash(outcome.vehicle, {
    id,
    amountMinor,
    receivedMinor,
    offline,
    takenBy,
    startedAt,
    createdAt: takenAt,
  });

  // The customer drove away on the quote, so it becomes the total. The exception is where it and an earlier
  // credit come to more than the fee: then the fee stands, and the surplus is a refund due.
  const { paidMinor } = outcome.vehicle;
  const overpaid = paidMinor > 0 && paidMinor + amountMinor > totalMinor;
  const differs = amountMinor !== dueMinor && amountMinor !== totalMinor;
  return flagIf(offline && differs, receiveMoney(outcome, payment, overpaid ? undefined : true), {
    kind: 'offline_cash_differs',
    amountMinor,
    expectedMinor: dueMinor,
  });
}
