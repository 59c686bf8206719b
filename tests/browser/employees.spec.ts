import writeWorkbook from 'write-excel-file/universal';
import { chooseFile, entry, fillIn, openAdmin, sayWhose } from '../support/admin';
import { expect, expectAccessible, test } from '../support/browser';
import { dataOf } from '../support/client';
import { button } from '../support/desk';
import { readQr } from '../support/read-qr';

const employeesOf = (stand) => dataOf(stand.manager.get('/employees'));
const countOf = (page, name) => page.getByRole('group', { name, exact: true });

test('an employee is added with their own badge, given a new one, and deleted', async ({
  server,
  newPhone,
  stand,
}) => {
  const page = await openAdmin({ server, newPhone }, stand.manager, 'Employees');
  await expect(page.getByText('No employees yet')).toBeVisible();
  await button(page, 'Add employee').click();
  await fillIn(page, { Name: 'Ann Lee', 'Employee id': 'E1', Company: 'Acme', 'Existing badge': '000417' });
  await button(page, 'Save').click();

  await entry(page, 'Ann Lee').click();
  const badge = page.getByRole('img', { name: 'Badge of Ann Lee' });
  await expect.poll(() => readQr(badge)).toBe('000417');
  await expectAccessible(page);
  await button(page, 'Reissue badge').click();
  await button(page.getByRole('dialog'), 'Reissue badge').click();
  await expect(page.getByText('New badge issued')).toBeVisible();
  const [{ qrPayload }] = (await employeesOf(stand)).items;
  expect(qrPayload).not.toBe('000417');
  await expect.poll(() => readQr(badge)).toBe(qrPayload);

  await button(page, 'Delete employee').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('No employees yet')).toBeVisible();
});

test('someone typed in at the desk is marked until a manager verifies them', async ({
  server,
  newPhone,
  stand,
}) => {
  await dataOf(stand.manager.post('/employees', { employeeCode: 'E1', name: 'Ann Lee' }));
  await stand.vehicleIn('claimed', {
    customerType: 'employee',
    employee: { employeeCode: 'X', name: 'Bo Chen' },
  });
  const page = await openAdmin({ server, newPhone }, stand.manager, 'Employees');
  await page.getByRole('checkbox', { name: 'Unverified' }).click();
  await expect(entry(page, '(Ann|Bo) ')).toHaveText([/Bo Chen.*Unverified/]);
  await expectAccessible(page);

  await entry(page, 'Bo Chen').click();
  await fillIn(page, { 'Employee id': 'e1' });
  await button(page, 'Save and verify').click();
  await expect(page.getByRole('alert')).toHaveText('Another employee of that company has that id');
  await fillIn(page, { 'Employee id': 'E2' });
  await button(page, 'Save and verify').click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
});

test('the badge sheet prints whoever the search finds, and its codes scan', async ({
  server,
  newPhone,
  stand,
}) => {
  const people = Array.from({ length: 205 }, (_, index) => ({
    employeeCode: `E${index}`,
    name: `<b>Ann</b> ${100 + index}`,
    company: index < 2 ? 'Globex' : 'Acme',
    qrPayload: `00${index}`,
  }));
  await dataOf(stand.manager.post('/employees/import', { people }));
  const page = await openAdmin({ server, newPhone }, stand.manager, 'Employees');
  await page.getByRole('searchbox').fill('acme');
  await expect(page.getByText('203 employees')).toBeVisible();
  await button(page, 'Print badges').click();
  await expectAccessible(page);
  await button(page, 'Print 1–200').click();
  await button(page, 'Print 201–203').click();
  await expect(button(page, 'Print 1–200')).toBeHidden();

  const paper = await newPhone({ viewport: { width: 800, height: 600 } });
  await paper.setContent(await page.locator('iframe').getAttribute('srcdoc'));
  await expect(paper.getByRole('heading')).toHaveText(['<b>Ann</b> 302', '<b>Ann</b> 303', '<b>Ann</b> 304']);
  expect(await readQr(paper.getByRole('article').last())).toBe('00204');
});

test('a roster is previewed, its columns changed, and imported; a second import adds nobody', async ({
  server,
  newPhone,
  stand,
}) => {
  const csv = [
    'Staff list',
    'WorkerID;UserID;First name;Last name;Company;Status',
    '1;EMP1;José;Núñez;Acme;Active',
    '2;EMP2;Zoë;Li;Globex;Active',
    '3;EMP3;Old;Hand;Acme;Inactive',
    '4;EMP4;;;Acme;Active',
  ].join('\r\n');
  const page = await openAdmin({ server, newPhone }, stand.manager, 'Employees');
  await button(page, 'Import roster').click();
  await expectAccessible(page);
  await chooseFile(page, button(page, 'Choose file'), 'ansi.csv', Buffer.from(csv, 'latin1'));
  await expect(page.getByRole('alert')).toContainText('save it as “CSV UTF-8”');

  await chooseFile(page, entry(page, 'ansi.csv'), 'staff.csv', csv);
  await expect(countOf(page, 'New')).toHaveText('New2');
  await expect(countOf(page, 'Inactive, left out')).toContainText('1');
  await entry(page, 'Employee id: WorkerID').click();
  await page.getByRole('radio', { name: 'UserID' }).click();
  await expect(page.getByText('Row 6 · EMP4')).toBeVisible();
  await expect(page.getByText('Name: Required')).toBeVisible();
  await expectAccessible(page);
  expect((await employeesOf(stand)).total).toBe(0);
  await button(page, 'Import 2 changes').click();
  await expect(entry(page, 'José Núñez')).toContainText('EMP1 · Acme');

  const later = await writeWorkbook([
    ['Id', 'Name', 'Active'],
    ['emp1', 'José Núñez Gil', true],
    ['EMP2', 'Zoë Li', false],
  ]).toBlob();
  await button(page, 'Import roster').click();
  await chooseFile(page, button(page, 'Choose file'), 'later.xlsx', await later.arrayBuffer());
  await sayWhose(page);
  await button(page, 'Import 2 changes').click();
  await button(page, 'Import and delete').click();
  await expect(page.getByText('Imported: 0 added, 1 updated, 1 deleted')).toBeVisible();
  await expect(entry(page, '(José|Zoë) ')).toHaveText([/José Núñez Gil/]);
});

test('a long import shows its progress, and can be finished after the connection drops', async ({
  server,
  newPhone,
  stand,
}) => {
  const csv = ['Id,Name', ...Array.from({ length: 2500 }, (_, index) => `E${index},Person ${index}`)].join(
    '\n',
  );
  const page = await openAdmin({ server, newPhone }, stand.manager, 'Employees');
  const batches = [];
  await page.route('**/employees/import', (route) =>
    batches.push(route) === 2 ? undefined : route.continue(),
  );
  await button(page, 'Import roster').click();
  await chooseFile(page, button(page, 'Choose file'), 'staff.csv', csv);
  await sayWhose(page, 'A new company');
  await fillIn(page, { 'Company’s name': 'Acme' });
  await expect(page.getByRole('main')).not.toContainText(/tenant/i);
  await button(page, 'Import 2,500 changes').click();

  await expect(page.getByRole('progressbar', { name: 'Saved 1,000 of 2,500' })).toBeVisible();
  await expect.poll(() => batches.length).toBe(2);
  await batches[1].abort();
  await expect(page.getByRole('alert')).toContainText('Import again to finish');
  await button(page, 'Import 2,500 changes').click();
  await expect(page.getByText('2,500 employees')).toBeVisible();
  await expect(entry(page, 'Person 0')).toContainText('E0 · Acme');
});
