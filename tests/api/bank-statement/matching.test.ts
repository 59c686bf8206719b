import { applyPreview, previewStatement, statementOf, uploadStatement } from '../../support/bank-statement';
import { allPages, booksOf } from '../../support/books';
import { dataOf, refusalOf } from '../../support/client';
import { serverForFile } from '../../support/jest-server';
import { payees, startQr } from '../../support/payments';
import { createStand } from '../../support/stand';

const server = serverForFile();
const [MONDAY, TUESDAY, WEDNESDAY] = ['2027-06-14', '2027-06-15', '2027-06-16'];
const RENT = [WEDNESDAY, 'NEFT ACME LTD RENT', 5_000_000];
let stand, books;

beforeEach(async () => {
  server.clock.stopAt(`${MONDAY}T08:00:00Z`);
  stand = await createStand(server);
  books = await booksOf(server, stand);
});

const utr = (number) => String(716_500_000_000 + number);
const shown = async (fields = {}) => books.startQr(await books.due(fields), stand.manager);
async function typed(providerRef, fields = {}) {
  const code = await shown(fields);
  await dataOf(stand.manager.post(`/payments/${code.id}/confirm`, { providerRef }));
  return code;
}

const onFriday = () => server.clock.stopAt('2027-06-18T08:00:00Z');
function upload(rows, choices = {}) {
  onFriday();
  return uploadStatement(stand.manager, statementOf(rows), choices);
}
async function standing() {
  const { qrMinor, refundDueMinor, unpaidMinor } = await books.report();
  return { qrMinor, refundDueMinor, unpaidMinor, flags: await books.openFlags() };
}
const inOrder = (payments) => ({ qrMinor: 1210 * payments, refundDueMinor: 0, unpaidMinor: 0, flags: [] });
const withdraw = ({ id }, fields = {}) =>
  stand.manager.post(`/payments/${id}/withdraw`, { note: 'No trace', pin: '2468', ...fields });
const doubtsOf = ({ suggestions }) => suggestions.map(({ row, doubt }) => `${row.row} ${doubt}`).sort();

test('until a statement comes, Review can list one item a site, and still lists each flag by default', async () => {
  for (const number of [1, 2]) await typed(utr(number));
  await books.skip(await books.due());
  expect(await books.openFlags()).toEqual(['manual_qr 1210', 'manual_qr 1210', 'skip 1210']);
  expect(await allPages(stand.manager, '/flags', { except: 'manual_qr' })).toMatchObject([{ kind: 'skip' }]);
  expect(await dataOf(stand.manager.get('/flags/count'))).toMatchObject({
    open: 3,
    awaiting: [{ siteName: 'Tower A', payments: 2, amountMinor: 2420, since: server.clock.now() }],
  });
});

test('either reference confirms a payment, only the remainder goes to Review, and other rows are not kept', async () => {
  const [mistyped, never] = [await typed('716511111111'), await typed(utr(3)), await typed(`UTR ${utr(2)}`)];
  const rows = [
    [MONDAY, `UPI-ANN LEE-${mistyped.reference.toLowerCase()}`, 1210, utr(1)],
    [TUESDAY, 'UPI-BO CHEN', 1210, `0000${utr(2)}`],
    [MONDAY, 'UPI-CY DIAZ-KS2345ABCDEF', 900],
    RENT,
  ];
  const expected = { ...inOrder(3), flags: ['not_on_statement 1210', 'unmatched_deposit 900'] };
  expect(await upload(rows)).toMatchObject({
    period: { from: MONDAY, to: WEDNESDAY },
    matches: [{}, {}],
    missing: [{ id: never.id }],
    strays: [{ deposit: { reference: 'KS2345ABCDEF' } }],
    others: [{ text: 'NEFT ACME LTD RENT' }],
  });
  expect(await standing()).toEqual(expected);

  expect(await upload(rows.toReversed())).toMatchObject({ matches: [], counts: { known: 2 } });
  expect(await standing()).toEqual(expected);
  for (const { tableName } of server.db.entityMetadatas)
    expect(JSON.stringify(await server.db.query(`TABLE ${tableName}`))).not.toMatch(
      /ACME LTD|DIAZ|BO CHEN|5000000\b/,
    );
  expect(await refusalOf(books.confirm(await shown(), utr(1)))).toBe('409 reference_used');
});

test('the bank’s amount overrules the desk’s, and money that nobody confirmed is counted, once', async () => {
  const [short, forgotten, paidTwice] = [await typed(utr(1)), await shown(), await shown()];
  await dataOf(stand.payCash(paidTwice.vehicle));
  await dataOf(books.confirm(paidTwice, utr(3)));
  const rows = [
    [MONDAY, `UPI/${utr(1)}`, 121],
    [MONDAY, forgotten.reference, 1210],
    [MONDAY, `UPI/${utr(3)}`, 1210],
  ];
  const preview = await previewStatement(stand.manager, statementOf(rows));
  expect(preview.corrections).toHaveLength(3);
  await Promise.all([1, 2].map(() => applyPreview(stand.manager, preview)));

  const expected = {
    qrMinor: 121 + 2420,
    refundDueMinor: 1210,
    unpaidMinor: 1089,
    flags: ['refund_due 1210', 'unpaid 1089', 'wrong_amount 121'],
  };
  expect(await standing()).toEqual(expected);
  expect(await stand.read(short.vehicle)).toMatchObject({ paidMinor: 121 });
  expect(await stand.read(forgotten.vehicle)).toMatchObject({ state: 'handed_over' });

  const inOtherWords = rows.map(([day, text, amount], index) => [
    day,
    `BY TRANSFER ${text}`,
    amount,
    `S44001000${index}X`,
  ]);
  expect((await upload([...inOtherWords, RENT])).counts.known).toBe(3);
  expect(await standing()).toEqual(expected);
});

test('an amount alone, a part of a reference, or one that several rows hold, only suggests', async () => {
  const [vague, twice] = [await typed(utr(1)), await typed('ok'), await typed(utr(3))];
  const rows = [
    [MONDAY, `UPI ${vague.reference.slice(0, 9)}`, 1210],
    [MONDAY, twice.reference, 1210],
    [MONDAY, twice.reference, 1210],
    [MONDAY, `UPI/${utr(3)}`, 1210],
    [TUESDAY, `REVERSAL UPI/${utr(3)}`, -1210],
    RENT,
  ];
  const declined = await upload(rows);
  expect([declined.matches, declined.corrections]).toEqual([[], []]);
  expect(doubtsOf(declined)).toEqual(['2 amount', '3 shared', '4 shared', '5 shared']);
  expect((await standing()).flags).toEqual([
    ...Array(3).fill('not_on_statement 1210'),
    ...Array(3).fill('unmatched_deposit 1210'),
  ]);

  await upload(rows, { accepted: [2, 3, 4] });
  expect(doubtsOf(await upload(rows, { accepted: [2, 3, 4] }))).toEqual(['5 shared']);
  expect(await standing()).toEqual({
    ...inOrder(4),
    refundDueMinor: 1210,
    flags: ['not_on_statement 1210', 'refund_due 1210', 'unmatched_deposit 1210'],
  });
});

test('a row that names two cars’ payments matches neither, and one typed for another car can be moved', async () => {
  const [wrongCar, rightCar] = [await typed(utr(1)), await shown(), await typed(utr(2)), await typed(utr(3))];
  const file = statementOf([
    [MONDAY, `UPI/${utr(1)}/${rightCar.reference}`, 1210],
    [MONDAY, `SETTLEMENT ${utr(2)} ${utr(3)}`, 2420],
  ]);
  expect(doubtsOf(await uploadStatement(stand.manager, file, { accepted: [2] }))).toEqual(['2 other_car']);
  expect(await stand.read(wrongCar.vehicle)).toMatchObject({ paidMinor: 0 });
  expect(await standing()).toEqual({
    ...inOrder(3),
    unpaidMinor: 1210,
    flags: ['manual_qr 1210', 'manual_qr 1210', 'unmatched_deposit 2420', 'unpaid 1210'],
  });
});

test('a transfer that the webhook names otherwise counts once, whether it comes before, during or after', async () => {
  const [before, during, after] = [await shown(), await shown(), await shown()];
  const file = statementOf(
    [before, during, after].map(({ reference }, index) => [MONDAY, reference, 1210, utr(index)]),
  );
  await books.bankPays(before);
  const preview = await previewStatement(stand.manager, file);
  await books.bankPays(during);
  await applyPreview(stand.manager, preview);
  for (let tries = 0; tries < 2; tries++) await books.bankPays(after, { providerRef: 'pay_29QQoUBi66' });
  expect((await uploadStatement(stand.manager, file)).counts.known).toBe(3);
  expect(await standing()).toEqual(inOrder(3));

  await books.bankPays(after);
  expect(await standing()).toMatchObject({ refundDueMinor: 1210 });
});

test('a code that a later statement shows paid again is not taken for the same money', async () => {
  const { reference } = await typed('ok');
  await upload([[MONDAY, reference, 1210]]);
  expect(doubtsOf(await upload([[TUESDAY, reference, 1210]], { accepted: [2] }))).toEqual(['2 counted']);
  expect(await standing()).toMatchObject({ qrMinor: 2420, refundDueMinor: 1210 });
});

test('two equal parts of a stay count as two, and a tip is part of the deposit', async () => {
  await books.setUp({ tipsEnabled: true });
  const vehicle = await books.due();
  const part = (fields) => dataOf(startQr(stand, vehicle, { amountMinor: 605, ...fields }));
  const first = await part({ tipMinor: 100 });
  await dataOf(books.confirm(first, 'ok'));
  const second = await part({ tipMinor: 100 });
  await uploadStatement(
    stand.manager,
    statementOf([second, first].map(({ reference }) => [MONDAY, reference, 705])),
  );
  expect(await standing()).toEqual(inOrder(1));
  expect(await books.report()).toMatchObject({ tipMinor: 200 });
});

test('a payment is missing once statements have had its day and the next working one', async () => {
  const paidOn = (day, number) => {
    server.clock.stopAt(`${day}T08:00:00Z`);
    return typed(utr(number));
  };
  await paidOn('2027-06-10', 1);
  const friday = await paidOn('2027-06-11', 2);
  await paidOn(MONDAY, 3);
  await paidOn(WEDNESDAY, 4);
  const missingAfter = async (...days) => {
    const { missing } = await upload(
      days.map((day) => [day, 'BANK CHARGES', -100]),
      { siteIds: [stand.site.id] },
    );
    return missing.map(({ id }) => id);
  };
  expect(await missingAfter('2027-06-11', '2027-06-13')).toEqual([]);
  expect(await missingAfter(MONDAY)).toEqual([friday.id]);
  expect(await books.openFlags()).toEqual([...Array(3).fill('manual_qr 1210'), 'not_on_statement 1210']);
});

test('a statement speaks for the sites that are paid into its account, and for no other organisation', async () => {
  async function siteWith(name, payee) {
    const { site, service } = await stand.addSite(name, { payee });
    for (const { id, siteIds } of [stand.supervisor, stand.driver]) {
      siteIds.push(site.id);
      await dataOf(stand.manager.patch(`/users/${id}`, { siteIds }));
    }
    return { siteId: site.id, serviceId: service.id };
  }
  await typed(utr(1));
  await typed(utr(2), await siteWith('Tower B', payees.link));
  await typed(utr(3), await siteWith('Mall', payees.upi));
  const neighbour = await booksOf(server, await createStand(server));
  const theirs = await neighbour.startQr(await neighbour.due());

  await upload([[MONDAY, utr(1), 1210], [MONDAY, theirs.reference, 77], RENT]);
  const flags = await allPages(stand.manager, '/flags', { except: 'unmatched_deposit' });
  expect(flags.map(({ siteName, kind }) => `${siteName} ${kind}`).sort()).toEqual([
    'Mall manual_qr',
    'Tower B not_on_statement',
  ]);
  expect(await neighbour.report()).toMatchObject({ qrMinor: 0 });
});

test('a missing payment is flagged though it was closed unseen, can be taken off, and comes back if it turns up', async () => {
  const code = await typed(utr(1));
  const [{ id }] = await allPages(stand.manager, '/flags');
  await dataOf(stand.manager.post(`/flags/${id}/close`, { note: 'Looks fine' }));
  await upload([[MONDAY, 'BANK CHARGES', -100], RENT], { siteIds: [stand.site.id] });
  expect(await books.openFlags()).toEqual(['not_on_statement 1210']);

  for (let tries = 0; tries < 2; tries++) await dataOf(withdraw(code));
  expect(await standing()).toEqual({ ...inOrder(0), unpaidMinor: 1210, flags: ['unpaid 1210'] });

  await upload([['2027-06-17', `UPI/${utr(1)}`, 1210]]);
  expect(await standing()).toEqual(inOrder(1));
  const { paymentId } = await stand.read(code.vehicle);
  expect(await refusalOf(withdraw({ id: paymentId }))).toBe('409 bank_confirmed');
});

test('taking a payment off needs a PIN and a note, which the ledger keeps, and a payment that still stands', async () => {
  const [code, reallyCash] = [await typed(utr(1)), await typed(utr(2))];
  expect((await withdraw(code, { note: ' ' })).body.errors).toHaveProperty('note');
  expect(await refusalOf(withdraw(code, { pin: '1357' }))).toMatch(/approval_refused/);
  await dataOf(books.changeMethod(reallyCash, { method: 'cash' }));
  expect(await refusalOf(withdraw(reallyCash))).toBe('409 already_corrected');
  expect(await standing()).toMatchObject({ qrMinor: 1210, unpaidMinor: 0 });

  await dataOf(withdraw(code));
  expect((await stand.read(code.vehicle)).ledger.movements).toContainEqual(
    expect.objectContaining({ reverses: code.id, approvedBy: stand.manager.id, note: 'No trace' }),
  );
});

test('Activity has what a statement confirmed and changed, once, though its upload was cut off', async () => {
  for (const number of [1, 2, 3]) await typed(utr(number));
  const file = statementOf([1210, 1210, 121].map((amount, index) => [MONDAY, utr(index + 1), amount]));
  const { matches, corrections } = await previewStatement(stand.manager, file);
  const transfers = [...matches, corrections[0].transfer];
  for (const transfer of [...transfers, ...transfers])
    await dataOf(stand.manager.post('/bank/statements', { transfers: [transfer] }));

  const byUserId = stand.manager.id;
  expect(await allPages(stand.manager, '/activity', { subject: 'bankStatement' })).toMatchObject([
    { byUserId, after: { token: 'T3', enteredMinor: 1210, amountMinor: 121, providerRef: utr(3) } },
    { byUserId, after: { confirmed: 2, amountMinor: 2420 } },
  ]);
});

describe('two equal parts on one code count as two', () => {
  const half = { amountMinor: 605 };
  const heard = {
    nobody: () => undefined,
    desk: (code, number) => dataOf(books.confirm(code, utr(number), half)),
    'desk, mistyped': (code, number) => dataOf(books.confirm(code, `ok${number}`, half)),
    webhook: (code) => books.bankPays(code, half),
  };
  const rowsOf = ({ reference }) => [1, 2].map((number) => [MONDAY, `UPI ${reference}`, 605, utr(number)]);

  test.each([
    ['nobody', 'nobody'],
    ['desk', 'desk, mistyped'],
    ['webhook', 'nobody'],
  ])('known first to: %s and %s', async (first, second) => {
    const code = await shown();
    await heard[first](code, 1);
    await heard[second](code, 2);
    for (let tries = 0; tries < 2; tries++)
      await uploadStatement(stand.manager, statementOf(rowsOf(code)), { accepted: [2, 3] });
    expect(await stand.read(code.vehicle)).toMatchObject({ state: 'handed_over', paidMinor: 1210 });
    expect(await books.openFlags()).not.toContain('manual_qr 605');
  });

  test('where the rows are alike, the first statement has one, and the webhook comes last', async () => {
    const code = await shown();
    const row = [MONDAY, code.reference, 605];
    for (const rows of [[row], [row, row], [row, row]])
      await uploadStatement(stand.manager, statementOf(rows), { accepted: [2, 3] });
    for (let parts = 0; parts < 2; parts++) await heard.webhook(code);
    expect(await stand.read(code.vehicle)).toMatchObject({ state: 'handed_over', paidMinor: 1210 });
  });
});

test('cash that was corrected to QR has no code, and is matched by the bank’s reference', async () => {
  const cash = await dataOf(stand.payCash(await books.due()));
  await dataOf(books.changeMethod(cash, { method: 'qr', providerRef: utr(1) }));
  await upload([[MONDAY, `UPI/${utr(1)}`, 1200]]);
  expect(await standing()).toMatchObject({ qrMinor: 1200, flags: ['unpaid 10', 'wrong_amount 1200'] });
});
