import { isSameValue } from '../edits';
import { type Charge, chargedMinutes, isPriceFixed, priceStay, stayMinutes } from '../fees';
import { sumCharges } from '../fees/price';
import { isSettled, unpaidMinor } from '../ledger/balance';
import type { LineDraft } from '../ledger/entries';
import { passMinutes } from '../passes/stays';
import { shareCharge } from '../tenants/share';
import { addMs, earliest, latest, MINUTE_MS, msBetween } from '../time';
import type { Vehicle } from '../vehicles/records';
import { type Payment, paymentStatusAt } from './records';

/** How long a fee stays frozen once payment starts, and so how long a payment QR lasts. */
export const FREEZE_MS = 15 * MINUTE_MS;

export interface Bill extends Charge {
  minutes: number;
  /** The wait for the car that an open stay's `minutes` leave out. */
  freeMinutes: number;
  /** The two parts of the total. */
  tenantMinor: number;
  guestMinor: number;
  paidMinor: number;
  owedMinor: number;
}

/** The lines that a stay would be charged if it ended at a moment. Time after its pass is a stay of its own. */
export function quoteLines(vehicle: Vehicle, at: string): LineDraft[] {
  const minutes = Math.max(0, chargedMinutes(vehicle, at) - passMinutes(vehicle));
  const whole = priceStay(vehicle.tariff, vehicle.customerType, minutes);
  const { guest, tenant } = shareCharge(vehicle, whole);
  const lines: LineDraft[] = [{ kind: 'parking', ...guest }];
  if (tenant.feeMinor + tenant.taxMinor > 0)
    lines.push({ kind: 'parking', tenantId: vehicle.validation?.tenantId, ...tenant });
  return lines;
}

const PRICED_BY = ['tariff', 'customerType', 'validation', 'pass'] as const;

/** Whether a change gave an open stay other prices, or another payer. */
export const hasNewTerms = (before: Vehicle, after: Vehicle) =>
  after.state !== 'handed_over' && PRICED_BY.some((name) => !isSameValue(before[name], after[name]));

/** What a vehicle costs and owes at a moment. After the handover these are the stored figures. */
export function billAt(vehicle: Vehicle, at: string): Bill {
  const { billedMinutes, feeMinor, taxMinor, totalMinor, paidMinor } = vehicle;
  if (billedMinutes !== null && feeMinor !== null && taxMinor !== null && totalMinor !== null) {
    const tenantMinor = vehicle.validation?.billedMinor ?? 0;
    return {
      minutes: billedMinutes,
      freeMinutes: 0,
      feeMinor,
      taxMinor,
      totalMinor,
      tenantMinor,
      guestMinor: totalMinor - tenantMinor,
      paidMinor,
      owedMinor: unpaidMinor(vehicle),
    };
  }
  const lines = quoteLines(vehicle, at);
  const charge = sumCharges(lines);
  const guestMinor = sumCharges(lines.filter(({ tenantId }) => !tenantId)).totalMinor;
  const minutes = chargedMinutes(vehicle, at);
  return {
    minutes,
    freeMinutes: stayMinutes(vehicle.claimedAt, at) - minutes,
    ...charge,
    tenantMinor: charge.totalMinor - guestMinor,
    guestMinor,
    paidMinor,
    owedMinor: Math.max(0, guestMinor + advanceRounding(vehicle, guestMinor) - paidMinor),
  };
}

/** Until its release is requested, a stay whose price is fixed can be paid. The money is a credit, and the car stays. */
export const isPayableInAdvance = (
  { tariff, customerType, claimedAt, releaseRequestedAt }: Vehicle,
  at: string,
) =>
  (!releaseRequestedAt || releaseRequestedAt > at) &&
  isPriceFixed(tariff, customerType, stayMinutes(claimedAt, at));

/** What the desk asks for at a moment. A guest who pays in advance means to stay past the grace period. */
export function billToCollect(vehicle: Vehicle, at: string): Bill {
  const bill = billAt(vehicle, at);
  if (!isPayableInAdvance(vehicle, at)) return bill;
  const pastGrace = addMs(vehicle.claimedAt, (vehicle.tariff.graceMinutes + 1) * MINUTE_MS);
  return {
    ...billAt({ ...vehicle, releaseRequestedAt: null }, latest(at, pastGrace)),
    minutes: bill.minutes,
  };
}

export const owesInAdvance = (vehicle: Vehicle, at: string) =>
  isPayableInAdvance(vehicle, at) && billToCollect(vehicle, at).owedMinor > 0;

export const isPaidInAdvance = (vehicle: Vehicle, at: string) =>
  vehicle.paidMinor > 0 && isPayableInAdvance(vehicle, at) && !owesInAdvance(vehicle, at);

/** There is no more money to take, whether or not the car has left. */
export const isPaidUp = (vehicle: Vehicle, at: string) => isSettled(vehicle) || isPaidInAdvance(vehicle, at);

/** To the nearest multiple of the site's unit, and a half goes up. */
export const roundCash = (amountMinor: number, unitMinor = 0) =>
  unitMinor > 0 ? Math.floor((2 * amountMinor + unitMinor) / (2 * unitMinor)) * unitMinor : amountMinor;

/** How far cash paid in advance is from a charge, where rounding is all that parts them. The handover makes it a line. */
export function advanceRounding({ tariff, paidMinor, paidBy }: Vehicle, guestMinor: number) {
  const cashMinor = Math.min(paidMinor, paidBy.cash ?? 0);
  const dueMinor = roundCash(guestMinor - (paidMinor - cashMinor), tariff.cashRoundingMinor);
  return cashMinor > 0 && cashMinor === dueMinor ? paidMinor - guestMinor : 0;
}

export const wasCancelledSince = ({ releaseCancelledAt }: Vehicle, startedAt: string) =>
  releaseCancelledAt !== null && releaseCancelledAt >= startedAt;

export const isFrozen = (vehicle: Vehicle, startedAt: string, now: string) =>
  msBetween(startedAt, now) <= FREEZE_MS && !wasCancelledSince(vehicle, startedAt);

/** The moment to price a payment at: when it started, unless the fee has thawed since. */
export function pricingMoment(vehicle: Vehicle, startedAt: string | undefined, now: string) {
  if (!startedAt || !isFrozen(vehicle, startedAt, now)) return now;
  return earliest(latest(startedAt, vehicle.releaseRequestedAt ?? vehicle.claimedAt), now);
}

/** The newest QR that is waiting, with nothing paid on it. While there is one, every screen shows the fee as it froze it. */
export const liveCode = (vehicle: Vehicle, payments: Payment[], now: string) =>
  payments
    .filter(
      (code) =>
        (vehicle.state === 'release_requested' || owesInAdvance(vehicle, now)) &&
        paymentStatusAt(code, now) === 'pending' &&
        !payments.some(({ status, reference }) => status === 'paid' && reference === code.reference) &&
        !wasCancelledSince(vehicle, code.startedAt),
    )
    .at(-1);

/** When the fee was frozen by a live QR or else by a part that has just been paid, if either still holds it. */
export function feeHeldAt(vehicle: Vehicle, payments: Payment[], now: string) {
  if (vehicle.state !== 'release_requested') return null;
  const holder =
    liveCode(vehicle, payments, now) ?? payments.filter(({ status }) => status === 'paid').at(-1);
  // What began before this release was a payment in advance or a credit, and holds nothing.
  const holds = holder && holder.startedAt >= (vehicle.releaseRequestedAt ?? now);
  return holds && isFrozen(vehicle, holder.startedAt, now)
    ? pricingMoment(vehicle, holder.startedAt, now)
    : null;
}

export interface PaymentStart {
  startedAt?: string;
  quotedMinor?: number;
}

/** A payment that names neither its start nor its quote pays the rest of the fee that a part has frozen. */
export function startOfPayment(vehicle: Vehicle, sent: PaymentStart, payments: Payment[], now: string) {
  if (sent.startedAt || sent.quotedMinor !== undefined) return sent.startedAt;
  const parts = payments.filter(({ status }) => status === 'paid');
  return feeHeldAt(vehicle, parts, now) ?? undefined;
}
