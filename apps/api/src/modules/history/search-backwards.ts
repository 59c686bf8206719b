import { DAY_MS } from '@keystand/shared';
import type { Stays } from './history-period';

const MAX_GROWTH = 12;
/** Naming more weeks than this to the index costs more than it saves. */
const LONGEST_WINDOW_MS = 120 * DAY_MS;

const FRAGMENTS = 'search_fragments("siteId", "methodKeys", token, "plateKey", "nameKey")';

/**
 * What the vehicles_search index finds. OFFSET 0 keeps the other conditions out: the table's statistics lack its
 * newest weeks, so PostgreSQL would take those for empty and read through them by date instead.
 */
export const CANDIDATES = `(
  SELECT * FROM vehicles
  WHERE "handedOverAt" IS NOT NULL
    AND (${FRAGMENTS} @> :fragments OR ${FRAGMENTS} @> :otherFragments)
    AND (:isAllTheRest OR ARRAY[week_of("handedOverAt")] && ARRAY(SELECT generate_series(week_of(:start), week_of(:end))))
  OFFSET 0
)`;

/** From the period's first handover to just after its last one before a moment. */
async function spanBefore(period: Stays, moment: Date | 'infinity') {
  const span = await period
    .clone()
    .select('min("handedOverAt") AS oldest, max("handedOverAt") AS newest')
    .andWhere('"handedOverAt" < :moment', { moment })
    .getRawOne<Record<'oldest' | 'newest', string | null>>();
  return span?.oldest && span.newest && { first: Date.parse(span.oldest), end: Date.parse(span.newest) + 1 };
}

/**
 * The newest `wanted` of a period's matches among `CANDIDATES`. The index finds them in no order, so one query would
 * read them all. This asks for a day, and then for ever earlier windows, each sized by what the last one held.
 */
export async function searchBackwards<Row>(period: Stays, matches: Stays, wanted: number) {
  const found: Row[] = [];
  let reached: Date | 'infinity' = 'infinity';
  let length = DAY_MS;
  while (found.length < wanted) {
    // Each window ends at a handover, so that a site's closed season does not make a common term look rare.
    const span = await spanBefore(period, reached);
    if (!span) break;
    const { first, end } = span;
    const isAllTheRest = length > LONGEST_WINDOW_MS;
    const start = isAllTheRest ? first : Math.max(first, end - length);
    reached = new Date(start);
    const window = matches
      .clone()
      .andWhere('"handedOverAt" >= :start AND "handedOverAt" < :end')
      .setParameters({ start: reached, end: new Date(end), isAllTheRest })
      .limit(wanted - found.length);
    const rows = await window.getRawMany<Row>();
    found.push(...rows);
    if (start === first) break;

    const likelyEnough = (1.5 * (wanted - found.length)) / rows.length;
    length *= Math.ceil(Math.min(MAX_GROWTH, Math.max(2, likelyEnough)));
  }
  return found;
}
