import { type Actor, isOnBoard, type Standing } from './lifecycle';
import type { StateEvent, Vehicle } from './records';

/** Work that a driver has in hand: a car on its way to a bay or back to the desk. */
export const isActiveJob = (vehicle: Standing) =>
  vehicle.driverId !== null && vehicle.state !== 'parked' && isOnBoard(vehicle);

export const isUnassignedJob = ({ state, driverId, fetchStatus, stillToArrive }: Standing) =>
  driverId === null &&
  (state === 'claimed' || stillToArrive || (state === 'release_requested' && fetchStatus !== 'at_desk'));

/** Within a site, the desk sees every vehicle, and a driver their own, those that nobody has and any they were last seen with. */
export const canSee = (viewer: Actor, vehicle: Standing) =>
  viewer.role !== 'driver' ||
  isUnassignedJob(vehicle) ||
  ([vehicle.driverId, vehicle.sighting?.driverId].includes(viewer.id) && isOnBoard(vehicle));

/** The one view per role that shapes replies and streams alike. */
export const vehicleFor = ({ role }: Pick<Actor, 'role'>, vehicle: Vehicle): Vehicle =>
  role === 'driver' ? { ...vehicle, visitorPhone: null, ticketSecret: null } : vehicle;

/** The ids of the staff whom a vehicle's detail names. */
export const peopleNamedBy = (
  { skip }: Vehicle,
  events: Omit<StateEvent, 'id'>[],
  taken: { takenBy: string | null }[],
) =>
  [
    ...events.flatMap(({ byUserId, driverId, detail }) => [byUserId, driverId, detail.approvedBy]),
    ...taken.map(({ takenBy }) => takenBy),
    skip?.approvedBy,
  ].flatMap((id) => id ?? []);

/** Photos change no version and are never removed, so they break the tie between two copies. */
export const isNewer = (copy: Vehicle, held: Vehicle) =>
  copy.version === held.version ? copy.photoUrls.length > held.photoUrls.length : copy.version > held.version;
