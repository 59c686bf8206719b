import {
  ERASED_PLATE,
  foldPlate,
  type GuestStay,
  MAX_STAYS_ERASED,
  personalFlagDetails,
  searchKey,
} from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { HAS_PLATE, IS_ON_BOARD } from '../../database/entities/vehicles.entity';
import { DATED_PASSES } from '../ledger/pass-lines.repository';
import type { OpenUpload } from '../photos/open-uploads.repository';

/** Why a stay cannot be erased at moment $3. */
const HELD_BACK = `CASE
  WHEN ${IS_ON_BOARD} THEN 'on_site'
  WHEN EXISTS (SELECT FROM flags WHERE "vehicleId" = stay.id AND "closedAt" IS NULL) OR stay.id::text IN (
    SELECT jsonb_array_elements_text(detail -> 'vehicleIds') FROM flags WHERE "closedAt" IS NULL) THEN 'under_review'
  WHEN EXISTS (SELECT FROM passes used JOIN (${DATED_PASSES}) held USING ("siteId", "plateKey")
    WHERE used.id = (stay.pass ->> 'id')::uuid AND "endsAt" > $3) THEN 'has_pass' END`;

// A name's key is followed by its surname's. A phone number is told by its last nine digits, since it may have been
// typed with or without its country's code.
const STAYS_OF_GUEST = `
  SELECT stay.id, token, plate, "visitorName", "visitorPhone", "employeeName", "claimedAt",
    site.name AS "siteName", site.timezone, jsonb_array_length("photoUrls") AS "photoCount", ${HELD_BACK} AS "heldBack",
    EXISTS (SELECT FROM employees WHERE id = "employeeId" AND "archivedAt" IS NULL) AS "inDirectory"
  FROM vehicles stay JOIN sites site ON site.id = "siteId"
  WHERE "siteId" = ANY($1) AND (("plateKey" = $4 AND ${HAS_PLATE}) OR starts_with("nameKey", $2 || ' ')
    OR ($2 ~ '^\\d{5,}$' AND right(regexp_replace("visitorPhone", '\\D', '', 'g'), 9) = right($2, 9)))
  ORDER BY "claimedAt" DESC LIMIT ${MAX_STAYS_ERASED}`;

export async function findStaysOfGuest(
  manager: EntityManager,
  siteIds: string[],
  search: string,
  now: string,
) {
  const key = searchKey(search);
  return key ? manager.query<GuestStay[]>(STAYS_OF_GUEST, [siteIds, key, now, foldPlate(search)]) : [];
}

const LOCK_STAYS = `
  SELECT id, "siteId", plate, "employeeId", ${HELD_BACK} AS "heldBack" FROM vehicles stay
  WHERE id = ANY($1) AND "siteId" = ANY($2) ORDER BY "claimedAt" FOR NO KEY UPDATE`;

type LockedStay = Pick<GuestStay, 'id' | 'plate' | 'heldBack'> & {
  siteId: string;
  employeeId: string | null;
};

export const lockStays = (manager: EntityManager, siteIds: string[], ids: string[], now: string) =>
  manager.query<LockedStay[]>(LOCK_STAYS, [ids, siteIds, now]);

// The new version makes a command that had read the stay decide again. Its pass's id would lead to the holder.
const ERASE = `
  WITH stays AS (
    UPDATE vehicles SET plate = '${ERASED_PLATE}', "plateKey" = '', "nameKey" = ' ', "visitorName" = NULL, "visitorPhone" = NULL,
      "employeeId" = NULL, "employeeCode" = NULL, "employeeName" = NULL, "employeeCompany" = NULL,
      "conditionNote" = NULL, skip = skip || '{"note": ""}', "photoUrls" = '[]', version = version + 1,
      pass = pass || jsonb_build_object('id', id)
    WHERE id = ANY($1)
  ), timelines AS (
    UPDATE state_events SET detail = detail - '{note,collector,previousPlate}'::text[]
    WHERE "vehicleId" = ANY($1) AND detail ?| '{note,collector,previousPlate}'
  ), money AS (
    UPDATE payments SET note = '' WHERE "vehicleId" = ANY($1) AND note <> ''
  ), reviews AS (
    UPDATE flags SET detail = detail - $5::text[], "closingNote" = left("closingNote", 0)
    WHERE id IN (SELECT id FROM flags WHERE "vehicleId" = ANY($1)
      UNION SELECT id FROM flags WHERE "vehicleId" IS NULL AND detail -> 'vehicleIds' ?| $1::text[])
  ), noted AS (
    INSERT INTO state_events ("vehicleId", kind, "from", "to", "byUserId", at, "recordedAt", detail)
    SELECT unnest($1), 'erase', 'handed_over', 'handed_over', $3, $4, $4, '{}'
  ), removed AS (
    DELETE FROM photos WHERE "vehicleId" = ANY($1) RETURNING id, "vehicleId", "fileId"
  ), for_phones AS (
    INSERT INTO erasures ("vehicleId", "orgId", at, "photoIds")
    SELECT stay, $2, $4, array_remove(array_agg(id), NULL) FROM unnest($1) stay LEFT JOIN removed ON "vehicleId" = stay
    GROUP BY stay
  )
  SELECT DISTINCT ON ("fileId") "fileId", "vehicleId" FROM removed
  WHERE NOT EXISTS (SELECT FROM photos kept WHERE kept."fileId" = removed."fileId" AND kept."vehicleId" <> ALL($1))`;

/** Takes the guest out of these stays and all that hangs on them. It gives the photo files that no other stay shares. */
export const eraseStays = (
  manager: EntityManager,
  ids: string[],
  by: { id: string; orgId: string },
  now: string,
) => manager.query<OpenUpload[]>(ERASE, [ids, by.orgId, by.id, now, personalFlagDetails]);

const FORGET_DELETED_EMPLOYEES = `
  UPDATE employees SET "employeeCode" = '', name = '', company = '', "qrPayload" = ''
  WHERE id = ANY($1) AND "archivedAt" IS NOT NULL AND NOT EXISTS (SELECT FROM vehicles WHERE "employeeId" = employees.id)`;

export const forgetDeletedEmployees = (manager: EntityManager, ids: string[]) =>
  manager.query(FORGET_DELETED_EMPLOYEES, [ids]);

const PASSES_OF_PLATES = `(${DATED_PASSES}) pass WHERE "siteId" = ANY($1) AND "plateKey" = ANY($2)`;

export async function countPasses(manager: EntityManager, siteIds: string[], plate: string, now: string) {
  const [counts] = await manager.query<[{ ended: number; unended: number }]>(
    `SELECT count(*) FILTER (WHERE "endsAt" <= $3) AS ended, count(*) FILTER (WHERE "endsAt" > $3) AS unended
     FROM ${PASSES_OF_PLATES}`,
    [siteIds, [foldPlate(plate)], now],
  );
  return counts;
}

const ERASE_PASSES = `
  WITH erased AS (
    UPDATE passes SET plate = '${ERASED_PLATE}', "plateKey" = NULL WHERE id IN (
      SELECT id FROM ${PASSES_OF_PLATES} AND "endsAt" <= $3)
    RETURNING id)
  UPDATE payments SET note = '' WHERE "passId" IN (SELECT id FROM erased) AND note <> ''`;

/** Takes these plates off the passes that are over. */
export const erasePasses = (manager: EntityManager, siteIds: string[], plates: string[], now: string) =>
  manager.query(ERASE_PASSES, [siteIds, plates.map((plate) => foldPlate(plate)), now]);
