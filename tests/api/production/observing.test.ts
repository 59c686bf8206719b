import { dataOf, refusalOf } from '../../support/client';
import { openStream } from '../../support/stream';
import { freePorts, installationForEachTest, statusAt } from './installed';

const installed = installationForEachTest();

test('logs are JSON, and hold no code, PIN, token, guest link or contact detail, even from a failed query', async () => {
  const server = await installed.start();
  const stand = await installed.standOn(server);
  const { manager } = stand;
  const { email } = manager;
  const guest = { visitorName: 'Zebedee Quill', visitorPhone: '+15550104477' };
  const [pin, badge] = ['90817263', 'badge-of-eva'];

  await dataOf(manager.post('/auth/code', { email }));
  const { code } = installed.mailbox.messages[0];
  const { accessToken, refreshToken } = await dataOf(manager.post('/auth/verify', { email, code }));
  await dataOf(manager.post('/auth/refresh', { refreshToken }).auth(accessToken, { type: 'bearer' }));
  await dataOf(manager.put('/users/me/pin', { pin }));
  await manager.get('/employees/by-qr', { payload: badge });
  await manager.get('/vehicles/history', { siteId: stand.site.id, name: guest.visitorName });
  const vehicle = await stand.vehicleIn('parked', guest);
  for (const path of ['/t/', '/t/t/', '/e/', '/lobby/', '/vehicles/'])
    await manager.get(path + vehicle.ticketSecret);

  // PostgreSQL quotes the whole row for the first of these faults, and the value for the second.
  for (const check of ['false', '"visitorName"::integer > 0']) {
    await installed.query(`ALTER TABLE vehicles ADD CONSTRAINT fault CHECK (${check}) NOT VALID`);
    expect(await refusalOf(manager.post('/vehicles', stand.claimBody(guest)))).toBe('500 internal');
    await installed.query('ALTER TABLE vehicles DROP CONSTRAINT fault');
  }
  await server.stop();

  const lines = (await server.output())
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const logged = JSON.stringify(lines.map(({ pid, hostname, ...line }) => line));
  const secrets = [
    code,
    pin,
    badge,
    email,
    accessToken,
    refreshToken,
    vehicle.ticketSecret,
    ...Object.values(guest),
  ];
  expect(secrets.filter((secret) => logged.includes(secret))).toEqual([]);
  expect(lines).toContainEqual(
    expect.objectContaining({
      route: '/vehicles/:id/transition',
      id: vehicle.id,
      status: 200,
      userId: stand.supervisor.id,
    }),
  );
  expect(lines.filter(({ level }) => level === 'error').map(({ err }) => err.code)).toEqual([
    '23514',
    '22P02',
  ]);
});

test('metrics are served on their own port, and not on the public one', async () => {
  const [METRICS_PORT] = await freePorts(1);
  const server = await installed.start({ METRICS_PORT });
  const stand = await installed.standOn(server);
  await openStream(server.url, stand.driver, stand.site.id);
  await stand.vehicleIn('parked');

  const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(metrics).toContain('_count{method="POST",route="/vehicles/:id/transition",status="200"} 2\n');
  expect(metrics).toContain('keystand_open_streams 1\n');
  expect(metrics).toContain('process_resident_memory_bytes');
  expect(await statusAt(`${server.url}/metrics`)).toBe(404);
});
