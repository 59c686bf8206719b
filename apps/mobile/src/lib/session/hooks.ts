import { useState } from 'react';
import { activeService, activeSite, useSession } from './store';

/** A closing screen renders once more after its user or site has been cleared, so it keeps the last value. */
function useLastDefined<T>(value: T | null | undefined, name: string): T {
  const [last, setLast] = useState(value);
  if (value && value !== last) setLast(value);
  const latest = value ?? last;
  if (!latest) throw new Error(`This screen was opened without ${name}`);
  return latest;
}

export function useProfile() {
  const profile = useSession((session) => session.profile);
  return useLastDefined(profile, 'a signed-in user');
}

export const useUser = () => useProfile().user;
export const useActiveSite = () => useSession(activeSite);
export const useActiveService = () => useSession(activeService);

/** The active site, for screens of its records, which need no service. */
export const useSite = () => useLastDefined(useActiveSite(), 'a site');

/** The active site and service, for the screens that open only once they are chosen. */
export const useStand = () => ({
  site: useSite(),
  service: useLastDefined(useActiveService(), 'a service'),
});
