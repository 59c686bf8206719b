import Papa from 'papaparse';
import { booksOf } from '../support/books';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
const DAY = '2027-06-15';
let stand, books;
const summary = (query = {}) => stand.manager.get('/reports/summary', { from: DAY, to: DAY, ...query });
const employeeOf = (company, employeeCode) => ({
  customerType: 'employee',
  employee: { employeeCode, name: 'Eli Stone', company },
});

beforeEach(async () => {
  server.clock.stopAt(`${DAY}T12:00:00Z`);
  stand = await createStand(server, { currency: 'GBP', timezone: 'Europe/London' });
  books = await booksOf(server, stand);
});

test('takings are fees, tax and refunds due; a waiver takes its tax with it', async () => {
  await dataOf(stand.payCash(await books.due(), { receivedMinor: 2000 }));
  const paidTwice = await books.due({ minutesAgo: 40 });
  const qr = await books.startQr(paidTwice);
  await dataOf(stand.payCash(paidTwice));
  await books.bankPays(qr);
  await books.startQr(await books.due());
  await books.skip(await books.due());
  const partPaid = await books.due();
  await books.bankPays({ ...(await books.startQr(partPaid)), amountMinor: 220 });
  await books.skip(await stand.read(partPaid), { reason: 'Service failure' });

  const figures = {
    cashMinor: 1760,
    qrMinor: 770,
    feeMinor: 1800,
    taxMinor: 180,
    refundDueMinor: 550,
    waivedMinor: 2200,
    stays: 4,
  };
  expect(await dataOf(summary())).toMatchObject({
    ...figures,
    currency: 'GBP',
    days: [{ day: DAY, ...figures }],
    sites: [{ name: 'Tower A', ...figures }],
    waivedByReason: [
      { reason: 'Management guest', skips: 1, waivedMinor: 1210 },
      { reason: 'Service failure', skips: 1, waivedMinor: 990 },
    ],
    waivedByApprover: [{ name: 'Mara Quinn', skips: 2, waivedMinor: 2200 }],
  });
});

test('each site’s days and hours go by its own clocks, to the ends of the earth', async () => {
  const east = await stand.addSite('East', { timezone: 'Pacific/Kiritimati' });
  const west = await stand.addSite('West', { timezone: 'Pacific/Pago_Pago' });
  await server.db.query('UPDATE users SET "siteIds" = $2 WHERE "orgId" = $1', [
    stand.organisation.id,
    [east.site.id, west.site.id],
  ]);
  const handovers = [
    [east, '2027-06-14T23:59:59.999+14:00'],
    [east, '2027-06-15T00:00:00+14:00'],
    [west, '2027-06-15T23:59:59.999-11:00'],
    [west, '2027-06-16T00:00:00-11:00'],
  ];
  for (const [{ site, service }, moment] of handovers) {
    server.clock.stopAt(moment);
    await stand.vehicleIn('handed_over', { siteId: site.id, serviceId: service.id, minutesAgo: 40 });
  }

  const report = await dataOf(summary());
  expect(report.sites.map(({ name, cashMinor, stays }) => `${name} ${cashMinor} ${stays}`)).toEqual([
    'East 550 1',
    'Tower A 0 0',
    'West 550 1',
  ]);
  expect(report.arrivalsByHour).toEqual([...Array(23).fill(0), 2]);
  expect((await dataOf(summary({ siteId: west.site.id, to: '2027-06-30' }))).days).toMatchObject([
    { day: '2027-06-15', cashMinor: 550 },
    { day: '2027-06-16', cashMinor: 550 },
  ]);
});

test('fetch times and jobs go to the drivers who did the work', async () => {
  const relief = await stand.addPerson('driver', 'Rita Moss');
  const arrive = (vehicle) =>
    dataOf(stand.supervisor.post(`/vehicles/${vehicle.id}/fetch`, { status: 'at_desk' }));
  for (const minutes of [2, 4, 14]) {
    let vehicle = await stand.vehicleIn('in_route');
    if (minutes === 14) vehicle = await dataOf(stand.move(vehicle, 'in_route', { driverId: relief.id }));
    vehicle = await dataOf(stand.move(vehicle, 'parked', { location: 'A', bay: '1' }));
    vehicle = await dataOf(stand.move(vehicle, 'release_requested', { driverId: relief.id }));
    server.clock.advanceMinutes(minutes);
    await dataOf(stand.payCash(await arrive(vehicle)));
  }
  const { id, version } = await stand.vehicleIn('in_route');
  const neverParked = await dataOf(
    stand.supervisor.post(`/vehicles/${id}/early-return`, {
      reason: 'guest_returned',
      expectedVersion: version,
    }),
  );
  await dataOf(stand.payCash(await arrive(neverParked)));
  await stand.vehicleIn('claimed');

  const { fetchTime, drivers, arrivalsByHour } = await dataOf(summary());
  expect(fetchTime).toEqual({ fetches: 3, medianSeconds: 240, p90Seconds: 720 });
  expect(drivers).toMatchObject([
    { name: 'Rita Moss', parked: 1, fetched: 3 },
    { name: 'Dev Patel', parked: 2, fetched: 0 },
  ]);
  expect(arrivalsByHour[13]).toBe(5);
});

test('a tenant’s stays and charges add up however its name was typed', async () => {
  await dataOf(stand.payCash(await books.due(employeeOf('Acme', 'E1'))));
  await dataOf(stand.payCash(await books.due(employeeOf('ACME', 'E2'))));
  await books.skip(await books.due(employeeOf('Acme', 'E1')));
  await dataOf(stand.payCash(await books.due(employeeOf('', 'E3'))));
  await dataOf(stand.payCash(await books.due()));

  expect((await dataOf(summary())).companies).toEqual([
    { company: 'Acme', stays: 3, chargedMinor: 440, waivedMinor: 220 },
    { company: '', stays: 1, chargedMinor: 220, waivedMinor: 0 },
  ]);
});

test('an export says as of when by the clocks of the sites that it covers', async () => {
  const { site } = await stand.addSite('Wharf', { timezone: 'Pacific/Auckland' });
  await stand.addSite('Annex');
  const asOf = async (query) =>
    Papa.parse(
      (await stand.manager.get('/reports/export', { from: DAY, to: DAY, ...query })).text,
    ).data[0].at(-1);
  expect(await asOf({ siteId: site.id })).toBe('As of 2027-06-16 00:00 (Pacific/Auckland)');
  expect(await asOf({})).toBe('As of 2027-06-15 13:00 (Europe/London), 2027-06-16 00:00 (Pacific/Auckland)');
});

test('the CSV keeps users’ text as text and amounts as numbers', async () => {
  const company = '=SUM(A1), "Ü"';
  const vehicle = await books.due(employeeOf(company, 'E1'));
  const qr = await books.startQr(vehicle);
  await dataOf(stand.payCash(vehicle));
  server.clock.advanceMinutes(24 * 60);
  await books.bankPays(qr);

  const { text, type } = await stand.manager.get('/reports/export', { from: DAY, to: DAY });
  expect([type, text[0]]).toEqual(['text/csv', '\ufeff']);
  expect(Papa.parse(text, { delimiter: ',' }).data).toEqual(
    expect.arrayContaining([
      ['Valet report', 'Tower A', DAY, DAY, 'GBP', 'As of 2027-06-16 13:00 (Europe/London)'],
      [DAY, '2.20', '2.20', '0.00', '0.20', '0.00', '1'],
      ['Carried between days', '-2.20'],
      [`'${company}`, '1', '2.20', '0.00'],
    ]),
  );
});

test('a century with nothing in it is all zeros, and a bad range or site is refused', async () => {
  expect(await dataOf(summary({ from: '2000-01-01', to: '2099-12-31' }))).toMatchObject({
    cashMinor: 0,
    qrMinor: 0,
    waivedMinor: 0,
    days: [],
    drivers: [],
    fetchTime: { fetches: 0, medianSeconds: null, p90Seconds: null },
  });
  expect((await summary({ to: '2027-06-14' })).body.message).toBe('The last day is before the first');
  expect(await refusalOf(summary({ to: '2027-06-31' }))).toBe('400 invalid');
  expect(await refusalOf(summary({ siteId: (await createStand(server)).site.id }))).toBe('404 not_found');
});
