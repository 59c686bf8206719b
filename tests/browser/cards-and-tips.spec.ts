import { expect, expectAccessible, test } from '../support/browser';
import { dataOf } from '../support/client';
import { button, sheetOf, timelineOf } from '../support/desk';
import { figure, noticeOf, openPayment, qrOn, switchOn, tapAll, typeIn } from '../support/payment-screen';
import { connectBank, flagsOn, moneyIn, owing1210 } from '../support/payments';

async function openPaymentWith(options, stand, phoneOf, fields = {}) {
  await switchOn(stand, options);
  const page = await phoneOf(stand.supervisor);
  const vehicle = await owing1210(stand, fields);
  await openPayment(page, vehicle);
  return { vehicle, page };
}

test('rounded cash, with the change kept as a tip', async ({ stand, phoneOf }) => {
  const { vehicle, page } = await openPaymentWith(
    { tipsEnabled: true, cashRoundingMinor: 100 },
    stand,
    phoneOf,
  );
  await expect(button(page, 'Exact cash, ₹12.00')).toBeVisible();
  await tapAll(page, 'Cash', '₹15.00');
  await expect(figure(page, 'To pay')).toContainText('₹12.00');
  await page.getByRole('switch', { name: 'Keep the change' }).click();
  await expectAccessible(page);
  await button(page, 'Confirm cash').click();
  await expect(figure(page, 'Change')).toContainText('₹0.00');
  await expect(figure(page, 'Tip')).toContainText('₹3.00');
  await expect(figure(page, 'Rounding')).toContainText('-₹0.10');
  expect(await flagsOn(stand, vehicle)).toEqual([]);
});

test('a card is recorded offline, with its slip and a tip', async ({ stand, phoneOf }) => {
  const { vehicle, page } = await openPaymentWith({ cardsEnabled: true, tipsEnabled: true }, stand, phoneOf);
  await page.context().setOffline(true);
  await button(page, 'Card').click();
  await typeIn(page, 'Tip', '2');
  await typeIn(page, 'Slip number', '0042');
  await expect(figure(page, 'On the terminal')).toContainText('₹14.10');
  await expectAccessible(page);
  await button(page, 'Confirm card').click();
  await expect(figure(page, 'Card slip')).toContainText('0042');
  await expect(noticeOf(page, 'Saved on this phone')).toBeVisible();

  await page.context().setOffline(false);
  await expect(noticeOf(page, 'Saved on this phone')).toBeHidden();
  expect((await stand.read(vehicle)).payments).toMatchObject([
    { method: 'card', amountMinor: 1210, tipMinor: 200, providerRef: '0042' },
  ]);
  await button(page, 'Back').click();
  await expect(timelineOf(page).last()).toContainText('₹12.10 paid by card, with a tip of ₹2.00, offline');
});

test('a card’s amount or a tip over the bill is asked about first', async ({ stand, phoneOf }) => {
  const { vehicle, page } = await openPaymentWith({ cardsEnabled: true, tipsEnabled: true }, stand, phoneOf);
  await button(page, 'Card').click();
  for (const [field, doubt] of [
    ['Tip', 'That tip is more than the bill'],
    ['Amount on card', 'Only ₹12.10 is owed'],
  ]) {
    await typeIn(page, field, '890123');
    await button(page, 'Confirm card').click();
    await expect(sheetOf(page, 'Is ₹890,123.00 right?')).toContainText(doubt);
    await button(page, 'Change amount').click();
  }
  expect((await stand.read(vehicle)).payments).toEqual([]);
});

test('a rest that rounds to nothing after a part by card is handed over', async ({ stand, phoneOf }) => {
  const { vehicle, page } = await openPaymentWith(
    { cardsEnabled: true, cashRoundingMinor: 100 },
    stand,
    phoneOf,
  );
  await expectAccessible(page);
  await button(page, 'Card').click();
  await typeIn(page, 'Amount on card', '12');
  await button(page, 'Confirm card').click();
  await expect(noticeOf(page, 'The last ₹0.10 rounds to nothing')).toBeVisible();
  await button(page, 'Hand over').click();
  await expect(figure(page, 'Method')).toHaveText('MethodCard');
  expect(await stand.read(vehicle)).toMatchObject({
    state: 'handed_over',
    chargedMinor: 1200,
    paidMinor: 1200,
  });
});

test('1200 by QR and 10 in cash are both shown, with the fee frozen between them', async ({
  server,
  stand,
  phoneOf,
}) => {
  const bank = await connectBank(stand);
  const { vehicle, page } = await openPaymentWith({}, stand, phoneOf, { minutesAgo: 175 });
  await button(page, 'Part by QR').click();
  await typeIn(page, 'Amount', '12');
  await button(page, 'Show QR').click();
  await expect(qrOn(page, '₹12.00')).toBeVisible();
  await expectAccessible(page);
  server.clock.advanceMinutes(10);
  await bank.pay((await stand.read(vehicle)).payments[0]);
  await expect(noticeOf(page, '₹12.00 has been paid already')).toBeVisible();
  await expect(figure(page, 'To pay')).toContainText(/₹0\.10.*Held until/);

  await button(page, 'Exact cash').click();
  await expect(figure(page, 'Method')).toContainText('QR + Cash');
  await expect(figure(page, 'Paid by QR')).toContainText('₹12.00');
  await expect(figure(page, 'Paid in cash')).toContainText('₹0.10');
  expect(moneyIn(await stand.read(vehicle))).toEqual(['cash 10', 'qr 1200']);
});

test('the excess of a transfer is kept as a tip', async ({ stand, phoneOf }) => {
  const bank = await connectBank(stand);
  const { vehicle, page } = await openPaymentWith({ tipsEnabled: true }, stand, phoneOf);
  await button(page, 'QR').click();
  await expect(qrOn(page)).toBeVisible();
  await bank.pay((await stand.read(vehicle)).payments[0], { amountMinor: 1500 });
  await expect(button(page, 'Keep ₹2.90 as a tip')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep ₹2.90 as a tip').click();
  await button(page.getByRole('dialog'), 'Keep ₹2.90 as a tip').click();
  await expect(figure(page, 'Tip')).toContainText('₹2.90');
  await expect(noticeOf(page, 'Refund due')).toBeHidden();
});

test('a card kept after another desk settled holds what was typed, once its bad field is mended', async ({
  stand,
  phoneOf,
}) => {
  const { vehicle, page } = await openPaymentWith({ cardsEnabled: true, tipsEnabled: true }, stand, phoneOf);
  await button(page, 'Card').click();
  await typeIn(page, 'Amount on card', '5');
  await typeIn(page, 'Slip number', '42');
  await typeIn(page, 'Tip', 'x');
  await dataOf(stand.payCash(vehicle));
  await button(page, 'Kept as a refund due').click();
  await expect(page.getByRole('textbox', { name: 'Tip' })).toBeFocused();
  await typeIn(page, 'Tip', '13');
  await tapAll(page, 'Kept as a refund due', 'Yes, take it');
  await expect(figure(page, 'Card slip')).toContainText('42');
  expect(moneyIn(await stand.read(vehicle))).toEqual(['card 500', 'cash 1210']);
});

for (const method of ['Cash', 'Card']) {
  test(`${method} in hand when the release is cancelled can be kept as a credit`, async ({
    stand,
    phoneOf,
  }) => {
    const { vehicle, page } = await openPaymentWith({ cardsEnabled: true }, stand, phoneOf);
    await button(page, method).click();
    await dataOf(stand.move(vehicle, 'parked', {}, stand.manager));
    await button(page, 'Kept as a credit').click();
    await expect(noticeOf(page, '₹12.10 has been paid, and is kept as a credit')).toBeVisible();
    expect(await stand.read(vehicle)).toMatchObject({ state: 'parked', paidMinor: 1210 });
  });
}
