import { isDeskPayment, type Vehicle } from '@keystand/shared';
import { NO_PREVIEW, type QueueChange, type QueuedCommand, type QueueEntry } from './entry';
import { blockedSteps } from './order';

/** The part of an accepted step that the server left undone. */
function unfinishedPart({ step }: QueueEntry, vehicle: Vehicle): QueuedCommand | undefined {
  if (step.action === 'claim' && step.claim.driverId && vehicle.state === 'claimed') {
    return { action: 'assign', driverId: step.claim.driverId };
  }
  // The reply was lost while the desk waited, so the car drove away though its money was booked as a credit.
  if (isDeskPayment(step) && step.handedOver && vehicle.state !== 'handed_over') {
    return { action: 'hand_over', startedAt: step.startedAt };
  }
  return undefined;
}

interface Acceptance {
  entry: QueueEntry;
  vehicle: Vehicle;
  /** The user is shown the result, so what was left undone needs no entry. */
  isAwaited: boolean;
}

/** What the server's acceptance of a step does to the queue. */
export function followUp(
  entries: readonly QueueEntry[],
  { entry, vehicle, isAwaited }: Acceptance,
  newId: () => string,
): QueueChange {
  const { step } = entry;
  const followUpEntry = { ...entry, expectedVersion: vehicle.version, preview: NO_PREVIEW };
  const put: QueueEntry[] = [];

  if (step.action === 'claim' && step.photos.length > 0) {
    const photos = { action: 'add_photos', stage: 'claim', photos: step.photos } as const;
    put.push({ ...followUpEntry, key: `${entry.key}.photos`, step: photos });
  }

  const unfinished = isAwaited ? undefined : unfinishedPart(entry, vehicle);
  const next = entries.filter(({ after }) => after === entry.key);
  if (unfinished) {
    const photos = next.filter((later) => later.step.action === 'add_photos');
    put.push(...photos.map((later) => ({ ...later, after: null })));
    return { put: [...put, { ...followUpEntry, step: unfinished, commandId: newId() }], remove: [] };
  }

  // Each step expects the version that the one before it returned. Money that was sent ahead of a refused
  // step passes on no version.
  if (!blockedSteps(entries).has(entry.key)) {
    const outdated = next.filter(({ expectedVersion }) => expectedVersion < vehicle.version);
    put.push(...outdated.map((later) => ({ ...later, expectedVersion: vehicle.version })));
  }
  return { put, remove: [entry] };
}
