import { expect, test } from '../support/browser';
import { button, cardOf, sheetOf } from '../support/desk';

test('a sheet keeps the keyboard inside it, and gives it back to its opener', async ({ stand, phoneOf }) => {
  const page = await phoneOf(stand.supervisor);
  await button(page, 'More').press('Enter');
  const sheet = sheetOf(page, 'More');
  await expect(sheet).toBeFocused();

  await page.keyboard.press('Tab');
  await expect(button(sheet, 'Close')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(sheet.getByRole('button', { name: /^Help/ })).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(sheet, 'Close')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(button(page, 'More')).toBeFocused();
});

test('a swipe asks about typed text, and Escape closes only that question', async ({ stand, phoneOf }) => {
  await stand.vehicleIn('in_route', { token: '7' });
  const page = await phoneOf(stand.supervisor);
  await cardOf(page, '7').click();
  await button(page, 'Mark parked').click();
  const sheet = sheetOf(page, 'Mark parked');
  const bay = sheet.getByRole('textbox', { name: 'Bay' });
  await sheet.getByRole('radio', { name: 'B', exact: true }).click();
  await page.keyboard.type('14');
  await expect(bay).toHaveValue('14');

  const title = await sheet.getByRole('heading').boundingBox();
  await page.mouse.move(195, title.y - 20);
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 10 });
  await page.mouse.up();
  await expect(sheetOf(page, 'Discard changes?')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(sheetOf(page, 'Discard changes?')).toBeHidden();
  await expect(bay).toHaveValue('14');
  await expect(button(sheet, 'Save bay')).toBeInViewport({ ratio: 1 });
});
