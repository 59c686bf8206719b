import { dayInZone, shiftDay } from '@keystand/shared';
import { chooseFile, fillIn } from '../support/admin';
import { statementOf } from '../support/bank-statement';
import { booksOf } from '../support/books';
import { expect, expectAccessible, test } from '../support/browser';
import { dataOf } from '../support/client';
import { button } from '../support/desk';

const groupOf = (page, name) => page.getByRole('group', { name, exact: true });

test('a manager clears a day’s QR payments with the statement, and reviews only what is left', async ({
  server,
  stand,
  phoneOf,
}) => {
  const books = await booksOf(server, stand);
  const day = dayInZone(server.clock.now(), stand.site.timezone);
  for (const [index, minutesAgo] of [130, 130, 130, 40].entries())
    await dataOf(books.confirm(await books.startQr(await books.due({ minutesAgo })), `71650000000${index}`));
  server.clock.advanceMinutes(6 * 24 * 60);

  const page = await phoneOf(stand.manager);
  await button(page, 'More, 1 to review').click();
  await page.getByRole('button', { name: /^Review/ }).click();
  await expect(groupOf(page, 'Awaiting the bank statement')).toContainText(/₹41\.80.*4 QR payments/);
  await button(page, 'Upload statement').click();

  const file = statementOf([
    [day, 'UPI-ANN LEE-716500000000', 1210],
    [day, 'UPI-BO CHEN-716500000001', 1000],
    [day, 'UPI-CY DIAZ', 550],
    [shiftDay(day, 5), 'NEFT ACME LTD RENT', 5_000_000],
  ]).replace('Deposit Amt.', 'Received');
  await chooseFile(page, button(page, 'Choose file'), 'statement.csv', file);
  await expect(page.getByText('Pick the columns that hold the date and the amount.')).toBeVisible();
  await button(page, 'Deposit or amount: None').click();
  await page.getByRole('radio', { name: /Received/ }).click();

  await expect(groupOf(page, 'Go to Review')).toContainText('3');
  await expect(page.getByText('The desk entered ₹12.10')).toBeVisible();
  await page.getByRole('switch', { name: /Token T4/ }).click();
  await expect(groupOf(page, 'Go to Review')).toContainText('2');
  await expectAccessible(page);
  await button(page, 'Confirm 3 payments').click();

  await expect(groupOf(page, 'Not on the statement')).toContainText('716500000002');
  await expect(groupOf(page, 'Awaiting the bank statement')).toBeHidden();
  await button(page, 'Never arrived').click();
  await fillIn(page, { Note: 'The bank has no trace of it', 'Manager PIN': '2468' });
  await button(page, 'Take it off').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(groupOf(page, 'Not on the statement')).toBeHidden();
  expect(await books.report()).toMatchObject({ qrMinor: 2760, unpaidMinor: 1420 });
});
