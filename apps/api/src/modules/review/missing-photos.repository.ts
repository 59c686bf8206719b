import type { EntityManager } from 'typeorm';

const hasClaimPhoto = (vehicleId: string) =>
  `EXISTS (SELECT FROM photos WHERE photos."vehicleId" = ${vehicleId} AND stage = 'claim')`;

const RAISE = `
  INSERT INTO flags ("siteId", kind, "vehicleId", "byUserId", at)
  SELECT "siteId", 'photo_missing', vehicles.id, "createdBy", "claimedAt"
  FROM state_events claim JOIN vehicles ON vehicles.id = claim."vehicleId"
  WHERE claim.kind = 'claim' AND claim."recordedAt" BETWEEN $1 AND $2 AND NOT ${hasClaimPhoto('claim."vehicleId"')}
  ON CONFLICT ("vehicleId") WHERE kind = 'photo_missing' DO NOTHING`;

/** Flags the claims with no photo that the server heard of between two moments. */
export const raisePhotoFlags = (manager: EntityManager, from: string, to: string) =>
  manager.query(RAISE, [from, to]);

const WITHDRAW = `
  DELETE FROM flags WHERE kind = 'photo_missing' AND "closedAt" IS NULL AND ${hasClaimPhoto('flags."vehicleId"')}`;

export const withdrawPhotoFlags = (manager: EntityManager) => manager.query(WITHDRAW);
