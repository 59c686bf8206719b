import { backUp } from '../support/backup';
import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { flagsOn } from '../support/payments';
import { signInByMail } from '../support/sign-in';
import { createStand } from '../support/stand';
import { addTenant, receptionPath } from '../support/tenants';
import { startPhone } from './phone';

const server = serverForFile();
let stand, restoreBackup;

const lostOn = (phone) => phone.recovery.store.getState().lost;
const owing = (fields = {}) => stand.vehicleIn('release_requested', { minutesAgo: 130, ...fields });
const paidOnce = (takenBy = stand.supervisor.id) => ({
  state: 'handed_over',
  totalMinor: 1210,
  paidMinor: 1210,
  payments: [{ method: 'cash', amountMinor: 1210, takenBy }],
});

async function signIn(phone, { email }) {
  const { user, accessToken, refreshToken } = await signInByMail(server, email);
  phone.disk.paidCars = undefined;
  phone.signIn(user, { accessToken, refreshToken });
  await phone.sync();
  await phone.recovery.check();
  return phone;
}

const phoneOf = async (person) => signIn(await startPhone(server.url, stand, person), person);

/** Each phone finds itself signed out, is restarted, and gets its user back. */
async function restore(...phones) {
  await restoreBackup(stand.manager);
  for (const phone of phones) {
    const { user } = phone;
    await phone.sync();
    expect(phone.user).toBeUndefined();
    await phone.engine.board.saved().then(phone.engine.journal.settled);
    await phone.restart();
    await signIn(phone, user);
  }
}

async function sendAll(phone) {
  await Promise.all(lostOn(phone).map(phone.recovery.sendAgain));
  await phone.sync();
  await phone.recovery.check();
  expect(lostOn(phone)).toEqual([]);
}

beforeEach(async () => {
  stand = await createStand(server);
  restoreBackup = await backUp(server);
});

test.each(['claimed', 'in_route', 'parked'])(
  'a lost %s car comes back as it was, once asked',
  async (state) => {
    const car = await stand.vehicleIn(state, { minutesAgo: 30, visitorPhone: '+15550104477' });
    const phone = await phoneOf(stand.supervisor);
    await restore(phone);
    expect([phone.board(), await stand.board(stand.manager)]).toEqual([[], []]);
    await sendAll(phone);
    expect(await stand.board(stand.manager)).toEqual([{ ...car, lastEventAt: expect.any(String) }]);
  },
);

test('a waiting guest’s car keeps its bay, though nobody knows who parked it', async () => {
  const car = await owing();
  const phone = await phoneOf(stand.supervisor);
  await restore(phone);
  await sendAll(phone);
  expect(await stand.read(car)).toMatchObject({ state: 'release_requested', location: 'A', bay: '7' });
});

test('an erased guest’s car is no longer held for a restore, and the others are', async () => {
  const [erased, kept] = [await owing(), await owing()];
  const phone = await phoneOf(stand.supervisor);
  await phone.takeCash(erased);
  await phone.recovery.setAside();
  const held = () => JSON.stringify([phone.disk.setAside, phone.disk.paidCars]);
  expect(held()).toContain(erased.plate);
  await phone.recovery.forget(new Set([erased.id]));
  expect(held()).not.toContain(erased.plate);
  expect(held()).toContain(kept.plate);
});

test('cash taken online and offline, on one token, is counted once each and leaves the queue empty', async () => {
  const phone = await phoneOf(stand.supervisor);
  const cars = [];
  for (const isOffline of [false, true]) {
    cars.push(await owing({ token: '12' }));
    await phone.sync();
    if (isOffline) phone.loseSignal();
    await phone.act(cars.at(-1), 'arrive');
    await phone.takeCash(cars.at(-1));
  }
  for (let restores = 0; restores < 2; restores++) {
    await restore(phone);
    await sendAll(phone);
    for (const car of cars) expect(await stand.read(car)).toMatchObject(paidOnce());
    expect([phone.entries(), phone.board()]).toEqual([[], []]);
  }
});

test('only what came after the backup is offered', async () => {
  const [before, after] = [await owing(), await stand.vehicleIn('parked', { minutesAgo: 130 })];
  await stand.vehicleIn('parked');
  const phone = await phoneOf(stand.supervisor);
  await phone.takeCash(before);
  restoreBackup = await backUp(server);
  await phone.act(after, 'request_release');
  await phone.takeCash(after);
  await restore(phone);

  expect(lostOn(phone).map(({ entries }) => entries.map(({ step }) => step.action))).toEqual([
    ['request_release', 'take_cash'],
  ]);
  await sendAll(phone);
  for (const car of [before, after]) expect(await stand.read(car)).toMatchObject(paidOnce());
  expect(await phone.recovery.holdsNothing()).toBe(true);
});

test('money that someone has entered again meanwhile is held back for a decision', async () => {
  const car = await owing();
  restoreBackup = await backUp(server);
  const phone = await phoneOf(stand.supervisor);
  await phone.takeCash(car);
  await restore(phone);
  await dataOf(stand.payCash(car, {}, stand.manager));

  await phone.recovery.sendAgain(lostOn(phone)[0]);
  expect(lostOn(phone)).toMatchObject([{ caveat: 'settled_since' }]);
  await phone.recovery.dismiss(lostOn(phone)[0]);
  await sendAll(phone);
  expect(await stand.read(car)).toMatchObject(paidOnce(stand.manager.id));
});

test('two phones that send one car at once make one stay, with its cash', async () => {
  const colleague = await stand.addPerson('supervisor', 'Noor Haddad');
  restoreBackup = await backUp(server);
  const car = await owing();
  const [till, other] = [await phoneOf(stand.supervisor), await phoneOf(colleague)];
  await till.takeCash(car);
  await restore(till, other);

  till.network = async (send, { method, path }) => {
    if (method === 'post' && path === '/vehicles') await sendAll(other);
    return send();
  };
  await sendAll(till);
  expect(await stand.read(car)).toMatchObject(paidOnce());
  expect(till.entries()).toEqual([]);
});

test('a phone takes the server’s copy of a car over its own of equal version', async () => {
  const car = await stand.vehicleIn('in_route');
  restoreBackup = await backUp(server);
  await dataOf(stand.move(car, 'parked', { location: 'A', bay: '1' }));
  const phone = await startPhone(server.url, stand, stand.manager);
  await restore();
  await dataOf(stand.move(car, 'parked', { location: 'B', bay: '2' }, stand.manager));
  await phone.sync();
  expect(phone.board()).toMatchObject([{ bay: '2' }]);
});

test.each([
  ['its car', (entry) => entry, { visitorName: 'Ann Lee', totalMinor: 1210 }],
  ['a token and a plate alone', ({ paidFor, ...entry }) => entry, { visitorName: 'Unknown guest' }],
])('queued cash that holds %s is booked though the board was wiped', async (_, stored, expected) => {
  const car = await owing();
  const phone = await phoneOf(stand.supervisor);
  phone.loseSignal();
  await phone.takeCash(car);
  await phone.engine.journal.commit({ put: phone.entries().map(stored), remove: [] });
  await restore();
  await sendAll(await signIn(phone, stand.supervisor));
  expect(await stand.read(car)).toMatchObject({ state: 'handed_over', paidMinor: 1210, ...expected });
  expect(phone.entries()).toEqual([]);
});

test('cash is booked though its site and its taker were lost too', async () => {
  const { site, service } = await stand.addSite('Annex');
  const noor = await stand.addPerson('supervisor', 'Noor Haddad', { siteIds: [stand.site.id, site.id] });
  const phone = await phoneOf(noor);
  phone.loseSignal();
  const { vehicle } = await phone.claim({ siteId: site.id, serviceId: service.id });
  await phone.act(vehicle, 'early_return', { reason: 'guest_returned' });
  await phone.takeCash(vehicle, { quotedMinor: 550, receivedMinor: 550 });
  await restore();
  await dataOf(
    stand.manager.post('/users', {
      name: noor.name,
      email: noor.email,
      role: 'supervisor',
      siteIds: [stand.site.id],
    }),
  );
  await signIn(phone, noor);
  await phone.engine.sendForAuthor(phone.entries());
  await phone.sync();
  await phone.recovery.check();
  await sendAll(phone);
  expect(await stand.read(vehicle)).toMatchObject({
    siteId: stand.site.id,
    paidMinor: 550,
    photoUrls: [expect.any(String)],
  });
  expect(phone.entries()).toEqual([]);
});

test('a phone that was signed out on purpose keeps nothing, and another user is offered nothing', async () => {
  await stand.vehicleIn('parked');
  const stolen = await phoneOf(stand.supervisor);
  await dataOf(stand.manager.delete(`/users/${stand.supervisor.id}/sessions`));
  await stolen.sync();
  expect([stolen.user, await stolen.recovery.holdsNothing()]).toEqual([undefined, true]);

  const shared = await signIn(stolen, stand.supervisor);
  await restore();
  await shared.sync();
  expect(lostOn(await signIn(shared, stand.manager))).toEqual([]);
  expect(lostOn(await signIn(shared, stand.supervisor))).toHaveLength(1);
});

test.each([
  [true, { billedMinor: 880 }, []],
  [false, null, ['offline_cash_differs 330 for 1210', 'validation_refused null']],
])(
  'a reception’s lost validation comes back on the desk’s word, where that counts: %s',
  async (deskMayValidate, validation, flags) => {
    const tenant = await addTenant(stand, {
      deskMayValidate,
      visitorCover: { kind: 'minutes', minutes: 120 },
    });
    const link = server.url + (await receptionPath(stand, tenant));
    restoreBackup = await backUp(server);
    const car = await stand.arrive(await owing());
    await fetch(link, { method: 'POST', body: new URLSearchParams({ token: car.token, plate: car.plate }) });
    const phone = await phoneOf(stand.supervisor);
    await phone.takeCash(car);
    await restore(phone);
    await sendAll(phone);
    expect(await stand.read(car)).toMatchObject({ state: 'handed_over', paidMinor: 330, validation });
    expect(await flagsOn(stand, car)).toEqual(flags);
  },
);
