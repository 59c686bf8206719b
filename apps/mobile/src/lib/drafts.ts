import { DAY_MS, msBetween } from '@keystand/shared';
import { serverNow } from './api';
import type { LocalPhoto } from './queue/entry';
import { cacheNames, createCache, removeCaches } from './storage/cache';

const DRAFTS = 'claim-draft-';
const KEPT_MS = 7 * DAY_MS;

/** A half-made claim belongs to one user at one site. */
export const draftKey = (userId: string, siteId = '') => `${DRAFTS}${userId}-${siteId}`;

export const isDraft = (cacheName: string) => cacheName.startsWith(DRAFTS);

export const hasDraft = async (userId: string) => (await cacheNames(draftKey(userId))).length > 0;

export const discardDrafts = (userId: string) => removeCaches(draftKey(userId));

/**
 * A session may end with no warning, so a draft with a photo from the last week waits for its author. This removes
 * the others, and gives the photos of those that wait.
 */
export async function pruneDrafts() {
  const waiting: LocalPhoto[] = [];
  for (const name of await cacheNames(DRAFTS)) {
    const draft = createCache<{ photos?: LocalPhoto[] }>(name);
    const photos = (await draft.read())?.photos ?? [];
    if (photos.some(({ takenAt }) => msBetween(takenAt, serverNow()) < KEPT_MS)) waiting.push(...photos);
    else await draft.remove();
  }
  return waiting;
}
