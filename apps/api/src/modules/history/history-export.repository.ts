import type { LineSum, MovementSum, Vehicle } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import type { SiteRow } from '../../database/entities/sites.entity';
import { onDays } from '../../database/on-days';
import { CASHIER_NAME } from './cashiers.repository';
import type { PagedFilter } from './history-period';
import { findHistoryPage } from './history.repository';

const fields = [
  'id',
  'token',
  'plate',
  'make',
  'colour',
  'customerType',
  'visitorName',
  'employeeName',
  'employeeCompany',
  'handedOverAt',
  'billedMinutes',
  'settlement',
  'state',
  'chargedMinor',
  'paidMinor',
  'paidBy',
  'skip',
  'validation',
  'pass',
] as const;

/** The row's day by the site's clocks. */
type Dated = { day: string };

export interface ExportedStay extends Pick<Vehicle, (typeof fields)[number]> {
  receiptNumber: string | null;
  cashier: string | null;
  claimed: string;
  handedOver: string;
  lines: (LineSum & Dated)[];
  movements: (MovementSum & Dated)[];
}

const rowsOf = (table: string, columns: string, moment: string) => `(
  SELECT coalesce(json_agg(entry), '[]') FROM (
    SELECT ${columns}, CAST(${moment} AT TIME ZONE :zone AS date) AS day FROM ${table} WHERE "vehicleId" = vehicle.id
  ) entry)`;

const LEDGER = `${rowsOf('bill_lines', 'kind, payer, "feeMinor", "taxMinor"', 'at')} AS lines,
  ${rowsOf('payments', 'kind, method, "amountMinor", "tipMinor", replaces, "approvedBy"', '"paidAt"')} AS movements`;

const RECEIPT_NUMBER = `(
  SELECT number FROM tax_documents WHERE "subjectId" = vehicle.id AND kind = 'receipt' ORDER BY position DESC LIMIT 1
) AS "receiptNumber"`;

/** A moment by the site's clocks, as `2027-03-28 02:20`, which every spreadsheet reads as a date. */
const local = (moment: string) =>
  `to_char("${moment}At" AT TIME ZONE :zone, 'YYYY-MM-DD HH24:MI') AS "${moment}"`;

const BATCH = {
  size: 500,
  columns: [
    ...fields.map((name) => `"${name}"`),
    local('claimed'),
    local('handedOver'),
    LEDGER,
    RECEIPT_NUMBER,
    `${CASHIER_NAME} AS cashier`,
  ].join(', '),
};

export async function* exportBatches(manager: EntityManager, site: SiteRow, filter: PagedFilter) {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await findHistoryPage<ExportedStay>(
      manager,
      site,
      { ...filter, cursor },
      BATCH,
    );
    yield items;
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

export type UsedExtras = Record<'cards' | 'tips' | 'rounding' | 'tenants', boolean>;

const hasRow = (table: string, condition: string) =>
  `EXISTS (SELECT FROM ${table} WHERE "siteId" = $1 AND ${condition})`;

const USED_EXTRAS = `
  SELECT "cardsEnabled" OR ${hasRow('payments', "method = 'card'")} AS cards,
    "tipsEnabled" OR ${hasRow('payments', '"tipMinor" <> 0')} AS tips,
    "cashRoundingMinor" > 0 OR ${hasRow('bill_lines', "kind = 'rounding'")} AS rounding,
    EXISTS (SELECT FROM tenants WHERE $1 = ANY("siteIds") AND ("visitorCover" IS NOT NULL OR "paysForEmployees"))
      OR ${hasRow('bill_lines', "payer = 'tenant'")} AS tenants
  FROM sites WHERE id = $1`;

/** What a site has switched on, or has ever had money from. */
export async function findUsedExtras(manager: EntityManager, siteId: string) {
  const [used] = await manager.query<[UsedExtras]>(USED_EXTRAS, [siteId]);
  return used;
}

const CHANGED_LATER = `
  SELECT "vehicleId" FROM (${onDays('payments', 'paidAt', ['"vehicleId"'], "kind = 'refund'")}) refund
  UNION SELECT "vehicleId" FROM (${onDays('bill_lines', 'at', ['"vehicleId"'], "kind <> 'parking'")}) line`;

/** The stays that had a refund, or a line that can follow the handover, on these days. */
export async function findChangedLater(
  manager: EntityManager,
  site: SiteRow,
  from: string,
  to = '2100-01-01',
) {
  const rows = await manager.query<{ vehicleId: string | null }[]>(CHANGED_LATER, [[site.id], from, to]);
  return rows.flatMap(({ vehicleId }) => vehicleId ?? []);
}
