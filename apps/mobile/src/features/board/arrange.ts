import { searchKey, vehicleSearchText, type OpenState, type Vehicle } from '@keystand/shared';
import { byUrgency } from '@/features/vehicle/waiting';

export type Stages = Record<OpenState, Vehicle[]>;

/** One service's vehicles by stage, from a board with the oldest claim first. Only Parked is not a queue. */
export function groupByStage(vehicles: Vehicle[], serviceId: string): Stages {
  const inStage = (state: OpenState) =>
    vehicles.filter((vehicle) => vehicle.state === state && vehicle.serviceId === serviceId);
  return {
    claimed: inStage('claimed'),
    in_route: inStage('in_route'),
    parked: inStage('parked').reverse(),
    release_requested: inStage('release_requested').sort(byUrgency),
  };
}

const mostUrgentFirst: OpenState[] = ['release_requested', 'claimed', 'in_route', 'parked'];

export const mostUrgentStage = (stages: Stages) =>
  mostUrgentFirst.find((state) => stages[state].length > 0) ?? 'claimed';

/** The token that was typed comes first, then tokens that begin with it. A blank search gives `undefined`. */
export function findVehicles(vehicles: Vehicle[], typed: string) {
  const key = searchKey(typed);
  if (key === '') return undefined;
  const rank = ({ token }: Vehicle) => Number(token === key) + Number(token.startsWith(key));
  return vehicles
    .filter((vehicle) => vehicleSearchText(vehicle).includes(key))
    .sort((a, b) => rank(b) - rank(a));
}
