import { booksOf } from '../support/books';
import { expect, expectAccessible, test } from '../support/browser';
import { dataOf } from '../support/client';
import { button } from '../support/desk';
import { exportFrom } from '../support/exports';
import { figure, printedPage } from '../support/payment-screen';

const panel = (page, name) => page.getByRole('region', { name, exact: true });

test('a manager reads, prints and exports a report, for one site and for all', async ({
  server,
  stand,
  phoneOf,
}) => {
  const books = await booksOf(server, stand);
  await stand.addSite('Mall');
  const employee = { employeeCode: 'E1', name: 'Eli Stone', company: '=Acme <i>& Söhne</i>' };
  const fetched = await books.due({ customerType: 'employee', employee });
  server.clock.advanceMinutes(4);
  await dataOf(stand.supervisor.post(`/vehicles/${fetched.id}/fetch`, { status: 'at_desk' }));
  await dataOf(stand.payCash(fetched));
  await books.bankPays(await books.startQr(await books.due()));
  await books.skip(await books.due({ minutesAgo: 40 }));

  const page = await phoneOf(stand.manager, { viewport: { width: 1280, height: 800 } });
  await button(page, 'Reports').click();
  await expect(figure(page, 'Takings')).toContainText('₹14.30');
  await expect(figure(panel(page, 'Takings in detail'), 'Tax')).toContainText('₹1.30');
  await expect(figure(panel(page, 'Waived by reason'), 'Management guest')).toContainText('₹5.50');
  await expect(figure(panel(page, 'Waived by approver'), 'Mara Quinn')).toContainText('₹5.50');
  await expect(figure(panel(page, 'Jobs per driver'), 'Dev Patel')).toContainText('3 parked');
  await expect(figure(panel(page, 'Tenant companies'), employee.company)).toContainText('₹2.20');
  await expect(figure(page, 'Median')).toContainText('4 min');

  await expect(figure(page, 'Card').or(panel(page, 'Beside the takings'))).toHaveCount(0);

  const takings = panel(page, 'Takings by day');
  await expect(takings).toContainText('QR ₹12.10');
  await takings.getByRole('img', { name: /highest.*₹14\.30/ }).click();
  await expect(takings).toContainText('QR ₹0.00');
  await button(takings, 'Show figures').click();
  await expect(takings.getByRole('cell')).toHaveText([
    /\d/,
    '₹14.30',
    '₹2.20',
    '₹12.10',
    '₹1.30',
    '₹5.50',
    '3',
  ]);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'All sites' }).click();
  await expect(panel(page, 'By site').getByRole('group')).toHaveText([/Tower A₹14\.30/, /Mall₹0\.00/]);
  await button(page, 'Print').click();
  await expect(printedPage(page)).toContainText(/All sites.*Takings\s*₹14\.30.*=Acme <i>& Söhne<\/i>/s);
  const csv = (await exportFrom(page)).text;
  expect(csv).toMatch(/^\ufeffValet report,All sites,/);
  expect(csv).toContain(`"'${employee.company}",1,2.20,0.00`);
});

test('any range of days can be chosen, and an empty, backward or failed one says so', async ({
  stand,
  phoneOf,
}) => {
  await stand.vehicleIn('handed_over', { minutesAgo: 130 });
  const page = await phoneOf(stand.manager);
  await page.route('**/reports/summary*', (route) => route.abort());
  await page.goto('/app/reports');
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await page.unroute('**/reports/summary*');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('From', { exact: true }).fill('2020-01-01');
  await expect(panel(page, 'Takings by year')).toContainText('₹12.10');
  await expectAccessible(page);
  await page.getByLabel('To', { exact: true }).fill('2020-01-31');
  await expect(page.getByText('Nothing on these days')).toBeVisible();
  await page.getByLabel('To', { exact: true }).fill('2019-12-31');
  await expect(page.getByText('The last day is before the first')).toBeVisible();
});

test('cards, tips and refunds show once there are any, and a day below zero hangs under the axis', async ({
  server,
  stand,
  phoneOf,
}) => {
  const books = await booksOf(server, stand);
  await books.setUp({ cardsEnabled: true, tipsEnabled: true });
  server.clock.advanceMinutes(-2 * 1440);
  const mistaken = await dataOf(stand.payCash(await books.due()));
  server.clock.reset();
  await dataOf(books.changeMethod(mistaken, { method: 'card' }));
  const card = await dataOf(books.card(await books.due({ minutesAgo: 40 }), { tipMinor: 100 }));
  await dataOf(books.refund(card, { amountMinor: 220, method: 'card' }));

  const page = await phoneOf(stand.manager);
  await page.goto('/app/reports');
  const figures = { Card: '₹17.60', Refunded: '₹2.20', Tips: '₹1.00', 'Takings after refunds': '₹15.40' };
  for (const [name, amount] of Object.entries(figures))
    await expect(figure(page, name)).toContainText(amount);
  await expect(figure(page, 'Cash rounding')).toHaveCount(0);

  const chart = panel(page, 'Takings by day').getByRole('img', { name: /bar chart/ });
  await expect(chart).toContainText('-20');
  const [cash, reversed, byCard] = await chart
    .locator('rect:not([height="0"])')
    .evaluateAll((parts) => parts.map((part) => part.getBoundingClientRect().toJSON()));
  expect(reversed.top).toBeCloseTo(cash.bottom);
  expect(reversed.height).toBeCloseTo(cash.height);
  expect(byCard.top).toBeGreaterThan((await chart.boundingBox()).y);
  await expectAccessible(page);
});

test('a print has the figures of its CSV though the screen is behind, and both are dated', async ({
  stand,
  phoneOf,
}) => {
  await stand.vehicleIn('handed_over', { minutesAgo: 130 });
  const page = await phoneOf(stand.manager);
  await page.route('**/events', (route) => route.abort());
  await page.goto('/app/reports');
  await expect(figure(page, 'Takings')).toContainText('₹12.10');
  await stand.vehicleIn('handed_over', { minutesAgo: 130 });

  await button(page, 'Print').click();
  await expect(printedPage(page)).toContainText(/As of .*\d:\d\d.*\(Asia\/Kolkata\).*Takings\s*₹24\.20/s);
  expect((await exportFrom(page)).text).toMatch(
    /,INR,As of 20\S+ \d\d:\d\d \(Asia\/Kolkata\).*Takings,24\.20/s,
  );
});
