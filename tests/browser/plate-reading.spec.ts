import { platePicture } from '../../dev/demo/plate-pictures';
import { expect, expectAccessible, test } from '../support/browser';
import { answerCamera, claimCar, fieldOf, fillClaim, photograph } from '../support/claim';
import { dataOf } from '../support/client';
import { button, cardOf, moreAction, stageTab } from '../support/desk';
import { tapsFor } from '../support/rush';

test.use({ readsPlates: true });

const driverOf = (page) => page.getByRole('radio', { name: /Dev Patel/ });
const cropOf = (page) => page.getByRole('img', { name: 'The plate in the photo' });
const knownCars = (page) => page.getByRole('group', { name: 'Seen here before' }).getByRole('button');

test('from Home to saved with a driver, a returning car takes 3 taps and a new visitor 4', async ({
  stand,
  phoneOf,
}) => {
  await dataOf(stand.manager.patch(`/sites/${stand.site.id}`, { country: 'IN' }));
  const regular = { plate: 'KA05 MX 1277', visitorName: 'Ida Roy', visitorPhone: '555 0101' };
  await stand.vehicleIn('handed_over', regular);
  const page = await phoneOf(stand.supervisor);

  const tapsToClaim = (plate, fillIn) =>
    tapsFor(page, async () => {
      await button(page, 'New claim').click();
      await photograph(page, await platePicture(plate));
      await cropOf(page).waitFor();
      await expect(driverOf(page)).toBeInViewport({ ratio: 1 });
      await expect(fieldOf(page, 'Phone')).toBeInViewport({ ratio: 1 });
      await fillIn();
      await driverOf(page).click();
      await button(page, 'Save').click();
      await page.waitForURL(/\/app\/?$/);
    });

  const returning = await tapsToClaim('KA 05 MX 1277', () =>
    expect(page.getByText('Returning · Blue Honda')).toBeInViewport(),
  );
  const visitor = await tapsToClaim('MH 12 AB 4356', async () => {
    await fieldOf(page, 'Name').click();
    await page.keyboard.type('Bo Chen');
  });

  expect([returning, visitor]).toEqual([3, 4]);
  expect(await stand.board()).toMatchObject([
    { ...regular, make: 'Honda', colour: 'Blue', driverId: stand.driver.id },
    { plate: 'MH12AB4356', visitorName: 'Bo Chen', driverId: stand.driver.id },
  ]);
});

test('a late reading moves nothing, gives way to typing, and never reaches the next form', async ({
  stand,
  phoneOf,
}) => {
  await stand.vehicleIn('handed_over', { plate: 'GJ 9 A 77', visitorName: 'Ida Roy' });
  const page = await phoneOf(stand.supervisor);
  const held = [];
  await page.route('**/plate-readings', (route) => void held.push(route));
  const expectAsked = (count) => expect.poll(() => held.length).toBe(count);
  const answer = (plates) => {
    const readings = plates.map((plate) => ({ plate, confidence: 0.3 }));
    const box = { left: 0.3, top: 0.6, width: 0.4, height: 0.15 };
    return held.at(-1).fulfill({ json: { success: true, data: { readings, sure: false, box } } });
  };
  const places = () =>
    Promise.all(
      [fieldOf(page, 'Name'), driverOf(page), button(page, 'Save')].map((part) => part.boundingBox()),
    );

  await button(page, 'New claim').click();
  await photograph(page);
  await expectAsked(1);
  const dropped = page.waitForEvent('requestfailed', (request) => request === held[0].request());
  await fieldOf(page, 'Plate').fill('ZZ 1');
  await dropped;
  await fieldOf(page, 'Name').fill('Ann Lee');
  await button(page, 'Save and next').click();
  await expect(fieldOf(page, 'Token')).toHaveValue('2');
  await answer(['GJ9A77']);

  await photograph(page);
  await expectAsked(2);
  await fieldOf(page, 'Name').fill('Bo Chen');
  const before = await places();
  await answer(['GJ9A71', 'GJ9A77', 'GJ9477']);
  const offers = page.getByRole('group', { name: 'Plates read from the photo' }).getByRole('button');
  await expect(offers).toContainText(['GJ 9 A 77', 'GJ9A71', 'GJ9477']);
  expect(await places()).toEqual(before);
  await expectAccessible(page);
  await offers.first().click();
  await button(page, 'Save').click();

  await expect.poll(stand.board).toMatchObject([
    { plate: 'ZZ 1', make: '' },
    { plate: 'GJ 9 A 77', make: 'Honda', visitorName: 'Bo Chen' },
  ]);
});

test('a run of claims on a small phone keeps the drivers in view, and brings back no employee who has left', async ({
  stand,
  phoneOf,
}) => {
  for (const name of ['Abdul Karim', 'Abdul Rahman']) await stand.addPerson('driver', name);
  async function addRegular(employeeCode, name, plate) {
    const { id } = await dataOf(stand.manager.post('/employees', { employeeCode, name }));
    await stand.vehicleIn('handed_over', { plate, customerType: 'employee', employeeId: id });
    return id;
  }
  await addRegular('E1', 'Ines Roy', 'MX 71');
  const leaverId = await addRegular('E2', 'Gus Hale', 'GJ 42');
  const page = await phoneOf(stand.supervisor, { viewport: { width: 320, height: 568 } });
  const plates = ['MX71', 'GJ42'];
  await page.route('**/plate-readings', (route) => {
    const readings = [{ plate: plates.shift(), confidence: 1 }];
    return route.fulfill({ json: { success: true, data: { readings, sure: true, box: null } } });
  });
  const drivers = page.getByRole('radiogroup', { name: 'Driver' });

  await answerCamera(page, () => button(page, 'New claim').click());
  await expect(fieldOf(page, 'Name')).toHaveValue('Ines Roy');
  await expect(drivers).toBeInViewport({ ratio: 1 });
  await expect(drivers.getByRole('radio')).toHaveText([/^Karim/, /^Rahman/]);

  const told = page.waitForResponse(/\/directory/);
  await dataOf(stand.manager.delete(`/employees/${leaverId}`));
  await told;
  await answerCamera(page, () => button(page, 'Save and next').click());
  await expect(fieldOf(page, 'Plate')).toHaveValue('GJ 42');
  await expect(page.getByRole('radio', { name: 'Visitor' })).toBeChecked();
  await expect(fieldOf(page, 'Name')).toHaveValue('');
  await expect(button(page, 'Last ticket: 1 · MX 71')).toBeVisible();
});

test('a reading waits until the last claim’s photo has been sent', async ({ stand, phoneOf }) => {
  const page = await phoneOf(stand.supervisor);
  const uploads = [];
  await page.route('**/vehicles/*/photos', (route) => void uploads.push(route));
  await page.route('**/plate-readings', () => undefined);
  await claimCar(page);
  await button(page, 'New claim').click();
  await photograph(page);
  await expect(page.getByText('The plate was not read')).toBeVisible();

  await uploads[0].continue();
  await expect(page.getByText('Reading the plate')).toBeVisible();
});

test('a wrong pick leaves nothing behind, a plate on site asks first, and a typo is forgotten', async ({
  stand,
  phoneOf,
}) => {
  const employee = { employeeCode: 'E1', name: 'Ida Roy' };
  await stand.vehicleIn('handed_over', { plate: 'MX 71', customerType: 'employee', employee });
  await stand.vehicleIn('handed_over', { plate: 'MX 72', visitorName: 'Cy Wu', visitorPhone: '555 0101' });
  await stand.vehicleIn('handed_over', {
    plate: 'MX 73',
    visitorName: 'Bo Chen',
    visitorPhone: null,
    make: 'Kia',
  });
  await stand.vehicleIn('parked', { token: '1', plate: 'AB09 XYZ' });
  await stand.vehicleIn('parked', { token: '2', plate: 'NOPLATE' });
  const page = await phoneOf(stand.supervisor);
  await page.route('**/plate-readings', (route) => route.abort());
  const question = page.getByText('AB09 XYZ is on site under token 1');

  await test.step('each known car replaces the last', async () => {
    await button(page, 'New claim').click();
    await photograph(page);
    for (const [plate, name] of [
      ['MX 71', 'Ida Roy'],
      ['MX 72', 'Cy Wu'],
      ['MX 73', 'Bo Chen'],
    ]) {
      await fieldOf(page, 'Plate').fill('mx7');
      await expect(page.getByRole('radio', { name: 'Visitor' })).toBeChecked();
      await knownCars(page).filter({ hasText: plate }).click();
      await expect(fieldOf(page, 'Name')).toHaveValue(name);
    }
    await button(page, 'Save').click();
    await expect(cardOf(page, '3')).toBeVisible();
    expect((await stand.board()).at(-1)).toMatchObject({
      customerType: 'visitor',
      visitorPhone: null,
      make: 'Kia',
    });
  });

  await test.step('a claim asks, but not for a second car with no plate', async () => {
    await button(page, 'New claim').click();
    await fillClaim(page, { token: '4', plate: 'ABO9XYZ' });
    await button(page, 'Save').click();
    await expect(question).toBeVisible();
    await button(page, 'Cancel').click();
    await expect(question).toBeHidden();
    await fieldOf(page, 'Plate').clear();
    await button(page, 'No plate').click();
    await button(page, 'Save').click();
    await expect(stageTab(page, 'Claimed', '2')).toBeVisible();
    await expect(cardOf(page, '4')).toContainText('NOPLATE');
  });

  await test.step('a correction asks too', async () => {
    await claimCar(page, { token: '5', plate: 'MX 79' });
    await cardOf(page, '5').click();
    await moreAction(page, 'Correct details');
    await fieldOf(page, 'Plate').fill('ab09xyz');
    await button(page, 'Save details').click();
    await expect(question).toBeVisible();
    await button(page, 'Save anyway').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.goto('/app/claim');
    await fieldOf(page, 'Plate').fill('mx7');
    await expect(knownCars(page)).toContainText(['MX 73', 'MX 72', 'MX 71']);
  });
});
