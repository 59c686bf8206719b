import type { LineSum, MovementSum, Report, ReportFilter, Vehicle } from '@keystand/shared';
import type { DataSource } from 'typeorm';
import { longRead } from '../../database/long-read';
import { onDays } from '../../database/on-days';

// Every query takes the same values: $1 the sites, $2 the first day and $3 the last.

const asList = (query: string) => `(SELECT coalesce(json_agg(item), '[]') FROM (${query}) item)`;

/** A ledger table's amounts for each site and day, summed over the rows that are alike in these columns. */
const dailySums = (table: string, moment: string, alike: string[], amounts: string[]) => `
  SELECT "siteId", local::date AS day, ${alike.join()}, ${amounts.map((name) => `sum(${name}) AS ${name}`).join()}
  FROM (${onDays(table, moment, [...alike, ...amounts])}) entry
  GROUP BY 1, 2, ${alike.join()}`;

const MOVEMENTS = dailySums(
  'payments',
  'paidAt',
  ['kind', 'method', 'replaces', '"approvedBy"'],
  ['"amountMinor"', '"tipMinor"'],
);
const LINES = dailySums('bill_lines', 'at', ['kind', 'payer'], ['"feeMinor"', '"taxMinor"']);

const WAIVERS = `
  WITH waiver AS MATERIALIZED (
    ${onDays('bill_lines', 'at', ['reason', '"approvedBy"', '-"feeMinor" - "taxMinor" AS waived'], "kind = 'waiver'")})
  SELECT
    ${asList(`
      SELECT reason, count(*) AS skips, sum(waived) AS "waivedMinor"
      FROM waiver GROUP BY reason ORDER BY "waivedMinor" DESC, reason`)} AS "waivedByReason",
    ${asList(`
      SELECT users.id AS "userId", name, count(*) AS skips, sum(waived) AS "waivedMinor"
      FROM waiver JOIN users ON users.id = "approvedBy"
      GROUP BY users.id ORDER BY "waivedMinor" DESC, name`)} AS "waivedByApprover"`;

const TENANTS = `
  SELECT "tenantId", name, sum(billed) AS "billedMinor", count(*) AS "lineCount"
  FROM (${onDays('bill_lines', 'at', ['"tenantId"', '"feeMinor" + "taxMinor" AS billed'], '"tenantId" IS NOT NULL')}) line
  JOIN tenants ON tenants.id = "tenantId" GROUP BY 1, 2 ORDER BY 3 DESC, 2`;

// Open and finished stays have an index each.
const ARRIVALS = `
  SELECT date_part('hour', local) AS hour, count(*) AS arrivals
  FROM (
    ${onDays('vehicles', 'claimedAt', [], '"handedOverAt" IS NOT NULL')}
    UNION ALL
    ${onDays('vehicles', 'claimedAt', [], '"handedOverAt" IS NULL')}
  ) arrival
  GROUP BY 1`;

const stayColumns = [
  '"chargedMinor"',
  '"paidMinor"',
  '"employeeCompany"',
  `CASE WHEN "employeeCompany" IS NOT NULL
    THEN "chargedMinor" + coalesce((validation ->> 'billedMinor')::bigint, 0) END AS "companyCharged"`,
  `coalesce((skip ->> 'waivedMinor')::bigint, 0) AS waived`,
  // A guest who came back before the car was parked made no fetch.
  `CASE WHEN "parkedAt" IS NOT NULL THEN date_part('epoch', "atDeskAt" - "releaseRequestedAt") END AS wait`,
];

const HANDOVERS = `
  WITH stay AS MATERIALIZED (${onDays('vehicles', 'handedOverAt', stayColumns)})
  SELECT
    ${asList(`
      SELECT "siteId", local::date AS day, count(*) AS stays, sum("chargedMinor") AS "chargedMinor",
        sum("paidMinor") AS "paidMinor"
      FROM stay GROUP BY 1, 2, "chargedMinor" > "paidMinor"`)} AS balances,
    ${asList(`
      -- A company typed in two cases is one company, under its commonest spelling.
      SELECT (array_agg(spelling ORDER BY stays DESC, spelling))[1] AS company, sum(stays) AS stays,
        sum(charged) AS "chargedMinor", sum(waived) AS "waivedMinor"
      FROM (
        SELECT "employeeCompany", count(*), sum("companyCharged"), sum(waived)
        FROM stay WHERE "employeeCompany" IS NOT NULL GROUP BY 1
      ) spelt (spelling, stays, charged, waived)
      GROUP BY lower(spelling) ORDER BY stays DESC, company`)} AS companies,
    (SELECT json_build_object('fetches', fetches, 'medianSeconds', round(waits[1]), 'p90Seconds', round(waits[2]))
     FROM (
       SELECT count(wait) AS fetches, percentile_cont(ARRAY[0.5, 0.9]) WITHIN GROUP (ORDER BY wait) AS waits FROM stay
     ) timed) AS "fetchTime"`;

// A finished stay names who fetched it; who parked it is the last driver that it was assigned to, or whom an accepted
// sighting left it with. That condition is the index's own, and taking stays by id reads each of its pages once.
const DRIVER_JOBS = `
  WITH stay AS MATERIALIZED (
    SELECT "driverId" AS fetcher,
      (SELECT "driverId" FROM state_events WHERE "vehicleId" = parked.id AND (kind = 'assign'
         OR kind = 'accept_sighting' AND "driverId" IS NOT NULL AND (detail ? 'bay' OR "to" = 'in_route'))
       ORDER BY id DESC LIMIT 1) AS parker
    FROM (${onDays('vehicles', 'handedOverAt', ['vehicles.id', '"driverId"'], '"parkedAt" IS NOT NULL')} ORDER BY id) parked
  )
  SELECT id AS "userId", name, coalesce(parks, 0) AS parked, coalesce(fetches, 0) AS fetched
  FROM (SELECT parker AS id, count(*) AS parks FROM stay GROUP BY 1) parkers
  FULL JOIN (SELECT fetcher AS id, count(*) AS fetches FROM stay GROUP BY 1) fetchers USING (id)
  JOIN users USING (id)
  ORDER BY coalesce(parks, 0) + coalesce(fetches, 0) DESC, name`;

export type SiteDay = { siteId: string; day: string };

interface Handovers extends Pick<Report, 'companies' | 'fetchTime'> {
  /** Stays that still owe are summed apart from the rest, so that no debt hides a refund due. */
  balances: (SiteDay & Pick<Vehicle, 'chargedMinor' | 'paidMinor'> & { stays: number })[];
}

/** The money is read at one moment, so that a payment made meanwhile is in all of its figures or in none. */
export async function readReportRows(
  db: DataSource,
  siteIds: string[],
  { from, to }: ReportFilter,
  signal: AbortSignal,
) {
  const values = [siteIds, from, to];
  const [money, work] = await Promise.all([
    longRead(db, signal, async (manager) => ({
      movements: await manager.query<(SiteDay & MovementSum)[]>(MOVEMENTS, values),
      lines: await manager.query<(SiteDay & LineSum)[]>(LINES, values),
      tenants: await manager.query<Report['tenants']>(TENANTS, values),
      ...(await manager.query<[Pick<Report, 'waivedByReason' | 'waivedByApprover'>]>(WAIVERS, values))[0],
      ...(await manager.query<[Handovers]>(HANDOVERS, values))[0],
    })),
    longRead(db, signal, async (manager) => ({
      arrivals: await manager.query<{ hour: number; arrivals: number }[]>(ARRIVALS, values),
      drivers: await manager.query<Report['drivers']>(DRIVER_JOBS, values),
    })),
  ]);
  return { ...money, ...work };
}
