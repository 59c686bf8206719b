import { NO_PLATE, searchVehicles } from '@keystand/shared';
import { SearchKeys } from '../../apps/api/src/database/migrations/1799280028000-search-keys';
import { clientFor, dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { addPass, daysFrom, passBody, setPassPrice } from '../support/passes';
import { createStand } from '../support/stand';
import { addTenant, receptionPath } from '../support/tenants';

const server = serverForFile();
let stand;
const tokensOf = (stays) => stays.map(({ token }) => token);
const page = (filter) =>
  dataOf(stand.supervisor.get('/vehicles/history', { siteId: stand.site.id, ...filter }));
const inHistory = async (filter) => tokensOf((await page(filter)).items);
const toErase = async (search) => tokensOf(await dataOf(stand.manager.get('/erasures/stays', { search })));

beforeEach(async () => {
  stand = await createStand(server, { timezone: 'UTC' });
});

const cars = [
  { token: 'A', plate: 'AB09 XYZ', visitorName: 'Łukasz Nowak' },
  { token: 'B', plate: 'ВС 4821 АР', visitorName: 'Søren Ærø' },
  { token: 'C', plate: 'KA 05 MX 77', visitorName: 'Đặng Thị Hà' },
  { token: 'D', plate: 'OI 55', visitorName: 'Ann de Souza Lee' },
];
const plates = { ABO9XYZ: 'A', BC4821AP: 'B', 'вс 4821': 'B', 77: 'C', mx: 'C', '0155': 'D' };
const names = {
  lukasz: 'A',
  'soren aero': 'B',
  dang: 'C',
  'ha dang': 'C',
  'ann lee': 'D',
  'Lee, Ann': 'D',
  'ann de souza': 'D',
};

async function expectAllFound(search) {
  for (const [field, terms] of Object.entries({ plate: plates, name: names })) {
    for (const [typed, token] of Object.entries(terms))
      expect([typed, await search(field, typed)]).toEqual([typed, [token]]);
  }
}
const searchHistory = (field, typed) => inHistory({ [field]: typed });

test('Home finds look-alike plates, and names typed in plain letters', async () => {
  for (const car of cars) await stand.vehicleIn('claimed', { ...car, make: '' });
  const board = await stand.board();
  await expectAllFound((_, typed) => tokensOf(searchVehicles(board, typed)));
});

test('History and the search for a guest to erase find them too', async () => {
  for (const car of cars) await stand.vehicleIn('handed_over', car);
  await expectAllFound(searchHistory);
  expect(await inHistory({ name: 'ann nowak' })).toEqual([]);
  expect([await toErase('BC4821AP'), await toErase('lukasz nowak')]).toEqual([['B'], ['A']]);
});

test('an employee and their pass are found by a name in plain letters', async () => {
  const { id } = await dataOf(stand.manager.post('/employees', { employeeCode: 'E1', name: 'Łukasz Søby' }));
  await setPassPrice(stand);
  await addPass(stand, { employeeId: id, ...daysFrom(stand) });
  for (const search of ['lukasz soby', 'łukasz']) {
    const found = async (path) =>
      (await dataOf(stand.manager.get(path, { siteId: stand.site.id, search }))).items;
    expect([await found('/employees'), await found('/passes')]).toMatchObject([
      [{ id }],
      [{ employeeId: id }],
    ]);
  }
});

test('the migration gives older stays today’s keys, and writes no other row', async () => {
  const everyLetter = ['OОΟIІΙАΑВΒСЕ', 'ΕНΗЈКΚМΜΝРΡЅ', 'ТΤХΧУΥΖØÆЖ'].map((plate, index) => ({
    token: `X${index}`,
    plate,
    visitorName: 'łøđðħŧŋəı æœþẞß Ǿ',
  }));
  const plain = { token: 'P', plate: 'ZZ 33', visitorName: 'José Ortiz' };
  for (const car of [...cars, ...everyLetter, plain]) await stand.vehicleIn('handed_over', car);
  const read = (columns) =>
    server.db.query(`SELECT token, ${columns} FROM vehicles WHERE "siteId" = $1 ORDER BY 1`, [stand.site.id]);
  const keys = () => read('"plateKey", "nameKey"');
  const today = await keys();

  await new SearchKeys().down(server.db);
  expect(await keys()).toContainEqual({ token: 'B', plateKey: 'ВС4821АР', nameKey: 'SØRENÆRØ ÆRØ' });
  const before = await read('xmin');
  await new SearchKeys().up(server.db);

  expect(await keys()).toEqual(today);
  expect(tokensOf((await read('xmin')).filter(({ xmin }, index) => xmin === before[index].xmin))).toEqual([
    'P',
  ]);
  await expectAllFound(searchHistory);
});

test('History finds a stay by the day on which its car arrived, and exports it under its handover’s', async () => {
  const day = 24 * 60;
  for (const [token, moment, minutesAgo] of [
    ['SAME', '2027-03-01T18:00Z', 60],
    ['NIGHT', '2027-03-02T01:00Z', 120],
    ['NEXT', '2027-03-02T12:00Z', 60],
    ['LONG', '2027-03-05T12:00Z', 4 * day],
  ]) {
    server.clock.stopAt(moment);
    await stand.vehicleIn('handed_over', { token, minutesAgo });
  }
  const on = (date) => ({ from: date, to: date });
  const first = on('2027-03-01');

  expect(await inHistory(first)).toEqual(['LONG', 'NIGHT', 'SAME']);
  expect(await inHistory({ to: first.to })).toEqual(['LONG', 'NIGHT', 'SAME']);
  expect(await inHistory({ ...first, token: 'n' })).toEqual(['NIGHT']);
  expect(await inHistory(on('2027-03-02'))).toEqual(['NEXT', 'NIGHT']);
  expect(await inHistory(on('2027-03-03'))).toEqual([]);
  const { text } = await stand.supervisor.get('/vehicles/history/export', {
    siteId: stand.site.id,
    ...first,
  });
  expect(text.match(/SAME|NIGHT|LONG/g)).toEqual(['SAME']);
});

test('a day’s pages skip and repeat none of the cars that stayed the night', async () => {
  server.clock.stopAt('2027-03-01T18:00Z');
  const earliest = await stand.vehicleIn('handed_over');
  server.clock.stopAt('2027-03-02T01:00Z');
  await Promise.all(Array.from({ length: 52 }, () => stand.vehicleIn('handed_over', { minutesAgo: 120 })));
  for (const filter of [{ to: '2027-03-01' }, { to: '2027-03-01', plate: 'ka' }]) {
    const first = await page(filter);
    const second = await page({ ...filter, cursor: first.nextCursor });
    const ids = [...first.items, ...second.items].map(({ id }) => id);
    expect([ids.length, new Set(ids).size, ids.at(-1), second.nextCursor]).toEqual([
      53,
      53,
      earliest.id,
      null,
    ]);
  }
});

test('a car with no plate is not known again, erased with others, given a pass or validated by a reception', async () => {
  await stand.vehicleIn('handed_over', { token: 'A', plate: NO_PLATE, visitorName: 'Bo Chen' });
  expect(await dataOf(stand.supervisor.get(`/sites/${stand.site.id}/known-cars`))).toEqual([]);
  expect([await toErase('no plate'), await toErase('bo chen')]).toEqual([[], ['A']]);
  expect(await inHistory({ plate: NO_PLATE })).toEqual(['A']);

  await setPassPrice(stand);
  const sale = await stand.manager.post(
    '/passes',
    passBody(stand, { plate: 'no plate', ...daysFrom(stand) }),
  );
  expect(sale.body.errors).toEqual({ plate: 'A car with no plate cannot hold a pass. Its employee can' });

  const car = await stand.vehicleIn('parked', { token: 'B', plate: NO_PLATE });
  const path = await receptionPath(stand, await addTenant(stand));
  for (const plate of ['ATE', NO_PLATE]) {
    const { headers } = await clientFor(server.url).post(path).type('form').send({ token: car.token, plate });
    expect(headers.location).toContain('answer=no_match');
  }
});

test('a claim drops what is invisible in a pasted code, and keeps the lines of its note', async () => {
  const { id } = await dataOf(stand.manager.post('/employees', { employeeCode: 'E-042', name: 'Ida Roy' }));
  const claimed = await stand.vehicleIn('claimed', {
    token: '\u200e12',
    plate: 'AB\u200b12 \u202c',
    customerType: 'employee',
    employee: { employeeCode: '\u202a E-\ufeff042\u200b', name: 'Ida Roy' },
    conditionNote: ' Dent,  left door \r\n\r\n\r\nLaptop\ninside\n',
  });
  expect(claimed).toMatchObject({
    token: '12',
    plate: 'AB12',
    employeeId: id,
    conditionNote: 'Dent, left door\n\nLaptop\ninside',
  });
  const visitorPhone = `${'\u200e'.repeat(20)} \u202a+44\u00a020 7946\u00ad0000\u202c`;
  expect(await stand.vehicleIn('claimed', { visitorPhone })).toMatchObject({
    visitorPhone: '+44 20 79460000',
  });
});
