import { z } from 'zod';
import { instant } from '../fields';
import { type Vehicle, vehicleSchema } from '../vehicles/records';
import { foldPlate } from './plate-readings';
import { hasPlate } from './plates';

export const MAX_KNOWN_CARS = 3000;

/** A car and its customer, as they were on its last stay at a site. */
export const knownCarSchema = vehicleSchema
  .pick({
    plate: true,
    make: true,
    colour: true,
    customerType: true,
    visitorName: true,
    visitorPhone: true,
    employeeId: true,
    employeeCode: true,
    employeeName: true,
    employeeCompany: true,
  })
  .extend({
    plateKey: z
      .string()
      .describe('The plate without case or separators, and with look-alike characters as one'),
    seenAt: instant,
  });
export type KnownCar = z.output<typeof knownCarSchema>;

/** The latest stay of each car, newest first, up to the limit. */
export function mergeKnownCars(held: readonly KnownCar[], learned: readonly KnownCar[]) {
  const newestFirst = [...learned, ...held].sort(
    (a, b) => Number(a.seenAt < b.seenAt) - Number(a.seenAt > b.seenAt),
  );
  const byPlate = new Map<string, KnownCar>();
  for (const car of newestFirst) if (!byPlate.has(car.plateKey)) byPlate.set(car.plateKey, car);
  return [...byPlate.values()].slice(0, MAX_KNOWN_CARS);
}

/** With the cars on the board, as they are now. One that is paid for may be held already, under a plate since corrected. */
export function withCarsOnSite(held: readonly KnownCar[], board: readonly Vehicle[]) {
  const paidAt = new Set(board.map(({ handedOverAt }) => handedOverAt));
  return mergeKnownCars(
    held.filter(({ seenAt }) => !paidAt.has(seenAt)),
    board
      .filter(({ plate }) => hasPlate(plate))
      .map((car) => ({ ...car, plateKey: foldPlate(car.plate), seenAt: car.handedOverAt ?? car.claimedAt })),
  );
}

/** Cars whose plate holds what was typed. People read out a plate's start or its end, so those come first. */
export function carsMatching(cars: readonly KnownCar[], typed: string, limit = 3) {
  const key = foldPlate(typed);
  if (key.length < 2) return [];
  const closeness = ({ plateKey }: KnownCar) =>
    Number(plateKey.startsWith(key)) + Number(plateKey.endsWith(key));
  return cars
    .filter(({ plateKey }) => plateKey.includes(key))
    .sort((a, b) => closeness(b) - closeness(a))
    .slice(0, limit);
}
