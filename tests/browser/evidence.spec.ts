import { expect, expectAccessible, test } from '../support/browser';
import { answerCamera } from '../support/claim';
import { dataOf } from '../support/client';
import { button, sheetOf } from '../support/desk';

test('a driver adds a photo at parking, and the viewer shows who took each and when', async ({
  stand,
  phoneOf,
}) => {
  const vehicle = await stand.vehicleIn('in_route');
  await stand.addPhoto(vehicle);
  const page = await phoneOf(stand.driver);
  await page.goto(`/app/vehicle/${vehicle.id}`);
  await answerCamera(page, () => button(page, 'Add photo').click());

  await button(page, 'Photo 1 of 2').click();
  await expect(sheetOf(page, 'Photo 1 of 2')).toContainText(/At drop-off\s*Sam Okafor\s.*\d:\d\d/s);
  await expectAccessible(page);
  await button(page, 'Next photo').click();
  await expect(sheetOf(page, 'Photo 2 of 2')).toContainText(/At parking\s*Dev Patel/);
  await button(page, 'Close').click();
  await expect(button(page, 'Custody report')).toBeHidden();
  await expect
    .poll(async () => (await stand.read(vehicle)).photos)
    .toMatchObject([{ stage: 'claim' }, { stage: 'parking', takenBy: stand.driver.id }]);
});

test('the custody report prints the photos, every hand that the car passed through and the payment', async ({
  stand,
  phoneOf,
}) => {
  const fetcher = await stand.addPerson('driver', 'Fay Dunn');
  const parked = await stand.vehicleIn('parked', { minutesAgo: 130, conditionNote: '<b>Dent</b> & scratch' });
  await stand.addPhoto(parked, { occurredAt: parked.claimedAt });
  await dataOf(stand.move(parked, 'release_requested', { driverId: fetcher.id }));
  await stand.addPhoto(parked, { person: fetcher, stage: 'handover' });
  await dataOf(stand.payCash(parked));

  const page = await phoneOf(stand.supervisor);
  await page.goto(`/app/vehicle/${parked.id}`);
  await button(page, 'Custody report').click();
  const report = page.frameLocator('iframe');
  await expect(report.locator('tbody tr')).toHaveText([
    /Sam Okafor/,
    /Dev Patel/,
    /A\/7/,
    /Fay Dunn/,
    /₹12.10/,
  ]);
  await expect(report.locator('figcaption')).toHaveText([
    /At drop-off · Sam Okafor/,
    /At handover · Fay Dunn/,
  ]);
  await expect(report.locator('body')).toContainText('<b>Dent</b> & scratch');
  await expect(report.locator('body')).toContainText(/Total\s*₹12.10/);
  expect(
    await report.locator('img').evaluateAll((photos) => photos.map((photo) => photo.naturalWidth)),
  ).toEqual([640, 640]);
});
