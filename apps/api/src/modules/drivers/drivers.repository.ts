import type { Place } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { IS_ON_BOARD } from '../../database/entities/vehicles.entity';
import { queryPrepared } from '../../database/prepared';

const IS_IN_HAND = `(${IS_ON_BOARD}) AND state <> 'parked' AND "fetchStatus" IS DISTINCT FROM 'at_desk'`;

// Each report clears away the driver's finished jobs, so the table holds a few rows for each driver.
const NOTE_SHOWN = `
  WITH finished AS (
    DELETE FROM shown_jobs WHERE "driverId" = $1 AND NOT (
      SELECT coalesce("driverId" = $1 AND ${IS_IN_HAND}, false) FROM vehicles WHERE id = "vehicleId"))
  INSERT INTO shown_jobs ("driverId", "vehicleId", "lastEventAt")
  SELECT "driverId", id, least("lastEventAt", $3) FROM vehicles WHERE id = $2 AND "driverId" = $1 AND ${IS_IN_HAND}
  ON CONFLICT ("driverId", "vehicleId")
    DO UPDATE SET "lastEventAt" = greatest(shown_jobs."lastEventAt", excluded."lastEventAt")`;

export const noteShown = (manager: EntityManager, driverId: string, vehicleId: string, lastEventAt: string) =>
  queryPrepared(manager, NOTE_SHOWN, [driverId, vehicleId, lastEventAt]);

// A job dates from the last event that named its driver, or turned them round. Any step of theirs since shows that
// they know of it, except a sighting, which tells of the time before.
const UNSHOWN = `
  SELECT car.id, car."driverId" FROM vehicles car, LATERAL (
    SELECT id, at, "recordedAt" FROM state_events
    WHERE "vehicleId" = car.id AND kind <> 'report_sighting' AND ("driverId" = car."driverId" OR kind = 'early_return')
    ORDER BY at DESC, id DESC LIMIT 1) given
  WHERE "siteId" = $1 AND car."driverId" IS NOT NULL AND ${IS_IN_HAND} AND given."recordedAt" <= $2
    AND NOT EXISTS (
      SELECT FROM shown_jobs WHERE "driverId" = car."driverId" AND "vehicleId" = car.id AND "lastEventAt" >= given.at)
    AND NOT EXISTS (
      SELECT FROM state_events
      WHERE "vehicleId" = car.id AND kind <> 'report_sighting' AND "byUserId" = car."driverId" AND id >= given.id)`;

/** The driver of each job that was given by a moment and has not been on their screen, by the vehicle's id. */
export async function findUnshownJobs(manager: EntityManager, siteId: string, givenBy: string) {
  const jobs = await queryPrepared<{ id: string; driverId: string }>(manager, UNSHOWN, [siteId, givenBy]);
  return Object.fromEntries(jobs.map(({ id, driverId }) => [id, driverId]));
}

const PLACES = `
  SELECT token, location, bay, "keyHook", "fetchStatus" FROM vehicles
  WHERE "siteId" = $1 AND (${IS_ON_BOARD}) ORDER BY "claimedAt"`;

export const findPlaces = (manager: EntityManager, siteId: string) =>
  queryPrepared<Place>(manager, PLACES, [siteId]);
