import { entry, fillIn, openAdmin } from '../support/admin';
import { expect, expectAccessible, pickSite, test } from '../support/browser';
import { answerCamera, fieldOf, fillClaim } from '../support/claim';
import { dataOf } from '../support/client';
import { button, cardOf, sheetOf, summaryOf } from '../support/desk';
import { goOffline, goOnline, untilAppIsStored } from '../support/offline';
import { figure, openPayment } from '../support/payment-screen';
import { owing1210 } from '../support/payments';
import { addTenant } from '../support/tenants';

const radio = (scope, name) => scope.getByRole('radio', { name });

test('a manager sets a tenant up, its reception validates and queries, and the manager credits it', async ({
  stand,
  server,
  newPhone,
}) => {
  await dataOf(stand.manager.post('/employees', { employeeCode: 'E1', name: 'Eva', company: 'Acme Inc' }));
  const car = await owing1210(stand, { token: '12', plate: 'KA 05 MX 421' });
  const page = await openAdmin({ newPhone, server }, stand.manager, 'Extras');
  await entry(page, 'Tenants').click();
  await button(page, 'Add tenant').click();
  await radio(page, 'The first minutes').click();
  await fillIn(page, { 'Company name': 'Acme', 'Minutes covered': '120', 'Monthly limit': '500,00' });
  await expectAccessible(page);
  await button(page, 'Save').click();

  await entry(page, 'Acme Inc.*No terms yet').click();
  await entry(page, 'Merge into another tenant').click();
  await radio(page.getByRole('dialog'), 'Acme').click();
  await button(page, 'Merge').click();
  await entry(page, 'Acme.*The first 2 h.*1 employee').click();
  await entry(page, 'Reception’s link').click();
  await button(page, 'Create link').click();
  const link = await page.getByText(/\/r\//).innerText();

  const reception = await newPhone();
  await reception.goto(new URL(link).pathname);
  await fillIn(reception, { 'Token on their ticket': '12', 'Last 3 characters of the plate': '420' });
  await button(reception, 'Validate').click();
  await expect(reception.getByRole('status')).toContainText('No visitor’s car');
  await fieldOf(reception, 'Last 3 characters of the plate').fill('421');
  await button(reception, 'Validate').click();
  await expect(reception.getByRole('status')).toHaveText('Token 12 is validated.');
  await expectAccessible(reception);
  await dataOf(stand.payCash(await stand.arrive(car)));
  await reception.getByText('Query this').click();
  await fieldOf(reception, 'What is wrong? (optional)').fill('Wrong floor');
  await button(reception, 'Send to the valet manager').click();
  await expect(reception.getByText('Queried', { exact: true })).toBeVisible();

  await page.goto('/app/');
  await pickSite(page);
  await page.goto('/app/review');
  await expect(page.getByText('Acme · Wrong floor')).toBeVisible();
  await button(page, 'Open vehicle').click();
  await expect(figure(page, 'Acme pays')).toContainText('₹8.80');
  await expect(summaryOf(page, '12')).toContainText('Acme pays ₹8.80');
  await button(page, 'Take off the tenant’s bill').click();
  const sheet = sheetOf(page, 'Take off the tenant’s bill');
  await fieldOf(sheet, 'Note').fill('Agreed');
  await page.route('**/credit', (route) => route.fetch().then(() => route.abort()));
  await button(sheet, 'Take off').click();
  await expect(sheet).toBeHidden();
  await expect(figure(page, 'Acme pays')).toContainText('₹0.00');
  await expect(summaryOf(page, '12')).not.toContainText('Acme pays');
  await expect(figure(page, 'Guest pays')).toContainText('₹3.30');
});

test('with no signal, the desk bills a tenant on the claim and at Payment, and hands over in one tap', async ({
  stand,
  phoneOf,
}) => {
  await addTenant(stand);
  await addTenant(stand, { name: 'Globex', visitorCover: { kind: 'amount', amountMinor: 500 } });
  await addTenant(stand, { name: 'Initech', deskMayValidate: false });
  const car = await stand.arrive(await owing1210(stand));
  const page = await phoneOf(stand.supervisor);
  await button(page, 'New claim').click();
  await fillClaim(page);
  await goOffline(page);
  await entry(page, 'Bill to a tenant').click();
  await expect(page.getByRole('dialog').getByRole('radio')).toContainText(['Guest pays', 'Acme', 'Globex']);
  await expect(radio(page, 'Initech')).toBeHidden();
  await radio(page, 'Acme').click();
  await button(page, 'Save').click();

  await openPayment(page, car);
  await entry(page, 'Bill to a tenant').click();
  await radio(page, 'Globex').click();
  await expect(figure(page, 'To pay')).toContainText('₹6.60');
  await button(page, 'Take off').click();
  await button(page.getByRole('dialog'), 'Take off').click();
  await entry(page, 'Bill to a tenant').click();
  await radio(page, 'Acme').click();
  await button(page, 'Hand over').click();
  await expect(figure(page, 'Billed to Acme')).toContainText('₹12.10');

  await goOnline(page);
  await expect.poll(() => stand.board()).toMatchObject([{ token: '12', validation: { tenantName: 'Acme' } }]);
  expect(await stand.read(car)).toMatchObject({ settlement: 'tenant', validation: { billedMinor: 1210 } });
  expect(await stand.flagsOf(car)).toEqual([]);
});

test('with no signal, a tenant pays for its employee only once they are verified', async ({
  stand,
  phoneOf,
}) => {
  await addTenant(stand, { paysForEmployees: true });
  await dataOf(stand.manager.post('/employees', { employeeCode: '71', name: 'Eva', company: 'Acme' }));
  const employee = { employeeCode: '72', name: 'Ivo', company: 'Acme' };
  await stand.vehicleIn('claimed', { customerType: 'employee', employee });
  const page = await phoneOf(stand.supervisor);
  await untilAppIsStored(page, { caches: 'directory-' });
  await goOffline(page);

  for (const [code, visible] of [
    ['71', true],
    ['72', false],
  ]) {
    await button(page, 'New claim').click();
    await radio(page, 'Employee').click();
    await fillIn(page, { Token: code, Plate: `AB${code}`, 'Employee id': code });
    await answerCamera(page, () => button(page, 'Take photo').click());
    await expect(button(page, 'Photo 1 of 1')).toBeVisible();
    await button(page, 'Save').click();
    await cardOf(page, code).click();
    await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
    await expect(page.getByText('Pays for its employees')).toBeVisible({ visible });
    await button(page, 'Back').click();
  }
});
