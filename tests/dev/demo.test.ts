import { openStates, passStatus, statementStatus } from '@keystand/shared';
import { DEMO_PIN, demoLogins } from '../../dev/demo/organisation';
import { seedDemo } from '../../dev/demo/seed';
import { listen } from '../../dev/listen';
import { prepareDevDatabase } from '../../dev/server/dev-database';
import { clientFor, dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { signInByMail } from '../support/sign-in';
import { createStand } from '../support/stand';

describe('on an empty database', () => {
  const server = serverForFile();

  test('the demo is seeded once, and its supervisor can sign in and work', async () => {
    for (let start = 0; start < 2; start++) {
      await prepareDevDatabase(server.databaseUrl);
      await seedDemo(server.context);
    }
    const email = demoLogins.supervisor;
    const [{ code }] = await Promise.all([
      server.mailbox.next(email),
      clientFor(server.url).post('/auth/code', { email }),
    ]);
    const { accessToken } = await dataOf(clientFor(server.url).post('/auth/verify', { email, code }));
    const desk = clientFor(server.url, () => accessToken);

    const sites = await dataOf(desk.get('/sites'));
    expect(sites).toHaveLength(2);
    const board = await dataOf(desk.get('/vehicles', { siteId: sites[0].id }));
    expect(new Set(board.map(({ state }) => state))).toEqual(new Set(openStates));
    expect(board.filter(({ lastEventAt }) => lastEventAt > server.clock.now())).toEqual([]);
    expect((await desk.get(board[0].photoUrls[0])).type).toBe('image/jpeg');
    expect((await dataOf(desk.get('/vehicles/history', { siteId: sites[0].id }))).items).toHaveLength(50);

    const { id, version } = board.find(({ state }) => state === 'release_requested');
    const skip = { reason: 'Service failure', pin: DEMO_PIN, expectedVersion: version };
    expect((await dataOf(desk.post(`/vehicles/${id}/skip`, skip))).state).toBe('handed_over');
  });

  test('one demo site shows every kind of money, and its terminal always agrees', async () => {
    await seedDemo(server.context);
    const { accessToken } = await signInByMail(server, demoLogins.manager);
    const manager = clientFor(server.url, () => accessToken);
    const { sites } = await dataOf(manager.get('/reports/summary', { from: '2020-01-01', to: '2099-01-01' }));
    const extras = ['card', 'tip', 'rounding', 'refunded', 'paidOut', 'corrected'];
    expect(sites.map((site) => extras.filter((name) => site[`${name}Minor`] > 0))).toEqual([extras, []]);
    expect(sites.map(({ tenantMinor }) => tenantMinor > 0)).toEqual([false, true]);
    expect(sites.map(({ passMinor }) => passMinor > 0)).toEqual([false, true]);
    const board = await dataOf(manager.get('/vehicles', { siteId: sites[1].siteId }));
    const standings = board.flatMap(({ pass }) => (pass ? passStatus(pass, server.clock.now()) : []));
    expect(new Set(standings)).toEqual(new Set(['covered', 'lapsed']));
    expect(await server.db.query(`SELECT FROM flags WHERE kind = 'terminal_difference'`)).toEqual([]);
  });

  test('last month’s statements are e-mailed, and paid, part paid or owing', async () => {
    await seedDemo(server.context);
    const { accessToken } = await signInByMail(server, demoLogins.manager);
    const manager = clientFor(server.url, () => accessToken);
    const [site] = await dataOf(manager.get('/statements/sites'));
    const { statements } = await dataOf(manager.get('/statements', { siteId: site.id }));
    expect(new Set(statements.map(statementStatus))).toEqual(new Set(['paid', 'partPaid', 'owing']));
    expect(statements.filter(({ issued }) => issued.mail !== 'sent')).toEqual([]);
  });
});

describe('on a database in real use', () => {
  const server = serverForFile();

  test('the dev entry refuses to start', async () => {
    await createStand(server);
    await expect(prepareDevDatabase(server.databaseUrl)).rejects.toThrow("holds data that is not the demo's");
  });
});

test('an unreachable PostgreSQL gets one clear line', async () => {
  const { url, close } = await listen();
  await close();
  await expect(prepareDevDatabase(`${url.replace('http', 'postgres')}/keystand`)).rejects.toThrow(
    /^Cannot reach PostgreSQL at 127\.0\.0\.1:\d+ .* set DATABASE_URL\.$/,
  );
});
