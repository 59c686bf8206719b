import type { Vehicle } from '@keystand/shared';
import { useSession } from '@/lib/session';

/** Review opens vehicles of any site, so a vehicle's own site may not be the active one. */
export const useSiteOf = ({ siteId }: Vehicle) =>
  useSession((session) => session.sites?.find(({ id }) => id === siteId));
