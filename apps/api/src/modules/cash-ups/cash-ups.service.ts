import { type CashUp, type CashUpEntry, Refusal } from '@keystand/shared';
import { selectList } from '../../database/sql';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { readCursor, toPage } from '../../shared/paging';
import { CashUpEntity } from './cash-ups.entity';

const PAGE_SIZE = 30;

const cashUps = ({ db }: Context) =>
  db
    .createQueryBuilder(CashUpEntity, 'cash_up')
    .select(selectList(CashUpEntity, 'cash_up'))
    .addSelect('"floatMinor" + "cashMinor"', 'expectedMinor')
    .addSelect('"countedMinor" - "floatMinor" - "cashMinor"', 'differenceMinor')
    .addSelect('site.name', 'siteName')
    .addSelect('site.timezone', 'timezone')
    .addSelect('holder.name', 'userName')
    .addSelect('counter.name', 'closedByName')
    .innerJoin('sites', 'site', 'site.id = cash_up.siteId')
    .innerJoin('users', 'holder', 'holder.id = cash_up.userId')
    .innerJoin('users', 'counter', 'counter.id = cash_up.closedBy');

/** A drawer, and every cash-up of it, is for its holder and the managers alone. */
export function requireDrawer(user: Requester, { siteId, userId }: Pick<CashUp, 'siteId' | 'userId'>) {
  requireSite(user, siteId);
  if (user.role !== 'manager' && user.id !== userId) throw new Refusal('forbidden');
}

export async function readCashUp(context: Context, user: Requester, id: string) {
  const cashUp = await cashUps(context).where({ id }).getRawOne<CashUp>();
  if (!cashUp) throw new Refusal('not_found');
  requireDrawer(user, cashUp);
  return cashUp;
}

export async function listCashUps(context: Context, user: Requester, siteId: string, cursor?: string) {
  requireSite(user, siteId);
  const rows = await cashUps(context)
    .where(user.role === 'manager' ? { siteId } : { siteId, userId: user.id })
    .andWhere('("closedAt", cash_up.id) < (:cursorAt, :cursorId)', readCursor(cursor))
    .orderBy({ 'cash_up.closedAt': 'DESC', 'cash_up.id': 'DESC' })
    .limit(PAGE_SIZE + 1)
    .getRawMany<CashUp>();
  return toPage(rows, PAGE_SIZE, ({ closedAt }) => closedAt);
}

const ENTRIES = `
  SELECT entry.*, token, plate, coalesce(kind = 'cash' AND at < $2, false) AS late
  FROM (
    SELECT id, "vehicleId", CASE "amountMinor" WHEN 0 THEN 'free' ELSE method END AS kind, "amountMinor", "paidAt" AS at
    FROM payments WHERE "cashUpId" = $1 AND ("paidAt", id) < ($3, $4)
    UNION ALL
    SELECT id, "vehicleId", 'skipped', "amountMinor", at
    FROM flags WHERE "cashUpId" = $1 AND kind = 'skip' AND (at, id) < ($3, $4)
    ORDER BY at DESC, id DESC LIMIT ${PAGE_SIZE + 1}
  ) entry
  JOIN vehicles ON vehicles.id = entry."vehicleId"
  ORDER BY at DESC, entry.id DESC`;

export async function listEntries({ db }: Context, { id, previousClosedAt }: CashUp, cursor?: string) {
  const { cursorAt, cursorId } = readCursor(cursor);
  const rows = await db.query<CashUpEntry[]>(ENTRIES, [id, previousClosedAt, cursorAt, cursorId]);
  return toPage(rows, PAGE_SIZE, ({ at }) => at);
}
