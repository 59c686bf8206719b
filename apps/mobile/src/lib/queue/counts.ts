import { type Entry, isSentBy } from './entry';
import { heldSteps } from './order';

export function countQueue(entries: readonly Entry[], userId: string | undefined) {
  const mine = entries.filter(isSentBy(userId));
  const held = heldSteps(mine);
  return {
    /** Will be sent with no help. A claim with its photos is one. */
    pending: mine.length - held.size,
    /** Refusals, each with the later steps that it holds. */
    attention: new Set(held.values()).size,
    /** Left on this phone by other users. */
    others: entries.length - mine.length,
    mine: mine.length,
    total: entries.length,
  };
}
