import { type Driver, rankDrivers } from '@keystand/shared';
import { useBoard, useDrivers } from '@/lib/board';

const collator = new Intl.Collator();
export const byName = (a: Driver, b: Driver) => collator.compare(a.name, b.name);

/** The drivers who are on duty and available, each with their count of cars in hand, the soonest free first. */
export const useAssignableDrivers = () => rankDrivers(useBoard().vehicles, useDrivers().drivers);
