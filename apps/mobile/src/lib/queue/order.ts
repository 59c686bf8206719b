import { type Entry, isCash, isClaim, isPhotos } from './entry';

/** Each refused step and every step that builds on one, by key, with the refused step that holds it. */
export function heldSteps(entries: readonly Entry[]) {
  const held = new Map<string, Entry>();
  for (const entry of entries) {
    const holder = (entry.after && held.get(entry.after)) || (entry.refusal && entry);
    if (holder) held.set(entry.key, holder);
  }
  return held;
}

/** A refused step, followed by those that it holds. */
export function heldChain(entries: readonly Entry[], refusedKey: string) {
  const held = heldSteps(entries);
  return entries.filter(({ key }) => held.get(key)?.key === refusedKey);
}

function wantedToken({ step }: Entry) {
  if (step.action === 'claim') return step.claim.token;
  return step.action === 'correct' ? step.details.token : undefined;
}

/** The entries that may be sent now, oldest first. */
export function sendable(entries: readonly Entry[]) {
  const held = heldSteps(entries);
  const queued = new Set(entries.map(({ key }) => key));
  const vehiclesAhead = new Set<string>();
  const tokensAhead = new Set<string | undefined>();

  return entries.filter((entry) => {
    const holder = held.get(entry.key);
    // Money is recorded whatever became of the steps before it, as soon as its vehicle exists.
    if (holder && (entry.refusal || !isCash(entry) || isClaim(holder))) return false;
    if (isPhotos(entry)) return !entry.after || !queued.has(entry.after);

    // A token that was used again waits for the handover that freed it.
    const isNext = !vehiclesAhead.has(entry.vehicle.id) && !tokensAhead.has(wantedToken(entry));
    vehiclesAhead.add(entry.vehicle.id);
    tokensAhead.add(entry.vehicle.token);
    return isNext;
  });
}
