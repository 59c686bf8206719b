import { dataOf } from './client';

/** So many stays that one person ends: by default parked, and paid 550 in cash or free within the grace. */
export const endStays = (stand, person, count, { minutesAgo = 40, ...fields } = {}) =>
  Promise.all(
    Array.from({ length: count }, async () => {
      const car = await stand.arrive(await stand.vehicleIn('release_requested', { minutesAgo, ...fields }));
      await dataOf(
        minutesAgo > 10 ? stand.payCash(car, {}, person) : stand.move(car, 'handed_over', {}, person),
      );
      return car;
    }),
  );
