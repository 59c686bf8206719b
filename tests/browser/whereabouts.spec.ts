import { expect, expectAccessible, test } from '../support/browser';
import { answerCamera, fieldOf } from '../support/claim';
import { dataOf } from '../support/client';
import { button, cardOf, jobOf, moreAction, saveBay, sheetOf, stageTab, timelineOf } from '../support/desk';
import { payExactCash } from '../support/offline';

const strip = (page, name) => page.getByRole('group', { name, exact: true });

test('a receipt has two exits, and a car still to fetch stays a job until it is at the desk', async ({
  stand,
  phoneOf,
}) => {
  for (const token of ['1', '2']) await stand.vehicleIn('release_requested', { token, minutesAgo: 40 });
  const [desk, floor] = [await phoneOf(stand.supervisor), await phoneOf(stand.driver)];
  await cardOf(desk, '1').click();
  await payExactCash(desk);
  await expectAccessible(desk);
  await button(desk, 'Car is here').click();
  await cardOf(desk, '2').click();
  await payExactCash(desk);
  await button(desk, 'Still to fetch').click();

  await expect(cardOf(desk)).toHaveAccessibleName(/^Token 2,.*Still to arrive/);
  await button(desk, 'New claim').click();
  await expect(fieldOf(desk, 'Token')).toHaveValue('3');
  await expect(jobOf(floor, '2')).toContainText(/Paid, guest waiting.*A\/7/);
  for (const name of ['Take job', 'Bring to desk', 'At desk']) await button(floor, name).click();
  await expect.poll(() => stand.board()).toEqual([]);
});

test('a fetcher goes off duty: the desk is told, and another driver takes the paid car', async ({
  stand,
  phoneOf,
}) => {
  const eli = await stand.addPerson('driver', 'Eli Stone');
  const car = await stand.vehicleIn('parked', { token: '4', minutesAgo: 40 });
  await dataOf(
    stand.payCash(await dataOf(stand.move(car, 'release_requested', { driverId: stand.driver.id }))),
  );
  const [desk, floor] = [await phoneOf(stand.supervisor), await phoneOf(eli)];
  await dataOf(stand.driver.patch(`/drivers/${stand.driver.id}`, { onDuty: false }));

  await expect(desk.getByText('The driver of token 4 has gone off duty')).toBeVisible();
  await expectAccessible(desk);
  await cardOf(strip(desk, 'Driver off duty'), '4').click();
  await expect(desk.getByText('Needs another driver')).toBeVisible();
  await expect(button(desk, 'Change driver')).toBeVisible();

  await button(jobOf(floor, '4'), 'Take job').click();
  await expect(floor.getByText('Token 4 is yours')).toBeVisible();
  expect(await stand.read(car)).toMatchObject({ driverId: eli.id });
  await expect(desk.getByText('Needs another driver')).toBeHidden();
});

test('a driver sees a job at their other site, and it counts when they go off duty', async ({
  stand,
  phoneOf,
}) => {
  const { site, service } = await stand.addSite('Tower B');
  const eli = await stand.addPerson('driver', 'Eli Stone', { siteIds: [stand.site.id, site.id] });
  const claim = stand.claimBody({ token: '8', siteId: site.id, serviceId: service.id, driverId: eli.id });
  await dataOf(stand.manager.post('/vehicles', claim));
  const floor = await phoneOf(eli);

  await expect(floor.getByText('You have 1 job at Tower B')).toBeVisible();
  await expect(floor.getByText('No jobs right now')).toBeHidden();
  await expectAccessible(floor);
  await floor.getByRole('switch', { name: 'On duty' }).click();
  await expect(sheetOf(floor, 'Go off duty?')).toContainText('1 job is still open');
  await button(floor, 'Cancel').click();
  await button(floor, 'Switch to Tower B').click();
  await expect(jobOf(floor, '8')).toBeVisible();
});

test('a driver who has the car when its release is cancelled is told, and parks it again', async ({
  stand,
  phoneOf,
}) => {
  const car = await stand.vehicleIn('parked', { token: '6' });
  await dataOf(stand.move(car, 'release_requested', { driverId: stand.driver.id }));
  const moving = await dataOf(stand.driver.post(`/vehicles/${car.id}/fetch`, { status: 'on_its_way' }));
  const floor = await phoneOf(stand.driver);
  await expect(jobOf(floor, '6')).toContainText('To fetch');
  await dataOf(stand.move(moving, 'parked'));

  await expect(jobOf(floor, '6')).toContainText(/New.*Release cancelled: park it/);
  await button(floor, 'Mark parked').click();
  await saveBay(floor, 'B', '3');
  await expect.poll(() => stand.read(car)).toMatchObject({ state: 'parked', location: 'B', bay: '3' });
});

test('a guest who has paid stays on, in the same bay', async ({ stand, phoneOf }) => {
  const car = await stand.vehicleIn('release_requested', { token: '7', minutesAgo: 40 });
  await dataOf(stand.payCash(car));
  const desk = await phoneOf(stand.supervisor);
  await cardOf(desk, '7').click();
  await moreAction(desk, 'Continue stay');
  await expectAccessible(desk);
  await button(desk, 'Put back on the board').click();

  await stageTab(desk, 'Parked', '1').click();
  await expect(cardOf(desk, '7')).toContainText('A/7');
  await cardOf(desk, '7').click();
  await expect(timelineOf(desk)).toHaveText([/^Continued from an earlier stay/]);
});

test('a scratch seen after paying gets a photo and a complaint, which reach Review and the custody report', async ({
  stand,
  phoneOf,
}) => {
  const car = await stand.vehicleIn('handed_over', { minutesAgo: 40 });
  const page = await phoneOf(stand.manager);
  await page.goto(`/app/vehicle/${car.id}/receipt`);
  await answerCamera(page, () => button(page, 'Add photo').click());
  await button(page, 'Record a complaint').click();
  await fieldOf(page, 'What does the guest say?').fill('Scratch on the <rear> door');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect
    .poll(async () => [(await stand.flagsOf(car)).length, (await stand.read(car)).photos.length])
    .toEqual([1, 1]);

  await page.goto('/app/review');
  await expect(strip(page, 'Complaint')).toContainText('Scratch on the <rear> door');
  await expectAccessible(page);
  await button(page, 'Open vehicle').click();
  await button(page, 'Custody report').click();
  const report = page.frameLocator('iframe');
  await expect(report.locator('tbody tr').last()).toContainText('Complaint: Scratch on the <rear> door');
  await expect(report.locator('figcaption')).toHaveText([/After handover · Mara Quinn/]);
});

test('a photo from hours after parking is captioned so, and a move names who drove', async ({
  server,
  stand,
  phoneOf,
}) => {
  server.clock.advanceMinutes(-300);
  const car = await stand.vehicleIn('parked', { token: '9' });
  server.clock.advanceMinutes(180);
  await stand.addPhoto(car, { stage: 'parking' });
  server.clock.reset();
  const desk = await phoneOf(stand.supervisor);
  await cardOf(desk, '9').click();
  await expect(desk.getByText('During the stay')).toBeVisible();

  await moreAction(desk, 'Move car');
  await desk.getByRole('radio', { name: 'Dev Patel' }).click();
  await expectAccessible(desk);
  await saveBay(desk, 'B', '2');
  await expect(timelineOf(desk).last()).toHaveText(/^Moved to B\/2, driven by Dev PatelSam Okafor/);
});
