import { badgeHash, emptyDirectory, updateDirectory } from '@keystand/shared';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { openStream } from '../support/stream';

const server = serverForFile();
let stand;
const post = (fields = {}) =>
  stand.manager.post('/employees', { employeeCode: 'E1', name: 'Ann Lee', company: 'Acme', ...fields });
const add = (fields = {}) => dataOf(post(fields));
const scan = (payload) => stand.supervisor.get('/employees/by-qr', { payload });
const list = (query = {}) => dataOf(stand.manager.get('/employees', query));
const namesFor = async (query) => (await list(query)).items.map(({ name }) => name);
const directorySince = (since) => dataOf(stand.supervisor.get('/employees/directory', { since }));

beforeEach(async () => {
  stand = await createStand(server);
});

describe('badges', () => {
  test.each([
    ['leading zeros', '000417', '000417'],
    ['a trailing newline', '000417', '000417\r\n'],
    ['a link', 'https://id.example.com/b?u=1&x=a+b', 'https://id.example.com/b?u=1&x=a+b'],
    ['several lines', 'BEGIN:VCARD\nFN:Zoë\nEND:VCARD', 'BEGIN:VCARD\r\nFN:Zoë\r\nEND:VCARD\r\n'],
  ])('an existing badge with %s scans', async (_name, qrPayload, scanned) => {
    const employee = await add({ qrPayload });
    expect(employee).toEqual({
      id: expect.any(String),
      orgId: stand.organisation.id,
      employeeCode: 'E1',
      name: 'Ann Lee',
      company: 'Acme',
      tenantId: expect.any(String),
      qrPayload,
      verified: true,
    });
    expect(await dataOf(scan(scanned))).toEqual(employee);
    expect((await directorySince(0)).entries[0][4]).toBe(badgeHash(stand.organisation.id, scanned));
  });

  test('an unknown badge, or another organisation’s, is "Employee not found"', async () => {
    await add({ qrPayload: '000417' });
    expect((await scan('417')).body.message).toBe('Employee not found');
    stand = await createStand(server);
    expect(await refusalOf(scan('000417'))).toBe('404 employee_not_found');
  });

  test('reissuing stops the old random badge', async () => {
    const before = await add();
    const after = await dataOf(stand.manager.post(`/employees/${before.id}/badge`));
    expect(await refusalOf(scan(before.qrPayload))).toBe('404 employee_not_found');
    expect(await dataOf(scan(after.qrPayload))).toEqual(after);
  });
});

test('a code or a badge belongs to one employee, until they are deleted', async () => {
  const { id } = await add({ qrPayload: 'B1' });
  expect(await refusalOf(post({ employeeCode: ' e١ ' }))).toBe('409 employee_code_in_use');
  expect(await refusalOf(post({ employeeCode: 'E2', qrPayload: 'B1' }))).toBe('409 badge_in_use');
  await dataOf(stand.manager.delete(`/employees/${id}`));
  expect(await refusalOf(scan('B1'))).toBe('404 employee_not_found');
  expect(await refusalOf(stand.manager.get(`/employees/${id}`))).toBe('404 not_found');
  expect((await post({ qrPayload: 'B1' })).status).toBe(201);
});

test('an edit changes only what it names', async () => {
  const employee = await add();
  await dataOf(stand.manager.patch(`/employees/${employee.id}`, { name: 'Ann Li' }));
  expect(await dataOf(stand.manager.get(`/employees/${employee.id}`))).toEqual({
    ...employee,
    name: 'Ann Li',
  });
});

test('a claim that was queued before its employee was deleted still goes through', async () => {
  const { id } = await add();
  await dataOf(stand.manager.delete(`/employees/${id}`));
  const vehicle = await stand.vehicleIn('claimed', { customerType: 'employee', employeeId: id });
  expect(vehicle.employeeName).toBe('Ann Lee');
});

test('someone typed in at the desk is listed as unverified until a manager verifies them', async () => {
  await add();
  const employee = { employeeCode: 'X9', name: 'Walk In' };
  const { employeeId } = await stand.vehicleIn('claimed', { customerType: 'employee', employee });
  expect(await namesFor({ unverified: true })).toEqual(['Walk In']);
  await dataOf(stand.manager.patch(`/employees/${employeeId}`, { verified: true }));
  expect(await namesFor({ unverified: true })).toEqual([]);
});

test('search takes words in any order, case or accents, and pages by name', async () => {
  await add({ employeeCode: 'E-30', name: 'Zoë O’Brien', company: 'Globex' });
  await add({ employeeCode: 'E-10', name: 'Álvaro Núñez' });
  await add({ employeeCode: 'E-20', name: 'bea 100% Ruiz' });
  expect(await namesFor({ search: 'NUNEZ alv' })).toEqual(['Álvaro Núñez']);
  expect(await namesFor({ search: "o'brien globex" })).toEqual(['Zoë O’Brien']);
  expect(await namesFor({ search: 'e20' })).toEqual(['bea 100% Ruiz']);
  expect(await namesFor({ search: '%' })).toEqual(['bea 100% Ruiz']);

  const first = await list({ limit: 2 });
  expect(first).toMatchObject({ total: 3, items: [{ name: 'Álvaro Núñez' }, { name: 'bea 100% Ruiz' }] });
  expect(await list({ limit: 2, cursor: first.nextCursor })).toMatchObject({
    items: [{ name: 'Zoë O’Brien' }],
    nextCursor: null,
  });
});

describe('the desk directory', () => {
  test('holds no badge in the clear, and sends only what has changed', async () => {
    const ann = await add({ qrPayload: 'SECRET-BADGE' });
    const bo = await add({ employeeCode: 'E2', name: 'Bo' });
    const whole = await directorySince(0);
    expect(whole.entries).toHaveLength(2);
    expect(JSON.stringify(whole)).not.toContain(ann.qrPayload);
    const held = updateDirectory(emptyDirectory, whole);
    expect(updateDirectory(held, await directorySince(held.revision))).toBe(held);

    await dataOf(stand.manager.delete(`/employees/${bo.id}`));
    await add({ employeeCode: 'E3', name: 'Cy' });
    const update = await directorySince(held.revision);
    expect(update).toMatchObject({
      whole: false,
      entries: [expect.arrayContaining(['Cy'])],
      removedIds: [bo.id],
    });
    expect(updateDirectory(held, update).entries.map((entry) => entry[2])).toEqual(['Ann Lee', 'Cy']);
    expect((await directorySince(update.revision + 1000)).whole).toBe(true);
  });

  test('misses nobody while many are added at once', async () => {
    let held = emptyDirectory;
    let adding = true;
    const added = Promise.all(
      Array.from({ length: 30 }, (_, index) => {
        const employee = { employeeCode: `E${index}`, name: 'Ann' };
        return index % 2 ? add(employee) : stand.vehicleIn('claimed', { customerType: 'employee', employee });
      }),
    ).finally(() => (adding = false));
    while (adding) held = updateDirectory(held, await directorySince(held.revision));
    await added;
    expect(updateDirectory(held, await directorySince(held.revision)).entries).toHaveLength(30);
  });

  test('a change reaches the desk’s stream', async () => {
    const stream = await openStream(server.url, stand.supervisor, stand.site.id);
    await add();
    expect(await stream.next('changed')).toEqual({ topic: 'employees' });
    stream.close();
  });
});
