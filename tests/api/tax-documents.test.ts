import { randomUUID } from 'node:crypto';
import { NO_TAX_DETAILS, stayReference } from '@keystand/shared';
import { issueDocuments } from '../../apps/api/src/modules/ledger/documents.repository';
import { purgeOldHistory } from '../../apps/api/src/modules/retention/retention.service';
import { booksOf, sumOf } from '../support/books';
import { clientFor, dataOf } from '../support/client';
import { sheetsOf } from '../support/exports';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { company, expectConsecutive, gstDetails, registerOf, reportFiguresOf } from '../support/tax';

const server = serverForFile();
let stand, books;

// A stay that is due owes 1100 and 198 of tax.
beforeEach(async () => {
  server.clock.stopAt('2027-03-31T23:00+05:30');
  stand = await createStand(server, { tariff: { taxRatePct: 18 } });
  books = await booksOf(server, stand);
  await books.setUp(gstDetails);
});

const pay = async (fields = {}) => dataOf(stand.payCash(await books.due(), fields));
const nameBuyer = ({ id }, buyer = company) => stand.supervisor.put(`/vehicles/${id}/buyer`, buyer);
const documentsOf = async (vehicle) =>
  (await stand.read(vehicle)).documents.map(
    ({ number, lines }) => `${number} ${sumOf(lines, 'feeMinor')} ${sumOf(lines, 'taxMinor')}`,
  );
const guestPage = async ({ ticketSecret }) =>
  (await clientFor(server.url).get(`/t/${ticketSecret}`)).text.replace(/(\s|<[^>]*>)+/g, ' ');

test('a site’s details are tidied and checked, and a change leaves the others alone', async () => {
  expect(await books.setUp({ country: ' es ', legalName: '' })).toMatchObject({
    ...gstDetails,
    country: 'ES',
    legalName: null,
  });
  const twice = [gstDetails.taxParts[0], gstDetails.taxParts[0]];
  const { body } = await stand.manager.patch(`/sites/${stand.site.id}`, {
    country: 'UK',
    financialYearStart: 13,
    taxParts: twice,
  });
  expect(Object.keys(body.errors)).toEqual(['country', 'taxParts', 'financialYearStart']);
});

test('a receipt keeps its seller and parts, whatever the site or the stay does later', async () => {
  const payment = await pay();
  const { receiptNumber, documents } = await stand.read(payment.vehicle);
  expect(receiptNumber).toBe('R1/2627/00001');
  expect(documents).toMatchObject([
    {
      seller: { name: gstDetails.legalName, address: gstDetails.address, taxId: gstDetails.taxId },
      taxes: [
        {
          ratePct: 18,
          feeMinor: 1100,
          parts: gstDetails.taxParts.map((part) => ({ ...part, taxMinor: 99 })),
        },
      ],
    },
  ]);

  await books.setUp({ legalName: 'Quay Ltd', taxParts: [{ name: 'VAT', ratePct: 18 }] });
  await dataOf(books.refund(payment, { amountMinor: 400 }));
  const [receipt, note] = (await stand.read(payment.vehicle)).documents;
  expect(receipt).toEqual(documents[0]);
  expect(note).toMatchObject({
    seller: receipt.seller,
    original: { number: receiptNumber },
    refundedMinor: 400,
  });
  const page = await guestPage(payment.vehicle);
  expect(page).toMatch(
    /GSTIN 29AAACH1234F1Z5 Tax invoice Number R1\/2627\/00001 .* Total ₹12.98 .* SAC 996743/,
  );
  expect(page).toContain('Taxable value ₹3.39 CGST (9%) ₹0.30 SGST (9%) ₹0.31 Total credited ₹4.00');
  expect(page).not.toMatch(/Quay|VAT/);
  await expect(server.db.query(`UPDATE tax_documents SET buyer = '{}'`)).rejects.toThrow('never edited');
});

test('each site has its own series, and a repeat or a refusal takes no number', async () => {
  const { site, service } = await stand.addSite('Annex');
  await dataOf(stand.manager.patch(`/users/${stand.supervisor.id}`, { siteIds: [stand.site.id, site.id] }));
  await dataOf(stand.manager.patch(`/users/${stand.driver.id}`, { siteIds: [stand.site.id, site.id] }));
  const stays = [
    await books.due(),
    await books.due({ siteId: site.id, serviceId: service.id }),
    await books.due(),
  ];
  for (const stay of stays) {
    await stand.payCash(stay, { receivedMinor: 1 }).expect(400);
    const id = randomUUID();
    await Promise.all([stand.payCash(stay, { id }), stand.payCash(stay, { id }), books.card(stay)]);
  }
  expect(await Promise.all(stays.map(documentsOf))).toEqual([
    ['R1/2627/00001 1100 198'],
    ['R2/2627/00001 1100 198'],
    ['R1/2627/00002 1100 198'],
  ]);
});

test('claims and moves go on while a series is locked', async () => {
  await pay();
  await server.db.transaction(async (lockHolder) => {
    await lockHolder.query('LOCK tax_series, tax_documents');
    expect(await books.due()).toMatchObject({ state: 'release_requested' });
  });
});

const RECEIPT = 'R1/2627/00001 1100 198';
const cash = (stay, fields = {}) => dataOf(stand.payCash(stay, { receivedMinor: 2000, ...fields }));
const card = (stay, amountMinor) => dataOf(books.card(stay, { amountMinor }));
const refund = (payment, amountMinor) => dataOf(books.refund(payment, { amountMinor }));
async function roundedCash(stay) {
  await books.setUp({ cashRoundingMinor: 250 });
  return cash(stay);
}

test.each([
  ['a skip', (stay) => books.skip(stay), []],
  ['a part-paid skip', async (stay) => books.skip((await card(stay, 590)).vehicle), ['R1/2627/00001 500 90']],
  ['an undercharge', (stay) => cash(stay, { quotedMinor: 590, offline: true }), ['R1/2627/00001 500 90']],
  ['rounded cash', roundedCash, ['R1/2627/00001 1052 198']],
  [
    'rounded cash that was really a card',
    async (stay) => dataOf(books.changeMethod(await roundedCash(stay), { method: 'card' })),
    ['R1/2627/00001 1052 198', 'D1/2627/00001 48 0'],
  ],
  ['a whole refund', async (stay) => refund(await cash(stay), 1298), [RECEIPT, 'C1/2627/00001 -1100 -198']],
  [
    'a refund whose method is corrected',
    async (stay) => dataOf(books.changeMethod(await refund(await cash(stay), 118), { method: 'card' })),
    [RECEIPT, 'C1/2627/00001 -100 -18'],
  ],
  [
    'paying back an overpayment',
    async (stay) => refund((await cash(stay)) && (await cash(stay)), 1298),
    [RECEIPT, 'V1/2627/00001 0 0'],
  ],
  ['paying back a credit', async (stay) => refund(await card(stay, 500), 500), ['V1/2627/00001 0 0']],
  [
    'a bank’s correction',
    async (stay) => {
      const code = await books.startQr(stay);
      await dataOf(books.confirm(code, 'UTR-1'));
      await books.bankPays(code, { providerRef: 'UTR-1', amountMinor: 1000 });
    },
    [RECEIPT],
  ],
])('the documents of %s', async (_name, settle, expected) => {
  const stay = await books.due();
  await settle(stay);
  expect(await documentsOf(stay)).toEqual(expected);
  expect(await books.report()).toMatchObject(reportFiguresOf(await registerOf(stand.manager)));
});

test('a free stay takes no number, and shows its reference', async () => {
  const stay = await dataOf(stand.move(await books.due({ minutesAgo: 1 }), 'handed_over'));
  expect(await stand.read(stay)).toMatchObject({ receiptNumber: null, documents: [] });
  expect(await guestPage(stay)).toContain(stayReference(stay.id));
});

test('cash taken offline before the year’s end is numbered in that year, however late it arrives', async () => {
  const late = await books.due();
  const occurredAt = server.clock.now();
  await pay();
  server.clock.advanceMinutes(120);
  await pay();
  await cash(late, { offline: true, occurredAt, quotedMinor: 1298 });

  expect(await guestPage(late)).toContain('R1/2627/00002 Date Mar 31, 2027 Issued Apr 1, 2027');
  for (const [day, Series] of [
    ['2027-03-31', [{ First: 'R1/2627/00001', Last: 'R1/2627/00002', Documents: '2' }]],
    ['2027-04-01', [{ First: 'R1/2728/00001', Last: 'R1/2728/00001', Documents: '1' }]],
  ]) {
    const register = await registerOf(stand.manager, { from: day, to: day });
    expect(register).toMatchObject({ Series });
    expect(await books.report({ from: day, to: day })).toMatchObject(reportFiguresOf(register));
  }
});

describe('a company on the receipt', () => {
  test('replaces what is left of it once, and later notes name the company', async () => {
    const payment = await pay();
    const { vehicle } = payment;
    await refund(payment, 118);
    await Promise.all([
      dataOf(nameBuyer(vehicle)),
      dataOf(nameBuyer(vehicle, { ...company, taxId: '29 aabfa 5678k1z2' })),
    ]);
    await refund(payment, 236);

    expect(await documentsOf(vehicle)).toEqual([
      RECEIPT,
      'C1/2627/00001 -100 -18',
      'C1/2627/00002 -1000 -180',
      'R1/2627/00002 1000 180',
      'C1/2627/00003 -200 -36',
    ]);
    const { documents, receiptNumber } = await stand.read(vehicle);
    expect(documents.map(({ buyer }) => buyer)).toEqual([null, null, null, company, company]);
    expect(documents.at(-1).original.number).toBe(receiptNumber);
    expect(await guestPage(vehicle)).toMatch(
      /Replaces R1\/2627\/00001 .* Billed to Aster Analytics LLP GSTIN 29AABFA5678K1Z2/,
    );
    expect(await books.report()).toMatchObject(reportFiguresOf(await registerOf(stand.manager)));
    expect(await books.exported()).toMatchObject([{ Receipt: 'R1/2627/00002' }]);
  });

  test('is refused with a mistyped GSTIN, no address or nothing charged', async () => {
    const payment = await pay();
    const errorsFor = async (changes) =>
      (await nameBuyer(payment.vehicle, { ...company, ...changes })).body.errors;
    expect(await errorsFor({ taxId: '29AABFA5678K1Z' })).toEqual({
      taxId: expect.stringContaining('15 characters'),
    });
    expect(await errorsFor({ address: ' ' })).toEqual({ address: 'Required' });
    await refund(payment, 1298);
    for (const stay of [payment.vehicle, await books.due()])
      expect((await nameBuyer(stay)).body.code).toBe('illegal_move');
  });
});

test('History finds a stay by any of its numbers, however it is typed', async () => {
  await pay();
  const payment = await pay();
  await refund(payment, 118);
  const found = async (receipt, more = {}) =>
    (await dataOf(stand.supervisor.get('/vehicles/history', { siteId: stand.site.id, receipt, ...more })))
      .items;
  for (const typed of ['R1/2627/00002', ' r1 / 2627 / 2', 'c1/2627/1'])
    expect(await found(typed)).toMatchObject([{ id: payment.vehicleId }]);
  expect(await found('R1/2627/2', { plate: 'KA01' })).toHaveLength(1);
  expect(await found('R1/2627/3')).toEqual([]);
});

test('invoices issued together, at several rates, are totalled by rate and part in both formats', async () => {
  const at = server.clock.now();
  const lines = [
    { kind: 'parking', ratePct: 18, feeMinor: 1000, taxMinor: 180 },
    { kind: 'parking', ratePct: 5, feeMinor: 100, taxMinor: 5 },
    { kind: 'rounding', ratePct: null, feeMinor: 15, taxMinor: 0 },
  ];
  const buyer = { ...company, name: '=SUM(A1)', taxId: '007' };
  const supplies = Array.from({ length: 600 }, () => ({
    subjectId: randomUUID(),
    at,
    lines,
    buyer,
    onAccount: true,
  }));
  const issued = await issueDocuments(server.db.manager, stand.site.id, supplies, at);
  expectConsecutive(issued.map(({ number }) => number));

  const { entries } = await registerOf(stand.manager);
  expect(entries).toHaveLength(1200);
  expect(entries.slice(0, 2)).toMatchObject([
    {
      Number: 'S1/2627/00001',
      Date: '2027-03-31 23:00',
      'Billed to': "'=SUM(A1)",
      CGST: '0.90',
      Rounding: '0.15',
      Total: '11.95',
    },
    { Number: 'S1/2627/00001', CGST: '0.03', SGST: '0.02', Rounding: '0.00', Total: '1.05' },
  ]);
  const query = { from: '2027-03-31', to: '2027-03-31', format: 'xlsx' };
  const rows = sheetsOf((await stand.manager.get('/reports/tax-register', query).responseType('blob')).body)[
    'Tax register'
  ];
  expect(rows[1]).toEqual(expect.arrayContaining(['=SUM(A1)', '007', 11.95]));
  expect(rows.slice(1201).filter((row) => typeof row.at(-1) === 'number')).toEqual([
    [5, 600, 30],
    [18, 6000, 1080],
    ['CGST', 2.5, 600, 18],
    ['CGST', 9, 6000, 540],
    ['SGST', 2.5, 600, 12],
    ['SGST', 9, 6000, 540],
    [6600, 1110, 90, 7800, 0],
    ['S1/2627/00001', 'S1/2627/00600', 600],
  ]);
});

test('documents outlive their stay by eight years, and name only the buyer', async () => {
  const { vehicle } = await cash(await books.due({ visitorPhone: '98450 12345' }));
  await dataOf(nameBuyer(vehicle));
  const keptAt = async (moment) => {
    server.clock.stopAt(moment);
    await purgeOldHistory(server.context);
    expect(await server.db.query('SELECT FROM vehicles WHERE id = $1', [vehicle.id])).toEqual([]);
    return server.db.query('SELECT * FROM tax_documents WHERE "subjectId" = $1', [vehicle.id]);
  };
  const kept = await keptAt('2037-03-30T12:00Z');
  expect(kept).toHaveLength(3);
  expect(JSON.stringify(kept)).toContain(company.name);
  expect(JSON.stringify(kept)).not.toMatch(/Ann Lee|KA 01|98450 12345/);
  expect(await keptAt('2037-04-02T12:00Z')).toEqual([]);
});

test('a report says whether one of its sites has tax details, or has had them', async () => {
  const { site: plain } = await stand.addSite('Annexe');
  const has = async (site) => {
    const query = { siteId: site?.id, from: '2027-03-01', to: '2027-03-31' };
    return (await dataOf(stand.manager.get('/reports/summary', query))).hasTaxDetails;
  };
  const answers = () => Promise.all([stand.site, plain, undefined].map(has));
  await dataOf(stand.manager.patch(`/sites/${plain.id}`, { country: 'IN' }));
  expect(await answers()).toEqual([true, false, true]);

  await dataOf(stand.manager.patch(`/sites/${stand.site.id}`, NO_TAX_DETAILS));
  await dataOf(stand.manager.patch(`/sites/${stand.site.id}`, { name: 'Tower One' }));
  expect(await answers()).toEqual([true, false, true]);
});
