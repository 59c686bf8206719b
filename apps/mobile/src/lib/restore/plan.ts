import {
  isOnBoard,
  isSettled,
  type PricedService,
  type User,
  type Vehicle,
  type VehicleDetail,
} from '@keystand/shared';
import { applyPending } from '../board/overlay';
import {
  isClaim,
  type LocalPhoto,
  NO_PREVIEW,
  QUEUE_FORMAT,
  type QueuedStep,
  type QueueEntry,
} from '../queue/entry';
import { replan } from '../queue/replan';
import type { HeldCar } from './held-cars';
import { claimOf, movesBetween, type TimedStep } from './retrace';

/** A car of which this phone knows more than the server. */
export interface LostCar {
  vehicle: Vehicle;
  /** What sending it again would queue. */
  entries: QueueEntry[];
  /**
   * `settled_since`: its money may have been entered again by hand.
   * `paid_elsewhere`: it was paid or skipped in a way that this phone cannot repeat.
   */
  caveat?: 'settled_since' | 'paid_elsewhere';
}

interface Situation {
  confirmed: VehicleDetail | undefined;
  queued: QueueEntry[];
  sender: Pick<User, 'id' | 'name' | 'role'>;
  /** The car's own, or the one that takes it in where the server lost that too. */
  service: PricedService;
  assignableIds: string[];
  photos: LocalPhoto[];
  newId(): string;
}

export const isNotFound = ({ refusal }: QueueEntry) => refusal?.code === 'not_found';

/** Money keeps its id, author and time, so the server counts it once, in the drawer that it went into. */
export function planResend({ vehicle, money }: HeldCar, situation: Situation): LostCar | undefined {
  const { confirmed, queued, sender, service, assignableIds, photos, newId } = situation;
  const { id, token, plate, handedOverAt, lastEventAt } = vehicle;
  const siteId = confirmed?.siteId ?? service.siteId;
  const author = { id: sender.id, name: sender.name };
  const assignable = (driverId?: string | null) => assignableIds.find((listed) => listed === driverId);

  function entryFor({ step, occurredAt }: TimedStep): QueueEntry {
    const key = step.action === 'claim' ? id : newId();
    const place = { key, commandId: key, order: 0, after: null, expectedVersion: 0 };
    return {
      format: QUEUE_FORMAT,
      ...place,
      author,
      siteId,
      vehicle: { id, token, plate },
      occurredAt,
      step,
      preview: NO_PREVIEW,
    };
  }

  function rehomed(step: QueuedStep): QueuedStep {
    if (step.action !== 'claim') return step;
    return {
      ...step,
      claim: { ...step.claim, siteId, serviceId: service.id, driverId: assignable(step.claim.driverId) },
    };
  }

  const isAhead = !confirmed || lastEventAt > confirmed.lastEventAt;
  const handover = queued.find(({ preview }) => preview.events.some(({ to }) => to === 'handed_over'));
  const leftAt = handedOverAt ?? handover?.occurredAt;
  const lostMoney = money.filter(
    ({ key, step }) =>
      !queued.some((entry) => entry.key === key) &&
      !confirmed?.ledger.movements.some((row) => 'id' in step && row.id === step.id),
  );

  const opening: TimedStep[] = [];
  if (isAhead && !queued.some(isClaim)) {
    if (!confirmed)
      opening.push({
        step: { ...claimOf(vehicle, service, newId()), photos },
        occurredAt: vehicle.claimedAt,
      });
    opening.push(...movesBetween({ from: confirmed, to: vehicle, driverId: assignable(vehicle.driverId) }));
  }
  const closing: TimedStep[] = [];
  if (leftAt) closing.push({ step: { action: 'hand_over' }, occurredAt: leftAt });
  if (!isOnBoard(vehicle)) closing.push({ step: { action: 'arrive' }, occurredAt: lastEventAt });

  const isBackOnBoard = confirmed && !isOnBoard(vehicle) && isOnBoard(confirmed);
  // Where the car is not what the server misses, it has lost the author's account.
  const lostAuthors = queued
    .filter((entry) => isNotFound(entry) && entry.author.id !== sender.id && (confirmed || isClaim(entry)))
    .map((entry) => entry.author.id);
  if (!isAhead && !isBackOnBoard && lostMoney.length === 0 && !queued.some(isNotFound)) return undefined;

  const steps = [...opening.map(entryFor), ...lostMoney, ...queued, ...closing.map(entryFor)];
  const claimKey = steps.find(isClaim)?.key ?? null;
  const chain = steps.map((entry) => ({
    ...entry,
    ...(lostAuthors.includes(entry.author.id) && { author }),
    sentBy: sender.id,
    siteId,
    step: rehomed(entry.step),
    after: isClaim(entry) ? null : claimKey,
  }));
  const entries = replan(chain, { confirmed, sender, fix: {}, newId });

  if (confirmed && isSettled(confirmed) && lostMoney.length > 0)
    return { vehicle, entries, caveat: 'settled_since' };
  const result = applyPending(confirmed, entries) ?? vehicle;
  const fallsShort = result.paidMinor < vehicle.paidMinor || (isSettled(vehicle) && !isSettled(result));
  if (fallsShort && sender.role !== 'driver') return { vehicle, entries, caveat: 'paid_elsewhere' };
  return entries.length > 0 ? { vehicle, entries } : undefined;
}
