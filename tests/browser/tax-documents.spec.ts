import { entry, fillIn, openAdmin } from '../support/admin';
import { expect, expectAccessible, test } from '../support/browser';
import { button } from '../support/desk';
import { figure, noticeOf, printedPage, tapAll } from '../support/payment-screen';
import { company, gstDetails } from '../support/tax';

test('a site set up for GST gives a tax invoice, names a company on request and exports its register', async ({
  stand,
  server,
  newPhone,
  phoneOf,
}) => {
  const admin = await openAdmin({ newPhone, server }, stand.manager, 'Extras');
  await entry(admin, 'Tax details').click();
  await expect(button(admin, 'Country: India')).toBeVisible();
  await expect(button(admin, 'Financial year starts in: April')).toBeVisible();
  await tapAll(admin, 'Add a part', 'Add a part', 'Add a part');
  await fillIn(admin, {
    Address: gstDetails.address,
    GSTIN: gstDetails.taxId,
    SAC: '996743',
    'Name of part 1': 'CGST',
    'Rate of part 1': '5',
    'Name of part 2': 'SGST',
    'Rate of part 2': '9',
  });
  await expect(noticeOf(admin, 'do not add up to the 10% of “Standard”')).toBeVisible();
  await fillIn(admin, { 'Rate of part 2': '5,0 %' });
  await expectAccessible(admin);
  await button(admin, 'Save').click();
  await expect(entry(admin, 'Tax details')).toContainText(gstDetails.taxId);

  const { id } = await stand.vehicleIn('handed_over', { minutesAgo: 130 });
  const page = await phoneOf(stand.manager);
  await page.goto(`/app/vehicle/${id}/receipt`);
  await expect(figure(page, 'SGST (5%)')).toContainText('₹0.55');
  await button(page, 'Add company').click();
  await fillIn(page, {
    'Company name': company.name,
    GSTIN: company.taxId.toLowerCase(),
    Address: company.address,
  });
  await button(page, 'Issue new receipt').click();
  await expect(figure(page, 'Number')).toContainText(/R1\/\d{4}\/00002/);
  await button(page, 'Print').click();
  await expect(printedPage(page)).toContainText(`Billed to ${company.name} GSTIN ${company.taxId}`);
  await entry(page, 'Credit note').click();
  await button(page.getByRole('dialog'), 'Print').click();
  await expect(printedPage(page)).toContainText('Total credited ₹12.10');

  await page.goto('/app/reports');
  const register = button(page, 'Export the tax register as Excel');
  const [download] = await Promise.all([page.waitForEvent('download'), register.click()]);
  expect(download.suggestedFilename()).toMatch(/^Tax register .*\.xlsx$/);
});
