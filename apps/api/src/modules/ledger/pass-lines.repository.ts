import type { PassDays, PassPrice } from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { BillLineEntity } from '../../database/entities/bill-lines.entity';
import { insertFromJson } from '../../database/sql';

/**
 * Each pass, with the time that it holds. It stops at the end of the day on which its site or its employee is deleted,
 * or its employee leaves its tenant. That is worked out, so putting a roster's mistake right brings the pass back.
 */
export const DATED_PASSES = `
  SELECT passes.*, timezone, employee.name AS "employeeName", employee.company AS "employeeCompany", "stoppedOn",
    "firstDay"::timestamp AT TIME ZONE timezone AS "startsAt",
    greatest((least("lastDay", "stoppedOn") + 1)::timestamp AT TIME ZONE timezone, "heldUntil") AS "endsAt"
  FROM passes JOIN sites site ON site.id = "siteId" LEFT JOIN employees employee ON employee.id = "employeeId",
    LATERAL (SELECT (
      least(site."archivedAt", employee."archivedAt",
        CASE WHEN employee."tenantId" IS DISTINCT FROM passes."tenantId" THEN "leftTenantAt" END)
      AT TIME ZONE timezone)::date AS "stoppedOn") stopped`;

const UNBILLED_MONTHS = `
  SELECT pass.id AS "passId", "tenantId", "monthlyMinor", "taxRatePct", "taxInclusive",
    coalesce(plate, "employeeName") AS holder, month::date AS "passMonth", held.*, billed.*,
    held."firstDay"::timestamp AT TIME ZONE timezone AS "startsAt",
    to_char($4::timestamptz AT TIME ZONE timezone, 'YYYY-MM') AS "thisMonth"
  FROM (${DATED_PASSES}) pass,
    generate_series(date_trunc('month', "firstDay"::timestamp), greatest(
      least("lastDay", "stoppedOn", $3::date), (SELECT max("passMonth") FROM bill_lines WHERE "passId" = pass.id)
    ), '1 month') month,
    LATERAL (
      SELECT greatest("firstDay", month::date) AS "firstDay",
        least("lastDay", "stoppedOn", (month + '1 month')::date - 1) AS "lastDay") held,
    LATERAL (
      SELECT count(*) AS "lineCount", coalesce(sum("passDays"), 0) AS "billedDays",
        coalesce(sum("feeMinor"), 0) AS "feeMinor", coalesce(sum("taxMinor"), 0) AS "taxMinor"
      FROM bill_lines WHERE "passId" = pass.id AND "passMonth" = month::date) billed
  WHERE "siteId" = $1 AND "tenantId" = coalesce($2, "tenantId")
    AND "billedDays" <> greatest(0, held."lastDay" - held."firstDay" + 1)
  ORDER BY month, pass.id`;

/** The days that a pass holds in one month, beside what its lines for that month add up to. */
export interface UnbilledMonth extends PassPrice, PassDays {
  passId: string;
  tenantId: string;
  holder: string;
  passMonth: string;
  startsAt: string;
  /** The site's present month. */
  thisMonth: string;
  lineCount: number;
  billedDays: number;
  feeMinor: number;
  taxMinor: number;
}

export interface PassBilling {
  siteId: string;
  /** Left out for every tenant. */
  tenantId?: string;
  /** `YYYY-MM`, the last to bill. */
  month: string;
  now: string;
}

/** The months in which a tenant's pass holds for more or fewer days than it has been billed. */
export const findUnbilledMonths = (manager: EntityManager, { siteId, tenantId, month, now }: PassBilling) =>
  manager.query<UnbilledMonth[]>(UNBILLED_MONTHS, [siteId, tenantId, `${month}-01`, now]);

/** A line whose id is taken is left out. */
export const insertNewLines = (manager: EntityManager, lines: object[]) =>
  manager.query(`${insertFromJson(BillLineEntity, {}, '$1')} ON CONFLICT (id) DO NOTHING`, [
    JSON.stringify(lines),
  ]);
