import express from 'express';
import { parsePix } from 'pix-utils';
import { testBank } from '../../dev/bank/test-bank';
import { listen } from '../../dev/listen';
import { expect, expectAccessible, test } from '../support/browser';
import { dataOf } from '../support/client';
import { button, sheetOf, timelineOf } from '../support/desk';
import { figure, noticeOf, openPayment, qrOn, tapAll, typeIn } from '../support/payment-screen';
import { connectBank, flagsOn, moneyIn, owing1210, payees, startQr } from '../support/payments';
import { readQr } from '../support/read-qr';
import { createStand } from '../support/stand';

async function showQr(stand, phoneOf, payee = payees.upi) {
  const bank = await connectBank(stand, payee);
  const vehicle = await owing1210(stand);
  const page = await phoneOf(stand.supervisor, { colorScheme: 'dark' });
  await openPayment(page, vehicle);
  await button(page, 'QR').click();
  await expect(qrOn(page)).toBeVisible();
  const codes = async () => (await stand.read(vehicle)).payments;
  return { bank, vehicle, page, codes, code: (await codes())[0] };
}

/** For each scheme: its currency, what it must be paid to, and how a banking app reads the code. */
const readers = {
  upi: [
    'INR',
    payees.upi.address,
    (text) => ['pa', 'am', 'tr'].map((name) => new URL(text).searchParams.get(name)),
  ],
  pix: [
    'BRL',
    payees.pix.key,
    (text) => ['pixKey', 'transactionAmount', 'txid'].map((name) => parsePix(text)[name]),
  ],
  sepa: [
    'EUR',
    payees.sepa.iban,
    (text) => /^BCD\n002\n1\nSCT\n\nTürme Parkdienst GmbH\n(.+)\nEUR(.+)\n\n\n(.+)$/.exec(text).slice(1),
  ],
  link: [
    'USD',
    'pay.example.com',
    (text) => [new URL(text).host, ...['sum', 'ref'].map((name) => new URL(text).searchParams.get(name))],
  ],
};

for (const [scheme, [currency, account, read]] of Object.entries(readers)) {
  test(`a screenshot of a ${scheme} code holds the payee, amount and reference`, async ({
    server,
    phoneOf,
  }) => {
    const { page, code } = await showQr(await createStand(server, { currency }), phoneOf, payees[scheme]);
    const [paidTo, amount, reference] = read(await readQr(page));
    expect([paidTo, Number(amount), reference]).toEqual([account, 12.1, code.reference]);
  });
}

test('the test bank fails one code and pays the next, and the screen moves on by itself', async ({
  server,
  stand,
  phoneOf,
  newPhone,
}) => {
  const { page, code, codes } = await showQr(stand, phoneOf);
  await expect(page.getByRole('timer')).toHaveText(/Expires in 1[45]:\d\d/);
  await expectAccessible(page);

  const bank = await listen(express().use('/bank', testBank(server.context, server.url)));
  const guest = await newPhone();
  async function atBank({ reference }, action) {
    await guest.goto(`${bank.url}/bank`);
    await button(guest.getByRole('form', { name: reference }), action).click();
  }
  try {
    await atBank(code, 'Fail');
    await expect(noticeOf(page, 'The payment failed')).toBeVisible();
    await button(page, 'New QR').click();
    await expect(qrOn(page)).toBeVisible();
    const retry = (await codes()).at(-1);
    await atBank(retry, 'Pay');
    await expect(noticeOf(page, 'Handed over')).toBeVisible();
    await expect(figure(page, 'Reference')).toContainText(retry.reference);
  } finally {
    await bank.close();
  }
});

test('an expired code is taken down, and a late confirmation still settles its amount', async ({
  server,
  stand,
  phoneOf,
}) => {
  const { bank, page, code } = await showQr(stand, phoneOf);
  server.clock.advanceMinutes(60);
  await expect(noticeOf(page, 'This QR has expired')).toBeVisible();
  await expect(qrOn(page)).toBeHidden();
  await button(page, 'New QR').click();
  await expect(qrOn(page, '₹15.40')).toBeVisible();
  await bank.pay(code);
  await expect(noticeOf(page, 'Already paid by QR')).toContainText('not to pay the QR that you were showing');
  await button(page, 'See receipt').click();
  await expect(figure(page, 'Paid by QR')).toContainText('₹12.10');
  await expect(figure(page, 'Total')).toContainText('₹12.10');
});

test('backing out cancels the code, and paying it after cash shows "Refund due"', async ({
  stand,
  phoneOf,
}) => {
  const { bank, page, code, codes } = await showQr(stand, phoneOf);
  await button(page, 'Pay another way').click();
  await expect.poll(codes).toMatchObject([{ status: 'expired' }]);
  for (const name of ['Cash', 'Exact', 'Confirm cash']) await button(page, name).click();
  await expect(noticeOf(page, 'Handed over')).toBeVisible();
  await bank.pay(code);
  await expect(noticeOf(page, 'Refund due')).toContainText('₹12.10');
});

test('a short payment takes the code down, and the rest can be confirmed by reference', async ({
  stand,
  phoneOf,
}) => {
  const { bank, vehicle, page, code } = await showQr(stand, phoneOf);
  await bank.pay(code, { amountMinor: 1000 });
  await expect(noticeOf(page, 'The amount to pay is now ₹2.10')).toBeVisible();
  await expect(figure(page, 'Paid')).toContainText('₹10.00');
  await button(page, 'New QR').click();
  await expect(qrOn(page, '₹2.10')).toBeVisible();

  await button(page, 'Enter bank reference').click();
  await page.getByRole('textbox', { name: 'Bank reference' }).fill('UTR 4471');
  await expectAccessible(page);
  await button(page, 'Confirm payment').click();
  await expect(noticeOf(page, 'Handed over')).toBeVisible();
  expect(await flagsOn(stand, vehicle)).toEqual(['manual_qr 210', 'wrong_amount 1000 for 1210']);
});

async function confirmWith(page, reference) {
  await typeIn(page, 'Bank reference', reference);
  await button(page, 'Confirm payment').click();
}

test('the rest of a short payment, confirmed on the same code, counts as the rest', async ({
  stand,
  phoneOf,
}) => {
  const { bank, vehicle, page, code } = await showQr(stand, phoneOf);
  await bank.pay(code, { amountMinor: 1000 });
  await expect(noticeOf(page, 'The amount to pay is now ₹2.10')).toBeVisible();
  await button(page, 'Enter bank reference').click();
  await confirmWith(page, 'UTR 210');
  await expect(noticeOf(page, 'Handed over')).toBeVisible();
  expect(moneyIn(await stand.read(vehicle))).toEqual(['qr 1000', 'qr 210']);
});

test('a reference typed on a later code is the transfer that the bank reports for the first', async ({
  stand,
  phoneOf,
}) => {
  const { bank, vehicle, page, code } = await showQr(stand, phoneOf);
  await tapAll(page, 'Pay another way', 'QR', 'Enter bank reference');
  await expect(page.getByRole('radio')).toHaveCount(2);
  await confirmWith(page, 'utr 4471');
  await expect(noticeOf(page, 'Handed over')).toBeVisible();
  await bank.pay(code, { providerRef: 'UTR4471' });
  await page.reload();
  await expect(figure(page, 'Paid by QR')).toContainText('₹12.10');
  await expect(noticeOf(page, 'Refund due')).toBeHidden();
  expect((await stand.read(vehicle)).paidMinor).toBe(1210);
});

test('a dash, and a reference used for another car, are refused with their cause', async ({
  stand,
  phoneOf,
}) => {
  const { bank, vehicle, page } = await showQr(stand, phoneOf);
  await bank.pay(await dataOf(startQr(stand, await owing1210(stand))), { providerRef: 'UTR9' });
  await button(page, 'Enter bank reference').click();
  for (const [typed, cause] of [
    ['-', 'Enter the letters or digits'],
    ['utr 9', 'already used for another car'],
  ]) {
    await confirmWith(page, typed);
    await expect(noticeOf(page, cause)).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Bank reference' })).toHaveAttribute(
      'aria-invalid',
      'true',
    );
  }
  expect((await stand.read(vehicle)).state).toBe('release_requested');
});

test('a live code outlasts a restart, and every screen shows its amount while the hour turns', async ({
  server,
  stand,
  phoneOf,
}) => {
  await connectBank(stand);
  await dataOf(stand.manager.put('/users/me/pin', { pin: '4821' }));
  const [page, other] = [await phoneOf(stand.supervisor), await phoneOf(stand.manager)];
  const vehicle = await owing1210(stand, { minutesAgo: 175 });
  await openPayment(page, vehicle);
  await button(page, 'QR').click();
  await expect(qrOn(page)).toBeVisible();
  server.clock.advanceMinutes(10);
  await page.reload();
  await expect(qrOn(page, '₹12.10')).toBeVisible();
  const { payments, ticketSecret } = await stand.read(vehicle);
  expect(payments).toMatchObject([{ status: 'pending' }]);

  await other.goto(`/t/${ticketSecret}`);
  await expect(other.locator('body')).toContainText('₹12.10');
  await other.goto(`/app/vehicle/${vehicle.id}`);
  await expect(other.getByText('Held until')).toBeVisible();
  await expect(figure(other, 'Total')).toContainText('₹12.10');
  await button(other, 'Collect payment').click();
  await expect(figure(other, 'To pay')).toContainText(/₹12\.10.*Held until/);
  await button(other, 'Skip payment').click();
  await expect(sheetOf(other, 'Skip payment')).toContainText('Waives ₹12.10');
  await other.getByRole('radio', { name: 'Service failure' }).click();
  await other.getByLabel('Manager PIN').fill('4821');
  await button(other, 'Approve skip').click();
  await expect(figure(other, 'Waived')).toContainText('₹12.10');
  await expect(noticeOf(page, 'Payment already skipped')).toBeVisible();
});

test('a guest who paid and stayed has each earlier code offered at its own amount, as a credit', async ({
  server,
  stand,
  phoneOf,
}) => {
  await connectBank(stand);
  const vehicle = await owing1210(stand);
  await dataOf(startQr(stand, vehicle));
  server.clock.advanceMinutes(60);
  await dataOf(startQr(stand, vehicle));
  await dataOf(stand.move(vehicle, 'parked'));
  const page = await phoneOf(stand.supervisor);
  await page.goto(`/app/vehicle/${vehicle.id}`);
  await button(page, 'Confirm an earlier QR').click();
  await expect(page.getByRole('radio')).toHaveText([/₹15\.40/, /₹12\.10/]);
  await page.getByRole('radio', { name: '₹12.10' }).click();
  await expect(noticeOf(page, 'kept as a credit')).toBeVisible();
  await expectAccessible(page);
  await confirmWith(page, 'UTR 1');
  await expect(figure(page, 'Paid')).toContainText('₹12.10');
  expect(await stand.read(vehicle)).toMatchObject({ state: 'parked', paidMinor: 1210 });
});

for (const way of ['the stream', 'polling']) {
  test(`an open detail hears by ${way} that another desk’s code holds the fee, and lets it go`, async ({
    stand,
    phoneOf,
  }) => {
    await connectBank(stand);
    const vehicle = await owing1210(stand);
    const page = await phoneOf(stand.manager);
    if (way === 'polling') await page.route('**/events', (route) => route.abort());
    await page.goto(`/app/vehicle/${vehicle.id}`);
    await expect(timelineOf(page)).toHaveCount(4);
    const code = await dataOf(startQr(stand, vehicle));
    await expect(page.getByText('Held until')).toBeVisible();
    await dataOf(stand.supervisor.post(`/payments/${code.id}/cancel`));
    await expect(page.getByText('Held until')).toBeHidden();
  });
}
