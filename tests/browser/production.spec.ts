import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import writeWorkbook from 'write-excel-file/universal';
import { createInstallation } from '../../dev/installation';
import { chooseFile, entry, fillIn, pickBySearch, sayWhose, typedTariff } from '../support/admin';
import { test as base, expect, pickSite, signIn } from '../support/browser';
import { fillClaim } from '../support/claim';
import { button, cardOf, jobOf, saveBay } from '../support/desk';

/** The built server as a process of its own, serving the built app, with an empty database. */
const test = base.extend({
  production: async ({ browserName: _browserName }, use) => {
    const installation = await createInstallation();
    await use({ ...installation, ...(await installation.startProcess()) });
    await installation.remove();
  },
});

test('the production build goes from create-organisation to a handover in History', async ({
  production,
  newPhone,
}) => {
  await promisify(execFile)(
    process.execPath,
    [
      'apps/api/dist/create-organisation.js',
      ...['--name', 'Quay Holdings', '--currency', 'INR'],
      ...['--manager-name', 'Mara Quinn', '--manager-email', 'mara@example.com'],
    ],
    { env: { ...process.env, ...production.environment } },
  );
  const desk = await newPhone();
  const driver = await newPhone();
  await signIn(desk, production, 'mara@example.com');

  await test.step('set the stand up', async () => {
    await button(desk, 'Add your first site').click();
    await fillIn(desk, { 'Site name': 'Tower A', 'Zone 1': 'A', 'Zone 2': 'B' });
    await pickBySearch(desk, 'Time zone', 'mumbai');
    await button(desk, 'Continue').click();
    await fillIn(desk, { ...typedTariff, 'Grace period': '' });
    await button(desk, 'Continue').click();
    await fillIn(desk, { 'Service name': 'Valet' });
    await button(desk, 'Continue').click();
    await fillIn(desk, { Name: 'Dev Patel', 'E-mail': 'dev@example.com' });
    await button(desk, 'Send invitation').click();
    await button(desk, 'Finish setup').click();
  });

  await test.step('import a workbook, which the built server reads in a separate process', async () => {
    const roster = await writeWorkbook([
      ['Id', 'Name'],
      ['E1', 'Bo Chen'],
    ]).toBlob();
    await entry(desk, 'Employees').click();
    await button(desk, 'Import roster').click();
    await chooseFile(desk, button(desk, 'Choose file'), 'staff.xlsx', await roster.arrayBuffer());
    await sayWhose(desk);
    await button(desk, 'Import 1 change').click();
    await expect(entry(desk, 'Bo Chen')).toBeVisible();
    await button(desk, 'Back').click();
  });

  await test.step('claim and park', async () => {
    await button(desk, 'Claim the first vehicle').click();
    await fillClaim(desk, { token: '12', plate: 'KA 05 MX 42' });
    await desk.getByRole('radio', { name: 'Dev Patel' }).click();
    await button(desk, 'Save').click();

    await signIn(driver, production, 'dev@example.com');
    await pickSite(driver);
    await jobOf(driver, '12').getByRole('button', { name: 'Mark parked' }).click();
    await saveBay(driver, 'B', '14');
  });

  await test.step('release and take cash', async () => {
    await desk.getByRole('searchbox').fill('12');
    await expect(cardOf(desk, '12')).toContainText('B/14');
    await cardOf(desk, '12').click();
    await button(desk, 'Request release').click();
    await desk.getByRole('radio', { name: 'Dev Patel' }).click();
    await jobOf(driver, '12').getByRole('button', { name: 'Bring to desk' }).click();
    await jobOf(driver, '12').getByRole('button', { name: 'At desk' }).click();
    await button(desk, 'Collect payment').click();
    await entry(desk, 'Cash').click();
    await fillIn(desk, { 'Amount received': '10' });
    await button(desk, 'Confirm cash').click();
    await desk.waitForURL('**/receipt*');
  });

  await desk.goto(`${production.url}/app/history`);
  await expect(cardOf(desk)).toHaveText([/KA 05 MX 42/]);
  await expect(cardOf(desk, '12')).toContainText('₹5.50');
});
