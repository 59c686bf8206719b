import { entry } from '../support/admin';
import { expect, test } from '../support/browser';
import { addTenant } from '../support/tenants';

const laptop = { viewport: { width: 1280, height: 800 } };

test('all of Admin is in sight on a laptop', async ({ stand, phoneOf }) => {
  await addTenant(stand);
  const page = await phoneOf(stand.manager, laptop);

  await page.goto('/app/admin');
  for (const lastOfGroup of ['Extras', 'Month end', 'Bank statement', 'Erase a guest'])
    await expect(entry(page, lastOfGroup)).toBeInViewport({ ratio: 1 });
});

test('a report of all sites ranks them in a row of their own', async ({ stand, phoneOf }) => {
  await stand.addSite('Tower B');
  await stand.vehicleIn('handed_over', { minutesAgo: 130 });
  const page = await phoneOf(stand.manager, laptop);

  await page.goto('/app/reports');
  await page.getByRole('radio', { name: 'All sites' }).click();
  const { width } = await page.getByRole('region', { name: 'By site' }).boundingBox();
  expect(width).toBeGreaterThan(laptop.viewport.width / 2);
});
