import { randomUUID } from 'node:crypto';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand;
const claim = (fields) => stand.supervisor.post('/vehicles', stand.claimBody(fields));

beforeEach(async () => {
  stand = await createStand(server);
});

test('a claim is stored tidied, as Claimed, with one event', async () => {
  const vehicle = await dataOf(claim({ token: ' a12 ', plate: 'tü-ab 12', visitorName: '  Ann   Lee ' }));
  expect(vehicle).toMatchObject({
    token: 'A12',
    plate: 'TÜ-AB 12',
    visitorName: 'Ann Lee',
    state: 'claimed',
    version: 1,
  });
  expect(await stand.board()).toEqual([vehicle]);
  expect(await stand.read(vehicle)).toMatchObject({
    ...vehicle,
    events: [{ from: null, to: 'claimed', byUserId: stand.supervisor.id }],
    people: { [stand.supervisor.id]: 'Sam Okafor' },
    ticketUrl: `${server.url}/t/${vehicle.ticketSecret}`,
  });
});

test('twenty simultaneous claims of one token give one vehicle', async () => {
  const replies = await Promise.all(Array.from({ length: 20 }, () => claim({ token: '12' })));
  expect(replies.filter(({ status }) => status === 201)).toHaveLength(1);
  expect(
    replies.filter(({ status, body }) => status === 409 && body.message === 'Token already in use'),
  ).toHaveLength(19);
  expect(await stand.board()).toHaveLength(1);
});

test('one claim sent ten times at once gets the same answer each time', async () => {
  const body = stand.claimBody();
  const send = () => dataOf(stand.supervisor.post('/vehicles', body).set('Idempotency-Key', 'claim-1'));
  const replies = await Promise.all(Array.from({ length: 10 }, send));
  expect(replies).toEqual(Array(10).fill(replies[0]));
  expect(await stand.board()).toHaveLength(1);
});

test('a refusal is not remembered, and a handover frees the token', async () => {
  const first = await stand.vehicleIn('release_requested', { token: '12' });
  const id = randomUUID();
  expect(await refusalOf(claim({ id, token: '12' }))).toBe('409 token_in_use');
  await dataOf(stand.payCash(first));
  expect(await dataOf(claim({ id, token: '12' }))).toMatchObject({ id, token: '12' });
});

test('an available driver makes the claim in-route, and an unavailable one leaves it Claimed', async () => {
  const resting = await stand.addPerson('driver', 'Rita Moss', { available: false });
  expect(await dataOf(claim({ driverId: stand.driver.id }))).toMatchObject({
    state: 'in_route',
    driverId: stand.driver.id,
  });
  expect(await dataOf(claim({ driverId: resting.id }))).toMatchObject({ state: 'claimed', driverId: null });
});

test('each bad field gets its own message', async () => {
  const { status, body } = await claim({ token: 'A 1', plate: 'X', visitorName: ' ', visitorPhone: 'soon' });
  expect(status).toBe(400);
  expect(body.errors).toEqual({
    token: 'A token is 1–8 letters or digits',
    plate: 'A plate is 2–12 characters',
    visitorName: 'Name required',
    visitorPhone: 'Enter a phone number of 5–15 digits',
  });
});

test('a claim needs an active site and a customer type that its service takes', async () => {
  await dataOf(stand.manager.patch(`/services/${stand.service.id}`, { customerTypes: ['employee'] }));
  expect(await refusalOf(claim())).toBe('400 customer_type_not_taken');
  await dataOf(stand.manager.patch(`/sites/${stand.site.id}`, { active: false }));
  expect(await refusalOf(claim())).toBe('409 site_inactive');
});

test('a typed employee is added once, unverified and flagged, and only with a claim that is saved', async () => {
  const typed = (employeeCode) => ({
    customerType: 'employee',
    employee: { employeeCode, name: 'Ola Berg', company: 'Nordic' },
  });
  const employees = () =>
    server.db.query('SELECT verified FROM employees WHERE "orgId" = $1', [stand.organisation.id]);
  await stand.vehicleIn('claimed', { token: '5' });
  expect(await refusalOf(claim({ ...typed('e7'), token: '5' }))).toBe('409 token_in_use');
  expect(await employees()).toEqual([]);

  const vehicles = await Promise.all(['e7', 'E7', 'e7'].map((code) => dataOf(claim(typed(code)))));
  expect(await employees()).toEqual([{ verified: false }]);
  expect(vehicles[0]).toMatchObject({
    employeeName: 'Ola Berg',
    employeeCompany: 'Nordic',
    visitorName: null,
  });
  const flags = (await Promise.all(vehicles.map(stand.flagsOf))).flat();
  expect(flags.filter(({ kind }) => kind !== 'second_car')).toMatchObject([{ kind: 'unverified_employee' }]);
});

test('a claim from the future is kept at now, and one over seven days old is flagged', async () => {
  server.clock.stopAt('2027-02-01T10:00:00.000Z');
  expect((await stand.vehicleIn('claimed', { minutesAgo: -90 })).claimedAt).toBe('2027-02-01T10:00:00.000Z');
  const old = await stand.vehicleIn('claimed', { minutesAgo: 8 * 1440 });
  expect(old.claimedAt).toBe('2027-01-24T10:00:00.000Z');
  expect(await stand.flagsOf(old)).toMatchObject([{ kind: 'old_claim' }]);
});

test('a vehicle keeps the tariff that it was claimed under', async () => {
  const vehicle = await stand.vehicleIn('release_requested', { minutesAgo: 40 });
  await dataOf(stand.manager.patch(`/tariffs/${stand.tariff.id}`, { firstHourMinor: 900 }));
  expect((await dataOf(stand.payCash(vehicle))).amountMinor).toBe(550);
});
