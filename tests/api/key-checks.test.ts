import { randomUUID } from 'node:crypto';
import { inHookOrder, keyExcuse } from '@keystand/shared';
import { allPages } from '../support/books';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand, checker;

const now = () => server.clock.now();
const later = (minutes) => server.clock.advanceMinutes(minutes);
const parked = (token, keyHook) => stand.vehicleIn('parked', { token, keyHook });
const review = () => allPages(stand.manager, '/flags');

/** A check that ends now. Cars are given as the checker's phone knew them. */
const checkOf = ({ found = [], missing = [], extra = [], startedAt = now() }) => ({
  id: randomUUID(),
  startedAt,
  finishedAt: now(),
  found: found.map(({ id }) => id),
  missing,
  extra: extra.map((key) => ({ at: now(), ...key })),
});
const send = (check, person = checker) => person.post(`/sites/${stand.site.id}/key-checks`, check);
const check = (keys) => dataOf(send(checkOf(keys)));

async function handOverInBay(car, cashier = stand.supervisor) {
  const released = await dataOf(stand.move(car, 'release_requested', {}, cashier));
  return dataOf(stand.move(released, 'handed_over', {}, cashier));
}

beforeEach(async () => {
  stand = await createStand(server);
  checker = await stand.addPerson('supervisor', 'Noor Aziz');
});

test('keys are in hook order however hooks were typed, and then by token', () => {
  const cars = ['h10', null, 'H-2', '1-10', 'H01', null, '1-9'].map((keyHook, id) => ({
    id,
    keyHook,
    token: String(11 - id),
  }));
  expect(
    inHookOrder(cars)
      .map(({ keyHook, token }) => keyHook ?? token)
      .join(),
  ).toBe('1-9,1-10,H01,H-2,h10,6,10');
});

test('a key is due unless a driver has it or it has only just come', async () => {
  const paid = await handOverInBay(await parked('1'));
  const fetching = async (token) =>
    dataOf(stand.move(await parked(token), 'release_requested', { driverId: stand.driver.id }));
  const due = [
    paid,
    await parked('2'),
    await stand.vehicleIn('claimed'),
    await stand.arrive(await fetching('3')),
  ];
  const out = [await stand.vehicleIn('in_route'), await fetching('4')];
  const toPark = await stand.vehicleIn('in_route');
  later(5);
  const startedAt = now();
  later(1);
  const fresh = [await dataOf(stand.move(toPark, 'parked', { location: 'A', bay: '1' })), await parked('5')];
  later(10);

  const excuses = (cars) => cars.map((car) => keyExcuse(car, startedAt, now()) ?? 'due').join();
  expect([due, out, fresh].map(excuses)).toEqual([
    'due,due,due,due',
    'withDriver,withDriver',
    'justParked,justCame',
  ]);
});

test('missing and extra keys go to Review with who checked, once however often they are sent', async () => {
  const [here, lost] = [await parked('1', 'H1'), await parked('2', 'H2')];
  const keys = { found: [here], missing: [lost], extra: [{ keyHook: 'H9' }] };
  const first = checkOf(keys);
  const answers = await Promise.all([1, 2, 3].map(() => dataOf(send(first))));
  expect(answers).toEqual(Array(3).fill(answers[0]));
  expect(answers[0]).toMatchObject({ checkedByName: 'Noor Aziz', found: 1, missing: 1, extra: 1 });
  later(5);
  await dataOf(send(checkOf({ ...keys, extra: [{ keyHook: 'h-09' }] }), stand.supervisor));

  const items = (await review()).sort((a, b) => a.kind.localeCompare(b.kind));
  expect(items).toMatchObject([
    { kind: 'key_extra', byName: 'Noor Aziz', vehicleId: null, detail: { keyHook: 'H9' } },
    { kind: 'key_missing', byName: 'Noor Aziz', vehicleId: lost.id, detail: { keyHook: 'H2' } },
  ]);
  await dataOf(stand.manager.post('/flags/close', { ids: items.map(({ id }) => id), note: 'Found' }));
  await dataOf(send(first));
  expect(await review()).toEqual([]);
  const checks = await dataOf(stand.manager.get(`/sites/${stand.site.id}/key-checks`));
  expect(checks.map(({ checkedByName }) => checkedByName)).toEqual(['Sam Okafor', 'Noor Aziz']);
});

describe('a parked car handed over within the grace, for cash to be taken later', () => {
  let car;
  const pointsAtIt = () => [
    { kind: 'key_extra', vehicleId: car.id, byName: 'Noor Aziz', cashierName: 'Sam Okafor' },
  ];
  beforeEach(async () => {
    car = await handOverInBay(await parked('12', 'H7'));
  });

  test('is found by its key, while it is still to arrive', async () => {
    later(20);
    expect(await check({ found: [car] })).toMatchObject({ found: 1, extra: 0 });
    later(300);
    expect(await check({ found: [car] })).toMatchObject({ found: 1, extra: 0 });
    expect(await review()).toMatchObject([{ ...pointsAtIt()[0], kind: 'key_overdue' }]);
  });

  test.each([{ token: '12' }, { keyHook: 'h 07' }, { token: '12', keyHook: 'H3' }])(
    'is found by %o though someone tapped At desk',
    async (key) => {
      await stand.arrive(car, stand.manager);
      later(300);
      await check({ extra: [key] });
      expect(await review()).toMatchObject(pointsAtIt());
    },
  );

  test('is found though its token has been used twice since', async () => {
    await stand.arrive(car);
    later(200);
    await stand.vehicleIn('handed_over', { token: '12', minutesAgo: 90 });
    const present = await parked('12', 'H2');
    later(100);
    await check({ found: [present], extra: [{ token: '12' }] });
    expect(await review()).toMatchObject([{ ...pointsAtIt()[0], detail: { otherStays: 1 } }]);
  });

  test('raises nothing once its stay has been continued', async () => {
    await dataOf(stand.supervisor.post(`/vehicles/${car.id}/continue`, {}));
    later(300);
    await check({ found: [car], extra: [{ token: '12' }] });
    expect(await review()).toEqual([]);
  });
});

test('a manager may close what they found, but not what they handed over', async () => {
  const other = await stand.addPerson('manager', 'Olu Bello');
  await stand.arrive(await handOverInBay(await parked('12'), stand.manager));
  later(5);
  await dataOf(send(checkOf({ extra: [{ token: '12' }] }), other));
  const close = async (manager) => manager.post(`/flags/${(await review())[0].id}/close`, { note: 'Seen' });
  expect(await refusalOf(close(stand.manager))).toBe('403 own_item');
  expect((await close(other)).status).toBe(200);
});

test('cars that came and went while the checker was offline raise nothing, and later steps hide nothing', async () => {
  const [left, fetched, ticked, lost] = [
    await parked('1'),
    await parked('2'),
    await parked('3'),
    await parked('4'),
  ];
  await stand.vehicleIn('handed_over', { token: '5', keyHook: 'H6' });
  later(1);
  await stand.arrive(await handOverInBay(left));
  await dataOf(stand.move(fetched, 'release_requested', { driverId: stand.driver.id }));
  const asked = await dataOf(stand.move(lost, 'release_requested'));
  const [came] = [await parked('5', 'H5'), await parked('6', 'H6'), await parked('7', 'H7')];
  const startedAt = now();
  later(1);
  await stand.arrive(await handOverInBay(ticked));
  const extra = [{ token: '5' }, { keyHook: 'H6' }];
  const offline = checkOf({ startedAt, found: [ticked], missing: [left, fetched, lost], extra });

  later(1);
  await stand.arrive(await handOverInBay(came));
  await stand.arrive(await dataOf(stand.move(asked, 'handed_over')));
  later(90);
  expect(await dataOf(send(offline))).toMatchObject({ found: 3, missing: 1, extra: 0 });
  expect(await review()).toMatchObject([{ kind: 'key_missing', vehicleId: lost.id, at: offline.finishedAt }]);
});

describe('steps that wait on another phone during a check', () => {
  const lastCheck = async () => (await dataOf(checker.get(`/sites/${stand.site.id}/key-checks`)))[0];
  async function leftAt(car, occurredAt) {
    const released = await dataOf(stand.move(car, 'release_requested', { occurredAt }));
    await dataOf(stand.move(released, 'handed_over', { occurredAt }));
    await dataOf(stand.supervisor.post(`/vehicles/${car.id}/fetch`, { status: 'at_desk', occurredAt }));
  }

  test('withdraw the missing and the extra key that they explain, and no other', async () => {
    const [left, lost] = [await parked('1'), await parked('2')];
    later(1);
    const before = now();
    later(1);
    await check({ missing: [left, lost], extra: [{ token: '3' }] });
    later(1);
    const after = now();
    later(1);
    await leftAt(left, before);
    await leftAt(lost, after);
    await stand.vehicleIn('claimed', { token: '3', occurredAt: before });

    expect(await review()).toMatchObject([{ kind: 'key_missing', vehicleId: lost.id }]);
    expect(await allPages(stand.manager, '/flags', { status: 'closed' })).toMatchObject([
      { closedBy: null },
      { closedBy: null },
    ]);
    expect(await lastCheck()).toMatchObject({ found: 1, missing: 1, extra: 0 });
  });

  test('do not hide a key whose car they hand over, nor reopen what a manager has closed', async () => {
    const [kept, lost] = [await parked('1'), await parked('2')];
    const before = now();
    later(1);
    await check({ found: [kept], missing: [lost] });
    await dataOf(stand.manager.post(`/flags/${(await review())[0].id}/close`, { note: 'Found' }));
    later(1);
    await leftAt(kept, before);
    expect(await review()).toMatchObject([
      { kind: 'key_extra', vehicleId: kept.id, cashierName: 'Sam Okafor' },
    ]);
  });
});

test('a key on the wrong hook is neither missing nor extra, but a stranger on its hook is', async () => {
  const missing = [await parked('1', 'H1'), await parked('2', 'H2')];
  const extra = [{ token: '1', keyHook: 'H8' }, { keyHook: 'H2' }];
  expect(await check({ missing, extra })).toMatchObject({ found: 1, missing: 1, extra: 1 });
});

test('a car that never synced is passed over, and a key needs a label', async () => {
  const unsynced = { id: randomUUID(), lastEventAt: now() };
  expect(await check({ found: [unsynced], missing: [unsynced] })).toMatchObject({ found: 0, missing: 0 });
  expect(await refusalOf(send(checkOf({ extra: [{ token: ' ', keyHook: '-' }] })))).toBe('400 invalid');
});

test('a check left on the phone goes under its checker’s name', async () => {
  const left = checkOf({});
  const sent = await dataOf(send(left, stand.supervisor).set('On-Behalf-Of', checker.id));
  expect(await dataOf(send(left))).toEqual({ ...sent, checkedByName: 'Noor Aziz' });
  expect(await review()).toMatchObject([{ kind: 'sent_for_author', byName: 'Sam Okafor' }]);
});
