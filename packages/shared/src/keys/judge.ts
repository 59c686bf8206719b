import { indexBy } from '../lists';
import { addMs, DAY_MS, earliest, latest, MINUTE_MS, msBetween } from '../time';
import type { StateEvent, Vehicle } from '../vehicles/records';
import type { KeyCheckInput, KeyLabel } from './endpoints';
import { rackKey } from './rack';

/** No queue keeps a guest who has paid waiting for longer. */
const LONGEST_FETCH_MS = 60 * MINUTE_MS;

/** Whether a stay's key should have gone with its guest: the car has been to the desk, or has had the time to. */
function wasDueGone({ handedOverAt, atDeskAt, stillToArrive, continuedAs }: Vehicle, at: string) {
  if (!handedOverAt || continuedAs) return false;
  const fetchedAt = stillToArrive ? at : latest(handedOverAt, atDeskAt ?? handedOverAt);
  return earliest(fetchedAt, addMs(handedOverAt, LONGEST_FETCH_MS)) < at;
}

const wasStillToArrive = ({ stillToArrive, atDeskAt }: Vehicle, at: string) =>
  stillToArrive || (atDeskAt ?? '') > at;

export const isHandover = ({ from, to }: StateEvent) => to === 'handed_over' && from !== to;

const MOVES = ['park', 'move', 'start_fetch', 'arrive', 'early_return', 'report_sighting', 'continue_stay'];
const movesKey = (event: StateEvent) =>
  MOVES.includes(event.kind) || event.driverId !== null || isHandover(event);

const isOnHook = (key: KeyLabel, stay: Vehicle) =>
  key.keyHook !== null && rackKey(key.keyHook) === rackKey(stay.keyHook);

/** A key may hang on the wrong hook, so its token decides. */
export const keyFits = (key: KeyLabel, stay: Vehicle) =>
  !stay.continuedAs && (key.token ? rackKey(key.token) === rackKey(stay.token) : isOnHook(key, stay));

export const bearsOn = ({ found, missing, extra }: KeyCheckInput, stay: Vehicle) =>
  found.includes(stay.id) ||
  missing.some(({ id }) => id === stay.id) ||
  extra.some((key) => keyFits(key, stay));

interface ExtraKey extends KeyLabel {
  stay?: Vehicle;
  /** How many other stays it fits about as well. */
  otherStays?: number;
}

/**
 * Tokens and hooks are used again, so several stays may fit. The likeliest had the hook as well as the token, then
 * left within a day, then left free of charge after being parked, then left last.
 */
function likeliestOwner({ at, ...key }: KeyCheckInput['extra'][number], gone: Vehicle[]): ExtraKey {
  const ago = (stay: Vehicle) => msBetween(stay.handedOverAt ?? at, at);
  const fit = (stay: Vehicle) => 2 * Number(isOnHook(key, stay)) + Number(ago(stay) < DAY_MS);
  const leftFree = ({ settlement, parkedAt }: Vehicle) => Number(settlement === 'free' && parkedAt !== null);
  const [stay, ...others] = gone.sort(
    (a, b) => fit(b) - fit(a) || leftFree(b) - leftFree(a) || ago(a) - ago(b),
  );
  return stay ? { ...key, stay, otherStays: others.filter((other) => fit(other) === fit(stay)).length } : key;
}

/**
 * What a check comes to, by how things stood while it was made. `stays` are those that it names or that an extra
 * key may fit, and `events` those of the stays that it calls missing.
 */
export function judgeKeyCheck(check: KeyCheckInput, stays: Vehicle[], events: StateEvent[]) {
  const eventsOf = indexBy(events.filter(movesKey), ({ vehicleId }) => [vehicleId]);
  const knownUntil = new Map(check.missing.map(({ id, lastEventAt }) => [id, lastEventAt]));
  /** A car that moved without the checker's hearing of it is not judged. */
  function wasMissed({ id }: Vehicle) {
    const since = knownUntil.get(id);
    return since !== undefined && !eventsOf(id).some(({ at }) => at > since && at <= check.finishedAt);
  }

  const ticked = new Set(check.found);
  const unseen = new Set(stays.filter(({ id }) => !ticked.has(id)));
  const strays: ExtraKey[] = stays
    .filter((stay) => ticked.has(stay.id) && wasDueGone(stay, check.startedAt))
    .map((stay) => ({ token: stay.token, keyHook: stay.keyHook, stay }));

  for (const key of check.extra) {
    const fitting = [...unseen].filter((stay) => keyFits(key, stay) && stay.claimedAt <= key.at);
    // A stranger's key on a missed car's hook does not stand in for that car's.
    const here = fitting.find((stay) => !wasDueGone(stay, key.at) && (key.token || !wasMissed(stay)));
    const stray = likeliestOwner(
      key,
      fitting.filter((stay) => wasDueGone(stay, key.at)),
    );
    const owner = here ?? stray.stay;
    if (owner) unseen.delete(owner);
    if (!here) strays.push(stray);
  }

  // Paid is not gone: such a key is on the list, and what wants reviewing is the time since its handover.
  const overdue = strays.filter(({ stay }) => stay && wasStillToArrive(stay, check.startedAt));
  const extra = strays.filter((key) => !overdue.includes(key));
  return {
    found: stays.length - unseen.size - extra.filter(({ stay }) => stay).length,
    missing: [...unseen].filter(wasMissed),
    extra,
    overdue,
  };
}
