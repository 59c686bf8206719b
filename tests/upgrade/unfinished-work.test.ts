import { randomUUID } from 'node:crypto';
import { sendNotice } from '../../dev/bank/notices';
import { allPages } from '../support/books';
import { dataOf } from '../support/client';
import { recorded, siteIds, startUpgradedServer, vehicleIds } from './release';

const { commands, notices } = recorded('requests');

let server;
beforeAll(async () => {
  server = await startUpgradedServer();
});
afterAll(() => server.stop());

async function bankSends(notice, manager = server.manager) {
  const reply = await sendNotice(await dataOf(manager.get('/bank/connection')), notice);
  expect(reply.status).toBe(200);
}

const books = async () => ({
  report: await server.report(),
  history: await allPages(server.manager, '/vehicles/history', { siteId: siteIds['Tower A'] }),
  board: await dataOf(server.manager.get('/vehicles', { siteId: siteIds['Tower A'] })),
  flags: await allPages(server.manager, '/flags'),
});

test.each(commands)(
  'repeating the $name reports its first version and changes nothing',
  async ({ as, method, path, key, body, id, version }) => {
    const before = await books();
    const sender = await server.signedIn(as);
    const reply = await dataOf(sender[method](path, body).set('Idempotency-Key', key));

    expect({ id: reply.id, version: (reply.vehicle ?? reply).version }).toEqual({ id, version });
    expect(await books()).toEqual(before);
  },
);

test('no transfer that the bank reports again is counted again', async () => {
  const before = await books();
  for (const { as, notice } of notices) await bankSends(notice, await server.signedIn(as));
  expect(await books()).toEqual(before);
});

test('the pending QR can still be paid', async () => {
  const [{ id, reference }] = (await server.vehicle('PENDING')).payments;
  const data = { reference, amountMinor: 1210, currency: 'INR', providerRef: 'UTR900001' };
  await bankSends({ type: 'payment.paid', data });

  expect(await server.vehicle('PENDING')).toMatchObject({
    state: 'handed_over',
    settlement: 'qr',
    totalMinor: 1210,
    paidMinor: 1210,
    payments: [{ id, status: 'paid', amountMinor: 1210 }],
  });
});

test('the uncounted drawer closes with all that it held', async () => {
  const noor = await server.signedIn('noor@example.com');
  const count = { id: randomUUID(), siteId: siteIds['Tower A'], floatMinor: 5000, countedMinor: 6210 };

  expect(await dataOf(noor.post('/cash-ups', count))).toMatchObject({
    cashMinor: 1210,
    cashCount: 1,
    lateMinor: 0,
    expectedMinor: 6210,
    differenceMinor: 0,
    qrMinor: 1210,
    qrCount: 1,
    waivedMinor: 1210,
    skipCount: 1,
  });
  const entries = await allPages(noor, `/cash-ups/${count.id}/entries`);
  expect(entries.map(({ token, kind, amountMinor }) => `${token} ${kind} ${amountMinor}`).sort()).toEqual([
    'DRCASH cash 1210',
    'DRFREE free 0',
    'DRQR qr 1210',
    'DRSKIP skipped 1210',
  ]);
});

test.each([
  { token: 'CLAIMED', totalMinor: 1210, owedMinor: 1210 },
  { token: 'INROUTE', totalMinor: 1210, owedMinor: 1210 },
  { token: 'PARKED', totalMinor: 1210, owedMinor: 1210 },
  { token: 'GUESTASK', totalMinor: 1210, owedMinor: 1210 },
  { token: 'CREDIT', totalMinor: 1210, owedMinor: 330 },
  { token: 'PARTPAID', totalMinor: 1210, owedMinor: 710 },
  { token: 'OLDPRICE', totalMinor: 1100, owedMinor: 1100 },
])('the open car $token is finished for $owedMinor in cash', async ({ token, totalMinor, owedMinor }) => {
  const sam = await server.signedIn('sam@example.com');
  let vehicle = await server.vehicle(token);
  const [driver] = await dataOf(sam.get('/drivers', { siteId: vehicle.siteId }));
  const nextMove = {
    claimed: { to: 'in_route', driverId: driver.id },
    in_route: { to: 'parked', location: 'B', bay: '40' },
    parked: { to: 'release_requested' },
  };
  while (vehicle.state in nextMove) {
    const move = { ...nextMove[vehicle.state], expectedVersion: vehicle.version };
    vehicle = await dataOf(sam.post(`/vehicles/${vehicle.id}/transition`, move));
  }

  const cash = { vehicleId: vehicle.id, method: 'cash', receivedMinor: 2000 };
  expect(await dataOf(sam.post('/payments', cash))).toMatchObject({
    amountMinor: owedMinor,
    vehicle: { state: 'handed_over', totalMinor, paidMinor: totalMinor },
  });
});

test('the manager’s PIN still approves a skip', async () => {
  const sam = await server.signedIn('sam@example.com');
  const { id, version } = await server.vehicle('ATDESK');
  const skip = { reason: 'Management guest', pin: '2468', expectedVersion: version };

  expect(await dataOf(sam.post(`/vehicles/${id}/skip`, skip))).toMatchObject({
    state: 'handed_over',
    skip: { waivedMinor: 1210 },
  });
});

test('the paid car leaves the board when it reaches the desk', async () => {
  const driver = await server.signedIn('dev@example.com');
  const tokensOnBoard = async () => (await books()).board.map(({ token }) => token);
  expect(await tokensOnBoard()).toContain('PAIDWAIT');

  await dataOf(driver.post(`/vehicles/${vehicleIds.PAIDWAIT}/fetch`, { status: 'at_desk' }));
  expect(await tokensOnBoard()).not.toContain('PAIDWAIT');
});
