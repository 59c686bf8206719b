import { detailsOf } from '@keystand/shared';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { startPhone } from './phone';

const server = serverForFile();
const bay = { location: 'B', bay: '14' };
let stand;

beforeEach(async () => {
  stand = await createStand(server);
});

async function offlinePhone(person = stand.supervisor) {
  const phone = await startPhone(server.url, stand, person, { exactClock: server.clock });
  phone.loseSignal();
  return phone;
}

/** Someone else acts a little later, and then the phone's signal returns. */
async function meanwhile(phone, request) {
  server.clock.advanceMinutes(3);
  await dataOf(request);
  await phone.sync();
}

const sendOnBreak = () => stand.manager.patch(`/drivers/${stand.driver.id}`, { available: false });
const correct = (car, changes) =>
  stand.manager.patch(`/vehicles/${car.id}/details`, { ...changes, expectedVersion: car.version });

describe('a driver with no signal leaves a car', () => {
  test.each([
    ['in_route', 'park', 'in_route', 'parked'],
    ['parked', 'move', 'release_requested', 'release_requested'],
  ])(
    'that was %s, and the driver who now has the job accepts the bay',
    async (from, action, to, accepted) => {
      const car = await stand.vehicleIn(from);
      const eli = await stand.addPerson('driver', 'Eli Stone');
      const phone = await offlinePhone(stand.driver);
      await phone.act(car, action, bay);
      await meanwhile(phone, stand.move(car, to, { driverId: eli.id }));
      expect([phone.told, phone.entries()]).toEqual([['Vehicle was updated'], []]);

      const other = await startPhone(server.url, stand, eli);
      const seen = [{ sighting: { ...bay, driverId: stand.driver.id } }];
      expect([await stand.board(), other.board()]).toMatchObject([seen, seen]);
      await other.act(car, 'accept_sighting');
      await other.sync();
      const { events, ...vehicle } = await stand.read(car);
      expect(vehicle).toMatchObject({ ...bay, state: accepted, sighting: null });
      expect([events.at(-1).driverId, await stand.flagsOf(car)]).toEqual([stand.driver.id, []]);
    },
  );

  test('at the desk after its release was cancelled, and it becomes theirs to park', async () => {
    const driverId = stand.driver.id;
    const car = await dataOf(stand.move(await stand.vehicleIn('parked'), 'release_requested', { driverId }));
    const phone = await offlinePhone(stand.driver);
    await phone.act(car, 'start_fetch');
    await phone.act(car, 'arrive');
    await meanwhile(phone, stand.move(car, 'parked'));
    const job = [{ state: 'in_route', driverId, bay: null, sighting: null }];
    expect([await stand.board(), phone.board()]).toMatchObject([job, job]);
    expect([phone.told, phone.entries()]).toEqual([['Vehicle was updated'], []]);
  });

  test('at the desk after its release was cancelled, and older news of a bay does not park it', async () => {
    const car = await stand.vehicleIn('in_route');
    const early = { reason: 'guest_returned', expectedVersion: car.version };
    const returned = await dataOf(stand.supervisor.post(`/vehicles/${car.id}/early-return`, early));
    const phone = await offlinePhone(stand.driver);
    await dataOf(stand.move(returned, 'parked'));
    const desk = await offlinePhone();
    await desk.act(car, 'park', bay);
    server.clock.advanceMinutes(1);
    await phone.act(car, 'arrive');
    await phone.sync();
    await desk.sync();
    expect(await stand.board()).toMatchObject([{ state: 'in_route', bay: null, sighting: bay }]);
    expect([phone.told, desk.told]).toEqual([['Vehicle was updated'], ['Vehicle was updated']]);
  });

  test('out of its bay, and is asked to confirm it where the desk has placed the car since', async () => {
    const driverId = stand.driver.id;
    const car = await dataOf(stand.move(await stand.vehicleIn('parked'), 'release_requested', { driverId }));
    const phone = await offlinePhone(stand.driver);
    await phone.act(car, 'start_fetch');
    const cancelled = await dataOf(stand.move(car, 'parked'));
    server.clock.advanceMinutes(1);
    await meanwhile(phone, stand.move(cancelled, 'parked', bay));
    expect(phone.board()).toMatchObject([{ ...bay, driverId: null, sighting: { driverId } }]);

    await phone.act(car, 'accept_sighting');
    await phone.sync();
    expect(await stand.board()).toMatchObject([{ state: 'in_route', driverId, bay: null }]);
  });

  test.each(['before', 'after'])('in a bay, and news of it %s a later fetch undoes nothing', async (when) => {
    const car = await stand.vehicleIn('parked');
    const eli = await stand.addPerson('driver', 'Eli Stone');
    const phone = await offlinePhone(stand.driver);
    await phone.act(car, 'move', bay);
    server.clock.advanceMinutes(3);
    await dataOf(stand.move(car, 'release_requested', { driverId: eli.id }));
    if (when === 'before') await phone.sync();
    await meanwhile(phone, eli.post(`/vehicles/${car.id}/fetch`, { status: 'on_its_way' }));
    if (when === 'after') {
      const { version: expectedVersion } = await stand.read(car);
      await dataOf(eli.post(`/vehicles/${car.id}/sighting/answer`, { accept: true, expectedVersion }));
    }
    expect(await stand.board()).toMatchObject([{ ...bay, fetchStatus: 'on_its_way', sighting: null }]);
  });
});

describe('a claim made with no signal', () => {
  test('is parked by its driver, who has since gone on a break', async () => {
    const phone = await offlinePhone();
    const { vehicle } = await phone.claim();
    await phone.act(vehicle, 'assign', { driverId: stand.driver.id });
    await phone.act(vehicle, 'park', bay);
    await meanwhile(phone, sendOnBreak());
    expect(await stand.board()).toMatchObject([{ state: 'parked', driverId: stand.driver.id, ...bay }]);
    expect([phone.told, phone.entries()]).toEqual([[], []]);
  });

  test('keeps its prices when the tariff rises', async () => {
    const phone = await offlinePhone();
    await phone.claim();
    await meanwhile(phone, stand.manager.patch(`/tariffs/${stand.tariff.id}`, { firstHourMinor: 900 }));
    expect(await stand.board()).toMatchObject([{ tariff: { firstHourMinor: 500 } }]);
  });

  test('reaches its board, flagged, with its author’s other work, after they are moved to another site', async () => {
    const paid = await stand.vehicleIn('release_requested', { minutesAgo: 40 });
    const { site } = await stand.addSite('Tower B');
    const phone = await offlinePhone();
    const { vehicle } = await phone.claim({ driverId: stand.driver.id });
    await phone.act(vehicle, 'park', bay);
    await phone.takeCash(paid);
    await meanwhile(phone, stand.manager.patch(`/users/${stand.supervisor.id}`, { siteIds: [site.id] }));

    expect(await stand.board(stand.manager)).toMatchObject([
      { paidMinor: 550 },
      { ...bay, photoUrls: vehicle.photoUrls },
    ]);
    for (const car of [paid, vehicle])
      expect(await stand.flagsOf(car)).toMatchObject([{ kind: 'left_site' }]);
    expect(phone.entries()).toEqual([]);
  });
});

describe('a handover made with no signal', () => {
  test.each([
    [58, 550, 'cash'],
    [8, 0, 'free'],
  ])(
    'after %i minutes stays at %i, though the car is corrected once the fee has risen',
    async (minutesAgo, totalMinor, settlement) => {
      const car = await stand.vehicleIn('parked', { minutesAgo, plate: 'ZZ 8' });
      const phone = await offlinePhone();
      await phone.act(car, 'correct', { details: { keyHook: 'H4' } });
      await phone.act(car, 'request_release');
      await (totalMinor ? phone.takeCash(car) : phone.act(car, 'hand_over'));
      await phone.act(car, 'arrive');
      await meanwhile(phone, correct(car, { plate: 'ZZ 9' }));

      expect(await stand.read(car)).toMatchObject({
        plate: 'ZZ 9',
        keyHook: 'H4',
        totalMinor,
        paidMinor: totalMinor,
        settlement,
      });
      expect([await stand.board(), await stand.flagsOf(car), phone.entries()]).toEqual([[], [], []]);
    },
  );

  test('is still its fetcher’s job, though the release lost a race', async () => {
    const car = await stand.vehicleIn('parked', { minutesAgo: 40, plate: 'ZZ 8' });
    const phone = await offlinePhone();
    await phone.act(car, 'request_release', { driverId: stand.driver.id });
    await phone.takeCash(car);
    await meanwhile(phone, correct(car, { plate: 'ZZ 9' }));
    expect(await stand.board()).toMatchObject([
      { paidMinor: 550, stillToArrive: true, driverId: stand.driver.id },
    ]);
    expect([await stand.flagsOf(car), phone.entries()]).toEqual([[], []]);
  });

  test('stands though its fetcher has since gone on a break', async () => {
    const car = await stand.vehicleIn('parked', { minutesAgo: 40 });
    const phone = await offlinePhone();
    await phone.act(car, 'request_release', { driverId: stand.driver.id });
    await phone.act(car, 'arrive');
    await phone.takeCash(car);
    await meanwhile(phone, sendOnBreak());
    expect(await stand.read(car)).toMatchObject({
      state: 'handed_over',
      driverId: stand.driver.id,
      paidMinor: 550,
    });
    expect([await stand.board(), phone.told, phone.entries()]).toEqual([[], [], []]);
  });
});

test('a correction that is applied again changes only what its author changed', async () => {
  const car = await stand.vehicleIn('parked');
  const phone = await offlinePhone();
  await phone.act(car, 'correct', { details: { ...detailsOf(car), keyHook: 'H4' } });
  const theirs = { plate: 'ZZ 9', visitorName: 'Ann Leigh' };
  await meanwhile(phone, correct(car, theirs));
  await phone.engine.applyAgain(phone.attention()[0].key);
  await phone.sync();
  expect(await stand.read(car)).toMatchObject({ ...theirs, keyHook: 'H4' });
});

test('a paid car takes a key hook until it arrives, but no other customer', async () => {
  const car = await stand.vehicleIn('release_requested', { minutesAgo: 40 });
  const phone = await offlinePhone();
  await phone.act(car, 'correct', { details: { keyHook: 'H4', visitorName: 'Ann Leigh' } });
  await meanwhile(phone, stand.payCash(car));
  await phone.engine.applyAgain(phone.attention()[0].key);
  await phone.sync();
  const paid = await stand.read(car);
  expect(paid).toMatchObject({ keyHook: 'H4', visitorName: car.visitorName, totalMinor: 550 });
  expect(await refusalOf(correct(paid, { visitorName: 'Ann Leigh' }))).toBe('409 illegal_move');
  expect(await refusalOf(correct(await stand.arrive(paid), { keyHook: 'H5' }))).toBe('409 illegal_move');
});

test('a refused move that is sent again does not erase a later one', async () => {
  const car = await stand.vehicleIn('parked');
  const phone = await offlinePhone();
  await phone.act(car, 'move', { location: 'Z', bay: '1' });
  await phone.sync();
  server.clock.advanceMinutes(1);
  await meanwhile(phone, stand.move(car, 'parked', bay));
  await phone.engine.applyAgain(phone.attention()[0].key, { location: 'A' });
  await phone.sync();
  expect(await stand.board()).toMatchObject([{ ...bay, sighting: { location: 'A', bay: '1' } }]);
});

test.each([
  ['is hidden from', false],
  ['was last seen by', true],
])('a paid car that %s a driver who took it stays with a fetcher who is back on duty', async (_, isSeen) => {
  const { id: driverId } = stand.driver;
  const car = await dataOf(stand.move(await stand.vehicleIn('parked'), 'release_requested', { driverId }));
  await dataOf(stand.payCash(car));
  await dataOf(stand.manager.patch(`/drivers/${driverId}`, { onDuty: false }));
  const eli = await stand.addPerson('driver', 'Eli Stone');
  if (isSeen) await dataOf(eli.post(`/vehicles/${car.id}/sighting`, bay));
  const phone = await offlinePhone(eli);
  await dataOf(stand.manager.patch(`/drivers/${driverId}`, { onDuty: true }));
  const seen = { ...(await stand.read(car)), driverId: null };
  await phone.engine.submitCommand(seen, { action: 'assign_fetcher', driverId: eli.id });
  await phone.sync();
  expect([phone.told, phone.entries()]).toEqual([['Vehicle was updated'], []]);
  expect(await stand.board()).toMatchObject([{ driverId }]);
});

test('a step that someone else has already done goes quietly', async () => {
  const car = await stand.vehicleIn('parked');
  const phone = await offlinePhone();
  await phone.act(car, 'request_release');
  await meanwhile(phone, stand.move(car, 'release_requested'));
  expect([phone.told, phone.entries()]).toEqual([[], []]);
});

test('a claim that waits for a new token stays on its phone’s board', async () => {
  const phone = await offlinePhone();
  const { vehicle } = await phone.claim({ token: '12' });
  await meanwhile(phone, stand.manager.post('/vehicles', stand.claimBody({ token: '12' })));
  expect(phone.board()).toMatchObject([{ id: vehicle.id }, { token: '12' }]);
});
