import { type Outcome, record } from './outcome';
import { type EarlyReturnReason, openStates, type Vehicle, type Whereabouts } from './records';

/** A car keeps its bay on record after a driver has set off with it. */
export const isInBay = ({ bay, fetchStatus }: Whereabouts) => bay !== null && fetchStatus === null;

export type ReleaseRequest = Partial<Pick<Vehicle, 'driverId' | 'requestedFor'>>;

export const requestRelease = (
  outcome: Outcome,
  { driverId = null, requestedFor = null }: ReleaseRequest = {},
) =>
  record(outcome, 'request_release', {
    state: 'release_requested',
    driverId,
    requestedFor,
    releaseRequestedAt: outcome.stamp.at,
    requestedByGuest: outcome.stamp.byUserId === null,
  });

/** Walks forward through each state up to the release, since a stay skips none. */
export function returnEarly(
  outcome: Outcome,
  reason: EarlyReturnReason,
  isAtDesk = !outcome.vehicle.driverId,
): Outcome {
  const { vehicle, stamp } = outcome;
  const whereabouts: Partial<Vehicle> = isAtDesk
    ? { fetchStatus: 'at_desk', atDeskAt: stamp.at }
    : { fetchStatus: 'on_its_way' };
  return openStates
    .slice(openStates.findIndex((state) => state === vehicle.state) + 1)
    .reduce(
      (sofar, state) =>
        record(sofar, 'early_return', { state, releaseRequestedAt: stamp.at, ...whereabouts }, { reason }),
      outcome,
    );
}

/** A car that is out of its bay and not leaving is its driver's to park, or anyone's if it has none. */
export const toParkAgain = (driverId: string | null): Partial<Vehicle> => ({
  state: driverId ? 'in_route' : 'claimed',
  driverId,
  location: null,
  bay: null,
});

export function cancelRelease(outcome: Outcome): Outcome {
  const { vehicle, stamp } = outcome;
  return record(outcome, 'cancel_release', {
    ...(isInBay(vehicle) ? { state: 'parked', driverId: null } : toParkAgain(vehicle.driverId)),
    fetchStatus: null,
    setOffAt: null,
    atDeskAt: null,
    requestedByGuest: false,
    requestedFor: null,
    releaseRequestedAt: null,
    releaseCancelledAt: stamp.at,
  });
}
