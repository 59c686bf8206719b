import { expect, expectAccessible, test } from '../support/browser';
import { dataOf } from '../support/client';
import { button, sheetOf, timelineOf } from '../support/desk';
import { figure, noticeOf, openPayment } from '../support/payment-screen';
import { owing1210 } from '../support/payments';

async function openSkip(stand, phoneOf) {
  await dataOf(stand.manager.put('/users/me/pin', { pin: '4821' }));
  const vehicle = await owing1210(stand);
  const page = await phoneOf(stand.supervisor);
  await openPayment(page, vehicle);
  await expect(button(page, 'Cash')).toBeVisible();
  await button(page, 'Skip payment').click();
  const sheet = sheetOf(page, 'Skip payment');
  async function approve(reason, pin) {
    await sheet.getByRole('radio', { name: reason }).click();
    await sheet.getByLabel('Manager PIN').fill(pin);
    await button(sheet, 'Approve skip').click();
  }
  return { vehicle, page, sheet, approve };
}

test('acceptance check 9: a skip for Other with no note shows "Note required"', async ({
  stand,
  phoneOf,
}) => {
  const { vehicle, page, sheet, approve } = await openSkip(stand, phoneOf);
  await approve('Other', '4821');
  await expect(noticeOf(sheet, 'Note required')).toBeVisible();
  expect(await stand.read(vehicle)).toMatchObject(vehicle);
  await expectAccessible(page);

  await sheet.getByRole('textbox', { name: 'Note' }).fill('Lift was down');
  await button(sheet, 'Approve skip').click();
  await expect(figure(page, 'Waived')).toContainText('₹12.10');
  await button(page, 'Back').click();
  await expect(timelineOf(page).filter({ hasText: 'approved by Mara Quinn' })).toBeVisible();
});

test('acceptance check 10: a wrong PIN shows "Approval refused" and changes nothing', async ({
  stand,
  phoneOf,
}) => {
  const { vehicle, sheet, approve } = await openSkip(stand, phoneOf);
  await approve('Management guest', '1111');
  await expect(noticeOf(sheet, 'Approval refused')).toBeVisible();
  await expect(sheet.getByLabel('Manager PIN')).toHaveValue('');
  expect(await stand.read(vehicle)).toMatchObject(vehicle);
});

test('the sheet asks which of several managers approves, and keeps its input while offline', async ({
  stand,
  phoneOf,
}) => {
  const second = await stand.addPerson('manager', 'Ada Novak');
  await dataOf(second.put('/users/me/pin', { pin: '2468' }));
  const { vehicle, page, sheet, approve } = await openSkip(stand, phoneOf);
  await approve('Tenant agreement', '2468');
  await expect(noticeOf(sheet, 'Pick the manager who approves')).toBeVisible();
  await sheet.getByRole('radio', { name: 'Ada Novak' }).click();

  await page.context().setOffline(true);
  await expect(noticeOf(sheet, 'Connect to skip payment')).toBeVisible();
  await expect(button(sheet, 'Approve skip')).toBeDisabled();
  await page.context().setOffline(false);
  await button(sheet, 'Approve skip').click();
  await expect(noticeOf(page, 'Handed over')).toBeVisible();
  expect((await stand.read(vehicle)).skip).toMatchObject({
    reason: 'Tenant agreement',
    approvedBy: second.id,
  });
});

test('a Skip sheet left open on Vehicle detail says that the stay has been paid', async ({
  stand,
  phoneOf,
}) => {
  await dataOf(stand.manager.put('/users/me/pin', { pin: '4821' }));
  const vehicle = await owing1210(stand);
  const page = await phoneOf(stand.supervisor);
  await page.goto(`/app/vehicle/${vehicle.id}`);
  await button(page, 'Skip payment').click();
  const sheet = sheetOf(page, 'Skip payment');
  await expect(sheet).toContainText('Waives ₹12.10');

  await dataOf(stand.payCash(vehicle, {}, stand.manager));
  await expect(sheet).toContainText('Already paid in cash');
  await expect(sheet).not.toContainText('Waives');
  await expect(button(sheet, 'Approve skip')).toBeDisabled();
});
