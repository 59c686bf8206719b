import type { AwaitedPayments, FlagKind, ReviewFilter, ReviewItem } from '@keystand/shared';
import { type EntityManager, In, IsNull } from 'typeorm';
import { FlagEntity } from '../../database/entities/flags.entity';
import type { Requester } from '../../shared/access';
import { readCursor } from '../../shared/paging';

/** Whose doing a flag is about. Recording a guest's complaint, or a stray key, is not causing it. */
const PARTIES = `array_remove(ARRAY[
  CASE WHEN flag.kind NOT IN ('complaint', 'key_missing', 'key_extra', 'key_overdue') THEN flag."byUserId" END, cashier.id,
  CASE WHEN flag.kind = 'skip' THEN approver.id END,
  (SELECT "closedBy" FROM cash_ups WHERE id = flag."cashUpId")], NULL)`;

/** Names are joined, never copied, so deleting an account erases them here too. */
const asReviewItems = (flags: string, reader: string) => `
  SELECT flag.*, site.name AS "siteName", site.timezone,
    author.name AS "byName", closer.name AS "closedByName", approver.name AS "approverName", cashier.name AS "cashierName",
    (CASE WHEN flag."closedAt" IS NULL THEN ${reader} ELSE flag."closedBy" END = ANY(parties)) IS TRUE AS own,
    flag."closedAt" IS NULL AND ${reader} = ANY(parties) AND EXISTS (
      SELECT FROM users WHERE "orgId" = site."orgId" AND role = 'manager' AND "deletedAt" IS NULL AND id <> ALL(parties)
    ) AS "forAnotherManager",
    coalesce(
      (SELECT "providerRef" FROM payments WHERE id = flag."paymentId"),
      (SELECT "providerRef" FROM payment_codes WHERE id = flag."paymentId")) AS "providerRef",
    (SELECT to_json(shown) FROM (
       SELECT token, plate, "photoUrls", skip, "employeeId", "employeeCode", "employeeName", state,
         "chargedMinor", "paidMinor") shown
     WHERE vehicles.id IS NOT NULL) AS vehicle,
    (SELECT coalesce(json_agg(json_build_object('id', car.id, 'token', car.token, 'plate', car.plate) ORDER BY car.token), '[]')
     FROM vehicles car
     WHERE car.id = ANY(ARRAY(SELECT jsonb_array_elements_text(flag.detail -> 'vehicleIds')::uuid))) AS vehicles
  FROM (${flags}) flag
  JOIN sites site ON site.id = flag."siteId"
  LEFT JOIN vehicles ON vehicles.id = flag."vehicleId"
  LEFT JOIN users author ON author.id = flag."byUserId"
  LEFT JOIN users closer ON closer.id = flag."closedBy"
  LEFT JOIN users approver ON approver.id = (skip ->> 'approvedBy')::uuid
  LEFT JOIN users cashier ON cashier.id = (flag.detail ->> 'cashierId')::uuid
  CROSS JOIN LATERAL (SELECT ${PARTIES} AS parties) involved`;

const lists = {
  open: { condition: '"closedAt" IS NULL', moment: 'at' },
  closed: { condition: '"closedAt" IS NOT NULL', moment: 'closedAt' },
} as const;

export function findReviewItems(
  manager: EntityManager,
  reader: Requester,
  { status, kind, except, cursor }: ReviewFilter,
  limit: number,
) {
  const { condition, moment } = lists[status];
  const { cursorAt, cursorId } = readCursor(cursor);
  const newestPage = `ORDER BY "${moment}" DESC, id DESC LIMIT $5`;
  // A page from each site's index, merged, costs the same however many flags there are.
  const flags = `
    SELECT page.* FROM unnest($1::uuid[]) site, LATERAL (
      SELECT * FROM flags
      WHERE "siteId" = site AND ${condition} AND ($2::text IS NULL OR kind = $2) AND kind IS DISTINCT FROM $7
        AND ("${moment}", id) < ($3, $4)
      ${newestPage}
    ) page ${newestPage}`;
  const values = [reader.orgSiteIds, kind, cursorAt, cursorId, limit, reader.id, except];
  return manager.query<ReviewItem[]>(`${asReviewItems(flags, '$6::uuid')} ${newestPage}`, values);
}

export function findReviewItemsById(manager: EntityManager, reader: Requester, ids: string[]) {
  const flags = 'SELECT * FROM flags WHERE id = ANY($1) AND "siteId" = ANY($2)';
  return manager.query<ReviewItem[]>(asReviewItems(flags, '$3::uuid'), [ids, reader.orgSiteIds, reader.id]);
}

export const countOpenFlagsByKind = (manager: EntityManager, siteIds: string[]) =>
  manager
    .createQueryBuilder(FlagEntity, 'flag')
    .select('kind')
    .addSelect('count(*)', 'open')
    .where({ siteId: In(siteIds), closedAt: IsNull() })
    .groupBy('kind')
    .getRawMany<{ kind: FlagKind; open: number }>();

const AWAITED = `
  SELECT "siteId", name AS "siteName", timezone, count(*) AS payments, coalesce(sum("amountMinor"), 0) AS "amountMinor", min(at) AS since
  FROM flags JOIN sites ON sites.id = "siteId"
  WHERE "siteId" = ANY($1) AND "closedAt" IS NULL AND kind = 'manual_qr'
  GROUP BY "siteId", name, timezone ORDER BY name`;

export const findAwaitedPayments = (manager: EntityManager, siteIds: string[]) =>
  manager.query<AwaitedPayments[]>(AWAITED, [siteIds]);
