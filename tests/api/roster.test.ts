import { rosterBatches, rosterLimits } from '@keystand/shared';
import { strToU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/universal';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { workbookOf } from '../support/workbooks';

const server = serverForFile();
let stand;

const workbook = async (data) => Buffer.from(await (await writeWorkbook(data).toBlob()).arrayBuffer());
const upload = (file, chosen = {}) =>
  stand.manager.post('/employees/import/preview').field(chosen).attach('file', Buffer.from(file), 'roster');
const preview = (file, chosen = {}) => dataOf(upload(file, chosen));

async function importRoster(file, chosen = {}) {
  const { changes, counts } = await preview(file, chosen);
  for (const batch of rosterBatches(changes)) await dataOf(stand.manager.post('/employees/import', batch));
  return counts;
}

const list = () => dataOf(stand.manager.get('/employees'));
const stored = async () => (await list()).items.map((row) => [row.employeeCode, row.name, row.company]);

beforeEach(async () => {
  stand = await createStand(server);
});

test('a roster of thousands is compared with every employee, and reaches a phone whole', async () => {
  const codes = Array.from({ length: 2001 }, (_, index) => `E${index}`);
  const file = ['Id,Name', ...codes.map((code) => `${code},Ann`)].join('\n');
  expect(await importRoster(file)).toMatchObject({ added: 2001 });
  expect((await preview(file)).counts).toMatchObject({ added: 0, updated: 0, unchanged: 2001 });
  const { entries } = await dataOf(stand.supervisor.get('/employees/directory'));
  expect(entries.map(([, code]) => code).sort()).toEqual(codes.sort());
});

describe('files as people save them', () => {
  const people = [
    ['007', 'José Núñez', 'Acme, Inc.'],
    ['1200', 'Zoë Li', 'Globex'],
  ];

  test.each([
    ['commas', 'Employee ID,Name,Company\n007,José Núñez,"Acme, Inc."\n1200,Zoë Li,Globex\n'],
    [
      'semicolons and a byte-order mark',
      '\uFEFFEMP NO;NAME;TENANT\r\n007;José Núñez;Acme, Inc.\r\n1200;Zoë Li;Globex',
    ],
    [
      'tabs and old Mac line ends',
      'staff_id\tfull_name\temployer\r007\tJosé Núñez\tAcme, Inc.\r1200\tZoë Li\tGlobex',
    ],
    [
      'a title, empty rows and repeated headings',
      'Staff, Tower A, January\n\n;;\nEmployee #;Name;Company\n 007 ;José  Núñez;Acme, Inc.\n;;\nEmployee #;Name;Company\n1200;Zoë Li;Globex\n\n',
    ],
    [
      'Spanish headings, first and last name apart',
      'sep=;\nApellidos;Nombre;Nº de empleado;Empresa;Estado\nNúñez;José;007;Acme, Inc.;Jalisco\nLi;Zoë;1200;Globex;Sonora',
    ],
    [
      'several id columns and an empty name column',
      'ManagerID|UserID|WorkerID|FullName|FirstName|LastName|Company\n1|U7|="007"||José|Núñez|Acme, Inc.\n1|U9|1200.0||Zoë|Li|Globex',
    ],
    [
      'remarks in brackets after the headings',
      'First Name [Required],Last Name [Required],Employee ID (manager),Employee ID,Company (legal name)\nJosé,Núñez,1,007,"Acme, Inc."\nZoë,Li,1,1200,Globex',
    ],
    [
      'invisible marks around the ids',
      'Id,Name,Company\n\u202d007\u202c,José Núñez,"Acme, Inc."\n\u200b1200\u200d,Zoë Li,Globex',
    ],
    ...['xlsx', 'biff8'].map((bookType) => [
      `${bookType} with an id whose zeros are only its format`,
      workbookOf(
        {
          Staff: [
            ['Id', 'Name', 'Company'],
            [{ t: 'n', v: 7, z: '000' }, 'José Núñez', 'Acme, Inc.', 'A note beside the table'],
            [{ t: 'n', v: 1200, z: '#,##0' }, 'Zoë Li', 'Globex'],
          ],
        },
        { bookType },
      ),
    ]),
    [
      'HTML saved as .xls',
      workbookOf({ Staff: [['Id', 'Name', 'Company'], ...people] }, { bookType: 'html' }),
    ],
  ])('%s', async (_name, file) => {
    expect((await preview(file)).problems).toEqual([]);
    await importRoster(file);
    expect(await stored()).toEqual(people);
  });

  test('a workbook with a cover sheet, a title and numbers for ids', async () => {
    const file = await workbook([
      { sheet: 'Notes', data: [['Exported by HR']] },
      {
        sheet: 'Staff',
        data: [['Staff'], [], ['Employee ID', 'Name', 'Company'], people[0], [1200, 'Zoë Li', 'Globex']],
      },
    ]);
    expect(await preview(file)).toMatchObject({
      sheets: ['Notes', 'Staff'],
      layout: { sheet: 2, headerRow: 3 },
    });
    await importRoster(file);
    expect(await stored()).toEqual(people);
  });

  test('a hidden sheet is passed over, and a hidden row is left out and counted', async () => {
    const headings = ['Id', 'Name', 'Company'];
    const file = workbookOf(
      { Old: [headings, ['1', 'Long Gone']], Staff: [headings, ...people, ['2', 'Filtered Out']] },
      { hiddenSheet: 'Old', hiddenRows: [4] },
    );
    expect(await preview(file)).toMatchObject({ layout: { sheet: 2 }, hiddenRows: 1 });
    await importRoster(file);
    expect(await stored()).toEqual(people);
  });

  test('a long number keeps its digits, a name its joiner, and a time written in ISO harms nothing', async () => {
    const parts = unzipSync(
      workbookOf({
        Staff: [
          ['Id', 'Name', 'Starts'],
          [123_456_789_012, 'علی\u200cرضا', 9],
        ],
      }),
    );
    const path = 'xl/worksheets/sheet1.xml';
    parts[path] = strToU8(Buffer.from(parts[path]).toString().replace('><v>9<', ' t="d"><v>09:00:00<'));
    expect((await preview(zipSync(parts))).examples).toMatchObject([
      { employeeCode: '123456789012', name: 'علی\u200cرضا' },
    ]);
  });

  test('a file with no headings waits for its columns, and keeps its first person', async () => {
    const file = 'José Núñez;007;Acme, Inc.\nZoë Li;1200;Globex';
    expect(await preview(file)).toMatchObject({ layout: { headerRow: 0, name: 0 }, changes: { people: [] } });
    await importRoster(file, { name: 1, employeeCode: 2, company: 3 });
    expect(await stored()).toEqual(people);
  });
});

test('each bad row is named with its cause, and the others are imported', async () => {
  await dataOf(stand.manager.post('/employees', { employeeCode: 'E0', name: 'Zed', qrPayload: 'B0' }));
  const file = [
    'Id,Name,Badge,Status',
    'E1,Ann,B1,Active',
    ',Bo,,',
    'E3,,,',
    'e1,Di,,',
    'E5,Ed,B1,',
    'E6,Flo,B0,',
    '1.23457E+11,Gus,,',
    'E8,Hal,,Pending',
    'E9,Ito, Jr,,Active',
    'E1,Ann,B1,Active',
  ].join('\n');
  expect((await preview(file)).problems.map(({ row, who, cause }) => [row, who, cause])).toEqual([
    [3, 'Bo', 'Employee id: Required'],
    [4, 'E3', 'Name: Required'],
    [5, 'e1 · Di', 'Row 2 (Ann) has the same employee id'],
    [6, 'E5 · Ed', 'Row 2 has the same badge'],
    [7, 'E6 · Flo', 'This badge belongs to Zed (E0)'],
    [8, '1.23457E+11 · Gus', expect.stringContaining('Format that column as text')],
    [9, 'E8 · Hal', expect.stringContaining('“Pending” is unclear')],
    [10, 'E9 · Ito', expect.stringContaining('more cells')],
  ]);
  await importRoster(file);
  expect(await stored()).toEqual([
    ['E1', 'Ann', ''],
    ['E0', 'Zed', ''],
  ]);
});

test('a second import updates by code, keeps badges, erases nothing and verifies', async () => {
  await importRoster('Id,Name,Company\nE1,Ann,Acme\nE2,Bo,Acme\nE3,Cy,Acme');
  await stand.vehicleIn('claimed', {
    customerType: 'employee',
    employee: { employeeCode: 'E4', name: 'Di' },
  });
  const [ann, bo, cy, di] = (await list()).items;

  const file = 'Id,Name,Company\ne1,Ann Lee,\nE2,Bo,Acme\nE4,Di,';
  const { changes } = await preview(file);
  expect(await importRoster(file)).toMatchObject({ added: 0, updated: 2, unchanged: 1 });
  await dataOf(stand.manager.post('/employees/import', changes));
  expect((await list()).items).toEqual([
    { ...ann, employeeCode: 'e1', name: 'Ann Lee' },
    bo,
    cy,
    { ...di, verified: true },
  ]);
});

test('inactive workers are left out or deleted, and one who returns keeps their badge', async () => {
  await importRoster('Id,Name\nE1,Ann\nE2,Bo\nE3,Cy');
  const [ann, , cy] = (await list()).items;
  const counts = await importRoster(
    'Id,Name,Status\nE1,Ann,Terminated\nE2,Old Hand,Inactive\nE2,Bo,Active\nE3,Cy,Inactive\nE4,Di,Inactive',
  );
  expect(counts).toEqual({ added: 0, updated: 0, unchanged: 1, removed: 2, inactive: 2 });
  expect(await stored()).toEqual([['E2', 'Bo', '']]);

  await importRoster('Id,Name\nE1,Ann\nE3,New Hire');
  const [annAgain, , newHire] = (await list()).items;
  expect(annAgain).toEqual(ann);
  expect(newHire.qrPayload).not.toBe(cy.qrPayload);
});

test('a leaver’s badge can pass to someone in the same file', async () => {
  await importRoster('Id,Name,Badge\nE1,Ann,0042');
  await importRoster('Id,Name,Badge,Active\nE2,Bo,0042,yes\nE1,Ann,0042,no');
  await importRoster('Id,Name\nE1,Ann');
  expect((await dataOf(stand.supervisor.get('/employees/by-qr', { payload: '0042' }))).name).toBe('Bo');
  expect((await list()).total).toBe(2);
});

const manyRows = (count) =>
  ['Id,Name', ...Array.from({ length: count }, (_, index) => `E${index},"Núñez, Person ${index}"`)].join(
    '\n',
  );

test('20,000 rows import whole', async () => {
  expect(await importRoster(manyRows(20_000))).toMatchObject({ added: 20_000 });
  expect((await list()).total).toBe(20_000);
}, 120_000);

describe('a file that cannot be taken says why', () => {
  const strayCell = () => [[...Array(16_000).fill(null), 'x'], ...Array.from({ length: 3 }, () => ['x'])];
  const hugeCells = () => Array.from({ length: 2800 }, (_, index) => [String(index).padEnd(32_000, 'x')]);

  test.each([
    ['Windows-1252', () => Buffer.from('Id,Name\n1,José', 'latin1'), 'save it as “CSV UTF-8”'],
    ['UTF-16', () => Buffer.from('Id,Name\n1,Ann', 'utf16le'), 'save it as “CSV UTF-8”'],
    ['the start of an .xls', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'cannot be read'],
    ['a PDF', () => '%PDF-1.7', 'as CSV or Excel'],
    ['half a workbook', async () => (await workbook([['Id']])).subarray(0, 700), 'cannot be read'],
    ['headings alone', () => 'Id,Name\n', 'no rows'],
    ['nothing', () => '', 'no rows'],
    ['an open quote', () => 'Id,Name\n1,Ann\n2,"Bo\n3,Cy\n', 'Row 3 opens a quotation mark'],
    ['a row too many', () => manyRows(rosterLimits.rows + 1), '30,000 rows'],
    ['a cell far to the right', () => workbook(strayCell()), '1,024 columns'],
    ['a small workbook that unzips to 90 MB', () => workbook(hugeCells()), 'too large'],
  ])(
    '%s',
    async (_name, makeFile, cause) => {
      const { status, body } = await upload(await makeFile());
      expect([status, body.message]).toEqual([400, expect.stringContaining(cause)]);
    },
    60_000,
  );

  test('over 10 MB', async () => {
    expect(await refusalOf(upload(Buffer.alloc(11 * 1024 * 1024, 'a')))).toBe('413 too_large');
  });
});
