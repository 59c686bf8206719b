import { booksOf } from '../support/books';
import { expect, expectAccessible, test } from '../support/browser';
import { dataOf } from '../support/client';
import { exportFrom, sheetsOf } from '../support/exports';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const rows = (page) => page.getByRole('button', { name: /^Token / });

async function openHistory(phone) {
  const page = await phone;
  await button(page, 'History').click();
  return page;
}

async function filterBy(page, set) {
  await button(page, 'Filters').click();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await button(sheet, 'Clear').click();
  await set(sheet);
  await button(sheet, 'Show results').click();
}

test('acceptance check 12: searching History by plate shows only the matching record', async ({
  phoneOf,
  stand,
}) => {
  const wanted = await stand.vehicleIn('handed_over', { plate: 'MH 12 AB 123', minutesAgo: 130 });
  await stand.vehicleIn('handed_over', { plate: 'KA 05 ZZ 987', minutesAgo: 40 });
  const page = await openHistory(phoneOf(stand.supervisor));
  await expect(rows(page)).toHaveCount(2);
  await expectAccessible(page);

  await page.getByRole('searchbox', { name: 'Search by plate' }).fill('mh12ab');
  await expect(rows(page)).toHaveText([/MH 12 AB 123/]);

  const csv = (await exportFrom(page)).text;
  expect(csv).toMatch(/^\uFEFF[^\uFEFF].*MH 12 AB 123/s);
  expect(csv).not.toContain('KA 05 ZZ 987');
  const workbook = await exportFrom(page, 'Excel');
  expect(workbook.name).toMatch(/^History Tower A .*\.xlsx$/);
  expect(sheetsOf(workbook.bytes).History[1]).toContain('MH 12 AB 123');

  await rows(page).click();
  await expect(page).toHaveURL(`/app/vehicle/${wanted.id}`);
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveText([/MH 12 AB 123/]);
});

test('History filters by token, name, payment method and the site’s own days', async ({
  phoneOf,
  server,
  stand,
}) => {
  // Ten minutes either side of midnight in Kolkata, on one day in UTC and on the phone.
  server.clock.stopAt('2027-01-05T18:20:00Z');
  await stand.vehicleIn('handed_over', {
    token: '41',
    plate: 'LATE 1',
    visitorName: 'José Núñez',
    minutesAgo: 40,
  });
  server.clock.stopAt('2027-01-05T18:40:00Z');
  await stand.move(
    await stand.vehicleIn('release_requested', { token: '52', plate: 'EARLY 2' }),
    'handed_over',
  );
  const page = await openHistory(phoneOf(stand.supervisor, { timezoneId: 'America/New_York' }));
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Jan 6, 2027', 'Jan 5, 2027']);

  await button(page, 'Filters').click();
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await expect(rows(page)).toHaveText([/LATE 1/]);
  await filterBy(page, (sheet) => sheet.getByLabel('From').fill('2027-01-06'));
  await expect(rows(page)).toHaveText([/EARLY 2/]);
  await filterBy(page, (sheet) => sheet.getByLabel('Name').fill('nunez'));
  await expect(rows(page)).toHaveText([/LATE 1/]);
  await filterBy(page, (sheet) => sheet.getByLabel('Token').fill('52'));
  await expect(rows(page)).toHaveText([/EARLY 2/]);
  await filterBy(page, (sheet) => sheet.getByRole('radio', { name: 'Cash' }).click());
  await expect(rows(page)).toHaveText([/LATE 1/]);
  await filterBy(page, (sheet) => sheet.getByRole('radio', { name: 'Free' }).click());
  await expect(rows(page)).toHaveText([/EARLY 2/]);

  await filterBy(page, (sheet) => sheet.getByRole('radio', { name: 'Skipped' }).click());
  await expect(page.getByText('No handovers match')).toBeVisible();
  await button(page, 'Remove filter: Skipped').click();
  await expect(rows(page)).toHaveCount(2);
});

test('a failed load, no connection and an empty History each look different', async ({ phoneOf, stand }) => {
  const page = await phoneOf(stand.supervisor);
  const history = '**/vehicles/history?*';
  const failure = { success: false, code: 'unavailable', message: 'Try again shortly' };
  await page.route(history, (route) => route.fulfill({ status: 503, json: failure }));
  await openHistory(page);
  await expect(page.getByRole('heading', { name: 'This could not be loaded' })).toBeVisible();

  await page.unroute(history);
  await page.context().setOffline(true);
  await button(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'No handovers yet' })).toBeVisible();
});

test('scrolling History loads the older pages', async ({ phoneOf, stand }) => {
  await stand.vehicleIn('handed_over', { plate: 'OLDEST', minutesAgo: 40 });
  await Promise.all(Array.from({ length: 55 }, () => stand.vehicleIn('handed_over', { minutesAgo: 40 })));
  const page = await openHistory(phoneOf(stand.supervisor));
  await rows(page).first().hover();
  const olderPage = page.waitForRequest(/history\?.*cursor=/);

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByRole('button', { name: /OLDEST/ })).toBeInViewport({ timeout: 500 });
  }).toPass();
  await olderPage;
});

test('a stay paid in two ways shows both, and Card is a filter once the site takes cards', async ({
  phoneOf,
  server,
  stand,
}) => {
  const books = await booksOf(server, stand);
  const vehicle = await books.due();
  await dataOf(books.card(vehicle, { amountMinor: 1200 }));
  await dataOf(stand.payCash(vehicle));
  await stand.vehicleIn('handed_over', { minutesAgo: 40 });
  const page = await openHistory(phoneOf(stand.supervisor));
  await filterBy(page, async (sheet) => {
    const card = sheet.getByRole('radio', { name: 'Card' });
    await expect(card).toHaveCount(0);
    await books.setUp({ cardsEnabled: true });
    await card.click();
  });
  await expect(rows(page)).toHaveText([/₹12\.10 Card \+ Cash/]);
});

test('a stay is marked where it was refunded, is due a refund or is unpaid', async ({
  phoneOf,
  server,
  stand,
}) => {
  const books = await booksOf(server, stand);
  const twice = await dataOf(stand.payCash(await stand.vehicleIn('handed_over', { minutesAgo: 130 })));
  await dataOf(books.refund(twice, { amountMinor: 1000 }));
  const code = await books.startQr(await books.due());
  await dataOf(books.confirm(code, 'UTR 1'));
  await books.bankFails(code);
  const page = await openHistory(phoneOf(stand.supervisor));
  await expect(rows(page)).toHaveText([/Unpaid$/, /Refunded.*Refund due$/]);
  await expectAccessible(page);
});
