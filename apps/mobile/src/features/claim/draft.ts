import { serial } from '@keystand/shared';
import type { LocalPhoto } from '@/lib/photos';
import { useSession, useStand, useUser } from '@/lib/session';
import { createCache } from '@/lib/storage';
import type { ClaimValues } from './claim-values';

export type Draft = Partial<ClaimValues>;

const inTurn = serial();

/** A half-made claim belongs to one user at one site. */
const draftKey = (userId: string, siteId: string) => `claim-draft-${userId}-${siteId}`;

export const useDraftKey = () => draftKey(useUser().id, useStand().site.id);

export const readDraft = (key: string) => inTurn(createCache<Draft>(key).read);
export const writeDraft = (key: string, draft: Draft) => inTurn(() => createCache(key).write(draft));
export const removeDraft = (key: string) => inTurn(createCache(key).remove);

export async function addPhotoToDraft(key: string, photo: LocalPhoto) {
  const draft = await readDraft(key);
  await writeDraft(key, { ...draft, photos: [...(draft?.photos ?? []), photo] });
}

export async function hasDraft(userId: string) {
  const sites = useSession.getState().sites ?? [];
  return (await Promise.all(sites.map(({ id }) => readDraft(draftKey(userId, id))))).some(Boolean);
}
