import { serial } from '@keystand/shared';
import { draftKey } from '@/lib/drafts';
import type { LocalPhoto } from '@/lib/photos';
import { useStand, useUser } from '@/lib/session';
import { createCache } from '@/lib/storage';
import type { ClaimValues } from './claim-values';

export type Draft = Partial<ClaimValues>;

const inTurn = serial();

export const useDraftKey = () => draftKey(useUser().id, useStand().site.id);

export const readDraft = (key: string) => inTurn(createCache<Draft>(key).read);
export const writeDraft = (key: string, draft: Draft) => inTurn(() => createCache(key).write(draft));
export const removeDraft = (key: string) => inTurn(createCache(key).remove);

export async function addPhotoToDraft(key: string, photo: LocalPhoto) {
  const draft = await readDraft(key);
  await writeDraft(key, { ...draft, photos: [...(draft?.photos ?? []), photo] });
}
