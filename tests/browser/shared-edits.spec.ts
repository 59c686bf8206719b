import { randomUUID } from 'node:crypto';
import { createOrganisation } from '../../apps/api/src/modules/organisations/organisations.service';
import { entry, fillIn, openAdmin, pickBySearch, typedTariff } from '../support/admin';
import { expect, expectAccessible, signIn, test } from '../support/browser';
import { fieldOf } from '../support/claim';
import { dataOf } from '../support/client';
import { button } from '../support/desk';
import { connectBank } from '../support/payments';
import { provenPin } from '../support/proof';

/** The phone goes on getting this list as it now is, as if it had heard of no change. */
async function freeze(page, server, person, path) {
  const json = (await person.get(path)).body;
  await page.route(server.url + path, (route) => route.fulfill({ json }));
}

/** Presses a button whose write reaches the server, and whose reply does not come back. */
async function loseReply(page, path, name) {
  const lose = (route) =>
    route.request().method() === 'GET' ? route.fallback() : route.fetch().then(() => route.abort());
  await page.route(`**${path}`, lose);
  const lost = page.waitForEvent('requestfailed', (request) => request.method() !== 'GET');
  await button(page, name).click();
  await lost;
  await page.unroute(`**${path}`, lose);
}

test('a form takes in another manager’s price, and tells of the one that both changed', async ({
  stand,
  phoneOf,
}) => {
  const other = await stand.addPerson('manager', 'Noor Haddad');
  const page = await phoneOf(stand.manager);
  await page.goto('/app/admin/tariffs');
  await entry(page, 'Standard').click();
  await fillIn(page, { 'Tariff name': 'Day rate', 'First hour': '6' });
  await dataOf(other.patch(`/tariffs/${stand.tariff.id}`, { firstHourMinor: 900, perHourMinor: 400 }));
  await expect(fieldOf(page, 'Each later hour')).toHaveValue('4.00');
  await expect(fieldOf(page, 'First hour')).toHaveValue('6');
  await expect(fieldOf(page, 'First hour')).toBeFocused();

  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/changed to “9.00”/, /Save again/]);
  expect(await dataOf(other.get('/tariffs'))).toMatchObject([{ name: 'Standard', firstHourMinor: 900 }]);
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Replace the other change with yours?');
  expect(await dataOf(other.get('/tariffs'))).toMatchObject([{ firstHourMinor: 900 }]);
  await button(page, 'Replace it').click();
  await expect(entry(page, 'Day rate')).toContainText('₹6.00, then ₹4.00 an hour');
});

test('untouched zones follow the record, and leave nothing to discard', async ({ stand, phoneOf }) => {
  const page = await phoneOf(stand.manager);
  await page.goto('/app/admin/sites');
  await entry(page, 'Tower A').click();
  await expect(fieldOf(page, 'Zone 2')).toHaveValue('B');
  await dataOf(stand.manager.patch(`/sites/${stand.site.id}`, { zones: ['A', 'B', 'Roof'] }));
  await expect(fieldOf(page, 'Zone 3')).toHaveValue('Roof');
  await button(page, 'Back').click();
  await expect(entry(page, 'Tower A')).toContainText('3 zones');
});

test('a stale form does not give a driver back a site', async ({ server, newPhone, stand }) => {
  const { manager, driver } = stand;
  const { site: mall } = await stand.addSite('Mall');
  const page = await openAdmin({ server, newPhone }, manager, 'Users');
  await freeze(page, server, manager, '/users');
  await entry(page, 'Dev Patel').click();
  await dataOf(manager.patch(`/users/${driver.id}`, { siteIds: [], name: 'Dev K. Patel' }));
  await page.getByRole('checkbox', { name: 'Mall' }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Add user')).toBeVisible();
  expect((await dataOf(driver.get('/users/me'))).user).toMatchObject({
    name: 'Dev K. Patel',
    siteIds: [mall.id],
  });
});

test('a stale payee form does not bring back the old account', async ({ server, stand, phoneOf }) => {
  const { manager, site } = stand;
  await connectBank(stand);
  const { currentPin } = await provenPin(server, manager);
  const page = await phoneOf(manager);
  await freeze(page, server, manager, '/sites?past=true');
  await page.goto(`/app/admin/payee/${site.id}`);
  await page.getByRole('textbox').first().fill('Quay Holdings');
  await dataOf(manager.patch(`/sites/${site.id}/payee`, { address: 'new@bank', currentPin }));
  await button(page, 'Save').click();
  await page.getByLabel('Your PIN').fill(currentPin);
  await button(page, 'Replace payee').click();
  await expect
    .poll(async () => (await dataOf(manager.get('/sites')))[0].payee)
    .toEqual({ scheme: 'upi', name: 'Quay Holdings', address: 'new@bank' });
});

test('a change that is taken back after a lost reply is taken back on the server', async ({
  server,
  newPhone,
  stand,
}) => {
  const page = await openAdmin({ server, newPhone }, stand.manager, 'Tariffs');
  await freeze(page, server, stand.manager, '/tariffs');
  await entry(page, 'Standard').click();
  await fillIn(page, { 'First hour': '50' });
  await loseReply(page, `/tariffs/${stand.tariff.id}`, 'Save');
  await fillIn(page, { 'First hour': '5.00' });
  await button(page, 'Save').click();
  await expect(button(page, 'Add tariff')).toBeVisible();
  expect(await dataOf(stand.manager.get('/tariffs'))).toMatchObject([{ firstHourMinor: 500 }]);
});

test('the wizard makes one of each, though every reply is lost and the form then edited', async ({
  server,
  newPhone,
}) => {
  const [email, invited] = [1, 2].map(() => `${randomUUID()}@example.com`);
  const organisation = { name: 'Quay Holdings', currency: 'EUR', taxId: null, language: 'en' };
  const { id } = await createOrganisation(server.context, organisation, { name: 'Mara Quinn', email });
  const page = await newPhone();
  await signIn(page, server, email);
  await button(page, 'Add your first site').click();
  await pickBySearch(page, 'Time zone', 'madrid');

  for (const [path, nameField, fields, save] of [
    ['/sites', 'Site name', { 'Zone 1': 'A' }, 'Continue'],
    ['/tariffs', 'Tariff name', typedTariff, 'Continue'],
    ['/services', 'Service name', {}, 'Continue'],
    ['/users', 'Name', { 'E-mail': invited }, 'Send invitation'],
  ] as const) {
    await fillIn(page, { ...fields, [nameField]: 'First' });
    await loseReply(page, path, save);
    await fillIn(page, { [nameField]: 'Second' });
    await button(page, save).click();
  }
  await expect(page.getByRole('status').filter({ hasText: 'Second' })).toBeVisible();
  const names = await server.db.query(
    `SELECT name FROM sites WHERE "orgId" = $1 UNION ALL SELECT name FROM tariffs WHERE "orgId" = $1
     UNION ALL SELECT name FROM services WHERE "siteId" IN (SELECT id FROM sites WHERE "orgId" = $1)
     UNION ALL SELECT name FROM users WHERE "orgId" = $1 AND role = 'driver'`,
    [id],
  );
  expect(names).toEqual(Array(4).fill({ name: 'Second' }));
  expect(server.mailbox.messages.filter(({ to }) => to === invited)).toHaveLength(1);
});
