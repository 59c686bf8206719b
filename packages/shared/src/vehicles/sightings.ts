import { isOnBoard } from './lifecycle';
import { type Outcome, record } from './outcome';
import type { Sighting, StateEvent, Vehicle, Whereabouts } from './records';
import { isInBay, toParkAgain } from './release';

/** A car that was seen out of its bay may since have arrived, or be waiting for another. */
export function agreesWith(vehicle: Vehicle, seen: Whereabouts) {
  if (isInBay(seen))
    return isInBay(vehicle) && vehicle.location === seen.location && vehicle.bay === seen.bay;
  if (!vehicle.releaseRequestedAt) return vehicle.bay === null;
  return vehicle.fetchStatus === seen.fetchStatus || vehicle.fetchStatus === 'at_desk';
}

/** Its event names whoever drove the car there, who may not be the one that has the job. */
function recordSighting(
  outcome: Outcome,
  kind: StateEvent['kind'],
  { location, bay, fetchStatus, driverId }: Sighting,
  changes: Partial<Vehicle>,
) {
  const detail = fetchStatus ? { fetchStatus } : { location: location ?? '', bay: bay ?? '' };
  return record(outcome, kind, changes, detail, driverId);
}

/** Every sighting goes on the timeline. The latest also stays on a car that is on site, while the two disagree. */
export function reportSighting(outcome: Outcome, seen: Sighting): Outcome {
  const { vehicle } = outcome;
  const latest = vehicle.sighting && vehicle.sighting.at > seen.at ? vehicle.sighting : seen;
  const sighting = isOnBoard(vehicle) && !agreesWith(vehicle, latest) ? latest : null;
  return recordSighting(outcome, 'report_sighting', seen, { sighting });
}

function placedAsSeen(vehicle: Vehicle, seen: Sighting, at: string): Partial<Vehicle> {
  const { location, bay, fetchStatus, driverId } = seen;
  const inBay = isInBay(seen) && { location, bay, parkedAt: vehicle.parkedAt ?? seen.at };
  if (!vehicle.releaseRequestedAt)
    return inBay ? { ...inBay, state: 'parked', driverId } : toParkAgain(driverId);
  const isAtDesk = fetchStatus === 'at_desk';
  return {
    ...(inBay || { driverId: driverId ?? vehicle.driverId }),
    fetchStatus,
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
