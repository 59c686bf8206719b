import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { openStream } from '../support/stream';
import { standardTariff } from '../../dev/demo/tariff';

const server = serverForFile();
let stand, manager;
const sitesOf = (person) => dataOf(person.get('/sites'));

beforeEach(async () => {
  stand = await createStand(server);
  manager = stand.manager;
});

test('a new site, tariff and service are listed for the manager, and for staff once they are added', async () => {
  const site = await dataOf(
    manager.post('/sites', { name: ' Annex ', zones: ['A', 'B'], timezone: 'europe/london' }),
  );
  const tariff = await dataOf(manager.post('/tariffs', { ...standardTariff, taxRatePct: 8.875 }));
  const service = await dataOf(
    manager.post('/services', {
      siteId: site.id,
      name: 'Valet',
      tariffId: tariff.id,
      customerTypes: ['visitor'],
    }),
  );
  expect(site).toMatchObject({ name: 'Annex', timezone: 'Europe/London', active: true, payee: null });
  expect(tariff).toMatchObject({ ...standardTariff, taxRatePct: 8.875, id: tariff.id, name: '#2' });
  expect(await dataOf(manager.get('/tariffs'))).toContainEqual(tariff);
  expect((await sitesOf(manager))[0]).toEqual({
    ...site,
    tenants: [],
    hasPasses: false,
    services: [{ ...service, tariff: { ...tariff, timezone: 'Europe/London' } }],
  });

  expect(await sitesOf(stand.driver)).toMatchObject([{ name: 'Tower A' }]);
  await dataOf(manager.patch(`/users/${stand.driver.id}`, { siteIds: [site.id] }));
  expect(await sitesOf(stand.driver)).toMatchObject([{ name: 'Annex' }]);
});

test('bad input is refused field by field', async () => {
  const { body } = await manager.post('/sites', { name: ' ', zones: ['A', 'a'], timezone: 'Mars/Olympus' });
  expect(body.errors).toEqual({
    name: 'Required',
    zones: 'A zone is listed twice',
    timezone: 'Use a time zone name, such as Europe/London',
  });
});

test('a changed tariff reaches phones live, and prices only later claims', async () => {
  const before = await stand.vehicleIn('claimed');
  const stream = await openStream(server.url, stand.supervisor, stand.site.id);
  await dataOf(manager.patch(`/tariffs/${stand.tariff.id}`, { firstHourMinor: 900 }));
  expect(await stream.next('changed')).toEqual({ topic: 'sites' });
  expect((await stand.read(before)).tariff).toEqual(standardTariff);
  expect((await stand.vehicleIn('claimed')).tariff).toEqual({ ...standardTariff, firstHourMinor: 900 });
});

test.each([
  ['site', () => manager.delete(`/sites/${stand.site.id}`)],
  ['service', () => manager.delete(`/services/${stand.service.id}`)],
  ['zone', () => manager.patch(`/sites/${stand.site.id}`, { zones: ['B'] })],
])(
  'a %s with an open vehicle cannot be deleted; afterwards History keeps the stay',
  async (record, remove) => {
    const vehicle = await stand.vehicleIn('release_requested', { token: '12', minutesAgo: 40 });
    expect((await remove()).body).toMatchObject({
      code: 'has_open_vehicles',
      errors: { record, count: 1, tokens: '12' },
      message: expect.stringMatching(new RegExp(`token 12.*${record === 'service' ? 'Delete it' : record}`)),
    });
    await dataOf(stand.payCash(await stand.arrive(vehicle)));
    await dataOf(remove());
    const history = await dataOf(manager.get('/vehicles/history', { siteId: stand.site.id }));
    expect(history.items).toMatchObject([{ id: vehicle.id, location: 'A', totalMinor: 550 }]);
  },
);

test('an empty zone can go while another is in use', async () => {
  await stand.vehicleIn('parked');
  expect((await dataOf(manager.patch(`/sites/${stand.site.id}`, { zones: ['A', 'C'] }))).zones).toEqual([
    'A',
    'C',
  ]);
  expect(await sitesOf(manager)).toMatchObject([{ name: 'Tower A', zones: ['A', 'C'] }]);
});

test('a tariff goes only once no open vehicle and no service uses it', async () => {
  const remove = () => manager.delete(`/tariffs/${stand.tariff.id}`);
  const vehicle = await stand.vehicleIn('release_requested', { minutesAgo: 40 });
  expect(await refusalOf(remove())).toBe('409 has_open_vehicles');
  await dataOf(stand.payCash(await stand.arrive(vehicle)));
  expect(await refusalOf(remove())).toBe('409 tariff_in_use');
  await dataOf(manager.delete(`/services/${stand.service.id}`));
  await dataOf(remove());

  expect(await dataOf(manager.get('/tariffs'))).toEqual([]);
  expect(await sitesOf(manager)).toMatchObject([{ services: [] }]);
  expect(await refusalOf(manager.post('/services', stand.service))).toBe('404 not_found');
  expect(await refusalOf(manager.post('/vehicles', stand.claimBody()))).toBe('409 service_closed');
});

test('a site deleted in the moment of a claim stays listed until that car has gone', async () => {
  const vehicle = await stand.vehicleIn('release_requested', { minutesAgo: 40 });
  await server.db.query('UPDATE sites SET "archivedAt" = now() WHERE id = $1', [stand.site.id]);
  await server.db.query('UPDATE services SET "archivedAt" = now() WHERE id = $1', [stand.service.id]);
  expect(await sitesOf(manager)).toMatchObject([{ services: [{ id: stand.service.id }] }]);
  await dataOf(stand.payCash(await stand.arrive(vehicle)));
  expect(await sitesOf(manager)).toEqual([]);
});

test('the currency is fixed by the first claim, and the other details are not', async () => {
  const change = (fields) => manager.patch('/organisation', fields);
  await server.db.query(`UPDATE sites SET payee = '{"scheme":"upi"}' WHERE id = $1`, [stand.site.id]);
  expect(await dataOf(change({ currency: 'eur' }))).toEqual({ ...stand.organisation, currency: 'EUR' });
  expect(await sitesOf(manager)).toMatchObject([{ payee: null }]);

  const vehicle = await stand.vehicleIn('release_requested', { minutesAgo: 40 });
  expect(await refusalOf(change({ currency: 'USD' }))).toBe('409 currency_fixed');
  await dataOf(stand.payCash(vehicle));
  expect(await refusalOf(change({ currency: 'USD' }))).toBe('409 currency_fixed');
  expect(await dataOf(change({ name: 'Quay', currency: 'EUR' }))).toMatchObject({
    name: 'Quay',
    taxId: 'TAX-4471',
  });
});
