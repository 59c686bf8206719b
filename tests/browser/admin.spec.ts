import { randomUUID } from 'node:crypto';
import { createOrganisation } from '../../apps/api/src/modules/organisations/organisations.service';
import { standardTariff } from '../../dev/demo/tariff';
import { entry, fillIn, openAdmin, pickBySearch, typedTariff } from '../support/admin';
import { expect, expectAccessible, signIn, test } from '../support/browser';
import { fieldOf } from '../support/claim';
import { dataOf } from '../support/client';
import { button } from '../support/desk';

async function remove(page, label) {
  await button(page, label).click();
  await button(page.getByRole('dialog'), 'Delete').click();
}

test('acceptance check 1: a new manager’s site, service and tariff appear in the Site picker', async ({
  server,
  newPhone,
}) => {
  const email = `${randomUUID()}@example.com`;
  const organisation = { name: 'Quay Holdings', currency: 'EUR', taxId: null, language: 'en' };
  await createOrganisation(server.context, organisation, { name: 'Mara Quinn', email });
  const page = await newPhone();
  await signIn(page, server, email);

  await button(page, 'Add your first site').click();
  await fillIn(page, { 'Site name': 'Tower A', 'Zone 1': 'A', 'Zone 2': 'B' });
  await pickBySearch(page, 'Time zone', 'madrid');
  await expectAccessible(page);
  await button(page, 'Continue').click();

  await expect(page.getByRole('progressbar', { name: 'Step 2 of 4' })).toBeVisible();
  await page.goto('/app/admin');
  await button(page, 'Continue setup').click();
  await fillIn(page, typedTariff);
  await button(page, 'Continue').click();
  await fillIn(page, { 'Service name': 'Valet' });
  await button(page, 'Continue').click();
  await button(page, 'Skip for now').click();
  await expect(button(page, 'Claim the first vehicle')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Choose a site').click();
  await button(page, 'Tower A – Valet').click();
  await expect(page.getByText('No vehicles on site')).toBeVisible();
});

test('sites: zones are edited, refusals give their reason, and an idle site is deleted', async ({
  server,
  newPhone,
  stand,
}) => {
  await stand.addSite('Annexe');
  await stand.vehicleIn('parked', { token: '12' });
  const page = await openAdmin({ server, newPhone }, stand.manager);
  await expectAccessible(page);
  await entry(page, 'Sites').click();
  await entry(page, 'Tower A').click();

  await remove(page, 'Delete site');
  await expect(page.getByRole('alert')).toContainText('a vehicle on site (token 12). Delete the site once');
  await button(page, 'Remove zone 1').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('(token 12). Move its vehicles to another zone first');
  await button(page, 'Add zone').click();
  await fillIn(page, { 'Zone 2': 'b' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('A zone is listed twice');
  await expectAccessible(page);

  await fillIn(page, { 'Zone 1': 'Roof', 'Zone 2': 'A' });
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, 'Add zone').click();
  await page.getByRole('switch', { name: 'Taking vehicles' }).click();
  await button(page, 'Save').click();
  await expect(entry(page, 'Tower A')).toContainText('Closed');
  await expectAccessible(page);

  await entry(page, 'Annexe').click();
  await remove(page, 'Delete site');
  await expect(entry(page, '(Tower A|Annexe)')).toHaveText([/Tower A/]);
  expect(await dataOf(stand.manager.get('/sites'))).toMatchObject([{ zones: ['Roof', 'A'], active: false }]);
});

test('tariffs and services: prices are read as typed, previewed, and put to use', async ({
  server,
  newPhone,
  stand,
}) => {
  const page = await openAdmin({ server, newPhone }, stand.manager, 'Tariffs');
  await button(page, 'Add tariff').click();
  await fillIn(page, { ...typedTariff, 'Daily cap': '1,500', 'Tax rate': '31' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/could mean 1500 or 1.50/, 'Must be 30 or less']);
  await fillIn(page, typedTariff);
  await expect(page.getByRole('group', { name: '5 min' })).toContainText('Free');
  await expect(page.getByRole('group', { name: '2 h 10 min' })).toContainText('₹12.10');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(entry(page, 'Day rate')).toContainText('₹5.00, then ₹3.00 an hour');

  await entry(page, 'Standard').click();
  await remove(page, 'Delete tariff');
  await expect(page.getByRole('alert')).toContainText('A service still uses this tariff: Tower A – Valet');

  await page.goto('/app/admin/services');
  await button(page, 'Add service').click();
  await fillIn(page, { 'Service name': 'Staff valet' });
  await entry(page, 'Tariff:').click();
  await page.getByRole('radio', { name: 'Day rate' }).click();
  await page.getByRole('checkbox', { name: 'Visitors' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await entry(page, 'Tower A – Valet').click();
  await remove(page, 'Delete service');
  await expect(entry(page, 'Tower A – ')).toHaveText([/Staff valet/]);

  await page.goto('/app/admin/tariffs');
  await entry(page, 'Standard').click();
  await remove(page, 'Delete tariff');
  await entry(page, 'Day rate').click();
  await fillIn(page, { 'Tax rate': '7,125' });
  await button(page, 'Save').click();
  await expect(entry(page, '(Day rate|Standard)')).toHaveText([/Day rate/]);
  const [{ services }] = await dataOf(stand.manager.get('/sites'));
  expect(services).toMatchObject([
    { name: 'Staff valet', customerTypes: ['employee'], tariff: { ...standardTariff, taxRatePct: 7.125 } },
  ]);
});

test('users: a new one is invited by e-mail, then edited and deleted', async ({
  server,
  newPhone,
  stand,
}) => {
  const email = `${randomUUID()}@example.com`;
  const page = await openAdmin({ server, newPhone }, stand.manager, 'Users');
  await button(page, 'Add user').click();
  await fillIn(page, { Name: 'Noor Haddad', 'E-mail': stand.driver.email.toUpperCase() });
  await button(page, 'Send invitation').click();
  await expect(page.getByRole('alert')).toHaveText('That e-mail address already has an account');
  await expectAccessible(page);

  const invitation = server.mailbox.next(email);
  await fillIn(page, { 'E-mail': email });
  await button(page, 'Send invitation').click();
  expect((await invitation).text).toContain('Harbour Estates');
  await expect(entry(page, 'Noor Haddad')).toContainText('Driver · Tower A');

  await entry(page, 'Noor Haddad').click();
  await page.getByRole('radio', { name: 'Supervisor' }).click();
  await page.getByRole('checkbox', { name: 'Tower A' }).click();
  await button(page, 'Save').click();
  await expect(entry(page, 'Noor Haddad')).toHaveText(/No site · Supervisor/);
  await expectAccessible(page);

  await entry(page, 'Noor Haddad').click();
  await remove(page, 'Delete user');
  await entry(page, 'Mara Quinn').click();
  await page.getByRole('radio', { name: 'Driver' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Appoint another manager first');
  expect(await dataOf(stand.manager.get('/users'))).toHaveLength(3);
});

test('the organisation’s details change, its currency only before the first claim', async ({
  server,
  newPhone,
  stand,
}) => {
  const page = await openAdmin({ server, newPhone }, stand.manager, 'Organisation');
  await fillIn(page, { 'Organisation name': 'Quay Holdings', 'Tax id': 'GB 99' });
  await pickBySearch(page, 'Currency', 'japan');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await entry(page, 'Organisation').click();
  await stand.vehicleIn('claimed');
  await pickBySearch(page, 'Currency', 'kuwait');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('The currency cannot change after the first claim');
  const { organisation } = await dataOf(stand.manager.get('/users/me'));
  expect(organisation).toMatchObject({ name: 'Quay Holdings', taxId: 'GB 99', currency: 'JPY' });
});

test('the PIN that a manager sets approves a skip', async ({ server, newPhone, stand }) => {
  const page = await openAdmin({ server, newPhone }, stand.manager, 'My PIN');
  await fillIn(page, { 'New PIN': '4821', 'Repeat the PIN': '4812' });
  await button(page, 'Set PIN').click();
  await expect(page.getByRole('alert')).toHaveText('The two PINs differ');
  await expectAccessible(page);
  await fillIn(page, { 'Repeat the PIN': '4821' });
  await button(page, 'Set PIN').click();
  await expect(entry(page, 'My PIN')).toContainText('Approves skipped payments');

  const { id, version } = await stand.vehicleIn('release_requested', { minutesAgo: 40 });
  const skip = { reason: 'Service failure', pin: '4821', expectedVersion: version };
  expect((await dataOf(stand.supervisor.post(`/vehicles/${id}/skip`, skip))).state).toBe('handed_over');
});

test('offline, an Admin form says so and keeps what was typed', async ({ server, newPhone, stand }) => {
  const page = await openAdmin({ server, newPhone }, stand.manager, 'Sites');
  await button(page, 'Add site').click();
  await fillIn(page, { 'Site name': 'Annexe', 'Zone 1': 'Yard' });
  await pickBySearch(page, 'Time zone', 'mumbai');
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByRole('status').filter({ hasText: 'Admin needs a connection' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(fieldOf(page, 'Site name')).toHaveValue('Annexe');

  await page.context().setOffline(false);
  await button(page, 'Save').click();
  await expect(entry(page, 'Annexe')).toContainText('1 zone');
});

test('a supervisor who opens an Admin address is sent Home', async ({ phoneOf, stand }) => {
  const page = await phoneOf(stand.supervisor);
  await page.goto('/app/admin/users');
  await expect(button(page, 'New claim')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/?$/);
});

test('in Spanish, currencies are listed in Spanish and found in either language, with no help from Intl', async ({
  phoneOf,
  stand,
}) => {
  const page = await phoneOf(stand.manager);
  await page.addInitScript(() => Reflect.deleteProperty(Intl, 'DisplayNames'));
  await page.goto('/app/settings');
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.goto('/app/admin/organisation');
  for (const [search, found] of [
    ['espana', 'EUR · Euro'],
    ['pound sterling', 'GBP · Libra esterlina'],
    ['dolar canadiense', 'CAD · Dólar canadiense'],
  ]) {
    await pickBySearch(page, 'Moneda', search);
    await expect(entry(page, 'Moneda:')).toContainText(found);
  }
});
