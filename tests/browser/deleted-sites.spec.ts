import { booksOf } from '../support/books';
import { expect, expectAccessible, test } from '../support/browser';
import { fieldOf } from '../support/claim';
import { dataOf } from '../support/client';
import { button } from '../support/desk';
import { figure } from '../support/payment-screen';

for (const kind of ['site', 'service']) {
  test(`after the only ${kind} is deleted, a manager refunds, counts the drawer and reads the report`, async ({
    server,
    stand,
    phoneOf,
  }) => {
    await booksOf(server, stand);
    const { plate } = await stand.vehicleIn('handed_over', { minutesAgo: 130 });
    const page = await phoneOf(stand.manager);
    await dataOf(stand.manager.delete(`/${kind}s/${stand[kind].id}`));
    await expect(button(page, 'History of Tower A')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'History of Tower A').click();
    await page.getByText(plate).click();
    await button(page, 'Receipt').click();
    await button(page, 'Refund').click();
    await fieldOf(page, 'Amount').fill('3.30');
    await fieldOf(page, 'Note').fill('Agreed with the guest');
    await page.getByLabel('Manager PIN').fill('2468');
    await button(page, 'Approve refund').click();
    await expect(figure(page, 'Refunded in cash')).toContainText('₹3.30');

    await page.goto('/app');
    await button(page, 'Cash-up of Tower A').click();
    await page.getByRole('button', { name: /Sam Okafor.*Since/ }).click();
    await fieldOf(page, 'Float').fill('0');
    await fieldOf(page, 'Cash counted').fill('12.10');
    for (const name of ['Close drawer', 'Yes, close it']) await button(page, name).click();
    await expect(page.getByRole('heading', { name: 'Balanced' })).toBeVisible();

    await button(page, 'Switch site: Tower A').click();
    await button(page, 'Reports of Tower A').click();
    await expect(figure(page, 'Takings')).toContainText('₹12.10');
  });
}

test('with one site left, Reports still offers the takings of a deleted one', async ({ stand, phoneOf }) => {
  const { site, service } = await stand.addSite('Mall');
  await dataOf(stand.manager.patch(`/users/${stand.supervisor.id}`, { siteIds: [site.id] }));
  await dataOf(stand.manager.patch(`/users/${stand.driver.id}`, { siteIds: [site.id] }));
  await stand.vehicleIn('handed_over', { minutesAgo: 130, siteId: site.id, serviceId: service.id });
  await dataOf(stand.manager.delete(`/sites/${site.id}`));
  const page = await phoneOf(stand.manager);
  await page.goto('/app/reports');
  await page.getByRole('radio', { name: 'All sites' }).click();
  await expect(figure(page, 'Mall')).toContainText('₹12.10');
});
