import { expect, expectAccessible, test } from '../support/browser';
import { claimCar } from '../support/claim';
import { dataOf } from '../support/client';
import { button, sheetOf, stageTab } from '../support/desk';
import { readQr } from '../support/read-qr';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

/** The page reaches a stage within its own 5 s, which are skipped rather than waited for. */
async function expectUnaided(page, stage) {
  await page.clock.fastForward(5000);
  await expect(heading(page, stage)).toBeVisible();
}

test('a guest calls for the car and follows it through to the handover and the receipt', async ({
  stand,
  phoneOf,
  newPhone,
}) => {
  const parked = await stand.vehicleIn('parked', { token: '12', minutesAgo: 130 });
  const [desk, guest] = [await phoneOf(stand.supervisor), await newPhone()];
  await guest.clock.install();
  await guest.goto((await stand.read(parked)).ticketUrl);
  await expect(heading(guest, 'Token 12')).toBeVisible();
  await expect(guest.getByText('₹12.10')).toBeVisible();
  await expectAccessible(guest);

  await button(guest, 'Bring my car').click();
  await expect(heading(guest, 'Requested')).toBeVisible();
  await expect(stageTab(desk, 'Release requested', '1')).toBeVisible();

  await dataOf(
    stand.move(await stand.read(parked), 'release_requested', { driverId: stand.driver.id }, stand.driver),
  );
  const report = (status) => dataOf(stand.driver.post(`/vehicles/${parked.id}/fetch`, { status }));
  await report('on_its_way');
  await expectUnaided(guest, 'On its way');
  await report('at_desk');
  await expectUnaided(guest, 'At desk');
  await dataOf(stand.payCash(parked, { receivedMinor: 1500 }));
  await expectUnaided(guest, 'Handed over');
  await expect(guest.getByRole('article')).toContainText(/Total\s*₹12.10.*Change\s*₹2.90/s);
  await expectAccessible(guest);
});

test('a ticket issued offline says that it is not active yet, prints, and works once synced', async ({
  stand,
  phoneOf,
  newPhone,
}) => {
  const [desk, guest] = [await phoneOf(stand.supervisor), await newPhone()];
  await expect(desk.getByText('No vehicles on site')).toBeVisible();
  await desk.context().setOffline(true);
  await claimCar(desk, { token: '12' });
  await button(desk, 'Open the ticket').click();
  const sheet = sheetOf(desk, 'Guest ticket');
  await expect(sheet.getByText('Not active yet')).toBeVisible();
  await expectAccessible(desk);
  await button(sheet, 'Print').click();
  await expect(desk.frameLocator('iframe').locator('body')).toContainText(/12.*KA 05 MX 42/s);

  await guest.goto(await readQr(sheet.getByRole('img', { name: /QR code/ })));
  await expect(heading(guest, 'This ticket is not active yet')).toBeVisible();
  await desk.context().setOffline(false);
  await expect(sheet.getByText('Not active yet')).toBeHidden();
  await expect(heading(guest, 'Token 12')).toBeVisible();
  await expect(button(guest, 'Bring my car')).toBeDisabled();
});
