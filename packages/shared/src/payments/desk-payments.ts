import { Refusal } from '../errors';
import { reduction, splitTotal } from '../fees/price';
import { isSettled } from '../ledger/balance';
import { addLine } from '../ledger/entries';
import { dropValidation } from '../tenants/validations';
import { earliest, latest } from '../time';
import { flagIf, type Outcome } from '../vehicles/outcome';
import type { Vehicle } from '../vehicles/records';
import { requestRelease, returnEarly } from '../vehicles/release';
import { acceptSighting } from '../vehicles/sightings';
import {
  billAt,
  billToCollect,
  isPaidInAdvance,
  isPayableInAdvance,
  pricingMoment,
  roundCash,
  wasCancelledSince,
} from './bill';
import type { CardInput, CashInput } from './inputs';
import { receiveMoney } from './settle';

type Taken<Input> = Omit<Input, 'id' | 'vehicleId' | 'method'> & { id: string; cashRoundingMinor?: number };

/** Money that the desk takes itself, and so can take with no signal. */
export type DeskPayment =
  ({ action: 'take_cash' } & Taken<CashInput>) | ({ action: 'take_card' } & Taken<CardInput>);

export const deskPaymentOf = (input: CashInput | CardInput, id: string): DeskPayment =>
  input.method === 'cash' ? { ...input, id, action: 'take_cash' } : { ...input, id, action: 'take_card' };

function quote(vehicle: Vehicle, payment: DeskPayment, at: string) {
  const { offline, occurredAt, quotedMinor } = payment;
  // Offline money may arrive after other people's later events; it still changed hands when it did.
  const takenAt = offline && occurredAt ? earliest(latest(occurredAt, vehicle.claimedAt), at) : at;
  const startedAt = pricingMoment(vehicle, payment.startedAt, takenAt);
  const inAdvance = !(offline && payment.handedOver) && isPayableInAdvance(vehicle, startedAt);
  const isPaid = isSettled(vehicle) || (inAdvance && isPaidInAdvance(vehicle, startedAt));
  const { totalMinor, guestMinor, owedMinor } = (inAdvance ? billToCollect : billAt)(vehicle, startedAt);
  const exactMinor = isPaid ? guestMinor : owedMinor;
  // A desk that has not heard of the rounding asks for the exact amount, which is never wrong.
  const isRounded = payment.action === 'take_cash' && quotedMinor !== exactMinor;
  const dueMinor = isRounded ? roundCash(exactMinor, payment.cashRoundingMinor) : exactMinor;
  const askedMinor = quotedMinor ?? dueMinor;
  const amountMinor = (payment.action === 'take_card' && payment.amountMinor) || askedMinor;
  return {
    takenAt,
    startedAt,
    inAdvance,
    isPaid,
    exactMinor,
    totalMinor,
    guestMinor,
    dueMinor,
    askedMinor,
    amountMinor,
  };
}

/** A payment is sent once the money is taken, so only a desk that can still put it right is refused. */
export function checkDeskPayment(vehicle: Vehicle, payment: DeskPayment, at: string) {
  const { inAdvance, isPaid, totalMinor, dueMinor, askedMinor, amountMinor } = quote(vehicle, payment, at);
  const figures = { totalMinor, owedMinor: dueMinor };
  if (isPaid) {
    if (payment.onlyIfOwed && !payment.offline)
      throw new Refusal('already_paid', { settlement: vehicle.settlement ?? '' });
  } else if (!payment.offline) {
    const isDue = vehicle.releaseRequestedAt || vehicle.releaseCancelledAt || (inAdvance && totalMinor > 0);
    if (!isDue) throw new Refusal('illegal_move');
    // Cancelling a release thaws the fee, but money that the desk had taken by then is a credit all the same.
    const isCredit =
      !vehicle.releaseRequestedAt &&
      !payment.onlyIfOwed &&
      wasCancelledSince(vehicle, payment.startedAt ?? at);
    if (askedMinor !== dueMinor && !isCredit) throw new Refusal('quote_changed', figures);
  }
  if (payment.action === 'take_cash' && payment.receivedMinor < amountMinor + (payment.tipMinor ?? 0)) {
    throw new Refusal('cash_short', figures);
  }
}

/** The guest paid what they were asked, so what is left of the balance is rounding, or was never asked for. */
function writeOffRest(outcome: Outcome, wasAskedRightly: boolean): Outcome {
  const { vehicle } = outcome;
  // A transfer that fails after it was refunded leaves a debt beyond the charge, which no line can take off.
  const restMinor = vehicle.chargedMinor - Math.max(0, vehicle.paidMinor);
  if (wasAskedRightly && restMinor !== 0)
    return addLine(outcome, { kind: 'rounding', feeMinor: -restMinor, taxMinor: 0 });
  if (restMinor <= 0) return outcome;
  return addLine(outcome, {
    kind: 'undercharge',
    ...reduction(splitTotal(restMinor, vehicle.tariff), restMinor),
  });
}

/** The desk's own release lost a race, or was cancelled, while it had no signal. The guest has paid all the same. */
function releaseAnyway(outcome: Outcome): Outcome {
  const { state, releaseRequestedAt, releaseCancelledAt, sighting } = outcome.vehicle;
  if (releaseRequestedAt) return outcome;
  if (state === 'parked') return requestRelease(outcome);
  // A bay from before a cancelled fetch may have been left since, so the car stays a job until someone has looked.
  if (sighting && releaseCancelledAt && sighting.at < releaseCancelledAt)
    return returnEarly(outcome, 'guest_returned', false);
  const placed = acceptSighting(outcome);
  return placed.vehicle.state === 'parked' ? requestRelease(placed) : returnEarly(placed, 'guest_returned');
}

/** No line is written before the handover, so until then the stay remembers how its cash was rounded. */
const keepRounding = ({ vehicle, ...outcome }: Outcome, { cashRoundingMinor }: DeskPayment): Outcome => ({
  ...outcome,
  vehicle: { ...vehicle, tariff: { ...vehicle.tariff, cashRoundingMinor } },
});

/** A guest who paid in full with no signal had settled before a validation that reached the server first. */
export function voidLaterValidation(outcome: Outcome, payment: DeskPayment): Outcome {
  const { vehicle, stamp } = outcome;
  const { validation, state } = vehicle;
  if (!payment.offline || !validation || validation.by === 'employer' || state === 'handed_over')
    return outcome;
  const { takenAt, amountMinor, dueMinor } = quote({ ...vehicle, validation: null }, payment, stamp.at);
  const isShort =
    payment.action === 'take_cash' && payment.receivedMinor < amountMinor + (payment.tipMinor ?? 0);
  const hadPaid = takenAt < validation.at && amountMinor >= dueMinor && !isShort;
  return hadPaid ? dropValidation(outcome, 'void_validation') : outcome;
}

export function takeAtDesk(outcome: Outcome, payment: DeskPayment): Outcome {
  const { vehicle, stamp } = outcome;
  const {
    takenAt,
    startedAt,
    inAdvance,
    exactMinor,
    totalMinor,
    guestMinor,
    dueMinor,
    askedMinor,
    amountMinor,
  } = quote(vehicle, payment, stamp.at);
  const { id, tipMinor = 0, offline = false } = payment;
  const tender =
    payment.action === 'take_cash'
      ? { method: 'cash' as const, receivedMinor: payment.receivedMinor }
      : { method: 'card' as const, providerRef: payment.providerRef || null };
  const isInFull = amountMinor >= Math.min(askedMinor, dueMinor);
  const released = isInFull && offline && payment.handedOver ? releaseAnyway(outcome) : outcome;
  const paid = receiveMoney(
    inAdvance && dueMinor !== exactMinor ? keepRounding(released, payment) : released,
    { ...tender, id, amountMinor, tipMinor, offline, startedAt, paidAt: takenAt },
    isInFull && !inAdvance && released.vehicle.state === 'release_requested',
  );

  const finishesBill =
    isInFull && paid.vehicle.state === 'handed_over' && billAt(vehicle, startedAt).owedMinor > 0;
  // A phone that had not heard of an earlier payment or a validation asked too much, which is a refund due and no more.
  const rightQuotes = [
    dueMinor,
    ...[totalMinor, guestMinor].flatMap((whole) => [whole, roundCash(whole, payment.cashRoundingMinor)]),
  ];
  return flagIf(
    offline && !rightQuotes.includes(askedMinor),
    finishesBill ? writeOffRest(paid, amountMinor === dueMinor) : paid,
    {
      kind: 'offline_cash_differs',
      amountMinor: askedMinor,
      expectedMinor: dueMinor,
    },
  );
}
