import { type GivenCar, JOBS_TO_KNOW, type Vehicle, type Workload } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { IS_ON_BOARD } from '../../database/entities/vehicles.entity';
import { isoText } from '../../database/sql';

type MovingCar = GivenCar & Pick<Vehicle, 'version' | 'token' | 'atDeskAt' | 'handedOverAt' | 'settlement'>;

const moments = (...names: string[]) =>
  names.map((name) => `${isoText(`"${name}"`)} AS "${name}"`).join(', ');
const asList = (query: string) => `ARRAY(SELECT to_json(found) FROM (${query}) found)`;

const ON_BOARD = `SELECT id FROM vehicles WHERE "siteId" = $1 AND (${IS_ON_BOARD})`;
const MOVING = `(${ON_BOARD} AND state <> 'parked')
  UNION (SELECT id FROM vehicles WHERE "siteId" = $1 AND "handedOverAt" IS NOT NULL
    ORDER BY "handedOverAt" DESC LIMIT ${JOBS_TO_KNOW})`;
const LAST_PARKED = `${ON_BOARD} AND state = 'parked' ORDER BY "parkedAt" DESC LIMIT ${JOBS_TO_KNOW}`;

const CARS = `
  SELECT id, version, token, state, "driverId", "fetchStatus", "stillToArrive", settlement,
    ${moments('releaseRequestedAt', 'lastEventAt', 'atDeskAt', 'handedOverAt', 'givenAt')}
  FROM vehicles car, LATERAL (
    SELECT coalesce(max(at), car."lastEventAt") AS "givenAt" FROM state_events event
    WHERE "vehicleId" = car.id AND event."driverId" = car."driverId") given
  WHERE id = ANY(ARRAY(${MOVING}))`;

// A job runs from the last event that gave the car to a driver. An early return names none, and was no fetch.
const FINISHED = `
  SELECT CASE kind WHEN 'park' THEN 'park' ELSE 'fetch' END AS kind, "driverId", ${moments('givenAt', 'doneAt')}
  FROM (
    SELECT kind, at AS "doneAt", lag(at) OVER stay AS "givenAt", lag("driverId") OVER stay AS "driverId"
    FROM state_events
    WHERE "vehicleId" = ANY(ARRAY(${MOVING} UNION (${LAST_PARKED})))
      AND kind IN ('assign', 'park', 'request_release', 'assign_fetcher', 'cancel_release', 'early_return', 'arrive')
    WINDOW stay AS (PARTITION BY "vehicleId" ORDER BY id)
  ) step WHERE kind IN ('park', 'arrive') AND "driverId" IS NOT NULL`;

const DRIVERS = `
  SELECT id, "onDuty", available FROM users
  WHERE "orgId" = (SELECT "orgId" FROM sites WHERE id = $1) AND role = 'driver' AND $1 = ANY("siteIds")
    AND "deletedAt" IS NULL ORDER BY id`;

const WORKLOAD = `SELECT ${asList(CARS)} AS vehicles, ${asList(FINISHED)} AS finished, ${asList(DRIVERS)} AS drivers`;

type SiteWorkload = Omit<Workload, 'vehicles'> & { vehicles: MovingCar[] };

/** A site's drivers, their recent jobs, and its cars that are on the move or have lately left. */
export async function readWorkload(manager: EntityManager, siteId: string) {
  const [workload] = await manager.query<[SiteWorkload]>(WORKLOAD, [siteId]);
  return workload;
}

/** The moment at which a time zone's clocks show a day and time. */
export async function momentInZone(manager: EntityManager, day: string, time: string, zone: string) {
  const [{ moment }] = await manager.query<[{ moment: string }]>(
    `SELECT ${isoText('(($1::date + $2::time) AT TIME ZONE $3)')} AS moment`,
    [day, time, zone],
  );
  return moment;
}
