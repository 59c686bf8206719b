import { randomUUID } from 'node:crypto';
import { purgeOldHistory } from '../../apps/api/src/modules/retention/retention.service';
import { allPages, booksOf, sumOf } from '../support/books';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand, books, atSite;
const takeCash = async (fields = {}, person = stand.supervisor) =>
  dataOf(stand.payCash(await books.due(fields), {}, person));
const entriesOf = (cashUp) => allPages(stand.manager, `/cash-ups/${cashUp.id}/entries`);
const differences = () => allPages(stand.manager, '/flags', { kind: 'drawer_difference' });

beforeEach(async () => {
  stand = await createStand(server);
  books = await booksOf(server, stand);
  atSite = { siteId: stand.site.id };
});

test('a cash-up expects the float and the cash kept, beside the QR and skipped totals', async () => {
  await dataOf(stand.payCash(await books.due(), { receivedMinor: 2000 }));
  await takeCash({ minutesAgo: 40 });
  await books.bankPays(await books.startQr(await books.due()));
  await books.startQr(await books.due());
  await books.skip(await books.due({ minutesAgo: 40 }));
  await dataOf(stand.move(await books.due({ minutesAgo: 0 }), 'handed_over'));

  const cashUp = await dataOf(books.close({ floatMinor: 5000, countedMinor: 6760 }));
  expect(cashUp).toMatchObject({
    userName: 'Sam Okafor',
    cashMinor: 1760,
    cashCount: 2,
    expectedMinor: 6760,
    differenceMinor: 0,
    qrMinor: 1210,
    qrCount: 1,
    waivedMinor: 550,
    skipCount: 1,
    lateCount: 0,
    previousClosedAt: null,
  });
  expect((await entriesOf(cashUp)).map(({ kind, amountMinor }) => `${kind} ${amountMinor}`)).toEqual([
    'free 0',
    'skipped 550',
    'qr 1210',
    'cash 550',
    'cash 1210',
  ]);
  expect(await differences()).toEqual([]);
  expect(await dataOf(books.close())).toMatchObject({
    cashMinor: 0,
    qrMinor: 0,
    waivedMinor: 0,
    previousClosedAt: cashUp.closedAt,
  });
});

test('there is one drawer for each user at each site, and a QR payment belongs to whoever started it', async () => {
  const colleague = await stand.addPerson('supervisor', 'Bea Ross');
  const mall = await stand.addSite('Mall');
  await takeCash();
  await takeCash({ minutesAgo: 40 }, colleague);
  const qr = await books.startQr(await books.due());
  await dataOf(colleague.post(`/payments/${qr.id}/confirm`, { providerRef: 'UTR 4471' }));

  expect(
    await dataOf(books.close({ siteId: mall.site.id, userId: colleague.id }, stand.manager)),
  ).toMatchObject({ cashMinor: 0 });
  expect(await dataOf(books.close({}, colleague))).toMatchObject({ cashMinor: 550, qrMinor: 0 });
  expect(await dataOf(books.close())).toMatchObject({ cashMinor: 1210, qrMinor: 1210 });
});

test('nobody sees what their own drawer holds before closing it', async () => {
  await takeCash();
  await takeCash({ minutesAgo: 40 }, stand.manager);

  expect(await refusalOf(stand.supervisor.get('/cash-ups/open-drawers', atSite))).toBe('403 forbidden');
  expect(
    await refusalOf(stand.supervisor.get('/reports/summary', { from: '2020-01-01', to: '2099-01-01' })),
  ).toBe('403 forbidden');
  const { body } = await books.close({ countedMinor: -1 });
  expect(body.errors).toEqual({ countedMinor: 'Must be 0 or more' });
  expect(await allPages(stand.supervisor, '/cash-ups', atSite)).toEqual([]);
  expect(await dataOf(stand.manager.get('/cash-ups/open-drawers', atSite))).toMatchObject([
    { userName: 'Sam Okafor', cashMinor: 1210 },
    { userName: 'Mara Quinn', cashMinor: null },
  ]);
});

test('a repeated close gives the first cash-up, and one with another count is told of it', async () => {
  await takeCash();
  const id = randomUUID();
  const [first, ...repeats] = await Promise.all(
    [1, 2, 3].map(() => dataOf(books.close({ id, countedMinor: 1000 }))),
  );
  await takeCash({ minutesAgo: 40 });
  const corrected = await books.close({ id, countedMinor: 1210 });

  expect(first.differenceMinor).toBe(-210);
  expect(repeats).toEqual([first, first]);
  expect(corrected.body).toMatchObject({ message: 'Already closed', errors: { cashUpId: id } });
  expect(await differences()).toMatchObject([
    { cashUpId: id, amountMinor: 1000, expectedMinor: 1210, byName: 'Sam Okafor', vehicle: null },
  ]);
  expect(await refusalOf(books.close({ id }, stand.manager))).toBe('409 key_reused');
  expect(await dataOf(books.close())).toMatchObject({ cashMinor: 550 });
});

test('payments, skips and closes that race leave each in exactly one cash-up', async () => {
  const vehicles = await Promise.all(Array.from({ length: 24 }, () => books.due()));
  await Promise.all(
    vehicles.map(async (vehicle, index) => {
      await (index % 8 === 0 ? books.skip(vehicle) : dataOf(stand.payCash(vehicle)));
      if (index % 2 === 0) await dataOf(books.close());
    }),
  );
  await dataOf(books.close());

  const cashUps = await allPages(stand.supervisor, '/cash-ups', atSite);
  const entries = await Promise.all(cashUps.map(entriesOf));
  expect([sumOf(cashUps, 'cashMinor'), sumOf(cashUps, 'waivedMinor')]).toEqual([21 * 1210, 3 * 1210]);
  expect(
    entries
      .flat()
      .map(({ vehicleId }) => vehicleId)
      .sort(),
  ).toEqual(vehicles.map(({ id }) => id).sort());
  expect(entries.map((own) => sumOf(own, 'amountMinor'))).toEqual(
    cashUps.map(({ cashMinor, waivedMinor }) => cashMinor + waivedMinor),
  );
});

test('cash that syncs after a close goes into the next cash-up, marked late', async () => {
  const vehicle = await books.due();
  const occurredAt = server.clock.now();
  server.clock.advanceMinutes(5);
  const first = await dataOf(books.close());
  await dataOf(stand.payCash(vehicle, { offline: true, occurredAt, quotedMinor: 1210 }));
  await takeCash({ minutesAgo: 40 });

  const next = await dataOf(books.close());
  expect(next).toMatchObject({ cashMinor: 1760, cashCount: 2, lateMinor: 1210, lateCount: 1 });
  expect(await entriesOf(next)).toMatchObject([{ late: false }, { vehicleId: vehicle.id, late: true }]);
  expect(await dataOf(stand.supervisor.get(`/cash-ups/${first.id}`))).toEqual(first);
});

test('a closed cash-up and its difference outlive the purge of its stays', async () => {
  await takeCash();
  await books.skip(await books.due());
  const cashUp = await dataOf(books.close({ countedMinor: 1200 }));
  server.clock.advanceMinutes(800 * 24 * 60);
  await purgeOldHistory(server.context);

  expect(await entriesOf(cashUp)).toEqual([]);
  expect(await dataOf(stand.supervisor.get(`/cash-ups/${cashUp.id}`))).toEqual(cashUp);
  expect(await differences()).toHaveLength(1);
});

test('a supervisor has only their own cash-ups, and a manager everyone’s', async () => {
  const colleague = await stand.addPerson('supervisor', 'Bea Ross');
  const outsider = (await createStand(server)).manager;
  const own = await dataOf(books.close());
  const theirs = await dataOf(books.close({}, colleague));

  expect(await allPages(stand.supervisor, '/cash-ups', atSite)).toEqual([own]);
  expect(await allPages(stand.manager, '/cash-ups', atSite)).toEqual([theirs, own]);
  for (const path of [`/cash-ups/${own.id}`, `/cash-ups/${own.id}/entries`]) {
    expect(await refusalOf(colleague.get(path))).toBe('403 forbidden');
    expect(await refusalOf(outsider.get(path))).toBe('404 not_found');
  }
  expect(await refusalOf(books.close({ id: own.id }, colleague))).toBe('403 forbidden');
  expect(await refusalOf(books.close({ userId: colleague.id }))).toBe('403 forbidden');
  expect(await refusalOf(books.close({ userId: outsider.id }, stand.manager))).toBe('404 not_found');
});

test('a manager counts the drawer of someone who has deleted their account', async () => {
  await takeCash();
  await dataOf(stand.manager.delete(`/users/${stand.supervisor.id}`));
  const [drawer] = await dataOf(stand.manager.get('/cash-ups/open-drawers', atSite));

  expect(
    await dataOf(books.close({ userId: drawer.userId, countedMinor: 1210 }, stand.manager)),
  ).toMatchObject({
    userName: '',
    closedByName: 'Mara Quinn',
    cashMinor: 1210,
    differenceMinor: 0,
  });
  expect(await dataOf(stand.manager.get('/cash-ups/open-drawers', atSite))).toEqual([]);
});

test('cash-ups and entries of the same moment page with none lost or repeated', async () => {
  server.clock.stopAt(server.clock.now());
  const vehicle = await books.due();
  for (let times = 0; times < 35; times++) await dataOf(stand.payCash(vehicle));
  const cashUps = await Promise.all(Array.from({ length: 35 }, () => dataOf(books.close())));
  const distinct = (rows) => [rows.length, new Set(rows.map(({ id }) => id)).size];

  expect(distinct(await allPages(stand.supervisor, '/cash-ups', atSite))).toEqual([35, 35]);
  expect(distinct(await entriesOf(cashUps.find(({ cashCount }) => cashCount > 0)))).toEqual([35, 35]);
  expect(await refusalOf(stand.supervisor.get('/cash-ups', { ...atSite, cursor: 'nonsense' }))).toBe(
    '400 invalid',
  );
});
