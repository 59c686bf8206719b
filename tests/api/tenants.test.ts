import { randomUUID } from 'node:crypto';
import { companyKey, NO_TERMS } from '@keystand/shared';
import { migrations } from '../../apps/api/src/database/migrations';
import { Tenants } from '../../apps/api/src/database/migrations/1799280018000-tenants';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { owing1210 } from '../support/payments';
import { createStand } from '../support/stand';
import { addTenant, handOver, tenantBody, validate } from '../support/tenants';

const server = serverForFile();

let stand;
beforeEach(async () => {
  server.clock.stopAt('2027-03-10T06:30:00Z');
  stand = await createStand(server);
});

const hire = (company, { manager } = stand) =>
  dataOf(manager.post('/employees', { employeeCode: randomUUID(), name: 'Eva Stone', company }));
const listed = ({ manager } = stand) => dataOf(manager.get('/tenants'));
const reread = ({ id }) => dataOf(stand.manager.get(`/employees/${id}`));
const edit = ({ id }, changes) => stand.manager.patch(`/tenants/${id}`, changes);
const atSite = async (person) => (await dataOf(person.get('/sites')))[0].tenants;

test('an employee’s company is a tenant however it is spelt, and no desk sees it until it has terms', async () => {
  const staff = [await hire('Café Nero Ltd.'), await hire('CAFE NERO LTD'), await hire('')];
  const [tenant] = await listed();
  expect(await listed()).toMatchObject([{ name: 'Café Nero Ltd.', employeeCount: 2, ...NO_TERMS }]);
  expect(staff.map(({ tenantId }) => tenantId)).toEqual([tenant.id, tenant.id, null]);
  expect(await atSite(stand.supervisor)).toEqual([]);

  const body = tenantBody(stand, { name: 'Cafe Nero Ltd', requestId: randomUUID() });
  expect([(await addTenant(stand, body)).id, (await addTenant(stand, body)).id]).toEqual([
    tenant.id,
    tenant.id,
  ]);
  expect(await atSite(stand.supervisor)).toMatchObject([{ id: tenant.id, visitorCover: { kind: 'all' } }]);
  expect(await atSite(stand.driver)).toBeUndefined();
  const twin = stand.manager.post('/tenants', tenantBody(stand, { name: 'cafe nero ltd' }));
  expect(await refusalOf(twin)).toBe('409 tenant_name_in_use');
});

test('a new tenant is one entry in Activity, with its terms', async () => {
  await addTenant(stand);
  expect((await dataOf(stand.manager.get('/activity'))).items).toMatchObject([
    { verb: 'create', after: { name: 'Acme', siteIds: [stand.site.id], visitorCover: { kind: 'all' } } },
  ]);
});

test('a phone and the database agree on which spellings are one company', async () => {
  const names = ['O’Neil-Díaz & Co.', "Ｓｏｎｙ's", '株式会社', 'A B'];
  const rows = await server.db.query('SELECT folded(unnest($1::text[])) AS key', [names]);
  expect(names.map(companyKey)).toEqual(rows.map(({ key }) => key));
});

test('a new name reaches its employees, and the old one still means it', async () => {
  const tenant = await addTenant(stand, { billingAddress: '1 Quay Road' });
  const employee = await hire('acme');
  expect(await dataOf(edit(tenant, { name: 'Acme Group' }))).toMatchObject({ billingAddress: '1 Quay Road' });
  expect(await reread(employee)).toMatchObject({ company: 'Acme Group', tenantId: tenant.id });
  expect((await hire('ACME')).tenantId).toBe(tenant.id);
  await hire('Globex');
  expect(await refusalOf(edit(tenant, { name: 'globex' }))).toBe('409 tenant_name_in_use');
});

test('an edit of the cover undoes nobody else’s', async () => {
  const tenant = await addTenant(stand);
  const was = { visitorCover: tenant.visitorCover };
  await dataOf(edit(tenant, { visitorCover: { kind: 'minutes', minutes: 60 }, was }));
  expect(await refusalOf(edit(tenant, { visitorCover: null, was }))).toBe('409 edit_clash');
});

test('a merge gives the successor the employees, the charges, and the stays still open', async () => {
  const [old, kept] = [
    await addTenant(stand, { name: 'Acme Inc' }),
    await addTenant(stand, { monthlyLimitMinor: 3000 }),
  ];
  const employee = await hire('Acme Inc');
  const stays = [await owing1210(stand, { tenantId: old.id }), await owing1210(stand, { tenantId: old.id })];
  await dataOf(handOver(stand, stays[0]));
  const merge = () => dataOf(stand.manager.post(`/tenants/${old.id}/merge`, { intoId: kept.id }));
  expect(await merge()).toEqual(await merge());

  expect(await listed()).toMatchObject([{ id: kept.id, employeeCount: 1, formerNames: ['Acme Inc'] }]);
  expect(await reread(employee)).toMatchObject({ company: 'Acme', tenantId: kept.id });
  expect((await hire('ACME INC')).tenantId).toBe(kept.id);
  expect(await refusalOf(validate(stand.manager, await owing1210(stand), kept))).toBe(
    '409 tenant_limit_reached',
  );
  await dataOf(handOver(stand, stays[1]));
  for (const stay of stays)
    expect((await stand.read(stay)).ledger.lines.flatMap(({ tenantId }) => tenantId ?? [])).toEqual([
      kept.id,
    ]);
});

test('a tenant is deleted once its cars have left, and comes back with no terms', async () => {
  const tenant = await addTenant(stand, { paysForEmployees: true });
  const employee = await hire('Acme');
  const vehicle = await owing1210(stand, { tenantId: tenant.id });
  const remove = () => stand.manager.delete(`/tenants/${tenant.id}`);
  expect((await remove()).body).toMatchObject({
    code: 'has_open_vehicles',
    errors: { tokens: vehicle.token },
    message: expect.stringMatching(/^This tenant still pays for a vehicle/),
  });
  await dataOf(handOver(stand, vehicle));
  await dataOf(remove());
  await dataOf(stand.manager.patch(`/employees/${employee.id}`, { name: 'Eva Rock' }));
  expect([await listed(), await atSite(stand.manager)]).toEqual([[], []]);
  expect(
    (await stand.vehicleIn('claimed', { customerType: 'employee', employeeId: employee.id })).validation,
  ).toBeNull();
  await hire('Acme');
  expect(await listed()).toMatchObject([{ id: tenant.id, employeeCount: 2, ...NO_TERMS }]);
});

test('another currency keeps a tenant’s amounts as they were typed', async () => {
  await addTenant(stand, {
    visitorCover: { kind: 'amount', amountMinor: 50_000 },
    monthlyLimitMinor: 900_000,
  });
  await dataOf(stand.manager.patch('/organisation', { currency: 'JPY' }));
  expect(await listed()).toMatchObject([{ visitorCover: { amountMinor: 500 }, monthlyLimitMinor: 9000 }]);
});

test('the migration makes one tenant of each organisation’s spellings, and changes no employee', async () => {
  const other = await createStand(server);
  const staff = [];
  for (const company of ['ACME', 'Acme', 'Acme', 'Globex', '']) staff.push(await hire(company));
  await hire('acme', other);
  await dataOf(stand.manager.delete(`/employees/${(await hire('Gone Ltd')).id}`));
  for (let left = migrations.length; left > migrations.indexOf(Tenants); left--)
    await server.db.undoLastMigration();
  await server.db.runMigrations();

  expect(await listed()).toMatchObject([
    { name: 'Acme', employeeCount: 3, ...NO_TERMS },
    { name: 'Globex', employeeCount: 1, ...NO_TERMS },
  ]);
  expect(await listed(other)).toMatchObject([{ name: 'acme', employeeCount: 1 }]);
  for (const { tenantId, ...released } of staff) expect(await reread(released)).toMatchObject(released);
});
