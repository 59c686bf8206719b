import { DAY_MINUTES } from '@keystand/shared';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand;

beforeEach(async () => {
  stand = await createStand(server);
});

/** Makes a change in Admin, and returns a moment before it. */
async function justBefore(change) {
  const occurredAt = server.clock.now();
  server.clock.advanceMinutes(5);
  await dataOf(change(stand.manager));
  server.clock.advanceMinutes(5);
  return { occurredAt };
}

const claim = (fields) => stand.supervisor.post('/vehicles', stand.claimBody(fields));

test('a claim takes the prices of its moment, and the first ones if it is older than the tariff', async () => {
  const reprice = (firstHourMinor) => (admin) =>
    admin.patch(`/tariffs/${stand.tariff.id}`, { firstHourMinor });
  const { id, ...terms } = stand.tariff;
  const other = await dataOf(
    stand.manager.post('/tariffs', { ...terms, name: 'Dearer', firstHourMinor: 1100 }),
  );
  const moments = [
    { occurredAt: '2020-01-01T00:00:00Z' },
    await justBefore(reprice(700)),
    await justBefore(reprice(900)),
    await justBefore((admin) => admin.patch(`/services/${stand.service.id}`, { tariffId: other.id })),
    { occurredAt: server.clock.now() },
    {},
  ];
  const cars = await Promise.all(moments.map((moment) => dataOf(claim(moment))));
  expect(cars.map(({ tariff }) => tariff.firstHourMinor)).toEqual([500, 500, 700, 900, 1100, 1100]);
  expect(cars.map(({ tariffId }) => tariffId)).toEqual([id, id, id, id, other.id, other.id]);
});

test.each([
  ['409 site_inactive', (admin) => admin.patch(`/sites/${stand.site.id}`, { active: false })],
  ['409 service_closed', (admin) => admin.delete(`/services/${stand.service.id}`)],
  [
    '400 customer_type_not_taken',
    (admin) => admin.patch(`/services/${stand.service.id}`, { customerTypes: ['employee'] }),
  ],
])('a claim from before a change is taken, where a later one gets %s', async (refusal, change) => {
  const earlier = await justBefore(change);
  expect(await refusalOf(claim({ occurredAt: server.clock.now() }))).toBe(refusal);
  const car = await dataOf(claim(earlier));
  expect([await stand.board(), await stand.flagsOf(car)]).toEqual([[car], []]);
});

test('a driver who was available then, or is now, gets the job', async () => {
  const [first, second] = [await stand.vehicleIn('claimed'), await stand.vehicleIn('claimed')];
  const assign = (car, moment) => stand.move(car, 'in_route', { driverId: stand.driver.id, ...moment });
  const setDuty = (available) => (admin) => admin.patch(`/drivers/${stand.driver.id}`, { available });

  const beforeBreak = await justBefore(setDuty(false));
  expect(await refusalOf(assign(first, { occurredAt: server.clock.now() }))).toBe('409 driver_unavailable');
  expect(await dataOf(assign(first, beforeBreak))).toMatchObject({ driverId: stand.driver.id });
  expect(await dataOf(assign(second, await justBefore(setDuty(true))))).toMatchObject({ state: 'in_route' });
});

test('someone who lost the site can send earlier work for a day, and can reach nothing else', async () => {
  const earlier = await justBefore((admin) => admin.patch(`/users/${stand.supervisor.id}`, { siteIds: [] }));
  const later = await dataOf(stand.manager.post('/vehicles', stand.claimBody()));
  const car = await dataOf(claim(earlier));
  await dataOf(stand.move(car, 'in_route', { driverId: stand.driver.id, ...earlier }));
  expect(await stand.flagsOf(car)).toMatchObject([{ kind: 'left_site', byUserId: stand.supervisor.id }]);

  const refused = [
    claim({}),
    claim({ occurredAt: server.clock.now() }),
    stand.supervisor.get(`/vehicles/${car.id}`),
    stand.move(later, 'in_route', { driverId: stand.driver.id, ...earlier }),
  ];
  for (const request of refused) expect(await refusalOf(request)).toBe('403 forbidden');
  server.clock.advanceMinutes(DAY_MINUTES);
  expect(await refusalOf(claim(earlier))).toBe('403 forbidden');
});
