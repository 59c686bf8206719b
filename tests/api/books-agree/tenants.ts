import { dayInZone, priceStay, stayMinutes } from '@keystand/shared';
import { dataOf } from '../../support/client';
import { addTenant, handOver, validate } from '../../support/tenants';
import { deskFor } from './desk';

/** One tenant that covers all, and two that cover a `share`, which is worked out here and not by the rule book. */
export async function addTenants({ stand, random }) {
  const { taxRatePct, taxInclusive, firstHourMinor } = stand.tariff;
  async function covering(name, visitorCover, price) {
    const taxMinor = Math.round((price * taxRatePct) / (taxInclusive ? 100 + taxRatePct : 100));
    const share = { feeMinor: taxInclusive ? price - taxMinor : price, taxMinor };
    return { ...(await addTenant(stand, { name, visitorCover })), share };
  }
  const amountMinor = random.int(1, 800);
  return [
    await addTenant(stand),
    await covering('Globex', { kind: 'minutes', minutes: 45 }, firstHourMinor),
    await covering('Initech', { kind: 'amount', amountMinor }, amountMinor),
  ];
}

/** A stay for which no money moves. */
export async function* coveredStay(night, tenant, people, stays) {
  const { server, stand, books, random } = night;
  const vehicle = await books.due({ minutesAgo: random.int(11, 2000) });
  yield dataOf(validate(random.pick(...people), vehicle, tenant));
  await dataOf(handOver(stand, vehicle));
  const whole = priceStay(stand.tariff, 'visitor', stayMinutes(vehicle.claimedAt, server.clock.now()));
  const { stay } = deskFor(night, vehicle, people, whole);
  stay.account.price = 0;
  stays.push(stay);
}

/** A day's figures without what tenants were billed, which is on no guest's receipt. */
export async function guestsPartOf({ stand, stays }, day, figures) {
  let { feeMinor, taxMinor } = figures;
  for (const { vehicle, share } of stays) {
    if (dayInZone((await stand.read(vehicle)).handedOverAt, stand.site.timezone) !== day) continue;
    feeMinor -= share.feeMinor;
    taxMinor -= share.taxMinor;
  }
  return { ...figures, feeMinor, taxMinor };
}
