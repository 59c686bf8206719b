import { resolve } from 'node:path';
import { DEMO_PIN, demoLogins } from '../../dev/demo/organisation';
import { servers } from '../contract/servers';
import { test as base, expect } from '../support/browser';
import { claimCar, fieldOf } from '../support/claim';
import { clientFor, dataOf } from '../support/client';
import { button, cardOf, jobOf, saveBay, sheetOf, stageTab } from '../support/desk';
import { banner, goOffline, goOnline } from '../support/offline';
import { figure, noticeOf, openPayment, qrOn, tapAll } from '../support/payment-screen';
import { signInByMail } from '../support/sign-in';

const test = base.extend({
  server: [
    async ({ browserName: _ }, use) => {
      const server = await servers.memory(undefined, resolve('apps/mobile/dist'));
      await use({ ...server, clock: { reset: () => undefined } });
      await server.stop();
    },
    { scope: 'worker' },
  ],
});

test('the app works a day against the in-memory server', async ({ server, phoneOf }) => {
  test.slow();
  const { accessToken } = await signInByMail(server, demoLogins.supervisor);
  const colleague = clientFor(server.url, () => accessToken);
  const [site] = await dataOf(colleague.get('/sites'));
  const [{ id: driverId }] = await dataOf(colleague.get('/drivers', { siteId: site.id }));
  const move = ({ id, version }, fields) =>
    dataOf(colleague.post(`/vehicles/${id}/transition`, { expectedVersion: version, ...fields }));
  const inRoute = (token) =>
    dataOf(
      colleague.post('/vehicles', {
        siteId: site.id,
        serviceId: site.services[0].id,
        token,
        plate: `MH ${token}00`,
        customerType: 'visitor',
        visitorName: 'Ben Osei',
        driverId,
        occurredAt: new Date(Date.now() - 130 * 60_000).toISOString(),
      }),
    );
  const park = (car) => move(car, { to: 'parked', location: 'A', bay: car.token });
  const released = async (token) => move(await park(await inRoute(token)), { to: 'release_requested' });

  const desk = await phoneOf({ email: demoLogins.supervisor });
  const driver = await phoneOf({ email: demoLogins.driver });

  await test.step('a claim with no signal syncs, and a driver parks it', async () => {
    await goOffline(desk);
    await claimCar(desk, { token: '12' });
    await expect(banner(desk)).toHaveAccessibleName(/1 pending/);
    await goOnline(desk);
    await cardOf(desk, '12').click();
    await button(desk, 'Assign driver').click();
    await desk.getByRole('radio', { name: 'Dev Patel' }).click();
    await button(desk, 'Back').click();
    await button(jobOf(driver, '12'), 'Mark parked').click();
    await saveBay(driver, 'B', '14');
    await stageTab(desk, 'Parked', 1).click();
    await expect(cardOf(desk, '12')).toContainText('B/14');
  });

  await test.step('the loser of a race still tells the desk where the car is', async () => {
    const car = await inRoute('20');
    await expect(jobOf(driver, '20')).toBeVisible();
    await goOffline(driver);
    await park(car);
    await button(jobOf(driver, '20'), 'Mark parked').click();
    await saveBay(driver, 'B', '7');
    await goOnline(driver);
    await expect(cardOf(desk.getByRole('group', { name: 'Place to confirm' }), '20')).toBeVisible();
  });

  await test.step('cash', async () => {
    await openPayment(desk, await released('31'));
    await button(desk, 'Cash').click();
    await fieldOf(desk, 'Amount received').fill('15');
    await expect(figure(desk, 'Change due')).toContainText('2.90');
    await tapAll(desk, 'Confirm cash', 'Car is here');
  });

  await test.step('a QR', async () => {
    const car = await released('32');
    await openPayment(desk, car);
    await button(desk, 'QR').click();
    await expect(qrOn(desk)).toBeVisible();
    const [code] = (await dataOf(colleague.get(`/vehicles/${car.id}`))).payments;
    await dataOf(colleague.post(`/payments/${code.id}/confirm`, { providerRef: 'UTR448812' }));
    await button(desk, 'Car is here').click();
  });

  await test.step('a skip', async () => {
    await openPayment(desk, await released('33'));
    await button(desk, 'Skip payment').click();
    const sheet = sheetOf(desk, 'Skip payment');
    await sheet.getByRole('radio', { name: 'Management guest' }).click();
    await sheet.getByLabel('Manager PIN').fill('1111');
    await button(sheet, 'Approve skip').click();
    await expect(noticeOf(sheet, 'Approval refused')).toBeVisible();
    await sheet.getByLabel('Manager PIN').fill(DEMO_PIN);
    await button(sheet, 'Approve skip').click();
    await expect(figure(desk, 'Waived')).toContainText('12.10');
    await button(desk, 'Car is here').click();
  });

  await test.step('History', async () => {
    await button(desk, 'History').click();
    await expect(cardOf(desk)).toHaveCount(3);
  });
});
