import { searchKey } from '@keystand/shared';
import Papa from 'papaparse';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand;
const history = (filter) => stand.supervisor.get('/vehicles/history', { siteId: stand.site.id, ...filter });
const tokens = async (filter) => (await dataOf(history(filter))).items.map(({ token }) => token);

beforeEach(async () => {
  stand = await createStand(server, { currency: 'GBP', timezone: 'Europe/London' });
});

test('filters ignore case, separators, accents and the script of digits', async () => {
  await stand.vehicleIn('handed_over', {
    token: 'A1',
    plate: 'tü-ab 12',
    visitorName: 'José O’Neil',
    minutesAgo: 40,
  });
  await stand.vehicleIn('handed_over', { token: 'B2', plate: 'MH 12 AB 1234', visitorName: 'Wei Li' });
  await stand.vehicleIn('parked', { token: 'A3', plate: 'tü-ab 12' });
  const cases = [
    [{}, ['B2', 'A1']],
    [{ plate: '', name: ' ' }, ['B2', 'A1']],
    [{ plate: 'tüab12' }, ['A1']],
    [{ plate: '١٢٣٤' }, ['B2']],
    [{ plate: 'mh' }, ['B2']],
    [{ plate: 'm' }, ['B2']],
    [{ plate: 'ab' }, ['B2', 'A1']],
    [{ plate: '%' }, []],
    [{ token: 'a' }, ['A1']],
    [{ token: 'b2' }, ['B2']],
    [{ name: 'jose oneil' }, ['A1']],
    [{ name: 'li' }, ['B2']],
    [{ name: 'we' }, ['B2']],
    [{ method: 'cash' }, ['A1']],
    [{ method: 'free' }, ['B2']],
    [{ method: 'cash', name: 'wei' }, []],
  ];
  for (const [filter, expected] of cases) expect([filter, await tokens(filter)]).toEqual([filter, expected]);
});

test('days are the site’s, across a clock change', async () => {
  const handovers = {
    SAT: '2027-03-27T23:59:00Z',
    SUN1: '2027-03-28T00:00:00Z',
    SUN2: '2027-03-28T22:59:00Z',
    MON: '2027-03-28T23:00:00Z',
  };
  for (const [token, moment] of Object.entries(handovers)) {
    server.clock.stopAt(moment);
    await stand.vehicleIn('handed_over', { token });
  }
  expect(await tokens({ from: '2027-03-28', to: '2027-03-28' })).toEqual(['SUN2', 'SUN1']);
  expect(await refusalOf(history({ from: '2027-03-29', to: '2027-03-28' }))).toBe('400 invalid');
});

test('a day with two midnights starts at the first', async () => {
  stand = await createStand(server, { timezone: 'America/Havana' });
  server.clock.stopAt('2027-11-07T00:30:00-04:00');
  await stand.vehicleIn('handed_over', { token: 'SUN' });
  expect([await tokens({ to: '2027-11-06' }), await tokens({ from: '2027-11-07' })]).toEqual([[], ['SUN']]);
});

test.each([
  ['cet', '2027-07-01T22:30:00Z'],
  ['MET', '2027-07-01T22:30:00Z'],
  ['EET', '2027-07-01T21:30:00Z'],
  ['WET', '2027-07-01T23:30:00Z'],
])('a site whose zone is given as %s keeps summer time', async (timezone, halfPastMidnight) => {
  await dataOf(stand.manager.patch(`/sites/${stand.site.id}`, { timezone }));
  server.clock.stopAt(halfPastMidnight);
  await stand.vehicleIn('handed_over', { token: 'FRI' });
  const { text } = await stand.supervisor.get('/vehicles/history/export', { siteId: stand.site.id });
  expect(await tokens({ from: '2027-07-02' })).toEqual(['FRI']);
  expect(text).toContain('2027-07-02 00:30,2027-07-02 00:30');
});

test('pages skip and repeat nothing, even when handovers share a moment', async () => {
  server.clock.stopAt('2027-02-01T10:00:00Z');
  await Promise.all(Array.from({ length: 55 }, () => stand.vehicleIn('handed_over')));
  const first = await dataOf(history());
  const second = await dataOf(history({ cursor: first.nextCursor }));
  expect([first.items.length, second.items.length, second.nextCursor]).toEqual([50, 5, null]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(55);
  expect(await refusalOf(history({ cursor: 'nonsense' }))).toBe('400 invalid');
});

test('a search of two years finds, page by page, just what reading every stay finds', async () => {
  const names = ['Anna Annand', 'Ann Nanda', 'Nand Anna Li', 'Banana', 'राम शर्मा', '𠮷田 太郎', 'Li'];
  const plates = ['AB 121 212', 'AB 12', '12 AB', 'KA 21 BA 1212', 'A1'];
  const stays = [];
  for (let index = 0; index < 140; index++) {
    // Gaps grow from an hour to two weeks, and many stays are whole days apart, as the search's windows are.
    const hoursAgo = index < 30 ? index : 24 * (index - 28 + Math.floor((index - 30) ** 2 / 20));
    server.clock.stopAt(new Date(Date.UTC(2027, 0, 1, -hoursAgo)).toISOString());
    const details = { token: `${index}A`, plate: plates[index % 5], visitorName: names[index % 7] };
    stays.push(await stand.vehicleIn('handed_over', { ...details, minutesAgo: index % 3 ? 0 : 40 }));
  }

  const has = (term, shortest, text, ...otherStarts) =>
    [...term].length < shortest
      ? [text, ...otherStarts].some((start) => searchKey(start).startsWith(term))
      : searchKey(text).includes(term);
  const expected = ({ token = '', plate = '', name = '', method = '', from = '', to = '9' }) =>
    stays
      .filter((stay) => stay.token.startsWith(token) && stay.settlement.startsWith(method))
      .filter(
        (stay) =>
          has(plate, 2, stay.plate) && has(name, 3, stay.visitorName, stay.visitorName.split(' ').at(-1)),
      )
      .filter(({ handedOverAt }) => handedOverAt >= from && handedOverAt.slice(0, 10) <= to)
      .map((stay) => stay.token);
  const allPages = async (filter) => {
    const { items, nextCursor: cursor } = await dataOf(history(filter));
    return [...items.map(({ token }) => token), ...(cursor ? await allPages({ ...filter, cursor }) : [])];
  };
  const partsOf = (text) => {
    const key = [...searchKey(text)];
    return key.flatMap((_, start) =>
      key.slice(start).map((_, last) => key.slice(start, start + last + 1).join('')),
    );
  };

  const terms = [
    // Some stay has every run of three in NANAN and in 1212121, though none has the whole.
    ...[...new Set([...names.flatMap(partsOf), 'NANAN'])].map((name) => ({ name })),
    ...[...new Set([...plates.flatMap(partsOf), '1212121'])].map((plate) => ({ plate })),
    ...['1', '12', '12A', '121A', '2A', 'A'].map((token) => ({ token })),
  ];
  const others = [{ method: 'cash' }, { from: '2025-12-01', to: '2026-12-20' }, { token: '1', name: 'AN' }];
  for (const [index, term] of terms.entries()) {
    for (const filter of [term, { ...others[index % 3], ...term }]) {
      expect([filter, await allPages(filter)]).toEqual([filter, expected(filter)]);
    }
  }
  expect(expected({ plate: 'A' })).toHaveLength(84);
}, 120_000);

test('the export holds the filtered stays in the site’s time, and a formula stays text', async () => {
  server.clock.stopAt('2027-07-01T12:00:00Z');
  await stand.vehicleIn('handed_over', {
    plate: 'AB 12',
    visitorName: '=SUM(A1)',
    make: 'Kia, "new"',
    minutesAgo: 130,
  });
  await stand.vehicleIn('handed_over', { plate: 'ZZ 99' });
  const { text, type } = await stand.supervisor.get('/vehicles/history/export', {
    siteId: stand.site.id,
    plate: 'ab12',
  });
  expect(type).toBe('text/csv');
  expect(Papa.parse(text, { header: true, skipEmptyLines: true }).data).toMatchObject([
    {
      Plate: 'AB 12',
      Name: "'=SUM(A1)",
      Make: 'Kia, "new"',
      'Handed over': '2027-07-01 13:00',
      Minutes: '130',
      Total: '12.10',
      Cash: '12.10',
      QR: '0.00',
    },
  ]);
});
