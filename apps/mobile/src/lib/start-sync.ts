import { isRefusal } from './api/api-error';
import { sessionEnded, sessionForgotten, useConnection, useSessionEnd } from './api/connection';
import { engine, recovery } from './app-engine';
import { clearDrivers, refreshDrivers, restoreDrivers } from './board/drivers';
import { forgetErasedGuests } from './erasures';
import { announceChanges } from './live/announce';
import { startLiveSync } from './live/live-site';
import { watchReachability } from './live/reachability';
import type { Notifier } from './notifier';
import { keepThumbnails } from './photos/keep-thumbnails';
import { dropPhotosExcept } from './photos/kept-photos';
import { wipePhotoCache } from './photos/photo-cache';
import { photosOf } from './queue/entry';
import { changes, forgetUser, onChanged, onSignOut, refreshProfile, refreshSites } from './session/actions';
import { restoreSession } from './session/persistence';
import { type Session, useSession } from './session/store';
import { wipeExchangedFiles } from './storage/exchanged';
import { onOtherTabWrite } from './storage/other-tabs';

const PROBE_MS = 3000;

let live: ReturnType<typeof startLiveSync> | undefined;

function catchUp() {
  void engine.drain.now();
  void keepThumbnails();
  void recovery.check();
  if (live) live.reconnect();
  else if (useSession.getState().profile) void refreshSites();
}

/** With no site there is no stream or poll to find out that the server is back. */
function probeWhileOffline() {
  let probing: ReturnType<typeof setInterval> | undefined;
  useConnection.subscribe(({ online }) => {
    clearInterval(probing);
    if (!online) probing = setInterval(() => live || catchUp(), PROBE_MS);
  });
}

function followSession(session: Session, before: Session, notifier: Notifier | undefined) {
  const user = session.profile?.user;
  const isNewUser = user?.id !== before.profile?.user.id;
  const isNewRole = !isNewUser && user?.role !== before.profile?.user.role;
  if (!isNewUser && !isNewRole && session.siteId === before.siteId) return;

  // The copies that we hold were shaped for the old role.
  if (isNewRole) engine.board.clear();
  engine.view.derive();
  live?.stop();
  live = user && session.siteId ? startLiveSync(session.siteId) : undefined;
  if (!user || !isNewUser) return;
  useSessionEnd.setState({}, true);
  void Promise.all([refreshProfile(), refreshSites(), engine.drain.now(), notifier?.register(user.id)]);
}

async function wipe() {
  engine.board.clear();
  engine.accepted.setState({ accepted: [] });
  clearDrivers();
  recovery.store.setState({ lost: [] });
  wipeExchangedFiles();
  if (await recovery.holdsNothing()) await wipePhotoCache();
  if (engine.journal.isFullyLoaded()) await dropPhotosExcept(engine.journal.entries().flatMap(photosOf));
}

/** Opens what the phone has stored, then keeps it in step with the server. Called once, as the app starts. */
export async function startSync({ apiUrl, notifier }: { apiUrl: string; notifier?: Notifier }) {
  useConnection.setState({ apiUrl });
  probeWhileOffline();
  watchReachability(apiUrl, catchUp);

  sessionForgotten.on(recovery.setAside);
  sessionEnded.on(forgetUser);
  onSignOut(wipe);
  onChanged('profile', refreshProfile);
  onChanged('profile', refreshSites);
  onChanged('profile', recovery.check);
  onChanged('sites', refreshSites);
  onChanged('drivers', refreshDrivers);
  onChanged('erasures', forgetErasedGuests);
  onOtherTabWrite((key) => engine.journal.reread(key, engine.drain.leaveToOtherTab));
  useSession.subscribe((session, before) => followSession(session, before, notifier));
  useSession.subscribe(({ sites }, before) => sites !== before.sites && recovery.check());
  engine.view.store.subscribe(({ board }, before) => board !== before.board && keepThumbnails());
  engine.board.store.subscribe(({ error }) => isRefusal(error) && changes.emit('profile'));
  announceChanges(notifier);

  await Promise.allSettled([engine.open(), restoreDrivers()]);
  await restoreSession();
}
