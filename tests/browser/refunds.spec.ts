import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, test } from '../support/browser';
import { dataOf } from '../support/client';
import { button, sheetOf, timelineOf } from '../support/desk';
import { figure, noticeOf, printedPage, switchOn, tapAll, typeIn } from '../support/payment-screen';
import { connectBank, owing1210, startQr } from '../support/payments';

const pin = '4821';

async function openReceipt(stand, phoneOf, vehicle) {
  await dataOf(stand.manager.put('/users/me/pin', { pin }));
  const page = await phoneOf(stand.supervisor);
  await page.goto(`/app/vehicle/${vehicle.id}`);
  await button(page, 'Receipt').click();
  return page;
}

const paid1210 = (stand) => stand.vehicleIn('handed_over', { minutesAgo: 130 });

async function fillApproval(page) {
  await typeIn(page, 'Note', 'Agreed with the guest');
  await page.getByLabel('Manager PIN').fill(pin);
}

test('a part refund needs a note, a PIN and a connection, and then shows everywhere', async ({
  stand,
  phoneOf,
}) => {
  const vehicle = await paid1210(stand);
  const page = await openReceipt(stand, phoneOf, vehicle);
  await button(page, 'Refund').click();
  await typeIn(page, 'Amount', '13');
  await button(page, 'Approve refund').click();
  await expect(noticeOf(page, 'A refund cannot be more than was paid')).toBeVisible();
  await expect(noticeOf(page, 'Note required')).toBeVisible();

  await typeIn(page, 'Amount', '3,30');
  await fillApproval(page);
  await expectAccessible(page);
  await page.context().setOffline(true);
  await expect(noticeOf(page, 'Connect to refund')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Approve refund').click();
  await expect(figure(page, 'Refunded in cash')).toContainText('₹3.30');
  await expect(figure(page, 'Total')).toContainText('₹12.10');
  await expect(page.getByRole('group', { name: 'Credit note C1' })).toContainText('-₹3.30');
  await expect(figure(page, 'Charged in the end')).toContainText('₹8.80');
  await expectAccessible(page);

  await button(page, 'Print').click();
  await expect(printedPage(page)).toContainText('Refunded in cash ₹3.30');
  await expect(printedPage(page)).toContainText(/Printed \w{3} \d+, 20\d\d/);
  await button(page, 'Back').click();
  await expect(figure(page, 'Refunded')).toContainText('₹3.30');
  const line = '₹3.30 refunded in cash, approved by Mara Quinn';
  await expect(timelineOf(page).last()).toContainText(line);
  await expectAccessible(page);
  await button(page, 'Custody report').click();
  await expect(printedPage(page)).toContainText(line);
  await page.goto(`/t/${vehicle.ticketSecret}`);
  await expect(page.locator('body')).toContainText(/Refunded in cash\s*₹3\.30/);
});

test('a refund due is filled in, and a lost reply refunds it once', async ({ stand, phoneOf }) => {
  const vehicle = await paid1210(stand);
  await dataOf(stand.payCash(vehicle));
  const page = await openReceipt(stand, phoneOf, vehicle);
  await page.route('**/refund', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(noticeOf(page, 'Refund due'), 'Refund').click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('12.10');
  await fillApproval(page);
  await button(page, 'Approve refund').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(figure(page, 'Refunded in cash')).toContainText('₹12.10');
  await expect(noticeOf(page, 'Refund due')).toBeHidden();
  expect((await stand.read(vehicle)).paidMinor).toBe(1210);
});

test('a refund that a colleague has just made is not made again', async ({ stand, phoneOf }) => {
  const vehicle = await paid1210(stand);
  await dataOf(stand.payCash(vehicle));
  const page = await openReceipt(stand, phoneOf, vehicle);
  await button(page, 'Refund').click();
  await fillApproval(page);
  const refund = { amountMinor: 1210, method: 'cash', note: 'Paid twice', pin };
  await dataOf(stand.manager.post(`/payments/${vehicle.paymentId}/refund`, refund));
  await button(page, 'Approve refund').click();
  await expect(noticeOf(page, 'Vehicle was updated')).toBeVisible();
  await expect(noticeOf(page, '₹12.10 has been refunded already')).toBeVisible();
  expect((await stand.read(vehicle)).paidMinor).toBe(1210);
});

test('a card that was recorded as cash is put right', async ({ stand, phoneOf }) => {
  await switchOn(stand, { cardsEnabled: true });
  const vehicle = await paid1210(stand);
  const page = await openReceipt(stand, phoneOf, vehicle);
  await button(page, 'Correct payment').click();
  await fillApproval(page);
  await page.getByRole('radio', { name: 'QR' }).click();
  await button(page, 'Approve change').click();
  await expect(noticeOf(page, 'Enter the letters or digits')).toBeVisible();

  await page.getByRole('radio', { name: 'Card' }).click();
  await typeIn(page, 'Slip number', '0042');
  await expectAccessible(page);
  await button(page, 'Approve change').click();
  await expect(figure(page, 'Paid by card')).toContainText('₹12.10');
  await button(page, 'Back').click();
  await expect(timelineOf(page).last()).toContainText('₹12.10 changed from Cash to Card');
  expect((await stand.read(vehicle)).paidBy).toEqual({ card: 1210 });
});

test('what the bank left unpaid after a confirmation by hand is collected from the receipt', async ({
  stand,
  phoneOf,
}) => {
  const bank = await connectBank(stand);
  const vehicle = await owing1210(stand);
  const code = await dataOf(startQr(stand, vehicle));
  await dataOf(stand.supervisor.post(`/payments/${code.id}/confirm`, { providerRef: 'UTR1' }));
  await bank.pay(code, { amountMinor: 121, providerRef: 'UTR1' });
  const page = await openReceipt(stand, phoneOf, vehicle);
  await expect(noticeOf(page, 'Unpaid')).toContainText('₹10.89');
  await expectAccessible(page);
  await tapAll(page, 'Collect', 'Exact cash');
  await expect(figure(page, 'Paid in cash')).toContainText('₹10.89');
  await expect(noticeOf(page, 'Unpaid')).toBeHidden();
  await button(page, 'Back').click();
  await expect(timelineOf(page).filter({ hasText: 'The bank reported ₹1.21, not ₹12.10' })).toContainText(
    'Bank ·',
  );
});

test('cash paid out of the drawer is expected to be gone at the cash-up', async ({ stand, phoneOf }) => {
  await paid1210(stand);
  await dataOf(stand.manager.put('/users/me/pin', { pin }));
  const page = await phoneOf(stand.supervisor);
  await page.goto('/app/cash-up');
  await button(page, 'Pay out cash').click();
  await typeIn(page, 'Amount', '2');
  await fillApproval(page);
  await expectAccessible(page);
  await button(page, 'Approve payout').click();
  await expect(page.getByText('₹2.00 paid out')).toBeVisible();

  const count = { id: randomUUID(), siteId: stand.site.id, floatMinor: 0, countedMinor: 1010 };
  expect(await dataOf(stand.supervisor.post('/cash-ups', count))).toMatchObject({
    paidOutMinor: 200,
    differenceMinor: 0,
  });
});

const loseReply = (page, url) =>
  page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });

test('a payout whose reply was lost is listed, and a barcode is asked about and can be cancelled', async ({
  stand,
  phoneOf,
}) => {
  await dataOf(stand.manager.put('/users/me/pin', { pin }));
  const page = await phoneOf(stand.supervisor);
  await page.goto('/app/cash-up');
  await button(page, 'Pay out cash').click();
  await typeIn(page, 'Amount', '8901234');
  await fillApproval(page);
  await loseReply(page, '**/payouts');
  await tapAll(page, 'Approve payout', 'Yes, pay it out');
  await expect(figure(page, 'Already paid out')).toContainText('₹8,901,234.00');
  await expectAccessible(page);

  await button(page, 'Cancel payout, Agreed with the guest').click();
  await fillApproval(page);
  await button(page, 'Approve cancellation').click();
  await expect(button(page, 'Approve payout')).toBeVisible();
  await expect(figure(page, 'Already paid out')).toBeHidden();
});

test('a refund edited after a lost reply stops, and tells of the earlier try', async ({ stand, phoneOf }) => {
  const vehicle = await paid1210(stand);
  const page = await openReceipt(stand, phoneOf, vehicle);
  await button(page, 'Refund').click();
  await typeIn(page, 'Amount', '3');
  await fillApproval(page);
  await page.route(`**/vehicles/${vehicle.id}`, (route) => route.fulfill({ status: 500 }));
  await loseReply(page, '**/refund');
  await button(page, 'Approve refund').click();
  await expect.poll(async () => (await stand.read(vehicle)).paidMinor).toBe(910);
  await typeIn(page, 'Amount', '4');
  await button(page, 'Approve refund').click();
  await expect(sheetOf(page, 'Your earlier try was recorded')).toContainText('₹3.00');
  expect((await stand.read(vehicle)).paidMinor).toBe(910);
});

test('a mistyped tip is put right, and the timeline says so', async ({ stand, phoneOf }) => {
  await switchOn(stand, { cardsEnabled: true, tipsEnabled: true });
  const vehicle = await owing1210(stand);
  await dataOf(stand.supervisor.post('/payments', { vehicleId: vehicle.id, method: 'card', tipMinor: 5000 }));
  const page = await openReceipt(stand, phoneOf, vehicle);
  await button(page, 'Correct payment').click();
  await page.getByRole('radio', { name: 'Card', exact: true }).click();
  await typeIn(page, 'Tip', '5');
  await fillApproval(page);
  await page.getByLabel('Manager PIN').fill('1111');
  // The sheet is taller than the phone, and this leaves its PIN below the fold.
  await page
    .getByRole('radio', { name: 'Card', exact: true })
    .evaluate((radio) => radio.scrollIntoView({ block: 'end' }));
  await button(page, 'Approve change').click();
  await expect(noticeOf(page, 'Approval refused')).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Manager PIN')).toBeFocused();

  await fillApproval(page);
  await button(page, 'Approve change').click();
  await expect(figure(page, 'Tip')).toContainText('₹5.00');
  await button(page, 'Back').click();
  await expect(timelineOf(page).last()).toContainText(
    '₹62.10 (Card) corrected to ₹12.10 (Card), with a tip of ₹5.00',
  );
});

test('a transfer that fails after its refund is collected, with the debt explained', async ({
  stand,
  phoneOf,
}) => {
  const bank = await connectBank(stand);
  const vehicle = await owing1210(stand);
  const code = await dataOf(startQr(stand, vehicle));
  await dataOf(stand.supervisor.post(`/payments/${code.id}/confirm`, { providerRef: 'UTR1' }));
  const page = await openReceipt(stand, phoneOf, vehicle);
  await dataOf(
    stand.manager.post(`/payments/${code.id}/refund`, {
      amountMinor: 1210,
      method: 'cash',
      note: 'Late',
      pin,
    }),
  );
  await bank.fail(code);
  await button(page, 'Collect').click();
  await expect(figure(page, 'Refunded but never paid')).toContainText('₹12.10');
  await button(page, 'Exact cash').click();
  await expect(figure(page, 'Paid in cash')).toContainText('₹12.10');
});
