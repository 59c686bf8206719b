import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@keystand/shared';
import { issueStatements } from '../../apps/api/src/modules/statements/issue.service';
import { sendQueuedStatements } from '../../apps/api/src/modules/statements/letters.service';
import { takeNextLetter } from '../../apps/api/src/modules/statements/statements.repository';
import { dataOf } from '../support/client';
import { sheetsOf } from '../support/exports';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { billedStay, issue, payStatement, statementOf } from '../support/statements';
import { addTenant } from '../support/tenants';

const server = serverForFile();
const month = '2027-02';
const email = 'accounts@acme.example';

let stand, acme;
beforeEach(async () => {
  server.mailbox.messages.length = 0;
  server.clock.stopAt('2027-02-10T12:00+05:30');
  stand = await createStand(server);
  acme = await addTenant(stand, { email });
  await billedStay(stand, acme, {
    token: '007',
    visitorName: '=<b>Ann</b>',
    visitorPhone: '+91 98450 12345',
  });
  await billedStay(stand, await addTenant(stand, { name: 'Globex' }), { visitorName: 'Someone Else' });
  server.clock.stopAt('2027-03-02T09:00+05:30');
});
afterEach(() => jest.restoreAllMocks());

/** The statement, once the server has tried to send it. */
async function settled() {
  const statement = await statementOf(stand, acme, month);
  return statement.issued.mail === 'queued' ? sleep(20).then(settled) : statement;
}
const sendAgain = ({ issued }) =>
  dataOf(stand.manager.post('/statements/send', { ids: [issued.id] })).then(settled);
const setAddress = (address) => dataOf(stand.manager.patch(`/tenants/${acme.id}`, { email: address }));

test('the e-mail has a private link and a typed spreadsheet, with the tenant’s own lines alone', async () => {
  await dataOf(issue(stand, month));
  const { url, issued } = await settled();
  expect(issued).toMatchObject({ mail: 'sent', mailTo: email });
  const [{ subject, text, attachments }] = server.mailbox.messages;
  expect(subject).toBe('Harbour Estates: statement for February 2027 (S1/2627/00001)');
  expect(text).toContain('comes to ₹12.10');
  expect(text).toContain(url);
  expect(attachments).toMatchObject([{ filename: 'statement-2027-02-S1-2627-00001.xlsx' }]);
  const [noon, duration] = [46428.5, expect.closeTo(130 / 1440)];
  expect(sheetsOf(attachments[0].content).Statement.slice(1)).toEqual([
    [noon, 'Visitor’s stay', '=<b>Ann</b>', '007', '001', 'Valet desk', duration, 'INR', 10, 11, 1.1, 12.1],
  ]);

  const reply = await fetch(url, { headers: { 'Accept-Language': 'es' } });
  const page = await reply.text();
  expect(reply.headers.get('Referrer-Policy')).toBe('no-referrer');
  expect(page).toMatch(/Factura.*S1\/2627\/00001.*=&lt;b&gt;Ann/s);
  expect(page).not.toMatch(/Globex|Someone Else|KA 01|98450/);
});

test('a failed or refused e-mail shows, and sent again says how the account stands', async () => {
  jest
    .spyOn(server.context.mailer, 'send')
    .mockRejectedValueOnce(new Refusal('mail_unavailable'))
    .mockResolvedValueOnce(false);
  await dataOf(issue(stand, month));
  const statement = await settled();
  expect(statement.issued.mail).toBe('failed');
  expect((await sendAgain(statement)).issued.mail).toBe('refused');

  await dataOf(payStatement(stand, statement, 1000));
  expect(await sendAgain(statement)).toMatchObject({ url: statement.url, issued: { mail: 'sent' } });
  expect(server.mailbox.messages).toMatchObject([
    { to: email, text: expect.stringContaining('Paid: ₹10.00. Still to pay: ₹2.10.') },
  ]);
});

test('it goes once the tenant has an address, and sending it to another ends the first link', async () => {
  await setAddress(null);
  await dataOf(issue(stand, month));
  const statement = await settled();
  expect(statement.issued.mail).toBe('no_address');
  await setAddress('wrong@acme.example');
  expect((await sendAgain(statement)).url).toBe(statement.url);

  await setAddress(email);
  const { url } = await sendAgain(statement);
  expect(server.mailbox.messages.map(({ to }) => to)).toEqual(['wrong@acme.example', email]);
  const statuses = [statement.url, `${statement.url}/export`, url].map(
    async (link) => (await fetch(link)).status,
  );
  expect(await Promise.all(statuses)).toEqual([404, 404, 200]);
});

test('the job sends what a killed server had taken, once it cannot be at work any more', async () => {
  const manager = { ...stand.manager, orgSiteIds: [stand.site.id] };
  await issueStatements(server.context, manager, { siteId: stand.site.id, month });
  await takeNextLetter(server.db.manager, server.clock.now(), server.clock.now());
  await sendQueuedStatements(server.context);
  expect(server.mailbox.messages).toEqual([]);

  server.clock.advanceMinutes(6);
  await Promise.all([sendQueuedStatements(server.context), sendQueuedStatements(server.context)]);
  expect(server.mailbox.messages).toMatchObject([{ to: email }]);
});
