import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { smtpMailer } from '../../apps/api/src/shared/ports/mailer';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
let manager, smtp;

async function useMailServer(handlers) {
  smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...handlers,
  });
  smtp.on('error', () => undefined);
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  const url = `smtp://127.0.0.1:${socket.address().port}`;
  jest.replaceProperty(server.context, 'mailer', smtpMailer(url, 'k@example.com', server.context.log));
}

const answer = (line) => Object.assign(new Error(line.slice(4)), { responseCode: Number(line.slice(0, 3)) });
const refuseRecipients = (line) =>
  useMailServer({ onRcptTo: (_address, _session, done) => done(answer(line)) });
const askForCode = (email) => manager.post('/auth/code', { email });
const invite = (email = `${randomUUID()}@example.com`) =>
  manager.post('/users', { name: 'Noor', email, role: 'driver' });

beforeEach(async () => {
  ({ manager } = await createStand(server));
});

afterEach(() => {
  jest.restoreAllMocks();
  smtp?.close();
  smtp = undefined;
});

test.each([
  '554 5.7.1 Relay access denied',
  '550 relay not permitted',
  '530 5.7.0 Authentication required',
  '451 4.3.0 Try later',
])('"%s" is an outage for every address, logged as an error', async (line) => {
  await refuseRecipients(line);
  const error = jest.spyOn(server.context.log, 'error');
  expect(await refusalOf(askForCode('nobody@example.com'))).toBe('503 mail_unavailable');
  expect(await refusalOf(askForCode(manager.email))).toBe('503 mail_unavailable');
  expect(await refusalOf(invite())).toBe('503 mail_unavailable');
  expect(error).toHaveBeenCalledTimes(3);
});

test('once messages themselves are refused, an unknown address hears so too', async () => {
  await useMailServer({
    onData: (stream, _session, done) =>
      stream.resume().on('end', () => done(answer('554 Sender not verified'))),
  });
  expect(await refusalOf(askForCode(manager.email))).toBe('503 mail_unavailable');
  expect(await refusalOf(askForCode('nobody@example.com'))).toBe('503 mail_unavailable');
});

test.each(['550 No such user', '550 5.1.1 User unknown in relay recipient table'])(
  '"%s" is a fault of the invited address, and tells a stranger nothing',
  async (line) => {
    await refuseRecipients(line);
    expect((await invite()).body.errors).toEqual({
      email: 'Mail to this address is refused. Check its spelling',
    });
    expect(await dataOf(manager.get('/users'))).toHaveLength(3);
    for (const email of [manager.email, 'nobody@example.com'])
      expect((await askForCode(email)).status).toBe(200);
  },
);

test('a code works from the moment that it is sent, though the mail server takes 7 s to accept it', async () => {
  let deliver;
  const delivered = new Promise((resolve) => (deliver = resolve));
  await useMailServer({
    onData(stream, _session, done) {
      deliver(simpleParser(stream));
      setTimeout(done, 7000);
    },
  });
  const asked = askForCode(manager.email).then(({ status }) => status);
  const [code] = /\d{6}/.exec((await delivered).text);
  await dataOf(manager.post('/auth/verify', { email: manager.email, code }));
  expect(await asked).toBe(200);
});

test('invitations are limited for each address and each organisation, whatever others send', async () => {
  const email = 'noor@example.com';
  for (let sent = 0; sent < 5; sent++)
    await dataOf(manager.delete(`/users/${(await dataOf(invite(email))).id}`));
  expect(await refusalOf(invite(email))).toBe('429 too_many_requests');
  await dataOf(invite());
  await server.db.query(`UPDATE rate_limits SET points = 100 WHERE key LIKE 'invitations:%'`);
  expect(await refusalOf(invite())).toBe('429 too_many_requests');

  ({ manager } = await createStand(server));
  expect((await invite(email)).status).toBe(201);
});
