import { foldPlate, type PlateReadings, returningCar } from './plate-readings';

/** What a car that has no plate is stored under. */
export const NO_PLATE = 'NOPLATE';

/** The keys of `NO_PLATE` and of an erased plate, which tell no car from another. */
export const blankPlateKeys = ['', foldPlate(NO_PLATE)];

export const hasPlate = (plate: string) => !blankPlateKeys.includes(foldPlate(plate));

export const isSamePlate = (a: string, b: string) => foldPlate(a) === foldPlate(b) && hasPlate(a);

/** The latest other car on the board that has this one's plate. */
export function twinOnSite<Car extends { id: string; plate: string }>(
  board: readonly Car[],
  { id, plate }: { id?: string; plate: string },
) {
  if (!hasPlate(plate)) return undefined;
  const key = foldPlate(plate);
  return board.findLast((car) => car.id !== id && foldPlate(car.plate) === key);
}

/** What a reading fills in unasked: the known car that it shows, or else a plate that the reader is sure of. */
export const plateToFill = <Car extends { plate: string }>(
  cars: readonly Car[],
  { readings, sure }: PlateReadings,
) => returningCar(cars, readings) ?? (sure ? readings[0] : undefined);

/** Up to three plates to choose from, the likeliest first. A known car stands in for a reading of its plate. */
export function platesToOffer<Car extends { plate: string }>(
  cars: readonly Car[],
  readings: PlateReadings['readings'],
) {
  const returning = returningCar(cars, readings);
  const others = readings
    .filter(({ plate }) => !returning || !isSamePlate(plate, returning.plate))
    .map((reading) => cars.find(({ plate }) => isSamePlate(plate, reading.plate)) ?? reading);
  return [...(returning ? [returning] : []), ...others].slice(0, 3);
}
