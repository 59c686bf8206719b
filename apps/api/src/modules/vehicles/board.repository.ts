import type { Vehicle } from '@keystand/shared';
import { LRUCache } from 'lru-cache';
import type { EntityManager } from 'typeorm';
import { IS_ON_BOARD, VehicleEntity } from '../../database/entities/vehicles.entity';
import { queryPrepared } from '../../database/prepared';
import { rowJson } from '../../database/sql';

// Writing JSON is most of a board's cost, so it is left out for the rows that the server holds unchanged. PostgreSQL
// gives a row a new xmin at every write, whoever makes it.
const BOARD = `
  SELECT revision, CASE WHEN revision NOT IN (SELECT unnest(string_to_array($2, ',')))
    THEN ${rowJson(VehicleEntity, 'vehicles')}::text END AS json
  FROM vehicles, LATERAL (SELECT id || ':' || xmin AS revision) stamped
  WHERE "siteId" = $1 AND (${IS_ON_BOARD})
  ORDER BY vehicles."claimedAt"`;

/** About 15 MB. */
const MOST_VEHICLES_HELD = 10_000;

/** Each site's vehicles as they were last read: their JSON, by revision. */
const lastRead = new LRUCache<string, Map<string, string | undefined>>({
  maxSize: MOST_VEHICLES_HELD,
  sizeCalculation: ({ size }) => size + 1,
});

export async function boardJson(manager: EntityManager, siteId: string) {
  const held = lastRead.get(siteId);
  const rows = await queryPrepared<{ revision: string; json: string | null }>(manager, BOARD, [
    siteId,
    [...(held?.keys() ?? [])].join(),
  ]);
  const board = new Map(rows.map(({ revision, json }) => [revision, json ?? held?.get(revision)]));
  lastRead.set(siteId, board);
  return `[${[...board.values()].join()}]`;
}

const BY_ID = `SELECT ${rowJson(VehicleEntity, 'vehicles')} AS vehicle FROM vehicles WHERE id = ANY($1)`;

export const findVehicles = async (manager: EntityManager, ids: string[]) =>
  (await queryPrepared<{ vehicle: Vehicle }>(manager, BY_ID, [ids])).map(({ vehicle }) => vehicle);
