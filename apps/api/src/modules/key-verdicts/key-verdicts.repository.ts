import type { Vehicle } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import type { KeyCheckRow } from '../../database/entities/key-checks.entity';
import { IS_ON_BOARD } from '../../database/entities/vehicles.entity';
import { queryPrepared } from '../../database/prepared';

export type ReportedCheck = Pick<KeyCheckRow, 'siteId' | 'checkedBy' | 'report'>;

const CHECKS_SINCE = `
  SELECT "siteId", "checkedBy", report FROM key_checks WHERE "siteId" = $1 AND "finishedAt" >= $2 ORDER BY "finishedAt"`;

export const findChecksSince = (manager: EntityManager, siteId: string, since: string) =>
  queryPrepared<ReportedCheck>(manager, CHECKS_SINCE, [siteId, since]);

/** A site's checks are stored and judged one at a time, until the transaction ends. */
export const lockKeyChecks = (manager: EntityManager, siteId: string) =>
  manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [`key checks ${siteId}`]);

const LABELS = 'SELECT id, token, "keyHook" FROM vehicles WHERE "siteId" = $1';

/** The token and hook of each car that is on site, or has been handed over since a moment. */
export const findKeyLabels = (manager: EntityManager, siteId: string, since: string) =>
  manager.query<Pick<Vehicle, 'id' | 'token' | 'keyHook'>[]>(
    `${LABELS} AND (${IS_ON_BOARD}) UNION ALL ${LABELS} AND "handedOverAt" > $2`,
    [siteId, since],
  );
