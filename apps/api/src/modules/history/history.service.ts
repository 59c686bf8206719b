import type { Vehicle } from '@keystand/shared';
import { selectList } from '../../database/sql';
import { type Requester, requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { toPage } from '../../shared/paging';
import { SiteEntity, type SiteRow } from '../sites/sites.entity';
import { VehicleEntity } from '../vehicles/vehicles.entity';
import { type PagedFilter, staysInPeriod } from './history-period';
import { hasTerms, whereTermsMatch } from './history-terms';
import { CANDIDATES, searchBackwards } from './search-backwards';

const PAGE = { size: 50, columns: selectList(VehicleEntity, 'vehicle') };

export async function findHistorySite({ db }: Context, user: Requester, siteId: string) {
  requireSite(user, siteId);
  return db.manager.findOneByOrFail(SiteEntity, { id: siteId });
}

export async function listHistory<Row extends Pick<Vehicle, 'id' | 'handedOverAt'> = Vehicle>(
  { db }: Context,
  site: SiteRow,
  filter: PagedFilter,
  { size, columns } = PAGE,
) {
  const newestIn = (source?: string) => {
    const query = staysInPeriod(db, site, filter, source)
      .select(columns)
      .orderBy({ '"handedOverAt"': 'DESC', 'vehicle.id': 'DESC' });
    return filter.method ? query.andWhere('settlement = :method', { method: filter.method }) : query;
  };
  const wanted = size + 1;
  const rows = hasTerms(filter)
    ? await searchBackwards<Row>(
        staysInPeriod(db, site, filter),
        whereTermsMatch(newestIn(CANDIDATES), site.id, filter),
        wanted,
      )
    : await newestIn().limit(wanted).getRawMany<Row>();
  return toPage(rows, size, ({ handedOverAt }) => handedOverAt);
}
