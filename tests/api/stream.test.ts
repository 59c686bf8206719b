import { photoStages } from '@keystand/shared';
import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { openStream } from '../support/stream';

const server = serverForFile();
let stand;
const streamOf = (person) => openStream(server.url, person, stand.site.id);

beforeEach(async () => {
  stand = await createStand(server);
});

test('the desk hears each change of its own site, as the reply had it', async () => {
  const desk = await streamOf(stand.supervisor);
  const { site, service } = await stand.addSite('Tower B');
  await dataOf(stand.manager.post('/vehicles', stand.claimBody({ siteId: site.id, serviceId: service.id })));
  const parked = await stand.vehicleIn('parked');
  expect(await desk.next('vehicle', ({ state }) => state === 'parked')).toEqual(parked);
  expect(desk.events.filter(({ name }) => name === 'vehicle').map(({ data }) => data.version)).toEqual([
    1, 2, 3,
  ]);
});

test('a driver hears of unassigned jobs without the phone number, and nothing of other drivers’ jobs', async () => {
  const stream = await streamOf(await stand.addPerson('driver', 'Rita Moss'));
  await stand.vehicleIn('parked', { driverId: stand.driver.id });
  const taken = await stand.vehicleIn('in_route', { visitorPhone: '98450 12345' });
  await stream.next('vehicle_gone');
  expect(stream.events).toMatchObject([
    { name: 'ready' },
    { name: 'vehicle', data: { id: taken.id, visitorPhone: null, ticketSecret: null } },
    { name: 'vehicle_gone', data: { id: taken.id, version: 2 } },
  ]);
});

test('a vehicle of any size is written and announced', async () => {
  const desk = await streamOf(stand.supervisor);
  const vehicle = await stand.vehicleIn('parked');
  const conditionNote = 'scratch '.repeat(5000);
  await server.db.query('UPDATE vehicles SET "conditionNote" = $2 WHERE id = $1', [
    vehicle.id,
    conditionNote,
  ]);
  await dataOf(stand.move(vehicle, 'release_requested'));
  expect(await desk.next('vehicle', ({ state }) => state === 'release_requested')).toMatchObject({
    conditionNote,
  });
});

test('the largest vehicle that the limits allow still fits an announcement', async () => {
  const desk = await streamOf(stand.supervisor);
  const wide = (length) => '𠮷'.repeat(length);
  await dataOf(stand.manager.patch(`/sites/${stand.site.id}`, { zones: [wide(30)] }));
  await dataOf(stand.manager.put('/users/me/pin', { pin: '2468' }));
  let vehicle = await stand.vehicleIn('in_route', {
    minutesAgo: 40,
    plate: wide(12),
    make: wide(40),
    colour: wide(30),
    keyHook: wide(8),
    conditionNote: wide(300),
    ticketSecret: 's'.repeat(64),
    customerType: 'employee',
    employee: { employeeCode: wide(64), name: wide(100), company: wide(100) },
  });
  for (const stage of photoStages)
    for (let count = 0; count < 8; count++) await stand.addPhoto(vehicle, { stage });
  vehicle = await dataOf(stand.move(vehicle, 'parked', { location: wide(30), bay: wide(10) }));
  vehicle = await dataOf(stand.move(vehicle, 'release_requested', { driverId: stand.driver.id }));
  await dataOf(
    stand.supervisor.post(`/vehicles/${vehicle.id}/skip`, {
      reason: 'Other',
      note: wide(300),
      pin: '2468',
      expectedVersion: vehicle.version,
    }),
  );
  expect((await desk.next('vehicle', ({ skip }) => skip)).photoUrls).toHaveLength(32);
});
