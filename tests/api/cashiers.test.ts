import { SimpleFaker } from '@faker-js/faker';
import { compareCashiers, stayTraits } from '@keystand/shared';
import { allPages, booksOf } from '../support/books';
import { endStays } from '../support/cashiers';
import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { addTenant, validate } from '../support/tenants';

const server = serverForFile();
const days = { from: '2020-01-01', to: '2099-01-01' };
const eachTrait = (count) => Object.fromEntries(stayTraits.map((trait) => [trait, count]));

describe('on the server', () => {
  let stand, books, lena;
  beforeEach(async () => {
    stand = await createStand(server);
    books = await booksOf(server, stand);
    lena = await stand.addPerson('supervisor', 'Lena Voss');
  });
  const compared = (query = days) => dataOf(stand.manager.get('/reports/cashiers', query));
  const exported = async () => (await stand.manager.get('/reports/export', days)).text;
  const tokensOf = async (filter) =>
    (await allPages(stand.manager, '/vehicles/history', { siteId: stand.site.id, ...filter })).map(
      ({ token }) => token,
    );

  test('free exits after parking count against their cashier, who stands out, in the export too', async () => {
    await endStays(stand, lena, 20);
    expect(await compared()).toEqual([]);
    expect(await exported()).not.toContain('Cashier');

    await endStays(stand, stand.supervisor, 10);
    await endStays(stand, stand.supervisor, 10, { minutesAgo: 5 });
    expect((await compared())[0].cashiers).toMatchObject([
      {
        name: 'Sam Okafor',
        stays: 20,
        paidMinor: 5500,
        traits: { free: 10 },
        standsOut: ['takings', 'free'],
      },
      { name: 'Lena Voss', stays: 20, paidMinor: 11_000, traits: eachTrait(0), standsOut: [] },
    ]);
    expect(await exported()).toContain(
      'Sam Okafor,20,2.75,50,0,0,0,0,0,0,0,0.00,0.00,0,Takings a stay; Free after parking',
    );
    expect(await compared({ ...days, to: '2020-12-31' })).toEqual([]);
  });

  test('each figure opens the very stays that it counts, and History names their cashier', async () => {
    const { supervisor: sam } = stand;
    const post = (car, path, body) =>
      dataOf(sam.post(`/vehicles/${car.id}/${path}`, { expectedVersion: car.version, ...body }));
    const correct = (car, changes) =>
      dataOf(sam.patch(`/vehicles/${car.id}/details`, { expectedVersion: car.version, ...changes }));
    const ways = {
      free: (token) => endStays(stand, sam, 1, { token, minutesAgo: 5 }),
      async unparked(token) {
        const car = await post(await stand.vehicleIn('claimed', { token }), 'early-return', {
          reason: 'mistaken_claim',
        });
        await dataOf(stand.move(car, 'handed_over'));
      },
      skipped: async (token) => books.skip(await correct(await books.due({ token }), { keyHook: 'H1' })),
      async validated(token) {
        const tenant = await addTenant(stand, { visitorCover: { kind: 'all' } });
        await dataOf(
          stand.move(await dataOf(validate(sam, await books.due({ token }), tenant)), 'handed_over'),
        );
      },
      refunded: async (token) =>
        dataOf(
          books.refund(await dataOf(stand.payCash(await books.due({ token }))), { amountMinor: 210 }, lena),
        ),
      offline: async (token) => dataOf(stand.payCash(await books.due({ token }), { offline: true })),
      corrected: async (token) =>
        dataOf(stand.payCash(await correct(await books.due({ token }), { visitorName: 'Anne Lee' }))),
      byHand: async (token) =>
        dataOf(books.confirm(await books.startQr(await books.due({ token })), 'UTR 4471')),
    };
    for (const [index, trait] of stayTraits.entries()) await ways[trait](`W${index}`);
    await books.bankPays(await books.startQr(await books.due({ token: 'QR' }), lena));

    expect((await compared())[0].cashiers).toMatchObject([
      { userId: sam.id, stays: 8, paidMinor: 4 * 1210 - 210, traits: eachTrait(1) },
      { userId: lena.id, stays: 1, paidMinor: 1210, traits: eachTrait(0) },
    ]);
    for (const [index, trait] of stayTraits.entries())
      expect(await tokensOf({ cashierId: sam.id, trait })).toEqual([`W${index}`]);
    expect(await tokensOf({ cashierId: lena.id, name: 'Lee' })).toEqual(['QR']);

    const { items, cashiers } = await dataOf(sam.get('/vehicles/history', { siteId: stand.site.id }));
    expect(items.slice(0, 2).map(({ id }) => cashiers[id])).toEqual(['Lena Voss', 'Sam Okafor']);
    expect(await books.exported({ trait: 'skipped' })).toMatchObject([
      { Token: 'W2', Cashier: 'Sam Okafor' },
    ]);
    await dataOf(stand.manager.delete(`/users/${lena.id}`));
    expect(await books.exported({ cashierId: lena.id })).toMatchObject([{ Cashier: 'Deleted user' }]);
  });

  test('drawer differences and float changes show, also for someone who ended no stay', async () => {
    await endStays(stand, stand.supervisor, 1);
    const { id } = await dataOf(books.close({ floatMinor: 1000, countedMinor: 1500 }));
    await dataOf(books.close({ floatMinor: 800, countedMinor: 820 }, lena));
    expect((await compared())[0].cashiers).toMatchObject([
      { stays: 1, cashUps: [{ id, differenceMinor: -50, floatChangeMinor: 0 }] },
      { stays: 0, paidMinor: 0, cashUps: [{ differenceMinor: 20, floatChangeMinor: -200 }] },
    ]);
  });
});

describe('who stands out', () => {
  const tally = (stays, free, differences = []) => ({
    stays,
    paidMinor: (stays - free) * 550,
    paidSquares: (stays - free) * 550 ** 2,
    traits: { ...eachTrait(0), free },
    cashUps: differences.map((differenceMinor) => ({ differenceMinor, floatChangeMinor: 0 })),
  });
  const marks = (...tallies) => compareCashiers(tallies).flatMap(({ standsOut }) => standsOut);

  test.each([
    ['five stays, all free', tally(5, 5), tally(900, 9), []],
    ['anyone, beside a colleague with five stays', tally(900, 600), tally(5, 0), []],
    ['the only few cases', tally(25, 4), tally(900, 0), []],
    ['a small difference over a year', tally(90_000, 5400), tally(90_000, 4500), []],
    ['15% against 4%', tally(200, 30), tally(600, 24), ['free']],
    ['one short drawer', tally(50, 0, [-900]), tally(50, 0, Array(20).fill(0)), []],
    [
      'a drawer that is short daily',
      tally(50, 0, Array(6).fill(-5)),
      tally(50, 0, Array(6).fill(0)),
      ['short'],
    ],
  ])('%s', (_case, one, other, expected) => expect(marks(one, other)).toEqual(expected));

  test('under one honest cashier in a hundred does by chance', () => {
    const faker = new SimpleFaker({ seed: 1 });
    const honest = (stays) =>
      tally(stays, Array.from({ length: stays }).filter(() => faker.datatype.boolean(0.05)).length);
    const cashiers = Array.from({ length: 500 }, () => compareCashiers([5, 25, 60, 200].map(honest))).flat();
    expect(cashiers.filter(({ standsOut }) => standsOut.length > 0).length).toBeLessThan(20);
  });
});
