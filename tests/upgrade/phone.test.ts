import { changeMinor, movementSchema } from '@keystand/shared';
import { eventually, startPhone } from '../sync/phone';
import { recorded, recordedAt, siteIds, startUpgradedServer, vehicleIds } from './release';

const { items, files } = recorded('phone');

let server;
beforeEach(async () => {
  server = await startUpgradedServer();
});
afterEach(() => server.stop());

/** Today's app with no signal, on the storage that the released app left behind. */
async function startUpgradedPhone() {
  const { user } = JSON.parse(items['keystand.session']).profile;
  const phone = await startPhone(
    server.url,
    { site: { id: siteIds['Tower A'] } },
    { ...user, accessToken: () => 'replaced below' },
    { clockErrorMs: Date.parse(recordedAt) - Date.now() },
  );
  phone.loseSignal();
  phone.signIn(user, JSON.parse(items['keystand.credentials']));
  phone.kill();

  phone.disk.items = new Map(Object.entries(items));
  phone.disk.board = JSON.parse(files.find(({ name }) => name === 'board.json').text);
  for (const { name, base64 } of files.filter(({ folder }) => folder === 'photos')) {
    const photo = new Blob([Buffer.from(base64, 'base64')], { type: 'image/jpeg' });
    phone.disk.photos.set(name.replace('.jpg', ''), photo);
  }
  await phone.restart();
  return phone;
}

async function drainedPhone() {
  const phone = await startUpgradedPhone();
  await phone.sync();
  return phone;
}

const stepsOf = async (token) => (await server.vehicle(token)).events.map(({ kind }) => kind);

test('with no signal, the phone shows its last board with its queue on top', async () => {
  const phone = await startUpgradedPhone();
  const shown = (token) => phone.shown({ id: vehicleIds[token] });

  expect(phone.entries()).toHaveLength(10);
  expect(shown('CREDIT')).toMatchObject({ state: 'parked', paidMinor: 880 });
  expect(shown('PAIDWAIT')).toMatchObject({ state: 'handed_over', totalMinor: 1210, paidMinor: 1210 });
  expect(shown('LOSTMOVE')).toMatchObject({ state: 'release_requested', bay: '21' });
  expect(shown('LOSTCASH')).toMatchObject({ state: 'handed_over', totalMinor: 1210, paidMinor: 1210 });
  expect(shown('UNSENT')).toMatchObject({ state: 'handed_over', totalMinor: 550, paidMinor: 550 });
});

test('cached vehicles get the sums that the server’s migration gave them', async () => {
  const phone = await startUpgradedPhone();
  for (const token of ['CREDIT', 'PAIDWAIT', 'PARTPAID']) {
    const { id, chargedMinor, paidBy } = await server.vehicle(token);
    expect(phone.shown({ id })).toMatchObject({ chargedMinor, paidBy });
  }
});

test('unsent cash keeps its slip and its change', async () => {
  const phone = await startUpgradedPhone();
  for (const [key, json] of phone.disk.items)
    phone.disk.items.set(key, String(json).replaceAll('"receivedMinor":550', '"receivedMinor":1000'));
  await phone.restart();

  const detail = phone.detail({ id: vehicleIds.UNSENT });
  expect(detail).toMatchObject({
    receiptNumber: null,
    chargedMinor: 550,
    paidBy: { cash: 550 },
  });
  expect(detail.ledger.movements.map((row) => movementSchema.strict().parse(row))).toMatchObject([
    { kind: 'payment', method: 'cash', amountMinor: 550, tipMinor: 0 },
  ]);
  expect(changeMinor(detail.ledger)).toBe(450);
});

test('with no signal, cash is taken for what a cached car still owes', async () => {
  const phone = await startUpgradedPhone();
  await phone.takeCash({ id: vehicleIds.PARTPAID });
  await phone.sync();

  expect(await server.vehicle('PARTPAID')).toMatchObject({
    state: 'handed_over',
    totalMinor: 1210,
    paidMinor: 1210,
  });
});

test('the stored refresh token renews the session', async () => {
  const phone = await drainedPhone();
  const { userId, refreshToken } = JSON.parse(items['keystand.credentials']);

  expect(phone.user.id).toBe(userId);
  expect(phone.disk.credentials.refreshToken).not.toBe(refreshToken);
});

test('the queue drains, and nothing whose reply was lost is done twice', async () => {
  const before = await server.report();
  const phone = await drainedPhone();

  expect(await stepsOf('LOSTMOVE')).toEqual(['claim', 'assign', 'park', 'request_release']);
  expect(await server.vehicle('LOSTCASH')).toMatchObject({
    paidMinor: 1210,
    payments: [{ amountMinor: 1210, offline: true }],
  });
  expect(await stepsOf('UNSENT')).toEqual(['claim', 'assign', 'park', 'request_release', 'payment']);
  expect(await server.vehicle('UNSENT')).toMatchObject({
    state: 'handed_over',
    visitorName: 'Uma Shah',
    bay: '23',
    totalMinor: 550,
    payments: [{ amountMinor: 550, offline: true }],
    photos: [{ stage: 'claim' }],
  });
  expect(await server.report()).toMatchObject({
    stays: before.stays + 1,
    cashMinor: before.cashMinor + 550,
    refundDueMinor: before.refundDueMinor,
  });
  await eventually(() => expect(phone.entries()).toMatchObject([{ vehicle: { token: 'LOSTRACE' } }]));
});

test('a repeat reports its first version, so the next step notices what a colleague did since', async () => {
  const phone = await drainedPhone();

  expect(phone.attention()).toMatchObject([{ code: 'stale_version', steps: ['request_release'] }]);
  expect(await stepsOf('LOSTRACE')).toEqual(['claim', 'assign', 'park', 'move']);
});
