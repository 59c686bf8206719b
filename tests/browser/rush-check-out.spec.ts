import { addMs, MINUTE_MS } from '@keystand/shared';
import { BookingEntity } from '../../apps/api/src/database/entities/bookings.entity';
import { expect, expectAccessible, test } from '../support/browser';
import { dataOf } from '../support/client';
import { button, cardOf, jobOf, stageTab } from '../support/desk';
import { doubleTap, tapAll } from '../support/payment-screen';
import { connectBank, startQr } from '../support/payments';
import { rushCar, tapsFor } from '../support/rush';

for (const tab of ['Release requested', 'Parked'])
  test(`the taps that each departure takes, from Home’s ${tab} and back to it`, async ({
    stand,
    server,
    phoneOf,
  }) => {
    const walkUp = await rushCar(stand, server, 71);
    const owing = await stand.arrive(await rushCar(stand, server, 72, { waited: 3 }));
    const free = await stand.arrive(await rushCar(stand, server, 73, { waited: 0, minutesAgo: 0 }));
    const requested = await rushCar(stand, server, 74, { waited: 2 });
    const desk = await phoneOf(stand.supervisor);
    await stageTab(desk, tab).click();
    const search = desk.getByRole('searchbox');
    const taps = (work) => tapsFor(desk, () => work().then(() => expect(search).toHaveValue('')));

    expect({
      exactCash: await taps(() => tapAll(desk, 'Collect: token 72', 'Exact cash', 'Done')),
      nothingToPay: await taps(() => tapAll(desk, 'Hand over: token 73')),
      dispatch: await taps(() => tapAll(desk, 'Send Dev for token 74')),
      walkUp: await taps(async () => {
        await search.click();
        await desk.keyboard.type('71');
        await tapAll(desk, 'Send Dev and collect', 'Exact cash', 'Still to fetch');
      }),
    }).toEqual({ walkUp: 4, exactCash: 3, nothingToPay: 1, dispatch: 1 });

    const driverId = stand.driver.id;
    expect(await Promise.all([walkUp, owing, free, requested].map(stand.read))).toMatchObject([
      { state: 'handed_over', paidMinor: 1210, stillToArrive: true, driverId },
      { state: 'handed_over', paidMinor: 1210, stillToArrive: false },
      { state: 'handed_over', settlement: 'free' },
      { state: 'release_requested', driverId },
    ]);
  });

test('a desk and two drivers work a rush of 27', async ({ stand, server, phoneOf }) => {
  const eli = await stand.addPerson('driver', 'Eli Stone');
  const cars = await Promise.all(
    Array.from({ length: 27 }, (_, index) => rushCar(stand, server, index + 1, { waited: 27 - index })),
  );
  const [desk, ...floor] = await Promise.all(
    [stand.supervisor, stand.driver, eli].map((who) => phoneOf(who)),
  );
  const fetchers = async (...tokens) =>
    (await Promise.all(tokens.map((token) => stand.read(cars[token - 1])))).map(({ driverId }) => driverId);

  await test.step('seven rows fit, with room for a status bar and a home bar', async () => {
    await desk.setViewportSize({ width: 390, height: 844 - 47 - 34 });
    await expect(cardOf(desk, '7')).toBeInViewport({ ratio: 1 });
    await expect(cardOf(desk, '7')).toHaveText(/7KA 01 \d+.*2\d min.*Ann Lee.*₹\d.*No driver.*B\/7.*H7/);
  });

  await test.step('two drivers who tap Take next at once get a car each', async () => {
    const bothAsked = Promise.all(floor.map((phone) => phone.waitForRequest('**/transition')));
    for (const phone of floor)
      await phone.route('**/transition', (route) => bothAsked.then(() => route.continue()));
    await Promise.all(floor.map((phone) => button(phone, 'Take next').click()));
    expect((await bothAsked).map((request) => request.url().includes(cars[0].id))).toEqual([true, true]);
    for (const phone of floor) await expect(button(phone, 'Bring to desk')).toHaveCount(1);
    expect((await fetchers(1, 2)).sort()).toEqual([stand.driver.id, eli.id].sort());
  });

  await test.step('the driver who is free is suggested, and a double tap does not go on to Payment', async () => {
    const job = jobOf(floor[1], (await fetchers(1))[0] === eli.id ? '1' : '2');
    await tapAll(job, 'Bring to desk', 'At desk');
    await expect(cardOf(desk).filter({ hasText: 'At desk' })).toBeVisible();
    await doubleTap(desk, 'Send Eli for token 3', 'Collect: token 3');
    await button(desk, 'Send Dev for token 4').click();
    await expect.poll(() => fetchers(3, 4)).toEqual([eli.id, stand.driver.id]);
  });

  await test.step('a car that leaves keeps its place while a finger is over the list', async () => {
    const topOf = async (token) => (await cardOf(desk, token).boundingBox()).y;
    const [fifth, sixth] = [await topOf('5'), await topOf('6')];
    const hovering = await cardOf(desk, '6').evaluate((row) =>
      setInterval(() => row.dispatchEvent(new PointerEvent('pointermove', { bubbles: true })), 100),
    );
    await dataOf(stand.move(cars[4], 'parked'));
    await expect(desk.getByText('Token 5 · Release cancelled')).toBeVisible();
    await expectAccessible(desk);
    expect(await topOf('6')).toBe(sixth);
    await desk.evaluate((timer) => clearInterval(timer), hovering);
    await expect.poll(() => topOf('6')).toBe(fifth);
  });

  await test.step('the next request is one tap from a driver on any tab', async () => {
    await stageTab(desk, 'Parked', 1).click();
    await button(desk, 'Send Eli for token 6').click();
    await expect.poll(() => fetchers(6)).toEqual([eli.id]);
    await expect(desk.getByText('21 requests have no driver')).toBeVisible();
  });
});

test('a wide window has every service’s queue, its bookings, the drivers and each site', async ({
  stand,
  server,
  phoneOf,
}) => {
  const { site, service } = await stand.addSite('Tower B');
  const staff = {
    siteId: stand.site.id,
    name: 'Staff',
    tariffId: stand.tariff.id,
    customerTypes: ['visitor'],
  };
  const serviceId = (await dataOf(stand.manager.post('/services', staff))).id;
  await connectBank(stand);
  await dataOf(startQr(stand, await rushCar(stand, server, 1, { serviceId, waited: 1, minutesAgo: 115 })));
  server.clock.advanceMinutes(8);
  const bringAt = addMs(server.clock.now(), 120 * MINUTE_MS);
  await server.db.manager.save(BookingEntity, { vehicleId: (await rushCar(stand, server, 2)).id, bringAt });
  await rushCar(stand, server, 3, { minutesAgo: 25 * 60 });
  const office = await phoneOf(stand.manager, { viewport: { width: 1280, height: 800 } });
  const queue = office.getByRole('region', { name: 'Queue' });
  const line = (name) => office.getByRole('group', { name });

  // The fee has risen to 12.10 since its QR was shown.
  await expect(cardOf(queue, '1')).toContainText('₹8.80');
  await expect(queue).toContainText(/Booked for later.*Token 2/);
  await expect(cardOf(office, '2')).toContainText('Booked');
  await expect(cardOf(office, '3')).toContainText('Over a day');
  await expect(stageTab(office, 'Parked')).toHaveAccessibleName('Parked, 2, 1 over a day');
  await button(queue, 'Send Dev for token 1').click();
  await expect(line('Dev Patel')).toContainText('To fetch: 1');

  await dataOf(stand.manager.post('/vehicles', stand.claimBody({ siteId: site.id, serviceId: service.id })));
  await expect(line('Tower B')).toContainText(/Nobody waiting\s+no driver available · 1 car/, {
    timeout: 60_000,
  });
  await expectAccessible(office);
});

test('a small phone shows a waiting draft, and the service of a site with a long name', async ({
  stand,
  phoneOf,
}) => {
  await stand.addSite('Lakeside Galleria International Business Park');
  const desk = await phoneOf(stand.manager, { site: 'Lakeside', viewport: { width: 320, height: 568 } });
  const service = desk.getByRole('button', { name: 'Switch site' }).getByText('– Valet');
  expect(await service.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);

  await expect(desk.getByText('Draft waiting')).toBeHidden();
  await button(desk, 'New claim').click();
  await desk.getByRole('textbox', { name: 'Plate' }).fill('KA 9');
  await button(desk, 'Back').click();
  await expect(desk.getByText('Draft waiting')).toBeVisible();
});
