import { ApiError } from '@/lib/api/api-error';
import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { delayingReplyTo, eventually, losingFirstReplyTo, startPhone } from './phone';

const server = serverForFile();
const bay = { location: 'B', bay: '14' };
let stand, phone;

beforeEach(async () => {
  stand = await createStand(server);
  phone = await startPhone(server.url, stand, stand.supervisor);
});

async function carOnBoard(state) {
  const car = await stand.vehicleIn(state, { minutesAgo: 130 });
  await phone.sync();
  return car;
}

/** A change in Admin that comes before whatever the phone does next. */
async function changeEarlier(request) {
  server.clock.advanceMinutes(-1);
  await dataOf(request);
  server.clock.advanceMinutes(1);
}

describe('claims', () => {
  test('online, a taken token is refused to the form, with nothing queued and the photo kept', async () => {
    await stand.vehicleIn('claimed', { token: '12' });
    await expect(phone.claim({ token: '12' })).rejects.toThrow('Token already in use');
    expect([phone.disk.items.size, phone.disk.photos.size, phone.told]).toEqual([0, 1, []]);
  });

  test('offline, a claim with its photo is one pending step and outlasts a restart', async () => {
    phone.loseSignal();
    const { vehicle } = await phone.claim();
    await phone.restart();
    expect(phone.counts().pending).toBe(1);
    expect(phone.board()).toEqual([vehicle]);

    await phone.sync();
    expect(await stand.board()).toEqual([vehicle]);
    await eventually(() => expect([phone.disk.items.size, phone.disk.photos.size]).toEqual([0, 0]));
  });

  test('of 12 (taken), 13 and 14, two sync, and 12 takes a new token with its photo and its park', async () => {
    phone.loseSignal();
    await stand.vehicleIn('claimed', { token: '12' });
    const { vehicle } = await phone.claim({ token: '12', driverId: stand.driver.id });
    await phone.claim({ token: '13' });
    await phone.act(vehicle, 'park', bay);
    await phone.claim({ token: '14' });
    await phone.sync();

    expect((await stand.board()).map(({ token }) => token).sort()).toEqual(['12', '13', '14']);
    await phone.restart();
    expect(phone.attention()).toMatchObject([{ code: 'token_in_use', steps: ['claim', 'park'] }]);

    await phone.engine.applyAgain(phone.attention()[0].key, { token: '15' });
    await phone.sync();
    expect(await stand.read(vehicle)).toMatchObject({
      token: '15',
      state: 'parked',
      ...bay,
      photoUrls: vehicle.photoUrls,
      claimedAt: vehicle.claimedAt,
    });
    expect(phone.entries()).toEqual([]);
  });

  test('a claim whose driver was already off duty stays Claimed, and asks for another unless they parked it', async () => {
    phone.loseSignal();
    await changeEarlier(stand.manager.patch(`/drivers/${stand.driver.id}`, { onDuty: false }));
    const { vehicle: parked } = await phone.claim({ driverId: stand.driver.id });
    await phone.act(parked, 'park', bay);
    const { vehicle } = await phone.claim({ driverId: stand.driver.id });
    await phone.sync();

    expect(await stand.read(parked)).toMatchObject({
      state: 'claimed',
      sighting: { ...bay, driverId: stand.driver.id },
    });
    expect(await stand.read(vehicle)).toMatchObject({ state: 'claimed', photoUrls: vehicle.photoUrls });
    expect(phone.attention()).toMatchObject([{ code: 'driver_unavailable', steps: ['assign'] }]);

    const { id: driverId } = await stand.addPerson('driver', 'Eli Stone');
    await phone.engine.applyAgain(phone.attention()[0].key, { driverId });
    await phone.sync();
    expect(await stand.read(vehicle)).toMatchObject({ state: 'in_route', driverId });
  });

  test('a claim whose service has been deleted takes another service', async () => {
    phone.loseSignal();
    const { vehicle } = await phone.claim();
    const { id } = await dataOf(stand.manager.post('/services', { ...stand.service, name: 'Evening' }));
    await changeEarlier(stand.manager.delete(`/services/${stand.service.id}`));
    await phone.sync();
    expect(phone.attention()).toMatchObject([{ code: 'service_closed' }]);

    await phone.engine.applyAgain(phone.attention()[0].key, { service: { id, tariff: stand.tariff } });
    await phone.sync();
    expect(await stand.board()).toEqual([{ ...vehicle, serviceId: id }]);
  });

  test('a token that was freed and used again offline syncs with no refusal', async () => {
    const car = await carOnBoard('parked');
    phone.loseSignal();
    await phone.act(car, 'request_release');
    await phone.takeCash(car);
    await phone.act(car, 'arrive');
    const { vehicle } = await phone.claim({ token: car.token });
    await phone.sync();
    expect([await stand.board(), phone.entries()]).toEqual([[vehicle], []]);
  });

  test('discarding a refused claim removes its later steps and its photo', async () => {
    const { token } = await carOnBoard('claimed');
    phone.loseSignal();
    const { vehicle } = await phone.claim({ token });
    await phone.act(vehicle, 'assign', { driverId: stand.driver.id });
    await phone.sync();
    await phone.engine.discard(phone.attention()[0].key);
    expect([phone.disk.items.size, phone.disk.photos.size, phone.shown(vehicle)]).toEqual([0, 0, undefined]);
  });

  test('full storage is an error, and nothing is shown or sent', async () => {
    phone.disk.isFull = true;
    await expect(phone.claim()).rejects.toMatchObject({ code: 'storage_full' });
    await phone.sync();
    expect([phone.board(), await stand.board()]).toEqual([[], []]);
  });
});

describe('moves', () => {
  test('a move shows at once, and a lost race shows the winner beside the loser’s bay', async () => {
    const car = await carOnBoard('in_route');
    await dataOf(stand.move(car, 'parked', { location: 'A', bay: '1' }));
    expect((await phone.act(car, 'park', bay)).vehicle).toMatchObject(bay);
    await phone.engine.drain.now();

    expect(phone.told).toEqual(['Vehicle was updated']);
    expect(phone.shown(car)).toMatchObject({ location: 'A', bay: '1', sighting: bay });

    await phone.act(car, 'accept_sighting');
    await phone.sync();
    expect(await stand.read(car)).toMatchObject(bay);
  });

  test('a lost race that cannot be applied again leaves nothing to tidy up', async () => {
    const car = await carOnBoard('parked');
    await dataOf(stand.move(car, 'release_requested'));
    await phone.act(car, 'request_release');
    await phone.engine.drain.now();
    expect([phone.told, phone.entries()]).toEqual([['Vehicle was updated'], []]);
  });

  test('a driver who loses the race for a release is never told that it is theirs, and is left with nothing to tidy up', async () => {
    const car = await carOnBoard('release_requested');
    const floor = await startPhone(server.url, stand, stand.driver);
    const { id: driverId } = await stand.addPerson('driver', 'Eli Stone');
    await dataOf(stand.move(car, 'release_requested', { driverId }));
    const taking = floor.act(car, 'assign_fetcher', { driverId: stand.driver.id });
    await expect(taking).rejects.toThrow('Vehicle was updated');
    await floor.sync();
    expect([floor.told, floor.entries(), floor.board()]).toEqual([[], [], []]);
  });

  test('a park in a zone that has been removed takes another zone', async () => {
    const car = await carOnBoard('in_route');
    phone.loseSignal();
    await phone.act(car, 'park', bay);
    await changeEarlier(stand.manager.patch(`/sites/${stand.site.id}`, { zones: ['A', 'C'] }));
    await phone.sync();
    expect(phone.attention()).toMatchObject([{ code: 'unknown_zone' }]);

    await phone.engine.applyAgain(phone.attention()[0].key, { location: 'C' });
    await phone.sync();
    expect(await stand.read(car)).toMatchObject({ location: 'C', bay: '14' });
  });

  test('a release that lost a race offline waits, and is applied again with no clock flag', async () => {
    const car = await carOnBoard('parked');
    phone.loseSignal();
    await phone.act(car, 'request_release');
    server.clock.advanceMinutes(5);
    await dataOf(stand.move(car, 'parked', bay));
    await phone.sync();
    expect(phone.attention()).toMatchObject([{ code: 'stale_version', steps: ['request_release'] }]);

    await phone.engine.applyAgain(phone.attention()[0].key);
    await phone.sync();
    expect(await stand.read(car)).toMatchObject({ state: 'release_requested', ...bay });
    expect(await stand.flagsOf(car)).toEqual([]);
  });

  test('a refused step does not stop the desk from releasing the car, and still reports where it is', async () => {
    const car = await carOnBoard('parked');
    phone.loseSignal();
    await phone.act(car, 'move', { location: 'Z', bay: '1' });
    await phone.sync();
    await phone.act(car, 'request_release');
    await phone.sync();
    await phone.engine.applyAgain(phone.attention()[0].key);
    await phone.sync();

    expect(await stand.read(car)).toMatchObject({ state: 'release_requested', sighting: { location: 'Z' } });
    expect(phone.entries()).toEqual([]);
  });

  test('a step expects the version that the step before it returned', async () => {
    const car = await carOnBoard('release_requested');
    phone.loseSignal();
    await dataOf(stand.move(car, 'release_requested', { driverId: stand.driver.id }));
    await phone.act(car, 'arrive');
    await phone.act(car, 'cancel_release');
    await phone.sync();
    expect(await stand.read(car)).toMatchObject({ state: 'in_route', version: car.version + 3 });
  });

  test.each(['internal', 'unavailable', 'too_many_requests'])(
    'a step that meets "%s" is sent again',
    async (code) => {
      const car = await carOnBoard('in_route');
      const { network } = phone;
      phone.network = () => Promise.reject(new ApiError(code));
      await phone.act(car, 'park', bay);
      await phone.engine.drain.now();
      expect(phone.counts()).toMatchObject({ pending: 1, attention: 0 });

      phone.network = network;
      await eventually(async () => expect(await stand.read(car)).toMatchObject(bay));
    },
  );
});

describe('photos', () => {
  test('an upload that keeps failing holds up neither moves nor cash', async () => {
    phone.loseSignal();
    const { vehicle } = await phone.claim();
    await phone.act(vehicle, 'early_return', { reason: 'guest_returned' });
    await phone.takeCash(vehicle, { quotedMinor: 550, receivedMinor: 550 });
    phone.network = (send, { upload }) => (upload ? Promise.reject(new ApiError('timeout')) : send());
    await phone.sync();

    expect(await stand.read(vehicle)).toMatchObject({ state: 'handed_over', photoUrls: [] });
    expect(phone.counts()).toMatchObject({ pending: 1, attention: 0 });
  });

  test('one refused photo waits alone while the others are sent', async () => {
    const car = await carOnBoard('parked');
    const photos = [await phone.takePhoto(), await phone.takePhoto(), await phone.takePhoto()];
    phone.disk.photos.set(photos[0].id, new Blob(['not a picture']));
    await phone.engine.submitPhotos(car, 'parking', photos);
    await phone.sync();

    expect((await stand.read(car)).photos).toMatchObject([{ stage: 'parking' }, { stage: 'parking' }]);
    expect(phone.attention()).toMatchObject([{ code: 'not_an_image', steps: ['add_photos'] }]);
  });
});

describe('a handed-over car stays off the board', () => {
  test('when a load that began earlier arrives', async () => {
    const car = await stand.arrive(await carOnBoard('release_requested'));
    phone.network = delayingReplyTo('get /vehicles');
    const loading = phone.engine.board.refresh();
    await phone.network.answered;
    await phone.takeCash(car);
    const { vehicle } = await phone.claim();
    phone.network.release();
    await loading;
    expect(phone.board().map(({ id }) => id)).toEqual([vehicle.id]);
  });

  test('when the reply to an earlier move arrives', async () => {
    const car = await carOnBoard('parked');
    phone.network = delayingReplyTo('post /vehicles/:id/transition');
    await phone.act(car, 'request_release');
    await phone.network.answered;
    await dataOf(stand.payCash(await stand.arrive(car)));
    await phone.engine.board.refresh();
    phone.network.release();
    await phone.engine.drain.now();
    expect([phone.board(), phone.entries()]).toEqual([[], []]);
  });

  test('when its claim is repeated', async () => {
    phone.network = losingFirstReplyTo('/vehicles');
    const { vehicle } = await phone.claim({ driverId: stand.driver.id });
    const parked = await dataOf(stand.move(vehicle, 'parked', bay));
    await dataOf(
      stand.move(await stand.arrive(await dataOf(stand.move(parked, 'release_requested'))), 'handed_over'),
    );
    await phone.engine.drain.now();
    expect([phone.board(), phone.entries()]).toEqual([[], []]);
  });
});

test('a vehicle that has not changed stays the same object', async () => {
  const [quiet, busy] = [await carOnBoard('parked'), await carOnBoard('parked')];
  const board = phone.board();
  await phone.sync();
  expect(phone.board()).toBe(board);

  phone.loseSignal();
  const { vehicle } = await phone.claim();
  const before = [phone.shown(quiet), phone.shown(vehicle)];
  await phone.act(busy, 'request_release');
  expect(phone.shown(quiet)).toBe(before[0]);
  expect(phone.shown(vehicle)).toBe(before[1]);
});
