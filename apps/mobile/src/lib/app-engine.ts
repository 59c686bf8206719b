import AsyncStorage from '@react-native-async-storage/async-storage';
import { api, newId, queryClient, serverNow } from './api';
import { useConnection } from './api/connection';
import { createEngine } from './engine';
import { haptics } from './haptics';
import { dropPhoto, openPhoto } from './photos/kept-photos';
import { cacheSentPhoto, recoverPhoto } from './photos/photo-cache';
import { isNotFound } from './restore/plan';
import { createRecovery } from './restore/recovery';
import { useSession } from './session';
import { createCache } from './storage';
import { openFolder } from './storage/folder';
import { toast } from './toast';

/** The engine, on this phone's storage, network and clock. */
export const engine = createEngine({
  api,
  storage: AsyncStorage,
  cache: createCache('board'),
  photos: { open: openPhoto, sent: cacheSentPhoto, drop: dropPhoto },
  user: () => useSession.getState().profile?.user,
  siteId: () => useSession.getState().siteId,
  isOnline: () => useConnection.getState().online,
  now: serverNow,
  newId,
  onRefused(error) {
    // The banner leads to the offer to send a lost car again.
    if (error.code === 'not_found' && engine.journal.entries().some(isNotFound)) return;
    toast(error.message, 'error');
    haptics.alert();
  },
  answerTimeoutMs: 4000,
  saveDelayMs: 500,
});

// The cars of a site that the user has lost are no longer theirs to see.
useSession.subscribe(({ sites }, before) => {
  if (!sites || sites === before.sites) return;
  const held = [...engine.board.store.getState().vehicles.values()];
  const lost = held.filter(({ siteId }) => !sites.some(({ id }) => id === siteId));
  if (lost.length === 0) return;
  engine.board.forget(new Set(lost.map(({ id }) => id)));
  void queryClient.resetQueries({ queryKey: ['vehicle'] });
});

export const recovery = createRecovery(engine, {
  api,
  paidCars: createCache('paid-cars'),
  setAside: createCache('cars', openFolder('set-aside', 'durable')),
  user: () => useSession.getState().profile?.user,
  services() {
    const { sites, serviceId } = useSession.getState();
    const services = (sites ?? []).flatMap((site) => site.services);
    return services.sort((a, b) => Number(b.id === serviceId) - Number(a.id === serviceId));
  },
  recoverPhoto,
  newId,
});
