import { allPages, booksOf } from '../support/books';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { startQr } from '../support/payments';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand, books, vehicle;

beforeEach(async () => {
  stand = await createStand(server);
  books = await booksOf(server, stand);
  vehicle = await books.due();
});

const linesOf = async (stay) =>
  (await stand.read(stay)).ledger.lines.map(
    ({ kind, feeMinor, taxMinor }) => `${kind} ${feeMinor} ${taxMinor}`,
  );

test('cards and tips are off by default, and are then recorded and flagged', async () => {
  expect(await dataOf(stand.supervisor.get('/sites'))).toMatchObject([
    { cardsEnabled: false, tipsEnabled: false, cashRoundingMinor: 0 },
  ]);
  expect((await dataOf(books.card(vehicle, { tipMinor: 100 }))).vehicle.state).toBe('handed_over');
  expect(await books.openFlags()).toEqual(['card_not_enabled 1210', 'tip_not_enabled 100']);
});

test('offline cash of 550 is charged 1210 with an undercharge of 660', async () => {
  const paid = await dataOf(stand.payCash(vehicle, { offline: true, quotedMinor: 550, receivedMinor: 550 }));
  expect(paid.vehicle).toMatchObject({
    state: 'handed_over',
    feeMinor: 1100,
    taxMinor: 110,
    totalMinor: 1210,
    paidMinor: 550,
  });
  expect(await linesOf(vehicle)).toEqual(['parking 1100 110', 'undercharge -600 -60']);
  expect(await books.report()).toMatchObject({
    cashMinor: 550,
    feeMinor: 500,
    taxMinor: 50,
    underchargedMinor: 660,
    unpaidMinor: 0,
  });
});

test('offline cash above the fee leaves the fee, and a refund due', async () => {
  await dataOf(stand.payCash(vehicle, { offline: true, quotedMinor: 1540, receivedMinor: 1540 }));
  expect(await linesOf(vehicle)).toEqual(['parking 1100 110']);
  expect(await books.openFlags()).toEqual(['offline_cash_differs 1540', 'refund_due 330']);
});

test('a desk that asks is stopped where the stay was settled elsewhere, unless it was offline', async () => {
  await books.bankPays(await books.startQr(vehicle));
  expect((await stand.payCash(vehicle, { onlyIfOwed: true })).body).toMatchObject({
    code: 'already_paid',
    errors: { settlement: 'qr' },
  });
  expect((await stand.read(vehicle)).paidMinor).toBe(1210);
  expect((await dataOf(stand.payCash(vehicle, { onlyIfOwed: true, offline: true }))).vehicle.paidMinor).toBe(
    2420,
  );
});

test('1200 by QR and 10 in cash are both shown, and found under either method', async () => {
  await books.bankPays(await dataOf(startQr(stand, vehicle, { amountMinor: 1200 })));
  await dataOf(stand.payCash(vehicle, { receivedMinor: 10 }));
  for (const terms of [{}, { name: 'ann' }]) {
    const found = (method) =>
      allPages(stand.manager, '/vehicles/history', { siteId: stand.site.id, method, ...terms });
    const both = [{ paidBy: { qr: 1200, cash: 10 } }];
    expect([await found('qr'), await found('cash'), await found('card')]).toMatchObject([both, both, []]);
  }
  expect(await books.exported()).toMatchObject([{ Method: 'QR + Cash', QR: '12.00', Cash: '0.10' }]);
  expect(await books.openFlags()).toEqual([]);
});

describe('with cards and tips on', () => {
  beforeEach(() => books.setUp({ cardsEnabled: true, tipsEnabled: true }));

  test('a card pays a part, and cash the rest', async () => {
    expect(await dataOf(books.card(vehicle, { amountMinor: 1000, providerRef: '0042' }))).toMatchObject({
      providerRef: '0042',
      vehicle: { state: 'release_requested' },
    });
    expect(await dataOf(stand.payCash(vehicle, { receivedMinor: 500 }))).toMatchObject({
      amountMinor: 210,
      vehicle: { state: 'handed_over', paidBy: { card: 1000, cash: 210 } },
    });
    expect(await books.openFlags()).toEqual([]);
  });

  test.each(['cash', 'card', 'qr'])(
    'a part holds the fee for 15 minutes, for %s that names no start or quote too',
    async (method) => {
      server.clock.stopAt(server.clock.now());
      const rests = [];
      for (const minutes of [14, 16]) {
        const { id } = await books.due({ minutesAgo: 175 });
        await dataOf(books.card({ id }, { amountMinor: 1000 }));
        server.clock.advanceMinutes(minutes);
        rests.push(
          await dataOf(stand.supervisor.post('/payments', { vehicleId: id, method, receivedMinor: 540 })),
        );
      }
      expect(rests).toMatchObject([{ amountMinor: 210 }, { amountMinor: 540 }]);
    },
  );

  test('offline, a part by card is a credit, and a whole quote that is too low an undercharge', async () => {
    await dataOf(books.card(vehicle, { offline: true, quotedMinor: 1210, amountMinor: 330 }));
    expect(await linesOf(vehicle)).toEqual([]);
    await dataOf(books.card(vehicle, { offline: true, quotedMinor: 550 }));
    expect(await linesOf(vehicle)).toEqual(['parking 1100 110', 'undercharge -300 -30']);
  });

  test('tips are neither takings nor taxed, and a cash tip is expected in the drawer', async () => {
    expect(await refusalOf(stand.payCash(vehicle, { receivedMinor: 1499, tipMinor: 290 }))).toBe(
      '400 cash_short',
    );
    await dataOf(stand.payCash(vehicle, { receivedMinor: 1500, tipMinor: 290 }));
    await dataOf(books.card(await books.due(), { tipMinor: 100 }));
    const code = await dataOf(startQr(stand, await books.due(), { tipMinor: 40 }));
    expect(code.payload).toContain('sum=12.50');
    await books.bankPays(code, { amountMinor: 1250 });

    const sums = { cashMinor: 1210, cardMinor: 1210, qrMinor: 1210, tipMinor: 430 };
    expect(await books.report()).toMatchObject({ ...sums, taxMinor: 330, refundDueMinor: 0 });
    expect(await dataOf(books.close({ countedMinor: 1500, terminalMinor: 1310 }))).toMatchObject({
      ...sums,
      differenceMinor: 0,
    });
    expect(await books.openFlags()).toEqual([]);
  });

  test('a terminal’s total that differs goes to review', async () => {
    await dataOf(books.card(vehicle));
    await dataOf(books.close({ terminalMinor: 1000 }));
    expect(await books.openFlags()).toEqual(['terminal_difference 1000']);
  });

  test('the excess of a transfer can be a tip, and a second payment cannot', async () => {
    const code = await books.startQr(vehicle);
    await books.bankPays(code, { amountMinor: 1500 });
    await books.bankPays(code);
    const { paymentId } = await stand.read(vehicle);
    const keep = (id) => stand.supervisor.post(`/payments/${id}/tip`);
    expect(await refusalOf(keep(code.id))).toBe('409 illegal_move');
    expect(await dataOf(keep(paymentId))).toMatchObject({ amountMinor: 1210, tipMinor: 290 });
    expect(await refusalOf(keep(paymentId))).toBe('409 already_corrected');
    expect(await books.report()).toMatchObject({ qrMinor: 2420, tipMinor: 290, refundDueMinor: 1210 });
  });
});

describe('cash rounding', () => {
  test.each([
    [100, 1200],
    [20, 1220],
    [10, 1210],
  ])('to %i takes %i, and leaves the tax', async (cashRoundingMinor, amountMinor) => {
    await books.setUp({ cashRoundingMinor });
    const payment = await dataOf(
      stand.payCash(vehicle, { quotedMinor: amountMinor, receivedMinor: amountMinor }),
    );
    expect(payment.vehicle).toMatchObject({ state: 'handed_over', totalMinor: 1210, paidMinor: amountMinor });
    expect(await books.report()).toMatchObject({
      cashMinor: amountMinor,
      taxMinor: 110,
      roundingMinor: amountMinor - 1210,
    });
    expect(await books.openFlags()).toEqual([]);

    expect((await dataOf(books.refund(payment, { amountMinor }))).vehicle).toMatchObject({
      totalMinor: 0,
      chargedMinor: 0,
      paidMinor: 0,
    });
    expect(await books.report()).toMatchObject({ feeMinor: 0, taxMinor: 0, roundingMinor: 0 });
  });

  test('leaves cards and QR exact', async () => {
    await books.setUp({ cashRoundingMinor: 100 });
    expect([await books.startQr(vehicle), await dataOf(books.card(vehicle))]).toMatchObject([
      { amountMinor: 1210 },
      { amountMinor: 1210 },
    ]);
  });
});
