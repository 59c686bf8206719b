import { randomUUID } from 'node:crypto';
import { dayInZone, shiftDay } from '@keystand/shared';
import { dataOf } from '../../support/client';
import { addPass, daysFrom, endPass, PASS_PLATE as plate, setPassPrice } from '../../support/passes';
import { handOver } from '../../support/tenants';
import { deskFor } from './desk';
import { placeOf } from './real-money';

/** Worked out here, a day at a time, and not by the rule book. */
function priceOf({ monthlyMinor, taxRatePct, taxInclusive }, { firstDay, lastDay }) {
  const daysIn = {};
  for (let day = firstDay; day <= lastDay; day = shiftDay(day, 1))
    daysIn[day.slice(0, 7)] = (daysIn[day.slice(0, 7)] ?? 0) + 1;
  const price = Object.entries(daysIn).reduce((sum, [month, days]) => {
    const [year, number] = month.split('-').map(Number);
    return sum + Math.round((monthlyMinor * days) / new Date(Date.UTC(year, number, 0)).getUTCDate());
  }, 0);
  const taxMinor = Math.round((price * taxRatePct) / (taxInclusive ? 100 + taxRatePct : 100));
  return { feeMinor: taxInclusive ? price - taxMinor : price, taxMinor };
}

/** Sets the site's price and bills a tenant for a pass. It gives what that pass costs in a month. */
export async function setUpPasses({ server, stand, random }, tenant) {
  const { taxRatePct, taxInclusive } = stand.tariff;
  const price = { monthlyMinor: random.int(1000, 9000), taxRatePct, taxInclusive };
  await setPassPrice(stand, price);
  const days = daysFrom(stand, server.clock.now());
  await addPass(stand, { ...days, plate: 'FLEET 1', tenantId: tenant.id });

  function billedIn(month) {
    const held = Array.from({ length: 40 }, (_, index) => shiftDay(days.firstDay, index)).filter((day) =>
      day.startsWith(month),
    );
    return priceOf(price, { firstDay: held[0], lastDay: held.at(-1) });
  }
  return { price, billedIn, sales: [] };
}

/** A pass is sold, its car leaves free while a second pays, and some of it is refunded. Each request goes twice. */
export async function* deskPass(night, people, stays) {
  const { server, stand, books, money, diary, random, unit, passes } = night;
  function write(person, figures) {
    const at = server.clock.now();
    diary.push({ ...figures, userId: person.id, at });
    passes.sales.push({ ...figures, day: dayInZone(at, stand.site.timezone) });
  }

  const [seller, method] = [random.pick(...people), random.pick('cash', 'card')];
  const days = daysFrom(stand, server.clock.now());
  const charge = priceOf(passes.price, days);
  const passMinor = charge.feeMinor + charge.taxMinor;
  const quotedMinor = method === 'cash' && unit ? Math.round(passMinor / unit) * unit : passMinor;
  const sale = { ...days, payment: { method, quotedMinor }, requestId: randomUUID() };
  const [pass] = await Promise.all([1, 2].map(() => addPass(stand, sale, seller)));
  money.move(quotedMinor, 'purse of the holder', placeOf(method, seller));
  const roundingMinor = quotedMinor - passMinor;
  const feeMinor = charge.feeMinor + roundingMinor;
  yield write(seller, { ...charge, feeMinor, passMinor, roundingMinor, [`${method}Minor`]: quotedMinor });

  const first = deskFor(night, await books.due({ plate, minutesAgo: 0 }), people);
  server.clock.advanceMinutes(15);
  const second = deskFor(night, await books.due({ plate, minutesAgo: 12 }), people);
  first.stay.account.price = 0;
  stays.push(first.stay, second.stay);
  yield dataOf(handOver(stand, first.stay.vehicle));
  yield second.steps.take(random.pick('cash', 'card'));

  const [refunder, way, refundMinor] = [
    random.pick(...people),
    random.pick('cash', 'card', 'qr'),
    random.int(1, 900),
  ];
  const ending = { lastDay: shiftDay(days.firstDay, 5), refundMinor, method: way, requestId: randomUUID() };
  await Promise.all([1, 2].map(() => dataOf(endPass({ supervisor: refunder }, pass, ending))));
  money.move(refundMinor, placeOf(way, refunder), 'purse of the holder');
  const taxMinor = Math.round((charge.taxMinor * refundMinor) / passMinor);
  write(refunder, {
    refundedMinor: refundMinor,
    passMinor: -refundMinor,
    feeMinor: taxMinor - refundMinor,
    taxMinor: -taxMinor,
  });
}
