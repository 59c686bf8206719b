import type { Vehicle } from '@keystand/shared';
import { ApiError } from '../api/api-error';
import { handsOver, isMoney, photosOf, type QueueEntry, replacing, tellsWhereabouts } from './entry';
import { blockedChain } from './order';
import type { QueueParts } from './parts';
import { type StepFix, replan, withFix } from './replan';
import { canSalvage, salvage } from './salvage';

/** More has happened to the car since these steps placed it, so making them again could erase where it is now. */
function isOldNews(chain: QueueEntry[], confirmed: Vehicle | undefined) {
  const placed = chain.findLast(({ step }) => 'location' in step);
  return placed && confirmed && confirmed.lastEventAt > placed.occurredAt;
}

/** The ways forward from "Needs attention". */
export function createRepairs({ journal, board, photos, user, newId }: QueueParts) {
  return {
    /** Sends a refused step and its later ones again. Of those that no longer apply, what happened is still reported. */
    async applyAgain(refusedKey: string, fix: StepFix = {}) {
      const chain = blockedChain(journal.entries(), refusedKey);
      const sender = user();
      const [refused, ...later] = chain;
      if (!refused || !sender) return;
      const context = { confirmed: board.get(refused.vehicle.id), sender, fix, newId };
      const again = replacing(chain, replan(chain, context));
      const dropsFacts = again.remove.some((entry) => tellsWhereabouts(entry) || handsOver(entry));
      const isReported = (dropsFacts || isOldNews(chain, context.confirmed)) && canSalvage(refused);
      const fixed = [{ ...refused, step: withFix(refused, fix) }, ...later];
      await journal.commit(isReported ? replacing(chain, salvage(fixed, context)) : again);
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
