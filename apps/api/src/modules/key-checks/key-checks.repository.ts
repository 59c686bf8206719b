import type { Vehicle } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { IS_ON_BOARD } from '../../database/entities/vehicles.entity';

/** A site's checks are stored one at a time, until the transaction ends. */
export const lockKeyChecks = (manager: EntityManager, siteId: string) =>
  manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [`key checks ${siteId}`]);

const LABELS = 'SELECT id, token, "keyHook" FROM vehicles WHERE "siteId" = $1';

/** The token and hook of each car that is on site, or has been handed over since a moment. */
export const findKeyLabels = (manager: EntityManager, siteId: string, since: string) =>
  manager.query<Pick<Vehicle, 'id' | 'token' | 'keyHook'>[]>(
    `${LABELS} AND (${IS_ON_BOARD}) UNION ALL ${LABELS} AND "handedOverAt" > $2`,
    [siteId, since],
  );
