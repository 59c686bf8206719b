import type { ActivityEntry, ActivityFilter } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { ActivityEntity, type ActivityRow } from '../../database/entities/activity.entity';
import { insertFromJson } from '../../database/sql';
import type { Requester } from '../../shared/access';

export const insertEntries = (manager: EntityManager, entries: Omit<ActivityRow, 'id'>[]) =>
  manager.query(insertFromJson(ActivityEntity, {}, '$1'), [JSON.stringify(entries)]);

const COUNTS_OF_ALL_BATCHES = `
  SELECT jsonb_object_agg(key, total) FROM (
    SELECT key, sum(value::bigint) AS total FROM activity part, jsonb_each(part.after)
    WHERE part.id = entry.id OR part."partOf" = entry.id GROUP BY key
  ) counts`;

const PAGE = `
  SELECT entry.id::text, at, "byUserId", author.name AS "byName", subject, verb, "recordId", before,
    CASE WHEN EXISTS (SELECT FROM activity WHERE "partOf" = entry.id) THEN (${COUNTS_OF_ALL_BATCHES}) ELSE after END AS after
  FROM activity entry JOIN users author ON author.id = "byUserId"
  WHERE entry."orgId" = $1 AND "partOf" IS NULL AND ($2::bigint IS NULL OR entry.id < $2)
    AND ($3::text IS NULL OR subject = $3) AND ($4::uuid IS NULL OR "byUserId" = $4)
    AND ($5::date IS NULL OR (at AT TIME ZONE $7)::date >= $5) AND ($6::date IS NULL OR (at AT TIME ZONE $7)::date <= $6)
  ORDER BY entry.id DESC LIMIT $8`;

export const findEntries = (
  manager: EntityManager,
  orgId: string,
  { cursor, subject, byUserId, from, to, timezone }: ActivityFilter,
  limit: number,
) =>
  manager.query<Omit<ActivityEntry, 'names'>[]>(PAGE, [
    orgId,
    cursor,
    subject,
    byUserId,
    from,
    to,
    timezone,
    limit,
  ]);

export async function findSubjects(manager: EntityManager, orgId: string) {
  const rows = await manager.query<{ subject: string }[]>(
    'SELECT DISTINCT subject FROM activity WHERE "orgId" = $1 ORDER BY subject',
    [orgId],
  );
  return rows.map(({ subject }) => subject);
}

/** The names of an organisation's records of any kind, archived ones too. */
export function findNames(manager: EntityManager, { orgId, orgSiteIds }: Requester, ids: string[]) {
  const lookups = manager.dataSource.entityMetadatas.flatMap((entity) => {
    const has = (column: string) => entity.hasColumnWithPropertyPath(column);
    if (!has('id') || !has('name')) return [];
    const owner = ['orgId', 'siteId'].find(has) ?? 'id';
    return `SELECT id, name FROM ${entity.tableName} WHERE id = ANY($1) AND "${owner}" = ANY($2)`;
  });
  return manager.query<{ id: string; name: string }[]>(lookups.join(' UNION ALL '), [
    ids,
    [orgId, ...orgSiteIds],
  ]);
}

/** The table's trigger lets an entry go only where it is older than this setting. */
export const purgeActivity = (outside: EntityManager, cutOff: string) =>
  outside.transaction(async (manager) => {
    await manager.query(`SELECT set_config('keystand.purge_before', $1, true)`, [cutOff]);
    await manager.query('DELETE FROM activity WHERE at < $1', [cutOff]);
  });
