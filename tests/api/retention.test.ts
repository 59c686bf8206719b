import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { forgetExpiredSignIns, startSession } from '../../apps/api/src/modules/auth/sessions.service';
import { purgeOldHistory } from '../../apps/api/src/modules/retention/retention.service';
import { sendQueuedStatements } from '../../apps/api/src/modules/statements/letters.service';
import { forgetLapsedLimits } from '../../apps/api/src/shared/rate-limit';
import { allPages, booksOf } from '../support/books';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { billedStay, issue } from '../support/statements';
import { everythingStored } from '../support/stored';
import { addTenant } from '../support/tenants';

const server = serverForFile();
const photoFiles = async () =>
  (await readdir(server.photoDirectory, { recursive: true })).filter((name) => name.endsWith('.jpg'));

test('the purge takes stays that ended over 24 months ago, with photos and contact details, and no open one', async () => {
  server.clock.stopAt('2027-03-10T12:00:00Z');
  const stand = await createStand(server);
  const old = await stand.vehicleIn('handed_over', {
    minutesAgo: 40,
    visitorName: 'Zebedee Quill',
    visitorPhone: '+15550104477',
  });
  const open = await stand.vehicleIn('parked');
  const leaver = await dataOf(stand.manager.post('/employees', { employeeCode: 'E1', name: 'Ysolde Marsh' }));
  await dataOf(stand.manager.delete(`/employees/${leaver.id}`));
  server.clock.advanceMinutes(2);
  const recent = await stand.vehicleIn('handed_over', { minutesAgo: 40 });
  for (const vehicle of [old, open, recent]) await stand.addPhoto(vehicle);

  server.clock.stopAt('2029-03-10T12:01:00Z');
  const brokenStore = { remove: () => Promise.reject(new Error('The store is down')) };
  await expect(purgeOldHistory({ ...server.context, photos: brokenStore })).rejects.toThrow('down');
  expect(await photoFiles()).toHaveLength(6);
  await purgeOldHistory(server.context);

  expect(await refusalOf(stand.manager.get(`/vehicles/${old.id}`))).toBe('404 not_found');
  expect((await everythingStored(server)).match(/zebedee|5550104477|ysolde/gi)).toBeNull();
  expect(await photoFiles()).toHaveLength(4);
  for (const kept of [open, recent]) {
    expect((await stand.manager.get((await stand.read(kept)).photoUrls[0])).status).toBe(200);
  }
});

test('the purge leaves no name in a note, nor that of a typed-in employee who has not been back', async () => {
  const stand = await createStand(server);
  const books = await booksOf(server, stand);
  const typed = (name) => ({
    customerType: 'employee',
    employee: { employeeCode: name, name, company: 'Acme' },
  });
  const visit = (name, state = 'handed_over') => stand.vehicleIn(state, { minutesAgo: 40, ...typed(name) });
  const namesLeftAfter = async (days) => {
    server.clock.advanceMinutes(days * 24 * 60);
    await purgeOldHistory(server.context);
    return [...new Set((await everythingStored(server)).toLowerCase().match(/(?<=quux)[a-z]+/g))]
      .sort()
      .join(' ');
  };

  const payment = await dataOf(stand.payCash(await books.due()));
  await dataOf(books.refund(payment, { amountMinor: 100, note: 'QuuxRefund' }));
  await dataOf(books.payOut({ amountMinor: 100, note: 'QuuxPayout' }));
  await books.skip(await books.due(), { note: 'QuuxSkip' });
  await visit('QuuxOnce');
  await visit('QuuxRegular');
  await visit('QuuxParked');
  await visit('QuuxParked', 'parked');
  const { employeeId } = await visit('QuuxVerified');
  await server.db.query('UPDATE employees SET verified = true WHERE id = $1', [employeeId]);
  const mistyped = await visit('QuuxMistyped', 'release_requested');
  const corrected = { ...stand.claimBody(), expectedVersion: mistyped.version };
  await dataOf(
    stand.payCash(await dataOf(stand.supervisor.put(`/vehicles/${mistyped.id}/details`, corrected))),
  );
  await dataOf(books.close({ note: 'QuuxDrawer' }));
  for (const { id } of await allPages(stand.manager, '/flags'))
    await dataOf(stand.manager.post(`/flags/${id}/close`, { note: 'QuuxFlag' }));

  expect(await namesLeftAfter(700)).toBe(
    'drawer flag mistyped once parked payout refund regular skip verified',
  );
  await visit('QuuxRegular');
  expect(await namesLeftAfter(35)).toBe('parked regular verified');
});

test('expired codes, sessions and rate counts are forgotten, and live ones kept', async () => {
  const { manager } = await createStand(server);
  await dataOf(manager.post('/auth/code', { email: manager.email }));
  await startSession(server.context, manager.id);
  const keptAfter = async (minutes) => {
    server.clock.advanceMinutes(minutes);
    await Promise.all([forgetExpiredSignIns(server.context), forgetLapsedLimits(server.context)]);
    const rows = await server.db.query(
      `SELECT 'code' AS kind FROM sign_in_codes UNION SELECT 'count' FROM rate_limits
       UNION SELECT 'session' FROM sessions WHERE "userId" = $1 ORDER BY kind`,
      [manager.id],
    );
    return rows.map(({ kind }) => kind);
  };
  expect(await keptAfter(1)).toEqual(['code', 'count', 'session']);
  expect(await keptAfter(120)).toEqual(['session']);
  expect(await keptAfter(91 * 24 * 60)).toEqual([]);
});

test('a purged payout takes with it the later row that cancelled it', async () => {
  const stand = await createStand(server);
  const books = await booksOf(server, stand);
  const payout = await dataOf(books.payOut({ amountMinor: 100 }));
  server.clock.advanceMinutes(10);
  await dataOf(books.cancelPayout(payout));
  const between = new Date(Date.parse(payout.paidAt) + 5 * 60_000);
  between.setUTCFullYear(between.getUTCFullYear() + 2);
  server.clock.stopAt(between.toISOString());
  await purgeOldHistory(server.context);
  expect(await server.db.query('SELECT id FROM payments WHERE "siteId" = $1', [stand.site.id])).toEqual([]);
});

test('the purge takes key checks, and the address of a tenant that has gone or has another', async () => {
  server.clock.stopAt('2027-03-10T12:00:00Z');
  const stand = await createStand(server);
  const { manager, site } = stand;
  const [tenants, at] = [{}, server.clock.now()];
  for (const name of ['gone', 'moved', 'stays']) {
    tenants[name] = await addTenant(stand, { name, email: `${name}@tenant.example` });
    await billedStay(stand, tenants[name]);
  }
  const check = { id: randomUUID(), startedAt: at, finishedAt: at, found: [], missing: [], extra: [] };
  await dataOf(manager.post(`/sites/${site.id}/key-checks`, check));
  server.clock.stopAt('2027-04-10T12:00:00Z');
  await dataOf(issue(stand, '2027-03'));
  await sendQueuedStatements(server.context);
  while ((await server.db.query(`SELECT FROM statements WHERE mail = 'queued'`)).length > 0)
    await setImmediate();
  await dataOf(manager.delete(`/tenants/${tenants.gone.id}`));
  await dataOf(manager.patch(`/tenants/${tenants.moved.id}`, { email: 'new@tenant.example' }));

  async function keptOn(day) {
    server.clock.stopAt(`${day}T12:00:00Z`);
    await purgeOldHistory(server.context);
    const stored = await everythingStored(server);
    return [stored.includes(check.id), ...[...new Set(stored.match(/\w+(?=@tenant\.example)/g))].sort()];
  }
  expect(await keptOn('2029-03-09')).toEqual([true, 'gone', 'moved', 'new', 'stays']);
  expect(await keptOn('2029-04-11')).toEqual([false, 'new', 'stays']);
  await manager.get('/statements', { siteId: site.id, month: '2027-03' }).expect(200);
});
