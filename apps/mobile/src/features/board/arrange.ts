import { type OpenState, type Vehicle } from '@keystand/shared';
import { byUrgency, isLeftOverADay } from '@/features/vehicle/waiting';

export type Stages = Record<OpenState, Vehicle[]>;

/** The cars that guests have asked for, in any service. One keeps its place until it is both paid for and here. */
export const deskQueue = (vehicles: Vehicle[]) =>
  vehicles
    .filter((vehicle) => vehicle.state === 'release_requested' || vehicle.stillToArrive)
    .sort(byUrgency);

/** What each tab lists, from a board with the oldest claim first. */
export function groupByStage(vehicles: Vehicle[], serviceId: string, now: string): Stages {
  const inStage = (state: OpenState) =>
    vehicles.filter((vehicle) => vehicle.state === state && vehicle.serviceId === serviceId);
  const parked = inStage('parked');
  const leftOver = parked.filter((vehicle) => isLeftOverADay(vehicle, now));
  return {
    claimed: inStage('claimed'),
    in_route: inStage('in_route'),
    parked: [...leftOver, ...parked.slice(leftOver.length).reverse()],
    release_requested: deskQueue(vehicles),
  };
}

const mostUrgentFirst: OpenState[] = ['release_requested', 'claimed', 'in_route', 'parked'];

/** The tab that Home opens on. A wide window has the queue beside the tabs already. */
export const openingStage = (stages: Stages, isWide: boolean) =>
  mostUrgentFirst.slice(isWide ? 1 : 0).find((state) => stages[state].length > 0) ?? 'claimed';
