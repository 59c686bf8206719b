import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { owing1210, payees, startQr } from '../support/payments';
import { provenPin } from '../support/proof';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand, manager, path;

async function openIn(currency) {
  stand = await createStand(server, { currency });
  manager = stand.manager;
  path = `/sites/${stand.site.id}/payee`;
}
const store = (payee) => server.db.query('UPDATE sites SET payee = $1 WHERE id = $2', [payee, stand.site.id]);
const nextCode = async () => (await dataOf(startQr(stand, await owing1210(stand)))).payload;

test('a merchant code goes into the QR, and can be taken off again', async () => {
  await openIn('INR');
  await dataOf(manager.put(path, { ...payees.upi, mc: '7523' }));
  expect(await nextCode()).toContain('&mc=7523&');

  const proof = await provenPin(server, manager);
  expect(await dataOf(manager.patch(path, { mc: null, was: { mc: '7523' }, ...proof }))).toEqual(payees.upi);
  expect(await nextCode()).not.toContain('mc=');
});

test('digits that are both a CPF and a mobile number are refused with both spellings, until they are stored', async () => {
  await openIn('BRL');
  const payee = { ...payees.pix, key: '11987654374' };
  for (const method of ['put', 'patch']) {
    expect((await manager[method](path, payee)).body).toMatchObject({
      code: 'invalid',
      message:
        'That could be a CPF or a mobile number. Write 119.876.543-74 for the CPF, or +55 11 98765-4374 for the mobile',
    });
  }

  const answer = { ...payee, key: '119.876.543-74', was: { key: null } };
  expect(await dataOf(manager.patch(path, answer))).toEqual(payee);
  // The reply was lost.
  expect(await dataOf(manager.patch(path, answer))).toEqual(payee);
  expect(await dataOf(manager.put(path, payee))).toEqual(payee);

  const proof = await provenPin(server, manager);
  expect(await dataOf(manager.patch(path, { city: 'Santos', ...proof }))).toEqual({
    ...payee,
    city: 'Santos',
  });
  const mobile = await dataOf(manager.put(path, { ...payee, key: '+55 11 98765-4374', ...proof }));
  expect(mobile.key).toBe('+5511987654374');
});

test('an IBAN outside SEPA is refused, and one that is already stored still opens', async () => {
  await openIn('EUR');
  const payee = { ...payees.sepa, iban: 'TR330006100519786457841326' };
  expect((await manager.put(path, payee)).body.errors).toEqual({
    iban: expect.stringMatching(/outside SEPA/),
  });

  await store(payee);
  expect((await dataOf(manager.get('/sites')))[0].payee).toEqual(payee);
  expect(await nextCode()).toContain(payee.iban);
});
