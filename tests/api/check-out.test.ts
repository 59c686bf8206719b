import { searchVehicles, ticketUrl } from '@keystand/shared';
import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand;
beforeEach(async () => {
  stand = await createStand(server);
});

test('another site’s desk learns where a ticket belongs, and nothing of its guest', async () => {
  const {
    id,
    ticketSecret: secret,
    handedOverAt,
  } = await stand.vehicleIn('handed_over', { token: '12', minutesAgo: 40 });
  const { site } = await stand.addSite('Annex');
  const neighbour = await stand.addPerson('supervisor', 'Nia Cole', { siteIds: [site.id] });
  const siteless = await stand.addPerson('supervisor', 'Omar Reed', { siteIds: [] });

  expect(await dataOf(neighbour.post('/tickets/look-up', { secret }))).toEqual({
    id,
    siteId: stand.site.id,
    siteName: 'Tower A',
    token: '12',
    handedOverAt,
    stillToArrive: false,
  });
  expect((await siteless.post('/tickets/look-up', { secret })).status).toBe(403);
  expect((await neighbour.post('/tickets/look-up', { secret: 'x'.repeat(22) })).status).toBe(404);
});

test('a site’s load counts a paid car that is still to come, and not one that is at the desk', async () => {
  const { site: annex } = await stand.addSite('Annex');
  await stand.addPerson('driver', 'On a break', { available: false });
  await stand.vehicleIn('handed_over', { minutesAgo: 40 });
  await stand.arrive(await stand.vehicleIn('release_requested'));
  const paid = await stand.vehicleIn('release_requested', { minutesAgo: 40 });
  await dataOf(stand.payCash(paid));
  await dataOf(
    stand.move(await stand.vehicleIn('parked'), 'release_requested', { driverId: stand.driver.id }),
  );
  await stand.vehicleIn('parked');

  expect(await dataOf(stand.manager.get('/queues'))).toEqual([
    { siteId: annex.id, cars: 0, waiting: 0, unassigned: 0, waitingSince: null, drivers: 0 },
    {
      siteId: stand.site.id,
      cars: 4,
      waiting: 2,
      unassigned: 1,
      waitingSince: paid.releaseRequestedAt,
      drivers: 1,
    },
  ]);
});

test('a board is searched by any of its words in any order, or by a ticket’s link', async () => {
  const employee = { employeeCode: 'E7', name: 'Inés Roy', company: 'Acme Legal' };
  await stand.vehicleIn('claimed', {
    token: '7',
    plate: 'TÜ-AB 12',
    customerType: 'employee',
    visitorName: null,
    employee,
  });
  await stand.vehicleIn('claimed', { token: '120', plate: 'XY 9', colour: 'Red', make: 'Kia' });
  await stand.vehicleIn('claimed', { token: '30', plate: 'XY 8', keyHook: '12' });
  const { ticketSecret } = await stand.vehicleIn('parked', { token: '12', plate: 'ZZ 8', keyHook: 'H4' });
  const board = await stand.board();

  for (const [typed, tokens] of Object.entries({
    '12': ['12', '30', '120', '7'],
    h4: ['12'],
    'a/7': ['12'],
    'roy, ines': ['7'],
    'legal ROY acme': ['7'],
    '١٢ tüab': ['7'],
    ' kia  red ': ['120'],
    'kia roy': [],
    [`${ticketUrl('https://old.example.com', ticketSecret)}?lang=es\n`]: ['12'],
    ' - ': undefined,
  }))
    expect([typed, searchVehicles(board, typed)?.map(({ token }) => token)]).toEqual([typed, tokens]);
});
