import { addMs, MINUTE_MS } from '@keystand/shared';
import { standardTariff } from '../../dev/demo/tariff';
import { entry, fillIn, openAdmin } from '../support/admin';
import { expect, expectAccessible, test } from '../support/browser';
import { fieldOf } from '../support/claim';
import { dataOf } from '../support/client';
import { button, moreAction, sheetOf } from '../support/desk';
import { printedPage } from '../support/payment-screen';
import { connectBank, flagsOn } from '../support/payments';
import { createStand } from '../support/stand';

const group = (scope, name) => scope.getByRole('group', { name, exact: true });

test('a board of steps with an event night is typed in, previewed, saved and changed', async ({
  server,
  newPhone,
  stand,
}) => {
  const page = await openAdmin({ server, newPhone }, stand.manager, 'Tariffs');
  await button(page, 'Add tariff').click();
  await expect(page.getByRole('textbox')).toHaveCount(7);
  await fillIn(page, {
    'Tariff name': 'standard',
    'First hour': '5',
    'Each later hour': '3',
    'Daily cap': '4',
  });
  await expect(page.getByText('The daily cap is below the first price')).toBeVisible();
  await fillIn(page, { 'First hour': '', 'Each later hour': '', 'Daily cap': '' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(['Required', 'Required']);

  await entry(page, 'More prices').click();
  for (const [index, [length, price]] of [
    ['12 h', '30'],
    ['6h', '35'],
    ['1 day', '40'],
    ['', ''],
  ].entries()) {
    await button(page, 'Add step').click();
    await fillIn(page, { [`Step ${index + 1}: up to`]: length, [`Step ${index + 1}: price`]: price });
  }
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/^Up to 12 h costs less than up to 6 h/]);
  await fillIn(page, { 'Step 2: price': '20' });
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(group(page, '1 d 2 h')).toContainText('₹60.00');

  await button(page, 'Add prices for certain times').click();
  const event = group(page, 'Other prices 1');
  await event.getByRole('switch', { name: 'Only on certain dates' }).click();
  await event.getByLabel('First day').fill('2031-12-01');
  await event.getByLabel('Last day').fill('2031-12-31');
  await event.getByLabel('First day').fill('2032-12-31');
  await expect(event.getByLabel('Last day')).toHaveValue('2032-12-31');
  await event.getByLabel('First day').fill('2031-12-30');
  await expect(event.getByLabel('Last day')).toHaveValue('2031-12-31');
  await event.getByLabel('First day').fill('2031-12-31');
  await fillIn(event, { 'Arriving from': '6 pm', 'Arriving before': '2', 'Flat price': '99' });
  await expect(group(page, 'Dec 31, 2031 · 18:00–02:00')).toContainText('₹99.00');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(['Another tariff has this name']);
  await fillIn(page, { 'Tariff name': 'Wall' });
  await button(page, 'Save').click();

  await expect(entry(page, 'Wall')).toContainText('Up to 6 h: ₹20.00');
  await entry(page, 'Wall').click();
  await expect(fieldOf(page, 'Step 1: up to')).toHaveValue('6 h');
  await button(page, 'Remove step 2').click();
  await page.getByRole('switch', { name: 'The wait for the car is free' }).click();
  await button(page, 'Save').click();
  await expect(entry(page, 'Wall')).toContainText('Up to 1 d: ₹40.00');
  expect((await dataOf(stand.manager.get('/tariffs')))[1]).toMatchObject({
    steps: [
      { upToMinutes: 360, priceMinor: 2000 },
      { upToMinutes: 1440, priceMinor: 4000 },
    ],
    otherPrices: [
      {
        firstDay: '2031-12-31',
        lastDay: '2031-12-31',
        fromTime: '18:00',
        untilTime: '02:00',
        flatMinor: 9900,
      },
    ],
    freeWait: true,
  });
});

test('with no signal, a car is moved to a flat-price service and paid for; it leaves with Hand over', async ({
  stand,
  phoneOf,
}) => {
  const { manager, site } = stand;
  const otherPrices = [{ ...standardTariff, flatMinor: 1100, firstDay: '2020-01-01', lastDay: '2099-12-31' }];
  const tariff = await dataOf(manager.post('/tariffs', { ...standardTariff, otherPrices }));
  await dataOf(
    manager.post('/services', {
      siteId: site.id,
      name: 'Event',
      tariffId: tariff.id,
      customerTypes: ['visitor'],
    }),
  );
  const car = await stand.vehicleIn('parked', { minutesAgo: 20 });
  const page = await phoneOf(stand.supervisor);
  await page.goto(`/app/vehicle/${car.id}`);
  await expect(group(page, 'Total')).toContainText('₹5.50');

  await page.context().setOffline(true);
  await moreAction(page, 'Correct details');
  const sheet = sheetOf(page, 'Correct details');
  await sheet.getByRole('radio', { name: 'Event' }).click();
  await expect(sheet.getByText('This changes the rate')).toBeVisible();
  await button(sheet, 'Save details').click();
  await moreAction(page, 'Pay in advance');
  await button(page, 'Cash').click();
  await page.getByRole('textbox').fill('15');
  await button(page, 'Confirm cash').click();
  await expect(page.getByText('Paid in advance', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByText('₹2.90')).toBeVisible();
  await button(page, 'Print').click();
  await expect(printedPage(page)).toContainText(/Payment slip.*Paid in cash\s*₹12\.10/s);
  await expect(printedPage(page)).not.toContainText('Refund');
  await page.context().setOffline(false);
  await expect.poll(() => stand.read(car)).toMatchObject({ state: 'parked', paidMinor: 1210 });

  await dataOf(stand.move(await stand.read(car), 'release_requested'));
  await page.goto(`/app/vehicle/${car.id}`);
  await button(page, 'Hand over').click();
  await expect.poll(() => stand.read(car)).toMatchObject({ state: 'handed_over', totalMinor: 1210 });
  expect(await flagsOn(stand, car)).toEqual(['price_changed 1210 for 550']);
});

test('paying in advance: a QR is followed until the bank confirms it, and a second desk is stopped', async ({
  server,
  phoneOf,
}) => {
  const stand = await createStand(server, { tariff: { flatMinor: 1100 } });
  const bank = await connectBank(stand);
  const [byQr, twice] = [await stand.vehicleIn('in_route'), await stand.vehicleIn('parked')];
  const page = await phoneOf(stand.supervisor);

  await page.goto(`/app/vehicle/${byQr.id}/payment`);
  await button(page, 'QR').click();
  await expect.poll(() => stand.read(byQr)).toMatchObject({ payments: [{ amountMinor: 1210 }] });
  await bank.pay((await stand.read(byQr)).payments[0]);
  await expect(page.getByText('When the guest returns')).toBeVisible();

  await page.goto(`/app/vehicle/${twice.id}/payment`);
  await button(page, 'Cash').click();
  await dataOf(stand.payCash(twice, { receivedMinor: 1210 }, stand.manager));
  await expect(page.getByRole('alert')).toContainText('Already paid');
});

test('with no signal, the wait for the car is free, and the server agrees', async ({ server, phoneOf }) => {
  const stand = await createStand(server, { tariff: { freeWait: true } });
  let car = await stand.vehicleIn('claimed', { minutesAgo: 70 });
  const occurredAt = addMs(car.claimedAt, 40 * MINUTE_MS);
  car = await dataOf(stand.move(car, 'in_route', { driverId: stand.driver.id, occurredAt }));
  car = await dataOf(stand.move(car, 'parked', { location: 'A', bay: '7', occurredAt }));
  await stand.arrive(await dataOf(stand.move(car, 'release_requested', { occurredAt })));
  const page = await phoneOf(stand.supervisor);
  await page.goto(`/app/vehicle/${car.id}/payment`);
  await expect(page.getByText('of waiting is free')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Exact cash').click();
  await expect(group(page, 'Time charged')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => stand.read(car)).toMatchObject({ totalMinor: 550, paidMinor: 550 });
  expect(await flagsOn(stand, car)).toEqual([]);
});
