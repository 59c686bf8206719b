import { ApiError } from '../api/api-error';
import { type QueueEntry, isMoney, photosOf } from './entry';
import { blockedChain } from './order';
import type { QueueParts } from './parts';
import { type StepFix, replan } from './replan';

/** The ways forward from "Needs attention". */
export function createRepairs({ journal, board, photos, user, newId }: QueueParts) {
  return {
    /** Sends a refused step and its later ones again, less those that no longer apply. */
    async applyAgain(refusedKey: string, fix: StepFix = {}) {
      const chain = blockedChain(journal.entries(), refusedKey);
      const sender = user();
      if (!chain[0] || !sender) return;
      const put = replan(chain, { confirmed: board.get(chain[0].vehicle.id), sender, fix, newId });
      if (put.length === 0) throw new ApiError('illegal_move');
      await journal.commit({ put, remove: chain.filter(({ key }) => !put.some((kept) => kept.key === key)) });
    },

    /** Throws away a refused step and its later ones. Money cannot be thrown away, nor the steps that it needs. */
    async discard(refusedKey: string) {
      const chain = blockedChain(journal.entries(), refusedKey);
      if (chain.some(isMoney)) throw new ApiError('forbidden');
      await journal.commit({ put: [], remove: chain });
      await Promise.all(chain.flatMap(photosOf).map(({ id }) => photos.drop(id)));
    },

    /** Sends what another user left on this phone, in their name. */
    sendForAuthor: (entries: QueueEntry[]) =>
      journal.commit({ put: entries.map((entry) => ({ ...entry, sentBy: user()?.id })), remove: [] }),
  };
}
