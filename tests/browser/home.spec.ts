import { addMs, MINUTE_MS } from '@keystand/shared';
import { expect, expectAccessible, pickSite, signIn, test } from '../support/browser';
import { dataOf } from '../support/client';
import { button, cardOf, sheetOf, stageTab, summaryOf, timelineOf } from '../support/desk';

test('Home counts each stage, and a card gives the token, plate, driver, bay and time', async ({
  stand,
  phoneOf,
}) => {
  await stand.vehicleIn('claimed', { token: '1' });
  await stand.vehicleIn('in_route', { token: '2' });
  for (const token of ['3', '4', '5', '6']) {
    await stand.addPhoto(
      await stand.vehicleIn('parked', { token, plate: `KA 05 ${token}`, minutesAgo: 130 }),
    );
  }
  const desk = await phoneOf(stand.supervisor);

  await expect(stageTab(desk, 'Claimed', 1)).toHaveAttribute('aria-selected', 'true');
  await expect(cardOf(desk, '1')).toContainText('No driver');
  await stageTab(desk, 'In-route', 1).click();
  await expect(cardOf(desk, '2')).toContainText('Dev Patel');
  await stageTab(desk, 'Release requested', 0).click();
  await expect(desk.getByText('Nobody is waiting for a car')).toBeVisible();

  await stageTab(desk, 'Parked', 4).click();
  await expect(cardOf(desk, '3')).toHaveText(/3KA 05 3.*Ann Lee.*Dev Patel.*A\/7.*2 h 1\d min/);
  for (const token of ['3', '4', '5', '6']) await expect(cardOf(desk, token)).toBeInViewport({ ratio: 1 });
  await expectAccessible(desk);
});

test('search covers every stage and service, however a plate is typed', async ({ stand, phoneOf }) => {
  await stand.vehicleIn('parked', { token: '7', plate: 'tü-ab 12' });
  await stand.vehicleIn('in_route', { token: '120', plate: 'XY 9', visitorName: 'José Núñez' });
  const desk = await phoneOf(stand.supervisor);
  const staffValet = await dataOf(
    stand.manager.post('/services', {
      siteId: stand.site.id,
      name: 'Staff valet',
      tariffId: stand.tariff.id,
      customerTypes: ['visitor'],
    }),
  );
  await stand.vehicleIn('claimed', { token: '12', plate: 'ZZ 8', serviceId: staffValet.id });
  const search = desk.getByRole('searchbox', { name: 'Search vehicles' });

  await search.fill('12');
  await expect(desk.getByText('3 vehicles found at this site')).toBeVisible();
  await expect.poll(() => tokensDownThePage(desk)).toEqual(['12', '120', '7']);
  for (const [typed, token] of [
    ['tüab١٢', '7'],
    ['nunez', '120'],
    ['a/7', '7'],
  ]) {
    await search.fill(typed);
    await expect.poll(() => tokensDownThePage(desk)).toEqual([token]);
  }

  await search.fill('nothing like it');
  await expect(desk.getByText('No vehicle matches')).toBeVisible();
  await button(desk, 'Clear').click();
  await expect(stageTab(desk, 'Claimed', 0)).toBeVisible();
});

/** The list recycles its rows, so their order on screen is not their order in the document. */
const tokensDownThePage = (page) =>
  cardOf(page).evaluateAll((cards) =>
    cards
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((card) => card.ariaLabel.match(/^Token (\w+)/)[1]),
  );

test('release requests are listed oldest first, and an overdue one stands out', async ({
  stand,
  server,
  phoneOf,
}) => {
  for (const [token, minutes] of [
    ['1', 2],
    ['2', 14],
    ['3', 6],
  ]) {
    const minutesAgo = (ago) => ({ occurredAt: addMs(server.clock.now(), -ago * MINUTE_MS) });
    const inRoute = await stand.vehicleIn('in_route', { token, minutesAgo: 60, driverId: stand.driver.id });
    const parked = await dataOf(
      stand.move(inRoute, 'parked', { location: 'A', bay: token, ...minutesAgo(50) }),
    );
    await dataOf(stand.move(parked, 'release_requested', minutesAgo(minutes)));
  }
  const desk = await phoneOf(stand.supervisor);

  await expect(stageTab(desk, 'Release requested')).toHaveAccessibleName('Release requested, 3, 1 overdue');
  await expect.poll(() => tokensDownThePage(desk)).toEqual(['2', '3', '1']);
  await expect(desk.getByRole('button', { name: 'Overdue' })).toHaveAccessibleName(
    /^Token 2,.*Waiting 1\d min/,
  );
  await expectAccessible(desk);
});

test('Home tells a failed load and a lost connection from an empty site', async ({
  stand,
  server,
  newPhone,
}) => {
  const desk = await newPhone();
  const board = (url) => url.pathname === '/vehicles';
  await desk.route(board, (route) =>
    route.fulfill({ status: 500, json: { success: false, code: 'internal' } }),
  );
  await signIn(desk, server, stand.supervisor.email);
  await pickSite(desk);
  await expect(desk.getByText('This could not be loaded')).toBeVisible();

  await desk.route(board, (route) => route.abort());
  await button(desk, 'Retry').click();
  await expect(desk.getByRole('heading', { name: 'No connection' })).toBeVisible();

  await desk.unrouteAll();
  await expect(desk.getByText('No vehicles on site')).toBeVisible();
  await expectAccessible(desk);
});

test('More leads a supervisor to Cash-up and Help, and a manager to Admin too', async ({
  stand,
  phoneOf,
}) => {
  const [desk, office] = await Promise.all([phoneOf(stand.supervisor), phoneOf(stand.manager)]);
  const tiles = (page) => sheetOf(page, 'More').getByRole('button').filter({ hasText: /\w/ });

  await button(desk, 'More').click();
  await expect(tiles(desk)).toHaveText([/Cash-up/, /Keys/, /Help/]);

  await button(office, 'More').click();
  await expect(tiles(office)).toHaveText([/Cash-up/, /Keys/, /Review/, /Reports/, /Admin/, /Help/]);
  await expectAccessible(office);
  await tiles(office).filter({ hasText: 'Admin' }).click();
  await expect(office.getByRole('heading', { name: 'Admin' })).toBeVisible();
});

test('a wide window shows the list and the detail side by side', async ({ stand, phoneOf }) => {
  await stand.vehicleIn('parked', { token: '1' });
  await stand.vehicleIn('parked', { token: '2' });
  const desk = await phoneOf(stand.manager, { viewport: { width: 1280, height: 800 } });

  await expect(desk.getByText('Nobody is waiting for a car')).toBeVisible();
  await cardOf(desk, '1').click();
  await expect(summaryOf(desk, '1')).toBeVisible();
  await cardOf(desk, '2').click();
  await button(desk, 'Request release').click();
  await button(desk, 'Request without a driver').click();

  await expect(summaryOf(desk, '2')).toContainText('Release requested');
  await expect(stageTab(desk, 'Release requested', 1)).toBeVisible();
  await expect(button(desk, 'Reports')).toBeVisible();
  await expectAccessible(desk);
});

test('a guest’s request is announced and marked', async ({ stand, phoneOf, newPhone }) => {
  const parked = await stand.vehicleIn('parked', { token: '12' });
  const [desk, guest] = await Promise.all([phoneOf(stand.supervisor), newPhone()]);
  await expect(cardOf(desk, '12')).toBeVisible();
  await guest.goto((await stand.read(parked)).ticketUrl);

  const announced = expect(desk.getByText('A guest asked for token 12')).toBeVisible();
  await button(guest, 'Bring my car').click();
  await announced;
  await stageTab(desk, 'Release requested', 1).click();
  await expect(cardOf(desk, '12')).toHaveAccessibleName(/No driver.*Guest request/);
});

test('a search stays after a look at its car, and clears once that car has left', async ({
  stand,
  phoneOf,
}) => {
  await stand.vehicleIn('release_requested', { token: '12' });
  const desk = await phoneOf(stand.supervisor);
  await desk.getByRole('searchbox').fill('12');

  await cardOf(desk, '12').click();
  await button(desk, 'Back').click();
  await expect(desk.getByRole('searchbox')).toHaveValue('12');

  await cardOf(desk, '12').click();
  await button(desk, 'Hand over').click();
  await expect(summaryOf(desk, '12')).toContainText('Handed over');
  await button(desk, 'Back').click();
  await expect(desk.getByRole('searchbox')).toHaveValue('');
});

const claimMany = (stand, length) =>
  Promise.all(
    Array.from({ length }, (_, index) =>
      stand.vehicleIn('claimed', { token: `${index}`, minutesAgo: length - index }),
    ),
  );

test('a long list renders a screenful, and keeps its place behind Vehicle detail', async ({
  stand,
  phoneOf,
}) => {
  await claimMany(stand, 60);
  const desk = await phoneOf(stand.supervisor);
  await cardOf(desk, '0').hover();
  await desk.mouse.wheel(0, 2000);

  await cardOf(desk, '21').click();
  await expect(timelineOf(desk)).toHaveCount(1);
  expect(await desk.getByLabel(/^Token \d+,/).count()).toBeLessThan(25);
  await button(desk, 'Back').click();
  await expect(cardOf(desk, '21')).toBeInViewport();
});

test('a stage opens at its top, with what changed while it was behind its tab', async ({
  stand,
  phoneOf,
}) => {
  await claimMany(stand, 30);
  const desk = await phoneOf(stand.supervisor);
  await cardOf(desk, '0').hover();
  await desk.mouse.wheel(0, 2000);
  await expect(cardOf(desk, '21')).toBeInViewport();

  await stageTab(desk, 'Release requested', 0).click();
  await desk.keyboard.press('Tab');
  await expect(button(desk, 'History')).toBeFocused();
  await stand.vehicleIn('claimed', { token: 'OLDEST', minutesAgo: 90 });

  await stageTab(desk, 'Claimed', 31).click();
  await expect(cardOf(desk, 'OLDEST')).toBeInViewport({ ratio: 1 });
  await expect(cardOf(desk, '3')).toBeInViewport({ ratio: 1 });
  await expectAccessible(desk);
});
