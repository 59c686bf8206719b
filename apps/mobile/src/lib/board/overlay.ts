import {
  applyClaim,
  applyCommand,
  type DeskPayment,
  isCurrent,
  isDeskPayment,
  isSettled,
  latest,
  photoUrl,
  stateAfter,
  type Vehicle,
} from '@keystand/shared';
import { type QueueEntry, isMoney, isClaim, isSentBy, isUnversioned, photosOf } from '../queue/entry';
import { blockedSteps } from '../queue/order';

/**
 * The entries that a user sees as done. Refused steps and those that they block are not, except for money, which
 * is sent regardless, and for a refused claim, whose car exists nowhere else.
 */
export function shownEntries(entries: readonly QueueEntry[], userId: string | undefined) {
  const mine = entries.filter(isSentBy(userId));
  const blocked = blockedSteps(mine);
  return mine.filter((entry) => {
    const blocker = blocked.get(entry.key);
    return !blocker || isClaim(blocker) || isMoney(entry);
  });
}

/** A stay names the last payment that it was owed. Money kept beyond that shows only in its version. */
const lacksMoney = (vehicle: Vehicle, { id, onlyIfOwed }: DeskPayment, { expectedVersion }: QueueEntry) =>
  isSettled(vehicle) ? onlyIfOwed === false && vehicle.version === expectedVersion : vehicle.paymentId !== id;

/** The vehicle after a step, or undefined where it already holds the step's result or has moved on without it. */
function afterStep(vehicle: Vehicle | undefined, entry: QueueEntry, followsLastApplied: boolean) {
  const { step, author, occurredAt } = entry;
  if (step.action === 'add_photos') return undefined;
  if (step.action === 'claim') {
    if (vehicle) return undefined;
    return applyClaim(step.claim, step.tariff, { byUserId: author.id, at: occurredAt }).vehicle;
  }
  if (!vehicle) return undefined;

  const isExpectedVersion =
    followsLastApplied || isUnversioned(entry) || isCurrent(vehicle, entry.expectedVersion);
  const applies = isDeskPayment(step)
    ? lacksMoney(vehicle, step, entry)
    : isExpectedVersion && stateAfter(step.action, vehicle);
  const stamp = { byUserId: author.id, at: latest(occurredAt, vehicle.lastEventAt) };
  return applies ? applyCommand(vehicle, step, stamp).vehicle : undefined;
}

/** The server's copy of a vehicle with its pending entries applied on top. */
export function applyPending(confirmed: Vehicle | undefined, pending: QueueEntry[]) {
  let vehicle = confirmed;
  let lastApplied: string | undefined;
  for (const entry of pending) {
    const next = afterStep(vehicle, entry, entry.after === lastApplied);
    if (!next) continue;
    vehicle = next;
    lastApplied = entry.key;
  }
  if (!vehicle) return undefined;

  const { id, photoUrls } = vehicle;
  const unsent = pending
    .flatMap(photosOf)
    .map((photo) => photoUrl(id, photo.id))
    .filter((url) => !photoUrls.includes(url));
  return unsent.length > 0 ? { ...vehicle, photoUrls: [...photoUrls, ...unsent] } : vehicle;
}
