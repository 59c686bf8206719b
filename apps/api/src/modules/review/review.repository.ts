import type { FlagKind, ReviewFilter, ReviewItem } from '@keystand/shared';
import { type EntityManager, In, IsNull } from 'typeorm';
import { FlagEntity } from '../../database/entities/flags.entity';
import { readCursor } from '../../shared/paging';

/** Names are joined, never copied, so deleting an account erases them here too. */
const asReviewItems = (flags: string) => `
  SELECT flag.*, site.name AS "siteName", site.timezone,
    author.name AS "byName", closer.name AS "closedByName", approver.name AS "approverName",
    coalesce(
      (SELECT "providerRef" FROM payments WHERE id = flag."paymentId"),
      (SELECT "providerRef" FROM payment_codes WHERE id = flag."paymentId")) AS "providerRef",
    (SELECT to_json(shown) FROM (
       SELECT token, plate, skip, "employeeId", "employeeCode", "employeeName", state, "chargedMinor", "paidMinor") shown
     WHERE vehicles.id IS NOT NULL) AS vehicle
  FROM (${flags}) flag
  JOIN sites site ON site.id = flag."siteId"
  LEFT JOIN vehicles ON vehicles.id = flag."vehicleId"
  LEFT JOIN users author ON author.id = flag."byUserId"
  LEFT JOIN users closer ON closer.id = flag."closedBy"
  LEFT JOIN users approver ON approver.id = (skip ->> 'approvedBy')::uuid`;

const lists = {
  open: { condition: '"closedAt" IS NULL', moment: 'at' },
  closed: { condition: '"closedAt" IS NOT NULL', moment: 'closedAt' },
} as const;

export function findReviewItems(
  manager: EntityManager,
  siteIds: string[],
  { status, kind, cursor }: ReviewFilter,
  limit: number,
) {
  const { condition, moment } = lists[status];
  const { cursorAt, cursorId } = readCursor(cursor);
  const newestPage = `ORDER BY "${moment}" DESC, id DESC LIMIT $5`;
  // A page from each site's index, merged, costs the same however many flags there are.
  const flags = `
    SELECT page.* FROM unnest($1::uuid[]) site, LATERAL (
      SELECT * FROM flags
      WHERE "siteId" = site AND ${condition} AND ($2::text IS NULL OR kind = $2) AND ("${moment}", id) < ($3, $4)
      ${newestPage}
    ) page ${newestPage}`;
  const values = [siteIds, kind, cursorAt, cursorId, limit];
  return manager.query<ReviewItem[]>(`${asReviewItems(flags)} ${newestPage}`, values);
}

export async function findReviewItem(manager: EntityManager, siteIds: string[], id: string) {
  const flag = 'SELECT * FROM flags WHERE id = $1 AND "siteId" = ANY($2)';
  return (await manager.query<ReviewItem[]>(asReviewItems(flag), [id, siteIds]))[0];
}

export const countOpenFlagsByKind = (manager: EntityManager, siteIds: string[]) =>
  manager
    .createQueryBuilder(FlagEntity, 'flag')
    .select('kind')
    .addSelect('count(*)', 'open')
    .where({ siteId: In(siteIds), closedAt: IsNull() })
    .groupBy('kind')
    .getRawMany<{ kind: FlagKind; open: number }>();
