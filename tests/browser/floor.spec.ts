import { expect, expectAccessible, pickSite, signIn, test } from '../support/browser';
import { fieldOf } from '../support/claim';
import { dataOf } from '../support/client';
import { button, cardOf, jobOf, saveBay, sheetOf, stageTab } from '../support/desk';
import { dispatched } from '../support/guest';

/** Counts the chimes that really played, the vibration patterns and the wake locks that are held. */
const WATCH_DEVICE = `
  const device = (globalThis.device = { chimes: 0, rings: 0, locks: 0 });
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () { return play.call(this).then(() => device.chimes++); };
  navigator.vibrate = (pattern) => pattern[0] >= 400 && ++device.rings > 0;
  navigator.wakeLock.request = async () => (device.locks++, { release: () => device.locks-- });`;

const BLOCK_DEVICE = `
  HTMLMediaElement.prototype.play = navigator.wakeLock.request =
    () => Promise.reject(new DOMException('Blocked', 'NotAllowedError'));`;

const expectDevice = (page, state) => expect.poll(() => page.evaluate('device')).toMatchObject(state);

const setVisibility = (page, state) =>
  page.evaluate(`
    Object.defineProperty(document, 'visibilityState', { value: '${state}', configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));`);

async function phoneWith(script, person, { newPhone, server }) {
  const page = await newPhone();
  await page.addInitScript(script);
  await signIn(page, server, person.email);
  await pickSite(page);
  return page;
}

test('a driver on duty stays awake and is chimed for others’ changes, and the desk for a guest', async ({
  stand,
  server,
  newPhone,
}) => {
  const [floor, desk] = await Promise.all(
    [stand.driver, stand.supervisor].map((person) => phoneWith(WATCH_DEVICE, person, { newPhone, server })),
  );
  const own = await stand.vehicleIn('claimed', { token: '1' });
  for (const name of ['Take job', 'Mark parked']) await button(floor, name).click();
  await saveBay(floor, 'A', '1');
  await expect(stageTab(desk, 'Parked', 1)).toBeVisible();
  for (const page of [floor, desk]) await expectDevice(page, { chimes: 0, rings: 0, locks: 1 });

  await button(floor, 'Settings').click();
  const given = await stand.vehicleIn('in_route', { token: '2' });
  await expect(floor.getByText(/^Park token 2/)).toBeVisible();
  await expectDevice(floor, { chimes: 1, rings: 1, locks: 1 });
  await dataOf(
    stand.move(given, 'in_route', { driverId: (await stand.addPerson('driver', 'Eli Stone')).id }),
  );
  await expect(floor.getByText('Token 2 is no longer your job')).toBeVisible();

  await button(desk, 'History').click();
  const guest = await newPhone();
  await guest.goto(`/t/${own.ticketSecret}`);
  await guest.getByRole('button', { name: 'Bring my car' }).click();
  await expectDevice(desk, { chimes: 1, rings: 1 });

  await dataOf(stand.supervisor.patch(`/drivers/${stand.driver.id}`, { onDuty: false }));
  await expectDevice(floor, { chimes: 2, rings: 2, locks: 0 });
});

test('the desk sees a job that reached a phone in a pocket, whose browser blocks sound and wake locks', async ({
  stand,
  server,
  newPhone,
  phoneOf,
}) => {
  const floor = await phoneWith(BLOCK_DEVICE, stand.driver, { newPhone, server });
  await setVisibility(floor, 'hidden');
  await dispatched(stand, stand.driver, { token: '3' });
  await expect(jobOf(floor, '3')).toContainText('To fetch');
  server.clock.advanceMinutes(1);

  const desk = await phoneOf(stand.supervisor);
  await expect(cardOf(desk, '3')).toContainText('Not seen · Dev');
  await button(desk, 'Drivers').click();
  const driverCard = desk.getByRole('group', { name: 'Dev Patel' });
  await expect(driverCard).toContainText('Not seen');
  await cardOf(driverCard, '3').click();
  await expect(desk.getByText('Not seen by driver')).toBeVisible();

  await Promise.all([floor.waitForResponse('**/shown'), setVisibility(floor, 'visible')]);
  // News of any car hurries the desk's next look.
  await stand.vehicleIn('claimed');
  await expect(desk.getByText('Not seen by driver')).toBeHidden();
});

test('a manager gives zones a capacity, and a driver parks in a full one with a taken hook, offline', async ({
  stand,
  phoneOf,
}) => {
  await stand.vehicleIn('parked', { token: '1', keyHook: 'H4' });
  const eli = await stand.addPerson('driver', 'Eli Stone');
  const car = await stand.vehicleIn('in_route', { token: '2', driverId: eli.id });
  const [desk, floor] = await Promise.all([phoneOf(stand.manager), phoneOf(eli)]);
  const spacesOn = (page) => page.getByRole('group', { name: 'Free spaces' });
  await expect(jobOf(floor, '2')).toBeVisible();
  await expect(spacesOn(floor)).toBeHidden();

  await desk.goto(`/app/admin/extras/${stand.site.id}`);
  await desk.getByRole('button', { name: /^Zone capacity/ }).click();
  await fieldOf(desk, 'Spaces in A').fill('1');
  await fieldOf(desk, 'Spaces in B').fill('4.5');
  await button(desk, 'Save').click();
  await expect(desk.getByText('Enter a whole number, such as 40')).toBeVisible();
  await fieldOf(desk, 'Spaces in B').fill(' 40 ');
  await button(desk, 'Save').click();
  await expect(spacesOn(floor)).toHaveText(/A · Full.*B · 40 free/);

  await floor.context().setOffline(true);
  await button(floor, 'Mark parked').click();
  const sheet = sheetOf(floor, 'Mark parked');
  await sheet.getByRole('radio', { name: 'A · Full' }).click();
  await fieldOf(sheet, 'Bay').fill('8');
  await fieldOf(sheet, 'Key hook').fill('h-4');
  await expect(sheet).toContainText(/A is recorded as full.*The key of token 1 is recorded on this hook/);
  await expectAccessible(floor);
  await button(sheet, 'Save bay').click();
  await expect(cardOf(floor, '2')).toContainText(/h-4.*Not synced/);
  await floor.context().setOffline(false);
  await expect.poll(() => stand.read(car)).toMatchObject({ location: 'A', bay: '8', keyHook: 'h-4' });

  await desk.goto('/app');
  await dataOf(stand.move(await stand.read(car), 'parked', { location: 'B', bay: '1' }));
  await expect(spacesOn(desk)).toHaveText(/A · Full.*B · 39 free/);
});

test('a driver sees where they left a car that is now another’s job', async ({ stand, phoneOf }) => {
  const eli = await stand.addPerson('driver', 'Eli Stone');
  const { id } = await stand.vehicleIn('in_route', { token: '5' });
  await dataOf(eli.post(`/vehicles/${id}/sighting`, { location: 'B', bay: '2', keyHook: 'H9' }));
  const floor = await phoneOf(eli);
  await expect(floor.getByRole('heading', { name: 'Left by me' })).toBeVisible();
  await expect(cardOf(floor, '5')).toContainText('Left at B/2, key on hook H9');
  await expect(floor.getByRole('button', { name: /Mark parked|Accept/ })).toHaveCount(0);
});
