import { booksOf } from '../support/books';
import { clientFor, dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { flagsOn, startQr } from '../support/payments';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand, books, vehicle;

beforeEach(async () => {
  stand = await createStand(server);
  books = await booksOf(server, stand);
  vehicle = await books.due();
});

const takings = async () => {
  const { qrMinor, refundDueMinor, unpaidMinor } = await books.report();
  return { qrMinor, refundDueMinor, unpaidMinor };
};
const countedOnce = { qrMinor: 1210, refundDueMinor: 0, unpaidMinor: 0 };

describe('a transfer is counted once', () => {
  test.each(['utr 4471', 'UTR4417'])('when code A was paid and “%s” was typed on code B', async (typed) => {
    const codeA = await books.startQr(vehicle);
    await dataOf(stand.supervisor.post(`/payments/${codeA.id}/cancel`));
    await dataOf(books.confirm(await books.startQr(vehicle), typed));
    for (const providerRef of ['UTR4471', 'utr 4471']) await books.bankPays(codeA, { providerRef });
    expect(await takings()).toEqual(countedOnce);
    expect(await books.openFlags()).toEqual([]);
  });

  test('when the bank reports 1000, and the desk types the reference of the other 210', async () => {
    const code = await books.startQr(vehicle);
    await books.bankPays(code, { amountMinor: 1000 });
    expect(await dataOf(books.confirm(code, 'UTR 2'))).toMatchObject({
      status: 'paid',
      amountMinor: 210,
      vehicle: { state: 'handed_over', paidMinor: 1210 },
    });
    await books.bankPays(code, { amountMinor: 210, providerRef: 'UTR2' });
    expect(await takings()).toEqual(countedOnce);
  });

  test('when the desk and the bank report it at the same moment', async () => {
    const code = await books.startQr(vehicle);
    await Promise.all([
      books.bankPays(code, { providerRef: 'UTR1' }),
      dataOf(books.confirm(await books.startQr(vehicle), 'UTR1')),
    ]);
    expect(await takings()).toEqual(countedOnce);
  });

  test('when its reference is typed for several cars, even at once', async () => {
    const codes = [];
    for (let count = 0; count < 12; count++) codes.push(await books.startQr(await books.due()));
    const replies = await Promise.all(
      codes.map((code, index) => books.confirm(code, index % 2 ? 'UTR 9' : 'utr9')),
    );
    expect(replies.flatMap(({ body }) => body.message ?? [])).toEqual(
      Array(11).fill('That bank reference was already used for another car'),
    );
    expect(await takings()).toEqual(countedOnce);
  });

  test('when the bank says that a typed reference paid another car', async () => {
    await dataOf(books.confirm(await books.startQr(vehicle), 'UTR 9'));
    const other = await books.due();
    await books.bankPays(await books.startQr(other), { providerRef: 'UTR9' });
    expect([await stand.read(vehicle), await stand.read(other)]).toMatchObject([
      { paidMinor: 0 },
      { paidMinor: 1210 },
    ]);
    expect(await takings()).toEqual({ ...countedOnce, unpaidMinor: 1210 });
  });

  test('in each organisation', async () => {
    await dataOf(books.confirm(await books.startQr(vehicle), 'UTR 9'));
    books = await booksOf(server, await createStand(server));
    await dataOf(books.confirm(await books.startQr(await books.due()), 'UTR 9'));
    expect(await takings()).toEqual(countedOnce);
  });
});

describe('two equal parts, one typed and one reported, count as two', () => {
  const half = () => dataOf(startQr(stand, vehicle, { amountMinor: 605 }));

  test('when both codes were shown at once', async () => {
    const [first, second] = [await half(), await half()];
    await dataOf(books.confirm(first, 'UTR 1'));
    await books.bankPays(second);
    expect(await takings()).toEqual(countedOnce);
    expect(await stand.read(vehicle)).toMatchObject({ state: 'handed_over' });
  });

  test('when the desk gave up on the second and took cash', async () => {
    await dataOf(books.confirm(await half(), 'UTR 1'));
    server.clock.advanceMinutes(1);
    const second = await half();
    await dataOf(stand.payCash(vehicle));
    await books.bankPays(second);
    expect(await takings()).toEqual({ ...countedOnce, refundDueMinor: 605 });
  });
});

test('a code’s tip is counted once when the code is confirmed in parts', async () => {
  const code = await dataOf(startQr(stand, vehicle, { tipMinor: 100 }));
  await dataOf(books.confirm(code, 'UTR 1', { amountMinor: 600 }));
  await dataOf(books.confirm(code, 'UTR 2'));
  expect(await books.report()).toMatchObject({ qrMinor: 1210, tipMinor: 100 });
});

test('a reference with no letter or digit is refused', async () => {
  const { status, body } = await books.confirm(await books.startQr(vehicle), ' - ');
  expect([status, body.message]).toEqual([400, 'Enter the letters or digits of the bank’s reference']);
});

describe('after a confirmation by hand', () => {
  let code;
  beforeEach(async () => {
    code = await books.startQr(vehicle);
    await dataOf(books.confirm(code, 'UTR 1'));
  });

  test.each(['UTR1', 'UTR7'])(
    'the bank’s 121 under %s leaves 121 in takings and the rest unpaid',
    async (providerRef) => {
      await books.bankPays(code, { amountMinor: 121, providerRef });
      expect(await takings()).toEqual({ qrMinor: 121, refundDueMinor: 0, unpaidMinor: 1089 });
      expect(await books.openFlags()).toContain('unpaid 1089');
      expect(await dataOf(books.close())).toMatchObject({ qrMinor: 121, qrCount: 1 });
    },
  );

  test('a failure leaves nothing in takings, and the guest can then pay', async () => {
    for (let tries = 0; tries < 2; tries++) await books.bankFails(code);
    expect(await takings()).toEqual({ qrMinor: 0, refundDueMinor: 0, unpaidMinor: 1210 });
    expect(await stand.read(vehicle)).toMatchObject({ paidMinor: 0, payments: [{ status: 'failed' }] });
    expect(await books.openFlags()).toEqual(['unpaid 1210']);

    server.clock.advanceMinutes(600);
    await dataOf(stand.payCash(vehicle, { onlyIfOwed: true }));
    expect(await books.report()).toMatchObject({ cashMinor: 1210, unpaidMinor: 0, refundDueMinor: 0 });
    expect(await stand.read(vehicle)).toMatchObject({ settlement: 'cash' });
    expect(await books.openFlags()).toEqual([]);
  });

  test('a second try that also fails leaves nothing in takings, until the bank reports one as paid', async () => {
    await books.bankFails(code);
    await dataOf(books.confirm(code, 'UTR 2'));
    await books.bankFails(code);
    expect(await takings()).toEqual({ qrMinor: 0, refundDueMinor: 0, unpaidMinor: 1210 });
    await books.bankPays(code, { providerRef: 'UTR 2' });
    expect(await takings()).toEqual(countedOnce);
  });

  test('a failure after a whole refund is a debt, which rounded cash can pay', async () => {
    await books.setUp({ cashRoundingMinor: 50 });
    await dataOf(books.refund(code, { amountMinor: 1210 }));
    await books.bankFails(code);
    expect(await dataOf(stand.payCash(vehicle))).toMatchObject({ amountMinor: 1200 });
    expect(await books.report()).toMatchObject({ feeMinor: 0, taxMinor: 0, unpaidMinor: 10 });
  });

  test('a cash-up that counted it never changes, and the next has the correction', async () => {
    const closed = await dataOf(books.close());
    await books.bankPays(code, { amountMinor: 121 });
    expect(await dataOf(stand.manager.get(`/cash-ups/${closed.id}`))).toEqual(closed);
    expect(await dataOf(books.close())).toMatchObject({ qrMinor: -1089, differenceMinor: 0 });
  });
});

test('a code of a cancelled release is confirmed at its own amount, as a credit', async () => {
  const code = await books.startQr(vehicle);
  const parked = await dataOf(stand.move(vehicle, 'parked'));
  server.clock.advanceMinutes(60);
  await dataOf(stand.move(parked, 'release_requested'));
  expect(await dataOf(books.confirm(code, 'UTR 1'))).toMatchObject({
    amountMinor: 1210,
    vehicle: { state: 'release_requested' },
  });
  expect(await books.startQr(vehicle)).toMatchObject({ amountMinor: 330 });
});

test('a code paid over an hour late settles its amount, and is flagged where the fee has risen', async () => {
  const code = await books.startQr(vehicle);
  server.clock.advanceMinutes(76);
  await books.bankPays(code);
  expect(await stand.read(vehicle)).toMatchObject({ state: 'handed_over', totalMinor: 1210 });
  expect(await flagsOn(stand, vehicle)).toEqual(['late_qr 1210 for 1540']);
});

test('the guest’s page shows a held QR’s amount while the hour turns, until it is put away', async () => {
  vehicle = await books.due({ minutesAgo: 175 });
  const shown = async () =>
    (await clientFor(server.url).get(`/t/${vehicle.ticketSecret}`)).text.match(/"amount">₹([\d.]+)/)[1];
  const code = await books.startQr(vehicle);
  server.clock.advanceMinutes(10);
  expect(await shown()).toBe('12.10');
  expect(await dataOf(stand.driver.get(`/vehicles/${vehicle.id}`))).toMatchObject({
    feeHeldAt: code.startedAt,
    payments: [],
  });
  await dataOf(stand.supervisor.post(`/payments/${code.id}/cancel`));
  expect(await shown()).toBe('15.40');
});

test('a correction puts a live QR away if it changes the price, and not otherwise', async () => {
  await books.startQr(vehicle);
  async function statusAfter(changes) {
    const { version: expectedVersion } = await stand.read(vehicle);
    await dataOf(stand.supervisor.patch(`/vehicles/${vehicle.id}/details`, { ...changes, expectedVersion }));
    return (await stand.read(vehicle)).payments[0].status;
  }
  const employee = { employeeCode: 'E1', name: 'Eve Rao', company: 'Acme' };
  expect(await statusAfter({ plate: 'KA 01 9999' })).toBe('pending');
  expect(await statusAfter({ customerType: 'employee', employee })).toBe('expired');
});

test('a payment cannot take the id of a code, and a vehicle’s id as a payment’s does that car no harm', async () => {
  const { id } = await books.startQr(vehicle);
  expect(await refusalOf(stand.payCash(vehicle, { id }))).toBe('409 key_reused');
  const neighbour = await createStand(server);
  const free = await neighbour.vehicleIn('release_requested');
  await dataOf(stand.payCash(vehicle, { id: free.id }));
  expect(await dataOf(neighbour.move(free, 'handed_over'))).toMatchObject({ settlement: 'free' });
});
