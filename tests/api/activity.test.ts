import { randomUUID } from 'node:crypto';
import { activityWords, formatMoney, rosterBatches, translator } from '@keystand/shared';
import { purgeOldHistory } from '../../apps/api/src/modules/retention/retention.service';
import { allPages } from '../support/books';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { everythingStored } from '../support/stored';

const server = serverForFile();
let stand, manager;

const log = (query = {}) => allPages(manager, '/activity', query);
const setTariff = (changes, person = manager) => dataOf(person.patch(`/tariffs/${stand.tariff.id}`, changes));

function worded(entry, language = 'en') {
  const formats = {
    locale: language,
    money: (minor) => formatMoney(minor, 'INR', 'en'),
    day: String,
    dateTime: String,
  };
  const { title, record, lines } = activityWords(entry, formats, translator(language));
  return [
    title,
    record,
    ...lines.map(({ label, was, value }) => `${label}: ${was ? `${was} → ` : ''}${value}`),
  ];
}
const read = async (query = {}) => (await log(query)).map((entry) => worded(entry));

beforeEach(async () => {
  stand = await createStand(server);
  manager = stand.manager;
});

test('a month is named in the reader’s language', () => {
  const entry = { subject: 'statement', names: {}, before: null, after: { month: '2026-12' } };
  expect(worded(entry)).toContain('Month: December 2026');
  expect(worded(entry, 'es')).toContain('Mes: diciembre de 2026');
});

test('a grace of 600 minutes that is put back leaves both changes, with who and when', async () => {
  const at = server.clock.now();
  server.clock.stopAt(at);
  await setTariff({ graceMinutes: 600 });
  await setTariff({ graceMinutes: 10, firstHourMinor: 750 });

  const [back, raised] = await log();
  expect(raised).toEqual({
    id: expect.any(String),
    at,
    byUserId: manager.id,
    byName: 'Mara Quinn',
    subject: 'tariff',
    verb: 'update',
    recordId: stand.tariff.id,
    before: { graceMinutes: 10 },
    after: { graceMinutes: 600 },
    names: { [stand.tariff.id]: 'Standard' },
  });
  expect(worded(back)).toEqual([
    'Tariff',
    'Standard',
    'First hour: ₹5.00 → ₹7.50',
    'Grace period: 10 h → 10 min',
  ]);
  expect(worded(raised, 'es')).toEqual(['Tarifa', 'Standard', 'Cortesía: 10 min → 10 h']);
});

test('a repeat, a save of nothing, a refusal and a driver’s break leave no entry', async () => {
  const site = { requestId: randomUUID(), name: 'Annex', zones: ['A'], timezone: 'UTC' };
  await dataOf(manager.post('/sites', site));
  await dataOf(manager.post('/sites', site));
  await setTariff({ graceMinutes: 10 });
  expect(await refusalOf(manager.delete(`/tariffs/${stand.tariff.id}`))).toBe('409 tariff_in_use');
  await dataOf(stand.driver.patch(`/drivers/${stand.driver.id}`, { available: false }));
  expect(await log()).toMatchObject([
    { subject: 'site', verb: 'create', before: null, after: { name: 'Annex' } },
  ]);
});

test('a change that cannot be logged is not made', async () => {
  await server.db.query(`ALTER TABLE activity ADD CONSTRAINT broken CHECK (false) NOT VALID`);
  const { status } = await manager.patch(`/tariffs/${stand.tariff.id}`, { graceMinutes: 600 });
  const download = await manager.get('/vehicles/history/export', { siteId: stand.site.id });
  await server.db.query('ALTER TABLE activity DROP CONSTRAINT broken');
  expect([status, download.status]).toEqual([500, 500]);
  expect(await dataOf(manager.get('/tariffs'))).toMatchObject([{ graceMinutes: 10 }]);
});

test('deleting a site lists what went with it, by name', async () => {
  await dataOf(manager.delete(`/sites/${stand.site.id}`));
  expect(await read({ subject: 'service' })).toEqual([
    ['Service', 'Valet', 'Name: Valet', 'Site: Tower A', 'Tariff: Standard', 'Customers: Visitor, Employee'],
  ]);
  expect(await read({ subject: 'user' })).toContainEqual(['User', 'Dev Patel', 'Sites: Tower A → None']);
});

test('an export is logged with its filter, less the guest who was searched for', async () => {
  const filter = { siteId: stand.site.id, name: 'Zebedee', method: 'cash' };
  await stand.supervisor.get('/vehicles/history/export', filter).expect(200);
  expect(await read({ byUserId: stand.supervisor.id })).toEqual([
    [
      'Export',
      undefined,
      'File: History',
      'Name: Not recorded',
      'Site: Tower A',
      'Method: Cash',
      'Format: CSV',
    ],
  ]);
});

test('the log pages, and filters by person and by day in a time zone', async () => {
  const noor = await stand.addPerson('manager', 'Noor Aziz');
  const today = server.clock.now().slice(0, 10);
  server.clock.stopAt(`${today}T20:00:00Z`);
  for (let graceMinutes = 11; graceMinutes <= 45; graceMinutes++)
    await setTariff({ graceMinutes }, graceMinutes === 20 ? noor : manager);

  expect((await log()).map(({ after }) => after.graceMinutes)).toEqual(
    Array.from({ length: 35 }, (_, index) => 45 - index),
  );
  expect(await log({ byUserId: noor.id })).toMatchObject([{ after: { graceMinutes: 20 } }]);
  expect(await log({ from: today, to: today })).toHaveLength(35);
  expect(await log({ to: today, timezone: 'Asia/Kolkata' })).toEqual([]);
});

test('deleting an account takes its names, addresses and devices out of the log, and leaves what it did', async () => {
  const leaver = await stand.addPerson('manager', 'Quux One');
  await server.db.query(`UPDATE sessions SET "deviceName" = 'Quux phone' WHERE "userId" = $1`, [leaver.id]);
  await dataOf(leaver.patch('/users/me', { name: 'Quux Two', phone: '98450 77777' }));
  await setTariff({ graceMinutes: 600 }, leaver);
  await dataOf(manager.delete(`/users/${leaver.id}/sessions`));
  expect(await read({ subject: 'session' })).toEqual([['Device', 'Quux Two', 'Device: Quux phone']]);

  await dataOf(manager.delete(`/users/${leaver.id}`));
  expect(await everythingStored(server)).not.toMatch(new RegExp(`Quux|98450 77777|${leaver.email}`));
  expect((await read())[0]).toEqual(expect.arrayContaining(['Deleted user', 'Role: Manager']));
  expect(await log({ subject: 'tariff' })).toMatchObject([{ byName: '', after: { graceMinutes: 600 } }]);
});

test('the database refuses to change, blank or remove an entry', async () => {
  await setTariff({ name: 'Night' });
  const before = await log();
  for (const statement of [
    `UPDATE activity SET after = '{}'`,
    `UPDATE activity SET at = at - interval '3 years'`,
    'UPDATE activity SET before = without_person(before), after = without_person(after)',
    'DELETE FROM activity',
    'TRUNCATE activity',
  ])
    await expect(server.db.query(statement)).rejects.toThrow('The activity log cannot be changed');
  expect(await log()).toEqual(before);
});

test('the purge takes entries, and what a flag says of a guest, after 24 months', async () => {
  await setTariff({ graceMinutes: 1 });
  await server.db.query(`INSERT INTO flags ("siteId", kind, at, detail) VALUES ($1, 'complaint', $2, $3)`, [
    stand.site.id,
    server.clock.now(),
    { note: 'Ann Lee rang', vehicleIds: [] },
  ]);
  server.clock.advanceMinutes(10 * 24 * 60);
  await setTariff({ graceMinutes: 2 });
  server.clock.advanceMinutes(725 * 24 * 60);
  await purgeOldHistory(server.context);
  server.clock.reset();

  expect(await log()).toMatchObject([{ after: { graceMinutes: 2 } }]);
  expect((await dataOf(manager.get('/flags'))).items[0].detail).toEqual({ vehicleIds: [] });
});

test('a roster that comes in many batches is one entry, and the next day’s is another', async () => {
  const people = Array.from({ length: 2500 }, (_, index) => ({
    employeeCode: `E${index}`,
    name: 'Eva Stone',
    company: 'Acme',
  }));
  const batches = [...rosterBatches({ people, leavers: [] })];
  expect(batches.length).toBeGreaterThan(2);
  for (const batch of batches) await dataOf(manager.post('/employees/import', batch));
  server.clock.advanceMinutes(24 * 60);
  const changes = { people: [people[0], { ...people[1], name: 'Eva Rao' }], leavers: ['E2', 'E3'] };
  await dataOf(manager.post('/employees/import', changes));

  expect(await read()).toEqual([
    ['Employees', undefined, 'Added: 0', 'Changed: 1', 'Deleted: 2'],
    ['Employees', undefined, 'Added: 2,500', 'Changed: 0', 'Deleted: 0'],
  ]);
});
