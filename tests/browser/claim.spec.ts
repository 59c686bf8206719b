import sharp from 'sharp';
import { expect, expectAccessible, pickSite, test } from '../support/browser';
import { answerCamera, claimCar, fieldOf, fillClaim } from '../support/claim';
import { dataOf } from '../support/client';
import { button, cardOf, stageTab } from '../support/desk';
import { makePhoto } from '../support/photos';

const photosOnServer = (stand) =>
  expect.poll(async () => (await stand.board()).flatMap(({ photoUrls }) => photoUrls));

test('acceptance check 2: a claim with no driver appears under Claimed with a count of 1', async ({
  stand,
  phoneOf,
}) => {
  const page = await phoneOf(stand.supervisor);
  await claimCar(page, { token: '12', plate: 'ka 05 mx 42', name: 'Ann Lee' });

  await expect(stageTab(page, 'Claimed', '1')).toBeVisible();
  await expect(cardOf(page, '12')).toContainText('KA 05 MX 42');
  await photosOnServer(stand).toHaveLength(1);
  expect(await stand.board()).toMatchObject([{ state: 'claimed', driverId: null, visitorName: 'Ann Lee' }]);
});

test('acceptance check 3: a token that is open is refused, and nothing is saved', async ({
  stand,
  phoneOf,
}) => {
  const open = await stand.vehicleIn('parked', { token: '12' });
  const page = await phoneOf(stand.supervisor);
  await button(page, 'New claim').click();
  await fillClaim(page, { token: '12' });
  await button(page, 'Save').click();

  await expect(page.getByText('Token already in use')).toBeVisible();
  await expect(fieldOf(page, 'Token')).toBeFocused();
  expect(await stand.board()).toEqual([open]);
});

test('a token that another desk takes first is refused by the server, and the draft is kept', async ({
  stand,
  phoneOf,
}) => {
  const page = await phoneOf(stand.supervisor);
  await button(page, 'New claim').click();
  await fillClaim(page, { token: '12' });
  const otherDeskFirst = (route) => stand.vehicleIn('claimed', { token: '12' }).then(() => route.continue());
  await page.route('**/vehicles', otherDeskFirst, { times: 1 });
  await button(page, 'Save').click();
  await expect(fieldOf(page, 'Token')).toBeFocused();
  await expect(page.getByText('Token already in use')).toBeVisible();

  await fieldOf(page, 'Token').fill('13');
  await button(page, 'Save').dblclick();
  await expect(cardOf(page, '13')).toContainText('KA 05 MX 42');
  await photosOnServer(stand).toHaveLength(1);
});

test('the token of a paid car that is still to fetch is used only after a question', async ({
  stand,
  phoneOf,
}) => {
  await dataOf(stand.payCash(await stand.vehicleIn('release_requested', { token: '12', plate: 'OLD 1' })));
  const page = await phoneOf(stand.supervisor);
  await button(page, 'New claim').click();
  await fillClaim(page, { token: '12' });
  await button(page, 'Save').click();

  await expect(page.getByRole('dialog')).toContainText('OLD 1 is still to fetch under token 12');
  expect(await stand.board()).toHaveLength(1);
  await button(page, 'Use it anyway').click();
  await expect(stageTab(page, 'Claimed', '1')).toBeVisible();
});

test('bad input gets a message at its field and keeps what was typed', async ({ stand, phoneOf }) => {
  const page = await phoneOf(stand.supervisor);
  await button(page, 'New claim').click();
  await expectAccessible(page);
  const typed = { Token: '1-2', Plate: 'K', Phone: 'call me', 'Key hook': 'far too long' };
  for (const [name, text] of Object.entries(typed)) await fieldOf(page, name).fill(text);
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText([
    'Photo required',
    'A token is 1–8 letters or digits',
    'A plate is 2–12 characters',
    'Name required',
    'Enter a phone number of 5–15 digits',
    'Use at most 8 characters',
  ]);
  for (const [name, text] of Object.entries(typed)) await expect(fieldOf(page, name)).toHaveValue(text);
  await expectAccessible(page);
});

test('a claim takes up to eight photos, each a bounded JPEG, and refuses a file that is not one', async ({
  stand,
  phoneOf,
}) => {
  const page = await phoneOf(stand.supervisor);
  await button(page, 'New claim').click();
  await fillClaim(page);
  await button(page, 'Remove photo 1').click();
  await answerCamera(page, () => button(page, 'Take photo').click(), Buffer.from('not a photo'));
  await expect(page.getByText(/cannot open that file.*HEIC/)).toBeVisible();

  await answerCamera(
    page,
    () => button(page, 'Take photo').click(),
    await makePhoto({ width: 1000, height: 2000 }),
  );
  for (let count = 2; count <= 8; count++) await answerCamera(page, () => button(page, 'Add photo').click());
  await expect(button(page, 'Photo 8 of 8')).toBeVisible();
  await expect(button(page, 'Add photo')).toBeDisabled();
  await button(page, 'Save').click();

  await photosOnServer(stand).toHaveLength(8);
  const { photos } = await stand.read((await stand.board())[0]);
  const { body } = await stand.supervisor.get(photos[0].url);
  expect(await sharp(body).metadata()).toMatchObject({ width: 800, height: 1600 });
});

test('a draft and its photo survive a reload, stay with their site, and can be discarded', async ({
  stand,
  phoneOf,
}) => {
  await stand.addSite('Tower B');
  const page = await phoneOf(stand.manager);
  const claimAt = async (site) => {
    await page.goto('/app/sites');
    await pickSite(page, site);
    await button(page, 'New claim').click();
  };
  await button(page, 'New claim').click();
  await fillClaim(page, { token: '40', plate: 'GJ 9' });
  await claimAt('Tower B – Valet');
  await expect(fieldOf(page, 'Plate')).toHaveValue('');
  await fieldOf(page, 'Plate').fill('WRONG');
  await button(page, 'Start over').click();
  await button(page, 'Discard').click();
  await expect(fieldOf(page, 'Plate')).toHaveValue('');

  await claimAt('Tower A – Valet');
  await expect(page.getByText('This is your unfinished claim')).toBeVisible();
  await button(page, 'Save').click();
  await expect(cardOf(page, '40')).toContainText('GJ 9');
  await photosOnServer(stand).toHaveLength(1);
  await page.goto('/app/claim');
  await expect(fieldOf(page, 'Plate')).toHaveValue('');
});

test('a denied camera prompts to open settings and blocks the claim until it is allowed', async ({
  stand,
  phoneOf,
}) => {
  const page = await phoneOf(stand.supervisor, { permissions: [] });
  await button(page, 'New claim').click();
  await expect(page.getByRole('alert')).toContainText(/Camera access is off.*Open settings/);
  await fieldOf(page, 'Plate').fill('GJ 9');
  await fieldOf(page, 'Name').fill('Ann Lee');
  await expect(button(page, 'Save')).toBeDisabled();

  await page.context().grantPermissions(['camera']);
  await button(page, 'Retry').click();
  await expect(page.getByText('Camera access is off')).toBeHidden();
  await button(page, 'Save').click();
  await expect(page.getByText('Photo required')).toBeVisible();
  expect(await stand.board()).toEqual([]);
});

test('full storage is an error before the car leaves, and the claim saves once there is room', async ({
  stand,
  phoneOf,
}) => {
  const page = await phoneOf(stand.supervisor);
  await button(page, 'New claim').click();
  await fillClaim(page);
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('ballast', (localStorage.getItem('ballast') ?? '') + 'x'.repeat(size));
      } catch {
        continue;
      }
    }
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(/storage is full/i);
  expect(await stand.board()).toEqual([]);

  await page.evaluate(() => localStorage.removeItem('ballast'));
  await button(page, 'Save').click();
  await photosOnServer(stand).toHaveLength(1);
});

test('"Save and next" takes a double tap, suggests a token whose tag is at the desk, and keeps the last QR out of sight', async ({
  stand,
  phoneOf,
}) => {
  const fetched = await stand.vehicleIn('parked', { token: '13', minutesAgo: 40 });
  await dataOf(
    stand.payCash(await dataOf(stand.move(fetched, 'release_requested', { driverId: stand.driver.id }))),
  );
  const page = await phoneOf(stand.supervisor);
  await button(page, 'New claim').click();
  await fillClaim(page, { token: '12', plate: 'GJ 9' });
  await page.context().setOffline(true);
  await button(page, 'Save and next').dblclick({ delay: 100 });

  await expect(fieldOf(page, 'Token')).toHaveValue('14');
  await expect(fieldOf(page, 'Name')).toHaveValue('');
  await expect(page.getByRole('alert')).toHaveCount(0);
  const code = page.getByRole('img', { name: /QR/ });
  await expect(code).toBeHidden();
  await button(page, 'Last ticket: 12 · GJ 9').click();
  await expect(code).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(code).toBeHidden();

  await fieldOf(page, 'Plate').fill('gj-9');
  await expect(page.getByText('This plate is already on site, with token 12')).toBeInViewport();
  await page.getByRole('group', { name: 'Seen here before' }).getByRole('button').click();
  await expect(fieldOf(page, 'Name')).toHaveValue('Ann Lee');
});
