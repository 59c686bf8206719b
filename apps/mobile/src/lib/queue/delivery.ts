import { photoEndpoints, photoUrl, vehicleEndpoints } from '@keystand/shared';
import { createStore } from 'zustand/vanilla';
import { ApiError, hasCode, isRefusal } from '../api/api-error';
import {
  type ClaimStep,
  handsOver,
  hasOfflineForm,
  isMoney,
  isPhotos,
  isTakingJob,
  isUnversioned,
  needsAnswerFirst,
  type PhotoStep,
  type QueueChange,
  type QueuedCommand,
  type QueueEntry,
  replacing,
  tellsWhereabouts,
} from './entry';
import { followUp } from './follow-up';
import { isNeedless } from './needless';
import { blockedChain, blockedSteps } from './order';
import type { QueueParts } from './parts';
import { sendStep } from './requests';
import { canSalvage, salvage } from './salvage';

const ACCEPTED_KEPT = 100;

/** A move was legal when it was queued, so the user is told why it no longer is: the vehicle changed. */
function explainRefusal(entry: QueueEntry, error: ApiError) {
  const isOutdatedMove = error.code === 'illegal_move' && !isUnversioned(entry) && !isPhotos(entry);
  const isFetch = isUnversioned(entry) && tellsWhereabouts(entry);
  const isAnothersJob = error.code === 'forbidden' && (isFetch || isTakingJob(entry));
  return isOutdatedMove || isAnothersJob ? new ApiError('stale_version') : error;
}

/** Sends one entry and acts on the answer. */
export function createDelivery({ api, journal, waiters, board, photos, user, newId, onRefused }: QueueParts) {
  /** The latest accepted steps, which keep a timeline whole until it has been loaded again. */
  const store = createStore<{ accepted: QueueEntry[] }>(() => ({ accepted: [] }));

  /** Meanwhile the user may have discarded it, or another tab may have finished it. */
  const stillQueued = (sent: QueueEntry) =>
    journal.entries().find(({ key, commandId }) => key === sent.key && commandId === sent.commandId);

  async function deliverStep(sent: QueueEntry, step: ClaimStep | QueuedCommand, offline: boolean) {
    const vehicle = await sendStep(api, sent, step, offline).catch(async (error: unknown) => {
      if (step.action !== 'claim' || waiters.has(sent.key) || !hasCode(error, 'already_exists')) throw error;
      // After a restore, another phone may have sent the same car again first.
      await board
        .read(step.claim.id)
        .catch((failure) => Promise.reject(isRefusal(failure) ? error : failure));
      return board.get(step.claim.id) ?? Promise.reject(error);
    });

    // A repeated claim gets its first answer again, though the car may have left since.
    if (vehicle && step.action === 'claim' && !waiters.has(sent.key) && !board.knows(vehicle.id)) {
      await board.read(vehicle.id).catch((error) => isRefusal(error) || Promise.reject(error));
    }
    if (vehicle) board.receive(vehicle);

    const entry = stillQueued(sent);
    if (entry) {
      store.setState(({ accepted }) => ({ accepted: [...accepted, entry].slice(-ACCEPTED_KEPT) }));
      const change = vehicle
        ? followUp(journal.entries(), { entry, vehicle, isAwaited: waiters.has(entry.key) }, newId)
        : replacing([entry], []);
      void journal.applyAnswer(change, board.saved());
    }
    waiters.answer(sent.key, 'accepted');
  }

  async function deliverPhoto(sent: QueueEntry, { stage, photos: [photo, ...rest] }: PhotoStep) {
    if (!photo) return;
    const params = { id: sent.vehicle.id };
    const file = await photos.open(photo.id);
    const body = { id: photo.id, stage, occurredAt: photo.takenAt };
    // A file is removed once it is sent, which another tab may have done.
    const { photoUrls } = file
      ? await api(
          photoEndpoints.add,
          { params, body },
          { commandId: photo.id, authorId: sent.author.id, file },
        )
      : await api(vehicleEndpoints.read, { params });
    if (!photoUrls.includes(photoUrl(params.id, photo.id))) throw new ApiError('photo_lost');
    board.receivePhotos(params.id, photoUrls);

    const entry = stillQueued(sent);
    if (!entry) return;
    const change =
      rest.length > 0
        ? { put: [{ ...entry, step: { action: 'add_photos' as const, stage, photos: rest } }], remove: [] }
        : { put: [], remove: [entry] };
    void journal
      .applyAnswer(change, board.saved())
      .then((stored) => (stored ? photos.sent(photo.id) : undefined));
  }

  /** One bad photo holds up none of the others. */
  function splitOffRefusedPhoto(refused: QueueEntry): QueueEntry[] {
    const { step } = refused;
    if (step.action !== 'add_photos') return [refused];
    const [photo, ...rest] = step.photos;
    if (!photo || rest.length === 0) return [refused];
    return [
      { ...refused, key: photo.id, step: { ...step, photos: [photo] } },
      { ...refused, refusal: undefined, step: { ...step, photos: rest } },
    ];
  }

  /** Undefined where this user may no longer see it. */
  const readConfirmed = (id: string) =>
    board.read(id).catch((error) => (isRefusal(error) ? undefined : Promise.reject(error)));

  async function refuse(sent: QueueEntry, error: ApiError) {
    const lostRace = hasCode(error, 'stale_version', 'illegal_move', 'already_paid', 'quote_changed');
    const refreshed = lostRace && board.refresh();
    const isFormWaiting = needsAnswerFirst(sent) && waiters.has(sent.key);
    if (!isFormWaiting) await refreshed;
    const { id } = sent.vehicle;
    const confirmed = isFormWaiting || !canSalvage(sent) ? board.get(id) : await readConfirmed(id);
    const [entry, sender] = [stillQueued(sent), user()];
    if (!entry || !sender) return;

    const refused = { ...entry, refusal: { code: error.code, errors: error.errors } };
    const chain = blockedChain(
      journal.entries().map((other) => (other === entry ? refused : other)),
      entry.key,
    );
    const isAwaited = chain.length > 0 && chain.every(({ key }) => waiters.has(key));
    const finish = (change: QueueChange, answer: ApiError | 'pending', isTold: boolean) => {
      void journal.applyAnswer(change);
      chain.forEach(({ key }) => waiters.answer(key, answer));
      // Whoever moved a car that had changed meanwhile hears the same, whichever rule refused them.
      if (isTold) onRefused(tellsWhereabouts(entry) && lostRace ? new ApiError('stale_version') : error);
    };

    // A user who is still looking sees their wish undone. One that lost a race has shown as done, and is kept below.
    const holdsFacts = chain.slice(1).some(isMoney) || chain.some(tellsWhereabouts);
    if (isAwaited && !holdsFacts && (!lostRace || chain.some(needsAnswerFirst)))
      return finish(replacing(chain, []), error, !chain.some(needsAnswerFirst));

    const isOvertaken = lostRace || hasCode(error, 'driver_unavailable');
    const hasLeft = chain.some(handsOver) && !hasCode(error, 'not_found', 'forbidden');
    if (!canSalvage(entry) || !(isOvertaken || hasLeft))
      return finish({ put: splitOffRefusedPhoto(refused), remove: [] }, 'pending', true);

    // A driver's own fetch is refused as illegal once the desk has seen the car off.
    const isHarmless = confirmed
      ? chain.every(({ step }) => isNeedless(step, confirmed))
      : hasCode(error, 'illegal_move');
    const kept = isHarmless && confirmed ? [] : salvage(chain, { confirmed, sender, fix: {}, newId });
    finish(replacing(chain, kept), 'pending', !isHarmless || (isAwaited && hasCode(error, 'stale_version')));
  }

  /** It throws where the entry should be sent again later. */
  async function deliver(entry: QueueEntry) {
    const { key, step } = entry;
    const isDeskWaiting =
      hasOfflineForm(entry) && waiters.has(key) && !blockedSteps(journal.entries()).has(key);
    try {
      if (step.action === 'add_photos') await deliverPhoto(entry, step);
      else await deliverStep(entry, step, !isDeskWaiting);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // The desk stopped waiting and let the car go, so this is sent again as done offline.
      if (isDeskWaiting && !waiters.has(key)) return;
      await refuse(entry, explainRefusal(entry, error));
    }
  }

  return { store, deliver };
}
