import { buffer } from 'node:stream/consumers';
import Papa from 'papaparse';
import { cells, tableFile } from '../../apps/api/src/shared/exports';
import { xlsxChunks } from '../../apps/api/src/shared/exports/xlsx';
import { refusalOf } from '../support/client';
import { sheetsOf } from '../support/exports';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
const DAY = '2027-07-01';

describe('a table', () => {
  const row = [
    '007',
    '=1+1 <b> & "_x0041_" ñ\uffff',
    0,
    null,
    cells.money(-123_456, 'INR'),
    cells.money(1210, 'JPY'),
    cells.money(1210, 'KWD'),
    cells.day(DAY),
    cells.moment(`${DAY} 18:00`),
    cells.duration(97_200),
  ];
  const fileOf = (format) => buffer(tableFile({ title: 'Tax: 2027/28', batches: [[row], []] }, format));

  test('as a workbook has text, numbers and dates, each shown as it should be', async () => {
    const file = await fileOf('xlsx');
    expect(sheetsOf(file)).toEqual({
      'Tax  2027 28': [['007', row[1], 0, undefined, -1234.56, 1210, 1.21, 46_569, 46_569.75, 1.125]],
    });
    expect(sheetsOf(file, { shown: true })['Tax  2027 28'][0].slice(4)).toEqual([
      '-1,234.56',
      '1,210',
      '1.210',
      DAY,
      `${DAY} 18:00`,
      '27:00:00',
    ]);
  });

  test('as CSV has plain values, and no formula', async () => {
    expect(Papa.parse(String(await fileOf('csv'))).data[0]).toEqual([
      '007',
      `'${row[1]}`,
      ...['0', '', '-1234.56', '1210', '1.210', DAY, `${DAY} 18:00`, '27:00:00'],
    ]);
  });

  test('that outgrows a sheet goes on in the next, under its headings', async () => {
    const headings = ['Token', 'Minutes'];
    const [a, b, c] = ['A', 'B', 'C'].map((token, index) => [token, index]);
    const table = {
      title: 'History',
      batches: [
        [headings.map(cells.heading), a],
        [b, c],
      ],
    };
    expect(sheetsOf(await buffer(xlsxChunks(table, 3)))).toEqual({
      History: [headings, a, b],
      'History (2)': [headings, c],
    });
  });

  test.each(['csv', 'xlsx'])('with no end is sent as %s while it is read', async (format) => {
    let read = 0;
    function* batches() {
      for (;;) yield Array.from({ length: 500 }, () => [`Row ${read++}`, read]);
    }
    let sent = 0;
    for await (const chunk of tableFile({ title: 'History', batches: batches() }, format)) {
      if ((sent += chunk.length) > 50_000) break;
    }
    expect(read).toBeLessThan(10_000);
  });
});

test('History and the report come as workbooks, in the reader’s language', async () => {
  server.clock.stopAt(`${DAY}T12:30:00Z`);
  const stand = await createStand(server);
  await stand.vehicleIn('handed_over', { token: '007', minutesAgo: 130 });
  const query = { siteId: stand.site.id, from: DAY, to: DAY, format: 'xlsx' };
  const workbook = async (path) =>
    sheetsOf((await stand.manager.get(path, query).set('Accept-Language', 'es').responseType('blob')).body);

  const [headings, stay] = (await workbook('/vehicles/history/export')).Historial;
  expect(Object.fromEntries(headings.map((heading, index) => [heading, stay[index]]))).toMatchObject({
    Ficha: '007',
    Entregado: 46_569.75,
    Minutos: 130,
    Total: 12.1,
  });
  expect((await workbook('/reports/export'))['Informe de valet']).toContainEqual([
    46_569, 12.1, 12.1, 0, 1.1, 0, 1,
  ]);
  expect(await refusalOf(stand.manager.get('/reports/export', { ...query, format: 'pdf' }))).toBe(
    '400 invalid',
  );
});
