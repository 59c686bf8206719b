import type { Vehicle } from '@keystand/shared';
import { useState } from 'react';

/** Parking a car, fetching it and parking it again are each a job. */
const jobKey = ({ id, releaseRequestedAt, releaseCancelledAt }: Vehicle) =>
  `${id} ${releaseRequestedAt} ${releaseCancelledAt}`;

/** A job that arrives while the list is up counts as new until the driver touches it. */
export function useNewJobs(jobs: Vehicle[]) {
  const [seen, setSeen] = useState(() => new Set(jobs.map(jobKey)));
  const isNew = (job: Vehicle) => !seen.has(jobKey(job));
  const markSeen = (job: Vehicle) => isNew(job) && setSeen((keys) => new Set(keys).add(jobKey(job)));
  return { isNew, markSeen };
}
