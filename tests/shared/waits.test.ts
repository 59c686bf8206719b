import { addMs, dueBookings, forecastWaits, MINUTE_MS, rankDrivers } from '@keystand/shared';
import { shareClose, simulateRush } from '../../dev/rush';

const now = '2027-03-01T17:00:00.000Z';
const ago = (minutes) => addMs(now, -minutes * MINUTE_MS);
const driver = (id, duty = {}) => ({ id, name: id, onDuty: true, available: true, ...duty });
const job = (driverId, given, done, kind = 'fetch') => ({
  kind,
  driverId,
  givenAt: ago(given),
  doneAt: ago(done),
});
const car = (id, asked, fields = {}) => ({
  id,
  state: 'release_requested',
  driverId: null,
  fetchStatus: null,
  stillToArrive: false,
  releaseRequestedAt: ago(asked),
  lastEventAt: ago(asked),
  givenAt: ago(asked),
  ...fields,
});
const queueOf = (length) => Array.from({ length }, (_, index) => car(`car ${index}`, (length - index) / 100));
const site = (fields) => ({
  vehicles: [],
  drivers: [driver('ana')],
  finished: [job('ana', 106, 100)],
  ...fields,
});
const minutesAt = (fields) =>
  Object.values(forecastWaits(site(fields), now).waits).map(({ minutes }) => minutes);

test('the last of 27 guests with three drivers waits for nine fetches', () => {
  const minutes = minutesAt({ vehicles: queueOf(27), drivers: ['ana', 'bo', 'cy'].map((id) => driver(id)) });
  expect([minutes[0], minutes[3], minutes[26]]).toEqual([6, 12, 54]);
});

test('a driver first parks the car in hand, more are expected to arrive, and a paid car keeps its place', () => {
  const parking = car('parking', 2, { state: 'in_route', driverId: 'ana', releaseRequestedAt: null });
  const paid = car('paid', 1, { state: 'handed_over', stillToArrive: true });
  const atDesk = car('at desk', 9, { driverId: 'ana', fetchStatus: 'at_desk' });
  expect(forecastWaits(site({ vehicles: [car('last', 0), parking, paid, atDesk] }), now)).toEqual({
    waits: { paid: { ahead: 0, minutes: 10, isLate: false }, last: { ahead: 1, minutes: 17, isLate: false } },
    next: [24],
  });
});

test('cars given at once are timed one after another, and a forgotten tap is left out', () => {
  const finished = [job('ana', 300, 200), job('ana', 112, 108), job('ana', 112, 104), job('ana', 112, 100)];
  expect(minutesAt({ vehicles: queueOf(1), finished })).toEqual([4]);
});

test.each([
  ['one tapped from start to end in a second', [job('ana', 100.01, 100)], null],
  ['one of those straight after a real one', [job('ana', 106, 100), job('ana', 99.9, 99.8)], 6],
  [
    'eight held for 40 minutes, then marked at once',
    Array.from({ length: 8 }, (_, tap) => job('ana', 140, 100 - tap / 30)),
    5,
  ],
])('fetches that were tapped after the fact: %s', (_, finished, minutes) => {
  expect(minutesAt({ vehicles: queueOf(1), finished })).toEqual([minutes]);
});

test('nothing is promised with no fetch to go by, or for a car that no driver will fetch', () => {
  const vehicles = [car('held', 2, { driverId: 'ana' }), car('untaken', 1)];
  expect(minutesAt({ vehicles, finished: [] })).toEqual([null, null]);
  expect(minutesAt({ vehicles, drivers: [driver('ana', { available: false })] })).toEqual([4, null]);
  expect(minutesAt({ vehicles, drivers: [driver('ana', { onDuty: false })] })).toEqual([null, null]);
  expect(minutesAt({ vehicles, drivers: [driver('ana', { onDuty: false }), driver('bo')] })).toEqual([6, 12]);
});

test('drivers are ranked by cars in hand, and then by who began first', () => {
  const vehicles = [
    car('1', 1, { driverId: 'ana' }),
    car('2', 4, { driverId: 'bo' }),
    car('3', 9, { driverId: 'cy', fetchStatus: 'at_desk' }),
  ];
  const drivers = [driver('ana'), driver('bo'), driver('cy'), driver('di', { available: false })];
  expect(rankDrivers(vehicles, drivers).map(({ id, jobs }) => `${id} ${jobs}`)).toEqual([
    'cy 0',
    'bo 1',
    'ana 1',
  ]);
});

test.each([
  ['alone', [9], {}, 0],
  ['alone, a fetch and two minutes ahead', [8], {}, 1],
  ['behind four cars', [32, 60], { vehicles: queueOf(4) }, 1],
  ['with others for the same time', [20, 20, 20], {}, 3],
  ['with so many others that the first would stand at the kerb', Array(9).fill(30), {}, 0],
  ['with no driver', [12, 13], { drivers: [] }, 1],
])('a booking %s', (_, minutesAhead, fields, entering) => {
  const bookings = minutesAhead.map((minutes) => ({ bringAt: ago(-minutes) }));
  expect(dueBookings(bookings, site(fields), now)).toHaveLength(entering);
});

test('in simulated rushes, over eight guests in ten are told a wait within 25 % or 2 minutes of the true one', () => {
  const { RUSH_SEEDS = 24, RUSH_FIRST_SEED = 1 } = process.env;
  const guests = Array.from({ length: Number(RUSH_SEEDS) }, (_, index) =>
    simulateRush(Number(RUSH_FIRST_SEED) + index),
  );
  expect(shareClose(guests.flat())).toBeGreaterThan(0.8);
});
