import type { OpenState, Vehicle } from '@keystand/shared';
import { useState } from 'react';
import { serverNow } from '@/lib/api';
import { useUser } from '@/lib/session';
import type { Stages } from './arrange';

const mostUrgentFirst: OpenState[] = ['release_requested', 'claimed', 'in_route', 'parked'];

/** The open tab: at first the most urgent with a vehicle in it, and after a claim the one that it went to. */
export function useStage(vehicles: Vehicle[], stages: Stages) {
  const user = useUser();
  const [stage, setStage] = useState(
    () => mostUrgentFirst.find((state) => stages[state].length > 0) ?? 'claimed',
  );
  const [followedUpTo, setFollowedUpTo] = useState(serverNow);

  const claimed = vehicles.find(
    ({ createdBy, claimedAt }) => createdBy === user.id && claimedAt > followedUpTo,
  );
  if (claimed) {
    setFollowedUpTo(claimed.claimedAt);
    if (claimed.state !== 'handed_over') setStage(claimed.state);
  }
  return [stage, setStage] as const;
}
