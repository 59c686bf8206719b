import { randomUUID } from 'node:crypto';
import { compare } from 'bcryptjs';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { everythingStored } from '../support/stored';
import { openStream } from '../support/stream';

const server = serverForFile();
let stand, manager, supervisor, driver;

const newUser = (fields = {}) => ({
  name: 'Noor Haddad',
  email: `${randomUUID()}@example.com`,
  role: 'driver',
  siteIds: [stand.site.id],
  ...fields,
});
const driversSeenBy = (person) => dataOf(person.get('/drivers', { siteId: stand.site.id }));

beforeEach(async () => {
  stand = await createStand(server);
  ({ manager, supervisor, driver } = stand);
});

describe('users', () => {
  test('a new user is invited in the organisation’s language, with their name kept as text', async () => {
    await dataOf(manager.patch('/organisation', { language: 'es' }));
    const user = await dataOf(manager.post('/users', newUser({ name: '<b>Noor</b> & Co' })));
    expect(user).toMatchObject({ onDuty: false, available: true, hasPin: false, pushToken: null });
    expect(await dataOf(manager.get('/users'))).toContainEqual(user);

    const mail = server.mailbox.messages.find(({ to }) => to === user.email);
    expect(mail.subject).toBe('Únete a Harbour Estates en Keystand');
    expect(mail.text).toContain(`${server.url}/app`);
    expect(mail.html).toContain('&lt;b&gt;Noor&lt;/b&gt; &amp; Co');
  });

  test('an address has one account, until that account is deleted', async () => {
    const again = () => manager.post('/users', newUser({ email: ` ${driver.email.toUpperCase()}` }));
    expect(await refusalOf(again())).toBe('409 email_in_use');
    await dataOf(manager.delete(`/users/${driver.id}`));
    expect((await dataOf(again())).email).toBe(driver.email);
  });

  test('a change leaves the fields that it does not name', async () => {
    const user = await dataOf(manager.post('/users', newUser({ phone: '+44 20 7946 0000' })));
    const change = (fields) => dataOf(manager.patch(`/users/${user.id}`, fields));
    expect(await change({})).toEqual(user);
    expect(await change({ name: 'Noor H' })).toEqual({ ...user, name: 'Noor H' });
    expect((await change({ phone: '' })).phone).toBeNull();
  });

  test('nobody changes their own role, sites or address through their profile', async () => {
    const changes = { name: 'Dev P', role: 'manager', siteIds: [], email: 'other@example.com' };
    expect(await dataOf(driver.patch('/users/me', changes))).toMatchObject({
      name: 'Dev P',
      role: 'driver',
      siteIds: [stand.site.id],
      email: driver.email,
    });
  });

  test.each([
    ['a site', (path) => manager.patch(path, { siteIds: [] }), '403 forbidden'],
    ['a role', (path) => manager.patch(path, { role: 'driver' }), '403 forbidden'],
    ['a user', (path) => manager.delete(path), '401 unauthenticated'],
    ['the whole site', () => manager.delete(`/sites/${stand.site.id}`), '403 forbidden'],
  ])('removing %s takes effect at once, and ends the open stream', async (_, remove, refusal) => {
    const stream = await openStream(server.url, supervisor, stand.site.id);
    await dataOf(remove(`/users/${supervisor.id}`));
    await stream.ended;
    expect(await refusalOf(supervisor.post('/vehicles', stand.claimBody()))).toBe(refusal);
  });

  test('a supervisor with no site gets neither the directory nor a badge’s holder', async () => {
    await dataOf(manager.post('/employees', { employeeCode: 'E7', name: 'Eva Stone', qrPayload: 'badge-7' }));
    await dataOf(manager.patch(`/users/${supervisor.id}`, { siteIds: [] }));
    expect(await refusalOf(supervisor.get('/employees/directory'))).toBe('403 forbidden');
    expect(await refusalOf(supervisor.get('/employees/by-qr', { payload: 'badge-7' }))).toBe('403 forbidden');
  });

  test('a PIN is kept as a bcrypt hash, and goes with the manager’s role', async () => {
    expect(await refusalOf(manager.put('/users/me/pin', { pin: '123' }))).toBe('400 invalid');
    await dataOf(manager.put('/users/me/pin', { pin: '0471' }));
    const [{ managerPinHash }] = await server.db.query('SELECT * FROM users WHERE id = $1', [manager.id]);
    expect(await compare('0471', managerPinHash)).toBe(true);
    expect((await manager.get('/users')).text).not.toContain(managerPinHash);
    expect((await dataOf(manager.get('/users/me'))).user.hasPin).toBe(true);

    await stand.addPerson('manager', 'Second');
    expect((await dataOf(manager.patch(`/users/${manager.id}`, { role: 'supervisor' }))).hasPin).toBe(false);
  });
});

describe('deleting an account', () => {
  test('erases its name, address and phone from every table, and keeps the amounts', async () => {
    await dataOf(supervisor.patch('/users/me', { name: 'Zebedee Quill', phone: '+15550104477' }));
    const vehicle = await stand.vehicleIn('handed_over', { minutesAgo: 130 });
    await dataOf(supervisor.delete('/users/me'));

    const everything = await everythingStored(server);
    expect(everything).toContain(manager.email);
    for (const trace of ['Zebedee', '5550104477', supervisor.email])
      expect(everything.includes(trace)).toBe(false);
    const { people, totalMinor, events } = await stand.read(vehicle);
    expect([people, totalMinor, events[0].byUserId]).toEqual([
      { [driver.id]: 'Dev Patel' },
      1210,
      supervisor.id,
    ]);
  });

  test('the last manager first appoints another', async () => {
    expect(await refusalOf(manager.delete('/users/me'))).toBe('409 last_manager');
    expect(await refusalOf(manager.patch(`/users/${manager.id}`, { role: 'driver' }))).toBe(
      '409 last_manager',
    );
    await dataOf(manager.patch(`/users/${supervisor.id}`, { role: 'manager' }));
    const replies = await Promise.all([manager, supervisor].map((person) => person.delete('/users/me')));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a driver is refused until their last car, even a paid one, is at the desk', async () => {
    const requested = await stand.vehicleIn('release_requested', { token: '12', minutesAgo: 40 });
    const fetching = await dataOf(stand.move(requested, 'release_requested', { driverId: driver.id }));
    expect((await driver.delete('/users/me')).body).toMatchObject({
      code: 'has_open_vehicles',
      message: expect.stringMatching(
        /^You are the driver of a vehicle on site \(token 12\)\. Finish your jobs/,
      ),
    });
    const { vehicle } = await dataOf(stand.payCash(fetching));
    expect((await manager.delete(`/users/${driver.id}`)).body).toMatchObject({
      errors: { record: 'driver', count: 1, tokens: '12' },
      message: expect.stringMatching(
        /^This person is the driver of .*token 12.* Give their jobs to another driver/,
      ),
    });

    await dataOf(
      driver.post(`/vehicles/${vehicle.id}/fetch`, { status: 'at_desk', expectedVersion: vehicle.version }),
    );
    await dataOf(driver.delete('/users/me'));
    expect(await driversSeenBy(supervisor)).toEqual([]);
  });
});

describe('drivers', () => {
  test('the desk sees the site’s drivers, and a driver only themself', async () => {
    await stand.addPerson('driver', 'Ana Ruiz');
    await stand.addPerson('driver', 'Elsewhere', { siteIds: [] });
    expect((await driversSeenBy(supervisor)).map(({ name }) => name)).toEqual(['Ana Ruiz', 'Dev Patel']);
    expect(await driversSeenBy(driver)).toEqual([
      { id: driver.id, name: 'Dev Patel', onDuty: true, available: true },
    ]);
  });

  test('going off duty reaches the desk live, and keeps the driver’s jobs', async () => {
    const vehicle = await stand.vehicleIn('in_route');
    const stream = await openStream(server.url, supervisor, stand.site.id);
    await dataOf(driver.patch(`/drivers/${driver.id}`, { onDuty: false }));
    expect(await stream.next('driver')).toMatchObject({ id: driver.id, onDuty: false, available: true });
    expect(await stand.board(driver)).toMatchObject([{ id: vehicle.id, driverId: driver.id }]);
  });

  test('two toggles set at once both hold', async () => {
    const path = `/drivers/${driver.id}`;
    await Promise.all([driver.patch(path, { onDuty: false }), supervisor.patch(path, { available: false })]);
    expect(await driversSeenBy(driver)).toMatchObject([{ onDuty: false, available: false }]);
  });

  test('a driver cannot set a colleague’s toggles', async () => {
    const colleague = await stand.addPerson('driver', 'Ana Ruiz');
    expect(await refusalOf(colleague.patch(`/drivers/${driver.id}`, { onDuty: false }))).toBe(
      '403 forbidden',
    );
  });
});
