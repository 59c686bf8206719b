import { type QueueEntry, isMoney, isClaim, isPhotos } from './entry';

/** Each refused step and every step that builds on one, by key, with the refused step that blocks it. */
export function blockedSteps(entries: readonly QueueEntry[]) {
  const blocked = new Map<string, QueueEntry>();
  for (const entry of entries) {
    const blocker = (entry.after && blocked.get(entry.after)) || (entry.refusal && entry);
    if (blocker) blocked.set(entry.key, blocker);
  }
  return blocked;
}

/** A refused step, followed by those that it blocks. */
export function blockedChain(entries: readonly QueueEntry[], refusedKey: string) {
  const blocked = blockedSteps(entries);
  return entries.filter(({ key }) => blocked.get(key)?.key === refusedKey);
}

function wantedToken({ step }: QueueEntry) {
  if (step.action === 'claim') return step.claim.token;
  return step.action === 'correct' ? step.details.token : undefined;
}

/** The entries that may be sent now, oldest first. */
export function sendable(entries: readonly QueueEntry[]) {
  const blocked = blockedSteps(entries);
  const queued = new Set(entries.map(({ key }) => key));
  const vehiclesAhead = new Set<string>();
  const tokensAhead = new Set<string | undefined>();

  return entries.filter((entry) => {
    const blocker = blocked.get(entry.key);
    // Money is recorded whatever became of the steps before it, as soon as its vehicle exists.
    if (blocker && (entry.refusal || !isMoney(entry) || isClaim(blocker))) return false;
    if (isPhotos(entry)) return !entry.after || !queued.has(entry.after);

    // A token that was used again waits for the handover that freed it.
    const isNext = !vehiclesAhead.has(entry.vehicle.id) && !tokensAhead.has(wantedToken(entry));
    vehiclesAhead.add(entry.vehicle.id);
    tokensAhead.add(entry.vehicle.token);
    return isNext;
  });
}
