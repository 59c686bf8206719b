import { dayInZone } from '@keystand/shared';
import { allPages, sumOf } from '../../support/books';
import { serverForFile } from '../../support/jest-server';
import { playNight, totalsOf } from './night';
import { checkRegister } from './register';
import { checkStatements } from './statements';

const server = serverForFile();

const [first, last = first] = (process.env.BOOKS_SEEDS ?? '1-15').split('-').map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);

const HEADINGS = {
  cash: 'Cash',
  qr: 'QR',
  card: 'Card',
  tip: 'Tip',
  fee: 'Base fee',
  tax: 'Tax',
  waived: 'Waived',
  undercharged: 'Undercharge',
  goodwill: 'Goodwill',
  rounding: 'Rounding',
  refunded: 'Refunded',
  refundDue: 'Refund due',
  unpaid: 'Unpaid',
  tenant: 'Billed to tenant',
};
const IN_BOTH = Object.keys(HEADINGS);
/** The export lists a stay's payments under the day of its handover, and the report under the day that each was made. */
const IN_BOTH_BY_DAY = IN_BOTH.filter((name) => !['cash', 'qr', 'card', 'tip'].includes(name));

async function exportedBy(books, days = {}) {
  // An extra that the night did not use has no column.
  const columns = Object.entries({ ...HEADINGS, total: 'Total', price: 'Tariff price' });
  return (await books.exported(days)).map((row) => ({
    token: row.Token,
    day: row['Handed over'].slice(0, 10),
    ...Object.fromEntries(
      columns.map(([name, heading]) => [`${name}Minor`, Number((row[heading] ?? '0').replace('.', ''))]),
    ),
  }));
}

const netOf = ({ cashMinor, qrMinor, cardMinor, tipMinor, refundedMinor }) =>
  cashMinor + qrMinor + cardMinor + tipMinor - refundedMinor;

async function checkStay({ stand, money }, { vehicle, purse, account, charge, owed, share }, row) {
  const tenantMinor = share.feeMinor + share.taxMinor;
  expect(netOf(row) + money.heldIn(purse)).toBe(0);
  expect(await stand.read(vehicle)).toMatchObject({
    chargedMinor: charge(),
    paidMinor: 0 - money.heldIn(purse) - account.tips,
  });
  expect(row).toMatchObject({
    tenantMinor,
    priceMinor: account.price + tenantMinor,
    totalMinor: charge() + tenantMinor,
    tipMinor: account.tips,
    waivedMinor: account.waived,
    underchargedMinor: account.undercharged,
    roundingMinor: account.rounding - account.goodwill + row.goodwillMinor,
    refundDueMinor: Math.max(0, -owed()),
    unpaidMinor: Math.max(0, owed()),
  });
  // Each of a stay's lines, of which four at most are taxed, rounds its tax by up to a half.
  const { taxRatePct } = stand.tariff;
  const exactTax = ((row.totalMinor - row.roundingMinor) * taxRatePct) / (100 + taxRatePct);
  expect(Math.abs(row.taxMinor - exactTax)).toBeLessThanOrEqual(row.totalMinor === 0 ? 0 : 2);
}

async function checkDays({ stand, books, diary, passes }, report) {
  const everyRow = [...passes.sales];
  for (const { day, ...figures } of report.days) {
    const rows = await exportedBy(books, { from: day, to: day });
    expect(await books.report({ from: day, to: day })).toMatchObject(figures);
    expect(figures).toMatchObject(
      totalsOf(diary.filter(({ at }) => dayInZone(at, stand.site.timezone) === day)),
    );
    const sales = passes.sales.filter((sale) => sale.day === day);
    expect(figures).toMatchObject(totalsOf([...rows, ...sales], [...IN_BOTH_BY_DAY, 'pass']));
    expect(rows.filter((row) => row.day === day)).toHaveLength(figures.stays);
    everyRow.push(...rows);
  }
  for (const rows of [report.days, everyRow]) expect(report).toMatchObject(totalsOf(rows, IN_BOTH));
}

test.each(seeds)('seed %i: the books agree with the real money, and with each other', async (seed) => {
  const night = await playNight(server, seed);
  const { stand, books, money, diary, stays, cashUps } = night;
  const [report, rows] = [await books.report(), await exportedBy(books)];

  const kept = money.heldIn('safe') + money.heldIn('card account') + money.heldIn('bank');
  expect(report.paidOutMinor).toBe(money.heldIn('shop'));
  expect(netOf(report) - report.paidOutMinor).toBe(kept);
  expect(
    report.feeMinor + report.taxMinor + report.tipMinor + report.refundDueMinor - report.unpaidMinor,
  ).toBe(kept + money.heldIn('shop') + report.tenantMinor);
  const drawers = totalsOf(cashUps, ['cash', 'cashTip', 'cashRefund', 'paidOut']);
  expect(drawers.cashMinor + drawers.cashTipMinor - drawers.cashRefundMinor - drawers.paidOutMinor).toBe(
    money.heldIn('safe'),
  );

  const entries = [];
  for (const { id } of cashUps) entries.push(...(await allPages(stand.manager, `/cash-ups/${id}/entries`)));
  for (const [method, place] of Object.entries({ cash: 'safe', card: 'card account', qr: 'bank' })) {
    const listed = entries.filter((entry) => entry.method === method);
    expect(sumOf(listed, 'amountMinor') + sumOf(listed, 'tipMinor')).toBe(money.heldIn(place));
  }
  for (const stay of stays)
    await checkStay(
      night,
      stay,
      rows.find(({ token }) => token === stay.vehicle.token),
    );

  expect(await allPages(stand.manager, '/cash-ups', { siteId: stand.site.id })).toEqual(cashUps.toReversed());
  for (const counted of [diary, cashUps]) expect(report).toMatchObject(totalsOf(counted));
  expect(report).toMatchObject(totalsOf([...rows, ...night.passes.sales], IN_BOTH));
  await checkDays(night, report);
  await checkRegister(night, report);
  await checkStatements(night, report);
});
