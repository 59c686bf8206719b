import { listen } from '../../../dev/listen';
import { clientFor, dataOf } from '../../support/client';
import { freePorts, installationForEachTest } from './installed';

const installed = installationForEachTest();

const createOrganisation = (currency, email) =>
  installed.run('create-organisation', [
    ...['--name', 'Harbour Estates', '--currency', currency],
    ...['--manager-name', 'Mara Quinn', '--manager-email', email],
  ]);

test('create-organisation works on an empty database, and its manager can sign in', async () => {
  expect((await createOrganisation('inr', ' Mara@Example.com')).exitCode).toBe(0);
  const visitor = clientFor((await installed.start()).url);
  const email = 'mara@example.com';
  await dataOf(visitor.post('/auth/code', { email }));
  expect(
    await dataOf(visitor.post('/auth/verify', { email, code: installed.mailbox.messages[0].code })),
  ).toMatchObject({
    user: { name: 'Mara Quinn', role: 'manager', siteIds: [] },
    organisation: { name: 'Harbour Estates', currency: 'INR' },
  });

  expect(await createOrganisation('EUR', email)).toEqual({
    exitCode: 1,
    output: '--manager-email: That e-mail address already has an account at Harbour Estates\n',
  });
  expect(await installed.query('SELECT currency FROM organisations')).toEqual([{ currency: 'INR' }]);
});

test('create-organisation names each wrong argument', async () => {
  const { exitCode, output } = await createOrganisation('rupees', 'mara');
  expect(exitCode).toBe(1);
  expect(output).toMatch(/^--currency: Use an ISO 4217 .*\n--manager-email: Enter an e-mail .*\nUsage/);
});

test('the server stops at start, naming every bad setting and no value', async () => {
  const settings = {
    JWT_SECRET: 'hunter2',
    SMTP_URL: '',
    PORT: 'http',
    PUBLIC_URL: 'valet.example.com',
    TRUST_PROXY: 'true',
  };
  const { exitCode, output } = await installed.run('server', [], settings);
  expect(exitCode).toBe(1);
  expect(output.match(/^[A-Z_]+(?= )/gm).sort()).toEqual(Object.keys(settings).sort());
  expect(output).toContain('SMTP_URL is missing');
  expect(output).not.toContain('hunter2');
});

test('a setting that reads well but does not work is named too', async () => {
  const occupant = await listen();
  const [closedPort] = await freePorts(1);
  const broken = {
    DATABASE_URL: `postgres://keystand:hunter2@127.0.0.1:${closedPort}/keystand`,
    PHOTO_DIR: 'package.json/photos',
    PORT: new URL(occupant.url).port,
  };
  for (const [name, value] of Object.entries(broken)) {
    const { exitCode, output } = await installed.run('server', [], { [name]: value });
    expect([exitCode, output]).toEqual([1, expect.stringContaining(`${name} does not work`)]);
    expect(output).not.toContain('hunter2');
  }
  await occupant.close();
});
