import { randomUUID } from 'node:crypto';
import { flagMissingPhotos } from '../../apps/api/src/modules/review/missing-photos.service';
import { allPages, booksOf } from '../support/books';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { provenPin } from '../support/proof';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand, books;
const inbox = (query = {}) => allPages(stand.manager, '/flags', query);
const close = (flag, note, person = stand.manager) => person.post(`/flags/${flag.id}/close`, { note });

beforeEach(async () => {
  stand = await createStand(server);
  books = await booksOf(server, stand);
});

test('the inbox gives each flag its amounts, people and vehicle, newest first', async () => {
  await books.skip(await books.due({ token: '12' }), { reason: 'Other', note: 'Flat battery' });
  const paidTwice = await books.due({ minutesAgo: 40 });
  const lateQr = await books.startQr(paidTwice);
  await dataOf(stand.payCash(paidTwice));
  await books.bankPays(lateQr);
  const qr = await books.startQr(await books.due());
  await dataOf(stand.supervisor.post(`/payments/${qr.id}/confirm`, { providerRef: 'UTR4471' }));
  await dataOf(stand.payCash(await books.due(), { offline: true, quotedMinor: 880 }));

  expect(await inbox()).toMatchObject([
    { kind: 'offline_cash_differs', amountMinor: 880, expectedMinor: 1210, providerRef: null },
    { kind: 'manual_qr', amountMinor: 1210, providerRef: 'UTR4471' },
    { kind: 'refund_due', amountMinor: 550, vehicleId: paidTwice.id, byName: null },
    {
      kind: 'skip',
      amountMinor: 1210,
      siteName: 'Tower A',
      timezone: 'Asia/Kolkata',
      byName: 'Sam Okafor',
      approverName: 'Mara Quinn',
      vehicle: { token: '12', skip: { reason: 'Other', note: 'Flat battery' } },
    },
  ]);
  expect(await inbox({ kind: 'refund_due' })).toHaveLength(1);
});

test('flags page across the manager’s sites, and never across organisations', async () => {
  const other = await createStand(server);
  const sites = [stand.site, (await stand.addSite('Mall')).site];
  server.clock.stopAt(server.clock.now());
  for (let countedMinor = 1; countedMinor <= 70; countedMinor++) {
    server.clock.advanceMinutes(1);
    await dataOf(books.close({ siteId: sites[countedMinor % 3 ? 0 : 1].id, countedMinor }, stand.manager));
  }

  const flags = await inbox();
  expect(flags.map(({ amountMinor }) => amountMinor)).toEqual(
    Array.from({ length: 70 }, (_, index) => 70 - index),
  );
  expect(await dataOf(other.manager.get('/flags/count'))).toEqual({ open: 0, kinds: [], awaiting: [] });
  expect(await allPages(other.manager, '/flags')).toEqual([]);
  expect(await refusalOf(close(flags[0], 'Fine', other.manager))).toBe('404 not_found');
  expect(await refusalOf(close(flags[0], 'Fine', stand.supervisor))).toBe('403 forbidden');
  expect(await dataOf(stand.manager.get('/flags/count'))).toEqual({
    open: 70,
    kinds: [{ kind: 'drawer_difference', open: 70 }],
    awaiting: [],
  });
});

test('closing needs a note, records who and when, and happens once', async () => {
  await books.skip(await books.due());
  const [flag] = await inbox();
  expect((await close(flag, '  ')).body.message).toBe('Note required');

  const closedAt = server.clock.now();
  server.clock.stopAt(closedAt);
  const closed = await dataOf(close(flag, 'Agreed with\nthe tenant'));
  expect(closed).toMatchObject({
    closedAt,
    closedByName: 'Mara Quinn',
    closingNote: 'Agreed with\nthe tenant',
  });
  expect(await dataOf(close(flag, 'Me too', await stand.addPerson('manager', 'Noor Aziz')))).toEqual(closed);
  expect([await inbox(), await inbox({ status: 'closed' })]).toEqual([[], [closed]]);
  expect(await dataOf(books.close())).toMatchObject({ waivedMinor: 1210 });
});

const closeAll = (flags, person = stand.manager) =>
  person.post('/flags/close', { ids: flags.map(({ id }) => id), note: 'All counted again' });

test('several close with one note, and one that was closed or withdrawn meanwhile stays as it is', async () => {
  for (const countedMinor of [1, 2, 3, 4]) await dataOf(books.close({ countedMinor }));
  const [left, early, ...rest] = await inbox();
  await dataOf(close(early, 'First'));

  const closed = await dataOf(closeAll([early, ...rest, { id: randomUUID() }]));
  expect(closed.map(({ closingNote }) => closingNote).sort()).toEqual([
    'All counted again',
    'All counted again',
    'First',
  ]);
  expect(await inbox()).toEqual([left]);
});

describe('a manager’s own doing', () => {
  const skipAs = async (person) => {
    const { id, version } = await books.due();
    const skip = { expectedVersion: version, reason: 'Service failure', approverId: stand.manager.id };
    const { currentPin: pin } = await provenPin(server, stand.manager);
    await dataOf(person.post(`/vehicles/${id}/skip`, { ...skip, pin }));
  };

  test.each([
    ['a skip that they asked for', () => skipAs(stand.manager)],
    ['a skip that they approved', () => skipAs(stand.supervisor)],
    ['their drawer', () => dataOf(books.close({ countedMinor: 5 }, stand.manager))],
    [
      'a drawer that they counted',
      () => dataOf(books.close({ countedMinor: 5, userId: stand.supervisor.id }, stand.manager)),
    ],
  ])('%s is for another manager to close, alone or among others', async (_name, act) => {
    const noor = await stand.addPerson('manager', 'Noor Aziz');
    await act();
    const [flag] = await inbox();
    await dataOf(books.close({ countedMinor: 7 }));
    expect(flag).toMatchObject({ own: true, forAnotherManager: true });
    expect(await refusalOf(close(flag, 'Fine'))).toBe('403 own_item');
    expect(await refusalOf(closeAll(await inbox()))).toBe('403 own_item');
    expect(await inbox()).toHaveLength(2);
    expect(await dataOf(close(flag, 'Fine', noor))).toMatchObject({ closedBy: noor.id, own: false });
  });

  test('is marked as their own where every manager had a part in it', async () => {
    await skipAs(stand.manager);
    await dataOf(close((await inbox())[0], 'Only me here'));
    const noor = await stand.addPerson('manager', 'Noor Aziz');
    await skipAs(noor);
    await dataOf(close((await inbox())[0], 'We both agreed', noor));
    expect(await allPages(noor, '/flags', { status: 'closed' })).toMatchObject([
      { own: true },
      { own: true },
    ]);
  });
});

describe('a claim with no photo', () => {
  const missingAfter = async (minutes) => {
    server.clock.advanceMinutes(minutes);
    await Promise.all([flagMissingPhotos(server.context), flagMissingPhotos(server.context)]);
    return (await inbox({ kind: 'photo_missing' })).map(({ vehicle }) => vehicle.token).sort();
  };

  test('is flagged once, half an hour after it reached the server, until its photo arrives', async () => {
    const syncedLate = await stand.vehicleIn('parked', { token: '1', minutesAgo: 300 });
    const gone = await stand.vehicleIn('handed_over', { token: '2' });
    await stand.addPhoto(await stand.vehicleIn('claimed', { token: '3' }));
    expect(await missingAfter(25)).toEqual([]);
    expect(await missingAfter(10)).toEqual(['1', '2']);

    await stand.addPhoto(syncedLate);
    await stand.addPhoto(gone, { stage: 'handover' });
    expect(await missingAfter(5)).toEqual(['2']);
  });

  test('is not flagged again after the manager has closed it', async () => {
    await stand.vehicleIn('claimed');
    await missingAfter(35);
    await dataOf(close((await inbox())[0], 'The phone was lost'));
    expect(await missingAfter(5)).toEqual([]);
  });
});
