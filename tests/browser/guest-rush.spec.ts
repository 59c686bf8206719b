import { enterDueBookings } from '../../apps/api/src/modules/waits/bookings.service';
import { expect, expectAccessible, test } from '../support/browser';
import { button, sheetOf } from '../support/desk';
import { addEmployee, fetchInMinutes, provenBank } from '../support/guest';
import { readQr } from '../support/read-qr';

/** Its next refresh is not waited for. */
const refresh = (page) => page.evaluate(() => dispatchEvent(new Event('online')));

async function createLink(page, title) {
  await page.getByRole('button', { name: title }).click();
  const sheet = sheetOf(page, title);
  await button(sheet, 'Create link').click();
  return sheet.getByText(/^http/).textContent();
}

test('an employee gets a link at the desk, books a time through a gap in the signal, and pays', async ({
  server,
  stand,
  phoneOf,
  newPhone,
}) => {
  const bank = await provenBank(stand);
  await fetchInMinutes(server, stand, 6);
  const employeeId = (await addEmployee(stand)).id;
  const car = await stand.vehicleIn('parked', {
    token: '12',
    customerType: 'employee',
    employeeId,
    minutesAgo: 40,
  });
  const [desk, guest] = [
    await phoneOf(stand.supervisor),
    await newPhone({ permissions: ['clipboard-read', 'clipboard-write'] }),
  ];
  await desk.goto(`/app/vehicle/${car.id}`);
  await button(desk, 'Guest ticket').click();
  const link = await createLink(desk, 'Standing link');
  await guest.goto(link);
  expect(await readQr(guest.getByRole('img', { name: /this ticket/ }))).toBe(
    (await stand.read(car)).ticketUrl,
  );

  await guest.getByText('Bring it at a set time').click();
  await guest.getByLabel('Day').selectOption('Tomorrow');
  await guest.getByLabel('Time').fill('17:45');
  await guest.context().setOffline(true);
  await button(guest, 'Book this time').click();
  await expect(guest.getByRole('alert')).toContainText('Not sent yet');
  await expect(guest.getByLabel('Time')).toHaveValue('17:45');
  await guest.context().setOffline(false);
  await expect(guest.getByText(/Booked for .*5:45/)).toBeVisible();
  await expect(guest).toHaveURL(link);
  await expectAccessible(guest);

  const [{ bringAt }] = await server.db.query('SELECT "bringAt" FROM bookings WHERE "vehicleId" = $1', [
    car.id,
  ]);
  await desk.close();
  server.clock.stopAt(bringAt);
  await enterDueBookings(server.context);
  await refresh(guest);
  await guest.getByRole('button', { name: /^Pay / }).click();
  await button(guest.getByRole('group', { name: 'Reference' }), 'Copy').click();
  await expect(button(guest, 'Copied')).toBeVisible();
  const [code] = (await stand.read(car)).payments;
  expect(await guest.evaluate(() => navigator.clipboard.readText())).toBe(code.reference);
  expect(await readQr(guest.getByRole('img', { name: 'Payment QR code' }))).toBe(code.payload);
  await expectAccessible(guest);
  await bank.pay(code);
  await refresh(guest);
  await expect(guest.getByText('paid and coming')).toBeVisible();
});

test('a manager sets up a lobby screen, which fits 40 tokens and says when it has lost the server', async ({
  server,
  stand,
  phoneOf,
  newPhone,
}) => {
  const [admin, lobby] = [
    await phoneOf(stand.manager),
    await newPhone({ viewport: { width: 1920, height: 1080 } }),
  ];
  await admin.goto(`/app/admin/extras/${stand.site.id}`);
  await admin.getByRole('button', { name: /^Guests/ }).click();
  await admin.getByRole('textbox', { name: 'Pickup point' }).fill('North entrance');
  await button(admin, 'Save').click();
  await admin.getByRole('button', { name: /^Guests.*North entrance/ }).click();
  await lobby.goto(await createLink(admin, 'Lobby screen'));
  await expect(lobby.getByText('Pickup: North entrance')).toBeVisible();

  await fetchInMinutes(server, stand, 2);
  const call = (token) => stand.vehicleIn('release_requested', { token: String(token) });
  await stand.arrive(await call(7));
  await Promise.all([call(12), call(31)]);
  await Promise.all([call('WWMM8888'), ...Array.from({ length: 36 }, (_, index) => call(100 + index))]);
  server.clock.advanceMinutes(1);
  await refresh(lobby);
  await expect(lobby.getByRole('list', { name: 'Ready' })).toHaveText('7');
  await expect(lobby.getByRole('listitem')).toHaveCount(40);
  const tokens = await lobby.locator('li b').evaluateAll((all) =>
    all.map((token) => {
      const [own, tile] = [token.getBoundingClientRect(), token.parentElement.getBoundingClientRect()];
      return {
        fits: own.width <= tile.width && tile.right < innerWidth && tile.bottom < innerHeight,
        height: own.height,
      };
    }),
  );
  expect(tokens.filter(({ fits }) => fits)).toHaveLength(40);
  expect(tokens.filter(({ height }) => height >= 72)).toHaveLength(39);
  await expectAccessible(lobby);

  await lobby.context().setOffline(true);
  await refresh(lobby);
  await expect(lobby.getByRole('alert')).toContainText('No connection');
  await lobby.context().setOffline(false);
  await expect(lobby.getByRole('alert')).toBeHidden();

  await button(admin, 'Replace link').click();
  await button(sheetOf(admin, 'Replace this link?'), 'Replace link').click();
  await expect(admin.getByText(lobby.url())).toBeHidden();
  await refresh(lobby);
  await expect(lobby.getByText('This link no longer works')).toBeVisible();
});
