import { entry, fillIn, openAdmin } from '../support/admin';
import { expect, test } from '../support/browser';
import { fieldOf } from '../support/claim';
import { button } from '../support/desk';
import { setPassPrice } from '../support/passes';

/** Types a date over the one that is there, a key at a time, month first. */
async function typeDate(field, digits) {
  await field.focus();
  await field.pressSequentially(digits);
}

test('Back, Save and Discard give the focus back to what opened the screen', async ({
  server,
  newPhone,
  stand,
}) => {
  const page = await openAdmin({ server, newPhone }, stand.manager);
  await entry(page, 'Sites').press('Enter');
  await expect(entry(page, 'Tower A')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Back')).toBeFocused();

  await entry(page, 'Tower A').press('Enter');
  await fillIn(page, { 'Zone 2': 'C' });
  await button(page, 'Save').press('Enter');
  await expect(fieldOf(page, 'Zone 2')).toBeHidden();
  await expect(entry(page, 'Tower A')).toBeFocused();

  await page.keyboard.press('Enter');
  await fillIn(page, { 'Zone 2': 'D' });
  await button(page, 'Back').press('Enter');
  await button(page.getByRole('dialog'), 'Discard').press('Enter');
  await expect(fieldOf(page, 'Zone 2')).toBeHidden();
  await expect(entry(page, 'Tower A')).toBeFocused();

  await button(page, 'Back').press('Enter');
  await expect(entry(page, 'Sites')).toBeFocused();
});

test('a Save or a Delete that is refused keeps the focus', async ({ server, newPhone, stand }) => {
  await stand.vehicleIn('parked');
  const page = await openAdmin({ server, newPhone }, stand.manager, 'Sites');
  await entry(page, 'Tower A').click();
  await fillIn(page, { 'Zone 1': 'C' });
  await button(page, 'Save').press('Enter');
  await expect(page.getByRole('alert')).toContainText('another zone');
  await expect(button(page, 'Save')).toBeFocused();

  await entry(page, 'Delete site').press('Enter');
  await button(page.getByRole('dialog'), 'Delete').press('Enter');
  await expect(page.getByRole('alert')).toContainText('every vehicle has left');
  await expect(entry(page, 'Delete site')).toBeFocused();
});

test('typing History’s To date leaves From alone', async ({ phoneOf, stand }) => {
  const page = await phoneOf(stand.supervisor);
  await page.setViewportSize({ width: 1280, height: 800 });
  await button(page, 'History').click();
  await button(page, 'Filters').click();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  const [from, to] = ['From', 'To'].map((label) => sheet.getByLabel(label, { exact: true }));
  await from.fill('2026-11-15');
  await to.fill('2026-11-20');
  await typeDate(to, '12252026');
  await expect(to).toHaveValue('2026-12-25');
  await expect(from).toHaveValue('2026-11-15');

  await to.fill('2026-11-01');
  await expect(sheet.getByRole('alert')).toBeVisible();
  await expect(button(sheet, 'Show results')).toBeDisabled();
  const asked = page.waitForRequest(/from=2026-10-05&to=2026-11-01/);
  await typeDate(from, '10052026');
  await asked;
  await expect(button(sheet, 'Show results')).toBeEnabled();
});

test('typing a pass’s first day leaves the last day that was chosen', async ({ phoneOf, stand }) => {
  await setPassPrice(stand);
  const page = await phoneOf(stand.manager);
  await page.goto('/app/passes/new');
  await page.getByLabel('First day').fill('2090-02-25');
  await page.getByLabel('Last day').fill('2090-05-20');
  // On its way it is 25 May.
  await typeDate(page.getByLabel('First day'), '0510');
  await expect(page.getByLabel('First day')).toHaveValue('2090-05-10');
  await expect(page.getByLabel('Last day')).toHaveValue('2090-05-20');
});
