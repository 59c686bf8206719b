import { randomUUID } from 'node:crypto';
import { authEndpoints, paymentReplySchema, siteEndpoints, vehicleDetailSchema } from '@keystand/shared';
import { DEMO_PIN } from '../../dev/demo/organisation';
import { clientFor, dataOf, refusalOf } from '../support/client';
import { makePhoto } from '../support/photos';
import { openStream } from '../support/stream';
import { servers } from './servers';
import { signInStaff } from './staff';

/** The reply has every field of its schema, and no other. */
const expectShape = (reply, schema) => expect(schema.parse(reply)).toEqual(reply);

describe.each(Object.entries(servers))('the %s server', (_name, start) => {
  let server, people, site, claimBody, desk, driver;

  beforeAll(async () => {
    server = await start();
    ({ people, site, claimBody } = await signInStaff(server));
    ({ supervisor: desk, driver } = people);
  });
  afterAll(() => server.stop());

  const claim = (fields = {}) => dataOf(desk.post('/vehicles', claimBody(fields)));
  const move = ({ id, version }, to, fields = {}, person = desk) =>
    person.post(`/vehicles/${id}/transition`, { to, expectedVersion: version, ...fields });
  const park = (vehicle) => move(vehicle, 'parked', { location: 'B', bay: '14' }, driver);
  const released = async () =>
    dataOf(move(await dataOf(park(await claim({ driverId: driver.id }))), 'release_requested'));

  test('signs in by code, refreshes, and refuses a wrong code or no token', async () => {
    const stranger = clientFor(server.url);
    expectShape(people.manager.session, authEndpoints.verify.reply);
    const { accessToken } = await dataOf(stranger.post('/auth/refresh', desk.session));
    expectShape(
      await dataOf(clientFor(server.url, () => accessToken).get('/sites')),
      siteEndpoints.list.reply,
    );
    expect(await refusalOf(stranger.post('/auth/verify', { email: desk.email, code: '000000' }))).toBe(
      '401 wrong_code',
    );
    expect(await refusalOf(stranger.get('/sites'))).toBe('401 unauthenticated');
  });

  test('tells its time with every reply', async () => {
    expect((await desk.get('/health')).headers['server-time']).toMatch(/^\d{13}$/);
  });

  test('claims a vehicle, and refuses its token again, a bad field and a driver', async () => {
    const vehicle = await claim({ token: 'a12' });
    expect(vehicle).toMatchObject({ token: 'A12', state: 'claimed', version: 1 });
    expect(await dataOf(desk.get('/vehicles', { siteId: site.id }))).toContainEqual(vehicle);
    expect(await refusalOf(desk.post('/vehicles', claimBody({ token: 'A12' })))).toBe('409 token_in_use');
    expect((await desk.post('/vehicles', claimBody({ plate: 'X' }))).body.errors).toHaveProperty('plate');
    expect(await refusalOf(driver.post('/vehicles', claimBody()))).toBe('403 forbidden');
  });

  test('counts versions, and refuses a stale one and a backward move', async () => {
    const vehicle = await claim({ driverId: driver.id });
    const parked = await dataOf(park(vehicle));
    expect(parked).toMatchObject({ state: 'parked', version: 2, visitorPhone: null });
    expect((await park(vehicle)).body).toMatchObject({
      code: 'stale_version',
      message: 'Vehicle was updated',
    });
    expect(await refusalOf(move(parked, 'claimed'))).toBe('409 illegal_move');
  });

  test('gives a repeated command its first answer', async () => {
    const vehicle = await claim({ driverId: driver.id });
    const key = randomUUID();
    const parked = await dataOf(park(vehicle).set('Idempotency-Key', key));
    await dataOf(move(parked, 'release_requested'));
    expect(await dataOf(park(vehicle).set('Idempotency-Key', key))).toEqual(parked);
  });

  test('stores a photo without changing the version, and refuses what is not one', async () => {
    const { id } = await claim();
    const upload = (bytes) => desk.post(`/vehicles/${id}/photos`).attach('photo', bytes, 'car.jpg');
    const { photoUrls } = await dataOf(upload(await makePhoto()));
    expect((await desk.get(photoUrls[0])).type).toBe('image/jpeg');
    const detail = await dataOf(desk.get(`/vehicles/${id}`));
    expect(detail).toMatchObject({ version: 1, photoUrls });
    expectShape(detail, vehicleDetailSchema);
    expect(await refusalOf(upload(Buffer.from('words')))).toBe('400 not_an_image');
  });

  test('takes cash, hands over, and finds the stay in History by its plate', async () => {
    const { id: vehicleId, plate } = await released();
    const pay = (receivedMinor) => desk.post('/payments', { vehicleId, method: 'cash', receivedMinor });
    expect(await refusalOf(pay(1200))).toBe('400 cash_short');
    const payment = await dataOf(pay(1500));
    expectShape(payment, paymentReplySchema);
    expect(payment.vehicle).toMatchObject({ state: 'handed_over', feeMinor: 1100, taxMinor: 110 });
    expect((await dataOf(desk.get('/vehicles/history', { siteId: site.id, plate }))).items).toEqual([
      payment.vehicle,
    ]);
  });

  test('accepts a QR payment that is confirmed after it expired', async () => {
    const code = await dataOf(desk.post('/payments', { vehicleId: (await released()).id, method: 'qr' }));
    expect(code).toMatchObject({
      status: 'pending',
      amountMinor: 1210,
      payload: expect.stringContaining(code.reference),
    });
    expect(await dataOf(desk.post(`/payments/${code.id}/cancel`))).toMatchObject({ status: 'expired' });
    expect(
      await dataOf(desk.post(`/payments/${code.id}/confirm`, { providerRef: 'UTR448812' })),
    ).toMatchObject({ status: 'paid', vehicle: { state: 'handed_over' } });
  });

  test('prices the rest of a bill at the moment of its first part', async () => {
    const { id: vehicleId } = await released();
    const pay = (fields) => dataOf(desk.post('/payments', { vehicleId, ...fields }));
    const { startedAt } = await pay({ method: 'card', amountMinor: 1000 });
    expect(await pay({ method: 'cash', receivedMinor: 210 })).toMatchObject({ amountMinor: 210, startedAt });
  });

  test('skips a payment only with the manager’s PIN', async () => {
    const { id, version: expectedVersion } = await released();
    const skip = (pin) =>
      desk.post(`/vehicles/${id}/skip`, { reason: 'Service failure', pin, expectedVersion });
    expect(await refusalOf(skip('0000'))).toBe('403 approval_refused');
    expect(await dataOf(skip(DEMO_PIN))).toMatchObject({
      state: 'handed_over',
      skip: { approvedBy: people.manager.id, waivedMinor: 1210 },
    });
  });

  test('reads a blank filter as no filter', async () => {
    const history = (filters) => dataOf(desk.get('/vehicles/history', { siteId: site.id, ...filters }));
    const blank = { from: '', to: '', token: '', plate: '', name: '', method: '', cursor: '' };
    expect(await history(blank)).toEqual(await history({}));
    expect(await refusalOf(desk.get('/vehicles/history', { siteId: '' }))).toBe('400 invalid');
  });

  test('finds an employee by their badge and puts them on a claim', async () => {
    const employee = await dataOf(desk.get('/employees/by-qr', { payload: 'E1001' }));
    expect(await claim({ customerType: 'employee', employeeId: employee.id })).toMatchObject({
      employeeName: 'Nisha Menon',
    });
    expect(await refusalOf(desk.get('/employees/by-qr', { payload: 'nobody' }))).toBe(
      '404 employee_not_found',
    );
  });

  test('streams vehicles and drivers, and keeps a claim whose driver is unavailable as Claimed', async () => {
    const stream = await openStream(server.url, desk, site.id);
    await dataOf(driver.patch(`/drivers/${driver.id}`, { available: false }));
    const vehicle = await claim({ driverId: driver.id, occurredAt: undefined });
    await dataOf(driver.patch(`/drivers/${driver.id}`, { available: true }));
    expect(await stream.next('driver')).toMatchObject({ id: driver.id, available: false });
    expect(await stream.next('vehicle', ({ id }) => id === vehicle.id)).toEqual({
      ...vehicle,
      state: 'claimed',
    });
    stream.close();
  });

  describe('behind the fault switch', () => {
    const force = (fault) => desk.post('/dev/faults').type('form').send({ fault }).expect(303);
    afterEach(() => force('none'));

    test.each(['409 stale_version', '403 forbidden'])('writes get %s, and reads go on', async (refusal) => {
      await force(refusal.slice(0, 3));
      expect(await refusalOf(desk.post('/vehicles', claimBody()))).toBe(refusal);
      expect(await dataOf(desk.get('/sites'))).toHaveLength(1);
    });

    test.each([
      ['timeout', 'ECONNABORTED', 100],
      ['offline', 'ECONNRESET', 0],
    ])('%s leaves a request unanswered, and the control page working', async (fault, code, timeoutMs) => {
      await force(fault);
      await expect(desk.get('/sites').timeout(timeoutMs)).rejects.toMatchObject({ code });
      expect((await desk.get('/dev/faults')).text).toContain(`value="${fault}" aria-pressed="true"`);
    });
  });
});
