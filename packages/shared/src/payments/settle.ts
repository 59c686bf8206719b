import { chargedMinutes, reduction, sumCharges } from '../fees';
import { addLine, addMovement, type MovementDraft } from '../ledger/entries';
import { ledgerFigures } from '../ledger/figures';
import type { PaymentOptions } from '../sites/records';
import { flagIf, type Outcome, record } from '../vehicles/outcome';
import type { Vehicle } from '../vehicles/records';
import { advanceRounding, billAt, pricingMoment, quoteLines } from './bill';
import type { SkipReason } from './records';

/** Charges a stay as it stood at a moment. The event that follows must hand it over. */
function closeBill(outcome: Outcome, pricedAt: string): Outcome {
  const roundingMinor = advanceRounding(outcome.vehicle, billAt(outcome.vehicle, pricedAt).guestMinor);
  const billedMinutes = chargedMinutes(outcome.vehicle, pricedAt);
  const vehicle = { ...outcome.vehicle, billedMinutes };
  const charged = quoteLines(vehicle, pricedAt).reduce<Outcome>(addLine, { ...outcome, vehicle });
  return roundingMinor === 0
    ? charged
    : addLine(charged, { kind: 'rounding', feeMinor: roundingMinor, taxMinor: 0 });
}

const handedOver = ({ stamp, vehicle }: Outcome): Partial<Vehicle> => ({
  state: 'handed_over',
  handedOverAt: stamp.at,
  ...(vehicle.fetchStatus === 'at_desk' ? { sighting: null } : { stillToArrive: true }),
});

/** Puts money on the ledger and the timeline. Where it `endsStay`, it also charges the frozen fee and hands over. */
export function receiveMoney(
  outcome: Outcome,
  payment: MovementDraft & { startedAt: string },
  endsStay: boolean,
) {
  const { method, amountMinor, tipMinor, offline = false } = payment;
  const detail = { method, amountMinor, offline, ...(tipMinor ? { tipMinor } : {}) };
  const paid = addMovement(outcome, payment);
  return endsStay
    ? record(closeBill(paid, payment.startedAt), 'payment', handedOver(outcome), detail)
    : record(paid, 'payment', {}, detail);
}

/** Hands over a vehicle that owes nothing. A free stay gets a payment of 0, which puts it in its cashier's cash-up. */
export function handOver(outcome: Outcome, frozenAt: string | undefined): Outcome {
  const { vehicle, stamp } = outcome;
  const startedAt = pricingMoment(vehicle, frozenAt, stamp.at);
  const { tenantMinor, totalMinor } = billAt(vehicle, startedAt);
  const onPass = vehicle.pass?.until && totalMinor === 0 && ({ settlement: 'pass' } as const);
  const paid =
    vehicle.paidMinor > 0 || tenantMinor > 0 || onPass
      ? outcome
      : addMovement(outcome, { method: 'cash', amountMinor: 0, receivedMinor: 0, startedAt });
  return record(closeBill(paid, startedAt), 'hand_over', { ...handedOver(outcome), ...onPass });
}

export interface ApprovedSkip {
  reason: SkipReason;
  note: string | null;
  approvedBy: string;
  startedAt?: string;
}

export function skipPayment(
  outcome: Outcome,
  { reason, note, approvedBy, startedAt }: ApprovedSkip,
): Outcome {
  const { at } = outcome.stamp;
  const pricedAt = pricingMoment(outcome.vehicle, startedAt, at);
  const amountMinor = billAt(outcome.vehicle, pricedAt).owedMinor;
  const skip = { reason, note: note ?? '', approvedBy, at, waivedMinor: amountMinor };
  const charged = closeBill(outcome, pricedAt);
  const waived = addLine(charged, {
    kind: 'waiver',
    ...reduction(sumCharges(charged.lines.filter(({ payer }) => payer === 'guest')), amountMinor),
    reason,
    approvedBy,
  });
  return flagIf(
    true,
    record(waived, 'skip', { ...handedOver(outcome), skip, settlement: 'skipped' }, { amountMinor }),
    {
      kind: 'skip',
      amountMinor,
    },
  );
}

/** A card or a tip that the site has switched off was still taken, so it is recorded and flagged. */
export function flagSwitchedOff(outcome: Outcome, { cardsEnabled, tipsEnabled }: PaymentOptions): Outcome {
  const { cardMinor, tipMinor } = ledgerFigures(outcome);
  const checked = flagIf(!cardsEnabled && cardMinor > 0, outcome, {
    kind: 'card_not_enabled',
    amountMinor: cardMinor,
  });
  return flagIf(!tipsEnabled && tipMinor > 0, checked, { kind: 'tip_not_enabled', amountMinor: tipMinor });
}
