import { reportTurn } from '../../apps/api/src/shared/http/turns';
import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { until } from './production/installed';

const server = serverForFile();
const REPORT = '/reports/summary?from=2026-01-01&to=2027-12-31';

/** Makes every report last until `meanwhile` has ended. A claim does not touch this table. */
const whileReportsHang = (meanwhile) =>
  server.db.transaction(async (manager) => {
    await manager.query('LOCK bill_lines');
    await meanwhile();
  });

async function reportsUnderWay() {
  const waiting = await server.db.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'`,
  );
  return waiting.length;
}

test('twenty long reports hold up no claim and no other organisation’s report, and all are answered', async () => {
  const [busy, other] = [await createStand(server), await createStand(server)];
  const reports = [];
  await whileReportsHang(async () => {
    reports.push(...Array.from({ length: 20 }, () => dataOf(busy.manager.get(REPORT))));
    await until(reportsUnderWay);
    for (const stand of [busy, other]) {
      await stand.vehicleIn('parked');
      await dataOf(stand.supervisor.get(`/sites/${stand.site.id}/known-cars`));
    }
    expect(await reportsUnderWay()).toBe(1);

    reports.push(dataOf(other.manager.get(REPORT)));
    await until(async () => (await reportsUnderWay()) === 2);
  });
  expect(await Promise.all(reports)).toMatchObject(Array(21).fill({ currency: 'INR' }));
});

test('an abandoned report stops in PostgreSQL, and one that was waiting never starts', async () => {
  const { manager } = await createStand(server);
  const caller = new AbortController();
  const request = { headers: { Authorization: `Bearer ${manager.accessToken()}` }, signal: caller.signal };
  await whileReportsHang(async () => {
    const abandoned = Promise.allSettled([1, 2, 3].map(() => fetch(server.url + REPORT, request)));
    await until(reportsUnderWay);
    caller.abort();
    await abandoned;
    // The organisation's next turn comes once all three have ended.
    await reportTurn(manager.orgId, () => until(async () => (await reportsUnderWay()) === 0));
  });
  expect((await manager.get(REPORT)).status).toBe(200);
});

test('twenty phones that load the directory at once leave the connections to the desk', async () => {
  const { supervisor } = await createStand(server);
  const loads = [];
  await server.db.transaction(async (manager) => {
    await manager.query('LOCK employees');
    loads.push(...Array.from({ length: 20 }, () => dataOf(supervisor.get('/employees/directory'))));
    await until(reportsUnderWay);
    await dataOf(supervisor.get('/sites'));
    expect(await reportsUnderWay()).toBe(1);
  });
  expect(await Promise.all(loads)).toMatchObject(Array(20).fill({ entries: [] }));
});
