import { randomUUID } from 'node:crypto';
import { billAt, dayInZone } from '@keystand/shared';
import fc from 'fast-check';
import Papa from 'papaparse';
import { allPages, booksOf, sumOf } from '../support/books';
import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();

/** Late evenings before the clocks change. Santiago skips midnight, and Lord Howe moves by half an hour. */
const evenings = [
  { timezone: 'Europe/London', start: '2027-03-27T22:30Z' },
  { timezone: 'Europe/London', start: '2027-10-30T22:30+01:00' },
  { timezone: 'America/Santiago', start: '2027-09-04T22:30-04:00' },
  { timezone: 'America/Santiago', start: '2027-04-03T22:30-03:00' },
  { timezone: 'Australia/Lord_Howe', start: '2027-04-03T22:30+11:00' },
  { timezone: 'America/Havana', start: '2027-11-06T22:30-04:00' },
];

/** Each way that a stay can be paid for. At a `yield`, time passes and other stays and cash-ups have their turn. */
const stories = {
  async *cash(desk) {
    yield desk.cash();
  },
  async *qr(desk) {
    const code = await desk.startQr();
    yield;
    await desk.bankPays(code);
  },
  async *qrConfirmedByColleague(desk) {
    const code = await desk.startQr();
    yield;
    await desk.confirm(code);
  },
  async *qrNeverPaid(desk) {
    yield desk.startQr();
    await desk.cash();
  },
  async *lateQrAfterCash(desk) {
    const code = await desk.startQr();
    yield desk.cash();
    await desk.bankPays(code);
  },
  async *qrPaidTwice(desk) {
    const code = await desk.startQr();
    yield desk.bankPays(code);
    await desk.bankPays(code);
  },
  async *shortQrThenCash(desk) {
    yield desk.bankPays({ ...(await desk.startQr()), amountMinor: 101 });
    await desk.cash();
  },
  async *shortQrThenSkip(desk) {
    yield desk.bankPays({ ...(await desk.startQr()), amountMinor: 77 });
    await desk.skip();
  },
  async *skipThenLateQr(desk) {
    const code = await desk.startQr();
    yield desk.skip();
    await desk.bankPays(code);
  },
  async *offlineCash(desk) {
    const sync = await desk.cashOffline(0);
    yield;
    await sync();
  },
  async *offlineCashAtAnotherPrice(desk) {
    const sync = await desk.cashOffline(-33);
    yield;
    await sync();
  },
  async *cashAtTwoDesks(desk) {
    const sync = await desk.cashOffline(0);
    yield desk.cash(desk.colleague);
    await sync();
  },
};

/** One stay's steps through the API. Each also writes what it did in the ledger, which the books must match. */
function deskFor({ stand, books, ledger }, vehicle, person, colleague) {
  const owed = async () => billAt(await stand.read(vehicle), server.clock.now()).owedMinor;
  const write = (figure, amount, { id: userId }, at = server.clock.now()) =>
    ledger.push({ cashMinor: 0, qrMinor: 0, waivedMinor: 0, [figure]: amount, userId, at });
  return {
    colleague,
    startQr: () => books.startQr(vehicle, person),
    async cash(taker = person) {
      const amount = await owed();
      await dataOf(stand.payCash(vehicle, { receivedMinor: amount + 500 }, taker));
      write('cashMinor', amount, taker);
    },
    async cashOffline(error) {
      const [occurredAt, quotedMinor] = [server.clock.now(), (await owed()) + error];
      return async () => {
        const key = randomUUID();
        const send = () =>
          dataOf(
            stand
              .payCash(vehicle, { offline: true, occurredAt, quotedMinor }, person)
              .set('Idempotency-Key', key),
          );
        await send();
        await send();
        write('cashMinor', quotedMinor, person, occurredAt);
      };
    },
    async bankPays(code) {
      await books.bankPays(code);
      write('qrMinor', code.amountMinor, person);
    },
    async confirm(code) {
      await dataOf(colleague.post(`/payments/${code.id}/confirm`, { providerRef: code.reference }));
      write('qrMinor', code.amountMinor, person);
    },
    async skip() {
      write('waivedMinor', await owed(), person);
      await books.skip(await stand.read(vehicle), {}, person);
    },
  };
}

const totalsOf = (rows) => ({
  cashMinor: sumOf(rows, 'cashMinor'),
  qrMinor: sumOf(rows, 'qrMinor'),
  waivedMinor: sumOf(rows, 'waivedMinor'),
});

async function closeAndCheck({ books, ledger }, person) {
  const held = ledger.filter(({ userId, counted }) => userId === person.id && !counted);
  const cashUp = await dataOf(books.close({}, person));
  const late = held.filter(({ at }) => at < (person.lastClosedAt ?? ''));
  expect(cashUp).toMatchObject({ ...totalsOf(held), lateMinor: sumOf(late, 'cashMinor') });
  for (const line of held) line.counted = true;
  person.lastClosedAt = server.clock.now();
}

async function exportedHistory({ manager, site }, days) {
  const { text } = await manager.get('/vehicles/history/export', { siteId: site.id, ...days });
  const minor = (cell) => Number(cell.replace('.', ''));
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data.map((row) => ({
    cashMinor: minor(row.Cash),
    qrMinor: minor(row.QR),
    waivedMinor: minor(row.Waived),
    totalMinor: minor(row.Total),
    refundDueMinor: minor(row['Refund due']),
    keptTaxMinor: minor(row.Tax) - Math.round((minor(row.Tax) * minor(row.Waived)) / minor(row.Total)),
  }));
}

const night = fc.record({
  evening: fc.constantFrom(...evenings),
  currency: fc.constantFrom('GBP', 'JPY', 'KWD'),
  tariff: fc.record({ taxRatePct: fc.constantFrom(0, 8.875, 18), taxInclusive: fc.boolean() }),
  stays: fc.array(
    fc.record({
      story: fc.constantFrom(...Object.keys(stories)),
      minutesAgo: fc.integer({ min: 11, max: 2000 }),
      desk: fc.nat(1),
    }),
    { minLength: 5, maxLength: 10 },
  ),
  turns: fc.infiniteStream(fc.record({ stay: fc.nat(99), minutes: fc.nat(45), closes: fc.nat(5) })),
});

test('the report, the cash-ups and the History export agree to the minor unit', async () => {
  const seen = { lateCash: 0, refunds: 0, severalDays: 0 };
  const booksAgree = fc.asyncProperty(
    fc.noBias(night),
    async ({ evening: { timezone, start }, currency, tariff, stays, turns }) => {
      server.clock.stopAt(start);
      const stand = await createStand(server, { currency, timezone, tariff });
      const shift = { stand, books: await booksOf(server, stand), ledger: [] };
      const people = [stand.supervisor, stand.manager];
      const unfinished = await Promise.all(
        stays.map(async ({ story, minutesAgo, desk }) =>
          stories[story](
            deskFor(shift, await shift.books.due({ minutesAgo }), people[desk], people[1 - desk]),
          ),
        ),
      );
      for (const { stay, minutes, closes } of turns) {
        if (unfinished.length === 0) break;
        const index = stay % unfinished.length;
        if ((await unfinished[index].next()).done) unfinished.splice(index, 1);
        server.clock.advanceMinutes(minutes);
        if (people[closes]) await closeAndCheck(shift, people[closes]);
      }
      for (const person of people) await closeAndCheck(shift, person);

      const reportOn = (days) =>
        dataOf(stand.manager.get('/reports/summary', { siteId: stand.site.id, ...days }));
      const year = { from: '2027-01-01', to: '2027-12-31' };
      const report = await reportOn(year);
      const cashUps = await allPages(stand.manager, '/cash-ups', { siteId: stand.site.id });
      for (const rows of [[report], report.days, cashUps, await exportedHistory(stand, year)]) {
        expect(totalsOf(rows)).toEqual(totalsOf(shift.ledger));
      }

      for (const { day, ...figures } of report.days) {
        const history = await exportedHistory(stand, { from: day, to: day });
        expect(await reportOn({ from: day, to: day })).toMatchObject(figures);
        expect(figures).toEqual({
          ...totalsOf(shift.ledger.filter(({ at }) => dayInZone(at, timezone) === day)),
          stays: history.length,
          feeMinor:
            sumOf(history, 'totalMinor') - sumOf(history, 'waivedMinor') - sumOf(history, 'keptTaxMinor'),
          taxMinor: sumOf(history, 'keptTaxMinor'),
          refundDueMinor: sumOf(history, 'refundDueMinor'),
        });
      }
      seen.lateCash += sumOf(cashUps, 'lateCount');
      seen.refunds += report.refundDueMinor;
      seen.severalDays += report.days.length - 1;
    },
  );

  await fc.assert(booksAgree, { seed: 7, numRuns: Number(process.env.BOOKS_RUNS ?? 15), endOnFailure: true });
  expect(Object.values(seen)).not.toContain(0);
}, 900_000);
