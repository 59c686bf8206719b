import { setTimeout as pause } from 'node:timers/promises';
import { SimpleFaker } from '@faker-js/faker';
import { canDo } from '@keystand/shared';
import { ApiError } from '@/lib/api/api-error';
import { dataOf } from '../support/client';
import { createStand } from '../support/stand';
import { createCarPark } from './car-park';
import { startPhone } from './phone';

const TURNS = 70;
/** The whole shift is shorter than an access token's life. */
const TURN_MINUTES = 0.1;
/** Few enough for two desks to pick the same one. */
const TOKENS = 10;

/**
 * Three desks and two drivers work one site over a bad network. It returns the phones, the car park as it truly
 * is, and a ledger of each claim, photo and cash payment with what its user was told: `saved`, `refused`, or nothing if the app was killed.
 * The seed fixes every choice; how requests overlap is up to the real network and database.
 */
export async function simulateShift(server, seed) {
  const { number, helpers, datatype } = new SimpleFaker({ seed });
  const pick = (options) => helpers.arrayElement(options);
  server.clock.stopAt(server.clock.now());
  const stand = await createStand(server, { tariff: { graceMinutes: 2 } });
  const carPark = createCarPark();
  let { firstHourMinor } = stand.tariff;
  const drivers = [stand.driver, await stand.addPerson('driver', 'Eli Stone')];
  const desks = [stand.supervisor, stand.manager, await stand.addPerson('supervisor', 'Bea Ortiz')];
  for (const state of ['in_route', 'parked', 'release_requested'])
    carPark.admit(await stand.vehicleIn(state, { minutesAgo: 130 }), firstHourMinor);

  const phones = await Promise.all(
    [...desks, ...drivers].map((person) =>
      startPhone(server.url, stand, person, { patienceMs: 40, exactClock: server.clock }),
    ),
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
    return work.then(
      () => tell('saved'),
      (error) => (error instanceof ApiError ? tell('refused') : faults.push(error)),
    );
  }

  const anyToken = () => String(number.int({ min: 1, max: TOKENS }));
  // Each bay is new, since nobody moves a car to the one that it is in.
  let bays = 0;
  const anyPlace = () => ({ location: pick(['A', 'A', 'B']), bay: `${number.int(99)}-${++bays}` });
  const driverFor = ({ user }) => ({ driverId: user.role === 'driver' ? user.id : pick(drivers).id });

  async function claim(phone) {
    if (phone.user.role === 'driver') return;
    const plate = `SIM ${ledger.length}`;
    const photo = await phone.takePhoto();
    const fields = { plate, token: anyToken(), ...(datatype.boolean(0.6) && driverFor(phone)) };
    const by = phone.user.id;
    carPark.admit(fields, firstHourMinor);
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
    move: (phone) => ({ ...anyPlace(), ...(phone.user.role !== 'driver' && driverFor(phone)) }),
    request_release: (phone) => (datatype.boolean() ? driverFor(phone) : {}),
    early_return: () => ({ reason: 'guest_returned' }),
    cancel_release: () => ({}),
    start_fetch: () => ({}),
    arrive: () => ({}),
    hand_over: () => ({}),
    accept_sighting: () => ({}),
    dismiss_sighting: () => ({}),
    correct: () => ({ details: { keyHook: String(number.int(99)) } }),
  };

  async function work(phone) {
    if (phone.board().length === 0) return;
    const vehicle = pick(phone.board());
    const by = phone.user.id;
    const can = (action) => canDo(phone.user, action, vehicle) && carPark.allows(action, vehicle);
    const allowed = Object.keys(moves).filter(can);
    const doer = { user: phone.user, at: phone.now() };
    const happened = (action, fields) => (result) =>
      carPark.record(action, vehicle, { ...doer, ...fields, shown: result.vehicle });

    if (can('take_cash') && datatype.boolean(0.6)) {
      // No two payments are handed the same amount, which tells them apart afterwards.
      const receivedMinor = 10_000 + ledger.length;
      attempt(phone.takeCash(vehicle, { receivedMinor }).then(happened('take_cash', {})), {
        kind: 'cash',
        name: String(receivedMinor),
        by,
      });
    } else if (allowed.length === 0 || datatype.boolean(0.1)) {
      const photo = await phone.takePhoto();
      attempt(phone.engine.submitPhotos(vehicle, 'parking', [photo]), { kind: 'photo', name: photo.id, by });
    } else {
      const action = pick(allowed);
      const fields = moves[action](phone);
      attempt(phone.act(vehicle, action, fields).then(happened(action, fields)));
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

  const repair = (phone, newToken = anyToken) =>
    phone.attention().map(({ key }) => attempt(phone.engine.applyAgain(key, { token: newToken() })));

  const toggleDriver = () =>
    dataOf(
      stand.manager.patch(`/drivers/${pick(drivers).id}`, {
        [pick(['onDuty', 'available'])]: datatype.boolean(),
      }),
    );

  function reprice() {
    firstHourMinor += 100;
    return dataOf(stand.manager.patch(`/tariffs/${stand.tariff.id}`, { firstHourMinor }));
  }

  /** A zone with a car on record cannot be removed, which changes nothing. */
  const changeSite = () =>
    pick([
      () => stand.manager.patch(`/sites/${stand.site.id}`, { zones: pick([['A'], ['A', 'B']]) }),
      () => stand.manager.patch(`/sites/${stand.site.id}`, { active: datatype.boolean(0.7) }),
      () => stand.manager.patch(`/users/${desks[2].id}`, { siteIds: pick([[], [stand.site.id]]) }),
    ])();

  const turns = [
    { weight: 40, value: work },
    { weight: 12, value: claim },
    { weight: 14, value: regainSignal },
    { weight: 8, value: (phone) => phone.loseSignal() },
    { weight: 6, value: restart },
    { weight: 10, value: repair },
    { weight: 3, value: toggleDriver },
    { weight: 2, value: reprice },
    { weight: 3, value: changeSite },
  ];
  for (let turn = 0; turn < TURNS; turn++) {
    server.clock.advanceMinutes(TURN_MINUTES);
    await helpers.weightedArrayElement(turns)(pick(phones));
    await pause(number.int(4));
  }

  // What killed apps had already sent still reaches the server.
  isCalm = true;
  await Promise.allSettled(requests);
  phones.forEach(regainSignal);

  /** The manager puts the site back as it was. */
  async function putRight() {
    await dataOf(stand.manager.patch(`/sites/${stand.site.id}`, { active: true, zones: ['A', 'B'] }));
    await dataOf(stand.manager.patch(`/users/${desks[2].id}`, { siteIds: [stand.site.id] }));
    for (const { id } of drivers)
      await dataOf(stand.manager.patch(`/drivers/${id}`, { onDuty: true, available: true }));
    phones.forEach(regainSignal);
  }
  let spareTokens = 0;
  const repairAll = () => Promise.all(phones.flatMap((phone) => repair(phone, () => `X${++spareTokens}`)));
  return { stand, phones, carPark, ledger, faults, putRight, repairAll };
}
