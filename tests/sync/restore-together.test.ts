import { backUp } from '../support/backup';
import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { signInByMail } from '../support/sign-in';
import { createStand } from '../support/stand';
import { eventually, startPhone } from './phone';

const server = serverForFile();

const offersOn = (phone) => phone.recovery.store.getState().lost;
const waitsOn = (phone) => offersOn(phone).map(({ vehicle, waitsFor }) => [vehicle.id, waitsFor]);

async function signIn(phone, { email }) {
  const { user, accessToken, refreshToken } = await signInByMail(server, email);
  phone.signIn(user, { accessToken, refreshToken });
  await phone.sync();
  await phone.recovery.check();
  return phone;
}

const phonesOf = (stand, ...people) =>
  Promise.all(people.map(async (person) => signIn(await startPhone(server.url, stand, person), person)));

async function comeBack(...phones) {
  for (const phone of phones) {
    const { user } = phone;
    await phone.sync();
    await signIn(phone, user);
  }
}

async function sendFirst(phone) {
  await phone.recovery.sendAgain(offersOn(phone)[0]);
  await phone.sync();
}

test('a reused token waits for the desk that holds the earlier car’s cash, and is kept', async () => {
  const stand = await createStand(server);
  const noor = await stand.addPerson('supervisor', 'Noor Haddad');
  const earlier = await stand.vehicleIn('release_requested', { token: '12', minutesAgo: 130 });
  await dataOf(stand.supervisor.post(`/vehicles/${earlier.id}/fetch`, { status: 'at_desk' }));
  const restore = await backUp(server);
  const [till, door] = await phonesOf(stand, stand.supervisor, noor);
  await till.takeCash(earlier);
  const later = await stand.vehicleIn('claimed', { token: '12' });
  await Promise.all([till.sync(), door.sync()]);
  await restore(stand.manager);
  await comeBack(till, door);
  expect(waitsOn(door)).toEqual([[later.id, 'token']]);
  expect(waitsOn(till)).toEqual([earlier, later].map(({ id }) => [id, undefined]));

  door.followStream();
  await sendFirst(till);
  await eventually(() => expect(waitsOn(door)).toEqual([[later.id, undefined]]));
  await sendFirst(door);
  expect(await stand.board(stand.manager)).toMatchObject([{ id: later.id, token: '12' }]);
  await till.sync();
  await eventually(() => expect([offersOn(till), till.entries(), door.entries()]).toEqual([[], [], []]));
});

test('the bay that a driver gave offline waits for the desk to send its lost car', async () => {
  const stand = await createStand(server);
  const restore = await backUp(server);
  const car = await stand.vehicleIn('in_route', { minutesAgo: 5, driverId: stand.driver.id });
  const [desk, driver] = await phonesOf(stand, stand.supervisor, stand.driver);
  driver.loseSignal();
  await driver.act(car, 'park', { location: 'B', bay: '88' });
  await restore(stand.manager);
  await comeBack(driver, desk);
  expect(waitsOn(driver)).toEqual([[car.id, 'desk']]);

  await sendFirst(desk);
  await driver.sync();
  await eventually(() => expect(waitsOn(driver)).toEqual([[car.id, undefined]]));
  await sendFirst(driver);
  expect(await stand.read(car)).toMatchObject({ state: 'parked', location: 'B', bay: '88' });
  expect(driver.entries()).toEqual([]);
});
