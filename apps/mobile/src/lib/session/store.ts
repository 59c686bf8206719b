import type { Profile, SiteWithServices } from '@keystand/shared';
import { create } from 'zustand';

export interface Session {
  status: 'loading' | 'signed_out' | 'signed_in';
  profile: Profile | null;
  hasOtherOrganisations?: boolean;
  /** Null until they have been loaded once. A manager's include deleted ones, marked `past`. */
  sites: SiteWithServices[] | null;
  sitesError: unknown;
  siteId: string | null;
  serviceId: string | null;
}

export const signedOut: Session = {
  status: 'signed_out',
  profile: null,
  sites: null,
  sitesError: null,
  siteId: null,
  serviceId: null,
};

export const useSession = create<Session>(() => ({ ...signedOut, status: 'loading' }));

/** The address of a user who signed out in order to pick another of their organisations. */
export const useSwitching = create<{ email?: string }>(() => ({}));

export const activeSite = ({ sites, siteId }: Session) => sites?.find(({ id }) => id === siteId);

export const activeService = (session: Session) =>
  activeSite(session)?.services.find(({ id }) => id === session.serviceId);
