import { sendNotice } from '../../dev/bank/notices';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { connectBank, flagsOn, handoversOf, moneyIn, owing1210, startQr } from '../support/payments';
import { provenPin } from '../support/proof';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand, bank, vehicle, code;

const confirmByHand = (providerRef) => stand.supervisor.post(`/payments/${code.id}/confirm`, { providerRef });

const readCode = () => dataOf(stand.supervisor.get(`/payments/${code.id}`));

async function outcome() {
  const detail = await stand.read(vehicle);
  return {
    handovers: handoversOf(detail).length,
    total: detail.totalMinor,
    money: moneyIn(detail),
    flags: await flagsOn(stand, vehicle),
  };
}
const untouched = { handovers: 0, total: null, money: [], flags: [] };
const paidOnce = { handovers: 1, total: 1210, money: ['qr 1210'], flags: [] };
const paidBothWays = { ...paidOnce, money: ['cash 1210', 'qr 1210'], flags: ['refund_due 1210'] };

async function showCode() {
  vehicle = await owing1210(stand);
  code = await dataOf(startQr(stand, vehicle));
}

beforeEach(async () => {
  stand = await createStand(server);
  bank = await connectBank(stand);
  await showCode();
});

test('a paid notice hands the vehicle over', async () => {
  expect(await bank.pay(code, { providerRef: 'E2E-1', reference: ` ${code.reference.toLowerCase()}` })).toBe(
    200,
  );
  expect(await outcome()).toEqual(paidOnce);
  expect(await stand.read(vehicle)).toMatchObject({
    settlement: 'qr',
    paymentId: code.id,
    payments: [{ providerRef: 'E2E-1', takenBy: stand.supervisor.id }],
  });
});

test('a repeated notice changes nothing, even ten at once', async () => {
  const repeat = () => bank.pay(code, { providerRef: 'E2E-1' });
  expect(await Promise.all(Array.from({ length: 10 }, repeat))).toEqual(Array(10).fill(200));
  const before = await stand.read(vehicle);
  expect(await repeat()).toBe(200);
  expect(await stand.read(vehicle)).toEqual(before);
  expect(await outcome()).toEqual(paidOnce);
});

test('a QR for 1210 expires, the fee rises, then the bank confirms 1210: handed over at 1210', async () => {
  server.clock.advanceMinutes(74);
  expect(await dataOf(startQr(stand, vehicle))).toMatchObject({ amountMinor: 1540 });
  await bank.pay(code);
  expect(await outcome()).toEqual(paidOnce);
});

test('a QR expires, cash is taken, then the bank confirms: one handover and a refund due', async () => {
  server.clock.advanceMinutes(16);
  await dataOf(stand.payCash(vehicle));
  await bank.pay(code);
  expect(await outcome()).toEqual(paidBothWays);
});

test('cash and the webhook arrive together: one handover and a refund due', async () => {
  for (let round = 0; round < 8; round++) {
    await Promise.all([bank.pay(code), dataOf(stand.payCash(vehicle, { quotedMinor: 1210 }))]);
    expect(await outcome()).toEqual(paidBothWays);
    await showCode();
  }
});

test('cash that arrives just after the webhook is recorded too', async () => {
  await bank.pay(code);
  await dataOf(stand.payCash(vehicle, { quotedMinor: 1210 }));
  expect(await outcome()).toEqual(paidBothWays);
});

test('a code that is really paid twice is recorded twice, with a refund due', async () => {
  await Promise.all([bank.pay(code), bank.pay(code)]);
  expect(await outcome()).toEqual({ ...paidBothWays, money: ['qr 1210', 'qr 1210'] });
});

test('a payment after the release was cancelled is a credit, and a second one is flagged', async () => {
  await dataOf(stand.move(vehicle, 'parked'));
  await bank.pay(code);
  expect(await outcome()).toEqual({ ...untouched, money: ['qr 1210'] });
  await bank.pay(code);
  expect(await stand.read(vehicle)).toMatchObject({ state: 'parked', paidMinor: 2420 });
  expect(await flagsOn(stand, vehicle)).toEqual(['wrong_amount 1210 for 0']);
});

test('a cancelled release thaws a code’s fee, so paying it later leaves the rise owed', async () => {
  await dataOf(stand.move(await dataOf(stand.move(vehicle, 'parked')), 'release_requested'));
  server.clock.advanceMinutes(60);
  await bank.pay(code);
  expect(await outcome()).toEqual({ ...untouched, money: ['qr 1210'] });
  expect(await dataOf(startQr(stand, vehicle))).toMatchObject({ amountMinor: 330 });
});

describe('a wrong amount is recorded and flagged', () => {
  test('too little leaves the rest to pay', async () => {
    await bank.pay(code, { amountMinor: 1000, providerRef: 'E2E-1' });
    await bank.pay(code, { amountMinor: 1000, providerRef: 'E2E-1' });
    const flags = ['wrong_amount 1000 for 1210'];
    expect(await outcome()).toEqual({ ...untouched, money: ['qr 1000'], flags });
    await bank.pay(await dataOf(startQr(stand, vehicle)));
    expect(await outcome()).toEqual({ ...paidOnce, money: ['qr 1000', 'qr 210'], flags });
  });

  test('two transfers that clear the balance hand over', async () => {
    await bank.pay(code, { amountMinor: 1000 });
    expect(await readCode()).toMatchObject({ status: 'pending', amountMinor: 1210, paidAt: null });
    await bank.pay(code, { amountMinor: 210 });
    expect(await readCode()).toMatchObject({ id: code.id, status: 'paid', amountMinor: 1210 });
    expect(await outcome()).toEqual({
      ...paidOnce,
      money: ['qr 1000', 'qr 210'],
      flags: ['wrong_amount 1000 for 1210'],
    });
  });

  test('too much hands over, with a refund due', async () => {
    await bank.pay(code, { amountMinor: 1500, providerRef: 'E2E-1' });
    expect(await readCode()).toMatchObject({
      id: code.id,
      status: 'paid',
      amountMinor: 1500,
      providerRef: 'E2E-1',
      paidAt: expect.any(String),
    });
    expect(await outcome()).toEqual({
      ...paidOnce,
      money: ['qr 1500'],
      flags: ['refund_due 290', 'wrong_amount 1500 for 1210'],
    });
  });

  test.each([
    ['Hand over', async () => dataOf(stand.move(await stand.read(vehicle), 'handed_over'))],
    ['cash of 0', () => dataOf(stand.payCash(vehicle, { receivedMinor: 0 }))],
  ])(
    'too much on a cancelled release’s code is a credit, and a refund due after %s',
    async (_name, handOver) => {
      await dataOf(stand.move(await dataOf(stand.move(vehicle, 'parked')), 'release_requested'));
      await bank.pay(code, { amountMinor: 1500 });
      expect((await outcome()).handovers).toBe(0);
      await handOver();
      expect(await stand.read(vehicle)).toMatchObject({
        totalMinor: 1210,
        paidMinor: 1500,
        settlement: 'qr',
      });
      expect(await flagsOn(stand, vehicle)).toEqual(['refund_due 290', 'wrong_amount 1500 for 1210']);
    },
  );

  test('and its reference cannot then be entered as the whole amount', async () => {
    await bank.pay(code, { amountMinor: 1000, providerRef: 'E2E-1' });
    expect(await refusalOf(confirmByHand('e2e 1'))).toBe('409 already_exists');
  });
});

describe('after a supervisor entered the bank’s reference', () => {
  beforeEach(() => dataOf(confirmByHand('e2e 1')));

  test('the bank’s notice is the same money, even if the reference was mistyped', async () => {
    await bank.pay(code, { providerRef: 'E2E-7' });
    await bank.pay(code, { providerRef: 'E2E-7' });
    expect(await outcome()).toEqual({ ...paidOnce, flags: ['manual_qr 1210'] });
  });

  test('of two transfers, one is a refund due', async () => {
    await Promise.all([bank.pay(code), bank.pay(code)]);
    expect(await outcome()).toEqual({
      ...paidOnce,
      money: ['qr 1210', 'qr 1210'],
      flags: ['manual_qr 1210', 'refund_due 1210'],
    });
  });

  test('a notice that the transfer was smaller overrules the desk, once', async () => {
    await Promise.all([1, 2].map(() => bank.pay(code, { providerRef: 'E2E-1', amountMinor: 121 })));
    expect(await outcome()).toEqual({
      ...paidOnce,
      money: ['qr 121'],
      flags: ['manual_qr 1210', 'unpaid 1089', 'wrong_amount 121 for 1210'],
    });
  });
});

test('a failure ends a pending code, gives way to a later payment and never undoes one', async () => {
  expect(await bank.fail(code)).toBe(200);
  expect(await stand.read(vehicle)).toMatchObject({ ...vehicle, payments: [{ status: 'failed' }] });
  await bank.pay(code);
  expect(await bank.fail(code)).toBe(200);
  expect(await outcome()).toEqual(paidOnce);
});

describe('a notice is refused', () => {
  const statusOf = async (connection, sentAt = undefined) =>
    (await sendNotice(connection, bank.paidNotice(code), sentAt)).status;
  afterEach(async () => expect(await outcome()).toEqual(untouched));

  test('with no signature, or one that is too old', async () => {
    const unsigned = await fetch(bank.connection.url, {
      method: 'POST',
      body: JSON.stringify(bank.paidNotice(code)),
    });
    expect(unsigned.status).toBe(401);
    expect(await statusOf(bank.connection, new Date(Date.now() - 6 * 60_000))).toBe(401);
  });

  test('from another organisation’s bank', async () => {
    const other = (await connectBank(await createStand(server))).connection;
    expect(await statusOf({ ...bank.connection, secret: other.secret })).toBe(401);
    expect(await statusOf(other)).toBe(404);
  });

  test('for an unknown reference, another currency or no real amount', async () => {
    expect(await bank.pay({ ...code, reference: 'KSNOSUCHCODE' })).toBe(404);
    for (const changes of [
      { currency: 'USD' },
      { amountMinor: 0 },
      { amountMinor: 12.1 },
      { providerRef: '' },
    ]) {
      expect(await bank.pay(code, changes)).toBe(400);
    }
  });
});

test('a manager sees when the bank last called, and a new secret ends the old one', async () => {
  const connection = () => dataOf(stand.manager.get('/bank/connection'));
  expect(await connection()).toEqual({ ...bank.connection, lastNoticeAt: null });
  expect(await refusalOf(stand.supervisor.get('/bank/connection'))).toBe('403 forbidden');

  const rotated = await dataOf(
    stand.manager.post('/bank/connection/rotate', await provenPin(server, stand.manager)),
  );
  expect(await bank.pay(code)).toBe(401);
  server.clock.stopAt(server.clock.now());
  expect((await sendNotice(rotated, bank.paidNotice(code))).status).toBe(200);
  expect(await connection()).toEqual({ ...rotated, lastNoticeAt: server.clock.now() });
});
