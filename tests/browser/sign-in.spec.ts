import { expect, expectAccessible, pickSite, signIn, test } from '../support/browser';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function askForCode(page, email) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await button(page, 'Send code').click();
}

test('the mailed code signs in, however the address and the code are typed', async ({
  newPhone,
  server,
  stand,
}) => {
  const page = await newPhone();
  await page.goto('/app/history');
  await expect(page).toHaveURL('/app/sign-in');
  await expect(page).toHaveTitle('Sign in · Keystand');

  await askForCode(page, 'sam@');
  await expect(page.getByRole('alert')).toHaveText(/^Enter an e-mail address/);
  await expectAccessible(page);

  const mail = server.mailbox.next(stand.supervisor.email);
  await askForCode(page, ` ${stand.supervisor.email.toUpperCase()} `);
  const { code } = await mail;
  await page.getByRole('textbox', { name: 'Code' }).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page).toHaveURL('/app/sites');
  await pickSite(page);
  await expect(page.getByText('No vehicles on site')).toBeVisible();
});

test('a wrong or expired code is marked, and a new one works', async ({ newPhone, server, stand }) => {
  const { email } = stand.supervisor;
  const page = await newPhone();
  await page.goto('/app/');
  const first = server.mailbox.next(email);
  await askForCode(page, email);
  const { code } = await first;
  const field = page.getByRole('textbox', { name: 'Code' });

  await field.fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or expired');
  await expectAccessible(page);

  server.clock.advanceMinutes(11);
  const refused = page.waitForResponse('**/auth/verify');
  await field.fill(code);
  await refused;
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or expired');

  const second = server.mailbox.next(email);
  await button(page, 'Send again').click();
  await expect(field).toHaveValue('');
  await field.fill((await second).code);
  await expect(page).toHaveURL('/app/sites');
});

test('an unreachable server says "No connection", and a silent one offers a retry after 10 s', async ({
  newPhone,
  stand,
}) => {
  const page = await newPhone();
  await page.clock.install();
  await page.goto('/app/');
  await page.route('**/auth/code', (route) => route.abort(), { times: 1 });
  await askForCode(page, stand.supervisor.email);
  await expect(page.getByRole('alert')).toContainText('No connection');

  await page.route('**/auth/code', () => undefined, { times: 1 });
  await Promise.all([page.waitForRequest('**/auth/code'), button(page, 'Retry').click()]);
  await page.clock.fastForward(10_000);
  await expect(page.getByRole('alert')).toContainText('took too long');

  await button(page, 'Retry').click();
  await expect(page.getByText(stand.supervisor.email)).toBeVisible();
});

test('a Spanish phone gets Spanish without being asked', async ({ newPhone, server, stand }) => {
  const page = await newPhone({ locale: 'es-MX' });
  await signIn(page, server, stand.supervisor.email);
  await expect(page.getByRole('heading', { name: 'Elige una sede' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
});
