import { randomUUID } from 'node:crypto';
import { decideCommand } from '@keystand/shared';
import { changeVehicle } from '../../apps/api/src/modules/vehicles/commands.service';
import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { payees } from '../support/payments';
import { provenPin } from '../support/proof';
import { createStand } from '../support/stand';
import { everythingStored } from '../support/stored';
import { openStream } from '../support/stream';

const server = serverForFile();
let stand;

beforeEach(async () => {
  stand = await createStand(server);
});

describe('a change made in a transaction', () => {
  const requestRelease = (manager, { id }) =>
    changeVehicle(server.context, { vehicleId: id, origin: null, manager }, (vehicle, facts) =>
      decideCommand(vehicle, { command: { action: 'request_release' } }, facts),
    );

  test('is stored and announced at the commit, and never after a rollback', async () => {
    const [undone, kept] = [await stand.vehicleIn('parked'), await stand.vehicleIn('parked')];
    const before = await stand.read(undone);
    const desk = await openStream(server.url, stand.supervisor, stand.site.id);

    const rolledBack = server.db.transaction(async (manager) => {
      await requestRelease(manager, undone);
      throw new Error('Changed my mind');
    });
    await expect(rolledBack).rejects.toThrow('Changed my mind');
    await server.db.transaction(async (manager) => {
      await requestRelease(manager, kept);
      expect((await stand.read(kept)).state).toBe('parked');
    });

    expect(await desk.next('vehicle')).toMatchObject({ id: kept.id, state: 'release_requested' });
    expect(await stand.read(undone)).toEqual(before);
  });
});

test('a corrected name and phone are stored nowhere, and the claim’s repeat keeps its first version', async () => {
  const body = stand.claimBody({
    id: randomUUID(),
    visitorName: 'Zebedee Wrong',
    visitorPhone: '98450 77777',
  });
  const claimed = await dataOf(stand.supervisor.post('/vehicles', body));
  const corrected = { visitorName: 'Ann Right', visitorPhone: null };
  await dataOf(
    stand.supervisor.put(`/vehicles/${body.id}/details`, { ...body, ...corrected, expectedVersion: 1 }),
  );

  expect(await everythingStored(server)).not.toMatch(/Zebedee|98450 77777/i);
  expect(await dataOf(stand.supervisor.post('/vehicles', body))).toEqual({
    ...claimed,
    ...corrected,
    version: 1,
  });
});

test('every Admin write is logged under its author', async () => {
  const { manager, site, service, tariff, driver } = stand;
  const info = jest.spyOn(server.context.log, 'info');
  const proof = await provenPin(server, manager);
  const writes = {
    organisation: () => manager.patch('/organisation', { name: 'Quay Estates' }),
    site: () => manager.patch(`/sites/${site.id}`, { name: 'Tower Z' }),
    service: () => manager.patch(`/services/${service.id}`, { name: 'Kerb' }),
    tariff: () => manager.patch(`/tariffs/${tariff.id}`, { graceMinutes: 5 }),
    payee: () => manager.put(`/sites/${site.id}/payee`, payees.upi),
    bankSecret: () => manager.post('/bank/connection/rotate', proof),
    user: () => manager.patch(`/users/${driver.id}`, { name: 'Dev Rao' }),
    pin: () => manager.put('/users/me/pin', { pin: '2468', ...proof }),
    employee: () => manager.post('/employees', { employeeCode: 'E1', name: 'Ira Sen', company: 'Acme' }),
  };
  for (const write of Object.values(writes)) await dataOf(write());

  const logged = info.mock.calls
    .filter(([, message]) => message === 'Admin change')
    .map(([fields]) => fields);
  expect(logged).toMatchObject(Object.keys(writes).map((subject) => ({ subject, userId: manager.id })));
});
