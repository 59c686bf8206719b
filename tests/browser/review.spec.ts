import { flagKinds, translator } from '@keystand/shared';
import { FlagEntity } from '../../apps/api/src/database/entities/flags.entity';
import { booksOf } from '../support/books';
import { expect, expectAccessible, test } from '../support/browser';
import { fieldOf } from '../support/claim';
import { dataOf } from '../support/client';
import { button, summaryOf } from '../support/desk';

const itemOf = (page, name) => page.getByRole('group', { name, exact: true });

test('a manager follows Home’s count to each item, and closes it with a note', async ({
  server,
  stand,
  phoneOf,
}) => {
  const books = await booksOf(server, stand);
  await dataOf(stand.payCash(await stand.vehicleIn('handed_over', { minutesAgo: 130 })));
  await dataOf(books.close({ countedMinor: 2000 }));
  const page = await phoneOf(stand.manager);
  await button(page, 'More, 2 to review').click();
  await page.getByRole('button', { name: /^Review/ }).click();
  const [refund, drawer] = [itemOf(page, 'Refund due'), itemOf(page, 'Drawer difference')];
  await expect(refund).toContainText('The customer paid ₹12.10 more than the stay cost');
  await expect(drawer).toContainText('The drawer of Sam Okafor held ₹20.00, and ₹24.20 was expected');
  await expectAccessible(page);

  await button(drawer, 'Open cash-up').click();
  await expect(page.getByRole('heading', { name: '₹4.20 short' })).toBeVisible();
  await button(page, 'Back').click();
  await button(refund, 'Open receipt').click();
  await expect(page).toHaveURL(/receipt$/);
  await page.goBack();

  await button(refund, 'Close item').click();
  await expect(page.getByRole('dialog')).toContainText('Closing this item moves no money');
  await button(page, 'Close with note').click();
  await expect(page.getByText('Note required')).toBeVisible();
  await expectAccessible(page);
  await fieldOf(page, 'Note').fill('Given back <b>in cash</b>');
  await page.route('**/close', (route) => route.abort(), { times: 1 });
  await button(page, 'Close with note').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('No connection');
  await button(page, 'Close with note').click();
  await expect(refund).toBeHidden();

  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(refund).toContainText(/Given back <b>in cash<\/b>\s*Closed by Mara Quinn/);
  await button(page, 'Back').click();
  await expect(button(page, 'More, 1 to review')).toBeVisible();
});

test('every kind of flag has its own words and filter', async ({ server, stand, phoneOf }) => {
  const page = await phoneOf(stand.manager, { viewport: { width: 1280, height: 800 } });
  await page.goto('/app/review');
  await expect(page.getByText('Nothing to review')).toBeVisible();

  const { id: vehicleId, siteId, createdBy: byUserId, claimedAt: at } = await stand.vehicleIn('claimed');
  const flags = flagKinds.map((kind) => ({
    kind,
    siteId,
    vehicleId,
    byUserId,
    at,
    amountMinor: 880,
    expectedMinor: 1210,
  }));
  await server.db.manager.insert(FlagEntity, flags);
  await page.reload();
  for (const kind of flagKinds) {
    const title = translator('en')(`review.kind.${kind}`);
    await page.getByRole('radio', { name: `${title} (1)` }).click();
    await expect(button(page, 'Close item')).toHaveCount(1);
    const cause = kind === 'validation_queried' ? /reception does not recognise/ : /Sam Okafor|₹8\.80/;
    await expect(itemOf(page, title)).toContainText(cause);
  }
  await button(page, 'Open vehicle').click();
  await expect(summaryOf(page, 'T1')).toBeVisible();
});

test('a refund due or a debt shows what is left of it, and the bank can settle one', async ({
  server,
  stand,
  phoneOf,
}) => {
  const books = await booksOf(server, stand);
  const twice = await dataOf(stand.payCash(await stand.vehicleIn('handed_over', { minutesAgo: 130 })));
  await dataOf(books.refund(twice, { amountMinor: 1000 }));
  const code = await books.startQr(await books.due());
  await dataOf(books.confirm(code, 'UTR 1'));
  await books.bankFails(code);
  const page = await phoneOf(stand.manager);
  await page.goto('/app/review');
  await expect(itemOf(page, 'Unpaid')).toContainText('Still unpaid: ₹12.10');
  await expect(itemOf(page, 'Refund due')).toContainText('Still to refund: ₹2.10');
  await expectAccessible(page);

  await books.bankPays(code);
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(itemOf(page, 'Unpaid')).toContainText('Settled by the bank');
  await expect(itemOf(page, 'Unpaid')).not.toContainText('Still unpaid');
});

test('a manager closes several items with one note, and leaves their own to another', async ({
  server,
  stand,
  phoneOf,
}) => {
  const books = await booksOf(server, stand);
  await stand.addPerson('manager', 'Noor Aziz');
  await books.skip(await books.due());
  for (const countedMinor of [100, 200]) await dataOf(books.close({ countedMinor }));
  const page = await phoneOf(stand.manager);
  await page.goto('/app/review');
  for (const name of [
    'Select several',
    'Select all (2)',
    'Close 2 items',
    'Checked, all in order',
    'Close with note',
  ])
    await button(page, name).click();
  await expect(page.getByText('2 items closed')).toBeVisible();
  await expect(itemOf(page, 'Drawer difference')).toHaveCount(0);
  await expect(itemOf(page, 'Payment skipped')).toContainText('another manager must close it');
});
