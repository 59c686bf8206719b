import { addMs, MINUTE_MS, ticketUrl } from '@keystand/shared';
import { expect, expectAccessible, test } from '../support/browser';
import { dataOf } from '../support/client';
import { button, moreAction, sheetOf, timelineOf } from '../support/desk';
import { banner, goOffline, goOnline, untilAppIsStored } from '../support/offline';

const field = (page, name) => page.getByRole('dialog').getByRole('textbox', { name });
const pick = (page, name) => page.getByRole('radio', { name }).click();
const keyOn = (page, hook) => page.getByRole('checkbox', { name: new RegExp(`^Hook ${hook} `) });

test('a key check survives no signal and a restart, and finds a car that never left', async ({
  stand,
  server,
  phoneOf,
}) => {
  server.clock.stopAt(addMs(server.clock.now(), -120 * MINUTE_MS));
  const cars = {};
  for (const token of ['10', '2', '1', '3', '12'])
    cars[token] = await stand.vehicleIn('parked', { token, keyHook: `H${token}` });
  await stand.vehicleIn('in_route', { token: '4', keyHook: 'H4' });
  const release = (car) => dataOf(stand.move(car, 'release_requested'));
  await stand.arrive(await dataOf(stand.move(await release(cars[12]), 'handed_over')));
  server.clock.reset();

  const desk = await phoneOf(stand.manager);
  await desk.goto('/app/cash-up');
  await desk.getByRole('button', { name: /Check the keys.*not been checked yet/ }).click();
  await expect(keyOn(desk, '\\w+')).toHaveText([/^H1\D/, /^H2/, /^H3/, /^H4.*With driver/, /^H10/]);
  await untilAppIsStored(desk, { caches: 'board' });
  await goOffline(desk);
  await dataOf(stand.payCash(await stand.arrive(await release(cars[3]))));
  await keyOn(desk, 'H1').click();
  await button(desk, 'Extra key').click();
  await field(desk, 'Token').fill('12');
  await button(desk, 'Add key').click();
  await expect(desk.getByRole('progressbar')).toHaveAccessibleName('1 of 4 ticked · 1 extra');

  await desk.reload();
  await expect(keyOn(desk, 'H1')).toBeChecked();
  await keyOn(desk, 'H10').click();
  await expectAccessible(desk);
  await button(desk, 'Finish').click();
  await expect(desk.getByText('2 keys are missing')).toBeVisible();
  await button(desk, 'Report missing').click();
  await expect(desk.getByText('Key check finished')).toBeVisible();
  await expect(banner(desk)).toContainText('1 pending');
  await banner(desk).click();
  await expect(desk.getByText('Key check', { exact: true })).toBeVisible();
  await desk.goto('/app/settings');
  await button(desk, 'Sign out').click();
  await expect(desk.getByText('1 change is not sent yet')).toBeVisible();
  await goOnline(desk);
  await desk.goto('/app/cash-up');
  await expect(desk.getByText(/by Mara Quinn: 2 found, 1 missing, 1 extra/)).toBeVisible();

  await desk.goto('/app/review');
  await expect(desk.getByRole('group', { name: 'Key missing' })).toHaveText(
    /Token 2 .*Mara Quinn did not find/,
  );
  await expect(desk.getByRole('group', { name: 'Extra key' })).toHaveText(
    /Token 12 .*Sam Okafor handed this car over/,
  );
});

test('a lost ticket is replaced, and a car is collected without its token', async ({
  stand,
  server,
  phoneOf,
  newPhone,
}) => {
  await dataOf(stand.manager.put('/users/me/pin', { pin: '4711' }));
  const car = await stand.vehicleIn('parked', { token: '12', visitorPhone: '98450 12345' });
  const [desk, finder] = [await phoneOf(stand.supervisor), await newPhone()];
  await finder.goto(ticketUrl(server.url, car.ticketSecret));
  await desk.goto(`/app/vehicle/${car.id}`);
  const lastEvent = timelineOf(desk).last();

  await moreAction(desk, 'Replace ticket');
  await field(desk, 'New token').fill('77');
  await button(sheetOf(desk, 'Replace ticket'), 'Replace ticket').click();
  await expect(sheetOf(desk, 'Guest ticket')).toContainText(`77 · ${car.plate}`);
  await button(sheetOf(desk, 'Guest ticket'), 'Close').click();

  await moreAction(desk, 'Correct details');
  await field(desk, 'Token').fill('78');
  await button(desk, 'Save details').click();
  await expect(lastEvent).toHaveText(/was 77.*Ticket replaced/);

  await moreAction(desk, 'No token');
  await field(desk, 'Who is collecting').fill('Bo Lee');
  await pick(desk, 'Phone number');
  await field(desk, 'Last four digits').fill('2346');
  await button(desk, 'Record collector').click();
  await expect(desk.getByText('These are not the last four digits')).toBeVisible();
  await pick(desk, 'No proof');
  await button(desk, 'Get a manager’s PIN').click();
  await sheetOf(desk, 'No proof').locator('input[type=password]').fill('4711');
  await button(desk, 'Approve').click();
  await expect(lastEvent).toContainText('No token: Bo Lee had no proof · approved by Mara Quinn');

  await goOffline(desk);
  await moreAction(desk, 'No token');
  await field(desk, 'Who is collecting').fill('Cy Lee');
  await pick(desk, 'No proof');
  await field(desk, 'Note').fill('Known to the desk');
  await button(desk, 'Record collector').click();
  await expect(lastEvent).toContainText('No token: Cy Lee had no proof · Known to the desk');
  await goOnline(desk);
  await expect.poll(() => stand.flagsOf(car)).toMatchObject([{ kind: 'no_proof' }]);

  await expect(finder.getByText('This ticket was replaced')).toBeVisible();
  await expect(finder.getByText(car.plate)).toHaveCount(0);
});
