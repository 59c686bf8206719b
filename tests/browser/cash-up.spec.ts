import { allPages, booksOf } from '../support/books';
import { expect, expectAccessible, test } from '../support/browser';
import { fieldOf } from '../support/claim';
import { dataOf } from '../support/client';
import { button } from '../support/desk';
import { figure, noticeOf, openPayment, printedPage } from '../support/payment-screen';

async function openCashUp(page) {
  await page.getByRole('button', { name: /^More/ }).click();
  await page.getByRole('button', { name: /^Cash-up/ }).click();
}

async function typeCount(page, float, counted) {
  await fieldOf(page, 'Float').fill(float);
  await fieldOf(page, 'Cash counted').fill(counted);
}

async function closeDrawer(page) {
  await button(page, 'Close drawer').click();
  await button(page, 'Yes, close it').click();
}

test('a supervisor counts blind, then sees the difference and prints the slip', async ({
  server,
  stand,
  phoneOf,
}) => {
  const books = await booksOf(server, stand);
  await dataOf(stand.payCash(await books.due({ plate: 'KA 05 MX 42' })));
  await books.bankPays(await books.startQr(await books.due({ minutesAgo: 40 })));
  await books.skip(await books.due({ minutesAgo: 70 }));
  const page = await phoneOf(stand.supervisor);
  await openCashUp(page);
  await expect(page.getByText('No cash-ups yet')).toBeVisible();

  await button(page, 'Count drawer').click();
  await typeCount(page, '50', 'sixty');
  await button(page, 'Close drawer').click();
  await expect(page.getByText('Enter an amount, such as 15.00')).toBeVisible();
  await expect(fieldOf(page, 'Terminal total')).toHaveCount(0);
  await expect(page.getByText(/12\.10|62\.10/)).toHaveCount(0);
  await expectAccessible(page);

  await fieldOf(page, 'Cash counted').fill('60,10');
  await fieldOf(page, 'Note').fill('<b>Torn</b> note & coins');
  await closeDrawer(page);
  await expect(page.getByRole('heading', { name: '₹2.00 short' })).toBeVisible();
  const figures = {
    Expected: '₹62.10',
    Counted: '₹60.10',
    Difference: '-₹2.00',
    'QR payments (1)': '₹5.50',
    'Skipped (1)': '₹8.80',
  };
  await expect(page.getByRole('button', { name: /KA 05 MX 42.*₹12\.10/ })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Print slip').click();
  for (const [name, amount] of Object.entries(figures)) {
    await expect(figure(page, name)).toContainText(amount);
    await expect(printedPage(page)).toContainText(`${name} ${amount}`);
  }
  await expect(printedPage(page)).toContainText('<b>Torn</b> note & coins');

  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /₹2\.00 short/ })).toBeVisible();
});

test('closing waits for the cash that is still on this phone', async ({ server, stand, phoneOf }) => {
  const vehicle = await (await booksOf(server, stand)).due();
  const page = await phoneOf(stand.supervisor);
  await page.route('**/payments', (route) => route.abort());
  await openPayment(page, vehicle);
  for (const name of ['Cash', 'Exact', 'Confirm cash']) await button(page, name).click();
  await expect(noticeOf(page, 'Saved on this phone')).toBeVisible();

  await page.goto('/app/cash-up');
  await button(page, 'Count drawer').click();
  await typeCount(page, '0', '12.10');
  await page.context().setOffline(true);
  await expect(noticeOf(page, 'Connect to close the drawer')).toBeVisible();
  await expect(noticeOf(page, 'Waiting for 1 change')).toBeVisible();
  await expect(button(page, 'Close drawer')).toBeDisabled();

  await page.unroute('**/payments');
  await page.context().setOffline(false);
  await closeDrawer(page);
  await expect(page.getByRole('heading', { name: 'Balanced' })).toBeVisible();
});

test('a refused change holds the drawer open, and the count survives a look at it', async ({
  stand,
  phoneOf,
}) => {
  const vehicle = await stand.vehicleIn('claimed');
  const page = await phoneOf(stand.supervisor);
  await page.route('**/transition', (route) => route.abort());
  await page.goto(`/app/vehicle/${vehicle.id}`);
  await button(page, 'Assign driver').click();
  await page.getByRole('radio', { name: /Dev Patel/ }).click();
  await expect(button(page, 'Mark parked')).toBeVisible();
  const eli = await stand.addPerson('driver', 'Eli Stone');
  await dataOf(stand.move(vehicle, 'in_route', { driverId: eli.id }, stand.manager));
  await page.unroute('**/transition');

  await page.goto('/app/cash-up');
  await button(page, 'Count drawer').click();
  await typeCount(page, '50', '62.10');
  await button(page, 'See what is waiting').click();
  await expect(page.getByRole('heading', { name: 'Needs attention' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(fieldOf(page, 'Cash counted')).toHaveValue('62.10');
  await expect(button(page, 'Close drawer')).toBeDisabled();
});

test('a close whose reply was lost is tried again and closes once', async ({ stand, phoneOf }) => {
  await stand.vehicleIn('handed_over', { minutesAgo: 130 });
  const page = await phoneOf(stand.supervisor);
  await openCashUp(page);
  await page.route('**/cash-ups', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Count drawer').click();
  await typeCount(page, '0', '12.10');
  await closeDrawer(page);
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('No connection');

  await closeDrawer(page);
  await expect(page.getByRole('heading', { name: 'Balanced' })).toBeVisible();
  expect(await allPages(stand.manager, '/cash-ups', { siteId: stand.site.id })).toHaveLength(1);
});

test('a manager sees who holds uncounted cash, and counts a drawer with late cash in it', async ({
  server,
  stand,
  phoneOf,
}) => {
  const books = await booksOf(server, stand);
  const vehicle = await books.due();
  await dataOf(books.close());
  await dataOf(stand.payCash(vehicle, { offline: true, occurredAt: vehicle.lastEventAt }));
  const page = await phoneOf(stand.manager);
  await openCashUp(page);
  const drawer = page.getByRole('button', { name: /Sam Okafor.*₹12\.10 · Since/ });
  await expect(drawer).toBeVisible();
  await expectAccessible(page);

  await drawer.click();
  await typeCount(page, '0', '13');
  await closeDrawer(page);
  await expect(page.getByRole('heading', { name: '₹0.90 over' })).toBeVisible();
  await expect(figure(page, 'Late cash (1)')).toContainText('₹12.10');
  await expect(figure(page, 'Counted by')).toContainText('Mara Quinn');
});

test('cards are held against the terminal, and refunds, payouts, tips and corrections are listed', async ({
  server,
  stand,
  phoneOf,
}) => {
  const books = await booksOf(server, stand);
  await books.setUp({ cardsEnabled: true, tipsEnabled: true });
  const tipped = { receivedMinor: 1500, tipMinor: 290 };
  await dataOf(books.refund(await dataOf(stand.payCash(await books.due(), tipped)), { amountMinor: 200 }));
  await dataOf(books.changeMethod(await dataOf(stand.payCash(await books.due())), { method: 'card' }));
  await dataOf(books.payOut({ amountMinor: 300, note: 'Receipt rolls' }));
  const page = await phoneOf(stand.supervisor);
  await openCashUp(page);
  await button(page, 'Count drawer').click();
  await typeCount(page, '50', '60');
  await fieldOf(page, 'Terminal total').fill('12');
  await expectAccessible(page);
  await closeDrawer(page);

  await expect(page.getByRole('heading', { name: 'Balanced' })).toBeVisible();
  await expect(noticeOf(page, 'Card terminal: ₹0.10 short')).toBeVisible();
  const figures = {
    'Cash tips': '₹2.90',
    'Cash refunds': '-₹2.00',
    'Paid out': '-₹3.00',
    'Expected on terminal': '₹12.10',
    'Terminal difference': '-₹0.10',
    Corrected: '₹12.10',
  };
  for (const [name, amount] of Object.entries(figures))
    await expect(figure(page, name)).toContainText(amount);
  for (const name of [
    /Tip ₹2\.90/,
    /-₹2\.00 Cash refund/,
    /-₹12\.10 Cash, corrected/,
    /₹12\.10 Card, corrected/,
  ])
    await expect(page.getByRole('button', { name })).toBeVisible();
  await expect(page.getByText('Receipt rolls')).toBeVisible();
  await expectAccessible(page);
});

test('a drawer counted from a stale list is “Already closed”, and the count is kept', async ({
  server,
  stand,
  phoneOf,
}) => {
  const books = await booksOf(server, stand);
  await dataOf(stand.payCash(await books.due()));
  const page = await phoneOf(stand.manager);
  await openCashUp(page);
  await page.getByRole('button', { name: /Sam Okafor.*Since/ }).click();
  await dataOf(books.close({ countedMinor: 1210 }));
  await dataOf(stand.payCash(await books.due({ minutesAgo: 40 })));
  await typeCount(page, '0', '17.60');
  await closeDrawer(page);
  await expect(noticeOf(page, 'Your count of ₹17.60 was not saved')).toContainText('Already closed');
  await expect(figure(page, 'Counted')).toContainText('₹12.10');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(fieldOf(page, 'Cash counted')).toHaveValue('17.60');
  await typeCount(page, '0', '5.50');
  await closeDrawer(page);
  await expect(figure(page, 'Counted')).toContainText('₹5.50');
  expect(await books.openFlags()).toEqual([]);
});

test('another count after a lost reply is “Already closed”, with the first', async ({ stand, phoneOf }) => {
  await stand.vehicleIn('handed_over', { minutesAgo: 130 });
  const page = await phoneOf(stand.supervisor);
  await openCashUp(page);
  await page.route('**/cash-ups', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Count drawer').click();
  await typeCount(page, '0', '12');
  await closeDrawer(page);
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('No connection');

  await typeCount(page, '0', '12.10');
  await closeDrawer(page);
  await expect(noticeOf(page, 'Your count of ₹12.10 was not saved')).toContainText('Already closed');
  await expect(figure(page, 'Counted')).toContainText('₹12.00');
});
