import { stayReference } from '@keystand/shared';
import { expect, expectAccessible, test } from '../support/browser';
import { dataOf } from '../support/client';
import { passMinutes } from '../support/clocks';
import { button, cardOf, sheetOf, stageTab } from '../support/desk';
import {
  doubleTap,
  figure,
  noticeOf,
  openPayment,
  printedPage,
  qrOn,
  tapAll,
  typeIn,
} from '../support/payment-screen';
import { connectBank, moneyIn, owing1210, startQr } from '../support/payments';

test('acceptance check 7: a stay of 130 minutes shows fee 1100, tax 110 and total 1210', async ({
  stand,
  phoneOf,
}) => {
  const page = await phoneOf(stand.supervisor);
  await openPayment(page, await owing1210(stand));
  await expect(figure(page, 'Base fee')).toContainText('₹11.00');
  await expect(figure(page, 'Tax (10%)')).toContainText('₹1.10');
  await expect(figure(page, 'Total')).toContainText('₹12.10');
  await expect(noticeOf(page, 'Parked at A/7')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 8: cash of 1500 for 1210 shows change of 290 and hands over', async ({
  stand,
  phoneOf,
}) => {
  const vehicle = await owing1210(stand, { visitorName: '<b>Ann</b> & Co' });
  const page = await phoneOf(stand.supervisor);
  await openPayment(page, vehicle);
  await button(page, 'Cash').click();

  const received = page.getByRole('textbox', { name: 'Amount received' });
  await received.fill('12');
  await button(page, 'Confirm cash').click();
  await expect(noticeOf(page, 'The amount received is less than the total')).toBeVisible();
  await button(page, '₹20.00').click();
  await expect(figure(page, 'Change due')).toContainText('₹7.90');
  await expectAccessible(page);

  await received.fill('15,00');
  await expect(figure(page, 'Change due')).toContainText('₹2.90');
  await button(page, 'Confirm cash').click();
  await expect(noticeOf(page, 'Handed over')).toBeVisible();
  await expect(figure(page, 'Change due')).toContainText('₹2.90');
  expect(await stand.read(vehicle)).toMatchObject({
    state: 'handed_over',
    payments: [{ amountMinor: 1210, receivedMinor: 1500, offline: false }],
  });
  await expectAccessible(page);

  await button(page, 'Print').click();
  await expect(printedPage(page)).toContainText(
    /Harbour Estates.*TAX-4471.*<b>Ann<\/b> & Co.*Change\s+₹2\.90/s,
  );
  await button(page, 'Car is here').click();
  await expect(stageTab(page, 'Release requested', '0')).toBeVisible();
});

test('the fee freezes on choosing Cash and thaws on backing out', async ({ server, stand, phoneOf }) => {
  const page = await phoneOf(stand.supervisor);
  await page.clock.install();
  await openPayment(page, await owing1210(stand, { minutesAgo: 175 }));
  await button(page, 'Cash').click();
  await passMinutes(server, page, 10);
  await button(page, 'Exact').click();
  await expect(figure(page, 'To pay')).toContainText(/₹12\.10.*Held until/);
  await button(page, 'Back').click();
  await expect(figure(page, 'To pay')).toContainText('₹15.40');

  await passMinutes(server, page, 60);
  await expect(figure(page, 'To pay')).toContainText('₹18.70');
});

test('the fee thaws after 15 minutes, and the screen says so', async ({ server, stand, phoneOf }) => {
  const page = await phoneOf(stand.supervisor);
  await page.clock.install();
  await openPayment(page, await owing1210(stand, { minutesAgo: 175 }));
  await button(page, 'Cash').click();
  await passMinutes(server, page, 16);
  await expect(noticeOf(page, 'The amount to pay is now ₹15.40')).toBeVisible();
});

test('a quote that the server refuses gives way to the right total, and keeps what was typed', async ({
  stand,
  phoneOf,
}) => {
  const bank = await connectBank(stand);
  const vehicle = await owing1210(stand);
  const code = await dataOf(startQr(stand, vehicle));
  const page = await phoneOf(stand.supervisor);
  await openPayment(page, vehicle);
  await expect(qrOn(page)).toBeVisible();
  await button(page, 'Pay another way').click();
  const payPartFirst = (route) => bank.pay(code, { amountMinor: 1000 }).then(() => route.continue());
  await page.route('**/payments', payPartFirst, { times: 1 });
  for (const name of ['Cash', '₹20.00', 'Confirm cash']) await button(page, name).click();
  await expect(noticeOf(page, 'The amount to pay is now ₹2.10')).toBeVisible();
  await expect(figure(page, 'Change due')).toContainText('₹17.90');
  await button(page, 'Confirm cash').click();
  await expect(noticeOf(page, 'Handed over')).toBeVisible();
  expect(moneyIn(await stand.read(vehicle))).toEqual(['cash 210', 'qr 1000']);
});

test('offline, QR asks for a connection and cash gives a slip, and then a numbered receipt', async ({
  stand,
  phoneOf,
}) => {
  const vehicle = await owing1210(stand);
  const page = await phoneOf(stand.supervisor);
  await openPayment(page, vehicle);
  await page.context().setOffline(true);
  await button(page, 'QR').click();
  await expect(noticeOf(page, 'Connect to take QR payment')).toBeVisible();
  for (const name of ['Pay another way', 'Cash', 'Exact', 'Confirm cash', 'Print'])
    await button(page, name).click();
  await expect(noticeOf(page, 'Saved on this phone')).toBeVisible();
  await expect(printedPage(page)).toContainText(stayReference(vehicle.id));
  await expect(printedPage(page)).toContainText(/Payment slip.*Cash received\s+₹12.10.*not a tax invoice/s);

  await page.context().setOffline(false);
  await expect(figure(page, 'Receipt')).toContainText(/R1\/\d{4}\/00001/);
  await expect(noticeOf(page, 'Saved on this phone')).toBeHidden();
  expect(await stand.read(vehicle)).toMatchObject({
    state: 'handed_over',
    payments: [{ amountMinor: 1210, offline: true }],
  });
});

test('a free stay is handed over in one tap', async ({ stand, phoneOf }) => {
  const vehicle = await stand.vehicleIn('release_requested');
  const page = await phoneOf(stand.supervisor);
  await page.goto(`/app/vehicle/${vehicle.id}/payment`);
  await button(page, 'Hand over').click();
  await expect(figure(page, 'Method')).toContainText('Free');
  await button(page, 'Share').click();
  await expect(printedPage(page)).toContainText('Total ₹0.00');
  expect((await stand.read(vehicle)).payments).toMatchObject([{ status: 'paid', amountMinor: 0 }]);
});

test('a release cancelled at another desk stops the payment', async ({ stand, phoneOf }) => {
  const vehicle = await owing1210(stand);
  const page = await phoneOf(stand.supervisor);
  await openPayment(page, vehicle);
  await button(page, 'Cash').click();
  await dataOf(stand.move(vehicle, 'parked', {}, stand.manager));
  await expect(noticeOf(page, 'The release was cancelled')).toBeVisible();
  await button(page, 'Given back, or not taken').click();
  await button(page, 'Open vehicle').click();
  await expect(button(page, 'Request release')).toBeVisible();
});

test('exact cash is one tap away, which a double tap on Collect payment does not make', async ({
  stand,
  phoneOf,
}) => {
  const vehicle = await owing1210(stand);
  const page = await phoneOf(stand.supervisor);
  await stageTab(page, 'Release requested').click();
  await cardOf(page, vehicle.token).click();
  await doubleTap(page, 'Collect payment', 'Exact cash');
  await button(page, 'Exact cash').click({ trial: true });
  expect(await stand.read(vehicle)).toMatchObject({ state: 'release_requested', payments: [] });
  await expect(button(page, 'Card')).toBeHidden();

  await button(page, 'Exact cash').click();
  await expect(noticeOf(page, 'Handed over')).toBeVisible();
  expect(moneyIn(await stand.read(vehicle))).toEqual(['cash 1210']);
});

test('a double tap on Confirm cash leaves the change in view', async ({ stand, phoneOf }) => {
  const page = await phoneOf(stand.supervisor);
  await openPayment(page, await owing1210(stand));
  await tapAll(page, 'Cash', '₹20.00');
  await expect(page.getByRole('switch')).toBeHidden();
  await doubleTap(page, 'Confirm cash', 'Car is here');
  await button(page, 'Car is here').click({ trial: true });
  await expect(figure(page, 'Change due')).toContainText('₹7.90');
});

test('a barcode’s digits in Amount received are asked about before they are taken', async ({
  stand,
  phoneOf,
}) => {
  const vehicle = await owing1210(stand);
  const page = await phoneOf(stand.supervisor);
  await openPayment(page, vehicle);
  await button(page, 'Cash').click();
  await typeIn(page, 'Amount received', '89012345');
  await button(page, 'Confirm cash').click();
  await expect(sheetOf(page, 'Is ₹89,012,345.00 right?')).toContainText('many times the bill of ₹12.10');
  await button(page, 'Change amount').click();
  expect((await stand.read(vehicle)).payments).toEqual([]);

  await typeIn(page, 'Amount received', '2000');
  await tapAll(page, 'Confirm cash', 'Yes, take it');
  await expect(figure(page, 'Change')).toContainText('₹1,987.90');
});

test('offline cash of 550 leaves the charge at 1210, with an undercharge of 660', async ({
  stand,
  phoneOf,
}) => {
  const vehicle = await owing1210(stand);
  await dataOf(stand.payCash(vehicle, { offline: true, quotedMinor: 550, receivedMinor: 550 }));
  const page = await phoneOf(stand.supervisor);
  await page.goto(`/app/vehicle/${vehicle.id}`);
  await expect(figure(page, 'Undercharge')).toContainText('₹6.60');
  await button(page, 'Receipt').click();
  await expect(figure(page, 'Paid in cash')).toContainText('₹5.50');
  await expect(figure(page, 'Total')).toContainText('₹12.10');
  await expect(figure(page, 'Undercharge')).toContainText('₹6.60');
});
