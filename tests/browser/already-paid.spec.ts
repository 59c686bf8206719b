import { expect, expectAccessible, test } from '../support/browser';
import { dataOf } from '../support/client';
import { button } from '../support/desk';
import { figure, noticeOf, openPayment, qrOn, tapAll, typeIn } from '../support/payment-screen';
import { connectBank, flagsOn, moneyIn, owing1210 } from '../support/payments';

async function takingCashAsTheBankPays(stand, phoneOf, amount) {
  const bank = await connectBank(stand);
  const vehicle = await owing1210(stand);
  const page = await phoneOf(stand.supervisor);
  await openPayment(page, vehicle);
  await button(page, 'QR').click();
  await expect(qrOn(page)).toBeVisible();
  await tapAll(page, 'Pay another way', 'Cash', amount);
  await bank.pay((await stand.read(vehicle)).payments[0]);
  await expect(noticeOf(page, 'Already paid by QR')).toBeVisible();
  return { vehicle, page };
}

test('an old code paid before Confirm stops the desk, and cash given back is not recorded', async ({
  stand,
  phoneOf,
}) => {
  const { vehicle, page } = await takingCashAsTheBankPays(stand, phoneOf, 'Exact');
  await expectAccessible(page);
  await button(page, 'Given back, or not taken').click();
  await expect(figure(page, 'Paid by QR')).toContainText('₹12.10');
  expect(moneyIn(await stand.read(vehicle))).toEqual(['qr 1210']);
});

test('cash that the desk kept is a refund due, less its change', async ({ stand, phoneOf }) => {
  const { vehicle, page } = await takingCashAsTheBankPays(stand, phoneOf, '₹20.00');
  await button(page, 'Kept as a refund due').click();
  await expect(figure(page, 'Refund due')).toContainText('₹12.10');
  await expect(figure(page, 'Change due')).toContainText('₹7.90');
  expect(await flagsOn(stand, vehicle)).toEqual(['refund_due 1210']);
});

test('a desk that has only opened Payment is stopped when another takes cash', async ({ stand, phoneOf }) => {
  const vehicle = await owing1210(stand);
  const page = await phoneOf(stand.supervisor);
  await openPayment(page, vehicle);
  await expect(button(page, 'Exact cash')).toBeVisible();
  await dataOf(stand.payCash(vehicle, {}, stand.manager));
  await expect(noticeOf(page, 'Already paid in cash')).toBeVisible();
  await button(page, 'Kept as a refund due').click();
  await expect(figure(page, 'Refund due')).toContainText('₹12.10');
});

test('a desk whose own skip or bank reference lost its reply is not asked about cash', async ({
  stand,
  phoneOf,
}) => {
  await connectBank(stand);
  await dataOf(stand.manager.put('/users/me/pin', { pin: '4821' }));
  const [skipped, confirmed] = [await owing1210(stand), await owing1210(stand)];
  await dataOf(stand.manager.post('/payments', { vehicleId: confirmed.id, method: 'qr' }));
  const page = await phoneOf(stand.supervisor);
  await page.route(/\/(skip|confirm)$/, (route) => route.fetch().then(() => route.abort()));

  await openPayment(page, skipped);
  await expect(button(page, 'Cash')).toBeVisible();
  await button(page, 'Skip payment').click();
  await page.getByRole('radio', { name: 'Management guest' }).click();
  await page.getByLabel('Manager PIN').fill('4821');
  await button(page, 'Approve skip').click();
  await expect(figure(page, 'Waived')).toContainText('₹12.10');

  await page.goto(`/app/vehicle/${confirmed.id}/payment`);
  await button(page, 'Confirm an earlier QR').click();
  await typeIn(page, 'Bank reference', 'UTR 1');
  await button(page, 'Confirm payment').click();
  await expect(figure(page, 'Paid by QR')).toContainText('₹12.10');
});

test('with no stream, the server’s refusal stops the desk, which is not shown another desk’s change', async ({
  stand,
  phoneOf,
}) => {
  const vehicle = await owing1210(stand);
  const page = await phoneOf(stand.supervisor);
  await page.route('**/events', (route) => route.abort());
  await page.goto(`/app/vehicle/${vehicle.id}/payment`);
  const payFirst = (route) =>
    stand.payCash(vehicle, { receivedMinor: 2000 }, stand.manager).then(() => route.continue());
  await page.route('**/payments', payFirst, { times: 1 });
  await button(page, 'Exact cash').click();
  await expect(noticeOf(page, 'Already paid in cash')).toBeVisible();
  await button(page, 'Given back, or not taken').click();
  await expect(figure(page, 'Change')).toContainText('₹7.90');
  await expect(figure(page, 'Change due')).toBeHidden();
  expect(moneyIn(await stand.read(vehicle))).toEqual(['cash 1210']);
});
