import { MAX_KNOWN_CARS } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { HAS_PLATE } from '../../database/entities/vehicles.entity';
import { isoText } from '../../database/sql';

/** Regulars fill most of a site's history, so finding distinct cars takes several stays for each. */
const STAYS_READ = 5 * MAX_KNOWN_CARS;

// An employee is named as the directory has them now, and not at all once deleted.
const KNOWN_CARS = `
  WITH stay AS (
    SELECT plate, "plateKey" COLLATE "C", make, colour, "customerType", "visitorName", "visitorPhone", "employeeId",
      "handedOverAt"
    FROM vehicles WHERE "siteId" = $1 AND "handedOverAt" >= $2 AND ${HAS_PLATE}
    ORDER BY "handedOverAt" DESC LIMIT ${STAYS_READ}
  ), car AS (
    SELECT * FROM (SELECT DISTINCT ON ("plateKey") * FROM stay ORDER BY "plateKey", "handedOverAt" DESC) latest
    ORDER BY "handedOverAt" DESC LIMIT ${MAX_KNOWN_CARS}
  )
  SELECT coalesce(json_agg(known)::text, '[]') AS json FROM (
    SELECT plate, "plateKey", make, colour, "customerType", "visitorName", "visitorPhone",
      employee.id AS "employeeId", "employeeCode", name AS "employeeName", company AS "employeeCompany",
      ${isoText('"handedOverAt"')} AS "seenAt"
    FROM car LEFT JOIN employees employee ON employee.id = car."employeeId" AND "archivedAt" IS NULL
    ORDER BY "handedOverAt" DESC
  ) known`;

export async function knownCarsJson(manager: EntityManager, siteId: string, since = '-infinity') {
  const [{ json }] = await manager.query<[{ json: string }]>(KNOWN_CARS, [siteId, since]);
  return json;
}
