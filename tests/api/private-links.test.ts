import { clientFor, dataOf } from '../support/client';
import { addEmployee, dispatched, fetchInMinutes, wordsOf } from '../support/guest';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand;

const open = ({ url }) => clientFor(url).get('');
const issue = (path, body = {}) => dataOf(stand.manager.post(path, body));

beforeEach(async () => {
  stand = await createStand(server);
});

describe('an employee’s standing link', () => {
  let employee, path, link;
  const leaveCar = (token) =>
    stand.vehicleIn('parked', { token, customerType: 'employee', employeeId: employee.id, minutesAgo: 40 });

  beforeEach(async () => {
    employee = await addEmployee(stand);
    path = `/employees/${employee.id}/link`;
    link = await issue(path);
  });

  test('shows each day’s car and names nobody, and a tap comes back to it', async () => {
    await stand.vehicleIn('parked');
    expect(await wordsOf(open(link))).toMatch(/^200 The valet does not have your car/);
    const monday = await leaveCar('12');
    const { text } = await open(link);
    expect(text).not.toContain(employee.name);
    const tapped = await clientFor(server.url).post(/action="(.*?)"/.exec(text)[1]);
    expect(server.url + tapped.headers.location).toBe(link.url);
    await dataOf(stand.payCash(await stand.arrive(monday)));
    expect(await wordsOf(open(link))).toMatch(/Token 12 .*Handed over/);

    server.clock.advanceMinutes(14 * 60);
    expect(await wordsOf(open(link))).toContain('does not have your car');
    await leaveCar('31');
    expect(await wordsOf(open(link))).toMatch(/Token 31 .*Parked/);
  });

  test('is the same however often it is asked for, and is replaced once', async () => {
    expect(await issue(path)).toEqual(link);
    const replaced = await issue(path, { replaces: link.secret });
    expect(await issue(path, { replaces: link.secret })).toEqual(replaced);
    expect([(await open(link)).status, (await open(replaced)).status]).toEqual([404, 200]);
    await dataOf(stand.supervisor.delete(path));
    expect(await wordsOf(open(replaced))).toMatch(/^404 This link no longer works/);

    const log = JSON.stringify(await dataOf(stand.manager.get('/activity')));
    expect(log).toContain('employeeLink');
    for (const { secret } of [link, replaced]) expect(log).not.toContain(secret);
  });

  test.each([
    ['is deleted', () => stand.manager.delete(`/employees/${employee.id}`)],
    ['leaves the roster', () => stand.manager.post('/employees/import', { people: [], leavers: ['E9'] })],
  ])('ends for good when the employee %s', async (_, remove) => {
    await dataOf(remove());
    await dataOf(
      stand.manager.post('/employees/import', {
        people: [{ employeeCode: 'E9', name: employee.name }],
        leavers: [],
      }),
    );
    expect(await dataOf(stand.manager.get(path))).toBeNull();
    expect((await open(link)).status).toBe(404);
  });

  test('opens no lobby or reception, and a lobby’s link opens no car', async () => {
    const lobby = await issue(`/sites/${stand.site.id}/lobby-link`);
    for (const crossed of [`/lobby/${link.secret}`, `/r/${link.secret}`, `/e/${lobby.secret}`])
      expect((await open({ url: server.url + crossed })).status).toBe(404);
  });
});

describe('the lobby screen', () => {
  test('shows tokens that are ready and coming, a paid one for a while after it arrives, and nothing else', async () => {
    const link = await issue(`/sites/${stand.site.id}/lobby-link`);
    await dataOf(stand.manager.patch(`/sites/${stand.site.id}`, { pickupPoint: ' North <gate> ' }));
    await dataOf(stand.manager.patch(`/sites/${stand.site.id}`, { name: 'Tower One' }));
    await fetchInMinutes(server, stand, 6);
    await stand.vehicleIn('parked', { token: 'PARKED' });
    const paid = await stand.vehicleIn('release_requested', { token: '21', minutesAgo: 40 });
    await dataOf(stand.payCash(paid));
    server.clock.advanceMinutes(1);
    await stand.arrive(paid);
    const drivenOff = await stand.vehicleIn('release_requested', { token: 'GONE', minutesAgo: 40 });
    await dataOf(stand.payCash(drivenOff));
    await stand.arrive(drivenOff);
    await stand.arrive(await stand.vehicleIn('release_requested', { token: '22' }));
    const coming = await dispatched(stand, stand.driver, { token: '23' });

    expect(await wordsOf(open(link))).toBe(
      '200 Tower One Pickup: North &lt;gate&gt; Ready 21 22 Coming 23 6 min key stand ',
    );
    const { text } = await open(link);
    for (const hidden of [coming.plate, coming.visitorName, coming.id, coming.ticketSecret])
      expect(text).not.toContain(hidden);
    server.clock.advanceMinutes(5);
    expect(await wordsOf(open(link))).toContain('Ready 22 Coming 23 1 min');
  });

  test('ends with its site', async () => {
    const link = await issue(`/sites/${stand.site.id}/lobby-link`);
    expect(await wordsOf(open(link))).toMatch(/^200 .*Your token will appear here/);
    await dataOf(stand.manager.delete(`/sites/${stand.site.id}`));
    expect((await open(link)).status).toBe(404);
  });
});
