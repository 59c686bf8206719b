import { shiftMonth } from '@keystand/shared';
import { entry, fillIn, openAdmin } from '../support/admin';
import { expect, expectAccessible, test } from '../support/browser';
import { button, sheetOf } from '../support/desk';
import { sheetsOf } from '../support/exports';
import { figure } from '../support/payment-screen';
import { billedStay, monthOfStay } from '../support/statements';
import { dataOf } from '../support/client';

test('a new tenant’s visitors reach it on an e-mailed statement, which it then pays', async ({
  stand,
  server,
  newPhone,
}) => {
  const email = `accounts.${stand.site.id}@acme.example`;
  await dataOf(stand.manager.post('/employees', { employeeCode: 'E1', name: 'Eva', company: 'Globex' }));
  const page = await openAdmin({ newPhone, server }, stand.manager);
  await expect(entry(page, 'Extras')).toBeVisible();
  await expect(entry(page, 'Month end')).toBeHidden();
  await entry(page, 'Extras').click();
  await entry(page, 'Tenants').click();
  await button(page, 'Add tenant').click();
  await page.getByRole('radio', { name: 'All of it' }).click();
  await fillIn(page, { 'Company name': 'Acme', 'E-mail for statements': email });
  await button(page, 'Save').click();
  await expect(entry(page, 'Acme')).toBeVisible();
  await entry(page, 'Globex.*No terms yet').click();
  await page.getByRole('radio', { name: 'All of it' }).click();
  await fillIn(page, { 'Tax id': '29aabfa5678k1z2' });
  await button(page, 'Save').click();
  await expect(page.getByText('needs an address too')).toBeVisible();
  await fillIn(page, { 'Billing address': '2 MG Road' });
  await button(page, 'Save').click();
  await expect(entry(page, 'Globex.*The whole stay')).toBeVisible();

  const [acme, globex] = await dataOf(stand.manager.get('/tenants'));
  const month = monthOfStay(stand, await billedStay(stand, acme));
  expect(globex.taxId).toBe('29AABFA5678K1Z2');
  await billedStay(stand, globex);
  server.clock.stopAt(`${shiftMonth(month, 1)}-02T06:00Z`);
  await button(page, 'Back').click();
  await page.waitForURL('**/extras/*');
  await button(page, 'Back').click();
  await entry(page, 'Month end').click();
  await expect(figure(page, 'To issue')).toContainText('₹24.20');
  await button(page, 'Issue 2 statements').click();
  const [mail] = await Promise.all([server.mailbox.next(email), button(page, 'Issue').click()]);
  await expect(page.getByText('1 statement was not e-mailed.')).toBeVisible();
  await expect(entry(page, 'Globex.*No e-mail address')).toBeVisible();
  await expectAccessible(page);

  expect(sheetsOf(mail.attachments[0].content).Statement[1]).toEqual(
    expect.arrayContaining(['Ann Lee', 12.1]),
  );
  const tenant = await newPhone();
  await tenant.setContent(mail.html);
  await tenant.getByRole('link', { name: 'View or print the statement' }).click();
  await expect(tenant.getByRole('article')).toContainText(
    /Invoice.*S1\/\d+\/00001.*Acme.*Still to pay\s*₹12\.10/s,
  );
  await expectAccessible(tenant);

  await entry(page, 'Acme').click();
  await expect(page.getByText(`Sent to ${email}`)).toBeVisible();
  await button(page, 'Record payment').click();
  await fillIn(page, { Amount: '121,00' });
  await expect(page.getByText('₹108.90 more than is owed')).toBeVisible();
  await page.route('**/payments', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Record').click();
  await expect(page.getByText('payments have just changed')).toBeVisible();
  await expect(page.getByText('more than is owed')).toBeHidden();
  await button(page, 'Record').click();
  await entry(page, 'Bank transfer').click();
  await fillIn(sheetOf(page, 'Reverse payment'), { Note: 'Mistyped' });
  await button(page, 'Reverse').click();
  await expect(sheetOf(page, 'Reverse payment')).toBeHidden();
  await button(page, 'Record payment').click();
  await button(page, 'Record').click();
  await expect(figure(page, 'Paid')).toContainText('₹12.10');

  await button(page, 'Back').click();
  await page.getByRole('radio', { name: 'Who owes' }).click();
  await expect(figure(page, 'Still owed')).toContainText('₹12.10');
  await expect(entry(page, 'Globex.*Owing')).toBeVisible();
  await expect(entry(page, 'Acme')).toBeHidden();
});
