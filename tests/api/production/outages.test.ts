import { randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import { withClient } from '../../../dev/databases';
import { startMailbox } from '../../../dev/mailbox/mailbox';
import { clientFor, dataOf, refusalOf } from '../../support/client';
import { openStream } from '../../support/stream';
import { installationForEachTest, statusAt, until } from './installed';

const installed = installationForEachTest();
let server, stand;

beforeEach(async () => {
  server = await installed.start();
  stand = await installed.standOn(server);
});

/** Eight desks claim as fast as they can, each until a claim of theirs fails. The mishap strikes in the thick of it. */
async function claimsInterruptedBy(mishap) {
  const claims = [];
  const desks = Array.from({ length: 8 }, async () => {
    for (let status = 201; status === 201;) {
      const body = stand.claimBody({ id: randomUUID() });
      ({ status } = await stand.supervisor.post('/vehicles', body).catch(() => ({ status: 0 })));
      claims.push({ body, status });
    }
  });
  await until(() => claims.length >= 30);
  await mishap();
  await Promise.all(desks);
  return claims;
}

/** No acknowledged claim is lost, and sending them all again leaves each stored once, and whole. */
async function expectEachStoredOnce(claims, { url }) {
  const desk = clientFor(url, stand.supervisor.accessToken);
  const acknowledged = claims.filter(({ status }) => status === 201).map(({ body }) => body.id);
  expect((await stand.board(desk)).map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));

  for (const { body } of claims) await dataOf(desk.post('/vehicles', body));
  const [stored] = await installed.query(
    'SELECT (SELECT count(*) FROM vehicles) AS vehicles, (SELECT count(*) FROM state_events) AS events',
  );
  expect(stored).toEqual({ vehicles: claims.length, events: claims.length });
}

test('a server killed in mid-write loses nothing that it acknowledged', async () => {
  const claims = await claimsInterruptedBy(() => server.stop('SIGKILL'));
  await expectEachStoredOnce(claims, await installed.start());
});

test('with the database cut off the server says so and ends its streams, then recovers unaided', async () => {
  const { DATABASE_URL } = installed.environment;
  const name = new URL(DATABASE_URL).pathname.slice(1);
  const administer = (sql) =>
    withClient(DATABASE_URL.replace(name, 'postgres'), (client) => client.query(sql));
  const stream = await openStream(server.url, stand.supervisor, stand.site.id);

  const claims = await claimsInterruptedBy(async () => {
    await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    const cut = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}' AND usename = user`;
    await until(async () => (await administer(cut)).rowCount === 0);
  });
  await stream.ended;
  expect(new Set(claims.map(({ status }) => status))).toEqual(new Set([201, 503]));
  expect(await refusalOf(stand.manager.post('/auth/code', { email: stand.manager.email }))).toBe(
    '503 unavailable',
  );
  expect([await statusAt(`${server.url}/health`), await statusAt(`${server.url}/health/ready`)]).toEqual([
    200, 503,
  ]);

  await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  await until(async () => (await statusAt(`${server.url}/health/ready`)) === 200);
  await expectEachStoredOnce(claims, server);
  const reopened = await openStream(server.url, stand.supervisor, stand.site.id);
  const vehicle = await stand.vehicleIn('claimed');
  expect(await reopened.next('vehicle', ({ id }) => id === vehicle.id)).toEqual(vehicle);
});

test('with SMTP down every address gets the same clear error, and retries lock nobody out', async () => {
  const { manager } = stand;
  const askForCode = (email) => manager.post('/auth/code', { email });
  const invite = () => manager.post('/users', { name: 'Noor', email: 'noor@example.com', role: 'driver' });
  await installed.mailbox.close();

  for (const email of [...Array(12).fill(manager.email), 'nobody@example.com']) {
    expect(await refusalOf(askForCode(email))).toBe('503 mail_unavailable');
  }
  expect(await refusalOf(invite())).toBe('503 mail_unavailable');
  expect((await stand.vehicleIn('parked')).bay).toBe('7');

  const mailbox = await startMailbox(Number(new URL(installed.environment.SMTP_URL).port));
  await dataOf(askForCode(manager.email));
  await dataOf(invite());
  await mailbox.close();
  expect(mailbox.messages.map(({ to }) => to)).toEqual([manager.email, 'noor@example.com']);
});

test('with the photo store failing no photo is acknowledged, and uploads work again once it is back', async () => {
  const { PHOTO_DIR } = installed.environment;
  const vehicle = await stand.vehicleIn('claimed');
  const { photoUrls } = await stand.addPhoto(vehicle);
  await rename(PHOTO_DIR, `${PHOTO_DIR}-away`);
  await writeFile(PHOTO_DIR, '');

  await expect(stand.addPhoto(vehicle)).rejects.toThrow(/503.*photos_unavailable/);
  expect(await refusalOf(stand.manager.get(photoUrls[0]))).toBe('503 photos_unavailable');
  expect((await stand.read(vehicle)).photoUrls).toEqual(photoUrls);

  await rm(PHOTO_DIR);
  await rename(`${PHOTO_DIR}-away`, PHOTO_DIR);
  expect((await stand.addPhoto(vehicle)).photoUrls).toHaveLength(2);
  expect((await stand.manager.get(photoUrls[0])).status).toBe(200);
});
