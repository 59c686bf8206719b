import { clientFor, dataOf } from '../support/client';
import { wordsOf } from '../support/guest';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { openStream } from '../support/stream';

const server = serverForFile();
let stand;

const open = ({ ticketSecret }) => clientFor(server.url).get(`/t/${ticketSecret}`);
const call = ({ ticketSecret }) => clientFor(server.url).post(`/t/${ticketSecret}`);
const report = (vehicle, status) =>
  dataOf(stand.supervisor.post(`/vehicles/${vehicle.id}/fetch`, { status }));

beforeEach(async () => {
  stand = await createStand(server);
});

test('the page shows the token, stage and live fee in under 50 KB, and opening it changes nothing', async () => {
  const vehicle = await stand.vehicleIn('parked', { token: '12', minutesAgo: 40 });
  expect(await wordsOf(open(vehicle))).toMatch(/^200 .*Token 12 .*Parked .*Bring my car .*Fee so far ₹5.50/);
  server.clock.advanceMinutes(90);
  expect(await wordsOf(open(vehicle))).toContain('Fee so far ₹12.10');
  expect(Buffer.byteLength((await open(vehicle)).text)).toBeLessThan(50_000);
  expect(await stand.board()).toEqual([vehicle]);
});

test('no stage shows a bay, key hook, phone number, name or the vehicle’s id', async () => {
  const claimed = await stand.vehicleIn('in_route', {
    keyHook: 'HOOK-77',
    visitorPhone: '555 010 9999',
    minutesAgo: 40,
  });
  const pages = [(await open(claimed)).text];
  let vehicle = claimed;
  for (const step of [
    () => dataOf(stand.move(vehicle, 'parked', { location: 'B', bay: 'BAY-914' })),
    () => dataOf(stand.move(vehicle, 'release_requested')),
    () => dataOf(stand.payCash(vehicle)),
    () => stand.arrive(claimed),
  ]) {
    server.clock.advanceMinutes(1);
    vehicle = await step();
    pages.push((await open(claimed)).text);
  }
  expect(pages.at(-1)).toContain('At desk');
  for (const secret of ['BAY-914', 'HOOK-77', '555 010', 'Sam Okafor', 'Dev Patel', 'Ann Lee', claimed.id]) {
    expect(pages.join()).not.toContain(secret);
  }
});

test('a request is one release request by the guest, however often it is sent, and reaches drivers live', async () => {
  const vehicle = await stand.vehicleIn('parked');
  const stream = await openStream(server.url, stand.driver, stand.site.id);
  const replies = await Promise.all([call(vehicle), call(vehicle), call(vehicle)]);
  expect(replies.map(({ status }) => status)).toEqual([303, 303, 303]);

  expect(await stream.next('vehicle')).toMatchObject({ state: 'release_requested', requestedByGuest: true });
  stream.close();
  const { events } = await stand.read(vehicle);
  expect(events.filter(({ kind }) => kind === 'request_release')).toMatchObject([{ byUserId: null }]);
});

test('a guest who asks before the car is parked is told what to do, and nothing changes', async () => {
  const vehicle = await stand.vehicleIn('in_route');
  expect(await wordsOf(call(vehicle).redirects(1))).toContain('We are still parking your car');
  expect(await stand.board()).toEqual([vehicle]);
});

test('a car that is paid for while being fetched shows its receipt and is still on its way', async () => {
  const parked = await stand.vehicleIn('parked', { minutesAgo: 130 });
  await dataOf(stand.move(parked, 'release_requested', { driverId: stand.driver.id }));
  await dataOf(stand.payCash(await report(parked, 'on_its_way'), { receivedMinor: 1500 }));
  expect(await wordsOf(open(parked))).toMatch(/On its way .*Total ₹12.10 .*₹2.90/);
  server.clock.advanceMinutes(1);
  await report(parked, 'at_desk');
  expect(await wordsOf(open(parked))).toContain('Your car is waiting');
  server.clock.advanceMinutes(5);
  expect(await wordsOf(open(parked))).toContain('Handed over');
});

test('a ticket stops working 7 days after the handover', async () => {
  const vehicle = await stand.vehicleIn('handed_over', { minutesAgo: 40 });
  server.clock.advanceMinutes(7 * 24 * 60 - 1);
  expect(await wordsOf(open(vehicle))).toMatch(/^200 .*Total ₹5.50/);
  server.clock.advanceMinutes(1);
  const expired = await wordsOf(open(vehicle));
  expect(expired).toMatch(/^410 .*This ticket has expired/);
  expect(expired).not.toContain(vehicle.plate);
});

test('a ticket issued offline is not active until its claim arrives, and the vehicle’s id opens nothing', async () => {
  const ticket = { ticketSecret: 'made-on-a-phone-with-no-signal' };
  expect(await wordsOf(call(ticket))).toMatch(/^404 .*not active yet/);
  const { id } = await stand.vehicleIn('claimed', ticket);
  expect(await wordsOf(open(ticket))).toMatch(/^200 .*Being parked/);
  expect((await open({ ticketSecret: id })).status).toBe(404);
  expect(await wordsOf(open({ ticketSecret: 'cut%00short' }))).toMatch(/^404 .*This link is not complete/);
});

test('the page speaks the browser’s language, or else the organisation’s, and shows text as typed', async () => {
  const vehicle = await stand.vehicleIn('parked', { make: '<b>Kia</b>' });
  const inLanguage = (header) => wordsOf(open(vehicle).set('Accept-Language', header));
  expect(await inLanguage('es-MX,en;q=0.5')).toContain('Traer mi vehículo');
  await dataOf(stand.manager.patch('/organisation', { language: 'es' }));
  expect(await inLanguage('fr-FR')).toContain('Traer mi vehículo');
  expect(await inLanguage('en-GB')).toContain('Blue &lt;b&gt;Kia&lt;/b&gt;');
});

test('one ticket opened too often is held off, and others still open', async () => {
  const [hammered, other] = [await stand.vehicleIn('parked'), await stand.vehicleIn('claimed')];
  await Promise.all(Array.from({ length: 120 }, () => open(hammered)));
  expect(await wordsOf(call(hammered))).toMatch(/^429 .*Too many requests/);
  expect((await stand.read(hammered)).state).toBe('parked');
  expect((await open(other)).status).toBe(200);
});
