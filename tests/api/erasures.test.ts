import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { shiftDay } from '@keystand/shared';
import { clearAbandonedUploads } from '../../apps/api/src/modules/photos/photo-files.service';
import { allPages, booksOf } from '../support/books';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { provenPin } from '../support/proof';
import { createStand } from '../support/stand';
import { everythingStored } from '../support/stored';

const server = serverForFile();
const zeb = {
  plate: 'QX 77 ZZQ',
  visitorName: 'Zébedee Quux',
  visitorPhone: '+91 98450 77777',
  minutesAgo: 130,
};
let stand, manager, books;

const find = (search, person = manager) => dataOf(person.get('/erasures/stays', { search }));
const erase = (...stays) => manager.post('/erasures', { vehicleIds: stays.map(({ id }) => id) });
const finished = (fields = {}) => stand.vehicleIn('handed_over', { ...zeb, ...fields });
const photoFiles = async () =>
  (await readdir(server.photoDirectory, { recursive: true })).filter((name) => name.endsWith('.jpg')).length;

async function closeReview(note) {
  const ids = (await allPages(manager, '/flags')).map(({ id }) => id);
  await dataOf(manager.post('/flags/close', { ids, note }));
}

beforeEach(async () => {
  stand = await createStand(server);
  manager = stand.manager;
  books = await booksOf(server, stand);
});

test('nothing of the guest is left in any table, file, suggestion, export or repeated answer; amounts stay', async () => {
  const { supervisor, site } = stand;
  const claim = { id: randomUUID(), token: 'Z1', plate: 'QX 11 ZZQ', conditionNote: 'Quux dent' };
  const parked = await stand.vehicleIn('parked', { ...zeb, ...claim });
  const { photoUrls } = await stand.addPhoto(parked);
  const corrected = await dataOf(
    supervisor.patch(`/vehicles/${claim.id}/details`, { plate: zeb.plate, expectedVersion: parked.version }),
  );
  const paid = await dataOf(
    stand.payCash(await stand.arrive(await dataOf(stand.move(corrected, 'release_requested')))),
  );
  await dataOf(supervisor.post(`/vehicles/${claim.id}/complaints`, { note: 'Mr Quux saw a scratch' }));
  await dataOf(
    supervisor.post(`/vehicles/${claim.id}/collector`, { name: 'Ida Quux', proof: 'none', note: 'Mrs Quux' }),
  );
  await books.skip(await stand.arrive(await books.due(zeb)), { reason: 'Other', note: 'Quux is a friend' });
  const { currentPin: pin } = await provenPin(server, manager);
  await dataOf(
    supervisor.post(`/payments/${paid.id}/refund`, {
      amountMinor: 100,
      method: 'cash',
      note: 'For Quux',
      pin,
    }),
  );
  await server.db.query(`UPDATE flags SET detail = '{"note": "Quux again"}' WHERE detail IS NULL`);
  await closeReview('Rang Quux');
  const other = await stand.read(await stand.vehicleIn('handed_over', { minutesAgo: 40 }));
  const today = server.clock.now().slice(0, 10);
  const period = { siteId: site.id, from: shiftDay(today, -1), to: shiftDay(today, 1) };
  const [report, before] = [await dataOf(manager.get('/reports/summary', period)), await stand.read(claim)];

  await dataOf(erase(...(await find('zebedee quux'))));

  const traces = /Quux|QUUX|QX ?\d\d ?ZZQ|98450 77777/;
  expect(await everythingStored(server)).not.toMatch(traces);
  expect(await photoFiles()).toBe(0);
  expect((await manager.get(photoUrls[0])).status).toBe(404);
  expect((await manager.get('/vehicles/history/export', period)).text).toContain('Z1,—,');
  expect(await dataOf(supervisor.get(`/sites/${site.id}/known-cars`))).toMatchObject([
    { plate: other.plate },
  ]);
  const repeated = await dataOf(supervisor.post('/vehicles', stand.claimBody({ ...zeb, ...claim })));
  expect(JSON.stringify(repeated)).not.toMatch(traces);
  expect((await fetch(before.ticketUrl)).status).toBe(410);

  const after = await stand.read(claim);
  expect(after).toMatchObject({
    paidMinor: 1110,
    receiptNumber: before.receiptNumber,
    ledger: { lines: before.ledger.lines },
  });
  expect(after.events.at(-1)).toMatchObject({ kind: 'erase', byUserId: manager.id });
  expect(await dataOf(manager.get('/reports/summary', period))).toEqual(report);
  expect(await stand.read(other)).toEqual(other);
});

test('a guest is found at every site by their whole plate, name or number, however it is typed', async () => {
  const { site, service } = await stand.addSite('Annex');
  await finished();
  await dataOf(
    manager.post('/vehicles', stand.claimBody({ ...zeb, siteId: site.id, serviceId: service.id })),
  );
  for (const search of ['qx77-zzq', 'ZEBEDEE  quux', '098450 77777', '(+91) 9845077777']) {
    expect(await find(search)).toMatchObject([
      { siteName: 'Annex', heldBack: 'on_site' },
      { siteName: 'Tower A', heldBack: null },
    ]);
  }
  for (const part of ['QX 77', 'Zebedee', 'Quux', '77777', '—', '%']) expect(await find(part)).toEqual([]);
  expect(await find(zeb.plate, (await createStand(server)).manager)).toEqual([]);
});

test('a car on site, paid or not, and a stay under review are refused, and nothing is erased', async () => {
  const gone = await finished();
  const paidInBay = (await dataOf(stand.payCash(await books.due(zeb)))).vehicle;
  const skipped = await stand.arrive(await books.due(zeb));
  await books.skip(skipped);
  for (const stay of [await stand.vehicleIn('parked', zeb), paidInBay, skipped])
    expect(await refusalOf(erase(gone, stay))).toBe('409 not_erasable');
  expect((await find(zeb.plate)).map(({ heldBack }) => heldBack)).toEqual([
    'on_site',
    'under_review',
    'on_site',
    null,
  ]);
});

test('an erasure is logged and told to phones once, and a photo that arrives after it is not kept', async () => {
  const [stay, id] = [await finished(), randomUUID()];
  await stand.addPhoto(stay, { id });
  await Promise.all([dataOf(erase(stay)), dataOf(erase(stay))]);

  expect(await allPages(manager, '/activity', { subject: 'guest' })).toMatchObject([
    { verb: 'erase', byName: 'Mara Quinn', after: { stays: 1, photos: 1, siteIds: [stand.site.id] } },
  ]);
  const told = await dataOf(stand.driver.get('/erasures'));
  expect(told).toEqual([{ vehicleId: stay.id, photoIds: [id], at: expect.any(String) }]);
  expect(await dataOf(stand.driver.get('/erasures', { after: told[0].at }))).toEqual([]);
  await expect(stand.addPhoto(stay, { occurredAt: stay.claimedAt })).rejects.toThrow('guest_erased');
  expect(await refusalOf(manager.post(`/vehicles/${stay.id}/continue`, {}))).toBe('409 illegal_move');
});

test('the ticket page says who keeps what, and for how long', async () => {
  const { ticketUrl } = await stand.read(await stand.vehicleIn('parked'));
  expect(await (await fetch(ticketUrl)).text()).toMatch(
    /Harbour Estates keeps your name, phone number, plate and the photos .* for 24 months.* for 10 years/,
  );
});

test('a continued stay keeps the photos that it shares, and a store that fails is cleared later', async () => {
  const filesBefore = await photoFiles();
  const [first, alone] = [await finished(), await finished()];
  await Promise.all([stand.addPhoto(first), stand.addPhoto(alone)]);
  const next = await dataOf(manager.post(`/vehicles/${first.id}/continue`, {}));

  const failing = jest.spyOn(server.context.photos, 'remove').mockRejectedValue(new Error('No store'));
  await dataOf(erase(first, alone));
  failing.mockRestore();
  expect(await photoFiles()).toBe(filesBefore + 4);
  await server.db.query(`UPDATE open_uploads SET "startedAt" = now() - interval '2 hours'`);
  await clearAbandonedUploads(server.context);
  expect(await photoFiles()).toBe(filesBefore + 2);
  expect((await manager.get(next.photoUrls[0])).status).toBe(200);
});

test('an employee who was deleted goes from the directory and the activity log with their last stay', async () => {
  const employee = await dataOf(
    manager.post('/employees', { employeeCode: 'XYZZY7', name: 'Ira Xyzzy', company: 'Acme' }),
  );
  await finished({ customerType: 'employee', employeeId: employee.id });
  expect(await find('Ira Xyzzy')).toMatchObject([{ inDirectory: true }]);
  await dataOf(manager.delete(`/employees/${employee.id}`));
  await dataOf(erase(...(await find('Ira Xyzzy'))));
  expect(await everythingStored(server)).not.toMatch(/xyzzy/i);
});
