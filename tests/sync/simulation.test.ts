import { serverForFile } from '../support/jest-server';
import { eventually } from './phone';
import { simulateShift } from './simulated-shift';

const { SIMULATION_SEEDS = 10, SIMULATION_FIRST_SEED = 1 } = process.env;
const seeds = Array.from(
  { length: Number(SIMULATION_SEEDS) },
  (_, index) => Number(SIMULATION_FIRST_SEED) + index,
);
const server = serverForFile();

const MOST_REPAIRS = 10;

const STORED = `
  SELECT 'claim' AS kind, plate AS name, "createdBy" AS by FROM vehicles WHERE "siteId" = $1
  UNION ALL SELECT 'photo', photos.id::text, "takenBy" FROM photos JOIN vehicles ON vehicles.id = "vehicleId" WHERE "siteId" = $1
  UNION ALL SELECT 'cash', "receivedMinor"::text, "takenBy" FROM payments WHERE "siteId" = $1`;

const byId = (vehicles) => Object.fromEntries(vehicles.map((vehicle) => [vehicle.id, vehicle]));

test.each(seeds)(
  'seed %i: the server agrees with the car park, and every board with the server',
  async (seed) => {
    const { stand, phones, carPark, ledger, faults, putRight, repairAll } = await simulateShift(server, seed);
    const drain = () => Promise.all(phones.map((phone) => phone.engine.drain.now()));
    await drain();
    await putRight();
    const queued = () => phones.flatMap((phone) => phone.entries());
    for (let round = 0; round < MOST_REPAIRS && queued().length > 0; round++) await repairAll().then(drain);
    expect(queued().map(({ step, refusal }) => JSON.stringify({ refusal, step }))).toEqual([]);

    const stored = await server.db.query(STORED, [stand.site.id]);
    const wrong = ledger.filter(({ kind, name, by, told }) => {
      const copies = stored.filter((row) => row.kind === kind && row.name === name);
      if (copies.length > 1 || copies.some((row) => row.by !== by)) return true;
      return copies.length === 1 ? told === 'refused' : told === 'saved';
    });
    const cars = await server.db.query('SELECT id FROM vehicles WHERE "siteId" = $1', [stand.site.id]);
    const untrue = (await Promise.all(cars.map(stand.read))).flatMap(carPark.disagreements);
    expect({ wrong, untrue, faults }).toEqual({ wrong: [], untrue: [], faults: [] });

    for (const phone of phones) {
      const board = byId(await stand.board(phone.user));
      await eventually(() => expect(byId(phone.board())).toEqual(board));
    }
  },
);
