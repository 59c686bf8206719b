import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { losingFirstReplyTo, startPhone } from './phone';

const server = serverForFile();
let stand;

beforeEach(async () => {
  stand = await createStand(server);
});

async function offlinePhone(person) {
  const phone = await startPhone(server.url, stand, person, { exactClock: server.clock });
  phone.loseSignal();
  return phone;
}

async function payAndContinue(car) {
  server.clock.advanceMinutes(3);
  await dataOf(stand.payCash(car));
  return dataOf(stand.manager.post(`/vehicles/${car.id}/continue`, {}));
}

test('a bay that is reported late reaches the linked stay, once', async () => {
  const car = await stand.vehicleIn('in_route', { minutesAgo: 40 });
  const phone = await offlinePhone(stand.driver);
  await phone.act(car, 'park', { location: 'B', bay: '12' });
  const early = { reason: 'guest_returned', expectedVersion: car.version };
  const next = await payAndContinue(
    await dataOf(stand.manager.post(`/vehicles/${car.id}/early-return`, early)),
  );
  phone.network = losingFirstReplyTo('/vehicles/:id/sighting');
  await phone.sync();
  await phone.sync();

  expect(phone.board()).toMatchObject([{ id: next.id, sighting: { bay: '12', driverId: stand.driver.id } }]);
  expect((await stand.read(next)).events).toMatchObject([{ kind: 'claim' }, { kind: 'report_sighting' }]);
  expect([await stand.flagsOf(next), phone.entries()]).toEqual([[], []]);
});

test('a driver who had set off with the car finds the linked stay on their board, and takes it to park', async () => {
  const driverId = stand.driver.id;
  const parked = await stand.vehicleIn('parked', { minutesAgo: 40 });
  const car = await dataOf(stand.move(parked, 'release_requested', { driverId }));
  const phone = await offlinePhone(stand.driver);
  await phone.act(car, 'start_fetch');
  const next = await payAndContinue(car);
  await phone.sync();
  expect(phone.board()).toMatchObject([{ id: next.id, sighting: { fetchStatus: 'on_its_way' } }]);

  await phone.act(next, 'accept_sighting');
  await phone.sync();
  expect(await stand.board()).toMatchObject([{ state: 'in_route', driverId, bay: null }]);
});

test('a desk that saw the car off with no signal leaves that, and its photo, on the linked stay', async () => {
  const car = await stand.vehicleIn('release_requested', { minutesAgo: 40 });
  const phone = await offlinePhone(stand.supervisor);
  await phone.engine.submitPhotos(car, 'handover', [await phone.takePhoto()]);
  await phone.takeCash(car);
  await phone.act(car, 'arrive');
  const next = await payAndContinue(car);
  phone.network = losingFirstReplyTo('/vehicles/:id/photos');
  await phone.sync();
  await phone.sync();

  const { sighting, photos } = await stand.read(next);
  expect([sighting, photos, phone.entries()]).toMatchObject([
    { fetchStatus: 'at_desk' },
    [{ stage: 'handover' }],
    [],
  ]);
  expect((await stand.manager.get(photos[0].url)).status).toBe(200);
});
