import { billAt, MINUTE_MS } from '@keystand/shared';
import { createServerClock } from '@/lib/api/server-clock';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { startPhone } from './phone';

const server = serverForFile();
const NOON = Date.parse('2027-02-01T12:00:00Z');

/** A phone at noon whose two clocks are moved by hand, in minutes. */
function handset() {
  const hands = { wall: 0, uptime: 0 };
  const start = () =>
    createServerClock(
      () => NOON + hands.wall * MINUTE_MS,
      () => hands.uptime * MINUTE_MS,
    );
  let clock = start();
  const time = () => clock.now().slice(11, 16);
  time();
  return {
    time,
    move(wall, uptime = 0) {
      hands.wall += wall;
      hands.uptime += uptime;
      return time();
    },
    hear: (minutes, waited = 0) =>
      clock.observe(NOON + minutes * MINUTE_MS, clock.phoneNow() - waited * MINUTE_MS),
    restart() {
      const kept = clock.store.getState();
      hands.uptime = 0;
      clock = start();
      clock.restore(kept);
    },
  };
}

test('set back, the clock counts on, through a restart too, and gains nothing when it is put right', () => {
  const phone = handset();
  expect([phone.move(-360), phone.move(20, 20)]).toEqual(['12:00', '12:20']);
  phone.restart();
  expect([phone.time(), phone.move(0, 5), phone.move(365)]).toEqual(['12:20', '12:25', '12:25']);
});

test('time asleep counts, also when a reply from before it is read on waking', () => {
  const phone = handset();
  expect(phone.move(90)).toBe('13:30');
  phone.hear(0, 90);
  expect(phone.time()).toBe('13:30');
});

test('only the server turns back a clock that ran ahead, and a restart keeps that', () => {
  const phone = handset();
  expect([phone.move(120), phone.move(-120)]).toEqual(['14:00', '14:00']);
  phone.hear(0);
  phone.restart();
  expect([phone.time(), phone.move(30)]).toEqual(['12:00', '12:30']);
});

test('a six-hour stay costs six hours on a phone that is taken offline, set back and restarted', async () => {
  const stand = await createStand(server);
  const car = await stand.vehicleIn('parked', { minutesAgo: 350 });
  const { totalMinor } = billAt(car, server.clock.now());
  const phone = await startPhone(server.url, stand, stand.supervisor);
  await phone.engine.board.saved();
  phone.loseSignal();
  phone.clockErrorMs = -341 * MINUTE_MS;
  await phone.restart();

  await phone.act(car, 'request_release');
  await phone.takeCash(car);
  await phone.sync();
  expect(totalMinor).toBeGreaterThan(0);
  expect(await stand.read(car)).toMatchObject({ billedMinutes: 351, paidMinor: totalMinor });
  expect(await stand.flagsOf(car)).toEqual([]);
});
