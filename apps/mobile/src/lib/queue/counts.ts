import { type QueueEntry, isSentBy } from './entry';
import { blockedSteps } from './order';

export function countQueue(entries: readonly QueueEntry[], userId: string | undefined) {
  const mine = entries.filter(isSentBy(userId));
  const blocked = blockedSteps(mine);
  return {
    /** Will be sent with no help. A claim with its photos is one. */
    pending: mine.length - blocked.size,
    /** Refusals, each with the later steps that it blocks. */
    attention: new Set(blocked.values()).size,
    /** Left on this phone by other users. */
    others: entries.length - mine.length,
    mine: mine.length,
    total: entries.length,
  };
}
