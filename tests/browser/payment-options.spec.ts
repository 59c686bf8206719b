import { expect, expectAccessible, test } from '../support/browser';
import { fieldOf } from '../support/claim';
import { dataOf } from '../support/client';
import { button } from '../support/desk';

test('a manager switches on cards and rounding, and leaves a colleague’s change alone', async ({
  stand: { manager, site },
  phoneOf,
}) => {
  const page = await phoneOf(manager);
  await page.goto(`/app/admin/extras/${site.id}`);
  const link = page.getByRole('button', { name: /^Cards, tips and rounding/ });
  await expect(link).toContainText('All off');
  await link.click();
  await page.getByRole('switch', { name: /^Cards/ }).click();
  await fieldOf(page, 'Round cash to the nearest').fill('half');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter an amount, such as 15.00')).toBeVisible();
  await fieldOf(page, 'Round cash to the nearest').fill('0,50');
  await expectAccessible(page);

  await dataOf(manager.patch(`/sites/${site.id}`, { tipsEnabled: true }));
  await button(page, 'Save').click();
  await expect(link).toContainText('Cards · Tips · Cash rounding');
  expect(await dataOf(manager.get('/sites'))).toMatchObject([
    { cardsEnabled: true, tipsEnabled: true, cashRoundingMinor: 50 },
  ]);
});
