import { randomUUID } from 'node:crypto';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand;
const place = { location: 'B', bay: '14' };
const timeline = async (vehicle) => (await stand.read(vehicle)).events.map(({ kind, to }) => `${kind} ${to}`);
const report = (vehicle, status, person = stand.driver) =>
  person.post(`/vehicles/${vehicle.id}/fetch`, { status });

beforeEach(async () => {
  stand = await createStand(server);
});

test('a stay goes through each stage, one version at a time', async () => {
  const vehicle = await stand.vehicleIn('handed_over', { minutesAgo: 130 });
  expect(vehicle).toMatchObject({
    version: 6,
    feeMinor: 1100,
    taxMinor: 110,
    totalMinor: 1210,
    settlement: 'cash',
  });
  expect(await timeline(vehicle)).toEqual([
    'claim claimed',
    'assign in_route',
    'park parked',
    'request_release release_requested',
    'arrive release_requested',
    'payment handed_over',
  ]);
  expect(await stand.board()).toEqual([]);
});

test('two simultaneous moves give one winner and one "Vehicle was updated"', async () => {
  const vehicle = await stand.vehicleIn('in_route');
  const replies = await Promise.all([
    stand.move(vehicle, 'parked', place),
    stand.move(vehicle, 'parked', { location: 'A', bay: '1' }, stand.driver),
  ]);
  expect(replies.map(({ status, body }) => `${status} ${body.message ?? ''}`).sort()).toEqual([
    '200 ',
    '409 Vehicle was updated',
  ]);
  expect(await timeline(vehicle)).toEqual(['claim claimed', 'assign in_route', 'park parked']);
});

test.each([
  ['in_route', 'claimed'],
  ['parked', 'in_route'],
  ['release_requested', 'in_route'],
  ['handed_over', 'parked'],
  ['handed_over', 'handed_over'],
  ['claimed', 'parked'],
  ['in_route', 'release_requested'],
  ['parked', 'handed_over'],
])('%s cannot move to %s', async (from, to) => {
  const vehicle = await stand.vehicleIn(from);
  expect(await refusalOf(stand.move(vehicle, to, { ...place, driverId: stand.driver.id }))).toBe(
    '409 illegal_move',
  );
});

test('a repeated command gets its first answer, even after later moves', async () => {
  const vehicle = await stand.vehicleIn('in_route');
  const park = () => dataOf(stand.move(vehicle, 'parked', place).set('Idempotency-Key', 'park-1'));
  const [first, twin] = await Promise.all([park(), park()]);
  await dataOf(stand.move(first, 'release_requested'));
  expect([twin, await park()]).toEqual([first, first]);
  expect(await timeline(vehicle)).toHaveLength(4);

  const other = await stand.vehicleIn('in_route');
  expect(await refusalOf(stand.move(other, 'parked', place).set('Idempotency-Key', 'park-1'))).toBe(
    '409 key_reused',
  );
});

test('parking needs one of the site’s zones and a bay, and assigning needs an available driver', async () => {
  const vehicle = await stand.vehicleIn('in_route');
  const offDuty = await stand.addPerson('driver', 'Rita Moss', { onDuty: false });
  expect(await refusalOf(stand.move(vehicle, 'parked', { location: 'B' }))).toBe('400 place_required');
  expect(await refusalOf(stand.move(vehicle, 'parked', { location: 'Z', bay: '1' }))).toBe(
    '400 unknown_zone',
  );
  expect(await refusalOf(stand.move(vehicle, 'parked', { location: 'B', bay: '12345678901' }))).toBe(
    '400 invalid',
  );
  expect(await refusalOf(stand.move(vehicle, 'in_route', { driverId: offDuty.id }))).toBe(
    '409 driver_unavailable',
  );
  expect(await refusalOf(stand.move(vehicle, 'in_route', { driverId: stand.manager.id }))).toBe(
    '409 driver_unavailable',
  );
  expect(await refusalOf(stand.move(vehicle, 'in_route', { driverId: randomUUID() }))).toBe('404 not_found');
});

test('a vehicle that owes money is not handed over, and a free one gets a paid payment of 0', async () => {
  const owing = await stand.vehicleIn('release_requested', { minutesAgo: 40 });
  expect(await refusalOf(stand.move(owing, 'handed_over'))).toBe('409 payment_due');
  const free = await dataOf(stand.move(await stand.vehicleIn('release_requested'), 'handed_over'));
  expect(await stand.read(free)).toMatchObject({
    settlement: 'free',
    totalMinor: 0,
    payments: [{ status: 'paid', amountMinor: 0 }],
  });
});

test('a driver takes unassigned jobs and works their own, and nothing else', async () => {
  const { driver } = stand;
  const other = await stand.addPerson('driver', 'Rita Moss');
  const claimed = await stand.vehicleIn('claimed', { visitorPhone: '+91 98450 12345' });
  expect(await stand.board(driver)).toMatchObject([
    { id: claimed.id, visitorPhone: null, ticketSecret: null },
  ]);
  expect(await refusalOf(stand.move(claimed, 'in_route', { driverId: other.id }, driver))).toBe(
    '403 forbidden',
  );

  const taken = await dataOf(stand.move(claimed, 'in_route', { driverId: driver.id }, driver));
  expect(taken.visitorPhone).toBeNull();
  expect(await stand.board(other)).toEqual([]);
  expect(await refusalOf(other.get(`/vehicles/${taken.id}`))).toBe('403 forbidden');
  expect(await refusalOf(stand.move(taken, 'in_route', { driverId: other.id }, other))).toBe('403 forbidden');
  expect(await refusalOf(stand.move(taken, 'parked', place, other))).toBe('403 forbidden');

  const parked = await dataOf(stand.move(taken, 'parked', place, driver));
  expect(await refusalOf(stand.move(parked, 'release_requested', {}, driver))).toBe('403 forbidden');
});

test('a car paid for while it is being fetched stays on the board until it is at the desk', async () => {
  const parked = await stand.vehicleIn('parked', { minutesAgo: 40 });
  const requested = await dataOf(stand.move(parked, 'release_requested', { driverId: stand.driver.id }));
  await dataOf(report(requested, 'on_its_way'));
  await dataOf(stand.payCash(requested));
  expect(await stand.board(stand.driver)).toMatchObject([
    { state: 'handed_over', fetchStatus: 'on_its_way' },
  ]);
  await dataOf(report(requested, 'at_desk'));
  expect(await stand.board()).toEqual([]);
});

test('cancelling a release frees its fetcher and keeps the bay', async () => {
  const requested = await dataOf(
    stand.move(await stand.vehicleIn('parked'), 'release_requested', { driverId: stand.driver.id }),
  );
  expect(await dataOf(stand.move(requested, 'parked'))).toMatchObject({
    state: 'parked',
    driverId: null,
    location: 'A',
    bay: '7',
    releaseRequestedAt: null,
  });
});

test.each(['on_its_way', 'at_desk'])(
  'a release cancelled while the car is %s leaves it with its driver to park',
  async (status) => {
    const driverId = stand.driver.id;
    const requested = await dataOf(
      stand.move(await stand.vehicleIn('parked'), 'release_requested', { driverId }),
    );
    const cancelled = await dataOf(stand.move(await dataOf(report(requested, status)), 'parked'));
    expect(await stand.board(stand.driver)).toMatchObject([
      { state: 'in_route', driverId, bay: null, fetchStatus: null },
    ]);
    expect(await dataOf(stand.move(cancelled, 'parked', place, stand.driver))).toMatchObject(place);
  },
);

test.each(['claimed', 'in_route'])(
  'an early return that is cancelled leaves the car %s, as it was',
  async (state) => {
    const { id, version, driverId } = await stand.vehicleIn(state);
    const returned = await dataOf(
      stand.supervisor.post(`/vehicles/${id}/early-return`, {
        reason: 'guest_returned',
        expectedVersion: version,
      }),
    );
    expect(await dataOf(stand.move(returned, 'parked'))).toMatchObject({ state, driverId, bay: null });
  },
);

test('a correction of some fields leaves the others, and must still make sense with them', async () => {
  const car = await stand.vehicleIn('parked', { keyHook: 'H1', visitorPhone: '+91 98450 12345' });
  const correct = (changes) =>
    stand.supervisor.patch(`/vehicles/${car.id}/details`, { ...changes, expectedVersion: car.version });
  expect(await refusalOf(correct({ customerType: 'employee' }))).toBe('400 invalid');
  expect(await refusalOf(correct({ visitorName: '' }))).toBe('400 invalid');
  const { version, lastEventAt, ...rest } = car;
  expect(await dataOf(correct({ plate: 'zz 9' }))).toMatchObject({ ...rest, plate: 'ZZ 9' });
});

test('a driver’s sighting names them, and shows them another’s car until it is dismissed', async () => {
  const car = await stand.vehicleIn('parked');
  const other = await stand.addPerson('driver', 'Rita Moss');
  expect(
    await dataOf(other.post(`/vehicles/${car.id}/sighting`, { ...place, driverId: stand.driver.id })),
  ).toMatchObject({ driverId: stand.driver.id, visitorPhone: null, ticketSecret: null });
  expect(await stand.board(other)).toMatchObject([{ id: car.id, sighting: place }]);
  expect(await stand.board()).toMatchObject([{ bay: '7', sighting: { ...place, driverId: other.id } }]);

  const answer = (person, accept) =>
    person.post(`/vehicles/${car.id}/sighting/answer`, { accept, expectedVersion: car.version + 1 });
  expect(await refusalOf(answer(other, true))).toBe('403 forbidden');
  expect(await dataOf(answer(stand.supervisor, false))).toMatchObject({ bay: '7', sighting: null });
  expect(await stand.board(other)).toEqual([]);
});

test('an early return goes forward through every state', async () => {
  const vehicle = await stand.vehicleIn('claimed');
  await dataOf(
    stand.supervisor.post(`/vehicles/${vehicle.id}/early-return`, {
      reason: 'mistaken_claim',
      expectedVersion: 1,
    }),
  );
  expect(await timeline(vehicle)).toEqual([
    'claim claimed',
    'early_return in_route',
    'early_return parked',
    'early_return release_requested',
  ]);
});

test('a correction keeps the state, cannot take a token, and is flagged when it changes the price', async () => {
  await stand.vehicleIn('claimed', { token: '9' });
  const vehicle = await stand.vehicleIn('parked', { minutesAgo: 130, plate: 'AB 12' });
  const correct = (current, changes) =>
    stand.supervisor.put(`/vehicles/${vehicle.id}/details`, {
      ...current,
      ...changes,
      expectedVersion: current.version,
    });
  expect(await refusalOf(correct(vehicle, { token: '9' }))).toBe('409 token_in_use');

  const replated = await dataOf(correct(vehicle, { plate: 'ab 21' }));
  expect(replated).toMatchObject({ state: 'parked', plate: 'AB 21' });
  expect((await stand.read(vehicle)).events.at(-1).detail).toEqual({
    changed: ['plate'],
    previousPlate: 'AB 12',
  });
  expect(await stand.flagsOf(vehicle)).toEqual([]);

  const employee = await dataOf(
    stand.manager.post('/employees', { employeeCode: 'E1', name: 'Ola Berg', company: 'Nordic' }),
  );
  await dataOf(correct(replated, { customerType: 'employee', employeeId: employee.id }));
  expect(await stand.flagsOf(vehicle)).toMatchObject([
    { kind: 'price_changed', expectedMinor: 1210, amountMinor: 220 },
  ]);
});

test('a step keeps the phone’s time, bounded by the last event and now; a clock that jumped back is flagged', async () => {
  server.clock.stopAt('2027-02-01T10:00:00.000Z');
  const claimed = await stand.vehicleIn('claimed', { minutesAgo: 60 });
  const assigned = await dataOf(
    stand.move(claimed, 'in_route', { driverId: stand.driver.id, occurredAt: '2027-02-01T14:40:00+05:30' }),
  );
  expect(await stand.flagsOf(claimed)).toEqual([]);
  const parked = await dataOf(
    stand.move(assigned, 'parked', { ...place, occurredAt: '2027-02-01T08:00:00Z' }),
  );
  await dataOf(stand.move(parked, 'release_requested', { occurredAt: '2027-02-01T11:00:00Z' }));

  const { events } = await stand.read(claimed);
  expect(events.map(({ at }) => at.slice(11, 16))).toEqual(['09:00', '09:10', '09:10', '10:00']);
  expect(events[1].recordedAt).toBe('2027-02-01T10:00:00.000Z');
  expect(await stand.flagsOf(claimed)).toMatchObject([{ kind: 'clock_jump' }]);
});

test('a supervisor can send a colleague’s command in their name, which is flagged', async () => {
  const vehicle = await stand.vehicleIn('in_route');
  expect(
    await refusalOf(
      stand.move(vehicle, 'parked', place, stand.driver).set('On-Behalf-Of', stand.supervisor.id),
    ),
  ).toBe('403 forbidden');
  await dataOf(stand.move(vehicle, 'parked', place).set('On-Behalf-Of', stand.driver.id));
  expect((await stand.read(vehicle)).events.at(-1).byUserId).toBe(stand.driver.id);
  expect(await stand.flagsOf(vehicle)).toMatchObject([
    { kind: 'sent_for_author', byUserId: stand.supervisor.id },
  ]);
});

describe('a move that names its action', () => {
  const act = (vehicle, fields) => stand.move(vehicle, undefined, fields);

  test('needs no state', async () => {
    const parked = await dataOf(act(await stand.vehicleIn('in_route'), { action: 'park', ...place }));
    expect(parked).toMatchObject({ state: 'parked', ...place });
  });

  test('is never taken for another that leads to the same state', async () => {
    const requested = await stand.vehicleIn('release_requested');
    for (const to of [undefined, 'parked']) {
      expect(await refusalOf(act(requested, { action: 'move', to, ...place }))).toBe('409 illegal_move');
    }
    expect((await act(requested, {})).body.errors).toEqual({ to: 'Required' });
    expect(await stand.read(requested)).toMatchObject(requested);
  });
});
