import { chooseFile, entry, fillIn, openAdmin, sayWhose } from '../support/admin';
import { expect, expectAccessible, test } from '../support/browser';
import { answerCamera, fieldOf } from '../support/claim';
import { dataOf } from '../support/client';
import { button } from '../support/desk';

const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });
const enrol = (stand, rows) =>
  dataOf(
    stand.manager.post('/employees/import', {
      people: rows.map(([employeeCode, name, company]) => ({ employeeCode, name, company })),
    }),
  );

test('a roster asks whose it is and what its codes mean, and names whom it changes', async ({
  server,
  newPhone,
  stand,
}) => {
  await enrol(stand, [
    ['1', 'Asha Rao', 'Acme'],
    ['2', 'Bo Chen', 'Acme'],
    ['1', 'Carl Diaz', 'Globex'],
    ['3', 'Dee Khan', 'Globex'],
  ]);
  const hires = Array.from({ length: 6 }, (_, index) => `N${index},New Hire ${index},,3`);
  const csv = ['Id,Name,Badge,Status', '1,Carl Diaz,,0', '2,Bo Chen,,3', '3,Dee Shah,G-3,3', ...hires].join(
    '\n',
  );
  const page = await openAdmin({ server, newPhone }, stand.manager, 'Employees');
  await button(page, 'Import roster').click();
  await chooseFile(page, button(page, 'Choose file'), 'staff.csv', csv);
  await expect(button(page, 'Say whose they are')).toBeDisabled();
  //shot ask
  await sayWhose(page, 'Globex');
  await radio(page.getByRole('radiogroup', { name: '“3”' }), 'Active').click();
  await radio(page.getByRole('radiogroup', { name: '“0”' }), 'Inactive').click();
  await expect(button(page, 'Import 9 changes')).toBeEnabled({ timeout: 30_000 });
  await expect(page.getByRole('switch', { name: 'Move 1 person from another company' })).toBeChecked();
  //shot answered

  await radio(page, 'Badge replaced').click();
  await expect(page.getByText('Before: Dee Khan')).toContainText('The old one stops working');
  await radio(page, 'All').click();
  //scroll
  //shot list
  await page.getByRole('searchbox', { name: 'Search the changes' }).fill('chen');
  await expect(page.getByText('Dee Shah')).toBeHidden();
  await expect(page.getByText('Before: Acme')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 9 changes').click();
  await expect(page.getByRole('dialog')).toContainText('Carl Diaz');
  await button(page, 'Import and delete').click();
  await expect(entry(page, 'Bo Chen')).toContainText('2 · Globex');
  await expect(entry(page, 'Asha Rao')).toContainText('1 · Acme');
});

test('a typed id that two tenants use asks which, with no signal too', async ({ phoneOf, stand }) => {
  await enrol(stand, [
    ['1001', 'Asha Rao', 'Acme'],
    ['1001', 'Carl Diaz', 'Globex'],
  ]);
  const page = await phoneOf(stand.supervisor);
  await button(page, 'New claim').click();
  await radio(page, 'Employee').click();
  await fillIn(page, { Token: '7', Plate: 'AB12' });
  await expect(async () => {
    for (const code of ['100', '1001']) await fieldOf(page, 'Employee id').fill(code);
    await expect(radio(page, 'Asha Rao · Acme')).toBeVisible({ timeout: 1000 });
  }, 'once the directory has loaded').toPass();
  await page.context().setOffline(true);
  await radio(page, 'Carl Diaz · Globex').click();
  await expect(fieldOf(page, 'Company')).toHaveValue('Globex');
  //shot known

  await button(page, 'It is someone else').click();
  await fillIn(page, { Name: 'Eli Stone' });
  await answerCamera(page, () => button(page, 'Take photo').click());
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('Choose who it is, or give their company')).toBeVisible();
  //shot which
  await fillIn(page, { Company: 'Initech' });
  await button(page, 'Save').click();
  await page.waitForURL(/\/app\/?$/);
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await dataOf(stand.manager.get('/employees', { unverified: 'true' }))).items)
    .toMatchObject([{ employeeCode: '1001', name: 'Eli Stone', company: 'Initech' }]);
});

test('a merge names who is under both tenants, and joins them', async ({ server, newPhone, stand }) => {
  await enrol(stand, [
    ['1', 'Asha Rao', 'Acme'],
    ['1', 'Asha Rao', 'Old Acme'],
  ]);
  const page = await openAdmin({ server, newPhone }, stand.manager, 'Extras');
  await entry(page, 'Tenants').click();
  await entry(page, 'Old Acme').click();
  await entry(page, 'Merge into another tenant').click();
  await radio(page, /^Acme/).click();
  await button(page, 'Merge').click();
  await expect(page.getByRole('dialog', { name: '1 person is under both' })).toContainText('1: Asha Rao');
  //shot merge
  await button(page, 'Join and merge').click();
  await expect(page.getByText('Merged into Acme')).toBeVisible();
  expect((await dataOf(stand.manager.get('/employees'))).total).toBe(1);
});
