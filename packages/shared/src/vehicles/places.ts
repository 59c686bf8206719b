import type { z } from 'zod';
import type { Capacity } from '../sites/records';
import { searchKey } from '../text';
import { type Vehicle, vehicleSchema } from './records';
import { isInBay } from './release';

/** Where a car and its key are, without whose it is. */
export const placeSchema = vehicleSchema.pick({
  token: true,
  location: true,
  bay: true,
  keyHook: true,
  fetchStatus: true,
});
export type Place = z.output<typeof placeSchema> & Partial<Pick<Vehicle, 'plate'>>;

const isSame = (held: string | null, typed: string) => held !== null && searchKey(held) === searchKey(typed);

const standsIn = (zone: string) => (place: Place) => place.location === zone && isInBay(place);

export const carInBay = (places: Place[], zone: string, bay: string) =>
  places.filter(standsIn(zone)).find((place) => isSame(place.bay, bay));

/** A key leaves its hook when its car is fetched. */
export const carOnHook = (places: Place[], keyHook: string) =>
  places.find((place) => place.fetchStatus === null && isSame(place.keyHook, keyHook));

export const freeSpaces = (capacities: Capacity[], places: Place[]) =>
  capacities.map(({ zone, spaces }) => ({
    zone,
    free: Math.max(0, spaces - places.filter(standsIn(zone)).length),
  }));
