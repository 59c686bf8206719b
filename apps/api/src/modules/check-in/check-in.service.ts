import { type KnownCar, MAX_KNOWN_CARS } from '@keystand/shared';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';

/** Regulars fill most of a site's history, so finding distinct cars takes several stays for each. */
const STAYS_READ = 5 * MAX_KNOWN_CARS;

// An employee is named as the directory has them now, and not at all once deleted.
const KNOWN_CARS = `
  SELECT car.plate, car."plateKey", car.make, car.colour, car."customerType", car."visitorName", car."visitorPhone",
    employee.id AS "employeeId", employee."employeeCode", employee.name AS "employeeName",
    employee.company AS "employeeCompany", car."seenAt"
  FROM (
    SELECT DISTINCT ON ("plateKey") * FROM (
      SELECT plate, "plateKey" COLLATE "C", make, colour, "customerType", "visitorName", "visitorPhone", "employeeId",
        "handedOverAt" AS "seenAt"
      FROM vehicles WHERE "siteId" = $1 AND "handedOverAt" >= $2
      ORDER BY "handedOverAt" DESC LIMIT ${STAYS_READ}
    ) stay ORDER BY "plateKey", "seenAt" DESC
  ) car
  LEFT JOIN employees employee ON employee.id = car."employeeId" AND employee."archivedAt" IS NULL
  ORDER BY car."seenAt" DESC LIMIT ${MAX_KNOWN_CARS}`;

export function listKnownCars({ db }: Context, user: Requester, siteId: string, since = '-infinity') {
  requireSite(user, siteId);
  return db.query<KnownCar[]>(KNOWN_CARS, [siteId, since]);
}
