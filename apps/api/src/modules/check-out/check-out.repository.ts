import type { SiteLoad } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { IS_ON_BOARD } from '../../database/entities/vehicles.entity';
import { queryPrepared } from '../../database/prepared';

const IS_WAITING = `"releaseRequestedAt" IS NOT NULL AND "fetchStatus" IS DISTINCT FROM 'at_desk'`;

const SITE_LOADS = `
  SELECT sites.id AS "siteId", board.*, (
    SELECT count(*)::int FROM users
    WHERE users."orgId" = $1 AND role = 'driver' AND "onDuty" AND available AND users."deletedAt" IS NULL
      AND sites.id = ANY("siteIds")) AS drivers
  FROM sites, LATERAL (
    SELECT count(*)::int AS cars,
      (count(*) FILTER (WHERE ${IS_WAITING}))::int AS waiting,
      (count(*) FILTER (WHERE ${IS_WAITING} AND "driverId" IS NULL))::int AS unassigned,
      min(greatest("releaseRequestedAt", "requestedFor")) FILTER (WHERE ${IS_WAITING}) AS "waitingSince"
    FROM vehicles WHERE "siteId" = sites.id AND (${IS_ON_BOARD})) board
  WHERE sites."orgId" = $1 AND sites."archivedAt" IS NULL
  ORDER BY sites.name`;

export const findSiteLoads = (manager: EntityManager, orgId: string) =>
  queryPrepared<SiteLoad>(manager, SITE_LOADS, [orgId]);
