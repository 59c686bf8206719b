import { shiftDay } from '@keystand/shared';
import { entry, fillIn, openAdmin } from '../support/admin';
import { booksOf } from '../support/books';
import { expect, expectAccessible, test } from '../support/browser';
import { fieldOf, fillClaim } from '../support/claim';
import { dataOf } from '../support/client';
import { button, cardOf, sheetOf, stageTab } from '../support/desk';
import { goOffline, goOnline, untilAppIsStored } from '../support/offline';
import { addPass, daysFrom, PASS_PLATE as plate, setPassPrice } from '../support/passes';
import { figure } from '../support/payment-screen';
import { addTenant } from '../support/tenants';

const radio = (scope, name) => scope.getByRole('radio', { name });

test('a manager sets the price, and the desk sells a pass and later refunds part of it', async ({
  stand,
  server,
  newPhone,
  phoneOf,
}) => {
  await booksOf(server, stand);
  const page = await phoneOf(stand.supervisor);
  await button(page, 'More').click();
  await expect(entry(page, 'Cash-up')).toBeVisible();
  await expect(entry(page, 'Passes')).toBeHidden();

  const admin = await openAdmin({ newPhone, server }, stand.manager, 'Extras');
  await entry(admin, 'Passes').click();
  await fillIn(admin, { 'Monthly price': '30,00' });
  await button(admin, 'Save').click();

  await entry(page, 'Passes').click();
  await button(page, 'New pass').click();
  await fieldOf(page, 'Plate').fill('ka05 mn 4477');
  await page.getByLabel('First day').fill('2090-02-16');
  await expect(page.getByLabel('Last day')).toHaveValue('2090-03-31');
  await expectAccessible(page);
  await button(page, 'Take ₹48.32 in cash').click();
  await expect(page.getByText(/^R1\/\d+\/00001$/)).toBeVisible();
  await expectAccessible(page);

  await entry(page, 'End early').click();
  const sheet = sheetOf(page, 'End early');
  await expect(fieldOf(sheet, 'Refund')).toHaveValue('48.32');
  await sheet.getByRole('switch', { name: 'Cancel all of it' }).click();
  await sheet.getByLabel('Last day').fill('2090-02-28');
  await expect(fieldOf(sheet, 'Refund')).toHaveValue('33.00');
  await fieldOf(sheet, 'Note').fill('Moving away');
  await sheet.getByLabel(/PIN/).fill('2468');
  await button(sheet, 'End the pass').click();
  await expect(entry(page, 'Credit note.*₹33.00')).toBeVisible();
  await expect(figure(page, 'Last day')).toContainText('28');
});

test('a manager bills an employee’s pass to a tenant, and renews it', async ({ stand, phoneOf }) => {
  await setPassPrice(stand);
  await addTenant(stand);
  await dataOf(stand.manager.post('/employees', { employeeCode: 'E7', name: 'Eva Stone', company: 'Acme' }));
  const page = await phoneOf(stand.manager);
  await page.goto('/app/passes/new');
  await radio(page, 'An employee').click();
  await radio(page, 'Tenant').click();
  await entry(page, 'Employee').click();
  await radio(page, 'Eva Stone').click();
  await entry(page, 'Billed to').click();
  await radio(page, /^Acme/).click();
  await button(page, 'Issue the pass').click();
  await button(page, 'Renew').click();
  await button(page, 'Issue the pass').click();
  await expect(page.getByText('Not begun')).toBeVisible();

  await page.goto('/app/passes');
  await expect(entry(page, 'Eva Stone')).toContainText([
    /Not begun.*Billed to Acme/,
    /Running.*Billed to Acme/,
  ]);
});

test('with no signal, a claim finds its pass or says why not, and a pass’s car leaves in one tap', async ({
  stand,
  phoneOf,
}) => {
  await setPassPrice(stand);
  const { firstDay, lastDay } = daysFrom(stand);
  const since = shiftDay(firstDay, -9);
  await addPass(stand, { firstDay: since, lastDay });
  await addPass(stand, { firstDay: since, lastDay: shiftDay(firstDay, -2), plate: 'OLD 1' });
  const car = await stand.arrive(
    await stand.vehicleIn('release_requested', { plate, token: '7', minutesAgo: 130 }),
  );
  const page = await phoneOf(stand.supervisor);
  await button(page, 'New claim').click();
  await fillClaim(page, { plate: 'old1' });
  await expect(page.getByText('Pass lapsed')).toBeVisible();
  await untilAppIsStored(page, { caches: 'passes-' });
  await goOffline(page);
  await fieldOf(page, 'Plate').fill(plate);
  await expect(page.getByText('The car with token 7 has it')).toBeVisible();

  await button(page, 'Back').click();
  await stageTab(page, 'Release requested').click();
  await cardOf(page, '7').click();
  await expect(figure(page, 'Total')).toContainText('₹0.00');
  await expect(figure(page, 'Payment')).toBeHidden();
  await button(page, 'Hand over').click();
  await expect(figure(page, 'Payment')).toContainText('Pass');
  await page.goto('/app/claim');
  await expect(page.getByText('On a pass')).toBeVisible();
  await button(page, 'Save').click();

  await goOnline(page);
  await expect.poll(() => stand.board()).toMatchObject([{ token: '12', pass: { lastDay, inUseBy: null } }]);
  expect(await stand.read(car)).toMatchObject({ settlement: 'pass', totalMinor: 0 });
  expect(await stand.flagsOf(car)).toEqual([]);
});
