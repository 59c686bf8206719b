import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand;
const knownCars = (query = {}, person = stand.supervisor, site = stand.site) =>
  person.get(`/sites/${site.id}/known-cars`, query);

beforeEach(async () => {
  stand = await createStand(server);
});

test('each plate is listed once, as on its last stay, newest first', async () => {
  await stand.vehicleIn('handed_over', { plate: 'AB 12', colour: 'Red' });
  await stand.vehicleIn('handed_over', { plate: 'CD 34' });
  server.clock.advanceMinutes(5);
  const last = await stand.vehicleIn('handed_over', {
    plate: 'ab-12',
    visitorName: 'Bo',
    visitorPhone: '555 0101',
  });

  expect(await dataOf(knownCars())).toMatchObject([
    {
      plate: 'AB-12',
      plateKey: 'AB12',
      colour: 'Blue',
      visitorName: 'Bo',
      visitorPhone: '555 0101',
      seenAt: last.handedOverAt,
    },
    { plate: 'CD 34' },
  ]);
  expect(await dataOf(knownCars({ since: last.handedOverAt }))).toMatchObject([{ plate: 'AB-12' }]);
});

test('an employee is named as the directory has them now, and not once deleted', async () => {
  const { id } = await dataOf(stand.manager.post('/employees', { employeeCode: '007', name: 'Ida Roy' }));
  await stand.vehicleIn('handed_over', { customerType: 'employee', employeeId: id });
  await dataOf(stand.manager.patch(`/employees/${id}`, { name: 'Ida Sen' }));
  expect(await dataOf(knownCars())).toMatchObject([
    { employeeId: id, employeeCode: '007', employeeName: 'Ida Sen' },
  ]);

  await dataOf(stand.manager.delete(`/employees/${id}`));
  expect(await dataOf(knownCars())).toMatchObject([{ make: 'Honda', employeeId: null, employeeName: null }]);
});

test('a site’s cars are known to its own desk alone', async () => {
  await stand.vehicleIn('handed_over');
  const { site } = await stand.addSite('Tower B');
  expect(await dataOf(knownCars({}, stand.manager, site))).toEqual([]);
  expect(await refusalOf(knownCars({}, stand.supervisor, site))).toBe('403 forbidden');
  expect(await refusalOf(knownCars({}, stand.driver))).toBe('403 forbidden');
});
