import { createHash } from 'node:crypto';
import Papa from 'papaparse';
import { allPages, sumOf } from '../support/books';
import { clientFor, dataOf } from '../support/client';
import { differences } from './differences';
import { recorded, startUpgradedServer } from './release';

const answers = recorded('answers');

let server;
beforeAll(async () => {
  server = await startUpgradedServer();
});
afterAll(() => server.stop());

const download = async ({ as, path }) => (await server.signedIn(as)).get(path).expect(200);

/** Links were recorded without the server's address, which differs in each run. */
const withoutAddress = (data) => JSON.parse(JSON.stringify(data).replaceAll(server.url, ''));

/** Each table of an export under its title, with its cells under their headings. */
function tablesOf(csv) {
  const tables = csv
    .trim()
    .split(/(?:\r?\n){2,}/)
    .map((block) => {
      const lines = Papa.parse(block, { delimiter: ',' }).data;
      const [title] = lines[0].length === 1 ? lines.shift() : ['untitled'];
      const [headings, ...rows] = lines;
      const columns = headings.map((heading, index) => [heading, rows.map((row) => row[index])]);
      return [title, Object.fromEntries(columns)];
    });
  return Object.fromEntries(tables);
}

const receiptLines = (page) =>
  [...page.matchAll(/<dt[^>]*>(.*?)<\/dt>\s*<dd[^>]*>(.*?)<\/dd>/gs)].map(
    ([, label, value]) => `${label}: ${value}`,
  );

describe('after an upgrade from 0.1.0, nothing but the listed differences has changed in', () => {
  test.each(answers.records)('$name', async ({ name, as, path, answer }) => {
    differences.records[name]?.(answer);
    const person = await server.signedIn(as);
    expect(withoutAddress(await dataOf(person.get(path)))).toMatchObject(answer);
  });

  test.each(answers.lists)('$name', async ({ name, as, path, answer }) => {
    differences.lists[name]?.(answer);
    expect(await allPages(await server.signedIn(as), path)).toMatchObject(answer);
  });

  test.each(answers.exports)('the exported $name', async ({ name, answer, ...request }) => {
    const tables = tablesOf(answer);
    differences.exports[name]?.(tables);
    expect(tablesOf((await download(request)).text)).toMatchObject(tables);
  });

  test.each(answers.receipts)('the guest’s receipt for $name', async ({ name, path, answer }) => {
    differences.receipts[name]?.(answer);
    const { text } = await clientFor(server.url).get(path).set('Accept-Language', 'en-US').expect(200);
    const releasedLines = receiptLines(text).filter((line) => answer.includes(line));
    expect(releasedLines.toSorted()).toEqual(answer.toSorted());
  });

  test.each(answers.photos)('the $name', async ({ answer, ...request }) => {
    const { body } = await download(request);
    expect(createHash('sha256').update(body).digest('hex')).toBe(answer);
  });
});

test('every upgraded vehicle’s sums equal its ledger’s rows', async () => {
  const vehicles = await server.db.query('TABLE vehicles');
  expect(vehicles.length).toBeGreaterThan(60);
  for (const vehicle of vehicles) {
    const rowsOf = (table) => server.db.query(`SELECT * FROM ${table} WHERE "vehicleId" = $1`, [vehicle.id]);
    const [lines, movements] = [await rowsOf('bill_lines'), await rowsOf('payments')];
    const paidBy = {};
    for (const { kind, method, amountMinor } of movements) {
      if (kind === 'payment' && amountMinor > 0) paidBy[method] = (paidBy[method] ?? 0) + amountMinor;
    }
    const { feeMinor, taxMinor, handedOverAt } = vehicle;
    expect(lines.filter(({ kind }) => kind === 'parking')).toMatchObject(
      handedOverAt ? [{ feeMinor, taxMinor }] : [],
    );
    expect(vehicle).toEqual({
      ...vehicle,
      chargedMinor: sumOf(lines, 'feeMinor') + sumOf(lines, 'taxMinor'),
      paidMinor: sumOf(movements, 'amountMinor'),
      paidBy,
    });
  }
});

test('a closed refund flag is a refund that its closer approved, in no drawer', async () => {
  const closed = await allPages(server.manager, '/flags', { status: 'closed', kind: 'refund_due' });
  expect(closed).toHaveLength(2);
  expect(
    await server.db.query(`SELECT * FROM payments WHERE kind = 'refund' ORDER BY "paidAt" DESC`),
  ).toMatchObject(
    closed.map(({ vehicleId, amountMinor, closedBy, closedAt, closingNote }) => ({
      vehicleId,
      amountMinor: -amountMinor,
      approvedBy: closedBy,
      paidAt: closedAt,
      note: closingNote,
      takenBy: null,
      cashUpId: null,
    })),
  );
});
