import { execFile } from 'node:child_process';
import { copyFile, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { clientFor, dataOf, refusalOf } from '../../support/client';
import { serverForFile } from '../../support/jest-server';
import { startServer } from '../../support/server';
import { signInByMail } from '../../support/sign-in';
import { createStand } from '../../support/stand';

const environment = { JWT_SECRET: 'the same secret before and after the restore' };
const server = serverForFile({ environment });
const live = () => ({ DATABASE_URL: server.databaseUrl, PHOTO_DIR: server.photoDirectory });
let checkout, manual, restored;

/** As an operator would: in a checkout whose settings are in `.env` alone. */
async function follow(commands, settings) {
  await writeFile(
    join(checkout, '.env'),
    Object.entries(settings).map(([name, value]) => `${name}=${value}\n`),
  );
  const { PATH, HOME } = process.env;
  return promisify(execFile)('sh', ['-ec', commands], {
    cwd: checkout,
    env: { PATH, HOME, npm_config_update_notifier: 'false' },
  });
}

beforeEach(async () => {
  const [section] = /## Backup and restore.*?\n## /s.exec(await readFile('docs/running.md', 'utf8'));
  const [backUp, restore] = [...section.matchAll(/```sh\n(.*?)```/gs)].map(([, commands]) => commands);
  manual = { backUp, restore, afterSnapshot: /snapshots, run\s`(.*?)`/.exec(section)[1] };
  checkout = await mkdtemp(join(tmpdir(), 'keystand-checkout-'));
  await copyFile('package.json', join(checkout, 'package.json'));
  await symlink(resolve('apps'), join(checkout, 'apps'));
});

afterEach(() => rm(checkout, { recursive: true }));
afterAll(() => restored?.stop());

test('the manual’s commands bring back the cars and their photos, and no sign-in', async () => {
  const stand = await createStand(server);
  const { email } = stand.supervisor;
  const vehicle = await stand.vehicleIn('parked');
  const { photoUrls } = await stand.addPhoto(vehicle);
  const { accessToken, refreshToken } = await signInByMail(server, email);
  await dataOf(stand.supervisor.post('/auth/code', { email }));
  const { code } = server.mailbox.messages.at(-1);

  await follow(manual.backUp, {
    ...live(),
    DATABASE_URL: `${server.databaseUrl}?sslmode=disable&connect_timeout=20`,
  });
  await stand.vehicleIn('claimed');
  restored = await startServer({ environment, beforeStart: (settings) => follow(manual.restore, settings) });

  const oldPhone = clientFor(restored.url, () => accessToken);
  expect(await refusalOf(oldPhone.get('/sites'))).toBe('401 unauthenticated');
  expect((await oldPhone.post('/auth/refresh', { refreshToken })).body.errors).toEqual({
    reason: 'forgotten',
  });
  expect(await refusalOf(oldPhone.post('/auth/verify', { email, code }))).toBe('401 wrong_code');

  const session = await signInByMail(restored, email);
  const desk = clientFor(restored.url, () => session.accessToken);
  expect(await dataOf(desk.get('/vehicles', { siteId: stand.site.id }))).toEqual([{ ...vehicle, photoUrls }]);
  expect((await desk.get(photoUrls[0])).status).toBe(200);
});

test('they fail, naming the cause, with no database named or with one that is in use', async () => {
  await expect(follow(manual.backUp, { ...live(), DATABASE_URL: '' })).rejects.toThrow(
    'DATABASE_URL is missing',
  );
  await follow(manual.backUp, live());
  await expect(follow(manual.restore, live())).rejects.toThrow('must name an empty database');
});

test('after a restore by other means, one command ends every sign-in and starts new series of receipts', async () => {
  const stand = await createStand(server);
  const paid = await stand.read(await stand.vehicleIn('handed_over', { minutesAgo: 40 }));
  const owing = await stand.vehicleIn('release_requested', { minutesAgo: 40 });
  await follow(manual.afterSnapshot, live());
  expect(await refusalOf(stand.manager.get('/sites'))).toBe('401 unauthenticated');

  const { accessToken } = await signInByMail(server, stand.supervisor.email);
  const desk = clientFor(server.url, () => accessToken);
  await dataOf(desk.post('/payments', { vehicleId: owing.id, method: 'cash', receivedMinor: 1000 }));
  expect(paid.receiptNumber).toMatch(/^R1\/\d+\/00001$/);
  expect((await dataOf(desk.get(`/vehicles/${owing.id}`))).receiptNumber).toMatch(/^R11\/\d+\/00001$/);
});
