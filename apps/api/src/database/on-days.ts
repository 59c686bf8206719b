/**
 * A table's rows at the sites $1 from day $2 to day $3, each site by its own clocks, with `local` as the time that
 * they showed. The first bounds hold for every time zone: they are constants, so the planner can size a scan by them.
 */
export const onDays = (table: string, moment: string, columns: string[], condition = 'true') => `
  SELECT * FROM (
    SELECT ${['"siteId"', ...columns].join(', ')}, "${moment}" AT TIME ZONE sites.timezone AS local
    FROM ${table} JOIN sites ON sites.id = "siteId"
    WHERE "siteId" = ANY($1) AND ${condition}
      AND "${moment}" >= ($2::date - interval '14 hours') AT TIME ZONE 'UTC'
      AND "${moment}" < ($3::date + interval '36 hours') AT TIME ZONE 'UTC'
    OFFSET 0
  ) near WHERE local::date BETWEEN $2 AND $3`;
