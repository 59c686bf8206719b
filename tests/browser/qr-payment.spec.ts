import express from 'express';
import { parsePix } from 'pix-utils';
import { testBank } from '../../dev/bank/test-bank';
import { listen } from '../../dev/listen';
import { expect, expectAccessible, test } from '../support/browser';
import { button } from '../support/desk';
import { figure, noticeOf, openPayment } from '../support/payment-screen';
import { connectBank, flagsOn, owing1210, payees } from '../support/payments';
import { readQr } from '../support/read-qr';
import { createStand } from '../support/stand';

const qrOn = (page, amount = '') => page.getByRole('img', { name: `Payment QR for ${amount}` });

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
