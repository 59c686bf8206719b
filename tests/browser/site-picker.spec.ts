import { expect, expectAccessible, pickSite, signIn, test } from '../support/browser';
import { dataOf } from '../support/client';
import { cardOf, summaryOf } from '../support/desk';

test('the chip in any header switches site, and the choice survives a reload', async ({ phoneOf, stand }) => {
  await stand.addSite('Quay Mall');
  await stand.vehicleIn('claimed', { token: '12' });
  const page = await phoneOf(stand.manager);
  await expect(page.getByRole('button', { name: /^Token 12,/ })).toBeVisible();

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Switch site: Tower A – Valet' }).click();
  await expect(page.getByRole('button', { name: 'Tower A – Valet', exact: true })).toHaveAttribute(
    'aria-current',
    'true',
  );
  await expectAccessible(page);
  await pickSite(page, 'Quay Mall – Valet');
  await expect(page.getByText('No vehicles on site')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Switch site: Quay Mall – Valet' })).toBeVisible();
});

test('a user with no site is told whom to ask, and follows the manager’s changes', async ({
  newPhone,
  server,
  stand,
}) => {
  const newcomer = await stand.addPerson('supervisor', 'Noor Haddad', { siteIds: [] });
  const assign = (siteIds) => dataOf(stand.manager.patch(`/users/${newcomer.id}`, { siteIds }));
  const page = await newPhone();
  await signIn(page, server, newcomer.email);
  await expect(page.getByText('Ask your manager to add you')).toBeVisible();

  await assign([stand.site.id]);
  await page.getByRole('button', { name: 'Check again' }).click();
  await pickSite(page);
  await page.getByRole('button', { name: 'History' }).click();
  await expect(page.getByText('No handovers yet')).toBeVisible();

  await assign([]);
  await expect(page.getByText('Ask your manager to add you')).toBeVisible();
});

test('the cars of a site that is taken away leave the phone', async ({ phoneOf, stand }) => {
  await stand.vehicleIn('parked', { token: '12' });
  const { site } = await stand.addSite('Quay Mall');
  const page = await phoneOf(stand.supervisor);
  await cardOf(page, '12').click();
  await expect(summaryOf(page, '12')).toBeVisible();
  const address = page.url();

  await dataOf(stand.manager.patch(`/users/${stand.supervisor.id}`, { siteIds: [site.id] }));
  await pickSite(page, 'Quay Mall – Valet');
  await expect(page.getByText('No vehicles on site')).toBeVisible();
  await page.goto(address);
  await expect(page.getByText('This vehicle is not available')).toBeVisible();
});
