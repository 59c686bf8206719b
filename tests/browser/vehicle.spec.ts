import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, pickSite, signIn, test } from '../support/browser';
import { dataOf } from '../support/client';
import { passMinutes } from '../support/clocks';
import {
  button,
  cardOf,
  moreAction,
  saveBay,
  sheetOf,
  stageTab,
  summaryOf,
  timelineOf,
} from '../support/desk';
import { connectBank, owing1210, startQr } from '../support/payments';

const row = (page, name) => page.getByRole('group', { name, exact: true });
const field = (page, name) => page.getByRole('dialog').getByRole('textbox', { name, exact: true });

async function openDetail(phoneOf, person, { token }) {
  const page = await phoneOf(person);
  await page.getByRole('searchbox').fill(token);
  await cardOf(page, token).click();
  return page;
}

test('Vehicle detail shows every field, and its fee follows the clock', async ({
  stand,
  server,
  newPhone,
}) => {
  const details = { token: '12', plate: 'KA 01 77', keyHook: 'H4', visitorPhone: '+91 98450 12345' };
  await stand.addPhoto(await stand.vehicleIn('parked', { ...details, minutesAgo: 110 }));
  const desk = await newPhone();
  await desk.clock.install();
  await signIn(desk, server, stand.supervisor.email);
  await pickSite(desk);
  await cardOf(desk, '12').click();

  await expect(summaryOf(desk, '12')).toHaveText(/12.*Parked.*KA 01 77.*Blue Honda.*A\/7.*H4/);
  await expect(row(desk, 'Visitor')).toContainText('Ann Lee');
  await expect(button(desk, 'Call +91 98450 12345')).toBeVisible();
  await expect(row(desk, 'Total')).toContainText('8.80');
  await expect(timelineOf(desk)).toHaveText([/Claimed.*Sam Okafor/, /Given to Dev Patel/, /Parked at A\/7/]);
  await expectAccessible(desk);

  await passMinutes(server, desk, 12);
  await expect(row(desk, 'Base fee')).toContainText('11.00');
  await expect(row(desk, 'Tax (10%)')).toContainText('1.10');
  await expect(row(desk, 'Total')).toContainText('12.10');
});

test('Assign driver lists the least busy first, and can pass a car on', async ({ stand, phoneOf }) => {
  await stand.addPerson('driver', 'Zoe Ward');
  await stand.vehicleIn('in_route');
  await stand.vehicleIn('parked');
  const desk = await openDetail(phoneOf, stand.supervisor, await stand.vehicleIn('claimed', { token: '12' }));
  const listed = sheetOf(desk, 'Assign driver').getByRole('radio');

  await button(desk, 'Assign driver').click();
  await expect(listed).toHaveText([/Zoe Ward.*No jobs/, /Dev Patel.*1 job/]);
  await expectAccessible(desk);
  await listed.first().click();
  await expect(summaryOf(desk, '12')).toHaveText(/In-route.*Zoe Ward/);

  await button(desk, 'Change driver').click();
  await listed.filter({ hasText: 'Dev Patel' }).click();
  await expect(timelineOf(desk)).toHaveText([/Claimed/, /Given to Zoe Ward to park/, /Passed to Dev Patel/]);
});

test('the Park sheet names what is missing, only warns of a taken bay, and moves a car', async ({
  stand,
  phoneOf,
}) => {
  await stand.vehicleIn('parked', { token: '5', plate: 'KA 05' });
  const vehicle = await stand.vehicleIn('in_route', { token: '12' });
  const desk = await openDetail(phoneOf, stand.supervisor, vehicle);
  const sheet = sheetOf(desk, 'Mark parked');

  await button(desk, 'Mark parked').click();
  await button(sheet, 'Save bay').click();
  await expect(sheet.getByRole('alert')).toHaveText(['Pick a zone', 'Required']);
  await saveBay(desk, 'A', 'behind the lift');
  await expect(sheet.getByRole('alert')).toHaveText(['Use at most 10 characters']);
  await expect(field(desk, 'Bay')).toHaveValue('behind the lift');

  await field(desk, 'Bay').fill(' 7 ');
  await expect(sheet).toContainText('Token 5 (KA 05) is recorded in this bay');
  await expectAccessible(desk);
  await field(desk, 'Bay').press('Enter');
  await expect(row(desk, 'Zone/bay')).toContainText('A/7');

  await moreAction(desk, 'Move car');
  await saveBay(desk, 'B', '2');
  await expect(timelineOf(desk).last()).toContainText('Moved to B/2');
  await expect.poll(() => stand.read(vehicle)).toMatchObject({ state: 'parked', location: 'B', bay: '2' });
});

test('a release offers who fetches, and can be cancelled', async ({ stand, phoneOf }) => {
  const vehicle = await stand.vehicleIn('parked', { token: '12', minutesAgo: 30 });
  const desk = await openDetail(phoneOf, stand.supervisor, vehicle);

  await button(desk, 'Request release').click();
  await expectAccessible(desk);
  await desk.getByRole('radio', { name: 'Dev Patel' }).click();
  await expect(button(desk, 'Collect payment')).toBeVisible();
  await expect(button(desk, 'Hand over')).toBeHidden();

  await moreAction(desk, 'Cancel release');
  await button(sheetOf(desk, 'Cancel this release?'), 'Cancel release').click();
  await expect(timelineOf(desk)).toContainText([
    'Release requested, Dev Patel to fetch',
    'Release cancelled',
  ]);
  await expect.poll(() => stand.read(vehicle)).toMatchObject({ state: 'parked', driverId: null });
});

test('a correction refuses a taken token, keeps what was typed, and joins the timeline', async ({
  stand,
  phoneOf,
}) => {
  await stand.vehicleIn('claimed', { token: '5' });
  const vehicle = await stand.vehicleIn('parked', { token: '12', plate: 'KA 01' });
  const desk = await openDetail(phoneOf, stand.supervisor, vehicle);

  await moreAction(desk, 'Correct details');
  await field(desk, 'Token').fill('5');
  await field(desk, 'Plate').fill('ka 10');
  await button(desk, 'Save details').click();
  await expect(desk.getByRole('alert')).toHaveText('Token already in use');
  await expectAccessible(desk);

  await field(desk, 'Token').fill('13');
  await button(desk, 'Save details').click();
  await expect(summaryOf(desk, '13')).toContainText('KA 10');
  await expect(timelineOf(desk).last()).toContainText('Corrected: token (was 12), plate (was KA 01)');
  expect(await stand.flagsOf(vehicle)).toEqual([]);
});

test('correcting a visitor to an employee changes the price, which is flagged', async ({
  stand,
  phoneOf,
}) => {
  await dataOf(stand.manager.post('/employees', { employeeCode: 'E-7', name: 'Ines Roy', company: 'Acme' }));
  const vehicle = await stand.vehicleIn('parked', { token: '12', minutesAgo: 130 });
  const desk = await openDetail(phoneOf, stand.supervisor, vehicle);

  await moreAction(desk, 'Correct details');
  await desk.getByRole('radio', { name: 'Employee' }).click();
  await expect(desk.getByText('This changes the rate, so a manager will review it.')).toBeVisible();
  await field(desk, 'Employee id').fill('e-7');
  await button(desk, 'Save details').click();

  await expect(row(desk, 'Employee')).toContainText('Ines Roy');
  await expect(row(desk, 'Company')).toContainText('Acme');
  await expect.poll(() => stand.flagsOf(vehicle)).toMatchObject([{ kind: 'price_changed' }]);
});

test('an early return within grace hands the car over in one action', async ({ stand, phoneOf }) => {
  const vehicle = await stand.vehicleIn('claimed', { token: '12' });
  const desk = await openDetail(phoneOf, stand.supervisor, vehicle);

  await moreAction(desk, 'Early return');
  await desk.getByRole('radio', { name: 'Claimed by mistake' }).click();
  await expectAccessible(desk);
  await button(desk, 'Return and hand over').click();

  await expect(timelineOf(desk)).toHaveText([
    /^Claimed/,
    /^Returned before parking: claimed by mistake/,
    /^Handed over/,
  ]);
  await expect.poll(() => stand.read(vehicle)).toMatchObject({ settlement: 'free', totalMinor: 0 });
  await button(desk, 'More actions').click();
  await expect(button(desk, 'Continue stay')).toBeVisible();
  await expect(button(desk, 'Correct details')).toBeHidden();
  await button(desk, 'Close').click();
  await button(desk, 'Receipt').click();
  await expect(desk).toHaveURL(/receipt$/);
});

test('an early return after grace goes on to the payment', async ({ stand, phoneOf }) => {
  const vehicle = await stand.vehicleIn('in_route', { token: '12', minutesAgo: 20 });
  const desk = await openDetail(phoneOf, stand.supervisor, vehicle);

  await moreAction(desk, 'Early return');
  await expect(desk.getByRole('dialog')).toContainText('5.50 is owed');
  await button(desk, 'Return and collect').click();

  await expect(desk).toHaveURL(/payment$/);
  await expect.poll(() => stand.read(vehicle)).toMatchObject({ state: 'release_requested' });
});

test('the second of two people to change a car sees "Vehicle was updated"', async ({ stand, phoneOf }) => {
  const vehicle = await stand.vehicleIn('in_route', { token: '12' });
  const desk = await openDetail(phoneOf, stand.supervisor, vehicle);
  await desk.route('**/transition', async (route) => {
    await dataOf(stand.move(vehicle, 'parked', { location: 'A', bay: '1' }, stand.driver));
    await route.continue();
  });

  await button(desk, 'Mark parked').click();
  await saveBay(desk, 'B', '14');

  await expect(desk.getByText('Vehicle was updated')).toBeVisible();
  await expect(row(desk, 'Zone/bay')).toContainText('A/1');
});

test('an open sheet says when someone else got there first', async ({ stand, phoneOf }) => {
  const vehicle = await stand.vehicleIn('in_route', { token: '12' });
  const desk = await openDetail(phoneOf, stand.supervisor, vehicle);

  await button(desk, 'Mark parked').click();
  await field(desk, 'Bay').fill('14');
  await dataOf(stand.move(vehicle, 'parked', { location: 'A', bay: '1' }, stand.driver));

  await expect(desk.getByRole('dialog')).toHaveText(/A\/1.*Parked.*Vehicle was updated/);
  await expect(button(desk, 'Save bay')).toBeDisabled();
  await expect(field(desk, 'Bay')).toHaveValue('14');
});

test('with no signal a car goes from Claimed to handed over, marked until it syncs', async ({
  stand,
  phoneOf,
}) => {
  const vehicle = await stand.vehicleIn('claimed', { token: '12' });
  const desk = await phoneOf(stand.supervisor, { viewport: { width: 1280, height: 800 } });
  await cardOf(desk, '12').click();
  await button(desk, 'Assign driver').click();
  await expect(desk.getByRole('radio', { name: 'Dev Patel' })).toBeVisible();
  await desk.context().setOffline(true);

  await desk.getByRole('radio', { name: 'Dev Patel' }).click();
  await button(desk, 'Mark parked').click();
  await saveBay(desk, 'B', '14');
  await stageTab(desk, 'Parked', 1).click();
  await expect(cardOf(desk, '12')).toHaveText(/B\/14.*Not synced/);
  await button(desk, 'Request release').click();
  await button(desk, 'Request without a driver').click();
  await button(desk, 'Hand over').click();
  await expect(summaryOf(desk, '12')).toHaveText(/Handed over.*Not synced/);
  expect(await stand.read(vehicle)).toMatchObject({ state: 'claimed' });

  await desk.context().setOffline(false);
  await expect(summaryOf(desk, '12')).not.toContainText('Not synced');
  expect(await stand.read(vehicle)).toMatchObject({ state: 'handed_over', bay: '14', settlement: 'free' });
});

test('a link to a vehicle that is not there leads back Home', async ({ stand, phoneOf }) => {
  const desk = await phoneOf(stand.supervisor);
  await expect(desk.getByText('No vehicles on site')).toBeVisible();
  await desk.goto(`/app/vehicle/${randomUUID()}`);

  await expect(desk.getByText('This vehicle is not available')).toBeVisible();
  await button(desk, 'Go to Home').click();
  await expect(desk.getByRole('heading', { name: 'No vehicles on site' })).toBeVisible();
});

test('a correction keeps what someone else corrected meanwhile', async ({ stand, phoneOf }) => {
  const vehicle = await stand.vehicleIn('parked', { token: '12' });
  const desk = await openDetail(phoneOf, stand.supervisor, vehicle);
  await moreAction(desk, 'Correct details');
  await field(desk, 'Name').fill('Anne Leigh');

  const theirs = { ...vehicle, plate: 'NEW 1', expectedVersion: vehicle.version };
  await dataOf(stand.manager.put(`/vehicles/${vehicle.id}/details`, theirs));
  await expect(desk.getByRole('dialog')).toContainText('Vehicle was updated');
  await button(desk, 'Save details').click();

  await expect.poll(() => stand.read(vehicle)).toMatchObject({ plate: 'NEW 1', visitorName: 'Anne Leigh' });
});

test('the timeline names the guest, the bank, the approver and a deleted user', async ({
  stand,
  phoneOf,
}) => {
  const bank = await connectBank(stand);
  const paid = await stand.vehicleIn('parked', { minutesAgo: 130 });
  await fetch((await stand.read(paid)).ticketUrl, { method: 'POST' });
  await bank.pay(await dataOf(startQr(stand, paid)));
  const skipped = await owing1210(stand);
  await dataOf(stand.manager.put('/users/me/pin', { pin: '4711' }));
  const skip = { reason: 'Other', note: 'Lift broke', pin: '4711', expectedVersion: skipped.version };
  await dataOf(stand.supervisor.post(`/vehicles/${skipped.id}/skip`, skip));
  await dataOf(stand.driver.delete('/users/me'));
  const desk = await phoneOf(stand.supervisor);
  await expect(cardOf(desk)).toHaveCount(2);

  await desk.goto(`/app/vehicle/${paid.id}`);
  await expect(timelineOf(desk)).toContainText([
    /Given to Deleted user to park/,
    /Release requested.*Guest/,
    /Handed over: ₹12\.10 paid by QR.*Bank/,
  ]);

  await desk.goto(`/app/vehicle/${skipped.id}`);
  await expect(timelineOf(desk).last()).toHaveText(/skipped \(Other\), approved by Mara Quinn.*Sam Okafor/);
  await expect(row(desk, 'Waived')).toContainText('12.10');
  await expect(desk.getByText('Other: Lift broke')).toBeVisible();
});
