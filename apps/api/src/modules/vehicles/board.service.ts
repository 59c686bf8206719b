import { canSee, hasAccess, type Vehicle, vehicleFor } from '@keystand/shared';
import { LRUCache } from 'lru-cache';
import type { DataSource } from 'typeorm';
import { queryPrepared } from '../../database/prepared';
import { jsonSelectList } from '../../database/sql';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { JsonText } from '../../shared/json-text';
import { VehicleEntity } from './vehicles.entity';

// Writing JSON is most of a board's cost, so it is left out for the rows that the server holds unchanged. PostgreSQL
// gives a row a new xmin at every write, whoever makes it. The condition is that of the vehicles_board index.
const BOARD = `
  SELECT revision, CASE WHEN revision NOT IN (SELECT unnest(string_to_array($2, ',')))
    THEN (SELECT to_json(vehicle)::text FROM (SELECT ${jsonSelectList(VehicleEntity)}) vehicle) END AS json
  FROM vehicles, LATERAL (SELECT id || ':' || xmin AS revision) stamped
  WHERE "siteId" = $1 AND ("handedOverAt" IS NULL OR ("driverId" IS NOT NULL AND "atDeskAt" IS NULL))
  ORDER BY vehicles."claimedAt"`;

/** About 15 MB. */
const MOST_VEHICLES_HELD = 10_000;

/** Each site's vehicles as they were last read: their JSON, by revision. */
const lastRead = new LRUCache<string, Map<string, string | undefined>>({
  maxSize: MOST_VEHICLES_HELD,
  sizeCalculation: ({ size }) => size + 1,
});

async function boardJson(db: DataSource, siteId: string) {
  const held = lastRead.get(siteId);
  const rows = await queryPrepared<{ revision: string; json: string | null }>(db, BOARD, [
    siteId,
    [...(held?.keys() ?? [])].join(),
  ]);
  const board = new Map(rows.map(({ revision, json }) => [revision, json ?? held?.get(revision)]));
  lastRead.set(siteId, board);
  return `[${[...board.values()].join()}]`;
}

export async function listBoard({ db }: Context, user: Requester, siteId: string) {
  requireSite(user, siteId);
  const json = await boardJson(db, siteId);
  // The desk sees every vehicle whole, so hundreds of objects need not be built only to be written out.
  if (hasAccess(user.role, 'desk')) return new JsonText(json);
  const vehicles: Vehicle[] = JSON.parse(json);
  return vehicles.filter((vehicle) => canSee(user, vehicle)).map((vehicle) => vehicleFor(user, vehicle));
}
