import { randomUUID } from 'node:crypto';
import { hashSync } from 'bcryptjs';
import { Webhook } from 'standardwebhooks';
import { standardTariff } from '../../../dev/demo/tariff';
import { dataOf } from '../../support/client';
import { connectBank } from '../../support/payments';
import { makePhoto } from '../../support/photos';
import { activityRoutes } from './activity-routes';
import { bankStatementRoutes } from './bank-statement-routes';
import { checkOutRoutes } from './check-out-routes';
import { passRoutes } from './pass-routes';
import { floorRoutes } from './floor-routes';
import { keyRoutes } from './key-routes';
import { plateRoutes } from './plate-routes';
import { statementRoutes } from './statement-routes';
import { taxRoutes } from './tax-routes';
import { tenantRoutes } from './tenant-routes';
import { guestRoutes } from './guest-routes';

const PIN = '4711';
const payee = { scheme: 'upi', name: 'Harbour Estates', address: 'harbour@bank' };
const newEmployee = { employeeCode: 'E7', name: 'Eva Stone', company: 'Acme', qrPayload: 'badge-7' };
const newAddress = () => `${randomUUID()}@example.com`;
const byId = ({ id }, rest = {}) => ({ params: { id }, ...rest });
const atSite = ({ site }) => ({ query: { siteId: site.id } });
const nothing = () => ({});

const owing = (stand) => stand.vehicleIn('release_requested', { minutesAgo: 40 });
const employee = ({ manager }) =>
  dataOf(manager.post('/employees', { ...newEmployee, qrPayload: randomUUID() }));
const spareTariff = ({ manager }) => dataOf(manager.post('/tariffs', standardTariff));
const count = ({ site }) => ({ id: randomUUID(), siteId: site.id, floatMinor: 0, countedMinor: 1 });
const cashUp = (stand) => dataOf(stand.supervisor.post('/cash-ups', count(stand)));

const setPayee = ({ manager, site }) => dataOf(manager.put(`/sites/${site.id}/payee`, payee));

const showCode = async (stand) =>
  dataOf(stand.supervisor.post('/payments', { vehicleId: (await owing(stand)).id, method: 'qr' }));
const qrPayment = (stand) => setPayee(stand).then(() => showCode(stand));

const approved = (stand, fields) =>
  stand.setPinHash(hashSync(PIN, 4)).then(() => ({ body: { note: 'Agreed', pin: PIN, ...fields } }));
const ofPayment = (fields) => async (stand) => {
  const { paymentId } = await stand.vehicleIn('handed_over', { minutesAgo: 40 });
  return byId({ id: paymentId }, await approved(stand, fields));
};

async function overpayment(stand) {
  const bank = await connectBank(stand);
  const code = await showCode(stand);
  await bank.pay(code, { amountMinor: 600 });
  return byId({ id: (await stand.read(code.vehicle)).paymentId });
}

const command = (state, fields) => async (stand) => {
  const vehicle = await stand.vehicleIn(state, { minutesAgo: 40 });
  return byId(vehicle, { body: { expectedVersion: vehicle.version, ...(await fields(stand)) } });
};

const elsewhere = { location: 'B', bay: '14' };
const afterHandover = (body) => async (stand) =>
  byId(await stand.vehicleIn('handed_over', { minutesAgo: 40 }), { body });

async function finishedDays(stand) {
  const day = (await stand.vehicleIn('handed_over', { minutesAgo: 40 })).handedOverAt.slice(0, 10);
  return { query: { siteId: stand.site.id, from: day, to: day } };
}

/** For a request that holds a code mailed to whoever sends it. */
const ownedBy = (build) => async (stand) => ({
  ...(await build(stand, stand.manager)),
  forCaller: (person) => build(stand, person),
});

async function mailedProof({ codeSentTo }, person, fields = {}) {
  await dataOf(person.post(`/users/${person.id}/code`));
  return { body: { ...fields, currentCode: codeSentTo(person.email) } };
}

const emailProposal = (stand, person) => mailedProof(stand, person, { email: newAddress() });

async function emailConfirmation(stand, person) {
  const { body } = await emailProposal(stand, person);
  await dataOf(person.post('/users/me/email', body));
  return { body: { email: body.email, code: stand.codeSentTo(body.email) } };
}

/**
 * Every route, with the lowest role that may call it, what it is about, and a request that succeeds on a fresh
 * stand. It is about one `site`, a record of the `organisation`, or whatever is the caller's `own`. This is
 * written out, not read from the endpoints, so that loosening one of those fails a test.
 */
export const routeTable = {
  ...activityRoutes,
  ...bankStatementRoutes,
  ...checkOutRoutes,
  ...keyRoutes,
  ...floorRoutes,
  ...plateRoutes,
  ...statementRoutes,
  ...taxRoutes,
  ...passRoutes,
  ...tenantRoutes,
  'GET /health': ['anyone', 'own', nothing],
  'GET /health/ready': ['anyone', 'own', nothing],
  ...guestRoutes,
  'POST /auth/code': ['anyone', 'own', () => ({ body: { email: newAddress() } })],
  'POST /auth/verify': ['anyone', 'own', async (stand) => ({ body: await stand.newCode() })],
  'POST /auth/refresh': ['anyone', 'own', async (stand) => ({ body: await stand.newSession() })],
  'POST /auth/sign-out': ['anyone', 'own', async (stand) => ({ body: await stand.newSession() })],

  'PATCH /organisation': ['manager', 'own', () => ({ body: { name: 'Quay' } })],
  'GET /users/me': ['driver', 'own', nothing],
  'PATCH /users/me': ['driver', 'own', () => ({ body: { name: 'Renamed' } })],
  'DELETE /users/me': ['driver', 'own', (stand) => stand.addPerson('manager', 'Heir').then(nothing)],
  'PUT /users/me/pin': ['manager', 'own', () => ({ body: { pin: PIN } })],
  'POST /users/me/email': ['manager', 'own', ownedBy(emailProposal)],
  'PUT /users/me/email': ['manager', 'own', ownedBy(emailConfirmation)],
  'POST /users/:id/code': ['manager', 'organisation', ({ manager }) => byId(manager)],
  'GET /users/:id/sessions': ['manager', 'organisation', ({ manager }) => byId(manager)],
  'DELETE /users/:id/sessions': [
    'manager',
    'organisation',
    (stand) => stand.addPerson('driver', 'Ana Ruiz').then(byId),
  ],
  'DELETE /users/:id/sessions/:sessionId': [
    'manager',
    'organisation',
    async ({ addPerson, manager }) => {
      const { id } = await addPerson('driver', 'Ana Ruiz');
      const [device] = await dataOf(manager.get(`/users/${id}/sessions`));
      return { params: { id, sessionId: device.id } };
    },
  ],
  'GET /users': ['manager', 'own', nothing],
  'POST /users': [
    'manager',
    'organisation',
    ({ site }) => ({ body: { name: 'Noor', email: newAddress(), role: 'driver', siteIds: [site.id] } }),
  ],
  'PATCH /users/:id': [
    'manager',
    'organisation',
    ({ driver, site }) => byId(driver, { body: { name: 'Dev Rao', siteIds: [site.id] } }),
  ],
  'DELETE /users/:id': ['manager', 'organisation', ({ driver }) => byId(driver)],
  'GET /drivers': ['driver', 'site', atSite],
  'GET /drivers/:id/jobs': ['driver', 'site', ({ driver }) => byId(driver)],
  'PATCH /drivers/:id': ['driver', 'site', ({ driver }) => byId(driver, { body: { available: false } })],

  'GET /sites': ['driver', 'own', nothing],
  'POST /sites': ['manager', 'own', () => ({ body: { name: 'Annex', zones: ['A'], timezone: 'UTC' } })],
  'PATCH /sites/:id': ['manager', 'site', ({ site }) => byId(site, { body: { name: 'Annex' } })],
  'DELETE /sites/:id': ['manager', 'site', ({ site }) => byId(site)],
  'GET /sites/:id/events': ['driver', 'site', ({ site }) => byId(site)],
  'GET /sites/:id/known-cars': ['supervisor', 'site', ({ site }) => byId(site)],
  'PUT /sites/:id/payee': ['manager', 'site', ({ site }) => byId(site, { body: payee })],
  'PATCH /sites/:id/payee': ['manager', 'site', ({ site }) => byId(site, { body: payee })],
  'DELETE /sites/:id/payee': ['manager', 'site', (stand) => setPayee(stand).then(() => byId(stand.site))],
  'GET /tariffs': ['manager', 'own', nothing],
  'POST /tariffs': ['manager', 'own', () => ({ body: standardTariff })],
  'PATCH /tariffs/:id': [
    'manager',
    'organisation',
    ({ tariff }) => byId(tariff, { body: { perHourMinor: 1 } }),
  ],
  'DELETE /tariffs/:id': ['manager', 'organisation', (stand) => spareTariff(stand).then(byId)],
  'POST /services': [
    'manager',
    'site',
    ({ site, tariff }) => ({
      body: { siteId: site.id, tariffId: tariff.id, name: 'Staff', customerTypes: ['employee'] },
    }),
  ],
  'PATCH /services/:id': [
    'manager',
    'site',
    ({ service, tariff }) => byId(service, { body: { name: 'Kerb', tariffId: tariff.id } }),
  ],
  'DELETE /services/:id': ['manager', 'site', ({ service }) => byId(service)],

  'GET /employees': ['manager', 'own', (stand) => employee(stand).then(nothing)],
  'GET /employees/directory': ['supervisor', 'own', (stand) => employee(stand).then(nothing)],
  'GET /employees/by-qr': [
    'supervisor',
    'organisation',
    async (stand) => ({ query: { payload: (await employee(stand)).qrPayload } }),
  ],
  'GET /employees/:id': ['manager', 'organisation', (stand) => employee(stand).then(byId)],
  'POST /employees': ['manager', 'own', () => ({ body: newEmployee })],
  'PATCH /employees/:id': [
    'manager',
    'organisation',
    async (stand) => byId(await employee(stand), { body: { name: 'Eva S' } }),
  ],
  'POST /employees/:id/badge': ['manager', 'organisation', (stand) => employee(stand).then(byId)],
  'DELETE /employees/:id': ['manager', 'organisation', (stand) => employee(stand).then(byId)],
  'POST /employees/import/preview': [
    'manager',
    'own',
    () => ({ body: {}, file: ['file', 'Employee code,Name\nE7,Eva Stone\n', 'staff.csv'] }),
  ],
  'POST /employees/import': ['manager', 'own', () => ({ body: { people: [newEmployee], leavers: ['E8'] } })],

  'GET /vehicles': ['driver', 'site', atSite],
  'POST /vehicles': [
    'supervisor',
    'site',
    async (stand) => ({
      body: stand.claimBody({
        id: randomUUID(),
        driverId: stand.driver.id,
        customerType: 'employee',
        employeeId: (await employee(stand)).id,
      }),
      headers: { 'On-Behalf-Of': stand.supervisor.id },
    }),
  ],
  'GET /vehicles/:id': ['driver', 'site', (stand) => stand.vehicleIn('in_route').then(byId)],
  'POST /vehicles/:id/transition': [
    'driver',
    'site',
    command('claimed', ({ driver }) => ({ to: 'in_route', driverId: driver.id })),
  ],
  'POST /vehicles/:id/fetch': [
    'driver',
    'site',
    async (stand) => {
      const vehicle = await dataOf(
        stand.move(await owing(stand), 'release_requested', { driverId: stand.driver.id }),
      );
      return byId(vehicle, { body: { status: 'at_desk' } });
    },
  ],
  'PUT /vehicles/:id/details': [
    'supervisor',
    'site',
    command('in_route', async (stand) => ({
      token: '9',
      plate: 'AB 12',
      customerType: 'employee',
      employeeId: (await employee(stand)).id,
    })),
  ],
  'PATCH /vehicles/:id/details': ['supervisor', 'site', command('in_route', () => ({ plate: 'AB 12' }))],
  'POST /vehicles/:id/sighting': [
    'driver',
    'site',
    async (stand) => byId(await stand.vehicleIn('parked'), { body: elsewhere }),
  ],
  'POST /vehicles/:id/sighting/answer': [
    'driver',
    'site',
    async (stand) => {
      const { id } = await stand.vehicleIn('parked');
      const { version } = await dataOf(stand.supervisor.post(`/vehicles/${id}/sighting`, elsewhere));
      return byId({ id }, { body: { accept: true, expectedVersion: version } });
    },
  ],
  'POST /vehicles/:id/complaints': ['supervisor', 'site', afterHandover({ note: 'Scratched' })],
  'POST /vehicles/:id/continue': ['supervisor', 'site', afterHandover({ inBay: true })],
  'POST /vehicles/:id/early-return': [
    'supervisor',
    'site',
    command('in_route', () => ({ reason: 'guest_returned' })),
  ],
  'POST /vehicles/:id/photos': [
    'driver',
    'site',
    async (stand) =>
      byId(await stand.vehicleIn('in_route'), {
        body: { id: randomUUID() },
        file: ['photo', await makePhoto(), 'car.jpg'],
      }),
  ],
  'GET /vehicles/:id/photos/:photoId': [
    'driver',
    'site',
    async (stand) => {
      const vehicle = await stand.vehicleIn('in_route');
      const { photoUrls } = await stand.addPhoto(vehicle);
      return { params: { id: vehicle.id, photoId: photoUrls[0].split('/').at(-1) } };
    },
  ],
  'GET /vehicles/history': ['supervisor', 'site', finishedDays],
  'GET /vehicles/history/export': ['supervisor', 'site', finishedDays],

  'POST /payments': [
    'supervisor',
    'site',
    async (stand) => ({
      body: { id: randomUUID(), vehicleId: (await owing(stand)).id, method: 'cash', receivedMinor: 1000 },
    }),
  ],
  'GET /payments/:id': ['supervisor', 'site', (stand) => qrPayment(stand).then(byId)],
  'POST /payments/:id/confirm': [
    'supervisor',
    'site',
    async (stand) => byId(await qrPayment(stand), { body: { providerRef: `BANK-${Date.now()}` } }),
  ],
  'POST /payments/:id/cancel': ['supervisor', 'site', (stand) => qrPayment(stand).then(byId)],
  'POST /payments/:id/refund': ['supervisor', 'site', ofPayment({ amountMinor: 1, method: 'cash' })],
  'POST /payments/:id/method': ['supervisor', 'site', ofPayment({ method: 'card' })],
  'POST /payments/:id/tip': ['supervisor', 'site', overpayment],
  'POST /payouts': [
    'supervisor',
    'site',
    (stand) => approved(stand, { id: randomUUID(), siteId: stand.site.id, amountMinor: 100 }),
  ],
  'GET /payouts': ['supervisor', 'site', atSite],
  'POST /payouts/:id/cancel': [
    'supervisor',
    'site',
    async (stand) => {
      const { body } = await approved(stand, { id: randomUUID(), siteId: stand.site.id, amountMinor: 100 });
      return byId(await dataOf(stand.supervisor.post('/payouts', body)), await approved(stand, {}));
    },
  ],
  'GET /approvers': ['supervisor', 'own', (stand) => stand.setPinHash(hashSync(PIN, 4)).then(nothing)],
  'POST /vehicles/:id/skip': [
    'supervisor',
    'site',
    command('release_requested', async (stand) => {
      await stand.setPinHash(hashSync(PIN, 4));
      return { reason: 'Service failure', pin: PIN, approverId: stand.manager.id };
    }),
  ],
  'GET /bank/connection': ['manager', 'own', nothing],
  'POST /bank/connection/rotate': ['manager', 'own', ownedBy(mailedProof)],
  'POST /bank/webhooks/:id': [
    'anyone',
    'own',
    async (stand) => {
      const { reference, amountMinor } = await qrPayment(stand);
      const { secret } = await dataOf(stand.manager.get('/bank/connection'));
      const sentAt = new Date();
      return byId(stand.organisation, {
        body: {
          type: 'payment.paid',
          data: { reference, providerRef: 'BANK-1', amountMinor, currency: 'INR' },
        },
        sign: (text) => ({
          'webhook-id': 'notice-1',
          'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
          'webhook-signature': new Webhook(secret).sign('notice-1', sentAt, text),
        }),
      });
    },
  ],

  'POST /cash-ups': [
    'supervisor',
    'site',
    (stand) => ({ body: { ...count(stand), userId: stand.supervisor.id } }),
  ],
  'GET /cash-ups': ['supervisor', 'site', atSite],
  'GET /cash-ups/float': ['supervisor', 'site', atSite],
  'GET /cash-ups/open-drawers': ['manager', 'site', atSite],
  'GET /cash-ups/:id': ['supervisor', 'site', (stand) => cashUp(stand).then(byId)],
  'GET /cash-ups/:id/entries': ['supervisor', 'site', (stand) => cashUp(stand).then(byId)],
  'GET /flags': ['manager', 'own', (stand) => cashUp(stand).then(nothing)],
  'GET /flags/count': ['manager', 'own', nothing],
  'POST /flags/:id/close': [
    'manager',
    'site',
    async (stand) => {
      await cashUp(stand);
      return byId((await dataOf(stand.manager.get('/flags'))).items[0], { body: { note: 'Seen' } });
    },
  ],
  'GET /reports/summary': ['manager', 'site', finishedDays],
  'GET /reports/cashiers': ['manager', 'site', finishedDays],
  'GET /reports/export': ['manager', 'site', finishedDays],
};
