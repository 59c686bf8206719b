import { entry, fillIn, openAdmin } from '../support/admin';
import { expect } from '../support/browser';
import { test } from '../support/camera';
import { fieldOf } from '../support/claim';
import { dataOf } from '../support/client';
import { button } from '../support/desk';

test('a badge that someone already carries is scanned into their record', async ({
  server,
  newPhone,
  stand,
  holdUp,
}) => {
  const payload = 'BEGIN:VCARD\nFN:Ann Lee\nEND:VCARD';
  await holdUp(payload);
  const page = await openAdmin({ server, newPhone }, stand.manager, 'Employees');
  await button(page, 'Add employee').click();
  await button(page, 'Scan QR').click();
  await expect(fieldOf(page, 'Existing badge')).toHaveValue(/VCARD/);
  await fillIn(page, { Name: 'Ann Lee', 'Employee id': 'E1' });
  await button(page, 'Save').click();
  await expect(entry(page, 'Ann Lee')).toBeVisible();
  expect((await dataOf(stand.supervisor.get('/employees/by-qr', { payload }))).name).toBe('Ann Lee');
});
