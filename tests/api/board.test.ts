import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();

test('a board that was loaded before shows each later change, and the other cars as they were', async () => {
  const stand = await createStand(server);
  const still = await stand.vehicleIn('parked', { minutesAgo: 30 });
  const claimed = await stand.vehicleIn('claimed', { minutesAgo: 20 });
  const leaving = await stand.vehicleIn('release_requested', { minutesAgo: 90 });
  expect(await stand.board()).toEqual([leaving, still, claimed]);
  expect(await stand.board()).toEqual([leaving, still, claimed]);

  const moved = await dataOf(stand.move(claimed, 'in_route', { driverId: stand.driver.id }));
  await dataOf(stand.payCash(await stand.arrive(leaving)));
  const arrived = await stand.vehicleIn('claimed');
  expect(await stand.board()).toEqual([still, moved, arrived]);
});

test('the board shows a write that this server did not make and that left the version alone', async () => {
  const stand = await createStand(server);
  const vehicle = await stand.vehicleIn('parked');
  await stand.board();

  await server.db.query(`UPDATE vehicles SET colour = 'Green' WHERE id = $1`, [vehicle.id]);
  expect(await stand.board()).toEqual([{ ...vehicle, colour: 'Green' }]);
});

test('a driver who loads the board after the desk still gets only their own jobs, without the phone number', async () => {
  const stand = await createStand(server);
  const other = await stand.addPerson('driver', 'Rita Moss');
  const job = await stand.vehicleIn('in_route', { visitorPhone: '555 0101' });
  expect(await stand.board()).toMatchObject([{ visitorPhone: '555 0101' }]);

  expect(await stand.board(stand.driver)).toMatchObject([{ id: job.id, visitorPhone: null }]);
  expect(await stand.board(other)).toEqual([]);
});
