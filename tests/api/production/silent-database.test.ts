import { openDatabase } from '../../../apps/api/src/database/data-source';
import { startLink } from '../../../dev/faults/link';
import { refusalOf } from '../../support/client';
import { installationForEachTest, statusAt, until } from './installed';

const installed = installationForEachTest();
let link;

beforeEach(async () => {
  link = await startLink(installed.environment.DATABASE_URL);
});
afterEach(() => link.close());

test('with its connections gone silent the server says so, recovers unaided, and still stops when told', async () => {
  const server = await installed.start({ DATABASE_URL: link.url });
  const stand = await installed.standOn(server);
  const claim = () => stand.supervisor.post('/vehicles', stand.claimBody());
  const rush = () => Promise.all(Array.from({ length: 20 }, claim));
  await rush();

  link.silence();
  expect(await Promise.all((await rush()).map(refusalOf))).toEqual(Array(20).fill('503 unavailable'));
  expect(await statusAt(`${server.url}/health/ready`)).toBe(503);

  link.carryNewConnections();
  await until(async () => (await statusAt(`${server.url}/health/ready`)) === 200);
  await until(async () => (await rush()).every(({ status }) => status === 201));

  link.silence();
  expect(await server.stop()).toEqual([0, null]);
});

test('a query may be quiet for as long as PostgreSQL works on it', async () => {
  expect(await installed.query('SELECT 1 AS done FROM pg_sleep(11)')).toEqual([{ done: 1 }]);
});

test('a transaction whose connection goes silent fails, and its locks are freed', async () => {
  const db = await openDatabase(link.url);
  const cut = db.transaction(async (manager) => {
    await manager.query('SET idle_in_transaction_session_timeout = 0; LOCK organisations');
    link.silence();
    link.carryNewConnections();
  });
  await expect(cut).rejects.toThrow('Connection terminated');
  expect(await installed.query('SELECT FROM organisations')).toEqual([]);
  await db.destroy();
});
