import { randomUUID } from 'node:crypto';
import { addMs, dayInZone, MINUTE_MS, shiftDay } from '@keystand/shared';
import { DEMO_PIN } from '../../dev/demo/organisation';
import { clientFor } from '../support/client';
import { makePhoto } from '../support/photos';
import { servers, worldOf } from './servers';
import { signInStaff } from './staff';

// Each script is played against both servers, which must answer every request with the same status and body.

const NOBODY = randomUUID();

/** Random, timed by the clock, or a tax document, which the in-memory server does not issue. */
const UNCOMPARED =
  /^(accessToken|refreshToken|ticketSecret|ticketUrl|publicUrl|reference|payload|billedMinutes|minutes|revision|receiptNumber|documents)$/;

/** Ids are numbered as they first appear, so a record that names the wrong one still differs. */
function comparable(transcript) {
  const ids = [];
  const text = JSON.stringify(transcript, (name, value) => {
    if (UNCOMPARED.test(name)) return name === 'ticketSecret' || name === 'ticketUrl' ? value !== null : '';
    if (value?.constructor?.name !== 'Object') return value;
    if (value.cashiers) return { ...value, cashiers: value.items.map(({ id }) => value.cashiers[id]) };
    const fields = Object.entries(value).sort(([a], [b]) => a.localeCompare(b));
    return Object.fromEntries(fields.filter(([field]) => !(field === 'id' && 'from' in value)));
  })
    .replace(/\d{4}-\d\d-\d\dT[\d:.]{12}Z/g, 'a moment')
    .replace(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g, (id) => `id ${ids.indexOf(id) + 1 || ids.push(id)}`);
  return JSON.parse(text);
}

async function stageFor(server) {
  const { people, site, claimBody } = await signInStaff(server);
  const { supervisor: desk, driver, manager } = people;
  const transcript = [];

  async function ask(request) {
    const { status, body } = await request;
    transcript.push({ request: `${request.method} ${new URL(request.url).pathname}`, status, body });
    return body.data;
  }
  const claim = (fields = {}) => ask(desk.post('/vehicles', claimBody(fields)));
  const moving = ({ id, version }, to, fields = {}, person = desk) =>
    person.post(`/vehicles/${id}/transition`, { to, expectedVersion: version, ...fields });
  const move = (...args) => ask(moving(...args));
  const parked = async (fields = {}) =>
    move(await claim({ driverId: driver.id, ...fields }), 'parked', { location: 'B', bay: '14' }, driver);
  const released = async (fields = {}) => move(await parked(fields), 'release_requested');
  const pay = ({ id }, fields) => ask(desk.post('/payments', { vehicleId: id, ...fields }));
  const read = ({ id }, person = desk) => ask(person.get(`/vehicles/${id}`));
  const stranger = clientFor(server.url);
  const helpers = { ask, claimBody, claim, moving, move, parked, released, pay, read };
  return { server, site, desk, driver, manager, stranger, transcript, ...helpers };
}

const scripts = {
  async 'POST /auth/code and /auth/verify'({ ask, server, stranger, driver: { email } }) {
    await ask(stranger.post('/auth/code', { email: 'nobody@example.com' }));
    await ask(stranger.post('/auth/code', { email: 'not an address' }));
    const mail = server.mailbox.next(email);
    await ask(stranger.post('/auth/code', { email: ` ${email.toUpperCase()} ` }));
    const { code } = await mail;
    await ask(stranger.post('/auth/verify', { email, code: code === '000000' ? '111111' : '000000' }));
    const session = await ask(stranger.post('/auth/verify', { email, code }));
    const { accessToken, refreshToken } = await ask(stranger.post('/auth/refresh', session));
    const phone = clientFor(server.url, () => accessToken);
    await ask(phone.get('/users/me'));
    await ask(stranger.post('/auth/verify', { email, code }));
    await ask(stranger.post('/auth/refresh', { refreshToken: 'unknown' }));
    await ask(stranger.post('/auth/sign-out', { refreshToken }));
    await ask(stranger.post('/auth/refresh', { refreshToken }));
    await ask(phone.get('/sites'));
  },

  async 'GET /sites'({ ask, desk, driver, manager, stranger }) {
    for (const person of [desk, driver, manager, stranger]) await ask(person.get('/sites'));
  },

  async 'GET and POST /vehicles'({ ask, claim, claimBody, read, site, desk, driver }) {
    await read(await claim({ token: 'a12' }), driver);
    await claim({ driverId: driver.id, occurredAt: addMs(new Date().toISOString(), -200 * MINUTE_MS) });
    const refused = [
      { token: 'A12' },
      { token: 'not one' },
      { plate: 'X' },
      { visitorName: '' },
      { siteId: NOBODY },
      { serviceId: NOBODY },
      { driverId: NOBODY },
      { driverId: desk.id },
    ];
    for (const fields of refused) await claim(fields);
    await ask(driver.post('/vehicles', claimBody()));
    const body = claimBody({ id: randomUUID() });
    await ask(desk.post('/vehicles', body));
    await ask(desk.post('/vehicles', body));
    await ask(desk.post('/vehicles', { ...body, token: 'b7' }).set('Idempotency-Key', randomUUID()));
    for (const person of [desk, driver]) await ask(person.get('/vehicles', { siteId: site.id }));
    await ask(desk.get('/vehicles', { siteId: NOBODY }));
    await read({ id: NOBODY });
  },

  async 'POST /vehicles/:id/transition'({ ask, claim, move, moving, read, desk, driver }) {
    const claimed = await claim();
    await move(claimed, 'parked', { location: 'B', bay: '14' });
    for (const driverId of [undefined, NOBODY, desk.id]) await move(claimed, 'in_route', { driverId });
    const driven = await move(claimed, 'in_route', { driverId: driver.id });
    await move(claimed, 'in_route', { driverId: driver.id });
    await move(driven, 'parked', { location: 'Z', bay: '14' }, driver);
    const key = randomUUID();
    const park = (car) =>
      ask(moving(car, 'parked', { location: 'B', bay: '14' }, driver).set('Idempotency-Key', key));
    const parked = await park(driven);
    await move(parked, 'release_requested', {}, driver);
    const cancelled = await move(await move(parked, 'release_requested'), 'parked');
    await park(driven);
    await park(await claim({ driverId: driver.id }));
    const released = await move(cancelled, 'release_requested', { driverId: driver.id });
    await move(released, 'handed_over');
    await ask(driver.post(`/vehicles/${claimed.id}/fetch`, { status: 'on_its_way' }));
    await move({ id: NOBODY, version: 1 }, 'release_requested');
    await read(claimed);
  },

  async 'what the loser of a race saw'({ ask, parked, desk, driver }) {
    const { id } = await parked();
    await ask(driver.post(`/vehicles/${id}/sighting`, { location: 'A', bay: '3' }));
    const { version } = await ask(desk.get(`/vehicles/${id}`));
    await ask(desk.post(`/vehicles/${id}/sighting/answer`, { accept: true, expectedVersion: version }));
  },

  async 'POST /vehicles/:id/photos'({ ask, claim, released, read, desk, driver }) {
    const [car, photo, id] = [await claim(), await makePhoto(), randomUUID()];
    const upload = (vehicle, bytes, person = desk) =>
      ask(person.post(`/vehicles/${vehicle.id}/photos`).field('id', id).attach('photo', bytes, 'car.jpg'));
    await upload(car, Buffer.from('words'));
    await upload(car, photo);
    await upload(car, photo);
    await upload({ id: NOBODY }, photo);
    await ask(desk.post(`/vehicles/${car.id}/photos`).field('stage', 'claim'));
    await read(car);
    // A driver's photo may arrive after the car has stopped being their job.
    const driven = await released();
    await ask(desk.post(`/vehicles/${driven.id}/fetch`, { status: 'at_desk' }));
    await ask(driver.post(`/vehicles/${driven.id}/photos`).attach('photo', photo, 'car.jpg'));
  },

  async 'POST /payments, in cash'({ ask, claim, released, pay, read, driver }) {
    const car = await released();
    const cash = { id: randomUUID(), method: 'cash', receivedMinor: 1500 };
    await pay(car, { ...cash, receivedMinor: 1200 });
    await pay(car, { ...cash, quotedMinor: 900 });
    await pay({ id: NOBODY }, cash);
    await ask(driver.post('/payments', { vehicleId: car.id, ...cash }));
    await pay(car, cash);
    await pay(car, cash);
    await pay(await claim(), cash);
    await pay(car, { method: 'cash', receivedMinor: 1500 });
    await read(car);
    await pay(await released(), { method: 'cash', receivedMinor: 900, quotedMinor: 900, offline: true });
  },

  async 'POST /payments and /payments/:id/confirm, by QR'({ ask, released, pay, read, desk, driver }) {
    const confirm = ({ id }, providerRef, person = desk) =>
      ask(person.post(`/payments/${id}/confirm`, { providerRef }));
    const [car, other] = [await released(), await released()];
    const code = await pay(car, { method: 'qr' });
    await pay(car, { id: code.id, method: 'qr' });
    await pay(other, { id: code.id, method: 'qr' });
    await ask(desk.get(`/payments/${code.id}`));
    await confirm(code, '');
    await confirm(code, 'UTR448812', driver);
    await confirm({ id: NOBODY }, 'UTR448812');
    await ask(desk.post(`/payments/${code.id}/cancel`));
    await confirm(code, 'UTR448812');
    await confirm(code, 'UTR448812');
    await pay(car, { method: 'qr' });
    await read(car);

    const unused = await pay(other, { method: 'qr' });
    await confirm(unused, 'utr 448812');
    await confirm(await pay(other, { method: 'cash', receivedMinor: 1210 }), 'UTR448813');
    await confirm(unused, 'UTR448813');
  },

  async 'POST /vehicles/:id/skip'({ ask, claim, released, read, desk, driver }) {
    const skip = ({ id, version: expectedVersion }, fields = {}, person = desk) =>
      ask(
        person.post(`/vehicles/${id}/skip`, {
          reason: 'Service failure',
          pin: DEMO_PIN,
          expectedVersion,
          ...fields,
        }),
      );
    const car = await released();
    await ask(desk.get('/approvers'));
    await skip(car, { reason: 'Other' });
    await skip(car, { pin: '0000' });
    await skip(car, { approverId: desk.id });
    await skip(car, {}, driver);
    await skip({ ...car, version: 1 }, { pin: '0000' });
    await skip(await claim(), { pin: '0000' });
    await skip(car, { reason: 'Other', note: 'Lift was out' });
    await read(car);
  },

  async 'GET /employees/by-qr'({ ask, claim, desk, driver }) {
    const employee = await ask(desk.get('/employees/by-qr', { payload: 'E1001' }));
    await ask(desk.get('/employees/by-qr', { payload: 'nobody' }));
    await ask(driver.get('/employees/by-qr', { payload: 'E1001' }));
    const { token } = await claim({ customerType: 'employee', employeeId: employee.id });
    await claim({ customerType: 'employee', employeeId: NOBODY });
    const typed = (employeeCode, name, fields = {}) =>
      claim({
        customerType: 'employee',
        employee: { employeeCode, name, company: 'Banyan Legal' },
        ...fields,
      });
    await typed('e1001', 'Nisha Menon');
    await typed('E2002', 'Mistyped', { token });
    await typed('E2002', 'Omar Haddad');
  },

  async 'GET /vehicles/history'({ ask, released, pay, site, desk, driver }) {
    const cars = [{ token: 'h1', plate: 'MH 12 AB 77', visitorName: 'Zoë Álvarez' }, { token: 'h2' }];
    for (const car of cars) await pay(await released(car), { method: 'cash', receivedMinor: 1210 });
    const today = dayInZone(new Date().toISOString(), site.timezone);
    const filters = [
      {},
      { plate: '12ab' },
      { token: 'H' },
      { name: 'alvarez zoe' },
      { method: 'cash' },
      { method: 'qr' },
      { from: shiftDay(today, -2), to: shiftDay(today, 2) },
      { from: shiftDay(today, 2) },
      { from: 'yesterday' },
      { siteId: NOBODY },
    ];
    for (const filter of filters) await ask(desk.get('/vehicles/history', { siteId: site.id, ...filter }));
    await ask(driver.get('/vehicles/history', { siteId: site.id }));
  },

  async 'the drivers, and who may open GET /sites/:id/events'({ ask, claim, site, desk, driver, stranger }) {
    await ask(desk.patch(`/drivers/${driver.id}`, { available: false }));
    await claim({ driverId: driver.id, occurredAt: undefined });
    for (const person of [desk, driver]) await ask(person.get('/drivers', { siteId: site.id }));
    await ask(driver.patch(`/drivers/${driver.id}`, { available: true }));
    await ask(desk.patch(`/drivers/${NOBODY}`, { available: true }));
    await ask(driver.get(`/drivers/${driver.id}/jobs`));
    await ask(desk.get(`/sites/${NOBODY}/events`));
    await ask(stranger.get(`/sites/${site.id}/events`));
  },
};

const started = [];
let stages;

beforeAll(async () => {
  started.push(await servers.real());
  started.push(await servers.memory(await worldOf(started[0])));
  stages = await Promise.all(started.map(stageFor));
});
afterAll(() => Promise.all(started.map((server) => server.stop())));

test.each(Object.entries(scripts))('the two servers agree on %s', async (_name, script) => {
  for (const stage of stages) await script(stage);
  const [real, memory] = stages.map(({ transcript }) => comparable(transcript.splice(0)));
  expect(memory).toEqual(real);
});
