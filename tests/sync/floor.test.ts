import { newsFor } from '@/lib/live/news';
import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { startPhone } from './phone';

const server = serverForFile();
const bay = { location: 'B', bay: '14' };
let stand;

beforeEach(async () => {
  stand = await createStand(server);
});

describe('a key hook that was given with no signal', () => {
  async function parkOffline(claim = {}) {
    const car = await stand.vehicleIn('in_route', claim);
    const phone = await startPhone(server.url, stand, stand.driver, { exactClock: server.clock });
    phone.loseSignal();
    await phone.act(car, 'park', { ...bay, keyHook: 'H7' });
    expect(phone.shown(car).keyHook).toBe('H7');
    server.clock.advanceMinutes(1);
    return { car, phone };
  }

  test('is recorded though the desk marked the same bay first', async () => {
    const { car, phone } = await parkOffline();
    await dataOf(stand.move(car, 'parked', bay));
    await phone.sync();
    expect([await stand.board(), phone.entries()]).toMatchObject([[{ keyHook: 'H7', sighting: null }], []]);
  });

  test('waits with the last bay where the record has another, in sight of its driver', async () => {
    const { car, phone } = await parkOffline({ keyHook: 'H1' });
    await phone.act(car, 'move', { location: 'A', bay: '3' });
    const eli = await stand.addPerson('driver', 'Eli Stone');
    await dataOf(stand.move(car, 'in_route', { driverId: eli.id }));
    await phone.sync();
    expect(phone.board()).toMatchObject([
      { driverId: eli.id, keyHook: 'H1', sighting: { bay: '3', keyHook: 'H7' } },
    ]);

    const answer = { accept: true, expectedVersion: phone.shown(car).version };
    const accepted = await dataOf(stand.supervisor.post(`/vehicles/${car.id}/sighting/answer`, answer));
    expect(accepted).toMatchObject({ state: 'parked', bay: '3', keyHook: 'H7' });
  });
});

test('a phone that only polls hears of a new, a changed and a withdrawn job, and of nothing else', async () => {
  const phone = await startPhone(server.url, stand, stand.driver);
  const heard = [];
  phone.engine.board.onChange((vehicle, before) => heard.push(newsFor(stand.driver, vehicle, before)));
  phone.engine.board.onGone((before) => heard.push(newsFor(stand.driver, undefined, before)));
  const driverId = stand.driver.id;
  let car = await stand.vehicleIn('claimed', { token: '12', plate: 'KA 01' });
  const correct = (changes) =>
    stand.supervisor.patch(`/vehicles/${car.id}/details`, { ...changes, expectedVersion: car.version });

  for (const step of [
    () => stand.move(car, 'in_route', { driverId }),
    () => correct({ visitorName: 'Anne Lee' }),
    () => stand.move(car, 'parked', bay),
    () => stand.move(car, 'release_requested', { driverId }),
    () => correct({ keyHook: 'H2' }),
    () => stand.move(car, 'parked'),
  ]) {
    car = await dataOf(step());
    await phone.sync();
  }
  expect(heard.filter(Boolean)).toEqual([
    'Park token 12, KA 01',
    'Bring token 12, KA 01, to the desk',
    'Token 12 has changed. Check its card.',
    'Token 12 is no longer your job',
  ]);
});
