import { addMs, MINUTE_MS } from '@keystand/shared';
import { booksOf } from '../support/books';
import { expect, expectAccessible, test } from '../support/browser';
import { endStays } from '../support/cashiers';
import { fieldOf, fillClaim } from '../support/claim';
import { dataOf } from '../support/client';
import { button, cardOf, moreAction, stageTab, timelineOf } from '../support/desk';
import { goOffline, goOnline, payExactCash, untilAppIsStored } from '../support/offline';
import { printedPage } from '../support/payment-screen';

const itemOf = (page, name) => page.getByRole('group', { name, exact: true });

test('a six-hour stay is not free on a phone that is taken offline, set back and restarted', async ({
  server,
  stand,
  phoneOf,
}) => {
  const car = await stand.vehicleIn('parked', { token: '7', minutesAgo: 350 });
  const page = await phoneOf(stand.supervisor);
  await untilAppIsStored(page, { caches: 'board.json' });
  await goOffline(page);
  await page.clock.setSystemTime(addMs(server.clock.now(), -341 * MINUTE_MS));
  await page.reload();

  await stageTab(page, 'Parked', 1).click();
  await cardOf(page, '7').click();
  await button(page, 'Request release').click();
  await button(page, 'Request without a driver').click();
  await payExactCash(page);
  await goOnline(page);
  await expect.poll(() => stand.read(car)).toMatchObject({ totalMinor: 2200, paidMinor: 2200 });
});

test('a second car and a smaller float warn the desk, and reach Review beside a swapped car', async ({
  server,
  stand,
  phoneOf,
}) => {
  const books = await booksOf(server, stand);
  await dataOf(books.close({ floatMinor: 5000, countedMinor: 5000 }));
  const { id: employeeId } = await dataOf(
    stand.manager.post('/employees', { employeeCode: 'E-7', name: 'Ines Roy' }),
  );
  const own = await stand.vehicleIn('parked', {
    token: '5',
    plate: 'MH 12 QP 7',
    customerType: 'employee',
    employeeId,
    minutesAgo: 20,
  });
  await stand.addPhoto(own);
  await dataOf(
    stand.supervisor.patch(`/vehicles/${own.id}/details`, {
      plate: 'DL 3C 4000',
      expectedVersion: own.version,
    }),
  );
  const page = await phoneOf(stand.manager);

  await button(page, 'New claim').click();
  await fillClaim(page);
  await page.getByRole('radio', { name: 'Employee' }).click();
  await fieldOf(page, 'Employee id').fill('e-7');
  await expect(page.getByText('Ines Roy already has a car here')).toBeVisible();
  await button(page, 'Save').click();
  await page.waitForURL(/\/app\/?$/);

  await page.goto(`/app/vehicle/${(await stand.vehicleIn('parked')).id}`);
  await moreAction(page, 'Correct details');
  await page.getByRole('radio', { name: 'Employee' }).click();
  await fieldOf(page, 'Employee id').fill('e-7');
  await expect(page.getByText('Ines Roy already has a car here')).toBeInViewport({ ratio: 1 });

  await page.goto('/app/cash-up');
  await button(page, 'Count drawer').click();
  await expect(fieldOf(page, 'Float')).toHaveValue('50.00');
  await fieldOf(page, 'Float').fill('40');
  await fieldOf(page, 'Cash counted').fill('40');
  await expect(page.getByText('The last cash-up had a float of ₹50.00')).toBeVisible();
  await button(page, 'Close drawer').click();
  await button(page, 'Yes, close it').click();
  await expect(page.getByText('The float changed from ₹50.00 to ₹40.00')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Float changed' })).toBeVisible();
  await button(page, 'Print slip').click();
  await expect(printedPage(page)).toContainText('Cash-up · Float changed');

  await page.goto('/app/review');
  await expect(itemOf(page, 'Float changed')).toContainText('-₹10.00');
  const swap = itemOf(page, 'Corrected to another car');
  await expect(swap).toContainText('Was MH 12 QP 7, corrected to DL 3C 4000');
  await expect(swap.getByRole('img', { name: 'The car as it was claimed' })).toBeVisible();
  const second = itemOf(page, 'Employee’s second car');
  await expect(second).toContainText('Ines Roy · Badge not scanned');
  await button(second, 'Token 5 · DL 3C 4000').click();
  await expect(timelineOf(page).first()).toContainText('Synced 20 min late');
});

test('the odd cashier stands out, and a figure opens its stays or its cash-ups', async ({
  server,
  stand,
  phoneOf,
}) => {
  const books = await booksOf(server, stand);
  await endStays(stand, await stand.addPerson('supervisor', 'Lena Voss'), 20);
  await endStays(stand, stand.supervisor, 12);
  await endStays(stand, stand.supervisor, 7, { minutesAgo: 5 });
  await endStays(stand, stand.supervisor, 1, { minutesAgo: 5, token: 'FREE' });
  await endStays(stand, stand.manager, 1);
  await dataOf(books.close({ countedMinor: 12 * 550 - 200 }));
  const page = await phoneOf(stand.manager);
  await page.goto('/app/reports');

  await expect(page.getByText(/stands out$/)).toHaveText(['Sam Okafor stands out']);
  await expectAccessible(page);
  await button(page, 'Print').click();
  await expect(printedPage(page)).toContainText(/Cashier\s*Sam Okafor.*Free after parking \(%\)\s*40/s);
  await button(page, 'Sam Okafor, Free after parking, 40%, Stands out').click();
  await expect(cardOf(page).first()).toHaveAccessibleName(/^Token FREE,.*Cashier: Sam Okafor/);
  await expect(button(page, 'Remove filter: Free after parking')).toBeVisible();
  await page.goBack();

  await button(page, 'Sam Okafor, Drawer short, ₹2.00').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /-₹2\.00/ })
    .click();
  await expect(page.getByRole('heading', { name: '₹2.00 short' })).toBeVisible();
});
