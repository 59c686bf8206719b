import type { CashUp, CashUpEntry } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { CashUpEntity } from '../../database/entities/cash-ups.entity';
import { selectList } from '../../database/sql';
import { readCursor } from '../../shared/paging';

const cashUps = (manager: EntityManager) =>
  manager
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

export const findCashUp = (manager: EntityManager, id: string) =>
  cashUps(manager).where({ id }).getRawOne<CashUp>();

export const findCashUps = (
  manager: EntityManager,
  whose: { siteId: string; userId?: string },
  cursor: string | undefined,
  limit: number,
) =>
  cashUps(manager)
    .where(whose)
    .andWhere('("closedAt", cash_up.id) < (:cursorAt, :cursorId)', readCursor(cursor))
    .orderBy({ 'cash_up.closedAt': 'DESC', 'cash_up.id': 'DESC' })
    .limit(limit)
    .getRawMany<CashUp>();

const ENTRIES = `
  SELECT entry.*, token, plate, coalesce(kind = 'cash' AND at < $2, false) AS late
  FROM (
    SELECT id, "vehicleId", CASE "amountMinor" WHEN 0 THEN 'free' ELSE method END AS kind, "amountMinor", "paidAt" AS at
    FROM payments WHERE "cashUpId" = $1 AND ("paidAt", id) < ($3, $4)
    UNION ALL
    SELECT id, "vehicleId", 'skipped', "amountMinor", at
    FROM flags WHERE "cashUpId" = $1 AND kind = 'skip' AND (at, id) < ($3, $4)
    ORDER BY at DESC, id DESC LIMIT $5
  ) entry
  JOIN vehicles ON vehicles.id = entry."vehicleId"
  ORDER BY at DESC, entry.id DESC`;

export function findEntries(
  manager: EntityManager,
  { id, previousClosedAt }: CashUp,
  cursor: string | undefined,
  limit: number,
) {
  const { cursorAt, cursorId } = readCursor(cursor);
  return manager.query<CashUpEntry[]>(ENTRIES, [id, previousClosedAt, cursorAt, cursorId, limit]);
}
