import { expect, expectAccessible, test } from '../support/browser';
import { answerCamera, claimCar, fieldOf, fillClaim } from '../support/claim';
import { button, cardOf, saveBay, stageTab, summaryOf, timelineOf } from '../support/desk';
import { banner, goOffline, goOnline, payExactCash, untilAppIsStored } from '../support/offline';

const hasPicture = (scope) => scope.locator('img').evaluate((image) => image.naturalWidth > 0);

test('acceptance check 11: a claim made offline shows 1 pending, and is on the server after reconnecting', async ({
  stand,
  phoneOf,
}) => {
  const page = await phoneOf(stand.supervisor);
  await expect(page.getByText('No vehicles on site')).toBeVisible();
  await goOffline(page);
  await claimCar(page, { token: '12' });

  await expect(banner(page)).toHaveAccessibleName('Offline · 1 pending');
  await expect(cardOf(page, '12')).toHaveAccessibleName(/Not synced/);
  await expectAccessible(page);
  expect(await stand.board()).toEqual([]);

  await goOnline(page);
  await expect.poll(() => stand.board()).toMatchObject([{ token: '12', photoUrls: [expect.any(String)] }]);
  await expect(banner(page)).toBeHidden();
  await expect(cardOf(page, '12')).not.toHaveAccessibleName(/Not synced/);
});

test('with no network the app opens on its last board, and takes a car from claim to handover', async ({
  server,
  stand,
  phoneOf,
}) => {
  await stand.addPhoto(await stand.vehicleIn('parked', { token: '7' }));
  const page = await phoneOf(stand.supervisor);
  await untilAppIsStored(page, { caches: 'board.json', thumbnails: '.jpg' });
  await goOffline(page);
  await claimCar(page, { token: '12' });
  await page.reload();

  await stageTab(page, 'Parked', 1).click();
  await expect.poll(() => hasPicture(cardOf(page, '7'))).toBe(true);
  await stageTab(page, 'Claimed', 1).click();
  await expect.poll(() => hasPicture(cardOf(page, '12'))).toBe(true);

  await cardOf(page, '12').click();
  await button(page, 'Assign driver').click();
  await page.getByRole('radio', { name: /Dev Patel/ }).click();
  await button(page, 'Mark parked').click();
  await saveBay(page, 'B', '14');
  await expect(summaryOf(page, '12')).toContainText('B/14');
  await expect(timelineOf(page)).toHaveCount(3);

  server.clock.advanceMinutes(130);
  await page.clock.setSystemTime(server.clock.now());
  await page.reload();
  await button(page, 'Request release').click();
  await button(page, 'Request without a driver').click();
  await payExactCash(page);
  await page.reload();
  await expect(page.getByText('₹12.10').first()).toBeVisible();
  await expect(banner(page)).toHaveAccessibleName('Offline · 5 pending');

  await goOnline(page);
  const id = /vehicle\/([\w-]+)/.exec(page.url())[1];
  await expect
    .poll(() => stand.read({ id }).catch(String))
    .toMatchObject({
      state: 'handed_over',
      bay: '14',
      totalMinor: 1210,
      payments: [{ amountMinor: 1210, offline: true }],
      photos: [{ stage: 'claim' }],
    });
  expect(await stand.flagsOf({ id })).toEqual([]);
});

test('full storage is shown before the car is driven off, and the claim is kept to save again', async ({
  stand,
  phoneOf,
}) => {
  const page = await phoneOf(stand.supervisor);
  await page.evaluate(() => {
    for (const [store, method] of [
      [Storage, 'setItem'],
      [IDBObjectStore, 'put'],
    ]) {
      const write = store.prototype[method];
      store.prototype[method] = function (...args) {
        if (window.isFull) throw new DOMException('Full', 'QuotaExceededError');
        return write.apply(this, args);
      };
    }
  });
  const setFull = (isFull) => page.evaluate((full) => (window.isFull = full), isFull);
  const message = page.getByText(/storage is full/).first();

  await answerCamera(page, async () => {
    await Promise.all([page.waitForEvent('filechooser'), button(page, 'New claim').click()]);
    await setFull(true);
  });
  await expect(message).toBeVisible();

  await setFull(false);
  await button(page, 'Take photo').click();
  await fillClaim(page, { plate: 'KA 05 MX 42' });
  await expect(message).toBeHidden();
  await setFull(true);
  await button(page, 'Save').click();
  await expect(message).toBeInViewport();
  await expect(fieldOf(page, 'Plate')).toHaveValue('KA 05 MX 42');
  expect(await stand.board()).toEqual([]);

  await setFull(false);
  await button(page, 'Save').click();
  await expect
    .poll(() => stand.board())
    .toMatchObject([{ plate: 'KA 05 MX 42', photoUrls: [expect.any(String)] }]);
});

test('a second tab shows the first one’s queue, and sends it once that has closed', async ({
  stand,
  phoneOf,
}) => {
  const first = await phoneOf(stand.supervisor);
  const second = await first.context().newPage();
  await second.goto('/app/');
  await expect(second.getByText('No vehicles on site')).toBeVisible();

  await goOffline(first);
  await claimCar(first, { token: '12' });
  await expect(cardOf(second, '12')).toBeVisible();
  await first.close();

  await goOnline(second);
  await expect.poll(() => stand.board()).toMatchObject([{ token: '12', photoUrls: [expect.any(String)] }]);
});
