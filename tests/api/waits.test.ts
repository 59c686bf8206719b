import { billAt } from '@keystand/shared';
import { enterDueBookings } from '../../apps/api/src/modules/waits/bookings.service';
import { clientFor, dataOf } from '../support/client';
import { dispatched, fetchInMinutes, wordsOf } from '../support/guest';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand;

const page = ({ ticketSecret }) => wordsOf(clientFor(server.url).get(`/t/${ticketSecret}`));
const tap = ({ ticketSecret }, path = '', fields = {}) =>
  wordsOf(clientFor(server.url).post(`/t/${ticketSecret}${path}`).type('form').send(fields).redirects(1));
const book = (car, time, day = '2027-03-01') => tap(car, '/booking', { day, time });
const forecast = () => dataOf(stand.supervisor.get(`/sites/${stand.site.id}/forecast`));
const setClock = (time) => server.clock.stopAt(`2027-03-01T${time}+05:30`);

/** Runs the job on two servers at once, and gives the car's state. */
async function stateAt(time, car) {
  setClock(time);
  await Promise.all([enterDueBookings(server.context), enterDueBookings(server.context)]);
  return (await stand.read(car)).state;
}

beforeEach(async () => {
  setClock('16:54');
  stand = await createStand(server, { tariff: { freeWait: true } });
  await fetchInMinutes(server, stand, 6);
});

describe('the wait', () => {
  test('counts the cars ahead and a car being parked, runs down, and says when it is late', async () => {
    const [first, second] = [
      await stand.vehicleIn('parked', { minutesAgo: 40 }),
      await stand.vehicleIn('in_route'),
    ];
    setClock('17:04');
    await dataOf(stand.move(second, 'parked', { location: 'A', bay: '8' }));
    setClock('18:00');
    expect(await page(first)).toContain('About 6 min if you call now');

    const arrival = await stand.vehicleIn('in_route', { driverId: stand.driver.id });
    setClock('18:01');
    expect(await tap(first)).toContain('Ready in about 9 min');
    setClock('18:01:01');
    // Nine minutes, a fetch of six, and 48 seconds for the cars that are expected to arrive meanwhile.
    expect(await tap(second)).toContain('Ready in about 16 min 1 car is ahead of yours');

    setClock('18:04');
    await dataOf(stand.move(arrival, 'parked', { location: 'A', bay: '9' }));
    await dataOf(stand.move(await stand.read(first), 'release_requested', { driverId: stand.driver.id }));
    setClock('18:06');
    expect(await page(first)).toContain('Ready in about 4 min');
    expect((await forecast()).waits[first.id]).toEqual({ ahead: 0, minutes: 4, isLate: false });
    setClock('18:11');
    expect(await page(first)).toContain('longer than usual');
  });

  test('is not given with no driver at work', async () => {
    const car = await dispatched(stand);
    await dataOf(stand.driver.patch(`/drivers/${stand.driver.id}`, { onDuty: false }));
    expect(await page(car)).toContain('We cannot give a time yet');
    expect(await page(car)).not.toMatch(/about \d/i);
  });
});

describe('a booking', () => {
  test('enters the queue once, a wait ahead of its time, and the free wait starts at that time', async () => {
    const car = await stand.vehicleIn('parked');
    expect(await book(car, '17:45')).toMatch(/Booked for 5:45\sPM/);
    expect((await forecast()).bookings).toEqual([{ vehicleId: car.id, bringAt: '2027-03-01T12:15:00.000Z' }]);
    expect([await stateAt('17:36', car), await stateAt('17:37', car)]).toEqual([
      'parked',
      'release_requested',
    ]);
    const requested = await stand.read(car);
    expect(requested.events.filter(({ kind }) => kind === 'request_release')).toMatchObject([
      { byUserId: null },
    ]);
    expect(billAt(requested, '2027-03-01T12:20:00.000Z').minutes).toBe(45);
    expect(await tap(car, '/withdrawal')).toMatch(/Requested .*We have already started on your car/);

    expect(await dataOf(stand.move(requested, 'parked'))).toMatchObject({ requestedFor: null });
    expect(await stateAt('17:44', car)).toBe('parked');
  });

  test('can be changed, withdrawn, or overtaken by calling for the car', async () => {
    const [changed, withdrawn, called] = await Promise.all([1, 2, 3].map(() => stand.vehicleIn('parked')));
    for (const car of [changed, withdrawn, called]) await book(car, '17:45');
    expect(await book(changed, '08:30', '2027-03-02')).toMatch(/Booked for Mar 2, 8:30\sAM/);
    expect(await tap(withdrawn, '/withdrawal')).not.toContain('Booked');
    await tap(called);
    await dataOf(stand.move(await stand.read(called), 'parked'));
    for (const car of [changed, withdrawn, called]) expect(await stateAt('17:50', car)).toBe('parked');
  });

  test('leaves a driver’s queued step good, and waits until the car is parked', async () => {
    const car = await stand.vehicleIn('in_route');
    await book(car, '17:20');
    expect(await stateAt('17:25', car)).toBe('in_route');
    await dataOf(stand.move(car, 'parked', { location: 'A', bay: '7' }, stand.driver));
    expect(await stateAt('17:26', car)).toBe('release_requested');
  });

  test('outlasts a release that the desk made by mistake, and lapses with a stay that has ended', async () => {
    const [mistaken, gone] = [
      await stand.vehicleIn('parked'),
      await stand.vehicleIn('parked', { minutesAgo: 40 }),
    ];
    for (const car of [mistaken, gone]) await book(car, '17:45');
    await dataOf(stand.move(await dataOf(stand.move(mistaken, 'release_requested')), 'parked'));
    await dataOf(stand.payCash(await stand.arrive(await dataOf(stand.move(gone, 'release_requested')))));
    expect(await stateAt('17:45', mistaken)).toBe('release_requested');
    expect(await server.db.query('SELECT FROM bookings WHERE "vehicleId" = $1', [gone.id])).toEqual([]);
  });

  test('is refused for a time that has passed or is after tomorrow, and one that is near enters at once', async () => {
    const car = await stand.vehicleIn('parked');
    expect(await book(car, '16:59')).toContain('Choose a time that is still to come');
    expect(await book(car, '09:00', '2027-03-03')).toContain('Choose a time that is still to come');
    expect((await forecast()).bookings).toEqual([]);
    expect(await book(car, '17:05')).toMatch(/Requested .*Booked for 5:05\sPM Ready in about 6 min/);
  });

  test('follows the site’s clocks as they go forward', async () => {
    server.clock.stopAt('2027-03-27T20:00Z');
    stand = await createStand(server, { timezone: 'Europe/Madrid' });
    await book(await stand.vehicleIn('parked'), '08:00', '2027-03-28');
    expect((await forecast()).bookings).toMatchObject([{ bringAt: '2027-03-28T06:00:00.000Z' }]);
  });
});
