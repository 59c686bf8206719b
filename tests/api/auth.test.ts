import { randomUUID } from 'node:crypto';
import { DAY_MINUTES } from '@keystand/shared';
import { clientFor, dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand, email, visitor;

const mailTo = (address) => server.mailbox.messages.findLast(({ to }) => to === address);
const verify = (code, address = email) => visitor.post('/auth/verify', { email: address, code });
const refresh = ({ refreshToken }) => visitor.post('/auth/refresh', { refreshToken });
const me = (token) => clientFor(server.url, () => token).get('/users/me');
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function newCode(typed = email) {
  await dataOf(visitor.post('/auth/code', { email: typed }));
  return mailTo(email).code;
}
const backupIn = ({ text }) => /(?:[A-Z]{4}-){3}[A-Z]{4}/.exec(text)[0];
const times = async (count, act) => {
  for (let done = 0; done < count; done++) await act();
};
const signIn = async () => dataOf(verify(await newCode()));

beforeEach(async () => {
  stand = await createStand(server);
  email = stand.supervisor.email;
  visitor = clientFor(server.url);
});

describe('codes', () => {
  test('a code signs in once, whatever the case and spacing', async () => {
    const typed = `  ${email.toUpperCase()} `;
    const code = await newCode(typed);
    const session = await dataOf(verify(`${code.slice(0, 3)} ${code.slice(3)}`, typed));
    expect(session.user).toEqual({
      id: stand.supervisor.id,
      orgId: stand.organisation.id,
      name: 'Sam Okafor',
      email,
      phone: null,
      role: 'supervisor',
      siteIds: [stand.site.id],
      onDuty: true,
      available: true,
      hasPin: false,
      pushToken: null,
    });
    expect(await dataOf(me(session.accessToken))).toEqual({
      user: session.user,
      organisation: stand.organisation,
      publicUrl: server.url,
    });
    expect(await refusalOf(verify(code))).toBe('401 wrong_code');
  });

  test('a code is stored hashed, and opens no other account', async () => {
    const code = await newCode();
    const [{ hash }] = await server.db.query('SELECT hash FROM sign_in_codes ORDER BY "issuedAt" DESC');
    expect(hash).toMatch(/^[\da-f]{64}$/);
    expect(await refusalOf(verify(code, stand.manager.email))).toBe('401 wrong_code');
  });

  test.each([
    [9, 200],
    [11, 401],
  ])('after %i minutes a code gets %i', async (minutes, status) => {
    const code = await newCode();
    server.clock.advanceMinutes(minutes);
    expect((await verify(code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i simultaneous wrong tries the right code gets %i', async (length, status) => {
    const code = await newCode();
    await Promise.all(Array.from({ length }, () => verify(otherThan(code))));
    expect((await verify(code)).status).toBe(status);
  });

  test('one code sent five times at once starts one session', async () => {
    const code = await newCode();
    const replies = await Promise.all(Array.from({ length: 5 }, () => verify(code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401, 401]);
  });

  test('an unknown address gets the same answers and no mail, and a known one a bounded number', async () => {
    for (const address of [email, 'nobody@example.com'])
      await times(24, () => dataOf(visitor.post('/auth/code', { email: address })));
    expect(await refusalOf(verify('123456', 'nobody@example.com'))).toBe('401 wrong_code');
    expect(mailTo('nobody@example.com')).toBeUndefined();
    expect(server.mailbox.messages.filter(({ to }) => to === email)).toHaveLength(21);

    await dataOf(verify(mailTo(email).code));
    expect((await signIn()).user.email).toBe(email);
  });

  test('a backup code works once, however it is typed, for as long as its code', async () => {
    await newCode();
    const typed = backupIn(mailTo(email)).toLowerCase().replaceAll('-', ' ');
    expect(await refusalOf(verify(typed, stand.manager.email))).toBe('401 wrong_code');
    await dataOf(verify(typed));
    expect(await refusalOf(verify(typed))).toBe('401 wrong_code');

    await newCode();
    server.clock.advanceMinutes(11);
    expect(await refusalOf(verify(backupIn(mailTo(email))))).toBe('401 wrong_code');
  });

  test.each([
    ['en', 'Your Keystand sign-in code'],
    ['es-MX', 'Tu código de acceso a Keystand'],
  ])('the %s e-mail holds no six digits but the code', async (language, subject) => {
    await dataOf(visitor.post('/auth/code', { email }).set('Accept-Language', language));
    const mail = mailTo(email);
    expect(mail.subject).toBe(subject);
    expect(`${mail.text} ${mail.html}`.match(/\d{6}/g)).toEqual([mail.code, mail.code]);
  });
});

describe('while a stranger asks and guesses', () => {
  function guess() {
    const sent = server.mailbox.messages.map(({ code }) => code);
    return verify(['000000', '000001', '000002'].find((code) => !sent.includes(code)));
  }
  const pester = (codes, guesses) => times(codes, newCode).then(() => times(guesses, guess));

  test('the owner signs in with a code asked for afterwards', async () => {
    await pester(10, 5);
    expect((await signIn()).user.email).toBe(email);
  });

  test('the owner signs in with a code asked for before', async () => {
    const code = await newCode();
    await pester(10, 5);
    expect((await verify(code)).status).toBe(200);
  });

  test('six digits stop working after 200 chances, and the newest mail’s backup code never does', async () => {
    const code = await newCode();
    await pester(22, 11);
    expect(await refusalOf(verify(code))).toBe('401 wrong_code');
    await newCode();
    await server.db.query(`UPDATE rate_limits SET points = 600 WHERE key LIKE 'sign-in:%'`);
    const { status } = await verify(backupIn(mailTo(email)));
    await server.db.query(`DELETE FROM rate_limits WHERE key LIKE 'sign-in:%'`);
    expect(status).toBe(200);
  });
});

describe('an address in several organisations', () => {
  const enter = (code, fields) => visitor.post('/auth/verify', { email, code, ...fields });
  const entered = async (fields) => (await dataOf(enter(await newCode(), fields))).organisation.id;
  async function inviteElsewhere() {
    const other = await createStand(server);
    await dataOf(other.manager.post('/users', { name: 'Sam O', email, role: 'driver' }));
    return other.organisation.id;
  }

  test('stays with the first for a caller that sends only the code', async () => {
    await inviteElsewhere();
    expect(await signIn()).toMatchObject({ user: { id: stand.supervisor.id }, hasOtherOrganisations: true });
  });

  test('is offered the choice once, and again on request or after another invitation', async () => {
    const orgId = await inviteElsewhere();
    const code = await newCode();
    await times(4, async () =>
      expect((await enter(otherThan(code), { offerChoice: 'once' })).body.errors).toBeUndefined(),
    );
    expect((await enter(code, { offerChoice: 'once' })).body).toMatchObject({
      code: 'organisation_required',
      errors: { [stand.organisation.id]: 'Harbour Estates', [orgId]: 'Harbour Estates' },
    });
    expect((await dataOf(enter(code, { orgId }))).user).toMatchObject({ orgId, role: 'driver' });

    expect([await entered({ offerChoice: 'once' }), await entered({})]).toEqual([orgId, orgId]);
    await expect(entered({ offerChoice: 'always' })).rejects.toThrow('organisation_required');
    await inviteElsewhere();
    await expect(entered({ offerChoice: 'once' })).rejects.toThrow('organisation_required');
  });

  test('enters no organisation that has not invited it', async () => {
    const { organisation } = await createStand(server);
    await expect(entered({ orgId: organisation.id })).rejects.toThrow('wrong_code');
  });
});

describe('sessions', () => {
  test('a refresh whose reply was lost can be repeated, even days later', async () => {
    const first = await signIn();
    const lost = await dataOf(refresh(first));
    expect(lost.refreshToken).not.toBe(first.refreshToken);

    server.clock.advanceMinutes(20 * DAY_MINUTES);
    expect(await refusalOf(me(first.accessToken))).toBe('401 unauthenticated');
    const repeats = await Promise.all([dataOf(refresh(first)), dataOf(refresh(first))]);
    expect(repeats.map(({ refreshToken }) => refreshToken)).toEqual([lost.refreshToken, lost.refreshToken]);
    expect((await me(repeats[0].accessToken)).status).toBe(200);
  });

  test('a token whose successor was used is a copy, and ends that session alone', async () => {
    const [first, otherPhone] = [await signIn(), await signIn()];
    const third = await dataOf(refresh(await dataOf(refresh(first))));
    expect(await refusalOf(refresh(first))).toBe('401 unauthenticated');
    expect(await refusalOf(refresh(third))).toBe('401 unauthenticated');
    expect((await refresh(otherPhone)).status).toBe(200);
  });

  test('a session lasts until it has been idle for 90 days', async () => {
    let session = await signIn();
    for (const days of [89, 89]) {
      server.clock.advanceMinutes(days * DAY_MINUTES);
      session = await dataOf(refresh(session));
    }
    server.clock.advanceMinutes(91 * DAY_MINUTES);
    expect(await refusalOf(refresh(session))).toBe('401 unauthenticated');
  });

  test('neither token does the other’s job, and an unsigned one does nothing', async () => {
    const { accessToken, refreshToken } = await signIn();
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${accessToken.split('.')[1]}.`;
    expect(await refusalOf(me(refreshToken))).toBe('401 unauthenticated');
    expect(await refusalOf(me(unsigned))).toBe('401 unauthenticated');
    expect(await refusalOf(refresh({ refreshToken: accessToken }))).toBe('401 unauthenticated');
  });

  test.each([
    ['removed', (path) => stand.manager.delete(path)],
    ['given another address', (path) => stand.manager.patch(path, { email: `new.${email}` })],
  ])('a user who is %s can neither refresh nor use a waiting code', async (_, change) => {
    const session = await signIn();
    const code = await newCode();
    await dataOf(change(`/users/${stand.supervisor.id}`));
    expect(await refusalOf(refresh(session))).toBe('401 unauthenticated');
    expect(await refusalOf(verify(code))).toBe('401 wrong_code');
  });
});

describe('a sign-in whose reply was lost', () => {
  let attempt, first;
  const repeat = (fields = {}) => visitor.post('/auth/verify', { ...attempt, ...fields });

  beforeEach(async () => {
    attempt = { email, code: await newCode(), attemptId: randomUUID() };
    first = await dataOf(repeat());
  });

  test('gives the same session again, to that attempt alone', async () => {
    expect(await dataOf(repeat())).toEqual({ ...first, accessToken: expect.any(String) });
    for (const other of [
      { attemptId: randomUUID() },
      { attemptId: undefined },
      { code: otherThan(attempt.code) },
    ])
      expect(await refusalOf(repeat(other))).toBe('401 wrong_code');
  });

  test('does not bring back a session that a manager has ended', async () => {
    const devices = `/users/${stand.supervisor.id}/sessions`;
    for (const { id } of await dataOf(stand.manager.get(devices)))
      await dataOf(stand.manager.delete(`${devices}/${id}`));
    expect(await refusalOf(repeat())).toBe('401 wrong_code');
  });

  test('cannot be repeated after ten minutes', async () => {
    server.clock.advanceMinutes(11);
    expect(await refusalOf(repeat())).toBe('401 wrong_code');
  });
});
