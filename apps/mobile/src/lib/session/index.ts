export {
  onChanged,
  refreshProfile,
  refreshSites,
  requestCode,
  selectService,
  signIn,
  signOut,
} from './actions';
export { useActiveService, useActiveSite, useProfile, useStand, useUser } from './hooks';
export { useSession } from './store';
