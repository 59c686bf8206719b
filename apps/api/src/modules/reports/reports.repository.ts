import type { Report, ReportFigures } from '@keystand/shared';
import type { DataSource, EntityManager } from 'typeorm';

// Every query takes the same values: $1 the sites, $2 the first day and $3 the last.

/**
 * A table's rows on those days, each site by its own clocks, with `local` as the time that they showed. The
 * first bounds hold for every time zone: they are constants, so the planner can size an index scan by them.
 */
const onDays = (table: string, moment: string, columns: string[], condition = 'true') => `
  SELECT * FROM (
    SELECT ${['"siteId"', ...columns].join(', ')}, "${moment}" AT TIME ZONE sites.timezone AS local
    FROM ${table} JOIN sites ON sites.id = "siteId"
    WHERE "siteId" = ANY($1) AND ${condition}
      AND "${moment}" >= ($2::date - interval '14 hours') AT TIME ZONE 'UTC'
      AND "${moment}" < ($3::date + interval '36 hours') AT TIME ZONE 'UTC'
    OFFSET 0
  ) near WHERE local::date BETWEEN $2 AND $3`;

const asList = (query: string) => `(SELECT coalesce(json_agg(item), '[]') FROM (${query}) item)`;

const TAKINGS = `
  SELECT "siteId", local::date AS day,
    coalesce(sum("amountMinor") FILTER (WHERE method = 'cash'), 0) AS "cashMinor",
    coalesce(sum("amountMinor") FILTER (WHERE method = 'qr'), 0) AS "qrMinor"
  FROM (${onDays('payments', 'paidAt', ['method', '"amountMinor"'])}) payment
  GROUP BY 1, 2`;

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
  '"totalMinor"',
  '"taxMinor"',
  '"paidMinor"',
  '"employeeCompany"',
  `coalesce((skip ->> 'waivedMinor')::bigint, 0) AS waived`,
  `skip ->> 'reason' AS reason`,
  `(skip ->> 'approvedBy')::uuid AS approver`,
  // A guest who came back before the car was parked made no fetch.
  `CASE WHEN "parkedAt" IS NOT NULL THEN date_part('epoch', "atDeskAt" - "releaseRequestedAt") END AS wait`,
];

const HANDOVERS = `
  WITH stay AS MATERIALIZED (${onDays('vehicles', 'handedOverAt', stayColumns)})
  SELECT
    ${asList(`
      SELECT "siteId", day, stays, charged - tax AS "feeMinor", tax AS "taxMinor", waived AS "waivedMinor",
        paid - charged AS "refundDueMinor"
      FROM (
        SELECT "siteId", local::date AS day, count(*) AS stays, sum("totalMinor" - waived) AS charged,
          sum(waived) AS waived, sum("paidMinor") AS paid,
          -- What is waived takes its share of the tax with it.
          sum("taxMinor") - coalesce(sum(round("taxMinor"::numeric * waived / "totalMinor")) FILTER (WHERE waived > 0), 0) AS tax
        FROM stay GROUP BY 1, 2
      ) daily`)} AS charges,
    ${asList(`
      SELECT reason, count(*) AS skips, sum(waived) AS "waivedMinor"
      FROM stay WHERE reason IS NOT NULL GROUP BY reason ORDER BY "waivedMinor" DESC, reason`)} AS "waivedByReason",
    ${asList(`
      SELECT users.id AS "userId", name, count(*) AS skips, sum(waived) AS "waivedMinor"
      FROM stay JOIN users ON users.id = approver WHERE approver IS NOT NULL
      GROUP BY users.id ORDER BY "waivedMinor" DESC, name`)} AS "waivedByApprover",
    ${asList(`
      -- A company typed in two cases is one company, under its commonest spelling.
      SELECT (array_agg(spelling ORDER BY stays DESC, spelling))[1] AS company, sum(stays) AS stays,
        sum(charged) AS "chargedMinor", sum(waived) AS "waivedMinor"
      FROM (
        SELECT "employeeCompany", count(*), sum("totalMinor" - waived), sum(waived)
        FROM stay WHERE "employeeCompany" IS NOT NULL GROUP BY 1
      ) spelt (spelling, stays, charged, waived)
      GROUP BY lower(spelling) ORDER BY stays DESC, company`)} AS companies,
    (SELECT json_build_object('fetches', fetches, 'medianSeconds', round(waits[1]), 'p90Seconds', round(waits[2]))
     FROM (
       SELECT count(wait) AS fetches, percentile_cont(ARRAY[0.5, 0.9]) WITHIN GROUP (ORDER BY wait) AS waits FROM stay
     ) timed) AS "fetchTime"`;

// A finished stay names who fetched it; who parked it is the last driver that it was assigned to.
// Taking stays by id reads each page of the events' index once.
const DRIVER_JOBS = `
  WITH stay AS MATERIALIZED (
    SELECT "driverId" AS fetcher,
      (SELECT "driverId" FROM state_events WHERE "vehicleId" = parked.id AND kind = 'assign'
       ORDER BY id DESC LIMIT 1) AS parker
    FROM (${onDays('vehicles', 'handedOverAt', ['vehicles.id', '"driverId"'], '"parkedAt" IS NOT NULL')} ORDER BY id) parked
  )
  SELECT id AS "userId", name, coalesce(parks, 0) AS parked, coalesce(fetches, 0) AS fetched
  FROM (SELECT parker AS id, count(*) AS parks FROM stay GROUP BY 1) parkers
  FULL JOIN (SELECT fetcher AS id, count(*) AS fetches FROM stay GROUP BY 1) fetchers USING (id)
  JOIN users USING (id)
  ORDER BY coalesce(parks, 0) + coalesce(fetches, 0) DESC, name`;

export type SiteDay = Partial<ReportFigures> & { siteId: string; day: string };

interface Handovers extends Pick<Report, 'waivedByReason' | 'waivedByApprover' | 'companies' | 'fetchTime'> {
  charges: SiteDay[];
}

/** Queries that see the same moment, so that a payment made meanwhile is in all of them or in none. */
const inSnapshot = <Result>(db: DataSource, read: (manager: EntityManager) => Promise<Result>) =>
  db.transaction('REPEATABLE READ', async (manager) => {
    // Compiling these queries takes longer than running them.
    await manager.query('SET LOCAL jit = off');
    return read(manager);
  });

export async function readReportRows(db: DataSource, siteIds: string[], from: string, to: string) {
  const values = [siteIds, from, to];
  const [money, work] = await Promise.all([
    inSnapshot(db, async (manager) => ({
      takings: await manager.query<SiteDay[]>(TAKINGS, values),
      ...(await manager.query<[Handovers]>(HANDOVERS, values))[0],
    })),
    inSnapshot(db, async (manager) => ({
      arrivals: await manager.query<{ hour: number; arrivals: number }[]>(ARRIVALS, values),
      drivers: await manager.query<Report['drivers']>(DRIVER_JOBS, values),
    })),
  ]);
  return { ...money, ...work };
}
