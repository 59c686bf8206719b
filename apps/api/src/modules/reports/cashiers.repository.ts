import { type CashierTally, type CashUp, type ReportFilter, stayTraits } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { CashUpEntity, type CashUpRow } from '../../database/entities/cash-ups.entity';
import { onDays } from '../../database/on-days';
import { selectList } from '../../database/sql';
import { CASHIER, TRAITS } from '../history/cashiers.repository';

const COUNTED = onDays('cash_ups', 'closedAt', ['cash_ups.id', '"userId"']);

const CASH_UPS = `
  SELECT ${selectList(CashUpEntity, 'cash_ups')} FROM cash_ups JOIN (${COUNTED}) counted USING (id) ORDER BY "closedAt" DESC`;

const STAYS = onDays('vehicles', 'handedOverAt', [
  'vehicles.id, "paymentId", "paidMinor", settlement, "continuedAs", "parkedAt", skip, validation',
]);

// Taking stays by id reads each page of the events' index once. Someone may have held a drawer and ended no stay.
const TALLIES = `
  WITH stay AS MATERIALIZED (
    SELECT "siteId", "paidMinor", ${CASHIER} AS "userId", ${stayTraits.map((trait) => `${TRAITS[trait]} AS "${trait}"`).join()}
    FROM (${STAYS} ORDER BY id) vehicle
  )
  SELECT "siteId", "userId", (SELECT name FROM users WHERE id = "userId"), count("paidMinor") AS stays,
    coalesce(sum("paidMinor"), 0) AS "paidMinor", coalesce(sum("paidMinor" ^ 2), 0) AS "paidSquares",
    json_build_object(${stayTraits.map((trait) => `'${trait}', count(*) FILTER (WHERE "${trait}")`).join()}) AS traits
  FROM (
    SELECT * FROM stay FULL JOIN (SELECT DISTINCT "siteId", "userId" FROM (${COUNTED}) counted) drawer USING ("siteId", "userId")
  ) work
  WHERE "userId" IS NOT NULL GROUP BY 1, 2 ORDER BY name`;

export async function readCashierRows(manager: EntityManager, siteIds: string[], { from, to }: ReportFilter) {
  const values = [siteIds, from, to];
  return {
    tallies: await manager.query<(Omit<CashierTally, 'cashUps'> & Pick<CashUp, 'siteId'>)[]>(TALLIES, values),
    cashUps: await manager.query<CashUpRow[]>(CASH_UPS, values),
  };
}
