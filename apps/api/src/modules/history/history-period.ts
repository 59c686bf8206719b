import { type HistoryFilter, shiftDay } from '@keystand/shared';
import type { EntityManager, ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import type { SiteRow } from '../../database/entities/sites.entity';
import { IS_LONG_STAY } from '../../database/entities/vehicles.entity';
import { readCursor } from '../../shared/paging';

export type Stays = SelectQueryBuilder<ObjectLiteral>;
export type PagedFilter = HistoryFilter & { cursor?: string; ids?: string[] };

/** Where the clocks go back over midnight it happens twice, and PostgreSQL alone would take the second. */
const startOf = (day: string) => `least(CAST(${day} AS timestamp) AT TIME ZONE :zone,
  (CAST(${day} AS timestamp) - interval '1 ms') AT TIME ZONE :zone + interval '1 ms')`;

const HAS_DOCUMENT = `id = (
  SELECT "subjectId" FROM tax_documents issued WHERE issued."siteId" = :siteId AND number = :receipt)`;

/** A site's finished stays on the filter's days, from its cursor on. */
export function staysInPeriod(
  manager: EntityManager,
  site: SiteRow,
  { from, to, cursor, ids, receipt }: PagedFilter,
  source = 'vehicles',
) {
  const query = manager
    .createQueryBuilder()
    .from(source, 'vehicle')
    .where('"siteId" = :siteId AND "handedOverAt" IS NOT NULL', { siteId: site.id, zone: site.timezone });
  if (from) query.andWhere(`"handedOverAt" >= ${startOf(':from')}`, { from });
  if (to) query.andWhere(`"handedOverAt" < ${startOf(':dayAfter')}`, { dayAfter: shiftDay(to, 1) });
  if (ids) query.andWhere('id = ANY(:ids)', { ids });
  if (receipt) query.andWhere(HAS_DOCUMENT, { receipt });
  if (cursor) query.andWhere('("handedOverAt", id) < (:cursorAt, :cursorId)', readCursor(cursor));
  return query;
}

// Of the cars that were there at midnight, most came that day, and the few others have an index of their own.
const arrivals = (condition: string) => `
  SELECT * FROM vehicles WHERE "siteId" = :siteId AND ${condition}
    AND "claimedAt" >= ${startOf(':firstDay')} AND "claimedAt" < ${startOf(':from')}`;
const LAST_ARRIVALS = `(
  ${arrivals(`"handedOverAt" IS NOT NULL AND NOT ${IS_LONG_STAY} AND "claimedAt" >= ${startOf(':from')} - interval '24 hours'`)}
  UNION ALL ${arrivals(`${IS_LONG_STAY} AND "handedOverAt" >= ${startOf(':from')}`)}
  OFFSET 0)`;

/** The stays that began on the filter's days and ended after `lastDay`. */
export const staysPastPeriod = (
  manager: EntityManager,
  site: SiteRow,
  filter: PagedFilter,
  lastDay: string,
) =>
  staysInPeriod(
    manager,
    site,
    { ...filter, from: shiftDay(lastDay, 1), to: undefined },
    LAST_ARRIVALS,
  ).setParameter('firstDay', filter.from ?? '2000-01-01');
