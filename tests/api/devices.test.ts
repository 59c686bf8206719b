import { DAY_MINUTES } from '@keystand/shared';
import { clientFor, dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { signInByMail } from '../support/sign-in';
import { createStand } from '../support/stand';
import { openStream } from '../support/stream';

const server = serverForFile();
let stand, manager, supervisor;

const mailTo = (address) => server.mailbox.messages.findLast(({ to }) => to === address);
const refresh = ({ refreshToken }) => clientFor(server.url).post('/auth/refresh', { refreshToken });
const sessionsOf = ({ id }) => `/users/${id}/sessions`;

async function phoneOf({ email }, deviceName) {
  const { accessToken: token, refreshToken } = await signInByMail(server, email, { deviceName });
  const accessToken = () => token;
  return { accessToken, refreshToken, ...clientFor(server.url, accessToken) };
}

beforeEach(async () => {
  stand = await createStand(server);
  ({ manager, supervisor } = stand);
});

describe('devices', () => {
  async function endPixel(person) {
    const devices = await dataOf(person.get(sessionsOf(supervisor)));
    const { id } = devices.find(({ deviceName }) => deviceName === 'Pixel 8');
    return dataOf(person.delete(`${sessionsOf(supervisor)}/${id}`));
  }

  test.each([
    ['signing out', (lost) => dataOf(lost.post('/auth/sign-out', { refreshToken: lost.refreshToken })), 200],
    ['its user ending it', () => endPixel(supervisor), 200],
    ['a manager ending it', () => endPixel(manager), 200],
    ['its user ending all', () => dataOf(supervisor.delete(sessionsOf(supervisor))), 401],
    ['a manager ending all', () => dataOf(manager.delete(sessionsOf(supervisor))), 401],
  ])('%s ends a phone’s tokens and stream at once', async (_, end, otherPhoneGets) => {
    const lost = await phoneOf(supervisor, 'Pixel 8');
    const stream = await openStream(server.url, lost, stand.site.id);
    await end(lost);

    await stream.ended;
    expect(await refusalOf(lost.post('/vehicles', stand.claimBody()))).toBe('401 unauthenticated');
    const { status, body } = await refresh(lost);
    expect([status, body.errors]).toEqual([401, undefined]);
    expect((await supervisor.get('/users/me')).status).toBe(otherPhoneGets);
    expect(JSON.stringify(await server.db.query('TABLE sessions'))).not.toContain('Pixel 8');
  });

  test('are listed by name, the last seen first', async () => {
    const phone = await phoneOf(supervisor, 'Galaxy A15');
    await dataOf(supervisor.post('/auth/code', { email: supervisor.email }));
    server.clock.advanceMinutes(1);
    await dataOf(
      supervisor
        .post('/auth/verify', { email: supervisor.email, code: mailTo(supervisor.email).code })
        .set(
          'User-Agent',
          'Mozilla/5.0 (Linux; Android 14) AppleWebKit/537.36 Chrome/140.0 Mobile Safari/537.36',
        ),
    );
    server.clock.advanceMinutes(5);
    server.clock.stopAt(server.clock.now());
    await dataOf(refresh(phone));

    expect(await dataOf(phone.get(sessionsOf(supervisor)))).toMatchObject([
      { deviceName: 'Galaxy A15', isCurrent: true, lastSeenAt: server.clock.now() },
      { deviceName: 'Chrome · Android', isCurrent: false },
      { deviceName: null, isCurrent: false },
    ]);
  });

  test('a colleague’s session is not ended through one’s own path', async () => {
    const [{ id }] = await dataOf(manager.get(sessionsOf(manager)));
    expect(await refusalOf(supervisor.delete(`${sessionsOf(supervisor)}/${id}`))).toBe('404 not_found');
    expect((await manager.get('/users/me')).status).toBe(200);
  });
});

describe('a manager’s PIN and e-mail', () => {
  const PIN = '4711';
  let email;
  const setPin = (fields) => manager.put('/users/me/pin', { pin: '2468', ...fields });
  const propose = (fields) => manager.post('/users/me/email', { email, ...fields });
  async function proofCode(asker = manager) {
    await dataOf(asker.post(`/users/${manager.id}/code`));
    return mailTo(manager.email).code;
  }

  beforeEach(async () => {
    email = `new.${manager.email}`;
    await dataOf(setPin({ pin: PIN }));
  });

  test('the PIN changes with the current one or a code, and its owner is told', async () => {
    expect(mailTo(manager.email).subject).toBe('Your Keystand PIN was set');
    expect(await refusalOf(setPin({}))).toBe('403 proof_required');
    expect(await refusalOf(setPin({ currentPin: '0000' }))).toBe('403 wrong_proof');
    await dataOf(setPin({ currentPin: PIN }));

    const currentCode = await proofCode();
    expect(await refusalOf(manager.post('/auth/verify', { email: manager.email, code: currentCode }))).toBe(
      '401 wrong_code',
    );
    await dataOf(setPin({ currentCode }));
    expect(await refusalOf(setPin({ currentCode }))).toBe('403 wrong_proof');
  });

  test('five wrong PINs lock the guesser, and a code still works', async () => {
    for (let tries = 0; tries < 5; tries++) await setPin({ currentPin: '0000' });
    expect(await refusalOf(setPin({ currentPin: PIN }))).toBe('429 pin_locked');
    await dataOf(setPin({ currentCode: await proofCode() }));
  });

  test('a new address counts once its code is typed; the old one is told, and other phones signed out', async () => {
    server.clock.advanceMinutes(DAY_MINUTES);
    expect(await refusalOf(propose({}))).toBe('403 proof_required');
    await dataOf(propose({ currentPin: PIN }));
    const other = await phoneOf(manager, 'iPad');
    const { code } = mailTo(email);
    expect(await refusalOf(manager.put('/users/me/email', { email: `x${email}`, code }))).toBe(
      '401 wrong_code',
    );

    for (let sent = 0; sent < 2; sent++) await dataOf(manager.put('/users/me/email', { email, code }));
    expect(mailTo(manager.email).text).toContain(`now signs in as ${email}`);
    expect((await dataOf(manager.get('/users/me'))).user.email).toBe(email);
    expect((await other.get('/users/me')).status).toBe(401);
  });

  test('a first PIN, which whoever finds the phone can set, does not move the address that day', async () => {
    await dataOf(setPin({ currentPin: PIN }));
    expect(await refusalOf(propose({ currentPin: '2468' }))).toBe('403 pin_too_new');
    await dataOf(propose({ currentCode: await proofCode() }));
  });

  test('Admin is no way round, not even by demoting and promoting', async () => {
    const path = `/users/${manager.id}`;
    const second = await stand.addPerson('manager', 'Second');
    await dataOf(second.put('/users/me/pin', { pin: '1357' }));
    server.clock.advanceMinutes(DAY_MINUTES);
    expect(await refusalOf(manager.patch(path, { email, currentPin: PIN }))).toBe('403 own_email');
    expect(await refusalOf(second.patch(path, { email, currentPin: '1357' }))).toBe('403 wrong_proof');
    expect(await refusalOf(second.patch(path, { email, role: 'driver' }))).toBe('403 proof_required');

    await dataOf(second.patch(path, { role: 'driver' }));
    expect(await refusalOf(second.patch(path, { email }))).toBe('403 proof_required');
    await dataOf(second.patch(path, { role: 'manager' }));
    expect(mailTo(second.email).subject).toBe('Harbour Estates has a new manager on Keystand');
    expect(await refusalOf(setPin({}))).toBe('403 proof_required');

    await dataOf(second.patch(path, { email, currentCode: await proofCode(second) }));
    expect(mailTo(manager.email).subject).toBe('Your Keystand e-mail was changed');
  });
});
