import { foldPlate } from '../check-in/plate-readings';
import { isSameValue } from '../edits';
import { stayMinutes } from '../fees';
import { addMs, DAY_MS, earliest, MINUTE_MS } from '../time';
import { begin, type Outcome, record, type Stamp } from '../vehicles/outcome';
import type { Vehicle } from '../vehicles/records';
import type { HeldPass, StayPass } from './records';

/** For this long after a pass ends, its holder's claims say that it has lapsed. */
export const LAPSE_SHOWN_MS = 31 * DAY_MS;

export type Arrival = Pick<Vehicle, 'plate' | 'employeeId' | 'claimedAt'> & { id?: string };
export type PassUser = Pick<
  Vehicle,
  | 'id'
  | 'token'
  | 'plate'
  | 'pass'
  | 'claimedAt'
  | 'parkedAt'
  | 'handedOverAt'
  | 'stillToArrive'
  | 'atDeskAt'
  | 'continuedAs'
>;

/** A holder who changes cars at the desk has this long to be brought the one that they leave in. */
const SWAP_MS = 30 * MINUTE_MS;

/** Paid is not gone: a car is on site until it reaches the desk, unless it is the very car that arrives. */
const isStillHere = ({ plate, stillToArrive, atDeskAt }: PassUser, car: Arrival) =>
  foldPlate(plate) !== foldPlate(car.plate) &&
  (stillToArrive || (atDeskAt ?? '') > addMs(car.claimedAt, SWAP_MS));

/** A claim that ended with its car never parked used no pass, and a continued stay's use goes on as the later one's. */
function usesAfter(stay: PassUser, current: HeldPass, car: Arrival) {
  const { pass, parkedAt, handedOverAt, continuedAs } = stay;
  const at = car.claimedAt;
  if (!pass?.until || continuedAs) return false;
  if (handedOverAt)
    return parkedAt !== null && pass.until > at && (handedOverAt > at || isStillHere(stay, car));
  return pass.until > at || (pass.id === current.id && !pass.inUseBy);
}

/** `own` are the passes of one plate or one employee. Those that follow on without a gap count as one. */
function standingUnder(own: HeldPass[], car: Arrival, stays: readonly PassUser[]): StayPass[] {
  const { id, claimedAt } = car;
  const inOrder = own
    .filter(({ startsAt, endsAt }) => startsAt < endsAt)
    .sort((a, b) => a.endsAt.localeCompare(b.endsAt));
  const current = inOrder.findLast(({ startsAt }) => startsAt <= claimedAt);
  if (!current || addMs(current.endsAt, LAPSE_SHOWN_MS) < claimedAt) return [];
  const found = { id: current.id, lastDay: current.lastDay, until: null, inUseBy: null, version: null };
  if (current.endsAt <= claimedAt) return [found];

  const { lastDay, endsAt } = inOrder.reduce(
    (last, next) => (next.startsAt <= last.endsAt && next.endsAt > last.endsAt ? next : last),
    current,
  );
  const [rival] = stays
    .filter((stay) => stay.id !== id && own.some((pass) => pass.id === stay.pass?.id))
    .filter((stay) => usesAfter(stay, current, car))
    .sort((a, b) => a.claimedAt.localeCompare(b.claimedAt));
  if (!rival) return [{ ...found, lastDay, until: endsAt }];
  // A claim that syncs late has the pass until the car that got it first had arrived.
  const cameFirst = addMs(claimedAt, MINUTE_MS) < rival.claimedAt;
  const until = cameFirst ? earliest(rival.claimedAt, endsAt) : null;
  return [{ ...found, lastDay, until, inUseBy: rival.token }];
}

/** A car's arrival decides. Its plate's pass goes before its driver's, which then stays free for another car. */
export function passFor(car: Arrival, passes: readonly HeldPass[], stays: readonly PassUser[]) {
  const key = foldPlate(car.plate);
  const standings = [
    passes.filter(({ plateKey }) => plateKey === key),
    passes.filter(({ employeeId }) => employeeId && employeeId === car.employeeId),
  ].flatMap((own) => standingUnder(own, car, stays));
  return (
    standings.find(({ until }) => until) ?? standings.find(({ inUseBy }) => inUseBy) ?? standings[0] ?? null
  );
}

/** The first minutes of a stay, which its pass pays for. */
export const passMinutes = ({ pass, claimedAt }: Vehicle) =>
  pass?.until ? stayMinutes(claimedAt, pass.until) : 0;

/** The moment by which a stay's pass is shown. One that was priced within its pass stays so, whenever it left. */
export const passMoment = ({ settlement, claimedAt, handedOverAt }: Vehicle, now: string) =>
  settlement === 'pass' ? claimedAt : (handedOverAt ?? now);

export function passStatus({ until, inUseBy }: StayPass, at: string) {
  if (until && until >= at) return 'covered';
  return inUseBy ? 'in_use' : 'lapsed';
}

/**
 * Changes an open stay's standing, or gives null where nothing is to change. Like a validation, it spoils no step that
 * someone took without hearing of it, and comes too late for a guest who has paid.
 */
export function reviewPass(vehicle: Vehicle, standing: StayPass | null, stamp: Stamp): Outcome | null {
  const { pass, state, paidMinor, version, lastEventAt } = vehicle;
  const isSame = isSameValue(standing, pass && { ...pass, version: null });
  if (!standing || isSame || state === 'handed_over' || paidMinor > 0) return null;
  return record(begin(vehicle, stamp), 'review_pass', {
    lastEventAt,
    pass: { ...standing, version: version + 1 },
  });
}
