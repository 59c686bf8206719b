import { useKeepAwake } from 'expo-keep-awake';
import { usePathname } from 'expo-router';
import { useOwnDuty } from '@/lib/board';
import { useUser } from '@/lib/session';
import { useIsInFront } from '@/lib/use-is-in-front';

/** A locked phone hears of no job or request. The desk has no duty switch, so it is on duty while Home is open. */
export function StayAwake() {
  const { role } = useUser();
  const { onDuty } = useOwnDuty();
  const isAtHome = usePathname() === '/';
  // A browser drops the lock of a hidden page, so it is asked for again on each return.
  const isInFront = useIsInFront();
  return isInFront && (role === 'driver' ? onDuty : isAtHome) ? <WakeLock /> : null;
}

function WakeLock() {
  // A lock that the browser refused cannot be given back.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
