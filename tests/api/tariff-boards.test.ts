import { addMs, MINUTE_MS } from '@keystand/shared';
import { standardTariff } from '../../dev/demo/tariff';
import { booksOf } from '../support/books';
import { dataOf, refusalOf } from '../support/client';
import { addEmployee } from '../support/guest';
import { connectBank, flagsOn, startQr } from '../support/payments';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand;
beforeEach(async () => {
  server.clock.reset();
  stand = await createStand(server);
});

const unpriced = { firstHourMinor: 0, perHourMinor: 0, dailyCapMinor: 0 };
const step = (hours, priceMinor) => ({ upToMinutes: hours * 60, priceMinor });
const addTariff = (fields) => stand.manager.post('/tariffs', { ...standardTariff, ...fields });
const reprice = (fields, { id } = stand.tariff) => stand.manager.patch(`/tariffs/${id}`, fields);
const ago = (minutes) => addMs(server.clock.now(), -minutes * MINUTE_MS);

describe('a board', () => {
  test('prices a stay by its steps, shows them to the guest, and can go back to the hour', async () => {
    const steps = [step(6, 2000), step(12, 3000), step(24, 4000)];
    await dataOf(reprice({ steps, dailyCapMinor: 0, taxRatePct: 0 }));
    const car = await stand.vehicleIn('release_requested');
    server.clock.advanceMinutes(25 * 60);
    const page = await (await fetch(`${server.url}/t/${car.ticketSecret}`)).text();
    expect(page).toMatch(/Up to 6 h.*₹20\.00.*Up to 12 h.*₹30\.00.*start again after 1 d/s);
    expect(await dataOf(stand.payCash(car))).toMatchObject({ amountMinor: 6000 });

    await dataOf(reprice({ ...standardTariff, steps: null }));
    expect((await stand.read(await stand.vehicleIn('claimed'))).tariff).toEqual(standardTariff);
  });

  test.each([
    [{ steps: [step(6, 30), step(12, 20)] }, 'steps', /^Up to 12 h costs less than up to 6 h/],
    [{ steps: [step(6, 20), step(6, 30)] }, 'steps', /^Two steps end at 6 h$/],
    [{ unitMinutes: 0 }, 'unitMinutes', /1 or more/],
    [{ otherPrices: [unpriced] }, 'otherPrices.0.weekdays', /^Choose the weekdays, hours or dates/],
    [{ otherPrices: [{ ...unpriced, fromTime: '25:00' }] }, 'otherPrices.0.fromTime', /such as 18:00/],
    [
      { otherPrices: [{ ...unpriced, firstDay: '2027-05-02', lastDay: '2027-05-01' }] },
      'otherPrices.0.lastDay',
      /after the first day/,
    ],
  ])('with %j is refused', async (fields, field, message) => {
    for (const send of [addTariff, reprice])
      expect((await send(fields)).body.errors).toEqual({ [field]: expect.stringMatching(message) });
  });

  test('goes by the site’s clocks at the claim, even for a claim that arrives after the board has changed', async () => {
    const saturday = { ...unpriced, flatMinor: 9000, weekdays: ['sat'] };
    stand = await createStand(server, { tariff: { otherPrices: [saturday] } });
    const claimAt = async (occurredAt) => (await stand.vehicleIn('claimed', { occurredAt })).tariff;
    const flatTerms = { ...standardTariff, ...unpriced, flatMinor: 9000 };
    expect(await claimAt('2026-03-06T23:59:00+05:30')).toEqual(standardTariff);
    expect(await claimAt('2026-03-07T00:00:00+05:30')).toEqual(flatTerms);
    const [{ services }] = await dataOf(stand.supervisor.get('/sites'));
    expect(services[0].tariff).toMatchObject({ otherPrices: [saturday], timezone: 'Asia/Kolkata' });

    await dataOf(reprice({ otherPrices: null }));
    expect(await claimAt('2026-03-07T00:00:00+05:30')).toEqual(flatTerms);
  });

  test('changed by two managers at once keeps the first one’s steps whole', async () => {
    const was = { steps: [step(6, 20)] };
    await dataOf(reprice(was));
    await dataOf(reprice({ steps: [step(12, 30)], was }));
    expect(await refusalOf(reprice({ steps: [step(3, 10)], was }))).toBe('409 edit_clash');
  });
});

describe('a tariff’s name', () => {
  test('is its own, whatever the case, until it is deleted', async () => {
    expect(await refusalOf(addTariff({ name: ' STANDARD ' }))).toBe('409 tariff_name_in_use');
    const night = await dataOf(addTariff({ name: 'Night' }));
    expect(await refusalOf(reprice({ name: 'night' }))).toBe('409 tariff_name_in_use');
    await dataOf(reprice({ name: 'NIGHT' }, night));
    await dataOf(stand.manager.delete(`/tariffs/${night.id}`));
    expect((await dataOf(reprice({ name: 'Night' }))).name).toBe('Night');
  });

  test('is a free number if left out, and one that was shared before stops no other change', async () => {
    const other = await dataOf(addTariff({ name: '#3' }));
    expect((await dataOf(addTariff({}))).name).toBe('#4');
    await server.db.query(`UPDATE tariffs SET name = 'Standard' WHERE id = $1`, [other.id]);
    expect((await dataOf(reprice({ name: 'Standard', graceMinutes: 5 }))).graceMinutes).toBe(5);
  });
});

test('refusing to delete a tariff names its service while a car is on site too', async () => {
  await stand.vehicleIn('claimed', { token: '12' });
  const { body } = await stand.manager.delete(`/tariffs/${stand.tariff.id}`);
  expect(body.errors).toEqual({ record: 'tariff', count: 1, tokens: '12', services: 'Tower A – Valet' });
  expect(body.message).toMatch(
    /Tower A – Valet\. Give each another tariff first\. This tariff still prices a vehicle/,
  );
});

describe('changing the currency', () => {
  const changeTo = (currency) => stand.manager.patch('/organisation', { currency });
  const boardIn = (unit) => ({
    firstHourMinor: 5000 * unit,
    perHourMinor: 3 * unit,
    dailyCapMinor: 0,
    employeeRateMinor: 2 * unit,
    steps: [step(4, 0), step(6, 20 * unit)],
    otherPrices: [{ ...unpriced, flatMinor: 90 * unit, firstDay: '2021-01-01' }],
  });

  test('keeps every price as it was typed, for a claim that was still on a phone too', async () => {
    await dataOf(reprice(boardIn(100)));
    await dataOf(stand.manager.patch(`/sites/${stand.site.id}`, { cashRoundingMinor: 1000 }));
    server.clock.advanceMinutes(2);
    for (const [currency, unit] of Object.entries({ KWD: 1000, USD: 100, CLP: 1 })) {
      await dataOf(changeTo(currency));
      expect(await dataOf(stand.manager.get('/sites'))).toMatchObject([
        { cashRoundingMinor: 10 * unit, services: [{ tariff: boardIn(unit) }] },
      ]);
    }
    expect((await stand.vehicleIn('claimed', { minutesAgo: 1 })).tariff.firstHourMinor).toBe(5000);
    expect((await stand.vehicleIn('claimed', { minutesAgo: 60 })).tariff.firstHourMinor).toBe(5);
  });

  test('rounds decimals that the new one lacks, never to nothing, and refuses a price that would not fit', async () => {
    await dataOf(reprice({ firstHourMinor: 550, perHourMinor: 5, dailyCapMinor: 900_000_000 }));
    expect(await refusalOf(changeTo('KWD'))).toBe('409 price_too_high');
    await dataOf(changeTo('JPY'));
    expect(await dataOf(stand.manager.get('/tariffs'))).toMatchObject([
      { firstHourMinor: 6, perHourMinor: 1, dailyCapMinor: 9_000_000 },
    ]);
  });
});

describe('the free wait', () => {
  /** A car that is in its `now`th minute, with its request and arrival at those minutes of its stay. */
  async function fetched({ requested, atDesk, now }) {
    let car = await stand.vehicleIn('claimed', { occurredAt: ago(now - 0.9) });
    const at = (minute) => ({ occurredAt: addMs(car.claimedAt, minute * MINUTE_MS) });
    const arrive = (minute) =>
      dataOf(stand.supervisor.post(`/vehicles/${car.id}/fetch`, { status: 'at_desk', ...at(minute) }));
    car = await dataOf(stand.move(car, 'in_route', { driverId: stand.driver.id, ...at(1) }));
    car = await dataOf(stand.move(car, 'parked', { location: 'A', bay: '7', ...at(2) }));
    car = await dataOf(stand.move(car, 'release_requested', at(requested)));
    return { car: atDesk ? await arrive(atDesk) : car, at, arrive };
  }
  const pay = async (car, fields) =>
    (await dataOf(stand.payCash(car, { receivedMinor: 5000, ...fields }))).vehicle;

  test.each([
    ['is off until it is set', false, { requested: 57, atDesk: 64, now: 66 }, 66, 880],
    ['runs from the request to the desk', true, { requested: 57, atDesk: 64, now: 66 }, 59, 550],
    ['runs on while the car has not come', true, { requested: 57, now: 90 }, 57, 550],
    ['holds for 15 minutes at the desk', true, { requested: 40, atDesk: 50, now: 65 }, 55, 550],
    ['is lost after that', true, { requested: 40, atDesk: 50, now: 66 }, 66, 880],
    ['is an hour at most', true, { requested: 57, atDesk: 127, now: 128 }, 68, 880],
  ])('%s', async (_, freeWait, minutes, billedMinutes, totalMinor) => {
    stand = await createStand(server, { tariff: { freeWait } });
    const { car } = await fetched(minutes);
    expect(await pay(car)).toMatchObject({ state: 'handed_over', billedMinutes, totalMinor });
  });

  describe('with', () => {
    beforeEach(async () => {
      stand = await createStand(server, { tariff: { freeWait: true } });
    });

    test('a cancelled release is lost, so asking for the car cannot stop the clock', async () => {
      const { car } = await fetched({ requested: 30, now: 80 });
      const again = await dataOf(stand.move(await dataOf(stand.move(car, 'parked')), 'release_requested'));
      expect((await pay(again)).totalMinor).toBe(880);
    });

    test('offline cash counts as it stood then, and a continued stay starts afresh', async () => {
      const { car, at } = await fetched({ requested: 57, atDesk: 64, now: 200 });
      const paid = await pay(car, { offline: true, quotedMinor: 550, ...at(66) });
      expect(paid).toMatchObject({ totalMinor: 550, paidMinor: 550 });
      expect(await flagsOn(stand, car)).toEqual([]);

      const next = await dataOf(stand.supervisor.post(`/vehicles/${car.id}/continue`, { inBay: true }));
      expect(next).toMatchObject({ claimedAt: at(66).occurredAt, tariff: { freeWait: true } });
      expect((await pay(await dataOf(stand.move(next, 'release_requested')))).billedMinutes).toBe(134);
    });

    test('a live QR holds, though the driver’s phone then tells of an arrival long before', async () => {
      const bank = await connectBank(stand);
      const { car, arrive } = await fetched({ requested: 50, now: 80 });
      const code = await dataOf(startQr(stand, car));
      await arrive(55);
      await bank.pay(code);
      expect(await stand.read(car)).toMatchObject({ state: 'handed_over', totalMinor: 550, paidMinor: 550 });
      expect(await flagsOn(stand, car)).toEqual([]);
    });
  });
});

describe('a flat price', () => {
  let books;
  beforeEach(async () => {
    stand = await createStand(server, { tariff: { flatMinor: 1000, employeeRateMinor: 1000 } });
    books = await booksOf(server, stand);
  });

  async function leave(car) {
    server.clock.advanceMinutes(90);
    const released = await dataOf(stand.move(await stand.read(car), 'release_requested'));
    return stand.move(released, 'handed_over');
  }
  async function continued(customerType) {
    const employee = customerType === 'employee' && { employeeId: (await addEmployee(stand)).id };
    const first = await stand.vehicleIn('handed_over', { minutesAgo: 30, customerType, ...employee });
    return [first, await dataOf(stand.supervisor.post(`/vehicles/${first.id}/continue`, { inBay: true }))];
  }

  test('is paid on arrival by two cards, and gets its one receipt at the handover', async () => {
    await books.setUp({ cardsEnabled: true });
    const car = await stand.vehicleIn('parked');
    await dataOf(books.card(car, { amountMinor: 400 }));
    expect(await dataOf(books.card(car))).toMatchObject({ amountMinor: 700, vehicle: { state: 'parked' } });
    await dataOf(leave(car));
    expect(await stand.read(car)).toMatchObject({ settlement: 'card', documents: [{ kind: 'receipt' }] });
    expect(await books.report()).toMatchObject({ cardMinor: 1100, unpaidMinor: 0, refundDueMinor: 0 });
  });

  test.each(['visitor', 'employee'])('is paid once by a continued %s', async (customerType) => {
    const [first, next] = await continued(customerType);
    expect([first.totalMinor, (await dataOf(leave(next))).totalMinor]).toEqual([1100, 0]);
  });

  test('is owed by the continued stay once the first is refunded in full', async () => {
    const [first, next] = await continued('visitor');
    await dataOf(books.refund({ id: first.paymentId }, { amountMinor: 1100 }));
    expect((await leave(next)).status).toBe(409);
    expect(await dataOf(stand.payCash(next, { receivedMinor: 2000 }))).toMatchObject({ amountMinor: 1100 });
  });
});

describe('correcting the service', () => {
  async function addService(prices, customerTypes = ['visitor', 'employee']) {
    const tariff = prices ? await dataOf(addTariff(prices)) : stand.tariff;
    const service = { siteId: stand.site.id, name: 'Premium', tariffId: tariff.id, customerTypes };
    return dataOf(stand.manager.post('/services', service));
  }
  const moveTo = (car, { id }, fields = {}) =>
    stand.supervisor.patch(`/vehicles/${car.id}/details`, {
      serviceId: id,
      expectedVersion: car.version,
      ...fields,
    });

  test('takes its prices as they stood at the claim, and flags the change', async () => {
    const premium = await addService({ firstHourMinor: 900 });
    const car = await stand.vehicleIn('parked', { minutesAgo: 40 });
    await dataOf(reprice({ firstHourMinor: 2000 }, { id: premium.tariffId }));
    await dataOf(moveTo(car, premium));
    const moved = await stand.read(car);
    expect(moved).toMatchObject({ serviceId: premium.id, tariffId: premium.tariffId, state: 'parked' });
    expect(moved.tariff).toEqual({ ...standardTariff, firstHourMinor: 900 });
    expect(moved.events.at(-1).detail).toEqual({ changed: ['serviceId'] });
    expect(await flagsOn(stand, car)).toEqual(['price_changed 990 for 550']);
  });

  test.each([
    ['the same tariff', null],
    ['a tariff that differs only for employees', { employeeRateMinor: 1 }],
  ])('raises no flag for a visitor under %s', async (_, prices) => {
    const car = await stand.vehicleIn('claimed', { minutesAgo: 40 });
    await dataOf(moveTo(car, await addService(prices)));
    expect(await flagsOn(stand, car)).toEqual([]);
  });

  test('needs an open service of the same site that takes the customer, before the handover', async () => {
    const car = await stand.vehicleIn('claimed', { minutesAgo: 40 });
    const staffOnly = await addService(null, ['employee']);
    const closed = await addService(null);
    expect(await refusalOf(moveTo(car, staffOnly))).toBe('400 customer_type_not_taken');
    expect(await refusalOf(moveTo(car, (await stand.addSite('Mall')).service))).toBe('404 not_found');
    expect(await refusalOf(moveTo(car, (await createStand(server)).service))).toBe('404 not_found');
    const { vehicle: paid } = await dataOf(
      stand.payCash(await stand.vehicleIn('release_requested', { minutesAgo: 40 })),
    );
    expect(await refusalOf(moveTo(paid, closed))).toBe('409 illegal_move');

    await dataOf(stand.manager.delete(`/services/${closed.id}`));
    expect(await refusalOf(moveTo(car, closed))).toBe('409 service_closed');
    expect((await dataOf(moveTo(car, closed, { occurredAt: ago(5) }))).serviceId).toBe(closed.id);
  });
});
