import { expect, expectAccessible, pickSite, signIn, test } from '../support/browser';
import { claimCar, fieldOf } from '../support/claim';
import { dataOf } from '../support/client';
import { button, cardOf, jobOf, saveBay, sheetOf } from '../support/desk';
import { banner, goOffline, goOnline, payExactCash, storedFiles } from '../support/offline';

const refusedCard = (page, token) => page.getByRole('group', { name: new RegExp(`^Token ${token},`) });

async function openAttention(page, says) {
  await goOnline(page);
  await expect(banner(page)).toHaveAccessibleName(says);
  await banner(page).click();
}

test('a claim whose token was taken meanwhile asks for another, and keeps its photo', async ({
  stand,
  phoneOf,
}) => {
  const page = await phoneOf(stand.supervisor);
  await goOffline(page);
  await claimCar(page, { token: '12', plate: 'KA 05 MX 42' });
  await stand.vehicleIn('claimed', { token: '12' });
  await openAttention(page, '1 needs attention');

  await expect(refusedCard(page, '12')).toContainText('Token already in use');
  await expectAccessible(page);
  await button(page, 'Use another token').click();
  await fieldOf(page, 'New token').fill('12');
  await button(page, 'Save').click();
  await expect(sheetOf(page, 'Use another token')).toContainText('Token already in use');
  await expectAccessible(page);
  await fieldOf(page, 'New token').fill('a15');
  await button(page, 'Save').click();

  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await stand.board()).toContainEqual(
    expect.objectContaining({ token: 'A15', plate: 'KA 05 MX 42', photoUrls: [expect.any(String)] }),
  );
});

test('a lost race can be applied again where that is legal, and is otherwise discarded on purpose', async ({
  stand,
  phoneOf,
}) => {
  const cars = [
    await stand.vehicleIn('in_route', { token: '1' }),
    await stand.vehicleIn('in_route', { token: '2' }),
  ];
  const page = await phoneOf(stand.driver);
  await expect(jobOf(page, '1')).toBeVisible();
  await goOffline(page);
  for (const { token } of cars) {
    await jobOf(page, token).getByRole('button', { name: 'Mark parked' }).click();
    await saveBay(page, 'B', `1${token}`);
    await expect(jobOf(page, token)).toBeHidden();
  }
  await dataOf(stand.move(cars[0], 'parked', { location: 'A', bay: '1' }));
  await dataOf(
    stand.move(cars[1], 'in_route', { driverId: (await stand.addPerson('driver', 'Eli Stone')).id }),
  );
  await openAttention(page, '2 need attention');

  await expect(refusedCard(page, '1')).toContainText('Vehicle was updated');
  await expect(refusedCard(page, '2')).toContainText(/Mark parked: B\/12.*No longer applies/);
  await button(page, 'Apply again').click();
  await expect.poll(() => stand.read(cars[0])).toMatchObject({ location: 'B', bay: '11' });

  await button(page, 'Discard').click();
  await button(sheetOf(page, 'Discard this step for token 2?'), 'Discard').click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
});

test('an assignment to a driver who has gone off duty takes another driver and replays the park', async ({
  stand,
  phoneOf,
}) => {
  const car = await stand.vehicleIn('claimed', { token: '5' });
  const eli = await stand.addPerson('driver', 'Eli Stone');
  const page = await phoneOf(stand.supervisor);
  await cardOf(page, '5').click();
  await button(page, 'Assign driver').click();
  const dev = page.getByRole('radio', { name: /Dev Patel/ });
  await expect(dev).toBeVisible();
  await page.context().setOffline(true);
  await dev.click();
  await button(page, 'Mark parked').click();
  await saveBay(page, 'B', '14');
  await dataOf(stand.manager.patch(`/drivers/${stand.driver.id}`, { onDuty: false }));
  await openAttention(page, '1 needs attention');

  await button(page, 'Pick a driver').click();
  await page.getByRole('radio', { name: /Eli Stone/ }).click();
  await expect.poll(() => stand.read(car)).toMatchObject({ state: 'parked', driverId: eli.id, bay: '14' });
});

test('signing out wipes the caches and keeps the queue, which a supervisor sends in its author’s name', async ({
  server,
  stand,
  phoneOf,
}) => {
  const car = await stand.vehicleIn('release_requested', { token: '9', minutesAgo: 130 });
  await stand.addPhoto(car);
  const page = await phoneOf(stand.supervisor);
  await expect.poll(() => storedFiles(page, 'thumbnails')).toHaveLength(1);
  await page.route('**/payments', (route) => route.abort());
  await page.goto(`/app/vehicle/${car.id}`);
  await payExactCash(page);

  await page.goto('/app/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Sign out/ })
    .click();
  await page.waitForURL('**/sign-in');
  await expect.poll(() => storedFiles(page, 'thumbnails')).toEqual([]);
  await page.unrouteAll();

  await signIn(page, server, stand.manager.email);
  await pickSite(page);
  await openAttention(page, '1 waiting from another user');
  await expect(page.getByText('Cash: ₹12.10')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Send in their name').click();
  await button(sheetOf(page, 'Send for Sam Okafor?'), 'Send').click();
  await expect
    .poll(() => stand.read(car))
    .toMatchObject({ state: 'handed_over', payments: [{ takenBy: stand.supervisor.id }] });
});
