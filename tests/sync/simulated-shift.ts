import { setTimeout as pause } from 'node:timers/promises';
import { SimpleFaker } from '@faker-js/faker';
import { canDo } from '@keystand/shared';
import { ApiError } from '@/lib/api/api-error';
import { dataOf } from '../support/client';
import { createStand } from '../support/stand';
import { startPhone } from './phone';

const TURNS = 70;
/** Few enough for two desks to pick the same one. */
const TOKENS = 10;

/**
 * Three desks and two drivers work one site over a bad network. It returns the phones, and a ledger of each
 * claim, photo and cash payment with what its user was told: `saved`, `refused`, or nothing if the app was killed.
 * The seed fixes every choice; how requests overlap is up to the real network and database.
 */
export async function simulateShift(server, seed) {
  const { number, helpers, datatype } = new SimpleFaker({ seed });
  const pick = (options) => helpers.arrayElement(options);
  const stand = await createStand(server);
  const drivers = [stand.driver, await stand.addPerson('driver', 'Eli Stone')];
  const desks = [stand.supervisor, stand.manager, await stand.addPerson('supervisor', 'Bea Ortiz')];
  for (const state of ['in_route', 'parked', 'release_requested'])
    await stand.vehicleIn(state, { minutesAgo: 130 });

  const phones = await Promise.all(
    [...desks, ...drivers].map((person) => startPhone(server.url, stand, person, { patienceMs: 40 })),
  );
  const ledger = [];
  const faults = [];
  const requests = new Set();
  let isCalm = false;

  for (const [index, phone] of phones.entries()) {
    const luck = new SimpleFaker({ seed: seed * phones.length + index });
    const fails = () => !isCalm && luck.datatype.boolean(0.12);
    phone.network = async (send) => {
      if (fails()) throw new ApiError('no_connection');
      const request = send();
      requests.add(request);
      await request.catch(() => undefined);
      if (fails()) await pause(luck.number.int(60));
      if (fails()) throw new ApiError('timeout');
      return request;
    };
    phone.followStream();
  }

  function attempt(work, ...records) {
    ledger.push(...records);
    const tell = (told) => records.forEach((record) => (record.told = told));
    work.then(
      () => tell('saved'),
      (error) => (error instanceof ApiError ? tell('refused') : faults.push(error)),
    );
  }

  const anyToken = () => String(number.int({ min: 1, max: TOKENS }));
  const anyPlace = () => ({ location: pick(['A', 'B']), bay: String(number.int(99)) });
  const driverFor = ({ user }) => ({ driverId: user.role === 'driver' ? user.id : pick(drivers).id });

  async function claim(phone) {
    if (phone.user.role === 'driver') return;
    const plate = `SIM ${ledger.length}`;
    const photo = await phone.takePhoto();
    const fields = { plate, token: anyToken(), ...(datatype.boolean(0.6) && driverFor(phone)) };
    const by = phone.user.id;
    attempt(
      phone.claim(fields, [photo]),
      { kind: 'claim', name: plate, by },
      { kind: 'photo', name: photo.id, by },
    );
  }

  const moves = {
    assign: driverFor,
    assign_fetcher: driverFor,
    park: anyPlace,
    move: anyPlace,
    request_release: (phone) => (datatype.boolean() ? driverFor(phone) : {}),
    early_return: () => ({ reason: 'guest_returned' }),
    cancel_release: () => ({}),
    start_fetch: () => ({}),
    arrive: () => ({}),
    hand_over: () => ({}),
  };

  async function work(phone) {
    if (phone.board().length === 0) return;
    const vehicle = pick(phone.board());
    const by = phone.user.id;
    const allowed = Object.keys(moves).filter((action) => canDo(phone.user, action, vehicle));

    if (canDo(phone.user, 'take_cash', vehicle) && datatype.boolean(0.6)) {
      // No two payments are handed the same amount, which tells them apart afterwards.
      const receivedMinor = 10_000 + ledger.length;
      attempt(phone.takeCash(vehicle, { receivedMinor }), { kind: 'cash', name: String(receivedMinor), by });
    } else if (allowed.length === 0 || datatype.boolean(0.1)) {
      const photo = await phone.takePhoto();
      attempt(phone.engine.submitPhotos(vehicle, 'parking', [photo]), { kind: 'photo', name: photo.id, by });
    } else {
      const action = pick(allowed);
      attempt(phone.act(vehicle, action, moves[action](phone)));
    }
  }

  function regainSignal(phone) {
    phone.hasSignal = true;
    phone.followStream();
    void phone.engine.drain.now();
  }

  async function restart(phone) {
    await phone.restart();
    if (phone.hasSignal) phone.followStream();
  }

  function repair(phone) {
    for (const { key } of phone.attention()) {
      attempt(phone.engine.applyAgain(key, { token: anyToken(), ...driverFor(phone) }));
    }
  }

  const toggleDriver = () =>
    dataOf(stand.manager.patch(`/drivers/${pick(drivers).id}`, { available: datatype.boolean(0.6) }));

  const turns = [
    { weight: 40, value: work },
    { weight: 12, value: claim },
    { weight: 14, value: regainSignal },
    { weight: 8, value: (phone) => phone.loseSignal() },
    { weight: 6, value: restart },
    { weight: 10, value: repair },
    { weight: 2, value: toggleDriver },
  ];
  for (let turn = 0; turn < TURNS; turn++) {
    await helpers.weightedArrayElement(turns)(pick(phones));
    await pause(number.int(4));
  }

  // What killed apps had already sent still reaches the server.
  isCalm = true;
  await Promise.allSettled(requests);
  phones.forEach(regainSignal);
  return { stand, phones, ledger, faults };
}
