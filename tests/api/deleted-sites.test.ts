import { booksOf } from '../support/books';
import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
const listed = async (person, query = {}) =>
  (await dataOf(person.get('/sites', query))).map(({ name, past }) => [name, past]);

test('a manager who asks is told of the sites that have only records left, and nobody else is', async () => {
  const stand = await createStand(server);
  const { manager, supervisor, site, service } = stand;
  await stand.vehicleIn('handed_over', { minutesAgo: 40 });
  await dataOf(manager.delete(`/sites/${(await stand.addSite('Never used')).site.id}`));
  expect(await listed(manager, { past: true })).toEqual([['Tower A', undefined]]);

  await dataOf(manager.delete(`/services/${service.id}`));
  expect(await listed(manager, { past: true })).toEqual([['Tower A', 'no_services']]);
  await dataOf(manager.delete(`/sites/${site.id}`));
  expect(await listed(manager, { past: true })).toEqual([['Tower A', 'deleted']]);
  expect([await listed(manager), await listed(supervisor, { past: true })]).toEqual([[], []]);
});

test('a deleted site’s money can be refunded and counted, and stays in the reports', async () => {
  const stand = await createStand(server);
  const { manager, supervisor, site } = stand;
  const books = await booksOf(server, stand);
  const payment = await dataOf(stand.payCash(await stand.arrive(await books.due())));
  await dataOf(manager.delete(`/sites/${site.id}`));

  await dataOf(books.refund(payment, { amountMinor: 110 }, manager));
  const counted = await dataOf(books.close({ userId: supervisor.id, countedMinor: 1210 }, manager));
  expect(counted.differenceMinor).toBe(0);
  expect(
    await dataOf(manager.get('/reports/summary', { from: '2020-01-01', to: '2099-01-01' })),
  ).toMatchObject({
    cashMinor: 1210,
    refundedMinor: 110,
    sites: [{ name: 'Tower A' }],
  });
});
