import { isMoney, isClaim, photosOf } from '@/lib/queue/entry';
import { blockedSteps, sendable } from '@/lib/queue/order';
import { serverForFile } from '../support/jest-server';
import { eventually } from './phone';
import { simulateShift } from './simulated-shift';

const { SIMULATION_SEEDS = 10, SIMULATION_FIRST_SEED = 1 } = process.env;
const seeds = Array.from(
  { length: Number(SIMULATION_SEEDS) },
  (_, index) => Number(SIMULATION_FIRST_SEED) + index,
);
const server = serverForFile();

const STORED = `
  SELECT 'claim' AS kind, plate AS name, "createdBy" AS by FROM vehicles WHERE "siteId" = $1
  UNION ALL SELECT 'photo', photos.id::text, "takenBy" FROM photos JOIN vehicles ON vehicles.id = "vehicleId" WHERE "siteId" = $1
  UNION ALL SELECT 'cash', "receivedMinor"::text, "takenBy" FROM payments WHERE "siteId" = $1`;

/** The names of what a phone shows under "Needs attention". Cash may wait there only for its own claim. */
function needingAttention(phone) {
  const held = blockedSteps(phone.entries());
  return phone
    .entries()
    .filter(({ key }) => held.has(key))
    .flatMap((entry) => [
      isClaim(entry) && entry.vehicle.plate,
      isMoney(entry) && isClaim(held.get(entry.key)) && String(entry.step.receivedMinor),
      ...photosOf(entry).map(({ id }) => phone.disk.photos.has(id) && id),
    ]);
}

const byId = (vehicles) => Object.fromEntries(vehicles.map((vehicle) => [vehicle.id, vehicle]));

test.each(seeds)('seed %i: nothing is lost or doubled, and every board equals the server’s', async (seed) => {
  const { stand, phones, ledger, faults } = await simulateShift(server, seed);
  await eventually(async () => {
    await Promise.all(phones.map((phone) => phone.engine.drain.now()));
    expect(phones.flatMap((phone) => sendable(phone.entries()))).toEqual([]);
  });

  const stored = await server.db.query(STORED, [stand.site.id]);
  const waiting = phones.flatMap(needingAttention);
  const wrong = ledger.filter(({ kind, name, by, told }) => {
    const copies = stored.filter((row) => row.kind === kind && row.name === name);
    if (copies.length > 1 || copies.some((row) => row.by !== by)) return true;
    return copies.length === 1 ? told === 'refused' : told === 'saved' && !waiting.includes(name);
  });
  expect({ wrong, faults }).toEqual({ wrong: [], faults: [] });

  for (const phone of phones) {
    const board = byId(await stand.board(phone.user));
    expect(phone.counts().pending).toBe(0);
    await eventually(() => expect(byId(phone.board())).toEqual(board));
  }
});
