import { accountEndpoints, historyEndpoints, siteEndpoints } from '@keystand/shared';
import express from 'express';
import { createApp } from '../../apps/api/src/app';
import { createFaultSwitch } from '../../dev/faults/switch';
import { listen } from '../../dev/listen';
import { clientFor, dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { signInByMail } from '../support/sign-in';
import { delayingReplyTo, eventually, losingFirstReplyTo, startPhone } from './phone';

const server = serverForFile();
const faults = createFaultSwitch();
let front, stand, phone, impostor;

beforeAll(async () => {
  const inTheWay = (_req, res, next) => (impostor ? impostor(res) : next());
  front = await listen(express().use(inTheWay, faults.router, createApp(server.context)));
});
afterAll(() => front.close());

beforeEach(async () => {
  faults.set('none');
  impostor = undefined;
  stand = await createStand(server);
  phone = await startPhone(front.url, stand, stand.supervisor);
  phone.signIn(stand.supervisor, await signInByMail(server, stand.supervisor.email));
});

const loadSites = (options = {}) => phone.api(siteEndpoints.list, {}, options);
const expireAccessToken = () => server.clock.advanceMinutes(24 * 60);

test('however many requests meet a 401, there is one refresh', async () => {
  const paths = [];
  phone.network = (send, { path }) => paths.push(path) && send();
  expireAccessToken();
  expect(await Promise.all(Array.from({ length: 8 }, () => loadSites()))).toMatchObject(
    Array(8).fill([{ name: 'Tower A' }]),
  );
  expect(paths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
});

test('a refresh whose reply is lost signs nobody out', async () => {
  expireAccessToken();
  phone.network = losingFirstReplyTo('/auth/refresh');
  await expect(loadSites()).rejects.toMatchObject({ code: 'timeout' });
  expect(await loadSites()).toHaveLength(1);
});

test('a refused refresh ends the session and keeps the queue', async () => {
  phone.loseSignal();
  await phone.claim();
  await dataOf(clientFor(server.url).post('/auth/sign-out', phone.disk.credentials));
  expireAccessToken();
  await phone.sync();
  expect([phone.user, phone.disk.credentials, phone.disk.items.size]).toEqual([undefined, null, 1]);

  phone.signIn(stand.supervisor);
  await phone.sync();
  expect(await stand.board()).toHaveLength(1);
});

test('the access token expires while offline: work goes on, and syncs', async () => {
  phone.loseSignal();
  expireAccessToken();
  const { vehicle } = await phone.claim({ driverId: stand.driver.id });
  await phone.act(vehicle, 'park', { location: 'B', bay: '14' });
  await phone.sync();
  expect(await stand.board()).toMatchObject([{ state: 'parked', photoUrls: vehicle.photoUrls }]);
});

test('the next user does not get the reply to the last one’s request', async () => {
  phone.network = delayingReplyTo('get /users/me');
  const reading = phone.api(accountEndpoints.read, {});
  await phone.network.answered;
  phone.signIn(stand.driver);
  phone.network.release();
  await expect(reading).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('Wi-Fi stays up while the server goes down and returns: the queue drains with no tap', async () => {
  faults.set('offline');
  expect(await phone.claim()).toMatchObject({ pending: true });
  faults.set('none');
  await eventually(() => expect(phone.entries()).toEqual([]));
  expect(await stand.board()).toMatchObject([{ photoUrls: [expect.any(String)] }]);
});

test('a silent server is a timeout, and a missing one "No connection"', async () => {
  faults.set('timeout');
  await expect(loadSites({ timeoutMs: 50 })).rejects.toMatchObject({ code: 'timeout' });
  faults.set('offline');
  await expect(loadSites()).rejects.toThrow('No connection');
});

test.each([200, 401, 403, 502])(
  'a %i page from a Wi-Fi portal or a proxy is no answer from the server',
  async (status) => {
    impostor = (res) => res.status(status).send('<h1>Welcome</h1>');
    expect(await phone.claim()).toMatchObject({ pending: true });
    expect([phone.user, phone.attention()]).toEqual([stand.supervisor, []]);
  },
);

test('a file comes back as its bytes, and its refusal as an error', async () => {
  const { plate } = await stand.vehicleIn('handed_over', { minutesAgo: 40 });
  const bytes = await phone.api(historyEndpoints.export, { query: { siteId: stand.site.id } });
  expect(Buffer.from(bytes).toString()).toContain(plate);
  await expect(phone.api(historyEndpoints.export, { query: { siteId: 'x' } })).rejects.toMatchObject({
    code: 'invalid',
    errors: { siteId: expect.any(String) },
  });
});
