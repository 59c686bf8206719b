import { entry } from '../support/admin';
import { expect, expectAccessible, test } from '../support/browser';
import { claimCar, fieldOf } from '../support/claim';
import { dataOf } from '../support/client';
import { button, cardOf } from '../support/desk';
import { banner, goOffline, goOnline, payExactCash, storedFiles } from '../support/offline';

/** All the text that a phone has stored. */
const storedOn = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const folders = (await indexedDB.databases()).filter(({ name }) => name.startsWith('keystand-'));
    const read = async ({ name }) =>
      done((await done(indexedDB.open(name))).transaction('files').objectStore('files').getAll());
    return JSON.stringify([localStorage, await Promise.all(folders.map(read))]);
  });

const photosOn = async (page) =>
  (
    await Promise.all(['photos', 'thumbnails', 'viewed-photos'].map((folder) => storedFiles(page, folder)))
  ).flat();

test('a manager reads who changed and exported what, and filters it', async ({ stand, phoneOf }) => {
  await dataOf(stand.manager.patch(`/tariffs/${stand.tariff.id}`, { graceMinutes: 600, firstHourMinor: 50 }));
  await stand.supervisor.get('/vehicles/history/export', { siteId: stand.site.id });
  const page = await phoneOf(stand.manager);
  await page.goto('/app/admin');
  await entry(page, 'Activity').click();

  const change = page.getByRole('group', { name: 'Tariff · Standard' });
  await expect(change).toContainText(/Mara Quinn.*First hour₹5.00 → ₹0.50Grace period10 min → 10 h/);
  await expectAccessible(page);
  await button(page, 'Filters').click();
  await entry(page, 'What:').click();
  await expect(page.getByRole('radio')).toHaveText([/Anything/, /Tariff/, /Export/]);
  await page.getByRole('radio', { name: 'Export' }).click();
  await button(page, 'Show results').click();
  await expect(page.getByRole('group', { name: 'Export' })).toContainText(/Sam Okafor.*History.*Tower A/);
  await expect(change).toBeHidden();
});

test('an erased guest leaves a desk phone that had no signal at the time', async ({
  server,
  stand,
  phoneOf,
}) => {
  const desk = await phoneOf(stand.supervisor);
  await claimCar(desk, { plate: 'QX 77 ZZQ', name: 'Zebedee Quux' });
  await expect.poll(async () => (await stand.board())[0].photoUrls).toHaveLength(1);
  await cardOf(desk, '12').click();
  server.clock.advanceMinutes(12);
  const [{ id, version }] = await stand.board();
  await dataOf(
    stand.supervisor.post(`/vehicles/${id}/early-return`, {
      reason: 'guest_returned',
      expectedVersion: version,
    }),
  );
  await payExactCash(desk);
  await expect.poll(() => storedFiles(desk, 'caches')).toContain('paid-cars.json');
  await stand.vehicleIn('parked', { plate: 'KA 01 OTHER', visitorName: 'ZEBEDEE QUUX' });
  await desk.goto(`/app/vehicle/${id}`);
  await button(desk, 'Record a complaint').waitFor();
  await goOffline(desk);
  await button(desk, 'Record a complaint').click();
  await fieldOf(desk, 'What does the guest say?').fill('Zebedee Quux saw a scratch');
  await button(desk, 'Save').click();
  await expect(banner(desk)).toContainText('1 pending');

  const page = await phoneOf(stand.manager);
  await page.goto('/app/admin');
  await entry(page, 'Erase a guest').click();
  await fieldOf(page, 'Plate, full name or phone number').fill('zebedee quux');
  await button(page, 'Find stays').click();
  await expect(page.getByText('The car is still here')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /QX 77 ZZQ.*1 photo/ })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Erase 1 stay').click();
  await button(page.getByRole('dialog'), 'Erase').click();
  await expect(page.getByText('Erased from 1 stay')).toBeVisible();

  const traces = /Zebedee Quux|QX ?77 ?ZZQ/;
  expect(await storedOn(desk)).toMatch(traces);
  expect(await photosOn(desk)).not.toEqual([]);
  await goOnline(desk);
  await expect.poll(() => storedOn(desk)).not.toMatch(traces);
  await expect.poll(() => photosOn(desk)).toEqual([]);
  await expect(banner(desk)).toBeHidden();
  expect(JSON.stringify(await stand.read({ id }))).not.toMatch(traces);
  await expect(desk.locator('body')).not.toContainText(traces);
  await expect.poll(() => storedOn(page)).not.toMatch(traces);
});
