import { useState } from 'react';
import { activeService, activeSite, useSession } from './store';

/** A screen draws once more on its way out, after what it needs has gone, so it keeps the last value. */
function useGuarded<T>(value: T | null | undefined, name: string): T {
  const [last, setLast] = useState(value);
  if (value && value !== last) setLast(value);
  const held = value ?? last;
  if (!held) throw new Error(`This screen was opened without ${name}`);
  return held;
}

export function useProfile() {
  const profile = useSession((session) => session.profile);
  return useGuarded(profile, 'a signed-in user');
}

export const useUser = () => useProfile().user;
export const useActiveSite = () => useSession(activeSite);
export const useActiveService = () => useSession(activeService);

/** The active site and service, for the screens that open only once they are chosen. */
export const useStand = () => ({
  site: useGuarded(useActiveSite(), 'a site'),
  service: useGuarded(useActiveService(), 'a service'),
});
