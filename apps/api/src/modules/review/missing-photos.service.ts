import { addMs, DAY_MS, MINUTE_MS } from '@keystand/shared';
import type { Context } from '../../shared/context';

/** Counted from when the server heard of the claim, since a phone that was offline sends the photo after it. */
const UPLOAD_ALLOWANCE_MS = 30 * MINUTE_MS;
const LOOK_BACK_MS = 7 * DAY_MS;

const hasClaimPhoto = (vehicleId: string) =>
  `EXISTS (SELECT FROM photos WHERE photos."vehicleId" = ${vehicleId} AND stage = 'claim')`;

const RAISE = `
  INSERT INTO flags ("siteId", kind, "vehicleId", "byUserId", at)
  SELECT "siteId", 'photo_missing', vehicles.id, "createdBy", "claimedAt"
  FROM state_events claim JOIN vehicles ON vehicles.id = claim."vehicleId"
  WHERE claim.kind = 'claim' AND claim."recordedAt" BETWEEN $1 AND $2 AND NOT ${hasClaimPhoto('claim."vehicleId"')}
  ON CONFLICT ("vehicleId") WHERE kind = 'photo_missing' DO NOTHING`;

const WITHDRAW = `
  DELETE FROM flags WHERE kind = 'photo_missing' AND "closedAt" IS NULL AND ${hasClaimPhoto('flags."vehicleId"')}`;

/** Flags each claim whose photo is overdue, once, and withdraws the open flags of photos that have since come. */
export async function flagMissingPhotos({ db, clock }: Context) {
  const now = clock.now();
  await db.query(RAISE, [addMs(now, -LOOK_BACK_MS), addMs(now, -UPLOAD_ALLOWANCE_MS)]);
  await db.query(WITHDRAW);
}
