import type { Vehicle } from '@keystand/shared';
import { useEffect, useRef, useState } from 'react';
import { haptics } from '@/lib/haptics';

/** Parking a car, fetching it and parking it again are each a job. */
const jobKey = ({ id, releaseRequestedAt, releaseCancelledAt }: Vehicle) =>
  `${id} ${releaseRequestedAt} ${releaseCancelledAt}`;

/** A job that arrives while the list is up vibrates once, and counts as new until the driver touches it. */
export function useNewJobs(jobs: Vehicle[]) {
  const [seen, setSeen] = useState(() => new Set(jobs.map(jobKey)));
  const announced = useRef<string[]>([]);

  useEffect(() => {
    const fresh = jobs.map(jobKey).filter((key) => !seen.has(key));
    if (fresh.some((key) => !announced.current.includes(key))) haptics.alert();
    announced.current = fresh;
  }, [jobs, seen]);

  const isNew = (job: Vehicle) => !seen.has(jobKey(job));
  const markSeen = (job: Vehicle) => isNew(job) && setSeen((keys) => new Set(keys).add(jobKey(job)));
  return { isNew, markSeen };
}
