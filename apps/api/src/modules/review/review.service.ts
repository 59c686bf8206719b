import { type FlagKind, flagKinds, Refusal, type ReviewFilter, type ReviewItem } from '@keystand/shared';
import { In, IsNull } from 'typeorm';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { readCursor, toPage } from '../../shared/paging';
import { FlagEntity } from './review.entity';

const PAGE_SIZE = 30;

/** Names are joined, never copied, so deleting an account erases them here too. */
const asReviewItems = (flags: string) => `
  SELECT flag.*, site.name AS "siteName", site.timezone,
    author.name AS "byName", closer.name AS "closedByName", approver.name AS "approverName",
    (SELECT "providerRef" FROM payments
     WHERE flag.kind = 'manual_qr' AND "vehicleId" = flag."vehicleId" AND method = 'qr' AND "paidAt" <= flag.at
     ORDER BY "paidAt" DESC LIMIT 1),
    (SELECT to_json(shown) FROM (SELECT token, plate, skip, "employeeId", "employeeCode", "employeeName") shown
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

export async function listFlags({ db }: Context, user: Requester, { status, kind, cursor }: ReviewFilter) {
  const { condition, moment } = lists[status];
  const { cursorAt, cursorId } = readCursor(cursor);
  const newestPage = `ORDER BY "${moment}" DESC, id DESC LIMIT ${PAGE_SIZE + 1}`;
  // A page from each site's index, merged, costs the same however many flags there are.
  const flags = `
    SELECT page.* FROM unnest($1::uuid[]) site, LATERAL (
      SELECT * FROM flags
      WHERE "siteId" = site AND ${condition} AND ($2::text IS NULL OR kind = $2) AND ("${moment}", id) < ($3, $4)
      ${newestPage}
    ) page ${newestPage}`;
  const values = [user.orgSiteIds, kind, cursorAt, cursorId];
  const rows = await db.query<ReviewItem[]>(`${asReviewItems(flags)} ${newestPage}`, values);
  return toPage(rows, PAGE_SIZE, (row) => row[moment]);
}

export async function countOpenFlags({ db }: Context, user: Requester) {
  const kinds = await db
    .createQueryBuilder(FlagEntity, 'flag')
    .select('kind')
    .addSelect('count(*)', 'open')
    .where({ siteId: In(user.orgSiteIds), closedAt: IsNull() })
    .groupBy('kind')
    .getRawMany<{ kind: FlagKind; open: number }>();
  kinds.sort((a, b) => flagKinds.indexOf(a.kind) - flagKinds.indexOf(b.kind));
  return { open: kinds.reduce((sum, { open }) => sum + open, 0), kinds };
}

export async function closeFlag({ db, clock }: Context, user: Requester, id: string, closingNote: string) {
  await db.manager.update(
    FlagEntity,
    { id, siteId: In(user.orgSiteIds), closedAt: IsNull() },
    { closedAt: clock.now(), closedBy: user.id, closingNote },
  );
  const [item] = await db.query<ReviewItem[]>(
    asReviewItems('SELECT * FROM flags WHERE id = $1 AND "siteId" = ANY($2)'),
    [id, user.orgSiteIds],
  );
  if (!item) throw new Refusal('not_found');
  return item;
}
