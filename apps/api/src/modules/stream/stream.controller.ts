import { HEARTBEAT_MS, Refusal, type streamEndpoints } from '@keystand/shared';
import { authenticate, bearerOf, requireSite } from '../../shared/access';
import type { Handler } from '../../shared/http/route';
import { frame, frameFor } from './stream.service';

/** A phone that falls this far behind is cut off, and reloads its board when it is back. */
const MAX_UNSENT_BYTES = 1024 * 1024;

export const open: Handler<typeof streamEndpoints.site> = async ({ user, params, req, res }, context) => {
  requireSite(user, params.id);
  if (!context.feed.isListening) throw new Refusal('unavailable');
  if (res.closed) return;

  const { authorization } = req.headers;
  let viewer: typeof user | undefined = undefined;

  const end = () => {
    unsubscribe();
    clearInterval(heartbeat);
    res.end();
  };
  const send = (text: string | undefined) => {
    if (res.writableLength > MAX_UNSENT_BYTES) res.destroy();
    else if (text && !res.writableEnded) res.write(text);
  };
  const heartbeat = setInterval(
    () => (bearerOf(context, authorization) ? send(frame('heartbeat', {})) : end()),
    HEARTBEAT_MS,
  );
  const unsubscribe = context.feed.subscribe({
    siteId: params.id,
    orgId: user.orgId,
    onGap: end,
    onChange(change) {
      if (viewer) send(frameFor(viewer, change));
      if (change.kind === 'access' && change.userId === user.id) end();
      if (change.kind === 'signed_out' && change.sessionId === user.sessionId) end();
    },
  });
  res.on('close', end);
  res.writeHead(200, {
    'Content-Type': 'text/event-stream',
    'Cache-Control': 'no-store, no-transform',
    'X-Accel-Buffering': 'no',
  });

  // Access taken away between the first look-up and the subscription would otherwise go unnoticed.
  const current = await authenticate(context, authorization);
  requireSite(current, params.id);
  viewer = current;
  send(frame('ready', {}));
};
