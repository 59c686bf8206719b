import { expect, expectAccessible, test } from '../support/browser';
import { dataOf } from '../support/client';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function openSettings(phone) {
  const page = await phone;
  await button(page, 'Settings').click();
  return page;
}

test('theme, text size, motion and language apply at once and survive a reload', async ({
  phoneOf,
  stand,
}) => {
  const page = await openSettings(phoneOf(stand.supervisor));
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Largest' }).click();
  await page.getByRole('switch', { name: 'Reduce motion' }).press('Space');
  await page.getByRole('radio', { name: 'Español' }).click();

  async function expectApplied() {
    await expect(page.getByRole('heading', { name: 'Ajustes' })).toHaveCSS('font-size', '29px');
    await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(15, 23, 42)');
    await expect(page.getByRole('switch', { name: 'Reducir el movimiento' })).toBeChecked();
  }
  await expectApplied();
  await page.reload();
  await expectApplied();
});

test('the profile form marks a bad value, and loses nothing to Escape or a failed save', async ({
  phoneOf,
  stand,
}) => {
  const page = await openSettings(phoneOf(stand.supervisor));
  await button(page, 'Edit profile').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Samira Okafor');
  await page.getByRole('textbox', { name: 'Phone' }).fill('call me');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/^Enter a phone number/);

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep editing').click();

  await page.getByRole('textbox', { name: 'Phone' }).fill('+44 7700 900123');
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('No connection');
  await page.context().setOffline(false);
  await button(page, 'Save').click();
  await expect(page.getByText('Samira Okafor')).toBeVisible();
  expect((await dataOf(stand.supervisor.get('/users/me'))).user.name).toBe('Samira Okafor');
});

test('unsent work warns on signing out and holds up deleting the account', async ({ phoneOf, stand }) => {
  await stand.vehicleIn('claimed');
  const page = await phoneOf(stand.driver);
  await expect(page.getByRole('button', { name: 'Take job' })).toBeEnabled();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Take job' }).click();
  await openSettings(page);

  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText('1 change is not sent yet');
  await expect(button(page, 'Delete my account')).toHaveCount(0);
  await button(page, 'Cancel').click();

  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog', { name: '1 change is not sent yet' })).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(page).toHaveURL('/app/sign-in');
});

test('the last manager can delete their account only after appointing another', async ({
  phoneOf,
  stand,
}) => {
  const page = await openSettings(phoneOf(stand.manager, { viewport: { width: 320, height: 568 } }));
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toContainText('Appoint another manager first');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });

  const successor = await stand.addPerson('manager', 'Ines Duarte');
  await button(page, 'Delete my account').click();
  await expect(page).toHaveURL('/app/sign-in');
  const names = (await dataOf(successor.get('/users'))).map(({ name }) => name);
  expect(names.sort()).toEqual(['Dev Patel', 'Ines Duarte', 'Sam Okafor']);
});
