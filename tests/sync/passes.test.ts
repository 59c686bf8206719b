import { claimInput, MINUTE_MS, passFor, shiftDay } from '@keystand/shared';
import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { addPass, daysFrom, PASS_PLATE as plate, setPassPrice } from '../support/passes';
import { flagsOn } from '../support/payments';
import { createStand } from '../support/stand';
import { startPhone } from './phone';

const server = serverForFile();

test('of two cars that left on one pass with no signal, the second to sync is undercharged and flagged', async () => {
  const stand = await createStand(server);
  await setPassPrice(stand);
  const { firstDay, lastDay } = daysFrom(stand);
  await addPass(stand, { firstDay: shiftDay(firstDay, -1), lastDay });
  const held = await dataOf(stand.supervisor.get(`/sites/${stand.site.id}/passes`));
  const pass = passFor({ plate, employeeId: null, claimedAt: server.clock.now() }, held, []);

  const desks = [];
  for (const person of [stand.supervisor, stand.manager]) {
    const phone = await startPhone(server.url, stand, person);
    phone.loseSignal();
    const claim = claimInput.parse(stand.claimBody({ plate, driverId: stand.driver.id }));
    const { vehicle } = await phone.engine.submitClaim({ ...claim, pass }, stand.tariff, []);
    await phone.act(vehicle, 'park', { location: 'A', bay: '7' });
    phone.clockErrorMs += 125 * MINUTE_MS;
    await phone.act(vehicle, 'request_release');
    await phone.act(vehicle, 'hand_over');
    expect(phone.shown(vehicle).settlement).toBe('pass');
    desks.push({ phone, vehicle });
  }

  server.clock.advanceMinutes(125);
  for (const { phone } of desks) {
    phone.disk.credentials.accessToken = phone.user.accessToken();
    await phone.sync();
  }
  const [first, second] = await Promise.all(desks.map(({ vehicle }) => stand.read(vehicle)));
  expect(first).toMatchObject({ settlement: 'pass', totalMinor: 0 });
  expect(second).toMatchObject({ state: 'handed_over', totalMinor: 1210, pass: { inUseBy: first.token } });
  expect([await flagsOn(stand, first), await flagsOn(stand, second)]).toEqual([
    [],
    ['offline_cash_differs 0 for 1210'],
  ]);
  expect(desks.flatMap(({ phone }) => phone.entries())).toEqual([]);
});
