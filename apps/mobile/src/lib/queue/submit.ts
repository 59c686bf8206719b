import {
  applyClaim,
  changedDetails,
  type ClaimInput,
  type DeskPayment,
  isCurrent,
  isDeskPayment,
  isSettled,
  type PhotoStage,
  type ResolvedDetails,
  serial,
  type Tariff,
  type Vehicle,
} from '@keystand/shared';
import { ApiError } from '../api/api-error';
import { shownEntries, applyPending } from '../board/overlay';
import {
  needsAnswerFirst,
  type QueueEntry,
  isMoney,
  isClaim,
  isPhotos,
  isUnversioned,
  type LocalPhoto,
  markHandover,
  NO_PREVIEW,
  previewOf,
  QUEUE_FORMAT,
  type QueuedCommand,
  type QueuedStep,
} from './entry';
import { blockedSteps } from './order';
import type { QueueParts } from './parts';
import { previewOutcome } from './preview-outcome';

type Quoted<Payment> = Payment extends DeskPayment
  ? Omit<Payment, 'id' | 'offline' | 'occurredAt'> & { quotedMinor: number; startedAt: string }
  : never;

/** Money for a settled stay is refused as `already_paid`. With `onlyIfOwed: false` it is kept, as a refund due. */
export type MoneyCommand = Quoted<DeskPayment>;
export type Command = Exclude<QueuedCommand, DeskPayment> | MoneyCommand;

function stepFor(command: Command, seen: Vehicle, newId: () => string): QueuedCommand {
  if (command.action === 'correct') return { ...command, details: changedDetails(seen, command.details) };
  // Money is stored as taken offline, and sent as online only while the desk waits for the answer.
  return command.action === 'take_cash' || command.action === 'take_card'
    ? { onlyIfOwed: true, ...command, id: newId(), offline: true }
    : command;
}

interface Submitted {
  vehicle: Vehicle;
  /** It is stored on the phone, and the server has not accepted it yet. */
  pending: boolean;
}

/** The one way in for every claim, move, payment and photo. */
export function createSubmitter({ journal, waiters, board, user, isOnline, now, newId }: QueueParts) {
  // Each step builds on the one before, so the next is not built until that one is stored.
  const inTurn = serial();

  function author() {
    const signedIn = user();
    if (!signedIn) throw new ApiError('unauthenticated');
    return signedIn;
  }

  const pendingFor = (id: string) =>
    shownEntries(journal.entries(), user()?.id).filter(({ vehicle }) => vehicle.id === id);

  const shown = (vehicle: Vehicle) => applyPending(board.get(vehicle.id), pendingFor(vehicle.id)) ?? vehicle;

  function entryFor(
    { id, token, plate, siteId, version, lastEventAt }: Vehicle,
    step: QueuedStep,
    occurredAt: string,
  ): QueueEntry {
    const key = newId();
    return {
      format: QUEUE_FORMAT,
      key,
      order: journal.nextOrder(),
      after: null,
      commandId: key,
      author: { id: author().id, name: author().name },
      siteId,
      vehicle: { id, token, plate },
      expectedVersion: version,
      seenUntil: lastEventAt,
      occurredAt,
      step,
      preview: NO_PREVIEW,
    };
  }

  /** A refused move that its author makes afresh has nothing left to offer, unless other steps built on it. */
  function supersededBy(entry: QueueEntry) {
    if (needsAnswerFirst(entry)) return [];
    const entries = [...journal.entries(), entry];
    return entries.filter(
      (old) =>
        old.refusal &&
        old.author.id === entry.author.id &&
        old.vehicle.id === entry.vehicle.id &&
        old.step.action === entry.step.action &&
        !entries.some(({ after }) => after === old.key),
    );
  }

  async function submit(build: () => { entry: QueueEntry; previewed: Vehicle }): Promise<Submitted> {
    const { entry, previewed, answer } = await inTurn(async () => {
      const built = build();
      const { key, after } = built.entry;
      const isBlocked = after !== null && blockedSteps(journal.entries()).has(after);
      const answer = isOnline() && !isBlocked ? waiters.start(key) : undefined;
      await journal
        .commit({ put: [built.entry], remove: supersededBy(built.entry) })
        .catch((error: ApiError) => {
          waiters.answer(key, error);
          throw error;
        });
      return { ...built, answer };
    });

    const result = needsAnswerFirst(entry) ? await answer : 'pending';
    if (result instanceof ApiError) {
      await journal.settled();
      throw result;
    }
    return { vehicle: shown(previewed), pending: result !== 'accepted' };
  }

  return {
    submitClaim: (input: ClaimInput & ResolvedDetails, tariff: Tariff, photos: LocalPhoto[]) =>
      submit(() => {
        const claim = { ...input, id: input.id ?? newId(), ticketSecret: newId().replaceAll('-', '') };
        const at = now();
        const { vehicle, events } = applyClaim(claim, tariff, { byUserId: author().id, at });
        const entry = entryFor(vehicle, { action: 'claim', claim, tariff, photos }, at);
        return {
          entry: { ...entry, expectedVersion: 0, preview: { ...NO_PREVIEW, events } },
          previewed: vehicle,
        };
      }),

    submitCommand: (seen: Vehicle, command: Command) =>
      submit(() => {
        const step = stepFor(command, seen, newId);
        const vehicle = shown(seen);
        const earlier = pendingFor(seen.id).filter((entry) => !isPhotos(entry));
        const mayBeSecondTap = isMoney({ step }) && earlier.some(isMoney);
        const isOutdated = seen.version < vehicle.version && !isCurrent(vehicle, seen.version);
        if ((mayBeSecondTap || !isUnversioned({ step })) && isOutdated) {
          throw new ApiError('stale_version');
        }
        if (isDeskPayment(step) && step.onlyIfOwed && isSettled(vehicle)) {
          throw new ApiError('already_paid', { settlement: vehicle.settlement ?? '' });
        }

        const at = now();
        const outcome = previewOutcome(vehicle, step, author(), at);
        if (outcome instanceof ApiError) throw outcome;
        const preview = previewOf(outcome);
        const entry = markHandover({
          ...entryFor(vehicle, step, at),
          after: earlier.at(-1)?.key ?? null,
          preview,
        });
        return { entry: isMoney(entry) ? { ...entry, paidFor: vehicle } : entry, previewed: outcome.vehicle };
      }),

    submitPhotos: (vehicle: Vehicle, stage: PhotoStage, photos: LocalPhoto[]) =>
      inTurn(async () => {
        if (photos.length === 0) return;
        const entry = entryFor(vehicle, { action: 'add_photos', stage, photos }, now());
        const after = pendingFor(vehicle.id).find(isClaim)?.key ?? null;
        await journal.commit({ put: [{ ...entry, after }], remove: [] });
      }),
  };
}
