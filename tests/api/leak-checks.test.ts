import { randomUUID } from 'node:crypto';
import { addMs, MINUTE_MS } from '@keystand/shared';
import { allPages, booksOf } from '../support/books';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand;
beforeEach(async () => {
  server.clock.stopAt('2027-02-01T10:00:00.000Z');
  stand = await createStand(server);
});

const ago = (minutes) => addMs(server.clock.now(), -minutes * MINUTE_MS);
const inbox = (kind = undefined) => allPages(stand.manager, '/flags', { kind });
const closeAll = async () =>
  dataOf(stand.manager.post('/flags/close', { ids: (await inbox()).map(({ id }) => id), note: 'Seen' }));

async function correct(car, ...corrections) {
  for (const changes of corrections) {
    const { version: expectedVersion } = await stand.read(car);
    await dataOf(stand.supervisor.patch(`/vehicles/${car.id}/details`, { ...changes, expectedVersion }));
  }
}

describe('handovers that reach the server late', () => {
  /** A stay that a phone says began and ended so many minutes ago. Its last step is sent twice. */
  async function sync(token, began, ended, paidMinor = 0, person = stand.supervisor) {
    const { id } = await stand.vehicleIn('claimed', { token, minutesAgo: began });
    const occurredAt = ago(ended);
    const car = await dataOf(
      person.post(`/vehicles/${id}/early-return`, {
        reason: 'guest_returned',
        expectedVersion: 1,
        occurredAt,
      }),
    );
    const cash = { offline: true, occurredAt, quotedMinor: paidMinor };
    const send = () =>
      paidMinor ? stand.payCash(car, cash, person) : stand.move(car, 'handed_over', { occurredAt }, person);
    await dataOf(send().set('Idempotency-Key', id));
    await dataOf(send().set('Idempotency-Key', id));
    return car;
  }
  const spells = async () =>
    (await inbox()).map(({ vehicles }) => vehicles.map(({ token }) => token).join('')).sort();

  test('a six-hour stay that is dated as 9 minutes is flagged, and cannot be erased meanwhile', async () => {
    const { id, plate } = await sync('A', 360, 351);
    expect(await inbox()).toMatchObject([
      {
        kind: 'late_handovers',
        byName: 'Sam Okafor',
        amountMinor: 0,
        expectedMinor: 2200,
        vehicles: [{ id, plate }],
      },
    ]);
    expect((await stand.read({ id })).events.at(-1)).toMatchObject({ at: ago(351), recordedAt: ago(0) });
    expect(await dataOf(stand.manager.get('/erasures/stays', { search: plate }))).toMatchObject([
      { heldBack: 'under_review' },
    ]);
  });

  test('a spell is one item, without the cars that cost no more or were hardly late', async () => {
    await Promise.all([
      ...['A', 'B', 'C'].map((token) => sync(token, 65, 9, 550)),
      sync('D', 15, 7),
      sync('E', 40, 9, 550),
      sync('F', 62, 4, 550),
    ]);
    expect(await spells()).toEqual(['ABCD']);
    expect(await inbox()).toMatchObject([{ amountMinor: 3 * 550, expectedMinor: 3 * 880 + 550 }]);
  });

  test('another phone, another spell, and what follows a closed item each get their own', async () => {
    await sync('A', 15, 9);
    await sync('B', 15, 9, 0, stand.manager);
    server.clock.advanceMinutes(20);
    await sync('C', 35, 28);
    await sync('D', 15, 9);
    expect(await spells()).toEqual(['AC', 'B', 'D']);
    await closeAll();
    await sync('E', 15, 8);
    expect(await spells()).toEqual(['E']);
  });
});

describe('an employee’s second car', () => {
  let ola;
  beforeEach(async () => {
    const { id } = await dataOf(stand.manager.post('/employees', { employeeCode: 'E1', name: 'Ola Berg' }));
    ola = { customerType: 'employee', employeeId: id };
  });

  test('is flagged with the first, and each claim records how the badge was entered', async () => {
    const own = await stand.vehicleIn('parked', { ...ola, badge: 'scanned', minutesAgo: 60 });
    const other = await stand.vehicleIn('claimed', { ...ola, badge: 'typed' });
    expect(await inbox()).toMatchObject([
      { kind: 'second_car', vehicleId: other.id, vehicles: [{ id: own.id }], detail: { badge: 'typed' } },
    ]);
    expect((await stand.read(own)).events[0].detail).toEqual({ badge: 'scanned' });
  });

  test('is one item when both claims arrive at once, and are repeated', async () => {
    const claims = [1, 2].map(() => stand.claimBody({ ...ola, id: randomUUID() }));
    const send = () => Promise.all(claims.map((claim) => dataOf(stand.supervisor.post('/vehicles', claim))));
    await send();
    await send();
    expect(await inbox()).toMatchObject([{ kind: 'second_car' }]);
  });

  test('is flagged when it comes by a correction, or syncs after the first has left', async () => {
    const visitor = await stand.vehicleIn('parked', { minutesAgo: 30 });
    await stand.vehicleIn('handed_over', { ...ola, minutesAgo: 60 });
    const late = await stand.vehicleIn('handed_over', { ...ola, minutesAgo: 20 });
    await correct(visitor, ola);
    expect(await inbox('second_car')).toMatchObject([{ vehicleId: visitor.id }, { vehicleId: late.id }]);
  });

  test('is not one that comes back after lunch, or is at another site', async () => {
    await stand.vehicleIn('handed_over', { ...ola, minutesAgo: 60 });
    await stand.vehicleIn('claimed', ola);
    const { site, service } = await stand.addSite('Tower B');
    await dataOf(
      stand.manager.post('/vehicles', stand.claimBody({ ...ola, siteId: site.id, serviceId: service.id })),
    );
    expect(await inbox()).toEqual([]);
  });
});

describe('a stay corrected into another car', () => {
  const plate = 'KA 05 MX 4271';

  test('is flagged with both plates and the photo', async () => {
    const car = await stand.vehicleIn('parked', { plate });
    const { photoUrls } = await stand.addPhoto(car);
    await correct(car, { plate: 'MH 12 AB 99', make: 'Kia', visitorName: 'Raj Rao' });
    expect(await inbox()).toMatchObject([
      {
        kind: 'another_car',
        detail: { previousPlate: 'KA05MX4271', correctedPlate: 'MH 12 AB 99' },
        vehicle: { photoUrls },
      },
    ]);
  });

  test.each([
    [
      1,
      'a character at a time',
      plate,
      ['KA05MX5271', 'KA05MX5371', 'KA05MX5381', 'KA05MX5389', 'KA05MZ5389'],
    ],
    [
      1,
      'a like plate, then the make, then the name',
      plate,
      ['KA05MX4272', { make: 'Kia' }, { visitorName: 'Raj Rao' }],
    ],
    [1, 'cut short and completed', plate, ['KA05', 'KA05AB9000']],
    [1, 'completed twice', 'KA05', [plate, 'KA05AB9000']],
    [1, 'a short plate', 'A 1', ['B 2']],
    [0, 'a wrong character', plate, ['KA05MX4277']],
    [
      0,
      'two characters that changed places, and the colour',
      plate,
      [{ plate: 'KA05XM4271', colour: 'Grey' }],
    ],
    [0, 'a missing character, put right at the second try', 'KA05MX427', ['KA05MX4272', plate]],
    [0, 'look-alikes and spaces', 'KAO5 MXIOOI', ['KA05MX1001']],
    [0, 'the last four digits completed', '4271', [plate]],
    [0, 'a plate found later', 'NOPLATE', [plate]],
    [
      0,
      'a slip in each field',
      plate,
      [{ plate: 'KA05MX4277', make: 'Honda City', visitorName: 'Anne Leigh' }],
    ],
  ])('raises %i for %s', async (items, _how, claimed, steps) => {
    const car = await stand.vehicleIn('claimed', { plate: claimed });
    await correct(car, ...steps.map((step) => (typeof step === 'string' ? { plate: step } : step)));
    expect(await inbox()).toHaveLength(items);
  });

  test('once reviewed, it is judged as the new car', async () => {
    const car = await stand.vehicleIn('claimed', { plate });
    await correct(car, { plate: 'MH 12 AB 99' });
    await closeAll();
    server.clock.advanceMinutes(1);
    await correct(car, { plate: 'MH 12 AB 98' });
    expect(await inbox()).toEqual([]);
    await correct(car, { plate: 'DL 3C 7000' });
    expect(await inbox()).toMatchObject([{ detail: { previousPlate: 'MH 12 AB 99' } }]);
  });
});

test('the float carries over, and a smaller one that balances the drawer is flagged', async () => {
  const books = await booksOf(server, stand);
  const relief = await stand.addPerson('supervisor', 'Lena Voss');
  const float = (person, query = {}) => person.get('/cash-ups/float', { siteId: stand.site.id, ...query });
  expect(await dataOf(float(stand.supervisor))).toEqual({ carriedFloatMinor: null });
  await dataOf(books.close({ floatMinor: 5000, countedMinor: 5000 }));
  expect([await dataOf(float(relief)), await inbox()]).toEqual([{ carriedFloatMinor: 5000 }, []]);

  server.clock.advanceMinutes(60);
  await dataOf(books.close({ floatMinor: 2000, countedMinor: 2000 }, relief));
  await closeAll();
  expect(await dataOf(float(stand.manager, { userId: stand.supervisor.id }))).toEqual({
    carriedFloatMinor: 5000,
  });
  expect(await refusalOf(float(relief, { userId: stand.supervisor.id }))).toBe('403 forbidden');

  await dataOf(stand.payCash(await books.due()));
  const cashUp = await dataOf(books.close({ floatMinor: 5000 - 1210, countedMinor: 5000 }));
  expect(cashUp).toMatchObject({ differenceMinor: 0, carriedFloatMinor: 5000 });
  expect(await inbox()).toMatchObject([
    { kind: 'float_changed', cashUpId: cashUp.id, amountMinor: 3790, expectedMinor: 5000 },
  ]);
});
