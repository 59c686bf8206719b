import { expect } from '@playwright/test';
import { button } from './desk';
import { makePhoto } from './photos';

export const fieldOf = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** Answers the camera that `open` launches, which in a browser is a file chooser. */
export async function answerCamera(page, open, buffer = undefined) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
  await chooser.setFiles({ name: 'car.jpg', mimeType: 'image/jpeg', buffer: buffer ?? (await makePhoto()) });
}

/** Answers the camera that New claim opens by itself. */
export async function photograph(page, buffer = undefined) {
  const file = { name: 'car.jpg', mimeType: 'image/jpeg', buffer: buffer ?? (await makePhoto()) };
  await page.locator('input[capture]').last().setInputFiles(file);
}

/** Fills in a New claim that has just opened, for a visitor, photo included, and leaves saving to the caller. */
export async function fillClaim(page, { token = '12', plate = 'KA 05 MX 42', name = 'Ann Lee' } = {}) {
  await photograph(page);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await fieldOf(page, 'Token').fill(token);
  await fieldOf(page, 'Plate').fill(plate);
  await fieldOf(page, 'Name').fill(name);
}

/** From Home through New claim and back to Home. */
export async function claimCar(page, fields = {}) {
  await button(page, 'New claim').click();
  await fillClaim(page, fields);
  await button(page, 'Save').click();
  await page.waitForURL(/\/app\/?$/);
}
