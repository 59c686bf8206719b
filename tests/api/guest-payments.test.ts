import { booksOf } from '../support/books';
import { clientFor, dataOf } from '../support/client';
import { provenBank, wordsOf } from '../support/guest';
import { serverForFile } from '../support/jest-server';
import { connectBank, flagsOn, owing1210, payees, startQr } from '../support/payments';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand;

const page = ({ ticketSecret }) => wordsOf(clientFor(server.url).get(`/t/${ticketSecret}`));
const pay = ({ ticketSecret }) => clientFor(server.url).post(`/t/${ticketSecret}/payment`).redirects(1);
const codesOf = async (car) => (await stand.read(car)).payments;

beforeEach(async () => {
  stand = await createStand(server);
});

test('a guest cannot pay before the bank’s webhook has been heard, before calling, or with nothing owed', async () => {
  await connectBank(stand);
  const unheard = await owing1210(stand);
  expect(await wordsOf(pay(unheard))).toContain('Pay at the valet desk');
  await provenBank(stand);
  const [parked, free] = [
    await stand.vehicleIn('parked', { minutesAgo: 130 }),
    await stand.vehicleIn('release_requested'),
  ];
  for (const car of [parked, free]) expect(await wordsOf(pay(car))).toMatch(/^200 (?!.*Pay ₹)/);
  for (const car of [unheard, parked, free]) expect(await codesOf(car)).toEqual([]);
});

test('a guest cannot pay a payee whose own bank has not reported, at another site or after a change', async () => {
  const bank = await provenBank(stand);
  const payee = { ...payees.upi, address: 'annex@quietbank' };
  const { site, service } = await stand.addSite('Annex', { payee });
  await dataOf(stand.manager.patch(`/users/${stand.supervisor.id}`, { siteIds: [stand.site.id, site.id] }));
  const claimed = await stand.vehicleIn('claimed', {
    siteId: site.id,
    serviceId: service.id,
    minutesAgo: 130,
  });
  const driverId = (await stand.addPerson('driver', 'Eli Stone', { siteIds: [site.id] })).id;
  const taken = await dataOf(stand.move(claimed, 'in_route', { driverId }));
  const parked = await dataOf(stand.move(taken, 'parked', { location: 'A', bay: '1' }));
  expect(await wordsOf(pay(await dataOf(stand.move(parked, 'release_requested'))))).toContain(
    'Pay at the valet desk',
  );

  const earlier = await dataOf(startQr(stand, await owing1210(stand)));
  await server.db.query('UPDATE sites SET payee = $1 WHERE id = $2', [payee, stand.site.id]);
  await bank.pay(earlier);
  const car = await owing1210(stand);
  expect(await page(car)).toContain('Pay at the valet desk');
  await provenBank(stand, payee);
  expect(await page(car)).toContain('Pay ₹12.10 now');
});

test('taps make one code, whose transfer settles the stay in nobody’s drawer and leaves the car coming', async () => {
  const bank = await provenBank(stand);
  const drawers = () => dataOf(stand.manager.get('/cash-ups/open-drawers', { siteId: stand.site.id }));
  const before = await drawers();
  const car = await owing1210(stand);
  expect(await page(car)).toContain('Pay ₹12.10 now');
  await Promise.all([pay(car), pay(car)]);
  await pay(car);
  const codes = await codesOf(car);
  expect(codes).toMatchObject([{ status: 'pending', amountMinor: 1210, takenBy: null }]);

  await bank.pay(codes[0]);
  expect(await page(car)).toMatch(/paid and coming .*Total ₹12.10/);
  expect([await flagsOn(stand, car), await drawers()]).toEqual([[], before]);
  const report = await dataOf(
    stand.manager.get('/reports/summary', { from: '2020-01-01', to: '2099-01-01' }),
  );
  expect(report.qrMinor).toBe(2420);
});

test('a guest’s code that the desk confirmed, and that was really cash, is expected in the desk’s drawer', async () => {
  const books = await booksOf(server, stand);
  await provenBank(stand, payees.link);
  const car = await owing1210(stand);
  await pay(car);
  const typed = await dataOf(books.confirm((await codesOf(car))[0], 'UTR 7'));
  await dataOf(books.changeMethod(typed, { method: 'cash' }, stand.manager));
  expect(await dataOf(books.close())).toMatchObject({ cashMinor: 1210, expectedMinor: 1210 });
});

test('the desk’s live code is the guest’s too, and a failed or expired one can be started again', async () => {
  const bank = await provenBank(stand);
  const car = await owing1210(stand, { minutesAgo: 170 });
  const desks = await dataOf(startQr(stand, car));
  expect(await wordsOf(pay(car))).toContain(desks.reference);
  await bank.fail(desks);
  expect(await page(car)).toContain('did not go through. Pay ₹12.10 now');
  await pay(car);
  server.clock.advanceMinutes(14);
  expect(await page(car)).toContain('Pay ₹12.10 Open my UPI app');
  server.clock.advanceMinutes(2);
  expect(await page(car)).toContain('Pay ₹15.40 now');
});

test('after a short transfer the page asks for the rest of the frozen fee, on a new code', async () => {
  const bank = await provenBank(stand);
  const car = await owing1210(stand, { minutesAgo: 175 });
  await pay(car);
  const [code] = await codesOf(car);
  await bank.pay(code, { amountMinor: 1000 });
  server.clock.advanceMinutes(10);
  expect(await page(car)).toContain('Pay ₹2.10 now');
  expect(await wordsOf(pay(car))).toContain('Pay ₹2.10 Open my UPI app');
});

test.each([
  ['upi', 'INR', /href="upi:\/\/pay\?pa=harbour.valet@okbank&amp;.*am=12.10/],
  ['link', 'USD', /href="https:\/\/pay.example.com\/valet\?sum=12.10&amp;/],
  ['pix', 'BRL', /data-copy="000201.*540512.10/],
  ['sepa', 'EUR', /data-copy="DE71110220330123456789".*data-copy="KS\w{10}"/s],
])('a guest pays by %s without scanning their own screen', async (scheme, currency, markup) => {
  stand = await createStand(server, { currency });
  await provenBank(stand, payees[scheme]);
  expect((await pay(await owing1210(stand))).text).toMatch(markup);
});
