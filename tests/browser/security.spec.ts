import { entry, fillIn, openAdmin } from '../support/admin';
import { expect, expectAccessible, pickSite, signIn, test } from '../support/browser';
import { claimCar, fieldOf, fillClaim } from '../support/claim';
import { dataOf } from '../support/client';
import { button, sheetOf } from '../support/desk';
import { goOffline, goOnline, storedFiles } from '../support/offline';
import { signInByMail } from '../support/sign-in';
import { createStand } from '../support/stand';

async function mailAfter(server, email, press) {
  const [mail] = await Promise.all([server.mailbox.next(email), press.click()]);
  return mail;
}

const loseNextReply = (page, url) =>
  page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });

test('a manager signs a lost phone out, and it is at Sign in at once', async ({
  server,
  newPhone,
  phoneOf,
  stand,
}) => {
  const lost = await phoneOf(stand.supervisor, { userAgent: 'Mozilla/5.0 (Linux; Android 14) Chrome/140.0' });
  await signInByMail(server, stand.supervisor.email, { deviceName: 'Galaxy A15' });
  const page = await openAdmin({ server, newPhone }, stand.manager, 'Users');
  await entry(page, '(SO )?Sam Okafor').click();
  await button(page, 'Signed-in devices').click();
  const sheet = sheetOf(page, 'Signed-in devices');
  await expect(sheet).toContainText(/Chrome · AndroidLast seen/);
  await expectAccessible(page);

  await button(page, 'Sign out Chrome · Android').click();
  await expect(lost).toHaveURL('/app/sign-in');
  await expect(sheet).toContainText('Galaxy A15');
  await button(page, 'Sign out all devices').click();
  await expect(sheet).toContainText('No device is signed in');
});

test('a phone that was signed out with a queue says so, and sends it once its user is back', async ({
  server,
  phoneOf,
  stand,
}) => {
  const page = await phoneOf(stand.supervisor);
  await expect(page.getByText('No vehicles on site')).toBeVisible();
  await goOffline(page);
  await claimCar(page);
  await dataOf(stand.manager.delete(`/users/${stand.supervisor.id}/sessions`));
  await goOnline(page);
  await expect(
    page.getByText('This device was signed out. Unsent work is kept on this phone.'),
  ).toBeVisible();

  await signIn(page, server, stand.supervisor.email);
  await pickSite(page);
  await expect.poll(() => stand.board(stand.manager)).toMatchObject([{ token: '12' }]);
});

test('signing out with a half-made claim asks first, and then discards it', async ({ phoneOf, stand }) => {
  const page = await phoneOf(stand.supervisor);
  await button(page, 'New claim').click();
  await fillClaim(page);
  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await button(sheetOf(page, 'A claim is not saved yet'), 'Sign out anyway').click();
  await expect(page).toHaveURL('/app/sign-in');
  await expect.poll(() => storedFiles(page, 'photos')).toEqual([]);
  expect(await storedFiles(page, 'caches')).not.toContainEqual(expect.stringContaining('draft'));
});

async function endSessionInMidClaim(stand, phoneOf) {
  const page = await phoneOf(stand.supervisor);
  await button(page, 'New claim').click();
  await fillClaim(page, { plate: 'GJ 9' });
  await dataOf(stand.manager.delete(`/users/${stand.supervisor.id}/sessions`));
  await expect(page).toHaveURL('/app/sign-in');
  return page;
}

test('a half-made claim outlasts a session that is ended, for its author alone', async ({
  server,
  phoneOf,
  stand,
}) => {
  const page = await endSessionInMidClaim(stand, phoneOf);
  await signIn(page, server, stand.manager.email);
  await pickSite(page);
  await button(page, 'New claim').click();
  await expect(fieldOf(page, 'Plate')).toHaveValue('');
  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/app/sign-in');

  await signIn(page, server, stand.supervisor.email);
  await pickSite(page);
  await page.goto('/app/claim');
  await expect(page.getByText('This is your unfinished claim')).toBeVisible();
  await button(page, 'Save').click();
  await expect
    .poll(() => stand.board(stand.manager))
    .toMatchObject([{ plate: 'GJ 9', photoUrls: [expect.any(String)] }]);
});

test('a half-made claim whose author stays away for a week leaves the phone', async ({
  server,
  phoneOf,
  stand,
}) => {
  const page = await endSessionInMidClaim(stand, phoneOf);
  expect(await storedFiles(page, 'photos')).toHaveLength(1);
  server.clock.advanceMinutes(8 * 24 * 60);
  await signIn(page, server, stand.manager.email);
  await expect.poll(() => storedFiles(page, 'photos')).toEqual([]);
  expect(await storedFiles(page, 'caches')).not.toContainEqual(expect.stringContaining('draft'));
});

for (const isRestarted of [false, true]) {
  test(`a sign-out with no signal reaches the server ${isRestarted ? 'after a restart' : 'once it is back'}`, async ({
    phoneOf,
    stand,
  }) => {
    const sessions = `/users/${stand.driver.id}/sessions`;
    const devices = () => dataOf(stand.manager.get(sessions));
    await dataOf(stand.manager.delete(sessions));
    const page = await phoneOf(stand.driver);
    await button(page, 'Settings').click();
    await page.context().setOffline(true);
    await Promise.all([page.waitForRequest('**/auth/sign-out'), button(page, 'Sign out').click()]);
    await expect(page).toHaveURL('/app/sign-in');
    expect(await devices()).toHaveLength(1);

    if (isRestarted) await page.goto('about:blank');
    await goOnline(page);
    if (isRestarted) await page.goto('/app/');
    await expect.poll(devices).toEqual([]);
    await expect.poll(() => page.evaluate(() => localStorage.getItem('keystand.sign-outs'))).toBeNull();
  });
}

test('a sign-in whose reply was lost works on a retry, and makes one device', async ({
  server,
  newPhone,
  stand,
}) => {
  const { id, email } = stand.driver;
  await dataOf(stand.manager.delete(`/users/${id}/sessions`));
  const page = await newPhone();
  await page.goto('/app/');
  await fillIn(page, { 'E-mail': email });
  const { code } = await mailAfter(server, email, button(page, 'Send code'));
  await loseNextReply(page, '**/auth/verify');
  await fillIn(page, { Code: code });
  await button(page, 'Retry').click();
  await expect(page).toHaveURL('/app/sites');
  expect(await dataOf(stand.manager.get(`/users/${id}/sessions`))).toHaveLength(1);
});

test('a change of PIN whose reply was lost can be saved again', async ({ server, newPhone, stand }) => {
  await dataOf(stand.manager.put('/users/me/pin', { pin: '4711' }));
  const page = await openAdmin({ server, newPhone }, stand.manager, 'My PIN');
  await fillIn(page, { 'Current PIN': '4711', 'New PIN': '2468', 'Repeat the PIN': '2468' });
  await loseNextReply(page, '**/users/me/pin');
  await button(page, 'Change PIN').click();
  const offline = page.getByText('Admin needs a connection').filter({ visible: true });
  await expect(offline).toBeVisible();
  await expect(offline).toBeHidden();
  await button(page, 'Change PIN').click();
  await expect(entry(page, 'My PIN')).toBeVisible();
  await dataOf(stand.manager.put('/users/me/pin', { pin: '1357', currentPin: '2468' }));
});

test('a user signs their other devices out in Settings, and stays signed in', async ({ phoneOf, stand }) => {
  const page = await phoneOf(stand.driver);
  await button(page, 'Settings').click();
  await button(page, 'Signed-in devices').click();
  await button(page, 'Sign out all other devices').click();
  await expect(page.getByText('Unnamed device')).toBeHidden();
  await expect(page.getByText('This device', { exact: true })).toBeVisible();
  expect((await stand.driver.get('/sites')).status).toBe(401);
});

test('a manager changes their PIN and their e-mail, each with proof', async ({ server, newPhone, stand }) => {
  const { email } = stand.manager;
  await dataOf(stand.manager.put('/users/me/pin', { pin: '4711' }));
  const page = await openAdmin({ server, newPhone }, stand.manager, 'My PIN');
  await fillIn(page, { 'Current PIN': '0000', 'New PIN': '2468', 'Repeat the PIN': '2468' });
  await button(page, 'Change PIN').click();
  await expect(page.getByRole('alert')).toHaveText('That PIN or code is wrong or expired');
  await expectAccessible(page);
  const proof = await mailAfter(server, email, button(page, 'E-mail a code instead'));
  await fillIn(page, { [`Code sent to ${email}`]: proof.code });
  await button(page, 'Change PIN').click();
  await expect(entry(page, 'My PIN')).toBeVisible();

  await page.goto('/app/settings');
  await button(page, 'Change e-mail').click();
  await fillIn(page, { 'New e-mail': `new.${email}`, 'Current PIN': '2468' });
  await expectAccessible(page);
  const { code } = await mailAfter(server, `new.${email}`, button(page, 'Continue'));
  await fillIn(page, { [`Code sent to new.${email}`]: code });
  await expectAccessible(page);
  expect((await mailAfter(server, email, button(page, 'Save'))).subject).toBe(
    'Your Keystand e-mail was changed',
  );
  await expect(page.getByText(`new.${email}`, { exact: true })).toBeVisible();
});

test('another manager’s e-mail changes with a code sent to them', async ({ server, newPhone, stand }) => {
  const { email } = await stand.addPerson('manager', 'Noor Haddad');
  const page = await openAdmin({ server, newPhone }, stand.manager, 'Users');
  await entry(page, '(NH )?Noor Haddad').click();
  await fillIn(page, { 'E-mail': `new.${email}` });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText(`A code sent to ${email}`);
  await expectAccessible(page);
  const { code } = await mailAfter(server, email, button(page, 'E-mail a code'));
  await fillIn(page, { [`Code sent to ${email}`]: code });
  expect((await mailAfter(server, email, button(page, 'Save'))).text).toContain(`new.${email}`);
});

test('the backup code signs in after a stranger has spoilt the digits', async ({
  server,
  newPhone,
  stand,
}) => {
  const { email } = stand.driver;
  const page = await newPhone();
  await page.goto('/app/');
  await fillIn(page, { 'E-mail': email });
  const { code, text } = await mailAfter(server, email, button(page, 'Send code'));
  for (let tries = 0; tries < 5; tries++)
    await stand.manager.post('/auth/verify', { email, code: code === '000000' ? '000001' : '000000' });

  await fillIn(page, { Code: code });
  await button(page, 'Use the backup code').click();
  await expectAccessible(page);
  await fillIn(page, { 'Backup code': /(?:[A-Z]{4}-){3}[A-Z]{4}/.exec(text)[0] });
  await expect(page).toHaveURL('/app/sites');
});

test('someone in two organisations picks one once, and switches in Settings', async ({
  server,
  newPhone,
  stand,
}) => {
  const { email } = stand.supervisor;
  const quay = await createStand(server);
  await dataOf(quay.manager.patch('/organisation', { name: 'Quay Hotels' }));
  await dataOf(quay.manager.post('/users', { name: 'Sam O', email, role: 'driver' }));
  const page = await newPhone();
  await page.goto('/app/');
  await fillIn(page, { 'E-mail': email });
  async function enter(organisation) {
    await fillIn(page, { Code: (await mailAfter(server, email, button(page, 'Send code'))).code });
    await expect(button(page, organisation)).toBeEnabled();
    await expectAccessible(page);
    await button(page, organisation).click();
    await button(page, 'Settings').click();
  }

  await enter('Quay Hotels');
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/app/sign-in');
  await signIn(page, server, email);
  await button(page, 'Settings').click();
  await expect(page.getByText('Driver · Quay Hotels')).toBeVisible();

  await button(page, 'Delete account').scrollIntoViewIfNeeded();
  await expectAccessible(page);
  await entry(page, 'Switch organisation').click();
  await enter('Harbour Estates');
  await expect(page.getByText('Supervisor · Harbour Estates')).toBeVisible();
});
