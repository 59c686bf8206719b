import { expect, expectAccessible, pickSite, signIn, test } from '../support/browser';
import { claimCar, fieldOf } from '../support/claim';
import { dataOf } from '../support/client';
import { button, cardOf, jobOf, moreAction, saveBay, sheetOf, timelineOf } from '../support/desk';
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
  await goOnline(page);
  await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('MX 42');
  await expect(cardOf(page, '12')).toContainText('Needs a new token');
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

test('a bay parked in with no signal reaches the desk and the driver who was given the car', async ({
  stand,
  phoneOf,
}) => {
  const car = await stand.vehicleIn('in_route', { token: '2' });
  const eli = await stand.addPerson('driver', 'Eli Stone');
  const [dev, other, desk] = [
    await phoneOf(stand.driver),
    await phoneOf(eli),
    await phoneOf(stand.supervisor),
  ];
  await expect(jobOf(dev, '2')).toBeVisible();
  await goOffline(dev);
  await dataOf(stand.move(car, 'in_route', { driverId: eli.id }));
  await expect(jobOf(other, '2')).toBeVisible();
  await button(dev, 'Mark parked').click();
  await saveBay(dev, 'B', '12');
  await goOnline(dev);

  await expect(jobOf(other, '2')).toContainText('Left at B/12');
  await expectAccessible(other);
  await cardOf(desk.getByRole('group', { name: 'Place to confirm' }), '2').click();
  await expect(desk.getByText(/^By Dev Patel at/)).toBeVisible();
  await expectAccessible(desk);
  await button(other, 'Accept').click();
  await expect(timelineOf(desk).last()).toContainText('Confirmed: Left at B/12, driven by Dev Patel');
  expect(await stand.read(car)).toMatchObject({ state: 'parked', bay: '12', driverId: stand.driver.id });
  await expect(banner(dev)).toBeHidden();
});

test('a correction that lost a race shows who changed what, and is applied again beside it', async ({
  stand,
  phoneOf,
}) => {
  const car = await stand.vehicleIn('parked', { token: '5', plate: 'AB 12' });
  const page = await phoneOf(stand.supervisor);
  await cardOf(page, '5').click();
  await moreAction(page, 'Correct details');
  await fieldOf(page, 'Key hook').fill('H4');
  await goOffline(page);
  const theirs = { plate: 'AB 21', visitorName: 'Ann Leigh' };
  await dataOf(
    stand.manager.patch(`/vehicles/${car.id}/details`, { ...theirs, expectedVersion: car.version }),
  );
  await button(page, 'Save details').click();
  await openAttention(page, '1 needs attention');

  await expect(refusedCard(page, '5')).toContainText(
    /Vehicle was updated.*Corrected: plate \(was AB 12\), name.*Mara Quinn.*Correct details: H4/,
  );
  await expectAccessible(page);
  await button(page, 'Apply again').click();
  await expect.poll(() => stand.read(car)).toMatchObject({ ...theirs, keyHook: 'H4' });
});

test('an assignment to a driver who had gone off duty takes another driver', async ({
  server,
  stand,
  phoneOf,
}) => {
  const car = await stand.vehicleIn('claimed', { token: '5' });
  const eli = await stand.addPerson('driver', 'Eli Stone');
  const page = await phoneOf(stand.supervisor);
  await cardOf(page, '5').click();
  await expect(timelineOf(page)).toHaveCount(1);
  await goOffline(page);
  server.clock.advanceMinutes(-1);
  await dataOf(stand.manager.patch(`/drivers/${stand.driver.id}`, { onDuty: false }));
  server.clock.advanceMinutes(1);
  await button(page, 'Assign driver').click();
  await page.getByRole('radio', { name: /Dev Patel/ }).click();
  await openAttention(page, '1 needs attention');

  await button(page, 'Pick a driver').click();
  await page.getByRole('radio', { name: /Eli Stone/ }).click();
  await expect.poll(() => stand.read(car)).toMatchObject({ state: 'in_route', driverId: eli.id });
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
