import { expect, expectAccessible, test } from '../support/browser';
import { dataOf } from '../support/client';
import { button } from '../support/desk';
import { noticeOf, openPayment } from '../support/payment-screen';
import { connectBank, owing1210, payees } from '../support/payments';
import { provenPin } from '../support/proof';
import { readQr } from '../support/read-qr';

const payeeOf = async (stand) => (await dataOf(stand.manager.get('/sites')))[0].payee;

test('with no payee QR says who can set one, and a manager sets it and carries on', async ({
  stand,
  phoneOf,
}) => {
  const page = await phoneOf(stand.manager);
  await openPayment(page, await owing1210(stand));
  await button(page, 'QR').click();
  await expect(noticeOf(page, 'A manager can add the payee')).toBeVisible();
  await button(page, 'Set payee').click();

  const address = page.getByRole('textbox', { name: 'UPI id' });
  await address.fill('harbour');
  await button(page, 'Save').click();
  await expect(noticeOf(page, 'Enter a UPI id')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText(['UPI', 'Payment link']);
  await address.fill(' Harbour@OKBank ');
  await page.getByRole('button', { name: 'Merchant code' }).click();
  await page.getByRole('textbox', { name: 'Merchant code' }).fill('7523');
  expect(await readQr(page.getByRole('img', { name: 'Sample payment QR' }))).toContain(
    'pa=harbour@okbank&pn=Harbour%20Estates&mc=7523',
  );
  await expectAccessible(page);

  await button(page, 'Save').click();
  await expect(page.getByRole('img', { name: 'Payment QR for ₹12.10' })).toBeVisible();
});

test('a manager changes the payee to a link with their PIN, then removes it', async ({
  server,
  stand,
  phoneOf,
}) => {
  const { currentPin } = await provenPin(server, stand.manager);
  await connectBank(stand);
  const page = await phoneOf(stand.manager);
  await page.goto(`/app/admin/payee/${stand.site.id}`);
  await page.getByRole('radio', { name: 'Payment link' }).click();
  await page.getByRole('textbox', { name: 'Link' }).fill(payees.link.template);
  await button(page, 'Save').click();
  await page.getByLabel('Your PIN').fill('0000');
  await button(page, 'Replace payee').click();
  await expect(page.getByText('That PIN or code is wrong')).toBeVisible();
  await page.getByLabel('Your PIN').fill(currentPin);
  await button(page, 'Replace payee').click();
  await expect.poll(() => payeeOf(stand)).toEqual(payees.link);

  await page.goto(`/app/admin/payee/${stand.site.id}`);
  await button(page, 'Remove payee').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect.poll(() => payeeOf(stand)).toBeNull();
});

test('a payee that another manager replaces while the PIN is asked for is shown, and can still be replaced', async ({
  server,
  stand,
  phoneOf,
}) => {
  const { currentPin } = await provenPin(server, stand.manager);
  await connectBank(stand);
  const page = await phoneOf(stand.manager);
  const prove = async () => {
    await page.getByLabel('Your PIN').fill(currentPin);
    await button(page, 'Replace payee').click();
  };
  await page.goto(`/app/admin/payee/${stand.site.id}`);
  await page.getByRole('textbox', { name: 'UPI id' }).fill('mine@okbank');
  await button(page, 'Save').click();
  await expect(page.getByLabel('Your PIN')).toBeVisible();
  await dataOf(
    stand.manager.patch(`/sites/${stand.site.id}/payee`, { address: 'theirs@okbank', currentPin }),
  );
  await prove();
  await expect(noticeOf(page, 'theirs@okbank')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Save').click();
  await button(page.getByRole('dialog'), 'Replace it').click();
  await prove();
  await expect.poll(() => payeeOf(stand)).toMatchObject({ address: 'mine@okbank' });
});

test('a Pix key that could be a CPF or a mobile number asks which, once', async ({ stand, phoneOf }) => {
  await dataOf(stand.manager.patch('/organisation', { currency: 'BRL' }));
  const page = await phoneOf(stand.manager);
  await page.goto(`/app/admin/payee/${stand.site.id}`);
  const key = page.getByRole('textbox', { name: 'Pix key' });
  const question = page.getByRole('radiogroup', { name: 'Is this key a CPF or a mobile number?' });
  const preview = page.getByRole('img', { name: 'Sample payment QR' });
  await page.getByRole('textbox', { name: 'City' }).fill('Santos');
  await key.fill('119.876.543-74');
  await expect(preview).toBeVisible();
  await expect(question).toBeHidden();

  await key.fill('11987654374');
  await button(page, 'Save').click();
  await expect(noticeOf(page, 'could be a CPF or a mobile number')).toBeVisible();
  await expect(preview).toBeHidden();
  await question.getByRole('radio', { name: 'Mobile number' }).click();
  await expect(key).toHaveValue('+55 11 98765-4374');
  await question.getByRole('radio', { name: 'CPF' }).click();
  await button(page, 'Save').click();
  await expect.poll(async () => (await payeeOf(stand))?.key).toBe('11987654374');
  await expect(key).toBeHidden();

  await page.goto(`/app/admin/payee/${stand.site.id}`);
  await expect(key).toHaveValue('11987654374');
  await expect(preview).toBeVisible();
  await expect(question).toBeHidden();
});

test('the bank connection hides its secret until asked, and replaces it', async ({
  server,
  stand,
  phoneOf,
}) => {
  const { currentPin } = await provenPin(server, stand.manager);
  const { connection } = await connectBank(stand);
  const page = await phoneOf(stand.manager);
  await page.goto('/app/admin/bank');
  await expect(page.getByText(connection.url)).toBeVisible();
  await expect(page.getByText(connection.secret)).toBeHidden();
  await button(page, 'Show secret').click();
  await expect(page.getByText(connection.secret)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Replace secret').click();
  await page.getByLabel('Your PIN').fill(currentPin);
  await button(page.getByRole('dialog'), 'Replace secret').click();
  await expect(page.getByText(connection.secret)).toBeHidden();
  await expect(page.getByText((await dataOf(stand.manager.get('/bank/connection'))).secret)).toBeVisible();
});
