import { expect } from '@playwright/test';
import { button } from './desk';

export const banner = (page) =>
  page.getByRole('status').getByRole('button', { name: /pending|attention|waiting/ });

export async function goOffline(page) {
  await page.context().setOffline(true);
  // That stops only new requests, and an open event stream would go on arriving.
  await page.evaluate(() => window.stop());
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
}

export const goOnline = (page) => page.context().setOffline(false);

/** The names of the files in one of the app's IndexedDB folders. */
export const storedFiles = (page, folder) =>
  page.evaluate(async (name) => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    if (!(await indexedDB.databases()).some((database) => database.name === name)) return [];
    const database = await done(indexedDB.open(name));
    return done(database.transaction('files').objectStore('files').getAllKeys());
  }, `keystand-${folder}`);

/** Waits until the browser holds the app's own files, and in each named folder a file whose name has this part. */
export async function untilAppIsStored(page, files) {
  const isStored = async () => {
    const { scope } = await navigator.serviceWorker.ready;
    const loaded = performance.getEntriesByType('resource').filter(({ name }) => name.startsWith(scope));
    return (await Promise.all(loaded.map(({ name }) => caches.match(name)))).every(Boolean);
  };
  await expect.poll(() => page.evaluate(isStored)).toBe(true);
  for (const [folder, part] of Object.entries(files)) {
    await expect.poll(() => storedFiles(page, folder)).toContainEqual(expect.stringContaining(part));
  }
}

/** From the detail of a vehicle whose release is requested, to its receipt. */
export async function payExactCash(page) {
  for (const name of ['Collect payment', 'Exact cash']) await button(page, name).click();
  await page.waitForURL('**/receipt*');
}
