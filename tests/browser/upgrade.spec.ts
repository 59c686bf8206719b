import { resolve } from 'node:path';
import { test as base, expect } from '../support/browser';
import { fieldOf } from '../support/claim';
import { dataOf } from '../support/client';
import { button, cardOf, stageTab } from '../support/desk';
import { banner } from '../support/offline';
import { recorded, recordedAt, siteIds, startUpgradedServer } from '../upgrade/release';

const test = base.extend({
  server: [
    async ({ browserName: _browserName }, use) => {
      const server = await startUpgradedServer({ webDirectory: resolve('apps/mobile/dist') });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});

/** Runs in the page, and writes the storage as the released app laid it out. */
async function restoreStorage({ items, files }) {
  const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, value));
  for (const { folder, name, savedAt, text, base64 } of files) {
    const opening = indexedDB.open(`keystand-${folder}`);
    opening.onupgradeneeded = () => opening.result.createObjectStore('files');
    const database = await done(opening);
    const content = text ?? Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)).buffer;
    const writing = database.transaction('files', 'readwrite');
    writing.objectStore('files').put({ content, savedAt }, name);
    await new Promise((resolve) => (writing.oncomplete = resolve));
    database.close();
  }
}

const isApiCall = ({ protocol, pathname }) => protocol === 'http:' && !pathname.startsWith('/app');
const hasPicture = (scope) => scope.locator('img').evaluate((image) => image.naturalWidth > 0);

test('a phone upgraded from 0.1.0 opens its caches and draft with no signal, then sends its queue', async ({
  server,
  newPhone,
}) => {
  const before = await server.report();
  const page = await newPhone();
  await page.clock.setSystemTime(recordedAt);
  await page.goto('/health');
  await page.evaluate(restoreStorage, recorded('phone'));
  await page.context().route(isApiCall, (route) => route.abort());

  await test.step('the session, board, thumbnails and queue', async () => {
    await page.goto('/app/');
    await expect(banner(page)).toHaveAccessibleName(/10 pending/);
    await stageTab(page, 'Parked', 2).click();
    await expect.poll(() => hasPicture(cardOf(page, 'PARKED'))).toBe(true);
  });

  await test.step('the draft, its photo and the drivers', async () => {
    await page.goto('/app/claim');
    await expect(fieldOf(page, 'Token')).toHaveValue('DRAFT');
    await expect.poll(() => hasPicture(button(page, 'Photo 1 of 1'))).toBe(true);
    await page.getByRole('radio', { name: /Dev Patel/ }).click();
    await button(page, 'Save').click();
    await page.waitForURL(/\/app\/?$/);
  });

  await test.step('the directory and the known cars', async () => {
    await page.goto('/app/claim');
    await page.getByRole('radio', { name: 'Employee' }).click();
    await fieldOf(page, 'Employee id').fill('E-042');
    await expect(fieldOf(page, 'Name')).toHaveValue('Ida Roy');
    await expect(page.getByRole('button', { name: /MH 12 QP 7/ })).toBeVisible();
  });

  await page.context().unroute(isApiCall);
  await page.goto('/app/');
  await expect.poll(server.report).toMatchObject({ cashMinor: before.cashMinor + 550 });
  const onePhoto = [expect.any(String)];
  await expect
    .poll(async () => {
      const board = await dataOf(server.manager.get('/vehicles', { siteId: siteIds['Tower A'] }));
      return Object.fromEntries(board.map((vehicle) => [vehicle.token, vehicle]));
    })
    .toMatchObject({
      DRAFT: { state: 'in_route', plate: 'GJ 9 ZZ 1', visitorName: 'Dara Finch', photoUrls: onePhoto },
      LOSTMOVE: { state: 'release_requested', bay: '21' },
    });
  await expect.poll(() => server.vehicle('UNSENT')).toMatchObject({ paidMinor: 550, photoUrls: onePhoto });
  await expect(banner(page)).toHaveAccessibleName('1 needs attention');
  expect(await server.vehicle('LOSTCASH')).toMatchObject({ paidMinor: 1210 });
});
