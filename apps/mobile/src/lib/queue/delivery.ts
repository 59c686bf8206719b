import { photoEndpoints, photoUrl, stateAfter, vehicleEndpoints } from '@keystand/shared';
import { createStore } from 'zustand/vanilla';
import { ApiError, isRefusal } from '../api/api-error';
import {
  awaitsAnswer,
  type ClaimStep,
  type Entry,
  isCash,
  type PhotoStep,
  type QueuedCommand,
} from './entry';
import { followUp } from './follow-up';
import { heldChain, heldSteps } from './order';
import type { QueueParts } from './parts';
import { replan } from './replan';
import { sendStep } from './requests';

const ACCEPTED_KEPT = 100;

/** Sends one entry and acts on the answer. */
export function createDelivery({ api, journal, watches, board, photos, user, newId, onRefused }: QueueParts) {
  /** The latest accepted steps, which keep a timeline whole until it has been loaded again. */
  const store = createStore<{ accepted: Entry[] }>(() => ({ accepted: [] }));

  /** Meanwhile the user may have discarded it, or another tab may have finished it. */
  const stillQueued = (sent: Entry) =>
    journal.entries().find(({ key, commandId }) => key === sent.key && commandId === sent.commandId);

  /** A transition names only a state, so at another stage the server would read it as another move. */
  function checkMeaning(entry: Entry, { action }: QueuedCommand) {
    const confirmed = board.get(entry.vehicle.id);
    if (isCash(entry) || confirmed?.version !== entry.expectedVersion) return;
    if (!stateAfter(action, confirmed)) throw new ApiError('stale_version');
  }

  async function deliverStep(sent: Entry, step: ClaimStep | QueuedCommand) {
    if (step.action !== 'claim') checkMeaning(sent, step);
    const { vehicle, payment } = await sendStep(api, sent, step);

    // A repeated claim gets its first answer again, though the car may have left since.
    if (step.action === 'claim' && !watches.has(sent.key) && !board.knows(vehicle.id)) {
      await board.read(vehicle.id).catch((error) => isRefusal(error) || Promise.reject(error));
    }
    board.receive(vehicle);

    const entry = stillQueued(sent);
    if (entry) {
      const done = { ...entry, preview: { ...entry.preview, payment: payment ?? entry.preview.payment } };
      store.setState(({ accepted }) => ({ accepted: [...accepted, done].slice(-ACCEPTED_KEPT) }));
      const change = followUp(journal.entries(), { entry, vehicle, watched: watches.has(entry.key) }, newId);
      void journal.advance(change, board.saved());
    }
    watches.answer(sent.key, 'accepted');
  }

  async function deliverPhoto(sent: Entry, { stage, photos: [photo, ...rest] }: PhotoStep) {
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
      .advance(change, board.saved())
      .then((stored) => (stored ? photos.sent(photo.id) : undefined));
  }

  /** One bad photo holds up none of the others. */
  function setApart(refused: Entry): Entry[] {
    const { step } = refused;
    if (step.action !== 'add_photos') return [refused];
    const [photo, ...rest] = step.photos;
    if (!photo || rest.length === 0) return [refused];
    return [
      { ...refused, key: photo.id, step: { ...step, photos: [photo] } },
      { ...refused, refusal: undefined, step: { ...step, photos: rest } },
    ];
  }

  /** A move is shown before it is sent, so its user may already have put the phone away. */
  function isWorthOffering(move: Entry) {
    const sender = user();
    if (!sender || awaitsAnswer(move)) return false;
    return replan([move], { confirmed: board.get(move.vehicle.id), sender, fix: {}, newId }).length > 0;
  }

  async function refuse(sent: Entry, error: ApiError) {
    const lostRace = error.code === 'stale_version' || error.code === 'illegal_move';
    const refreshed = lostRace && board.refresh();
    if (!awaitsAnswer(sent)) await refreshed;
    const entry = stillQueued(sent);
    if (!entry) return;

    const refused = { ...entry, refusal: { code: error.code, errors: error.errors } };
    const chain = heldChain(
      journal.entries().map((other) => (other === entry ? refused : other)),
      entry.key,
    );
    // A user who is still looking sees the steps undone, and carries on from the vehicle as it stands.
    const isWatched = chain.length > 0 && chain.every(({ key }) => watches.has(key));
    const isUndone = isWatched && !chain.slice(1).some(isCash) && !(lostRace && isWorthOffering(entry));
    void journal.advance(isUndone ? { put: [], remove: chain } : { put: setApart(refused), remove: [] });
    chain.forEach(({ key }) => watches.answer(key, isUndone ? error : 'pending'));
    if (!isUndone || !chain.some(awaitsAnswer)) onRefused(error);
  }

  /** It throws where the entry should be sent again later. */
  async function deliver(entry: Entry) {
    const { key, step } = entry;
    const isAtDesk =
      step.action === 'take_cash' && watches.has(key) && !heldSteps(journal.entries()).has(key);
    try {
      if (step.action === 'add_photos') await deliverPhoto(entry, step);
      else await deliverStep(entry, isAtDesk ? { ...step, offline: false } : step);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // The desk stopped waiting and let the car go, so this cash is sent again as taken offline.
      if (isAtDesk && !watches.has(key)) return;
      await refuse(entry, error);
    }
  }

  return { store, deliver };
}
