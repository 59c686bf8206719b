import AsyncStorage from '@react-native-async-storage/async-storage';
import { api, newId, serverNow } from './api';
import { useConnection } from './api/connection';
import { createEngine } from './engine';
import { haptics } from './haptics';
import { dropPhoto, openPhoto } from './photos/kept-photos';
import { cacheSentPhoto } from './photos/photo-cache';
import { useSession } from './session';
import { createCache } from './storage';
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
    toast(error.message, 'error');
    haptics.alert();
  },
  answerTimeoutMs: 4000,
  saveDelayMs: 500,
});
