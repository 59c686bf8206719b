import { DAY_MINUTES } from '@keystand/shared';
import { dataOf, refusalOf } from '../support/client';
import { connectBank, flagsOn, startQr } from '../support/payments';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand, car;
beforeEach(async () => {
  server.clock.reset();
  stand = await createStand(server, { tariff: { flatMinor: 1100 } });
  car = await stand.vehicleIn('parked');
});

const pay = (fields = {}) => stand.payCash(car, { receivedMinor: 2000, ...fields });
const moveOn = async (to) => stand.move(await stand.read(car), to);

async function leaveAfter(minutes) {
  server.clock.advanceMinutes(minutes);
  await dataOf(moveOn('release_requested'));
  return moveOn('handed_over');
}

test('a flat price is paid within the grace period, and the car stays parked until Hand over', async () => {
  expect(await dataOf(pay())).toMatchObject({
    amountMinor: 1210,
    vehicle: { state: 'parked', paidMinor: 1210 },
  });
  expect(await dataOf(leaveAfter(300))).toMatchObject({
    totalMinor: 1210,
    paidMinor: 1210,
    settlement: 'cash',
  });
  expect(await flagsOn(stand, car)).toEqual([]);
});

test('an hourly stay cannot be paid before its release, and an employee’s can', async () => {
  stand = await createStand(server);
  await connectBank(stand);
  car = await stand.vehicleIn('parked', { minutesAgo: 40 });
  expect(await refusalOf(pay())).toBe('409 illegal_move');
  expect(await refusalOf(startQr(stand, car))).toBe('409 illegal_move');
  const employee = { employeeCode: 'E1', name: 'Eve Rao', company: 'Acme' };
  car = await stand.vehicleIn('claimed', { customerType: 'employee', employee });
  expect(await dataOf(pay())).toMatchObject({ amountMinor: 220, vehicle: { state: 'claimed' } });
});

test('a price by the day is paid for the first, and a second day is collected at the end', async () => {
  stand = await createStand(server, { tariff: { perHourMinor: 0 } });
  car = await stand.vehicleIn('parked');
  await dataOf(pay());
  expect((await leaveAfter(DAY_MINUTES + 1)).body).toMatchObject({
    code: 'payment_due',
    errors: { owedMinor: 550 },
  });
});

test('a guest who leaves within the grace period after all is due a refund', async () => {
  await dataOf(pay());
  await dataOf(leaveAfter(1));
  expect(await flagsOn(stand, car)).toEqual(['refund_due 1210']);
});

test('a second desk is told that it is paid, and what it keeps is a refund due', async () => {
  await dataOf(pay());
  expect(await refusalOf(pay({ quotedMinor: 1210, onlyIfOwed: true }))).toBe('409 already_paid');
  await dataOf(pay({ quotedMinor: 1210 }));
  await dataOf(leaveAfter(60));
  expect(await flagsOn(stand, car)).toEqual(['refund_due 1210']);
});

test.each([
  [100, 1200],
  [250, 1250],
])('cash rounded to %i leaves nothing owed either way', async (cashRoundingMinor, paidMinor) => {
  await dataOf(stand.manager.patch(`/sites/${stand.site.id}`, { cashRoundingMinor }));
  await dataOf(pay({ quotedMinor: paidMinor }));
  expect(await dataOf(leaveAfter(60))).toMatchObject({
    totalMinor: 1210,
    chargedMinor: paidMinor,
    paidMinor,
  });
  expect((await stand.read(car)).ledger.lines).toContainEqual(
    expect.objectContaining({ kind: 'rounding', feeMinor: paidMinor - 1210 }),
  );
  expect(await flagsOn(stand, car)).toEqual([]);
});

test('a QR is for the whole price, and leaves the car parked', async () => {
  await connectBank(stand);
  const code = await dataOf(startQr(stand, car));
  const confirmed = await dataOf(
    stand.supervisor.post(`/payments/${code.id}/confirm`, { providerRef: 'UTR1' }),
  );
  expect(confirmed).toMatchObject({ status: 'paid', vehicle: { state: 'parked', paidMinor: 1210 } });
});

test.each(['offline cash', 'a transfer'])(
  '%s from the arrival that is heard of after the release is still a credit',
  async (kind) => {
    await connectBank(stand);
    const code = await dataOf(startQr(stand, car));
    const occurredAt = server.clock.now();
    server.clock.advanceMinutes(90);
    await dataOf(moveOn('release_requested'));
    await (kind === 'a transfer'
      ? dataOf(stand.supervisor.post(`/payments/${code.id}/confirm`, { providerRef: 'UTR2' }))
      : dataOf(pay({ offline: true, quotedMinor: 1210, occurredAt })));
    expect(await dataOf(moveOn('handed_over'))).toMatchObject({ totalMinor: 1210, paidMinor: 1210 });
    expect(await flagsOn(stand, car)).toEqual(kind === 'a transfer' ? ['manual_qr 1210'] : []);
  },
);
