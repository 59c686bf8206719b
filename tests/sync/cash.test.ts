import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { delayingReplyTo, losingFirstReplyTo, startPhone } from './phone';

const server = serverForFile();

async function deskWithCar(state = 'release_requested', options = {}) {
  const stand = await createStand(server);
  const stay = await stand.vehicleIn(state, { minutesAgo: 130 });
  const car = state === 'release_requested' ? await stand.arrive(stay) : stay;
  return { stand, car, phone: await startPhone(server.url, stand, stand.supervisor, options) };
}

test('online, cash waits for the server and is not marked as taken offline', async () => {
  const { stand, car, phone } = await deskWithCar();
  phone.network = delayingReplyTo('post /payments');
  const taking = phone.takeCash(car, { receivedMinor: 1500 });
  await phone.network.answered;
  expect(phone.shown(car).state).toBe('release_requested');
  phone.network.release();

  expect(await taking).toMatchObject({ pending: false, vehicle: { state: 'handed_over' } });
  expect((await stand.read(car)).payments).toMatchObject([
    { amountMinor: 1210, receivedMinor: 1500, offline: false },
  ]);
});

test('online, a wrong quote is refused with the right total and leaves nothing queued', async () => {
  const { stand, car, phone } = await deskWithCar();
  await expect(phone.takeCash(car, { quotedMinor: 880 })).rejects.toMatchObject({
    code: 'quote_changed',
    errors: { totalMinor: 1210 },
  });
  expect(phone.disk.items.size).toBe(0);
  expect((await stand.read(car)).payments).toEqual([]);
});

test('cash whose reply is lost is sent again: one payment and no conflict message', async () => {
  const { stand, car, phone } = await deskWithCar();
  phone.network = losingFirstReplyTo('/payments');
  expect(await phone.takeCash(car)).toMatchObject({ pending: true, vehicle: { state: 'handed_over' } });
  await phone.sync();

  expect((await stand.read(car)).payments).toMatchObject([{ amountMinor: 1210 }]);
  expect([phone.entries(), phone.told]).toEqual([[], []]);
});

test('cash is not shown twice when its result arrives before its reply', async () => {
  const { car, phone } = await deskWithCar();
  phone.network = losingFirstReplyTo('/payments');
  await phone.takeCash(car);
  await phone.engine.board.read(car.id);
  expect(phone.counts().pending).toBe(1);
  expect(phone.shown(car)).toMatchObject({ paidMinor: 1210, version: car.version + 1 });
});

test('after offline cash and a restart, a board that loads before the queue drains never shows the car open', async () => {
  const { stand, car, phone } = await deskWithCar();
  phone.loseSignal();
  await phone.takeCash(car);
  await phone.restart();
  await phone.engine.drain.now();
  const shown = [...phone.board()];
  phone.engine.view.store.subscribe(({ board }) => shown.push(...board));

  phone.hasSignal = true;
  await phone.engine.board.refresh();
  expect(phone.engine.board.get(car.id).state).toBe('release_requested');
  await phone.sync();

  expect(shown).toEqual([]);
  expect((await stand.read(car)).payments).toMatchObject([{ amountMinor: 1210, offline: true }]);
});

test('an app killed just after its cash was accepted opens offline without the car', async () => {
  const { stand, car, phone } = await deskWithCar();
  await phone.engine.board.saved();
  await phone.takeCash(car);
  phone.loseSignal();
  await phone.restart();
  expect(phone.board()).toEqual([]);
  await phone.sync();
  expect((await stand.read(car)).payments).toHaveLength(1);
});

test('cash that the desk stopped waiting for is recorded at its quote, though the late answer was a refusal', async () => {
  const { stand, car, phone } = await deskWithCar('release_requested', { patienceMs: 20 });
  phone.network = delayingReplyTo('post /payments');
  expect(await phone.takeCash(car, { quotedMinor: 880 })).toMatchObject({ pending: true });
  phone.network.release();
  await phone.sync();

  expect((await stand.read(car)).payments).toMatchObject([{ amountMinor: 880, offline: true }]);
  expect(await stand.flagsOf(car)).toMatchObject([{ kind: 'offline_cash_differs' }]);
});

test('a car paid for offline while its release was cancelled elsewhere is handed over', async () => {
  const { stand, car, phone } = await deskWithCar();
  phone.loseSignal();
  await dataOf(stand.move(car, 'parked'));
  await phone.takeCash(car);
  await phone.sync();
  expect(await stand.read(car)).toMatchObject({ state: 'handed_over', paidMinor: 1210, totalMinor: 1210 });
  expect([phone.entries(), await stand.flagsOf(car)]).toEqual([[], []]);
});

test.each([
  ['hears the answer is shown a credit', undefined, 'claimed'],
  ['loses the answer has let the car go', '/payments', 'handed_over'],
])('cash for a release just cancelled elsewhere: a desk that %s', async (_, lostReplyTo, state) => {
  const { stand, car, phone } = await deskWithCar();
  await dataOf(stand.move(car, 'parked'));
  if (lostReplyTo) phone.network = losingFirstReplyTo(lostReplyTo);
  expect((await phone.takeCash(car)).vehicle).toMatchObject({ state, paidMinor: 1210 });
  await phone.sync();
  expect(await stand.read(car)).toMatchObject({ state, paidMinor: 1210 });
  expect(phone.entries()).toEqual([]);
});

test('two desks that take cash offline both get recorded, with one handover and a refund due', async () => {
  const { stand, car, phone } = await deskWithCar();
  const phones = [phone, await startPhone(server.url, stand, stand.manager)];
  for (const desk of phones) {
    desk.loseSignal();
    await desk.takeCash(car);
  }
  await Promise.all(phones.map((desk) => desk.sync()));

  expect(await stand.read(car)).toMatchObject({ state: 'handed_over', totalMinor: 1210, paidMinor: 2420 });
  expect(await stand.flagsOf(car)).toMatchObject([{ kind: 'refund_due' }]);
});

test('a second tap does not take the cash twice', async () => {
  const { car, phone } = await deskWithCar();
  phone.loseSignal();
  const taps = await Promise.allSettled([phone.takeCash(car), phone.takeCash(car)]);
  expect(taps.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  expect(phone.entries()).toHaveLength(1);
});

test('a refused claim that holds cash cannot be discarded, and a new token sends both', async () => {
  const { stand, car, phone } = await deskWithCar('claimed');
  phone.loseSignal();
  const { vehicle } = await phone.claim({ token: car.token });
  await phone.act(vehicle, 'early_return', { reason: 'guest_returned' });
  await phone.takeCash(vehicle, { quotedMinor: 550, receivedMinor: 550 });
  await phone.sync();

  const [{ key }] = phone.attention();
  await expect(phone.engine.discard(key)).rejects.toMatchObject({ code: 'forbidden' });
  await phone.engine.applyAgain(key, { token: '77' });
  await phone.sync();
  expect(await stand.read(vehicle)).toMatchObject({ token: '77', state: 'handed_over', paidMinor: 550 });
});

test('A queues two payments and B signs in: both remain A’s', async () => {
  const { stand, car, phone } = await deskWithCar();
  const cars = [car, await stand.vehicleIn('release_requested', { minutesAgo: 130 })];
  await phone.sync();
  phone.loseSignal();
  for (const each of cars) await phone.takeCash(each);

  phone.signIn(await stand.addPerson('supervisor', 'Bea Ortiz'));
  await phone.sync();
  expect(phone.counts()).toMatchObject({ mine: 0, others: 2 });
  expect((await stand.read(car)).payments).toEqual([]);

  await phone.engine.sendForAuthor(phone.entries());
  await phone.sync();
  for (const each of cars) {
    expect((await stand.read(each)).payments).toMatchObject([
      { amountMinor: 1210, takenBy: stand.supervisor.id },
    ]);
    expect(await stand.flagsOf(each)).toMatchObject([{ kind: 'sent_for_author' }]);
  }
});

test('a 40-minute stay claimed on a phone whose clock is 30 minutes slow costs 550', async () => {
  const stand = await createStand(server);
  const phone = await startPhone(server.url, stand, stand.supervisor, { clockErrorMs: -30 * 60_000 });
  phone.loseSignal();
  await phone.restart();
  const { vehicle } = await phone.claim();
  await phone.sync();

  server.clock.advanceMinutes(40);
  const released = await dataOf(
    stand.supervisor.post(`/vehicles/${vehicle.id}/early-return`, {
      expectedVersion: 1,
      reason: 'guest_returned',
    }),
  );
  expect(await dataOf(stand.payCash(released))).toMatchObject({ amountMinor: 550 });
});

test('offline, a part by card and the rest in rounded cash show as the server then books them', async () => {
  const { stand, car, phone } = await deskWithCar();
  const options = { cardsEnabled: true, tipsEnabled: true, cashRoundingMinor: 100 };
  await dataOf(stand.manager.patch(`/sites/${stand.site.id}`, options));
  phone.loseSignal();
  const card = {
    startedAt: phone.now(),
    quotedMinor: 1210,
    amountMinor: 1000,
    tipMinor: 50,
    providerRef: '0042',
  };
  await phone.act(car, 'take_card', card);
  await phone.takeCash(car, { cashRoundingMinor: 100, quotedMinor: 200, receivedMinor: 500, tipMinor: 300 });
  await phone.restart();

  const booked = {
    state: 'handed_over',
    chargedMinor: 1200,
    paidBy: { card: 1000, cash: 200 },
    ledger: {
      lines: [
        { kind: 'parking', feeMinor: 1100 },
        { kind: 'rounding', feeMinor: -10 },
      ],
      movements: [
        { method: 'card', tipMinor: 50, providerRef: '0042', offline: true },
        { method: 'cash', tipMinor: 300, offline: true },
      ],
    },
  };
  expect(phone.detail(car)).toMatchObject(booked);
  await phone.sync();
  expect(await stand.read(car)).toMatchObject(booked);
  expect([phone.entries(), await stand.flagsOf(car)]).toEqual([[], []]);
});

test('a waiting desk is told that the stay is already paid, and may keep the cash as a refund due', async () => {
  const { stand, car, phone } = await deskWithCar();
  await dataOf(stand.payCash(car));
  await expect(phone.takeCash(car)).rejects.toMatchObject({
    code: 'already_paid',
    errors: { settlement: 'cash' },
  });
  expect([phone.entries(), (await stand.read(car)).paidMinor]).toEqual([[], 1210]);

  await phone.engine.board.read(car.id);
  phone.loseSignal();
  const cash = { quotedMinor: 1210, receivedMinor: 1210 };
  await expect(phone.takeCash(car, cash)).rejects.toMatchObject({ code: 'already_paid' });
  await phone.takeCash(car, { ...cash, onlyIfOwed: false });
  expect(phone.shown(car).paidMinor).toBe(2420);
  await phone.sync();
  expect(await stand.flagsOf(car)).toMatchObject([{ kind: 'refund_due', amountMinor: 1210 }]);
});
