import { clientFor, dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { owing1210 } from '../support/payments';
import { createStand } from '../support/stand';
import { addTenant, receptionPath } from '../support/tenants';

const server = serverForFile();
const twoHours = { visitorCover: { kind: 'minutes', minutes: 120 } };

let stand, tenant, path;
beforeEach(async () => {
  server.clock.stopAt('2027-03-10T06:30:00Z');
  stand = await createStand(server);
  tenant = await addTenant(stand, twoHours);
  path = await receptionPath(stand, tenant);
});

const get = (address) => clientFor(server.url).get(address);
const wordsAt = async (address = path) =>
  (await get(address)).text.replace(/<(style|script)>.*?<\/\1>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
async function answerTo(fields, address = path) {
  const { headers } = await clientFor(server.url).post(address).type('form').send(fields);
  return new URL(headers.location, server.url).searchParams.get('answer');
}

test('a reception validates a visitor as people type it, and the guest’s page says who pays what', async () => {
  const car = await owing1210(stand, { token: 'A12', plate: 'MH 12 AB-123' });
  for (const plate of ['bI23', ' b 123', '١٢٣'])
    expect(await answerTo({ token: ' a12', plate })).toBe('validated');
  const { validation, events } = await stand.read(car);
  expect(validation).toMatchObject({ tenantId: tenant.id, by: 'reception' });
  expect(events.filter(({ kind }) => kind === 'validate')).toMatchObject([{ byUserId: null }]);

  const ticket = `/t/${car.ticketSecret}`;
  expect(await wordsAt(ticket)).toContain('Acme pays ₹8.80 The first 2 h You pay ₹3.30');
  await dataOf(stand.payCash(car));
  expect(await wordsAt(ticket)).toMatch(/whole stay ₹12.10 Billed to Acme ₹8.80 .* Total ₹3.30/);
});

test('the guest’s page says that tax comes on top of a tenant’s amount', async () => {
  const visitorCover = { kind: 'amount', amountMinor: 500 };
  const { id: tenantId } = await addTenant(stand, { name: 'Birch', visitorCover });
  const car = await owing1210(stand, { tenantId });
  expect(await wordsAt(`/t/${car.ticketSecret}`)).toContain(
    'Birch pays ₹5.50 Up to ₹5.00, plus tax You pay ₹6.60',
  );
});

test('it lists this month’s visitors and their total, says where the desk did it, and shows nothing else', async () => {
  const theirs = { tenantId: tenant.id, minutesAgo: 130 };
  server.clock.stopAt('2027-03-31T18:29:00Z');
  await stand.vehicleIn('handed_over', { ...theirs, visitorName: 'Last Month' });
  server.clock.stopAt('2027-03-31T18:31:00Z');
  await stand.vehicleIn('handed_over', {
    ...theirs,
    visitorName: '<b>Ann',
    plate: 'ZZ 9876',
    visitorPhone: '5550123',
  });
  await owing1210(stand, { token: '7', plate: 'YY 4321', visitorName: 'Bo Ray' });
  await answerTo({ token: '7', plate: '321' });
  await owing1210(stand, { visitorName: 'Stranger' });
  await owing1210(stand, { visitorName: 'Rival', tenantId: (await addTenant(stand, { name: 'Globex' })).id });

  const words = await wordsAt();
  expect(words).toContain('This month ₹17.60 Visitors who have left: 1 ₹8.80 Still here, so far: 1 ₹8.80');
  expect(words).toMatch(
    /Bo Ray ₹8.80 Token 7 · plate ending 321 .* By reception · still here .* &lt;b&gt;Ann .* By the valet desk/,
  );
  expect(words).not.toMatch(/Last Month|Stranger|Rival|Globex|9876|5550123/);
});

test('a wrong guess learns nothing, and ten of them stop even a right one', async () => {
  const { site, service } = await stand.addSite('Annex');
  const employee = { employeeCode: 'E1', name: 'Eva' };
  await owing1210(stand, { token: '1', plate: 'AB 123' });
  await owing1210(stand, { token: '2', plate: 'AB 123', customerType: 'employee', employee });
  await dataOf(
    stand.manager.post(
      '/vehicles',
      stand.claimBody({ token: '3', plate: 'AB 123', siteId: site.id, serviceId: service.id }),
    ),
  );
  for (const token of ['2', '3', '4']) expect(await answerTo({ token, plate: '123' })).toBe('no_match');
  for (const token of ['1', '4']) expect(await answerTo({ token, plate: '23' })).toBe('too_short');

  const answers = await Promise.all(
    Array.from({ length: 12 }, (_, n) => answerTo({ token: '1', plate: `${700 + n}` })),
  );
  expect(answers.filter((answer) => answer === 'no_match')).toHaveLength(5);
  expect(await answerTo({ token: '1', plate: '123' })).toBe('too_many_requests');
});

test('it is told of its limit, and of a validation that came first, without whose', async () => {
  await owing1210(stand, {
    token: '1',
    plate: 'AB 123',
    tenantId: (await addTenant(stand, { name: 'Globex' })).id,
  });
  await owing1210(stand, { token: '2', plate: 'AB 456' });
  await dataOf(stand.manager.patch(`/tenants/${tenant.id}`, { monthlyLimitMinor: 879 }));
  expect(await answerTo({ token: '1', plate: '123' })).toBe('already_validated');
  expect(await answerTo({ token: '2', plate: '456' })).toBe('tenant_limit_reached');
});

test('a query reaches Review once, and only for the tenant’s own visitor', async () => {
  const own = await stand.vehicleIn('handed_over', { minutesAgo: 130, tenantId: tenant.id });
  const other = await owing1210(stand, { tenantId: (await addTenant(stand, { name: 'Globex' })).id });
  const query = ({ id }) => answerTo({ vehicleId: id, note: 'Not ours' }, `${path}/queries`);
  expect(await Promise.all([own, own, other].map(query))).toEqual(['queried', 'queried', 'not_covered']);
  expect((await dataOf(stand.manager.get('/flags'))).items).toMatchObject([
    { kind: 'validation_queried', vehicleId: own.id, detail: { tenantName: 'Acme', note: 'Not ours' } },
  ]);
  expect(await wordsAt()).toContain('Queried');
});

test('taking a queried stay off the bill closes that query, and no other', async () => {
  const stay = () => stand.vehicleIn('handed_over', { minutesAgo: 130, tenantId: tenant.id });
  const [credited, other] = [await stay(), await stay()];
  for (const { id } of [credited, other]) await answerTo({ vehicleId: id, note: '' }, `${path}/queries`);
  await dataOf(stand.manager.post(`/vehicles/${credited.id}/validation/credit`, { note: 'Agreed' }));

  expect(await stand.flagsOf(credited)).toMatchObject([
    { closedBy: stand.manager.id, closingNote: 'Agreed' },
  ]);
  expect((await dataOf(stand.manager.get('/flags'))).items).toMatchObject([{ vehicleId: other.id }]);
  expect(await wordsAt()).toContain('Queried, and looked into');
});

test('a second manager who asks for the link does not end the one that was handed out', async () => {
  expect(await receptionPath({ manager: await stand.addPerson('manager', 'Noor Ali') }, tenant)).toBe(path);
});

test.each([
  [
    'replaced',
    () => dataOf(stand.manager.post(`/tenants/${tenant.id}/link`, { replaces: path.split('/').at(-1) })),
  ],
  ['switched off', () => dataOf(stand.manager.delete(`/tenants/${tenant.id}/link`))],
  ['of a deleted tenant', () => dataOf(stand.manager.delete(`/tenants/${tenant.id}`))],
  [
    'of a merged tenant',
    async () => {
      const intoId = (await addTenant(stand, { name: 'Globex' })).id;
      await dataOf(stand.manager.post(`/tenants/${tenant.id}/merge`, { intoId }));
    },
  ],
])('a link that is %s does nothing', async (_, end) => {
  const car = await owing1210(stand, { token: '1', plate: 'AB 123' });
  await end();
  const sent = await clientFor(server.url).post(path).type('form').send({ token: '1', plate: '123' });
  expect([(await get(path)).status, sent.status, (await stand.read(car)).validation]).toEqual([
    404,
    404,
    null,
  ]);
});
