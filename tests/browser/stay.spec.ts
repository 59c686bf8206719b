import { expect, expectAccessible, test } from '../support/browser';
import { claimCar, fieldOf } from '../support/claim';
import { button, cardOf, jobOf, saveBay, stageTab, summaryOf, timelineOf } from '../support/desk';

test('a supervisor and a driver take a car from drop-off to handover', async ({ stand, server, phoneOf }) => {
  await stand.vehicleIn('parked');
  const [desk, driver] = await Promise.all([phoneOf(stand.supervisor), phoneOf(stand.driver)]);
  const summary = summaryOf(desk, '12');
  const job = jobOf(driver, '12');
  await expect(driver.getByText('No jobs right now')).toBeVisible();
  let vibrations = 0;
  await driver.exposeFunction('vibrated', () => vibrations++);
  await driver.evaluate('navigator.vibrate = () => Boolean(vibrated()); undefined');

  await test.step('the desk claims it and assigns the driver', async () => {
    await claimCar(desk, { token: '12' });
    await expect(stageTab(desk, 'Claimed', 1)).toHaveAttribute('aria-selected', 'true');
    await cardOf(desk, '12').click();
    await button(desk, 'Assign driver').click();
    await desk.getByRole('radio', { name: 'Dev Patel' }).click();
  });

  await test.step('the driver is alerted, and parks it', async () => {
    await expect(job.getByText('New', { exact: true })).toBeVisible();
    await expect.poll(() => vibrations).toBe(1);
    await button(job, 'Mark parked').click();
    await saveBay(driver, 'B', '14');
    await expect(summary).toHaveText(/Parked.*B\/14/);
  });

  await test.step('two hours later the desk calls for it, and the driver brings it', async () => {
    server.clock.advanceMinutes(130);
    await desk.reload();
    await button(desk, 'Request release').click();
    await desk.getByRole('radio', { name: 'Dev Patel' }).click();
    await expect(job).toHaveText(/To fetch.*New.*B\/14/);
    await button(job, 'Bring to desk').click();
    await expect(summary).toContainText('On its way');
    await button(job, 'At desk').click();
    await expect(summary).toContainText('At desk');
  });

  await test.step('the desk takes cash, which hands it over', async () => {
    await button(desk, 'Collect payment').click();
    await button(desk, 'Cash').click();
    await fieldOf(desk, 'Amount received').fill('15');
    await button(desk, 'Confirm cash').click();
    await button(desk, 'Done').click();
    await expect(driver.getByText('No jobs right now')).toBeVisible();
  });

  await test.step('History shows the whole stay, read-only', async () => {
    await button(desk, 'History').click();
    await expect(cardOf(desk, '12')).toHaveText(/Ann Lee.*12\.10 Cash/);
    await cardOf(desk, '12').click();
    await expect(timelineOf(desk)).toHaveText([
      /^Claimed.*Sam Okafor/,
      /^Given to Dev Patel to park.*Sam Okafor/,
      /^Parked at B\/14.*Dev Patel/,
      /^Release requested, Dev Patel to fetch.*Sam Okafor/,
      /^On its way to the desk.*Dev Patel/,
      /^Arrived at the desk.*Dev Patel/,
      /^Handed over: ₹12\.10 paid in cash.*Sam Okafor/,
    ]);
    await expect(button(desk, 'Receipt')).toBeVisible();
    await expect(desk.getByRole('button', { name: /Correct details|payment/ })).toHaveCount(0);
    await expectAccessible(desk);
  });
});
