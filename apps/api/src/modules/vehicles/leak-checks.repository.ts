import type { BadgeEntry, LateHandover, Vehicle } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { queryPrepared } from '../../database/prepared';
import type { Origin } from './origin';

// A flag is dated when its spell's first handover arrived, so the rest of that spell happened before it.
const JOIN_OR_RAISE = `
  WITH joined AS (
    UPDATE flags SET "amountMinor" = "amountMinor" + $5, "expectedMinor" = "expectedMinor" + $6,
      detail = jsonb_set(detail, '{vehicleIds}', (detail -> 'vehicleIds') || to_jsonb($4::text))
    WHERE "closedAt" IS NULL AND id = (
      SELECT id FROM flags
      WHERE "siteId" = $1 AND "closedAt" IS NULL AND kind = 'late_handovers' AND at > $7
        AND "byUserId" = $2 AND detail ->> 'deviceId' = $3
      ORDER BY at DESC LIMIT 1)
    RETURNING 1
  )
  INSERT INTO flags ("siteId", kind, "byUserId", "amountMinor", "expectedMinor", at, detail)
  SELECT $1, 'late_handovers', $2, $5, $6, $8, jsonb_build_object('deviceId', $3::text, 'vehicleIds', ARRAY[$4::text])
  WHERE NOT EXISTS (TABLE joined)`;

/** Adds a car to the flag of its phone's spell offline. A phone sends several at once, so they take turns. */
export async function flagLateHandover(
  transaction: EntityManager,
  { sender: { sessionId }, authorId }: Origin,
  { id, siteId }: Vehicle,
  { amountMinor, expectedMinor, at }: LateHandover,
  now: string,
) {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [sessionId]);
  await transaction.query(JOIN_OR_RAISE, [
    siteId,
    authorId,
    sessionId,
    id,
    amountMinor,
    expectedMinor,
    at,
    now,
  ]);
}

// The id follows from the two stays, so whichever of them finds the other, they have one flag.
const FLAG_SECOND_CAR = `
  INSERT INTO flags (id, "siteId", kind, "vehicleId", "byUserId", at, detail)
  SELECT md5(least(stay.id, other.id)::text || greatest(stay.id, other.id))::uuid,
    stay."siteId", 'second_car', stay.id, $2, stay."lastEventAt",
    jsonb_strip_nulls(jsonb_build_object('vehicleIds', ARRAY[other.id], 'badge', $3::text))
  FROM vehicles stay, LATERAL (
    SELECT id, "claimedAt" FROM vehicles
    WHERE "employeeId" = stay."employeeId" AND coalesce("handedOverAt", 'infinity') > stay."claimedAt"
      AND id <> stay.id AND "siteId" = stay."siteId" AND "continuedAs" IS NULL
    OFFSET 0
  ) other
  WHERE stay.id = $1 AND other."claimedAt" < coalesce(stay."handedOverAt", 'infinity')
  ORDER BY other."claimedAt" LIMIT 1
  ON CONFLICT DO NOTHING`;

/**
 * Flags a stay whose employee had another car at the site at the same time. Call it once the stay is stored, so that
 * two claims sent at once cannot miss each other. A repeat changes nothing.
 */
export async function flagSecondCar(
  manager: EntityManager,
  { authorId }: Origin,
  { id, employeeId }: Vehicle,
  badge?: BadgeEntry,
) {
  if (employeeId) await queryPrepared(manager, FLAG_SECOND_CAR, [id, authorId, badge]);
}
