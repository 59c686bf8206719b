import { isOnBoard } from './lifecycle';
import { type Outcome, record } from './outcome';
import type { HungKey, Sighting, StateEvent, Vehicle, Whereabouts } from './records';
import { isInBay, toParkAgain } from './release';

export const hookAfter = (vehicle: Vehicle, { keyHook }: HungKey) => (keyHook ?? vehicle.keyHook) || null;

/** A car that was seen out of its bay may since have arrived, or be waiting for another. */
export function agreesWith(vehicle: Vehicle, seen: Whereabouts & HungKey) {
  if (isInBay(seen))
    return (
      isInBay(vehicle) &&
      vehicle.location === seen.location &&
      vehicle.bay === seen.bay &&
      vehicle.keyHook === hookAfter(vehicle, seen)
    );
  if (!vehicle.releaseRequestedAt) return vehicle.bay === null;
  return vehicle.fetchStatus === seen.fetchStatus || vehicle.fetchStatus === 'at_desk';
}

/** Its event names whoever drove the car there, who may not be the one that has the job. */
function recordSighting(
  outcome: Outcome,
  kind: StateEvent['kind'],
  { location, bay, fetchStatus, keyHook, driverId }: Sighting,
  changes: Partial<Vehicle>,
) {
  const detail = fetchStatus
    ? { fetchStatus }
    : { location: location ?? '', bay: bay ?? '', ...(keyHook && { keyHook }) };
  return record(outcome, kind, changes, detail, driverId);
}

/** A sighting stays on a car that is on site, while the two disagree. */
export const openSighting = (vehicle: Vehicle, seen: Sighting | null) =>
  seen && isOnBoard(vehicle) && !agreesWith(vehicle, seen) ? seen : null;

/** Its driver had set off with it when the release was cancelled, and nobody has touched it since. */
const isLeftWithFetcher = ({ vehicle, stamp }: Outcome, seen: Sighting) =>
  !isInBay(seen) &&
  seen.driverId === stamp.byUserId &&
  vehicle.driverId === null &&
  vehicle.releaseRequestedAt === null &&
  vehicle.lastEventAt === vehicle.releaseCancelledAt;

/** Every sighting goes on the timeline, and the latest may stay open. One that leaves no doubt is accepted at once. */
export function reportSighting(outcome: Outcome, seen: Sighting): Outcome {
  const { vehicle } = outcome;
  const open = vehicle.sighting;
  const [earlier, latest] = open && open.at > seen.at ? [seen, open] : [open, seen];
  // A hook that contradicts none goes on record at once. Any other waits with the sighting, through later moves too.
  const keyHook = vehicle.keyHook ?? hookAfter(vehicle, seen);
  const sighting = openSighting(
    { ...vehicle, keyHook },
    { ...latest, keyHook: latest.keyHook ?? earlier?.keyHook },
  );
  const reported = recordSighting(outcome, 'report_sighting', seen, { sighting, keyHook });
  return sighting && isLeftWithFetcher(outcome, sighting) ? acceptSighting(reported) : reported;
}

const bayAndHook = (vehicle: Vehicle, seen: Sighting) => ({
  location: seen.location,
  bay: seen.bay,
  keyHook: hookAfter(vehicle, seen),
});

/** A fetch starts from the bay where the car was last seen, which answers that sighting. */
export const fetchedFrom = (vehicle: Vehicle): Partial<Vehicle> =>
  vehicle.sighting && isInBay(vehicle.sighting)
    ? { ...bayAndHook(vehicle, vehicle.sighting), sighting: null }
    : {};

/** An early return has no bay, and only presumes that the car is on its way. */
function wasFetchedSince({ bay, fetchStatus, atDeskAt, setOffAt }: Vehicle, seen: Sighting) {
  const fetchedAt = atDeskAt ?? setOffAt;
  return bay !== null && fetchStatus !== null && fetchedAt !== null && fetchedAt > seen.at;
}

function placedAsSeen(vehicle: Vehicle, seen: Sighting, at: string): Partial<Vehicle> {
  const { fetchStatus, driverId } = seen;
  const inBay = isInBay(seen) && { ...bayAndHook(vehicle, seen), parkedAt: vehicle.parkedAt ?? seen.at };
  if (!vehicle.releaseRequestedAt)
    return inBay ? { ...inBay, state: 'parked', driverId } : toParkAgain(driverId);
  if (inBay && wasFetchedSince(vehicle, seen)) return inBay;
  const isAtDesk = fetchStatus === 'at_desk';
  return {
    ...(inBay || { driverId: driverId ?? vehicle.driverId }),
    fetchStatus,
    setOffAt: inBay ? null : seen.at,
    atDeskAt: isAtDesk ? at : null,
    stillToArrive: vehicle.stillToArrive && !isAtDesk,
  };
}

export function acceptSighting(outcome: Outcome): Outcome {
  const { vehicle, stamp } = outcome;
  if (!vehicle.sighting) return outcome;
  const changes = { ...placedAsSeen(vehicle, vehicle.sighting, stamp.at), sighting: null };
  return recordSighting(outcome, 'accept_sighting', vehicle.sighting, changes);
}
