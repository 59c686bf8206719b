import { randomUUID } from 'node:crypto';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { flagsOn, handoversOf, moneyIn, owing1210 } from '../support/payments';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand;

beforeEach(async () => {
  stand = await createStand(server);
});

/** It owes 1210 now, and 1540 in six minutes. */
const aboutToRise = () => owing1210(stand, { minutesAgo: 175 });
const quoted1210 = { quotedMinor: 1210, receivedMinor: 2000 };

test('cash hands the vehicle over and stores its figures', async () => {
  const payment = await dataOf(stand.payCash(await owing1210(stand), { receivedMinor: 1500 }));
  expect(payment).toMatchObject({
    status: 'paid',
    amountMinor: 1210,
    receivedMinor: 1500,
    takenBy: stand.supervisor.id,
  });
  const figures = {
    state: 'handed_over',
    feeMinor: 1100,
    taxMinor: 110,
    totalMinor: 1210,
    settlement: 'cash',
    paymentId: payment.id,
  };
  expect(payment.vehicle).toMatchObject(figures);
  server.clock.advanceMinutes(600);
  expect(await stand.read(payment.vehicle)).toMatchObject(figures);
  expect(await flagsOn(stand, payment.vehicle)).toEqual([]);
});

test('too little cash, cash before the release and cash from a driver are refused', async () => {
  const vehicle = await owing1210(stand);
  expect(await refusalOf(stand.payCash(vehicle, { receivedMinor: 1209 }))).toBe('400 cash_short');
  expect(await refusalOf(stand.payCash(vehicle, { receivedMinor: 1210.5 }))).toBe('400 invalid');
  expect(await refusalOf(stand.payCash(vehicle, {}, stand.driver))).toBe('403 forbidden');
  expect(await refusalOf(stand.payCash(await stand.vehicleIn('parked')))).toBe('409 illegal_move');
  expect(await stand.read(vehicle)).toMatchObject({ ...vehicle, payments: [] });
});

test('a vehicle keeps the tariff that it was claimed under', async () => {
  const vehicle = await owing1210(stand);
  await dataOf(stand.manager.patch(`/tariffs/${stand.tariff.id}`, { firstHourMinor: 9000, taxRatePct: 25 }));
  expect(await dataOf(stand.payCash(vehicle))).toMatchObject({ amountMinor: 1210 });
});

test('London, in at 00:40 and out at 02:20 on the night the clocks go forward, is 40 minutes', async () => {
  server.clock.stopAt('2027-03-28T00:40:00+00:00');
  stand = await createStand(server, { currency: 'GBP', timezone: 'Europe/London' });
  const vehicle = await stand.vehicleIn('release_requested');
  server.clock.stopAt('2027-03-28T02:20:00+01:00');
  expect((await dataOf(stand.payCash(vehicle))).vehicle).toMatchObject({
    billedMinutes: 40,
    totalMinor: 550,
  });
});

describe('the frozen fee', () => {
  test('holds while the live fee rises', async () => {
    const vehicle = await aboutToRise();
    const startedAt = server.clock.now();
    server.clock.advanceMinutes(14);
    expect((await dataOf(stand.payCash(vehicle, { ...quoted1210, startedAt }))).vehicle.totalMinor).toBe(
      1210,
    );
  });

  test('thaws after 15 minutes, and the old quote is refused with the right total', async () => {
    const vehicle = await aboutToRise();
    const startedAt = server.clock.now();
    server.clock.advanceMinutes(16);
    const { status, body } = await stand.payCash(vehicle, { ...quoted1210, startedAt });
    expect([status, body.code, body.errors]).toEqual([
      409,
      'quote_changed',
      { totalMinor: 1540, owedMinor: 1540 },
    ]);
  });

  test('thaws when the release is cancelled', async () => {
    const vehicle = await aboutToRise();
    const startedAt = server.clock.now();
    await dataOf(stand.move(await dataOf(stand.move(vehicle, 'parked')), 'release_requested'));
    server.clock.advanceMinutes(10);
    expect(await refusalOf(stand.payCash(vehicle, { ...quoted1210, startedAt }))).toBe('409 quote_changed');
  });
});

test('one payment sent ten times at once is recorded once', async () => {
  const vehicle = await owing1210(stand);
  const id = randomUUID();
  const replies = await Promise.all(Array.from({ length: 10 }, () => dataOf(stand.payCash(vehicle, { id }))));
  expect(replies).toEqual(Array(10).fill(replies[0]));
  expect(moneyIn(await stand.read(vehicle))).toEqual(['cash 1210']);
});

describe('cash taken offline', () => {
  const offline = (fields = {}) => ({
    ...quoted1210,
    offline: true,
    occurredAt: server.clock.now(),
    startedAt: server.clock.now(),
    ...fields,
  });

  test('is priced when it was taken, however late it arrives', async () => {
    const vehicle = await aboutToRise();
    const cash = offline();
    server.clock.advanceMinutes(300);
    expect(await dataOf(stand.payCash(vehicle, cash))).toMatchObject({
      offline: true,
      paidAt: cash.occurredAt,
      vehicle: { totalMinor: 1210, handedOverAt: cash.occurredAt },
    });
    expect(await flagsOn(stand, vehicle)).toEqual([]);
  });

  test('is recorded at a quote that is too low, with the rest as an undercharge, and flagged', async () => {
    const vehicle = await owing1210(stand);
    const payment = await dataOf(stand.payCash(vehicle, offline({ quotedMinor: 880 })));
    expect(payment.vehicle).toMatchObject({
      state: 'handed_over',
      feeMinor: 1100,
      taxMinor: 110,
      totalMinor: 1210,
      chargedMinor: 880,
      paidMinor: 880,
    });
    expect(await flagsOn(stand, vehicle)).toEqual(['offline_cash_differs 880 for 1210']);
  });

  test('is recorded even though the release never reached the server', async () => {
    const vehicle = await stand.vehicleIn('parked', { minutesAgo: 130 });
    expect((await dataOf(stand.payCash(vehicle, offline()))).vehicle).toMatchObject({
      state: 'parked',
      paidMinor: 1210,
    });
  });

  test('by two desks is recorded twice, with one handover and a refund due', async () => {
    const vehicle = await owing1210(stand);
    await Promise.all(
      [stand.supervisor, stand.manager].map((person) => dataOf(stand.payCash(vehicle, offline(), person))),
    );
    const detail = await stand.read(vehicle);
    expect(moneyIn(detail)).toEqual(['cash 1210', 'cash 1210']);
    expect(handoversOf(detail)).toHaveLength(1);
    expect(await flagsOn(stand, vehicle)).toEqual(['refund_due 1210']);
  });
});

describe('money for a cancelled release is a credit', () => {
  async function withCredit() {
    const parked = await dataOf(stand.move(await aboutToRise(), 'parked'));
    const { vehicle } = await dataOf(stand.payCash(parked, quoted1210));
    expect(vehicle).toMatchObject({ state: 'parked', paidMinor: 1210, totalMinor: null });
    return dataOf(stand.move(vehicle, 'release_requested'));
  }

  test('that hands over with no second payment where it covers the fee', async () => {
    const vehicle = await dataOf(stand.move(await withCredit(), 'handed_over'));
    expect(vehicle).toMatchObject({ totalMinor: 1210, settlement: 'cash' });
    expect(moneyIn(await stand.read(vehicle))).toEqual(['cash 1210']);
  });

  test('that leaves only the rest owed where the fee has risen', async () => {
    const vehicle = await withCredit();
    server.clock.advanceMinutes(10);
    expect((await stand.move(vehicle, 'handed_over')).body).toMatchObject({
      code: 'payment_due',
      errors: { owedMinor: 330 },
    });
    expect(await dataOf(stand.payCash(vehicle, { receivedMinor: 500 }))).toMatchObject({
      amountMinor: 330,
      vehicle: { state: 'handed_over', totalMinor: 1540, paidMinor: 1540 },
    });
  });
});

test('a zero total is handed over with no PIN, as a paid payment of 0', async () => {
  const vehicle = await dataOf(stand.move(await stand.vehicleIn('release_requested'), 'handed_over'));
  expect(await stand.read(vehicle)).toMatchObject({
    totalMinor: 0,
    settlement: 'free',
    payments: [{ id: vehicle.paymentId, status: 'paid', amountMinor: 0 }],
  });
});
