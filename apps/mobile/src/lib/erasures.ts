import { coalesced, type Erasure, erasureEndpoints } from '@keystand/shared';
import { api, queryClient } from './api';
import { engine, recovery } from './app-engine';
import { HELD_PASSES } from './passes';
import { dropPhoto } from './photos/kept-photos';
import { dropCachedPhotos } from './photos/photo-cache';
import { isMoney, photosOf, type QueueEntry } from './queue/entry';
import { useSession } from './session/store';
import { createSignal } from './signal';
import { createCache, removeCaches } from './storage/cache';
import { openFolder } from './storage/folder';

/** The start of the name of each site's cache of known cars, which cannot tell whose stays they came from. */
export const KNOWN_CARS = 'known-cars-';

export const guestsErased = createSignal();

/** Money that waits in the queue is still sent. */
async function letGoOf(erasures: Erasure[]) {
  const ids = new Set(erasures.map(({ vehicleId }) => vehicleId));
  const isOfErased = ({ vehicle }: QueueEntry) => ids.has(vehicle.id);
  const unsent = engine.journal.entries().filter((entry) => isOfErased(entry) && !isMoney(entry));
  await Promise.all(unsent.flatMap(photosOf).map(({ id }) => dropPhoto(id)));
  if (unsent.length > 0) await engine.journal.commit({ put: [], remove: unsent });
  engine.board.forget(ids);
  if (engine.accepted.getState().accepted.some(isOfErased)) engine.accepted.setState({ accepted: [] });
  await Promise.all([
    engine.board.saved(),
    recovery.forget(ids),
    removeCaches(KNOWN_CARS),
    removeCaches(HELD_PASSES),
  ]);
  await dropCachedPhotos(erasures.flatMap(({ photoIds }) => photoIds));

  queryClient.removeQueries({
    queryKey: ['vehicle'],
    type: 'inactive',
    predicate: ({ queryKey }) => ids.has(String(queryKey[1])),
  });
  await queryClient.resetQueries({ predicate: ({ queryKey }) => String(queryKey[1]).startsWith(KNOWN_CARS) });
  guestsErased.emit();
}

async function catchUp(orgId: string) {
  // It outlasts a sign-out, as the queue and the cars held for a restore do.
  const heard = createCache<string>(orgId, openFolder('erasures', 'durable'));
  const erasures = await api(erasureEndpoints.list, { query: { after: await heard.read() } });
  const last = erasures.at(-1);
  if (!last) return;
  await letGoOf(erasures);
  await heard.write(last.at);
}

/** Takes off this phone each guest who was erased since it last asked. A failure is made good the next time. */
export const forgetErasedGuests = coalesced(async () => {
  const orgId = useSession.getState().profile?.user.orgId;
  if (orgId) await catchUp(orgId).catch(() => undefined);
});
