import { flagMissingPhotos } from '../../apps/api/src/modules/review/missing-photos.service';
import { entry, openAdmin } from '../support/admin';
import { booksOf } from '../support/books';
import { expect, test } from '../support/browser';
import { fieldOf } from '../support/claim';
import { dataOf } from '../support/client';
import { button } from '../support/desk';
import { goOffline, goOnline } from '../support/offline';
import { figure } from '../support/payment-screen';
import { connectBank, owing1210, startQr } from '../support/payments';

/** For a change that no stream tells of. */
const byTheClock = expect.configure({ timeout: 40_000 });

test('Review and its count follow another site and a scheduled job', async ({ server, stand, phoneOf }) => {
  const books = await booksOf(server, stand);
  const { site } = await stand.addSite('Mall');
  server.clock.advanceMinutes(-40);
  await stand.vehicleIn('claimed');
  server.clock.reset();
  const page = await phoneOf(stand.manager);
  await button(page, 'More').click();
  await entry(page, 'Review').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();

  await dataOf(books.close({ siteId: site.id, countedMinor: 100 }, stand.manager));
  await flagMissingPhotos(server.context);
  await byTheClock(button(page, 'Close item')).toHaveCount(2);
  await button(page, 'Back').click();
  await byTheClock(button(page, 'More, 2 to review')).toBeVisible();
});

test('Cash-up stays current with no stream, under a count that is being typed', async ({
  stand,
  phoneOf,
}) => {
  const page = await phoneOf(stand.manager);
  await page.route('**/events', (route) => route.abort());
  await page.goto('/app/cash-up');
  await expect(page.getByText('No cash-ups yet')).toBeVisible();
  await button(page, 'Count drawer').click();
  await fieldOf(page, 'Float').fill('50');
  await stand.vehicleIn('handed_over', { minutesAgo: 130 });
  await byTheClock(page.getByText('₹12.10 · Since')).toBeAttached();
  await expect(fieldOf(page, 'Float')).toHaveValue('50');
  await expect(fieldOf(page, 'Float')).toBeFocused();
});

test('a report follows the desk, and catches up after a lost connection', async ({ stand, phoneOf }) => {
  const page = await phoneOf(stand.manager);
  await page.goto('/app/reports');
  await expect(page.getByText('Nothing on these days')).toBeVisible();
  await stand.vehicleIn('handed_over', { minutesAgo: 130 });
  await byTheClock(figure(page, 'Takings')).toContainText('₹12.10');
  await page.route('**/events', (route) => route.abort());
  await goOffline(page);
  await stand.vehicleIn('handed_over', { minutesAgo: 130 });
  await goOnline(page);
  await expect(figure(page, 'Takings')).toContainText('₹24.20');
});

test('History takes in a handover without moving under its reader, and rests while covered', async ({
  stand,
  phoneOf,
}) => {
  for (let stays = 0; stays < 12; stays++) await stand.vehicleIn('handed_over', { minutesAgo: 40 });
  const page = await phoneOf(stand.supervisor);
  await button(page, 'History').click();
  const row = page.getByText('KA 01 1007');
  await page.getByText('KA 01 1011').hover();
  await page.mouse.wheel(0, 300);
  await expect(page.getByText('KA 01 1011')).not.toBeInViewport();
  await row.hover();
  const place = await row.boundingBox();

  const reloaded = page.waitForResponse(
    async (reply) => reply.url().includes('/history?') && (await reply.text()).includes('LATEST 1'),
  );
  const latest = await stand.vehicleIn('handed_over', { minutesAgo: 40, plate: 'LATEST 1' });
  await reloaded;
  await row.hover();
  expect(await row.boundingBox()).toEqual(place);
  await page.mouse.wheel(0, -300);
  await page.getByText('LATEST 1').click();

  await expect(button(page, 'Receipt')).toBeVisible();
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  for (const name of ['North', 'South']) {
    const detail = page.waitForResponse(`**/vehicles/${latest.id}`);
    await dataOf(stand.manager.patch(`/sites/${stand.site.id}`, { name }));
    await detail;
  }
  expect(requests.filter((url) => url.includes('/history'))).toEqual([]);
});

test('a receipt shows another desk’s refund, and its open sheet a new approver', async ({
  server,
  stand,
  phoneOf,
}) => {
  const books = await booksOf(server, stand);
  const payment = await dataOf(stand.payCash(await books.due()));
  const page = await phoneOf(stand.supervisor);
  await page.goto(`/app/vehicle/${payment.vehicle.id}/receipt`);
  await expect(figure(page, 'Total')).toContainText('₹12.10');
  await dataOf(books.refund(payment, { amountMinor: 330 }));
  await expect(figure(page, 'Refunded in cash')).toContainText('₹3.30');

  await button(page, 'Refund').click();
  await expect(page.getByRole('dialog')).toContainText('Mara Quinn');
  await dataOf((await stand.addPerson('manager', 'Noor Haddad')).put('/users/me/pin', { pin: '1357' }));
  await byTheClock(page.getByRole('radio', { name: 'Noor Haddad' })).toBeVisible();
});

test('with no active site, Admin’s lists, the payee row and the bank screen stay current', async ({
  server,
  newPhone,
  stand,
}) => {
  const open = (section) => openAdmin({ server, newPhone }, stand.manager, section);
  const [list, editor, connection] = [
    await open('Sites'),
    await open('Sites'),
    await open('Bank connection'),
  ];
  await entry(editor, 'Tower A').click();
  await expect(editor.getByText('Not set: no QR payments')).toBeVisible();
  const silent = await connection.getByRole('status').filter({ hasText: /bank/i }).textContent();

  await stand.addSite('Mall');
  const bank = await connectBank(stand);
  await bank.pay(await startQr(stand, await owing1210(stand)));
  await byTheClock(entry(list, 'Mall')).toBeVisible();
  await byTheClock(editor.getByText('UPI')).toBeVisible();
  await byTheClock(connection.getByRole('status').filter({ hasText: silent })).toBeHidden();
});
