import { hasAccess, type KeyCheckInput, MINUTE_MS, msBetween } from '@keystand/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { ApiError, newId, serverNow } from './api';
import { useSession, useStand, useUser } from './session';
import { onOtherTabWrite } from './storage/other-tabs';
import { toast } from './toast';

const STORAGE_KEY = 'keystand.key-checks';
/** Older ticks say nothing of the keys that are there now. */
const DRAFT_LIFE_MS = 4 * 60 * MINUTE_MS;

type Draft = Omit<KeyCheckInput, 'finishedAt' | 'missing'>;

export interface FinishedCheck {
  siteId: string;
  authorId: string;
  check: KeyCheckInput;
}

interface KeptChecks {
  /** By checker and site. */
  drafts: Record<string, Draft | undefined>;
  unsent: FinishedCheck[];
}

/** A check is about no one vehicle, so it waits here and not in the queue. Like the queue, it outlasts a sign-out. */
const useKeptChecks = create<KeptChecks>()(
  persist((): KeptChecks => ({ drafts: {}, unsent: [] }), {
    name: STORAGE_KEY,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
onOtherTabWrite((key) => key === STORAGE_KEY && void useKeptChecks.persist.rehydrate());

async function keep(change: (kept: KeptChecks) => Partial<KeptChecks>) {
  try {
    await useKeptChecks.setState(change);
  } catch {
    toast(new ApiError('storage_full').message, 'error');
  }
}

/** The finished checks that this user can send: those of their sites, a colleague's too. */
export function useUnsentChecks() {
  const unsent = useKeptChecks((kept) => kept.unsent);
  const sites = useSession(({ profile, sites }) =>
    profile && hasAccess(profile.user.role, 'desk') ? sites : null,
  );
  return useMemo(
    () => unsent.filter(({ siteId }) => sites?.some(({ id }) => id === siteId)),
    [unsent, sites],
  );
}

export const forgetSent = (id: string) =>
  keep(({ unsent }) => ({ unsent: unsent.filter(({ check }) => check.id !== id) }));

const ifFresh = (draft: Draft | undefined, now: string) =>
  draft && msBetween(draft.startedAt, now) < DRAFT_LIFE_MS ? draft : undefined;

const resumed = (draft: Draft | undefined): Draft =>
  ifFresh(draft, serverNow()) ?? { id: newId(), startedAt: serverNow(), found: [], extra: [] };

/** This user's check of the active site, which their first tick starts. */
export function useDraftCheck(now: string) {
  const siteId = useStand().site.id;
  const authorId = useUser().id;
  const owner = `${authorId} ${siteId}`;
  const stored = useKeptChecks(({ drafts }) => drafts[owner]);

  return {
    draft: ifFresh(stored, now),
    change: (edit: (draft: Draft) => Partial<Draft>) =>
      keep(({ drafts }) => {
        const draft = resumed(drafts[owner]);
        return { drafts: { ...drafts, [owner]: { ...draft, ...edit(draft) } } };
      }),
    discard: () => keep(({ drafts }) => ({ drafts: { ...drafts, [owner]: undefined } })),
    finish: (missing: KeyCheckInput['missing']) =>
      keep(({ drafts, unsent }) => {
        const check = { ...resumed(drafts[owner]), missing, finishedAt: serverNow() };
        return {
          drafts: { ...drafts, [owner]: undefined },
          unsent: [...unsent, { siteId, authorId, check }],
        };
      }),
  };
}
