import { randomUUID } from 'node:crypto';
import { refundMethod, settlementsOf } from '@keystand/shared';
import { booksOf } from '../support/books';
import { clientFor, dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand, books, vehicle;

beforeEach(async () => {
  stand = await createStand(server);
  books = await booksOf(server, stand);
  await books.setUp({ cardsEnabled: true, tipsEnabled: true, cashRoundingMinor: 100 });
  vehicle = await books.due();
});

const pay = (method, fields = {}) =>
  dataOf(
    stand.supervisor.post('/payments', { vehicleId: vehicle.id, method, receivedMinor: 2000, ...fields }),
  );
const payouts = (person = stand.supervisor) => dataOf(person.get('/payouts', { siteId: stand.site.id }));

describe('a payout', () => {
  test('is listed for its maker alone, and a repeat must match its note', async () => {
    const rolls = { id: randomUUID(), amountMinor: 200, note: 'Rolls' };
    await dataOf(books.payOut(rolls));
    expect(await refusalOf(books.payOut({ ...rolls, note: 'Tea' }))).toBe('409 key_reused');
    expect(await payouts()).toMatchObject([{ amountMinor: -200, note: 'Rolls', counted: false }]);
    expect(await payouts(stand.manager)).toEqual([]);
  });

  test('is cancelled once, with a PIN, in the drawer that it left', async () => {
    const payout = await dataOf(books.payOut({ amountMinor: 890_123_400 }));
    expect(await refusalOf(books.cancelPayout(payout, { pin: '9713' }))).toContain('approval_refused');
    const [reversal] = await Promise.all(
      [1, 2].map(() => dataOf(books.cancelPayout(payout, {}, stand.manager))),
    );
    expect(await refusalOf(books.cancelPayout(reversal))).toBe('404 not_found');
    expect(await payouts()).toEqual([]);
    expect(await dataOf(books.close())).toMatchObject({ paidOutMinor: 0, differenceMinor: 0 });
  });

  test('that was counted is cancelled as a correction of that cash-up', async () => {
    const payout = await dataOf(books.payOut({ amountMinor: 200 }));
    await dataOf(books.close());
    expect(await payouts()).toMatchObject([{ counted: true }]);
    await dataOf(books.cancelPayout(payout));
    expect(await dataOf(books.close())).toMatchObject({
      paidOutMinor: -200,
      earlierCashMinor: 200,
      differenceMinor: 0,
    });
    expect(await books.report()).toMatchObject({ paidOutMinor: 0 });
  });
});

test('rounding follows the method, there and back', async () => {
  let payment = await pay('cash');
  for (const [method, amountMinor] of [
    ['card', 1210],
    ['cash', 1200],
    ['qr', 1210],
  ]) {
    server.clock.advanceMinutes(1);
    payment = await dataOf(books.changeMethod(payment, { method, providerRef: 'R1' }));
    expect(payment).toMatchObject({
      amountMinor,
      vehicle: { paidMinor: amountMinor, chargedMinor: amountMinor },
    });
  }
  expect(await books.report()).toMatchObject({ qrMinor: 1210, cashMinor: 0, roundingMinor: 0 });
});

test('a card’s amount and tip are put right, and its slip stays', async () => {
  const typed = await pay('card', { amountMinor: 12100, tipMinor: 5000, providerRef: '42' });
  expect(await refusalOf(books.changeMethod(typed, { method: 'card' }))).toContain('illegal_move');
  expect(await refusalOf(books.changeMethod(typed, { method: 'cash', amountMinor: 5 }))).toContain(
    'illegal_move',
  );
  const right = { method: 'card', amountMinor: 1210, tipMinor: 500 };
  expect(await dataOf(books.changeMethod(typed, right))).toMatchObject({ ...right, providerRef: '42' });
  expect(await books.openFlags()).toEqual([]);
  expect(await dataOf(books.close())).toMatchObject({ expectedCardMinor: 1710, tipMinor: 500 });
});

test('a transfer whose tip was put right is still counted once', async () => {
  const code = await books.startQr(vehicle);
  const typed = await dataOf(books.confirm(code, 'UTR 5'));
  await dataOf(books.changeMethod(typed, { method: 'qr', providerRef: 'UTR 5', tipMinor: 100 }));
  await books.bankPays(code, { providerRef: 'UTR5', amountMinor: 1310 });
  expect(await books.report()).toMatchObject({ qrMinor: 1210, tipMinor: 100 });
});

test('a refund is offered by the method that made it due, and by none for a split', async () => {
  const offered = () => stand.read(vehicle).then((stay) => refundMethod(stay, stay.ledger));
  await pay('card', { amountMinor: 500 });
  await books.bankPays(await books.startQr(vehicle));
  expect(await offered()).toBeUndefined();
  await pay('cash');
  expect(await offered()).toBe('cash');
});

test('a stay whose only transfer failed has no method', async () => {
  const code = await books.startQr(vehicle);
  await dataOf(books.confirm(code, 'UTR 5'));
  await books.bankFails(code);
  expect(settlementsOf(await stand.read(vehicle))).toEqual([]);
  expect(await books.exported({ method: 'qr' })).toEqual([]);
});

test('no refund, correction or payout takes the id of a QR code', async () => {
  const code = await books.startQr(await books.due());
  const payment = await pay('cash');
  const { id } = code;
  expect(await refusalOf(books.refund(payment, { id, amountMinor: 1 }))).toBe('409 key_reused');
  expect(await refusalOf(books.changeMethod(payment, { id, method: 'card' }))).toBe('409 key_reused');
  expect(await refusalOf(books.payOut({ id, amountMinor: 1 }))).toBe('409 key_reused');
  expect(await books.bankPays(code)).toBe(200);
});

test('the guest’s page shows the amount of a live QR for a part', async () => {
  await pay('qr', { amountMinor: 500 });
  const { text } = await clientFor(server.url).get(`/t/${vehicle.ticketSecret}`);
  expect(text).toMatch(/QR at the desk\D+5\.00/);
});

test('cash that was in hand when the release was cancelled is a credit, though the fee has risen', async () => {
  const startedAt = server.clock.now();
  server.clock.advanceMinutes(60);
  await dataOf(stand.move(vehicle, 'parked'));
  expect(await pay('cash', { quotedMinor: 1200, startedAt })).toMatchObject({
    vehicle: { state: 'parked', paidMinor: 1200 },
  });
});
