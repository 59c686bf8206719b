import { type HistoryFilter, searchKey, shiftDay, type Vehicle } from '@keystand/shared';
import { selectList } from '../../database/sql';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { readCursor, toPage } from '../../shared/paging';
import { SiteEntity, type SiteRow } from '../sites/sites.entity';
import { VehicleEntity } from '../vehicles/vehicles.entity';

const PAGE_SIZE = 50;

/** A trigram index cannot find fewer than three characters in the middle of a text. */
const MIN_SUBSTRING = 3;

/** Where the clocks go back over midnight it happens twice, and PostgreSQL alone would take the second. */
const startOf = (day: string) => `least(CAST(${day} AS timestamp) AT TIME ZONE :zone,
  (CAST(${day} AS timestamp) - interval '1 ms') AT TIME ZONE :zone + interval '1 ms')`;

export async function findHistorySite({ db }: Context, user: Requester, siteId: string) {
  requireSite(user, siteId);
  return db.manager.findOneByOrFail(SiteEntity, { id: siteId });
}

export async function listHistory(
  { db }: Context,
  site: SiteRow,
  filter: HistoryFilter & { cursor?: string },
  pageSize = PAGE_SIZE,
) {
  const { from, to, method, cursor } = filter;
  // Keys hold letters and digits alone, so nothing in them is special to LIKE.
  const [token, plate, name] = [filter.token, filter.plate, filter.name].map(
    (term) => term && (searchKey(term) || '-'),
  );
  const query = db
    .createQueryBuilder(VehicleEntity, 'vehicle')
    .select(selectList(VehicleEntity, 'vehicle'))
    .where('"siteId" = :siteId AND "handedOverAt" IS NOT NULL', { siteId: site.id, zone: site.timezone })
    .orderBy({ '"handedOverAt"': 'DESC', 'vehicle.id': 'DESC' })
    .limit(pageSize + 1);

  if (from) query.andWhere(`"handedOverAt" >= ${startOf(':from')}`, { from });
  if (to) query.andWhere(`"handedOverAt" < ${startOf(':dayAfter')}`, { dayAfter: shiftDay(to, 1) });
  if (method) query.andWhere('settlement = :method', { method });
  if (token) query.andWhere('token LIKE :token', { token: `${token}%` });
  if (plate)
    query.andWhere('"plateKey" LIKE :plate', {
      plate: plate.length < MIN_SUBSTRING ? `${plate}%` : `%${plate}%`,
    });
  if (name && name.length >= MIN_SUBSTRING) query.andWhere('"nameKey" LIKE :name', { name: `%${name}%` });
  else if (name)
    query.andWhere('("nameKey" LIKE :name OR "nameKey" LIKE :surname)', {
      name: `${name}%`,
      surname: `% ${name}%`,
    });
  if (cursor) query.andWhere('("handedOverAt", id) < (:cursorAt, :cursorId)', readCursor(cursor));

  return toPage(await query.getRawMany<Vehicle>(), pageSize, ({ handedOverAt }) => handedOverAt);
}
