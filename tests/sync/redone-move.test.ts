import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { startPhone } from './phone';

const server = serverForFile();

test('a refused move leaves Needs attention once its author makes it afresh, and another car’s stays', async () => {
  const stand = await createStand(server);
  const phone = await startPhone(server.url, stand, stand.supervisor);
  const [car, other] = [await stand.vehicleIn('parked'), await stand.vehicleIn('parked')];
  await phone.sync();
  phone.loseSignal();
  for (const [index, raced] of [car, other].entries()) {
    await phone.act(raced, 'request_release');
    await dataOf(stand.move(raced, 'parked', { location: 'A', bay: `9${index}` }));
  }
  await phone.sync();
  expect(phone.attention()).toHaveLength(2);

  await phone.act(phone.shown(car), 'request_release');
  await phone.sync();

  expect(await stand.read(car)).toMatchObject({ state: 'release_requested' });
  expect(phone.entries().map(({ vehicle }) => vehicle.id)).toEqual([other.id]);
});
