import { randomUUID } from 'node:crypto';
import { dayInZone } from '@keystand/shared';
import { allPages, booksOf } from '../support/books';
import { clientFor, dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand, books, vehicle;

beforeEach(async () => {
  stand = await createStand(server);
  books = await booksOf(server, stand);
  vehicle = await books.due();
});

const payCash = () => dataOf(stand.payCash(vehicle));
const guestPage = async () => (await clientFor(server.url).get(`/t/${vehicle.ticketSecret}`)).text;

describe('a refund', () => {
  test('of what is due reads “Refunded”, closes the flag, and the drawer balances', async () => {
    await books.bankPays(await books.startQr(vehicle));
    const refund = await dataOf(books.refund(await payCash(), { amountMinor: 1210 }));
    expect(refund).toMatchObject({ amountMinor: 1210, vehicle: { totalMinor: 1210, paidMinor: 1210 } });
    expect(await books.report()).toMatchObject({ refundedMinor: 1210, refundDueMinor: 0, taxMinor: 110 });
    expect(await dataOf(books.close({ floatMinor: 500, countedMinor: 500 }))).toMatchObject({
      cashRefundMinor: 1210,
      differenceMinor: 0,
    });
    expect(await books.openFlags()).toEqual([]);
    expect(await guestPage()).toContain('Refunded in cash');
    expect(await guestPage()).not.toMatch(/Refund due|Mara/);
    expect((await stand.read(vehicle)).events.at(-1)).toMatchObject({
      kind: 'refund',
      byUserId: stand.supervisor.id,
      detail: { amountMinor: 1210, approvedBy: stand.manager.id },
    });
  });

  test('beyond what is due lowers the charge and its tax, and comes out of the refunder’s drawer', async () => {
    await books.bankPays(await books.startQr(vehicle), { amountMinor: 1500 });
    const refund = await dataOf(
      books.refund({ id: (await stand.read(vehicle)).paymentId }, { amountMinor: 620 }, stand.manager),
    );
    expect(refund.vehicle).toMatchObject({ feeMinor: 800, taxMinor: 80, totalMinor: 880, paidMinor: 880 });
    expect(await books.report()).toMatchObject({
      feeMinor: 800,
      taxMinor: 80,
      goodwillMinor: 330,
      refundDueMinor: 0,
    });
    expect(await dataOf(books.close({ floatMinor: 1000 }, stand.manager))).toMatchObject({
      expectedMinor: 380,
    });
  });

  test('can name the code that was paid too much, and not one that was never paid', async () => {
    const [unpaid, code] = [await books.startQr(vehicle), await books.startQr(vehicle)];
    await books.bankPays(code, { amountMinor: 1500 });
    expect(await refusalOf(books.refund(unpaid, { amountMinor: 290 }))).toBe('409 illegal_move');
    expect((await dataOf(books.refund(code, { amountMinor: 290 }))).vehicle.paidMinor).toBe(1210);
  });

  test('never exceeds what was paid, even when several are sent at once', async () => {
    const payment = await payCash();
    expect((await books.refund(payment, { amountMinor: 1211 })).body).toMatchObject({
      code: 'refund_too_high',
      errors: { paidMinor: 1210 },
    });
    const replies = await Promise.all([1, 2, 3].map(() => books.refund(payment, { amountMinor: 500 })));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 409]);
    await dataOf(books.refund(payment, { amountMinor: 210 }));
    expect(await books.report()).toMatchObject({ feeMinor: 0, taxMinor: 0, refundedMinor: 1210 });
  });

  test('is made once when it is repeated, and not from a stale screen', async () => {
    const payment = await payCash();
    const fields = { amountMinor: 100, expectedVersion: payment.vehicle.version };
    const id = randomUUID();
    const first = await dataOf(books.refund(payment, { ...fields, id }));
    expect(await dataOf(books.refund(payment, { ...fields, id }))).toEqual(first);
    expect(await refusalOf(books.refund(payment, fields))).toBe('409 stale_version');
    expect((await stand.read(vehicle)).paidMinor).toBe(1110);
  });

  test('of a credit is exported with its stay, whenever that ends', async () => {
    server.clock.stopAt('2027-02-01T12:00+05:30');
    const open = await books.due();
    const part = await dataOf(books.card(open, { amountMinor: 200 }));
    await dataOf(books.refund(part, { amountMinor: 200 }));
    server.clock.stopAt('2027-02-02T12:00+05:30');
    await dataOf(stand.payCash(open));
    expect(await books.exported({ from: '2027-02-02', to: '2027-02-02' })).toMatchObject([
      { Card: '2.00', Refunded: '2.00' },
    ]);
  });

  test('counts on its own day, in the report and the export alike', async () => {
    const payment = await payCash();
    const today = () => {
      const day = dayInZone(server.clock.now(), stand.site.timezone);
      return { from: day, to: day };
    };
    const firstDay = today();
    const before = [await books.report(firstDay), await books.exported(firstDay)];
    server.clock.advanceMinutes(48 * 60);
    await dataOf(books.refund(payment, { amountMinor: 330 }));

    expect([await books.report(firstDay), await books.exported(firstDay)]).toEqual(before);
    expect(await books.report(today())).toMatchObject({
      feeMinor: -300,
      taxMinor: -30,
      refundedMinor: 330,
      stays: 0,
    });
    expect(await books.exported(today())).toMatchObject([
      { 'Base fee': '-3.00', Tax: '-0.30', Cash: '0.00', Refunded: '3.30' },
    ]);
  });
});

test('a refund, a change of method and a payout each need a note and a manager’s PIN', async () => {
  const payment = await payCash();
  for (const send of [
    (fields) => books.refund(payment, { amountMinor: 100, ...fields }),
    (fields) => books.changeMethod(payment, { method: 'card', ...fields }),
    (fields) => books.payOut({ amountMinor: 100, ...fields }),
  ]) {
    expect((await send({ note: ' ' })).body.message).toBe('Note required');
    expect(await refusalOf(send({ pin: '0000' }))).toBe('403 approval_refused');
  }
  expect(await dataOf(books.close())).toMatchObject({ expectedMinor: 1210 });
});

describe('a wrong method', () => {
  beforeEach(() => books.setUp({ cardsEnabled: true }));

  test('is put right in the drawer that had it, once', async () => {
    const payment = await payCash();
    const right = await dataOf(books.changeMethod(payment, { method: 'card' }, stand.manager));
    expect(right.vehicle).toMatchObject({ settlement: 'card', paymentId: right.id, paidMinor: 1210 });
    expect(right.vehicle.paidBy).toEqual({ card: 1210 });
    expect(await refusalOf(books.changeMethod(payment, { method: 'card' }))).toBe('409 already_corrected');

    const sums = { cashMinor: 0, cardMinor: 1210, correctedMinor: 1210, refundedMinor: 0 };
    expect(await books.report()).toMatchObject(sums);
    expect(await dataOf(books.close({ terminalMinor: 1210 }))).toMatchObject({
      ...sums,
      cashCount: 0,
      cardCount: 1,
    });
    expect(await books.openFlags()).toEqual([]);
    expect(await guestPage()).toMatch(/Paid by card.*Cash entry cancelled/s);
  });

  test('that a cash-up has counted goes on the next, which expects no cash to have moved', async () => {
    const payment = await payCash();
    const short = await dataOf(books.close());
    await dataOf(
      books.changeMethod(await dataOf(books.changeMethod(payment, { method: 'qr', providerRef: 'U1' })), {
        method: 'card',
      }),
    );
    expect(await dataOf(stand.manager.get(`/cash-ups/${short.id}`))).toEqual(short);
    expect(await dataOf(books.close())).toMatchObject({
      cashMinor: -1210,
      earlierCashMinor: -1210,
      cardMinor: 1210,
      expectedCardMinor: 0,
      differenceMinor: 0,
    });
  });

  test('frees a reference that was typed on the wrong car', async () => {
    const typed = await dataOf(books.confirm(await books.startQr(await books.due()), 'UTR 5'));
    await dataOf(books.changeMethod(typed, { method: 'cash' }));
    await dataOf(books.confirm(await books.startQr(await books.due()), 'UTR 5'));
    expect(await books.report()).toMatchObject({ cashMinor: 1210, qrMinor: 1210 });
  });

  test('leaves no late cash in a drawer that never had it', async () => {
    const late = await books.due();
    server.clock.advanceMinutes(1);
    await dataOf(books.close());
    const payment = await dataOf(stand.payCash(late, { offline: true, occurredAt: late.lastEventAt }));
    await dataOf(books.changeMethod(payment, { method: 'card' }));
    expect(await dataOf(books.close())).toMatchObject({ cashCount: 0, lateCount: 0, lateMinor: 0 });
  });

  test('cannot unmake what the bank confirmed, or reuse its reference', async () => {
    const code = await books.startQr(await books.due());
    await books.bankPays(code, { providerRef: 'UTR1' });
    expect(await refusalOf(books.changeMethod(code, { method: 'cash' }))).toBe('409 bank_confirmed');
    const payment = await payCash();
    expect(await refusalOf(books.changeMethod(payment, { method: 'qr' }))).toBe('400 invalid');
    expect(await refusalOf(books.changeMethod(payment, { method: 'qr', providerRef: 'utr 1' }))).toBe(
      '409 reference_used',
    );
  });
});

test('a payout leaves the drawer once, and is listed in its cash-up', async () => {
  await payCash();
  const payout = { id: randomUUID(), amountMinor: 200, note: 'Key tags' };
  await Promise.all([1, 2, 3].map(() => dataOf(books.payOut(payout))));
  expect(await refusalOf(books.payOut({ ...payout, amountMinor: 300 }))).toBe('409 key_reused');

  const cashUp = await dataOf(books.close({ countedMinor: 1010 }));
  expect(cashUp).toMatchObject({ paidOutMinor: 200, differenceMinor: 0 });
  expect(await allPages(stand.manager, `/cash-ups/${cashUp.id}/entries`)).toMatchObject([
    { kind: 'payout', amountMinor: -200, note: 'Key tags', token: null },
    { kind: 'cash', amountMinor: 1210, token: vehicle.token },
  ]);
  expect(await books.report()).toMatchObject({ cashMinor: 1210, paidOutMinor: 200 });
});

describe('a drawer that has just been closed', () => {
  let closed;
  const countAgain = async (fields = {}) =>
    (await books.close({ userId: stand.supervisor.id, countedMinor: 1210, ...fields }, stand.manager)).body;

  beforeEach(async () => {
    await payCash();
    closed = await dataOf(books.close({ countedMinor: 1210 }));
  });

  test('is not counted again as over', async () => {
    expect(await countAgain()).toMatchObject({ message: 'Already closed', errors: { cashUpId: closed.id } });
    expect(await books.openFlags()).toEqual([]);
  });

  test('is not counted from a stale list, though it has taken more since', async () => {
    await dataOf(stand.payCash(await books.due()));
    expect(await countAgain({ previousId: null })).toMatchObject({
      code: 'already_closed',
      errors: { cashUpId: closed.id },
    });
    expect(await countAgain({ previousId: closed.id })).toMatchObject({ data: { differenceMinor: 0 } });
  });
});

test('the database refuses to edit an amount in the ledger', async () => {
  await payCash();
  for (const edit of ['payments SET "amountMinor" = 1', 'bill_lines SET "taxMinor" = 0']) {
    await expect(server.db.query(`UPDATE ${edit}`)).rejects.toThrow('never edited');
  }
});
