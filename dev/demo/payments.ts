import { randomUUID } from 'node:crypto';
import type { Faker } from '@faker-js/faker';
import {
  addMs,
  applyCommand,
  begin,
  billAt,
  correctMovement,
  flagIf,
  MINUTE_MS,
  type Outcome,
  receiveMoney,
  refund,
  roundCash,
  skipReasons,
  type Vehicle,
} from '@keystand/shared';
import { DEMO_PIN, type DemoStand } from './organisation';

/** Mostly cash and QR, with the occasional case that a manager would want to review. */
export function settle(
  faker: Faker,
  { site, supervisor, manager }: DemoStand,
  vehicle: Vehicle,
  at: string,
): Outcome {
  const stamp = { byUserId: supervisor.id, at };
  const { owedMinor } = billAt(vehicle, at);
  const chance = faker.number.float();
  if (owedMinor === 0) return applyCommand(vehicle, { action: 'hand_over' }, stamp);
  if (chance < 0.025) {
    const reason = faker.helpers.arrayElement(skipReasons);
    const note = reason === 'Other' ? 'Lift engineer on a call-out' : null;
    return applyCommand(vehicle, { action: 'skip', reason, note, approvedBy: manager.id }, stamp);
  }
  const id = randomUUID();
  const tipMinor = site.tipsEnabled ? faker.helpers.arrayElement([0, 0, 0, 2000, 5000]) : 0;
  if (site.cardsEnabled && chance > 0.35 && chance < 0.7) {
    const providerRef = faker.string.numeric(6);
    return applyCommand(vehicle, { action: 'take_card', id, tipMinor, providerRef }, stamp);
  }
  if (chance < 0.55) {
    const { cashRoundingMinor } = site;
    const quotedMinor = roundCash(chance < 0.032 ? Math.round(owedMinor / 2) : owedMinor, cashRoundingMinor);
    const receivedMinor = Math.ceil((quotedMinor + tipMinor) / 10_000) * 10_000;
    const cash = { id, quotedMinor, receivedMinor, tipMinor, cashRoundingMinor, offline: chance < 0.08 };
    return applyCommand(vehicle, { action: 'take_cash', ...cash }, stamp);
  }
  const byHand = chance > 0.99;
  const providerRef = faker.string.numeric(12);
  const transfer = {
    id,
    method: 'qr',
    amountMinor: owedMinor,
    takenBy: supervisor.id,
    startedAt: at,
    reference: faker.string.alphanumeric({ length: 12, casing: 'upper' }),
    providerRef,
    reportedRef: byHand ? null : providerRef,
  } as const;
  const paid = receiveMoney(begin(vehicle, byHand ? stamp : { byUserId: null, at }), transfer, true);
  return flagIf(byHand, paid, { kind: 'manual_qr', amountMinor: owedMinor, paymentId: id });
}

/** Where a site takes cards, a few of the desk's payments are soon refunded, or turn out to have the wrong method. */
export function sometimesAmend(
  faker: Faker,
  { site, supervisor, manager }: DemoStand,
  paid: Outcome,
): Outcome[] {
  const [payment] = paid.movements;
  if (!site.cardsEnabled || !payment?.amountMinor || payment.method === 'qr') return [];
  const { method, amountMinor } = payment;
  const next = begin(paid.vehicle, { byUserId: supervisor.id, at: addMs(paid.stamp.at, 3 * MINUTE_MS) });
  const chance = faker.number.float();
  if (chance < 0.015)
    return [refund(next, paid, { method, amountMinor, note: 'Kept waiting for the car' }, manager.id)];
  if (chance > 0.03 || method !== 'cash') return [];
  return [
    correctMovement(next, paid, payment, {
      method: 'card',
      note: 'Tapped Cash by mistake',
      pin: DEMO_PIN,
      approvedBy: manager.id,
      cashRoundingMinor: site.cashRoundingMinor,
    }),
  ];
}
