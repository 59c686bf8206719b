import { freeSpaces } from '@keystand/shared';
import { dataOf, refusalOf } from '../support/client';
import { dispatched } from '../support/guest';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
const DAY = '2027-06-15';
let stand;

beforeEach(async () => {
  server.clock.stopAt(`${DAY}T06:00:00Z`);
  stand = await createStand(server);
});

describe('a job that its driver’s phone has not shown', () => {
  const show = ({ id, lastEventAt }, person = stand.driver) =>
    dataOf(person.post(`/vehicles/${id}/shown`, { lastEventAt }));

  async function unshownAfter(seconds) {
    server.clock.advanceMinutes(seconds / 60);
    return (await dataOf(stand.supervisor.get(`/sites/${stand.site.id}/forecast`))).unshown;
  }

  test('is listed from 45 seconds until that driver shows it, which changes no vehicle', async () => {
    const car = await stand.vehicleIn('in_route');
    expect(await unshownAfter(42)).toEqual({});
    await show(car, stand.supervisor);
    await show(car, await stand.addPerson('driver', 'Eli Stone'));
    expect(await unshownAfter(3)).toEqual({ [car.id]: stand.driver.id });

    await Promise.all([show(car), show(car)]);
    expect([await unshownAfter(0), await stand.board()]).toEqual([{}, [car]]);
  });

  test('is listed again when it turns into another, whatever a late report says', async () => {
    const car = await stand.vehicleIn('in_route');
    await unshownAfter(60);
    const early = { reason: 'guest_returned', expectedVersion: car.version };
    const turned = await dataOf(stand.supervisor.post(`/vehicles/${car.id}/early-return`, early));
    await show(car);
    expect(await unshownAfter(60)).toEqual({ [car.id]: stand.driver.id });

    await show(turned);
    await show(car);
    expect(await unshownAfter(0)).toEqual({});
  });

  test('is none that they took or set off on, and a finished one leaves no row', async () => {
    const { driver } = stand;
    const parked = await stand.vehicleIn('in_route');
    await show(parked);
    await dataOf(stand.move(parked, 'parked', { location: 'A', bay: '1' }));
    await dataOf(stand.move(await stand.vehicleIn('claimed'), 'in_route', { driverId: driver.id }, driver));
    const fetched = await dispatched(stand);
    await dataOf(driver.post(`/vehicles/${fetched.id}/fetch`, { status: 'on_its_way' }));
    expect(await unshownAfter(60)).toEqual({});

    await show(fetched);
    const rows = await server.db.query('SELECT "vehicleId" FROM shown_jobs WHERE "driverId" = $1', [
      driver.id,
    ]);
    expect(rows).toEqual([{ vehicleId: fetched.id }]);
  });
});

test('a park or a move sets the key hook though it is taken, keeps it if left out, and clears it if blank', async () => {
  await stand.vehicleIn('parked', { keyHook: 'H2' });
  let car = await stand.vehicleIn('in_route', { keyHook: 'H1' });
  const place = (keyHook) => stand.move(car, 'parked', { location: 'B', bay: '1', keyHook }, stand.driver);
  expect(await refusalOf(place('far too long'))).toBe('400 invalid');
  const hooks = [];
  for (const typed of [' H2 ', undefined, '']) {
    car = await dataOf(place(typed));
    hooks.push(car.keyHook);
  }
  expect(hooks).toEqual(['H2', 'H2', null]);
});

describe('a zone’s capacity', () => {
  const edit = (changes) => stand.manager.patch(`/sites/${stand.site.id}`, changes);
  const capacities = [
    { zone: 'A', spaces: 2 },
    { zone: 'B', spaces: 5 },
  ];

  test('refuses no car, and a driver can count it without learning whose the cars are', async () => {
    await dataOf(edit({ capacities }));
    const eli = await stand.addPerson('driver', 'Eli Stone');
    const places = () => dataOf(eli.get(`/sites/${stand.site.id}/places`));
    await stand.vehicleIn('parked', { token: '1', keyHook: 'H1', minutesAgo: 5 });
    const leaving = [await dispatched(stand), await dispatched(stand)];
    expect(await dataOf(eli.get('/sites'))).toMatchObject([{ zones: ['A', 'B'], capacities }]);
    expect((await places())[0]).toEqual({
      token: '1',
      location: 'A',
      bay: '7',
      keyHook: 'H1',
      fetchStatus: null,
    });
    expect(freeSpaces(capacities, await places())).toMatchObject([{ free: 0 }, { free: 5 }]);

    for (const car of leaving) await stand.arrive(car);
    expect(freeSpaces(capacities, await places())).toMatchObject([{ free: 1 }, { free: 5 }]);
  });

  test('follows a zone that is renamed', async () => {
    await dataOf(edit({ capacities }));
    expect((await dataOf(edit({ zones: ['A', 'Basement', 'Roof'] }))).capacities).toEqual([
      capacities[0],
      { ...capacities[1], zone: 'Basement' },
    ]);
  });

  test('names a zone of the site once, and goes with its zone', async () => {
    expect(await refusalOf(edit({ capacities: [{ zone: 'C', spaces: 1 }] }))).toMatch(/unknown_zone/);
    expect(await refusalOf(edit({ capacities: [capacities[0], capacities[0]] }))).toBe('400 invalid');
    await dataOf(edit({ capacities }));
    await dataOf(edit({ zones: ['B', 'C'] }));
    expect((await dataOf(edit({ name: 'Annex' }))).capacities).toEqual([capacities[1]]);
  });
});

test.each([
  [true, 'Eli Stone'],
  [false, 'Dev Patel'],
])('Reports credit a park to the driver of a sighting if it was accepted (%s)', async (accept, name) => {
  const eli = await stand.addPerson('driver', 'Eli Stone');
  const { id } = await stand.vehicleIn('in_route');
  const { version } = await dataOf(eli.post(`/vehicles/${id}/sighting`, { location: 'B', bay: '2' }));
  const answer = { accept, expectedVersion: version };
  const answered = await dataOf(stand.supervisor.post(`/vehicles/${id}/sighting/answer`, answer));
  const parked = accept
    ? answered
    : await dataOf(stand.move(answered, 'parked', { location: 'A', bay: '1' }));
  await dataOf(stand.payCash(await dataOf(stand.move(parked, 'release_requested'))));

  const { drivers } = await dataOf(stand.manager.get('/reports/summary', { from: DAY, to: DAY }));
  expect(drivers).toMatchObject([{ name, parked: 1 }]);
});
