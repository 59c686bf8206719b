import type { Vehicle } from '@keystand/shared';
import { engine } from '../app-engine';
import { playChime } from '../chime';
import { haptics } from '../haptics';
import type { Notifier } from '../notifier';
import { isPhotos } from '../queue/entry';
import { useSession } from '../session/store';
import { toast } from '../toast';
import { jobMessage } from './job-message';
import { newsFor } from './news';

/** The user to tell of a change to this vehicle. Their own step is still queued when its result arrives. */
function listenerFor({ id, siteId }: Vehicle) {
  const session = useSession.getState();
  const isOwnDoing = engine.journal
    .entries()
    .some((entry) => entry.vehicle.id === id && !isPhotos(entry) && !entry.refusal);
  return isOwnDoing || siteId !== session.siteId ? undefined : session.profile?.user;
}

function ring(news: string | undefined) {
  if (!news) return;
  toast(news, 'info');
  haptics.ring();
  // A browser may block sound, and a phone call may hold the speaker.
  playChime().catch(() => undefined);
}

/** Tells the user what others have done to their work, whichever screen is open. */
export function announceChanges(notifier: Notifier | undefined) {
  engine.board.onChange((vehicle, before) => {
    const user = listenerFor(vehicle);
    if (!user) return;
    const message = notifier && jobMessage(user, vehicle, before);
    if (message) void notifier.notify(user.id, message);
    ring(newsFor(user, vehicle, before));
  });
  engine.board.onGone((before) => {
    const user = listenerFor(before);
    if (user) ring(newsFor(user, undefined, before));
  });
}
