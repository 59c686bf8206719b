import { expect, expectAccessible, test } from '../support/browser';

test('a linked page opens as itself, and Back leads Home', async ({ phoneOf, stand }) => {
  const page = await phoneOf(stand.driver);
  await page.goto('/app/help');
  await expect(page.getByRole('heading', { name: 'Park a car' })).toBeVisible();
  await page.getByRole('radio', { name: 'Manager' }).click();
  await expect(page.getByRole('heading', { name: 'Set up a site' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No jobs right now')).toBeVisible();
});

test('a page that is not for this role, or does not exist, leads Home', async ({ phoneOf, stand }) => {
  const page = await phoneOf(stand.driver);
  for (const path of ['history', 'admin', 'sign-in']) {
    await page.goto(`/app/${path}`);
    await expect(page.getByText('No jobs right now')).toBeVisible();
  }

  await page.goto('/app/nowhere');
  await page.getByRole('button', { name: 'Home' }).click();
  await expect(page.getByText('No jobs right now')).toBeVisible();
});

test('preferences that cannot be read leave the defaults', async ({ newPhone }) => {
  const page = await newPhone();
  await page.goto('/app/');
  await page.evaluate(() => localStorage.setItem('keystand.preferences', '{"state":'));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`swiping a sheet down closes it, or brings it back if text would be lost (motion: ${reducedMotion})`, async ({
    phoneOf,
    stand,
  }) => {
    const page = await phoneOf(stand.driver, { reducedMotion });
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Edit profile' }).click();
    const title = page.getByRole('heading', { name: 'Edit profile' });
    const name = page.getByRole('textbox', { name: 'Name' });

    async function swipeDown() {
      await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
      await title.hover();
      const handle = (await title.boundingBox()).y - 18;
      await page.mouse.move(195, handle);
      await page.mouse.down();
      await page.mouse.move(195, 840, { steps: 8 });
      await page.mouse.up();
    }

    await name.fill('Devika Patel');
    await swipeDown();
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await expect(name).toHaveValue('Devika Patel');

    await name.fill('Dev Patel');
    await swipeDown();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
}

/** React logs the crash that it catches. Takes that one entry off the console, where any other still fails the test. */
const takeNextConsoleError = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const log = console.error;
        console.error = (error) => {
          console.error = log;
          resolve(String(error));
        };
      }),
  );

for (const wayOut of ['Retry', 'Restart the app']) {
  test(`after a crash, "${wayOut}" recovers and the queue is kept`, async ({ phoneOf, stand }) => {
    const vehicle = await stand.vehicleIn('claimed', { token: '12' });
    const page = await phoneOf(stand.supervisor);
    await page.route('**/transition', (route) => route.abort());
    await page.getByRole('button', { name: /^Token 12,/ }).click();
    await page.getByRole('button', { name: 'Assign driver' }).click();
    await page.getByRole('dialog').getByText('Dev Patel').click();
    await page.getByRole('button', { name: 'Back' }).click();

    const unrenderable = { success: true, data: { items: [{ handedOverAt: 'never' }], nextCursor: null } };
    await page.route('**/vehicles/history?*', (route) => route.fulfill({ json: unrenderable }), { times: 1 });
    const crash = takeNextConsoleError(page);
    await page.getByRole('button', { name: 'History' }).click();
    expect(await crash).toBe('RangeError: Invalid time value');
    await expect(page.getByText('Your work is safe.')).toBeVisible();
    await expectAccessible(page);

    await page.getByRole('button', { name: wayOut }).click();
    await expect(page.getByRole('button', { name: /1 pending/ })).toBeVisible();
    await page.unroute('**/transition');
    await page.reload();
    await expect.poll(async () => (await stand.read(vehicle)).state).toBe('in_route');
  });
}
