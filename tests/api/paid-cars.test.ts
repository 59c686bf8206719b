import { randomUUID } from 'node:crypto';
import { addMs, DAY_MINUTES, DAY_MS } from '@keystand/shared';
import { purgeOldHistory } from '../../apps/api/src/modules/retention/retention.service';
import { booksOf } from '../support/books';
import { clientFor, dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
let stand;

beforeEach(async () => {
  stand = await createStand(server);
});

async function paidInItsBay(release = {}) {
  const parked = await stand.vehicleIn('parked', { minutesAgo: 130 });
  await stand.addPhoto(parked);
  const requested = await dataOf(stand.move(parked, 'release_requested', release));
  return (await dataOf(stand.payCash(requested))).vehicle;
}

const giveTo = (car, { id }, person) =>
  stand.move(car, undefined, { action: 'assign_fetcher', driverId: id }, person);
const guestPage = async ({ ticketSecret }) =>
  (await clientFor(server.url).get(`/t/${ticketSecret}`, undefined)).text;

describe('a car that is paid for in its bay', () => {
  test('is a job that a driver can take, until it is at the desk', async () => {
    const car = await paidInItsBay();
    for (const person of [stand.supervisor, stand.driver])
      expect(await stand.board(person)).toMatchObject([
        { state: 'handed_over', stillToArrive: true, bay: '7' },
      ]);
    expect(await guestPage(car)).toContain('paid and coming');

    await dataOf(giveTo(car, stand.driver, stand.driver));
    server.clock.advanceMinutes(1);
    await stand.arrive(car, stand.driver);
    expect(await stand.board()).toEqual([]);
    expect(await guestPage(car)).toContain('Your car is waiting');
  });

  test('can be reassigned, and taken only once its fetcher is off duty', async () => {
    const [eli, rita] = [
      await stand.addPerson('driver', 'Eli Stone'),
      await stand.addPerson('driver', 'Rita Moss'),
    ];
    const car = await dataOf(
      giveTo(await paidInItsBay({ driverId: stand.driver.id }), eli, stand.supervisor),
    );
    const onOffer = async () => (await dataOf(rita.get(`/drivers/${rita.id}/jobs`))).leftByOthers;
    expect([await onOffer(), await refusalOf(giveTo(car, rita, rita))]).toEqual([[], '403 forbidden']);

    await dataOf(eli.patch(`/drivers/${eli.id}`, { onDuty: false }));
    expect(await onOffer()).toMatchObject([{ id: car.id, driverId: null, ticketSecret: null }]);
    expect((await rita.get(car.photoUrls[0])).status).toBe(200);
    expect(await dataOf(giveTo(car, rita, rita))).toMatchObject({ driverId: rita.id });
    expect(await onOffer()).toEqual([]);
  });

  test('keeps its site, zone and fetcher from being deleted, and is purged all the same', async () => {
    const car = await paidInItsBay();
    const { manager, site, driver } = stand;
    expect(await refusalOf(manager.delete(`/sites/${site.id}`))).toBe('409 has_open_vehicles');
    expect(await refusalOf(manager.patch(`/sites/${site.id}`, { zones: ['B'] }))).toBe(
      '409 has_open_vehicles',
    );
    await dataOf(giveTo(car, driver, driver));
    expect(await refusalOf(manager.delete(`/users/${driver.id}`))).toBe('409 has_open_vehicles');

    server.clock.advanceMinutes(740 * DAY_MINUTES);
    await purgeOldHistory(server.context);
    expect(await stand.board()).toEqual([]);
  });
});

describe('a stay that is continued', () => {
  const goOn = (car, body = {}) => stand.supervisor.post(`/vehicles/${car.id}/continue`, body);

  test('keeps its bay, photos and ticket link, and is charged from the handover', async () => {
    const car = await paidInItsBay();
    const id = randomUUID();
    const next = await dataOf(goOn(car, { id }));

    expect(await stand.board()).toEqual([next]);
    expect(next).toMatchObject({
      id,
      state: 'parked',
      bay: '7',
      token: car.token,
      paidMinor: 0,
      claimedAt: car.handedOverAt,
    });
    expect((await stand.manager.get(next.photoUrls[0])).body).toEqual(
      (await stand.manager.get(car.photoUrls[0])).body,
    );
    expect(await guestPage(car)).toContain('Bring my car');
    expect(await stand.read(car)).toMatchObject({ continuedAs: id, paidMinor: 1210 });
    expect((await stand.read(next)).events).toMatchObject([{ kind: 'claim', detail: { stayId: car.id } }]);

    expect(await dataOf(goOn(car, { id }))).toEqual(next);
  });

  test('by two desks at once tells the second which stay took over', async () => {
    const car = await paidInItsBay();
    const [won, lost] = (await Promise.all([goOn(car), goOn(car)])).sort((a, b) => a.status - b.status);
    expect(lost.body).toMatchObject({ code: 'already_continued', errors: { stayId: won.body.data.id } });
  });

  test('by one request that is sent several times at once gives each the same stay', async () => {
    const car = await paidInItsBay();
    const id = randomUUID();
    const stays = await Promise.all([1, 2, 3, 4].map(() => dataOf(goOn(car, { id }))));
    expect(stays).toEqual(Array(4).fill((await stand.board())[0]));
  });

  test('needs a service that exists, at an active site', async () => {
    const car = await stand.arrive(await paidInItsBay());
    const refusal = () => refusalOf(stand.manager.post(`/vehicles/${car.id}/continue`, {}));
    const setActive = (active) => dataOf(stand.manager.patch(`/sites/${stand.site.id}`, { active }));
    await setActive(false);
    expect(await refusal()).toBe('409 site_inactive');
    await setActive(true);
    await dataOf(stand.manager.delete(`/services/${stand.service.id}`));
    expect(await refusal()).toBe('409 service_closed');
    await dataOf(stand.manager.delete(`/sites/${stand.site.id}`));
    expect(await refusal()).toBe('409 site_inactive');
  });

  test('keeps a place that is still to confirm', async () => {
    const car = await paidInItsBay();
    await dataOf(stand.driver.post(`/vehicles/${car.id}/sighting`, { location: 'B', bay: '12' }));
    expect(await dataOf(goOn(car))).toMatchObject({ bay: '7', sighting: { bay: '12' } });
  });

  test('takes the first arrival time once the earlier stay is refunded in full', async () => {
    const car = await paidInItsBay();
    const next = await dataOf(goOn(car));
    const books = await booksOf(server, stand);
    await dataOf(books.refund({ id: car.paymentId }, { amountMinor: 210 }));
    expect(await stand.board()).toEqual([next]);
    const { vehicle } = await dataOf(books.refund({ id: car.paymentId }, { amountMinor: 1000 }));
    expect(vehicle.id).toBe(car.id);
    expect(await stand.board()).toEqual([{ ...next, claimedAt: car.claimedAt, version: next.version + 1 }]);
  });

  test('keeps its arrival time after a full refund', async () => {
    const car = await paidInItsBay();
    await dataOf((await booksOf(server, stand)).refund({ id: car.paymentId }, { amountMinor: 1210 }));
    expect(await dataOf(goOn(car))).toMatchObject({ claimedAt: car.claimedAt, bay: '7' });
  });

  test('changes nothing while its token is taken, and is to be parked if it had come to the desk', async () => {
    const car = await stand.arrive(await paidInItsBay());
    await stand.vehicleIn('claimed', { token: car.token });
    expect(await refusalOf(goOn(car))).toBe('409 token_in_use');
    expect(await stand.read(car)).toMatchObject(car);
    expect(await dataOf(goOn(car, { token: '77' }))).toMatchObject({
      token: '77',
      state: 'claimed',
      bay: null,
    });
  });

  test('keeps its photos when the earlier stay is purged', async () => {
    const car = await paidInItsBay();
    const next = await dataOf(goOn(car));
    server.clock.advanceMinutes(740 * DAY_MINUTES);
    await purgeOldHistory(server.context);
    expect(await refusalOf(stand.manager.get(`/vehicles/${car.id}`))).toBe('404 not_found');
    expect((await stand.manager.get(next.photoUrls[0])).status).toBe(200);
  });
});

test('photos and a complaint are taken for 7 days after the handover, by when they were made', async () => {
  const car = await stand.arrive(await paidInItsBay());
  const note = 'Scratch on the rear door';
  const complain = (fields = {}) =>
    stand.supervisor.post(`/vehicles/${car.id}/complaints`, { note, ...fields });
  server.clock.advanceMinutes(6 * DAY_MINUTES);
  await stand.addPhoto(car, { stage: 'after_handover' });

  server.clock.advanceMinutes(DAY_MINUTES + 1);
  expect(await refusalOf(complain())).toBe('409 illegal_move');
  await expect(stand.addPhoto(car, { stage: 'after_handover' })).rejects.toThrow('illegal_move');
  await dataOf(complain({ occurredAt: addMs(server.clock.now(), -DAY_MS) }));

  const { events, photos } = await stand.read(car);
  expect([events.at(-1), photos.at(-1)]).toMatchObject([
    { kind: 'complain', detail: { note } },
    { stage: 'after_handover' },
  ]);
  expect([await stand.flagsOf(car), await stand.board()]).toMatchObject([[{ kind: 'complaint' }], []]);
});
