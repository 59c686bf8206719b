import type { Driver } from '@keystand/shared';
import { useDrivers } from '@/lib/board';
import { useUser } from '@/lib/session';

/** The signed-in user as a driver. The site's list is live, so it has the desk's changes before the profile. */
export function useOwnDuty(): Driver {
  const user = useUser();
  return useDrivers().drivers.find(({ id }) => id === user.id) ?? user;
}
