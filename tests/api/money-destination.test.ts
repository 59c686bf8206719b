import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { payees } from '../support/payments';
import { provenPin } from '../support/proof';
import { createStand } from '../support/stand';

const server = serverForFile();
const mine = { ...payees.upi, address: 'mara@okbank' };
let stand, manager, colleague, path;

const rotate = (proof = {}) => manager.post('/bank/connection/rotate', proof);
const payeeNow = async () => (await dataOf(manager.get('/sites')))[0].payee;

/** Waits for a mail with this subject to reach both managers, and gives one's text. */
async function toldBoth(subject) {
  const mailOf = ({ email }) =>
    server.mailbox.messages.findLast((mail) => mail.to === email && mail.subject === subject);
  while (!mailOf(manager) || !mailOf(colleague)) await new Promise((done) => setTimeout(done, 20));
  return mailOf(colleague).text;
}

beforeEach(async () => {
  stand = await createStand(server);
  manager = stand.manager;
  colleague = await stand.addPerson('manager', 'Noor Aziz');
  path = `/sites/${stand.site.id}/payee`;
  await server.db.query('UPDATE sites SET payee = $1 WHERE id = $2', [payees.upi, stand.site.id]);
});

test('replacing a payee takes the manager’s own PIN, is logged, and e-mails every manager', async () => {
  const proof = await provenPin(server, manager);
  const theirs = await provenPin(server, colleague, '9999');
  expect(await refusalOf(manager.put(path, mine))).toBe('403 proof_required');
  expect(await refusalOf(manager.patch(path, { address: mine.address }))).toBe('403 proof_required');
  expect(await refusalOf(manager.put(path, { ...mine, ...theirs }))).toBe('403 wrong_proof');
  expect(await payeeNow()).toEqual(payees.upi);

  expect(await dataOf(manager.put(path, { ...mine, ...proof }))).toEqual(mine);
  // The reply was lost, and the proof may have been a code that is now spent.
  expect(await dataOf(manager.put(path, mine))).toEqual(mine);
  expect(await payeeNow()).toEqual(mine);
  expect(await toldBoth('The QR payee of Tower A was changed')).toMatch(/Mara Quinn[^]*mara@okbank/);
  expect((await dataOf(colleague.get('/activity'))).items).toMatchObject([
    { subject: 'payee', byName: 'Mara Quinn', before: { payee: payees.upi }, after: { payee: mine } },
  ]);
});

test('a site’s first payee takes no PIN, and e-mails every manager', async () => {
  const { site } = await stand.addSite('Annex');
  await dataOf(manager.put(`/sites/${site.id}/payee`, mine));
  expect(await toldBoth('The QR payee of Annex was changed')).toContain('mara@okbank');
});

describe('there is no way round by', () => {
  test('removing the payee first', async () => {
    await dataOf(manager.delete(path));
    await toldBoth('The QR payee of Tower A was removed');
    expect(await refusalOf(manager.put(path, mine))).toBe('403 proof_required');
    expect(await refusalOf(manager.patch(path, mine))).toBe('403 proof_required');
  });

  test('changing the currency, which clears it', async () => {
    await dataOf(manager.patch('/organisation', { currency: 'EUR' }));
    await toldBoth('The QR payee of Tower A was removed');
    expect(await refusalOf(manager.put(path, payees.sepa))).toBe('403 proof_required');
  });

  test('deleting the site and adding it again', async () => {
    await dataOf(manager.delete(`/sites/${stand.site.id}`));
    const { site } = await stand.addSite('Tower A');
    expect(await refusalOf(manager.put(`/sites/${site.id}/payee`, mine))).toBe('403 proof_required');
  });

  test('appointing a manager, until a day has passed', async () => {
    const { supervisor: finder } = stand;
    await dataOf(manager.patch(`/users/${finder.id}`, { role: 'manager' }));
    const proof = await provenPin(server, finder);
    expect(await refusalOf(finder.put(path, { ...mine, ...proof }))).toBe('403 manager_too_new');
    expect(await refusalOf(finder.post('/bank/connection/rotate', proof))).toBe('403 manager_too_new');
    server.clock.advanceMinutes(24 * 60 + 1);
    expect(await dataOf(finder.put(path, { ...mine, ...proof }))).toEqual(mine);
  });

  test('setting a PIN, first or second, until it is a day old', async () => {
    await dataOf(manager.put('/users/me/pin', { pin: '1111' }));
    await dataOf(manager.put('/users/me/pin', { pin: '2222', currentPin: '1111' }));
    const proof = { currentPin: '2222' };
    expect(await refusalOf(manager.put(path, { ...mine, ...proof }))).toBe('403 pin_too_new');
    expect(await refusalOf(rotate(proof))).toBe('403 pin_too_new');
    server.clock.advanceMinutes(24 * 60 + 1);
    expect(await dataOf(manager.put(path, { ...mine, ...proof }))).toEqual(mine);
  });
});

test('replacing the bank secret takes the PIN, and e-mails every manager without the secret', async () => {
  const connection = await dataOf(manager.get('/bank/connection'));
  const proof = await provenPin(server, manager);
  expect(await refusalOf(rotate())).toBe('403 proof_required');
  expect(await dataOf(manager.get('/bank/connection'))).toEqual(connection);

  const { secret } = await dataOf(rotate(proof));
  expect(await toldBoth('The bank secret of Harbour Estates was replaced')).not.toContain(secret);
  expect((await dataOf(colleague.get('/activity'))).items).toMatchObject([
    { subject: 'bankSecret', before: { secret: '•••' }, after: { secret: '•••' } },
  ]);
});
