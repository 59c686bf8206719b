import { addMs, earliest, latest, MINUTE_MS, msBetween } from '../time';
import type { Vehicle } from '../vehicles/records';
import { stayMinutes } from './price';

const MAX_FREE_WAIT_MS = 60 * MINUTE_MS;
const TIME_TO_PAY_MS = 15 * MINUTE_MS;

type Stay = Pick<Vehicle, 'tariff' | 'claimedAt' | 'releaseRequestedAt' | 'requestedFor' | 'atDeskAt'>;

/**
 * From the request to the desk, or so far. A guest who has booked a time does not wait before it. It is lost once the
 * car has stood at the desk unpaid for too long.
 */
function freeWaitMs({ tariff, releaseRequestedAt, requestedFor, atDeskAt }: Stay, at: string) {
  if (!tariff.freeWait || !releaseRequestedAt) return 0;
  const endedAt = earliest(atDeskAt ?? at, at);
  if (msBetween(endedAt, at) > TIME_TO_PAY_MS) return 0;
  const startedAt = latest(releaseRequestedAt, requestedFor ?? releaseRequestedAt);
  return Math.max(0, Math.min(msBetween(startedAt, endedAt), MAX_FREE_WAIT_MS));
}

/** The minutes that a stay is priced by at a moment: all of them, less any free wait. */
export const chargedMinutes = (stay: Stay, at: string) =>
  stayMinutes(stay.claimedAt, addMs(at, -freeWaitMs(stay, at)));

export const isWaitingFree = ({ tariff, releaseRequestedAt, atDeskAt }: Stay) =>
  Boolean(tariff.freeWait && releaseRequestedAt && !atDeskAt);
