import { backUp } from '../support/backup';
import { expect, expectAccessible, pickSite, signIn, test } from '../support/browser';
import { claimCar } from '../support/claim';
import { dataOf } from '../support/client';
import { button, cardOf } from '../support/desk';
import { banner, goOffline, goOnline, payExactCash, storedFiles } from '../support/offline';

test('after a restore a phone takes the server’s directory, and sends its cars, photo and cash again', async ({
  server,
  stand,
  phoneOf,
}) => {
  const addEmployee = (name) => dataOf(stand.manager.post('/employees', { employeeCode: 'E1', name }));
  const restore = await backUp(server);
  await addEmployee('Lost Person');
  const owing = await stand.arrive(
    await stand.vehicleIn('release_requested', { token: '7', minutesAgo: 130 }),
  );
  const page = await phoneOf(stand.supervisor);
  await claimCar(page, { token: '12', plate: 'KA 05 MX 42' });
  const withPhoto = expect.objectContaining({ token: '12', photoUrls: [expect.any(String)] });
  await expect.poll(stand.board).toContainEqual(withPhoto);
  await expect.poll(() => storedFiles(page, 'photos')).toEqual([]);
  await page.goto(`/app/vehicle/${owing.id}`);
  await expect(button(page, 'Collect payment')).toBeVisible();
  await goOffline(page);
  await payExactCash(page);

  await restore(stand.manager);
  await addEmployee('Eva Stone');
  await goOnline(page);
  await expect(page).toHaveURL('/app/sign-in');
  await expect(page.getByText('The server has lost this sign-in')).toBeVisible();
  const directory = page.waitForResponse('**/employees/directory*');
  const knownCars = page.waitForRequest('**/known-cars*');
  await signIn(page, server, stand.supervisor.email);
  await pickSite(page);
  expect((await (await directory).json()).data).toMatchObject({
    whole: true,
    entries: [expect.arrayContaining(['Eva Stone'])],
  });
  expect((await knownCars).url()).not.toContain('since');
  await expect(page.getByText('No vehicles on site')).toBeVisible();

  await expect(banner(page)).toHaveAccessibleName('2 need attention');
  expect(await page.getByText('Not found').count()).toBe(0);
  await banner(page).click();
  await expect(page.getByRole('group', { name: /^Token 7,/ })).toContainText('₹12.10');
  await expectAccessible(page);
  await button(page, 'Send 2 cars again').click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await stand.board(stand.manager)).toEqual([withPhoto]);
  expect(await stand.read(owing)).toMatchObject({ state: 'handed_over', totalMinor: 1210, paidMinor: 1210 });
  await button(page, 'Done').click();
  await expect(cardOf(page, '12')).toBeVisible();
});
