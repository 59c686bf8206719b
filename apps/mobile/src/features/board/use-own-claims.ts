import type { Vehicle } from '@keystand/shared';
import { useState } from 'react';
import { serverNow } from '@/lib/api';
import { useUser } from '@/lib/session';

/** Calls `show` when this user has just claimed a vehicle. It runs in render, so it may only set state. */
export function useOwnClaims(vehicles: Vehicle[], show: (claimed: Vehicle) => void) {
  const user = useUser();
  const [shownUpTo, setShownUpTo] = useState(serverNow);
  const claimed = vehicles.findLast(
    ({ createdBy, claimedAt }) => createdBy === user.id && claimedAt > shownUpTo,
  );
  if (!claimed) return;
  setShownUpTo(claimed.claimedAt);
  show(claimed);
}
