import { createHash } from 'node:crypto';
import Papa from 'papaparse';
import { allPages } from '../support/books';
import { clientFor, dataOf } from '../support/client';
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

describe('after an upgrade from 0.1.0, nothing has changed in', () => {
  test.each(answers.records)('$name', async ({ as, path, answer }) => {
    const person = await server.signedIn(as);
    expect(withoutAddress(await dataOf(person.get(path)))).toMatchObject(answer);
  });

  test.each(answers.lists)('$name', async ({ as, path, answer }) => {
    expect(await allPages(await server.signedIn(as), path)).toMatchObject(answer);
  });

  test.each(answers.exports)('the exported $name', async ({ answer, ...request }) => {
    expect(tablesOf((await download(request)).text)).toMatchObject(tablesOf(answer));
  });

  test.each(answers.receipts)('the guest’s receipt for $name', async ({ path, answer }) => {
    const { text } = await clientFor(server.url).get(path).set('Accept-Language', 'en-US').expect(200);
    const releasedLines = receiptLines(text).filter((line) => answer.includes(line));
    expect(releasedLines.toSorted()).toEqual(answer.toSorted());
  });

  test.each(answers.photos)('the $name', async ({ answer, ...request }) => {
    const { body } = await download(request);
    expect(createHash('sha256').update(body).digest('hex')).toBe(answer);
  });
});
