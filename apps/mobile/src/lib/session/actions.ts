import {
  accountEndpoints,
  authEndpoints,
  type ChangedTopic,
  DEVICE_NAME_LENGTH,
  type SignInInput,
  siteEndpoints,
  coalesced,
} from '@keystand/shared';
import { replaceEqualDeep } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { api, queryClient } from '../api';
import { credentials } from '../api/credentials';
import { discardDrafts, isDraft } from '../drafts';
import { createSignal } from '../signal';
import { wipeCachesExcept } from '../storage/cache';
import { endSession } from './sign-outs';
import { activeService, activeSite, signedOut, useSession, useSwitching } from './store';

const signOuts = createSignal();
export const changes = createSignal<[topic: ChangedTopic]>();

/** For code that holds a user's data in memory. Stored caches are wiped without it. */
export const onSignOut = signOuts.on;

/** Calls back when the server's copy has changed, or may have while the phone was out of touch. */
export const onChanged = (topic: ChangedTopic, listener: () => unknown) =>
  changes.on((changed) => changed === topic && listener());

export const requestCode = (email: string) => api(authEndpoints.requestCode, { body: { email } });

/** Refuses with `organisation_required` where the user has a choice to make. */
export async function signIn(attempt: Pick<SignInInput, 'email' | 'code' | 'orgId' | 'attemptId'>) {
  const offerChoice = useSwitching.getState().email === attempt.email ? 'always' : 'once';
  // The server names a browser better than the browser does.
  const deviceName = Platform.OS === 'web' ? null : Constants.deviceName?.slice(0, DEVICE_NAME_LENGTH);
  const { accessToken, refreshToken, hasOtherOrganisations, ...profile } = await api(authEndpoints.verify, {
    body: { ...attempt, offerChoice, deviceName },
  });
  useSwitching.setState({}, true);
  // The app may have been killed half way through the last sign-out.
  await forgetUser();
  await credentials.write({ accessToken, refreshToken, userId: profile.user.id });
  useSession.setState({ ...signedOut, status: 'signed_in', profile, hasOtherOrganisations });
}

/** Forgets the user and all that was cached for them. Their queue and their drafts stay. */
export async function forgetUser() {
  useSession.setState(signedOut);
  signOuts.emit();
  queryClient.clear();
  await wipeCachesExcept(isDraft);
}

export async function signOut() {
  const ending = await credentials.read();
  await credentials.write(null);
  if (ending) await Promise.allSettled([endSession(ending.refreshToken), discardDrafts(ending.userId)]);
  await forgetUser();
}

export function switchOrganisation() {
  useSwitching.setState({ email: useSession.getState().profile?.user.email });
  return signOut();
}

export const selectService = (siteId: string, serviceId: string) =>
  useSession.setState({ siteId, serviceId });

/** Opens a site that has no service to work in, for its records alone. */
export const selectPastSite = (siteId: string) => useSession.setState({ siteId, serviceId: null });

/** Loads the sites again. A failure keeps the last ones and sets `sitesError`. */
export const refreshSites = coalesced(async () => {
  try {
    const loaded = await api(siteEndpoints.list, { query: { past: 'true' } });
    useSession.setState((session) => {
      const next = { ...session, sites: replaceEqualDeep(session.sites, loaded), sitesError: null };
      if (activeService(next)) return next;
      return { ...next, siteId: activeSite(next)?.past ? next.siteId : null, serviceId: null };
    });
  } catch (sitesError) {
    if (useSession.getState().profile) useSession.setState({ sitesError });
  }
});

/** Loads the user and their organisation again. A failure keeps the last ones. */
export const refreshProfile = coalesced(async () => {
  const loaded = await api(accountEndpoints.read, {}).catch(() => undefined);
  if (loaded) useSession.setState(({ profile }) => ({ profile: replaceEqualDeep(profile, loaded) }));
});
