import { DAY_MS } from '@keystand/shared';
import type { SelectQueryBuilder } from 'typeorm';
import type { VehicleRow } from '../vehicles/vehicles.entity';

type Stays = SelectQueryBuilder<VehicleRow>;

const MAX_GROWTH = 12;
/** Naming more weeks than this to the index costs more than it saves. */
const LONGEST_WINDOW_MS = 120 * DAY_MS;

const IN_WEEKS = `ARRAY[week_of("handedOverAt")] && ARRAY(SELECT generate_series(week_of(:start), week_of(:end)))`;

/**
 * The newest `wanted` of a period's matches. The search index finds matches in no order, so one query would have
 * to read them all. This asks for a day, and then for ever earlier windows, each sized by what the last ones held.
 */
export async function searchBackwards<Row>(period: Stays, matches: Stays, wanted: number) {
  const { oldest, newest } =
    (await period
      .select('min("handedOverAt") AS oldest, max("handedOverAt") AS newest')
      .getRawOne<Record<'oldest' | 'newest', string | null>>()) ?? {};
  if (!oldest || !newest) return [];

  const [first, last] = [Date.parse(oldest), Date.parse(newest) + 1];
  const found: Row[] = [];
  let end = last;
  let length = DAY_MS;
  while (found.length < wanted && end > first) {
    const isAllTheRest = length > LONGEST_WINDOW_MS;
    const start = isAllTheRest ? first : Math.max(first, end - length);
    const window = matches
      .clone()
      .andWhere('"handedOverAt" >= :start AND "handedOverAt" < :end', {
        start: new Date(start),
        end: new Date(end),
      })
      // No index has this order, so PostgreSQL cannot bet on soon meeting enough matches along one.
      .orderBy({ [`"handedOverAt" + interval '0'`]: 'DESC', 'vehicle.id': 'DESC' })
      .limit(wanted - found.length);
    if (!isAllTheRest) window.andWhere(IN_WEEKS);
    found.push(...(await window.getRawMany<Row>()));

    const likelyEnough = (1.5 * (last - start) * (wanted - found.length)) / found.length;
    length = Math.ceil(Math.min(MAX_GROWTH * length, Math.max(2 * length, likelyEnough)));
    end = start;
  }
  return found;
}
