import { randomUUID } from 'node:crypto';
import { msBetween } from '@keystand/shared';
import { clientFor, dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { connectBank, flagsOn, moneyIn, owing1210, payees, startQr } from '../support/payments';
import { provenPin } from '../support/proof';
import { startServer } from '../support/server';
import { createStand } from '../support/stand';
import { openStream } from '../support/stream';

const JWT_SECRET = randomUUID();
const server = serverForFile({ environment: { JWT_SECRET } });
let stand, bank, vehicle;

const read = ({ id }) => dataOf(stand.supervisor.get(`/payments/${id}`));
const confirm = ({ id }, providerRef = 'UTR 4471') =>
  stand.supervisor.post(`/payments/${id}/confirm`, { providerRef });
const cancel = ({ id }) => dataOf(stand.supervisor.post(`/payments/${id}/cancel`));

beforeEach(async () => {
  stand = await createStand(server);
  bank = await connectBank(stand);
  vehicle = await owing1210(stand);
});

describe('starting', () => {
  test('issues a code for what is owed, and confirms nothing', async () => {
    const code = await dataOf(startQr(stand, vehicle));
    expect(code).toMatchObject({
      status: 'pending',
      amountMinor: 1210,
      takenBy: stand.supervisor.id,
      vehicle,
    });
    expect(code.reference).toMatch(/^[A-Z2-9]{12}$/);
    expect(code.payload).toContain(`tr=${code.reference}&tn=${code.reference}&am=12.10&cu=INR`);
    expect(msBetween(code.createdAt, code.expiresAt)).toBe(15 * 60_000);
    expect(await read(code)).toEqual(code);
  });

  test.each([
    ['an id', (id) => startQr(stand, vehicle, { id })],
    ['an Idempotency-Key', (key) => startQr(stand, vehicle).set('Idempotency-Key', key)],
  ])('ten times at once with %s issues one code', async (_name, send) => {
    const id = randomUUID();
    const replies = await Promise.all(Array.from({ length: 10 }, () => dataOf(send(id))));
    expect(replies).toEqual(Array(10).fill(replies[0]));
    expect((await stand.read(vehicle)).payments).toHaveLength(1);
  });

  test('is refused with the id of another vehicle’s payment', async () => {
    const { id } = await dataOf(startQr(stand, vehicle));
    expect(await refusalOf(startQr(stand, await owing1210(stand), { id }))).toBe('409 key_reused');
  });

  test('needs a release, something owed and a payee', async () => {
    expect(await refusalOf(startQr(stand, await stand.vehicleIn('parked', { minutesAgo: 130 })))).toBe(
      '409 illegal_move',
    );
    expect(await refusalOf(startQr(stand, await stand.vehicleIn('release_requested')))).toBe(
      '409 nothing_owed',
    );
    await dataOf(stand.manager.delete(`/sites/${stand.site.id}/payee`));
    expect(await refusalOf(startQr(stand, vehicle))).toBe('409 no_payee');
  });
});

test('a code expires at 15 minutes, on a server started since too, and a retry has the new fee', async () => {
  server.clock.stopAt(server.clock.now());
  const code = await dataOf(startQr(stand, vehicle));
  server.clock.advanceMinutes(14.99);
  expect((await read(code)).status).toBe('pending');

  const restarted = await startServer({
    environment: { JWT_SECRET, DATABASE_URL: server.databaseUrl },
    ports: { clock: server.clock },
  });
  try {
    server.clock.stopAt(code.expiresAt);
    const desk = clientFor(restarted.url, stand.supervisor.accessToken);
    expect((await dataOf(desk.get(`/payments/${code.id}`))).status).toBe('expired');
    expect((await dataOf(desk.get(`/vehicles/${vehicle.id}`))).payments).toMatchObject([
      { status: 'expired' },
    ]);
  } finally {
    await restarted.stop();
  }

  server.clock.advanceMinutes(45);
  const retry = await dataOf(startQr(stand, vehicle));
  expect(retry).toMatchObject({ status: 'pending', amountMinor: 1540 });
  expect(retry.reference).not.toBe(code.reference);
});

test('cancelling expires a pending code and leaves a paid one paid', async () => {
  const code = await dataOf(startQr(stand, vehicle));
  expect(await cancel(code)).toMatchObject({ status: 'expired', vehicle });
  await dataOf(confirm(code));
  expect((await cancel(code)).status).toBe('paid');
});

describe('confirming by the bank’s reference', () => {
  test('hands over once, however often it is sent, and is flagged', async () => {
    const code = await dataOf(startQr(stand, vehicle));
    const replies = await Promise.all(Array.from({ length: 5 }, () => dataOf(confirm(code))));
    expect(replies).toMatchObject(
      Array(5).fill({
        status: 'paid',
        providerRef: 'UTR 4471',
        vehicle: { state: 'handed_over', settlement: 'qr', paidMinor: 1210 },
      }),
    );
    expect(await stand.flagsOf(vehicle)).toMatchObject([
      { kind: 'manual_qr', amountMinor: 1210, byUserId: stand.supervisor.id },
    ]);
  });

  test('settles the frozen amount after the expiry', async () => {
    const code = await dataOf(startQr(stand, vehicle));
    server.clock.advanceMinutes(90);
    expect((await dataOf(confirm(code))).vehicle).toMatchObject({ state: 'handed_over', totalMinor: 1210 });
  });

  test('after cash is a refund due only once the bank has reported it', async () => {
    const code = await dataOf(startQr(stand, vehicle));
    await dataOf(stand.payCash(vehicle));
    for (let tries = 0; tries < 2; tries++) await dataOf(confirm(code));
    expect(moneyIn(await stand.read(vehicle))).toEqual(['cash 1210']);
    expect((await dataOf(stand.manager.get('/flags'))).items).toMatchObject([
      { kind: 'manual_qr', providerRef: 'UTR 4471' },
    ]);

    await bank.pay(code, { providerRef: 'utr4471' });
    expect(moneyIn(await stand.read(vehicle))).toEqual(['cash 1210', 'qr 1210']);
    expect(await flagsOn(stand, vehicle)).toEqual(['manual_qr 1210', 'refund_due 1210']);
  });

  test('needs a reference, and a QR payment', async () => {
    expect(await refusalOf(confirm(await dataOf(startQr(stand, vehicle)), '  '))).toBe('400 invalid');
    expect(await refusalOf(confirm(await dataOf(stand.payCash(vehicle))))).toBe('409 illegal_move');
  });
});

test('only the site’s desk can start, read, confirm or cancel a payment', async () => {
  const code = await dataOf(startQr(stand, vehicle));
  const elsewhere = await stand.addPerson('supervisor', 'Eli Roth', {
    siteIds: [(await stand.addSite('Tower B')).site.id],
  });
  const stranger = (await createStand(server)).manager;
  for (const [person, refusal] of [
    [stand.driver, '403 forbidden'],
    [elsewhere, '403 forbidden'],
    [stranger, '404 not_found'],
  ]) {
    const requests = [
      person.post('/payments', { vehicleId: vehicle.id, method: 'qr' }),
      person.get(`/payments/${code.id}`),
      person.post(`/payments/${code.id}/confirm`, { providerRef: 'X1' }),
      person.post(`/payments/${code.id}/cancel`),
    ];
    expect(await Promise.all(requests.map(refusalOf))).toEqual(Array(4).fill(refusal));
  }
  expect(await read(code)).toEqual(code);
});

describe('a site’s payee', () => {
  const setPayee = (payee, person = stand.manager) => person.put(`/sites/${stand.site.id}/payee`, payee);

  test('reaches the desk at once', async () => {
    const stream = await openStream(server.url, stand.supervisor, stand.site.id);
    await dataOf(setPayee({ ...payees.link, ...(await provenPin(server, stand.manager)) }));
    expect(await stream.next('changed')).toEqual({ topic: 'sites' });
    expect(await dataOf(stand.supervisor.get('/sites'))).toMatchObject([{ payee: payees.link }]);
    stream.close();
  });

  test('must suit the currency', async () => {
    expect((await setPayee(payees.pix)).body.errors).toEqual({
      scheme: 'This kind of code cannot be paid in INR',
    });
  });

  test('issues no code once the currency has changed under it', async () => {
    stand = await createStand(server);
    await dataOf(setPayee(payees.upi));
    await dataOf(stand.manager.patch('/organisation', { currency: 'EUR' }));
    expect(await refusalOf(startQr(stand, await owing1210(stand)))).toBe('409 no_payee');
  });

  test('is set by the organisation’s managers alone', async () => {
    expect(await refusalOf(setPayee(payees.link, stand.supervisor))).toBe('403 forbidden');
    expect(await refusalOf(setPayee(payees.link, (await createStand(server)).manager))).toBe('404 not_found');
  });
});
