import { Refusal } from '@keystand/shared';
import { fairTurns } from '../../shared/http/turns';
import type { UploadTurn } from '../../shared/http/upload';

const MOST_WAITING = { each: 8, inAll: 32 };
/** By then, the supervisor has typed the plate. */
const LONGEST_WAIT_SECONDS = 10;

const inTurn = fairTurns({ inAll: 1, each: 1 });
const waiting = new Set<{ orgId?: string }>();

/** Photos are read one at a time, organisations taking turns. A caller who hangs up or waits too long leaves the line. */
export const readingTurn: UploadTurn = (orgId, work, hangUp) =>
  new Promise((resolve, reject) => {
    hangUp.throwIfAborted();
    const own = [...waiting].filter((other) => other.orgId === orgId);
    if (own.length >= MOST_WAITING.each || waiting.size >= MOST_WAITING.inAll) {
      throw new Refusal('too_many_requests', { retryAfterSeconds: LONGEST_WAIT_SECONDS });
    }

    const caller = { orgId };
    const leave = () => waiting.delete(caller) && reject(new Refusal('unavailable'));
    const patience = setTimeout(leave, LONGEST_WAIT_SECONDS * 1000);
    hangUp.addEventListener('abort', leave);
    waiting.add(caller);
    inTurn(orgId, async () => {
      clearTimeout(patience);
      if (waiting.delete(caller)) resolve(await work());
    }).catch(reject);
  });
