import { create } from 'zustand';
import { createSignal } from '../signal';
import { createClient } from './client';
import { credentials } from './credentials';
import { createServerClock } from './server-clock';
import { createTransport } from './transport';

/** Where the server is, and whether it answered the last time that we asked. */
export const useConnection = create(() => ({ apiUrl: '', online: true }));

export const useIsOnline = () => useConnection((connection) => connection.online);

export function setOnline(online: boolean) {
  if (online !== useConnection.getState().online) useConnection.setState({ online });
}

export const clock = createServerClock();
export const serverNow = clock.now;

export const sessionEnded = createSignal();
export const sessionForgotten = createSignal();

/** Why the server ended the last session, until someone signs in. */
export const useSessionEnd = create<{ cause?: 'ended' | 'forgotten' }>(() => ({}));
sessionForgotten.on(() => useSessionEnd.setState({ cause: 'forgotten' }));
sessionEnded.on(() => useSessionEnd.setState(({ cause = 'ended' }) => ({ cause })));

export const api = createClient({
  transport: createTransport({
    apiUrl: () => useConnection.getState().apiUrl,
    clock,
    onReachable: setOnline,
  }),
  credentials,
  onSessionEnded: sessionEnded.emit,
  onSessionForgotten: sessionForgotten.emitAndWait,
});
