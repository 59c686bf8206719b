import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { newId } from '@/lib/api';
import { useOwnDuty } from '@/lib/board';
import { useUser } from '@/lib/session';
import { useIsInFront } from '@/lib/use-is-in-front';

/** `useKeepAwake` would keep a lock that a browser grants after it is no longer wanted. A browser may also refuse. */
function holdWakeLock() {
  const tag = newId();
  const asked = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void asked.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}

/** A locked phone hears of no job or request. The desk has no duty switch, so it is on duty while Home is open. */
export function StayAwake() {
  const { role } = useUser();
  const { onDuty } = useOwnDuty();
  const isAtHome = usePathname() === '/';
  // A browser drops the lock of a hidden page, so it is asked for again on each return.
  const isWanted = useIsInFront() && (role === 'driver' ? onDuty : isAtHome);
  useEffect(() => (isWanted ? holdWakeLock() : undefined), [isWanted]);
  return null;
}
