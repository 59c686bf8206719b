import { serial, type Vehicle } from '@keystand/shared';
import type { QueueEntry } from '../queue/entry';
import type { Cache } from '../storage/types';

const PAYMENTS_KEPT = 300;

/** A car as this phone last knew it, with the payments for it that the server had accepted from this phone. */
export interface HeldCar {
  vehicle: Vehicle;
  money: QueueEntry[];
}

type CarsByOwner = Record<string, HeldCar[]>;

export interface HeldPorts {
  /** Wiped at sign-out. */
  paidCars: Cache<HeldCar[]>;
  /** Outlasts a sign-out. */
  setAside: Cache<CarsByOwner>;
}

/** One for each vehicle: its last copy, with the money of them all. */
function merged(cars: HeldCar[]) {
  const byId = new Map<string, HeldCar>();
  for (const { vehicle, money } of cars) {
    const earlier = byId
      .get(vehicle.id)
      ?.money.filter(({ key }) => !money.some((entry) => entry.key === key));
    byId.set(vehicle.id, { vehicle, money: [...(earlier ?? []), ...money] });
  }
  return [...byId.values()];
}

/** What this phone could give back to a server that was restored from a backup. */
export function createHeldCars({ paidCars, setAside }: HeldPorts) {
  const inTurn = serial();
  let unsaved: CarsByOwner | undefined;

  const readAll = async () => unsaved ?? (await setAside.read()) ?? {};

  async function change(owner: string, next: (cars: HeldCar[]) => HeldCar[]) {
    const all = await readAll();
    unsaved = { ...all, [owner]: next(all[owner] ?? []) };
    await setAside.write(unsaved).then(
      () => (unsaved = undefined),
      () => undefined,
    );
  }

  return {
    of: (owner: string) => inTurn(async () => (await readAll())[owner] ?? []),
    isEmpty: () => inTurn(async () => Object.values(await readAll()).flat().length === 0),

    notePayment: (vehicle: Vehicle, { paidFor, ...entry }: QueueEntry) =>
      inTurn(async () => {
        const paid = [...((await paidCars.read()) ?? []), { vehicle, money: [entry] }];
        await paidCars.write(paid.slice(-PAYMENTS_KEPT)).catch(() => undefined);
      }),

    setAside: (owner: string, board: Vehicle[]) =>
      inTurn(async () => {
        const known = [
          ...((await paidCars.read()) ?? []),
          ...board.map((vehicle) => ({ vehicle, money: [] })),
        ];
        await change(owner, (cars) => merged([...cars, ...known]));
      }),

    forget: (ids: ReadonlySet<string>) =>
      inTurn(async () => {
        const others = (cars: HeldCar[]) => cars.filter(({ vehicle }) => !ids.has(vehicle.id));
        await paidCars.write(others((await paidCars.read()) ?? []));
        for (const owner of Object.keys(await readAll())) await change(owner, others);
      }),

    release: (owner: string, ids: string[]) =>
      inTurn(() => change(owner, (cars) => cars.filter(({ vehicle }) => !ids.includes(vehicle.id)))),
  };
}
