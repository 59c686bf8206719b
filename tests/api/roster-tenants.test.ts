import { rosterBatches, rosterEndpoints } from '@keystand/shared';
import { migrations } from '../../apps/api/src/database/migrations';
import { EmployeeCodes } from '../../apps/api/src/database/migrations/1799280019000-employee-codes';
import { compareRoster } from '../../apps/api/src/modules/employees/roster-preview';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { workbookOf } from '../support/workbooks';

const server = serverForFile();
let stand, asha, bo;

const list = async () => (await dataOf(stand.manager.get('/employees'))).items;
const stored = async () => (await list()).map((row) => [row.employeeCode, row.name, row.company].join());
const apply = (changes) => stand.manager.post('/employees/import', changes);
const hire = (employeeCode, name, company, qrPayload = undefined) =>
  dataOf(stand.manager.post('/employees', { employeeCode, name, company, qrPayload }));

/** In this process, which saves starting one for each file. */
const preview = async (file, chosen = {}) =>
  compareRoster(
    (await list()).map((employee) => ({ ...employee, archivedAt: null })),
    {
      bytes: Buffer.from(file),
      chosen,
      tenants: await dataOf(stand.manager.get('/tenants')),
      language: 'en',
    },
  );

/** Every batch is sent twice over, as after a lost reply. */
async function importRoster(file, chosen = {}) {
  const seen = await preview(file, chosen);
  const batches = rosterBatches(seen.changes);
  for (const batch of [...batches, ...batches]) await dataOf(apply(batch));
  expect((await preview(file, chosen)).changes).toEqual({ people: [], leavers: [] });
  return seen;
}

beforeEach(async () => {
  server.clock.stopAt('2027-03-10T06:30:00Z');
  stand = await createStand(server);
  asha = await hire('1001', 'Asha Rao', 'Acme', 'ACME-1');
  bo = await hire('1002', 'Bo Chen', 'Acme', 'ACME-2');
});

describe('a roster', () => {
  test.each([
    ['names', 'Id,Name,Company,Status\n1001,Carl Diaz,Globex,Active\n1002,Dee Khan,Globex,Terminated', {}],
    [
      'is said to be of',
      'Id,Name,Status\n1001,Carl Diaz,Active\n1002,Bo Chen,Terminated',
      { companyName: 'Globex' },
    ],
  ])('that %s another tenant leaves this one’s people alone', async (_, file, chosen) => {
    expect(await importRoster(file, chosen)).toMatchObject({
      counts: { added: 1, inactive: 1 },
      affected: [],
    });
    expect(await list()).toMatchObject([asha, bo, { employeeCode: '1001', company: 'Globex' }]);
  });

  test('with no company touches only a tenant of whom it lists someone by id and name', async () => {
    const { problems } = await importRoster(
      'Id,Name,Status\n1001,Carl Diaz,Active\n1002,Dee Khan,Terminated',
    );
    expect(problems.map(({ cause }) => cause)).toEqual([
      'Asha Rao of Acme has this employee id. Give this person’s company',
      'Bo Chen of Acme has this employee id. Give this person’s company',
    ]);
    expect(await list()).toEqual([asha, bo]);

    await hire('1001', 'Carl Diaz', 'Globex');
    await importRoster('Id,Name,Status\n1001,Asha Mehta,Active\n1002,"CHEN, Bo",Terminated');
    expect(await stored()).toEqual(['1001,Asha Mehta,Acme', '1001,Carl Diaz,Globex']);
  });

  test('of several tenants may give each the same id, and names all that it changes', async () => {
    const { affected, problems } = await importRoster(
      'Id,Name,Company,Badge,Status\n1001,Asha Mehta,ACME,ACME-9,\n1002,Bo Chen,Acme,,Left\n1002,Dee Khan,Globex,,\n1002,Eli Stone,Initech,,',
    );
    expect(problems).toEqual([]);
    expect(affected).toMatchObject([
      { outcome: 'removed', was: { name: 'Bo Chen', company: 'Acme' }, now: null },
      { outcome: 'updated', was: { name: 'Asha Rao' }, now: { name: 'Asha Mehta' }, replacesBadge: true },
    ]);
    expect(await stored()).toEqual([
      '1001,Asha Mehta,Acme',
      '1002,Dee Khan,Globex',
      '1002,Eli Stone,Initech',
    ]);
  });

  test('offers the same id and name under a new company as a move, which keeps the badge', async () => {
    const moved = await importRoster(
      'Id,Name,Company,Status\n1001,Asha Rao,Acme,Left\n1001,Asha Rao,Globex,',
    );
    expect(moved).toMatchObject({ movable: 1, affected: [{ outcome: 'moved', was: { company: 'Acme' } }] });
    const declined = await importRoster('Id,Name,Company\n1002,Bo Chen,Globex', { moves: false });
    expect(declined).toMatchObject({ movable: 1, affected: [] });
    expect(await list()).toMatchObject([
      { id: asha.id, company: 'Globex', qrPayload: 'ACME-1' },
      bo,
      { name: 'Bo Chen', company: 'Globex' },
    ]);
  });

  test('gives a company to someone who had none, unless the name differs', async () => {
    const [eve, flo] = [await hire('7', 'Eve Roy', ''), await hire('8', 'Flo Ng', '')];
    await importRoster('Id,Name,Company\n7,Eve Roy,Acme\n8,Gus Day,Acme');
    expect((await list()).slice(2)).toMatchObject([
      { id: eve.id, company: 'Acme' },
      flo,
      { name: 'Gus Day' },
    ]);
  });

  test('under a tenant’s former name changes nobody, and a leaver comes back only to their own', async () => {
    await dataOf(stand.manager.patch(`/tenants/${asha.tenantId}`, { name: 'Acme Group' }));
    const { counts } = await importRoster(
      'Id,Name,Company,Status\n1001,Asha Rao,Acme,\n1002,Bo Chen,Acme,Left',
    );
    expect(counts).toMatchObject({ unchanged: 1, removed: 1 });
    await importRoster('Id,Name,Company\n1002,Bo Chen,Globex\n1002,Bo Chen,Acme');
    expect(await list()).toMatchObject([
      { id: asha.id },
      { id: bo.id, tenantId: bo.tenantId },
      { company: 'Globex' },
    ]);
  });

  test('knows those whose id or badge was stored without the zeros that a workbook shows', async () => {
    const shown = (v) => ({ t: 'n', v, z: '0000000' });
    const eve = await hire('123', 'Eve Roy', 'Acme', '417');
    await hire('124', 'Flo Ng', 'Acme');
    const gus = await hire('125', 'Gus Day', 'Acme');
    const Staff = [
      ['Id', 'Name', 'Company', 'Badge', 'Status'],
      [shown(123), 'Eve Shah', 'Acme', shown(417), 'Active'],
      [shown(124), 'Flo Ng', 'Acme', '', 'Inactive'],
      ['0125', 'Hal Ito', 'Acme', '', 'Active'],
    ];
    await importRoster(workbookOf({ Staff }));
    expect((await list()).slice(2)).toMatchObject([
      { id: eve.id, employeeCode: '0000123', qrPayload: '417' },
      gus,
      { name: 'Hal Ito' },
    ]);
  });

  test('takes all of its columns and the manager’s answers in one upload', async () => {
    const columns = {
      employeeCode: 1,
      name: 2,
      lastName: 0,
      secondLastName: 0,
      company: 0,
      qrPayload: 0,
      status: 3,
    };
    const answers = { companyName: 'Globex', statuses: '{"3":true,"1":false}', moves: 'false' };
    const reply = await dataOf(
      stand.manager
        .post('/employees/import/preview')
        .field({ sheet: 1, headerRow: 1, ...columns, ...answers })
        .attach('file', Buffer.from('Id,Name,Status\n1001,Asha Rao,3\n9,Flo Ng,1'), 'roster'),
    );
    expect(rosterEndpoints.preview.reply.parse(reply)).toMatchObject({
      counts: { added: 1, inactive: 1 },
      changes: { people: [{ id: null, name: 'Asha Rao', company: 'Globex' }] },
    });
  });
});

describe('an id that two tenants use', () => {
  let carl;
  const typed = (employee) => ({ customerType: 'employee', employee: { employeeCode: '1001', ...employee } });
  const whoIs = async (employee) => (await stand.vehicleIn('claimed', typed(employee))).employeeId;

  beforeEach(async () => {
    carl = await hire('1001', 'Carl Diaz', 'Globex');
  });

  test('is still one person’s within each', async () => {
    const twin = stand.manager.post('/employees', { employeeCode: '1001', name: 'Al', company: 'GLOBEX' });
    expect(await refusalOf(twin)).toBe('409 employee_code_in_use');
    const moved = stand.manager.patch(`/employees/${carl.id}`, { company: 'Acme' });
    expect(await refusalOf(moved)).toBe('409 employee_code_in_use');
  });

  test('is refused from a program that sends it alone, while one that is unique works', async () => {
    for (const changes of [{ leavers: ['1002', '1001'] }, { people: [{ employeeCode: '1001', name: 'Al' }] }])
      expect(await refusalOf(apply(changes))).toBe('409 employee_ambiguous');
    await dataOf(apply({ people: [{ employeeCode: '1002', name: 'Bo Li' }], leavers: [carl.id] }));
    expect(await list()).toEqual([asha, { ...bo, name: 'Bo Li' }]);
  });

  test('is told apart at the desk by the company, or else the name', async () => {
    expect(await whoIs({ name: 'C', company: 'globex' })).toBe(carl.id);
    expect(await whoIs({ name: 'asha rao', company: 'Acne' })).toBe(asha.id);
    expect(await whoIs({ name: 'Carl' })).toBe(carl.id);
    expect(await whoIs({ employeeCode: '1002', name: 'B' })).toBe(bo.id);
    const id = await whoIs({ name: 'Eli Stone', company: 'Initech' });
    expect((await list()).at(-1)).toMatchObject({ id, company: 'Initech', verified: false });
  });

  test('with neither is asked about, unless the claim was made earlier: that is kept and flagged', async () => {
    const claim = {
      ...typed({ name: 'Zed' }),
      siteId: stand.site.id,
      serviceId: stand.service.id,
      token: '9',
      plate: 'AB12',
    };
    expect(await refusalOf(stand.supervisor.post('/vehicles', claim))).toBe('409 employee_ambiguous');
    const kept = await dataOf(
      stand.supervisor.post('/vehicles', { ...claim, occurredAt: server.clock.now() }),
    );
    expect(kept).toMatchObject({ employeeName: 'Zed', employeeCompany: '' });
    expect(await stand.flagsOf(kept)).toMatchObject([{ kind: 'unverified_employee' }]);
  });

  test('holds up their merge, and one person under both is joined once the manager agrees', async () => {
    const twin = await hire('1002', 'BO CHEN', 'Globex');
    const passPrice = { monthlyMinor: 3000, taxRatePct: 10, taxInclusive: false };
    await dataOf(stand.manager.patch(`/sites/${stand.site.id}`, { passPrice }));
    await dataOf(stand.manager.patch(`/tenants/${twin.tenantId}`, { siteIds: [stand.site.id] }));
    const days = { firstDay: '2027-03-10', lastDay: '2027-03-31' };
    const sale = { siteId: stand.site.id, employeeId: twin.id, tenantId: twin.tenantId, ...days };
    await dataOf(stand.manager.post('/passes', sale));
    const merge = (joinDuplicates) =>
      stand.manager.post(`/tenants/${carl.tenantId}/merge`, { intoId: asha.tenantId, joinDuplicates });

    expect((await merge(true)).body).toMatchObject({
      code: 'employee_codes_clash',
      errors: { count: 1, people: '1001: Carl Diaz, Asha Rao' },
    });
    await dataOf(stand.manager.patch(`/employees/${carl.id}`, { employeeCode: 'G1001' }));
    expect((await merge(false)).body).toMatchObject({
      code: 'employees_listed_twice',
      errors: { count: 1, people: '1002: Bo Chen' },
    });
    await dataOf(merge(true));
    expect(await list()).toMatchObject([asha, bo, { id: carl.id, company: 'Acme' }]);
    const passes = await server.db.query('SELECT "employeeId" FROM passes WHERE "siteId" = $1', [
      stand.site.id,
    ]);
    expect(passes).toEqual([{ employeeId: bo.id }]);
  });

  test('loses nobody when the migration is undone', async () => {
    for (let left = migrations.length; left > migrations.indexOf(EmployeeCodes); left--)
      await server.db.undoLastMigration();
    await server.db.runMigrations();
    expect(await stored()).toEqual([
      '1001,Asha Rao,Acme',
      '1002,Bo Chen,Acme',
      '1001 Globex,Carl Diaz,Globex',
    ]);
  });
});
