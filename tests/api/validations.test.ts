import { addMs, billAt, MINUTE_MS } from '@keystand/shared';
import { hashSync } from 'bcryptjs';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { connectBank, flagsOn, owing1210, startQr } from '../support/payments';
import { createStand } from '../support/stand';
import { addTenant, handOver, validate } from '../support/tenants';

const server = serverForFile();
const pin = '4711';
const twoHours = { visitorCover: { kind: 'minutes', minutes: 120 } };
const ago = (minutes) => addMs(server.clock.now(), -minutes * MINUTE_MS);
const wait = (minutes) => server.clock.stopAt(ago(-minutes));

let stand;
beforeEach(async () => {
  server.clock.stopAt('2027-03-10T06:30:00Z');
  stand = await createStand(server);
  await server.db.query('UPDATE users SET "managerPinHash" = $1 WHERE id = $2', [
    hashSync(pin, 4),
    stand.manager.id,
  ]);
});

const linesOf = async (vehicle) =>
  (await stand.read(vehicle)).ledger.lines
    .map(({ payer, kind, feeMinor, taxMinor }) => `${payer} ${kind} ${feeMinor}+${taxMinor}`)
    .sort();
const report = () => dataOf(stand.manager.get('/reports/summary', { from: '2027-03-10', to: '2027-03-10' }));
const validated = async (terms) =>
  dataOf(validate(stand.supervisor, await owing1210(stand), await addTenant(stand, terms)));
const cash = (vehicle, quotedMinor, fields = {}) =>
  stand.payCash(vehicle, { quotedMinor, receivedMinor: quotedMinor, ...fields });
const takeOff = (vehicle, fields = {}) =>
  stand.supervisor.post(`/vehicles/${vehicle.id}/validation/removal`, {
    tenantId: vehicle.validation.tenantId,
    ...fields,
  });

describe('who pays what', () => {
  test('a stay that is all covered hands over with no payment, PIN or flag, and is neither free nor waived', async () => {
    const done = await dataOf(handOver(stand, await validated()));
    expect(done).toMatchObject({
      settlement: 'tenant',
      totalMinor: 1210,
      chargedMinor: 0,
      paymentId: null,
      skip: null,
    });
    expect(await linesOf(done)).toEqual(['guest parking 0+0', 'tenant parking 1100+110']);
    expect(await flagsOn(stand, done)).toEqual([]);
    expect(await report()).toMatchObject({ tenantMinor: 1210, waivedMinor: 0, cashMinor: 0, taxMinor: 110 });
    const found = async (method) =>
      (await dataOf(stand.manager.get('/vehicles/history', { siteId: stand.site.id, method }))).items.length;
    expect([await found('tenant'), await found('free')]).toEqual([1, 0]);
  });

  test.each([
    [twoHours.visitorCover, 880, 330],
    [{ kind: 'amount', amountMinor: 500 }, 550, 660],
  ])('%j leaves the tenant %d and the guest %d', async (visitorCover, tenantMinor, guestMinor) => {
    const vehicle = await validated({ visitorCover });
    expect(await refusalOf(handOver(stand, vehicle))).toBe('409 payment_due');
    const paid = await dataOf(stand.payCash(vehicle));
    expect(paid).toMatchObject({
      amountMinor: guestMinor,
      vehicle: { state: 'handed_over', totalMinor: 1210 },
    });
    expect(await report()).toMatchObject({
      tenantMinor,
      cashMinor: guestMinor,
      feeMinor: 1100,
      taxMinor: 110,
    });
    expect(await flagsOn(stand, vehicle)).toEqual([]);
  });

  test('a skip and a refund reach the guest’s part alone', async () => {
    const skipped = await validated(twoHours);
    const skip = { reason: 'Service failure', pin, expectedVersion: skipped.version };
    await dataOf(stand.supervisor.post(`/vehicles/${skipped.id}/skip`, skip));
    expect(await linesOf(skipped)).toEqual([
      'guest parking 300+30',
      'guest waiver -300+-30',
      'tenant parking 800+80',
    ]);

    const paid = await dataOf(
      stand.payCash(await owing1210(stand, { tenantId: skipped.validation.tenantId })),
    );
    const refund = (amountMinor) =>
      stand.supervisor.post(`/payments/${paid.id}/refund`, {
        amountMinor,
        method: 'cash',
        note: 'Late',
        pin,
      });
    expect(await refusalOf(refund(331))).toBe('409 refund_too_high');
    await dataOf(refund(330));
    expect(await report()).toMatchObject({ tenantMinor: 1760, waivedMinor: 330, goodwillMinor: 330 });
  });

  test('a manager takes a finished stay off the tenant’s bill once, and the guest owes no more', async () => {
    const { vehicle } = await dataOf(stand.payCash(await validated(twoHours)));
    const credit = () =>
      dataOf(stand.manager.post(`/vehicles/${vehicle.id}/validation/credit`, { note: 'Not theirs' }));
    await credit();
    expect(await credit()).toMatchObject({
      totalMinor: 330,
      chargedMinor: 330,
      validation: { billedMinor: 0 },
    });
    expect(await report()).toMatchObject({
      tenantMinor: 0,
      goodwillMinor: 880,
      unpaidMinor: 0,
      taxMinor: 30,
    });
  });
});

describe('the first validation wins', () => {
  test('twice, or by two tenants at once, it counts once', async () => {
    const tenants = [await addTenant(stand), await addTenant(stand, { name: 'Globex' })];
    const vehicle = await owing1210(stand);
    const replies = await Promise.all(tenants.map((tenant) => validate(stand.supervisor, vehicle, tenant)));
    expect(replies.map(({ body }) => body.code ?? 'won').sort()).toEqual(['already_validated', 'won']);
    const winner = tenants[replies.findIndex(({ ok }) => ok)];
    await dataOf(validate(stand.manager, vehicle, winner));
    for (const tenant of tenants)
      await dataOf(validate(stand.supervisor, vehicle, tenant, { offline: true }));
    await dataOf(handOver(stand, vehicle));
    const { ledger, events } = await stand.read(vehicle);
    expect(ledger.lines.flatMap(({ tenantId }) => tenantId ?? [])).toEqual([winner.id]);
    expect(events.filter(({ kind }) => kind === 'validate')).toHaveLength(1);
  });

  test('a mistaken one can be taken off until the handover, and only by someone who saw it', async () => {
    const mistaken = await validated();
    expect(billAt(await dataOf(takeOff(mistaken)), ago(0)).owedMinor).toBe(1210);
    const right = await dataOf(
      validate(stand.supervisor, mistaken, await addTenant(stand, { name: 'Globex' })),
    );
    expect(await refusalOf(takeOff(mistaken))).toBe('409 stale_version');
    await dataOf(handOver(stand, right));
    expect(await refusalOf(takeOff(right))).toBe('409 stale_version');
    expect((await dataOf(takeOff(right, { offline: true }))).validation.billedMinor).toBe(1210);
  });

  test('it spoils no step that a driver had queued, nor moves its time', async () => {
    const driving = await stand.vehicleIn('in_route');
    wait(30);
    await dataOf(validate(stand.supervisor, driving, await addTenant(stand)));
    const park = (bay) =>
      stand.move(driving, 'parked', { location: 'A', bay, occurredAt: ago(25) }, stand.driver);
    expect(await dataOf(park('7'))).toMatchObject({ parkedAt: ago(25), validation: { tenantName: 'Acme' } });
    expect(await flagsOn(stand, driving)).toEqual([]);
    expect(await refusalOf(park('8'))).toBe('409 stale_version');
  });
});

describe('a validation that meets a payment', () => {
  test('is void once the guest has paid in full', async () => {
    const tenant = await addTenant(stand);
    const paid = await stand.vehicleIn('handed_over', { minutesAgo: 130 });
    expect(await refusalOf(validate(stand.manager, paid, tenant))).toBe('409 already_paid');
    await dataOf(validate(stand.supervisor, paid, tenant, { offline: true, occurredAt: ago(60) }));
    expect(await linesOf(paid)).toEqual(['guest parking 1100+110']);
  });

  test.each([
    ['after', 10, 0, []],
    ['before', 1, 880, ['refund_due 880']],
  ])('made %s cash that was taken with no signal', async (_, takenAgo, tenantMinor, flags) => {
    const vehicle = await owing1210(stand);
    wait(10);
    await dataOf(validate(stand.manager, vehicle, await addTenant(stand, twoHours)));
    wait(5);
    await dataOf(cash(vehicle, 1210, { offline: true, handedOver: true, occurredAt: ago(takenAgo) }));
    expect(await report()).toMatchObject({ cashMinor: 1210, tenantMinor, refundDueMinor: tenantMinor });
    expect(await flagsOn(stand, vehicle)).toEqual(flags);
  });

  test('stops a desk that has frozen the whole fee, and keeps the freeze', async () => {
    const vehicle = await stand.vehicleIn('release_requested', { minutesAgo: 179 });
    const startedAt = ago(0);
    wait(5);
    await dataOf(validate(stand.manager, vehicle, await addTenant(stand, twoHours)));
    expect((await cash(vehicle, 1210, { startedAt })).body).toMatchObject({
      code: 'quote_changed',
      errors: { owedMinor: 330 },
    });
    expect((await dataOf(cash(vehicle, 330, { startedAt }))).vehicle.state).toBe('handed_over');
  });

  test('puts a live QR away, and what is paid on it all the same is a refund due', async () => {
    const bank = await connectBank(stand);
    const code = await dataOf(startQr(stand, await owing1210(stand)));
    await dataOf(validate(stand.manager, code.vehicle, await addTenant(stand, twoHours)));
    expect((await stand.read(code.vehicle)).payments).toMatchObject([{ status: 'expired' }]);
    expect((await dataOf(startQr(stand, code.vehicle))).amountMinor).toBe(330);
    await bank.pay(code);
    expect(await flagsOn(stand, code.vehicle)).toEqual(['refund_due 880']);
  });

  test('puts away a QR that was shown for paying in advance', async () => {
    stand = await createStand(server, { tariff: { flatMinor: 1100 } });
    await connectBank(stand);
    const { vehicle } = await dataOf(startQr(stand, await stand.vehicleIn('parked')));
    await dataOf(validate(stand.manager, vehicle, await addTenant(stand)));
    expect((await stand.read(vehicle)).payments).toMatchObject([{ status: 'expired' }]);
  });
});

describe('the tenant’s terms', () => {
  test('may keep the desk from validating, but never a manager', async () => {
    const tenant = await addTenant(stand, { deskMayValidate: false });
    const vehicle = await owing1210(stand);
    expect(await refusalOf(validate(stand.supervisor, vehicle, tenant))).toBe('403 desk_may_not_validate');
    const claim = stand.claimBody({ tenantId: tenant.id });
    expect(await refusalOf(stand.supervisor.post('/vehicles', claim))).toBe('403 desk_may_not_validate');
    const queued = await dataOf(stand.supervisor.post('/vehicles', { ...claim, offline: true }));
    expect([queued.validation, ...(await flagsOn(stand, queued))]).toEqual([null, 'validation_refused null']);
    expect((await dataOf(validate(stand.manager, vehicle, tenant))).validation.by).toBe('desk');
  });

  test.each([[{ siteIds: [] }], [{ visitorCover: null }]])('cover nothing with %j', async (terms) => {
    const request = validate(stand.manager, await owing1210(stand), await addTenant(stand, terms));
    expect(await refusalOf(request)).toBe('409 not_covered');
  });

  test('judge a late validation as they stood, though the tenant has since been deleted', async () => {
    const tenant = await addTenant(stand, twoHours);
    const vehicle = await owing1210(stand);
    wait(10);
    await dataOf(stand.manager.patch(`/tenants/${tenant.id}`, { visitorCover: { kind: 'all' } }));
    await dataOf(stand.manager.delete(`/tenants/${tenant.id}`));
    expect(await refusalOf(validate(stand.supervisor, vehicle, tenant))).toBe('404 not_found');
    const late = await dataOf(
      validate(stand.supervisor, vehicle, tenant, { occurredAt: ago(5), offline: true }),
    );
    expect(billAt(late, ago(0))).toMatchObject({ tenantMinor: 880, owedMinor: 330 });
  });

  test('pay for verified employees alone, and follow a correction of who the customer is', async () => {
    stand = await createStand(server, { tariff: { employeeRateMinor: 200 } });
    const tenant = await addTenant(stand, { paysForEmployees: true });
    const hire = (employeeCode, company) =>
      dataOf(stand.manager.post('/employees', { employeeCode, name: 'Eva', company }));
    const asStaff = ({ id }) => ({ customerType: 'employee', employeeId: id });
    const correct = ({ id, version }, changes) =>
      dataOf(stand.supervisor.patch(`/vehicles/${id}/details`, { ...changes, expectedVersion: version }));

    const typed = { customerType: 'employee', employee: { employeeCode: 'X', name: 'Al', company: 'Acme' } };
    expect((await owing1210(stand, typed)).validation).toBeNull();
    const other = await correct(
      await owing1210(stand, { tenantId: tenant.id }),
      asStaff(await hire('G1', 'Globex')),
    );
    expect(other.validation).toBeNull();
    expect(await refusalOf(validate(stand.manager, other, tenant))).toBe('409 not_covered');
    const theirs = asStaff(await hire('A1', 'ACME'));
    expect((await correct(other, theirs)).validation.by).toBe('employer');
    const done = await dataOf(
      handOver(stand, await correct(await owing1210(stand, theirs), { make: 'Kia' })),
    );
    expect(await linesOf(done)).toEqual(['guest parking 0+0', 'tenant parking 200+20']);
    expect((await report()).companies).toMatchObject([{ stays: 1, chargedMinor: 220 }]);
  });

  test('do not cover a continued stay again, whose time starts where the billed one ended', async () => {
    const done = await dataOf(handOver(stand, await validated()));
    const next = await dataOf(stand.supervisor.post(`/vehicles/${done.id}/continue`));
    expect(next).toMatchObject({ claimedAt: done.handedOverAt, validation: null });
  });
});

describe('the monthly limit', () => {
  test('holds an open stay at the most that it can cost, however many are validated at once', async () => {
    const tenant = await addTenant(stand, { ...twoHours, monthlyLimitMinor: 1760 });
    const claims = Array.from({ length: 6 }, () => stand.claimBody({ tenantId: tenant.id }));
    const replies = await Promise.all(claims.map((claim) => stand.supervisor.post('/vehicles', claim)));
    expect(replies.flatMap(({ body }) => body.code ?? [])).toEqual(Array(4).fill('tenant_limit_reached'));
    await dataOf(takeOff((await stand.board())[0]));
    await dataOf(validate(stand.supervisor, await owing1210(stand), tenant));
  });

  test('flags a stay that was validated within it and ends beyond it', async () => {
    const { id: tenantId } = await addTenant(stand, { monthlyLimitMinor: 2000 });
    const cars = await Promise.all([1, 2].map(() => stand.vehicleIn('release_requested', { tenantId })));
    wait(130);
    for (const car of cars) await dataOf(handOver(stand, car));
    expect(await flagsOn(stand, cars[0])).toEqual([]);
    expect(await flagsOn(stand, cars[1])).toEqual(['tenant_over_limit 2420 for 2000']);
  });

  test('flags handovers that pass it together, at one instant', async () => {
    const { id: tenantId } = await addTenant(stand, { monthlyLimitMinor: 4000 });
    const cars = await Promise.all(
      [1, 2, 3, 4].map(() => stand.vehicleIn('release_requested', { tenantId })),
    );
    wait(130);
    await Promise.all(cars.map((car) => dataOf(handOver(stand, car))));
    const flags = await Promise.all(cars.map((car) => flagsOn(stand, car)));
    expect(flags.flat()).toContain('tenant_over_limit 4840 for 4000');
  });

  test('refuses online, flags offline, and starts again with the site’s month', async () => {
    const { validation, ...first } = await validated({ monthlyLimitMinor: 2000 });
    const tenant = { id: validation.tenantId };
    await dataOf(handOver(stand, first));
    server.clock.stopAt('2027-03-31T18:29:00Z');
    const second = await owing1210(stand);
    expect(await refusalOf(validate(stand.manager, second, tenant))).toBe('409 tenant_limit_reached');
    await dataOf(
      handOver(stand, await dataOf(validate(stand.supervisor, second, tenant, { offline: true }))),
    );
    expect(await flagsOn(stand, second)).toEqual(['tenant_over_limit 2420 for 2000']);
    wait(2);
    await dataOf(validate(stand.supervisor, await owing1210(stand), tenant));
  });
});
