import { setTimeout as pause } from 'node:timers/promises';
import { billAt } from '@keystand/shared';
import { booksOf } from '../support/books';
import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { addPass, endPass, PASS_PLATE as plate, setPassPrice } from '../support/passes';
import { flagsOn } from '../support/payments';
import { createStand } from '../support/stand';
import { addTenant, handOver } from '../support/tenants';

const server = serverForFile();
const february = { firstDay: '2027-02-16', lastDay: '2027-02-28' };
const march = { firstDay: '2027-03-01', lastDay: '2027-03-31' };

/** A time in 2027 by the site's clocks, such as `02-16 09:00`. */
const at = (time) => new Date(`2027-${time.replace(' ', 'T')}+05:30`).toISOString();
const goTo = (time) => server.clock.stopAt(at(time));

async function tower() {
  goTo('02-16 09:00');
  const stand = await createStand(server);
  const books = await booksOf(server, stand);
  await setPassPrice(stand);
  const employee = { employeeCode: 'E7', name: 'Eva Stone', company: 'Acme' };
  const { id: employeeId } = await dataOf(stand.manager.post('/employees', employee));
  return {
    ...stand,
    books,
    employeeId,
    eva: { customerType: 'employee', employeeId },
    owes: async (vehicle) => billAt(await stand.read(vehicle), server.clock.now()).owedMinor,
    async leave(vehicle, fields = {}) {
      const released = await dataOf(stand.move(vehicle, 'release_requested', fields));
      return dataOf(stand.move(released, 'handed_over', fields));
    },
    correct: ({ id, version }, changes) =>
      dataOf(stand.supervisor.patch(`/vehicles/${id}/details`, { ...changes, expectedVersion: version })),
  };
}

test('a holder comes and goes free, with no PIN, flag, payment or number, and History says why', async () => {
  const stand = await tower();
  const pass = await addPass(stand, february);
  for (const [day, typed] of [
    ['02-16', plate],
    ['02-17', 'ka05mn4477'],
    ['02-28', 'KA-O5-MN-4477'],
  ]) {
    goTo(`${day} 09:00`);
    const parked = await stand.vehicleIn('parked', { plate: typed });
    expect(parked.pass).toMatchObject({ id: pass.id, lastDay: '2027-02-28', until: at('03-01 00:00') });
    goTo(`${day} 18:00`);
    expect(await stand.read(await stand.leave(parked))).toMatchObject({
      settlement: 'pass',
      totalMinor: 0,
      billedMinutes: 540,
      payments: [],
      receiptNumber: null,
    });
  }
  await stand.vehicleIn('handed_over', { minutesAgo: 130 });
  const history = await dataOf(
    stand.supervisor.get('/vehicles/history', { siteId: stand.site.id, method: 'pass' }),
  );
  expect(history.items).toHaveLength(3);
  expect((await stand.books.exported()).map(({ Method }) => Method).sort()).toEqual([
    'Cash',
    'Pass',
    'Pass',
    'Pass',
  ]);
  expect(await stand.books.openFlags()).toEqual([]);
});

test('a pass holds at its own site and on its own days alone, and is called lapsed for a month', async () => {
  const stand = await tower();
  await addPass(stand, march);
  const passAt = async (time, fields = {}) => {
    goTo(time);
    return (await stand.vehicleIn('claimed', { plate, ...fields })).pass;
  };
  const annex = await stand.addSite('Annex');
  expect(await passAt('02-28 23:59')).toBeNull();
  goTo('03-02 09:00');
  const elsewhere = stand.claimBody({ plate, siteId: annex.site.id, serviceId: annex.service.id });
  expect((await dataOf(stand.manager.post('/vehicles', elsewhere))).pass).toBeNull();
  expect(await passAt('04-01 00:00')).toMatchObject({ until: null, inUseBy: null, lastDay: '2027-03-31' });
  expect(await passAt('04-01 00:05', { minutesAgo: 10 })).toMatchObject({ until: at('04-01 00:00') });
  expect(await passAt('05-03 09:00')).toBeNull();
});

test('a second car pays the ordinary rate, even after the first has left, and the third is free again', async () => {
  const stand = await tower();
  await addPass(stand, { ...february, employeeId: stand.employeeId });
  const first = await stand.vehicleIn('parked', stand.eva);
  goTo('02-16 10:00');
  const second = await stand.vehicleIn('parked', stand.eva);
  expect(second.pass).toMatchObject({ until: null, inUseBy: first.token });
  goTo('02-16 12:10');
  await stand.arrive(await stand.leave(first));
  const third = await stand.vehicleIn('parked', stand.eva);
  goTo('02-16 15:00');
  expect([await stand.owes(second), await stand.owes(third)]).toEqual([220, 0]);
});

test.each([
  ['12:10', 0],
  ['17:00', 220],
])('a car that is handed over at noon, and fetched at %s, leaves a second to pay %i', async (time, owed) => {
  const stand = await tower();
  await addPass(stand, { ...february, employeeId: stand.employeeId });
  const parked = await stand.vehicleIn('parked', stand.eva);
  goTo('02-16 12:00');
  const first = await stand.leave(parked);
  const second = await stand.vehicleIn('parked', stand.eva);
  expect(second.pass).toMatchObject({ until: null, inUseBy: first.token });
  goTo(`02-16 ${time}`);
  await stand.arrive(first);
  goTo('02-16 18:00');
  expect(await stand.owes(second)).toBe(owed);
});

test('a car that comes back has the pass, though nobody marked it as at the desk', async () => {
  const stand = await tower();
  await addPass(stand, { ...february, employeeId: stand.employeeId });
  await stand.leave(await stand.vehicleIn('parked', { ...stand.eva, plate }));
  goTo('02-17 09:00');
  expect((await stand.vehicleIn('claimed', { ...stand.eva, plate })).pass.inUseBy).toBeNull();
});

test('of eight desks at once, one gets the pass, and the database refuses a second', async () => {
  const stand = await tower();
  await addPass(stand, { ...february, employeeId: stand.employeeId });
  const cars = await Promise.all(Array.from({ length: 8 }, () => stand.vehicleIn('claimed', stand.eva)));
  const [winner, ...others] = cars.toSorted((a, b) => Number(!a.pass.until) - Number(!b.pass.until));
  expect(others.map(({ pass }) => [pass.until, pass.inUseBy])).toEqual(Array(7).fill([null, winner.token]));
  await expect(
    server.db.query('UPDATE vehicles SET pass = $1 WHERE id = $2', [winner.pass, others[0].id]),
  ).rejects.toThrow('vehicles_open_pass');
});

describe('work that syncs late', () => {
  test('a claim from while another car had the pass pays, though that car has left', async () => {
    const stand = await tower();
    await addPass(stand, february);
    const first = await stand.vehicleIn('parked', { plate });
    goTo('02-16 12:10');
    await stand.leave(first);
    expect(await stand.owes(await stand.vehicleIn('parked', { plate, minutesAgo: 130 }))).toBe(1210);
  });

  test('an earlier visit is free up to the arrival of the car that has the pass now', async () => {
    const stand = await tower();
    await addPass(stand, february);
    goTo('02-16 14:00');
    const afternoon = await stand.vehicleIn('parked', { plate });
    const morning = await stand.vehicleIn('claimed', { plate, minutesAgo: 300 });
    expect(morning.pass).toMatchObject({ until: afternoon.claimedAt, inUseBy: afternoon.token });
    expect(billAt(morning, at('02-16 12:00')).owedMinor).toBe(0);
    goTo('02-16 16:10');
    expect([await stand.owes(morning), await stand.owes(afternoon)]).toEqual([1210, 0]);
  });

  test('a handover frees the pass for a car that came after it, and spoils no step of its driver', async () => {
    const stand = await tower();
    await addPass(stand, february);
    const morning = await stand.vehicleIn('parked', { plate });
    goTo('02-16 14:00');
    const afternoon = await stand.vehicleIn('in_route', { plate });
    expect(afternoon.pass.inUseBy).toBe(morning.token);
    await stand.leave(morning, { occurredAt: at('02-16 12:00') });
    const parked = await dataOf(stand.move(afternoon, 'parked', { location: 'A', bay: '1' }));
    expect(parked.pass).toMatchObject({ until: at('03-01 00:00'), inUseBy: null });
  });

  test('a claim that is still being stored as the earlier handover arrives gets the pass', async () => {
    const stand = await tower();
    await addPass(stand, february);
    const morning = await stand.vehicleIn('release_requested', { plate });
    goTo('02-16 14:00');
    // The claim has looked for its pass by the time that it waits for its service's row.
    const { afternoon } = await server.db.transaction(async (holder) => {
      await holder.query('SELECT FROM services WHERE id = $1 FOR UPDATE', [stand.service.id]);
      const claim = stand.vehicleIn('claimed', { plate });
      const blocked =
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';
      while ((await holder.query(blocked)).length === 0) await pause(10);
      await dataOf(stand.move(morning, 'handed_over', { occurredAt: at('02-16 12:00') }));
      return { afternoon: claim };
    });
    expect((await afternoon).pass).toMatchObject({ until: at('03-01 00:00'), inUseBy: null });
    expect((await stand.read(await afternoon)).events.map(({ kind }) => kind)).toEqual([
      'claim',
      'review_pass',
    ]);
  });

  test('a claim from before a pass was cancelled is free up to that moment', async () => {
    const stand = await tower();
    const pass = await addPass(stand, february);
    goTo('02-16 12:00');
    await dataOf(endPass(stand, pass, { lastDay: '2027-02-15' }));
    goTo('02-16 14:10');
    expect(await stand.owes(await stand.vehicleIn('parked', { plate, minutesAgo: 300 }))).toBe(1210);
  });
});

test('time after the last day is priced as a stay of its own, unless the pass is renewed', async () => {
  const stand = await tower();
  await addPass(stand, february);
  await addPass(stand, { ...february, plate: 'RENEWED' });
  goTo('02-28 09:00');
  const lapsing = await stand.vehicleIn('release_requested', { plate });
  const renewed = await stand.vehicleIn('release_requested', { plate: 'RENEWED' });
  goTo('03-01 02:10');
  const code = await stand.books.startQr(renewed);
  await addPass(stand, { ...march, plate: 'RENEWED' }, stand.supervisor);

  expect([await stand.owes(lapsing), await stand.owes(renewed)]).toEqual([1210, 0]);
  expect((await dataOf(stand.supervisor.get(`/payments/${code.id}`))).status).toBe('expired');
  expect((await stand.vehicleIn('claimed', { plate: 'RENEWED' })).pass.inUseBy).toBe(renewed.token);
  await dataOf(stand.payCash(lapsing));
  expect(await stand.books.exported()).toMatchObject([{ Method: 'Cash + Pass', Total: '12.10' }]);
});

test('a tenant that pays for its employees is billed for no stay under a pass, only for a second car', async () => {
  const stand = await tower();
  const { id: tenantId } = await addTenant(stand, { paysForEmployees: true });
  await addPass(stand, { ...february, employeeId: stand.employeeId, tenantId });
  const cars = [await stand.vehicleIn('parked', stand.eva), await stand.vehicleIn('parked', stand.eva)];
  goTo('02-16 18:00');
  expect([await stand.leave(cars[0]), await stand.leave(cars[1])]).toMatchObject([
    { settlement: 'pass', validation: { billedMinor: 0 } },
    { settlement: 'tenant', validation: { billedMinor: 220 } },
  ]);
});

test('a corrected plate or employee gains or loses the pass, flagged, and the rightful car gets it', async () => {
  const stand = await tower();
  await addPass(stand, february);
  await addPass(stand, { ...february, employeeId: stand.employeeId });
  const mistyped = await stand.vehicleIn('parked', { plate });
  const rightful = await stand.vehicleIn('parked', { plate });
  goTo('02-16 11:10');

  const recoloured = await stand.correct(mistyped, { colour: 'Red' });
  expect([await stand.owes(recoloured), await stand.owes(rightful)]).toEqual([0, 1210]);
  const corrected = await stand.correct(recoloured, { plate: 'KA 05 MN 4471' });
  expect([await stand.owes(corrected), await stand.owes(rightful)]).toEqual([1210, 0]);
  expect(await flagsOn(stand, corrected)).toEqual([expect.stringMatching(/^price_changed 1210/)]);
  expect(await stand.owes(await stand.correct(corrected, stand.eva))).toBe(0);
});

test('a claim made twice by mistake leaves the pass to the one that stands', async () => {
  const stand = await tower();
  await addPass(stand, february);
  const mistake = await stand.vehicleIn('claimed', { plate });
  const real = await stand.vehicleIn('parked', { plate });
  goTo('02-16 11:10');
  const body = { reason: 'mistaken_claim', expectedVersion: mistake.version };
  await dataOf(
    handOver(stand, await dataOf(stand.supervisor.post(`/vehicles/${mistake.id}/early-return`, body))),
  );
  expect(await stand.owes(real)).toBe(0);
});

test.each([
  ['cash', (stand, car) => dataOf(stand.payCash(car))],
  ['a card', (stand, car) => dataOf(stand.books.card(car, { amountMinor: 1210 }))],
  ['a skip', (stand, car) => stand.books.skip(car)],
  ['the bank', async (stand, car) => stand.books.bankPays(await stand.books.startQr(car))],
])('a car that was never parked, and is settled by %s, leaves the pass to the other', async (_, settle) => {
  const stand = await tower();
  await stand.books.setUp({ cardsEnabled: true });
  await addPass(stand, february);
  goTo('02-28 09:00');
  const first = await stand.vehicleIn('claimed', { plate });
  const other = await stand.vehicleIn('parked', { plate });
  goTo('03-01 02:10');
  const body = { reason: 'guest_returned', expectedVersion: first.version };
  const leaving = await dataOf(stand.supervisor.post(`/vehicles/${first.id}/early-return`, body));
  expect([await stand.owes(leaving), (await stand.read(other)).pass.inUseBy]).toEqual([1210, first.token]);

  await settle(stand, leaving);
  expect((await stand.read(first)).state).toBe('handed_over');
  expect((await stand.read(other)).pass).toMatchObject({ until: at('03-01 00:00'), inUseBy: null });
  expect(await stand.owes(other)).toBe(1210);
});

test('a continued stay keeps its pass, up to the arrival of any car that took it meanwhile', async () => {
  const stand = await tower();
  await addPass(stand, february);
  const goOn = ({ id }) => dataOf(stand.supervisor.post(`/vehicles/${id}/continue`, { inBay: true }));
  const parked = await stand.vehicleIn('parked', { plate });
  goTo('02-16 11:00');
  const continued = await goOn(await stand.leave(parked));
  goTo('02-16 13:00');
  const gone = await stand.leave(continued);
  const other = await stand.vehicleIn('parked', { plate });
  const again = await goOn(gone);
  goTo('02-16 15:10');
  expect([gone.settlement, await stand.owes(other), await stand.owes(again)]).toEqual(['pass', 0, 1210]);
});

test('a deleted employee’s pass stops with that day', async () => {
  const stand = await tower();
  await addPass(stand, { ...february, employeeId: stand.employeeId });
  await dataOf(stand.manager.delete(`/employees/${stand.employeeId}`));
  goTo('02-17 09:00');
  expect((await stand.vehicleIn('claimed', stand.eva)).pass).toMatchObject({
    until: null,
    lastDay: '2027-02-16',
  });
});

test('the guest’s page says how the stay stands with the pass', async () => {
  const stand = await tower();
  await addPass(stand, february);
  const page = async () =>
    (await stand.supervisor.get(`/t/${(await stand.vehicleIn('parked', { plate })).ticketSecret}`)).text;
  expect(await page()).toContain('There is nothing to pay');
  expect(await page()).toContain('Another car has the pass');
});
