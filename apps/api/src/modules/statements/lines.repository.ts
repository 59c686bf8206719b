import {
  indexBy,
  type LineGroup,
  type Site,
  type StatementLine,
  type StatementSummary,
} from '@keystand/shared';
import type { EntityManager } from 'typeorm';

export type BillingSite = Pick<Site, 'id' | 'orgId' | 'timezone'>;
export type TenantLine = StatementLine & { tenantId: string };

/** Tenants' lines at site $1, whose time zone is $2. */
const linesWhere = (condition: string) => `
  SELECT line.id, line."tenantId", line.kind, line."vehicleId", line.at, line."feeMinor", line."taxMinor",
    line."feeMinor" + line."taxMinor" AS "totalMinor", line."passMonth", line."passDays",
    to_char(line.at AT TIME ZONE $2, 'YYYY-MM-DD HH24:MI') AS "localTime",
    coalesce(pass."taxRatePct", (stay.tariff ->> 'taxRatePct')::numeric) AS "ratePct",
    coalesce(stay."visitorName", stay."employeeName", pass.plate, holder.name) AS name,
    stay.token, stay.plate, stay."billedMinutes" AS minutes, stay.validation ->> 'by' AS "validatedBy"
  FROM bill_lines line
  LEFT JOIN vehicles stay ON stay.id = line."vehicleId"
  LEFT JOIN passes pass ON pass.id = line."passId"
  LEFT JOIN employees holder ON holder.id = pass."employeeId"
  WHERE line."siteId" = $1 AND line."tenantId" IS NOT NULL AND ${condition}
  ORDER BY line.at, line."feeMinor" DESC, line.id`;

export const findIssuedLines = (manager: EntityManager, site: BillingSite, statementId: string) =>
  manager.query<TenantLine[]>(linesWhere('line."statementId" = $3'), [site.id, site.timezone, statementId]);

const UNISSUED = linesWhere('line."statementId" IS NULL AND line."tenantId" = ANY($3)');

export const findUnissuedLines = (manager: EntityManager, site: BillingSite, tenantId: string) =>
  manager.query<TenantLine[]>(UNISSUED, [site.id, site.timezone, [tenantId]]);

const UNISSUED_SUMS = `
  SELECT "tenantId", to_char(at AT TIME ZONE $2, 'YYYY-MM') AS "localTime", count(*) AS "lineCount",
    sum("feeMinor") AS "feeMinor", sum("taxMinor") AS "taxMinor"
  FROM bill_lines WHERE "statementId" IS NULL AND "siteId" = $1 AND "tenantId" IS NOT NULL GROUP BY 1, 2`;

type MonthSum = Pick<TenantLine, 'tenantId' | 'localTime' | 'feeMinor' | 'taxMinor'> &
  Pick<StatementSummary, 'lineCount'>;

/** The lines that are on no statement, summed by tenant and by the month that they are dated in. */
export const sumUnissuedLines = (manager: EntityManager, site: BillingSite) =>
  manager.query<MonthSum[]>(UNISSUED_SUMS, [site.id, site.timezone]);

const UNISSUED_GROUPS = `
  SELECT "tenantId", left("localTime", 7) AS "localTime", kind, "validatedBy", "ratePct", count(*) AS "lineCount",
    sum("feeMinor") AS "feeMinor", sum("taxMinor") AS "taxMinor", json_agg(id) AS ids
  FROM (${UNISSUED}) line GROUP BY 1, 2, 3, 4, 5 ORDER BY "ratePct"`;

/** The same for some tenants, with lines summed only where an invoice would sum them. */
export const groupUnissuedLines = (manager: EntityManager, site: BillingSite, tenantIds: string[]) =>
  manager.query<(MonthSum & LineGroup & { ids: string[] })[]>(UNISSUED_GROUPS, [
    site.id,
    site.timezone,
    tenantIds,
  ]);

/** Gives a function from a tenant to the numbers of its invoices that charged the stays of these lines. */
export async function findInvoicesOf(manager: EntityManager, lineIds: string[]) {
  const invoices = await manager.query<{ tenantId: string; number: string }[]>(
    `SELECT DISTINCT "tenantId", number FROM bill_lines JOIN tax_documents ON "subjectId" = "statementId"
     WHERE "vehicleId" IN (SELECT "vehicleId" FROM bill_lines WHERE id = ANY($1)) ORDER BY number`,
    [lineIds],
  );
  const invoicesOf = indexBy(invoices, ({ tenantId }) => [tenantId]);
  return (tenantId: string) => invoicesOf(tenantId).map(({ number }) => number);
}

export const putOnStatement = (manager: EntityManager, statementId: string, lineIds: string[]) =>
  manager.query('UPDATE bill_lines SET "statementId" = $1 WHERE id = ANY($2)', [statementId, lineIds]);
