import PgBoss from 'pg-boss';
import { clientFor, dataOf } from '../../support/client';
import { openStream } from '../../support/stream';
import { installationForEachTest, statusAt, until } from './installed';

const installed = installationForEachTest();
let servers, stand;

// Both start at once on an empty database, so they also meet over the migrations.
beforeEach(async () => {
  servers = await Promise.all([installed.start(), installed.start()]);
  stand = await installed.standOn(servers[0]);
});

test('changes, removals and limits on one server hold on the other', async () => {
  const stream = await openStream(servers[1].url, stand.supervisor, stand.site.id);
  const vehicle = await stand.vehicleIn('claimed');
  expect(await stream.next('vehicle')).toEqual(vehicle);
  await dataOf(stand.manager.delete(`/users/${stand.supervisor.id}`));
  await stream.ended;

  const driving = await openStream(servers[1].url, stand.driver, stand.site.id);
  await dataOf(stand.manager.delete(`/users/${stand.driver.id}/sessions`));
  await driving.ended;

  const askForCode = (_, turn) =>
    clientFor(servers[turn % 2].url).post('/auth/code', { email: stand.driver.email });
  await Promise.all(Array.from({ length: 24 }, askForCode));
  expect(installed.mailbox.messages).toHaveLength(21);
});

test('the purge is scheduled once, and one server runs it', async () => {
  const vehicle = await stand.vehicleIn('handed_over', { minutesAgo: 40 });
  await installed.query(`UPDATE vehicles SET "handedOverAt" = now() - interval '25 months'`);

  const boss = new PgBoss({
    connectionString: installed.environment.DATABASE_URL,
    schedule: false,
    supervise: false,
  });
  await boss.start();
  const job = 'purge-old-history';
  expect((await boss.getSchedules()).filter(({ name }) => name === job)).toHaveLength(1);
  const runId = await boss.send(job, {}, { singletonKey: 'now' });
  await until(async () => (await boss.getJobById(job, runId)).state === 'completed');
  await boss.stop({ graceful: false });

  expect((await stand.manager.get(`/vehicles/${vehicle.id}`)).status).toBe(404);
  const logs = await Promise.all(servers.map(({ output }) => output()));
  expect(logs.join().match(new RegExp(runId, 'g'))).toHaveLength(1);
});

test('a server told to stop ends its streams, finishes the write under way, and exits cleanly', async () => {
  const [leaving] = servers;
  const vehicle = await stand.vehicleIn('parked');
  const [onLeaving, onStaying] = await Promise.all(
    servers.map(({ url }) => openStream(url, stand.supervisor, stand.site.id)),
  );

  let moved, exited;
  await (
    await installed.connect()
  ).transaction(async (lockHolder) => {
    await lockHolder.query('SELECT FROM vehicles FOR UPDATE');
    moved = dataOf(stand.move(vehicle, 'release_requested'));
    const waiting = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'`;
    await until(async () => (await installed.query(waiting)).length > 0);
    exited = leaving.stop();
    await onLeaving.ended;
    await until(async () => (await statusAt(`${leaving.url}/health/ready`)) === 0);
  });

  expect((await moved).state).toBe('release_requested');
  expect(await onStaying.next('vehicle')).toEqual(await moved);
  expect(await exited).toEqual([0, null]);
});
