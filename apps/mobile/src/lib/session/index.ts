export {
  onChanged,
  refreshProfile,
  refreshSites,
  requestCode,
  selectPastSite,
  selectService,
  signIn,
  signOut,
  switchOrganisation,
} from './actions';
export { useActiveService, useActiveSite, useProfile, useSite, useStand, useUser } from './hooks';
export { useSession, useSwitching } from './store';
