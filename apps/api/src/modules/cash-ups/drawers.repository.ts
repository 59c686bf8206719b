import type { CashUp, CashUpInput, OpenDrawer } from '@keystand/shared';
import type { EntityManager } from 'typeorm';

// A drawer is one user's paid payments and skips at one site that name no cash-up yet. Each skip has exactly
// one flag, which stands for it here.
//
// The totals are those of the very rows that this statement marks. A payment that commits while it runs is
// neither marked nor added, and so waits for the next cash-up.
const CLOSE = `
  WITH previous AS (
    SELECT max("closedAt") AS at FROM cash_ups WHERE "siteId" = $2 AND "userId" = $3
  ), paid AS (
    UPDATE payments SET "cashUpId" = $1
    WHERE "siteId" = $2 AND "takenBy" = $3 AND status = 'paid' AND "cashUpId" IS NULL AND "recordedAt" <= $5
    RETURNING method, "amountMinor", "paidAt"
  ), skipped AS (
    UPDATE flags SET "cashUpId" = $1
    WHERE "siteId" = $2 AND "byUserId" = $3 AND kind = 'skip' AND "cashUpId" IS NULL AND at <= $5
    RETURNING "amountMinor"
  ), cash AS (
    SELECT * FROM paid WHERE method = 'cash' AND "amountMinor" > 0
  ), closed AS (
    INSERT INTO cash_ups (
      id, "siteId", "userId", "closedBy", "closedAt", "floatMinor", "countedMinor", note, "previousClosedAt",
      "cashMinor", "cashCount", "lateMinor", "lateCount", "qrMinor", "qrCount", "waivedMinor", "skipCount")
    SELECT $1, $2, $3, $4, $5, $6, $7, $8, previous.at, taken.*, late.*, qr.*, waived.*
    FROM previous,
      (SELECT coalesce(sum("amountMinor"), 0), count(*) FROM cash) taken,
      LATERAL (SELECT coalesce(sum("amountMinor"), 0), count(*) FROM cash WHERE "paidAt" < previous.at) late,
      (SELECT coalesce(sum("amountMinor"), 0), count(*) FROM paid WHERE method = 'qr') qr,
      (SELECT coalesce(sum("amountMinor"), 0), count(*) FROM skipped) waived
    RETURNING *
  )
  INSERT INTO flags ("siteId", kind, "cashUpId", "byUserId", "amountMinor", "expectedMinor", at)
  SELECT "siteId", 'drawer_difference', id, "userId", "countedMinor", "floatMinor" + "cashMinor", "closedAt"
  FROM closed WHERE "countedMinor" <> "floatMinor" + "cashMinor"`;

type Count = CashUpInput & Pick<CashUp, 'userId' | 'closedBy' | 'closedAt'>;

/** Puts all that a drawer held at `closedAt` into a new cash-up, and flags a count that differs. */
export async function storeCashUp(manager: EntityManager, count: Count) {
  const { id, siteId, userId, closedBy, closedAt, floatMinor, countedMinor, note } = count;
  await manager.query(CLOSE, [id, siteId, userId, closedBy, closedAt, floatMinor, countedMinor, note]);
}

const OPEN_DRAWERS = `
  SELECT "userId", users.name AS "userName", min(since) AS since,
    CASE WHEN "userId" <> $2 THEN coalesce(sum(cash), 0) END AS "cashMinor"
  FROM (
    SELECT "takenBy", min("paidAt"), sum("amountMinor") FILTER (WHERE method = 'cash')
    FROM payments WHERE "siteId" = $1 AND status = 'paid' AND "cashUpId" IS NULL GROUP BY 1
    UNION ALL
    SELECT "byUserId", min(at), 0
    FROM flags WHERE "siteId" = $1 AND kind = 'skip' AND "cashUpId" IS NULL GROUP BY 1
  ) held ("userId", since, cash)
  JOIN users ON users.id = "userId"
  GROUP BY "userId", users.name ORDER BY since, "userId"`;

export const findOpenDrawers = (manager: EntityManager, siteId: string, askerId: string) =>
  manager.query<OpenDrawer[]>(OPEN_DRAWERS, [siteId, askerId]);
