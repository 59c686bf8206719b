export {
  onChanged,
  refreshProfile,
  refreshSites,
  requestCode,
  selectService,
  signIn,
  signOut,
  switchOrganisation,
} from './actions';
export { useActiveService, useActiveSite, useProfile, useStand, useUser } from './hooks';
export { useSession, useSwitching } from './store';
