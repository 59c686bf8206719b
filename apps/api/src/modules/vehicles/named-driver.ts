import { type Driver, isAssignable, Refusal } from '@keystand/shared';

export interface NamedDriver extends Pick<Driver, 'onDuty' | 'available'> {
  worksHere: boolean;
}

/** A subquery for the `NamedDriver` with this id, in a query that has the vehicle's site as `site`. */
export const namedDriverSql = (driverId: string) =>
  `(SELECT json_build_object('onDuty', "onDuty", 'available', available,
      'worksHere', role = 'driver' AND "deletedAt" IS NULL AND site.id = ANY("siteIds"))
    FROM users WHERE id = ${driverId} AND "orgId" = site."orgId")`;

export function canTakeJob(driverId: string | null | undefined, driver: NamedDriver | null) {
  if (driverId && !driver) throw new Refusal('not_found');
  return driver !== null && driver.worksHere && isAssignable(driver);
}
