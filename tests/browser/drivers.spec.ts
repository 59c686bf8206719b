import { expect, expectAccessible, pickSite, signIn, test } from '../support/browser';
import { dataOf } from '../support/client';
import { button, cardOf, jobOf, saveBay, sheetOf, stageTab, summaryOf } from '../support/desk';

const toggle = (page, name) => page.getByRole('switch', { name, exact: true });

test('acceptance check 5: only an available driver is listed in Assign driver', async ({
  stand,
  phoneOf,
}) => {
  await stand.addPerson('driver', 'Dara Moss', { available: false });
  await stand.vehicleIn('claimed', { token: '12' });
  const desk = await phoneOf(stand.supervisor);
  const listed = sheetOf(desk, 'Assign driver').getByRole('radio');

  await cardOf(desk, '12').click();
  await button(desk, 'Assign driver').click();
  await expect(listed).toHaveText([/Dev Patel/]);

  await button(desk, 'Close').click();
  await button(desk, 'Back').click();
  await button(desk, 'Drivers').click();
  await toggle(desk, 'Available: Dara Moss').click();
  await button(desk, 'Back').click();

  await cardOf(desk, '12').click();
  await button(desk, 'Assign driver').click();
  await expect(listed).toHaveText([/Dara Moss/, /Dev Patel/]);
});

for (const streamBlocked of [false, true]) {
  test(`acceptance check 6: a car parked at B/14 reaches the desk ${streamBlocked ? 'with the stream blocked' : 'live'}`, async ({
    stand,
    server,
    newPhone,
    phoneOf,
  }) => {
    await stand.vehicleIn('in_route', { token: '12' });
    const desk = await newPhone();
    if (streamBlocked) await desk.route('**/sites/*/events', (route) => route.abort());
    await desk.clock.install();
    await signIn(desk, server, stand.supervisor.email);
    await pickSite(desk);
    await stageTab(desk, 'Parked', 0).click();
    const driver = await phoneOf(stand.driver);

    // The desk's clock stands still but for the five seconds allowed, so a slow machine changes nothing.
    await desk.clock.pauseAt((await desk.evaluate(() => Date.now())) + 3000);
    await button(jobOf(driver, '12'), 'Mark parked').click();
    const saved = driver.waitForResponse('**/transition');
    await saveBay(driver, 'B', '14');
    await saved;
    await desk.clock.runFor(4000);

    // The last second passes a frame at a time, since the reply that is shown arrives in real time.
    await expect(async () => {
      await desk.clock.runFor(20);
      expect(await stageTab(desk, 'Parked', 1).isVisible()).toBe(true);
    }).toPass({ intervals: [300], timeout: 15_000 });
    await desk.clock.resume();
    await expect(cardOf(desk, '12')).toHaveAccessibleName(/Parked, B\/14/);
    await expect(cardOf(desk, '12')).toContainText('B/14');
    await expect(driver.getByText('No jobs right now')).toBeVisible();
  });
}

test('a driver takes an unassigned job, but only while available', async ({ stand, phoneOf }) => {
  const claimed = await stand.vehicleIn('claimed', { token: '1' });
  const released = await stand.vehicleIn('release_requested', { token: '2' });
  const driver = await phoneOf(stand.driver);

  await toggle(driver, 'Available').click();
  await expect(driver.getByText('Turn on Available to be given jobs.')).toBeVisible();
  await expect(button(jobOf(driver, '1'), 'Take job')).toBeDisabled();
  await toggle(driver, 'Available').click();

  await button(jobOf(driver, '1'), 'Take job').click();
  await expect(button(jobOf(driver, '1'), 'Mark parked')).toBeEnabled();
  await expectAccessible(driver);
  await button(jobOf(driver, '2'), 'Take job').click();
  await button(jobOf(driver, '2'), 'Bring to desk').dblclick({ delay: 50 });

  await expect(button(jobOf(driver, '2'), 'At desk')).toBeEnabled();
  await expect(driver.getByText('New', { exact: true })).toHaveCount(0);
  const driverId = stand.driver.id;
  await expect.poll(() => stand.read(claimed)).toMatchObject({ state: 'in_route', driverId });
  await expect.poll(() => stand.read(released)).toMatchObject({ fetchStatus: 'on_its_way', driverId });
});

test('taps that come before the first is stored count once for each car', async ({ stand, phoneOf }) => {
  await stand.vehicleIn('claimed', { token: '1', minutesAgo: 1 });
  await stand.vehicleIn('claimed', { token: '2' });
  const driver = await phoneOf(stand.driver);
  await expect(button(driver, 'Take job')).toHaveCount(2);

  await button(driver, 'Take job').evaluateAll((jobs) => [...jobs, ...jobs].forEach((job) => job.click()));

  await expect(driver.getByRole('status')).toContainText(/Token [12] is yours/);
  const taken = { state: 'in_route', version: 2 };
  await expect.poll(() => stand.board()).toMatchObject([taken, taken]);
});

test('going off duty with a job warns, and the job stays until the desk reassigns it', async ({
  stand,
  phoneOf,
}) => {
  await stand.addPerson('driver', 'Dara Moss');
  await stand.vehicleIn('in_route', { token: '12' });
  const [desk, driver] = await Promise.all([phoneOf(stand.supervisor), phoneOf(stand.driver)]);
  const row = (name) => desk.getByRole('group', { name });
  await button(desk, 'Drivers').click();

  await toggle(desk, 'On duty: Dev Patel').click();
  await expect(sheetOf(desk, 'Take Dev Patel off duty?')).toContainText('1 job is still open');
  await button(desk, 'Cancel').click();
  await expect(desk.getByText('2 on duty · 2 available')).toBeVisible();

  await toggle(driver, 'On duty').click();
  await button(sheetOf(driver, 'Go off duty?'), 'Go off duty').click();
  await expect(row('Dev Patel')).toContainText('Off duty · 1 job');
  await expect(toggle(desk, 'On duty: Dev Patel')).not.toBeChecked();
  await expect(jobOf(driver, '12')).toBeVisible();
  await expectAccessible(desk);

  await button(desk, 'Reassign token 12').click();
  await desk.getByRole('radio', { name: 'Dara Moss' }).click();
  await expect(cardOf(row('Dara Moss'), '12')).toBeVisible();
  await expect(jobOf(driver, '12')).toBeHidden();

  await toggle(desk, 'On duty: Dev Patel').click();
  await expect(toggle(driver, 'On duty')).toBeChecked();
});

test('a car that is paid for on its way stays in sight until it is at the desk', async ({
  stand,
  phoneOf,
}) => {
  const parked = await stand.vehicleIn('parked', { token: '12', minutesAgo: 130 });
  const released = await dataOf(stand.move(parked, 'release_requested', { driverId: stand.driver.id }));
  const [desk, driver] = await Promise.all([phoneOf(stand.supervisor), phoneOf(stand.driver)]);
  const paidRow = cardOf(desk, '12').filter({ hasText: 'Paid' });

  await dataOf(stand.payCash(released));
  await expect(paidRow).toBeVisible();
  await expect(stageTab(desk, 'Release requested', 0)).toHaveAccessibleName(/1 still to arrive/);
  await expect(jobOf(driver, '12')).toContainText('Paid, guest waiting');
  await expectAccessible(desk);

  await button(desk, 'History').click();
  await expect(cardOf(desk, '12')).toHaveText(/12\.10 Cash.*Still to arrive/);
  await button(desk, 'Back').click();
  await expect(paidRow).toBeVisible();

  await button(driver, 'Bring to desk').click();
  await button(driver, 'At desk').click();
  await expect(paidRow).toBeHidden();
  await expect(driver.getByText('No jobs right now')).toBeVisible();
});

test('a job whose driver is taken off the site is marked until it has another', async ({
  stand,
  phoneOf,
}) => {
  await stand.addPerson('driver', 'Dara Moss');
  await stand.vehicleIn('in_route', { token: '12' });
  const desk = await phoneOf(stand.supervisor);
  await expect(cardOf(desk, '12')).toContainText('Dev Patel');
  await expect(cardOf(desk, '12')).not.toContainText('Needs another driver');

  await dataOf(stand.manager.patch(`/users/${stand.driver.id}`, { siteIds: [] }));
  await cardOf(desk, '12').filter({ hasText: 'Needs another driver' }).click();
  await button(desk, 'Change driver').click();
  await desk.getByRole('radio', { name: 'Dara Moss' }).click();
  await expect(summaryOf(desk, '12')).toContainText('Dara Moss');
  await expect(summaryOf(desk, '12')).not.toContainText('Needs another driver');
});

test('a site with no drivers says so, and Assign driver leads there', async ({ stand, phoneOf }) => {
  await dataOf(stand.manager.delete(`/users/${stand.driver.id}`));
  await stand.vehicleIn('claimed', { token: '12' });
  const desk = await phoneOf(stand.supervisor);

  await cardOf(desk, '12').click();
  await button(desk, 'Assign driver').click();
  await expect(desk.getByText('No driver is on duty and available')).toBeVisible();
  await button(desk, 'Open Drivers').click();
  await expect(desk.getByText('No drivers at this site')).toBeVisible();
});
